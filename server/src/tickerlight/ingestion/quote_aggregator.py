"""Aggregates a batch of regular-hours quotes into one row for each quote and candle."""

from collections.abc import Mapping
from datetime import date, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.orm import Session

from tickerlight.alerts.hooks import PriceUpdate
from tickerlight.ingestion.bulk_writes import RowValues, upsert_rows
from tickerlight.market.calendar import MarketCalendar
from tickerlight.market.models import DailyCandle, IntradayCandle, Quote

# Candle rows by security id and trading date or start time.
CandleRows = dict[tuple[int, date], RowValues]


class QuoteAggregator:
    def __init__(self, calendar: MarketCalendar) -> None:
        self._calendar = calendar
        self._quotes: dict[int, RowValues] = {}
        self._daily_candles: CandleRows = {}
        self._intraday_candles: CandleRows = {}

    def add_quote(self, quote: PriceUpdate, volume: int, previous_volume: int | None) -> None:
        """Add the next quote. Volumes are cumulative; a day's first has no `previous_volume`."""
        day = quote.trading_date
        is_final = quote.as_of == self._calendar.get_close_time(day)
        self._quotes[quote.security_id] = dict(quote._asdict(), volume=volume, is_final=is_final)

        daily_candle = _extend_candle(self._daily_candles, day, quote)
        daily_candle.update(trading_date=day, volume=volume, is_final=is_final)

        start_time = quote.as_of.replace(second=0, microsecond=0)
        if is_final:
            start_time -= timedelta(minutes=1)
        if previous_volume is None:
            # The volume before a feed's first quote belongs to no known minute, except at the open.
            previous_volume = 0 if start_time == self._calendar.get_open_time(day) else volume
        intraday_candle = _extend_candle(self._intraday_candles, start_time, quote)
        intraday_candle["start_time"] = start_time
        intraday_candle["volume"] += max(volume - previous_volume, 0)

    def store_rows(self, session: Session) -> None:
        upsert_rows(session, Quote, list(self._quotes.values()))
        upsert_rows(session, DailyCandle, list(self._daily_candles.values()), merge_candle_prices)
        upsert_rows(session, IntradayCandle, list(self._intraday_candles.values()), _merge_minute)


def _extend_candle(candles: CandleRows, start: date, quote: PriceUpdate) -> RowValues:
    key, price = (quote.security_id, start), quote.price
    if candle := candles.get(key):
        candle.update(high=max(candle["high"], price), low=min(candle["low"], price), close=price)
        return candle
    candles[key] = {
        "security_id": quote.security_id,
        "open": price,
        "high": price,
        "low": price,
        "close": price,
        "volume": 0,
        # A quote is never split-adjusted, however late it arrives.
        "stored_at": quote.as_of,
    }
    return candles[key]


def merge_candle_prices(statement: Insert) -> Mapping[str, object]:
    stored, new = statement.table.c, statement.excluded
    return {
        "open": stored.open,
        "high": func.greatest(stored.high, new.high),
        "low": func.least(stored.low, new.low),
        "close": new.close,
    }


def _merge_minute(statement: Insert) -> Mapping[str, object]:
    volume = statement.table.c.volume + statement.excluded.volume
    return {**merge_candle_prices(statement), "volume": volume}
