"""Distances to support, resistance and the 52-week range, and breakouts."""

import math
from collections.abc import Callable, Sequence

from tickerlight.core.formatting import format_percent
from tickerlight.market.levels import NEAR_LEVEL_PERCENT
from tickerlight.screener.metrics.definitions import (
    EventMetric,
    MetricKind,
    MetricUnit,
    NumericMetric,
)
from tickerlight.screener.metrics.stock_data import StockData

BREAKOUT_DAY_COUNT = 20
_YEARLY = "((52|fifty two) [week|wk|w]|(1|one) year|12 month|yearly|year|annual|all time|record)"
_OF_THE_YEAR = "(of|for) (the|its|their) [past|last] (year|52 week|12 month) [range]"


def _define_distance(
    key: str,
    level_name: str,
    list_levels: Callable[[StockData], Sequence[float]],
    *,
    side: int,
    far_percent: float,
    synonyms: tuple[str, ...],
) -> NumericMetric:
    def compute_distance(stock: StockData) -> float | None:
        levels = list_levels(stock)
        return abs(stock.compute_percent_above(levels[0])) if levels else None

    return NumericMetric(
        key=key,
        name=level_name,
        unit=MetricUnit.PERCENT,
        kind=MetricKind.DISTANCE,
        calculate=compute_distance,
        template=f"{{value}} {'above' if side > 0 else 'below'} {level_name}",
        zero_text=f"at its {level_name}",
        synonyms=synonyms,
        scale=far_percent / 5,
        low=NEAR_LEVEL_PERCENT,
        high=far_percent,
        prefers_low=True,
        bounds=(0, math.inf),
        side=side,
    )


def _compute_breakout(stock: StockData) -> float | None:
    """Return 1 plus the percent beyond the preceding range, with its sign, or 0 inside it."""
    if len(stock.history) <= BREAKOUT_DAY_COUNT:
        return None
    preceding_days = slice(-BREAKOUT_DAY_COUNT - 1, -1)
    above_high = stock.compute_percent_above(stock.history.highs[preceding_days].max())
    if above_high > 0:
        return 1 + above_high
    above_low = stock.compute_percent_above(stock.history.lows[preceding_days].min())
    return above_low - 1 if above_low < 0 else 0


def _describe_breakout(strength: float) -> str:
    if strength == 0:
        return f"inside its {BREAKOUT_DAY_COUNT}-day range"
    side, level_name = ("above", "high") if strength > 0 else ("below", "low")
    return f"{format_percent(abs(strength) - 1)} {side} its {BREAKOUT_DAY_COUNT}-day {level_name}"


LEVEL_METRICS = (
    _define_distance(
        "supportDistance",
        "support",
        lambda stock: stock.levels.supports,
        side=1,
        far_percent=10,
        synonyms=(
            "[key|major|strong|horizontal] support [level|line|zone|area]",
            "[price] floor|demand zone",
        ),
    ),
    _define_distance(
        "resistanceDistance",
        "resistance",
        lambda stock: stock.levels.resistances,
        side=-1,
        far_percent=10,
        synonyms=("[key|major|overhead] resistance [level|line|zone|area]", "[price] ceiling"),
    ),
    _define_distance(
        "high52WeekDistance",
        "52-week high",
        lambda stock: [stock.last_year.highs.max()],
        side=-1,
        far_percent=20,
        synonyms=(
            f"{_YEARLY} (high|highs|hi|peak|breakout)",
            f"(high|highs|highest price|top) {_OF_THE_YEAR}",
            "highs|peak|ath|52 wh|nh [52 w]|[52 week high low] (new|fresh) high|drawdown",
        ),
    ),
    _define_distance(
        "low52WeekDistance",
        "52-week low",
        lambda stock: [stock.last_year.lows.min()],
        side=1,
        far_percent=20,
        synonyms=(
            f"{_YEARLY} (low|lows|lo|bottom)",
            f"(low|lows|lowest price|bottom) {_OF_THE_YEAR}",
            "lows|atl|52 wl|nl [52 w]|[52 week high low] (new|fresh) low",
        ),
    ),
    EventMetric(
        key="breakout",
        signs={"up": 1, "down": -1},
        labels={"up": "breakout", "down": "breakdown"},
        calculate=_compute_breakout,
        describe=_describe_breakout,
        scale=2,
    ),
)
