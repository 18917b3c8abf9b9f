"""Start-up checks that name an unreachable server without printing its password."""

from redis import Redis, RedisError
from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError

from tickerlight.core.database import create_database_engine
from tickerlight.core.tasks import REDIS_TIMEOUT_SECONDS


def check_database_connection(database_url: str | URL) -> None:
    engine = create_database_engine(database_url)
    try:
        engine.connect().close()
    except OperationalError as error:
        # libpq's first line ends in the cause, such as a refused connection or an unknown role.
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        address = _format_address(engine.url, default_port=5432)
        raise SystemExit(f"DATABASE_URL: cannot reach PostgreSQL at {address}: {cause}") from None
    finally:
        engine.dispose()


def check_redis_connection(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as client:
            client.ping()
    except RedisError:
        address = _format_address(make_url(redis_url), default_port=6379)
        raise SystemExit(f"REDIS_URL: cannot reach Redis at {address}") from None


def _format_address(url: URL, default_port: int) -> str:
    return f"{url.host or 'localhost'}:{url.port or default_port}"
