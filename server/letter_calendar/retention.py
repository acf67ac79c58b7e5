"""Deletes what nothing needs any more."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists

from letter_calendar.accounts.models import OneTimeToken, User, UserSession
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import ReviewState, SourceStatus
from letter_calendar.events.models import Event
from letter_calendar.ingestion.media import delete_media_after_commit
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.reviews.models import ReviewItem

RETENTION_PERIOD = timedelta(days=30)


@shared_task(name="delete_expired_records")
def delete_expired_records() -> None:
    now = get_current_time()
    cutoff = now - RETENTION_PERIOD
    for statement in (
        delete(UserSession).where(UserSession.expires_at < now),
        delete(OneTimeToken).where(OneTimeToken.expires_at < now),
        delete(User).where(User.verified_at.is_(None), User.created_at < cutoff),
        delete(Event).where(Event.deleted, Event.updated_at < cutoff),
    ):
        db.session.execute(statement)
        db.session.commit()
    has_event = exists().where(Event.source_item_id == SourceItem.id, Event.deleted.is_(False))
    has_pending_review = exists().where(
        ReviewItem.source_item_id == SourceItem.id, ReviewItem.state == ReviewState.PENDING
    )
    media_keys = db.session.scalars(
        delete(SourceItem)
        .where(SourceItem.received_at < cutoff, SourceItem.status != SourceStatus.PROCESSING)
        .where(~has_event, ~has_pending_review)
        .returning(SourceItem.media_key)
    )
    delete_media_after_commit(media_keys.all())
    db.session.commit()
