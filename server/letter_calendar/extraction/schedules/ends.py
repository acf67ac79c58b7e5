"""Chooses an event's end time or its length."""

import re
from dataclasses import replace
from datetime import time, timedelta

from letter_calendar.extraction.grammar.durations import DurationMention, find_durations
from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.vocabulary import time_cues

# What the calendar gives an event that states no end.
DEFAULT_LENGTH = timedelta(hours=1)
MIN_LENGTH = timedelta(minutes=5)
MAX_LENGTH = timedelta(hours=12)
# An end up to this time is on the night after an evening's start.
LATEST_OVERNIGHT_END = time(3)

# What surrounds the length in "Haircut (45 min)".
FIELD_START = re.compile(r"(?:^|[(|,\t-] ?)\Z")
# The "(~" of "a short talk (~20 min)"
ASIDE_START = re.compile(r"\((?:~|about |approx\.? )?\Z")
FIELD_END = re.compile(r"[ ).]*(?:[^a-z ]|\Z)")


def find_stated_end(
    end: Anchor, times: list[ClassifiedTime], analysis: Analysis
) -> ClassifiedTime | None:
    """Return the time of a separately stated end date."""
    if end.times:
        return end.times[0]
    # Below "Check-in | Check-out" columns, the end's time is the last of the next row.
    rows = [item for item in analysis.list_below(end.sentence, 1) if not item.is_prose]
    return next((item for row in rows for item in reversed(select_within(times, row))), None)


def add_end(
    schedule: Schedule, start: ClassifiedTime, others: list[ClassifiedTime], scope: Scope
) -> Schedule:
    if start.mention.duration:
        return schedule
    if ends := [item for item in others if _can_end(item, start, scope)]:
        return replace(
            schedule, end=ends[0], is_end_doubtful=len({item.value for item in ends}) > 1
        )
    analysis = scope.analysis
    durations = [
        duration
        for excerpt in [scope.anchor.clause, *scope.nearby, *scope.shared]
        for duration in find_durations(excerpt.source.masked, excerpt.span)
        if _may_be_event_length(duration, analysis)
    ]
    chosen = next((item for item in durations if _is_event_length(item, analysis)), None)
    length = chosen.length if chosen else DEFAULT_LENGTH
    return replace(
        schedule, duration=chosen, is_end_doubtful=any(item.length != length for item in durations)
    )


def _can_end(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    is_arrival = item.cue.startswith("arriv") and time_cues.DEPARTURE_CUE.match(start.cue)
    is_later = (
        item.value > start.value
        or item.value <= LATEST_OVERNIGHT_END
        or scope.anchor.mention.last_date
    )
    is_routine = (
        RECURRENCE_MASK in item.sentence.text
        and item.sentence.block_index != start.sentence.block_index
    )
    return bool((item.role is TimeRole.END or is_arrival) and is_later and not is_routine)


def _may_be_event_length(duration: DurationMention, analysis: Analysis) -> bool:
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    if not MIN_LENGTH <= duration.length <= MAX_LENGTH or time_cues.OTHER_DURATION_AFTER.match(
        after
    ):
        return False
    return bool(
        time_cues.DURATION_BEFORE.search(before)
    ) or not time_cues.OTHER_DURATION_BEFORE.search(before)


def _is_event_length(duration: DurationMention, analysis: Analysis) -> bool:
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    sentence = analysis.get_sentence(duration.span)
    if time_cues.DURATION_BEFORE.search(before):
        # "Allow 15 minutes to park" is the length of an errand.
        return not after.startswith(" to ")
    # "a 45-minute video interview"
    name_after = read_name(sentence.slice(duration.span.end))
    is_singular = not analysis.get_excerpt(duration.span).text.endswith("s")
    if is_singular and name_after and find_event_nouns(name_after):
        return True
    is_agenda_item = sentence.text.startswith(("-", "|"))
    is_aside = sentence.has_date and ASIDE_START.search(before) and after.startswith(")")
    is_field = not sentence.is_prose and FIELD_START.search(before) and FIELD_END.match(after)
    return bool(is_aside or is_field) and not is_agenda_item
