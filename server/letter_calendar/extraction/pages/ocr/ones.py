"""Restores the second digit of an 11 that Tesseract read as one character."""

import re
from dataclasses import replace

import cv2

from letter_calendar.extraction.pages.geometry import Pixels
from letter_calendar.extraction.pages.lines import Word

SINGLE_ONE = re.compile(r"[1lIftTHNW|](?=(?i:[ap]\.?m\b|th\b)|[:./]\d)")  # "lam" or "1:30"
# In heights of the first mark of the word.
MAX_ONE_WIDTH = 0.6
MIN_GLYPH_HEIGHT = 0.5
# The two digits differ by at most this many pixels in width and in height.
MAX_SIZE_DIFFERENCE = 2


def restore_eleven(word: Word, mask: Pixels) -> Word:
    """Return `word` with "11" if its ink, which is 1 in `mask`, has a second narrow digit."""
    if not SINGLE_ONE.match(word.text) or not mask.size:
        return word
    marks = sorted(cv2.connectedComponentsWithStats(mask)[2][1:, :4].tolist())
    sizes = [(width, height) for _, _, width, height in marks]
    glyphs = [size for size in sizes if size[1] >= MIN_GLYPH_HEIGHT * sizes[0][1]]
    if len(glyphs) != word.character_count + word.text.startswith("|") + 1:
        return word
    (width, height), (next_width, next_height) = glyphs[:2]
    is_twin = max(abs(width - next_width), abs(height - next_height)) <= MAX_SIZE_DIFFERENCE
    if not is_twin or width > MAX_ONE_WIDTH * height:
        return word
    return replace(word, text="11" + word.text[1:], is_repaired=True)
