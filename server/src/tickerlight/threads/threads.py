import uuid
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.orm import Session

from tickerlight.core.errors import NotFoundError
from tickerlight.core.sql import build_bulk_insert
from tickerlight.threads.models import Thread

# A user_id and a security_id, which is None for the general thread.
ThreadKey = tuple[uuid.UUID, int | None]


class LockedThread(NamedTuple):
    id: uuid.UUID
    is_muted: bool


def get_user_thread(session: Session, user_id: uuid.UUID, thread_id: uuid.UUID) -> Thread:
    thread = session.get(Thread, thread_id)
    if thread is None or thread.user_id != user_id:
        raise NotFoundError("This conversation isn’t available.")
    return thread


def get_or_create_thread(
    session: Session, user_id: uuid.UUID, security_id: int | None, now: datetime
) -> Thread:
    key = (user_id, security_id)
    return session.get_one(Thread, upsert_threads(session, [key], now)[key].id)


def upsert_threads(
    session: Session, keys: Iterable[ThreadKey], now: datetime
) -> dict[ThreadKey, LockedThread]:
    """Create the absent threads of `keys`, and lock all of them until the transaction ends."""
    # Sorted, so that concurrent transactions lock the rows in the same order.
    rows = [
        {"id": uuid.uuid4(), "user_id": user_id, "security_id": security_id, "created_at": now}
        for user_id, security_id in sorted(set(keys), key=lambda key: (key[0].int, key[1] or 0))
    ]
    if not rows:
        return {}
    statement = (
        build_bulk_insert(Thread, rows)
        # DO NOTHING would neither lock nor return an existing row.
        .on_conflict_do_update(
            index_elements=[Thread.user_id, Thread.security_id], set_={"is_muted": Thread.is_muted}
        )
        .returning(Thread.user_id, Thread.security_id, Thread.id, Thread.is_muted)
    )
    return {
        (user_id, security_id): LockedThread(thread_id, is_muted)
        for user_id, security_id, thread_id, is_muted in session.execute(statement)
    }
