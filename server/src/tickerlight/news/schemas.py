import html
import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, HttpUrl

from tickerlight.core.schemas import NoNul, Schema, StorableOffset
from tickerlight.market.schemas import SymbolParameters
from tickerlight.news.sentiment.labels import Sentiment

_HTML_TAG = re.compile(r"</?[a-z][^<>]*>")
_MAX_HEADLINE_ID = 2**63 - 1


def _convert_to_plain_text(markup: str) -> str:
    text = " ".join(_HTML_TAG.sub("", html.unescape(markup)).split())
    if not text:
        raise ValueError("text must not be blank")
    return text


def _normalize_http_url(url: str) -> str:
    return str(HttpUrl(url))


PlainText = AfterValidator(_convert_to_plain_text)


class HeadlineRecord(Schema):
    """A headline as a file, a feed or the ingest API supplies it."""

    symbols: list[Annotated[str, Field(max_length=20), NoNul]] = Field(default=[], max_length=50)
    headline: Annotated[str, Field(max_length=500), NoNul, PlainText]
    source: Annotated[str, Field(max_length=100), NoNul, PlainText]
    published_at: Annotated[AwareDatetime, StorableOffset]
    url: Annotated[str, Field(max_length=2000), NoNul, AfterValidator(_normalize_http_url)]


class NewsOrder(StrEnum):
    NEWEST = "newest"
    # Headlines that name the company, newest first, then those only tagged with its symbol.
    RELEVANCE = "relevance"


class NewsQuery(SymbolParameters):
    order: NewsOrder = NewsOrder.NEWEST
    cursor: int | None = Field(default=None, ge=1, le=_MAX_HEADLINE_ID)


class NewsItem(Schema):
    id: str
    symbols: list[str]
    headline: str
    source: str
    published_at: datetime
    url: str
    sentiment: Sentiment
    sentiment_score: float
    names_company: bool


class AggregateSentiment(Schema):
    sentiment: Sentiment
    score: float
    count: int
    positive_count: int
    neutral_count: int
    negative_count: int


class NewsPage(Schema):
    items: list[NewsItem]
    aggregate: AggregateSentiment | None
    next_cursor: int | None
