from datetime import timedelta

from celery import shared_task

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask
from tickerlight.quotas.limits import delete_past_usage


@shared_task
def purge_quota_usage() -> None:
    session = get_session()
    delete_past_usage(session, get_current_time())
    session.commit()


PERIODIC_TASKS = [PeriodicTask(purge_quota_usage, timedelta(hours=1))]
