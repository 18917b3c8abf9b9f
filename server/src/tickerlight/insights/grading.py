"""Marks calls Right, Wrong or Void once their window has ended, and tells their owners."""

import uuid
from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.core.formatting import round_price
from tickerlight.core.sql import equals_any
from tickerlight.insights.explanations import explain_insight
from tickerlight.insights.models import Insight, InsightState, VoidReason
from tickerlight.insights.splits import has_unapplied_split
from tickerlight.insights.thresholds import meets_threshold
from tickerlight.insights.windows import FinalClose, Window, WindowOutcome, find_window_outcomes
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.models import Security
from tickerlight.threads.live_events import LiveEvent, LiveEventName, emit_after_commit
from tickerlight.threads.models import MessageKind, Thread
from tickerlight.threads.posting import MessageDraft, post_messages
from tickerlight.threads.schemas import ThreadEvent
from tickerlight.watchlist.models import WatchlistItem

_IS_WATCHED = exists().where(
    WatchlistItem.user_id == Thread.user_id,
    WatchlistItem.security_id == Thread.security_id,
    User.id == WatchlistItem.user_id,
    User.deletion_requested_at.is_(None),
)


def list_due_outcomes(session: Session, now: datetime) -> list[tuple[uuid.UUID, WindowOutcome]]:
    """Return the id and the outcome of each open insight that can be graded at `now`."""
    window_columns = (Insight.security_id, Insight.signal_date, Insight.window_end)
    rows = session.execute(
        select(func.array_agg(Insight.id), *window_columns)
        .where(Insight.state == InsightState.OPEN, Insight.window_end <= now)
        .where(~has_unapplied_split(Insight.security_id, get_eastern_date(now)))
        .group_by(*window_columns)
    )
    insight_ids_by_window = {
        Window(security_id, signal_date, end): insight_ids
        for insight_ids, security_id, signal_date, end in rows
    }
    return [
        (insight_id, outcome)
        for window, outcome in find_window_outcomes(session, insight_ids_by_window).items()
        for insight_id in insight_ids_by_window[window]
    ]


def resolve_insights(
    session: Session, outcomes: Mapping[uuid.UUID, WindowOutcome], now: datetime
) -> None:
    """Record `outcomes`, keyed by insight id, on the insights that no other task has resolved."""
    insights = session.scalars(
        select(Insight)
        .where(equals_any(Insight.id, outcomes), Insight.state == InsightState.OPEN)
        .with_for_update(skip_locked=True)
    ).all()
    for insight in insights:
        _apply_outcome(insight, outcomes[insight.id], now)
    _post_results(session, insights, now, is_correction=False)


def regrade_insights(session: Session, insight_ids: Sequence[uuid.UUID], now: datetime) -> None:
    """Grade again those of `insight_ids` that were graded before a split rescaled them."""
    regraded_insights = []
    for insight in session.scalars(select(Insight).where(equals_any(Insight.id, insight_ids))):
        if insight.final_date and insight.final_price:
            _apply_outcome(insight, FinalClose(insight.final_date, insight.final_price), now)
            regraded_insights.append(insight)
    _post_results(session, regraded_insights, now, is_correction=True)


def _apply_outcome(insight: Insight, outcome: WindowOutcome, now: datetime) -> None:
    insight.resolved_at = now
    if isinstance(outcome, VoidReason):
        insight.state, insight.void_reason = InsightState.VOID, outcome
        return
    is_right = meets_threshold(outcome.price, insight.direction, insight.threshold)
    insight.state = InsightState.RIGHT if is_right else InsightState.WRONG
    insight.final_price, insight.final_date = round_price(outcome.price), outcome.trading_date


def _post_results(
    session: Session, insights: Sequence[Insight], now: datetime, *, is_correction: bool
) -> None:
    rows = session.execute(
        select(Insight, Security, Thread.user_id, _IS_WATCHED)
        .join(Security, Security.id == Insight.security_id)
        .join(Thread, Thread.id == Insight.thread_id)
        .where(equals_any(Insight.id, [insight.id for insight in insights]))
    )
    drafts, events = [], []
    for insight, security, user_id, is_watched in rows:
        payload = ThreadEvent(thread_id=insight.thread_id)
        events.append(LiveEvent(user_id, LiveEventName.INSIGHT, payload))
        if is_watched:
            drafts.append(_build_result_draft(user_id, security, insight, is_correction))
    emit_after_commit(session, events)
    post_messages(session, drafts, now)


def _build_result_draft(
    user_id: uuid.UUID, security: Security, insight: Insight, is_correction: bool
) -> MessageDraft:
    result = f"{insight.direction} call on {security.symbol} was {insight.state.capitalize()}"
    return MessageDraft(
        user_id=user_id,
        security_id=security.id,
        kind=MessageKind.INSIGHT_RESULT,
        title=f"Allowing for the split, the {result}" if is_correction else f"The {result}",
        text=explain_insight(insight, security.name),
        deduplication_key=f"insight-{'correction' if is_correction else 'result'}:{insight.id}",
    )
