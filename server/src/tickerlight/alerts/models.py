import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base
from tickerlight.market.models import Security, SecurityId


class AlertType(StrEnum):
    PRICE_ABOVE = "priceAbove"
    PRICE_BELOW = "priceBelow"
    DAY_MOVE_PCT = "dayMovePct"
    EARNINGS = "earnings"


PRICE_LEVEL_TYPES = (AlertType.PRICE_ABOVE, AlertType.PRICE_BELOW)


class Alert(Base):
    __tablename__ = "alerts"

    # The app generates it, so that a queued offline edit can be replayed.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    security_id: Mapped[SecurityId] = mapped_column(index=True)
    type: Mapped[AlertType]
    # Dollars or percent, at the displayed precision. NULL for an earnings alert.
    value: Mapped[Decimal | None]
    is_active: Mapped[bool]
    created_at: Mapped[datetime]
    # When the security, type or value last changed.
    condition_set_at: Mapped[datetime]
    last_fired_at: Mapped[datetime | None]
    # False while the price is beyond the level of a price alert.
    is_armed: Mapped[bool] = mapped_column(server_default="true")
    # Pending price updates up to this id arrived before the alert was saved, and do not apply.
    ignored_update_id: Mapped[int] = mapped_column(BigInteger, server_default="0")

    security: Mapped[Security] = relationship()


class AlertFiring(Base):
    """The primary key limits an alert to one message for each trading day."""

    __tablename__ = "alert_firings"
    __table_args__ = (Index(None, "security_id", "trading_date"),)

    # No foreign key: a firing suppresses automatic messages even after its alert is deleted.
    alert_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    trading_date: Mapped[date] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    security_id: Mapped[SecurityId]
    alert_type: Mapped[AlertType]


class PendingPriceUpdate(Base):
    """An accepted quote that awaits evaluation. For one security, `id` follows the time order."""

    __tablename__ = "pending_price_updates"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # No foreign key or index: each row is written once and deleted moments later.
    security_id: Mapped[int]
    price: Mapped[Decimal]
    previous_close: Mapped[Decimal | None]
    trading_date: Mapped[date]


class EventKind(StrEnum):
    EARNINGS_RESULT = "earningsResult"
    EARNINGS_REACTION = "earningsReaction"
    UNUSUAL_MOVE = "unusualMove"


class AnnouncedEvent(Base):
    """Records that an event was posted, so that a later watcher or alert does not receive it."""

    __tablename__ = "announced_events"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    event_date: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[EventKind] = mapped_column(primary_key=True)
