"""Gathers everything that has been read about one event."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from letter_calendar.extraction.assembly.change_kinds import find_change_kind
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.recurrence_rules import Series
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.grouping.series_inference import infer_series
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.locations.choice import choose_location, measure_absence
from letter_calendar.extraction.locations.search import list_candidates
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.schedules.choice import choose_schedule
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.titles.candidates import Title
from letter_calendar.extraction.titles.choice import choose_title
from letter_calendar.extraction.titles.posters.choice import choose_poster_title
from letter_calendar.extraction.types import ChangeKind, TextSpan
from letter_calendar.extraction.vocabulary.change_cues import NO_EVENT


@dataclass(frozen=True)
class Draft:
    scope: Scope
    schedule: Schedule
    title: Title
    location: Location | None
    absence_score: float
    """The margin of "the item names no location", on the scale of `Location.score`."""
    series: Series | None
    change_kind: ChangeKind | None
    is_flight: bool = False


def draft_events(
    scope: Scope, times: list[ClassifiedTime], series_by_span: dict[TextSpan, Series]
) -> Iterator[Draft]:
    """Yield one draft, or one for each of "2pm and 6pm"."""
    spans = (item.mention.span for item in (scope.anchor, *scope.anchor.repeats))
    series = next(filter(None, map(series_by_span.get, spans)), None)
    if series:
        scope = _include_sentence(scope, scope.analysis.get_sentence(series.recurrence.span))
    schedule = choose_schedule(scope, times)
    candidates = list_candidates(scope, schedule.start.sentence if schedule.start else None)
    location = choose_location(candidates, scope.analysis)
    title = choose_poster_title(scope, location) or choose_title(scope, location)
    change_kind = find_change_kind(scope, schedule, title)
    if change_kind is ChangeKind.CANCELLED:
        title, series = _remove_negation(title), None
    else:
        series = series or infer_series(scope, schedule)
    draft = Draft(
        scope, schedule, title, location, measure_absence(candidates), series, change_kind
    )
    yield draft
    for alternative in schedule.alternatives:
        yield replace(draft, schedule=Schedule(alternative, rivals=schedule.alternatives))


def _remove_negation(title: Title) -> Title:
    """The event that "No training" cancels is called "Training"."""
    if not NO_EVENT.match(title.text.lower()):
        return title
    return replace(title, text=restore_case(title.text.partition(" ")[2]))


def _include_sentence(scope: Scope, sentence: Sentence) -> Scope:
    """Treat the sentence that says "every Tuesday" as a mention of the series' first date."""
    anchor = scope.anchor
    if sentence is anchor.sentence:
        return scope
    repeat = Anchor(replace(anchor.date, sentence=sentence), sentence, times=[])
    nearby = [sentence, *(item for item in scope.nearby if item is not sentence)]
    return replace(scope, anchor=replace(anchor, repeats=(*anchor.repeats, repeat)), nearby=nearby)
