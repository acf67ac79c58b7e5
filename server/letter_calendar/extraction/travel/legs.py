"""Pairs a ticket's times in the order of the text, and gives each pair its stops and its date."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.travel.clocks import Clock, Day
from letter_calendar.extraction.travel.fields import Stop
from letter_calendar.extraction.travel.lines import Side
from letter_calendar.extraction.travel.routes import Route, choose_route
from letter_calendar.extraction.travel.tickets import Ticket
from letter_calendar.extraction.travel.timing import ONE_DAY, Timing, compute_timing
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import travel

# Distances from a leg's times, in lines.
MAX_ARRIVAL_DISTANCE = 10
MAX_LINES_ABOVE = 22
MAX_LINES_BELOW = 5
# Bounds the pairs of stops that are compared for one leg.
MAX_STOP_COUNT = 10
# An arrival's date is at most this long after its departure's.
MAX_DATE_SHIFT = timedelta(days=3)


@dataclass(frozen=True, eq=False)
class Leg:
    ticket: Ticket = field(repr=False)
    departure: Clock
    arrival: Clock | None
    route: Route
    day: Day
    timing: Timing

    @property
    def last_clock(self) -> Clock:
        return self.arrival or self.departure


def read_legs(ticket: Ticket, account_zone: ZoneInfo) -> Iterator[Leg]:
    previous = None
    index = 0
    while index < len(ticket.clocks):
        leg = _read_leg(ticket, index, previous, account_zone)
        is_guess = leg and leg.arrival and leg.arrival.side is not Side.ARRIVAL
        if leg and is_guess and not leg.timing.is_length_plausible:
            # A lone time, such as one in a summary, would put every later pair out of step.
            shifted = _read_leg(ticket, index + 1, previous, account_zone)
            if shifted and shifted.arrival and shifted.timing.is_length_plausible:
                leg, index = shifted, index + 1
        if leg:
            yield leg
        previous = leg or previous
        index += 2 if leg and leg.arrival else 1


def _can_pair(departure: Clock, arrival: Clock, ticket: Ticket) -> bool:
    if arrival.line.index - departure.line.index > MAX_ARRIVAL_DISTANCE:
        return False
    # A label can also stand below its time, and then seems to be the next time's.
    if arrival.side and (arrival.is_side_inline or departure.side or arrival.side is Side.ARRIVAL):
        return arrival.side is Side.ARRIVAL
    between = TextSpan(departure.span.end, arrival.span.start)
    if ticket.analysis.get_excerpt(between).search(travel.RETURN_WORD):
        return False
    # Two departures have unrelated dates, whether each date stands before or after its time.
    before, inner, after = _group_days(ticket, departure, arrival, 0)
    pairs = [*zip(before[-1:], inner[-1:], strict=False), *zip(inner, after[:1], strict=False)]
    return not pairs or any(
        -ONE_DAY <= second.value - first.value <= ONE_DAY * 2 for first, second in pairs
    )


def _group_days(
    ticket: Ticket, departure: Clock, last: Clock, start: int
) -> tuple[list[Day], list[Day], list[Day]]:
    """Return the dates from `start` to the departure, between both times, and just after them."""
    end = ticket.get_span(0, last.line.index + 2).end
    bounds = [start, departure.span.start, last.span.start, end]
    before, inner, after = (
        select_within(ticket.days, TextSpan(*bounds[index : index + 2])) for index in range(3)
    )
    return before, inner, after


def _read_leg(
    ticket: Ticket, index: int, previous: Leg | None, account_zone: ZoneInfo
) -> Leg | None:
    """Read the leg that departs at `ticket.clocks[index]`."""
    departure, *following = ticket.clocks[index : index + 3]
    if departure.side is Side.ARRIVAL and departure.is_side_inline:
        return None
    is_paired = following and _can_pair(departure, following[0], ticket)
    arrival = following.pop(0) if is_paired else None
    last = arrival or departure
    before, inner, after = _group_days(
        ticket, departure, last, previous.last_clock.span.end if previous else 0
    )
    days = _rank_days(before, inner, after, departure, arrival is not None, previous, ticket)
    if not days:
        return None
    stops = _list_free_stops(ticket, departure, last, previous, following)
    route = choose_route(stops, departure, arrival, days[0].value)
    if route is None and previous and _is_new_version(ticket, departure, previous):
        route = previous.route
    if route is None:
        return None

    def compute_timing_on(day: date) -> Timing:
        return compute_timing(
            route.origin, route.destination, departure, arrival, day, account_zone
        )

    day, timing = days[0], compute_timing_on(days[0].value)
    if timing.end and timing.end.date() != day.value:
        # The nearest date can be that of the arrival.
        shift = timing.end.date() - day.value
        is_confirmed = any(item.value == day.value + shift for item in inner + after)
        earlier = (item for item in before[-2:] if item.value == day.value - shift)
        if not is_confirmed and (day in inner or _ends_pair(day, before)):
            day = next(earlier, day)
            timing = compute_timing_on(day.value)
    if previous and previous.timing.end and _is_connection(previous, route, day):
        while timing.start < previous.timing.end:
            timing = compute_timing_on(timing.start.date() + ONE_DAY)
    return Leg(ticket, departure, arrival, route, day, timing)


def _ends_pair(day: Day, days: list[Day]) -> bool:
    """Whether `day` is one of two dates that stand side by side, or one above the other."""
    return sum(0 <= day.line.index - item.line.index <= 1 for item in days) > 1


def _is_connection(previous: Leg, route: Route, day: Day) -> bool:
    """Whether the leg goes on from the previous one, and has no date of its own."""
    is_shared = day.span.start < previous.last_clock.line.excerpt.end
    is_near = previous.timing.start.date() - day.value <= MAX_DATE_SHIFT
    return is_shared and is_near and route.origin.is_same_location(previous.route.destination)


def _is_new_version(ticket: Ticket, departure: Clock, previous: Leg) -> bool:
    lines = ticket.lines[previous.last_clock.line.index + 1 : departure.line.index + 1]
    return any(line.excerpt.match(travel.NEW_VERSION) for line in lines)


def _rank_days(
    before: list[Day],
    inner: list[Day],
    after: list[Day],
    departure: Clock,
    has_arrival: bool,
    previous: Leg | None,
    ticket: Ticket,
) -> list[Day]:
    """Return the dates that can be the departure's, the most likely first."""
    on_line = [day for day in before if day.line is departure.line]
    on_line = on_line[:1] or [day for day in inner if day.line is departure.line]
    trailing = [day for day in after if day.line is departure.line]
    above = before[::-1]
    is_below = previous and previous.day.span.start > previous.last_clock.span.start
    # A date that is not in the future is more often that of the booking.
    is_stamp = above and above[0].value <= ticket.analysis.passage.reference_date
    is_far = above and departure.line.index - above[0].line.index > MAX_LINES_ABOVE
    is_range = above and above[0].mention.last_date
    others = after + above if is_below or is_stamp or is_far or is_range else above
    inherited = [previous.day] if previous else []
    if not has_arrival:
        on_line += trailing
    return on_line + inner + others + trailing + inherited + after


def _list_free_stops(
    ticket: Ticket, departure: Clock, last: Clock, previous: Leg | None, following: list[Clock]
) -> list[Stop]:
    """Return the stops around the times that belong to neither the previous leg nor the next."""
    window = ticket.get_span(
        departure.line.index - MAX_LINES_ABOVE, last.line.index + MAX_LINES_BELOW
    )
    end = min([window.end, *(clock.span.start for clock in following[:1])])
    start = max(window.start, _find_end(previous, ticket, departure) if previous else 0)
    stops = select_within(ticket.stops, TextSpan(start, end))

    def compute_line_distance(stop: Stop) -> tuple[bool, int]:
        distance = min(abs(stop.line.index - clock.line.index) for clock in (departure, last))
        return not stop.is_well_known and distance > 1, distance

    nearest = sorted(stops, key=compute_line_distance)[:MAX_STOP_COUNT]
    return sorted(nearest, key=lambda stop: stop.span.start)


def _find_end(leg: Leg, ticket: Ticket, next_departure: Clock) -> int:
    """Return where `leg` ends: after its times, its stops and a repetition of its route."""
    route = leg.route
    end = max(leg.last_clock.span.end, route.destination.span.end)
    if leg.last_clock.line is not next_departure.line:
        end = max(end, leg.last_clock.line.excerpt.end)
    below = select_within(ticket.stops, TextSpan(end, next_departure.span.start))
    known = [stop for stop in below if stop.is_well_known and stop.line is not next_departure.line]
    if (
        len(known) > 1
        and known[0].is_same_location(route.origin)
        and known[1].is_same_location(route.destination)
        and known[1].side is not Side.DEPARTURE
        and not _is_new_version(ticket, next_departure, leg)
    ):
        return known[1].span.end
    return end
