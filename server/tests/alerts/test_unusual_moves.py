import pytest

from tests.support.alerts import put_alert
from tests.support.database import count_rows, run_concurrently
from tests.support.news import create_headline
from tests.support.threads import create_thread, deliver_pushes, list_messages
from tickerlight.alerts.models import AlertFiring, AnnouncedEvent
from tickerlight.alerts.tasks import announce_events, purge_alert_records

MOVE_TITLE = "AAPL is up 9.00% at $109.00"


@pytest.fixture
def closes():
    """About 1% a day, ending at 100."""
    return [100, 101] * 20 + [100, 100]


@pytest.fixture(autouse=True)
def watched_stock(client, stock):
    client.put("/watchlist/AAPL")


def test_unusual_move_is_posted_with_its_reason(session, user, stock, feed):
    create_headline(session, stock, "Apple wins a large contract", sentiment_score=0.9)

    feed.evaluate_prices(109)

    [message] = list_messages(session, user, stock)
    assert message.title == MOVE_TITLE
    assert "Apple wins a large contract" in message.text


def test_unusual_move_is_posted_once_a_day(feed, list_titles):
    feed.evaluate_prices(109, 100, 112)

    assert list_titles() == [MOVE_TITLE]


def test_concurrent_tasks_push_once(feed, push_sender):
    feed.ingest_prices(109)

    run_concurrently(lambda _: announce_events(), 4)

    assert len(deliver_pushes(push_sender)) == 1


@pytest.mark.parametrize("closes", [[100, 108] * 20 + [100, 100]])
def test_move_that_is_usual_for_the_stock_is_not_posted(feed, list_titles):
    feed.evaluate_prices(109)

    assert list_titles() == []


def test_unwatching_stops_automatic_messages(client, feed, list_titles, push_sender):
    client.delete("/watchlist/AAPL")

    feed.evaluate_prices(109)

    assert (list_titles(), deliver_pushes(push_sender)) == ([], [])


def test_own_alert_replaces_the_message_even_if_its_task_is_late(client, feed, list_titles):
    put_alert(client, "priceAbove", 105)
    feed.ingest_prices(109)

    announce_events()

    assert list_titles() == ["AAPL rose above $105.00"]


def test_another_users_alert_does_not_suppress_the_message(other_client, feed, list_titles):
    put_alert(other_client, "priceAbove", 105)

    feed.evaluate_prices(109)

    assert list_titles() == [MOVE_TITLE]


def test_muted_thread_gets_the_message_without_a_push(
    session, user, stock, feed, list_titles, push_sender
):
    create_thread(session, user, stock, is_muted=True)

    feed.evaluate_prices(109)

    assert (list_titles(), deliver_pushes(push_sender)) == ([MOVE_TITLE], [])


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(29, 1), (31, 0)])
def test_records_are_purged_after_30_days(
    session, other_client, clock, feed, day_count, expected_row_count
):
    put_alert(other_client, "priceAbove", 105)
    feed.evaluate_prices(109)
    clock.advance_time(days=day_count)

    purge_alert_records()

    row_counts = [count_rows(session, table) for table in (AlertFiring, AnnouncedEvent)]
    assert row_counts == [expected_row_count] * 2


def test_move_that_is_usual_for_the_length_of_a_feed_outage_is_not_posted(clock, feed, list_titles):
    clock.set_eastern_time("2027-01-20 10:00")

    feed.evaluate_prices(104)

    assert list_titles() == []


def test_move_across_a_feed_outage_names_the_previous_close(session, clock, user, stock, feed):
    clock.set_eastern_time("2027-01-20 10:00")

    feed.evaluate_prices(109)

    [message] = list_messages(session, user, stock)
    assert message.text.startswith("That is since Jan 12")


@pytest.mark.parametrize(("is_mover", "expected_titles"), [(True, [MOVE_TITLE]), (False, [])])
def test_task_of_a_batch_examines_only_its_movers(
    feed, stock, list_titles, is_mover, expected_titles
):
    feed.ingest_prices(109)

    announce_events([stock.id] if is_mover else [])

    assert list_titles() == expected_titles
