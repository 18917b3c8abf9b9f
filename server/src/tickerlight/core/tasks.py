"""Celery setup. Tasks are idempotent, and PostgreSQL, not Redis, records the work that is due."""

import logging
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from typing import TYPE_CHECKING, Any, TypeAlias

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.core.database import get_engine, run_after_commit
from tickerlight.core.settings import Settings

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "default"
# Alert evaluation and push delivery, which must not wait behind imports or metric refreshes.
REALTIME_QUEUE = "realtime"
REDIS_TIMEOUT_SECONDS = 2

# Task is generic only in its type stubs.
if TYPE_CHECKING:
    AnyTask: TypeAlias = Task[Any, Any]
else:
    AnyTask = Task


@dataclass(frozen=True)
class PeriodicTask:
    task: AnyTask
    interval: timedelta


def init_celery(
    app: Flask,
    settings: Settings,
    periodic_tasks: Iterable[PeriodicTask],
    realtime_tasks: Iterable[AnyTask],
) -> None:
    class AppContextTask(AnyTask):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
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
        }
        for entry in periodic_tasks
    }
    celery.conf.task_routes = {task.name: {"queue": REALTIME_QUEUE} for task in realtime_tasks}
    app.extensions["celery"] = celery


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

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except OperationalError as error:
            logger.warning("Could not enqueue task=%s: %s", task.name, error)

    run_after_commit(session, enqueue_task)
