"""Completes the events of structured data with what only the text around them says."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from functools import cache

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.interpretation import read_events
from letter_calendar.extraction.layout.analysis import analyze_passage
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.structured.stated_event import StatedEvent
from letter_calendar.extraction.travel.names import read_origin
from letter_calendar.extraction.types import ExtractedEvent, ExtractionContext
from letter_calendar.extraction.vocabulary import travel

# A description names the location within this many characters.
MAX_DESCRIPTION_LENGTH = 2_000


def complete_events(
    stated: list[StatedEvent],
    read_body_events: Callable[[], list[ExtractedEvent]],
    context: ExtractionContext,
) -> list[ExtractedEvent]:
    """`read_body_events` is called only if an event is a journey or lacks a field."""
    read_body_events = cache(read_body_events)
    events = []
    for item in stated:
        event = item.event
        if _is_journey(event):
            event = _complete_journey(item, read_body_events(), context)
        if event.is_all_day and not event.rrule:
            event = _add_times(event, read_body_events())
        if event.location is None:
            described = _read_description(item, context)
            is_sure = all(
                hold_reasons.UNCERTAIN_LOCATION not in other.hold_reasons for other in described
            )
            event = _add_location(event, described) if is_sure or not item.platform else event
            event = replace(event, location=event.location or item.platform)
        if event.location is None:
            event = _add_location(event, read_body_events())
        events.append(event)
    if any(map(_is_journey, events)):
        # The markup of a return trip often has only the outward journey.
        starts = {_get_wall_time(event) for event in events} | {event.start for event in events}
        legs = filter(_is_certain_leg, read_body_events())
        events += [leg for leg in legs if starts.isdisjoint([leg.start, _get_wall_time(leg)])]
    return events


def _is_journey(event: ExtractedEvent) -> bool:
    return not event.is_all_day and travel.JOURNEY_TITLE.search(event.title.lower()) is not None


def _is_certain_leg(event: ExtractedEvent) -> bool:
    return _is_journey(event) and not event.hold_reasons


def _get_wall_time(event: ExtractedEvent) -> datetime | None:
    return event.start.replace(tzinfo=None) if isinstance(event.start, datetime) else None


def _complete_journey(
    stated: StatedEvent, body_events: list[ExtractedEvent], context: ExtractionContext
) -> ExtractedEvent:
    """Carriers often state local times without a zone, or mark them as UTC."""
    event = stated.event
    assert isinstance(event.start, datetime)
    wall_times = (_get_wall_time(event), event.start.astimezone(UTC).replace(tzinfo=None))
    legs = list(filter(_is_certain_leg, body_events))
    matches = [leg for leg in legs if leg.start == event.start]
    if leg := next(
        iter(matches or [leg for leg in legs if _get_wall_time(leg) in wall_times]), None
    ):
        return replace(event, start=leg.start, end=leg.end or event.end, location=leg.location)
    title = analyze_passage(Passage(event.title, event.start.date()), context.locale)
    is_flight = travel.FLIGHT_TITLE.search(title.whole.text) is not None
    return hold_reasons.hold_event(
        replace(event, location=event.location or read_origin(title, is_flight)),
        [hold_reasons.LOCAL_TIMES] if is_flight and stated.is_floating else [],
    )


def _add_times(event: ExtractedEvent, body_events: list[ExtractedEvent]) -> ExtractedEvent:
    timed = [item for item in body_events if not item.is_all_day]
    matches = [item for item in timed if get_day(item.start) == event.start]
    is_several_days = event.end is not None and (event.end - event.start).days > 1
    if len(matches) != 1 or event.change_kind or (is_several_days and not matches[0].end):
        return event
    # The doubts about a time that was read from text stay with it.
    return replace(matches[0], title=event.title, location=event.location, uid=event.uid)


def _read_description(stated: StatedEvent, context: ExtractionContext) -> list[ExtractedEvent]:
    """Read the description as a message that announces the event."""
    event = stated.event
    if not stated.description:
        return []
    heading = f"{event.title}\n\nWhen: {event.start:%d %B %Y, %H:%M}"
    text = f"{heading}\n{stated.description[:MAX_DESCRIPTION_LENGTH]}"
    return read_events(Passage(text, get_day(event.start), len(event.title)), context)


def _add_location(event: ExtractedEvent, others: list[ExtractedEvent]) -> ExtractedEvent:
    same_day = [item for item in others if get_day(item.start) == get_day(event.start)]
    matches = [item for item in same_day if item.start == event.start] or same_day
    if len(matches) != 1 or matches[0].location is None:
        return event
    doubts = {hold_reasons.UNCERTAIN_LOCATION}.intersection(matches[0].hold_reasons)
    return hold_reasons.hold_event(replace(event, location=matches[0].location), doubts)
