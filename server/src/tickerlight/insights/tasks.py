from datetime import timedelta

from celery import shared_task

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask, skip_if_running
from tickerlight.insights.jobs import create_due_insights, grade_due_insights


@shared_task
@skip_if_running
def create_insights() -> None:
    create_due_insights(get_session(), get_current_time())


@shared_task
@skip_if_running
def grade_insights() -> None:
    grade_due_insights(get_session(), get_current_time())


PERIODIC_TASKS = [
    PeriodicTask(create_insights, timedelta(minutes=1)),
    PeriodicTask(grade_insights, timedelta(minutes=1)),
]
