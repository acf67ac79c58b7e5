"""Who sees which review items."""

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.reviews.models import ReviewItem, build_pending_condition


def select_visible_reviews(calendars: UserCalendars) -> Select[ReviewItem]:
    """Members share the items that were aimed at their calendar; the rest are the sender's."""
    is_sender = SourceItem.user_id == calendars.user.id
    is_aimed = ReviewItem.calendar_id == SourceItem.calendar_id
    is_in_own_calendars = ReviewItem.calendar_id.in_(calendars.accesses)
    return (
        select(ReviewItem)
        .join(ReviewItem.source_item)
        .options(contains_eager(ReviewItem.source_item))
        .where(
            (is_in_own_calendars & (is_sender | is_aimed))
            | (ReviewItem.calendar_id.is_(None) & is_sender)
        )
    )


def select_pending_reviews(calendars: UserCalendars) -> Select[ReviewItem]:
    return select_visible_reviews(calendars).where(build_pending_condition())
