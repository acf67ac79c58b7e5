"""Finds the fields of a ticket that can name an airport, a station or a port."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import product

from letter_calendar.extraction.grammar.folding import TIME_MASK, mask_spans
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.travel import airports
from letter_calendar.extraction.travel.airports import Airport
from letter_calendar.extraction.travel.clocks import Clock
from letter_calendar.extraction.travel.lines import Line, Side, find_side
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.airports import MAJOR_CODES, WORDS_LIKE_CODES
from letter_calendar.extraction.vocabulary.venue_nouns import US_STATE

# Airports this near each other serve one city.
MAX_CITY_DISTANCE_KM = 70
MAX_FIELD_LENGTH = 110

ARROW = r"->|=>|[→>✈➔➜➝⟶►▶]\ufe0f?"
# Everything that ends a field. A comma or a parenthesis only adds a detail to it.
FIELD_BREAK = re.compile(
    rf"(?P<arrow>{ARROW})|(?P<dash> -+ ?|- )|[\x00-\x03]+|[\t|:;!?&]| {{2,}}"
    rf"|(?<=[a-z]) (?!de ){US_STATE}(?= |$)"
    rf"|(?P<origin>{travel.ORIGIN_WORD.pattern})|(?P<destination>{travel.DESTINATION_WORD.pattern})"
    rf"|(?<!\w)(?:{travel.STOP_DETAIL}|at|(?<!-)(?:on|in|is|has|for|with|and)(?!-))(?!\w)"
)
# The capitalized words that open a field: "Hook of Holland", "St. Pancras", "30th Street"
NAME = re.compile(
    r"(?:\d\d?th |[^\W\d_a-z])[\w'’.-]{0,25}"
    r"(?:[ /](?:(?:of|de|du|del|la|upon|am|van) ){0,2}(?:\d\d?th|[^\W\d_a-z][\w'’./-]{0,25})){0,5}"
)
CASELESS_NAME = re.compile(NAME.pattern.replace("_a-z", "_"))
PART = re.compile(r"[^\W_][^,()\[\]]*")
THREE_LETTERS = re.compile(r"(?<![\w'])[a-z]{3}(?![\w'])")
STATE = re.compile(rf" {{1,12}}{US_STATE}\b")
# "LHRJFK"
CODE_PAIR = re.compile(r"\b([a-z]{3})([a-z]{3})\b")
LINK_AFTER = re.compile(r"(?:, [a-z]{2})?(?: \([^()]{1,30}\))? (?:to|-|\W) ")
DETAIL = re.compile(r" ?\([^\W\d][\w .'-]{2,30}\)")


@dataclass(frozen=True)
class Stop:
    span: TextSpan
    line: Line
    name: Excerpt | None
    """None if the field has only a code."""
    code: str | None
    airports: frozenset[Airport]
    """Those that the field can mean. Empty for a station or a port."""
    is_well_known: bool = False
    side: Side | None = None

    @property
    def key(self) -> str:
        return self.name.text if self.name else self.code or ""

    def is_same_place(self, other: "Stop") -> bool:
        if self.airports and other.airports:
            return any(
                airports.measure_distance(*pair) <= MAX_CITY_DISTANCE_KM
                for pair in product(self.airports, other.airports)
            )
        shorter, longer = sorted((self.key, other.key), key=len)
        return f"{longer} ".startswith(f"{shorter} ")


def find_stops(
    lines: list[Line], clocks: list[Clock], analysis: Analysis, is_flight: bool
) -> list[Stop]:
    dates = [(mention.span, TIME_MASK) for mention in analysis.dates]
    text = mask_spans(analysis.whole.folded, dates + [(item.span, TIME_MASK) for item in clocks])
    has_case = not analysis.passage.text.islower()
    stops: list[Stop] = []
    side_above = None
    for line in lines:
        own = _order_airports(_read_line(line, text, side_above, is_flight, has_case))
        stops += [stop for stop in own if stop.side or not line.is_prose]
        label = text[line.excerpt.start : line.excerpt.end]
        if own or line.is_prose or re.search("[a-z]", FIELD_BREAK.sub("", label)):
            side_above = None
        elif re.search("[a-z]", label):
            side_above = find_side(label, travel.ORIGIN_WORD, travel.DESTINATION_WORD)
    return stops


def _read_line(
    line: Line, text: str, side: Side | None, is_flight: bool, has_case: bool
) -> list[Stop]:
    """A label gives the next stop its side. A link between two stops gives both theirs."""
    stops: list[Stop] = []
    link = None
    for field, field_break in _split_fields(line, text):
        found = _read_field(field, text, line, is_flight, has_case)
        if found and stops and link and _is_route(stops[-1], found[0], link):
            stops[-1], side = replace(stops[-1], side=Side.DEPARTURE), Side.ARRIVAL
        if len(found) == 1:
            heading = line.get_heading(field.start)
            column_side = find_side(heading, travel.ORIGIN_WORD, travel.DESTINATION_WORD)
            found = [replace(found[0], side=side or column_side)]
        stops += found
        if PART.search(text, field.start, field.end):
            side, link = None, None
        if field_break and field_break.lastgroup:
            link = field_break.lastgroup if found or link is None else link
            sides = {"origin": Side.DEPARTURE, "destination": Side.ARRIVAL}
            side = sides.get(field_break.lastgroup, side)
    return stops


def _order_airports(stops: list[Stop]) -> list[Stop]:
    """Of two airports on one line, the first is the origin."""
    known = [stop for stop in stops if stop.is_well_known]
    if not known or any(stop.side or stop.line.is_prose for stop in known):
        return stops
    others = [stop for stop in known if not stop.is_same_place(known[0])]
    if not others or not all(stop.is_same_place(others[0]) for stop in others):
        return stops
    sides = {stop: Side.ARRIVAL if stop in others else Side.DEPARTURE for stop in known}
    return [replace(stop, side=sides.get(stop, stop.side)) for stop in stops]


def _split_fields(line: Line, text: str) -> Iterator[tuple[Excerpt, re.Match[str] | None]]:
    start = line.excerpt.start
    for field_break in FIELD_BREAK.finditer(text, start, line.excerpt.end):
        yield line.excerpt.slice(start, field_break.start()), field_break
        start = field_break.end()
    yield line.excerpt.slice(start), None


def _is_route(origin: Stop, destination: Stop, link: str) -> bool:
    """A dash also links a city with its airport or its country, and a stop with a remark."""
    if link == "origin" or origin.side is Side.ARRIVAL or origin.is_same_place(destination):
        return False
    if origin.line.is_prose and origin.name and not origin.name.match_after(LINK_AFTER):
        return False
    return link != "dash" or bool(origin.airports) == bool(destination.airports)


def _read_field(
    field: Excerpt, text: str, line: Line, is_flight: bool, has_case: bool
) -> list[Stop]:
    if field.end - field.start > MAX_FIELD_LENGTH:
        return []
    parts = [field.slice_match(match) for match in PART.finditer(text, field.start, field.end)]
    codes = _find_codes(field, text, has_case) if is_flight else []
    if len({code.folded for code in codes}) > 1:
        return [_create_coded_stop(code, code, None, line) for code in codes]
    name = _read_name(parts, codes, has_case, line.is_prose)
    if codes:
        return [_create_coded_stop(codes[0], field, name, line)]
    if name is None:
        return []
    if not is_flight:
        is_event = find_event_nouns(name) and not name.search(travel.STATION_NOUN)
        return [] if is_event else [Stop(name.span, line, name, None, frozenset())]
    detail = field.slice(name.start).match(re.compile(re.escape(name.text) + DETAIL.pattern))
    described = (field.slice_match(detail) if detail else name) if line.is_prose else field
    major = airports.find_major_airports(described.folded)
    candidates = airports.select_in_region(
        major or airports.find_city_airports(name.folded),
        described.folded + (state.group() if (state := STATE.match(text, field.end)) else ""),
    )
    return [Stop(name.span, line, name, None, candidates, is_well_known=bool(major))]


def _create_coded_stop(code: Excerpt, field: Excerpt, name: Excerpt | None, line: Line) -> Stop:
    airport = airports.load_airports().get(code.folded)
    candidates = frozenset([airport]) if airport else airports.find_major_airports(field.folded)
    # Without parentheses or a name, "KLM" is more often an airline than the airfield of that code.
    is_evident = code.folded in MAJOR_CODES or code.get_text_before(1) == "(" or name is not None
    return Stop(code.span, line, name, code.folded, candidates, bool(candidates) and is_evident)


def _find_codes(field: Excerpt, text: str, has_case: bool) -> list[Excerpt]:
    """The "SAN" of "SAN JOSE" is no code, and neither is the "GEO" of "HOUSTON GEO BUSH"."""
    words = [
        field.slice_match(item) for item in THREE_LETTERS.finditer(text, field.start, field.end)
    ]
    words = [word for word in words if word.original.isupper() or not has_case]
    pair = CODE_PAIR.search(text, field.start, field.end)
    if (
        pair
        and MAJOR_CODES.issuperset(pair.groups())
        and WORDS_LIKE_CODES.isdisjoint(pair.groups())
    ):
        halves = [field.slice(*pair.span(index)) for index in (1, 2)]
        if field.slice_match(pair).original.isupper() and not airports.find_city_airports(pair[0]):
            return halves
    enclosed = [
        word
        for word in words
        if text[word.start - 1 : word.end + 1] == f"({word.folded})"
        if word.folded in MAJOR_CODES or word.folded not in WORDS_LIKE_CODES
    ]
    if enclosed or not words:
        return enclosed
    named_codes = {item.code.lower() for item in airports.find_major_airports(field.folded)}
    is_alone = not PART.search(THREE_LETTERS.sub("", text[field.start : field.end]))
    is_in_capitals = field.original.isupper() or not has_case
    return [
        word
        for word in words
        if word.folded in named_codes
        or (
            word.folded in (airports.load_airports() if is_alone else MAJOR_CODES)
            and word.folded not in WORDS_LIKE_CODES
            and (is_alone or not is_in_capitals)
        )
    ]


def _read_name(
    parts: list[Excerpt], codes: list[Excerpt], has_case: bool, is_prose: bool
) -> Excerpt | None:
    """Return the name that opens the first part, leaving out a code."""
    pattern = NAME if has_case else CASELESS_NAME
    part = next((item for item in parts if not codes or item.trim() != codes[0]), None)
    match = pattern.match(part.source.original, part.start, part.end) if part else None
    if (
        part is None
        or match is None
        or travel.NON_STOP_WORDS.search(match.group().lower() if is_prose else part.folded)
    ):
        return None
    name = part.slice(end=match.start() + len(match.group().rstrip(".-/")))
    return name if len(name.folded) > 2 else None
