"""Factories that write market data directly, without ingestion. Each one commits."""

from datetime import date
from decimal import Decimal

from tests.support.clock import parse_eastern_time
from tickerlight.core.clock import get_current_time
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import (
    DailyCandle,
    EarningsReport,
    Fundamentals,
    QuarterlyFinancials,
    Quote,
    Sector,
    Security,
)

DEFAULT_VOLUME = 1_000_000


def to_decimal(value):
    return None if value is None else Decimal(str(value))


def save_row(session, row):
    saved_row = session.merge(row)
    session.commit()
    return saved_row


def create_security(session, symbol="AAPL", name=None, **columns):
    """Create a security without prices."""
    columns = {"exchange": "NASDAQ", "sector": Sector.TECHNOLOGY, "is_etf": False} | columns
    return save_row(session, Security(symbol=symbol, name=name or symbol, **columns))


def create_stock(session, symbol="AAPL", name=None, *, closes=(100, 100), **columns):
    """Create a security with daily candles and a quote."""
    security = create_security(session, symbol, name, **columns)
    create_history(session, security, closes)
    return security


def create_history(session, security, closes, *, last_date=None, volumes=None, spread=0):
    """Store `closes` on consecutive trading days up to `last_date`, and the matching quote.

    `last_date` defaults to the last trading day that has opened. Each high and low is `spread`
    away from its close. A candle is final if the clock has passed its close.
    """
    calendar, now = get_calendar(), get_current_time()
    last_date = date.fromisoformat(str(last_date or calendar.get_last_opened_date(now)))
    first_date = calendar.add_trading_days(last_date, 1 - len(closes))
    trading_dates = calendar.list_trading_days(first_date, last_date)
    volumes = volumes or [DEFAULT_VOLUME] * len(closes)
    session.add_all(
        DailyCandle(
            security_id=security.id,
            trading_date=trading_date,
            open=close,
            high=close + to_decimal(spread),
            low=close - to_decimal(spread),
            close=close,
            volume=volume,
            is_final=calendar.get_close_time(trading_date) <= now,
            stored_at=now,
        )
        for trading_date, close, volume in zip(
            trading_dates, map(to_decimal, closes), volumes, strict=True
        )
    )
    set_quote(
        session,
        security,
        closes[-1],
        previous_close=closes[-2] if len(closes) > 1 else None,
        as_of=min(now, calendar.get_close_time(last_date)),
        volume=volumes[-1],
    )


def set_quote(session, security, price, *, previous_close=None, as_of=None, volume=DEFAULT_VOLUME):
    """Replace the quote of `security`; its candles are unchanged."""
    calendar, now = get_calendar(), get_current_time()
    as_of = as_of or now
    trading_date = calendar.get_last_opened_date(as_of)
    quote = Quote(
        security_id=security.id,
        price=to_decimal(price),
        previous_close=to_decimal(previous_close),
        volume=volume,
        as_of=as_of,
        trading_date=trading_date,
        is_final=calendar.get_close_time(trading_date) <= as_of,
    )
    return save_row(session, quote)


def set_fundamentals(session, security, **figures):
    columns = {name: to_decimal(value) for name, value in figures.items()}
    row = Fundamentals(security_id=security.id, stored_at=get_current_time(), **columns)
    return save_row(session, row)


def set_quarter(session, security, quarter_end, **figures):
    columns = {name: to_decimal(value) for name, value in figures.items()}
    row = QuarterlyFinancials(
        security_id=security.id, quarter_end=date.fromisoformat(quarter_end), **columns
    )
    return save_row(session, row)


def set_earnings_report(session, security, eastern_time, *, estimate=None, actual=None):
    """Store a report at a New York time such as "2027-01-12 16:00"."""
    report = EarningsReport(
        security_id=security.id,
        report_date=date.fromisoformat(eastern_time[:10]),
        reported_at=parse_eastern_time(eastern_time),
        eps_estimate=to_decimal(estimate),
        eps_actual=to_decimal(actual),
        stored_at=get_current_time(),
    )
    return save_row(session, report)
