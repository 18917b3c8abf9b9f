from datetime import timedelta

from celery import shared_task
from sqlalchemy import func, select

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_engine, get_session
from tickerlight.core.tasks import PeriodicTask
from tickerlight.screener.history import delete_expired_runs
from tickerlight.screener.models import StockMetrics
from tickerlight.screener.refresh import refresh_metrics


@shared_task
def refresh_screener_metrics() -> None:
    """Refresh the metrics, unless another worker is already doing so."""
    # The lock has its own transaction, because the refresh commits after each batch.
    with get_engine().begin() as lock_connection:
        lock_key = func.hashtext(StockMetrics.__tablename__)
        if lock_connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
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
