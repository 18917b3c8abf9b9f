"""The path of every price through one trading session, from its open to its close."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache

import numpy as np

from dev.simulation.closes import BETAS, COMPANY_VOLATILITIES, MARKET_VOLATILITY, simulate_closes
from dev.simulation.companies import COMPANIES
from dev.simulation.randomness import Stream, create_generator
from tickerlight.market.calendar import MarketCalendar
from tickerlight.market.history import FloatArray

TICK_INTERVAL = timedelta(seconds=15)
_COARSE_INTERVAL = timedelta(minutes=10)
# The share of a day's move that happens overnight, and of a company's shares that trade in a day.
_OVERNIGHT_SHARE = 0.35
_DAILY_TURNOVER = 0.005

_CALENDAR = MarketCalendar()
_USUAL_VOLUMES = np.array([company.share_count * _DAILY_TURNOVER for company in COMPANIES])


@dataclass(frozen=True)
class SessionPath:
    """Row `i` holds the values of COMPANIES at `open_time + i * interval`."""

    open_time: datetime
    interval: timedelta
    prices: FloatArray
    cumulative_volumes: FloatArray

    def get_row_index(self, instant: datetime) -> int:
        return min((instant - self.open_time) // self.interval, len(self.prices) - 1)


def simulate_coarse_path(day: date) -> SessionPath:
    """Return a path of ten-minute steps, which determines the daily candle."""
    generator = create_generator(Stream.SESSION, day)
    open_time = _CALENDAR.get_open_time(day)
    step_count = (_CALENDAR.get_close_time(day) - open_time) // _COARSE_INTERVAL
    previous_closes = simulate_closes(_CALENDAR.add_trading_days(day, -1)).closes
    today = simulate_closes(day)

    opens = previous_closes * (today.closes / previous_closes) ** _OVERNIGHT_SHARE
    noise = _draw_bridges(generator, 1, step_count, day_share=1)[0]
    prices = np.geomspace(opens, today.closes, step_count + 1) * np.exp(noise)
    activity = (0.7 + 0.4 * np.abs(today.shock_scores)) * generator.lognormal(0, 0.2, len(opens))
    volumes = np.outer(_build_volume_profile(step_count), _USUAL_VOLUMES * activity)
    return SessionPath(open_time, _COARSE_INTERVAL, prices, volumes)


@lru_cache(maxsize=1)
def simulate_tick_path(day: date) -> SessionPath:
    """Return a path of ticks through the coarse path, with the same high and low."""
    coarse = simulate_coarse_path(day)
    tick_count = _COARSE_INTERVAL // TICK_INTERVAL
    step_count = len(coarse.prices) - 1
    generator = create_generator(Stream.TICKS, day)
    bridges = _draw_bridges(generator, step_count, tick_count, day_share=1 / step_count)

    prices = _interpolate_rows(coarse.prices, tick_count)
    prices[1:] *= np.exp(bridges[:, 1:].reshape(-1, len(COMPANIES)))
    prices = prices.clip(coarse.prices.min(axis=0), coarse.prices.max(axis=0))
    volumes = _interpolate_rows(coarse.cumulative_volumes, tick_count)
    return SessionPath(coarse.open_time, TICK_INTERVAL, prices, volumes)


def _draw_bridges(
    generator: np.random.Generator, bridge_count: int, step_count: int, day_share: float
) -> FloatArray:
    """Draw random walks that start and end at 0, indexed by bridge, step and company."""
    shape = (bridge_count, step_count)
    steps = generator.standard_normal((*shape, len(COMPANIES))) * COMPANY_VOLATILITIES
    steps += generator.standard_normal((*shape, 1)) * MARKET_VOLATILITY * BETAS
    steps -= steps.mean(axis=1, keepdims=True)
    walks: FloatArray = np.cumulative_sum(steps, axis=1, include_initial=True)
    walks *= (day_share / step_count) ** 0.5
    return walks


def _build_volume_profile(step_count: int) -> FloatArray:
    """Return the cumulative share of volume, which is heaviest at the open and the close."""
    weights = 1 + 2 * np.linspace(-1, 1, step_count) ** 2
    return np.cumulative_sum(weights / weights.sum(), include_initial=True)


def _interpolate_rows(rows: FloatArray, step_count: int) -> FloatArray:
    segments = np.linspace(rows[:-1], rows[1:], step_count, endpoint=False, axis=1)
    return np.vstack([*segments, rows[-1]])
