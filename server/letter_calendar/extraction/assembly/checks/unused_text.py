"""Finds a time or a recurrence near an event's date that the event leaves unexplained."""

import re

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.clocks import MINUTES_PER_HALF_DAY
from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK
from letter_calendar.extraction.grammar.recurrences import WORKING_WEEKDAYS
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.grouping.recurrence_rules import find_first_occurrence
from letter_calendar.extraction.grouping.series_starts import SERIES_RADIUS
from letter_calendar.extraction.layout.analysis import select_within

# How many sentences after its start, and how many minutes, an event's end can be.
MAX_END_DISTANCE = 15
MAX_END_MINUTES = 10 * 60

# "away by 9.50am", "until 7"
POSSIBLE_END = re.compile(
    r"(?<!arrive )(?<!there )(?<!check in )\b(?:by|until|till|til|later than) "
    r"(?:about |around )?[\x02\d]"
)


def has_unused_time(draft: Draft) -> bool:
    """Whether the start's own clause has a later time, or a number like one, that has no role."""
    schedule, clause = draft.schedule, draft.scope.anchor.clause
    start = schedule.start
    if start is None or schedule.end or start.mention.duration:
        return False
    text = clause if clause.overlaps(start.span) else start.sentence
    return text.slice(start.span.end).search(POSSIBLE_END) is not None


def has_later_time(draft: Draft) -> bool:
    """Whether an event without an end is followed by prose with a time that could be one.

    An end has too many wordings to list ("it comes down at 5pm"), so the words are not examined.
    """
    schedule, analysis = draft.schedule, draft.scope.analysis
    start = schedule.start
    if start is None or schedule.end or schedule.duration or start.mention.duration:
        return False
    return any(
        _is_possible_end(item, start.mention)
        for sentence in analysis.list_below(start.sentence, MAX_END_DISTANCE)
        if sentence.is_prose and not (sentence.is_signature or sentence.is_boilerplate)
        if not sentence.has_date and RECURRENCE_MASK not in sentence.text
        for item in select_within(analysis.times, sentence)
    )


def _is_possible_end(item: TimeMention, start: TimeMention) -> bool:
    if item.duration or item.is_restatement:
        return False
    minutes = item.end_minutes - start.end_minutes
    if not item.is_half_day_stated:
        minutes %= MINUTES_PER_HALF_DAY
    return 0 < minutes <= MAX_END_MINUTES


def has_unused_recurrence(draft: Draft) -> bool:
    """Whether the start time is that of a routine, as in "we meet every Monday at 7pm"."""
    start, weekday = draft.schedule.start, draft.scope.anchor.mention.first_date.weekday()
    recurrences = select_within(draft.scope.analysis.recurrences, start.sentence) if start else []
    return any(weekday in item.weekdays for item in recurrences)


def has_unused_rule_line(draft: Draft) -> bool:
    """Whether a line such as "First Saturday of every month" fits the event's date."""
    scope, first_date = draft.scope, draft.scope.anchor.mention.first_date
    return any(
        find_first_occurrence(item, first_date) == first_date
        for line in scope.list_close(SERIES_RADIUS)
        if not (line.is_prose or line.is_signature or line.is_boilerplate)
        for item in select_within(scope.analysis.recurrences, line)
        if 0 < len(item.weekdays) < len(WORKING_WEEKDAYS)
        # Words before the recurrence, as in "Late opening Thursdays", name another routine.
        and not line.slice(end=item.span.start).list_content_words()
    )
