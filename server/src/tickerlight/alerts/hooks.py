"""What ingestion calls inside its own transaction."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.alerts.conditions import is_beyond_level
from tickerlight.alerts.models import PRICE_LEVEL_TYPES, Alert, PendingPriceUpdate
from tickerlight.alerts.pending_updates import lock_pending_updates
from tickerlight.alerts.schemas import MIN_PRICE
from tickerlight.alerts.tasks import announce_events, evaluate_alerts
from tickerlight.core.formatting import round_price
from tickerlight.core.sql import build_bulk_insert
from tickerlight.core.tasks import enqueue_after_commit
from tickerlight.market.attribution import MIN_UNUSUAL_MOVE_PERCENT
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.market.changes import compute_change_percent
from tickerlight.market.models import Quote


class PriceUpdate(NamedTuple):
    security_id: int
    price: Decimal
    previous_close: Decimal | None
    trading_date: date
    as_of: datetime


def record_price_updates(session: Session, updates: Sequence[PriceUpdate], now: datetime) -> None:
    """Queue regular-hours `updates`, given in time order. Earlier trading days fire nothing."""
    today = get_calendar().get_last_opened_date(now)
    current_updates = [update for update in updates if update.trading_date >= today]
    if not current_updates:
        return
    rows = [
        {
            "security_id": update.security_id,
            "price": update.price,
            "previous_close": update.previous_close,
            "trading_date": update.trading_date,
        }
        for update in current_updates
    ]
    session.execute(build_bulk_insert(PendingPriceUpdate, rows))
    enqueue_after_commit(session, evaluate_alerts)
    if any(map(_is_large_move, current_updates)):
        enqueue_after_commit(session, announce_events)


def record_earnings_results(session: Session) -> None:
    enqueue_after_commit(session, announce_events)


def rescale_alerts(
    session: Session, security_id: int, price_factor: Decimal, effective_at: datetime
) -> None:
    """Apply a split to the levels set before `effective_at`. The quote is already rescaled."""
    lock_pending_updates(session)
    updates = session.scalars(select(PendingPriceUpdate).filter_by(security_id=security_id)).all()
    for update in updates:
        _rescale_update(update, price_factor, get_eastern_date(effective_at))

    alerts_with_price = session.execute(
        select(Alert, Quote.price)
        .join(Quote, Quote.security_id == Alert.security_id)
        .where(Alert.security_id == security_id, Alert.type.in_(PRICE_LEVEL_TYPES))
        .where(Alert.condition_set_at < effective_at)
        .with_for_update(of=Alert)
    )
    for alert, price in alerts_with_price.all():
        alert.value = max(round_price((alert.value or 0) * price_factor), MIN_PRICE)
        if not updates:
            # If the split record came late, post-split prices were compared with the old level.
            alert.is_armed = not is_beyond_level(alert, round_price(price))


def _is_large_move(update: PriceUpdate) -> bool:
    change_percent = compute_change_percent(update.price, update.previous_close)
    return change_percent is not None and abs(change_percent) >= MIN_UNUSUAL_MOVE_PERCENT


def _rescale_update(
    update: PendingPriceUpdate, price_factor: Decimal, effective_date: date
) -> None:
    if update.trading_date < effective_date:
        update.price *= price_factor
    if update.trading_date <= effective_date and update.previous_close is not None:
        update.previous_close *= price_factor
