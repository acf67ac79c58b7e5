"""Finds the fields of a ticket that name a stop, and tells origins from destinations."""

import re
from collections.abc import Iterator
from dataclasses import replace

from letter_calendar.extraction.grammar.folding import TIME_MASK, mask_spans
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.travel.clocks import LETTER, MAX_LABEL_LINE_COUNT, Clock
from letter_calendar.extraction.travel.fields import PART, Stop, read_field
from letter_calendar.extraction.travel.lines import Line, Side, find_side
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.venue_nouns import US_STATE

ARROW = r"->|=>|[→>✈➔➜➝⟶►▶]\ufe0f?"
# The dash of "Albany, NY - Union Station" is inside one stop.
STATION_DASH = r"(?<=, [a-z]{2}) - [\w ]{1,25} (?:station|street|terminal)\b"
DASH = rf"(?!{STATION_DASH}) -+ ?|(?<!, [a-z]{{2}} )- "
# Everything that ends a field. A comma or a parenthesis only adds a detail to it.
FIELD_BREAK = re.compile(
    rf"(?P<arrow>{ARROW})|(?P<dash>{DASH})|[\x00-\x03]+|[\t|:;!?&]| {{2,}}"
    rf"|(?<=[a-z]) (?!de ){US_STATE}(?= |$)"
    rf"|(?P<origin>{travel.ORIGIN_WORD.pattern})|(?P<destination>{travel.DESTINATION_WORD.pattern})"
    rf"|(?<!\w)(?:{travel.STOP_DETAIL}|at|(?<!-)(?:on|in|is|has|for|with|and)(?!-))(?!\w)"
)
# After this, the label is that of the stop before it: "York dep 09:20"
CELL_TIME = re.compile(rf" {TIME_MASK}+(?:[\t\n]|$)")
CLAUSE_WORDS = re.compile(r"\b(?:you|your|we|i|is|are|has|will|going|welcome)\b")


def find_stops(
    lines: list[Line], clocks: list[Clock], analysis: Analysis, is_flight: bool
) -> list[Stop]:
    dates = [(mention.span, TIME_MASK) for mention in analysis.dates]
    text = mask_spans(analysis.whole.folded, dates + [(item.span, TIME_MASK) for item in clocks])
    has_case = not analysis.passage.text.islower()
    stops: list[Stop] = []
    timed_indexes = {clock.line.index for clock in clocks}
    labels_above: list[str] = []
    for line in lines:
        side = _read_side_above(labels_above)
        own = _order_airports(_read_line(line, text, side, is_flight, has_case))
        stops += [stop for stop in own if stop.side or not line.is_prose]
        label = text[line.excerpt.start : line.excerpt.end]
        if own or line.index in timed_indexes or line.is_prose:
            labels_above = []
        elif LETTER.search(label):
            labels_above = [*labels_above[1 - MAX_LABEL_LINE_COUNT :], label]
    return stops


def _read_side_above(labels: list[str]) -> Side | None:
    """Read a line that has only "From:". One of several is part of a flattened header."""
    if not labels or LETTER.search(FIELD_BREAK.sub("", labels[-1])):
        return None
    bare = [label for label in labels if not LETTER.search(FIELD_BREAK.sub("", label))]
    return find_side("\n".join(bare), travel.ORIGIN_WORD, travel.DESTINATION_WORD)


def _read_line(
    line: Line, text: str, side: Side | None, is_flight: bool, has_case: bool
) -> list[Stop]:
    """A label gives the next stop its side. A link between two stops gives both theirs."""
    stops: list[Stop] = []
    link = None
    for field, field_break in _split_fields(line, text):
        found = read_field(field, text, line, is_flight, has_case)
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
            if found and not stops[-1].side and CELL_TIME.match(text, field_break.end()):
                stops[-1], side, link = replace(stops[-1], side=side), None, None
    return stops


def _order_airports(stops: list[Stop]) -> list[Stop]:
    """Of two airports on one line, the first is the origin."""
    known = [stop for stop in stops if stop.is_well_known]
    if not known or any(stop.side or stop.line.is_prose for stop in known):
        return stops
    others = [stop for stop in known if not stop.is_same_location(known[0])]
    if not others or not all(stop.is_same_location(others[0]) for stop in others):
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
    if link == "origin" or origin.side is Side.ARRIVAL or origin.is_same_location(destination):
        return False
    between = origin.line.excerpt.slice(origin.span.end, destination.span.start)
    # In "Ann, you're going to York", the first name is no origin.
    if between.search(CLAUSE_WORDS):
        return False
    return link != "dash" or bool(origin.airports) == bool(destination.airports)
