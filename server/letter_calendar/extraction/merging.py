"""Combines the events that different parts of one item give."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.types import (
    EvidenceField,
    ExtractedEvent,
    ExtractionContext,
    TextSpan,
)

# An item that arrives this soon after its event may be meant to record it.
LATE_ARRIVAL_GRACE = timedelta(hours=1)
RULE_END = re.compile(r"UNTIL=(\d{8})")


def get_day(value: date) -> date:
    return value.date() if isinstance(value, datetime) else value


def is_same_time(first: date, second: date) -> bool:
    """Compare clock times too, since a time without a zone is read in the account's."""
    if isinstance(first, datetime) and isinstance(second, datetime):
        return first == second or first.replace(tzinfo=None) == second.replace(tzinfo=None)
    return False


def list_spans(event: ExtractedEvent, field: EvidenceField) -> list[TextSpan]:
    return [item.span for item in event.evidence if item.span and item.field is field]


def select_upcoming(
    events: Iterable[ExtractedEvent], context: ExtractionContext
) -> list[ExtractedEvent]:
    """Drop the events that were over when the item arrived."""
    today = context.received_at.astimezone(context.timezone).date()

    def is_upcoming(event: ExtractedEvent) -> bool:
        if event.rrule:
            until = RULE_END.search(event.rrule)
            return until is None or date.fromisoformat(until[1]) >= today
        if isinstance(end := event.end or event.start, datetime):
            return end >= context.received_at - LATE_ARRIVAL_GRACE
        return end > today if event.end else end >= today

    return list(filter(is_upcoming, events))


def remove_duplicates(events: Iterable[ExtractedEvent]) -> list[ExtractedEvent]:
    """Of the events that share a start and most of a title, keep the most confident."""
    unique: list[ExtractedEvent] = []
    for event in events:
        index = next((i for i, item in enumerate(unique) if _is_duplicate(event, item)), None)
        if index is None:
            unique.append(event)
        elif event.confidence > unique[index].confidence and not _is_restated(event, unique[index]):
            unique[index] = event
    timed = {(get_day(event.start), event.title) for event in unique if not event.is_all_day}
    ends = {(event.end, event.title) for event in unique if not event.is_all_day}
    # An event's day or its end, stated again on its own, is no second event.
    restated = timed | ends
    return [
        event
        for event in unique
        if event.end
        or not ((event.start, event.title) in restated or _has_timed_duplicate(event, unique))
    ]


def _has_timed_duplicate(event: ExtractedEvent, events: list[ExtractedEvent]) -> bool:
    """Whether an all-day event is a timed one of its day again, under a part of its name."""
    return event.is_all_day and any(
        not other.is_all_day
        and (get_day(other.start), other.change_kind) == (event.start, event.change_kind)
        and _share_name(event, other)
        for other in events
    )


def _share_name(first: ExtractedEvent, second: ExtractedEvent) -> bool:
    first_words, second_words = (set(event.title.casefold().split()) for event in (first, second))
    return first_words <= second_words or second_words <= first_words


def _is_restated(first: ExtractedEvent, second: ExtractedEvent) -> bool:
    """Whether two events with the same start state it in different zones."""
    starts = (first.start, second.start)
    return len({start.utcoffset() for start in starts if isinstance(start, datetime)}) > 1


def _is_duplicate(first: ExtractedEvent, second: ExtractedEvent) -> bool:
    if first.start != second.start or first.uid != second.uid:
        return False
    if _is_restated(first, second):
        return True
    first_words, second_words = (set(event.title.casefold().split()) for event in (first, second))
    is_same_location = not first.is_all_day and first.location and first.location == second.location
    return _share_name(first, second) or bool(is_same_location and first_words & second_words)


def shift_evidence(event: ExtractedEvent, offset: int, page_offset: int = 0) -> ExtractedEvent:
    if not offset and not page_offset:
        return event
    evidence = tuple(
        replace(
            item,
            span=item.span and TextSpan(item.span.start + offset, item.span.end + offset),
            box=item.box and replace(item.box, page_index=item.box.page_index + page_offset),
        )
        for item in event.evidence
    )
    return replace(event, evidence=evidence)


def merge_sources(
    first: Sequence[ExtractedEvent], second: Sequence[ExtractedEvent]
) -> list[ExtractedEvent]:
    """Combine a body's events with an attachment's. On one day, they describe the same event."""
    merged = list(first)
    for event in second:
        same_day = [
            i for i, item in enumerate(first) if get_day(item.start) == get_day(event.start)
        ]
        index = next(
            (i for i in same_day if first[i].start == event.start), next(iter(same_day), None)
        )
        is_one_of_several = sum(get_day(item.start) == get_day(event.start) for item in second) > 1
        if index is None or (
            is_one_of_several
            and not merged[index].is_all_day
            and merged[index].start != event.start
        ):
            merged.append(event)
        else:
            merged[index] = _merge_pair(merged[index], event)
    return merged


def _merge_pair(first: ExtractedEvent, second: ExtractedEvent) -> ExtractedEvent:
    best, other = sorted(
        [first, second],
        key=lambda event: (event.is_all_day, not event.change_kind, -event.confidence),
    )
    if other.is_all_day or other.start == best.start:
        end = best.end or (other.end if other.start == best.start else None)
        return replace(best, end=end, location=best.location or other.location)
    return hold_reasons.hold_event(best, [hold_reasons.CONFLICTING_SOURCES])
