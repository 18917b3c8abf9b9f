import string

import pytest

from tests.support.alerts import put_alert, run_alert_tasks
from tests.support.clock import parse_eastern_time
from tests.support.database import record_statements, run_concurrently
from tests.support.ingestion import (
    build_candle,
    build_quote,
    fetch_quote,
    ingest_items,
    select_rows,
    select_values,
)
from tests.support.threads import list_messages
from tickerlight.market.models import DailyCandle, IntradayCandle

pytestmark = pytest.mark.usefixtures("security")

INVALID_QUOTES = [
    build_quote(0),
    build_quote(float("nan")),
    build_quote("1e999"),
    build_quote(40, "2027-01-12 10:59"),
    build_quote(40, "2027-01-12 11:02"),
    build_quote(40) | {"asOf": "2027-01-12T16:00:00"},
    build_quote(40) | {"asOf": "0001-01-01T00:00:00Z"},
    build_quote(40) | {"asOf": "2027-01-13T15:59:00+23:59"},
]


def list_candle_columns(model):
    return [model.open, model.high, model.low, model.close, model.volume]


def test_day_change_is_against_the_close_before_a_holiday(ingest_client, client, clock):
    clock.set_eastern_time("2027-01-19 11:00")
    ingest_items(
        ingest_client, "candles", build_candle("2027-01-14", 80), build_candle("2027-01-15", 100)
    )

    ingest_items(ingest_client, "quotes", build_quote(104, "2027-01-19 09:30"))
    ingest_items(ingest_client, "quotes", build_quote(102, "2027-01-19 11:00"))

    assert fetch_quote(client)["changePct"] == 2


@pytest.mark.parametrize("invalid_quote", INVALID_QUOTES)
def test_invalid_or_out_of_order_quote_keeps_the_stored_price(ingest_client, client, invalid_quote):
    ingest_items(ingest_client, "quotes", build_quote(50))

    result = ingest_items(ingest_client, "quotes", invalid_quote)

    assert (result["rejectedCount"], fetch_quote(client)["price"]) == (1, 50)


def test_rejected_quotes_fire_no_alert(ingest_client, client, session, user, security):
    ingest_items(ingest_client, "quotes", build_quote(50))
    put_alert(client, "priceBelow", 45, symbol="ACME")

    ingest_items(ingest_client, "quotes", *INVALID_QUOTES)
    run_alert_tasks()

    assert list_messages(session, user, security) == []


def test_quote_with_the_stored_time_is_a_correction(ingest_client, client):
    ingest_items(ingest_client, "quotes", build_quote(50))

    ingest_items(ingest_client, "quotes", build_quote(51))

    assert fetch_quote(client)["price"] == 51


@pytest.mark.parametrize("batch_size", [1, 4])
def test_quotes_build_the_daily_candle(ingest_client, session, batch_size):
    quotes = [
        build_quote(price, f"2027-01-12 10:0{index}", volume=100 * (index + 1))
        for index, price in enumerate([50, 53, 48, 51])
    ]

    for start in range(0, len(quotes), batch_size):
        ingest_items(ingest_client, "quotes", *quotes[start : start + batch_size])

    assert select_rows(session, *list_candle_columns(DailyCandle)) == [(50, 53, 48, 51, 400)]


def test_quotes_build_minute_candles_from_cumulative_volume(ingest_client, session):
    ingest_items(ingest_client, "quotes", build_quote(50, "2027-01-12 09:30:10", volume=100))
    ingest_items(ingest_client, "quotes", build_quote(52, "2027-01-12 09:30:40", volume=250))
    ingest_items(ingest_client, "quotes", build_quote(51, "2027-01-12 09:31:05", volume=300))

    assert select_rows(session, *list_candle_columns(IntradayCandle)) == [
        (50, 52, 50, 52, 250),
        (51, 51, 51, 51, 50),
    ]


def test_feed_that_starts_late_puts_no_earlier_volume_in_its_first_minute(ingest_client, session):
    ingest_items(ingest_client, "quotes", build_quote(50, volume=9_000_000))

    assert select_values(session, IntradayCandle.volume) == [0]


def test_repeated_quote_adds_no_volume(ingest_client, session):
    quote = build_quote(50, "2027-01-12 09:30", volume=100)

    ingest_items(ingest_client, "quotes", quote)
    ingest_items(ingest_client, "quotes", quote)

    assert select_values(session, IntradayCandle.volume) == [100]


@pytest.mark.parametrize(
    ("last_quote_time", "expected_final"),
    [("2027-11-24 14:00", False), ("2027-11-24 16:00", True), ("2027-11-26 13:00", True)],
)
def test_only_a_closing_quote_makes_the_candle_final(
    ingest_client, session, clock, last_quote_time, expected_final
):
    clock.set_eastern_time("2027-11-26 18:00")

    ingest_items(ingest_client, "quotes", build_quote(50, last_quote_time))

    assert select_values(session, DailyCandle.is_final) == [expected_final]


def test_closing_quote_belongs_to_the_last_minute(ingest_client, session):
    ingest_items(ingest_client, "quotes", build_quote(50, "2027-01-11 16:00"))

    start_times = select_values(session, IntradayCandle.start_time)
    assert start_times == [parse_eastern_time("2027-01-11 15:59")]


@pytest.mark.parametrize("eastern_time", ["2027-01-12 16:30", "2027-01-13 08:00"])
def test_extended_hours_quote_is_a_second_price(
    ingest_client, client, clock, session, eastern_time
):
    clock.set_eastern_time(eastern_time)
    ingest_items(ingest_client, "quotes", build_quote(104, "2027-01-12 16:00"))

    ingest_items(ingest_client, "quotes", build_quote(106, eastern_time))

    quote = fetch_quote(client)
    assert (quote["price"], quote["extendedHours"]["price"]) == (104, 106)
    assert select_values(session, DailyCandle.close) == [104]


@pytest.mark.parametrize("stored_time", ["2027-01-12 08:30", "2027-01-12 10:00"])
def test_out_of_order_extended_hours_quote_is_rejected(ingest_client, stored_time):
    ingest_items(ingest_client, "quotes", build_quote(50, stored_time))

    result = ingest_items(ingest_client, "quotes", build_quote(49, "2027-01-12 08:00"))

    assert result["rejected"][0]["reason"].startswith("asOf: older than the stored quote")


def test_price_under_a_dollar_keeps_four_decimals(ingest_client, client):
    ingest_items(
        ingest_client, "quotes", build_quote(0.04, "2027-01-11 16:00"), build_quote(0.0449)
    )

    quote = fetch_quote(client)
    assert (quote["price"], quote["changePct"]) == (0.0449, 12.25)


def test_concurrent_batches_leave_the_latest_quote(ingest_client, client):
    def send_quote(index):
        return ingest_items(
            ingest_client, "quotes", build_quote(50 + index, f"2027-01-12 10:0{index}")
        )

    run_concurrently(send_quote, 6)

    assert fetch_quote(client)["price"] == 55


def test_statement_count_does_not_grow_with_the_batch(ingest_client):
    symbols = string.ascii_uppercase
    ingest_items(ingest_client, "listings", *[{"symbol": symbol} for symbol in symbols])

    with record_statements() as single_statements:
        ingest_items(ingest_client, "quotes", build_quote(50))
    with record_statements() as batch_statements:
        ingest_items(
            ingest_client, "quotes", *[build_quote(50, symbol=symbol) for symbol in symbols]
        )

    assert len(batch_statements) == len(single_statements)
