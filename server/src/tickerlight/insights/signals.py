"""Detects a setup on the last close of a price history, with the move that a call would need."""

from dataclasses import dataclass
from decimal import Decimal

import numpy as np

from tickerlight.core.formatting import round_half_up
from tickerlight.insights.models import SetupName
from tickerlight.insights.setups import SETUPS, ChartReadings, Setup
from tickerlight.market.history import FloatArray, PriceHistory

# About six months and two years of trading days.
MIN_SIGNAL_CANDLE_COUNT = 126
MAX_SIGNAL_CANDLE_COUNT = 504
VOLATILITY_PERIOD = 60
# A call needs this fraction of one standard deviation of the stock's move over the window.
REQUIRED_DEVIATIONS = 0.25
MAX_REQUIRED_MOVE_PCT = 25.0


@dataclass(frozen=True)
class Signal:
    setup_name: SetupName
    # Unsigned: the move is in the direction of the setup.
    required_move_pct: Decimal
    base_rate: float

    @property
    def setup(self) -> Setup:
        return SETUPS[self.setup_name]


def detect_signal(history: PriceHistory) -> Signal | None:
    if len(history) < MIN_SIGNAL_CANDLE_COUNT:
        return None
    history = history[-MAX_SIGNAL_CANDLE_COUNT:]
    chart = ChartReadings(history)
    setup_name = next((name for name, setup in SETUPS.items() if setup.is_present(chart)), None)
    if setup_name is None:
        return None
    setup = SETUPS[setup_name]
    required_move_pct = compute_required_move(history.closes, setup.window_days)
    if required_move_pct == 0:
        return None
    base_rate = compute_base_rate(history.closes, setup, required_move_pct)
    return Signal(setup_name, required_move_pct, base_rate)


def compute_required_move(closes: FloatArray, window_days: int) -> Decimal:
    """Return the required move in percent, to one decimal."""
    daily_returns = np.diff(np.log(closes))[-VOLATILITY_PERIOD:]
    window_deviation_pct = float(daily_returns.std() * np.sqrt(window_days) * 100)
    return round_half_up(min(REQUIRED_DEVIATIONS * window_deviation_pct, MAX_REQUIRED_MOVE_PCT), 1)


def compute_base_rate(closes: FloatArray, setup: Setup, required_move_pct: Decimal) -> float:
    """Return the percentage of the windows within `closes` that ended with the required move."""
    moves_pct = (closes[setup.window_days :] / closes[: -setup.window_days] - 1) * 100
    return float(np.mean(moves_pct * setup.direction.sign >= float(required_move_pct)) * 100)
