"""The time ranges and candle intervals of a chart."""

from datetime import date, timedelta
from enum import StrEnum
from functools import cache

import pandas as pd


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
    ChartRange.ONE_DAY: pd.DateOffset(days=1),
    ChartRange.ONE_WEEK: pd.DateOffset(weeks=1),
    ChartRange.ONE_MONTH: pd.DateOffset(months=1),
    ChartRange.THREE_MONTHS: pd.DateOffset(months=3),
    ChartRange.SIX_MONTHS: pd.DateOffset(months=6),
    ChartRange.ONE_YEAR: pd.DateOffset(years=1),
    ChartRange.FIVE_YEARS: pd.DateOffset(years=5),
}
_DEFAULT_INTERVALS = {
    ChartRange.ONE_DAY: CandleInterval.ONE_MINUTE,
    ChartRange.ONE_WEEK: CandleInterval.FIVE_MINUTES,
    ChartRange.FIVE_YEARS: CandleInterval.ONE_WEEK,
}


@cache
def get_range_start(chart_range: ChartRange, last_date: date) -> date:
    """Return the first date of the `chart_range` that ends on `last_date`."""
    return (pd.Timestamp(last_date) - _RANGE_LENGTHS[chart_range]).date() + timedelta(days=1)


def get_default_interval(chart_range: ChartRange) -> CandleInterval:
    return _DEFAULT_INTERVALS.get(chart_range, CandleInterval.ONE_DAY)
