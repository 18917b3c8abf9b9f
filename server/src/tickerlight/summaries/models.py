from datetime import date
from typing import Any

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base, UuidPrimaryKey


class DailySummary(Base):
    """A summary that has been posted. The Home card is computed on request and is not stored."""

    __tablename__ = "daily_summaries"
    __table_args__ = (UniqueConstraint("user_id", "delivery_date"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # The trading day on which it was due. A morning summary covers the trading day before.
    delivery_date: Mapped[date]
    text: Mapped[str]
    movers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
