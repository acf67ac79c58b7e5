"""Looks up the cities and the time zones of a flight's airports."""

from collections import defaultdict
from functools import cache
from itertools import product

import airportsdata
from airportsdata import Airport

from letter_calendar.extraction.assembly.routes import Route, Stop


@cache
def _load_airports() -> dict[str, Airport]:
    return airportsdata.load("IATA")


@cache
def _group_airports_by_city() -> dict[str, list[Airport]]:
    airports_by_city = defaultdict(list)
    for airport in _load_airports().values():
        airports_by_city[airport["city"].lower()].append(airport)
    return dict(airports_by_city)


def find_airport(stop: Stop) -> Airport | None:
    return _load_airports().get(stop.code) if stop.code else None


def find_route_zones(route: Route) -> tuple[str, str] | None:
    """Return the zone keys of the origin and the destination, if they are unambiguous.

    Of several cities with one name, those of a domestic flight are preferred.
    """
    pairs = list(product(_list_airports(route.origin), _list_airports(route.destination)))
    domestic_pairs = [pair for pair in pairs if pair[0]["country"] == pair[1]["country"]]
    for candidates in (pairs, domestic_pairs):
        keys = {(origin["tz"], destination["tz"]) for origin, destination in candidates}
        if len(keys) == 1:
            return keys.pop()
    return None


def _list_airports(stop: Stop) -> list[Airport]:
    """Without a code, the longest run of leading words that names a city decides."""
    if airport := find_airport(stop):
        return [airport]
    words = stop.name.text.split()
    cities = (" ".join(words[:count]) for count in range(len(words), 0, -1))
    return next(filter(None, map(_group_airports_by_city().get, cities)), [])
