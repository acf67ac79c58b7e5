"""Joins a date that is set in separate pieces, such as SAT over 13 over MAR."""

import re
from collections.abc import Sequence
from itertools import combinations

from letter_calendar.extraction.pages.lines import Line, join_lines
from letter_calendar.extraction.pages.vocabulary import (
    DAY,
    MERIDIEM,
    MONTH,
    NUMERIC_DATE,
    ORDINAL_SUFFIX,
    TIME_PATTERN,
    WEEKDAY,
    YEAR,
)

# In the order in which a joined badge is written.
PART_PATTERNS = tuple(
    re.compile(rf"{part}[.,]?", re.IGNORECASE)
    for part in (WEEKDAY, rf"{DAY}(?:[-–]{DAY})?", ORDINAL_SUFFIX, MONTH, YEAR)
)
WEEKDAY_PART, DAY_PART, MONTH_PART = 0, 1, 3
NUMERIC_DATE_PATTERN = re.compile(NUMERIC_DATE)
HOUR_PATTERN = re.compile(r"(?:1[0-2]|0?[1-9])(?:[:.][0-5]\d)?")
MERIDIEM_PATTERN = re.compile(MERIDIEM, re.IGNORECASE)
# Distances in ems of the larger piece. A weekday may stand well beside the day, between rules.
MAX_STACKED_GAP = 1.1
MAX_SIDE_GAP = 1.6
# A month and a year may flank a day of this many times their size from further off.
MIN_FLANK_RATIO = 1.8
MAX_FLANK_GAP = 3
# In an evenly spaced list, a weekday belongs to the date below it.
LOWER_WEEKDAY_PENALTY = 0.2


def join_date_badges(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with the pieces of each date replaced by one line."""
    pieces = [line for line in lines if _get_parts(line)]
    groups = {piece: [piece] for piece in pieces}
    for first, second in sorted(combinations(pieces, 2), key=lambda p: _measure_distance(*p)):
        if _measure_distance(first, second) > 1:
            break
        if not _get_parts(join_lines(groups[first])) & _get_parts(join_lines(groups[second])):
            group = groups[first] + groups[second]
            groups.update(dict.fromkeys(group, group))

    result = [line for line in lines if line not in groups]
    for piece, group in groups.items():
        if len(group) == 1 or not {DAY_PART, MONTH_PART} <= _get_parts(join_lines(group)):
            result.append(piece)
        elif piece is group[0]:
            result.append(join_lines(sorted(group, key=lambda line: min(_get_parts(line)))))
    return result


def join_time_badges(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with each hour joined to the "PM" under it."""
    result = list(lines)
    for meridiem in (line for line in lines if MERIDIEM_PATTERN.fullmatch(line.text)):
        hours = [
            line
            for line in result
            if HOUR_PATTERN.fullmatch(line.text)
            and line.box.measure_x_overlap(meridiem.box) > 0
            and line.box.center_y < meridiem.box.top
            and _measure_distance(line, meridiem) <= 1
        ]
        if hours:
            result[result.index(hours[0])] = join_lines([hours[0], meridiem])
            result.remove(meridiem)
    return result


def _get_parts(line: Line) -> set[int]:
    """Return the indices into PART_PATTERNS of a line that holds only those and a time."""
    parts = set()
    for text in TIME_PATTERN.sub("", line.text).split():
        matches = [index for index, pattern in enumerate(PART_PATTERNS) if pattern.fullmatch(text)]
        if NUMERIC_DATE_PATTERN.fullmatch(text):
            matches = [DAY_PART, MONTH_PART]
        if not matches:
            return set()
        parts.update(matches)
    return parts


def _measure_distance(first: Line, second: Line) -> float:
    """Return the gap between two pieces as a share of the largest gap within a badge."""
    font_size = max(first.font_size, second.font_size)
    x_gap, y_gap = (
        -first.box.measure_x_overlap(second.box),
        -first.box.measure_y_overlap(second.box),
    )
    if x_gap < 0:
        lower = max(first, second, key=lambda line: line.box.center_y)
        penalty = LOWER_WEEKDAY_PENALTY if _get_parts(lower) == {WEEKDAY_PART} else 0
        return y_gap / (MAX_STACKED_GAP * font_size) + penalty
    max_gap = MAX_FLANK_GAP if first.measure_size_ratio(second) >= MIN_FLANK_RATIO else MAX_SIDE_GAP
    return x_gap / (max_gap * font_size) if y_gap < 0 else float("inf")
