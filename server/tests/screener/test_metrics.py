import math
from datetime import date

import pytest
from sqlalchemy import select

from tests.support.market import (
    create_history,
    create_security,
    create_stock,
    set_earnings_report,
    set_fundamentals,
    set_quarter,
)
from tests.support.news import create_headline
from tickerlight.core.clock import get_current_time
from tickerlight.market.models import DailyCandle
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics
from tickerlight.screener.refresh import refresh_metrics


@pytest.fixture
def clock(clock):
    clock.set_eastern_time("2027-01-12 17:00")
    return clock


def calculate_metric(session, security, key):
    refresh_metrics(session, get_current_time())
    return session.scalars(
        select(METRIC_COLUMNS[key]).where(StockMetrics.security_id == security.id)
    ).one()


@pytest.mark.parametrize(
    ("key", "reference_date"),
    [
        ("return1W", date(2027, 1, 5)),
        ("return1M", date(2026, 12, 11)),
        ("return3M", date(2026, 10, 12)),
        ("return6M", date(2026, 7, 10)),
        ("return1Y", date(2026, 1, 12)),
        ("returnYtd", date(2026, 12, 31)),
    ],
)
def test_return_starts_at_the_last_close_on_or_before_its_date(session, key, reference_date):
    stock = create_stock(session, closes=[100] * 260)
    session.get(DailyCandle, (stock.id, reference_date)).close = 80
    session.commit()

    assert calculate_metric(session, stock, key) == 25


@pytest.mark.parametrize(
    ("key", "closes", "expected"),
    [
        ("price", [0.04, 0.0449], 0.0449),
        ("return1D", [3, 3.15], 5),
        ("openingGap", [100, 97], -3),
        ("rsi", [100 + (37 * i) % 23 - 11 + i / 10 for i in range(300)], 46.6277),
        ("rsi", [100] * 40, 50),
        ("ma20Distance", [99] * 19 + [119], 19),
        ("ma50Distance", [101] * 49 + [51], -49),
        ("ma200Distance", [99] * 199 + [299], 199),
        ("high52WeekDistance", [500] + [200] * 260 + [150], 25),
        ("low52WeekDistance", [10] + [100] * 260 + [150], 50),
        ("supportDistance", [110, 105, 100, 105, 110, 102], 2),
        ("resistanceDistance", [90, 95, 100, 95, 90, 96], 4),
        ("breakout", [100] * 20 + [102], 3),
        ("breakout", [100] * 20 + [97], -4),
        ("breakout", [100] * 21, 0),
        ("maCross", [100] * 220 + [110] * 3, 8),
        ("maCross", [100] * 200 + [101] * 20 + [50], -10),
        ("maCross", [100] * 220 + [110] * 11, 0),
        ("macdCross", [100] * 60 + [99] + [110] * 2, 4),
        ("macdCross", [100] * 60 + [101, 90], -5),
        ("volatility", [100, 101] * 30 + [100], math.log(1.01) * math.sqrt(60 / 59 * 252) * 100),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_price_metric_matches_its_definition(session, key, closes, expected):
    stock = create_stock(session, closes=closes)

    assert calculate_metric(session, stock, key) == pytest.approx(expected, abs=1e-4)


def test_single_candle_gives_only_the_metrics_that_need_no_history(session):
    create_stock(session, closes=[100])

    refresh_metrics(session, get_current_time())

    values = session.execute(select(*METRIC_COLUMNS.values())).one()
    present_keys = {
        key for key, value in zip(METRIC_COLUMNS, values, strict=True) if value is not None
    }
    assert present_keys == {"price", "volume", "high52WeekDistance", "low52WeekDistance"}


@pytest.mark.parametrize("key", ["return1D", "openingGap"])
def test_change_across_a_missing_session_is_not_a_day_change(session, key):
    stock = create_stock(session, closes=[100, 100, 106])
    session.delete(session.get(DailyCandle, (stock.id, date(2027, 1, 11))))
    session.commit()

    assert calculate_metric(session, stock, key) is None


def test_beta_is_the_slope_against_the_market(session):
    create_stock(session, "SPY", closes=[100, 125] * 40, is_etf=True)
    stock = create_stock(session, closes=[100, 200] * 40)

    # Returns alternate between +100% and -50%, against +25% and -20%.
    assert calculate_metric(session, stock, "beta") == pytest.approx(150 / 45)


@pytest.mark.parametrize(("time", "expected"), [("16:00", 2), ("13:00", 2 / 0.52)])
def test_relative_volume_allows_for_the_time_of_day(session, clock, time, expected):
    clock.set_eastern_time(f"2027-01-12 {time}")
    stock = create_security(session)
    create_history(session, stock, [100] * 21, volumes=[1000] * 20 + [2000])

    assert calculate_metric(session, stock, "relativeVolume") == pytest.approx(expected, rel=0.01)


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        ("pe", 20),
        ("priceToSales", 4),
        ("priceToBook", 2.5),
        ("dividendYield", 3),
        ("marketCap", 1e9),
    ],
)
def test_valuation_uses_the_current_price(session, key, expected):
    stock = create_stock(session, closes=[50, 100])
    set_fundamentals(
        session,
        stock,
        trailing_eps=5,
        sales_per_share=25,
        book_value_per_share=40,
        dividend_per_share=3,
        shares_outstanding=1e7,
    )

    assert calculate_metric(session, stock, key) == expected


@pytest.mark.parametrize(
    ("key", "expected"),
    [("revenueGrowth", 25), ("earningsGrowth", -50), ("grossMargin", 60), ("netMargin", 10)],
)
def test_growth_and_margins_use_the_latest_quarter(session, key, expected):
    stock = create_stock(session)
    set_quarter(session, stock, "2025-09-30", revenue=800, net_income=200)
    set_quarter(session, stock, "2026-09-30", revenue=1000, gross_profit=600, net_income=100)

    assert calculate_metric(session, stock, key) == expected


def test_margin_is_missing_if_profit_exceeds_revenue(session):
    stock = create_stock(session)
    set_quarter(session, stock, "2026-09-30", revenue=100, net_income=101)

    assert calculate_metric(session, stock, "netMargin") is None


@pytest.mark.parametrize(("key", "expected"), [("epsSurprise", 50), ("daysToEarnings", 9)])
def test_earnings_metrics_use_the_last_and_next_reports(session, key, expected):
    stock = create_stock(session)
    set_earnings_report(session, stock, "2026-10-21 16:00", estimate=-0.2, actual=-0.1)
    set_earnings_report(session, stock, "2027-01-21 16:00", estimate=1)

    assert calculate_metric(session, stock, key) == expected


def test_older_result_does_not_replace_a_missing_one(session):
    stock = create_stock(session)
    set_earnings_report(session, stock, "2026-07-21 16:00", estimate=1, actual=2)
    set_earnings_report(session, stock, "2026-10-21 16:00", estimate=1)

    assert calculate_metric(session, stock, "epsSurprise") is None


def test_news_sentiment_is_the_aggregate_score(session):
    stock = create_stock(session)
    create_headline(session, stock, "Apple raises its outlook", sentiment_score=0.6)

    assert calculate_metric(session, stock, "newsSentiment") == 0.6
