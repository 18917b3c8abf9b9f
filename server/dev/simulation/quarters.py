"""Simulated quarterly results."""

import math
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cache

from dev.simulation.companies import COMPANIES, REFERENCE_DATE, SimulatedCompany
from dev.simulation.randomness import Stream, create_generator
from tickerlight.core.clock import EASTERN_TIME
from tickerlight.market.calendar import MarketCalendar

_QUARTER_ENDS = ((3, 31), (6, 30), (9, 30), (12, 31))
_BEFORE_OPEN, _AFTER_CLOSE = time(7), time(16, 5)
# Relative to the estimate. As in the real market, most reports beat it.
_MEAN_SURPRISE, _SURPRISE_DEVIATION = 0.03, 0.05

_CALENDAR = MarketCalendar()
_REPORT_DELAY_DAYS = create_generator(Stream.REPORT_SCHEDULE).integers(10, 70, len(COMPANIES))
_NET_MARGINS = create_generator(Stream.MARGINS).uniform(0.08, 0.3, len(COMPANIES))


@dataclass(frozen=True)
class Quarter:
    company_index: int
    period_end: date
    reported_at: datetime
    reaction_date: date
    # In standard deviations from the usual surprise.
    surprise_score: float
    eps_estimate: float
    eps_actual: float
    revenue: int
    gross_profit: int
    net_income: int

    @property
    def company(self) -> SimulatedCompany:
        return COMPANIES[self.company_index]


def list_quarters(first_year: int, last_year: int) -> list[Quarter]:
    """Return every stock's quarters that end in the given years, oldest first."""
    return [
        quarter
        for year in range(first_year, last_year + 1)
        for month, day in _QUARTER_ENDS
        for quarter in _simulate_period(date(year, month, day))
    ]


@cache
def _simulate_period(period_end: date) -> list[Quarter]:
    scores = create_generator(Stream.QUARTER, period_end).standard_normal(len(COMPANIES)).tolist()
    return [
        _simulate_quarter(index, period_end, scores[index])
        for index, company in enumerate(COMPANIES)
        if not company.is_etf
    ]


def _simulate_quarter(index: int, period_end: date, surprise_score: float) -> Quarter:
    company, net_margin = COMPANIES[index], float(_NET_MARGINS[index])
    delay = timedelta(days=int(_REPORT_DELAY_DAYS[index]))
    report_date = _CALENDAR.add_trading_days(period_end + delay, 1)
    is_after_close = company.exchange == "Nasdaq"
    report_time = _AFTER_CLOSE if is_after_close else _BEFORE_OPEN

    trend = math.exp(company.annual_growth * (period_end - REFERENCE_DATE).days / 365)
    estimate = company.price / company.pe / 4 * trend
    actual = estimate + abs(estimate) * (_MEAN_SURPRISE + _SURPRISE_DEVIATION * surprise_score)
    revenue = abs(estimate) * company.share_count / net_margin * (1 + 0.015 * surprise_score)
    return Quarter(
        company_index=index,
        period_end=period_end,
        reported_at=datetime.combine(report_date, report_time, EASTERN_TIME),
        reaction_date=_CALENDAR.add_trading_days(report_date, int(is_after_close)),
        surprise_score=surprise_score,
        eps_estimate=round(estimate, 2),
        eps_actual=round(actual, 2),
        revenue=round(revenue),
        gross_profit=round(revenue * (0.15 + 2 * net_margin)),
        net_income=round(actual * company.share_count),
    )
