import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.threads.live_events import LiveEvent, LiveEventName, emit_after_commit
from tickerlight.threads.models import Message, Thread
from tickerlight.threads.schemas import MessagePage, MessageResponse


def append_messages(
    session: Session, thread: Thread, messages: Sequence[Message], now: datetime
) -> None:
    """Store questions and answers in order. They are neither unread nor pushed."""
    thread.last_message_at = now
    for message in messages:
        message.thread_id = thread.id
        message.created_at = now
        session.add(message)
        session.flush()


def emit_message(session: Session, user_id: uuid.UUID, message: Message) -> None:
    payload = MessageResponse.model_validate(message)
    emit_after_commit(session, [LiveEvent(user_id, LiveEventName.MESSAGE, payload)])


def get_message_page(
    session: Session, thread_id: uuid.UUID, before: int | None, limit: int
) -> MessagePage:
    """Return the newest `limit` messages whose sequence is lower than `before`."""
    statement = select(Message).where(Message.thread_id == thread_id)
    if before is not None:
        statement = statement.where(Message.sequence < before)
    messages = session.scalars(statement.order_by(Message.sequence.desc()).limit(limit + 1)).all()
    items = [MessageResponse.model_validate(message) for message in reversed(messages[:limit])]
    has_older_messages = len(messages) > limit
    return MessagePage(items=items, next_cursor=items[0].sequence if has_older_messages else None)


def mark_messages_read(session: Session, thread: Thread, sequence: int) -> None:
    """Mark the messages up to `sequence` as read. One that was posted meanwhile stays unread."""
    session.refresh(thread, with_for_update={"key_share": True})
    later_count = session.execute(
        select(func.count()).where(
            Message.thread_id == thread.id, Message.sequence > sequence, Message.kind.is_not(None)
        )
    ).scalar_one()
    thread.unread_count = min(thread.unread_count, later_count)
