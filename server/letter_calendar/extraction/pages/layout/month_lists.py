"""Gives its month to each entry of a list that states the month once, above the days."""

import re
from collections.abc import Sequence
from dataclasses import replace

from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    DAY,
    MERIDIEM,
    MONTH,
    TIME_PATTERN,
    WEEKDAY,
    YEAR,
)

# Distances in ems of the entry.
MAX_FIRST_GAP = 3
MAX_ENTRY_GAP = 8
MAX_DAY_OFFSET = 2.5
MAX_INDENT = 4
MIN_DAY_CONFIDENCE = 0.75
# With more bare numbers, the page is a month's grid, most of whose days have no event.
MAX_BARE_DAY_COUNT = 20

MONTH_HEADING = re.compile(rf"{MONTH}[.:]?(?: {YEAR})?", re.IGNORECASE)
# "Sept: 4th 7pm" is a heading and the first entry in one.
LEADING_MONTH = re.compile(rf"{MONTH}[.:]? (?P<day>{DAY})\b", re.IGNORECASE)
ENTRY = re.compile(
    rf"(?:{WEEKDAY}[.,]? )?(?P<day>{DAY})[:,]?(?!\S)(?! {MERIDIEM}| (?:[-–]|to) \d)", re.IGNORECASE
)
STREET = re.compile(r"\b(?:street|st|road|rd|avenue|ave|lane|drive|way|close)\b", re.IGNORECASE)


def add_months(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with "19" under "MARCH" written as "19 MARCH", and without that heading."""
    ordered = sorted(lines, key=lambda line: line.box.center_y)
    headings = [
        x for x in ordered if MONTH_HEADING.fullmatch(x.text) or LEADING_MONTH.match(x.text)
    ]
    entries = [line for line in ordered if _is_entry(line)]
    if sum(line.text.isdigit() for line in entries) > MAX_BARE_DAY_COUNT:
        return list(lines)
    lists = {
        heading: _read_list(
            heading, [x for x in entries if _find_heading(x, headings, lines) is heading]
        )
        for heading in headings
    }
    # One number under a month is a date badge.
    if not any(
        len(items) + bool(LEADING_MONTH.match(heading.text)) > 1 for heading, items in lists.items()
    ):
        return list(lines)
    dated = {
        x: _insert_month(x, heading.words[0]) for heading, items in lists.items() for x in items
    }
    used = [
        heading for heading in headings if lists[heading] and MONTH_HEADING.fullmatch(heading.text)
    ]
    return [dated.get(line, line) for line in lines if line not in used]


def _is_entry(line: Line) -> bool:
    return (
        ENTRY.match(line.text) is not None
        and line.words[0].confidence >= MIN_DAY_CONFIDENCE
        and not DATE_PATTERN.search(line.text)
        and not STREET.search(line.text)
    )


def _find_heading(entry: Line, headings: Sequence[Line], lines: Sequence[Line]) -> Line | None:
    """Return the lowest heading above `entry`; of several side by side, that of its column."""
    above = [heading for heading in headings if heading.box.center_y < entry.box.top]
    in_column = [heading for heading in above if heading.box.measure_x_overlap(entry.box) > 0]
    row = [heading for heading in above if heading.box.is_level_with((in_column or above)[-1].box)]
    nearest = min(row, key=lambda heading: abs(heading.box.left - entry.box.left), default=None)
    if nearest is None or -nearest.box.measure_x_overlap(entry.box) <= MAX_INDENT * entry.font_size:
        return nearest
    # Text beside a distant heading may be the misread heading of the entry's own column.
    has_neighbor = any(x is not nearest and x.box.is_level_with(nearest.box) for x in lines)
    return None if has_neighbor else nearest


def _read_list(heading: Line, entries: Sequence[Line]) -> list[Line]:
    """Return the entries that follow `heading` closely, in one column and in order of day."""
    items: list[Line] = []
    has_first_entry = LEADING_MONTH.match(heading.text) is not None
    for entry in entries:
        previous = items[-1] if items else heading
        gap = (entry.box.top - previous.box.bottom) / entry.font_size
        offset = abs(entry.box.left - previous.box.left) / entry.font_size
        if items:
            fits = gap <= MAX_ENTRY_GAP and offset <= MAX_DAY_OFFSET
        else:
            fits = gap <= MAX_FIRST_GAP and (
                not has_first_entry or bool(TIME_PATTERN.search(entry.text))
            )
        if fits and _get_day(entry) >= _get_day(previous):
            items.append(entry)
    return items


def _get_day(line: Line) -> int:
    """Return 0 for a heading without a day."""
    match = ENTRY.match(line.text) or LEADING_MONTH.match(line.text)
    return int(re.sub(r"\D", "", match["day"])) if match else 0


def _insert_month(entry: Line, month: Word) -> Line:
    """The month takes the place and size of the day, so that the layout stays as printed."""
    index = next(index for index, word in enumerate(entry.words) if word.text[0].isdigit())
    day = entry.words[index]
    added = replace(month, text=month.text.rstrip(":"), box=day.box, font_size=day.font_size)
    bare_day = replace(day, text=day.text.rstrip(":,"))
    return Line((*entry.words[:index], bare_day, added, *entry.words[index + 1 :]))
