from collections.abc import Collection
from datetime import datetime

from sqlalchemy.orm import Session

from tickerlight.alerts.announcements import claim_events, post_to_watchers
from tickerlight.alerts.earnings_events import (
    announce_earnings_reactions,
    announce_earnings_results,
)
from tickerlight.alerts.evaluation import evaluate_pending_updates
from tickerlight.alerts.unusual_moves import find_unusual_moves


def announce_due_events(
    session: Session, now: datetime, mover_ids: Collection[int] | None = None
) -> None:
    """Post new earnings results, unusual moves and earnings reactions. Each step commits.

    `mover_ids` limits the search for unusual moves, so that a small batch of quotes costs little.
    """
    announce_earnings_results(session, now)
    session.commit()

    unusual_moves = find_unusual_moves(session, mover_ids, now)
    # Users' own alerts see the quotes behind these moves first, and so suppress the duplicates.
    evaluate_pending_updates(session, now)
    session.commit()

    post_to_watchers(session, claim_events(session, unusual_moves), now)
    session.commit()

    announce_earnings_reactions(session, now)
    session.commit()
