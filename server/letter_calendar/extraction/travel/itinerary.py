"""Turns the legs of a ticket into events such as "Flight to Tampa"."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.travel.changes import (
    find_announced_change,
    has_later_change,
    list_status_doubts,
)
from letter_calendar.extraction.travel.doubts import list_doubts
from letter_calendar.extraction.travel.legs import (
    MAX_LINES_ABOVE,
    Leg,
    read_legs,
)
from letter_calendar.extraction.travel.lines import Side, list_readings
from letter_calendar.extraction.travel.names import format_name, format_origin
from letter_calendar.extraction.travel.tickets import read_ticket
from letter_calendar.extraction.types import (
    ChangeKind,
    Evidence,
    EvidenceField,
    ExtractedEvent,
    TextSpan,
)
from letter_calendar.extraction.vocabulary import travel

# A leg's date, times and stops confirm each other, as an event's weekday, year and location do.
LEG_CONFIDENCE = 0.96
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
    change_kind = find_announced_change(analysis, first_line.end)
    if 0 < len(old_legs) < len(legs):
        change_kind = ChangeKind.MOVED
    shared = list_status_doubts(analysis, change_kind, legs[-1].last_clock.span.end)
    if not change_kind and has_later_change(analysis, first_line.end):
        shared.append(hold_reasons.POSSIBLE_CHANGE)
    events = []
    for leg in current:
        event = _create_event(leg, mode)
        previous_start = _find_previous_start(leg, old_legs)
        events.append(
            hold_reasons.hold_event(
                replace(event, change_kind=change_kind, previous_start=previous_start),
                shared + list_doubts(leg, current, is_flight),
            )
        )
    spans = [
        leg.ticket.get_span(leg.departure.line.index, leg.last_clock.line.index) for leg in legs
    ]
    return Itinerary(events, spans, _list_unread_spans(legs))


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
        if any(map(leg.route.origin.is_same_place, stops))
        or any(map(leg.route.destination.is_same_place, stops))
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

    def rank(leg: Leg) -> tuple[bool, bool, bool, datetime, bool]:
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
    for leg in sorted(legs, key=rank):
        by_departure.setdefault(leg.timing.start.replace(tzinfo=None), leg)
    return sorted(by_departure.values(), key=lambda leg: leg.timing.start)


def _find_previous_start(leg: Leg, old_legs: list[Leg]) -> date | None:
    starts = (
        old.timing.start
        for old in old_legs
        if old is not leg and old.route.origin.is_same_place(leg.route.origin)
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
        confidence=LEG_CONFIDENCE,
        location=format_origin(origin),
        evidence=(
            Evidence(EvidenceField.TITLE, destination.span),
            *(Evidence(EvidenceField.TIME, span) for span in time_spans),
            Evidence(EvidenceField.LOCATION, origin.span),
        ),
    )
