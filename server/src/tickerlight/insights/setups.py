"""The chart patterns that lead to a call. Each compares the last close with the one before."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from tickerlight.insights.models import InsightDirection, SetupName
from tickerlight.market.history import FloatArray, PriceHistory
from tickerlight.market.indicators import (
    RSI_OVERBOUGHT,
    RSI_OVERSOLD,
    compute_macd,
    compute_moving_average,
    compute_rsi,
)
from tickerlight.market.levels import Levels, find_levels, slice_last_year

MOVING_AVERAGE_PERIOD = 50


class ChartReadings:
    """The indicators of one price history, each computed on first use."""

    def __init__(self, history: PriceHistory) -> None:
        self._history = history
        self.close = history.closes[-1]

    @cached_property
    def rsi(self) -> FloatArray:
        return compute_rsi(self._history.closes)

    @cached_property
    def average_distance(self) -> FloatArray:
        closes = self._history.closes
        return closes - compute_moving_average(closes, MOVING_AVERAGE_PERIOD)

    @cached_property
    def macd_histogram(self) -> FloatArray:
        return compute_macd(self._history.closes).histogram

    @cached_property
    def previous_levels(self) -> Levels:
        previous_history = self._history[:-1]
        return find_levels(slice_last_year(previous_history), previous_history.closes[-1])


@dataclass(frozen=True, kw_only=True)
class Setup:
    direction: InsightDirection
    window_days: int
    # An observation, not a forecast. It is formatted with the company's `name`.
    claim: str
    is_present: Callable[[ChartReadings], bool]


def _crosses_above(values: FloatArray, level: float) -> bool:
    return bool(values[-2] <= level < values[-1])


def _crosses_below(values: FloatArray, level: float) -> bool:
    return bool(values[-2] >= level > values[-1])


# If a close shows several setups, the first in this order is used.
SETUPS = {
    SetupName.LEAVING_OVERSOLD: Setup(
        direction=InsightDirection.UP,
        window_days=10,
        claim="{name} climbed out of oversold territory.",
        is_present=lambda chart: _crosses_above(chart.rsi, RSI_OVERSOLD),
    ),
    SetupName.LEAVING_OVERBOUGHT: Setup(
        direction=InsightDirection.DOWN,
        window_days=10,
        claim="{name} cooled off from overbought territory.",
        is_present=lambda chart: _crosses_below(chart.rsi, RSI_OVERBOUGHT),
    ),
    SetupName.CROSS_ABOVE_AVERAGE: Setup(
        direction=InsightDirection.UP,
        window_days=10,
        claim="{name} closed back above its 50-day average.",
        is_present=lambda chart: _crosses_above(chart.average_distance, 0),
    ),
    SetupName.CROSS_BELOW_AVERAGE: Setup(
        direction=InsightDirection.DOWN,
        window_days=10,
        claim="{name} closed below its 50-day average.",
        is_present=lambda chart: _crosses_below(chart.average_distance, 0),
    ),
    SetupName.BULLISH_MACD_CROSS: Setup(
        direction=InsightDirection.UP,
        window_days=5,
        claim="Momentum in {name} turned up: MACD crossed above its signal line.",
        is_present=lambda chart: _crosses_above(chart.macd_histogram, 0),
    ),
    SetupName.BEARISH_MACD_CROSS: Setup(
        direction=InsightDirection.DOWN,
        window_days=5,
        claim="Momentum in {name} turned down: MACD crossed below its signal line.",
        is_present=lambda chart: _crosses_below(chart.macd_histogram, 0),
    ),
    SetupName.RESISTANCE_BREAK: Setup(
        direction=InsightDirection.UP,
        window_days=5,
        claim="{name} closed above resistance, a price where it had stalled before.",
        is_present=lambda chart: (
            chart.close > min(chart.previous_levels.resistances, default=np.inf)
        ),
    ),
    SetupName.SUPPORT_BREAK: Setup(
        direction=InsightDirection.DOWN,
        window_days=5,
        claim="{name} closed below support, a price where it had bounced before.",
        is_present=lambda chart: chart.close < max(chart.previous_levels.supports, default=0),
    ),
}
