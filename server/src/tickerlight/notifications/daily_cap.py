"""The daily limit on pushes that a user did not ask for. It resets at midnight ET."""

import uuid
from collections import Counter
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import case
from sqlalchemy.orm import Session

from tickerlight.core.clock import EASTERN_TIME
from tickerlight.core.sql import build_bulk_insert
from tickerlight.notifications.models import AutomaticPushCount

MAX_AUTOMATIC_PUSHES_PER_DAY = 5


def reserve_automatic_pushes(
    session: Session, user_ids: Iterable[uuid.UUID], now: datetime
) -> Counter[uuid.UUID]:
    """Count one push for each item of `user_ids`; return how many of them each user may get."""
    requested_counts = Counter(user_ids)
    if not requested_counts:
        return Counter()
    today = now.astimezone(EASTERN_TIME).date()
    # Sorted, so that concurrent transactions lock the rows in the same order.
    rows = [
        {"user_id": user_id, "eastern_date": today, "push_count": count}
        for user_id, count in sorted(requested_counts.items())
    ]
    statement = build_bulk_insert(AutomaticPushCount, rows)
    earlier_count = case(
        (AutomaticPushCount.eastern_date == today, AutomaticPushCount.push_count), else_=0
    )
    totals = session.execute(
        statement.on_conflict_do_update(
            index_elements=[AutomaticPushCount.user_id],
            set_={
                "eastern_date": today,
                "push_count": earlier_count + statement.excluded.push_count,
            },
        ).returning(AutomaticPushCount.user_id, AutomaticPushCount.push_count)
    )
    excess_counts = {
        user_id: max(total - MAX_AUTOMATIC_PUSHES_PER_DAY, 0) for user_id, total in totals
    }
    return requested_counts - Counter(excess_counts)
