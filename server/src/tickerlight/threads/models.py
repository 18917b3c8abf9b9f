import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base, UuidPrimaryKey
from tickerlight.market.models import Security


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"
    ALERT = "alert"
    INSIGHT = "insight"


class MessageKind(StrEnum):
    """What posted a message that is neither a question nor an answer."""

    USER_ALERT = "userAlert"
    DAILY_SUMMARY = "dailySummary"
    EARNINGS = "earnings"
    UNUSUAL_MOVE = "unusualMove"
    INSIGHT = "insight"
    INSIGHT_RESULT = "insightResult"


class MessageStatus(StrEnum):
    STREAMING = "streaming"
    DONE = "done"
    FAILED = "failed"


class Thread(Base):
    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("user_id", "security_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # NULL for the general thread.
    security_id: Mapped[int | None] = mapped_column(ForeignKey(Security.id))
    created_at: Mapped[datetime]
    last_message_at: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "thread_id", "sequence"),
        UniqueConstraint("thread_id", "deduplication_key"),
    )

    id: Mapped[UuidPrimaryKey]
    # The order within a thread. Several messages can share one created_at.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Thread.id, ondelete="CASCADE"))
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.DONE)
    text: Mapped[str]
    data_cards: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    created_at: Mapped[datetime]

    # Posted messages only.
    kind: Mapped[MessageKind | None]
    title: Mapped[str | None]
    deduplication_key: Mapped[str | None]

    # Questions and answers only. A question and its answer share a request_id.
    request_id: Mapped[uuid.UUID | None]
    intent: Mapped[str | None]
    symbols: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    follow_ups: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    disclaimer: Mapped[str | None]
