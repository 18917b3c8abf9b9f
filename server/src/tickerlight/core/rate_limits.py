"""Request rate limits, counted in Redis, or in process memory while Redis is down."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from flask import Blueprint, Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tickerlight.core.settings import Settings
from tickerlight.core.tasks import REDIS_TIMEOUT_SECONDS


@dataclass(frozen=True)
class RateLimit:
    """Limits each POST route of `blueprint` to `rate`, separately for each `get_key()`."""

    blueprint: Blueprint
    rate: str
    get_key: Callable[[], str] = get_remote_address


def init_rate_limits(app: Flask, settings: Settings, rate_limits: Iterable[RateLimit]) -> None:
    limiter = Limiter(
        get_remote_address,
        app=app,
        storage_uri=settings.redis_url,
        storage_options={"socket_timeout": REDIS_TIMEOUT_SECONDS},
        key_prefix=settings.namespace,
        in_memory_fallback_enabled=True,
    )
    for rate_limit in rate_limits:
        apply_limit = limiter.limit(rate_limit.rate, key_func=rate_limit.get_key, methods=["POST"])
        apply_limit(rate_limit.blueprint)
