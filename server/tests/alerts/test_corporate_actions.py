import pytest

from tests.support.alerts import list_alerts, put_alert, run_alert_tasks

AFTER_SPLIT = "2027-01-13 10:00"


@pytest.fixture
def closes():
    return (1000, 1000)


def ingest_split(feed):
    feed.ingest_record("splits", effectiveDate="2027-01-13", newShares=10, oldShares=1)


@pytest.mark.parametrize(
    ("alert_type", "value", "expected_value"),
    [("priceBelow", 900, 90), ("priceAbove", 1100, 110), ("dayMovePct", 5, 5)],
)
def test_split_rescales_price_levels_without_firing(
    client, clock, feed, list_titles, alert_type, value, expected_value
):
    put_alert(client, alert_type, value)
    ingest_split(feed)
    clock.set_eastern_time(AFTER_SPLIT)

    feed.evaluate_prices(102)

    assert (list_alerts(client)[0]["value"], list_titles()) == (expected_value, [])


def test_repeated_split_record_rescales_once(client, clock, feed):
    put_alert(client, "priceBelow", 900)
    clock.set_eastern_time(AFTER_SPLIT)

    ingest_split(feed)
    ingest_split(feed)

    assert list_alerts(client)[0]["value"] == 90


def test_level_set_after_the_split_is_unchanged(client, clock, feed):
    clock.set_eastern_time(AFTER_SPLIT)
    put_alert(client, "priceBelow", 95)

    ingest_split(feed)

    assert list_alerts(client)[0]["value"] == 95


def test_quote_pending_from_before_the_split_does_not_fire(client, clock, feed, list_titles):
    put_alert(client, "priceAbove", 1100)
    feed.ingest_prices(1001)
    clock.set_eastern_time(AFTER_SPLIT)
    ingest_split(feed)

    run_alert_tasks()

    assert list_titles() == []


def test_late_split_record_does_not_rearm_an_alert(client, clock, feed, list_titles):
    put_alert(client, "priceAbove", 900)
    clock.set_eastern_time(AFTER_SPLIT)
    feed.evaluate_prices(102)
    ingest_split(feed)

    feed.evaluate_prices(103)

    assert list_titles() == []


def test_alert_follows_a_renamed_symbol(client, feed, list_titles):
    put_alert(client, "priceAbove", 1010)
    feed.symbol = "NEW"
    feed.ingest_record("listings", previousSymbol="AAPL")

    feed.evaluate_prices(1020)

    assert list_alerts(client)[0]["symbol"] == "NEW"
    assert list_titles() == ["NEW rose above $1,010.00"]
