"""Finds a time or a recurrence near an event's date that the event leaves unexplained."""

import re

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.recurrences import WORKING_WEEKDAYS
from letter_calendar.extraction.grouping.recurrence_rules import find_first_occurrence
from letter_calendar.extraction.grouping.series_starts import SERIES_RADIUS
from letter_calendar.extraction.layout.analysis import select_within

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
