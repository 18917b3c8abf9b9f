"""Reads the headlines that name a company. Those only tagged with its symbol are left out."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.market.models import Security
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.sentiment.labels import Sentiment


@dataclass(frozen=True)
class ScoredHeadline:
    id: int
    security_id: int
    text: str
    source: str
    url: str
    published_at: datetime
    sentiment: Sentiment
    sentiment_score: float


def list_named_headlines(
    session: Session,
    security_ids: Collection[int],
    start: datetime,
    end: datetime,
    *,
    limit_per_security: int = 20,
) -> dict[int, list[ScoredHeadline]]:
    """Return each security's headlines published after `start` and up to `end`, newest first."""
    links = (
        select(HeadlineLink)
        .where(HeadlineLink.security_id == Security.id, HeadlineLink.is_named)
        .where(HeadlineLink.published_at > start, HeadlineLink.published_at <= end)
        .order_by(HeadlineLink.published_at.desc())
        .limit(limit_per_security)
        .lateral()
    )
    rows = session.execute(
        select(Headline.id, links.c.security_id, Headline.text, Headline.source, Headline.url)
        .add_columns(Headline.published_at, links.c.sentiment, links.c.sentiment_score)
        .select_from(Security)
        .join(links, true())
        .join(Headline, Headline.id == links.c.headline_id)
        .where(equals_any(Security.id, security_ids))
        .order_by(Headline.published_at.desc(), Headline.id.desc())
    )
    headlines: dict[int, list[ScoredHeadline]] = {}
    for row in rows:
        headlines.setdefault(row.security_id, []).append(ScoredHeadline(*row))
    return headlines
