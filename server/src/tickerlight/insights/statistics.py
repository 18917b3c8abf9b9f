import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.insights.models import Insight, InsightState
from tickerlight.insights.schemas import InsightStatistics
from tickerlight.threads.models import Thread


def get_insight_statistics(
    session: Session, user_id: uuid.UUID, security_id: int | None = None
) -> InsightStatistics:
    """Return the user's record on `security_id`, or on every stock if it is None."""
    is_graded = Insight.state.in_([InsightState.RIGHT, InsightState.WRONG])
    statement = (
        select(
            func.avg(Insight.base_rate).filter(is_graded).label("chance_rate"),
            *(func.count().filter(Insight.state == state).label(state) for state in InsightState),
        )
        .join(Thread, Thread.id == Insight.thread_id)
        .where(Thread.user_id == user_id)
    )
    if security_id is not None:
        statement = statement.where(Thread.security_id == security_id)
    row = session.execute(statement).one()
    graded_count = row.right + row.wrong
    return InsightStatistics(
        right_count=row.right,
        wrong_count=row.wrong,
        open_count=row.open,
        void_count=row.void,
        hit_rate=100 * row.right / graded_count if graded_count else None,
        chance_rate=row.chance_rate,
    )
