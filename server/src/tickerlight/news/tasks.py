from datetime import timedelta

from celery import shared_task

from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask, skip_if_running
from tickerlight.news.link_storage import rescore_outdated_headlines


@shared_task
@skip_if_running
def rescore_headlines() -> None:
    session = get_session()
    while rescore_outdated_headlines(session):
        session.commit()


PERIODIC_TASKS = [PeriodicTask(rescore_headlines, timedelta(minutes=10))]
