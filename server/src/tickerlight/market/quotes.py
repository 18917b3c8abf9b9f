"""Quotes and the market status as users see them."""

import math
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from decimal import Decimal

from sqlalchemy import any_, bindparam, exists, select
from sqlalchemy.orm import Session

from tickerlight.core.settings import get_settings
from tickerlight.market.calendar import MarketState, get_calendar, get_eastern_date
from tickerlight.market.changes import compute_change, compute_change_percent
from tickerlight.market.models import ExtendedQuote, Quote, Security, TradingHalt
from tickerlight.market.schemas import (
    ExtendedHoursQuote,
    MarketStatus,
    QuoteResponse,
    TradingStatus,
)
from tickerlight.market.securities import get_latest_trading_date
from tickerlight.market.symbols import normalize_symbol

_IS_HALTED = exists().where(
    TradingHalt.security_id == Security.id,
    TradingHalt.started_at <= bindparam("now"),
    TradingHalt.ended_at.is_(None) | (TradingHalt.ended_at > bindparam("now")),
)
# Built once, because every open app polls this query.
_SELECT_QUOTES = (
    select(
        Security.symbol,
        Security.name,
        Security.exchange,
        Security.delisted_on,
        *Quote.__table__.columns,
        ExtendedQuote.price.label("extended_price"),
        ExtendedQuote.as_of.label("extended_as_of"),
        _IS_HALTED.label("is_halted"),
    )
    .join_from(Security, Quote)
    .outerjoin(
        ExtendedQuote,
        (ExtendedQuote.security_id == Security.id) & (ExtendedQuote.as_of > Quote.as_of),
    )
    .where(
        (Security.id == any_(bindparam("security_ids")))
        | (Security.symbol == any_(bindparam("symbols")))
    )
)


def load_market_status(session: Session, now: datetime) -> MarketStatus:
    calendar = get_calendar()
    time_until_change = calendar.get_next_transition_time(now) - now
    return MarketStatus(
        state=calendar.get_state(now),
        next_open_at=calendar.get_next_open_time(now),
        next_close_at=calendar.get_next_close_time(now),
        seconds_until_change=math.ceil(time_until_change.total_seconds()),
        latest_trading_date=get_latest_trading_date(session),
        data_label=get_settings().market_data_label,
    )


def get_stale_cutoff(now: datetime) -> datetime:
    """Return the time before which a quote is stale."""
    calendar = get_calendar()
    if calendar.get_state(now) is MarketState.OPEN:
        return now - timedelta(seconds=get_settings().quote_stale_seconds)
    return calendar.get_close_time(calendar.get_last_closed_date(now))


def load_quotes(
    session: Session, security_ids: Iterable[int], now: datetime
) -> dict[int, QuoteResponse]:
    return _query_quotes(session, now, security_ids=list(security_ids), symbols=[])


def list_quotes(session: Session, symbols: Iterable[str], now: datetime) -> list[QuoteResponse]:
    """Return the quotes of `symbols` in their order, without repeats and unknown symbols."""
    unique_symbols = list(dict.fromkeys(filter(None, map(normalize_symbol, symbols))))
    quotes = _query_quotes(session, now, security_ids=[], symbols=unique_symbols)
    quotes_by_symbol = {quote.symbol: quote for quote in quotes.values()}
    return [quotes_by_symbol[symbol] for symbol in unique_symbols if symbol in quotes_by_symbol]


def _query_quotes(
    session: Session, now: datetime, *, security_ids: list[int], symbols: list[str]
) -> dict[int, QuoteResponse]:
    market_state, stale_cutoff = get_calendar().get_state(now), get_stale_cutoff(now)
    parameters = {"now": now, "security_ids": security_ids, "symbols": symbols}
    return {
        row.security_id: QuoteResponse(
            symbol=row.symbol,
            name=row.name,
            exchange=row.exchange,
            price=row.price,
            change=compute_change(row.price, row.previous_close),
            change_pct=compute_change_percent(row.price, row.previous_close),
            previous_close=row.previous_close,
            volume=row.volume,
            as_of=row.as_of,
            trading_date=row.trading_date,
            market_state=market_state,
            is_close=row.is_final,
            stale=row.as_of < stale_cutoff,
            trading_status=_get_trading_status(row.delisted_on, row.is_halted, now),
            extended_hours=_build_extended_quote(row.extended_price, row.extended_as_of, row.price),
        )
        for row in session.execute(_SELECT_QUOTES, parameters)
    }


def _get_trading_status(delisted_on: date | None, is_halted: bool, now: datetime) -> TradingStatus:
    if delisted_on is not None and delisted_on <= get_eastern_date(now):
        return TradingStatus.DELISTED
    return TradingStatus.HALTED if is_halted else TradingStatus.ACTIVE


def _build_extended_quote(
    price: Decimal | None, as_of: datetime | None, regular_price: Decimal
) -> ExtendedHoursQuote | None:
    if price is None or as_of is None:
        return None
    return ExtendedHoursQuote(
        price=price,
        change=compute_change(price, regular_price),
        change_pct=compute_change_percent(price, regular_price),
        as_of=as_of,
        session=get_calendar().get_state(as_of),
    )
