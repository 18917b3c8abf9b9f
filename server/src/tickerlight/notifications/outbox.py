"""Writes pending pushes in the caller's transaction, so that a crash cannot lose one."""

import textwrap
import uuid
from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.core.sql import build_bulk_insert, equals_any
from tickerlight.core.tasks import enqueue_after_commit
from tickerlight.notifications.daily_cap import reserve_automatic_pushes
from tickerlight.notifications.models import Device, PendingPush
from tickerlight.notifications.tasks import deliver_pending_pushes

PUSH_LIFETIME = timedelta(hours=1)
# Far below the 4 KB payload limit of APNs and FCM, and more than a lock screen shows.
MAX_BODY_LENGTH = 240


@dataclass(frozen=True, kw_only=True)
class Notification:
    user_id: uuid.UUID
    title: str
    body: str
    data: Mapping[str, str]
    is_automatic: bool


def queue_notifications(
    session: Session, notifications: Sequence[Notification], now: datetime
) -> None:
    """Queue one push for each notification and each device of its user, if push is enabled."""
    if not notifications:
        return
    device_ids = _get_device_ids_by_user(session, {item.user_id for item in notifications})
    deliverable = [item for item in notifications if item.user_id in device_ids]
    rows = [
        {
            "device_id": device_id,
            "title": notification.title,
            "body": _truncate_body(notification.body),
            "data": notification.data,
            "next_attempt_at": now,
            "expires_at": now + PUSH_LIFETIME,
        }
        for notification in _apply_daily_cap(session, deliverable, now)
        for device_id in device_ids[notification.user_id]
    ]
    if rows:
        session.execute(build_bulk_insert(PendingPush, rows))
        enqueue_after_commit(session, deliver_pending_pushes)


def _get_device_ids_by_user(
    session: Session, user_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, list[uuid.UUID]]:
    device_ids = defaultdict(list)
    statement = (
        select(Device.user_id, Device.id)
        .join(User)
        .where(equals_any(Device.user_id, user_ids), User.push_enabled)
        # FOR KEY SHARE keeps a concurrent sign-out from failing the insert of the whole batch.
        .with_for_update(read=True, key_share=True, of=Device, skip_locked=True)
    )
    for user_id, device_id in session.execute(statement):
        device_ids[user_id].append(device_id)
    return device_ids


def _apply_daily_cap(
    session: Session, notifications: Sequence[Notification], now: datetime
) -> list[Notification]:
    user_ids = [item.user_id for item in notifications if item.is_automatic]
    remaining_counts = reserve_automatic_pushes(session, user_ids, now)
    admitted = []
    for notification in notifications:
        if notification.is_automatic:
            if remaining_counts[notification.user_id] == 0:
                continue
            remaining_counts[notification.user_id] -= 1
        admitted.append(notification)
    return admitted


def _truncate_body(body: str) -> str:
    if len(body) <= MAX_BODY_LENGTH:
        return body
    return textwrap.shorten(body, MAX_BODY_LENGTH, placeholder="…")
