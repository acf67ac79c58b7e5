"""Reads where one leg of an itinerary starts and ends."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import read_name, split_parts
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.labels import LabelKind

MAX_STOP_LENGTH = 80
AIRPORT_CODE_LENGTH = 3

# The " (ALB)" of "Albany (ALB)", or the " (Swartz Bay)" of "Victoria (Swartz Bay)"
STOP_DETAIL = re.compile(r"(?:, [a-z]{2})? \((?P<detail>[a-z ]{3,30})\)")
# The " to " of "London Euston to Leeds". A dash links only stops that have details.
ROUTE_LINK = re.compile(
    rf"(?:{STOP_DETAIL.pattern})?(?:, [a-z]{{2}})?"
    r"(?: to | ?(?:→|->|>|✈\ufe0f?|➔|➜) ?|(?(detail) - |(?!)))"
)
CODE = re.compile(r"\((?!mon|tue|wed|thu|fri|sat|sun)([a-z]{3})\)")
DASH_LINK = re.compile(r" - ?")
# The capitalized words that end a text: "London Euston"
TRAILING_NAME = re.compile(r"\b(?:[A-Z][A-Za-z'’.-]{0,20} ){0,3}[A-Z][\w'’.-]{1,20}\Z")


@dataclass(frozen=True)
class Stop:
    name: Excerpt

    @property
    def detail(self) -> re.Match[str] | None:
        return self.name.match_after(STOP_DETAIL)

    @property
    def code(self) -> str | None:
        """The name or the detail that has the length of an IATA code, in upper case."""
        texts = [self.detail["detail"] if self.detail else "", self.name.text]
        return next((text.upper() for text in texts if len(text) == AIRPORT_CODE_LENGTH), None)


@dataclass(frozen=True)
class Route:
    origin: Stop
    destination: Stop


def read_labelled_route(sentences: list[Sentence]) -> Route | None:
    def read_field(kind: LabelKind) -> Stop | None:
        cells = (cell for sentence in sentences for cell in sentence.cells if cell.kind is kind)
        return next((stop for cell in cells for stop in _list_stops(cell.value)), None)

    return _create_route(read_field(LabelKind.ORIGIN), read_field(LabelKind.DESTINATION))


def read_linked_route(sentences: Iterable[Sentence]) -> Route | None:
    for sentence in sentences:
        for link in sentence.find_all(ROUTE_LINK):
            origin = _read_last_stop(sentence.slice(end=link.start()))
            name = read_name(sentence.slice(link.end()))
            if origin and name and (name.is_proper if sentence.is_prose else name.is_capitalized):
                return _create_route(origin, _read_stop(name))
    return None


def read_timed_route(
    departure: ClassifiedTime, arrival: ClassifiedTime, analysis: Analysis
) -> Route | None:
    """Read the stops that stand at the same side of both times: on their lines, or next to them."""
    first, second = departure.sentence, arrival.sentence
    if first is second:
        stops = _list_stops(first.slice(end=arrival.span.start))[-2:]
        stops += _list_stops(first.slice(arrival.span.end))
        # In "SAN, San Diego", both parts name one stop.
        coded_stops = [stop for stop in _list_stops(first) if stop.code]
        stops = coded_stops if len(coded_stops) > 1 else stops
        return Route(*stops[:2]) if len(stops) > 1 and not first.is_prose else None
    line_pairs = [
        [first, second],
        analysis.list_above(first, 1) + analysis.list_above(second, 1),
        analysis.list_below(first, 1) + analysis.list_below(second, 1),
        *(
            _skip_date_line(list_lines(first, 2)) + _skip_date_line(list_lines(second, 2))
            for list_lines in (analysis.list_above, analysis.list_below)
        ),
        _list_stacked_stops(first, second, analysis),
    ]
    for lines in line_pairs:
        stops = [stop for line in lines if not line.is_prose for stop in _list_stops(line)[:1]]
        if len(stops) > 1 and (route := _create_route(*stops)):
            return route
    return None


def _skip_date_line(lines: list[Sentence]) -> list[Sentence]:
    """Return the second of `lines`, if the first has only a date."""
    is_date_line = lines and lines[0].has_date and not lines[0].list_content_words()
    return lines[1:2] if is_date_line else []


def _list_stacked_stops(first: Sentence, second: Sentence, analysis: Analysis) -> list[Sentence]:
    """Two columns that were flattened into lines give both stops, then both times."""
    are_lone = not (first.list_content_words() or second.list_content_words())
    if second.index != first.index + 1 or not are_lone or first.has_date:
        return []
    return [line for line in reversed(analysis.list_above(first, 2)) if "\t" not in line.text]


def read_cued_route(sentences: list[Sentence]) -> Route | None:
    """Read the lines "Depart: Bristol" and "Arrive: Cork"."""

    def read_stop(cue: re.Pattern[str]) -> Stop | None:
        lines = (item for item in sentences if item.match(cue) and not item.is_prose)
        return next((stop for line in lines for stop in _list_stops(line)), None)

    return _create_route(read_stop(travel.DEPARTURE_WORD), read_stop(travel.ARRIVAL_WORD))


def read_dashed_route(sentences: list[Sentence]) -> Route | None:
    """Read "Harwich - Hook of Holland". A dash links many other names, so this is a last resort."""
    for sentence in sentences:
        link = None if sentence.is_prose or sentence.is_subject else sentence.search(DASH_LINK)
        if link:
            origin = _read_last_stop(sentence.slice(end=link.start()))
            if route := _create_route(origin, _read_stop(sentence.slice(link.end()))):
                return route
    return None


def read_coded_route(sentences: list[Sentence]) -> Route | None:
    """Take the first two stops that are written like "Albany (ALB)", or else two such codes."""
    stops = [stop for item in sentences for stop in _list_stops(item) if stop.detail and stop.code]
    if len(stops) < 2:
        codes = (item.slice(*code.span(1)) for item in sentences for code in item.find_all(CODE))
        stops = list(map(Stop, codes))
    return _create_route(*stops[:2]) if len(stops) > 1 else None


def _create_route(origin: Stop | None, destination: Stop | None) -> Route | None:
    if origin is None or destination is None or origin.name.text == destination.name.text:
        return None
    return Route(origin, destination)


def _list_stops(text: Excerpt) -> list[Stop]:
    parts = (part for part in split_parts(text) if part.get_text_before(1) != "(")
    return list(filter(None, map(_read_stop, parts)))


def _read_stop(part: Excerpt) -> Stop | None:
    label = part.match(travel.STOP_LABEL)
    name = read_name(part.slice(label.end() if label else None))
    is_name = name is not None and name.is_capitalized
    return Stop(name) if name and is_name and not travel.NON_STOP_WORDS.search(name.text) else None


def _read_last_stop(text: Excerpt) -> Stop | None:
    match = TRAILING_NAME.search(
        text.source.original, max(text.start, text.end - MAX_STOP_LENGTH), text.end
    )
    parts = list(split_parts(text.slice_match(match))) if match else []
    return _read_stop(parts[-1]) if parts else None
