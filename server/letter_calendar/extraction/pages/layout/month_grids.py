"""Reads a month's calendar grid as a table with one row for each day that has an entry."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import groupby, pairwise
from statistics import median

from letter_calendar.extraction.pages.layout.bands import split_into_bands
from letter_calendar.extraction.pages.layout.cells import join_cell
from letter_calendar.extraction.pages.layout.tables import Row
from letter_calendar.extraction.pages.lines import Line, Word, join_lines
from letter_calendar.extraction.pages.vocabulary import MONTH_PATTERN, WEEKDAY_PATTERN

DAYS_PER_WEEK = 7
MAX_DAY = 31
MIN_COLUMN_COUNT = 5
MIN_WEEK_COUNT = 3
MIN_DAY_COUNT = 8
# The distance from a column's left edge to a left-aligned heading, as a share of its width.
HEADING_INSET = 0.1


@dataclass(frozen=True)
class Columns:
    weekdays: Sequence[Word]
    left: float
    width: float

    def get_index(self, x: float) -> int:
        return int((x - self.left) // self.width)

    def split_line(self, line: Line) -> list[Line]:
        groups = groupby(line.words, key=lambda word: self.get_index(word.box.center_x))
        return [Line(tuple(words)) for _, words in groups]


@dataclass(frozen=True)
class Week:
    top: float
    first_day: int
    """The day of the first column; below 1 in a week that starts in the previous month."""


def split_off_month_grid(lines: Sequence[Line]) -> tuple[list[Line], list[Row]]:
    """Return the lines outside the grid, and a row of a date and its entries for each day."""
    header = next(filter(_is_header, map(join_lines, split_into_bands(lines))), None)
    month = _find_month(lines, header) if header else None
    if header is None or month is None:
        return list(lines), []
    below = [line for line in lines if line.box.center_y > header.box.bottom]
    columns = _fit_columns(header, below)
    parts = [part for line in below for part in columns.split_line(line)]
    weeks = _find_weeks(parts, columns)
    if len(weeks) < MIN_WEEK_COUNT:
        return list(lines), []
    height = median(lower.top - upper.top for upper, lower in pairwise(weeks))
    # The first weeks have only single digits, of which OCR may have read none.
    while weeks[0].first_day > 1:
        weeks.insert(0, Week(weeks[0].top - height, weeks[0].first_day - DAYS_PER_WEEK))
    bottom = weeks[-1].top + height
    rows = _read_days([part for part in parts if part.box.center_y < bottom], weeks, columns, month)
    return [line for line in lines if not header.box.top <= line.box.center_y < bottom], rows


def _is_header(band: Line) -> bool:
    return len(band.words) >= MIN_COLUMN_COUNT and all(
        WEEKDAY_PATTERN.fullmatch(word.text.rstrip(".")) for word in band.words
    )


def _find_month(lines: Sequence[Line], header: Line) -> Word | None:
    above = (word for line in lines if line.box.center_y < header.box.top for word in line.words)
    months = (word for word in above if MONTH_PATTERN.fullmatch(word.text))
    return max(months, key=lambda word: word.font_size, default=None)


def _fit_columns(header: Line, lines: Sequence[Line]) -> Columns:
    """Headings are centred or left-aligned, whichever puts fewer lines across a column's edge."""
    weekdays = sorted(header.words, key=lambda word: word.box.left)
    width = median(right.box.center_x - left.box.center_x for left, right in pairwise(weekdays))
    first = weekdays[0].box
    lefts = (first.center_x - width / 2, first.left - HEADING_INSET * width)
    return min(
        (Columns(weekdays, left, max(width, 1)) for left in lefts),
        key=lambda columns: sum(
            columns.get_index(line.box.left) != columns.get_index(line.box.right) for line in lines
        ),
    )


def _find_weeks(parts: Sequence[Line], columns: Columns) -> list[Week]:
    """OCR misses many lone digits, so each week is numbered from those that fit the others."""
    first_days = {
        part: int(part.text) - columns.get_index(part.box.center_x)
        for part in parts
        if part.text.isdecimal() and int(part.text) <= MAX_DAY
    }
    offsets = Counter(day % DAYS_PER_WEEK for day in first_days.values())
    offset = max(offsets, key=offsets.__getitem__, default=0)
    numbers = [part for part, day in first_days.items() if day % DAYS_PER_WEEK == offset]
    if len(numbers) < MIN_DAY_COUNT:
        return []
    weeks = [
        Week(min(part.box.top for part in band), first_days[band[0]])
        for band in split_into_bands(numbers)
    ]
    is_consecutive = all(b.first_day - a.first_day == DAYS_PER_WEEK for a, b in pairwise(weeks))
    return weeks if is_consecutive else []


def _read_days(
    parts: Sequence[Line], weeks: Sequence[Week], columns: Columns, month: Word
) -> list[Row]:
    entries: dict[tuple[int, int], list[Line]] = defaultdict(list)
    for part in parts:
        index = columns.get_index(part.box.center_x)
        week = next((week for week in reversed(weeks) if week.top <= part.box.center_y), None)
        if week and 0 <= index < len(columns.weekdays) and not part.text.isdecimal():
            entries[week.first_day + index, index].append(part)
    return [
        [_write_date(columns.weekdays[index], day, month, lines[0]), join_cell(lines)]
        for (day, index), lines in sorted(entries.items())
        if 1 <= day <= MAX_DAY
    ]


def _write_date(weekday: Word, day: int, month: Word, entry: Line) -> Line:
    """The date takes the position and size of `entry`, so that Review marks the day's cell."""
    words = (weekday, replace(month, text=str(day)), month)
    return Line(tuple(replace(word, box=entry.box, font_size=entry.font_size) for word in words))
