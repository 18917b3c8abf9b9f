import uuid
from datetime import datetime, time
from enum import StrEnum
from typing import Annotated

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.core.models import Base, UuidPrimaryKey

DEFAULT_SUMMARY_TIME = time(8, 30)

# The owner of a row. Purging a user deletes every row that references it.
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Entitlement(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # Lower case. NULL once deletion is requested, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # Wall-clock time in America/New_York.
    summary_time: Mapped[time] = mapped_column(default=DEFAULT_SUMMARY_TIME)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    premium_expires_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]

    def get_entitlement(self, now: datetime) -> Entitlement:
        is_premium = self.premium_expires_at is not None and now < self.premium_expires_at
        return Entitlement.PREMIUM if is_premium else Entitlement.FREE


class AuthSession(Base):
    """One sign-in on one device. Its token is valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    created_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
