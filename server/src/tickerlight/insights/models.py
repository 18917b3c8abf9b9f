import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.core.models import Base, UuidPrimaryKey
from tickerlight.market.models import SecurityId
from tickerlight.threads.models import Message, Thread


class InsightDirection(StrEnum):
    UP = "up"
    DOWN = "down"

    @property
    def sign(self) -> int:
        return 1 if self is InsightDirection.UP else -1


class InsightState(StrEnum):
    OPEN = "open"
    RIGHT = "right"
    WRONG = "wrong"
    VOID = "void"


class VoidReason(StrEnum):
    HALTED = "halted"
    DELISTED = "delisted"


class SetupName(StrEnum):
    LEAVING_OVERSOLD = "leavingOversold"
    LEAVING_OVERBOUGHT = "leavingOverbought"
    CROSS_ABOVE_AVERAGE = "crossAboveAverage"
    CROSS_BELOW_AVERAGE = "crossBelowAverage"
    BULLISH_MACD_CROSS = "bullishMacdCross"
    BEARISH_MACD_CROSS = "bearishMacdCross"
    RESISTANCE_BREAK = "resistanceBreak"
    SUPPORT_BREAK = "supportBreak"


class SignalScan(Base):
    """The latest close of a security that was scanned, and its signal if it had one."""

    __tablename__ = "signal_scans"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    trading_date: Mapped[date]
    setup_name: Mapped[SetupName | None]
    required_move_pct: Mapped[Decimal | None]
    base_rate: Mapped[float | None]


class Insight(Base):
    """One call in one thread."""

    __tablename__ = "insights"
    __table_args__ = (
        UniqueConstraint("thread_id", "signal_date"),
        Index(None, "thread_id", unique=True, postgresql_where=text("state = 'open'")),
        Index(None, "window_end", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Thread.id, ondelete="CASCADE"))
    message_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Message.id, ondelete="CASCADE"), unique=True
    )
    security_id: Mapped[SecurityId]
    created_at: Mapped[datetime]

    setup_name: Mapped[SetupName]
    # The last close before the call. The window holds every later close up to `window_end`.
    signal_date: Mapped[date]
    window_end: Mapped[datetime]
    direction: Mapped[InsightDirection]
    reason: Mapped[str]
    price_at_call: Mapped[Decimal]
    price_as_of: Mapped[datetime]
    threshold: Mapped[Decimal]
    base_rate: Mapped[float]
    is_split_adjusted: Mapped[bool] = mapped_column(default=False)

    state: Mapped[InsightState] = mapped_column(default=InsightState.OPEN)
    resolved_at: Mapped[datetime | None]
    final_price: Mapped[Decimal | None]
    final_date: Mapped[date | None]
    void_reason: Mapped[VoidReason | None]
