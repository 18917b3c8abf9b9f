"""Turns the latest close's signals into calls in the threads of the users who watch the stock."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.core.formatting import round_price
from tickerlight.insights.models import Insight, InsightState, SignalScan
from tickerlight.insights.signals import Signal
from tickerlight.insights.thresholds import compute_threshold
from tickerlight.market.calendar import get_calendar
from tickerlight.market.quotes import load_quotes
from tickerlight.market.schemas import QuoteResponse, TradingStatus
from tickerlight.threads.models import MessageKind, Thread
from tickerlight.threads.posting import MessageDraft, post_messages
from tickerlight.watchlist.models import WatchlistItem


@dataclass(frozen=True)
class InsightDraft:
    user_id: uuid.UUID
    security_id: int
    signal: Signal


def list_due_drafts(session: Session, signal_date: date) -> list[InsightDraft]:
    """Return a draft for each watcher of a stock with a signal, unless their thread has a call."""
    has_call = exists().where(
        Thread.user_id == WatchlistItem.user_id,
        Thread.security_id == WatchlistItem.security_id,
        Insight.thread_id == Thread.id,
        (Insight.state == InsightState.OPEN) | (Insight.signal_date == signal_date),
    )
    rows = session.execute(
        select(WatchlistItem.user_id, WatchlistItem.security_id)
        .add_columns(SignalScan.setup_name, SignalScan.required_move_pct, SignalScan.base_rate)
        .join(SignalScan, SignalScan.security_id == WatchlistItem.security_id)
        .join(User, User.id == WatchlistItem.user_id)
        .where(SignalScan.trading_date == signal_date, SignalScan.setup_name.is_not(None))
        .where(User.deletion_requested_at.is_(None), ~has_call)
        .order_by(WatchlistItem.security_id)
    )
    return [
        InsightDraft(user_id, security_id, Signal(*signal_columns))
        for user_id, security_id, *signal_columns in rows
    ]


def post_insights(session: Session, drafts: Sequence[InsightDraft], now: datetime) -> list[Insight]:
    """Make each call at the current price. A stock without a current price gets no call."""
    quotes = {
        security_id: quote
        for security_id, quote in load_quotes(
            session, {draft.security_id for draft in drafts}, now
        ).items()
        if quote.trading_status is TradingStatus.ACTIVE and not quote.stale
    }
    insights, message_drafts = [], []
    for draft in drafts:
        if quote := quotes.get(draft.security_id):
            insight = _build_insight(draft, quote, now)
            insights.append(insight)
            message_drafts.append(_build_message_draft(draft.user_id, quote.symbol, insight))

    posted_insights = []
    for insight, message in zip(insights, post_messages(session, message_drafts, now), strict=True):
        # A duplicate message means that a concurrent task has made this call.
        if message is not None:
            insight.thread_id, insight.message_id = message.thread_id, message.id
            posted_insights.append(insight)
    session.add_all(posted_insights)
    return posted_insights


def _build_insight(draft: InsightDraft, quote: QuoteResponse, now: datetime) -> Insight:
    calendar, signal, setup = get_calendar(), draft.signal, draft.signal.setup
    last_window_date = calendar.add_trading_days(
        calendar.get_last_opened_date(now), setup.window_days
    )
    return Insight(
        security_id=draft.security_id,
        created_at=now,
        setup_name=signal.setup_name,
        signal_date=calendar.get_last_closed_date(now),
        window_end=calendar.get_close_time(last_window_date),
        direction=setup.direction,
        reason=setup.claim.format(name=quote.name),
        price_at_call=round_price(quote.price),
        price_as_of=quote.as_of,
        threshold=compute_threshold(quote.price, setup.direction, signal.required_move_pct),
        base_rate=signal.base_rate,
    )


def _build_message_draft(user_id: uuid.UUID, symbol: str, insight: Insight) -> MessageDraft:
    return MessageDraft(
        user_id=user_id,
        security_id=insight.security_id,
        kind=MessageKind.INSIGHT,
        title=f"New {insight.direction} call on {symbol}",
        text=insight.reason,
        deduplication_key=f"insight:{insight.signal_date}",
    )
