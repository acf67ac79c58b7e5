"""Erases the raised suffix of a day, since Tesseract misreads both it and the number before it."""

from collections.abc import Iterator, Sequence

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Box, enclose_boxes
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.strips import INK_THRESHOLD, Strip, create_strip
from letter_calendar.extraction.pages.vocabulary import MONTH_PATTERN, TIME_PATTERN, WEEKDAY_PATTERN

# In pixels of a strip. Smaller marks are dots, dashes and apostrophes.
MIN_MARK_HEIGHT = 8
# Descenders are rarer than this, and raised letters are at most two in three.
BASELINE_PERCENTILE = 70
# In heights of the digit before the suffix.
MIN_RISE = 0.3
MIN_SUFFIX_HEIGHT = 0.4
MAX_SUFFIX_HEIGHT = 0.8
MIN_SUFFIX_WIDTH = 0.5
MAX_SUFFIX_WIDTH = 1.5
MAX_GAP = 0.3
MIN_DAY_OVERLAP = 0.5


def erase_raised_suffixes(strips: Sequence[Strip], lines: Sequence[Line]) -> list[Strip]:
    """Return `strips` without the raised suffixes of the days in `lines`.

    Raised minutes and quotation marks stay, because no month or weekday is beside them.
    """
    day_boxes = [box for line in lines for box in _find_day_boxes(line)]
    return [_erase_suffixes(strip, day_boxes) for strip in strips]


def _erase_suffixes(strip: Strip, day_boxes: Sequence[Box]) -> Strip:
    if all(box.is_apart_from(strip.region.box) for box in day_boxes):
        return strip
    darkness = strip.darkness.copy()
    for digit, suffix in _find_suffixes(strip):
        digit_box = strip.map_to_page(digit)
        if any(digit_box.measure_overlap_ratio(box) >= MIN_DAY_OVERLAP for box in day_boxes):
            darkness[:, int(max(suffix.left, digit.right + 1)) : int(suffix.right) + 1] = 0
    return create_strip(strip.region, darkness)


def _find_day_boxes(line: Line) -> Iterator[Box]:
    """Yield the boxes of the words beside a month or a weekday, unless they are times."""
    for index, word in enumerate(line.words):
        neighbors = Line(line.words[max(index - 1, 0) : index + 2]).text
        has_name = MONTH_PATTERN.search(neighbors) or WEEKDAY_PATTERN.search(neighbors)
        if has_name and not word.text.isalpha() and not TIME_PATTERN.search(word.text):
            yield word.box


def _find_suffixes(strip: Strip) -> Iterator[tuple[Box, Box]]:
    """Yield each mark that has a raised suffix, with that suffix, in pixels of the strip."""
    mask = (strip.ink > INK_THRESHOLD).astype(np.uint8)
    marks = [
        Box(left, top, left + width, top + height)
        for left, top, width, height, _ in sorted(
            cv2.connectedComponentsWithStats(mask)[2][1:].tolist()
        )
        if height >= MIN_MARK_HEIGHT
    ]
    if not marks:
        return
    baseline = np.percentile([mark.bottom for mark in marks], BASELINE_PERCENTILE, method="higher")
    for index, digit in enumerate(marks):
        if suffix := _find_suffix(digit, marks[index + 1 : index + 3], float(baseline)):
            yield digit, suffix


def _find_suffix(digit: Box, next_marks: list[Box], baseline: float) -> Box | None:
    max_bottom = min(baseline, digit.bottom) - MIN_RISE * digit.height
    letters: list[Box] = []
    for previous, mark in zip([digit, *next_marks], next_marks, strict=False):
        if mark.bottom > max_bottom or mark.left - previous.right > MAX_GAP * digit.height:
            break
        letters.append(mark)
    if not letters:
        return None
    suffix = enclose_boxes(letters)
    is_suffix = (
        MIN_SUFFIX_HEIGHT <= suffix.height / digit.height <= MAX_SUFFIX_HEIGHT
        and MIN_SUFFIX_WIDTH <= suffix.width / digit.height <= MAX_SUFFIX_WIDTH
    )
    return suffix if is_suffix else None
