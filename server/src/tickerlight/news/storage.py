"""Stores batches of headlines, once for each story."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.sql import build_bulk_insert, equals_any
from tickerlight.market.symbols import normalize_symbol
from tickerlight.news.deduplication import compute_text_key, compute_url_key
from tickerlight.news.link_storage import store_links
from tickerlight.news.models import Headline
from tickerlight.news.schemas import HeadlineRecord
from tickerlight.news.sentiment.checksum import compute_model_checksum

EARLIEST_PUBLICATION_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True)
class _KeyedRecord:
    record: HeadlineRecord
    url_key: uuid.UUID
    text_key: uuid.UUID


def store_headlines(
    session: Session, records: Sequence[HeadlineRecord], now: datetime
) -> dict[int, str]:
    """Store and link `records`, and return the reason for each rejected one by its index.

    A duplicate only adds its symbols to the stored headline.
    """
    rejections = {
        index: f"publishedAt is in the future or before 1970: {record.published_at.isoformat()}"
        for index, record in enumerate(records)
        if not EARLIEST_PUBLICATION_TIME <= record.published_at <= now + MAX_CLOCK_SKEW
    }
    accepted = [
        _add_keys(record) for index, record in enumerate(records) if index not in rejections
    ]
    if accepted:
        _insert_headlines(session, accepted)
        store_links(session, _group_symbols_by_headline(session, accepted))
    return rejections


def _add_keys(record: HeadlineRecord) -> _KeyedRecord:
    text_key = compute_text_key(record.headline, record.published_at)
    return _KeyedRecord(record, compute_url_key(record.url), text_key)


def _insert_headlines(session: Session, items: Sequence[_KeyedRecord]) -> None:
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
    session.execute(build_bulk_insert(Headline, rows).on_conflict_do_nothing())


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
