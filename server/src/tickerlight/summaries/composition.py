"""Builds the summary of a watchlist from the current quotes."""

import uuid
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.quotes import get_stale_cutoff
from tickerlight.news.move_reasons import MoveExplanation, explain_moves
from tickerlight.summaries.day_changes import DayChange, load_day_changes
from tickerlight.summaries.schemas import MAX_MOVER_COUNT, SummaryMover, WatchlistSummary
from tickerlight.summaries.wording import format_breadth, format_headline


def build_summary(session: Session, user_id: uuid.UUID, now: datetime) -> WatchlistSummary | None:
    return build_summaries(session, [user_id], now).get(user_id)


def build_summaries(
    session: Session, user_ids: Collection[uuid.UUID], now: datetime
) -> dict[uuid.UUID, WatchlistSummary]:
    """Return the summary of each user who watches a stock with a day change."""
    changes_by_user = load_day_changes(session, user_ids)
    mover_ids = {
        change.security_id
        for changes in changes_by_user.values()
        for change in changes[:MAX_MOVER_COUNT]
    }
    explanations = explain_moves(session, mover_ids) if mover_ids else {}
    return {
        user_id: _compose_summary(changes, explanations, now)
        for user_id, changes in changes_by_user.items()
        if changes[0].security_id in explanations
    }


def _compose_summary(
    changes: Sequence[DayChange], explanations: Mapping[int, MoveExplanation], now: datetime
) -> WatchlistSummary:
    trading_date = changes[0].trading_date
    is_today = trading_date == get_eastern_date(now)
    return WatchlistSummary(
        trading_date=trading_date,
        is_today=is_today,
        stale=max(change.as_of for change in changes) < get_stale_cutoff(now),
        headline=format_headline(changes, explanations[changes[0].security_id]),
        breadth=format_breadth(changes, is_today=is_today),
        movers=[
            SummaryMover(
                symbol=change.symbol,
                name=change.name,
                change_pct=change.change_pct,
                reason=explanation.reason,
            )
            for change in changes[:MAX_MOVER_COUNT]
            if (explanation := explanations.get(change.security_id))
        ],
    )
