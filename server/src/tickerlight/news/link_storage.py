"""Stores each headline's links, and replaces those that another sentiment model scored."""

from collections.abc import Mapping

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import build_bulk_insert, equals_any
from tickerlight.market.directory import get_directory
from tickerlight.market.models import Security
from tickerlight.news.linking import HeadlineLinker
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.sentiment.checksum import compute_model_checksum

RESCORE_BATCH_SIZE = 1000


def store_links(session: Session, symbols_by_headline: Mapping[Headline, set[str]]) -> None:
    """Link each headline to the symbols that it is tagged with and the companies that it names."""
    linker = HeadlineLinker(get_directory(session))
    rows = [
        {
            "headline_id": headline.id,
            "security_id": link.security_id,
            "published_at": headline.published_at,
            "is_named": link.is_named,
            "sentiment": link.prediction.sentiment,
            "sentiment_score": link.prediction.score,
        }
        for headline, symbols in symbols_by_headline.items()
        for link in linker.link_headline(headline.text, sorted(symbols))
    ]
    if not rows:
        return
    statement = build_bulk_insert(HeadlineLink, rows)
    updated_columns = ("is_named", "sentiment", "sentiment_score")
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[HeadlineLink.headline_id, HeadlineLink.security_id],
            set_={name: statement.excluded[name] for name in updated_columns},
            # A company's name can reach the directory after its headlines were stored.
            where=statement.excluded.is_named & ~HeadlineLink.is_named,
        )
    )


def rescore_outdated_headlines(session: Session) -> int:
    """Link and score the newest batch of headlines that another model scored. Return its size."""
    headlines = session.scalars(
        select(Headline)
        .where(Headline.model_checksum != compute_model_checksum())
        .order_by(Headline.published_at.desc())
        .limit(RESCORE_BATCH_SIZE)
    )
    headlines_by_id = {headline.id: headline for headline in headlines}
    symbols_by_headline: dict[Headline, set[str]] = {}
    for headline in headlines_by_id.values():
        headline.model_checksum = compute_model_checksum()
        symbols_by_headline[headline] = set()
    is_outdated = equals_any(HeadlineLink.headline_id, headlines_by_id)
    links = select(HeadlineLink.headline_id, Security.symbol).join(Security).where(is_outdated)
    for headline_id, symbol in session.execute(links):
        symbols_by_headline[headlines_by_id[headline_id]].add(symbol)
    session.execute(delete(HeadlineLink).where(is_outdated))
    store_links(session, symbols_by_headline)
    return len(headlines_by_id)
