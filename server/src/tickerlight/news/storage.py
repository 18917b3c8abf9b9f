"""Stores batches of headlines, once for each story."""

import uuid
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import build_bulk_insert, equals_any
from tickerlight.market.directory import get_directory
from tickerlight.market.models import Security
from tickerlight.market.symbols import normalize_symbol
from tickerlight.news.deduplication import compute_text_key, compute_url_key
from tickerlight.news.linking import HeadlineLinker
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.schemas import HeadlineRecord
from tickerlight.news.sentiment.checksum import compute_model_checksum

EARLIEST_PUBLICATION_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_CLOCK_SKEW = timedelta(minutes=5)
RESCORE_BATCH_SIZE = 1000


@dataclass(frozen=True)
class StoredHeadlines:
    new_count: int
    duplicate_count: int
    # The reason for each rejected record, by its index in the batch.
    rejections: dict[int, str]


@dataclass(frozen=True)
class _KeyedRecord:
    record: HeadlineRecord
    url_key: uuid.UUID
    text_key: uuid.UUID


def store_headlines(
    session: Session, records: Sequence[HeadlineRecord], now: datetime
) -> StoredHeadlines:
    """Store and link `records`. A duplicate only adds its symbols to the stored headline."""
    rejections = {
        index: f"publishedAt is in the future or before 1970: {record.published_at.isoformat()}"
        for index, record in enumerate(records)
        if not EARLIEST_PUBLICATION_TIME <= record.published_at <= now + MAX_CLOCK_SKEW
    }
    accepted = [
        _add_keys(record) for index, record in enumerate(records) if index not in rejections
    ]
    if not accepted:
        return StoredHeadlines(0, 0, rejections)
    new_count = _insert_headlines(session, accepted)
    _upsert_links(session, _group_symbols_by_headline(session, accepted))
    return StoredHeadlines(new_count, len(accepted) - new_count, rejections)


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
    _upsert_links(session, symbols_by_headline)
    return len(headlines_by_id)


def _add_keys(record: HeadlineRecord) -> _KeyedRecord:
    text_key = compute_text_key(record.headline, record.published_at)
    return _KeyedRecord(record, compute_url_key(record.url), text_key)


def _insert_headlines(session: Session, items: Sequence[_KeyedRecord]) -> int:
    """Insert the stories that are not yet stored, and return their count."""
    # A fixed order keeps the earliest of two duplicates, and prevents deadlocks between batches.
    ordered_items = sorted(items, key=lambda item: (item.record.published_at, item.url_key))
    rows = [
        {
            "text": item.record.headline,
            "source": item.record.source,
            "url": item.record.url,
            "published_at": item.record.published_at,
            "url_key": item.url_key,
            "text_key": item.text_key,
            "model_checksum": compute_model_checksum(),
        }
        for item in ordered_items
    ]
    statement = build_bulk_insert(Headline, rows).on_conflict_do_nothing().returning(Headline.id)
    return len(session.scalars(statement).all())


def _group_symbols_by_headline(
    session: Session, items: Sequence[_KeyedRecord]
) -> dict[Headline, set[str]]:
    """Return the stored headline of each item, with the symbols that the items tag it with."""
    url_keys, text_keys = {item.url_key for item in items}, {item.text_key for item in items}
    has_key = equals_any(Headline.url_key, url_keys) | equals_any(Headline.text_key, text_keys)
    headlines = session.scalars(select(Headline).where(has_key).order_by(Headline.id)).all()
    headlines_by_key = {
        key: headline for headline in headlines for key in (headline.url_key, headline.text_key)
    }
    symbols_by_headline: dict[Headline, set[str]] = {headline: set() for headline in headlines}
    for item in items:
        headline = headlines_by_key.get(item.url_key) or headlines_by_key[item.text_key]
        symbols_by_headline[headline].update(
            filter(None, map(normalize_symbol, item.record.symbols))
        )
    return symbols_by_headline


def _upsert_links(session: Session, symbols_by_headline: Mapping[Headline, set[str]]) -> None:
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
