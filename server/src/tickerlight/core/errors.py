"""Errors that reach the client, each as `{code, message}`."""

from http import HTTPStatus

from tickerlight.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(Exception):
    """An expected failure. The app shows `message` to the user and branches on `code`."""

    status = HTTPStatus.BAD_REQUEST
    default_code = "badRequest"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    default_code = "unauthorized"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    default_code = "notFound"


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    default_code = "conflict"


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = "invalidRequest"


class TooManyRequestsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    default_code = "tooManyRequests"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = "serviceUnavailable"
