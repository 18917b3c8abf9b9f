"""Prints the OpenAPI document: `python -m tickerlight.openapi > openapi.json`."""

import json
from http import HTTPStatus
from typing import Any

from tickerlight import registry
from tickerlight.core.api import Api

JsonObject = dict[str, Any]

# The parameters and body fields that name a row, which may not exist.
_LOOKUP_FIELDS = {"id", "threadId", "symbol"}
_ERROR_RESPONSE = {
    "description": "The request failed. `message` is written for the user.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def render_openapi_document() -> str:
    app = Api()
    for blueprint in [*registry.PUBLIC_BLUEPRINTS, *registry.AUTHENTICATED_BLUEPRINTS]:
        app.register_api(blueprint)
    document = app.api_doc
    _add_common_errors(document)
    return json.dumps(document, indent=2, sort_keys=True)


def _add_common_errors(document: JsonObject) -> None:
    """Add the error statuses that follow from an operation's form. Routes declare 402 and 409."""
    document["components"]["responses"] = {"Error": _ERROR_RESPONSE}
    limited_paths = {path for limit in registry.RATE_LIMITS for path in limit.blueprint.paths}
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            field_names = _list_field_names(operation, document["components"]["schemas"])
            is_possible_by_status = {
                HTTPStatus.UNAUTHORIZED: "security" in operation,
                HTTPStatus.NOT_FOUND: not _LOOKUP_FIELDS.isdisjoint(field_names),
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "requestBody" in operation,
                HTTPStatus.TOO_MANY_REQUESTS: method == "post" and path in limited_paths,
                HTTPStatus.SERVICE_UNAVAILABLE: True,
            }
            operation["responses"] |= {
                str(status): {"$ref": "#/components/responses/Error"}
                for status, is_possible in is_possible_by_status.items()
                if is_possible
            }


def _list_field_names(operation: JsonObject, schemas: JsonObject) -> list[str]:
    field_names = [parameter["name"] for parameter in operation.get("parameters", [])]
    if body := operation.get("requestBody"):
        schema_name = body["content"]["application/json"]["schema"]["$ref"].rpartition("/")[2]
        field_names += schemas[schema_name]["properties"]
    return field_names


if __name__ == "__main__":
    print(render_openapi_document())
