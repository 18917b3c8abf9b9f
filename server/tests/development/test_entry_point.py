from datetime import date

import pytest

from dev.app import create_development_app
from tests.support.accounts import create_client


@pytest.fixture
def development_app(app, settings, monkeypatch, tmp_path):
    """Uses the database of `app`, whose teardown empties it."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.delenv("MARKET_DATA_DIRECTORY", raising=False)
    monkeypatch.setattr("dev.settings.SERVER_DIRECTORY", tmp_path)
    development_app = create_development_app()
    yield development_app
    development_app.extensions["engine"].dispose()


def prepare_database(development_app):
    return development_app.test_cli_runner().invoke(args=["dev", "prepare", "--no-seed"])


def test_imported_data_is_refused_on_a_simulated_database(development_app, monkeypatch, tmp_path):
    prepare_database(development_app)
    monkeypatch.setenv("MARKET_DATA_DIRECTORY", str(tmp_path))

    result = prepare_database(development_app)

    assert "holds simulated market data and cannot take imported market data" in result.output


def test_login_has_the_requested_entitlement(development_app):
    login = {"email": "premium@tickerlight.test", "entitlement": "premium"}

    token = development_app.test_client().post("/dev/logins", json=login).json["token"]

    assert create_client(development_app, token).get("/account").json["entitlement"] == "premium"


def test_clock_is_shared_with_another_application(development_app):
    development_app.test_client().put("/dev/clock", json={"now": "2020-03-16T12:00:00Z"})

    now = create_development_app().extensions["services"].clock.get_time()

    assert now.date() == date(2020, 3, 16)


def test_production_application_has_no_development_routes(anonymous_client):
    assert anonymous_client.post("/dev/logins", json={}).status_code == 404
