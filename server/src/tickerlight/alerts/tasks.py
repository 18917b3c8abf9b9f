from datetime import timedelta

from celery import shared_task

from tickerlight.alerts.announcements import delete_expired_records
from tickerlight.alerts.due_events import announce_due_events
from tickerlight.alerts.evaluation import evaluate_pending_updates
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask


@shared_task
def evaluate_alerts() -> None:
    session = get_session()
    evaluate_pending_updates(session, get_current_time())
    session.commit()


@shared_task
def announce_events(mover_ids: list[int] | None = None) -> None:
    announce_due_events(get_session(), get_current_time(), mover_ids)


@shared_task
def purge_alert_records() -> None:
    session = get_session()
    delete_expired_records(session, get_current_time())
    session.commit()


# Ingestion enqueues the first two; these runs cover a lost enqueue.
PERIODIC_TASKS = [
    PeriodicTask(evaluate_alerts, timedelta(seconds=15)),
    PeriodicTask(announce_events, timedelta(minutes=1)),
    PeriodicTask(purge_alert_records, timedelta(hours=1)),
]
