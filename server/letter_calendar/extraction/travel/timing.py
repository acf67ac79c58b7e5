"""Gives the times of a leg the zones of their stops."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta
from itertools import product
from zoneinfo import ZoneInfo

from letter_calendar.extraction.travel.airports import is_flight_time, measure_distance
from letter_calendar.extraction.travel.clocks import Clock
from letter_calendar.extraction.travel.fields import Stop
from letter_calendar.extraction.travel.localities import find_station_zone_keys, has_offset_of

ONE_DAY = timedelta(days=1)
# A longer leg by land or sea is more often two departures that were taken for one leg.
MAX_SURFACE_LENGTH = timedelta(hours=17)


@dataclass(frozen=True)
class Timing:
    start: datetime
    end: datetime | None
    is_zone_certain: bool
    is_length_plausible: bool


def compute_timing(
    origin: Stop,
    destination: Stop,
    departure: Clock,
    arrival: Clock | None,
    day: date,
    account_zone: ZoneInfo,
) -> Timing:
    """Give each time the zone of its stop, or else the one that it states or the account's."""
    if timing := compute_flight_timing(origin, destination, departure, arrival, day):
        return (
            timing
            if timing.is_zone_certain
            else _prefer_account_zone(origin, destination, timing, account_zone)
        )
    local = datetime.combine(day, departure.value, account_zone)
    keys = [key for stop in (origin, destination) if (key := _find_zone_key(stop, local))]
    is_known = len(keys) == 2 and len({key.split("/")[0] for key in keys}) == 1
    zones = map(ZoneInfo, keys) if is_known else (account_zone, account_zone)
    start, end = _compute_interval(departure, arrival, day, *zones)
    is_certain = is_known or not keys or has_offset_of(local, keys)
    return Timing(start, end, is_certain, end is None or end - start <= MAX_SURFACE_LENGTH)


def _prefer_account_zone(
    origin: Stop, destination: Stop, timing: Timing, account_zone: ZoneInfo
) -> Timing:
    """The nearest of several cities with one name is certain if it is in the account's zone."""
    ends = ((origin, timing.start), (destination, timing.end))
    is_certain = origin.is_well_known and all(
        moment is None
        or len({airport.zone_key for airport in stop.airports}) == 1
        or moment.utcoffset() == moment.astimezone(account_zone).utcoffset()
        for stop, moment in ends
    )
    return replace(timing, is_zone_certain=is_certain)


def compute_flight_timing(
    origin: Stop, destination: Stop, departure: Clock, arrival: Clock | None, day: date
) -> Timing | None:
    """Of cities with one name, those are meant that are as far apart as the flight is long."""
    pairs = sorted(
        product(origin.airports, destination.airports), key=lambda pair: measure_distance(*pair)
    )
    readings = [
        (
            pair,
            _compute_interval(departure, arrival, day, *(ZoneInfo(item.zone_key) for item in pair)),
        )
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


def _compute_interval(
    departure: Clock, arrival: Clock | None, day: date, origin: ZoneInfo, destination: ZoneInfo
) -> tuple[datetime, datetime | None]:
    """The arrival is the first moment after the departure that has its clock time."""
    start = _localize_clock(departure, day, origin)
    if arrival is None:
        return start, None
    ends = (_localize_clock(arrival, day + ONE_DAY * count, destination) for count in range(-1, 3))
    return start, next(end for end in ends if end > start)


def _localize_clock(clock: Clock, day: date, stop_zone: ZoneInfo) -> datetime:
    """A stated zone counts, unless it is the stop's own: "MST" in Phoenix."""
    local = datetime.combine(day, clock.value, stop_zone)
    if clock.zone is None or clock.zone.name == (local.tzname() or "").lower():
        return local
    return local.replace(tzinfo=clock.zone.get_zone(stop_zone))


def _find_zone_key(stop: Stop, local: datetime) -> str | None:
    """Of cities with one name, the one in the zone of `local` is meant."""
    if stop.airports:
        keys = {airport.zone_key for airport in stop.airports}
        return keys.pop() if len(keys) == 1 and stop.is_well_known else None
    candidates = sorted(find_station_zone_keys(stop.key))
    return min(candidates, key=lambda key: not has_offset_of(local, [key]), default=None)
