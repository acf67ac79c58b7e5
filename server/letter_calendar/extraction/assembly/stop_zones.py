"""Looks up the airports and the time zones of a journey's stops."""

import re
from collections import defaultdict
from functools import cache

import airportsdata
from airportsdata import Airport

from letter_calendar.extraction.assembly.routes import Route, Stop
from letter_calendar.extraction.grammar.zone_names import find_place_key

GENERIC_WORDS = re.compile(r"\b(?:international|airport)\b")


@cache
def _load_airports() -> dict[str, Airport]:
    return airportsdata.load("IATA")


@cache
def _group_airports_by_name() -> dict[str, list[Airport]]:
    airports_by_name = defaultdict(list)
    for airport in _load_airports().values():
        city = airport["city"].lower()
        # "London Heathrow Airport" is also called "Heathrow".
        own_name = GENERIC_WORDS.sub("", airport["name"].lower().removeprefix(city)).strip()
        for name in {city, own_name} - {""}:
            airports_by_name[name].append(airport)
    return dict(airports_by_name)


def find_airport(stop: Stop) -> Airport | None:
    return _load_airports().get(stop.code) if stop.code else None


def find_flight_zones(route: Route) -> tuple[str, str] | None:
    """Return the zone keys of the origin and the destination, if they are unambiguous.

    Of several cities with one name, the one in the zone of the other stop is meant.
    """
    origin_keys, destination_keys = map(_list_zone_keys, (route.origin, route.destination))
    if len(origin_keys) == len(destination_keys) == 1:
        return origin_keys.pop(), destination_keys.pop()
    shared_keys = origin_keys & destination_keys
    return (key := shared_keys.pop(), key) if len(shared_keys) == 1 else None


def find_surface_zones(route: Route) -> tuple[str, str] | None:
    """Return the zone keys of two well-known cities, if they are on one continent."""
    origin_key, destination_key = map(_find_city_key, (route.origin, route.destination))
    if origin_key and destination_key and origin_key.split("/")[0] == destination_key.split("/")[0]:
        return origin_key, destination_key
    return None


def _list_zone_keys(stop: Stop) -> set[str]:
    if airport := find_airport(stop):
        return {airport["tz"]}
    if key := _find_city_key(stop):
        return {key}
    groups = map(_group_airports_by_name().get, _list_city_names(stop))
    return {airport["tz"] for airport in next(filter(None, groups), [])}


def _find_city_key(stop: Stop) -> str | None:
    return next(filter(None, map(find_place_key, _list_city_names(stop))), None)


def _list_city_names(stop: Stop) -> list[str]:
    """Return "belfast city", then "belfast"."""
    words = stop.name.text.split()
    return [" ".join(words[:count]) for count in range(len(words), 0, -1)]
