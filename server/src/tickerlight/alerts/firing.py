"""Writes a fired alert's state, message and push in the caller's transaction."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import Select, select, update
from sqlalchemy.orm import Session, joinedload

from tickerlight.accounts.models import User
from tickerlight.alerts.models import Alert, AlertFiring
from tickerlight.alerts.wording import Wording
from tickerlight.core.sql import build_bulk_insert, equals_any
from tickerlight.threads.models import MessageKind
from tickerlight.threads.posting import MessageDraft, post_messages


class Trigger(NamedTuple):
    alert: Alert
    trading_date: date
    wording: Wording


def select_active_alerts() -> Select[Alert]:
    """Select active alerts, locked against edits until the transaction ends."""
    return (
        select(Alert)
        .join(User)
        .where(Alert.is_active, User.deletion_requested_at.is_(None))
        .options(joinedload(Alert.security, innerjoin=True))
        .with_for_update(of=Alert)
        .execution_options(populate_existing=True)
    )


def fire_alerts(session: Session, triggers: Sequence[Trigger], now: datetime) -> set[uuid.UUID]:
    """Post each alert's first trigger of a trading date, and return the ids of those alerts."""
    if not triggers:
        return set()
    new_triggers = _record_firings(session, triggers)
    fired_ids = {trigger.alert.id for trigger in new_triggers}
    session.execute(
        update(Alert).where(equals_any(Alert.id, fired_ids)).values(last_fired_at=now),
        execution_options={"synchronize_session": False},
    )
    post_messages(session, [_build_draft(trigger) for trigger in new_triggers], now)
    return fired_ids


def _record_firings(session: Session, triggers: Sequence[Trigger]) -> list[Trigger]:
    rows = [
        {
            "alert_id": alert.id,
            "trading_date": trading_date,
            "user_id": alert.user_id,
            "security_id": alert.security_id,
            "alert_type": alert.type,
        }
        for alert, trading_date, _ in triggers
    ]
    inserted_rows = session.execute(
        build_bulk_insert(AlertFiring, rows)
        .on_conflict_do_nothing()
        .returning(AlertFiring.alert_id, AlertFiring.trading_date)
    )
    new_keys = {(alert_id, trading_date) for alert_id, trading_date in inserted_rows}
    return [item for item in triggers if (item.alert.id, item.trading_date) in new_keys]


def _build_draft(trigger: Trigger) -> MessageDraft:
    return MessageDraft(
        user_id=trigger.alert.user_id,
        security_id=trigger.alert.security_id,
        kind=MessageKind.USER_ALERT,
        title=trigger.wording.title,
        text=trigger.wording.text,
        deduplication_key=f"alert:{trigger.alert.id}:{trigger.trading_date}",
    )
