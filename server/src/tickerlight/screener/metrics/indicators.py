"""RSI, moving averages and their crosses."""

import math
from functools import partial

from tickerlight.market.history import FloatArray
from tickerlight.market.indicators import (
    MIN_CANDLE_COUNT,
    RSI_OVERBOUGHT,
    RSI_OVERSOLD,
    compute_macd,
    compute_rsi,
)
from tickerlight.screener.metrics.definitions import (
    EventMetric,
    MetricKind,
    MetricUnit,
    NumericMetric,
)
from tickerlight.screener.metrics.stock_data import MOVING_AVERAGE_PERIODS, StockData

MACD_CROSS_DAY_COUNT = 5
AVERAGE_CROSS_DAY_COUNT = 10
_AVERAGE = "([simple] moving (average|avg)|ma|sma|dma|line)"


def _compute_rsi(stock: StockData) -> float | None:
    if len(stock.history) < MIN_CANDLE_COUNT:
        return None
    return float(compute_rsi(stock.history.closes)[-1])


def _compute_cross(differences: FloatArray, day_count: int) -> float | None:
    """Return `day_count` minus the age of the latest sign change, with its sign, or 0."""
    recent_differences: list[float] = differences[-day_count - 1 :].tolist()
    if math.isnan(recent_differences[0]):
        return None
    is_above = recent_differences.pop() > 0
    for age, difference in enumerate(reversed(recent_differences)):
        if (difference > 0) != is_above:
            return day_count - age if is_above else age - day_count
    return 0


def _compute_macd_cross(stock: StockData) -> float | None:
    return _compute_cross(compute_macd(stock.history.closes).histogram, MACD_CROSS_DAY_COUNT)


def _compute_average_cross(stock: StockData) -> float | None:
    averages = stock.moving_averages
    return _compute_cross(averages[50] - averages[200], AVERAGE_CROSS_DAY_COUNT)


def _describe_cross(upward_name: str, downward_name: str, day_count: int, strength: float) -> str:
    if strength == 0:
        return f"no cross in {day_count} sessions"
    age = day_count - int(abs(strength))
    age_text = {0: "today", 1: "1 session ago"}.get(age, f"{age} sessions ago")
    return f"{upward_name if strength > 0 else downward_name} {age_text}"


def _define_average_distance(period: int) -> NumericMetric:
    return NumericMetric(
        key=f"ma{period}Distance",
        name=f"{period}-day average",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.OFFSET,
        calculate=lambda stock: stock.compute_percent_above(stock.moving_averages[period][-1]),
        template=f"{{value}} {{side}} {period}-day average",
        zero_text=f"at its {period}-day average",
        synonyms=(
            f"[the|its|their] {period} (day|d) [average|avg|support|bounce]",
            f"[the|its|their] {period} [day|days|d|period] {_AVERAGE} [support|bounce]",
            f"(the|its|their|ma|sma|dma) {period}",
        ),
        scale=period**0.5,
        low=-10,
        high=10,
    )


INDICATOR_METRICS: tuple[NumericMetric | EventMetric, ...] = (
    NumericMetric(
        key="rsi",
        name="RSI",
        unit=MetricUnit.NUMBER,
        calculate=_compute_rsi,
        template="RSI {value}",
        synonyms=("[14 (day|period)|daily] (rsi|relative strength index) [14]",),
        scale=5,
        low=RSI_OVERSOLD,
        high=RSI_OVERBOUGHT,
        prefers_low=True,
        bounds=(0, 100),
    ),
    *(_define_average_distance(period) for period in MOVING_AVERAGE_PERIODS),
    EventMetric(
        key="macdCross",
        signs={"bullish": 1, "bearish": -1},
        labels={"bullish": "bullish MACD cross", "bearish": "bearish MACD cross"},
        calculate=_compute_macd_cross,
        describe=partial(
            _describe_cross, "MACD turned bullish", "MACD turned bearish", MACD_CROSS_DAY_COUNT
        ),
        scale=3,
    ),
    EventMetric(
        key="maCross",
        signs={"golden": 1, "death": -1},
        labels={"golden": "golden cross", "death": "death cross"},
        calculate=_compute_average_cross,
        describe=partial(_describe_cross, "golden cross", "death cross", AVERAGE_CROSS_DAY_COUNT),
        scale=6,
    ),
)
