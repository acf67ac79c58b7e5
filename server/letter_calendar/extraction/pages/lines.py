"""Words and lines with their position on the page, from OCR or from a PDF's text layer."""

import math
import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cached_property
from statistics import median

from letter_calendar.extraction.pages.geometry import Box, enclose_boxes

# Proportions of common Latin typefaces, in ems.
X_HEIGHT = 0.53
ASCENDER_HEIGHT = 0.73
DESCENDER_DEPTH = 0.21
SHORT_DESCENDER_DEPTH = 0.12

MAX_FRAGMENT_LENGTH = 2
MIN_TILT = math.radians(3)

ASCENDER = re.compile(r"[A-Z0-9bdfhijklt!?&£$#%/()@'’\"]")
DESCENDER = re.compile(r"[gjpqy()@]")
SHORT_DESCENDER = re.compile(r"[,;/Q]")


@dataclass(frozen=True)
class Word:
    text: str
    box: Box
    font_size: float
    """The em size in pixels."""
    confidence: float = 1.0
    stroke_width: float = 0.0
    """The mean width of the letters' strokes in pixels."""
    is_repaired: bool = False
    is_disputed: bool = False
    irregularity: float = 0.0
    """How little the ink of the word's line resembles letters; above 5 it is mostly a picture."""
    angle: float = 0.0
    """The clockwise tilt of the word's line, in radians."""

    @cached_property
    def character_count(self) -> int:
        """The number of letters and digits."""
        return sum(character.isalnum() for character in self.text)


@dataclass(frozen=True)
class Line:
    """One or more words in reading order."""

    words: tuple[Word, ...]

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @cached_property
    def box(self) -> Box:
        return enclose_boxes(word.box for word in self.words)

    @cached_property
    def em_box(self) -> Box:
        """The box that the line would have if it had both ascenders and descenders."""
        top = self.box.top - (ASCENDER_HEIGHT - _get_ascent(self.text)) * self.font_size
        bottom = self.box.bottom + (DESCENDER_DEPTH - _get_descent(self.text)) * self.font_size
        return Box(self.box.left, top, self.box.right, bottom)

    @cached_property
    def character_count(self) -> int:
        return sum(word.character_count for word in self.words)

    @property
    def is_fragment(self) -> bool:
        """Whether the line is so short that it may as well be an icon."""
        return self.character_count <= MAX_FRAGMENT_LENGTH

    @cached_property
    def font_size(self) -> float:
        return median(word.font_size for word in self._repeat_words_by_length())

    @cached_property
    def stroke_width(self) -> float:
        return median(word.stroke_width for word in self._repeat_words_by_length())

    @cached_property
    def confidence(self) -> float:
        words = self._repeat_words_by_length()
        return sum(word.confidence for word in words) / len(words)

    @cached_property
    def irregularity(self) -> float:
        return median(word.irregularity for word in self.words)

    def measure_size_ratio(self, other: "Line") -> float:
        """Return the larger font size of the two lines divided by the smaller."""
        return max(self.font_size, other.font_size) / max(min(self.font_size, other.font_size), 1)

    def measure_overlap_ratio(self, other: "Line") -> float:
        """Return the share of the smaller line that the other covers, allowing for their tilt."""
        angle = max(self, other, key=lambda line: line.box.width).words[0].angle
        if abs(angle) < MIN_TILT or self.box.is_apart_from(other.box):
            return self.box.measure_overlap_ratio(other.box)
        box, other_box = (
            enclose_boxes(_rotate_box(word, angle) for word in line.words) for line in (self, other)
        )
        return box.measure_overlap_ratio(other_box)

    def scale_by(self, factor: float) -> "Line":
        return Line(
            tuple(
                replace(word, box=word.box.scale_by(factor), font_size=word.font_size * factor)
                for word in self.words
            )
        )

    def _repeat_words_by_length(self) -> list[Word]:
        repeated_words = [word for word in self.words for _ in range(word.character_count)]
        return repeated_words or list(self.words)


def estimate_font_size(text: str, ink_height: float) -> float:
    """Return the em size at which `text` is `ink_height` pixels tall."""
    return ink_height / (_get_ascent(text) + _get_descent(text))


def _rotate_box(word: Word, angle: float) -> Box:
    """Return the box that `word` would have if the page were turned back by `angle`."""
    height = word.font_size * (_get_ascent(word.text) + _get_descent(word.text))
    width = max(word.box.width - height * abs(math.sin(word.angle)), 1) / math.cos(word.angle)
    x = word.box.center_x * math.cos(angle) + word.box.center_y * math.sin(angle)
    y = word.box.center_y * math.cos(angle) - word.box.center_x * math.sin(angle)
    return Box(x - width / 2, y - height / 2, x + width / 2, y + height / 2)


def _get_ascent(text: str) -> float:
    return ASCENDER_HEIGHT if ASCENDER.search(text) else X_HEIGHT


def _get_descent(text: str) -> float:
    if DESCENDER.search(text):
        return DESCENDER_DEPTH
    return SHORT_DESCENDER_DEPTH if SHORT_DESCENDER.search(text) else 0


def join_lines(lines: Iterable[Line]) -> Line:
    return Line(tuple(word for line in lines for word in line.words))
