"""Recognizes an event that an earlier item has already moved or cancelled.

People forward old messages, and forward a thread in any order.
"""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.database import db
from letter_calendar.enums import OutcomeKind
from letter_calendar.events.models import Event
from letter_calendar.ingestion.models import Outcome, SourceItem
from letter_calendar.ingestion.proposals import Proposal
from letter_calendar.ingestion.similarity import is_similar
from letter_calendar.reviews.models import ReviewItem, build_pending_condition


def list_earlier_outcomes(calendars: UserCalendars, dates: Sequence[date]) -> Sequence[Outcome]:
    """Return the outcomes that name one of `dates` and that still count.

    The outcome of an event that the user deleted or rejected does not, so it can be sent again.
    """
    is_own_item = SourceItem.user_id == calendars.user.id
    is_matchable_event = Event.calendar_id.in_(calendars.writable_ids)
    return db.session.scalars(
        select(Outcome)
        .join(Outcome.source_item)
        .outerjoin(ReviewItem, ReviewItem.id == Outcome.review_id)
        .outerjoin(Event, Event.id == func.coalesce(Outcome.event_id, ReviewItem.event_id))
        .where(is_own_item | SourceItem.calendar_id.in_(calendars.accesses))
        .where(Outcome.start_date.in_(dates) | Outcome.previous_date.in_(dates))
        .where(
            (is_matchable_event & (~Event.deleted | ReviewItem.is_cancellation))
            | (is_own_item & (Outcome.kind == OutcomeKind.UNMATCHED_CANCELLATION))
            | (is_own_item & Outcome.previous_date.in_(dates) & build_pending_condition())
        )
    ).all()


def is_superseded(proposal: Proposal, earlier_outcomes: Sequence[Outcome]) -> bool:
    """Whether an earlier item named this event on this date. No calendar has it there now."""
    return any(
        proposal.start_date in (outcome.start_date, outcome.previous_date)
        and is_similar(proposal.fields.title, outcome.extracted["title"])
        for outcome in earlier_outcomes
    )
