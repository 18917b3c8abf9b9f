import uuid
from datetime import datetime

from pydantic.alias_generators import to_snake
from sqlalchemy import (
    BigInteger,
    Column,
    Double,
    ForeignKey,
    Identity,
    Index,
    Integer,
    Text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base
from tickerlight.screener.metrics.catalogue import STORED_METRICS

METRIC_COLUMNS: dict[str, Column[float]] = {
    metric.key: Column(to_snake(metric.key), Double) for metric in STORED_METRICS
}


class StockMetrics(Base):
    """One row for each stock that is trading, with one column for each stored metric."""

    __tablename__ = "stock_metrics"
    __table_args__ = tuple(METRIC_COLUMNS.values())

    security_id: Mapped[int] = mapped_column(
        ForeignKey("securities.id", ondelete="CASCADE"), primary_key=True
    )
    as_of: Mapped[datetime] = mapped_column(index=True)
    # The average of price times volume over recent sessions.
    dollar_volume: Mapped[float] = mapped_column(Double)
    sector: Mapped[str | None]
    industries: Mapped[list[str] | None] = mapped_column(ARRAY(Text))


class ScreenRun(Base):
    """A run, kept to replay its request, to list recent screens and to mark new results."""

    __tablename__ = "screen_runs"
    __table_args__ = (Index(None, "user_id", "criteria_hash", "sequence"),)

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    request_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    criteria_hash: Mapped[str]
    definition_json: Mapped[str]
    response_json: Mapped[str]
    match_count: Mapped[int]
    # The exact matches among the results.
    security_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    created_at: Mapped[datetime]


class SavedScreen(Base):
    __tablename__ = "saved_screens"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    criteria_hash: Mapped[str]
    definition_json: Mapped[str]
    created_at: Mapped[datetime]
