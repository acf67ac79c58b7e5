"""Looks up the airports and the time zones of a journey's stops."""

import re
from collections import defaultdict
from functools import cache
from itertools import product

import airportsdata
from airportsdata import Airport

from letter_calendar.extraction.assembly.routes import Route, Stop
from letter_calendar.extraction.grammar.zone_names import find_locality_key
from letter_calendar.extraction.vocabulary.travel import TERMINALS_BY_ZONE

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
    if stop.code:
        return _load_airports().get(stop.code)
    # "DTW Detroit" gives the code and then the city.
    first_word, _, city = stop.name.text.partition(" ")
    airport = _load_airports().get(first_word.upper())
    is_city = (
        airport
        and city
        and city.split()[:1] == airport["city"].lower().replace("-", " ").split()[:1]
    )
    return airport if is_city else None


def find_flight_zones(route: Route) -> tuple[str, str] | None:
    """Return the zone keys of the origin and the destination, if they are unambiguous.

    Of several cities with one name, the one in the zone or on the continent of the other stop is
    meant.
    """
    origin_keys, destination_keys = map(_list_zone_keys, (route.origin, route.destination))
    if len(origin_keys) == len(destination_keys) == 1:
        return origin_keys.pop(), destination_keys.pop()
    pairs = list(product(origin_keys, destination_keys))
    in_one_zone = [(first, second) for first, second in pairs if first == second]
    nearest = in_one_zone or [pair for pair in pairs if _are_on_one_continent(*pair)]
    return nearest[0] if len(nearest) == 1 else None


def find_surface_zones(route: Route) -> tuple[str, str] | None:
    """Return the zone keys of two well-known cities, if they are on one continent."""
    origin_key, destination_key = map(_find_terminal_key, (route.origin, route.destination))
    if origin_key and destination_key and _are_on_one_continent(origin_key, destination_key):
        return origin_key, destination_key
    return None


def _are_on_one_continent(first_key: str, second_key: str) -> bool:
    return first_key.split("/")[0] == second_key.split("/")[0]


def _find_terminal_key(stop: Stop) -> str | None:
    keys = (key for key, names in TERMINALS_BY_ZONE.items() if stop.name.match(names))
    return next(keys, None) or _find_city_key(stop)


def _list_zone_keys(stop: Stop) -> set[str]:
    if airport := find_airport(stop):
        return {airport["tz"]}
    if key := _find_city_key(stop):
        return {key}
    groups = map(_group_airports_by_name().get, _list_city_names(stop))
    return {airport["tz"] for airport in next(filter(None, groups), [])}


def _find_city_key(stop: Stop) -> str | None:
    return next(filter(None, map(find_locality_key, _list_city_names(stop))), None)


def _list_city_names(stop: Stop) -> list[str]:
    """Return "belfast city", then "belfast"."""
    words = stop.name.text.replace("-", " ").split()
    return [stop.name.text, *(" ".join(words[:count]) for count in range(len(words), 0, -1))]
