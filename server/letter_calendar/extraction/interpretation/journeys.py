"""Reads an itinerary's leg as "Flight to Tampa", from its departure to its arrival."""

import re
from dataclasses import dataclass, replace

from letter_calendar.extraction.interpretation.analysis import Analysis, TimeRole
from letter_calendar.extraction.interpretation.draft import Draft
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.locations import Location
from letter_calendar.extraction.interpretation.phrases import (
    is_capitalized,
    read_name,
    restore_case,
    split_parts,
)
from letter_calendar.extraction.interpretation.titles import LABELLED_SCORE, Title
from letter_calendar.extraction.interpretation.vocabulary.labels import LabelKind
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.types import TextSpan

FLIGHT = "Flight"
MODE_WORDS = {
    FLIGHT: compile_terms(r"flights?, airlines?, airways, boarding pass"),
    "Train": compile_terms(
        r"your trains?, rail, trainline, amtrak, eurostar, coach \w\W* seat, railways?, railcard, train (?:tickets?|to|\d+)"
    ),
    "Ferry": compile_terms(r"ferry, ferries, sailing, crossing"),
    "Coach": compile_terms(r"(?:coach|bus) (?:tickets?|booking|journey)"),
}
# The stops of one leg are within this many sentences of its date.
LEG_RADIUS = 8

# The " to " of "London Euston to Manchester Piccadilly"
ROUTE_LINK = re.compile(r"(?: \([a-z]{3}\))?(?: to | ?(?:→|->|>|✈\ufe0f?|➔|➜) ?)")
# Albany (ALB)
AIRPORT_CODE = re.compile(r" \([a-z]{3}\)")
# The " (Swartz Bay)" of "Victoria (Swartz Bay)"
STOP_DETAIL = re.compile(r" \([a-z ]{3,30}\)")
DEPARTURE_WORD = re.compile(r"\b(?:depart(?:s|ing|ure)?|leaves?|dep)\b")
ARRIVAL_WORD = re.compile(r"\b(?:arriv(?:es?|ing|al)|arr)\b")
# The capitalized words that end a text: the origin before a route link.
TRAILING_NAME = re.compile(r"\b(?:[A-Z][A-Za-z'’.-]{0,20} ){0,3}[A-Z][\w'’.-]{1,20}\Z")


@dataclass(frozen=True)
class Route:
    origin: TextSpan
    destination: TextSpan


def find_travel_mode(analysis: Analysis) -> str | None:
    text = f"{(analysis.passage.sender or '').lower()} {analysis.masked}"
    return next((mode for mode, pattern in MODE_WORDS.items() if pattern.search(text)), None)


def apply_journey(draft: Draft, mode: str, analysis: Analysis) -> Draft:
    scope = draft.scope
    nearby = [item for item in scope.nearby if scope.measure_distance(item) <= LEG_RADIUS]
    sentences = sorted([scope.anchor.sentence, *nearby], key=lambda item: item.index)
    route = (
        _read_labelled_route(sentences, analysis)
        or _read_linked_route([scope.anchor.sentence, *scope.nearby], analysis)
        or _read_stop_route(sentences, analysis)
    )
    if route is None:
        return replace(
            draft, is_flight=mode == FLIGHT and FLIGHT.lower() in draft.title.text.lower()
        )
    if detail := STOP_DETAIL.match(analysis.masked, route.origin.end):
        route = replace(route, origin=TextSpan(route.origin.start, detail.end()))
    origin, destination = (
        restore_case(analysis.get_original(span)) for span in (route.origin, route.destination)
    )
    schedule = draft.schedule
    times = [item for sentence in sentences for item in analysis.list_times(sentence.span)]
    start = schedule.start
    if start and not schedule.end and not start.mention.duration:
        later = (item for item in times if item.mention.span.start > start.mention.span.start)
        arrival = next((item for item in later if item.role is not TimeRole.UNRELATED), None)
        rivals = [item for item in schedule.rivals if item != arrival]
        schedule = replace(schedule, end=arrival, rivals=rivals, alternatives=[])
    return replace(
        draft,
        title=Title(
            f"{mode} to {destination}", route.destination, LABELLED_SCORE, has_event_noun=True
        ),
        location=Location(origin, route.origin, LABELLED_SCORE),
        schedule=schedule,
        is_flight=mode == FLIGHT,
    )


def _read_labelled_route(sentences: list[Sentence], analysis: Analysis) -> Route | None:
    cells = [cell for sentence in sentences for cell in sentence.cells]
    origin, destination = (
        next(
            (
                part
                for cell in cells
                if cell.kind is kind
                for part in split_parts(cell.span, analysis)
            ),
            None,
        )
        for kind in (LabelKind.ORIGIN, LabelKind.DESTINATION)
    )
    return Route(origin, destination) if origin and destination else None


def _read_linked_route(sentences: list[Sentence], analysis: Analysis) -> Route | None:
    for sentence in sentences:
        span = sentence.span
        for link in ROUTE_LINK.finditer(analysis.masked, span.start, span.end):
            origin = _read_name_before(link.start(), sentence, analysis)
            destination = read_name(link.end(), span.end, analysis)
            if origin and destination and is_capitalized(destination, analysis):
                return Route(origin, destination)
    return None


def _read_name_before(end: int, sentence: Sentence, analysis: Analysis) -> TextSpan | None:
    match = TRAILING_NAME.search(analysis.passage.text, max(sentence.span.start, end - 80), end)
    parts = list(split_parts(TextSpan(*match.span()), analysis)) if match else []
    name = read_name(parts[-1].start, end, analysis) if parts else None
    is_mode = name and re.search(
        r"flight|train|trip|welcome|ticket|journey|add|go\b|back", analysis.get_masked(name)
    )
    return None if is_mode else name


def _read_stop_route(sentences: list[Sentence], analysis: Analysis) -> Route | None:
    """Read stops that have a line each: "Departs 09:06 Leeds", or "Albany (ALB) 7:05 AM"."""
    origin, destination = (
        _find_stop(word, sentences, analysis) for word in (DEPARTURE_WORD, ARRIVAL_WORD)
    )
    if origin and destination:
        return Route(origin, destination)
    airports = [
        name
        for sentence in sentences
        for code in AIRPORT_CODE.finditer(analysis.masked, sentence.span.start, sentence.span.end)
        if (name := _read_name_before(code.start(), sentence, analysis))
    ]
    return Route(*airports[:2]) if len(airports) > 1 else None


def _find_stop(
    word: re.Pattern[str], sentences: list[Sentence], analysis: Analysis
) -> TextSpan | None:
    for sentence in sentences:
        match = word.search(analysis.masked, sentence.span.start, sentence.span.end)
        spans = [cell.span for cell in sentence.cells if word.match(cell.label)]
        spans += [TextSpan(match.end(), sentence.span.end)] if match else []
        for part in (part for span in spans for part in split_parts(span, analysis)):
            lead = re.compile(r"(?:from|at|in|into) ").match(analysis.masked, part.start)
            name = read_name(lead.end() if lead else part.start, part.end, analysis)
            if (
                name
                and is_capitalized(name, analysis)
                and not ARRIVAL_WORD.match(analysis.get_masked(name))
            ):
                return name
    return None
