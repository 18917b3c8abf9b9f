from datetime import date

import pytest
from gunicorn.arbiter import Arbiter

from tickerlight.core.settings import DatabaseSettings, Settings, load_settings
from tickerlight.production import create_production_app


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "INGEST_TOKEN", "SMTP_HOST"]
)
def test_production_stops_with_the_name_of_a_missing_setting(monkeypatch, capsys, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit):
        create_production_app()

    assert f"{name}: Field required" in capsys.readouterr().err


def test_missing_setting_exits_with_the_status_that_stops_gunicorn(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit) as error:
        create_production_app()

    assert error.value.code == Arbiter.APP_LOAD_ERROR


@pytest.mark.parametrize("password", ["a@hunter2", "a@b:hunter2"])
def test_malformed_url_is_named_without_its_password(monkeypatch, capsys, password):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:{password}@127.0.0.1/tickerlight")

    with pytest.raises(SystemExit):
        load_settings(DatabaseSettings)

    message = capsys.readouterr().err
    assert "DATABASE_URL" in message
    assert "hunter2" not in message


def test_list_setting_is_comma_separated(monkeypatch, settings):
    monkeypatch.setenv("MARKET_CLOSURES", "2027-01-04, 2027-02-01")

    parsed = Settings(**settings.model_dump(exclude={"market_closures"}))

    assert parsed.market_closures == [date(2027, 1, 4), date(2027, 2, 1)]
