"""Request rate limits, counted in Redis, or in process memory while Redis is down."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_openapi.blueprint import APIBlueprint

from tickerlight.core.connectivity import REDIS_SOCKET_OPTIONS
from tickerlight.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    """Limits each POST route of `blueprint` to `rate`, separately for each `get_key()`."""

    blueprint: APIBlueprint
    rate: str
    get_key: Callable[[], str] = get_remote_address


def init_rate_limits(app: Flask, settings: Settings, rate_limits: Iterable[RateLimit]) -> None:
    limiter = Limiter(
        get_remote_address,
        app=app,
        storage_uri=settings.redis_url,
        storage_options=dict(REDIS_SOCKET_OPTIONS),
        key_prefix=settings.namespace,
        in_memory_fallback_enabled=True,
    )
    # Unlike `methods`, a filter also keeps reads from probing a Redis that has stopped responding.
    limiter.request_filter(lambda: request.method != "POST")
    for rate_limit in rate_limits:
        apply_limit = limiter.limit(rate_limit.rate, key_func=rate_limit.get_key)
        apply_limit(rate_limit.blueprint)
