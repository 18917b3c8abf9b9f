"""A thread's calls as the app shows them."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.insights.explanations import explain_insight
from tickerlight.insights.models import Insight, InsightState
from tickerlight.insights.schemas import InsightResponse
from tickerlight.insights.setups import SETUPS
from tickerlight.market.changes import compute_change_percent
from tickerlight.market.quotes import load_quotes
from tickerlight.market.schemas import QuoteResponse


def load_thread_insights(
    session: Session, thread_id: uuid.UUID, now: datetime
) -> list[InsightResponse]:
    """Return every call of the thread, newest first."""
    insights = session.scalars(
        select(Insight).where(Insight.thread_id == thread_id).order_by(Insight.signal_date.desc())
    ).all()
    quotes = load_quotes(session, {insight.security_id for insight in insights}, now)
    return [_build_response(insight, quotes[insight.security_id], now) for insight in insights]


def _build_response(insight: Insight, quote: QuoteResponse, now: datetime) -> InsightResponse:
    is_open = insight.state is InsightState.OPEN
    price_at_call, final_price = insight.price_at_call, insight.final_price
    return InsightResponse(
        id=insight.id,
        thread_id=insight.thread_id,
        message_id=insight.message_id,
        symbol=quote.symbol,
        direction=insight.direction,
        reason=insight.reason,
        setup_description=SETUPS[insight.setup_name].description,
        created_at=insight.created_at,
        price_at_call=price_at_call,
        threshold=insight.threshold,
        threshold_pct=compute_change_percent(insight.threshold, price_at_call),
        window_end=insight.window_end,
        base_rate=insight.base_rate,
        split_adjusted=insight.is_split_adjusted,
        state=insight.state,
        explanation=explain_insight(insight, quote.name),
        current_price=quote.price if is_open else None,
        tracking_pct=compute_change_percent(quote.price, price_at_call) if is_open else None,
        stale=is_open and quote.stale,
        awaiting_close=is_open and insight.window_end <= now,
        final_price=final_price,
        final_date=insight.final_date,
        move_pct=compute_change_percent(final_price, price_at_call) if final_price else None,
        void_reason=insight.void_reason,
        resolved_at=insight.resolved_at,
    )
