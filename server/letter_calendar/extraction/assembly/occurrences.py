"""Recognizes the dates that only list the occurrences of a series in the same passage."""

from collections.abc import Sequence
from datetime import datetime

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
    return [event for draft, event in pairs if not is_occurrence(draft, event)]
