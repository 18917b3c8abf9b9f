"""Stores daily and one-minute candles."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import delete, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tickerlight.alerts.hooks import record_price_updates
from tickerlight.core.sql import equals_any
from tickerlight.ingestion.batches import Rejections
from tickerlight.ingestion.bulk_writes import RowValues, copy_rows, upsert_rows
from tickerlight.ingestion.derived_quotes import derive_quotes
from tickerlight.ingestion.field_types import format_stored_price
from tickerlight.ingestion.listings import get_or_create_security_ids
from tickerlight.ingestion.provisional_candles import extend_daily_candles
from tickerlight.ingestion.records import CandleRecord
from tickerlight.ingestion.splits import apply_due_splits
from tickerlight.market.calendar import MarketCalendar, MarketState, get_calendar
from tickerlight.market.models import DailyCandle, IntradayCandle, Security
from tickerlight.market.securities import get_latest_trading_date


def ingest_candles(session: Session, records: Sequence[CandleRecord], now: datetime) -> Rejections:
    """Store split-adjusted `records`, replacing stored candles and listing unknown symbols."""
    rejections = _check_times(records, now)
    accepted = [record for index, record in enumerate(records) if index not in rejections]
    ids_by_symbol = get_or_create_security_ids(session, {record.symbol for record in accepted})
    security_ids = set(ids_by_symbol.values())
    apply_due_splits(session, security_ids, now)

    daily_rows, intraday_rows = _build_rows(accepted, ids_by_symbol, now)
    _store_rows(session, IntradayCandle, IntradayCandle.start_time, intraday_rows)
    if intraday_rows:
        first_minute = min(row["start_time"] for row in intraday_rows)
        extend_daily_candles(session, security_ids, first_minute, now)
    _store_rows(session, DailyCandle, DailyCandle.trading_date, daily_rows)

    record_price_updates(session, derive_quotes(session, security_ids), now)
    return rejections


def delete_expired_intraday_candles(session: Session, retention: timedelta) -> None:
    """Delete the one-minute candles more than `retention` before the latest stored trading date."""
    latest_date = get_latest_trading_date(session)
    if latest_date is None:
        return
    session.execute(
        delete(IntradayCandle).where(
            # Naming every security lets the primary key index find the rows.
            equals_any(IntradayCandle.security_id, session.scalars(select(Security.id))),
            IntradayCandle.start_time < get_calendar().get_open_time(latest_date - retention),
        ),
        execution_options={"synchronize_session": False},
    )


def _check_times(records: Sequence[CandleRecord], now: datetime) -> Rejections:
    calendar = get_calendar()
    last_opened_date = calendar.get_last_opened_date(now)
    reasons = {
        start: _check_start_time(calendar, start, now)
        if isinstance(start, datetime)
        else _check_trading_date(calendar, start, last_opened_date)
        for start in {record.t for record in records}
    }
    return {index: reason for index, record in enumerate(records) if (reason := reasons[record.t])}


def _check_trading_date(calendar: MarketCalendar, day: date, last_opened_date: date) -> str | None:
    if not calendar.is_trading_day(day):
        return f"{day} is not a trading day"
    return f"trading on {day} has not started" if day > last_opened_date else None


def _check_start_time(calendar: MarketCalendar, start_time: datetime, now: datetime) -> str | None:
    if start_time.second or start_time.microsecond:
        return f"{start_time} is not the start of a minute"
    if calendar.get_state(start_time) is not MarketState.OPEN:
        return f"{start_time} is outside regular hours"
    return f"{start_time} is in the future" if start_time > now else None


def _build_rows(
    records: Sequence[CandleRecord], ids_by_symbol: Mapping[str, int], now: datetime
) -> tuple[list[RowValues], list[RowValues]]:
    """Return the daily and the intraday rows. Of a repeated candle, the last one is kept."""
    last_closed_date, stored_at = get_calendar().get_last_closed_date(now), now.isoformat()
    records_by_key = {(record.symbol, record.t): record for record in records}
    daily_rows, intraday_rows = [], []
    for (symbol, start), record in records_by_key.items():
        row: RowValues = {
            "security_id": ids_by_symbol[symbol],
            "open": format_stored_price(record.o),
            "high": format_stored_price(record.h),
            "low": format_stored_price(record.l),
            "close": format_stored_price(record.c),
            "volume": record.v,
            "stored_at": stored_at,
        }
        if isinstance(start, datetime):
            row["start_time"] = start
            intraday_rows.append(row)
        else:
            row["trading_date"], row["is_final"] = start, start <= last_closed_date
            daily_rows.append(row)
    return daily_rows, intraday_rows


def _store_rows(
    session: Session,
    model: type[DailyCandle | IntradayCandle],
    time_column: InstrumentedAttribute[Any],
    rows: Sequence[RowValues],
) -> None:
    """Store `rows`. Their securities are locked, so no overlap can arise after the check."""
    if not rows:
        return
    times = [row[time_column.key] for row in rows]
    # For EXISTS the planner expects an early match and may scan the whole table.
    overlap_count = select(func.count()).where(
        equals_any(model.security_id, {row["security_id"] for row in rows}),
        time_column.between(min(times), max(times)),
    )
    write_rows = upsert_rows if session.scalar(overlap_count) else copy_rows
    write_rows(session, model, rows)
