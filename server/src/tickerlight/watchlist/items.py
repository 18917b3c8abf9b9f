"""Reading and editing a watchlist. Repeating an edit changes nothing."""

import uuid
from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import ARRAY, Integer, delete, func, literal, select, update
from sqlalchemy.orm import Session, joinedload

from tickerlight.accounts.models import User
from tickerlight.accounts.users import lock_user
from tickerlight.core.errors import ConflictError
from tickerlight.core.sql import equals_any
from tickerlight.market.models import Security
from tickerlight.threads.threads import get_or_create_thread
from tickerlight.watchlist.models import WatchlistItem

MAX_WATCHLIST_SIZE = 100


def list_watchlist_items(session: Session, user_id: uuid.UUID) -> list[WatchlistItem]:
    return list(
        session.scalars(
            select(WatchlistItem)
            .where(WatchlistItem.user_id == user_id)
            .order_by(WatchlistItem.position)
            .options(joinedload(WatchlistItem.security, innerjoin=True))
        )
    )


def list_watched_securities(session: Session, user_id: uuid.UUID) -> list[Security]:
    return [item.security for item in list_watchlist_items(session, user_id)]


def list_watchers(session: Session, security_ids: Iterable[int]) -> dict[int, list[uuid.UUID]]:
    """Return the ids of the users who watch each security."""
    rows = session.execute(
        select(WatchlistItem.security_id, WatchlistItem.user_id)
        .join(User)
        .where(equals_any(WatchlistItem.security_id, security_ids))
        .where(User.deletion_requested_at.is_(None))
    )
    watchers = defaultdict(list)
    for security_id, user_id in rows:
        watchers[security_id].append(user_id)
    return dict(watchers)


def watch_security(
    session: Session,
    user_id: uuid.UUID,
    security_id: int,
    now: datetime,
    *,
    position: int | None = None,
) -> bool:
    """Add the security with its thread, and move it to `position`. Return whether it is new."""
    security_ids = _lock_watchlist(session, user_id)
    is_new = security_id not in security_ids
    if is_new:
        _append_item(session, user_id, security_id, len(security_ids), now)
    if position is not None:
        reordered_ids = [other_id for other_id in security_ids if other_id != security_id]
        reordered_ids.insert(position, security_id)
        _store_order(session, user_id, reordered_ids)
    return is_new


def unwatch_security(session: Session, user_id: uuid.UUID, security_id: int) -> bool:
    """Remove the security, but not its thread or alerts. Return whether it was watched."""
    security_ids = _lock_watchlist(session, user_id)
    if security_id not in security_ids:
        return False
    security_ids.remove(security_id)
    session.execute(delete(WatchlistItem).filter_by(user_id=user_id, security_id=security_id))
    _store_order(session, user_id, security_ids)
    return True


def _lock_watchlist(session: Session, user_id: uuid.UUID) -> list[int]:
    """Serialize the edits of `user_id` and return the watched security ids in order."""
    lock_user(session, user_id)
    return [item.security_id for item in list_watchlist_items(session, user_id)]


def _append_item(
    session: Session, user_id: uuid.UUID, security_id: int, position: int, now: datetime
) -> None:
    if position >= MAX_WATCHLIST_SIZE:
        raise ConflictError(
            f"Your watchlist is full at {MAX_WATCHLIST_SIZE} stocks. Remove one to add another.",
            code="watchlistFull",
        )
    session.add(
        WatchlistItem(user_id=user_id, security_id=security_id, added_at=now, position=position)
    )
    get_or_create_thread(session, user_id, security_id, now)


def _store_order(session: Session, user_id: uuid.UUID, security_ids: Sequence[int]) -> None:
    ordered_ids = literal(security_ids, ARRAY(Integer))
    session.execute(
        update(WatchlistItem)
        .where(WatchlistItem.user_id == user_id)
        .values(position=func.array_position(ordered_ids, WatchlistItem.security_id) - 1)
    )
