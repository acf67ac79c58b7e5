"""Finds the text that is set larger or bolder than the body, and ranks it as a title."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.lexicon import measure_english_share
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    LABEL_PATTERN,
    ORGANIZATION_PATTERN,
    TIME_PATTERN,
    WEEKDAY_PATTERN,
    has_date_or_time,
)
from letter_calendar.extraction.vocabulary.poster_cues import (
    CREDIT,
    DETAIL,
    INTRODUCTION_ENDING,
    SLOGAN,
)

# Below the median, since on a flyer half of the characters may be in large type.
BODY_PERCENTILE = 40
# Multiples of the body's font size and stroke width.
MIN_HEADLINE_SIZE = 1.2
MIN_DISPLAY_SIZE = 1.4
MIN_BOLD_SIZE = 0.9
MIN_BOLD_STROKE = 1.22
MAX_WORD_COUNT = 16
MIN_LETTER_COUNT = 3
MAX_PICTURE_WORD_LENGTH = 4
MIN_SHORT_WORD_CONFIDENCE = 0.8

# Factors on the font size of text that is prominent but seldom names the event.
SLOGAN_WEIGHT = 0.3
VENUE_WEIGHT = 0.6
DETAIL_WEIGHT = 0.4
DATED_WEIGHT = 0.6
SINGLE_WORD_WEIGHT = 0.85
GARBLED_WEIGHT = 0.4
BOTTOM_WEIGHT = 0.6
# The foot of a flyer holds its sponsors' logos.
FOOTER_TOP = 0.86
FOOTER_WEIGHT = 0.6
BOLD_WEIGHT = 1.1
# Below any other headline, however large the slogan is.
MAX_SLOGAN_SCORE = 0.7
MIN_ENGLISH_SHARE = 0.5
MIN_NAME_CONFIDENCE = 0.92

VENUE = re.compile(r"hall|room|auditorium|street|road|avenue|lane|building|campus", re.IGNORECASE)
CONTACT_OR_PRICE = re.compile(r"www\.|https?:|\w@\w|\.(?:com|org|edu)\b|^\W*[£$€]\d", re.IGNORECASE)


@dataclass(frozen=True)
class BodyStyle:
    font_size: float
    stroke_width: float

    @classmethod
    def from_lines(cls, lines: Sequence[Line]) -> "BodyStyle":
        styles = [(x.font_size, x.stroke_width) for x in lines for _ in range(len(x.text))]
        return cls(*np.percentile(styles, BODY_PERCENTILE, axis=0).tolist())

    def is_display(self, line: Line) -> bool:
        return line.font_size >= MIN_DISPLAY_SIZE * self.font_size

    def is_bold(self, line: Line) -> bool:
        return (
            line.stroke_width >= MIN_BOLD_STROKE * self.stroke_width
            and line.font_size >= MIN_BOLD_SIZE * self.font_size
        )


def score_headline(line: Line, body: BodyStyle, page: Box) -> float:
    """Return the prominence of `line` relative to the body, or 0 if it is no headline."""
    size = line.font_size / body.font_size
    if _is_picture(line):
        return 0
    if (size < MIN_HEADLINE_SIZE and not body.is_bold(line)) or not _can_name_event(line):
        return 0
    if _is_slogan(line):
        return min(SLOGAN_WEIGHT * size, MAX_SLOGAN_SCORE)
    text = fold_text(line.text)
    last_word = line.words[-1].text.rstrip(",")
    is_location_name = ORGANIZATION_PATTERN.fullmatch(last_word) or VENUE.fullmatch(last_word)
    is_unknown = measure_english_share(line.text) < MIN_ENGLISH_SHARE
    conditional_weights = (
        (body.is_bold(line), BOLD_WEIGHT),
        (is_location_name, VENUE_WEIGHT),
        (DETAIL.search(text) or CREDIT.match(text), DETAIL_WEIGHT),
        (has_date_or_time(line.text), DATED_WEIGHT),
        (len(line.words) == 1, SINGLE_WORD_WEIGHT),
        (line.character_count <= MIN_LETTER_COUNT, GARBLED_WEIGHT),
        (line.box.center_y >= FOOTER_TOP * page.height, FOOTER_WEIGHT),
        (is_unknown and line.confidence < MIN_NAME_CONFIDENCE, GARBLED_WEIGHT),
    )
    position_weight = 1 - (1 - BOTTOM_WEIGHT) * line.box.center_y / page.height
    weights = (weight for applies, weight in conditional_weights if applies)
    return size * line.confidence * position_weight * math.prod(weights)


def _is_slogan(line: Line) -> bool:
    text = fold_text(line.text)
    return bool(text.endswith("?") or SLOGAN.fullmatch(text) or INTRODUCTION_ENDING.search(text))


def _is_picture(line: Line) -> bool:
    """Detect the short, doubtful words that OCR finds in a picture."""
    is_short = max(word.character_count for word in line.words) <= MAX_PICTURE_WORD_LENGTH
    return is_short and line.confidence < MIN_SHORT_WORD_CONFIDENCE


def _can_name_event(line: Line) -> bool:
    remainder = line.text
    for pattern in (DATE_PATTERN, TIME_PATTERN, WEEKDAY_PATTERN):
        remainder = pattern.sub("", remainder)
    has_name = re.search(
        rf"[^\W\d]{{{MIN_LETTER_COUNT + (remainder != line.text) * 3}}}", remainder
    )
    return (
        has_name is not None
        and len(line.words) <= MAX_WORD_COUNT
        and not LABEL_PATTERN.fullmatch(line.text)
        and not CONTACT_OR_PRICE.search(line.text)
    )
