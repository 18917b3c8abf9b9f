import pytest

from tests.support.accounts import create_token, create_user
from tests.support.database import record_statements
from tests.support.insights import close_window, create_insight, fetch_insight, run_job_concurrently
from tests.support.market import create_history, save_row, set_quote
from tests.support.threads import list_messages
from tests.support.watchlist import watch_securities
from tickerlight.insights.jobs import grade_due_insights
from tickerlight.insights.tasks import grade_insights
from tickerlight.market.models import ExtendedQuote
from tickerlight.threads.live_events import get_live_publisher


@pytest.mark.parametrize(
    ("direction", "close", "expected_state"),
    [
        ("up", 106, "right"),
        ("up", 105, "right"),
        ("up", 104.99, "wrong"),
        ("down", 94, "right"),
        ("down", 95, "right"),
        ("down", 95.01, "wrong"),
    ],
)
def test_close_is_compared_with_the_threshold(
    session, clock, client, user, stock, direction, close, expected_state
):
    insight = create_insight(session, user, stock, direction=direction)

    close_window(session, clock, stock, insight, close)

    assert fetch_insight(client, insight)["state"] == expected_state


def test_close_is_compared_at_the_displayed_precision(session, clock, client, user, stock):
    set_quote(session, stock, "321.26")
    insight = create_insight(session, user, stock)

    close_window(session, clock, stock, insight, "337.32998657")

    graded = fetch_insight(client, insight)
    assert (graded["threshold"], graded["state"]) == (337.33, "right")


def test_graded_call_has_its_final_price_and_move(session, clock, client, stock, insight):
    close_window(session, clock, stock, insight, 104)

    graded = fetch_insight(client, insight)
    assert (graded["finalPrice"], graded["movePct"], graded["trackingPct"]) == (104, 4, None)


def test_call_stays_open_beyond_its_threshold_until_the_window_ends(
    session, clock, client, stock, insight
):
    clock.set_eastern_time("2027-01-20 15:59")
    create_history(session, stock, [110, 110])

    grade_insights()

    assert fetch_insight(client, insight)["state"] == "open"


def test_early_close_is_graded_without_the_after_hours_price(session, clock, user, stock):
    clock.set_eastern_time("2027-11-18 11:00")
    set_quote(session, stock, 100)
    insight = create_insight(session, user, stock)
    clock.set_eastern_time("2027-11-26 14:00")
    create_history(session, stock, [104])
    save_row(session, ExtendedQuote(security_id=stock.id, price=106, as_of=clock.now))

    grade_insights()

    session.refresh(insight)
    assert (insight.state, insight.final_price) == ("wrong", 104)


def test_call_is_not_graded_on_a_provisional_candle(session, clock, client, stock, insight):
    clock.set_eastern_time("2027-01-20 14:00")
    create_history(session, stock, [110, 110])
    clock.set_eastern_time("2027-01-20 18:00")

    grade_insights()

    pending = fetch_insight(client, insight)
    assert (pending["state"], pending["awaitingClose"]) == ("open", True)


def test_feed_outage_leaves_the_call_open(clock, client, insight):
    clock.set_eastern_time("2027-02-20 12:00")

    grade_insights()

    assert fetch_insight(client, insight)["state"] == "open"


def test_late_prices_are_graded_on_the_last_close_of_the_window(
    session, clock, client, stock, insight
):
    clock.set_eastern_time("2027-01-22 17:00")
    create_history(session, stock, [108, 104, 109, 110])

    grade_insights()

    graded = fetch_insight(client, insight)
    assert (graded["finalDate"], graded["finalPrice"]) == ("2027-01-20", 104)


def test_concurrent_runs_post_one_result(app, session, clock, user, stock, insight):
    watch_securities(session, user, stock)
    clock.now = insight.window_end
    create_history(session, stock, [104])

    run_job_concurrently(app, grade_due_insights)

    titles = [message.title for message in list_messages(session, user, stock)]
    assert titles == ["New up call on NVDA", "The up call on NVDA was Wrong"]


def test_call_on_an_unwatched_stock_is_graded_without_a_message(
    session, clock, client, user, stock, insight
):
    close_window(session, clock, stock, insight, 106)

    assert fetch_insight(client, insight)["state"] == "right"
    assert len(list_messages(session, user, stock)) == 1


def test_owner_receives_a_live_event(session, clock, monkeypatch, user, stock, insight):
    create_token(session, user)
    published = []
    monkeypatch.setattr(get_live_publisher(), "emit_events", published.extend)

    close_window(session, clock, stock, insight, 104)

    [(event, _rooms)] = published
    assert (event.user_id, event.name) == (user.id, "insightGraded")
    assert event.payload.thread_id == insight.thread_id


def test_statement_count_does_not_grow_with_calls(session, clock, stock):
    def count_grading_statements(user_count):
        for index in range(user_count):
            watcher = create_user(session, f"{user_count}-{index}@example.com")
            watch_securities(session, watcher, stock)
            insight = create_insight(session, watcher, stock)
        clock.now = insight.window_end
        create_history(session, stock, [100])
        with record_statements() as statements:
            grade_insights()
        return len(statements)

    assert count_grading_statements(6) == count_grading_statements(1)
