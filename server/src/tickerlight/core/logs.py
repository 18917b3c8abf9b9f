"""Request ids and the access log. Neither holds a query string, a header or a body."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("tickerlight.access")

REQUEST_ID_HEADER = "X-Request-Id"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{1,64}")


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(
        level=level,
        format="%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s",
        handlers=[handler],
    )


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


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
    logger.info(
        "%s %s %d %.1fms", request.method, request.url_rule, response.status_code, duration_ms
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
