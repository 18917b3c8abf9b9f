"""Evaluates price and day-move alerts with a constant number of statements."""

import uuid
from collections.abc import Mapping, Set
from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from tickerlight.alerts.conditions import Replay, replay_ticks
from tickerlight.alerts.firing import Trigger, fire_alerts, select_active_alerts
from tickerlight.alerts.models import Alert
from tickerlight.alerts.pending_updates import dequeue_ticks
from tickerlight.alerts.wording import describe_trigger
from tickerlight.core.sql import equals_any
from tickerlight.market.gaps import load_price_gaps


def evaluate_pending_updates(session: Session, now: datetime) -> None:
    ticks_by_alert_id = dequeue_ticks(session)
    if not ticks_by_alert_id:
        return
    alerts = session.scalars(select_active_alerts().where(equals_any(Alert.id, ticks_by_alert_id)))
    replays = {alert: replay_ticks(alert, ticks_by_alert_id[alert.id]) for alert in alerts}
    fired_ids = fire_alerts(session, _build_triggers(session, replays), now)
    _store_armed_states(session, replays, fired_ids)


def _build_triggers(session: Session, replays: Mapping[Alert, Replay]) -> list[Trigger]:
    alert_ticks = [(alert, tick) for alert, replay in replays.items() for tick in replay.triggers]
    gaps = load_price_gaps(session, {alert.security_id for alert, _ in alert_ticks})
    return [
        Trigger(
            alert, tick.trading_date, describe_trigger(alert, tick, gaps.get(alert.security_id))
        )
        for alert, tick in alert_ticks
    ]


def _store_armed_states(
    session: Session, replays: Mapping[Alert, Replay], fired_ids: Set[uuid.UUID]
) -> None:
    changed_ids = []
    for alert, replay in replays.items():
        # If the daily limit suppressed the first crossing of an edited level, it is still due.
        is_suppressed = bool(replay.triggers) and alert.id not in fired_ids
        is_armed = replay.is_armed or (is_suppressed and _is_edited_since_firing(alert))
        if is_armed != alert.is_armed:
            changed_ids.append(alert.id)
    session.execute(
        update(Alert).where(equals_any(Alert.id, changed_ids)).values(is_armed=~Alert.is_armed),
        execution_options={"synchronize_session": False},
    )


def _is_edited_since_firing(alert: Alert) -> bool:
    return alert.last_fired_at is not None and alert.last_fired_at < alert.condition_set_at
