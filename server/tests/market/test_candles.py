import pytest

from tests.support.clock import parse_eastern_time
from tests.support.market import create_history, create_security, create_stock, save_row
from tickerlight.market.models import IntradayCandle


def get_series(client, **parameters):
    return client.get("/candles", query_string={"symbol": "AAPL", **parameters}).json


def create_minute_candle(session, security, eastern_time, price):
    time = parse_eastern_time(eastern_time)
    prices = dict.fromkeys(["open", "high", "low", "close"], price)
    save_row(
        session,
        IntradayCandle(
            security_id=security.id, start_time=time, volume=10, stored_at=time, **prices
        ),
    )


@pytest.mark.parametrize(
    ("chart_range", "expected_first_date"),
    [("1M", "2026-12-14"), ("3M", "2026-10-13"), ("6M", "2026-07-13"), ("1Y", "2026-01-13")],
)
def test_visible_range_follows_250_warmup_candles(
    session, client, chart_range, expected_first_date
):
    create_stock(session, closes=[100] * 510)

    series = get_series(client, range=chart_range)

    assert (series["interval"], series["warmupCount"]) == ("1d", 250)
    assert series["items"][250]["t"] == expected_first_date


def test_range_ends_on_the_last_stored_date(session, client):
    create_history(session, create_security(session), [1, 2, 3], last_date="2026-06-30")

    items = get_series(client, range="1M")["items"]

    assert [item["t"] for item in items] == ["2026-06-26", "2026-06-29", "2026-06-30"]


def test_week_across_new_year_is_one_candle(session, client):
    security = create_security(session)
    create_history(session, security, [10, 11, 12, 13], last_date="2025-01-03", volumes=[100] * 4)

    assert get_series(client, range="5Y") == {
        "interval": "1wk",
        "warmupCount": 0,
        "items": [{"t": "2024-12-30", "o": 10, "h": 13, "l": 10, "c": 13, "v": 400}],
    }


def test_interval_overrides_the_default_of_the_range(session, client):
    create_stock(session, closes=[1, 2])

    assert len(get_series(client, range="5Y", interval="1d")["items"]) == 2


def test_five_minute_candles_aggregate_minutes(session, client):
    security = create_stock(session)
    for time, price in [("09:31", 11), ("09:32", 14), ("09:34", 12), ("09:35", 20)]:
        create_minute_candle(session, security, f"2027-01-12 {time}", price)

    assert get_series(client, range="1W")["items"] == [
        {"t": "2027-01-12T14:30:00Z", "o": 11, "h": 14, "l": 11, "c": 12, "v": 30},
        {"t": "2027-01-12T14:35:00Z", "o": 20, "h": 20, "l": 20, "c": 20, "v": 10},
    ]


def test_range_without_intraday_data_is_empty(session, client):
    create_minute_candle(session, create_stock(session), "2027-01-11 15:59", 100)

    assert get_series(client, range="1D") == {"interval": "1m", "warmupCount": 0, "items": []}


def test_unknown_symbol_is_not_found(client):
    response = client.get("/candles?symbol=ZZZZ")

    assert (response.status_code, response.json["message"]) == (404, "No U.S. stock found")
