"""Picks one anchor for each event of a passage."""

from dataclasses import replace
from itertools import takewhile

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grouping.anchors import Anchor, create_anchors
from letter_calendar.extraction.grouping.end_dates import attach_ends, move_weekday
from letter_calendar.extraction.grouping.multi_day import is_day_list, join_listed_days
from letter_calendar.extraction.grouping.ranges import resolve_ranges
from letter_calendar.extraction.grouping.relative_days import MAX_TIME_DISTANCE, is_relative_event
from letter_calendar.extraction.grouping.repeats import (
    find_original,
    get_start_time,
    is_in_own_article,
    restates_last_day,
)
from letter_calendar.extraction.grouping.same_day_events import split_same_day_events
from letter_calendar.extraction.grouping.spanning_times import join_spanning_times
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.vocabulary import date_cues

# Further mentions of an event add nothing, and would make the work per event unbounded.
MAX_REPEAT_COUNT = 10
# On a ticket or a form, the time can be this many lines below the date.
MAX_FIELD_DISTANCE = 4


def select_anchors(
    dates: list[ClassifiedDate], times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """Return the anchors in text order. A deadline is one only if the passage has no event."""
    anchors = join_listed_days(create_anchors(dates, times), analysis)
    anchors = attach_ends(join_spanning_times(anchors), analysis)
    events = resolve_ranges([item for item in anchors if item.date.role is DateRole.EVENT])
    events = [_apply_subject_date(anchor, events[0]) for anchor in events]
    day_count = len({item.mention.first_date for item in events if item.mention.is_calendar_date})
    selected: list[Anchor] = []
    for anchor in sorted(events, key=lambda item: _rank_by_detail(item, day_count, analysis)):
        if (index := find_original(anchor, selected, day_count, analysis)) is not None:
            selected[index] = _add_repeat(selected[index], anchor)
        elif anchor.mention.is_calendar_date or is_relative_event(
            anchor, selected, times, analysis
        ):
            selected.append(anchor)
            limits.EVENT_COUNT.enforce(len(selected))
    if not selected:
        return list(filter(_is_obligation, anchors))[:1]
    return [
        event
        for anchor in sorted(selected, key=lambda item: item.mention.span.start)
        for event in split_same_day_events(anchor, times, analysis)
    ]


def _add_repeat(original: Anchor, repeat: Anchor) -> Anchor:
    """A mention of the last day that has its hours gives the event's end."""
    has_end_time = original.end and original.end.times
    if repeat.end and repeat.end.times and original.mention.last_date and not original.times:
        # "Drop off on Saturday at 10am and collect on Sunday at 2pm" times a range of those days.
        end = move_weekday(repeat.end, original)
        if end.mention.first_date == original.last_date:
            first_day = replace(original.date, mention=replace(original.mention, last_date=None))
            original = replace(original, date=first_day, times=repeat.times, end=end)
    if repeat.times and not has_end_time and restates_last_day(repeat, original):
        return replace(original, end=repeat)
    return replace(original, repeats=(*original.repeats, repeat)[:MAX_REPEAT_COUNT])


def _apply_subject_date(anchor: Anchor, first: Anchor) -> Anchor:
    """Below a subject that says "Friday 12 March", "Friday" or a doubtful Friday is that day."""
    stated, named = anchor.mention, first.mention
    if not first.sentence.is_subject or anchor is first or named.last_date:
        return anchor
    is_doubtful = stated.doubt in {DateDoubt.AMBIGUOUS_WEEK, DateDoubt.RELATIVE_DAY_CONFLICT}
    is_open = stated.expression.is_bare_weekday or is_doubtful
    if is_open and named.is_calendar_date and not stated.last_date:
        if stated.expression.weekday == named.first_date.weekday():
            stated = replace(stated, first_date=named.first_date)
    elif _are_near_days(stated, named) and stated.first_date != named.first_date:
        stated = replace(stated, doubt=DateDoubt.RELATIVE_DAY_CONFLICT)
    return replace(anchor, date=replace(anchor.date, mention=stated))


def _are_near_days(*mentions: DateMention) -> bool:
    """Whether each is "today" or "tomorrow", which a writer mixes up around midnight."""
    return all(item.expression.day_offset in {0, 1} for item in mentions)


def _rank_by_detail(anchor: Anchor, day_count: int, analysis: Analysis) -> tuple[bool, ...]:
    """The most informative mention of an event sorts first, and represents it."""
    return (
        not anchor.date.is_new_value,
        anchor.sentence.is_subject,
        not anchor.mention.is_calendar_date,
        anchor.end is None and not is_day_list(anchor.mention, analysis),
        day_count > 1 and not is_in_own_article(anchor, analysis),
        get_start_time(anchor) is None,
        not _precedes_time(anchor, MAX_TIME_DISTANCE, analysis),
        day_count > 1 and anchor.sentence.is_prose,
        not _precedes_time(anchor, MAX_FIELD_DISTANCE, analysis),
    )


def _precedes_time(anchor: Anchor, max_distance: int, analysis: Analysis) -> bool:
    below = analysis.list_below(anchor.sentence, max_distance)
    return any(item.has_time for item in takewhile(lambda item: not item.has_date, below))


def _is_obligation(anchor: Anchor) -> bool:
    is_deadline = anchor.date.role is DateRole.DEADLINE and anchor.mention.is_calendar_date
    return is_deadline and anchor.sentence.search(date_cues.OBLIGATION_WORDS) is not None
