"""Chooses the two stops of a leg."""

from dataclasses import dataclass, replace
from datetime import date
from itertools import combinations

from letter_calendar.extraction.travel.clocks import Clock
from letter_calendar.extraction.travel.fields import Stop
from letter_calendar.extraction.travel.lines import Side
from letter_calendar.extraction.travel.timing import compute_flight_timing

# A route's cost is in lines between each stop and its time, plus these.
UNLABELLED_COST = 1.5
UNKNOWN_STATION_COST = 1.5
UNKNOWN_AIRPORT_COST = 12
SKIPPED_STOP_COST = 5
SKIPPED_NAME_COST = 1
# A route stands above its times more often than below them.
BELOW_COST = 8
IMPLAUSIBLE_LENGTH_COST = 5
MAX_COST = 45
# A route is certain if every other costs this much more.
MIN_MARGIN = 1.5


@dataclass(frozen=True)
class Route:
    origin: Stop
    destination: Stop
    is_certain: bool


def choose_route(
    stops: list[Stop], departure: Clock, arrival: Clock | None, day: date
) -> Route | None:
    """Return the pair of `stops` that stands nearest to the times, and on the same side of both."""
    costs = {
        pair: _compute_cost(*pair, stops, departure, arrival, day)
        for pair in combinations(stops, 2)
        if _can_form_route(*pair, arrival)
    }
    best = min(costs, key=costs.__getitem__, default=None)
    if best is None or costs[best] > MAX_COST:
        return None
    has_alternative = any(
        cost < costs[best] + MIN_MARGIN and not all(map(Stop.is_same_location, pair, best))
        for pair, cost in costs.items()
    )
    is_aligned = arrival and _get_offset(best[0], departure) == _get_offset(best[1], arrival)
    is_evident = is_aligned or all(stop.side or stop.is_well_known for stop in best)
    # Between the two times, "Leeds - Central" is more often one stop than the route.
    is_enclosed = arrival and all(
        departure.line.index < stop.line.index < arrival.line.index and not stop.airports
        for stop in best
    )
    is_evident = is_evident and not (is_enclosed and best[0].line is best[1].line)
    origin, destination = (_add_code(stop, stops) for stop in best)
    return Route(origin, destination, bool(is_evident) and not has_alternative)


def _can_form_route(origin: Stop, destination: Stop, arrival: Clock | None) -> bool:
    if origin.side is Side.ARRIVAL or destination.side is Side.DEPARTURE:
        return False
    is_evident = arrival or all(stop.side or stop.code for stop in (origin, destination))
    return bool(is_evident) and not origin.is_same_location(destination)


def _get_offset(stop: Stop, clock: Clock) -> int:
    return stop.line.index - clock.line.index


def _compute_cost(
    origin: Stop,
    destination: Stop,
    stops: list[Stop],
    departure: Clock,
    arrival: Clock | None,
    day: date,
) -> float:
    last = arrival or departure
    first, second = _get_offset(origin, departure), _get_offset(destination, last)
    has_airports = any(stop.airports for stop in stops)
    unknown_cost = UNKNOWN_AIRPORT_COST if has_airports else UNKNOWN_STATION_COST
    skipped_cost = 0 if has_airports else SKIPPED_NAME_COST
    pair = (origin, destination)
    if origin.line is destination.line and origin.line.index < departure.line.index:
        second = first
    skipped = [
        stop
        for stop in stops
        if origin.span.start < stop.span.start < max(destination.span.start, last.line.excerpt.end)
        if not any(map(stop.is_same_location, pair))
    ]
    timing = compute_flight_timing(origin, destination, departure, arrival, day)
    return (
        abs(first)
        + abs(second)
        + abs(first - second)
        + UNLABELLED_COST * sum(stop.side is None for stop in pair)
        + unknown_cost * sum(not stop.is_well_known for stop in pair)
        - unknown_cost / 2 * sum(_is_minor_airport(stop) for stop in pair)
        + sum(SKIPPED_STOP_COST if stop.is_well_known else skipped_cost for stop in skipped)
        + BELOW_COST * (origin.line.index > last.line.index)
        + IMPLAUSIBLE_LENGTH_COST * bool(timing and not timing.is_length_plausible)
    )


def _is_minor_airport(stop: Stop) -> bool:
    return not stop.is_well_known and bool(stop.code or stop.airports)


def _add_code(stop: Stop, stops: list[Stop]) -> Stop:
    """Give "London" the "LHR" of a line next to it."""
    if stop.code or not stop.airports:
        return stop
    coded = (item for item in stops if item.code and item.airports & stop.airports)
    near = next((item for item in coded if abs(item.line.index - stop.line.index) <= 2), stop)
    return replace(stop, code=near.code, airports=near.airports)
