"""Converts every exception to the JSON error shape."""

import logging

from flask import Flask, Response, current_app
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tickerlight.core.connectivity import describe_database_failure
from tickerlight.core.database import get_engine
from tickerlight.core.errors import ApiError, ErrorResponse, ServiceUnavailableError

logger = logging.getLogger(__name__)

_OUTAGE_MESSAGE = "Tickerlight is briefly unavailable. Please try again."
_MESSAGES_BY_STATUS: dict[int | None, str] = {
    413: "The request is too large.",
    429: "Too many requests. Wait a moment and try again.",
    500: "Something went wrong on our side. Please try again.",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(OperationalError, _handle_database_failure)
    app.register_error_handler(PoolTimeoutError, _handle_pool_timeout)
    # Flask logs any other exception and wraps it in InternalServerError, an HTTPException.
    app.register_error_handler(HTTPException, _handle_http_exception)


def _handle_api_error(error: ApiError) -> Response:
    return current_app.make_response((error.build_response().model_dump(mode="json"), error.status))


def _handle_database_failure(error: OperationalError) -> Response:
    logger.error(describe_database_failure(get_engine().url, error))
    return _handle_api_error(ServiceUnavailableError(_OUTAGE_MESSAGE))


def _handle_pool_timeout(error: PoolTimeoutError) -> Response:
    logger.error("No database connection is free: %s", error)
    return _handle_api_error(ServiceUnavailableError(_OUTAGE_MESSAGE))


def _handle_http_exception(error: HTTPException) -> Response:
    body = ErrorResponse(
        code=to_camel(error.name.lower().replace(" ", "_")),
        message=_MESSAGES_BY_STATUS.get(error.code) or error.description or error.name,
    )
    return Response(
        body.model_dump_json(), error.code, error.get_headers(), content_type="application/json"
    )
