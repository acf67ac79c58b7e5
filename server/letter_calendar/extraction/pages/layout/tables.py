"""Tells a table from side-by-side columns of text, and reads it row by row."""

import re
from collections.abc import Callable, Sequence
from itertools import pairwise
from statistics import median

from letter_calendar.extraction.pages.layout.bands import (
    Band,
    flatten_bands,
    measure_gap,
    split_into_columns,
)
from letter_calendar.extraction.pages.layout.cells import join_cell
from letter_calendar.extraction.pages.layout.paragraphs import is_prose, is_unfinished
from letter_calendar.extraction.pages.lines import Line, join_lines
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    LABEL_PATTERN,
    TIME_PATTERN,
    WEEKDAY_PATTERN,
    has_date_or_time,
)

Row = list[Line | None]
"""The cells of one row; None is an empty cell."""

MIN_PROSE_SHARE = 0.5
MAX_KEY_WORD_COUNT = 7
MIN_KEY_COUNT = 2
MIN_KEY_SHARE = 0.5
MAX_DETAIL_LINE_COUNT = 3
MIN_FORM_ROW_COUNT = 3
MAX_LABEL_WORD_COUNT = 3
# In ems.
MAX_BASELINE_OFFSET = 0.3
# In ems; enough for a cell that is centered beside one of two lines.
MAX_ROW_OFFSET = 0.75
# In ems: the lines of one cell are this close, and this much closer than rows are.
MAX_WRAPPED_GAP = 0.65
MIN_ROW_GAP_EXCESS = 0.4
NAME_WORD = re.compile(r"[^\W\d_]{4}")
TEMPORAL = re.compile(
    "|".join(x.pattern for x in (DATE_PATTERN, TIME_PATTERN, WEEKDAY_PATTERN)), re.IGNORECASE
)
DAY_NUMBER = re.compile(r"\d\d?(?:st|nd|rd|th)?")


def is_table(bands: Sequence[Band]) -> bool:
    columns = split_into_columns(flatten_bands(bands))
    if sum(is_prose_column(column) for column in columns) > 1:
        return False
    filled_bands = [band for band in bands if len(split_into_columns(band)) > 1]
    if not filled_bands:
        return False
    is_single_row = len(bands) == 1 and len(bands[0]) == len(columns)
    return (
        is_single_row
        or _is_dated_row(columns)
        or _is_header(filled_bands[0])
        or _has_key_column(columns, filled_bands)
    )


def split_adjacent_lists(bands: Sequence[Band]) -> list[list[Line]]:
    """Return the lines of each dated list that stands beside another, or else all as one."""
    lines = flatten_bands(bands)
    lists: list[list[Line]] = []
    for column in split_into_columns(lines):
        if not lists or _count_matches(DATE_PATTERN, column) >= MIN_KEY_COUNT:
            lists.append([])
        lists[-1] += column
    headings = [line.text.lower() for line in bands[0]]
    has_one_header = _is_header(bands[0]) and len(set(headings)) == len(headings)
    return lists if all(map(_is_dated_list, lists)) and not has_one_header else [lines]


def _is_dated_list(lines: Sequence[Line]) -> bool:
    name_count = sum(NAME_WORD.search(TEMPORAL.sub("", line.text)) is not None for line in lines)
    return min(_count_matches(DATE_PATTERN, lines), name_count) >= MIN_KEY_COUNT


def is_prose_column(column: Sequence[Line]) -> bool:
    return len(column) > 2 and sum(map(is_prose, column)) >= MIN_PROSE_SHARE * len(column)


def read_rows(bands: Sequence[Band]) -> list[Row]:
    columns = split_into_columns(flatten_bands(bands))
    gaps = [measure_gap(upper, lower) for upper, lower in pairwise(bands)]
    row_gap = median([gap for gap in gaps if gap > MAX_WRAPPED_GAP] or [0])
    rows = [list(bands[0])]
    for gap, band in zip(gaps, bands[1:], strict=True):
        has_key = any(line in columns[0] for line in band)
        is_tight = gap <= MAX_WRAPPED_GAP and (not has_key or gap <= row_gap - MIN_ROW_GAP_EXCESS)
        if is_tight and not _repeats_value(rows[-1], band, columns):
            rows[-1] += band
        else:
            rows.append(list(band))
    return [[join_cell([x for x in row if x in column]) for column in columns] for row in rows]


def _has_key_column(columns: Sequence[Sequence[Line]], filled_bands: Sequence[Band]) -> bool:
    """Detect a first column of labels, or any column of dates or times, with values beside it."""
    first_cells = [line for line in flatten_bands(filled_bands) if line in columns[0]]
    has_labelled_date = any(
        _is_label(cell)
        and not _is_label(line)
        and has_date_or_time(line.text)
        and _is_in_row(cell, line)
        for cell in first_cells
        for line in flatten_bands(filled_bands)
    )
    # Further columns may be a separate block, which is level with the first only by chance.
    further_cells = (
        [line for line in column if any(_is_in_row(line, cell) for cell in first_cells)]
        for column in columns[1:]
    )
    return (
        has_labelled_date
        or _is_form(columns)
        or _is_mostly(first_cells, _is_label)
        or _is_mostly(first_cells, lambda cell: DAY_NUMBER.fullmatch(cell.text))
        or any(_is_temporal_column(cells) for cells in (first_cells, *further_cells))
    )


def _is_dated_row(columns: Sequence[Sequence[Line]]) -> bool:
    """Detect one date beside the few lines that give its event and its time."""
    dates, details = columns[0], columns[1]
    return (
        len(dates) == 1
        and DATE_PATTERN.fullmatch(dates[0].text) is not None
        and len(details) <= MAX_DETAIL_LINE_COUNT
        and _count_matches(TIME_PATTERN, details) == 1
    )


def _is_form(columns: Sequence[Sequence[Line]]) -> bool:
    """Detect short labels of any wording, each level with its value, of which one is a date."""
    labels, values = columns[0], columns[1]
    return (
        len(labels) >= MIN_FORM_ROW_COUNT
        and any(has_date_or_time(value.text) for value in values)
        and all(
            len(label.words) <= MAX_LABEL_WORD_COUNT
            and not has_date_or_time(label.text)
            and any(_is_level(label, value) for value in values)
            for label in labels
        )
    )


def _is_level(line: Line, other: Line) -> bool:
    return abs(line.em_box.bottom - other.em_box.bottom) <= MAX_BASELINE_OFFSET * line.font_size


def _is_temporal_column(cells: Sequence[Line]) -> bool:
    short_cells = [cell for cell in cells if len(cell.words) <= MAX_KEY_WORD_COUNT]
    patterns = (DATE_PATTERN, TIME_PATTERN, WEEKDAY_PATTERN)
    key_count = max(_count_matches(pattern, short_cells) for pattern in patterns)
    return key_count >= max(MIN_KEY_COUNT, MIN_KEY_SHARE * len(cells))


def _is_mostly(cells: Sequence[Line], is_key: Callable[[Line], object]) -> bool:
    return sum(bool(is_key(cell)) for cell in cells) >= max(
        MIN_KEY_COUNT, MIN_KEY_SHARE * len(cells)
    )


def _is_in_row(line: Line, other: Line) -> bool:
    offset = abs(line.em_box.center_y - other.em_box.center_y)
    return offset <= MAX_ROW_OFFSET * max(line.font_size, other.font_size)


def _is_header(band: Band) -> bool:
    return sum(map(_is_label, band)) > 1 and not has_date_or_time(join_lines(band).text)


def _is_label(line: Line) -> bool:
    return line.text.endswith(":") or LABEL_PATTERN.fullmatch(line.text) is not None


def _count_matches(pattern: re.Pattern[str], lines: Sequence[Line]) -> int:
    return sum(pattern.search(line.text) is not None for line in lines)


def _repeats_value(row: Sequence[Line], band: Band, columns: Sequence[Sequence[Line]]) -> bool:
    """Detect that `band` puts a second label, date or time into a cell, and so starts a row."""
    for column in columns:
        cell, addition = ([line for line in lines if line in column] for lines in (row, band))
        if not cell or not addition or is_unfinished(cell[-1], addition[0]):
            continue
        if _is_label(cell[0]) and _is_label(addition[0]):
            return True
        for pattern in (DATE_PATTERN, TIME_PATTERN):
            if _count_matches(pattern, cell) and _count_matches(pattern, addition):
                return True
    return False
