from tickerlight.accounts.authentication import get_current_user
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.quotas.limits import FREE_LIMITS, count_remaining, get_limit, get_reset_time
from tickerlight.quotas.models import Quota
from tickerlight.quotas.schemas import DailyQuota, QuotaLimit, QuotasResponse

blueprint = create_blueprint("quotas", __name__)


@blueprint.get("/quotas", responses={200: QuotasResponse})
def get_quotas() -> QuotasResponse:
    """Return the account's limits and what remains of them today."""
    session, user, now = get_session(), get_current_user(), get_current_time()

    def build_daily_quota(quota: Quota) -> DailyQuota:
        return DailyQuota(
            limit=get_limit(user, quota, now),
            free_limit=FREE_LIMITS[quota],
            remaining=count_remaining(session, user, quota, now),
        )

    return QuotasResponse(
        questions=build_daily_quota(Quota.QUESTIONS),
        screens=build_daily_quota(Quota.SCREENS),
        alerts=QuotaLimit(
            limit=get_limit(user, Quota.ALERTS, now), free_limit=FREE_LIMITS[Quota.ALERTS]
        ),
        resets_at=get_reset_time(now),
    )
