"""Finds the time zone of an address or a station."""

import re
from collections.abc import Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction.grammar.zone_names import find_locality_key
from letter_calendar.extraction.travel import airports
from letter_calendar.extraction.travel.airports import Airport, list_words
from letter_calendar.extraction.vocabulary import localities
from letter_calendar.extraction.vocabulary.airports import MAJOR_CODES

ADDRESS_PART = re.compile(r"(?:(?! - )[^,\n\t|()])+")


def find_station_zone_keys(name: str) -> set[str]:
    """Return the zones of the cities that can open `name`, the folded name of a station or port."""
    terminals = {key for key, words in localities.TERMINALS_BY_ZONE.items() if words.search(name)}
    words = list_words(name)
    # "Belfast City", then "Belfast"
    cities = (_find_city_zone_keys(" ".join(words[:count])) for count in range(len(words), 0, -1))
    return terminals or next(filter(None, cities), set())


def choose_address_zone(address: str, local: datetime) -> ZoneInfo | None:
    """Return the zone of the folded `address`, or None if it may differ from that of `local`."""
    assert isinstance(local.tzinfo, ZoneInfo)
    parts = [" ".join(list_words(part)) for part in ADDRESS_PART.findall(address)]
    country = _find_country(address, parts)
    if country:
        keys = {item.zone_key for item in _select_airports(country, address, parts)}
    else:
        keys = {key for city in _list_cities(parts) for key in _find_city_zone_keys(city)}
        # A telephone number can be that of an agency, so it only casts doubt.
        keys = keys or {
            localities.ZONES_BY_CALLING_CODE[code]
            for code in localities.CALLING_CODE.findall(address)
        }
    is_uniform = _share_offset(local, keys)
    if not keys or (has_offset_of(local, keys) and (is_uniform or not country)):
        return local.tzinfo
    # Without a country, "Boston" and "Perth" can be small towns in the account's zone.
    is_certain = country or "airport" in address
    return ZoneInfo(min(keys)) if is_certain and is_uniform else None


def has_offset_of(local: datetime, zone_keys: Iterable[str]) -> bool:
    return any(
        local.astimezone(ZoneInfo(key)).utcoffset() == local.utcoffset() for key in zone_keys
    )


def _share_offset(local: datetime, zone_keys: set[str]) -> bool:
    return len({local.astimezone(ZoneInfo(key)).utcoffset() for key in zone_keys}) == 1


def _find_city_zone_keys(city: str) -> set[str]:
    keys = {
        item.zone_key
        for item in airports.find_city_airports(city)
        # The search ignores words such as "new", but York is not New York.
        if item.code.lower() in MAJOR_CODES and list_words(item.city)[:1] == list_words(city)[:1]
    }
    return keys | set(filter(None, [find_locality_key(city)]))


def _list_cities(parts: list[str]) -> list[str]:
    """A city also stands in a name: "Hilton Paris Opera". In "Madrid Road", it is a street's."""
    names = [localities.STREET_NAME.sub("", part).split() for part in parts]
    return [
        " ".join(words[index : index + count])
        for words in names
        for index in range(len(words))
        for count in (1, 2, 3)
        if len(words[index]) > 2 and words[index] not in localities.WORDS_LIKE_CITIES
    ]


def _find_country(address: str, parts: list[str]) -> str | None:
    """Return an ISO 3166 code."""
    by_code = (code for code, pattern in localities.POSTAL_CODES.items() if pattern.search(address))
    names = [localities.CONTACT_LABEL.sub("", part) for part in reversed(parts)]
    by_name = filter(None, map(localities.COUNTRY_CODES.get, names))
    return next(by_name, None) or next(by_code, None)


def _select_airports(country: str, address: str, parts: list[str]) -> frozenset[Airport]:
    """Return the airports of the address's city, or else those of its state or its country."""
    national = frozenset(
        item for item in airports.load_airports().values() if item.country == country
    )
    state = localities.POSTAL_CODES["US"].search(address)
    regional = airports.select_in_region(national, f"in {state[1]}") if state else national
    cities = {item for city in _list_cities(parts) for item in airports.find_city_airports(city)}
    return regional & cities or regional
