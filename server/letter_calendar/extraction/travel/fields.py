"""Reads one field of a ticket as an airport, a station or a port."""

import re
from dataclasses import dataclass
from itertools import product

from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.travel import airports
from letter_calendar.extraction.travel.airports import Airport
from letter_calendar.extraction.travel.lines import Line, Side
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.airports import MAJOR_CODES, WORDS_LIKE_CODES
from letter_calendar.extraction.vocabulary.venue_nouns import US_STATE

# Airports this near each other serve one city.
MAX_CITY_DISTANCE_KM = 70
MAX_FIELD_LENGTH = 110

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
# The first word of a name that was cut short: "SAN FRA"
NAME_OPENING = re.compile(r"\b(?:san|los|las) [a-z]")
WORD_AFTER = re.compile(r" [a-z]")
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

    def is_same_location(self, other: "Stop") -> bool:
        if self.airports and other.airports:
            return any(
                airports.measure_distance(*pair) <= MAX_CITY_DISTANCE_KM
                for pair in product(self.airports, other.airports)
            )
        shorter, longer = sorted((self.key, other.key), key=len)
        return f"{longer} ".startswith(f"{shorter} ")


def read_field(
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
        # "Vacate room" only starts with a capital.
        is_phrase = (
            " " not in name.text
            and not line.is_prose
            and WORD_AFTER.match(text, name.end, field.end)
        )
        return [] if is_event or is_phrase else [Stop(name.span, line, name, None, frozenset())]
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
    rest = THREE_LETTERS.sub("", text[field.start : field.end])
    is_alone = not PART.search(rest) and not NAME_OPENING.search(field.folded)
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
