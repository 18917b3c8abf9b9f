import pytest

from tests.support.ingestion import (
    build_candle,
    build_minute_candle,
    build_quote,
    fetch_quote,
    ingest_items,
    select_rows,
    select_values,
)
from tickerlight.ingestion.tasks import apply_splits
from tickerlight.market.models import DailyCandle, EarningsReport, Fundamentals, IntradayCandle

SPLIT = {"symbol": "ACME", "effectiveDate": "2027-01-13", "newShares": 10}
AFTER_SPLIT = "2027-01-13 10:00"


@pytest.fixture(autouse=True)
def pre_split_close(ingest_client, clock, security):
    clock.set_eastern_time("2027-01-12 17:00")
    ingest_items(ingest_client, "candles", build_candle("2027-01-12", 1000))


@pytest.mark.parametrize("kinds", [("splits", "quotes"), ("quotes", "splits")])
def test_day_change_spans_the_split_in_either_arrival_order(ingest_client, client, clock, kinds):
    clock.set_eastern_time(AFTER_SPLIT)
    items = {"splits": SPLIT, "quotes": build_quote(102, AFTER_SPLIT)}

    for kind in kinds:
        ingest_items(ingest_client, kind, items[kind])

    assert fetch_quote(client)["changePct"] == 2


@pytest.mark.parametrize("model", [DailyCandle, IntradayCandle])
def test_repeated_split_rescales_candles_once(ingest_client, clock, session, model):
    ingest_items(ingest_client, "candles", build_minute_candle("2027-01-12 15:59", 1000))
    clock.set_eastern_time(AFTER_SPLIT)

    ingest_items(ingest_client, "splits", SPLIT, SPLIT)
    ingest_items(ingest_client, "splits", SPLIT)

    assert select_rows(session, model.close, model.volume) == [(100, 1000)]


def test_split_rescales_per_share_figures(ingest_client, clock, session):
    ingest_items(
        ingest_client, "fundamentals", {"symbol": "ACME", "eps": 40, "sharesOutstanding": 500}
    )
    ingest_items(
        ingest_client, "earnings", {"symbol": "ACME", "reportedAt": "2026-11-02", "epsActual": 10}
    )
    clock.set_eastern_time(AFTER_SPLIT)

    ingest_items(ingest_client, "splits", SPLIT)

    figures = select_rows(session, Fundamentals.trailing_eps, Fundamentals.shares_outstanding)
    assert (figures, select_values(session, EarningsReport.eps_actual)) == ([(4, 5000)], [1])


def test_extreme_ratio_caps_the_volume_instead_of_overflowing(ingest_client, clock, session):
    ingest_items(ingest_client, "candles", build_candle("2027-01-12", 1000, v=10**13))
    clock.set_eastern_time(AFTER_SPLIT)

    ingest_items(ingest_client, "splits", SPLIT | {"newShares": 10_000, "oldShares": 0.0001})

    assert select_values(session, DailyCandle.volume) == [10**15]


def test_reverse_split_multiplies_prices(ingest_client, client, clock):
    clock.set_eastern_time(AFTER_SPLIT)

    ingest_items(ingest_client, "splits", SPLIT | {"newShares": 1, "oldShares": 3})

    assert fetch_quote(client)["price"] == 3000


@pytest.mark.parametrize(
    ("eastern_time", "expected_price"), [("2027-01-13 09:29", 1000), ("2027-01-13 09:30", 100)]
)
def test_announced_split_takes_effect_at_the_open(
    ingest_client, client, clock, eastern_time, expected_price
):
    ingest_items(ingest_client, "splits", SPLIT)
    clock.set_eastern_time(eastern_time)

    apply_splits()

    assert fetch_quote(client)["price"] == expected_price


def test_pre_market_quote_is_compared_with_the_rescaled_close(ingest_client, client, clock):
    ingest_items(ingest_client, "splits", SPLIT)
    clock.set_eastern_time("2027-01-13 08:00")

    ingest_items(ingest_client, "quotes", build_quote(101, "2027-01-13 08:00"))

    assert fetch_quote(client)["extendedHours"]["changePct"] == 1


def test_past_split_changes_nothing_in_a_fresh_import(ingest_client, session):
    ingest_items(ingest_client, "candles", build_candle("2024-06-07", 120))

    ingest_items(ingest_client, "splits", SPLIT | {"effectiveDate": "2024-06-10"})

    assert select_values(session, DailyCandle.close) == [120, 1000]


def test_large_move_is_not_inferred_to_be_a_split(ingest_client, client, clock):
    clock.set_eastern_time(AFTER_SPLIT)

    ingest_items(ingest_client, "quotes", build_quote(500, AFTER_SPLIT))

    assert fetch_quote(client)["changePct"] == -50


def test_repeated_pre_split_close_does_not_undo_the_split(ingest_client, client, clock):
    clock.set_eastern_time(AFTER_SPLIT)
    ingest_items(ingest_client, "splits", SPLIT)

    ingest_items(ingest_client, "quotes", build_quote(1000, "2027-01-12 16:00"))

    assert fetch_quote(client)["price"] == 100


def test_applied_split_cannot_change_its_ratio(ingest_client, clock):
    clock.set_eastern_time(AFTER_SPLIT)
    ingest_items(ingest_client, "splits", SPLIT)

    [rejection] = ingest_items(ingest_client, "splits", SPLIT | {"newShares": 4})["rejected"]

    assert rejection["reason"] == "the split has already been applied with another ratio"
