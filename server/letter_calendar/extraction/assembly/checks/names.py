"""Doubts about an event's title and location."""

from collections.abc import Iterator

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.checks.titles import is_title_doubtful
from letter_calendar.extraction.assembly.checks.unused_text import has_unused_location
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.types import ChangeKind, HoldReason

# On unseen real mail, a quarter or more of the events just below this score have a wrong field.
MIN_LOCATION_SCORE = 3.0


def check_names(draft: Draft) -> Iterator[HoldReason]:
    if is_title_doubtful(draft):
        yield hold_reasons.UNCERTAIN_TITLE
    if draft.change_kind is not ChangeKind.CANCELLED and _is_location_doubtful(draft):
        yield hold_reasons.UNCERTAIN_LOCATION


def _is_location_doubtful(draft: Draft) -> bool:
    if draft.location:
        return draft.location.score < MIN_LOCATION_SCORE or wording.is_location_incidental(draft)
    # A timed event on a letter or a flyer nearly always has a place, so none means a misreading.
    if draft.scope.analysis.passage.is_document and draft.schedule.start:
        return True
    return has_unused_location(draft) or draft.absence_score < MIN_LOCATION_SCORE
