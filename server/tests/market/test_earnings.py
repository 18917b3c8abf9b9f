from datetime import date

import pytest

from tests.support.market import create_stock, set_earnings_report, to_decimal
from tickerlight.market.earnings import (
    compute_eps_surprise_percent,
    describe_eps_result,
    get_reaction_date,
)
from tickerlight.market.models import EarningsReport


def build_report(actual, estimate):
    return EarningsReport(eps_actual=to_decimal(actual), eps_estimate=to_decimal(estimate))


@pytest.fixture
def fundamentals(session, client):
    stock = create_stock(session)
    set_earnings_report(session, stock, "2026-05-20 16:00", estimate=1.77, actual=1.87)
    set_earnings_report(session, stock, "2026-08-26 16:00", estimate=2.09, actual=2.22)
    set_earnings_report(session, stock, "2026-11-17 16:00", estimate=2.47)
    set_earnings_report(session, stock, "2027-01-12 16:00", estimate=2.6)
    set_earnings_report(session, stock, "2027-04-14 06:00", estimate=2.7)
    return client.get("/fundamentals?symbol=AAPL").json


def test_last_result_has_the_estimate_of_the_same_report(fundamentals):
    assert (fundamentals["lastEps"], fundamentals["epsEstimate"]) == (2.22, 2.09)


def test_past_report_without_a_result_is_named(fundamentals):
    assert fundamentals["missingResultDate"] == "2026-11-17"


def test_report_later_today_is_the_next_one(fundamentals):
    assert fundamentals["nextEarningsDate"] == "2027-01-12"
    assert fundamentals["nextEarningsTiming"] == "afterClose"


@pytest.mark.parametrize(
    ("actual", "estimate", "expected_text"),
    [
        (-0.10, -0.20, "EPS of −$0.10 beat the −$0.20 estimate by $0.10"),
        (1.90, 1.99, "EPS of $1.90 missed the $1.99 estimate by $0.09"),
        (1.99, 1.991, "EPS of $1.99 matched the $1.99 estimate"),
        (1.99, None, "EPS of $1.99 had no estimate to compare with"),
    ],
)
def test_result_is_compared_with_its_estimate(actual, estimate, expected_text):
    assert describe_eps_result(build_report(actual, estimate)) == expected_text


@pytest.mark.parametrize(("estimate", "expected_percent"), [(-0.20, 50), (0, None)])
def test_surprise_percent_is_relative_to_the_magnitude(estimate, expected_percent):
    assert compute_eps_surprise_percent(build_report(-0.10, estimate)) == expected_percent


@pytest.mark.parametrize(
    ("eastern_time", "expected_day"),
    [("2027-01-15 06:00", 15), ("2027-01-15 16:00", 19), ("2027-01-16 08:00", 19)],
)
def test_price_reacts_in_the_first_session_after_the_report(session, eastern_time, expected_day):
    report = set_earnings_report(session, create_stock(session), eastern_time)

    assert get_reaction_date(report) == date(2027, 1, expected_day)
