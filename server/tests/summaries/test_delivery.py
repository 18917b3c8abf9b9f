from datetime import time

import pytest

from tests.support.database import run_concurrently
from tests.support.market import create_stock
from tests.support.threads import create_device, deliver_pushes, list_messages
from tests.support.watchlist import watch_securities
from tickerlight.summaries.tasks import deliver_summaries


@pytest.fixture(autouse=True)
def stock(session, clock, user):
    """Watched since Tuesday's close."""
    clock.set_eastern_time("2027-01-12 16:00")
    security = create_stock(session, "ACME", "Acme", closes=[100, 97])
    watch_securities(session, user, security)
    return security


def test_summary_is_posted_to_the_general_thread(session, clock, user):
    clock.set_eastern_time("2027-01-13 08:30")

    deliver_summaries()

    [message] = list_messages(session, user)
    assert message.text.splitlines() == [
        "Tuesday, Jan 12: ACME was down.",
        "ACME −3.0% · Mostly its own move. No company news found.",
    ]


@pytest.mark.parametrize(
    ("summary_time", "eastern_time", "expected_count"),
    [
        pytest.param("08:30", "2027-01-13 08:29", 0, id="before its time"),
        pytest.param("08:30", "2027-01-13 13:00", 1, id="after an outage"),
        pytest.param("08:30", "2027-01-13 23:00", 0, id="over twelve hours late"),
        pytest.param("08:30", "2027-01-16 08:30", 0, id="weekend"),
        pytest.param("08:30", "2027-01-18 08:30", 0, id="holiday"),
        pytest.param("08:30", "2027-03-15 08:30", 1, id="daylight saving time"),
        pytest.param("21:00", "2027-01-15 21:00", 1, id="Saturday in UTC"),
        pytest.param("23:59", "2027-01-16 00:10", 1, id="outage over midnight"),
    ],
)
def test_summary_is_due_on_trading_days_from_the_summary_time(
    session, clock, user, summary_time, eastern_time, expected_count
):
    user.summary_time = time.fromisoformat(summary_time)
    session.commit()
    clock.set_eastern_time(eastern_time)

    deliver_summaries()

    assert len(list_messages(session, user)) == expected_count


def test_concurrent_runs_push_once(session, clock, user, push_sender):
    create_device(session, user)
    clock.set_eastern_time("2027-01-13 08:30")

    run_concurrently(lambda _index: deliver_summaries(), 3)

    assert [push["title"] for push in deliver_pushes(push_sender)] == ["Acme fell 3.0%"]


def test_later_summary_time_does_not_repeat_that_day(session, clock, user):
    clock.set_eastern_time("2027-01-13 09:00")
    deliver_summaries()
    user.summary_time = time(9)
    session.commit()

    deliver_summaries()

    assert len(list_messages(session, user)) == 1


def test_first_stock_added_after_the_summary_time_waits_for_the_next_day(session, user):
    deliver_summaries()

    assert list_messages(session, user) == []


def test_deleted_account_gets_no_summary(session, clock, user):
    user.deletion_requested_at = clock.now
    session.commit()
    clock.set_eastern_time("2027-01-13 08:30")

    deliver_summaries()

    assert list_messages(session, user) == []
