"""The queue of accepted quotes. It is in PostgreSQL, so a lost task or a crash loses none."""

import uuid
from datetime import date
from decimal import Decimal
from functools import cache

from sqlalchemy import CTE, ColumnElement, Executable, case, delete, exists, func, select
from sqlalchemy.orm import Session

from tickerlight.alerts.conditions import PERCENT_DECIMALS, Tick
from tickerlight.alerts.models import Alert, AlertFiring, AlertType, PendingPriceUpdate
from tickerlight.core.formatting import round_half_up, round_price
from tickerlight.core.locks import acquire_advisory_lock
from tickerlight.market.changes import compute_change_percent

# The query compares unrounded figures with this tolerance; `replay_ticks` then decides exactly.
_ROUNDING_TOLERANCE = Decimal("0.01")


def lock_pending_updates(session: Session) -> None:
    """Serialize the queue's consumers until the transaction ends, which keeps ticks in order."""
    acquire_advisory_lock(session, "pending_price_updates")


def dequeue_ticks(session: Session) -> dict[uuid.UUID, list[Tick]]:
    """Empty the queue. Map each alert that it may fire or re-arm to its ticks, oldest first."""
    lock_pending_updates(session)
    ticks_by_alert_id = {}
    for row in session.execute(_build_dequeue_statement()):
        ticks = sorted(map(_build_tick, row.ids, row.prices, row.previous_closes, row.dates))
        ticks_by_alert_id.update(dict.fromkeys(row.alert_ids, ticks))
    return ticks_by_alert_id


def _build_tick(
    update_id: int, price: Decimal, previous_close: Decimal | None, trading_date: date
) -> Tick:
    change_percent = compute_change_percent(price, previous_close)
    if change_percent is not None:
        change_percent = round_half_up(change_percent, PERCENT_DECIMALS)
    return Tick(update_id, round_price(price), change_percent, trading_date)


@cache
def _build_dequeue_statement() -> Executable:
    batches = _group_deleted_updates()
    update_arrays = batches.c["ids", "prices", "previous_closes", "dates"]
    return (
        select(*update_arrays, func.array_agg(Alert.id).label("alert_ids"))
        .join_from(batches, Alert, Alert.security_id == batches.c.security_id)
        .where(Alert.is_active, _is_affected_by(batches))
        .group_by(*update_arrays)
    )


def _group_deleted_updates() -> CTE:
    """Return one row for each security, with its updates as arrays and their widened extremes."""
    updates = delete(PendingPriceUpdate).returning(PendingPriceUpdate.__table__).cte().c
    move_percent = func.abs(updates.price / func.nullif(updates.previous_close, 0) - 1) * 100
    return (
        select(
            updates.security_id,
            func.array_agg(updates.id).label("ids"),
            func.array_agg(updates.price).label("prices"),
            func.array_agg(updates.previous_close).label("previous_closes"),
            func.array_agg(updates.trading_date).label("dates"),
            (func.min(updates.price) - _ROUNDING_TOLERANCE).label("low"),
            (func.max(updates.price) + _ROUNDING_TOLERANCE).label("high"),
            (func.max(move_percent) + _ROUNDING_TOLERANCE).label("move_percent"),
            func.max(updates.trading_date).label("last_date"),
        )
        .group_by(updates.security_id)
        .cte()
    )


def _is_affected_by(batches: CTE) -> ColumnElement[bool]:
    low, high, value = batches.c.low, batches.c.high, Alert.value
    has_fired = exists().where(
        AlertFiring.alert_id == Alert.id, AlertFiring.trading_date == batches.c.last_date
    )
    return case(
        {
            AlertType.PRICE_ABOVE: case((Alert.is_armed, high >= value), else_=low < value),
            AlertType.PRICE_BELOW: case((Alert.is_armed, low <= value), else_=high > value),
            AlertType.DAY_MOVE_PCT: (batches.c.move_percent >= value) & ~has_fired,
        },
        value=Alert.type,
    )
