"""Sends Socket.IO events from any process. They are best effort: the app also refetches."""

import logging
import time
import uuid
from collections import defaultdict
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from enum import StrEnum
from functools import partial

from flask import current_app
from flask_socketio import SocketIO
from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.accounts.models import AuthSession
from tickerlight.core.database import run_after_commit
from tickerlight.core.schemas import Schema
from tickerlight.core.sql import equals_any

logger = logging.getLogger(__name__)

# Older operations are dropped, which bounds the backlog while Redis is down.
MAX_PUBLISH_DELAY_SECONDS = 15


class LiveEventName(StrEnum):
    MESSAGE = "messageSaved"
    THREAD = "threadChanged"
    INSIGHT = "insightGraded"


@dataclass(frozen=True)
class LiveEvent:
    user_id: uuid.UUID
    name: LiveEventName
    payload: Schema


class LivePublisher:
    """Publishes in order from one background thread, so that Redis never delays a write."""

    def __init__(self, socketio: SocketIO) -> None:
        self._socketio = socketio
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live-events")

    def emit_events(self, events: Sequence[tuple[LiveEvent, str]]) -> None:
        """Send each event to the room that it is paired with."""
        self._submit_operations([partial(self._emit_event, event, room) for event, room in events])

    def close_rooms(self, rooms: Sequence[str]) -> None:
        self._submit_operations([partial(self._socketio.close_room, room) for room in rooms])

    def _emit_event(self, event: LiveEvent, room: str) -> None:
        self._socketio.emit(event.name, event.payload.model_dump(mode="json"), to=room)

    def _submit_operations(self, operations: Sequence[Callable[[], None]]) -> None:
        deadline = time.monotonic() + MAX_PUBLISH_DELAY_SECONDS
        self._executor.submit(_run_until_deadline, operations, deadline)


def get_live_publisher() -> LivePublisher:
    publisher: LivePublisher = current_app.extensions["live_publisher"]
    return publisher


def get_room(auth_session_id: uuid.UUID) -> str:
    return f"auth-session:{auth_session_id}"


def emit_after_commit(session: Session, events: Sequence[LiveEvent]) -> None:
    """Send `events` to the current sign-ins of their users once `session` commits.

    Addressing sign-ins, not users, keeps events from a revoked socket that is still open.
    """
    if not events:
        return
    rooms_by_user = defaultdict(list)
    user_ids = {event.user_id for event in events}
    for user_id, auth_session_id in session.execute(
        select(AuthSession.user_id, AuthSession.id).where(equals_any(AuthSession.user_id, user_ids))
    ):
        rooms_by_user[user_id].append(get_room(auth_session_id))
    addressed = [(event, room) for event in events for room in rooms_by_user[event.user_id]]
    if addressed:
        run_after_commit(session, partial(get_live_publisher().emit_events, addressed))


def _run_until_deadline(operations: Sequence[Callable[[], None]], deadline: float) -> None:
    for index, operation in enumerate(operations):
        if time.monotonic() > deadline:
            logger.warning("Dropped late live events: event_count=%d", len(operations) - index)
            return
        operation()
