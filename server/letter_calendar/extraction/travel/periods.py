"""Reads the start and the end of a stay or a rental from the dates and times near their labels."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from operator import attrgetter

from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.travel.clocks import Day
from letter_calendar.extraction.travel.lines import Line
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import stays

# Distances in lines: between the two labels, and from a label to its date or its time.
MAX_LABEL_DISTANCE = 12
MAX_VALUE_DISTANCE = 5
MAX_LENGTH = timedelta(days=90)
# A label has at most this many characters before it on its line.
MAX_LABEL_LEAD_LENGTH = 12

get_line_index = attrgetter("line.index")


@dataclass(frozen=True)
class Bound:
    day: Day
    value: date
    clock: time | None = None
    clock_span: TextSpan | None = None


@dataclass(frozen=True)
class Period:
    start: Bound
    end: Bound
    label_line: Line


def find_periods(
    lines: list[Line], days: list[Day], analysis: Analysis, cues: tuple[re.Pattern[str], ...]
) -> Iterator[Period]:
    """`cues` are the labels of the start and of the end."""
    times = _read_labelled_times(lines, analysis, cues)
    for line in lines:
        if line.excerpt.match(stays.HOTEL_SEGMENT):
            pair = _choose_days(
                days[bisect_left(days, line.index, key=get_line_index) :], line, line
            )
            yield from [Period(*pair, line)] if pair else []
        elif _has_label(line, cues[0]):
            below = lines[line.index : line.index + MAX_LABEL_DISTANCE]
            end_line = next((item for item in below if item.excerpt.search(cues[1])), None)
            if end_line and (pair := _choose_days(days, line, end_line)):
                yield Period(*_add_times(pair, times, analysis), line)


def _has_label(line: Line, cue: re.Pattern[str]) -> bool:
    match = None if line.is_subject else line.excerpt.search(cue)
    lead = line.excerpt.slice(end=match.start()).text.rpartition("\t")[2] if match else ""
    return match is not None and len(lead.strip()) <= MAX_LABEL_LEAD_LENGTH


def _choose_days(days: list[Day], start_line: Line, end_line: Line) -> tuple[Bound, Bound] | None:
    """Return the range, or the two successive dates, that stand nearest to the two labels."""
    first_index = bisect_left(days, start_line.index - MAX_VALUE_DISTANCE, key=get_line_index)
    last_index = bisect_right(days, end_line.index + MAX_VALUE_DISTANCE, key=get_line_index)
    near = [
        day
        for day in days[first_index:last_index]
        if not (day.line.is_prose or day.line.is_subject)
    ]
    pairs = [
        *(
            (Bound(first, first.value), Bound(second, second.value))
            for first, second in pairwise(near)
        ),
        *(
            (Bound(day, day.value), Bound(day, last))
            for day in near
            if (last := day.mention.last_date)
        ),
    ]

    def measure_distance(pair: tuple[Bound, Bound]) -> int:
        return max(
            abs(bound.day.line.index - line.index)
            for bound, line in zip(pair, (start_line, end_line), strict=True)
        )

    valid = (
        (start, end)
        for start, end in pairs
        if timedelta() < end.value - start.value <= MAX_LENGTH
        if measure_distance((start, end)) <= MAX_VALUE_DISTANCE
    )
    return min(valid, key=measure_distance, default=None)


def _read_labelled_times(
    lines: list[Line], analysis: Analysis, cues: tuple[re.Pattern[str], ...]
) -> dict[int, TimeMention]:
    """Map the index of each cue to its first time. Below a header, times follow in its order."""
    times: dict[int, TimeMention] = {}
    pending: list[tuple[int, Line]] = []
    for line, line_above in zip(lines, lines[:1] + lines, strict=False):
        is_other = line.excerpt.search(stays.OTHER_TIME_WORDS) or (
            line_above.excerpt.text.endswith(":")
            and line_above.excerpt.search(stays.OTHER_TIME_WORDS)
        )
        if is_other or line.is_subject:
            continue
        tokens: list[tuple[int, int | TimeMention]] = [
            *(
                (match.start(), index)
                for index, cue in enumerate(cues)
                for match in line.excerpt.find_all(cue)
            ),
            *((item.span.start, item) for item in select_within(analysis.times, line.excerpt)),
        ]
        pending = [item for item in pending if line.index - item[1].index <= MAX_VALUE_DISTANCE]
        for _, token in sorted(tokens, key=lambda item: item[0]):
            if isinstance(token, int):
                is_header = pending and pending[-1][0] < token and pending[-1][1] is line
                pending = [*(pending if is_header else []), (token, line)]
            elif pending:
                times.setdefault(pending.pop(0)[0], token)
    return times


def _add_times(
    pair: tuple[Bound, Bound], labelled: dict[int, TimeMention], analysis: Analysis
) -> tuple[Bound, Bound]:
    """A window for checking in counts from its start, and one for checking out until its end."""
    start, end = pair
    first, last = (
        _find_adjacent_time(bound, analysis) if start.day is not end.day else None for bound in pair
    )
    first, last = first or labelled.get(0), last or labelled.get(1)
    if first is None or last is None or first is last:
        return pair
    last_time = (datetime.combine(end.value, last.start) + (last.duration or timedelta())).time()
    return (
        Bound(start.day, start.value, first.start, first.span),
        Bound(end.day, end.value, last_time, last.span),
    )


def _find_adjacent_time(bound: Bound, analysis: Analysis) -> TimeMention | None:
    rest = bound.day.line.excerpt.slice(bound.day.span.end)
    mention = next(iter(select_within(analysis.times, rest)), None)
    return mention if mention and not rest.slice(end=mention.span.start).has_date else None
