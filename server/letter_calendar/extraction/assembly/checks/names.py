"""Doubts about an event's title and location."""

from collections.abc import Iterator

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks.locations import is_location_doubtful
from letter_calendar.extraction.assembly.checks.titles import is_title_doubtful
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.types import ChangeKind, HoldReason


def check_names(draft: Draft) -> Iterator[HoldReason]:
    if is_title_doubtful(draft):
        yield hold_reasons.UNCERTAIN_TITLE
    if draft.change_kind is not ChangeKind.CANCELLED and is_location_doubtful(draft):
        yield hold_reasons.UNCERTAIN_LOCATION
