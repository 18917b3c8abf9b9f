"""The Flask application class and the blueprint factory."""

from typing import Any, NoReturn

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue
from flask_openapi.blueprint import APIBlueprint
from flask_openapi.openapi import OpenAPI
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import from_json

from tickerlight.core.errors import ErrorResponse, InvalidRequestError

USER_TOKEN_SCHEME = "userToken"
INGEST_TOKEN_SCHEME = "ingestToken"
MAX_BODY_BYTES = 64 * 1024

NoContent = tuple[str, int]
NO_CONTENT: NoContent = ("", 204)


class _DepthLimitedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        """Parse with pydantic, which rejects deep nesting and lone surrogates with ValueError."""
        return from_json(s)


class Api(OpenAPI):
    """A Flask application whose routes return schemas and describe themselves in OpenAPI."""

    json_provider_class = _DepthLimitedJsonProvider

    def __init__(self) -> None:
        super().__init__(
            "tickerlight",
            info={"title": "Tickerlight API", "version": "1.0.0"},
            security_schemes={
                USER_TOKEN_SCHEME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
                INGEST_TOKEN_SCHEME: {"type": "http", "scheme": "bearer"},
            },
            validation_error_model=ErrorResponse,
            validation_error_callback=_raise_invalid_request,
            doc_ui=False,
            static_folder=None,
        )
        self.openapi_version = "3.1.0"
        self.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
        # A path with a double slash is a JSON 404 instead of an HTML redirect.
        self.url_map.merge_slashes = False
        self.after_request(_forbid_caching)

    def make_response(self, rv: ResponseReturnValue | BaseModel) -> Response:
        if isinstance(rv, BaseModel):
            return Response(rv.model_dump_json(), mimetype="application/json")
        return super().make_response(rv)


def create_blueprint(
    name: str, import_name: str, *, security_scheme: str | None = USER_TOKEN_SCHEME
) -> APIBlueprint:
    """Create a blueprint whose routes document `security_scheme` and the error shape."""
    return APIBlueprint(
        name,
        import_name,
        abp_tags=[{"name": name}],
        abp_security=[{security_scheme: []}] if security_scheme else None,
        abp_responses={422: ErrorResponse},
        operation_id_callback=lambda name, path, method: to_camel(name),
    )


def describe_validation_error(error: ValidationError) -> str:
    """Return the first problem of `error` as "field: reason", without the rejected value."""
    problem = error.errors(include_url=False, include_input=False)[0]
    field_path = ".".join(str(part) for part in problem["loc"]) or "body"
    return f"{field_path}: {problem['msg'].removeprefix('Value error, ')}"


def _forbid_caching(response: Response) -> Response:
    """Keep responses out of a phone's HTTP cache, which outlives sign-out and account deletion."""
    response.cache_control.no_store = True
    return response


def _raise_invalid_request(error: ValidationError) -> NoReturn:
    raise InvalidRequestError(describe_validation_error(error))
