"""Builds daily candles from one-minute candles, for a feed that sends no quotes."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Date, false, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.orm import Session

from tickerlight.core.clock import EASTERN_TIME
from tickerlight.core.sql import equals_any
from tickerlight.ingestion.quote_aggregator import merge_candle_prices
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.market.models import DailyCandle, IntradayCandle, Quote


def extend_daily_candles(
    session: Session, security_ids: Collection[int], first_minute: datetime, now: datetime
) -> None:
    """Update each day from that of `first_minute` whose last minute is newer than the quote."""
    minutes = IntradayCandle.__table__.c
    trading_date = func.timezone(EASTERN_TIME.key, minutes.start_time).cast(Date)
    opens = func.array_agg(aggregate_order_by(minutes.open, minutes.start_time))
    closes = func.array_agg(aggregate_order_by(minutes.close, minutes.start_time.desc()))
    days = (
        select(
            minutes.security_id,
            trading_date.label("trading_date"),
            opens[1].label("open"),
            func.max(minutes.high).label("high"),
            func.min(minutes.low).label("low"),
            closes[1].label("close"),
            func.sum(minutes.volume).label("volume"),
            false().label("is_final"),
            literal(now).label("stored_at"),
        )
        .outerjoin(Quote, Quote.security_id == minutes.security_id)
        .where(equals_any(IntradayCandle.security_id, security_ids))
        .where(minutes.start_time >= get_calendar().get_open_time(get_eastern_date(first_minute)))
        .group_by(minutes.security_id, trading_date, Quote.as_of)
        .having(Quote.as_of.is_(None) | (func.max(minutes.start_time) >= Quote.as_of))
    )
    statement = insert(DailyCandle).from_select(days.selected_columns.keys(), days)
    volume = func.greatest(DailyCandle.volume, statement.excluded.volume)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[DailyCandle.security_id, DailyCandle.trading_date],
            set_={**merge_candle_prices(statement), "volume": volume},
        )
    )
