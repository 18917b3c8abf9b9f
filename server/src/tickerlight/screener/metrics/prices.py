"""Price, returns, the opening gap and the trend."""

from datetime import date
from functools import lru_cache

import numpy as np
from dateutil.relativedelta import relativedelta

from tickerlight.core.formatting import Number, round_price
from tickerlight.market.changes import compute_change_percent
from tickerlight.screener.criteria import ScreenTimeframe
from tickerlight.screener.metrics.definitions import (
    LATEST_SESSION,
    MetricKind,
    MetricUnit,
    NumericMetric,
    SignalMetric,
)
from tickerlight.screener.metrics.stock_data import StockData

_PREVIOUS_YEAR_END = relativedelta(years=1, month=12, day=31)

# A return within this many percent of 0 is sideways. The trend's strength is return / band.
TREND_BANDS = {
    ScreenTimeframe.DAY: 0.5,
    ScreenTimeframe.WEEK: 1.5,
    ScreenTimeframe.MONTH: 3.0,
    ScreenTimeframe.QUARTER: 5.0,
    ScreenTimeframe.YEAR: 10.0,
}

TREND = SignalMetric(
    key="trend",
    signs={"up": 1, "down": -1, "sideways": 0},
    labels={"up": "uptrend", "down": "downtrend", "sideways": "sideways trend"},
    scale=3,
)


def _compute_day_change(stock: StockData) -> Number | None:
    if not stock.has_day_change:
        return None
    return compute_change_percent(stock.quote.price, stock.quote.previous_close)


def _compute_opening_gap(stock: StockData) -> float | None:
    if not stock.has_day_change or stock.quote.previous_close is None:
        return None
    return (float(stock.history.opens[-1]) / float(stock.quote.previous_close) - 1) * 100


@lru_cache(maxsize=64)
def _get_reference_date(latest_date: date, offset: relativedelta) -> np.datetime64:
    return np.datetime64(latest_date - offset)


def _define_return(
    suffix: str, name: str, period_text: str, offset: relativedelta, large_move: float
) -> NumericMetric:
    def compute_return(stock: StockData) -> float | None:
        reference_date = _get_reference_date(stock.latest_date, offset)
        index = stock.history.dates.searchsorted(reference_date, side="right") - 1
        return stock.compute_percent_above(stock.history.closes[index]) if index >= 0 else None

    return NumericMetric(
        key=f"return{suffix}",
        name=f"{name} return",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.CHANGE,
        calculate=compute_return,
        template=f"{{direction}} {{value}} {period_text}",
        zero_text=f"flat {period_text}",
        scale=large_move,
        low=-large_move,
        high=large_move,
    )


PRICE_METRICS = (
    NumericMetric(
        key="price",
        name="price",
        unit=MetricUnit.DOLLARS,
        calculate=lambda stock: round_price(stock.quote.price),
        template="price {value}",
        synonyms=("[share|stock|last|closing] price", "priced|cost|costing|px|selling for"),
        scale=0.5,
        low=20,
        high=200,
        prefers_low=True,
        bounds=(0, 999_999),
    ),
    NumericMetric(
        key="return1D",
        name="change today",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.CHANGE,
        calculate=_compute_day_change,
        template="{direction} {value} today",
        zero_text="flat today",
        synonyms=("change|chg|mover",),
        scale=3,
        low=-3,
        high=3,
    ),
    _define_return("1W", "1-week", "in a week", relativedelta(weeks=1), large_move=5),
    _define_return("1M", "1-month", "in a month", relativedelta(months=1), large_move=10),
    _define_return("3M", "3-month", "in 3 months", relativedelta(months=3), large_move=15),
    _define_return("6M", "6-month", "in 6 months", relativedelta(months=6), large_move=20),
    _define_return("1Y", "1-year", "in a year", relativedelta(years=1), large_move=25),
    _define_return("Ytd", "year-to-date", "this year", _PREVIOUS_YEAR_END, large_move=20),
    NumericMetric(
        key="openingGap",
        name="opening gap",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.CHANGE,
        calculate=_compute_opening_gap,
        template="gapped {direction} {value} today",
        zero_text="no gap today",
        synonyms=("[opening|morning|overnight] gap", "gapped|gapping|gapper|opened|opening"),
        scale=2,
        low=-2,
        high=2,
        own_periods=LATEST_SESSION,
    ),
)
