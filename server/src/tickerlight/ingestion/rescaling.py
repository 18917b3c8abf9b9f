"""Converts a security's stored prices and per-share figures to its post-split shares."""

from collections.abc import Sequence
from datetime import datetime, time
from decimal import Decimal

from sqlalchemy import ColumnElement, case, func, select, update
from sqlalchemy.orm import Session

from tickerlight.alerts.splits import post_split_corrections, rescale_alerts
from tickerlight.core.clock import EASTERN_TIME
from tickerlight.core.models import Base
from tickerlight.ingestion.derived_quotes import derive_quotes
from tickerlight.insights.grading import regrade_insights
from tickerlight.insights.splits import rescale_insights
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import (
    DailyCandle,
    EarningsReport,
    ExtendedQuote,
    Fundamentals,
    IntradayCandle,
    Quote,
    Split,
)

# Keeps a volume within BIGINT whatever the ratio, so that one split cannot fail the others.
MAX_SHARE_COUNT = 10**15

_CANDLE_PRICES = ("open", "high", "low", "close")
_PER_SHARE_COLUMNS: dict[type[Base], Sequence[str]] = {
    DailyCandle: _CANDLE_PRICES,
    IntradayCandle: _CANDLE_PRICES,
    ExtendedQuote: ("price",),
    Fundamentals: ("trailing_eps", "dividend_per_share", "sales_per_share", "book_value_per_share"),
    EarningsReport: ("eps_estimate", "eps_actual"),
}
_SHARE_COUNT_COLUMNS: dict[type[Base], str] = {
    DailyCandle: "volume",
    IntradayCandle: "volume",
    Fundamentals: "shares_outstanding",
}


def rescale_security(session: Session, split: Split, now: datetime) -> None:
    """Rescale what was stored before `split` took effect. Later imports are already adjusted."""
    effective_at = get_calendar().get_open_time(split.effective_date)
    # Pre-market trades of the effective date are already at the new price.
    day_start = datetime.combine(split.effective_date, time.min, EASTERN_TIME)
    _rescale_rows(session, split, ExtendedQuote, ExtendedQuote.as_of < day_start)
    candle_count = _rescale_rows(session, split, DailyCandle, DailyCandle.stored_at < effective_at)
    for model in (IntradayCandle, Fundamentals, EarningsReport):
        _rescale_rows(session, split, model, model.stored_at < effective_at)
    derive_quotes(session, [split.security_id])
    rescale_alerts(session, split)
    if candle_count and _has_post_split_quote(session, split):
        post_split_corrections(session, split, now)
    regrade_insights(session, rescale_insights(session, split), now)


def _has_post_split_quote(session: Session, split: Split) -> bool:
    query = select(Quote.trading_date).where(Quote.security_id == split.security_id)
    return session.scalars(query).one() >= split.effective_date


def _rescale_rows(
    session: Session, split: Split, model: type[Base], condition: ColumnElement[bool]
) -> int:
    """Rescale the security's rows that match `condition`, and return their count."""
    columns = model.__table__.c
    values: dict[str, ColumnElement[Decimal]] = {
        name: func.round(columns[name] * split.old_shares / split.new_shares, 6)
        for name in _PER_SHARE_COLUMNS[model]
    }
    if name := _SHARE_COUNT_COLUMNS.get(model):
        count = func.round(columns[name] * split.new_shares / split.old_shares)
        values[name] = case((count > MAX_SHARE_COUNT, MAX_SHARE_COUNT), else_=count)
    statement = update(model).where(columns.security_id == split.security_id, condition)
    return session.connection().execute(statement.values(values)).rowcount
