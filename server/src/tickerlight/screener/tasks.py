from datetime import timedelta

from celery import shared_task

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask, skip_if_running
from tickerlight.screener.history import delete_expired_runs
from tickerlight.screener.refresh import refresh_metrics


@shared_task
@skip_if_running
def refresh_screener_metrics() -> None:
    refresh_metrics(get_session(), get_current_time())


@shared_task
def purge_screen_runs() -> None:
    session = get_session()
    delete_expired_runs(session, get_current_time())
    session.commit()


PERIODIC_TASKS = [
    PeriodicTask(refresh_screener_metrics, timedelta(seconds=30)),
    PeriodicTask(purge_screen_runs, timedelta(hours=1)),
]
