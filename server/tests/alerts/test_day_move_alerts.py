import pytest

from tests.support.alerts import put_alert, run_alert_tasks
from tests.support.database import run_concurrently
from tests.support.threads import deliver_pushes


@pytest.mark.parametrize(
    ("closes", "price", "expected_titles"),
    [
        ((3, 3), 3.15, ["AAPL is up 5.00% on the day"]),
        ((3, 3), 2.85, ["AAPL is down 5.00% on the day"]),
        ((3, 3), 3.14, []),
        ((1000, 1000), 1049.96, ["AAPL is up 5.00% on the day"]),
        ((40, 40), 20, ["AAPL is down 50.00% on the day"]),
        ((40,), 20, []),
    ],
)
def test_alert_fires_on_the_displayed_move_in_either_direction(
    client, feed, list_titles, price, expected_titles
):
    put_alert(client, "dayMovePct", 5)

    feed.evaluate_prices(price)

    assert list_titles() == expected_titles


def test_fridays_move_fires_once_until_the_next_open(client, clock, feed, list_titles, push_sender):
    put_alert(client, "dayMovePct", 5)
    clock.set_eastern_time("2027-01-14 16:00")
    feed.evaluate_prices(200)

    for eastern_time in ["2027-01-15 16:00", "2027-01-16 00:01", "2027-01-19 09:29"]:
        clock.set_eastern_time(eastern_time)
        feed.ingest_record("quotes", price=212, volume=1000, asOf="2027-01-15T16:00:00-05:00")
        run_concurrently(lambda _: run_alert_tasks(), 2)
        pushes = deliver_pushes(push_sender)

    assert (len(list_titles()), len(pushes)) == (1, 1)


def test_alert_fires_again_on_the_next_days_move(client, clock, feed, list_titles):
    put_alert(client, "dayMovePct", 5)
    feed.evaluate_prices(210)
    clock.set_eastern_time("2027-01-13 11:00")

    feed.evaluate_prices(231)

    assert list_titles()[1:] == ["AAPL is up 10.00% on the day"]


def test_move_across_a_feed_outage_names_the_previous_close(client, clock, feed, list_titles):
    put_alert(client, "dayMovePct", 5)
    clock.set_eastern_time("2027-01-20 10:00")

    feed.evaluate_prices(217.8)

    assert list_titles() == ["AAPL is up 10.00% since Jan 12"]
