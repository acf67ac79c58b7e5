"""Chooses an event's end time."""

import re
from dataclasses import replace
from datetime import time

from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.lengths import add_length
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.schedules.starts import has_event_as_subject
from letter_calendar.extraction.vocabulary import time_cues

# An end up to this time is on the night after an evening's start.
LATEST_OVERNIGHT_END = time(3)
NOON_HOUR = 12

# The words before the two times of "from 7pm in the hall to 9pm", or of a form's two fields.
FROM_BEFORE = re.compile(r"\bfrom:? \Z")
TO_BEFORE = re.compile(r"\b(?:to|through):? \Z")


def find_stated_end(
    end: Anchor, times: list[ClassifiedTime], analysis: Analysis
) -> ClassifiedTime | None:
    """Return the time of a separately stated end date."""
    if end.times:
        return next((item for item in end.times if item.role is TimeRole.END), end.times[0])
    # Below "Check-in | Check-out" columns, the end's time is the last of the next row.
    rows = [item for item in analysis.list_below(end.sentence, 1) if not item.is_prose]
    return next((item for row in rows for item in reversed(select_within(times, row))), None)


def add_end(
    schedule: Schedule, start: ClassifiedTime, others: list[ClassifiedTime], scope: Scope
) -> Schedule:
    if start.mention.duration:
        return schedule
    candidates = (_move_after(item, start) for item in others)
    if ends := [item for item in candidates if _can_end(item, start, scope)]:
        is_doubtful = len({item.value for item in ends}) > 1
        return replace(schedule, end=ends[0], is_end_doubtful=is_doubtful)
    return add_length(schedule, scope)


def _move_after(item: ClassifiedTime, start: ClassifiedTime) -> ClassifiedTime:
    """An end without am or pm is the first such time after the start."""
    value = item.value
    if item.mention.is_half_day_stated or value > start.value or value.hour >= NOON_HOUR:
        return item
    later = value.replace(hour=value.hour + NOON_HOUR)
    return replace(item, mention=replace(item.mention, start=later))


def _can_end(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    is_later = (
        item.value > start.value
        or item.value <= LATEST_OVERNIGHT_END
        or scope.anchor.mention.last_date
    )
    is_routine = (
        RECURRENCE_MASK in item.sentence.text
        and item.sentence.block_index != start.sentence.block_index
    )
    return bool(is_later) and not is_routine and _is_cued_as_end(item, start, scope)


def _is_cued_as_end(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    if item.role is TimeRole.END:
        return True
    if item.cue.startswith("arriv"):
        return time_cues.DEPARTURE_CUE.match(start.cue) is not None
    if item.cue.startswith("clos"):
        return has_event_as_subject(item, scope)
    start_lead, lead = (scope.analysis.get_text_before(each.span) for each in (start, item))
    is_next = 0 <= item.sentence.index - start.sentence.index <= 1
    return bool(is_next and FROM_BEFORE.search(start_lead) and TO_BEFORE.search(lead))
