"""Matches a batch of records to securities."""

from collections.abc import Iterable, Sequence
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.locks import acquire_advisory_lock
from tickerlight.core.sql import equals_any
from tickerlight.ingestion.records import SecurityRecord
from tickerlight.market.models import Security

RecordT = TypeVar("RecordT", bound=SecurityRecord)

# The reason for each rejected record, by its index in the batch.
Rejections = dict[int, str]
# A record's index in the batch, its security id, and the record.
Match = tuple[int, int, RecordT]


def lock_market_data(session: Session) -> None:
    """Serialize the writers of market data until the transaction ends. Readers are not blocked.

    Row locks would deadlock, because a file of several batches cannot take them in one order.
    """
    acquire_advisory_lock(session, "market_data")


def load_security_ids(session: Session, symbols: Iterable[str]) -> dict[str, int]:
    """Return the id of each of `symbols` that is listed."""
    query = select(Security.symbol, Security.id).where(equals_any(Security.symbol, symbols))
    return dict(session.execute(query).all())


def match_securities(
    session: Session, records: Sequence[RecordT]
) -> tuple[list[Match[RecordT]], Rejections]:
    """Lock the market data, and reject each of `records` whose symbol is not listed."""
    lock_market_data(session)
    ids_by_symbol = load_security_ids(session, {record.symbol for record in records})
    matches, rejections = [], {}
    for index, record in enumerate(records):
        if record.symbol in ids_by_symbol:
            matches.append((index, ids_by_symbol[record.symbol], record))
        else:
            rejections[index] = f"symbol: {record.symbol} is not listed"
    return matches, rejections


def get_security_ids(matches: Iterable[Match[RecordT]]) -> set[int]:
    return {security_id for _, security_id, _ in matches}
