import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base, UuidPrimaryKey


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """The push token of one sign-in. Revoking the sign-in deletes it and its pending pushes."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    auth_session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]


class PendingPush(Base):
    """The outbox: written with its message, and deleted once the gateway has accepted it."""

    __tablename__ = "pending_pushes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    device_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class AutomaticPushCount(Base):
    """The automatic pushes requested for a user on `eastern_date`, the latest date with any."""

    __tablename__ = "automatic_push_counts"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    eastern_date: Mapped[date]
    push_count: Mapped[int]
