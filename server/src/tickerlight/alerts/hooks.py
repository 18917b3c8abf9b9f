"""What ingestion calls inside its own transaction."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.orm import Session

from tickerlight.alerts.models import PendingPriceUpdate
from tickerlight.alerts.tasks import announce_events, evaluate_alerts
from tickerlight.core.sql import build_bulk_insert
from tickerlight.core.tasks import enqueue_after_commit
from tickerlight.market.attribution import MIN_UNUSUAL_MOVE_PERCENT
from tickerlight.market.calendar import get_calendar
from tickerlight.market.changes import compute_change_percent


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
    if mover_ids := {update.security_id for update in current_updates if _is_large_move(update)}:
        enqueue_after_commit(session, announce_events, sorted(mover_ids))


def record_earnings_results(session: Session) -> None:
    enqueue_after_commit(session, announce_events)


def _is_large_move(update: PriceUpdate) -> bool:
    change_percent = compute_change_percent(update.price, update.previous_close)
    return change_percent is not None and abs(change_percent) >= MIN_UNUSUAL_MOVE_PERCENT
