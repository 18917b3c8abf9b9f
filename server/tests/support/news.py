import uuid

from tickerlight.core.clock import get_current_time
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.sentiment.labels import Sentiment


def create_headline(
    session, security, text, *, published_at=None, sentiment_score=0.0, is_named=True
):
    """Store a headline with the given link, bypassing the matcher and the sentiment model."""
    key = uuid.uuid4()
    headline = Headline(
        text=text,
        source="Example Wire",
        url=f"https://news.example.com/{key}",
        published_at=published_at or get_current_time(),
        url_key=key,
        text_key=key,
    )
    session.add(headline)
    session.flush()
    polarity = Sentiment.POSITIVE if sentiment_score > 0 else Sentiment.NEGATIVE
    link = HeadlineLink(
        headline_id=headline.id,
        security_id=security.id,
        published_at=headline.published_at,
        is_named=is_named,
        sentiment=polarity if sentiment_score else Sentiment.NEUTRAL,
        sentiment_score=sentiment_score,
    )
    session.add(link)
    session.commit()
    return headline
