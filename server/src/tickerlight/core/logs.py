"""Request ids and the access log. No record holds a query string, a header or a body."""

import logging
import re
import time
import traceback
import uuid
from typing import Any

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("tickerlight.access")

REQUEST_ID_HEADER = "X-Request-Id"
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{1,64}")


class _RedactedLogRecord(logging.LogRecord):
    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        if self.exc_info and self.exc_info[1]:
            # Every formatter, also gunicorn's and Celery's, prefers `exc_text` to `exc_info`.
            self.exc_text = _format_without_messages(self.exc_info[1])
        if isinstance(self.args, dict) and "exc" in self.args:
            # Celery's message for a failed task ends in the exception's repr.
            self.args = {**self.args, "exc": "(message omitted)"}


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(level=level, format=LOG_FORMAT, handlers=[handler])


def redact_logged_exceptions() -> None:
    """Log an exception's type and stack, but not its message, which can quote a user's data."""
    logging.setLogRecordFactory(_RedactedLogRecord)


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _format_without_messages(error: BaseException) -> str:
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return "Caused by ".join(map(_format_type_and_stack, chain)).rstrip()


def _format_type_and_stack(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}\n{stack}"


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = _REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    route = f"{request.method} {request.url_rule}"
    logger.info("%s %s %d %.1fms", request.remote_addr, route, response.status_code, duration_ms)
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
