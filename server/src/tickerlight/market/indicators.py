"""Indicators from TA-Lib. Each array is as long as its input, with NaN during the warm-up."""

from typing import NamedTuple

import numpy as np
import talib

from tickerlight.market.history import FloatArray

MIN_CANDLE_COUNT = 35
RSI_OVERSOLD = 30
RSI_NEUTRAL = 50
RSI_OVERBOUGHT = 70


class Macd(NamedTuple):
    line: FloatArray
    signal: FloatArray
    histogram: FloatArray


def compute_rsi(closes: FloatArray) -> FloatArray:
    """Compute RSI(14) with Wilder's smoothing. A constant price gives 50, not TA-Lib's 0."""
    rsi = talib.RSI(closes, timeperiod=14)
    # Only without both gains and losses is the RSI of the negated prices 0 as well.
    is_constant = (rsi == 0) & (talib.RSI(-closes, timeperiod=14) == 0)
    return np.where(is_constant, RSI_NEUTRAL, rsi)


def compute_macd(closes: FloatArray) -> Macd:
    return Macd(*talib.MACD(closes, fastperiod=12, slowperiod=26, signalperiod=9))


def compute_moving_average(closes: FloatArray, period: int) -> FloatArray:
    return talib.SMA(closes, timeperiod=period)
