"""Chooses the two stops of a leg, and the zones of their clocks."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import combinations, product
from zoneinfo import ZoneInfo

from letter_calendar.extraction.grammar.zone_names import find_locality_key
from letter_calendar.extraction.travel.airports import is_flight_time, measure_distance
from letter_calendar.extraction.travel.clocks import Clock
from letter_calendar.extraction.travel.lines import Side
from letter_calendar.extraction.travel.stops import Stop
from letter_calendar.extraction.vocabulary.travel import TERMINALS_BY_ZONE

ONE_DAY = timedelta(days=1)
# A longer leg by land or sea is more often two departures that were taken for one leg.
MAX_SURFACE_LENGTH = timedelta(hours=17)

# A route's cost is in lines between each stop and its time, plus these.
UNLABELLED_COST = 1.5
UNKNOWN_STATION_COST = 1.5
UNKNOWN_AIRPORT_COST = 12
SKIPPED_STOP_COST = 5
# A route stands above its times more often than below them.
BELOW_COST = 8
IMPLAUSIBLE_LENGTH_COST = 5
MAX_COST = 45
# A route is certain if every other costs this much more.
MIN_MARGIN = 1.5


@dataclass(frozen=True)
class Timing:
    start: datetime
    end: datetime | None
    is_zone_certain: bool
    is_length_plausible: bool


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
    has_rival = any(
        cost < costs[best] + MIN_MARGIN and not all(map(Stop.is_same_place, pair, best))
        for pair, cost in costs.items()
    )
    is_aligned = arrival and _get_offset(best[0], departure) == _get_offset(best[1], arrival)
    is_evident = is_aligned or all(stop.side or stop.is_well_known for stop in best)
    origin, destination = (_select_fullest(stop, stops) for stop in best)
    return Route(origin, destination, bool(is_evident) and not has_rival)


def _can_form_route(origin: Stop, destination: Stop, arrival: Clock | None) -> bool:
    if origin.side is Side.ARRIVAL or destination.side is Side.DEPARTURE:
        return False
    is_evident = arrival or all(stop.side or stop.code for stop in (origin, destination))
    return bool(is_evident) and not origin.is_same_place(destination)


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
    pair = (origin, destination)
    if origin.line is destination.line and origin.line.index < departure.line.index:
        second = first
    skipped = [
        stop
        for stop in stops
        if origin.span.start < stop.span.start < max(destination.span.start, last.line.excerpt.end)
        if stop.is_well_known and not any(map(stop.is_same_place, pair))
    ]
    timing = _time_flight(origin, destination, departure, arrival, day)
    return (
        abs(first)
        + abs(second)
        + abs(first - second)
        + UNLABELLED_COST * sum(stop.side is None for stop in pair)
        + unknown_cost * sum(not stop.is_well_known for stop in pair)
        - unknown_cost / 2 * sum(_is_minor_airport(stop) for stop in pair)
        + SKIPPED_STOP_COST * len(skipped)
        + BELOW_COST * (origin.line.index > last.line.index)
        + IMPLAUSIBLE_LENGTH_COST * bool(timing and not timing.is_length_plausible)
    )


def _is_minor_airport(stop: Stop) -> bool:
    return not stop.is_well_known and bool(stop.code or stop.airports)


def _select_fullest(stop: Stop, stops: list[Stop]) -> Stop:
    """Prefer the "LHR" of the next line to "London"."""
    if stop.code or not stop.airports:
        return stop
    coded = (item for item in stops if item.code and item.airports & stop.airports)
    return next((item for item in coded if abs(item.line.index - stop.line.index) <= 2), stop)


def time_leg(
    route: Route, departure: Clock, arrival: Clock | None, day: date, account_zone: ZoneInfo
) -> Timing:
    """Give each time the zone of its stop, or else the one that it states or the account's."""
    if timing := _time_flight(route.origin, route.destination, departure, arrival, day):
        return timing
    keys = [_find_zone_key(route.origin), _find_zone_key(route.destination)]
    zones = [ZoneInfo(key) for key in keys if key]
    if len(zones) == 2 and len({zone.key.split("/")[0] for zone in zones}) == 1:
        start, end = _combine(departure, arrival, day, *zones)
        return Timing(start, end, True, end is None or end - start <= MAX_SURFACE_LENGTH)
    start, end = _combine(departure, arrival, day, account_zone, account_zone)
    is_at_home = not zones or any(start.astimezone(zone).hour == start.hour for zone in zones)
    return Timing(start, end, is_at_home, end is None or end - start <= MAX_SURFACE_LENGTH)


def _time_flight(
    origin: Stop, destination: Stop, departure: Clock, arrival: Clock | None, day: date
) -> Timing | None:
    """Of cities with one name, those are meant that are as far apart as the flight is long."""
    pairs = sorted(
        product(origin.airports, destination.airports), key=lambda pair: measure_distance(*pair)
    )
    readings = [
        (pair, _combine(departure, arrival, day, *(ZoneInfo(item.zone_key) for item in pair)))
        for pair in pairs
    ]
    plausible = [
        (start, end)
        for pair, (start, end) in readings
        if end is None or is_flight_time(end.astimezone(UTC) - start.astimezone(UTC), *pair)
    ]
    moments = plausible or [moment for _, moment in readings]
    if not moments:
        return None
    is_known = arrival is not None or origin.is_well_known
    return Timing(*moments[0], is_known and len(set(moments)) == 1, bool(plausible))


def _combine(
    departure: Clock, arrival: Clock | None, day: date, origin: ZoneInfo, destination: ZoneInfo
) -> tuple[datetime, datetime | None]:
    """The arrival is the first moment after the departure that has its clock time."""
    start = _localize(departure, day, origin)
    if arrival is None:
        return start, None
    ends = (_localize(arrival, day + ONE_DAY * count, destination) for count in range(-1, 3))
    return start, next(end for end in ends if end > start)


def _localize(clock: Clock, day: date, stop_zone: ZoneInfo) -> datetime:
    """A stated zone counts, unless it is the stop's own: "MST" in Phoenix."""
    local = datetime.combine(day, clock.value, stop_zone)
    if clock.zone is None or clock.zone.name == (local.tzname() or "").lower():
        return local
    return local.replace(tzinfo=clock.zone.get_zone(stop_zone))


def _find_zone_key(stop: Stop) -> str | None:
    if stop.airports:
        keys = {airport.zone_key for airport in stop.airports}
        return keys.pop() if len(keys) == 1 and stop.is_well_known else None
    words = stop.key.replace("-", " ").split()
    # "Belfast City", then "Belfast"
    names = (" ".join(words[:count]) for count in range(len(words), 0, -1))
    terminals = (key for key, pattern in TERMINALS_BY_ZONE.items() if pattern.match(stop.key))
    return next(terminals, None) or next(filter(None, map(find_locality_key, names)), None)
