from uuid import UUID

from celery import shared_task

from letter_calendar.ingestion import pipeline
from letter_calendar.ingestion.media import delete_due_media


@shared_task(name="process_item")
def process_item(item_id: str) -> None:
    pipeline.process_item(UUID(item_id))


@shared_task(name="store_email_text")
def store_email_text(item_id: str) -> None:
    pipeline.store_email_text(UUID(item_id))


@shared_task(name="requeue_stalled_items")
def requeue_stalled_items() -> None:
    pipeline.requeue_stalled_items()


@shared_task(name="delete_unused_media")
def delete_unused_media() -> None:
    delete_due_media()
