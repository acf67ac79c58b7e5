"""Gathers everything that has been read about one event."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from letter_calendar.extraction.grammar.recurrences import RecurrenceMention
from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.recurrence_rules import Series
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.locations.choice import choose_location
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.schedules.choice import choose_schedule
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.titles.candidates import Title
from letter_calendar.extraction.titles.choice import choose_title
from letter_calendar.extraction.titles.posters.choice import choose_poster_title
from letter_calendar.extraction.types import ChangeKind, TextSpan
from letter_calendar.extraction.vocabulary.change_cues import (
    BACK_REFERENCE,
    NO_EVENT,
    STANDING_WORDS,
)

# How many sentences from its date a change is announced: for an only event, and among several.
SOLE_CHANGE_RADIUS = 12
CHANGE_RADIUS = 1

MONTH_NAME = compile_terms(", ".join(name for name in MONTH_NAMES if name != "may"))


@dataclass(frozen=True)
class Draft:
    scope: Scope
    schedule: Schedule
    title: Title
    location: Location | None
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
    location = choose_location(scope, schedule.start.sentence if schedule.start else None)
    title = choose_poster_title(scope, location) or choose_title(scope, location)
    change_kind = _find_change_kind(scope, schedule, title)
    if change_kind is ChangeKind.CANCELLED:
        title, series = _remove_negation(title), None
    else:
        series = series or _infer_daily_series(scope, schedule)
    draft = Draft(scope, schedule, title, location, series, change_kind)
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


def _infer_daily_series(scope: Scope, schedule: Schedule) -> Series | None:
    """Read "5-9 April, 9am-3pm" as the same hours on each day."""
    mention = scope.anchor.mention
    if mention.last_date and schedule.start and schedule.start.mention.duration:
        return Series(RecurrenceMention(mention.span, "DAILY"), last_date=mention.last_date)
    return None


def _find_change_kind(scope: Scope, schedule: Schedule, title: Title) -> ChangeKind | None:
    anchor = scope.anchor
    has_new_time = schedule.superseded or (schedule.start and schedule.start.is_new_value)
    if anchor.date.is_new_value or has_new_time:
        return ChangeKind.MOVED
    radius = SOLE_CHANGE_RADIUS if scope.is_sole else CHANGE_RADIUS
    introduction = [
        item for item in scope.shared if item.is_prose and item.index < anchor.sentence.index
    ]
    close = [
        item
        for item in scope.nearby
        if item.is_subject or item is scope.heading or scope.measure_distance(item) <= radius
    ]
    related = [*introduction, *(item for item in close if _may_refer_to(item, anchor, title))]
    kinds = [find_change(anchor.sentence, anchor.clause), *map(find_change, related)]
    return next(filter(None, kinds), None)


def _may_refer_to(sentence: Sentence, anchor: Anchor, title: Title) -> bool:
    """A sentence that cancels or moves something else leaves the event as it is."""
    if _is_about_other_occurrence(sentence, anchor):
        return False
    if not sentence.is_prose or (
        sentence.index < anchor.sentence.index and find_event_nouns(sentence)
    ):
        return True
    title_words = set(list_content_words(title.text.lower()))
    return bool(
        sentence.search(BACK_REFERENCE) or title_words.intersection(sentence.list_content_words())
    )


def _is_about_other_occurrence(sentence: Sentence, anchor: Anchor) -> bool:
    """ "No meeting in August" does not cancel July's, nor does it cancel "our next meeting"."""
    if find_change(sentence) is not ChangeKind.CANCELLED:
        return False
    months = {match.group() for match in sentence.find_all(MONTH_NAME)}
    is_other_month = months and MONTH_NAMES[anchor.mention.first_date.month - 1] not in months
    is_earlier = sentence.index < anchor.sentence.index
    return bool(is_other_month or (is_earlier and anchor.sentence.search(STANDING_WORDS)))
