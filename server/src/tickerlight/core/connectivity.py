"""Describes a PostgreSQL or Redis failure in one line, with the address but not the password."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UndefinedColumn, UndefinedTable
from redis import Redis, RedisError
from sqlalchemy import URL, make_url
from sqlalchemy.exc import DBAPIError, OperationalError, ProgrammingError

from tickerlight.core.database import create_database_engine, get_engine
from tickerlight.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
REDIS_SOCKET_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


def describe_database_failure(url: URL, error: DBAPIError) -> str:
    # libpq's first line ends in the cause, such as a refused connection or an unknown role.
    cause = str(error.orig).partition("\n")[0].rpartition("failed: ")[2]
    return f"DATABASE_URL: PostgreSQL at {_format_address(url, default_port=5432)} failed: {cause}"


def describe_redis_failure(redis_url: str, error: Exception) -> str:
    address = _format_address(make_url(redis_url), default_port=6379)
    return f"REDIS_URL: Redis at {address} failed: {error}"


def find_database_failure(database_url: str | URL) -> str | None:
    """Connect once. Return the description of the failure, or None on success."""
    engine = create_database_engine(database_url)
    try:
        engine.connect().close()
    except OperationalError as error:
        return describe_database_failure(engine.url, error)
    finally:
        engine.dispose()
    return None


def find_redis_failure(redis_url: str) -> str | None:
    """Connect once. Return the description of the failure, or None on success."""
    try:
        with Redis.from_url(redis_url, **REDIS_SOCKET_OPTIONS) as client:
            client.ping()
    except RedisError as error:
        return describe_redis_failure(redis_url, error)
    return None


def log_connection_failures(settings: Settings) -> None:
    """Report an unreachable server at start-up. The process runs on, and connects when it can."""
    failures = find_database_failure(settings.database_url), find_redis_failure(settings.redis_url)
    for failure in filter(None, failures):
        logger.error(failure)


@contextmanager
def exit_on_database_failure() -> Iterator[None]:
    """Make a command exit with one line if PostgreSQL is unreachable or not migrated."""
    try:
        yield
    except OperationalError as error:
        raise SystemExit(describe_database_failure(get_engine().url, error)) from None
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        failure = describe_database_failure(get_engine().url, error)
        raise SystemExit(f"{failure}. Run: python -m tickerlight.migrate") from None


def _format_address(url: URL, default_port: int) -> str:
    return f"{url.host or 'localhost'}:{url.port or default_port}"
