from datetime import timedelta

from celery import shared_task

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask
from tickerlight.notifications.delivery import BATCH_SIZE, deliver_due_pushes
from tickerlight.notifications.push_sender import get_push_sender


@shared_task
def deliver_pending_pushes() -> None:
    push_count = BATCH_SIZE
    while push_count == BATCH_SIZE:
        push_count = deliver_due_pushes(get_session(), get_push_sender(), get_current_time())


PERIODIC_TASKS = [PeriodicTask(deliver_pending_pushes, timedelta(seconds=10))]
