"""Creates and drops the databases of development, tests and benchmarks."""

from psycopg import Connection, connect, sql
from redis import Redis
from sqlalchemy import URL, make_url


def get_maintenance_url(database_url: str) -> URL:
    """Return the URL of the `postgres` database on the server of `database_url`."""
    return make_url(database_url).set(drivername="postgresql", database="postgres")


def create_database_if_absent(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))


def delete_redis_keys(redis_url: str, namespace: str) -> None:
    """Delete the keys of Celery ("NAMESPACE:...") and of Flask-Limiter (".../NAMESPACE/...")."""
    with Redis.from_url(redis_url) as redis:
        for pattern in (f"{namespace}:*", f"*/{namespace}/*"):
            for key in redis.scan_iter(pattern, count=1000):
                redis.delete(key)


def get_database_comment(database_url: str) -> str | None:
    query = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s"
    with _connect_to_server(database_url) as connection:
        row = connection.execute(query, [_get_database_name(database_url)]).fetchone()
    return row[0] if row else None


def set_database_comment(database_url: str, comment: str) -> None:
    identifier = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(identifier, comment))


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must name a database")
    return name


def _connect_to_server(database_url: str) -> Connection:
    url = get_maintenance_url(database_url)
    return connect(url.render_as_string(hide_password=False), autocommit=True)
