"""Corrects regions that hold two lines, or only a part of one."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

import numpy as np

from letter_calendar.extraction.pages.geometry import Pixels
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.strips import (
    INK_THRESHOLD,
    TEXT_HEIGHT,
    VERTICAL_MARGIN,
    Strip,
)
from letter_calendar.extraction.pages.vocabulary import has_partial_date_or_time

# In rows of a strip.
MIN_LINE_HEIGHT = 10
# The gap between two lines has at most this share of the ink of a row in the lighter line.
MAX_GAP_INK_SHARE = 0.2
# A letter is cut off if this share of the rows has ink in the last columns of the strip.
EDGE_WIDTH = 10
MIN_EDGE_INK_SHARE = 0.5
# In heights of the line: about three letters, or a space and two digits.
EXTENSION_LENGTH = 2
MIN_PARTIAL_OVERLAP = 0.6


def reframe_strips(strips: Sequence[Strip], lines: Sequence[Line]) -> Iterator[TextRegion]:
    """Yield better regions for `strips`, given the `lines` that were read in them."""
    partial_boxes = [line.box for line in lines if has_partial_date_or_time(line.text)]
    for strip in strips:
        box = strip.region.box
        if halves := _split_stacked_lines(strip):
            yield from halves
        elif any(
            box.measure_overlap_ratio(other) >= MIN_PARTIAL_OVERLAP for other in partial_boxes
        ):
            yield _extend_region(strip.region, extends_left=True, extends_right=True)
        elif not strip.region.is_short and any(sides := _find_cut_sides(strip)):
            yield _extend_region(strip.region, *sides)


def _split_stacked_lines(strip: Strip) -> list[TextRegion]:
    """Return the two lines of a strip in which letters that touch have joined them."""
    profile = (strip.ink[VERTICAL_MARGIN:-VERTICAL_MARGIN] > INK_THRESHOLD).sum(axis=1)
    row = MIN_LINE_HEIGHT + int(profile[MIN_LINE_HEIGHT:-MIN_LINE_HEIGHT].argmin())
    max_gap_ink = MAX_GAP_INK_SHARE * min(np.median(profile[:row]), np.median(profile[row:]))
    if profile[row] >= max_gap_ink:
        return []
    text_rows = np.flatnonzero(profile >= max_gap_ink)
    halves = (text_rows[text_rows < row], text_rows[text_rows > row])
    return [_select_rows(strip.region, int(rows[0]), int(rows[-1]) + 1) for rows in halves]


def _select_rows(region: TextRegion, top: int, bottom: int) -> TextRegion:
    scale = region.height / TEXT_HEIGHT
    moved = _move_region(region, 0, (top + bottom - TEXT_HEIGHT) / 2 * scale)
    return replace(moved, height=(bottom - top) * scale)


def _find_cut_sides(strip: Strip) -> tuple[bool, bool]:
    """Return whether ink of the line's height, and no taller, runs out on the left and right."""
    return _has_letter(strip.darkness[:, :EDGE_WIDTH]), _has_letter(strip.darkness[:, -EDGE_WIDTH:])


def _has_letter(darkness: Pixels) -> bool:
    has_ink = darkness.max(axis=1) > INK_THRESHOLD
    share = has_ink[VERTICAL_MARGIN:-VERTICAL_MARGIN].mean()
    return bool(share >= MIN_EDGE_INK_SHARE and not (has_ink[0] and has_ink[-1]))


def _extend_region(region: TextRegion, extends_left: bool, extends_right: bool) -> TextRegion:
    length = EXTENSION_LENGTH * region.height
    moved = _move_region(region, (extends_right - extends_left) * length / 2, 0)
    return replace(moved, width=region.width + (extends_left + extends_right) * length)


def _move_region(region: TextRegion, along: float, across: float) -> TextRegion:
    x, y = region.map_to_page(np.array([along]), np.array([across]))
    return replace(region, center_x=float(x[0]), center_y=float(y[0]))
