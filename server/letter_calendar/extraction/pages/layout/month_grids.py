"""Reads a month's calendar grid as a table with one row for each day that has an entry."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import groupby, pairwise
from statistics import median

from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES
from letter_calendar.extraction.pages.layout.bands import split_into_bands
from letter_calendar.extraction.pages.layout.cells import join_cell
from letter_calendar.extraction.pages.layout.tables import Row
from letter_calendar.extraction.pages.lines import Line, Word, join_lines
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    MONTH,
    MONTH_PATTERN,
    TIME_PATTERN,
    WEEKDAY_PATTERN,
    YEAR,
)

DAYS_PER_WEEK = 7
MIN_COLUMN_COUNT = 5
MIN_WEEK_COUNT = 3
MIN_DAY_COUNT = 8
# The distance from a column's left edge to a left-aligned heading, as a share of its width.
HEADING_INSET = 0.1
# In row heights below the header. A number further down in its cell has its entries above it.
MAX_NUMBER_OFFSET = 0.5
# Gives the length of a month without a year. In a leap year, the weekday shows the difference.
COMMON_YEAR = 2001

DAY_NUMBER = re.compile(r"3[01]|[12]\d|0?[1-9]")
YEAR_PATTERN = re.compile(YEAR)
MONTH_HEADING = re.compile(rf"^{MONTH}$|\b{MONTH},? {YEAR}", re.IGNORECASE)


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


@dataclass(frozen=True)
class Month:
    name: Word
    year: Word | None

    def get_first_date(self) -> date:
        abbreviations = [name[:3] for name in MONTH_NAMES]
        year = int(self.year.text) if self.year else COMMON_YEAR
        return date(year, abbreviations.index(self.name.text[:3].casefold()) + 1, 1)

    def write_date(self, value: date) -> list[Word]:
        """Return the words of `value`, which can be in the previous or the next month."""
        return [
            replace(self.name, text=str(value.day)),
            replace(self.name, text=MONTH_NAMES[value.month - 1].title()),
            *([replace(self.year, text=str(value.year))] if self.year else []),
        ]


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
    while weeks[0].first_day - DAYS_PER_WEEK + len(columns.weekdays) > 1:
        weeks.insert(0, Week(weeks[0].top - height, weeks[0].first_day - DAYS_PER_WEEK))
    if MAX_NUMBER_OFFSET * height < weeks[0].top - header.box.bottom < height:
        return list(lines), []
    note_tops = [line.box.top for line in below if _is_note(line, weeks[-1], columns)]
    bottom = min([weeks[-1].top + height, *note_tops])
    rows = _read_days([part for part in parts if part.box.center_y < bottom], weeks, columns, month)
    return [line for line in lines if not header.box.top <= line.box.center_y < bottom], rows


def _is_header(band: Line) -> bool:
    return MIN_COLUMN_COUNT <= len(band.words) <= DAYS_PER_WEEK and all(
        WEEKDAY_PATTERN.fullmatch(word.text.rstrip(".")) for word in band.words
    )


def _is_note(line: Line, last_week: Week, columns: Columns) -> bool:
    """Detect a line under a short last row: it crosses cells and has its own date."""
    is_wide = len(columns.split_line(line)) > 1
    return line.box.top > last_week.top and is_wide and bool(DATE_PATTERN.search(line.text))


def _find_month(lines: Sequence[Line], header: Line) -> Month | None:
    """Prefer "June 2027" to a larger "May Lane School". A heading with two months gives none."""
    above = [line for line in lines if line.box.center_y < header.box.top]
    heading = max(
        (line for line in above if MONTH_PATTERN.search(line.text)),
        key=lambda line: (bool(MONTH_HEADING.search(line.text)), line.font_size),
        default=None,
    )
    if heading is None:
        return None
    match MONTH_PATTERN.findall(heading.text):
        case [name]:
            word = next(word for word in heading.words if name in word.text)
            level_words = join_lines(x for x in above if x.box.is_level_with(heading.box)).words
            years = [word for word in level_words if YEAR_PATTERN.fullmatch(word.text)]
            return Month(replace(word, text=name), years[0] if len(years) == 1 else None)
    return None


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
        if DAY_NUMBER.fullmatch(part.text)
    }
    offsets = Counter(day % DAYS_PER_WEEK for day in first_days.values())
    offset = max(offsets, key=offsets.__getitem__, default=0)
    numbers = [part for part, day in first_days.items() if day % DAYS_PER_WEEK == offset]
    if len(numbers) < MIN_DAY_COUNT:
        return []
    bands = split_into_bands(numbers)
    # Next to February, the numbers of another month fit too, but only in the outer weeks.
    middle = len(bands) // 2
    weeks = [
        Week(
            min(part.box.top for part in band),
            first_days[bands[middle][0]] + (index - middle) * DAYS_PER_WEEK,
        )
        for index, band in enumerate(bands)
    ]
    is_consecutive = all(
        week.first_day in map(first_days.get, band) for week, band in zip(weeks, bands, strict=True)
    )
    return weeks if is_consecutive else []


def _read_days(
    parts: Sequence[Line], weeks: Sequence[Week], columns: Columns, month: Month
) -> list[Row]:
    first_date = month.get_first_date()
    cells: dict[tuple[date, int], list[Line]] = defaultdict(list)
    for part in parts:
        index = columns.get_index(part.box.center_x)
        week = next((week for week in reversed(weeks) if week.top <= part.box.center_y), None)
        if week and 0 <= index < len(columns.weekdays):
            cells[first_date + timedelta(days=week.first_day + index - 1), index].append(part)
    rows: list[Row] = []
    for (value, index), lines in sorted(cells.items()):
        entries = _remove_day_number(lines, value.day)
        # Outside the month, a cell without its number is used for notes.
        is_numbered = any(line.text == str(value.day) for line in lines)
        if entries and (value.month == first_date.month or is_numbered):
            words = [columns.weekdays[index], *month.write_date(value)]
            rows.append([_move_to_entry(words, entries[0]), join_cell(entries)])
    return rows


def _remove_day_number(lines: Sequence[Line], day: int) -> list[Line]:
    """The number is a line by itself, or else the first word of the cell's top line."""
    entries = [line for line in lines if not line.text.isdecimal()]
    top = min(lines, key=lambda line: line.box.top)
    if top in entries and top.words[0].text == str(day) and not TIME_PATTERN.match(top.text):
        entries[entries.index(top)] = Line(top.words[1:])
    return entries


def _move_to_entry(words: Sequence[Word], entry: Line) -> Line:
    """The date takes the position and size of `entry`, so that Review marks the day's cell."""
    return Line(tuple(replace(word, box=entry.box, font_size=entry.font_size) for word in words))
