"""Evaluates price and day-move alerts with a constant number of statements."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal

from sqlalchemy import ARRAY, Date, Integer, Numeric, and_, case, exists, func, literal, update
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import TableValuedAlias

from tickerlight.alerts.conditions import Replay, Tick, replay_ticks
from tickerlight.alerts.firing import Trigger, fire_alerts, select_active_alerts
from tickerlight.alerts.models import Alert, AlertFiring, AlertType
from tickerlight.alerts.pending_updates import dequeue_ticks
from tickerlight.alerts.wording import describe_trigger
from tickerlight.core.sql import equals_any

TicksBySecurityId = Mapping[int, Sequence[Tick]]


def evaluate_pending_updates(session: Session, now: datetime) -> None:
    ticks = dequeue_ticks(session)
    if not ticks:
        return
    replays = {
        alert: replay_ticks(alert, ticks[alert.security_id])
        for alert in _load_affected_alerts(session, ticks)
    }
    triggers = [
        Trigger(alert, tick.trading_date, describe_trigger(alert, tick))
        for alert, replay in replays.items()
        for tick in replay.triggers
    ]
    fire_alerts(session, triggers, now)
    _store_armed_states(session, replays)


def _load_affected_alerts(session: Session, ticks: TicksBySecurityId) -> Sequence[Alert]:
    """Load only the alerts that the extremes of `ticks` can fire or re-arm."""
    extremes = _build_extremes(ticks)
    low, high = extremes.c.low, extremes.c.high
    has_fired = exists().where(
        AlertFiring.alert_id == Alert.id, AlertFiring.trading_date == extremes.c.last_date
    )
    is_affected = case(
        {
            AlertType.PRICE_ABOVE: case(
                (Alert.is_armed, high >= Alert.value), else_=low < Alert.value
            ),
            AlertType.PRICE_BELOW: case(
                (Alert.is_armed, low <= Alert.value), else_=high > Alert.value
            ),
            AlertType.DAY_MOVE_PCT: and_(extremes.c.move >= Alert.value, ~has_fired),
        },
        value=Alert.type,
    )
    alerts = select_active_alerts().join(extremes, extremes.c.security_id == Alert.security_id)
    return session.scalars(alerts.where(is_affected)).all()


def _build_extremes(ticks_by_security_id: TicksBySecurityId) -> TableValuedAlias:
    groups = ticks_by_security_id.values()
    lows = [min(tick.price for tick in ticks) for ticks in groups]
    highs = [max(tick.price for tick in ticks) for ticks in groups]
    moves = [max(abs(tick.change_percent or Decimal(0)) for tick in ticks) for ticks in groups]
    columns = func.unnest(
        literal(list(ticks_by_security_id), ARRAY(Integer)),
        *(literal(values, ARRAY(Numeric)) for values in (lows, highs, moves)),
        literal([ticks[-1].trading_date for ticks in groups], ARRAY(Date)),
    )
    return columns.table_valued("security_id", "low", "high", "move", "last_date").render_derived()


def _store_armed_states(session: Session, replays: Mapping[Alert, Replay]) -> None:
    changed_ids = [
        alert.id
        for alert, replay in replays.items()
        if alert.is_armed != (replay.is_armed or _is_deferred(alert, replay))
    ]
    session.execute(
        update(Alert).where(equals_any(Alert.id, changed_ids)).values(is_armed=~Alert.is_armed)
    )


def _is_deferred(alert: Alert, replay: Replay) -> bool:
    """Return whether the daily limit held back the first crossing of a newly edited level."""
    fired_before_edit = alert.last_fired_at and alert.last_fired_at < alert.condition_set_at
    return bool(replay.triggers and fired_before_edit)
