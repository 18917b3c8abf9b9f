"""Splits a price move into market, sector and company parts that sum to the whole."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.formatting import round_half_up
from tickerlight.core.sql import equals_any
from tickerlight.market.benchmarks import StockBenchmarks, compute_returns, load_benchmarks
from tickerlight.market.gaps import PriceGap, find_price_gap
from tickerlight.market.history import FloatArray, PriceHistory, load_price_histories
from tickerlight.market.models import Sector, Security
from tickerlight.market.securities import get_latest_trading_date

MARKET_SYMBOL = "SPY"
# The trading days before a move from which its sensitivities and usual size are estimated.
BASELINE_DAY_COUNT = 60
MIN_BASELINE_DAY_COUNT = 20
VOLUME_DAY_COUNT = 20
UNUSUAL_MOVE_RATIO = 2.5
MIN_UNUSUAL_MOVE_PERCENT = 3
UNUSUAL_COMPANY_PART_RATIO = 2
MIN_UNUSUAL_COMPANY_PART = 1
UNUSUAL_VOLUME_RATIO = 1.5
# Pulls each sensitivity toward 1, with the weight of 20 days on which its factor moved by 1%.
_RIDGE_PENALTY = 20 * 0.01**2


class MoveDriver(StrEnum):
    MARKET = "market"
    SECTOR = "sector"
    COMPANY = "company"


@dataclass(frozen=True)
class MoveAttribution:
    """The move from the close before `start_date` to the price of `end_date`, in percent."""

    security_id: int
    start_date: date
    end_date: date
    start_price: float
    end_price: float
    change_pct: float
    market_part: float
    sector_part: float
    market_name: str
    market_change_pct: float | None
    sector: Sector | None
    # The equal-weighted change of the sector's other stocks.
    sector_change_pct: float | None
    # The usual sizes over a period of this length; None with too little history.
    typical_change_pct: float | None
    typical_company_part: float | None
    relative_volume: float | None
    # Set if a move between two consecutive candles spans trading days without a price.
    gap: PriceGap | None = None

    @property
    def company_part(self) -> float:
        return self.change_pct - self.market_part - self.sector_part

    @property
    def driver(self) -> MoveDriver:
        """The largest part in the direction of the move."""
        parts = {
            MoveDriver.MARKET: self.market_part,
            MoveDriver.SECTOR: self.sector_part,
            MoveDriver.COMPANY: self.company_part,
        }
        return max(parts, key=lambda driver: parts[driver] * math.copysign(1, self.change_pct))

    @property
    def is_unusual_move(self) -> bool:
        if self.typical_change_pct is None:
            return False
        day_count = self.gap.missing_day_count + 1 if self.gap else 1
        threshold = UNUSUAL_MOVE_RATIO * self.typical_change_pct * math.sqrt(day_count)
        return abs(self.change_pct) >= max(threshold, MIN_UNUSUAL_MOVE_PERCENT)

    @property
    def is_company_part_unusual(self) -> bool:
        if self.typical_company_part is None:
            return False
        threshold = UNUSUAL_COMPANY_PART_RATIO * self.typical_company_part
        return abs(self.company_part) >= max(threshold, MIN_UNUSUAL_COMPANY_PART)

    @property
    def is_volume_unusual(self) -> bool:
        return (self.relative_volume or 0) >= UNUSUAL_VOLUME_RATIO

    def round_parts(self, decimals: int = 1) -> tuple[Decimal, Decimal, Decimal]:
        """Return the market, sector and company parts, which sum to the rounded change."""
        market_part = round_half_up(self.market_part, decimals)
        sector_part = round_half_up(self.sector_part, decimals)
        company_part = round_half_up(self.change_pct, decimals) - market_part - sector_part
        return market_part, sector_part, company_part


def attribute_moves(
    session: Session,
    security_ids: Collection[int],
    start_date: date | None = None,
    end_date: date | None = None,
) -> dict[int, MoveAttribution]:
    """Attribute each security's move over the trading days from `start_date` to `end_date`.

    `end_date` defaults to the latest stored date. Without `start_date`, the move is that of the
    security's last trading day. A security without a move in the period is left out.
    """
    securities = session.execute(
        select(Security.id, Security.symbol, Security.sector, Security.is_etf).where(
            equals_any(Security.id, security_ids) | (Security.symbol == MARKET_SYMBOL)
        )
    ).all()
    sectors = {row.id: None if row.is_etf else row.sector for row in securities}
    all_histories = _load_histories(session, sectors, start_date, end_date)
    day_counts = {key: _count_move_days(all_histories.get(key), start_date) for key in security_ids}
    histories = {key: all_histories[key] for key, day_count in day_counts.items() if day_count}
    if not histories:
        return {}

    funds = (all_histories.get(row.id) for row in securities if row.symbol == MARKET_SYMBOL)
    moves = [history[-day_counts[key] - 1 :] for key, history in histories.items()]
    index_fund = next((fund for fund in funds if fund and _covers_latest_move(fund, moves)), None)
    benchmarks = load_benchmarks(session, histories, sectors, index_fund)
    return {
        key: _attribute_move(key, history, day_counts[key], benchmarks[key])
        for key, history in histories.items()
    }


def _load_histories(
    session: Session, security_ids: Collection[int], start_date: date | None, end_date: date | None
) -> dict[int, PriceHistory]:
    weekday_count = 0
    if start_date and (last_date := end_date or get_latest_trading_date(session)):
        weekday_count = max(int(np.busday_count(start_date, last_date)), 0)
    candle_count = BASELINE_DAY_COUNT + weekday_count + 2
    return load_price_histories(
        session, security_ids, candle_count=candle_count, last_date=end_date
    )


def _count_move_days(history: PriceHistory | None, start_date: date | None) -> int:
    if history is None:
        return 0
    dates = history.dates[1:]
    return int((dates >= np.datetime64(start_date)).sum()) if start_date else min(len(dates), 1)


def _covers_latest_move(fund: PriceHistory, moves: Collection[PriceHistory]) -> bool:
    move = max(moves, key=lambda move: move.last_date)
    return bool(fund.dates[0] <= move.dates[0] and move.dates[-1] <= fund.dates[-1])


def _attribute_move(
    security_id: int, history: PriceHistory, day_count: int, benchmarks: StockBenchmarks
) -> MoveAttribution:
    # A missing market counts as flat and a missing sector as the market, so their parts are 0.
    market = np.ones(len(history)) if benchmarks.market_levels is None else benchmarks.market_levels
    sector = market if benchmarks.sector_levels is None else benchmarks.sector_levels
    levels = np.column_stack([history.closes, market, sector])
    changes = np.round((levels[-1] / levels[-day_count - 1] - 1) * 100, 9)
    change_pct, market_change_pct, sector_change_pct = changes.tolist()

    baseline_returns = compute_returns(levels[:-day_count])[-BASELINE_DAY_COUNT:]
    (market_sensitivity, sector_sensitivity), residuals = _fit_sensitivities(baseline_returns)
    return MoveAttribution(
        security_id=security_id,
        start_date=history.dates[-day_count].item(),
        end_date=history.last_date,
        start_price=float(history.closes[-day_count - 1]),
        end_price=float(history.closes[-1]),
        change_pct=change_pct,
        market_part=market_sensitivity * market_change_pct,
        sector_part=sector_sensitivity * (sector_change_pct - market_change_pct),
        market_name=benchmarks.market_name,
        market_change_pct=None if benchmarks.market_levels is None else market_change_pct,
        sector=benchmarks.sector,
        sector_change_pct=None if benchmarks.sector_levels is None else sector_change_pct,
        typical_change_pct=_estimate_typical_change(baseline_returns[:, 0], day_count),
        typical_company_part=_estimate_typical_change(residuals, day_count),
        relative_volume=_compute_relative_volume(history.volumes, day_count),
        gap=find_price_gap(history) if day_count == 1 else None,
    )


def _fit_sensitivities(returns: FloatArray) -> tuple[list[float], FloatArray]:
    """Fit stock = a * market + b * (sector - market). Return [a, b] and the residuals."""
    stock, market, sector = returns.T
    factors = np.column_stack([market, sector - market])
    sensitivities = np.linalg.solve(
        factors.T @ factors + _RIDGE_PENALTY * np.eye(2), factors.T @ stock + _RIDGE_PENALTY
    ).clip(min=0)
    return sensitivities.tolist(), stock - factors @ sensitivities


def _estimate_typical_change(daily_returns: FloatArray, day_count: int) -> float | None:
    """Return the root mean square of `daily_returns`, scaled to `day_count` days, in percent."""
    if len(daily_returns) < MIN_BASELINE_DAY_COUNT:
        return None
    return math.sqrt(daily_returns @ daily_returns / len(daily_returns) * day_count) * 100


def _compute_relative_volume(volumes: FloatArray, day_count: int) -> float | None:
    usual_volumes = volumes[:-day_count][-VOLUME_DAY_COUNT:]
    if len(usual_volumes) < VOLUME_DAY_COUNT or not usual_volumes.any():
        return None
    return float(volumes[-day_count:].mean() / usual_volumes.mean())
