"""One security's news list, a page at a time."""

from datetime import datetime

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import Session, aliased

from tickerlight.core.errors import InvalidRequestError
from tickerlight.market.models import Security
from tickerlight.news.aggregation import aggregate_sentiment
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.schemas import NewsItem, NewsOrder, NewsPage

PAGE_SIZE = 20

_SORT_COLUMNS = {
    NewsOrder.NEWEST: (HeadlineLink.published_at, HeadlineLink.headline_id),
    NewsOrder.RELEVANCE: (
        HeadlineLink.is_named,
        HeadlineLink.published_at,
        HeadlineLink.headline_id,
    ),
}


def load_news_page(
    session: Session, security_id: int, order: NewsOrder, cursor: int | None, now: datetime
) -> NewsPage:
    """Return the page that follows the headline whose id is `cursor`, or the first page."""
    sort_columns = _SORT_COLUMNS[order]
    statement = _select_items(security_id).order_by(*(column.desc() for column in sort_columns))
    if cursor is not None:
        last_link = session.get(HeadlineLink, {"headline_id": cursor, "security_id": security_id})
        if last_link is None:
            raise InvalidRequestError(f"cursor: not a headline of this symbol: {cursor}")
        last_values = tuple(getattr(last_link, column.key) for column in sort_columns)
        statement = statement.where(tuple_(*sort_columns) < last_values)
    rows = session.execute(statement.limit(PAGE_SIZE + 1)).all()
    return NewsPage(
        items=[_build_item(*row) for row in rows[:PAGE_SIZE]],
        aggregate=aggregate_sentiment(session, [security_id], now).get(security_id),
        next_cursor=rows[PAGE_SIZE - 1].Headline.id if len(rows) > PAGE_SIZE else None,
    )


def _select_items(security_id: int) -> Select[Headline, HeadlineLink, list[str]]:
    sibling_link = aliased(HeadlineLink)
    symbols = (
        select(func.array_agg(Security.symbol))
        .join(sibling_link, sibling_link.security_id == Security.id)
        .where(sibling_link.headline_id == Headline.id)
        .scalar_subquery()
    )
    return (
        select(Headline, HeadlineLink, symbols)
        .join_from(HeadlineLink, Headline)
        .where(HeadlineLink.security_id == security_id)
    )


def _build_item(headline: Headline, link: HeadlineLink, symbols: list[str]) -> NewsItem:
    return NewsItem(
        id=str(headline.id),
        symbols=sorted(symbols),
        headline=headline.text,
        source=headline.source,
        published_at=headline.published_at,
        url=headline.url,
        sentiment=link.sentiment,
        sentiment_score=link.sentiment_score,
        names_company=link.is_named,
    )
