"""Finds the horizontal and vertical strips of blank space between lines."""

from collections.abc import Sequence

from letter_calendar.extraction.pages.geometry import enclose_boxes
from letter_calendar.extraction.pages.lines import Line, join_lines

Band = list[Line]
"""Lines that no horizontal cut separates."""

# Descenders reach into the next line, so this share of each box's top and bottom is disregarded.
VERTICAL_TOLERANCE = 0.22


def split_into_bands(lines: Sequence[Line]) -> list[Band]:
    def get_extent(line: Line) -> tuple[float, float]:
        inset = VERTICAL_TOLERANCE * min(line.box.height, line.font_size)
        return line.box.top + inset, line.box.bottom - inset

    return _split_at_gaps(lines, [get_extent(line) for line in lines])


def split_into_columns(lines: Sequence[Line]) -> list[list[Line]]:
    return _split_at_gaps(lines, [(line.box.left, line.box.right) for line in lines])


def flatten_bands(bands: Sequence[Band]) -> list[Line]:
    return [line for band in bands for line in band]


def measure_gap(upper: Sequence[Line], lower: Sequence[Line]) -> float:
    """Return the blank height between two groups of lines, in ems of the smaller type."""
    upper_box, lower_box = (enclose_boxes(line.em_box for line in band) for band in (upper, lower))
    font_size = min(join_lines(band).font_size for band in (upper, lower))
    return (lower_box.top - upper_box.bottom) / font_size


def _split_at_gaps(
    lines: Sequence[Line], extents: Sequence[tuple[float, float]]
) -> list[list[Line]]:
    groups: list[list[Line]] = []
    group_end = float("-inf")
    for (start, end), line in sorted(zip(extents, lines, strict=True), key=lambda pair: pair[0]):
        if start > group_end:
            groups.append([])
        groups[-1].append(line)
        group_end = max(group_end, end)
    return groups
