import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base
from tickerlight.threads.models import Message


class ChatTurn(Base):
    """One question and its answer. The primary key makes a repeated request idempotent."""

    __tablename__ = "chat_turns"
    __table_args__ = (Index(None, "deadline", postgresql_where=text("deadline IS NOT NULL")),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    request_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    question_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Message.id, ondelete="CASCADE"), unique=True
    )
    answer_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Message.id, ondelete="CASCADE"), unique=True
    )
    # The serialized Interpretation, which a follow-up question continues.
    interpretation: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    # When the running attempt times out; NULL unless the answer is streaming.
    deadline: Mapped[datetime | None]

    question: Mapped[Message] = relationship(foreign_keys=question_id)
    answer: Mapped[Message] = relationship(foreign_keys=answer_id)
