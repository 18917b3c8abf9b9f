"""The time ranges and candle intervals of a chart."""

from datetime import date, timedelta
from enum import StrEnum
from functools import cache

from dateutil.relativedelta import relativedelta


class ChartRange(StrEnum):
    ONE_DAY = "1D"
    ONE_WEEK = "1W"
    ONE_MONTH = "1M"
    THREE_MONTHS = "3M"
    SIX_MONTHS = "6M"
    ONE_YEAR = "1Y"
    FIVE_YEARS = "5Y"


class CandleInterval(StrEnum):
    ONE_MINUTE = "1m"
    FIVE_MINUTES = "5m"
    ONE_DAY = "1d"
    ONE_WEEK = "1wk"


_RANGE_LENGTHS = {
    ChartRange.ONE_DAY: relativedelta(days=1),
    ChartRange.ONE_WEEK: relativedelta(weeks=1),
    ChartRange.ONE_MONTH: relativedelta(months=1),
    ChartRange.THREE_MONTHS: relativedelta(months=3),
    ChartRange.SIX_MONTHS: relativedelta(months=6),
    ChartRange.ONE_YEAR: relativedelta(years=1),
    ChartRange.FIVE_YEARS: relativedelta(years=5),
}
_DEFAULT_INTERVALS = {
    ChartRange.ONE_DAY: CandleInterval.ONE_MINUTE,
    ChartRange.ONE_WEEK: CandleInterval.FIVE_MINUTES,
    ChartRange.FIVE_YEARS: CandleInterval.ONE_WEEK,
}


@cache
def get_range_start(chart_range: ChartRange, last_date: date) -> date:
    """Return the first date of the `chart_range` that ends on `last_date`."""
    return last_date - _RANGE_LENGTHS[chart_range] + timedelta(days=1)


def get_default_interval(chart_range: ChartRange) -> CandleInterval:
    return _DEFAULT_INTERVALS.get(chart_range, CandleInterval.ONE_DAY)
