"""Samples the simulated price paths as candle and quote records."""

from collections.abc import Iterator, Mapping
from datetime import date, datetime, timedelta
from decimal import Decimal

import numpy as np

from dev.simulation.companies import COMPANIES
from dev.simulation.sessions import SessionPath, simulate_coarse_path, simulate_tick_path
from tickerlight.ingestion.records import CandleRecord, QuoteRecord
from tickerlight.market.calendar import get_calendar, get_eastern_date

HeldPrices = Mapping[str, Decimal]


def build_daily_candles(
    day: date, now: datetime, held_prices: HeldPrices
) -> Iterator[CandleRecord]:
    """Yield the candles of `day` as far as it has traded by `now`."""
    has_closed = get_calendar().get_close_time(day) <= now
    path = simulate_coarse_path(day) if has_closed else simulate_tick_path(day)
    return _apply_held_prices(_sample_candles(path, day, now), held_prices)


def build_intraday_candles(
    start_time: datetime, duration: timedelta, held_prices: HeldPrices
) -> Iterator[CandleRecord]:
    path = simulate_tick_path(get_eastern_date(start_time))
    return _apply_held_prices(_sample_candles(path, start_time, start_time + duration), held_prices)


def build_quotes(now: datetime, held_prices: HeldPrices) -> list[QuoteRecord]:
    """Return the quotes at `now`, or outside regular hours those of the last close."""
    day = get_calendar().get_last_opened_date(now)
    as_of = min(now, get_calendar().get_close_time(day))
    path = simulate_tick_path(day)
    index = path.get_row_index(as_of)
    return [
        QuoteRecord(
            symbol=company.symbol,
            price=held_prices.get(company.symbol, Decimal(f"{price:.2f}")),
            volume=int(volume),
            as_of=as_of,
        )
        for company, price, volume in zip(
            COMPANIES, path.prices[index], path.cumulative_volumes[index], strict=True
        )
    ]


def _apply_held_prices(
    candles: Iterator[CandleRecord], held_prices: HeldPrices
) -> Iterator[CandleRecord]:
    for candle in candles:
        if price := float(held_prices.get(candle.symbol, 0)):
            candle.c, candle.h, candle.l = price, max(candle.h, price), min(candle.l, price)
        yield candle


def _sample_candles(path: SessionPath, start: date, end_time: datetime) -> Iterator[CandleRecord]:
    """Yield daily candles if `start` is a date, and intraday ones if it is a datetime."""
    first = path.get_row_index(start) if isinstance(start, datetime) else 0
    last = path.get_row_index(end_time)
    prices = path.prices[first : last + 1].round(2)
    volumes = (path.cumulative_volumes[last] - path.cumulative_volumes[first]).astype(int)
    columns = np.column_stack(
        [prices[0], prices.max(axis=0), prices.min(axis=0), prices[-1], volumes]
    )
    for company, (open_, high, low, close, volume) in zip(COMPANIES, columns.tolist(), strict=True):
        yield CandleRecord(
            symbol=company.symbol,
            interval="1m" if isinstance(start, datetime) else "1d",
            t=start,
            o=open_,
            h=high,
            l=low,
            c=close,
            v=volume,
        )
