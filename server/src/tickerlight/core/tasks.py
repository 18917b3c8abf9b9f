"""Celery setup. Tasks are idempotent, and PostgreSQL, not Redis, records the work that is due."""

import logging
import time
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial, wraps
from typing import TYPE_CHECKING, Any, TypeAlias

from celery import Celery, Task
from flask import Flask, current_app, g
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tickerlight.core.connectivity import (
    REDIS_SOCKET_OPTIONS,
    describe_database_failure,
    describe_redis_failure,
)
from tickerlight.core.database import get_engine, run_after_commit
from tickerlight.core.settings import Settings

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "default"
# Alert evaluation and push delivery, which must not wait behind imports or metric refreshes.
REALTIME_QUEUE = "realtime"
ENQUEUE_PAUSE_SECONDS = 10

# Task is generic only in its type stubs.
if TYPE_CHECKING:
    AnyTask: TypeAlias = Task[Any, Any]
else:
    AnyTask = Task


@dataclass(frozen=True)
class PeriodicTask:
    task: AnyTask
    interval: timedelta


class _TaskProducer:
    """Pauses after a failure, so that a hung Redis does not delay every write by its timeout."""

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._resume_time = 0.0

    def enqueue_task(self, task: AnyTask, *args: object) -> None:
        if time.monotonic() < self._resume_time:
            return
        try:
            task.delay(*args)
        except BrokerError as error:
            self._resume_time = time.monotonic() + ENQUEUE_PAUSE_SECONDS
            logger.warning(describe_redis_failure(self._redis_url, error))


def init_celery(
    app: Flask,
    settings: Settings,
    periodic_tasks: Iterable[PeriodicTask],
    realtime_tasks: Iterable[AnyTask],
) -> None:
    celery = Celery(app.name, task_cls=_create_task_class(app))
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.namespace}:",
            **REDIS_SOCKET_OPTIONS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_default_queue=DEFAULT_QUEUE,
        task_queues={name: {"routing_key": name} for name in (DEFAULT_QUEUE, REALTIME_QUEUE)},
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        # The in-memory scheduler needs no state file; no interval is longer than an hour.
        beat_scheduler="celery.beat:Scheduler",
    )
    celery.set_default()
    celery.conf.beat_schedule = {
        entry.task.name: {
            "task": entry.task.name,
            "schedule": entry.interval,
            # Workers that return after an outage discard the runs that have accumulated.
            "options": {"expires": 2 * entry.interval.total_seconds()},
        }
        for entry in periodic_tasks
    }
    celery.conf.task_routes = {task.name: {"queue": REALTIME_QUEUE} for task in realtime_tasks}
    app.extensions["celery"] = celery
    app.extensions["task_producer"] = _TaskProducer(settings.redis_url)


def skip_if_running(function: Callable[[], None]) -> Callable[[], None]:
    """Make a periodic task return at once while another worker is still running it."""

    @wraps(function)
    def run_with_lock() -> None:
        lock_key = func.hashtext(f"{function.__module__}.{function.__name__}")
        # The lock has a transaction of its own, because `function` may commit many times.
        with get_engine().begin() as lock_connection:
            if lock_connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                function()

    return run_with_lock


def enqueue_after_commit(session: Session, task: AnyTask, *args: object) -> None:
    """Enqueue `task` once `session` commits. If Redis is down, a periodic task does the work."""
    producer: _TaskProducer = current_app.extensions["task_producer"]
    run_after_commit(session, partial(producer.enqueue_task, task, *args))


def _create_task_class(app: Flask) -> type[AnyTask]:
    class AppContextTask(AnyTask):
        # Celery logs these without a traceback.
        throws = (OperationalError,)

        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                g.request_id = self.request.id
                try:
                    return self.run(*args, **kwargs)
                except OperationalError as error:
                    logger.error(describe_database_failure(get_engine().url, error))
                    raise

    return AppContextTask
