from datetime import date

import pytest

from tests.support.network import find_free_port
from tickerlight.core.connectivity import check_database_connection, check_redis_connection
from tickerlight.core.settings import Settings
from tickerlight.production import create_production_app


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "INGEST_TOKEN", "SMTP_HOST"]
)
def test_production_stops_with_the_name_of_a_missing_setting(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app()


def test_list_setting_is_comma_separated(monkeypatch, settings):
    monkeypatch.setenv("MARKET_CLOSURES", "2027-01-04, 2027-02-01")

    parsed = Settings(**settings.model_dump(exclude={"market_closures"}))

    assert parsed.market_closures == [date(2027, 1, 4), date(2027, 2, 1)]


@pytest.mark.parametrize(
    ("check_connection", "scheme", "setting_name"),
    [
        (check_database_connection, "postgresql", "DATABASE_URL"),
        (check_redis_connection, "redis", "REDIS_URL"),
    ],
)
def test_unreachable_server_is_named_without_its_password(check_connection, scheme, setting_name):
    address = f"127.0.0.1:{find_free_port()}"

    with pytest.raises(SystemExit, match=rf"^{setting_name}: .*{address}[^\n]*$") as error:
        check_connection(f"{scheme}://user:hunter2@{address}/0")

    assert "hunter2" not in str(error.value)
