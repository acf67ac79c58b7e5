"""Reads an itinerary's leg as "Flight to Tampa", from its departure to its arrival."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import read_name, restore_case, split_parts
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import create_location
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.titles.candidates import LABELLED_SCORE, Title
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.labels import LabelKind

# The stops of one leg are within this many sentences of its date.
LEG_RADIUS = 8
MAX_STOP_LENGTH = 80
AIRPORT_CODE_LENGTH = 3

# The " to " of "London Euston to Manchester Piccadilly"
ROUTE_LINK = re.compile(r"(?: \([a-z]{3}\))?(?: to | ?(?:→|->|>|✈\ufe0f?|➔|➜) ?)")
# The " (ALB)" of "Albany (ALB)"
AIRPORT_CODE = re.compile(r" \([a-z]{3}\)")
# The " (Swartz Bay)" of "Victoria (Swartz Bay)"
STOP_DETAIL = re.compile(r" \([a-z ]{3,30}\)")
STOP_LEAD = re.compile(r"(?:(?:from|at|in|into) )?")
# The capitalized words that end a text: "London Euston"
TRAILING_NAME = re.compile(r"\b(?:[A-Z][A-Za-z'’.-]{0,20} ){0,3}[A-Z][\w'’.-]{1,20}\Z")


@dataclass(frozen=True)
class Route:
    origin: Excerpt
    destination: Excerpt


def find_travel_mode(analysis: Analysis) -> str | None:
    text = f"{(analysis.passage.sender or '').lower()} {analysis.whole.text}"
    return next((mode for mode, pattern in travel.MODE_WORDS.items() if pattern.search(text)), None)


def apply_journey(draft: Draft, mode: str, times: list[ClassifiedTime]) -> Draft:
    """Return `draft` as a journey if its sentences give a route."""
    scope, title = draft.scope, draft.title
    # A letter about a concert can mention the flight or the ferry that goes to it.
    if (
        title.is_confident
        and title.is_from_prose
        and not travel.JOURNEY_NOUN.search(title.text.lower())
    ):
        return draft
    leg = sorted(scope.list_close(LEG_RADIUS), key=lambda item: item.index)
    route = (
        _read_labelled_route(leg)
        or _read_linked_route([scope.anchor.sentence, *scope.nearby])
        or _read_stops(leg)
    )
    is_flight = mode == travel.FLIGHT
    if route is None:
        return replace(draft, is_flight=is_flight and title.text.lower().startswith("flight"))
    detail = route.origin.match_after(STOP_DETAIL)
    origin = route.origin.slice(end=detail.end() if detail else None)
    text = f"{mode} to {_format_stop(route.destination)}"
    leg_times = [item for sentence in leg for item in select_within(times, sentence)]
    return replace(
        draft,
        title=Title(text, route.destination, LABELLED_SCORE, has_event_noun=True),
        location=replace(create_location(origin, LABELLED_SCORE), text=_format_stop(origin)),
        schedule=_add_arrival(draft.schedule, leg_times),
        is_flight=is_flight,
    )


def _format_stop(stop: Excerpt) -> str:
    name = stop.original
    return name if len(name) == AIRPORT_CODE_LENGTH else restore_case(name)


def _add_arrival(schedule: Schedule, leg_times: list[ClassifiedTime]) -> Schedule:
    """The time that follows the departure is the arrival."""
    start = schedule.start
    if start is None or start.mention.duration or schedule.end:
        return schedule
    later = (item for item in leg_times if item.span.start > start.span.start)
    arrival = next(filter(_may_be_arrival, later), None)
    rivals = tuple(item for item in schedule.rivals if item is not arrival)
    return replace(schedule, end=arrival, rivals=rivals, alternatives=())


def _may_be_arrival(item: ClassifiedTime) -> bool:
    is_stop_line = not item.sentence.is_prose and not item.sentence.text.endswith(".")
    is_cued = item.cue.startswith(("arriv", "land"))
    return is_cued or (is_stop_line and item.role is TimeRole.PLAIN and not item.mention.duration)


def _read_labelled_route(leg: list[Sentence]) -> Route | None:
    def read_stop(kind: LabelKind) -> Excerpt | None:
        values = (cell.value for sentence in leg for cell in sentence.cells if cell.kind is kind)
        return next((part for value in values for part in split_parts(value)), None)

    origin, destination = read_stop(LabelKind.ORIGIN), read_stop(LabelKind.DESTINATION)
    return Route(origin, destination) if origin and destination else None


def _read_linked_route(sentences: list[Sentence]) -> Route | None:
    for sentence in sentences:
        for link in sentence.find_all(ROUTE_LINK):
            origin = _read_last_name(sentence.slice(end=link.start()))
            destination = read_name(sentence.slice(link.end()))
            if (
                origin
                and destination
                and (destination.is_proper if sentence.is_prose else destination.is_capitalized)
            ):
                return Route(origin, destination)
    return None


def _read_last_name(text: Excerpt) -> Excerpt | None:
    match = TRAILING_NAME.search(
        text.source.original, max(text.start, text.end - MAX_STOP_LENGTH), text.end
    )
    parts = list(split_parts(text.slice_match(match))) if match else []
    name = read_name(parts[-1]) if parts else None
    return name if name and not name.search(travel.NON_STOP_WORDS) else None


def _read_stops(leg: list[Sentence]) -> Route | None:
    """Read stops that have a line each: "Departs 09:06 Leeds", or "Albany (ALB) 7:05 AM"."""
    origin = next(_find_stops(travel.DEPARTURE_WORD, leg), None)
    destination = next(_find_stops(travel.ARRIVAL_WORD, leg), None)
    if origin and destination:
        return Route(origin, destination)
    names = [
        _read_last_name(sentence.slice(end=code.start()))
        for sentence in leg
        for code in sentence.find_all(AIRPORT_CODE)
    ]
    airports = list(filter(None, names))
    return Route(airports[0], airports[1]) if len(airports) > 1 else None


def _find_stops(cue: re.Pattern[str], leg: list[Sentence]) -> Iterator[Excerpt]:
    for sentence in leg:
        texts = [cell.value for cell in sentence.cells if cue.match(cell.label)]
        texts += [sentence.slice(match.end()) for match in sentence.find_all(cue)]
        for part in (part for text in texts for part in split_parts(text)):
            lead = part.match(STOP_LEAD)
            name = read_name(part.slice(lead.end() if lead else None))
            if name and name.is_capitalized and not name.match(travel.ARRIVAL_WORD):
                yield name
