"""Posts each user's summary to the general thread once on every trading day."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.core.batching import split_into_batches
from tickerlight.core.clock import EASTERN_TIME
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.summaries.composition import build_summaries
from tickerlight.summaries.models import DailySummary
from tickerlight.summaries.schemas import WatchlistSummary
from tickerlight.summaries.wording import format_message
from tickerlight.threads.models import MessageKind
from tickerlight.threads.posting import MessageDraft, post_messages
from tickerlight.watchlist.models import WatchlistItem

# After a longer outage, the next summary is nearer than the missed one.
MAX_DELIVERY_DELAY = timedelta(hours=12)
USER_BATCH_SIZE = 250


def deliver_due_summaries(session: Session, now: datetime) -> None:
    """Post every summary that is due and not yet posted. Commits after each batch of users."""
    earliest_date = get_eastern_date(now - MAX_DELIVERY_DELAY)
    for delivery_date in get_calendar().list_trading_days(earliest_date, get_eastern_date(now)):
        user_ids = _list_due_user_ids(session, delivery_date, now)
        for batch in split_into_batches(user_ids, USER_BATCH_SIZE):
            _post_summaries(session, batch, delivery_date, now)
            session.commit()


def _list_due_user_ids(session: Session, delivery_date: date, now: datetime) -> Sequence[uuid.UUID]:
    due_at = func.timezone(EASTERN_TIME.key, literal(delivery_date) + User.summary_time)
    # A first stock added in the afternoon does not trigger that morning's summary.
    had_watchlist = exists().where(
        WatchlistItem.user_id == User.id, WatchlistItem.added_at <= due_at
    )
    is_posted = exists().where(
        DailySummary.user_id == User.id, DailySummary.delivery_date == delivery_date
    )
    return session.scalars(
        select(User.id)
        .where(User.deletion_requested_at.is_(None), due_at.between(now - MAX_DELIVERY_DELAY, now))
        .where(had_watchlist, ~is_posted)
        .order_by(User.id)
    ).all()


def _post_summaries(
    session: Session, user_ids: Sequence[uuid.UUID], delivery_date: date, now: datetime
) -> None:
    """Post the summaries. Unique keys make a concurrent run's rows and messages no-ops."""
    summaries = build_summaries(session, user_ids, now)
    drafts = [
        _build_draft(key, summary, delivery_date) for key, summary in sorted(summaries.items())
    ]
    rows = [
        {
            "user_id": draft.user_id,
            "delivery_date": delivery_date,
            "text": draft.text,
            "movers": [mover.model_dump(mode="json") for mover in summaries[draft.user_id].movers],
        }
        for draft in drafts
    ]
    if rows:
        session.execute(insert(DailySummary).on_conflict_do_nothing(), rows)
        post_messages(session, drafts, now)


def _build_draft(
    user_id: uuid.UUID, summary: WatchlistSummary, delivery_date: date
) -> MessageDraft:
    return MessageDraft(
        user_id=user_id,
        security_id=None,
        kind=MessageKind.DAILY_SUMMARY,
        title=summary.headline,
        text=format_message(summary),
        deduplication_key=f"summary:{delivery_date}",
    )
