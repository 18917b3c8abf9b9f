from typing import Annotated, Generic, TypeVar

from pydantic import Field, SkipValidation

from tickerlight.core.schemas import Schema
from tickerlight.ingestion import records
from tickerlight.ingestion.kinds import MAX_BATCH_SIZE
from tickerlight.news.schemas import HeadlineRecord

RecordT = TypeVar("RecordT")


class IngestBatch(Schema, Generic[RecordT]):
    # Items are validated one by one during ingestion, so that a bad one does not fail the batch.
    items: Annotated[list[SkipValidation[RecordT]], Field(max_length=MAX_BATCH_SIZE)]


class ListingBatch(IngestBatch[records.ListingRecord]):
    pass


class HaltBatch(IngestBatch[records.HaltRecord]):
    pass


class QuoteBatch(IngestBatch[records.QuoteRecord]):
    pass


class CandleBatch(IngestBatch[records.CandleRecord]):
    pass


class FundamentalsBatch(IngestBatch[records.FundamentalsRecord]):
    pass


class FinancialsBatch(IngestBatch[records.FinancialsRecord]):
    pass


class EarningsBatch(IngestBatch[records.EarningsRecord]):
    pass


class SplitBatch(IngestBatch[records.SplitRecord]):
    pass


class HeadlineBatch(IngestBatch[HeadlineRecord]):
    pass


class RejectedItem(Schema):
    index: int
    reason: str


class IngestResponse(Schema):
    accepted_count: int
    rejected_count: int
    rejected: list[RejectedItem]
