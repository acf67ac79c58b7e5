"""Chooses an event's end time."""

import re
from dataclasses import replace
from datetime import time, timedelta

from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK, TIME_MASK
from letter_calendar.extraction.grammar.time_mention import NOON_HOUR
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.roles.times import (
    ClassifiedTime,
    TimeRole,
    measure_gap,
)
from letter_calendar.extraction.schedules.lengths import add_length
from letter_calendar.extraction.schedules.running_orders import find_programme_end
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.schedules.starts import has_event_as_subject
from letter_calendar.extraction.schedules.subjects import (
    get_subject,
    is_bare_event_noun,
    refers_to_event,
)
from letter_calendar.extraction.vocabulary import time_cues

# An end up to this time is on the night after an evening's start.
LATEST_OVERNIGHT_END = time(3)
# What starts this late, such as maintenance, can last until this time of the morning.
EARLIEST_NIGHT_START, LATEST_NIGHT_END = time(21), time(8)
ONE_DAY = timedelta(days=1)
MAX_ENTRY_WINDOW = timedelta(minutes=30)
# How many sentences from the start an unexplained time, or date, leaves the end in doubt.
MAX_END_DISTANCE = 2
MAX_END_DATE_DISTANCE = 6

# The words before the two times of "from 7pm in the hall to 9pm", or of a form's two fields.
FROM_BEFORE = re.compile(r"\bfrom:? \Z")
# The writer can leave before the end.
WRITER = re.compile(r"\bi\b(?! (?:expect|think|hope|aim|plan|reckon)|.{1,100}\bwe\b)")
PASSIVE_LEAD = re.compile(r"\b(?:be|is|are|get|need|have|please)\b|'re\b")
PAST_VERB = re.compile(r"\b(?:ran|went|lasted)\b")
NEXT_DAY = re.compile(r" (?:on )?(?:the )?(?:next|following) (?:(?P<morning>morning)|day)\b")
# After a start, this opens a range whose end was not read.
RANGE_LINK = re.compile(r"(?: [a-z]{2,4})? (?:to|thru|through) (?:about )?[\x01\x02]")
TO_BEFORE = re.compile(r"\b(?:to|through):? \Z")


def find_stated_end(
    end: Anchor, others: list[ClassifiedTime], times: list[ClassifiedTime], analysis: Analysis
) -> ClassifiedTime | None:
    """Return the time of a separately stated end date. `others` are the times around the start."""
    if not end.times and (programme_end := find_programme_end(end.sentence, times, analysis)):
        return programme_end
    # Below "Check-in | Check-out" columns, the end's time is the last of the next row.
    rows = [item for item in analysis.list_below(end.sentence, 1) if not item.is_prose]
    below = [item for row in rows for item in select_within(times, row)]
    candidates = [
        *(item for item in end.times if item.role is TimeRole.END),
        *end.times[-1:],
        *(item for item in others if item.role is TimeRole.END),
        *below[-1:],
    ]
    # A guest who can check out from 7 to 11 stays until 11.
    return candidates[0].move_to_range_end() if candidates else None


def add_end(
    schedule: Schedule, start: ClassifiedTime, others: list[ClassifiedTime], scope: Scope
) -> Schedule:
    if hours := start.mention.duration:
        # "Entry 11.00-11.15" is no more than the time to arrive if the visit takes two hours.
        length = add_length(schedule, scope).duration if hours <= MAX_ENTRY_WINDOW else None
        return replace(schedule, is_end_doubtful=bool(length and length.length > hours))
    candidates = (_move_after(item, start) for item in others)
    if ends := [item for item in candidates if _can_end(item, start, scope)]:
        own_ends = [item for item in ends if not _has_other_subject(item, scope)]
        is_doubtful = len({item.value for item in own_ends}) != 1
        end = max(own_ends, key=lambda item: measure_gap(start, item) % ONE_DAY, default=None)
        return replace(schedule, end=end, is_end_doubtful=is_doubtful)
    return add_length(schedule, scope)


def _move_after(item: ClassifiedTime, start: ClassifiedTime) -> ClassifiedTime:
    """An end without am or pm is the first such time after the start."""
    value = item.value
    if item.mention.is_half_day_stated:
        return item
    if next_day := item.sentence.slice(item.span.end).match(NEXT_DAY):
        value = value.replace(hour=value.hour % NOON_HOUR) if next_day["morning"] else value
    elif value <= start.value and value.hour < NOON_HOUR:
        value = value.replace(hour=value.hour + NOON_HOUR)
    return replace(item, mention=replace(item.mention, start=value))


def _can_end(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    is_later = (
        item.value > start.value
        or item.value <= LATEST_OVERNIGHT_END
        or (start.value >= EARLIEST_NIGHT_START and item.value <= LATEST_NIGHT_END)
        or (start.value.hour >= NOON_HOUR and item.sentence.slice(item.span.end).match(NEXT_DAY))
        or scope.anchor.mention.last_date
    )
    is_routine = (
        RECURRENCE_MASK in item.sentence.text
        and item.sentence.block_index != start.sentence.block_index
    )
    is_sequel = item.sentence is not start.sentence and time_cues.SEQUEL_WORDS.search(
        scope.analysis.get_text_before(item.span).rpartition(" and ")[2]
    )
    is_unrelated = is_routine or is_sequel or _is_reported(item, start)
    return bool(is_later) and not is_unrelated and _has_end_role(item, start, scope)


def _is_reported(item: ClassifiedTime, start: ClassifiedTime) -> bool:
    """Whether this is like the "adjourned at 8.10pm" of the minutes of an earlier meeting."""
    lead = item.sentence.slice(end=item.span.start)
    is_past = (item.cue.endswith("ed") or lead.search(PAST_VERB)) and not lead.search(PASSIVE_LEAD)
    return bool(is_past) and item.sentence is not start.sentence


def _has_other_subject(item: ClassifiedTime, scope: Scope) -> bool:
    """Tell "Sam returns at 4pm" and "dancing until midnight" from "we return at 4pm"."""
    lead = scope.analysis.get_text_before(item.span)
    is_aside = item.sentence.search(time_cues.FACILITY_WORDS)
    is_near_main = not is_aside and scope.measure_distance(item.sentence) <= MAX_END_DATE_DISTANCE
    if item.is_labelled or item.sentence.has_date or (TIME_MASK in lead and is_near_main):
        return False
    lead = lead if is_aside else lead.rpartition(TIME_MASK)[2]
    subject = lead.rsplit(item.cue, 1)[0] if item.cue else ""
    subject = subject if is_near_main or is_aside else get_subject(subject)
    is_event = refers_to_event(subject, scope) or is_bare_event_noun(get_subject(subject))
    return WRITER.search(subject) is not None or not is_event


def may_have_missed_end(
    schedule: Schedule, start: ClassifiedTime, unexplained: list[ClassifiedTime], scope: Scope
) -> bool:
    """Whether a later time or an end date near the start can be the event's real end."""
    if scope.anchor.end or schedule.duration:
        return False
    if schedule.end or start.mention.duration:
        end = schedule.end or start.move_to_range_end()
        later = [item for item in unexplained if start.value < end.value < item.value]
        return any(
            item.cue.startswith(("end", "finish")) and not _has_other_subject(item, scope)
            for item in later
        )
    below = scope.analysis.list_below(scope.anchor.sentence, MAX_END_DATE_DISTANCE)
    has_end_date = any(
        item.has_date and not item.is_prose and item.search(time_cues.END_DATE_WORDS)
        for item in below
    )
    if scope.is_sole and any(_is_range_around(item, start) for item in unexplained):
        return True
    is_range_start = start.sentence.slice(start.span.end).match(RANGE_LINK) is not None
    return (
        has_end_date
        or is_range_start
        or any(_may_be_end(item, start, scope) for item in unexplained)
    )


def _is_range_around(item: ClassifiedTime, start: ClassifiedTime) -> bool:
    """Whether this is like the "we have the room from 6 to 8" of a meeting at 6.30."""
    is_around = item.value <= start.value < item.move_to_range_end().value
    return is_around and item.is_main


def _may_be_end(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    is_near = abs(item.sentence.index - start.sentence.index) <= MAX_END_DISTANCE
    is_limit = item.role is TimeRole.UNRELATED and item.cue == "by"
    is_possible = (
        is_limit or item.role in {TimeRole.PLAIN, TimeRole.END}
    ) and not item.mention.zone
    is_sequel = item.sentence.slice(end=item.span.start).search(time_cues.SEQUEL_WORDS)
    is_other_day = item.sentence.search(time_cues.ROUTINE_END_WORDS)
    subject = get_subject(scope.analysis.get_text_before(item.span))
    is_apart = item.sentence.is_prose and item.sentence is not start.sentence
    is_other_topic = (
        is_apart and item.role is TimeRole.PLAIN and not refers_to_event(subject, scope)
    )
    if is_sequel or is_other_day or is_other_topic or _is_reported(item, start):
        return False
    return is_near and is_possible and item.move_to_range_end().value > start.value


def _has_end_role(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    if item.role is TimeRole.END:
        return True
    if item.cue.startswith("arriv"):
        return time_cues.DEPARTURE_CUE.match(start.cue) is not None
    if item.cue.startswith("clos"):
        lead = scope.analysis.get_text_before(item.span)
        is_near = item.sentence.block_index == start.sentence.block_index
        is_event = has_event_as_subject(item, scope) or lead.endswith("to close by ")
        return is_event and (is_near or time_cues.GENERIC_EVENT_WORDS.search(lead) is not None)
    start_lead, lead = (scope.analysis.get_text_before(each.span) for each in (start, item))
    is_next = 0 <= item.sentence.index - start.sentence.index <= 1
    return bool(is_next and FROM_BEFORE.search(start_lead) and TO_BEFORE.search(lead))
