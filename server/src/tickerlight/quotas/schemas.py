from datetime import datetime

from tickerlight.core.errors import ErrorResponse
from tickerlight.core.schemas import Schema
from tickerlight.quotas.models import Quota


class QuotaLimit(Schema):
    """`limit` is null for Premium; `freeLimit` is the free tier's limit for every account."""

    limit: int | None
    free_limit: int


class DailyQuota(QuotaLimit):
    remaining: int | None


class QuotasResponse(Schema):
    questions: DailyQuota
    screens: DailyQuota
    alerts: QuotaLimit
    resets_at: datetime


class QuotaExceededResponse(ErrorResponse):
    quota: Quota
