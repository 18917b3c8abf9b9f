from tests.support.insights import (
    close_window,
    create_insight,
    fetch_insight,
    fetch_thread_insights,
)
from tests.support.market import create_stock, save_row, set_quote
from tests.support.threads import create_thread
from tickerlight.insights.statistics import get_insight_statistics
from tickerlight.insights.tasks import grade_insights
from tickerlight.market.models import TradingHalt


def test_open_call_tracks_the_current_price(session, client, stock, insight):
    set_quote(session, stock, 102)

    tracked = fetch_insight(client, insight)

    assert (tracked["currentPrice"], tracked["trackingPct"], tracked["stale"]) == (102, 2, False)


def test_tracking_is_flagged_stale_when_the_feed_stops(clock, client, insight):
    clock.advance_time(hours=2)

    assert fetch_insight(client, insight)["stale"] is True


def test_thread_without_calls_has_no_items(session, client, user, stock):
    thread = create_thread(session, user, stock)

    assert client.get(f"/threads/{thread.id}/insights").json["items"] == []


def test_thread_of_another_user_is_not_found(other_client, insight):
    assert other_client.get(f"/threads/{insight.thread_id}/insights").status_code == 404


def test_rates_are_null_without_a_graded_call(client, insight):
    statistics = fetch_thread_insights(client, insight)["statistics"]

    assert (statistics["openCount"], statistics["hitRate"], statistics["chanceRate"]) == (
        1,
        None,
        None,
    )


def test_rates_count_only_right_and_wrong_calls(session, clock, client, user, stock):
    for close, base_rate in [(110, 30), (110, 40), (110, 40), (110, 50)]:
        insight = create_insight(session, user, stock, base_rate=base_rate)
        close_window(session, clock, stock, insight, close)
    voided_insight = create_insight(session, user, stock, base_rate=99)
    save_row(session, TradingHalt(security_id=stock.id, started_at=clock.now))
    clock.now = voided_insight.window_end
    grade_insights()

    assert fetch_thread_insights(client, insight)["statistics"] == {
        "rightCount": 1,
        "wrongCount": 3,
        "openCount": 0,
        "voidCount": 1,
        "hitRate": 25,
        "chanceRate": 40,
    }


def test_statistics_without_a_security_cover_every_call_of_the_user(
    session, user, other_user, stock
):
    create_insight(session, user, stock)
    create_insight(session, user, create_stock(session, "AMD"))
    create_insight(session, other_user, stock)

    assert get_insight_statistics(session, user.id).open_count == 2


def test_thread_statistics_leave_out_other_stocks(session, client, user, insight):
    create_insight(session, user, create_stock(session, "AMD"))

    assert fetch_thread_insights(client, insight)["statistics"]["openCount"] == 1
