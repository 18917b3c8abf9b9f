from datetime import date

import numpy as np
import pytest

from dev.simulation import closes
from dev.simulation.companies import COMPANIES
from dev.simulation.sessions import simulate_coarse_path, simulate_tick_path
from tickerlight.market.calendar import MarketCalendar
from tickerlight.market.models import Sector


@pytest.fixture(scope="module")
def returns_by_symbol():
    days = MarketCalendar().list_trading_days(date(2025, 1, 1), date(2026, 12, 31))
    returns = np.diff(np.log([closes.simulate_closes(day).closes for day in days]), axis=0)
    return {company.symbol: series for company, series in zip(COMPANIES, returns.T, strict=True)}


def test_companies_cover_every_sector():
    assert {company.sector for company in COMPANIES if not company.is_etf} == set(Sector)


def test_prices_of_a_day_do_not_depend_on_earlier_calls():
    first_path = simulate_coarse_path(date(2027, 1, 12))
    for year in (2024, 2025):
        simulate_coarse_path(date(year, 6, 3))

    assert (simulate_coarse_path(date(2027, 1, 12)).prices == first_path.prices).all()


def test_annual_volatility_is_plausible(returns_by_symbol):
    volatilities = [returns.std() * 252**0.5 for returns in returns_by_symbol.values()]

    assert 0.1 < min(volatilities) < max(volatilities) < 0.6


def test_stocks_correlate_more_within_a_sector(returns_by_symbol):
    series = [returns_by_symbol[symbol] for symbol in ("XOM", "CVX", "KO")]

    _, same_sector, other_sector = np.corrcoef(series)[0]

    assert same_sector > other_sector > 0


@pytest.mark.parametrize("day", [date(2027, 1, 12), date(2027, 11, 26)])
def test_ticks_have_the_open_high_low_and_close_of_the_daily_candle(day):
    def summarize_prices(prices):
        return np.array([prices[0], prices.max(axis=0), prices.min(axis=0), prices[-1]])

    expected = summarize_prices(simulate_coarse_path(day).prices)

    assert summarize_prices(simulate_tick_path(day).prices) == pytest.approx(expected)
