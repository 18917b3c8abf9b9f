from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.support.accounts import create_user
from tests.support.clock import FrozenClock, parse_eastern_time
from tests.support.database import count_rows, record_statements
from tests.support.insights import run_job_concurrently
from tests.support.market import create_history, create_stock, save_row, set_quote
from tests.support.threads import create_device, deliver_pushes, list_messages
from tests.support.watchlist import watch_securities
from tickerlight.insights.jobs import create_due_insights
from tickerlight.insights.models import Insight, InsightState
from tickerlight.insights.tasks import create_insights
from tickerlight.market.models import TradingHalt
from tickerlight.watchlist.items import unwatch_security

# A steady decline to 100, then a close of 110 that lifts the RSI above 30.
SIGNAL_CLOSES = [*range(230, 99, -1), 110]


@pytest.fixture
def clock():
    return FrozenClock(parse_eastern_time("2027-01-12 16:05"))


@pytest.fixture(autouse=True)
def stock(session):
    return create_stock(session, "NVDA", "Nvidia", closes=SIGNAL_CLOSES)


def get_only_insight(session):
    return session.scalars(select(Insight)).one()


def test_signal_on_a_watched_stock_opens_a_call(session, user, stock):
    watch_securities(session, user, stock)

    create_insights()

    insight = get_only_insight(session)
    assert (insight.state, insight.direction) == (InsightState.OPEN, "up")
    assert (insight.price_at_call, insight.threshold) == (110, Decimal("111.10"))


def test_window_ends_at_a_close_counted_in_trading_days(session, user, stock):
    watch_securities(session, user, stock)

    create_insights()

    assert get_only_insight(session).window_end == parse_eastern_time("2027-01-27 16:00")


def test_call_is_posted_to_the_thread(session, user, stock):
    watch_securities(session, user, stock)

    create_insights()

    [message] = list_messages(session, user, stock)
    assert (message.role, message.text) == ("insight", "Nvidia climbed out of oversold territory.")
    assert message.id == get_only_insight(session).message_id


def test_call_is_pushed(session, user, stock, push_sender):
    watch_securities(session, user, stock)
    create_device(session, user)

    create_insights()

    assert [push["title"] for push in deliver_pushes(push_sender)] == ["New up call on NVDA"]


def test_unwatched_stock_gets_no_call(session, user, stock):
    watch_securities(session, user, stock)
    unwatch_security(session, user.id, stock.id)
    session.commit()

    create_insights()

    assert count_rows(session, Insight) == 0


def test_deleted_user_gets_no_call(session, clock, user, stock):
    user.deletion_requested_at = clock.now
    watch_securities(session, user, stock)

    create_insights()

    assert count_rows(session, Insight) == 0


def test_concurrent_runs_make_one_call(app, session, user, stock):
    watch_securities(session, user, stock)

    run_job_concurrently(app, create_due_insights)

    assert count_rows(session, Insight) == 1
    assert len(list_messages(session, user, stock)) == 1


def test_stock_added_a_day_after_its_signal_is_called_at_the_price_now(session, clock, user, stock):
    clock.set_eastern_time("2027-01-13 11:00")
    create_history(session, stock, [120])
    watch_securities(session, user, stock)

    create_insights()

    insight = get_only_insight(session)
    assert (insight.created_at, insight.price_at_call) == (clock.now, 120)
    assert insight.threshold == Decimal("121.20")


def test_signal_expires_at_the_next_close(session, clock, user, stock):
    clock.set_eastern_time("2027-01-13 16:00")
    set_quote(session, stock, 110)
    watch_securities(session, user, stock)

    create_insights()

    assert count_rows(session, Insight) == 0


def test_stale_quote_gives_no_call(session, clock, user, stock):
    clock.set_eastern_time("2027-01-13 11:00")
    watch_securities(session, user, stock)

    create_insights()

    assert count_rows(session, Insight) == 0


def test_halted_stock_gets_no_call(session, clock, user, stock):
    save_row(session, TradingHalt(security_id=stock.id, started_at=clock.now))
    watch_securities(session, user, stock)

    create_insights()

    assert count_rows(session, Insight) == 0


def test_provisional_candle_gives_no_signal(session, clock, user):
    clock.set_eastern_time("2027-01-13 14:00")
    unfinished_stock = create_stock(session, "AMD", closes=SIGNAL_CLOSES)
    watch_securities(session, user, unfinished_stock)
    clock.set_eastern_time("2027-01-14 10:00")
    set_quote(session, unfinished_stock, 110)

    create_insights()

    assert count_rows(session, Insight) == 0


def test_thread_with_an_open_call_gets_no_second_one(session, clock, user, other_user, stock):
    watch_securities(session, user, stock)
    create_insights()
    clock.set_eastern_time("2027-01-13 16:05")
    create_history(session, stock, [140])
    watch_securities(session, other_user, stock)

    create_insights()

    assert len(list_messages(session, user, stock)) == 1
    assert "50-day average" in list_messages(session, other_user, stock)[0].text


def test_statement_count_does_not_grow_with_watchers(session, user, stock):
    watch_securities(session, user, stock)
    with record_statements() as single_watcher_statements:
        create_insights()
    popular_stocks = [create_stock(session, symbol, closes=SIGNAL_CLOSES) for symbol in ("A", "B")]
    for index in range(5):
        watch_securities(session, create_user(session, f"{index}@example.com"), *popular_stocks)

    with record_statements() as statements:
        create_insights()

    assert count_rows(session, Insight) == 11
    assert len(statements) == len(single_watcher_statements)
