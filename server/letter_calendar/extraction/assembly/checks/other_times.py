"""Finds times of an event's day, near its date or far from it, that cast doubt on its hours."""

from collections.abc import Iterator
from datetime import timedelta

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK, TIME_MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.opening_hours import is_about_opening_hours
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole, measure_gap
from letter_calendar.extraction.schedules.lengths import DEFAULT_LENGTH
from letter_calendar.extraction.schedules.subjects import is_other_topic
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import time_cues

# How many sentences on either side of the date are examined.
RADIUS = 120
# A range that begins at most this long before or after an event can be a part of it.
MAX_PAUSE = timedelta(hours=1)


def has_later_range(draft: Draft, start: ClassifiedTime) -> bool:
    """Whether a range of the same day shows that the event may end later than was read."""
    scope, schedule = draft.scope, draft.schedule
    if scope.anchor.end or scope.anchor.mention.last_date or draft.is_flight:
        return False
    length = measure_gap(start, schedule.end) if schedule.end else start.mention.duration
    # Each range with the time from `start` to its start and to its end.
    ranges = [
        (item.sentence, measure_gap(start, item), measure_gap(start, item) + item.mention.duration)
        for item in _list_times_of_day(scope)
        if item.mention.duration
    ]
    if not length:
        ends = {end for _, gap, end in ranges if abs(gap) <= MAX_PAUSE and end > timedelta()}
        return bool(ends - {schedule.duration.length if schedule.duration else DEFAULT_LENGTH})
    later = [
        line
        for line, gap, end in ranges
        if timedelta() <= gap <= length + MAX_PAUSE and end > length
    ]
    hours = [line for line, gap, end in ranges if not gap and end == length]
    # Hours that stand with the date, or in a field, overrule a programme that runs over.
    stated = [line for line in hours if line.has_date or line.is_labelled or _is_bare(line, scope)]
    return any(line in stated or not stated for line in later)


def has_unequal_days(scope: Scope, start: ClassifiedTime) -> bool:
    """Whether one range gives the hours of several days, although the text has others."""
    if not (scope.anchor.end or scope.anchor.mention.last_date) or not start.mention.duration:
        return False
    lengths = {
        item.mention.duration for item in _list_times_of_day(scope) if item.value == start.value
    }
    return len(lengths - {None}) > 1


def is_named_after_one_entry(draft: Draft) -> bool:
    """Whether the title is the caption of one timed line among several, which can be events too."""
    scope, excerpt = draft.scope, draft.title.excerpt
    if excerpt is None or not scope.anchor.sentence.has_date:
        return False
    line = scope.analysis.get_sentence(excerpt)
    lines = [line, *scope.analysis.list_below(line, 2)]
    return sum(item.text.startswith(TIME_MASK) and not item.has_date for item in lines) > 2


def is_time_of_other_day(scope: Scope, start: ClassifiedTime) -> bool:
    """Whether the start is a routine's on another weekday, or stands beyond another date."""
    anchor, analysis, day = scope.anchor, scope.analysis, scope.anchor.mention.first_date
    mentions = [item.sentence for item in (anchor, *anchor.repeats)]
    if start.sentence in mentions:
        return False
    routines = select_within(analysis.recurrences, start.sentence)
    if weekdays := {weekday for item in routines for weekday in item.weekdays}:
        return day.weekday() not in weekdays
    # The dates of a list can share one time.
    if not anchor.sentence.is_prose or start.sentence.search(time_cues.SHARED_DETAIL_WORDS):
        return False
    gaps = (
        TextSpan(min(item.end, start.span.end), max(item.start, start.span.start))
        for item in mentions
    )
    return all(
        any(
            item.is_calendar_date and item.first_date != day
            for item in select_within(analysis.dates, gap)
        )
        for gap in gaps
    )


def _is_bare(line: Sentence, scope: Scope) -> bool:
    return not line.list_content_words() and scope.measure_distance(line) <= 1


def _is_routine(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence gives hours that apply on any day, such as an office's."""
    if sentence.is_boilerplate or RECURRENCE_MASK in sentence.text:
        return True
    is_dated = any(item.is_calendar_date for item in select_within(analysis.dates, sentence))
    is_contact = sentence.is_signature or sentence.search(time_cues.CONTACT_WORDS)
    return not is_dated and bool(is_contact or is_about_opening_hours(sentence, analysis))


def _list_times_of_day(scope: Scope) -> Iterator[ClassifiedTime]:
    """Yield the times that stand with the event's date, or below it and above any other date."""
    analysis, anchor, dated = scope.analysis, scope.anchor, scope.anchor.sentence
    # The year is left out, since a mistyped one makes another day of the same event.
    own_days = {f"{item.mention.first_date:%m-%d}" for item in (anchor, anchor.end) if item}
    is_own = scope.is_sole
    for sentence in analysis.sentences[max(0, dated.index - RADIUS) : dated.index + RADIUS]:
        days = {f"{item.first_date:%m-%d}" for item in select_within(analysis.dates, sentence)}
        is_own = days <= own_days if days else is_own or scope.is_sole
        if (
            sentence.has_time
            and (is_own or sentence is dated)
            and not (_is_routine(sentence, analysis) or is_other_topic(sentence, scope))
        ):
            text = anchor.clause if sentence is dated else sentence
            for item in select_within(analysis.times, text):
                is_sequel = time_cues.SEQUEL_WORDS.search(analysis.get_text_before(item.span))
                if not (item.is_restatement or is_sequel):
                    yield ClassifiedTime(item, sentence, TimeRole.PLAIN)
