"""Keeps a call and the prices that it is compared with on the same side of a split."""

from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Exists, SQLColumnExpression, exists, update
from sqlalchemy.orm import Session

from tickerlight.insights.models import Insight, InsightState
from tickerlight.market.models import Split


def rescale_open_insights(
    session: Session, security_id: int, ratio: Decimal, effective_at: datetime
) -> None:
    """Divide the open calls priced before `effective_at` by `ratio`, which is 10 for 10-for-1."""
    session.execute(
        update(Insight)
        .where(Insight.security_id == security_id, Insight.state == InsightState.OPEN)
        .where(Insight.price_as_of < effective_at)
        .values(
            price_at_call=Insight.price_at_call / ratio,
            threshold=Insight.threshold / ratio,
            is_split_adjusted=True,
        )
    )


def has_unapplied_split(security_id: SQLColumnExpression[int], trading_date: date) -> Exists:
    """Match a security that has split by `trading_date`, but whose rows are not yet rescaled."""
    return exists().where(
        Split.security_id == security_id,
        Split.effective_date <= trading_date,
        Split.applied_at.is_(None),
    )
