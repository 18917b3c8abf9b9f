"""The engine, and one session for each request, task or command."""

from collections.abc import Callable

from flask import Flask, current_app, g
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.orm import Session, SessionTransaction

CONNECT_TIMEOUT_SECONDS = 5
_SESSION_SETTINGS = {
    "timezone": "UTC",
    # JIT compilation takes longer than the whole-market queries whose estimated cost triggers it.
    "jit": "off",
    # PostgreSQL releases the locks of a lost host after a minute, instead of after two hours.
    "tcp_keepalives_idle": 30,
    "tcp_keepalives_interval": 10,
    "tcp_keepalives_count": 3,
}
_CONNECT_ARGUMENTS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # A query to a lost host fails after a minute.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "tcp_user_timeout": 60_000,
    "options": " ".join(f"-c {name}={value}" for name, value in _SESSION_SETTINGS.items()),
}
_CALLBACKS_KEY = "after_commit_callbacks"


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=10,
        pool_pre_ping=True,
        # Statement parameters hold users' text, which must not reach the logs.
        hide_parameters=True,
        connect_args=_CONNECT_ARGUMENTS,
    )


def init_database(app: Flask, database_url: str) -> None:
    app.extensions["engine"] = create_database_engine(database_url)
    app.teardown_appcontext(_close_session)


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["engine"]
    return engine


def get_session() -> Session:
    """Return the session of the application context. Uncommitted work is rolled back with it."""
    if "session" not in g:
        g.session = Session(get_engine(), expire_on_commit=False)
    session: Session = g.session
    return session


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction of `session` commits. It must not use `session`."""
    session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(_CALLBACKS_KEY, []):
        callback()


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_CALLBACKS_KEY, None)


def _close_session(_error: BaseException | None) -> None:
    if "session" in g:
        g.pop("session").close()
