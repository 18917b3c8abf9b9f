"""Keeps each quote equal to the latest daily candle after candles are stored or rescaled."""

from collections.abc import Collection
from datetime import date, datetime
from decimal import Decimal
from functools import cache

from sqlalchemy import ARRAY, Integer, Select, any_, bindparam, func, select, true
from sqlalchemy.orm import Session

from tickerlight.alerts.hooks import PriceUpdate
from tickerlight.core.sql import equals_any
from tickerlight.ingestion.bulk_writes import upsert_rows
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import DailyCandle, IntradayCandle, Quote, Security


def derive_quotes(session: Session, security_ids: Collection[int]) -> list[PriceUpdate]:
    """Rewrite the quotes of `security_ids` from their candles. Return those that changed."""
    calendar = get_calendar()
    stored_prices, _ = load_stored_quotes(session, security_ids)
    candles = session.execute(_select_latest_candles(), {"security_ids": list(security_ids)})
    rows, price_updates = [], []
    for security_id, day, close, previous_close, volume, is_final, last_minute in candles:
        # The candle of an unfinished day does not say when its last trade was.
        as_of = calendar.get_close_time(day) if is_final else calendar.get_open_time(day)
        as_of = max(as_of, last_minute or as_of)
        if stored_price := stored_prices.get(security_id):
            as_of = max(as_of, stored_price.as_of)
        update = PriceUpdate(security_id, close, previous_close, day, as_of)
        rows.append(update._asdict() | {"volume": volume, "is_final": is_final})
        if update != stored_price:
            price_updates.append(update)
    upsert_rows(session, Quote, rows)
    return price_updates


def load_stored_quotes(
    session: Session, security_ids: Collection[int]
) -> tuple[dict[int, PriceUpdate], dict[int, int]]:
    """Return the stored prices and the cumulative volumes, each by security id."""
    rows = session.execute(
        select(
            Quote.security_id,
            Quote.price,
            Quote.previous_close,
            Quote.trading_date,
            Quote.as_of,
            Quote.volume,
        ).where(equals_any(Quote.security_id, security_ids))
    ).all()
    prices, volumes = {}, {}
    for security_id, price, previous_close, trading_date, as_of, volume in rows:
        prices[security_id] = PriceUpdate(security_id, price, previous_close, trading_date, as_of)
        volumes[security_id] = volume
    return prices, volumes


@cache
def _select_latest_candles() -> Select[int, date, Decimal, Decimal, int, bool, datetime]:
    newest_first = (
        select(DailyCandle)
        .where(DailyCandle.security_id == Security.id)
        .order_by(DailyCandle.trading_date.desc())
        .limit(1)
    )
    latest = newest_first.lateral()
    previous_close = newest_first.with_only_columns(DailyCandle.close).offset(1).scalar_subquery()
    last_minute = select(func.max(IntradayCandle.start_time)).where(
        IntradayCandle.security_id == Security.id
    )
    query = select(
        Security.id,
        latest.c.trading_date,
        latest.c.close,
        previous_close,
        latest.c.volume,
        latest.c.is_final,
        last_minute.scalar_subquery(),
    ).join_from(Security, latest, true())
    return query.where(Security.id == any_(bindparam("security_ids", type_=ARRAY(Integer))))
