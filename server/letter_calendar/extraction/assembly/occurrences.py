"""Removes the events that only repeat another: as its occurrence, or in another zone."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime

from dateutil.rrule import rrulestr

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.types import ExtractedEvent


def remove_occurrences(
    drafts: Sequence[Draft], events: Sequence[ExtractedEvent]
) -> list[ExtractedEvent]:
    """`events` are those of `drafts`. An occurrence with words of its own is kept."""
    rules = [
        rrulestr(event.rrule, dtstart=event.start, cache=True)
        for event in events
        if event.rrule and isinstance(event.start, datetime)
    ]

    def is_occurrence(draft: Draft, event: ExtractedEvent) -> bool:
        start = event.start
        if event.rrule or event.change_kind or not isinstance(start, datetime):
            return False
        return any(start in rule for rule in rules) and is_date_line(draft.scope.anchor.sentence)

    pairs = zip(drafts, events, strict=True)
    return _merge_zones([event for draft, event in pairs if not is_occurrence(draft, event)])


def _merge_zones(events: Sequence[ExtractedEvent]) -> list[ExtractedEvent]:
    """Of neighbours that start at one instant by different clocks, keep the first."""
    merged: list[ExtractedEvent] = []
    for event in events:
        previous = merged[-1] if merged else None
        if previous and _is_restated(previous.start, event.start):
            merged[-1] = replace(previous, end=previous.end or event.end)
        else:
            merged.append(event)
    return merged


def _is_restated(first: date | datetime, second: date | datetime) -> bool:
    if not (isinstance(first, datetime) and isinstance(second, datetime)):
        return False
    return first.timestamp() == second.timestamp() and first.time() != second.time()
