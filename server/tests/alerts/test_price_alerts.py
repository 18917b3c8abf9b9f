import pytest

from tests.support.alerts import list_alerts, put_alert, run_alert_tasks
from tests.support.threads import deliver_pushes

NEXT_DAY = "2027-01-13 11:00"
ROSE_ABOVE_200 = "AAPL rose above $200.00"


@pytest.mark.parametrize(
    ("alert_type", "value", "price", "expected_titles"),
    [
        ("priceAbove", 200, 201, [ROSE_ABOVE_200]),
        ("priceAbove", 200, 199.99, []),
        ("priceAbove", 337.33, 337.32998657, ["AAPL reached $337.33"]),
        ("priceBelow", 190, 189, ["AAPL fell below $190.00"]),
        ("priceBelow", 190, 190, ["AAPL reached $190.00"]),
        ("priceBelow", 0.04, 0.0449, []),
    ],
)
def test_alert_fires_at_or_beyond_its_value(
    client, feed, list_titles, alert_type, value, price, expected_titles
):
    put_alert(client, alert_type, value)

    feed.evaluate_prices(price)

    assert list_titles() == expected_titles


def test_push_quotes_the_price_and_the_day_change(client, feed, push_sender):
    put_alert(client)

    feed.evaluate_prices(201)

    [push] = deliver_pushes(push_sender)
    assert push["body"] == "It traded at $201.00, up 1.52% on the day."


def test_fired_alert_stays_on_and_records_the_time(client, feed):
    put_alert(client)

    feed.evaluate_prices(201)

    expected_state = {"active": True, "armed": False, "lastFiredAt": "2027-01-12T16:00:01Z"}
    assert list_alerts(client)[0].items() >= expected_state.items()


def test_alert_fires_once_per_trading_day(client, feed, list_titles):
    put_alert(client)

    feed.evaluate_prices(201, 199, 202)

    assert list_titles() == [ROSE_ABOVE_200]


@pytest.mark.parametrize(("next_day_prices", "expected_count"), [([199, 201], 2), ([203], 1)])
def test_alert_fires_again_only_after_crossing_back(
    client, clock, feed, list_titles, next_day_prices, expected_count
):
    put_alert(client)
    feed.evaluate_prices(201, 199, 202)
    clock.set_eastern_time(NEXT_DAY)

    feed.evaluate_prices(*next_day_prices)

    assert len(list_titles()) == expected_count


@pytest.mark.parametrize(("prices", "expected_count"), [([199], 0), ([194, 196], 1)])
def test_alert_created_beyond_its_value_waits_for_a_cross_back(
    client, feed, list_titles, prices, expected_count
):
    put_alert(client, value=195)

    feed.evaluate_prices(*prices)

    assert len(list_titles()) == expected_count


def test_crossing_between_two_evaluations_fires(client, feed, list_titles):
    put_alert(client)
    feed.ingest_prices(201, 199)

    run_alert_tasks()

    assert list_titles() == [ROSE_ABOVE_200]


def test_crossing_before_the_alert_was_created_does_not_fire(client, feed, list_titles):
    feed.ingest_prices(201, 199)
    put_alert(client)

    run_alert_tasks()

    assert list_titles() == []


def test_replayed_save_does_not_lose_a_pending_crossing(client, feed, list_titles):
    alert_id = put_alert(client).json["id"]
    feed.ingest_prices(201)
    put_alert(client, alert_id=alert_id)

    run_alert_tasks()

    assert list_titles() == [ROSE_ABOVE_200]


def test_level_edited_after_firing_reports_on_the_next_day(client, clock, feed, list_titles):
    alert_id = put_alert(client).json["id"]
    feed.evaluate_prices(201, 202)
    put_alert(client, value=203, alert_id=alert_id)
    feed.evaluate_prices(204)
    clock.set_eastern_time(NEXT_DAY)

    feed.evaluate_prices(205, 206)

    assert list_titles() == [ROSE_ABOVE_200, "AAPL rose above $203.00"]


def test_inactive_alert_does_not_fire(client, feed, list_titles):
    put_alert(client, active=False)

    feed.evaluate_prices(201)

    assert list_titles() == []


def test_extended_hours_price_does_not_fire(client, clock, feed, list_titles):
    put_alert(client)
    clock.set_eastern_time("2027-01-12 17:00")

    feed.evaluate_prices(206)

    assert list_titles() == []


def test_history_before_the_latest_trading_day_does_not_fire(client, clock, feed, list_titles):
    put_alert(client)
    clock.set_eastern_time("2027-01-15 11:00")
    feed.ingest_record("candles", t="2027-01-13", o=210, h=210, l=210, c=210, v=1000)

    run_alert_tasks()

    assert list_titles() == []


def test_alert_outlives_unwatching(client, feed, list_titles):
    client.put("/watchlist/AAPL")
    put_alert(client)
    client.delete("/watchlist/AAPL")

    feed.evaluate_prices(201)

    assert list_titles() == [ROSE_ABOVE_200]
