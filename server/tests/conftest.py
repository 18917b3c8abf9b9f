"""Fixtures for tests on real PostgreSQL and Redis. Each process has its own database."""

import contextvars
import os
import uuid

import pytest
from flask.testing import FlaskClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from dev import databases
from dev.fake_google_token_verifier import FakeGoogleTokenVerifier
from dev.fake_mailer import FakeMailer
from dev.fake_push_sender import FakePushSender
from tests.support.accounts import create_client, create_token, create_user
from tests.support.clock import FrozenClock, parse_eastern_time
from tickerlight.app import create_app
from tickerlight.core.database import get_session
from tickerlight.core.models import Base
from tickerlight.core.settings import Settings
from tickerlight.migrate import migrate_database
from tickerlight.registry import RATE_LIMITS
from tickerlight.services import Services

REDIS_URL = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's application context, so that it has its own session."""

    def open(self, *args, buffered=True, **kwargs):
        return contextvars.Context().run(super().open, *args, buffered=buffered, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
    url = server_url.set(database=f"tickerlight_test_{uuid.uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    databases.create_database_if_absent(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        databases.drop_database(database_url)


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        secret_key="test-secret-key-of-at-least-32-characters",
        ingest_token="test-ingest-token",
    )


@pytest.fixture
def clock():
    """A Tuesday, during market hours."""
    return FrozenClock(parse_eastern_time("2027-01-12 11:00"))


@pytest.fixture
def mailer(tmp_path_factory):
    return FakeMailer(tmp_path_factory.mktemp("mailer"))


@pytest.fixture
def push_sender(tmp_path_factory):
    return FakePushSender(tmp_path_factory.mktemp("push_sender"))


@pytest.fixture
def google_token_verifier():
    return FakeGoogleTokenVerifier()


@pytest.fixture
def receipt_verifiers():
    return {}


@pytest.fixture
def language_model():
    return None


@pytest.fixture
def services(clock, mailer, google_token_verifier, receipt_verifiers, push_sender, language_model):
    return Services(
        clock=clock,
        mailer=mailer,
        google_token_verifier=google_token_verifier,
        receipt_verifiers=receipt_verifiers,
        push_sender=push_sender,
        language_model=language_model,
    )


@pytest.fixture
def rate_limits():
    return RATE_LIMITS


@pytest.fixture
def app(settings, services, rate_limits):
    app = create_app(settings, services, rate_limits=rate_limits)
    app.testing = True
    app.test_client_class = IsolatedClient
    with app.app_context():
        yield app
    delete_all_rows(app.extensions["engine"])
    app.extensions["engine"].dispose()
    databases.delete_redis_keys(REDIS_URL, settings.namespace)


@pytest.fixture
def session(app):
    """The test's own session. Requests and tasks see only what it has committed."""
    return get_session()


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def other_user(session):
    return create_user(session, "other@example.com")


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def client(app, session, user):
    return create_client(app, create_token(session, user))


@pytest.fixture
def other_client(app, session, other_user):
    return create_client(app, create_token(session, other_user))


@pytest.fixture
def ingest_client(app, settings):
    return create_client(app, settings.ingest_token.get_secret_value())


def delete_all_rows(engine):
    statements = [f'DELETE FROM "{table.name}"' for table in reversed(Base.metadata.sorted_tables)]
    with engine.begin() as connection:
        connection.exec_driver_sql("; ".join(statements))
