from datetime import datetime

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.enums import ReviewState
from letter_calendar.events.agenda import list_occurrences_between
from letter_calendar.events.moments import is_same_moment
from letter_calendar.events.schemas import EventFields, EventView
from letter_calendar.events.views import (
    build_event_view,
    build_occurrence_views,
    build_source_summary,
)
from letter_calendar.ingestion.schemas import EvidenceView
from letter_calendar.ingestion.views import build_original
from letter_calendar.reviews.models import ReviewItem
from letter_calendar.reviews.schemas import (
    ChangedField,
    ReasonView,
    ReviewDetail,
    ReviewView,
)
from letter_calendar.reviews.service import can_decide, can_quick_approve

MAX_OVERLAPPING_EVENTS = 5


def build_review_view(calendars: UserCalendars, review: ReviewItem) -> ReviewView:
    is_pending = review.current_state == ReviewState.PENDING
    can_see_source = is_pending or review.source_item.user_id == calendars.user.id
    target = review.target_event if is_pending else None
    current = build_event_view(calendars, target, review.occurrence_date) if target else None
    proposed = review.get_updated_fields(target) if target else review.extracted_fields
    return ReviewView(
        id=review.id,
        source_item_id=review.source_item_id,
        calendar_id=review.calendar_id,
        kind=review.kind,
        is_cancellation=review.is_cancellation,
        target_event_id=review.target_event_id,
        occurrence_date=review.occurrence_date,
        proposed=proposed,
        current=current,
        changed_fields=list_changed_fields(current, proposed) if current else [],
        confidence=review.confidence,
        reasons=[ReasonView(**reason) for reason in review.reasons],
        state=review.current_state,
        event_id=review.event_id,
        can_approve=is_pending and calendars.can_edit(review.calendar_id),
        can_reject=is_pending and can_decide(calendars, review),
        can_quick_approve=is_pending and can_quick_approve(calendars, review),
        source=build_source_summary(review.source_item) if can_see_source else None,
        created_at=review.created_at,
        expires_at=review.expires_at,
    )


def list_changed_fields(current: EventFields, proposed: EventFields) -> list[ChangedField]:
    is_changed_by_field: dict[ChangedField, bool] = {
        "start": not is_same_moment(current.start, proposed.start),
        "end": not is_same_moment(current.end, proposed.end),
        "location": current.location != proposed.location,
        "notes": current.notes != proposed.notes,
        "rrule": current.rrule != proposed.rrule,
    }
    return [field for field, is_changed in is_changed_by_field.items() if is_changed]


def build_review_detail(calendars: UserCalendars, review: ReviewItem) -> ReviewDetail:
    view = build_review_view(calendars, review)
    return ReviewDetail(
        **dict(view),
        extracted=review.extracted_fields,
        original=build_original(review.source_item) if view.source else None,
        evidence=[EvidenceView(**evidence) for evidence in review.evidence if view.source],
        overlapping_events=list_overlapping_events(calendars, view),
    )


def list_overlapping_events(calendars: UserCalendars, review: ReviewView) -> list[EventView]:
    """Only timed events clash; an all-day event leaves the day free."""
    start, end = review.proposed.start, review.proposed.end
    is_open = review.state == ReviewState.PENDING and not review.is_cancellation
    if not (is_open and isinstance(start, datetime) and isinstance(end, datetime)):
        return []
    occurrences = list_occurrences_between(calendars.accesses, start, end, calendars.user.zone)
    return [
        event
        for event in build_occurrence_views(calendars, occurrences)
        if not event.all_day and event.id != review.target_event_id
    ][:MAX_OVERLAPPING_EVENTS]
