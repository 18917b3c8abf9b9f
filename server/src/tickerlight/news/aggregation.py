"""The recency-weighted sentiment of the headlines that name a company."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import Float, cast, extract, func, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.schemas import AggregateSentiment
from tickerlight.news.sentiment.labels import Sentiment

AGGREGATION_WINDOW = timedelta(days=14)
WEIGHT_HALF_LIFE = timedelta(days=3)
# An average score of at most this magnitude is neutral.
NEUTRAL_SCORE_LIMIT = 0.15


def aggregate_sentiment(
    session: Session, security_ids: Collection[int] | None, now: datetime
) -> dict[int, AggregateSentiment]:
    """Return the aggregate of each of `security_ids` (None for all) that has recent headlines.

    The window ends at the newest stored headline, so it survives a stopped feed as prices do.
    """
    window_end = (
        select(func.max(Headline.published_at))
        .where(Headline.published_at <= now)
        .scalar_subquery()
    )
    age_seconds = cast(extract("epoch", window_end - HeadlineLink.published_at), Float)
    weight = func.power(0.5, age_seconds / WEIGHT_HALF_LIFE.total_seconds())
    statement = (
        select(
            HeadlineLink.security_id,
            (func.sum(weight * HeadlineLink.sentiment_score) / func.sum(weight)).label("score"),
            *(
                func.count().filter(HeadlineLink.sentiment == value).label(value)
                for value in Sentiment
            ),
        )
        .where(HeadlineLink.is_named)
        .where(HeadlineLink.published_at.between(window_end - AGGREGATION_WINDOW, now))
        .group_by(HeadlineLink.security_id)
    )
    if security_ids is not None:
        statement = statement.where(equals_any(HeadlineLink.security_id, security_ids))
    return {
        row.security_id: AggregateSentiment(
            sentiment=_classify_score(row.score),
            score=round(row.score, 2),
            count=row.positive + row.neutral + row.negative,
            positive_count=row.positive,
            neutral_count=row.neutral,
            negative_count=row.negative,
        )
        for row in session.execute(statement)
    }


def _classify_score(score: float) -> Sentiment:
    if abs(score) <= NEUTRAL_SCORE_LIMIT:
        return Sentiment.NEUTRAL
    return Sentiment.POSITIVE if score > 0 else Sentiment.NEGATIVE
