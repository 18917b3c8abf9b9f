from datetime import date

import pytest

from tests.support.clock import parse_eastern_time
from tests.support.insights import fetch_insight
from tests.support.market import create_history, save_row
from tickerlight.insights.tasks import grade_insights
from tickerlight.market.models import TradingHalt


@pytest.fixture(autouse=True)
def _end_window(clock, insight):
    clock.now = insight.window_end


def halt_trading(session, stock, start, end=None):
    halt = TradingHalt(
        security_id=stock.id,
        started_at=parse_eastern_time(start),
        ended_at=end and parse_eastern_time(end),
    )
    save_row(session, halt)


def delist_stock(session, stock, day):
    stock.delisted_on = date.fromisoformat(day)
    session.commit()


def test_halt_over_the_whole_window_voids_the_call(session, client, stock, insight):
    halt_trading(session, stock, "2027-01-12 11:00")

    grade_insights()

    voided = fetch_insight(client, insight)
    assert (voided["state"], voided["voidReason"], voided["finalPrice"]) == ("void", "halted", None)
    assert voided["explanation"].startswith("Trading in Nvidia was halted")


def test_delisting_over_the_whole_window_voids_the_call(session, client, stock, insight):
    delist_stock(session, stock, "2027-01-12")

    grade_insights()

    voided = fetch_insight(client, insight)
    assert (voided["state"], voided["voidReason"]) == ("void", "delisted")


def test_candles_repeated_during_a_halt_are_not_graded(session, client, stock, insight):
    halt_trading(session, stock, "2027-01-12 11:00")
    create_history(session, stock, [100] * 5)

    grade_insights()

    assert fetch_insight(client, insight)["state"] == "void"


@pytest.mark.parametrize("halt_start", ["2027-01-14 18:00", "2027-01-15 12:00"])
def test_halt_from_mid_window_is_graded_on_the_last_close(
    session, client, stock, insight, halt_start
):
    create_history(session, stock, [101, 106], last_date="2027-01-14")
    halt_trading(session, stock, halt_start)

    grade_insights()

    graded = fetch_insight(client, insight)
    assert (graded["state"], graded["finalPrice"]) == ("right", 106)
    assert graded["explanation"].endswith("It last traded on Jan 14, closing $1.00 above that.")


def test_delisting_from_mid_window_is_graded_on_the_last_close(session, client, stock, insight):
    create_history(session, stock, [106, 103], last_date="2027-01-14")
    delist_stock(session, stock, "2027-01-15")

    grade_insights()

    graded = fetch_insight(client, insight)
    assert (graded["state"], graded["finalPrice"]) == ("wrong", 103)


def test_missing_close_before_a_halt_leaves_the_call_open(session, client, stock, insight):
    create_history(session, stock, [106], last_date="2027-01-13")
    halt_trading(session, stock, "2027-01-15 09:00")

    grade_insights()

    assert fetch_insight(client, insight)["state"] == "open"


def test_halt_that_ends_inside_the_window_does_not_void_the_call(session, client, stock, insight):
    halt_trading(session, stock, "2027-01-12 11:00", "2027-01-20 15:00")

    grade_insights()

    assert fetch_insight(client, insight)["state"] == "open"
