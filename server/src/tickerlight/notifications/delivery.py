"""Hands the outbox to the push sender in batches, and retries failures with backoff."""

import logging
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.core.sql import equals_any
from tickerlight.notifications.models import Device, PendingPush
from tickerlight.notifications.push_sender import Push, PushOutcome, PushSender

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
# Longer than a gateway call can take. The pushes of a killed worker are due again after it.
CLAIM_DURATION = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=5)


@dataclass(frozen=True)
class _ClaimedPush:
    id: int
    device_id: uuid.UUID
    push: Push


def deliver_due_pushes(session: Session, push_sender: PushSender, now: datetime) -> int:
    """Send one batch and return its size. Commits, so that no lock is held during the send."""
    _delete_obsolete_pushes(session, now)
    batch = _claim_due_pushes(session, now)
    session.commit()
    if batch:
        outcomes = push_sender.send_pushes([claimed.push for claimed in batch])
        _record_outcomes(session, list(zip(batch, outcomes, strict=True)), now)
        session.commit()
    return len(batch)


def _delete_obsolete_pushes(session: Session, now: datetime) -> None:
    session.execute(
        delete(PendingPush).where(
            PendingPush.device_id == Device.id,
            Device.user_id == User.id,
            (PendingPush.expires_at <= now) | ~User.push_enabled,
        )
    )


def _claim_due_pushes(session: Session, now: datetime) -> list[_ClaimedPush]:
    due = (
        select(PendingPush.id)
        .where(PendingPush.next_attempt_at <= now)
        .order_by(PendingPush.next_attempt_at, PendingPush.id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte("due")
    )
    claimed = (
        update(PendingPush)
        .where(PendingPush.id == due.c.id)
        .values(next_attempt_at=now + CLAIM_DURATION)
        .returning(
            PendingPush.id,
            PendingPush.device_id,
            PendingPush.title,
            PendingPush.body,
            PendingPush.data,
        )
        .cte("claimed")
    )
    rows = session.execute(
        select(claimed, Device.push_token, Device.platform)
        .join(Device, Device.id == claimed.c.device_id)
        .order_by(claimed.c.id)
    )
    return [
        _ClaimedPush(
            push_id, device_id, Push(str(push_id), push_token, platform, title, body, data)
        )
        for push_id, device_id, title, body, data, push_token, platform in rows
    ]


def _record_outcomes(
    session: Session, outcomes: list[tuple[_ClaimedPush, PushOutcome]], now: datetime
) -> None:
    accepted_ids = [item.id for item, outcome in outcomes if outcome is PushOutcome.ACCEPTED]
    failed_ids = [item.id for item, outcome in outcomes if outcome is PushOutcome.FAILED]
    unregistered_device_ids = [
        item.device_id for item, outcome in outcomes if outcome is PushOutcome.TOKEN_UNREGISTERED
    ]
    if unregistered_device_ids:
        session.execute(delete(Device).where(equals_any(Device.id, unregistered_device_ids)))
    session.execute(delete(PendingPush).where(equals_any(PendingPush.id, accepted_ids)))
    if failed_ids:
        logger.warning("Push delivery failed: push_count=%d", len(failed_ids))
        _schedule_retries(session, failed_ids, now)


def _schedule_retries(session: Session, push_ids: list[int], now: datetime) -> None:
    backoff = func.power(2, PendingPush.attempt_count).op("*")(FIRST_RETRY_DELAY)
    session.execute(
        update(PendingPush)
        .where(equals_any(PendingPush.id, push_ids))
        .values(
            attempt_count=PendingPush.attempt_count + 1,
            next_attempt_at=func.least(backoff, MAX_RETRY_DELAY) + now,
        )
    )
