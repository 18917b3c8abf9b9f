from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base, UuidPrimaryKey
from tickerlight.market.models import Security, SecurityId


class WatchlistItem(Base):
    __tablename__ = "watchlist_items"
    __table_args__ = (UniqueConstraint("user_id", "security_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    security_id: Mapped[SecurityId] = mapped_column(index=True)
    added_at: Mapped[datetime]
    # Zero-based and without gaps for each user.
    position: Mapped[int]

    security: Mapped[Security] = relationship()
