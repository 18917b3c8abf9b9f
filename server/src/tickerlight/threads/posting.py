"""Posts alerts, insights and summaries to threads, with their pushes and live events."""

import uuid
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from tickerlight.core.sql import build_bulk_insert, build_row_source
from tickerlight.notifications.outbox import Notification, queue_notifications
from tickerlight.threads.live_events import LiveEvent, LiveEventName, emit_after_commit
from tickerlight.threads.models import Message, MessageKind, MessageRole, MessageStatus, Thread
from tickerlight.threads.schemas import MessageResponse
from tickerlight.threads.threads import upsert_threads

_REQUESTED_KINDS = {MessageKind.USER_ALERT, MessageKind.DAILY_SUMMARY}


@dataclass(frozen=True, kw_only=True)
class MessageDraft:
    """`title` and `text` are also the push. `deduplication_key` is unique within a thread."""

    user_id: uuid.UUID
    security_id: int | None
    kind: MessageKind
    title: str
    text: str
    deduplication_key: str
    sends_push: bool = True

    @property
    def role(self) -> MessageRole:
        return MessageRole.INSIGHT if self.kind is MessageKind.INSIGHT else MessageRole.ALERT


def post_messages(
    session: Session, drafts: Sequence[MessageDraft], now: datetime
) -> list[MessageResponse | None]:
    """Return the message of each draft, or None if its thread already has that message.

    The number of statements does not depend on the number of drafts. The caller commits.
    """
    if not drafts:
        return []
    keys = [(draft.user_id, draft.security_id) for draft in drafts]
    threads_by_key = upsert_threads(session, keys, now)
    threads = [threads_by_key[key] for key in keys]
    messages = _insert_messages(session, drafts, [thread.id for thread in threads], now)

    notifications, events = [], []
    for draft, thread, message in zip(drafts, threads, messages, strict=True):
        if message is None:
            continue
        events.append(LiveEvent(draft.user_id, LiveEventName.MESSAGE, message))
        is_silenced = thread.is_muted and draft.kind is not MessageKind.USER_ALERT
        if draft.sends_push and not is_silenced:
            notifications.append(_build_notification(draft, thread.id))

    _add_unread_counts(session, Counter(message.thread_id for message in messages if message), now)
    queue_notifications(session, notifications, now)
    emit_after_commit(session, events)
    return messages


def _insert_messages(
    session: Session,
    drafts: Sequence[MessageDraft],
    thread_ids: Sequence[uuid.UUID],
    now: datetime,
) -> list[MessageResponse | None]:
    rows = [
        {
            "id": uuid.uuid4(),
            "thread_id": thread_id,
            "role": draft.role,
            "status": MessageStatus.DONE,
            "kind": draft.kind,
            "title": draft.title,
            "text": draft.text,
            "data_cards": [],
            "deduplication_key": draft.deduplication_key,
            "created_at": now,
        }
        for draft, thread_id in zip(drafts, thread_ids, strict=True)
    ]
    statement = build_bulk_insert(Message, rows).on_conflict_do_nothing()
    inserted_rows = session.execute(statement.returning(Message.id, Message.sequence))
    sequences = {row.id: row.sequence for row in inserted_rows}
    return [
        MessageResponse.model_validate({**row, "sequence": sequences[row["id"]]})
        if row["id"] in sequences
        else None
        for row in rows
    ]


def _add_unread_counts(session: Session, counts: Counter[uuid.UUID], now: datetime) -> None:
    if not counts:
        return
    rows = [{"id": thread_id, "unread_count": count} for thread_id, count in counts.items()]
    added = build_row_source(Thread, rows)
    session.execute(
        update(Thread)
        .where(Thread.id == added.c.id)
        .values(unread_count=Thread.unread_count + added.c.unread_count, last_message_at=now)
        .execution_options(synchronize_session=False)
    )


def _build_notification(draft: MessageDraft, thread_id: uuid.UUID) -> Notification:
    return Notification(
        user_id=draft.user_id,
        title=draft.title,
        body=draft.text,
        data={"threadId": str(thread_id)},
        is_automatic=draft.kind not in _REQUESTED_KINDS,
    )
