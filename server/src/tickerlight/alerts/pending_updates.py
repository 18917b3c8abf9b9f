"""The queue of accepted quotes. It is in PostgreSQL, so a lost task or a crash loses none."""

import zlib
from collections import defaultdict

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tickerlight.alerts.conditions import PERCENT_DECIMALS, Tick
from tickerlight.alerts.models import PendingPriceUpdate
from tickerlight.core.formatting import round_half_up, round_price
from tickerlight.market.changes import compute_change_percent

_ADVISORY_LOCK_KEY = zlib.crc32(b"pending_price_updates")


def lock_pending_updates(session: Session) -> None:
    """Serialize the queue's consumers until the transaction ends, which keeps ticks in order."""
    session.execute(select(func.pg_advisory_xact_lock(_ADVISORY_LOCK_KEY)))


def dequeue_ticks(session: Session) -> dict[int, list[Tick]]:
    """Remove every pending update and return each security's ticks, oldest first."""
    lock_pending_updates(session)
    rows = session.execute(delete(PendingPriceUpdate).returning(PendingPriceUpdate.__table__))
    ticks_by_security_id = defaultdict(list)
    for row in sorted(rows, key=lambda row: row.id):
        change_percent = compute_change_percent(row.price, row.previous_close)
        if change_percent is not None:
            change_percent = round_half_up(change_percent, PERCENT_DECIMALS)
        tick = Tick(row.id, round_price(row.price), change_percent, row.trading_date)
        ticks_by_security_id[row.security_id].append(tick)
    return dict(ticks_by_security_id)
