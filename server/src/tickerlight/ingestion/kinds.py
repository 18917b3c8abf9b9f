"""Each kind of record, with the function that stores it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from tickerlight.core.api import describe_validation_error
from tickerlight.core.schemas import Schema
from tickerlight.ingestion import records
from tickerlight.ingestion.batches import Rejections
from tickerlight.ingestion.candles import ingest_candles
from tickerlight.ingestion.company_figures import (
    ingest_earnings,
    ingest_financials,
    ingest_fundamentals,
)
from tickerlight.ingestion.halts import ingest_halts
from tickerlight.ingestion.listings import ingest_listings
from tickerlight.ingestion.quotes import ingest_quotes
from tickerlight.ingestion.splits import ingest_splits
from tickerlight.news.schemas import HeadlineRecord
from tickerlight.news.storage import store_headlines

RecordT = TypeVar("RecordT", bound=Schema)

MAX_BATCH_SIZE = 10_000


@dataclass(frozen=True)
class RecordKind(Generic[RecordT]):
    record_class: type[RecordT]
    ingest_records: Callable[[Session, Sequence[RecordT], datetime], Rejections]

    def ingest_items(self, session: Session, items: Sequence[object], now: datetime) -> Rejections:
        """Validate each of `items` and store the valid ones. Does not commit."""
        validate_item = TypeAdapter(self.record_class).validator.validate_python
        valid_records, valid_indexes, rejections = [], [], {}
        for index, item in enumerate(items):
            try:
                valid_records.append(validate_item(item))
                valid_indexes.append(index)
            except ValidationError as error:
                rejections[index] = describe_validation_error(error).removeprefix("body: ")
        for record_index, reason in self.ingest_records(session, valid_records, now).items():
            rejections[valid_indexes[record_index]] = reason
        return dict(sorted(rejections.items()))


LISTINGS = RecordKind(records.ListingRecord, ingest_listings)
HALTS = RecordKind(records.HaltRecord, ingest_halts)
QUOTES = RecordKind(records.QuoteRecord, ingest_quotes)
CANDLES = RecordKind(records.CandleRecord, ingest_candles)
FUNDAMENTALS = RecordKind(records.FundamentalsRecord, ingest_fundamentals)
FINANCIALS = RecordKind(records.FinancialsRecord, ingest_financials)
EARNINGS = RecordKind(records.EarningsRecord, ingest_earnings)
SPLITS = RecordKind(records.SplitRecord, ingest_splits)
NEWS = RecordKind(HeadlineRecord, store_headlines)
