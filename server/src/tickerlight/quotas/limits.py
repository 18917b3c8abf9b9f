"""Quota checks. Each locks the user's row, which the caller's commit or rollback releases."""

import uuid
from datetime import UTC, date, datetime, time, timedelta
from http import HTTPStatus

from sqlalchemy import Select, bindparam, cast, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.accounts.models import Entitlement, User
from tickerlight.accounts.users import lock_user
from tickerlight.core.clock import EASTERN_TIME
from tickerlight.core.errors import ApiError
from tickerlight.quotas.models import Quota, QuotaUsage
from tickerlight.quotas.schemas import QuotaExceededResponse

FREE_LIMITS = {Quota.QUESTIONS: 10, Quota.SCREENS: 3, Quota.ALERTS: 5}

_EXCEEDED_MESSAGES = {
    Quota.QUESTIONS: "You’ve asked today’s {limit} free questions. They reset at midnight ET.",
    Quota.SCREENS: "You’ve run today’s {limit} free screens. They reset at midnight ET.",
    Quota.ALERTS: "You’re using all {limit} free alerts. Switch one off to make room.",
}

# Built once, because every question and screen of a free user executes them.
_COUNT_USAGE = select(func.count()).where(
    QuotaUsage.user_id == bindparam("user_id"),
    QuotaUsage.usage_date == bindparam("usage_date"),
    QuotaUsage.quota == bindparam("quota"),
)
_COUNT_OTHER_USAGE = _COUNT_USAGE.where(QuotaUsage.request_id != bindparam("request_id"))
_IS_UNDER_LIMIT = _COUNT_OTHER_USAGE.scalar_subquery() < bindparam("limit")
_NEW_USAGE = {column: cast(bindparam(column.key), column.type) for column in QuotaUsage.__table__.c}
_TRY_INSERT_USAGE = select(_IS_UNDER_LIMIT).add_cte(
    insert(QuotaUsage)
    .from_select(list(_NEW_USAGE), select(*_NEW_USAGE.values()).where(_IS_UNDER_LIMIT))
    .on_conflict_do_nothing()
    .cte()
)


class QuotaExceededError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED
    default_code = "quotaExceeded"

    def __init__(self, quota: Quota) -> None:
        super().__init__(_EXCEEDED_MESSAGES[quota].format(limit=FREE_LIMITS[quota]))
        self.quota = quota

    def build_response(self) -> QuotaExceededResponse:
        return QuotaExceededResponse(code=self.code, message=self.message, quota=self.quota)


def get_limit(user: User, quota: Quota, now: datetime) -> int | None:
    """Return the limit of `quota` for `user`, or None if there is none."""
    return FREE_LIMITS[quota] if user.get_entitlement(now) is Entitlement.FREE else None


def consume_daily_quota(
    session: Session, user: User, quota: Quota, request_id: uuid.UUID, now: datetime
) -> None:
    """Count `request_id` once towards today's `quota`, or raise QuotaExceededError."""
    limit = get_limit(user, quota, now)
    if limit is None:
        return
    # A statement of its own, so that the count's snapshot is taken after the lock is acquired.
    lock_user(session, user.id)
    parameters = _build_usage_key(user, quota, now) | {"request_id": request_id, "limit": limit}
    if not session.connection().scalar(_TRY_INSERT_USAGE, parameters):
        raise QuotaExceededError(quota)


def require_capacity(
    session: Session, user: User, quota: Quota, count_query: Select[int], now: datetime
) -> None:
    """Raise QuotaExceededError unless the result of `count_query` is under the limit."""
    limit = get_limit(user, quota, now)
    if limit is None:
        return
    lock_user(session, user.id)
    if session.scalars(count_query).one() >= limit:
        raise QuotaExceededError(quota)


def refund_daily_quota(session: Session, user_id: uuid.UUID, request_id: uuid.UUID) -> None:
    """Stop counting `request_id` towards any quota."""
    session.execute(
        delete(QuotaUsage).where(QuotaUsage.user_id == user_id, QuotaUsage.request_id == request_id)
    )


def count_remaining(session: Session, user: User, quota: Quota, now: datetime) -> int | None:
    limit = get_limit(user, quota, now)
    if limit is None:
        return None
    return max(0, limit - session.scalars(_COUNT_USAGE, _build_usage_key(user, quota, now)).one())


def get_reset_time(now: datetime) -> datetime:
    """Return the next midnight in America/New_York."""
    next_date = _get_usage_date(now) + timedelta(days=1)
    return datetime.combine(next_date, time.min, EASTERN_TIME).astimezone(UTC)


def delete_past_usage(session: Session, now: datetime) -> None:
    session.execute(delete(QuotaUsage).where(QuotaUsage.usage_date < _get_usage_date(now)))


def _build_usage_key(user: User, quota: Quota, now: datetime) -> dict[str, object]:
    return {"user_id": user.id, "usage_date": _get_usage_date(now), "quota": quota}


def _get_usage_date(now: datetime) -> date:
    return now.astimezone(EASTERN_TIME).date()
