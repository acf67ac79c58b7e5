"""Doubts about an event's title and location."""

from collections.abc import Iterator

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.checks.leftovers import (
    has_unused_name,
    may_have_missed_location,
)
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.types import HoldReason


def check_names(draft: Draft) -> Iterator[HoldReason]:
    title, location = draft.title, draft.location
    headlines = draft.scope.analysis.passage.headline_spans
    is_headline = title.excerpt is not None and any(map(title.excerpt.overlaps, headlines))
    is_contested = not is_headline and (
        wording.is_from_other_clause(title.excerpt, draft.scope)
        or wording.is_title_a_complement(draft)
        or (not title.has_event_noun and has_unused_name(draft))
    )
    if not title.is_confident or is_contested:
        yield hold_reasons.UNCERTAIN_TITLE
    if location and (
        not location.is_confident
        or wording.is_from_other_clause(location.span, draft.scope)
        or _is_remote_location(location, draft.scope)
        or wording.is_location_incidental(draft)
    ):
        yield hold_reasons.UNCERTAIN_LOCATION
    is_stated = location is not None and location.span is not None
    if not is_stated and may_have_missed_location(draft):
        yield hold_reasons.UNCERTAIN_LOCATION


def _is_remote_location(location: Location, scope: Scope) -> bool:
    """Whether only a passing mention, in prose away from the date, ties the place to the event."""
    sentence = scope.analysis.get_sentence(location.span) if location.span else None
    if (
        sentence is None
        or not sentence.is_prose
        or sentence.is_labelled
        or scope.is_shared(sentence)
    ):
        return False
    return scope.measure_distance(sentence) > 1 and not sentence.has_time
