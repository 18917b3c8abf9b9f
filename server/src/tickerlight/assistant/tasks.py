from datetime import timedelta

from celery import shared_task

from tickerlight.assistant.turns import fail_expired_turns
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask


@shared_task
def fail_expired_answers() -> None:
    session = get_session()
    fail_expired_turns(session, get_current_time())
    session.commit()


PERIODIC_TASKS = [PeriodicTask(fail_expired_answers, timedelta(seconds=10))]
