import uuid
from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.accounts.models import UserId
from tickerlight.core.models import Base


class Quota(StrEnum):
    QUESTIONS = "questions"
    SCREENS = "screens"
    ALERTS = "alerts"


class QuotaUsage(Base):
    """One request that counts towards a daily quota."""

    __tablename__ = "quota_usages"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The date in America/New_York.
    usage_date: Mapped[date] = mapped_column(primary_key=True)
    quota: Mapped[Quota] = mapped_column(primary_key=True)
    request_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
