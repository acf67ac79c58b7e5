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
# A stronger mark, as a share of the word's contrast, was read or is the edge of another word.
MAX_FAINT_SHARE = 0.6
# A digit inks most rows of its box, unlike a dash, a comma or a raised suffix.
MIN_INKED_ROW_SHARE = 0.7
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
            if any(_has_faint_mark(image, gap, word) for gap in _list_digit_gaps(word, line))
            else word
            for word in line.words
        )
    )


def _list_digit_gaps(word: Word, line: Line) -> Iterator[Box]:
    """Yield the boxes beside `word` where a second digit would be, if no word was read there."""
    if not LONE_DIGIT.match(word.text):
        return
    box = word.box
    width, margin = DIGIT_WIDTH * box.height, max(MARGIN * box.height, 1)
    gaps = [Box(box.left - width, box.top, box.left - margin, box.bottom)]
    if word.text.isdigit():
        gaps.append(Box(box.right + margin, box.top, box.right + width, box.bottom))
    for gap in gaps:
        if all(other.box.measure_x_overlap(gap) < 0 for other in line.words):
            yield gap


def _has_faint_mark(image: Pixels, gap: Box, word: Word) -> bool:
    """Whether `gap` has paler ink than `word`, with plain background above and below it."""
    margin = max(round(MARGIN * gap.height), 1)
    crop, word_crop = _crop_box(image, gap, 2 * margin), _crop_box(image, word.box, 0)
    if not crop.size or not word_crop.size:
        return False
    grey = convert_to_grey(crop)
    background = np.median(np.concatenate([grey[:margin], grey[-margin:]]))
    contrast = np.abs(grey - background)
    ink = contrast >= MIN_FAINT_CONTRAST
    return bool(
        contrast.max() <= MAX_FAINT_SHARE * np.abs(convert_to_grey(word_crop) - background).max()
        and ink.mean() >= MIN_INK_SHARE
        and ink.any(axis=1).sum() >= MIN_INKED_ROW_SHARE * gap.height
        and np.concatenate([ink[:margin], ink[-margin:]]).mean() <= MAX_OUTER_INK_SHARE
    )


def _crop_box(image: Pixels, box: Box, y_margin: int) -> Pixels:
    edges = (box.left, box.top - y_margin, box.right, box.bottom + y_margin)
    left, top, right, bottom = (max(round(edge), 0) for edge in edges)
    return image[top:bottom, left:right]
