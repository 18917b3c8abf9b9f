"""The day change of each watched stock."""

import uuid
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.market.changes import compute_change_percent
from tickerlight.market.models import Quote, Security
from tickerlight.watchlist.models import WatchlistItem


@dataclass(frozen=True)
class DayChange:
    security_id: int
    symbol: str
    name: str
    trading_date: date
    as_of: datetime
    change_pct: Decimal


def load_day_changes(
    session: Session, user_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, list[DayChange]]:
    """Return each user's changes on the watchlist's latest trading day, largest first."""
    rows = session.execute(
        select(WatchlistItem.user_id, Security.id, Security.symbol, Security.name)
        .add_columns(Quote.trading_date, Quote.as_of, Quote.price, Quote.previous_close)
        .join_from(WatchlistItem, Security)
        .join(Quote)
        .where(equals_any(WatchlistItem.user_id, user_ids))
    )
    changes_by_user = defaultdict(list)
    for user_id, security_id, symbol, name, trading_date, as_of, price, previous_close in rows:
        change_pct = compute_change_percent(price, previous_close)
        if change_pct is not None:
            change = DayChange(security_id, symbol, name, trading_date, as_of, change_pct)
            changes_by_user[user_id].append(change)
    return {user_id: _rank_latest_day(changes) for user_id, changes in changes_by_user.items()}


def _rank_latest_day(changes: Collection[DayChange]) -> list[DayChange]:
    latest_date = max(change.trading_date for change in changes)
    latest_changes = [change for change in changes if change.trading_date == latest_date]
    return sorted(latest_changes, key=lambda change: (-abs(change.change_pct), change.symbol))
