"""Holds the events of one passage that contradict each other."""

from collections.abc import Sequence
from datetime import datetime

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, HoldReason


def resolve_conflicts(events: Sequence[ExtractedEvent]) -> list[ExtractedEvent]:
    """Compare each event with the one before it. Drop a superseded one, and hold conflicts."""
    resolved = list(events[:1])
    for event in events[1:]:
        previous = resolved.pop()
        if _is_superseded(previous, event) or _is_superseded(event, previous):
            resolved.append(previous if previous.change_kind else event)
        else:
            reasons = list(filter(None, [_find_conflict(previous, event)]))
            resolved += [hold_reasons.hold_event(item, reasons) for item in (previous, event)]
    return resolved


def _is_superseded(event: ExtractedEvent, other: ExtractedEvent) -> bool:
    """Whether `other` is the same event, moved within its day."""
    is_moved = other.change_kind is ChangeKind.MOVED and not event.change_kind
    is_same_event = (event.title, get_day(event.start)) == (other.title, get_day(other.start))
    return is_moved and is_same_event


def _find_conflict(first: ExtractedEvent, second: ExtractedEvent) -> HoldReason | None:
    if _may_be_start_and_end(first, second) or _may_be_two_versions(first, second):
        return hold_reasons.SEVERAL_TIMES
    first_day, second_day = get_day(first.start), get_day(second.start)
    # The reader goes to one of a day's two sittings.
    locations = {first.location, second.location} - {None}
    is_same_name = first.title == second.title and len(locations) <= 1
    if is_same_name and first_day == second_day and not (first.is_all_day or second.is_all_day):
        return hold_reasons.OPTIONS
    is_same_day_of_year = (first_day.month, first_day.day) == (second_day.month, second_day.day)
    if is_same_day_of_year and first_day.year != second_day.year:
        return hold_reasons.YEAR_CONFLICT
    return None


def _may_be_start_and_end(first: ExtractedEvent, second: ExtractedEvent) -> bool:
    """Whether neighbours are like "Power off" and "Power back"."""
    if get_day(first.start) != get_day(second.start) or first.end or first.is_all_day:
        return False
    first_words, second_words = (event.title.casefold().split()[:1] for event in (first, second))
    is_alike = first_words == second_words and first.location == second.location
    return is_alike or first.start == second.start


def _may_be_two_versions(first: ExtractedEvent, second: ExtractedEvent) -> bool:
    """Whether one event starts during the other, and their titles or locations share a word."""
    if not (isinstance(first.start, datetime) and isinstance(second.start, datetime)):
        return False
    earlier, later = sorted((first, second), key=lambda event: event.start)
    if earlier.end is None or get_day(earlier.start) != get_day(later.start):
        return False
    is_overlapping = earlier.start < later.start < earlier.end
    return is_overlapping and not _list_name_words(first).isdisjoint(_list_name_words(second))


def _list_name_words(event: ExtractedEvent) -> set[str]:
    return set(list_content_words(f"{event.title} {event.location or ''}".lower()))
