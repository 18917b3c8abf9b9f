from datetime import timedelta

from celery import shared_task

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask
from tickerlight.summaries.delivery import deliver_due_summaries


@shared_task
def deliver_summaries() -> None:
    deliver_due_summaries(get_session(), get_current_time())


PERIODIC_TASKS = [PeriodicTask(deliver_summaries, timedelta(minutes=1))]
