"""The reasons to hold a leg: it is filed only if its times, stops, date and zones are certain."""

from collections.abc import Iterator
from itertools import pairwise

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks.dates import MAX_USUAL_LEAD_TIME, check_mention
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.travel.legs import MAX_LINES_ABOVE, Leg
from letter_calendar.extraction.travel.lines import Side
from letter_calendar.extraction.travel.localities import has_offset_of
from letter_calendar.extraction.types import HoldReason, TextSpan
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.localities import OPERATOR_ZONES

# A date or a time this many lines from a leg's times must be explained by some leg.
NEAR_LINE_COUNT = 2


def list_doubts(leg: Leg, legs: list[Leg], is_flight: bool) -> list[HoldReason]:
    """`legs` are those of the whole itinerary, in the order of their departures."""
    index = legs.index(leg)
    neighbours = list(pairwise(legs))[max(0, index - 1) : index + 1]
    return [
        *_check_date(leg, legs),
        *_check_times(leg, legs),
        *_check_zones(leg, legs, is_flight),
        *([] if leg.route.is_certain else [hold_reasons.UNCERTAIN_LOCATION]),
        *(reason for pair in neighbours for reason in _check_sequence(*pair)),
    ]


def check_day(mention: DateMention, analysis: Analysis) -> Iterator[HoldReason]:
    yield from check_mention(mention, analysis)
    if mention.first_date - analysis.passage.reference_date > MAX_USUAL_LEAD_TIME:
        yield hold_reasons.YEAR_CONFLICT


def _check_date(leg: Leg, legs: list[Leg]) -> Iterator[HoldReason]:
    mention, ticket = leg.day.mention, leg.ticket
    travel_days = {
        moment.date() for item in legs for moment in (item.timing.start, item.timing.end) if moment
    }
    near = ticket.get_span(leg.departure.line.index - 1, leg.last_clock.line.index + 1)
    own_days = [day for day in select_within(ticket.days, near) if day.value in travel_days]
    for day in (leg.day, *own_days):
        yield from check_day(day.mention, ticket.analysis)
    has_other_day = any(
        day.value not in travel_days
        and day.value > ticket.analysis.passage.reference_date
        and not day.line.is_prose
        for day in select_within(ticket.days, near)
    )
    is_shared = any(
        item is not leg and item.day is leg.day and item.timing.start < leg.timing.start
        for item in legs
    )
    is_far = leg.departure.line.index - leg.day.line.index > MAX_LINES_ABOVE and not is_shared
    # Below "Out 5 March, back 9 March", the nearest date is not the first leg's.
    above = ticket.get_span(leg.day.line.index - NEAR_LINE_COUNT, leg.day.line.index)
    has_earlier_day = leg is legs[0] and any(
        ticket.analysis.passage.reference_date < day.value < leg.timing.start.date()
        for day in select_within(ticket.days, above)
    )
    passed = select_within(
        ticket.analysis.dates, TextSpan(mention.span.end, leg.departure.span.start)
    )
    skips_day = is_shared and any(item.first_date > leg.timing.start.date() for item in passed)
    if has_other_day or has_earlier_day or skips_day or is_far or mention.last_date:
        yield hold_reasons.UNCERTAIN_TIME


def _check_times(leg: Leg, legs: list[Leg]) -> Iterator[HoldReason]:
    departure, arrival, timing, ticket = leg.departure, leg.arrival, leg.timing, leg.ticket
    if not departure.is_half_day_known or not leg.last_clock.is_half_day_known:
        yield hold_reasons.AMBIGUOUS_HALF_DAY
    near = ticket.get_span(
        departure.line.index - NEAR_LINE_COUNT, leg.last_clock.line.index + NEAR_LINE_COUNT
    )
    used = {clock.value for item in legs for clock in (item.departure, item.last_clock)}
    if any(clock.value not in used for clock in select_within(ticket.clocks, near)):
        yield hold_reasons.SEVERAL_TIMES
    if arrival is None:
        around = ticket.analysis.get_excerpt(near)
        is_end_stated = around.search(travel.ARRIVAL_WORD) or around.search(travel.LENGTH_WORDS)
        if is_end_stated or departure.side is not Side.DEPARTURE:
            yield hold_reasons.UNCERTAIN_END
    if not timing.is_length_plausible:
        yield hold_reasons.UNCERTAIN_END
    yield from hold_reasons.check_clock_change(timing.start)


def _check_zones(leg: Leg, legs: list[Leg], is_flight: bool) -> Iterator[HoldReason]:
    route = leg.route
    is_unknown = is_flight and not (route.origin.airports and route.destination.airports)
    is_stated = leg.departure.zone and leg.last_clock.zone
    # Few stations have a known zone, so one that is abroad casts doubt on all legs.
    is_certain = all(item.timing.is_zone_certain for item in ([leg] if is_flight else legs))
    is_operator_abroad = not is_flight and any(
        leg.ticket.analysis.whole.search(operator) and not has_offset_of(leg.timing.start, keys)
        for operator, keys in OPERATOR_ZONES.items()
    )
    if not is_stated and (is_unknown or not is_certain or is_operator_abroad):
        yield hold_reasons.LOCAL_TIMES


def _check_sequence(first: Leg, second: Leg) -> Iterator[HoldReason]:
    """A traveller is on one leg at a time, and goes on from where the last one ended."""
    first_end = first.timing.end or first.timing.start
    if second.timing.start < first_end or second.route.origin.is_same_location(first.route.origin):
        yield hold_reasons.OPTIONS
    elif not second.route.origin.is_same_location(first.route.destination):
        is_same_day = second.timing.start.date() == first_end.date()
        if is_same_day or not (second.route.origin.side or second.route.origin.airports):
            yield hold_reasons.UNCERTAIN_LOCATION
