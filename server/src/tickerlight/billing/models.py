from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base


class Store(StrEnum):
    APP_STORE = "appStore"
    PLAY_STORE = "playStore"


class Subscription(Base):
    """A store's last known state of a subscription.

    It names no user and outlives its owner, so that a refunded receipt stays refunded.
    """

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    store: Mapped[Store]
    # The App Store's originalTransactionId, or Google Play's purchase token.
    store_id: Mapped[str]
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    needs_acknowledgement: Mapped[bool]


class SubscriptionOwner(Base):
    """The one account that a subscription unlocks."""

    __tablename__ = "subscription_owners"

    subscription_id: Mapped[int] = mapped_column(
        ForeignKey("subscriptions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
