"""Threads as the Chat tab shows them, each with a preview of its last message."""

import re
import uuid

from sqlalchemy import Row, bindparam, func, select, true
from sqlalchemy.orm import Session

from tickerlight.market.models import Security
from tickerlight.threads.models import Message, Thread
from tickerlight.threads.schemas import MessagePreview, ThreadResponse

PREVIEW_LENGTH = 160
# The second alternative is a citation that PREVIEW_LENGTH cut short.
_CITATION_PATTERN = re.compile(r" ?\[\d+\]| ?\[\d*$")

_LAST_MESSAGE = (
    select(
        Message.status,
        func.left(func.coalesce(Message.title, Message.text), PREVIEW_LENGTH).label("preview"),
    )
    .where(Message.thread_id == Thread.id)
    .order_by(Message.sequence.desc())
    .limit(1)
    .lateral()
)
_SELECT_THREADS = (
    select(
        Thread.id,
        Thread.last_message_at,
        Thread.unread_count,
        Thread.is_muted,
        Security.symbol,
        Security.name,
        _LAST_MESSAGE,
    )
    .select_from(Thread)
    .outerjoin(Security)
    .outerjoin(_LAST_MESSAGE, true())
    .where(Thread.user_id == bindparam("user_id"))
    .order_by(
        Thread.security_id.is_not(None),
        func.coalesce(Thread.last_message_at, Thread.created_at).desc(),
        Security.symbol,
    )
)


def list_user_threads(session: Session, user_id: uuid.UUID) -> list[ThreadResponse]:
    """Return the general thread, if it exists, and then the others by latest activity."""
    return [_build_response(row) for row in session.execute(_SELECT_THREADS, {"user_id": user_id})]


def load_thread_response(session: Session, thread: Thread) -> ThreadResponse:
    statement = _SELECT_THREADS.where(Thread.id == thread.id)
    return _build_response(session.execute(statement, {"user_id": thread.user_id}).one())


def _build_response(row: Row[*tuple[object, ...]]) -> ThreadResponse:
    last_message = None
    if row.status is not None:
        preview = _CITATION_PATTERN.sub("", row.preview)
        last_message = MessagePreview(status=row.status, preview=preview)
    return ThreadResponse(
        id=row.id,
        symbol=row.symbol,
        name=row.name,
        last_message=last_message,
        last_message_at=row.last_message_at,
        unread_count=row.unread_count,
        muted=row.is_muted,
    )
