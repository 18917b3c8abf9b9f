"""Finds the close on which a call's window is graded."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.insights.models import VoidReason
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import DailyCandle, Security, TradingHalt


class Window(NamedTuple):
    security_id: int
    signal_date: date
    end: datetime


class FinalClose(NamedTuple):
    trading_date: date
    price: Decimal


WindowOutcome = FinalClose | VoidReason


@dataclass
class _TradingRecord:
    delisted_on: date | None
    closes: dict[date, Decimal] = field(default_factory=dict)
    halts: list[TradingHalt] = field(default_factory=list)

    def is_delisted(self, day: date) -> bool:
        return self.delisted_on is not None and self.delisted_on <= day

    def is_halted(self, start: datetime, end: datetime) -> bool:
        return any(
            halt.started_at <= start and end <= (halt.ended_at or end) for halt in self.halts
        )


def find_window_outcomes(
    session: Session, windows: Collection[Window]
) -> dict[Window, WindowOutcome]:
    """Return the outcome of each of `windows`, except those whose close has not arrived."""
    if not windows:
        return {}
    records = _load_trading_records(session, windows)
    outcomes = {window: _find_outcome(window, records[window.security_id]) for window in windows}
    return {window: outcome for window, outcome in outcomes.items() if outcome is not None}


def _find_outcome(window: Window, record: _TradingRecord) -> WindowOutcome | None:
    """Walk back from the end of `window`, past the days that a halt or delisting accounts for."""
    calendar = get_calendar()
    first_date = calendar.add_trading_days(window.signal_date, 1)
    for day in reversed(
        calendar.list_trading_days(first_date, calendar.get_last_closed_date(window.end))
    ):
        open_time, close_time = calendar.get_open_time(day), calendar.get_close_time(day)
        # Some sources repeat the last price as a candle on days without trading.
        if record.is_delisted(day) or record.is_halted(open_time, close_time):
            continue
        if day in record.closes:
            return FinalClose(day, record.closes[day])
        if not record.is_halted(close_time, close_time):
            return None
    return VoidReason.DELISTED if record.is_delisted(first_date) else VoidReason.HALTED


def _load_trading_records(
    session: Session, windows: Collection[Window]
) -> dict[int, _TradingRecord]:
    security_ids = {window.security_id for window in windows}
    securities = select(Security.id, Security.delisted_on).where(
        equals_any(Security.id, security_ids)
    )
    records = {row.id: _TradingRecord(row.delisted_on) for row in session.execute(securities)}
    for security_id, trading_date, close in session.execute(
        select(DailyCandle.security_id, DailyCandle.trading_date, DailyCandle.close)
        .where(equals_any(DailyCandle.security_id, security_ids), DailyCandle.is_final)
        .where(DailyCandle.trading_date > min(window.signal_date for window in windows))
    ):
        records[security_id].closes[trading_date] = close
    for halt in session.scalars(
        select(TradingHalt).where(equals_any(TradingHalt.security_id, security_ids))
    ):
        records[halt.security_id].halts.append(halt)
    return records
