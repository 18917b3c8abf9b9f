"""Matches a batch of records to securities."""

from collections.abc import Iterable, Sequence
from typing import TypeVar

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.ingestion.records import SecurityRecord
from tickerlight.market.models import Security

RecordT = TypeVar("RecordT", bound=SecurityRecord)

# The reason for each rejected record, by its index in the batch.
Rejections = dict[int, str]
# A record's index in the batch, its security id, and the record.
Match = tuple[int, int, RecordT]


def lock_securities(session: Session, condition: ColumnElement[bool]) -> dict[str, int]:
    """Return security ids by symbol, locked so that writes to one security are serialized.

    FOR NO KEY UPDATE blocks neither readers nor inserts of rows that reference the security.
    """
    query = select(Security.symbol, Security.id).where(condition).order_by(Security.id)
    return dict(session.execute(query.with_for_update(key_share=True)).all())


def match_securities(
    session: Session, records: Sequence[RecordT]
) -> tuple[list[Match[RecordT]], Rejections]:
    """Lock the securities of `records`, and reject each record whose symbol is not listed."""
    symbols = {record.symbol for record in records}
    ids_by_symbol = lock_securities(session, equals_any(Security.symbol, symbols))
    matches, rejections = [], {}
    for index, record in enumerate(records):
        if record.symbol in ids_by_symbol:
            matches.append((index, ids_by_symbol[record.symbol], record))
        else:
            rejections[index] = f"symbol: {record.symbol} is not listed"
    return matches, rejections


def get_security_ids(matches: Iterable[Match[RecordT]]) -> set[int]:
    return {security_id for _, security_id, _ in matches}
