"""Support and resistance from 5-bar pivots."""

from typing import NamedTuple

import numpy as np

from tickerlight.market.history import FloatArray, PriceHistory
from tickerlight.market.ranges import ChartRange, get_range_start

NEAR_LEVEL_PERCENT = 3
LEVELS_PER_SIDE = 2


class Levels(NamedTuple):
    """Up to two prices on each side, nearest first."""

    supports: list[float]
    resistances: list[float]


def slice_last_year(history: PriceHistory) -> PriceHistory:
    """Return the candles that the chart shows in its 1Y range."""
    first_date = get_range_start(ChartRange.ONE_YEAR, history.last_date)
    return history[history.dates.searchsorted(np.datetime64(first_date)) :]


def find_levels(history: PriceHistory, price: float) -> Levels:
    """Find the nearest pivot lows at or below `price`, and pivot highs at or above it."""
    return Levels(
        supports=_find_nearest_pivot_lows(history.lows, price),
        # Negation turns pivot highs into pivot lows.
        resistances=[-level for level in _find_nearest_pivot_lows(-history.highs, -price)],
    )


def _find_nearest_pivot_lows(lows: FloatArray, price: float) -> list[float]:
    centers = lows[2:-2]
    # Of equal adjacent lows, only the first is a pivot.
    is_below_earlier = (centers < lows[:-4]) & (centers < lows[1:-3])
    is_not_above_later = (centers <= lows[3:-1]) & (centers <= lows[4:])
    pivots = centers[is_below_earlier & is_not_above_later & (centers <= price)]
    return sorted(set(pivots.tolist()), reverse=True)[:LEVELS_PER_SIDE]
