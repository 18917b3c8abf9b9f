"""Keeps a call and the prices that it is compared with on the same side of a split."""

import uuid
from collections.abc import Sequence
from datetime import date

from sqlalchemy import Exists, SQLColumnExpression, exists, update
from sqlalchemy.orm import Session

from tickerlight.insights.models import Insight, InsightState
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import Split


def rescale_insights(session: Session, split: Split) -> Sequence[uuid.UUID]:
    """Rescale the calls that `split` took effect during, and return their ids."""
    return session.scalars(
        update(Insight)
        .where(Insight.security_id == split.security_id)
        .where(Insight.price_as_of < get_calendar().get_open_time(split.effective_date))
        .where((Insight.state == InsightState.OPEN) | (Insight.final_date >= split.effective_date))
        .values(
            price_at_call=Insight.price_at_call * split.old_shares / split.new_shares,
            threshold=Insight.threshold * split.old_shares / split.new_shares,
            is_split_adjusted=True,
        )
        .returning(Insight.id)
    ).all()


def has_unapplied_split(security_id: SQLColumnExpression[int], trading_date: date) -> Exists:
    """Match a security that has split by `trading_date`, but whose rows are not yet rescaled."""
    return exists().where(
        Split.security_id == security_id,
        Split.effective_date <= trading_date,
        Split.applied_at.is_(None),
    )
