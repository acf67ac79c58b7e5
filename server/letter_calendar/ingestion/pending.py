"""Compares a proposal with the items that already wait in Review."""

from collections.abc import Sequence

from letter_calendar.enums import ReviewKind
from letter_calendar.events.moments import get_local_date, is_same_moment
from letter_calendar.extraction.hold_reasons import POSSIBLE_CHANGE
from letter_calendar.extraction.types import HoldReason
from letter_calendar.ingestion.proposals import Proposal
from letter_calendar.ingestion.similarity import is_equivalent, is_new_location, is_similar
from letter_calendar.reviews.models import ReviewItem

LATER_CANCELLED = HoldReason("later_cancelled", "A later message says that this is cancelled")
LATER_CHANGED = HoldReason("later_changed", "A later message gives other details for this")
SIMILAR_PENDING = HoldReason("similar_pending", "A similar event is also waiting in Review")


def find_identical_review(reviews: Sequence[ReviewItem], proposal: Proposal) -> ReviewItem | None:
    proposed = proposal.fields
    if proposal.is_cancellation:
        return None
    for review in reviews:
        pending = review.extracted_fields
        adds_doubt = POSSIBLE_CHANGE in proposal.reasons and not review.has_reason(POSSIBLE_CHANGE)
        if (
            review.kind == ReviewKind.NEW
            and not adds_doubt
            and is_same_moment(pending.start, proposed.start)
            and (proposal.extracted.end is None or is_same_moment(pending.end, proposed.end))
            and pending.rrule == proposed.rrule
            and is_equivalent(pending.title, proposed.title)
            and not is_new_location(proposed.location, pending.location)
        ):
            return review
    return None


def flag_superseded_reviews(reviews: Sequence[ReviewItem], proposal: Proposal) -> list[HoldReason]:
    """Warn on each pending event that `proposal` contradicts; return the proposal's own reasons."""
    similar_reviews = [
        review
        for review in reviews
        if get_local_date(review.extracted_fields.start, proposal.zone) in proposal.search_dates
        and is_similar(review.extracted_fields.title, proposal.fields.title)
    ]
    for review in similar_reviews:
        if not review.is_cancellation:
            review.add_reason(LATER_CANCELLED if proposal.is_cancellation else LATER_CHANGED)
    return [SIMILAR_PENDING] if similar_reviews else []
