"""Keeps pending review items decidable when their event or their calendar changes."""

from uuid import UUID

from sqlalchemy import select

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import load_calendars
from letter_calendar.database import db
from letter_calendar.enums import ReviewKind, ReviewState
from letter_calendar.events.models import Event
from letter_calendar.events.occurrences import is_live
from letter_calendar.extraction.types import HoldReason
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.reviews.models import ReviewItem, build_pending_condition

MISSING_TARGET = HoldReason("missing_target", "The event that this changes is no longer here")


def synchronize_pending_updates(event: Event) -> None:
    """A pending update follows its event for as long as its sender can see that event."""
    statement = select(ReviewItem).filter_by(target_event_id=event.id)
    for review in db.session.scalars(statement.where(build_pending_condition())).all():
        sender_calendars = load_calendars(review.source_item.user)
        if event.calendar_id in sender_calendars.accesses and is_live(
            event, review.occurrence_date
        ):
            review.calendar_id = event.calendar_id
        else:
            detach_from_target(review)


def withdraw_reviews(former_member: User, calendar_id: UUID) -> None:
    """Give a former member their pending items back, as new events that need a calendar."""
    reviews = db.session.scalars(
        select(ReviewItem)
        .join(ReviewItem.source_item)
        .where(SourceItem.user_id == former_member.id, ReviewItem.calendar_id == calendar_id)
        .where(build_pending_condition())
    )
    for review in reviews.all():
        review.calendar_id = None
        if review.kind == ReviewKind.UPDATE:
            detach_from_target(review)


def detach_from_target(review: ReviewItem) -> None:
    """An update becomes a new event; a cancellation has nothing left to do."""
    if review.is_cancellation:
        review.state = ReviewState.EXPIRED
        return
    review.kind, review.changes = ReviewKind.NEW, {}
    review.target_event = review.occurrence_date = None
    review.add_reason(MISSING_TARGET)
