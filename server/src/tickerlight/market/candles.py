"""The candles of a chart. Weekly and five-minute candles are aggregated when they are read."""

from datetime import date
from functools import cache

from sqlalchemy import (
    Double,
    Executable,
    SQLColumnExpression,
    Subquery,
    bindparam,
    func,
    select,
    text,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import DailyCandle, IntradayCandle, Quote
from tickerlight.market.ranges import CandleInterval, ChartRange, get_range_start
from tickerlight.market.schemas import CandleSeries

MAX_WARMUP_COUNT = 250

_INTRADAY_INTERVALS = (CandleInterval.ONE_MINUTE, CandleInterval.FIVE_MINUTES)


def load_candle_series(
    session: Session, security_id: int, chart_range: ChartRange, interval: CandleInterval
) -> CandleSeries:
    """Return the `chart_range` that ends on the security's last trading date, after a warm-up."""
    start: date = get_range_start(chart_range, session.get_one(Quote, security_id).trading_date)
    if interval in _INTRADAY_INTERVALS:
        start = get_calendar().get_open_time(start)
    rows = session.execute(_select_series(interval), {"security_id": security_id, "start": start})
    items = [
        {"t": time, "o": open_price, "h": high, "l": low, "c": close, "v": volume}
        for time, open_price, high, low, close, volume in rows.all()
    ]
    warmup_count = sum(item["t"] < start for item in items)
    if warmup_count == len(items):
        return CandleSeries(interval=interval, warmup_count=0, items=[])
    return CandleSeries.model_validate(
        {"interval": interval, "warmup_count": warmup_count, "items": items}
    )


@cache
def _select_series(interval: CandleInterval) -> Executable:
    candles = _select_candles(interval)
    visible = select(candles).where(candles.c.time >= bindparam("start"))
    warmup = (
        select(candles)
        .where(candles.c.time < bindparam("start"))
        .order_by(candles.c.time.desc())
        .limit(MAX_WARMUP_COUNT)
    )
    return union_all(warmup, visible).order_by("time")


def _select_candles(interval: CandleInterval) -> Subquery:
    minutes = _select_stored_candles(IntradayCandle, IntradayCandle.start_time)
    days = _select_stored_candles(DailyCandle, DailyCandle.trading_date)
    match interval:
        case CandleInterval.ONE_MINUTE:
            return minutes
        case CandleInterval.FIVE_MINUTES:
            bucket = func.date_bin(text("'5 minutes'"), minutes.c.time, text("'epoch'"))
            return _aggregate_candles(minutes, group_key=bucket, time=bucket)
        case CandleInterval.ONE_DAY:
            return days
        case CandleInterval.ONE_WEEK:
            week = func.date_trunc("week", days.c.time)
            return _aggregate_candles(days, group_key=week, time=func.min(days.c.time))


def _select_stored_candles(
    table: type[DailyCandle | IntradayCandle], time: SQLColumnExpression[date]
) -> Subquery:
    prices = (table.open, table.high, table.low, table.close)
    return (
        select(
            time.label("time"),
            *(price.cast(Double).label(price.key) for price in prices),
            table.volume,
        )
        .where(table.security_id == bindparam("security_id"))
        .subquery()
    )


def _aggregate_candles(
    candles: Subquery, *, group_key: SQLColumnExpression[date], time: SQLColumnExpression[date]
) -> Subquery:
    columns = candles.c
    return (
        select(
            time.label("time"),
            func.array_agg(aggregate_order_by(columns.open, columns.time))[1].label("open"),
            func.max(columns.high).label("high"),
            func.min(columns.low).label("low"),
            func.array_agg(aggregate_order_by(columns.close, columns.time.desc()))[1].label(
                "close"
            ),
            func.sum(columns.volume).label("volume"),
        )
        .group_by(group_key)
        .subquery()
    )
