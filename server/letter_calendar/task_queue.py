"""Celery's configuration, and the dispatch of tasks after a commit."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu import Queue
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from letter_calendar.config import Settings
from letter_calendar.database import db
from letter_calendar.logs import describe_error

logger = logging.getLogger(__name__)

# A worker takes from its queues in turn, so a backlog in one does not delay the others.
SCAN_QUEUE = "scans"
EMAIL_QUEUE = "emails"
DEFAULT_QUEUE = "default"

BROKER_TIMEOUT_SECONDS = 2
# Lets a task record its timeout before Celery kills its process.
HARD_TIMEOUT_MARGIN_SECONDS = 10
TASK_MODULES = (
    "letter_calendar.billing.tasks",
    "letter_calendar.events.tasks",
    "letter_calendar.ingestion.tasks",
    "letter_calendar.notifications.tasks",
    "letter_calendar.retention",
    "letter_calendar.reviews.tasks",
)
PERIODS_IN_SECONDS_BY_TASK = {
    "requeue_stalled_items": 15,
    "send_pushes": 15,
    "send_mails": 15,
    "expire_entitlements": 60,
    "delete_unused_media": 300,
    "expire_reviews": 3600,
    "delete_expired_records": 3600,
    "extend_endless_series": 3600,
}


class TaskError(Exception):
    """Replaces a task's exception, whose message Celery would log."""


def create_celery(app: Flask, settings: Settings) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                try:
                    return self.run(*args, **kwargs)
                except Exception as error:
                    raise TaskError(describe_error(error)) from None

    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            # Without this, each request that queues a task waits 6 s for a broker that is down.
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_queues=[Queue(name) for name in (SCAN_QUEUE, EMAIL_QUEUE, DEFAULT_QUEUE)],
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_publish_retry=False,
        task_acks_late=True,
        task_soft_time_limit=settings.extraction_timeout_seconds,
        task_time_limit=settings.extraction_timeout_seconds + HARD_TIMEOUT_MARGIN_SECONDS,
        worker_prefetch_multiplier=1,
        beat_schedule={
            name: {"task": name, "schedule": period, "options": {"expires": period}}
            for name, period in PERIODS_IN_SECONDS_BY_TASK.items()
        },
    )
    celery.set_default()
    return celery


def dispatch_after_commit(task_name: str, *args: str, queue: str = DEFAULT_QUEUE) -> None:
    """Send a task once the current transaction commits; a rollback discards it."""
    db.session.connection()
    db.session.info.setdefault("pending_tasks", []).append((task_name, args, queue))


def count_queued_tasks(queue: str) -> int:
    with current_app.extensions["celery"].connection_for_read() as connection:
        task_count: int = connection.default_channel.queue_declare(queue).message_count
    return task_count


@event.listens_for(Session, "after_commit")
def send_pending_tasks(session: Session) -> None:
    pending_tasks = session.info.pop("pending_tasks", [])
    try:
        for task_name, args, queue in pending_tasks:
            current_app.extensions["celery"].send_task(task_name, args, queue=queue)
    except OperationalError as error:
        # The work is recorded in the database, where a periodic task finds it.
        logger.warning("Broker unavailable, task_count=%d: %s", len(pending_tasks), error)


@event.listens_for(Session, "after_transaction_end")
def discard_pending_tasks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("pending_tasks", None)
