"""Daily closes: a trend plus slowly mean-reverting market, sector and company factors."""

import math
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from itertools import accumulate

import numpy as np

from dev.simulation.companies import COMPANIES, REFERENCE_DATE, SimulatedCompany
from dev.simulation.quarters import list_quarters
from dev.simulation.randomness import FIRST_DATE, Stream, create_generator
from tickerlight.market.history import FloatArray
from tickerlight.market.models import Sector

# Standard deviations of daily log returns.
MARKET_VOLATILITY = 0.008
SECTOR_VOLATILITY = 0.006
EARNINGS_REACTION_VOLATILITY = 0.04
# The share of a deviation from the trend that remains a day later.
_PERSISTENCE = 0.995
_WEEKDAYS_PER_YEAR = 261
_SECTOR_BETAS: dict[str, float] = {
    Sector.TECHNOLOGY: 1.3,
    Sector.CONSUMER_DISCRETIONARY: 1.15,
    Sector.HEALTH_CARE: 0.7,
    Sector.ENERGY: 0.7,
    Sector.CONSUMER_STAPLES: 0.5,
    Sector.UTILITIES: 0.5,
}


@dataclass(frozen=True)
class DailyCloses:
    """One value for each of COMPANIES."""

    closes: FloatArray
    # The company's own shock, in standard deviations, earnings reactions included.
    shock_scores: FloatArray


def _get_company_volatility(company: SimulatedCompany) -> float:
    if company.is_etf:
        return 0.001
    is_speculative = not 0 < company.pe < 40
    return 0.018 if is_speculative else 0.01


BETAS = np.array([_SECTOR_BETAS.get(company.sector, 1.0) for company in COMPANIES])
COMPANY_VOLATILITIES = np.array([_get_company_volatility(company) for company in COMPANIES])


def simulate_closes(day: date) -> DailyCloses:
    # One simulation serves all the years up to that of REFERENCE_DATE.
    closes, shock_scores = _simulate_through_year(max(day.year, REFERENCE_DATE.year))
    return DailyCloses(closes[_get_day_index(day)], shock_scores[_get_day_index(day)])


def _get_day_index(day: date) -> int:
    return int(np.busday_count(FIRST_DATE, day))


@lru_cache(maxsize=2)
def _simulate_through_year(year: int) -> tuple[FloatArray, FloatArray]:
    """Return closes and shock scores by weekday and company. A later year only appends rows."""
    day_count = _get_day_index(date(year + 1, 1, 1))
    market = _draw_shocks(Stream.MARKET, day_count, 1) * MARKET_VOLATILITY
    sectors = _draw_shocks(Stream.SECTORS, day_count, len(Sector)) * SECTOR_VOLATILITY
    memberships = np.array([[company.sector == key for company in COMPANIES] for key in Sector])
    own_shocks = _draw_company_shocks(day_count, year)
    shocks = market * BETAS + sectors @ memberships + own_shocks
    deviations = list(accumulate(shocks, lambda previous, shock: _PERSISTENCE * previous + shock))

    years = (np.arange(day_count) - _get_day_index(REFERENCE_DATE)) / _WEEKDAYS_PER_YEAR
    trends = np.outer(years, [company.annual_growth for company in COMPANIES])
    reference_prices = np.array([company.price for company in COMPANIES])
    return reference_prices * np.exp(trends + deviations), own_shocks / COMPANY_VOLATILITIES


def _draw_company_shocks(day_count: int, last_year: int) -> FloatArray:
    shocks: FloatArray = _draw_shocks(Stream.COMPANIES, day_count, len(COMPANIES))
    shocks *= COMPANY_VOLATILITIES
    for quarter in list_quarters(FIRST_DATE.year, last_year):
        if quarter.reaction_date.year <= last_year:
            reaction = quarter.surprise_score * EARNINGS_REACTION_VOLATILITY
            shocks[_get_day_index(quarter.reaction_date), quarter.company_index] += reaction
    return shocks


def _draw_shocks(stream: Stream, day_count: int, series_count: int) -> FloatArray:
    """Draw fat-tailed values with a variance of 1: Student's t with 5 degrees of freedom."""
    return create_generator(stream).standard_t(5, (day_count, series_count)) * math.sqrt(3 / 5)
