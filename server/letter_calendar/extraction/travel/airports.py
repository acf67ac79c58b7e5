"""Looks up airports by code and by name, and tells how long a flight between two can take."""

import math
import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import airportsdata

from letter_calendar.extraction.vocabulary.airports import (
    ALIASES,
    AMBIGUOUS_NAMES,
    CITY_NAMES,
    GENERIC_NAME_WORDS,
    MAJOR_CODES,
)

EARTH_RADIUS_KM = 6371
MAX_NAME_WORD_COUNT = 4
# A scheduled flight's speed over the great circle, in km/h, and its time on the ground.
MIN_SPEED, MAX_SPEED = 620, 1080
MIN_GROUND_TIME, MAX_GROUND_TIME = timedelta(minutes=10), timedelta(minutes=80)

NAME_SEPARATOR = re.compile(r"[/,()-]")
NAME_WORD = re.compile(r"[a-z]+")


@dataclass(frozen=True)
class Airport:
    code: str
    city: str
    name: str
    region: str
    country: str
    zone_key: str
    latitude: float
    longitude: float


@cache
def load_airports() -> dict[str, Airport]:
    """Return the airports by IATA code, in lower case."""
    rows, areas = airportsdata.load("IATA"), airportsdata.load_iata_macs().values()
    # The data has the cities "Lille/Lesquin" and "Kos Island".
    cities = {code: row["city"].split("/")[0].removesuffix(" Island") for code, row in rows.items()}
    cities |= {code: area["name"] for area in areas for code in area["airports"]} | CITY_NAMES
    return {
        code.lower(): Airport(
            code,
            cities[code].strip(),
            row["name"],
            row["subd"],
            row["country"],
            row["tz"],
            row["lat"],
            row["lon"],
        )
        for code, row in rows.items()
    }


def find_major_airports(text: str) -> frozenset[Airport]:
    """Return those of the first name in `text`, narrowed by later names: "London, Gatwick"."""
    words, index = list_words(text), _index_major_airports()
    found: frozenset[Airport] = frozenset()
    start = 0
    while start < len(words):
        names = (words[start : start + count] for count in range(MAX_NAME_WORD_COUNT, 0, -1))
        name = next((item for item in names if item in index), None)
        if name:
            found = found & index[name] or found or frozenset(index[name])
        start += len(name) if name else 1
    return found


def find_city_airports(city: str) -> frozenset[Airport]:
    return frozenset(_index_cities().get(list_words(GENERIC_NAME_WORDS.sub("", city)), ()))


def select_in_region(airports: frozenset[Airport], text: str) -> frozenset[Airport]:
    """Keep those of the state that `text` names, if it names one: "Portland, OR"."""
    words = list_words(text)[1:]

    def is_named(region: str) -> bool:
        # A state's code is its first letter and a later one.
        codes = (region[:1] + letter for letter in region[1:])
        return region in " ".join(words) or any(code in words for code in codes)

    return frozenset(item for item in airports if is_named(item.region.lower())) or airports


def measure_distance(first: Airport, second: Airport) -> float:
    """Return the great-circle distance in km."""
    first_latitude, second_latitude = math.radians(first.latitude), math.radians(second.latitude)
    cosine = math.sin(first_latitude) * math.sin(second_latitude) + math.cos(
        first_latitude
    ) * math.cos(second_latitude) * math.cos(math.radians(first.longitude - second.longitude))
    return EARTH_RADIUS_KM * math.acos(max(-1, min(1, cosine)))


def is_flight_time(length: timedelta, origin: Airport, destination: Airport) -> bool:
    """Whether a nonstop flight can take `length`. A wrong stop, zone or time rarely passes."""
    distance = measure_distance(origin, destination)
    shortest = MIN_GROUND_TIME + timedelta(hours=distance / MAX_SPEED)
    return shortest <= length <= MAX_GROUND_TIME + timedelta(hours=distance / MIN_SPEED)


def list_words(name: str) -> tuple[str, ...]:
    unaccented = unicodedata.normalize("NFKD", name.lower()).encode("ascii", "ignore").decode()
    return tuple("st" if word == "saint" else word for word in NAME_WORD.findall(unaccented))


@cache
def _index_major_airports() -> dict[tuple[str, ...], set[Airport]]:
    index = defaultdict(set)
    for airport in filter(None, map(load_airports().get, MAJOR_CODES)):
        city, name = airport.city.lower(), GENERIC_NAME_WORDS.sub("", airport.name.lower())
        # "London Heathrow Airport" is also called "Heathrow".
        parts = NAME_SEPARATOR.split(f"{city},{name},{name.replace(city, ',')}")
        for part in (city, *parts):
            words = list_words(part)
            if words and " ".join(words) not in AMBIGUOUS_NAMES:
                index[words].add(airport)
    for alias, codes in ALIASES.items():
        index[list_words(alias)].update(load_airports()[code] for code in codes.split())
    return dict(index)


@cache
def _index_cities() -> dict[tuple[str, ...], set[Airport]]:
    index = defaultdict(set)
    for airport in load_airports().values():
        if words := list_words(GENERIC_NAME_WORDS.sub("", airport.city.lower())):
            index[words].add(airport)
    return dict(index)
