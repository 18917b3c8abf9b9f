"""Volume, volatility and beta."""

import math

import numpy as np

from tickerlight.market.calendar import get_calendar
from tickerlight.screener.metrics.definitions import (
    UP_TO_A_MONTH,
    UP_TO_A_YEAR,
    MetricUnit,
    NumericMetric,
)
from tickerlight.screener.metrics.stock_data import StockData

AVERAGE_VOLUME_DAY_COUNT = 20
VOLATILITY_DAY_COUNT = 60
MIN_BETA_DAY_COUNT = 60
TRADING_DAYS_PER_YEAR = 252

# Trading is heaviest near the open and the close. These pair the elapsed fraction of a session
# with the approximate fraction of its volume.
_SESSION_FRACTIONS = (0, 0.08, 0.15, 0.54, 0.85, 1)
_VOLUME_FRACTIONS = (0.02, 0.13, 0.21, 0.52, 0.75, 1)


def compute_dollar_volume(stock: StockData) -> float:
    recent_days = slice(-AVERAGE_VOLUME_DAY_COUNT, None)
    closes = stock.history.closes[recent_days]
    return float(closes @ stock.history.volumes[recent_days]) / len(closes)


def _get_expected_volume_fraction(stock: StockData) -> float:
    if stock.quote.is_final:
        return 1
    calendar = get_calendar()
    open_time = calendar.get_open_time(stock.quote.trading_date)
    close_time = calendar.get_close_time(stock.quote.trading_date)
    session_fraction = (stock.quote.as_of - open_time) / (close_time - open_time)
    return float(np.interp(session_fraction, _SESSION_FRACTIONS, _VOLUME_FRACTIONS))


def _compute_relative_volume(stock: StockData) -> float | None:
    if not stock.has_traded_today or len(stock.history) <= AVERAGE_VOLUME_DAY_COUNT:
        return None
    total_volume = float(stock.history.volumes[-AVERAGE_VOLUME_DAY_COUNT - 1 : -1].sum())
    expected_volume = total_volume / AVERAGE_VOLUME_DAY_COUNT * _get_expected_volume_fraction(stock)
    return stock.quote.volume / expected_volume if expected_volume else None


def _compute_volatility(stock: StockData) -> float | None:
    if len(stock.history) <= VOLATILITY_DAY_COUNT:
        return None
    closes = stock.history.closes[-VOLATILITY_DAY_COUNT - 1 :]
    daily_deviation = float(np.log(closes[1:] / closes[:-1]).std(ddof=1))
    return daily_deviation * math.sqrt(TRADING_DAYS_PER_YEAR) * 100


def _compute_beta(stock: StockData) -> float | None:
    if stock.market_history is None:
        return None
    history, market = stock.last_year, stock.market_history
    market_indexes = market.dates.searchsorted(history.dates, side="right") - 1
    is_shared = market.dates[market_indexes] == history.dates
    stock_closes = history.closes[is_shared]
    market_closes = market.closes[market_indexes[is_shared]]
    if len(stock_closes) <= MIN_BETA_DAY_COUNT:
        return None
    stock_returns = stock_closes[1:] / stock_closes[:-1] - 1
    market_returns = market_closes[1:] / market_closes[:-1] - 1
    market_deviations = market_returns - market_returns.mean()
    market_variation = float(market_deviations @ market_deviations)
    return float(stock_returns @ market_deviations) / market_variation if market_variation else None


ACTIVITY_METRICS = (
    NumericMetric(
        key="volume",
        name="volume",
        unit=MetricUnit.SHARES,
        calculate=lambda stock: stock.quote.volume if stock.has_traded_today else None,
        template="volume {value}",
        synonyms=(
            "[daily] [trading|share] (volume|vol)",
            "shares traded|adv|traded (daily|(a|per) day)",
        ),
        scale=4,
        own_periods=UP_TO_A_YEAR,
        bounds=(100, math.inf),
    ),
    NumericMetric(
        key="relativeVolume",
        name="relative volume",
        unit=MetricUnit.MULTIPLE,
        calculate=_compute_relative_volume,
        template="{value} usual volume",
        synonyms=("[relative|rel|daily|trading] (volume|vol)", "rvol|[trading] activity"),
        scale=1,
        own_periods=UP_TO_A_MONTH,
        low=0.7,
        high=1.5,
        bounds=(0, 99),
    ),
    NumericMetric(
        key="volatility",
        name="volatility",
        unit=MetricUnit.PERCENT,
        calculate=_compute_volatility,
        template="volatility {value}",
        synonyms=(
            "[annualized|annual|historical|realized|price] volatility",
            "(annualized|historical|realized) vol|hv|standard deviation|[price] swing",
        ),
        scale=10,
        own_periods=UP_TO_A_YEAR,
        low=25,
        high=45,
        prefers_low=True,
        bounds=(0, math.inf),
    ),
    NumericMetric(
        key="beta",
        name="beta",
        unit=MetricUnit.NUMBER,
        calculate=_compute_beta,
        template="beta {value}",
        synonyms=("beta",),
        scale=0.5,
        low=0.8,
        high=1.3,
        prefers_low=True,
        bounds=(-20, 20),
    ),
)
