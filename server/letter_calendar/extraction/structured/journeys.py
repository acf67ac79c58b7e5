"""Compares the journeys of structured data with the legs of the ticket around it."""

from dataclasses import replace

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import analyze_passage
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.structured.stated_event import StatedEvent, has_same_start
from letter_calendar.extraction.travel.names import read_origin
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, ExtractionContext
from letter_calendar.extraction.vocabulary import travel


def is_journey(event: ExtractedEvent) -> bool:
    return not event.is_all_day and travel.JOURNEY_TITLE.search(event.title.lower()) is not None


def complete_journeys(
    stated: list[StatedEvent], body_events: list[ExtractedEvent], context: ExtractionContext
) -> list[StatedEvent]:
    """Add the other legs too: the markup of a return trip often has only the outward journey."""
    journeys = [item.event for item in stated if is_journey(item.event)]
    legs = list(filter(is_journey, body_events))
    unmatched = [leg for leg in legs if not any(has_same_start(item, leg) for item in journeys)]
    completed = []
    for item in stated:
        event = item.event
        if is_journey(event):
            leg = next((leg for leg in legs if has_same_start(event, leg)), None)
            event = _complete_journey(item, leg if leg and not leg.hold_reasons else None, context)
            if (
                leg
                and not event.change_kind
                and (leg.change_kind or hold_reasons.NEGATED in leg.hold_reasons)
            ):
                event = hold_reasons.hold_event(event, [hold_reasons.POSSIBLE_CHANGE])
            versions = [] if leg else [other for other in unmatched if _is_version(event, other)]
            unmatched = [other for other in unmatched if other not in versions]
            if any(not other.hold_reasons for other in versions):
                event = hold_reasons.hold_event(event, [hold_reasons.CONFLICTING_SOURCES])
        completed.append(replace(item, event=event))
    is_changed = any(event.change_kind for event in journeys)
    doubts = [hold_reasons.POSSIBLE_CHANGE] if is_changed else []
    return completed + [StatedEvent(hold_reasons.hold_event(leg, doubts)) for leg in unmatched]


def _is_version(event: ExtractedEvent, leg: ExtractedEvent) -> bool:
    """Whether `leg` can be `event` at another time."""
    destination = leg.title.lower().partition(" to ")[2]
    is_same_route = bool(destination) and destination in event.title.lower().rpartition(" to ")[2]
    return is_same_route or get_day(event.start) == get_day(leg.start)


def _complete_journey(
    stated: StatedEvent, leg: ExtractedEvent | None, context: ExtractionContext
) -> ExtractedEvent:
    event = stated.event
    if leg is None:
        title = analyze_passage(Passage(event.title, get_day(event.start)), context.locale)
        is_flight = travel.FLIGHT_TITLE.search(title.whole.text) is not None
        return hold_reasons.hold_event(
            replace(event, location=event.location or read_origin(title, is_flight)),
            [hold_reasons.LOCAL_TIMES] if is_flight and stated.is_floating else [],
        )
    is_conflict = leg.start != event.start and not stated.is_floating
    fields = (
        {EvidenceField.TIME} if event.location else {EvidenceField.TIME, EvidenceField.LOCATION}
    )
    evidence = tuple(item for item in leg.evidence if item.field in fields)
    event = replace(event, location=event.location or leg.location, evidence=evidence)
    if is_conflict:
        return hold_reasons.hold_event(event, [hold_reasons.LOCAL_TIMES])
    if stated.is_floating:
        return replace(event, start=leg.start, end=leg.end)
    return replace(event, start=leg.start, end=event.end or leg.end)
