import pytest

from tests.support.market import create_stock, set_fundamentals, set_quarter
from tickerlight.market.financials import load_latest_quarters
from tickerlight.market.models import Sector


def get_fundamentals(client):
    return client.get("/fundamentals?symbol=AAPL").json


@pytest.fixture
def stock(session):
    return create_stock(session, closes=(20, 30))


@pytest.mark.parametrize(("eps", "expected_pe"), [(3, 10), (1, 30), (-2, None), (0, None)])
def test_pe_is_the_current_price_over_positive_eps(session, client, stock, eps, expected_pe):
    set_fundamentals(session, stock, trailing_eps=eps)

    assert get_fundamentals(client)["pe"] == expected_pe


def test_market_cap_and_yield_use_the_current_price(session, client, stock):
    set_fundamentals(session, stock, shares_outstanding=1000, dividend_per_share=0.6)

    fundamentals = get_fundamentals(client)

    assert (fundamentals["marketCap"], fundamentals["dividendYield"]) == (30_000, 2)


def test_sector_median_leaves_out_losses_and_other_sectors(session, client, stock):
    set_fundamentals(session, stock, trailing_eps=3)
    set_fundamentals(session, create_stock(session, "PEER"), trailing_eps=5)
    set_fundamentals(session, create_stock(session, "LOSS"), trailing_eps=-1)
    set_fundamentals(session, create_stock(session, "OIL", sector=Sector.ENERGY), trailing_eps=1)

    assert get_fundamentals(client)["sectorMedianPe"] == 15


def test_52_week_range_leaves_out_older_prices(session, client):
    create_stock(session, closes=[500, 1] + [100] * 255 + [90, 120, 110])

    fundamentals = get_fundamentals(client)

    assert (fundamentals["low52Week"], fundamentals["high52Week"]) == (90, 120)


@pytest.mark.parametrize(
    ("earlier_quarter_end", "earlier_revenue", "expected_growth"),
    [("2025-09-27", 100, 10), ("2025-09-27", 0, None), ("2025-06-28", 100, None)],
)
def test_growth_needs_positive_revenue_a_year_earlier(
    session, client, stock, earlier_quarter_end, earlier_revenue, expected_growth
):
    set_quarter(session, stock, earlier_quarter_end, revenue=earlier_revenue)
    set_quarter(session, stock, "2026-09-26", revenue=110)

    assert get_fundamentals(client)["revenueGrowthYoY"] == expected_growth


def test_margins_are_those_of_the_latest_quarter(session, stock):
    set_quarter(session, stock, "2026-06-30", revenue=100, gross_profit=10, net_income=1)
    set_quarter(session, stock, "2026-09-30", revenue=200, gross_profit=80, net_income=-10)

    quarter = load_latest_quarters(session, [stock.id])[stock.id]

    assert (quarter.gross_margin, quarter.net_margin) == (40, -5)


def test_missing_figures_are_null(client, stock):
    fundamentals = get_fundamentals(client)

    names = ["pe", "revenueGrowthYoY", "lastEps", "epsEstimate", "nextEarningsDate", "marketCap"]
    assert {fundamentals[name] for name in names} == {None}
