"""The chart patterns that lead to a call. Each compares the last close with the one before."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property

from tickerlight.insights.models import InsightDirection, SetupName
from tickerlight.market.history import FloatArray, PriceHistory
from tickerlight.market.indicators import (
    RSI_OVERBOUGHT,
    RSI_OVERSOLD,
    compute_macd,
    compute_moving_average,
    compute_rsi,
)
from tickerlight.market.levels import find_levels, slice_last_year

MOVING_AVERAGE_PERIOD = 50
# A year has dozens of pivots, so only a break on this multiple of the average volume counts.
HEAVY_VOLUME_RATIO = 1.25


class ChartReadings:
    """The indicators of one price history, each computed on first use."""

    def __init__(self, history: PriceHistory) -> None:
        self._history = history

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
    def break_direction(self) -> InsightDirection | None:
        """The side on which the close passed the previous day's nearest level, on heavy volume."""
        previous, close = self._history[:-1], self._history.closes[-1]
        average_volume = previous.volumes[-MOVING_AVERAGE_PERIOD:].mean()
        if self._history.volumes[-1] <= HEAVY_VOLUME_RATIO * average_volume:
            return None
        supports, resistances = find_levels(slice_last_year(previous), previous.closes[-1])
        if resistances and close > resistances[0]:
            return InsightDirection.UP
        if supports and close < supports[0]:
            return InsightDirection.DOWN
        return None


@dataclass(frozen=True, kw_only=True)
class Setup:
    direction: InsightDirection
    window_days: int
    # An observation, not a forecast. It is formatted with the company's `name`.
    claim: str
    # The setup in a beginner's words.
    description: str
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
        description=(
            "RSI, a 0–100 gauge of recent gains against losses, rose back above 30. "
            "Traders read that as heavy selling easing off."
        ),
        is_present=lambda chart: _crosses_above(chart.rsi, RSI_OVERSOLD),
    ),
    SetupName.LEAVING_OVERBOUGHT: Setup(
        direction=InsightDirection.DOWN,
        window_days=10,
        claim="{name} cooled off from overbought territory.",
        description=(
            "RSI, a 0–100 gauge of recent gains against losses, fell back below 70. "
            "Traders read that as heavy buying easing off."
        ),
        is_present=lambda chart: _crosses_below(chart.rsi, RSI_OVERBOUGHT),
    ),
    SetupName.CROSS_ABOVE_AVERAGE: Setup(
        direction=InsightDirection.UP,
        window_days=10,
        claim="{name} closed back above its 50-day average.",
        description=(
            "The price crossed above its average of the last 50 trading days, "
            "a common gauge of the trend."
        ),
        is_present=lambda chart: _crosses_above(chart.average_distance, 0),
    ),
    SetupName.CROSS_BELOW_AVERAGE: Setup(
        direction=InsightDirection.DOWN,
        window_days=10,
        claim="{name} closed below its 50-day average.",
        description=(
            "The price crossed below its average of the last 50 trading days, "
            "a common gauge of the trend."
        ),
        is_present=lambda chart: _crosses_below(chart.average_distance, 0),
    ),
    SetupName.BULLISH_MACD_CROSS: Setup(
        direction=InsightDirection.UP,
        window_days=5,
        claim="Momentum in {name} turned up: MACD crossed above its signal line.",
        description=(
            "MACD compares a fast and a slow average of the price. "
            "Traders read a cross above its signal line as the stock gaining strength."
        ),
        is_present=lambda chart: _crosses_above(chart.macd_histogram, 0),
    ),
    SetupName.BEARISH_MACD_CROSS: Setup(
        direction=InsightDirection.DOWN,
        window_days=5,
        claim="Momentum in {name} turned down: MACD crossed below its signal line.",
        description=(
            "MACD compares a fast and a slow average of the price. "
            "Traders read a cross below its signal line as the stock losing strength."
        ),
        is_present=lambda chart: _crosses_below(chart.macd_histogram, 0),
    ),
    SetupName.RESISTANCE_BREAK: Setup(
        direction=InsightDirection.UP,
        window_days=5,
        claim="{name} closed above resistance, a price where it had stalled before.",
        description=(
            "The price passed one of the past year’s peaks in heavy trading. "
            "Traders watch whether a rise carries on beyond such a level."
        ),
        is_present=lambda chart: chart.break_direction is InsightDirection.UP,
    ),
    SetupName.SUPPORT_BREAK: Setup(
        direction=InsightDirection.DOWN,
        window_days=5,
        claim="{name} closed below support, a price where it had bounced before.",
        description=(
            "The price fell through one of the past year’s low points in heavy trading. "
            "Traders watch whether a fall carries on beyond such a level."
        ),
        is_present=lambda chart: chart.break_direction is InsightDirection.DOWN,
    ),
}
