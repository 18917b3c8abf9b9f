"""Stores trading halts."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from tickerlight.ingestion.batches import Rejections, match_securities
from tickerlight.ingestion.bulk_writes import merge_rows
from tickerlight.ingestion.records import HaltRecord
from tickerlight.market.models import TradingHalt


def ingest_halts(session: Session, records: Sequence[HaltRecord], _now: datetime) -> Rejections:
    """Store `records`. Repeating a halt with `ended_at` ends it."""
    matches, rejections = match_securities(session, records)
    rows = [
        {"security_id": security_id, "started_at": record.started_at, "ended_at": record.ended_at}
        for _, security_id, record in matches
    ]
    merge_rows(session, TradingHalt, rows)
    return rejections
