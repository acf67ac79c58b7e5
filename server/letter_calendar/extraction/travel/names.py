"""Writes a stop as a title's destination or as an event's location."""

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.travel.airports import list_words
from letter_calendar.extraction.travel.fields import DETAIL, THREE_LETTERS, Stop
from letter_calendar.extraction.travel.lines import Side, split_lines
from letter_calendar.extraction.travel.stops import find_stops


def format_name(stop: Stop) -> str:
    """An airport is called by its city."""
    cities = {airport.city for airport in stop.airports}
    if stop.is_well_known and len(cities) == 1 and all(cities):
        return cities.pop()
    return restore_case(stop.name.original) if stop.name else stop.key.upper()


def format_origin(stop: Stop) -> str:
    """Give an airport its city and its code: "London Heathrow (LHR)"."""
    city = format_name(stop)
    code = (stop.code or "").upper()
    words = stop.name.original.split() if stop.name else []
    name = restore_case(" ".join(word for word in words if word.upper() != code)) or city
    if code:
        is_city_named = not set(list_words(city)).isdisjoint(list_words(name))
        name = name if is_city_named else f"{city} {name}"
        return name if name == code else f"{name} ({code})"
    detail = stop.name.match_after(DETAIL) if stop.name else None
    if stop.name and detail:
        text = stop.name.slice_match(detail).original[1:-1]
        return f"{name} ({text if THREE_LETTERS.fullmatch(text.lower()) else restore_case(text)})"
    return name


def read_origin(title: Analysis, is_flight: bool) -> str | None:
    """Return the origin of a title such as "Flight from ARN to BRU"."""
    stops = find_stops(split_lines(title), [], title, is_flight)
    return next((format_origin(stop) for stop in stops if stop.side is Side.DEPARTURE), None)
