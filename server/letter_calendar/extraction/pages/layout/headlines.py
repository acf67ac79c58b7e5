"""Finds the text that is set larger or bolder than the body, and ranks it as a title."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    LABEL_PATTERN,
    ORGANIZATION_PATTERN,
    TIME_PATTERN,
    WEEKDAY_PATTERN,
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

# Factors on the font size of text that is prominent but seldom names the event.
SLOGAN_WEIGHT = 0.3
ORGANIZATION_WEIGHT = 0.6
BOLD_WEIGHT = 1.1

SLOGAN = re.compile(
    r"(?:(?:please |come (?:and |& )?)?join (?:us|in|the fun)|you(?:['’]re| are)\b|save the date"
    r"|(?:all|everyone) (?:are |is )?welcome|don['’]t|do you|are you|have your|we(?:['’]re| are| need)\b"
    r"|let['’]s|it['’]s|calling all|mark your|coming soon|(?:book|register|sign up|apply|enrol+) (?:now|today)"
    r"|come (?:along|one|and)|get (?:ready|your|involved)).*"
    r"|.*(?:\?|\bpresents?:?|\binvites? you(?: to)?)"
    r"|(?:free(?: entry| admission| event)?|new|attention|notice|important|reminder|welcome"
    r"|memo(?:randum)?|cancell?ed|postponed\b.*|rescheduled|sold out)\W*",
    re.IGNORECASE,
)
CONTACT_OR_PRICE = re.compile(r"www\.|https?:|\w@\w|\.(?:com|org|edu)\b|^\W*[£$€]\d", re.IGNORECASE)


@dataclass(frozen=True)
class BodyStyle:
    font_size: float
    stroke_width: float

    @classmethod
    def measure(cls, lines: Sequence[Line]) -> "BodyStyle":
        styles = [(x.font_size, x.stroke_width) for x in lines for _ in range(len(x.text))]
        return cls(*np.percentile(styles, BODY_PERCENTILE, axis=0).tolist())

    def is_display(self, line: Line) -> bool:
        return line.font_size >= MIN_DISPLAY_SIZE * self.font_size

    def is_bold(self, line: Line) -> bool:
        return (
            line.stroke_width >= MIN_BOLD_STROKE * self.stroke_width
            and line.font_size >= MIN_BOLD_SIZE * self.font_size
        )


def is_slogan(line: Line) -> bool:
    return SLOGAN.fullmatch(line.text) is not None


def score_headline(line: Line, body: BodyStyle) -> float:
    """Return the prominence of `line` relative to the body, or 0 if it is no headline."""
    size = line.font_size / body.font_size
    if (size < MIN_HEADLINE_SIZE and not body.is_bold(line)) or not _can_name_event(line):
        return 0
    if is_slogan(line):
        return SLOGAN_WEIGHT * min(size, 1 / SLOGAN_WEIGHT)
    if ORGANIZATION_PATTERN.fullmatch(line.words[-1].text):
        return ORGANIZATION_WEIGHT * size
    return BOLD_WEIGHT * size if body.is_bold(line) else size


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
