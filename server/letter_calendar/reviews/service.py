from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import READ_ONLY_MESSAGE, UserCalendars, lock_calendars
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import ReviewKind, ReviewState
from letter_calendar.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from letter_calendar.events.fields import apply_changes, get_stated_values
from letter_calendar.events.models import Event
from letter_calendar.events.occurrences import is_live
from letter_calendar.events.service import (
    EventSource,
    edit_event,
    publish_event,
    record_source,
    remove_event,
    require_sequence,
)
from letter_calendar.events.splitting import split_off_earlier_occurrences
from letter_calendar.extraction.types import MISSING_TIME_CODE
from letter_calendar.pagination import PageQuery, fetch_newest_page
from letter_calendar.reviews.models import ReviewItem
from letter_calendar.reviews.queries import select_pending_reviews, select_visible_reviews
from letter_calendar.reviews.schemas import Approval

# A proposal is version 0 of its event, and approving it increments the sequence.
APPROVED_SEQUENCE = 1


def list_pending_reviews(
    calendars: UserCalendars, query: PageQuery
) -> tuple[Sequence[ReviewItem], str | None]:
    statement = select_pending_reviews(calendars)
    return fetch_newest_page(statement, ReviewItem.created_at, ReviewItem.id, query)


def count_pending_reviews(calendars: UserCalendars) -> int:
    pending_reviews = select_pending_reviews(calendars).subquery()
    return db.session.execute(select(func.count()).select_from(pending_reviews)).scalar_one()


def get_review(calendars: UserCalendars, review_id: UUID) -> ReviewItem:
    review = db.session.scalar(select_visible_reviews(calendars).where(ReviewItem.id == review_id))
    if review is None:
        raise NotFoundError("item")
    return review


def can_decide(calendars: UserCalendars, review: ReviewItem) -> bool:
    """A read-only co-owner can decide only about what they sent themselves."""
    if review.source_item.user_id == calendars.user.id or review.calendar_id is None:
        return True
    return not calendars.get_access(review.calendar_id).is_read_only_member


def can_quick_approve(calendars: UserCalendars, review: ReviewItem) -> bool:
    return (
        review.kind == ReviewKind.NEW
        and {reason["code"] for reason in review.reasons} == {MISSING_TIME_CODE}
        and calendars.can_edit(review.calendar_id)
    )


def get_decidable_review(calendars: UserCalendars, review_id: UUID) -> ReviewItem:
    review = get_review(calendars, review_id)
    if not can_decide(calendars, review):
        raise ForbiddenError("read_only", READ_ONLY_MESSAGE)
    return review


def get_pending_review(calendars: UserCalendars, review_id: UUID) -> ReviewItem:
    review = get_decidable_review(calendars, review_id)
    if review.current_state == ReviewState.EXPIRED:
        raise ConflictError("already_handled", "This item has expired")
    if review.current_state != ReviewState.PENDING:
        raise ConflictError("already_handled", f"This item was already {review.state}")
    return review


def approve_review(user: User, review_id: UUID, approval: Approval) -> ReviewItem:
    calendars = lock_calendars(user)
    review = get_pending_review(calendars, review_id)
    publish_review(calendars, review, approval)
    return review


def quick_approve_reviews(user: User, review_ids: Sequence[UUID]) -> None:
    calendars = lock_calendars(user)
    for review_id in dict.fromkeys(review_ids):
        review = get_pending_review(calendars, review_id)
        if not can_quick_approve(calendars, review):
            raise ConflictError("needs_opening", "Open this item to check it first")
        publish_review(calendars, review, Approval())


def publish_review(calendars: UserCalendars, review: ReviewItem, approval: Approval) -> None:
    review.state, review.decided_by = ReviewState.APPROVED, calendars.user.id
    if review.target_event and not approval.as_new_event:
        apply_update(calendars, review, review.target_event, approval)
        review.event_id = review.target_event.id
    else:
        review.event_id = publish_new_event(calendars, review, approval).id


def publish_new_event(calendars: UserCalendars, review: ReviewItem, approval: Approval) -> Event:
    if review.is_cancellation:
        raise InvalidInputError("asNewEvent", "A cancellation can’t be added as an event")
    calendar_id = approval.calendar_id or review.calendar_id
    if calendar_id is None:
        raise InvalidInputError("calendarId", "Choose a calendar")
    return publish_event(
        calendars.user,
        calendars.get_writable(calendar_id),
        apply_changes(review.extracted_fields, get_stated_values(approval)),
        source=build_event_source(review),
        exceptions=dict.fromkeys(map(date.fromisoformat, review.excluded_dates)),
        sequence=APPROVED_SEQUENCE,
    )


def apply_update(
    calendars: UserCalendars, review: ReviewItem, event: Event, approval: Approval
) -> None:
    require_sequence(event, approval.sequence)
    if review.is_cancellation:
        remove_event(calendars, event, review.occurrence_date)
        return
    fields = apply_changes(
        review.get_updated_fields(event),
        get_stated_values(approval),
        is_occurrence=review.occurrence_date is not None,
    )
    # A sender who uses the series' UID states the whole series; anyone else, what is to come.
    if "rrule" in review.changes and not (review.source_uid and event.has_uid(review.source_uid)):
        split_off_earlier_occurrences(calendars, event, fields.start)
    edit_event(calendars, event, review.occurrence_date, dict(fields), approval.calendar_id)
    for day in map(date.fromisoformat, review.excluded_dates):
        if is_live(event, day):
            remove_event(calendars, event, day)
    record_source(event, build_event_source(review))


def build_event_source(review: ReviewItem) -> EventSource:
    return EventSource(review.source_item_id, review.source_uid, review.extracted_fields.title)


def reject_review(user: User, review_id: UUID) -> ReviewItem:
    review = get_pending_review(lock_calendars(user), review_id)
    review.state, review.decided_by = ReviewState.REJECTED, user.id
    return review


def reopen_review(user: User, review_id: UUID) -> ReviewItem:
    """Undo a rejection, or the approval of a new event that nobody has edited since."""
    calendars = lock_calendars(user)
    review = get_decidable_review(calendars, review_id)
    event = db.session.get(Event, review.event_id) if review.event_id else None
    # Reopening shows the original again, which nobody may do against its sender's decision.
    is_permitted = user.id in (review.decided_by, review.source_item.user_id)
    has_expired = review.expires_at <= get_current_time()
    if not is_permitted or has_expired or not can_reopen(review, event):
        raise ConflictError("already_handled", "That can no longer be undone")
    if event:
        remove_event(calendars, event, None)
    review.state, review.event_id, review.decided_by = ReviewState.PENDING, None, None
    return review


def can_reopen(review: ReviewItem, published_event: Event | None) -> bool:
    if review.state == ReviewState.APPROVED:
        is_unedited = published_event is not None and published_event.sequence == APPROVED_SEQUENCE
        return review.kind == ReviewKind.NEW and is_unedited
    target = review.target_event
    has_target = target is None or (
        target.calendar_id == review.calendar_id and is_live(target, review.occurrence_date)
    )
    return review.state == ReviewState.REJECTED and has_target
