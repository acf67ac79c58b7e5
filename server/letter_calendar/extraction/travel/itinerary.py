"""Turns the legs of a ticket into events such as "Flight to Tampa"."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.travel.doubts import list_doubts
from letter_calendar.extraction.travel.legs import (
    MAX_LINES_ABOVE,
    Leg,
    read_legs,
)
from letter_calendar.extraction.travel.lines import Side, list_readings
from letter_calendar.extraction.travel.names import format_name, format_origin
from letter_calendar.extraction.travel.status import BOOKING_CONFIDENCE, Status, read_status
from letter_calendar.extraction.travel.tickets import read_ticket
from letter_calendar.extraction.types import (
    ChangeKind,
    Evidence,
    EvidenceField,
    ExtractedEvent,
    TextSpan,
)
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.booking_status import CANCELLED_STATUS

# A text with more times is a timetable.
MAX_CLOCK_COUNT = 120


@dataclass(frozen=True)
class Itinerary:
    events: list[ExtractedEvent]
    spans: list[TextSpan]
    """The lines of every leg, also of those that only repeat another."""
    unread_spans: list[TextSpan]
    """The times that are labelled as a departure, but belong to no leg."""


def read_itinerary(analysis: Analysis, mode: str, account_zone: ZoneInfo) -> Itinerary | None:
    is_flight = mode == travel.FLIGHT
    legs: list[Leg] = []
    for lines in list_readings(analysis):
        ticket = read_ticket(lines, analysis, is_flight)
        if len(ticket.clocks) <= MAX_CLOCK_COUNT:
            legs += _select_journeys(list(read_legs(ticket, account_zone)), is_flight)
    if not legs:
        return None
    old_legs = [leg for leg in legs if _is_old_version(leg)]
    current = _remove_repeats([leg for leg in legs if leg not in old_legs] or legs)
    first_line = legs[0].departure.line.excerpt
    status = read_status(analysis, TextSpan(first_line.end - 1, legs[-1].last_clock.span.end))
    if 0 < len(old_legs) < len(legs):
        status = Status(ChangeKind.MOVED, [])
    events = []
    for leg, own_status in zip(current, _list_statuses(current, status), strict=True):
        event = replace(
            _create_event(leg, mode), previous_start=_find_previous_start(leg, old_legs)
        )
        if len(current) == 1 and (point := _find_boarding_point(analysis)):
            event = replace(event, location=point)
        doubts = list_doubts(leg, current, is_flight)
        events.append(hold_reasons.hold_event(own_status.apply_to(event), doubts))
    spans = [
        leg.ticket.get_span(leg.departure.line.index, leg.last_clock.line.index) for leg in legs
    ]
    return Itinerary(events, spans, _list_unread_spans(legs))


def _find_boarding_point(analysis: Analysis) -> str | None:
    """A value such as "see your ticket" is no stop."""
    match = analysis.whole.search(travel.BOARDING_POINT)
    point = analysis.whole.slice(*match.span(1)) if match else None
    return point.original if point and not point.search(travel.NON_STOP_WORDS) else None


def _list_statuses(legs: list[Leg], shared: Status) -> list[Status]:
    """A cancellation in the paragraphs of only some legs is not that of the others."""
    analysis = legs[0].ticket.analysis
    blocks = {item.block_index for item in analysis.sentences if item.search(CANCELLED_STATUS)}
    flags = [analysis.get_sentence(leg.departure.span).block_index in blocks for leg in legs]
    if all(flags) or not any(flags) or shared.change_kind is ChangeKind.MOVED:
        return [shared] * len(legs)
    cancelled, other = (
        Status(ChangeKind.CANCELLED, []),
        Status(None, [hold_reasons.POSSIBLE_CHANGE]),
    )
    return [cancelled if is_cancelled else other for is_cancelled in flags]


def _list_unread_spans(legs: list[Leg]) -> list[TextSpan]:
    used = {clock.value for leg in legs for clock in (leg.departure, leg.last_clock)}
    departures = (clock for clock in legs[0].ticket.clocks if clock.side is Side.DEPARTURE)
    return [clock.span for clock in departures if clock.value not in used]


def _select_journeys(legs: list[Leg], is_flight: bool) -> list[Leg]:
    """A programme also has times beside names, so a leg needs evidence or a leg that it joins."""
    if any(leg.arrival for leg in legs):
        legs = [leg for leg in legs if leg.arrival or leg.departure.side is Side.DEPARTURE]
    stops = [
        stop
        for leg in legs
        if _is_evident(leg, is_flight)
        for stop in (leg.route.origin, leg.route.destination)
    ]
    return [
        leg
        for leg in legs
        if any(map(leg.route.origin.is_same_location, stops))
        or any(map(leg.route.destination.is_same_location, stops))
    ]


def _is_evident(leg: Leg, is_flight: bool) -> bool:
    """A talk can also be called "Seattle to Anchorage", so times and a route are not enough."""
    stops, analysis = (leg.route.origin, leg.route.destination), leg.ticket.analysis
    has_sides = bool(leg.departure.side and leg.last_clock.side)
    has_codes = leg.timing.is_length_plausible and all(
        stop.code and stop.airports for stop in stops
    )
    if leg.departure.line.is_prose and not (leg.departure.side or has_codes):
        return False
    if is_flight and not all(stop.side or stop.airports or stop.code for stop in stops):
        return False
    if is_flight and (has_sides or has_codes):
        return True
    if not _is_booking(analysis) or (not has_sides and analysis.whole.search(travel.VENUE_LABEL)):
        return False
    if has_sides or all(stop.side for stop in stops):
        return True
    if is_flight:
        is_located = all(stop.airports for stop in stops) and leg.timing.is_length_plausible
        return sum(stop.is_well_known for stop in stops) + is_located > 1
    return leg.arrival is not None and leg.route.is_certain


def _is_booking(analysis: Analysis) -> bool:
    sender = (analysis.passage.sender or "").lower()
    is_from_carrier = any(words.search(sender) for words in travel.CARRIER_WORDS.values())
    return is_from_carrier or analysis.whole.search(travel.BOOKING_WORDS) is not None


def _is_old_version(leg: Leg) -> bool:
    index = leg.departure.line.index
    for line in reversed(leg.ticket.lines[max(0, index - 2 * MAX_LINES_ABOVE) : index + 1]):
        if line.excerpt.match(travel.NEW_VERSION):
            return False
        if line.excerpt.match(travel.OLD_VERSION):
            return True
    return False


def _remove_repeats(legs: list[Leg]) -> list[Leg]:
    """Of the legs with one departure, keep the most exact: a summary leaves out connections."""

    def compute_rank(leg: Leg) -> tuple[bool, bool, bool, datetime, bool]:
        timing = leg.timing
        end = timing.end or timing.start
        is_uncertain = not leg.route.is_certain
        return (
            not timing.end,
            not timing.is_length_plausible,
            not timing.is_zone_certain,
            end,
            is_uncertain,
        )

    by_departure: dict[datetime, Leg] = {}
    for leg in sorted(legs, key=compute_rank):
        by_departure.setdefault(leg.timing.start.replace(tzinfo=None), leg)
    return sorted(by_departure.values(), key=lambda leg: leg.timing.start)


def _find_previous_start(leg: Leg, old_legs: list[Leg]) -> date | None:
    starts = (
        old.timing.start
        for old in old_legs
        if old is not leg and old.route.origin.is_same_location(leg.route.origin)
    )
    return next(starts, None)


def _create_event(leg: Leg, mode: str) -> ExtractedEvent:
    origin, destination = leg.route.origin, leg.route.destination
    start, end = leg.timing.start, leg.timing.end
    time_spans = dict.fromkeys([leg.day.span, leg.departure.span, leg.last_clock.span])
    return ExtractedEvent(
        title=f"{mode} to {format_name(destination)}",
        start=start,
        end=end.astimezone(start.tzinfo) if end else None,
        confidence=BOOKING_CONFIDENCE,
        location=format_origin(origin),
        evidence=(
            Evidence(EvidenceField.TITLE, destination.span),
            *(Evidence(EvidenceField.TIME, span) for span in time_spans),
            Evidence(EvidenceField.LOCATION, origin.span),
        ),
    )
