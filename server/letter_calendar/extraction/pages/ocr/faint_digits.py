"""Doubts a lone digit of a date or a time if a faded or glared digit may stand beside it."""

import re
from collections.abc import Iterator
from dataclasses import replace

import numpy as np

from letter_calendar.extraction.pages.geometry import Box, Pixels, convert_to_grey
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import has_date_or_time

# The 6 of "6th" and the 1 of "1:30"
LONE_DIGIT = re.compile(r"\d(?!\d)")
# In heights of the word. A space is narrower, but the word beyond it has a box of its own.
DIGIT_WIDTH = 0.7
MARGIN = 0.08
# The grain of paper and JPEG ringing differ from the background by fewer grey levels.
MIN_FAINT_CONTRAST = 12
MIN_INK_SHARE = 0.15
# A picture or a texture goes on above and below the line, unlike a digit.
MAX_OUTER_INK_SHARE = 0.05
# Enough for a date whose weekday agrees, and too little for any other value.
DOUBTED_CONFIDENCE = 0.7


def doubt_lone_digits(line: Line, image: Pixels) -> Line:
    if not has_date_or_time(line.text):
        return line
    return Line(
        tuple(
            replace(word, confidence=min(word.confidence, DOUBTED_CONFIDENCE))
            if any(_has_mark(image, gap) for gap in _list_digit_gaps(word, line))
            else word
            for word in line.words
        )
    )


def _list_digit_gaps(word: Word, line: Line) -> Iterator[Box]:
    """Yield the boxes beside `word` where a second digit would be, if no word was read there."""
    if not LONE_DIGIT.match(word.text):
        return
    box = word.box
    width, margin = DIGIT_WIDTH * box.height, MARGIN * box.height
    gaps = [Box(box.left - width, box.top, box.left - margin, box.bottom)]
    if word.text.isdigit():
        gaps.append(Box(box.right + margin, box.top, box.right + width, box.bottom))
    for gap in gaps:
        if all(other.box.measure_x_overlap(gap) <= margin for other in line.words):
            yield gap


def _has_mark(image: Pixels, gap: Box) -> bool:
    """Whether `gap` has ink, with plain background above and below it."""
    margin = max(round(MARGIN * gap.height), 1)
    top, bottom = round(gap.top) - 2 * margin, round(gap.bottom) + 2 * margin
    crop = image[max(top, 0) : bottom, max(round(gap.left), 0) : max(round(gap.right), 0)]
    if not crop.size:
        return False
    grey = convert_to_grey(crop)
    outer = np.concatenate([grey[:margin], grey[-margin:]])
    background = np.median(outer)
    ink_share, outer_share = (
        np.mean(np.abs(pixels - background) >= MIN_FAINT_CONTRAST) for pixels in (grey, outer)
    )
    return bool(ink_share >= MIN_INK_SHARE and outer_share <= MAX_OUTER_INK_SHARE)
