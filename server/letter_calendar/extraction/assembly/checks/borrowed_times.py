"""Tells whether an event's start time belongs to another date or another entry of a list."""

import re

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grammar.time_mention import convert_to_time
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.time_cues import SHARED_DETAIL_WORDS

# How many characters, such as those of an abstract, can stand between two slots.
MAX_PROGRAMME_GAP = 3000

# The "on " before the last day of "Monday from 11pm until 2am on Tuesday"
END_DAY_LINK = re.compile(r",? (?:on )?")


def is_time_borrowed(draft: Draft, start: ClassifiedTime) -> bool:
    scope = draft.scope
    if start.sentence is scope.anchor.sentence:
        return _is_dated_by_end_day(start, scope)
    if scope.is_repeat(start.sentence):
        return False
    return (
        _is_of_other_weekday(start, draft)
        or _is_nearer_to_other_date(start, scope)
        or _is_later_entry(start, scope)
    )


def _is_later_entry(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether the start is a slot in the middle of a programme that stands above the date."""
    sentence, analysis = start.sentence, scope.analysis
    if not sentence.text.startswith(TIME_MASK) or sentence.end > scope.anchor.sentence.start:
        return False
    lead = TextSpan(max(0, sentence.start - MAX_PROGRAMME_GAP), sentence.start)
    return any(
        item.duration and convert_to_time(item.end_minutes) == start.value
        for item in select_within(analysis.times, lead)[-1:]
    )


def _is_dated_by_end_day(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether the event's date is the one on which an overnight range ends."""
    link = start.sentence.slice(start.span.end, scope.anchor.mention.span.start)
    has_date_before = start.sentence.slice(end=start.span.start).has_date
    return (
        start.mention.is_overnight
        and has_date_before
        and END_DAY_LINK.fullmatch(link.text) is not None
    )


def _is_of_other_weekday(start: ClassifiedTime, draft: Draft) -> bool:
    """Whether the time is that of a routine, such as "Thursdays 5-7pm", that omits the date."""
    weekday = draft.scope.anchor.mention.first_date.weekday()
    routines = select_within(draft.scope.analysis.recurrences, start.sentence)
    weekdays = {day for item in routines for day in item.weekdays}
    return bool(weekdays) and weekday not in weekdays


def _is_nearer_to_other_date(start: ClassifiedTime, scope: Scope) -> bool:
    """A list of dates can share one time, but a date in prose takes none from beyond another."""
    anchor = scope.anchor
    if not anchor.sentence.is_prose or start.sentence.search(SHARED_DETAIL_WORDS):
        return False
    mentions = [item.sentence for item in (anchor, *anchor.repeats)]
    return all(_has_other_date_between(item, start.sentence, scope) for item in mentions)


def _has_other_date_between(first: Sentence, second: Sentence, scope: Scope) -> bool:
    between = TextSpan(min(first.end, second.end), max(first.start, second.start))
    day = scope.anchor.mention.first_date
    return any(
        item.is_calendar_date and item.first_date != day
        for item in select_within(scope.analysis.dates, between)
    )
