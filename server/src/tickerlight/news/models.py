import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.core.models import Base
from tickerlight.market.models import SecurityId
from tickerlight.news.sentiment.labels import Sentiment


class Headline(Base):
    __tablename__ = "headlines"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    text: Mapped[str]
    source: Mapped[str]
    url: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(index=True)
    # Two records are the same story if either key is equal.
    url_key: Mapped[uuid.UUID] = mapped_column(unique=True)
    text_key: Mapped[uuid.UUID] = mapped_column(unique=True)
    # Identifies the sentiment model that scored the headline's links.
    model_checksum: Mapped[int] = mapped_column(BigInteger, server_default="0")


class HeadlineLink(Base):
    """A headline's relation to one security, with its sentiment for that security."""

    __tablename__ = "headline_links"
    __table_args__ = (
        Index(None, "security_id", "published_at"),
        Index(None, "security_id", "is_named", "published_at"),
    )

    headline_id: Mapped[int] = mapped_column(ForeignKey("headlines.id"), primary_key=True)
    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    # A copy of the headline's value, so that the indexes above can order by it.
    published_at: Mapped[datetime] = mapped_column(index=True)
    # False if the source tagged the headline with the symbol, but its text does not name it.
    is_named: Mapped[bool]
    sentiment: Mapped[Sentiment]
    # From -1 (negative) to 1 (positive).
    sentiment_score: Mapped[float]
