import pytest

from tests.support.alerts import put_alert, run_alert_tasks
from tests.support.threads import list_messages

BEAT_TITLE = "AAPL beat its earnings estimate"


def report_earnings(feed, actual=2.10, eastern_time="2027-01-12T07:00"):
    reported_at = f"{eastern_time}:00-05:00"
    feed.ingest_record("earnings", reportedAt=reported_at, epsEstimate=1.99, epsActual=actual)
    run_alert_tasks()


@pytest.fixture
def watched_stock(client):
    client.put("/watchlist/AAPL")


def test_alert_reports_eps_against_the_estimate(session, user, stock, client, feed):
    put_alert(client, "earnings")

    report_earnings(feed)

    [message] = list_messages(session, user, stock)
    assert message.text == "EPS of $2.10 beat the $1.99 estimate by $0.11."


def test_alert_waits_for_the_actual_eps(client, feed, list_titles):
    put_alert(client, "earnings")

    report_earnings(feed, actual=None)

    assert list_titles() == []


def test_alert_fires_when_the_actual_eps_arrives_the_next_day(client, clock, feed, list_titles):
    put_alert(client, "earnings")
    report_earnings(feed, actual=None)
    clock.set_eastern_time("2027-01-13 18:00")

    report_earnings(feed)

    assert list_titles() == [BEAT_TITLE]


def test_corrected_result_is_not_reported_again(client, feed, list_titles):
    put_alert(client, "earnings")
    report_earnings(feed)

    report_earnings(feed, actual=2.11)

    assert list_titles() == [BEAT_TITLE]


def test_alert_created_after_the_result_waits_for_the_next_one(client, feed, list_titles):
    report_earnings(feed)
    put_alert(client, "earnings")

    run_alert_tasks()

    assert list_titles() == []


def test_imported_past_result_is_not_reported(client, feed, list_titles, watched_stock):
    put_alert(client, "earnings")

    report_earnings(feed, eastern_time="2027-01-08T07:00")

    assert list_titles() == []


def test_watcher_with_an_earnings_alert_gets_one_message(client, feed, list_titles, watched_stock):
    put_alert(client, "earnings")

    report_earnings(feed)

    assert list_titles() == [BEAT_TITLE]


def test_price_alert_does_not_suppress_the_result(client, feed, list_titles, watched_stock):
    put_alert(client, "priceAbove", 200)
    feed.evaluate_prices(201)

    report_earnings(feed)

    assert list_titles() == ["AAPL rose above $200.00", BEAT_TITLE]


def test_watcher_gets_the_result_and_then_the_reaction(clock, feed, list_titles, watched_stock):
    report_earnings(feed)
    feed.evaluate_prices(199)
    clock.set_eastern_time("2027-01-12 16:00")

    feed.evaluate_prices(201.96)

    assert list_titles() == [BEAT_TITLE, "AAPL closed up 2.00% after earnings"]


def test_report_after_the_close_reacts_at_the_next_close(clock, feed, list_titles, watched_stock):
    clock.set_eastern_time("2027-01-12 16:00")
    feed.evaluate_prices(200)
    report_earnings(feed, eastern_time="2027-01-12T16:00")
    clock.set_eastern_time("2027-01-13 16:00")

    feed.evaluate_prices(196)

    assert list_titles() == [BEAT_TITLE, "AAPL closed down 2.00% after earnings"]


@pytest.mark.parametrize(
    ("arrival_time", "expected_title"),
    [
        ("2027-01-12 12:00", "AAPL closed up 1.01% after earnings"),
        ("2027-01-12 16:00", "AAPL closed down 2.00% after earnings"),
    ],
)
def test_report_without_a_time_reacts_at_the_first_close_after_its_arrival(
    clock, feed, list_titles, watched_stock, arrival_time, expected_title
):
    clock.set_eastern_time(arrival_time)
    feed.ingest_record("earnings", reportedAt="2027-01-12", epsEstimate=1.99, epsActual=2.10)

    for close_time, close in [("2027-01-12 16:00", 200), ("2027-01-13 16:00", 196)]:
        clock.set_eastern_time(close_time)
        feed.evaluate_prices(close)

    assert list_titles() == [BEAT_TITLE, expected_title]
