"""Listing, saving and deleting a user's alerts. Repeating an edit changes nothing."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from tickerlight.accounts.models import User
from tickerlight.accounts.users import lock_user
from tickerlight.alerts.conditions import is_beyond_level
from tickerlight.alerts.models import Alert, PendingPriceUpdate
from tickerlight.alerts.schemas import AlertRequest
from tickerlight.core.errors import ConflictError, NotFoundError
from tickerlight.core.formatting import round_price
from tickerlight.market.models import Quote
from tickerlight.market.securities import require_security
from tickerlight.quotas.limits import require_capacity
from tickerlight.quotas.models import Quota

# A storage bound for every tier, inactive alerts included.
MAX_ALERTS_PER_USER = 1000
_NOT_FOUND_MESSAGE = "This alert could not be found."


def list_alerts(session: Session, user_id: uuid.UUID) -> Sequence[Alert]:
    return session.scalars(
        select(Alert)
        .where(Alert.user_id == user_id)
        .order_by(Alert.created_at, Alert.id)
        .options(joinedload(Alert.security, innerjoin=True))
    ).all()


def save_alert(
    session: Session, user: User, alert_id: uuid.UUID, request: AlertRequest, now: datetime
) -> Alert:
    """Create or replace an alert. Only one that becomes active is checked against the quota."""
    security = require_security(session, request.symbol)
    alert = _lock_alert(session, user.id, alert_id) or _build_alert(session, user.id, alert_id, now)
    condition = (security.id, request.type, request.value)
    if (alert.security_id, alert.type, alert.value) != condition:
        alert.security_id, alert.type, alert.value = condition
        alert.condition_set_at = now
        _arm_from_current_price(session, alert)
    _set_active(session, user, alert, request.active, now)
    session.add(alert)
    return alert


def switch_alert(
    session: Session, user: User, alert_id: uuid.UUID, is_active: bool, now: datetime
) -> Alert:
    """Switch an alert on or off. Its value, which a split may have rescaled, is kept."""
    alert = _lock_alert(session, user.id, alert_id)
    if alert is None:
        raise NotFoundError(_NOT_FOUND_MESSAGE)
    _set_active(session, user, alert, is_active, now)
    return alert


def remove_alert(session: Session, user_id: uuid.UUID, alert_id: uuid.UUID) -> None:
    if alert := _lock_alert(session, user_id, alert_id):
        session.delete(alert)


def _lock_alert(session: Session, user_id: uuid.UUID, alert_id: uuid.UUID) -> Alert | None:
    # The user's lock also serializes concurrent requests that create the same alert.
    lock_user(session, user_id)
    alert = session.get(Alert, alert_id, with_for_update=True)
    if alert is not None and alert.user_id != user_id:
        raise NotFoundError(_NOT_FOUND_MESSAGE)
    return alert


def _build_alert(session: Session, user_id: uuid.UUID, alert_id: uuid.UUID, now: datetime) -> Alert:
    alert_count = session.scalars(select(func.count()).where(Alert.user_id == user_id)).one()
    if alert_count >= MAX_ALERTS_PER_USER:
        raise ConflictError(
            f"You have {MAX_ALERTS_PER_USER:,} alerts, the most we can keep. Delete one first.",
            code="tooManyAlerts",
        )
    return Alert(id=alert_id, user_id=user_id, created_at=now)


def _set_active(session: Session, user: User, alert: Alert, is_active: bool, now: datetime) -> None:
    if is_active and not alert.is_active:
        active_count = select(func.count()).where(Alert.user_id == user.id, Alert.is_active)
        require_capacity(session, user, Quota.ALERTS, active_count, now)
        _arm_from_current_price(session, alert)
    alert.is_active = is_active


def _arm_from_current_price(session: Session, alert: Alert) -> None:
    last_update_id = (
        select(func.coalesce(func.max(PendingPriceUpdate.id), 0))
        .where(PendingPriceUpdate.security_id == alert.security_id)
        .scalar_subquery()
    )
    price, alert.ignored_update_id = session.execute(
        select(Quote.price, last_update_id).where(Quote.security_id == alert.security_id)
    ).one()
    alert.is_armed = not is_beyond_level(alert, round_price(price))
