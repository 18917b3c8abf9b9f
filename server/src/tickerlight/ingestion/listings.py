"""Lists, updates, renames and delists securities."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import delete, insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.ingestion.batches import Rejections, load_security_ids, lock_market_data
from tickerlight.ingestion.records import ListingRecord
from tickerlight.market.directory import invalidate_directory
from tickerlight.market.models import Security
from tickerlight.market.names import shorten_company_name


def ingest_listings(
    session: Session, records: Sequence[ListingRecord], _now: datetime
) -> Rejections:
    """Store `records` in order. A field that a record leaves empty keeps its stored value."""
    lock_market_data(session)
    rejections = {}
    for index, record in enumerate(records):
        if record.previous_symbol and not _rename_security(session, record):
            rejections[index] = f"symbol: {record.symbol} belongs to another security with data"
    accepted = [record for index, record in enumerate(records) if index not in rejections]

    symbols = {record.symbol for record in accepted}
    get_or_create_security_ids(session, symbols)
    securities = session.scalars(select(Security).where(equals_any(Security.symbol, symbols)))
    securities_by_symbol = {security.symbol: security for security in securities}
    for record in accepted:
        _update_security(securities_by_symbol[record.symbol], record)
    session.flush()
    invalidate_directory(session)
    return rejections


def get_or_create_security_ids(session: Session, symbols: Collection[str]) -> dict[str, int]:
    """Lock the market data, and list each unknown symbol with the symbol as its name."""
    lock_market_data(session)
    ids_by_symbol = load_security_ids(session, symbols)
    rows = [{"symbol": symbol, "name": symbol} for symbol in sorted(symbols - ids_by_symbol.keys())]
    if rows:
        statement = insert(Security).returning(Security.symbol, Security.id)
        ids_by_symbol.update(session.execute(statement, rows).all())
    return ids_by_symbol


def _rename_security(session: Session, record: ListingRecord) -> bool:
    """Move `previous_symbol`, if it is listed, to `symbol`. Return False if `symbol` is taken."""
    security = session.scalar(select(Security).where(Security.symbol == record.previous_symbol))
    if security is None or security.symbol == record.symbol:
        return True
    try:
        # A symbol list may have announced the new symbol. Foreign keys protect one that has data.
        with session.begin_nested():
            session.execute(delete(Security).where(Security.symbol == record.symbol))
    except IntegrityError:
        return False
    security.symbol = record.symbol
    return True


def _update_security(security: Security, record: ListingRecord) -> None:
    security.name = shorten_company_name(record.name) if record.name else security.name
    security.exchange = record.exchange or security.exchange
    security.sector = record.sector or security.sector
    security.industry = record.industry or security.industry
    if record.is_etf is not None:
        security.is_etf = record.is_etf
    if "delisted_on" in record.model_fields_set:
        security.delisted_on = record.delisted_on
