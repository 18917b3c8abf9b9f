from celery.beat import Scheduler

from tickerlight.core.tasks import DEFAULT_QUEUE
from tickerlight.screener.tasks import refresh_screener_metrics


def test_periodic_run_has_an_expiry_while_it_waits_for_a_worker(app):
    celery = app.extensions["celery"]
    scheduler = Scheduler(celery)

    scheduler.apply_async(scheduler.schedule[refresh_screener_metrics.name])

    with celery.connection_for_read() as connection:
        message = connection.default_channel.basic_get(DEFAULT_QUEUE, no_ack=True)
    assert message.headers["expires"] is not None
