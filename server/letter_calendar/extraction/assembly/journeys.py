"""Reads an itinerary's leg as "Flight to Tampa", from its departure to its arrival."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from itertools import takewhile
from zoneinfo import ZoneInfo

from letter_calendar.extraction.assembly import routes
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.assembly.routes import Route, Stop
from letter_calendar.extraction.assembly.stop_zones import (
    find_airport,
    find_flight_zones,
    find_surface_zones,
)
from letter_calendar.extraction.grammar.zones import ZoneMention
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.titles.candidates import LABELLED_SCORE, Title
from letter_calendar.extraction.vocabulary import travel

# The times of a leg are within this many sentences below its date, and its route this many above.
MAX_LEG_LENGTH = 10
MAX_ROUTE_DISTANCE = 5
# The longest scheduled flight.
MAX_TRAVEL_TIME = timedelta(hours=19)


def apply_journey(draft: Draft, mode: str, times: list[ClassifiedTime]) -> Draft:
    """Return `draft` as a journey if its sentences give a route."""
    scope, title = draft.scope, draft.title
    # A letter about a concert can mention the flight or the ferry that goes to it.
    is_from_carrier = travel.CARRIER_WORDS[mode].search(
        (scope.analysis.passage.sender or "").lower()
    )
    is_journey = is_from_carrier or travel.JOURNEY_NOUN.search(title.text.lower())
    if title.is_confident and title.is_from_prose and not is_journey:
        return draft
    leg = _list_leg(scope)
    schedule = _read_schedule(
        draft.schedule, [item for line in leg for item in select_within(times, line)]
    )
    route = _read_route(scope, leg, schedule)
    is_flight = mode == travel.FLIGHT
    if route is None:
        return replace(draft, is_flight=is_flight and title.text.lower().startswith("flight"))
    if _lacks_stated_arrival(schedule, leg):
        schedule = replace(schedule, is_end_doubtful=True)
    zone_keys = find_flight_zones(route) if is_flight else find_surface_zones(route)
    zoned = _add_zones(schedule, *zone_keys) if zone_keys else schedule
    text = f"{mode} to {_format_name(route.destination, is_flight)}"
    return replace(
        draft,
        title=Title(text, route.destination.name, LABELLED_SCORE, has_event_noun=True),
        location=Location(
            _format_origin(route.origin, is_flight), route.origin.name.span, LABELLED_SCORE
        ),
        schedule=zoned if _has_plausible_length(zoned, scope) else schedule,
        is_flight=is_flight,
    )


def _list_leg(scope: Scope) -> list[Sentence]:
    """Return the date's sentence and those below it, up to the date of another leg."""
    anchor = scope.anchor
    own = [item.sentence for item in (anchor.end, *anchor.repeats) if item]
    below = scope.analysis.list_below(anchor.sentence, MAX_LEG_LENGTH)
    return [anchor.sentence, *takewhile(lambda item: not item.has_date or item in own, below)]


def _read_route(scope: Scope, leg: list[Sentence], schedule: Schedule) -> Route | None:
    """Try the surest layout first. A route's line stands above the date more often than below."""
    lines_above = scope.analysis.list_above(leg[0], MAX_ROUTE_DISTANCE)
    above = list(takewhile(lambda item: not item.has_date, lines_above))
    route = routes.read_labelled_route([*leg, *above]) or routes.read_linked_route(leg[:1])
    if not route and schedule.start and schedule.end:
        route = routes.read_timed_route(schedule.start, schedule.end, scope.analysis)
    # Above a date, the first route can be that of the previous leg or of the whole trip.
    candidates = [*above[:1], *leg[1:2], *above[1:], *leg[2:]]
    lines = [item for item in candidates if not item.is_subject and _may_give_route(item)]
    return (
        route
        or routes.read_linked_route(lines)
        or routes.read_cued_route([*above[:1], *leg])
        or routes.read_coded_route([*leg, *above[:1]])
        or routes.read_dashed_route([leg[0], *above])
        or routes.read_linked_route(filter(_may_give_route, scope.nearby))
    )


def _may_give_route(sentence: Sentence) -> bool:
    return not sentence.is_prose or sentence.search(travel.JOURNEY_NOUN) is not None


def _read_schedule(schedule: Schedule, leg_times: list[ClassifiedTime]) -> Schedule:
    """The first time of a leg is its departure, and the next one is its arrival."""
    departures = (item for item in leg_times if item.is_main and not item.sentence.is_prose)
    if schedule.start and schedule.start.cue.startswith("arrival"):
        # That is the end of this leg or of the one above it.
        schedule = Schedule(rivals=(schedule.start,))
    start = schedule.start or next(departures, None)
    if start is None or start.mention.duration:
        return schedule
    later = (
        item
        for item in leg_times
        if item.span.start > start.span.start
        and (item.value != start.value or item.cue.startswith("arriv"))
    )
    stated_end = schedule.end if schedule.end and schedule.end.value != start.value else None
    arrival = stated_end or next(filter(_may_be_arrival, later), None)
    return replace(
        schedule,
        start=start,
        end=arrival,
        rivals=tuple(item for item in schedule.rivals if item is not arrival),
        alternatives=(),
        is_start_remote=schedule.is_start_remote and arrival is None,
        is_end_doubtful=schedule.is_end_doubtful and arrival is None,
    )


def _lacks_stated_arrival(schedule: Schedule, leg: list[Sentence]) -> bool:
    """Whether a line of the leg gives an arrival that was not read."""
    start = schedule.start
    if start is None or schedule.end or schedule.duration or start.mention.duration:
        return False
    return any(line.match(travel.ARRIVAL_WORD) and not line.is_prose for line in leg)


def _may_be_arrival(item: ClassifiedTime) -> bool:
    is_stop_line = not item.sentence.is_prose and not item.sentence.text.endswith(".")
    is_cued = item.cue.startswith(("arriv", "land"))
    return is_cued or (is_stop_line and item.role is TimeRole.PLAIN and not item.mention.duration)


def _add_zones(schedule: Schedule, origin_key: str, destination_key: str) -> Schedule:
    def add_zone(item: ClassifiedTime | None, key: str) -> ClassifiedTime | None:
        if item is None or item.mention.zone:
            return item
        zone = ZoneMention(key, key, item.span.end)
        return replace(item, mention=replace(item.mention, zone=zone))

    start, end = add_zone(schedule.start, origin_key), add_zone(schedule.end, destination_key)
    return replace(schedule, start=start, end=end)


def _has_plausible_length(schedule: Schedule, scope: Scope) -> bool:
    """A stop that was taken for the wrong place often makes a short leg last most of a day."""
    day = scope.anchor.mention.first_date
    moments = [
        datetime.combine(day, item.value, ZoneInfo(item.mention.zone.key)).astimezone(UTC)
        for item in (schedule.start, schedule.end)
        if item and item.mention.zone
    ]
    return len(moments) < 2 or (moments[1] - moments[0]) % timedelta(days=1) <= MAX_TRAVEL_TIME


def _format_name(stop: Stop, is_flight: bool) -> str:
    """An airport that is given by its code is named after its city."""
    if stop.code and stop.name.text.upper() != stop.code:
        return restore_case(stop.name.original)
    airport = find_airport(stop) if is_flight else None
    if airport and airport["city"]:
        return airport["city"]
    return stop.name.original if stop.code else restore_case(stop.name.original)


def _format_origin(stop: Stop, is_flight: bool) -> str:
    name = _format_name(stop, is_flight)
    airport = find_airport(stop) if is_flight else None
    if code := stop.code or (airport and airport["iata"]):
        return name if name.upper() == code else f"{name} ({code})"
    if detail := stop.detail:
        return f"{name} ({restore_case(stop.name.slice(*detail.span('detail')).original)})"
    return name
