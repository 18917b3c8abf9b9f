"""Posts an event of a security once, to everyone who watches it."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import Exists, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.alerts.models import AlertFiring, AlertType, AnnouncedEvent, EventKind
from tickerlight.alerts.wording import Wording
from tickerlight.core.sql import equals_any
from tickerlight.market.models import Security
from tickerlight.threads.models import MessageKind
from tickerlight.threads.posting import MessageDraft, post_messages
from tickerlight.watchlist.items import list_watchers

# Far longer than any event stays due.
RECORD_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class Event:
    security_id: int
    event_date: date
    kind: EventKind
    wording: Wording
    sends_push: bool = True


def is_announced(kind: EventKind, event_date: SQLColumnExpression[date]) -> Exists:
    """Return the SQL condition, for a query that selects from securities."""
    return exists().where(
        AnnouncedEvent.security_id == Security.id,
        AnnouncedEvent.event_date == event_date,
        AnnouncedEvent.kind == kind,
    )


def claim_events(session: Session, events: Sequence[Event]) -> list[Event]:
    """Record `events` as announced, and return those that no other transaction has recorded."""
    if not events:
        return []
    columns = AnnouncedEvent.__table__.columns
    events_by_key = {(event.security_id, event.event_date, event.kind): event for event in events}
    claimed_rows = session.execute(
        insert(AnnouncedEvent).on_conflict_do_nothing().returning(*columns),
        # Sorted, so that concurrent transactions lock the keys in the same order.
        [dict(zip(columns.keys(), key, strict=True)) for key in sorted(events_by_key)],
    )
    return [events_by_key[row.security_id, row.event_date, row.kind] for row in claimed_rows]


def post_to_watchers(session: Session, events: Sequence[Event], now: datetime) -> None:
    """Post `events`, except to users whose own alert has reported the same event that day."""
    if not events:
        return
    watchers = list_watchers(session, {event.security_id for event in events})
    reported_keys = _load_reported_keys(session, events)
    drafts = [
        _build_draft(user_id, event)
        for event in events
        for user_id in watchers.get(event.security_id, [])
        if (user_id, event.security_id, event.event_date, event.kind is EventKind.EARNINGS_RESULT)
        not in reported_keys
    ]
    post_messages(session, drafts, now)


def delete_expired_records(session: Session, now: datetime) -> None:
    cutoff_date = (now - RECORD_RETENTION).date()
    session.execute(delete(AnnouncedEvent).where(AnnouncedEvent.event_date < cutoff_date))
    session.execute(delete(AlertFiring).where(AlertFiring.trading_date < cutoff_date))


def _load_reported_keys(
    session: Session, events: Sequence[Event]
) -> set[tuple[uuid.UUID, int, date, bool]]:
    """Return (user_id, security_id, date, is_earnings) for the firings near `events`."""
    firings = session.scalars(
        select(AlertFiring).where(
            equals_any(AlertFiring.security_id, {event.security_id for event in events}),
            AlertFiring.trading_date >= min(event.event_date for event in events),
        )
    )
    return {
        (item.user_id, item.security_id, item.trading_date, item.alert_type is AlertType.EARNINGS)
        for item in firings
    }


def _build_draft(user_id: uuid.UUID, event: Event) -> MessageDraft:
    is_unusual_move = event.kind is EventKind.UNUSUAL_MOVE
    return MessageDraft(
        user_id=user_id,
        security_id=event.security_id,
        kind=MessageKind.UNUSUAL_MOVE if is_unusual_move else MessageKind.EARNINGS,
        title=event.wording.title,
        text=event.wording.text,
        deduplication_key=f"{event.kind}:{event.event_date}",
        sends_push=event.sends_push,
    )
