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


def test_late_split_record_does_not_lose_a_crossing(client, clock, feed, list_titles):
    put_alert(client, "priceAbove", 1010)
    clock.set_eastern_time(AFTER_SPLIT)
    feed.evaluate_prices(102)
    ingest_split(feed)

    feed.evaluate_prices(103)

    assert list_titles() == ["AAPL rose above $101.00"]


def test_late_split_record_corrects_a_false_alert(client, clock, feed, list_titles):
    put_alert(client, "priceBelow", 900)
    clock.set_eastern_time(AFTER_SPLIT)
    feed.evaluate_prices(102)

    ingest_split(feed)

    assert list_titles() == ["AAPL fell below $900.00", "Correction: AAPL split 10-for-1 on Jan 13"]


def test_split_before_the_stored_history_posts_no_correction(client, feed, list_titles):
    put_alert(client, "priceAbove", 1010)
    feed.evaluate_prices(1020)

    feed.ingest_record("splits", effectiveDate="2024-06-10", newShares=10)

    assert list_titles() == ["AAPL rose above $1,010.00"]


def test_switching_an_alert_keeps_its_rescaled_level(client, clock, feed):
    alert_id = put_alert(client, "priceBelow", 900, active=False).json["id"]
    clock.set_eastern_time(AFTER_SPLIT)
    ingest_split(feed)

    alert = client.patch(f"/alerts/{alert_id}", json={"active": True}).json

    assert (alert["active"], alert["value"]) == (True, 90)


def test_alert_follows_a_renamed_symbol(client, feed, list_titles):
    put_alert(client, "priceAbove", 1010)
    feed.symbol = "NEW"
    feed.ingest_record("listings", previousSymbol="AAPL")

    feed.evaluate_prices(1020)

    assert list_alerts(client)[0]["symbol"] == "NEW"
    assert list_titles() == ["NEW rose above $1,010.00"]
