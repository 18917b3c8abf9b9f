from datetime import date
from decimal import Decimal
from itertools import accumulate

import pytest

from tests.support.database import record_statements
from tests.support.market import create_history, create_security, create_stock
from tickerlight.market.attribution import attribute_moves
from tickerlight.market.sector_returns import refresh_sector_returns

# Sixty days that alternate between +1% and −1%.
USUAL_RETURNS = [1, -1] * 30


def compound_returns(returns_pct):
    return list(accumulate(returns_pct, lambda close, pct: close * (100 + pct) / 100, initial=100))


def create_market(session, *, stock, market=None, sector=None):
    """Create a stock, SPY and two peers from daily percent returns. Return the stock."""
    if market:
        create_stock(session, "SPY", closes=compound_returns(market), is_etf=True)
    for symbol in ("PEERA", "PEERB") if sector else ():
        create_stock(session, symbol, closes=compound_returns(sector))
    security = create_stock(session, "ACME", closes=compound_returns(stock))
    refresh_sector_returns(session)
    return security


def attribute_move(session, security, *dates):
    return attribute_moves(session, [security.id], *dates).get(security.id)


@pytest.mark.parametrize(
    ("stock", "market", "sector", "expected_parts", "expected_driver"),
    [
        (10, 9, 9.5, (9, 0.5, 0.5), "market"),
        (-3, 1, -2.5, (1, -3.5, -0.5), "sector"),
        (-26, -2, -3, (-2, -1, -23), "company"),
        (1, -3, -2, (-3, 1, 3), "company"),
    ],
)
def test_move_is_split_into_market_sector_and_company(
    session, stock, market, sector, expected_parts, expected_driver
):
    security = create_market(session, stock=[stock], market=[market], sector=[sector])

    move = attribute_move(session, security)

    assert (move.round_parts(), move.driver) == (expected_parts, expected_driver)


def test_rounded_parts_sum_to_the_rounded_change(session):
    security = create_market(session, stock=[1.02], market=[0.34], sector=[0.68])

    assert sum(attribute_move(session, security).round_parts()) == Decimal("1.0")


def test_stock_that_amplifies_the_market_has_a_larger_market_part(session):
    market = [*USUAL_RETURNS, 2]
    security = create_market(session, stock=[2 * pct for pct in market], market=market)

    # Sixty days at a sensitivity of 2 and a prior of twenty days at 1 give 1.75.
    assert attribute_move(session, security).market_part == pytest.approx(1.75 * 2)


def test_average_of_the_other_stocks_replaces_a_missing_index_fund(session):
    move = attribute_move(session, create_market(session, stock=[9], sector=[2]))

    assert (move.market_name, move.market_change_pct) == ("the average stock", 2)


def test_move_without_benchmarks_is_all_company(session):
    move = attribute_move(session, create_market(session, stock=[9]))

    assert (move.market_change_pct, move.sector_change_pct, move.company_part) == (None, None, 9)


def test_past_day_uses_the_returns_of_that_day(session):
    security = create_market(session, stock=[-5, 1, 1], market=[-1, 1, 1], sector=[-4, 1, 1])

    move = attribute_move(session, security, date(2027, 1, 8), date(2027, 1, 8))

    assert move.round_parts() == (-1, -3, -1)


def test_period_compounds_its_trading_days(session):
    security = create_market(session, stock=[50, 20, 20], market=[9, 0, 0], sector=[9, 10, 10])

    move = attribute_move(session, security, date(2027, 1, 9))

    assert (move.start_date, move.change_pct, move.sector_change_pct) == (date(2027, 1, 11), 44, 21)


@pytest.mark.parametrize("day", [date(2027, 1, 9), date(2020, 1, 2), date(2027, 2, 1)])
def test_day_without_a_candle_has_no_move(session, day):
    assert attribute_move(session, create_market(session, stock=[1, 1, 1]), day, day) is None


@pytest.mark.parametrize(
    ("earlier_returns", "change_pct", "expected_unusual"),
    [
        (USUAL_RETURNS, -3, True),
        (USUAL_RETURNS, 2.9, False),
        ([4, -4] * 30, 9, False),
        ([], 9, False),
    ],
)
def test_unusual_move_is_large_for_this_stock(
    session, earlier_returns, change_pct, expected_unusual
):
    security = create_market(session, stock=[*earlier_returns, change_pct])

    assert attribute_move(session, security).is_unusual_move is expected_unusual


@pytest.mark.parametrize(("market_pct", "expected_unusual"), [(0, True), (8, False)])
def test_company_part_is_unusual_only_apart_from_the_market(session, market_pct, expected_unusual):
    security = create_market(
        session, stock=[*USUAL_RETURNS, 8], market=[*USUAL_RETURNS, market_pct]
    )

    assert attribute_move(session, security).is_company_part_unusual is expected_unusual


def test_volume_is_compared_with_the_twenty_days_before(session):
    security = create_security(session)
    create_history(session, security, [100] * 22, volumes=[9000, *[1000] * 20, 1800])

    move = attribute_move(session, security)

    assert (move.relative_volume, move.is_volume_unusual) == (1.8, True)


def test_statement_count_does_not_grow_with_the_securities(session):
    security_ids = [create_stock(session, symbol).id for symbol in "ABCDE"]

    with record_statements() as single_statements:
        attribute_moves(session, security_ids[:1])
    with record_statements() as batch_statements:
        attribute_moves(session, security_ids)

    assert len(batch_statements) == len(single_statements)
