import pytest

from tests.support.database import run_concurrently
from tests.support.ingestion import (
    build_candle,
    build_minute_candle,
    build_quote,
    fetch_quote,
    ingest_items,
    select_rows,
    select_values,
)
from tickerlight.core.database import get_session
from tickerlight.ingestion import kinds
from tickerlight.ingestion.tasks import purge_intraday_candles
from tickerlight.market.models import DailyCandle, IntradayCandle, Security


def test_latest_daily_candle_sets_the_closing_quote(ingest_client, client):
    candles = [build_candle("2027-01-11", 102), build_candle("2027-01-08", 100)]

    ingest_items(ingest_client, "candles", *candles)

    quote = fetch_quote(client)
    assert (quote["changePct"], quote["asOf"], quote["isClose"]) == (
        2,
        "2027-01-11T21:00:00Z",
        True,
    )


def test_repeated_candle_counts_once_in_its_week(ingest_client, client):
    closes = {"2024-12-30": 10, "2024-12-31": 11, "2025-01-02": 12, "2025-01-03": 13}
    candles = [build_candle(day, close) for day, close in closes.items()]

    ingest_items(ingest_client, "candles", *candles, candles[-1])

    [week] = client.get("/candles?symbol=ACME&range=5Y").json["items"]
    assert (week["c"], week["v"]) == (13, 400)


def test_daily_candle_replaces_and_finalizes_the_one_built_from_quotes(
    ingest_client, session, security
):
    ingest_items(ingest_client, "quotes", build_quote(60, "2027-01-11 14:00"))

    ingest_items(ingest_client, "candles", build_candle("2027-01-11", 50))

    assert select_rows(session, DailyCandle.high, DailyCandle.is_final) == [(50, True)]


def test_corrected_previous_close_changes_the_live_day_change(ingest_client, client, security):
    ingest_items(ingest_client, "quotes", build_quote(90, "2027-01-11 14:00"), build_quote(102))

    ingest_items(ingest_client, "candles", build_candle("2027-01-11", 100))

    quote = fetch_quote(client)
    assert (quote["price"], quote["changePct"], quote["asOf"]) == (102, 2, "2027-01-12T16:00:00Z")


def test_candle_of_an_open_session_is_not_final(ingest_client, session):
    ingest_items(ingest_client, "candles", build_candle("2027-01-12", 50))

    assert select_values(session, DailyCandle.is_final) == [False]


def test_floating_point_noise_is_rounded_away(ingest_client, client):
    ingest_items(ingest_client, "candles", build_candle("2027-01-11", 337.32998657))

    assert fetch_quote(client)["price"] == 337.33


@pytest.mark.parametrize(
    ("candle", "expected_reason"),
    [
        (build_candle("2027-01-09", 50), "2027-01-09 is not a trading day"),
        (build_candle("2027-01-13", 50), "trading on 2027-01-13 has not started"),
        (build_candle("2027-01-11", 50, h=49), "open and close must be between low and high"),
        (build_candle("2027-01-11", 50, interval="1m"), "an instant for interval 1m"),
        (build_minute_candle("2027-01-11 16:00", 50), "outside regular hours"),
        (build_minute_candle("2027-01-11 10:00:30", 50), "not the start of a minute"),
        (build_minute_candle("2027-01-12 11:01", 50), "in the future"),
    ],
)
def test_impossible_candle_is_rejected_and_lists_no_symbol(
    ingest_client, session, candle, expected_reason
):
    [rejection] = ingest_items(ingest_client, "candles", candle)["rejected"]

    assert expected_reason in rejection["reason"]
    assert select_values(session, Security.symbol) == []


def test_minute_candles_expire_relative_to_the_latest_stored_date(ingest_client, session):
    expired = build_minute_candle("2026-11-30 15:59", 1)
    retained = build_minute_candle("2026-12-01 09:30", 2)
    ingest_items(ingest_client, "candles", expired, retained, build_candle("2026-12-15", 3))

    purge_intraday_candles()

    assert select_values(session, IntradayCandle.close) == [2]


def test_minute_candles_build_a_provisional_daily_candle(ingest_client, session):
    ingest_items(ingest_client, "candles", build_minute_candle("2027-01-12 09:30", 50))

    ingest_items(ingest_client, "candles", build_minute_candle("2027-01-12 09:31", 52))

    columns = (DailyCandle.open, DailyCandle.close, DailyCandle.volume, DailyCandle.is_final)
    assert select_rows(session, *columns) == [(50, 52, 200, False)]


def test_latest_minute_candle_sets_the_quote(ingest_client, client):
    candles = [build_candle("2027-01-11", 100), build_minute_candle("2027-01-12 10:59", 102)]

    ingest_items(ingest_client, "candles", *candles)

    quote = fetch_quote(client)
    assert (quote["changePct"], quote["stale"]) == (2, False)


@pytest.mark.parametrize("quote_time", ["2027-01-11 15:59:30", "2027-01-11 16:00"])
def test_minute_candle_does_not_replace_a_later_quote(ingest_client, client, security, quote_time):
    ingest_items(ingest_client, "quotes", build_quote(60, quote_time))

    ingest_items(ingest_client, "candles", build_minute_candle("2027-01-11 15:59", 50))

    assert fetch_quote(client)["price"] == 60


def test_concurrent_imports_in_opposite_symbol_order_do_not_deadlock(app, clock, session):
    def import_candles(thread_index):
        with app.app_context():
            for symbol in sorted(["AAA", "BBB"], reverse=bool(thread_index)):
                candle = build_candle("2027-01-11", 50, symbol=symbol)
                kinds.CANDLES.ingest_items(get_session(), [candle], clock.now)
            get_session().commit()

    run_concurrently(import_candles, 2)

    assert select_values(session, DailyCandle.close) == [50, 50]
