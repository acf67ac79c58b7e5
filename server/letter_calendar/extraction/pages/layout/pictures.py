"""Removes the short words that OCR finds in the pictures among a poster's large type."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.pages.layout.headlines import BodyStyle
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    MONTH,
    ORDINAL_SUFFIX,
    has_date_or_time,
)

MAX_PICTURE_WORD_LENGTH = 3
# A short word needs more confidence alone than at the end of a line of longer words.
MIN_LONE_CONFIDENCE = 0.8
MIN_EDGE_CONFIDENCE = 0.55

ICON_BEFORE_DATE = re.compile(rf"\d\d? {MONTH}\.? \d\d?{ORDINAL_SUFFIX}\b", re.IGNORECASE)


def remove_picture_words(lines: Sequence[Line], body: BodyStyle) -> list[Line]:
    trimmed = (
        _trim_line(line) if body.is_display(line) and not has_date_or_time(line.text) else line
        for line in lines
    )
    kept = [_remove_icon(line) for line in trimmed if line.words]
    dated = [line for line in kept if DATE_PATTERN.search(line.text)]
    if not any(line.confidence >= MIN_LONE_CONFIDENCE for line in dated):
        return kept
    return [line for line in kept if not _is_doubtful_date(line, body)]


def _remove_icon(line: Line) -> Line:
    """Drop the digit that OCR made of a calendar icon before "December 14th"."""
    return Line(line.words[1:]) if ICON_BEFORE_DATE.match(line.text) else line


def _is_doubtful_date(line: Line, body: BodyStyle) -> bool:
    """Detect the "5 may" of a picture. A page's only date is kept, so that its event is held."""
    return (
        body.is_display(line)
        and DATE_PATTERN.fullmatch(line.text) is not None
        and min(word.confidence for word in line.words) < MIN_EDGE_CONFIDENCE
    )


def _trim_line(line: Line) -> Line:
    if all(map(_is_short, line.words)):
        return line if line.confidence >= MIN_LONE_CONFIDENCE else Line(())
    indexes = [
        index
        for index, word in enumerate(line.words)
        if not _is_short(word) or word.confidence >= MIN_EDGE_CONFIDENCE
    ]
    return Line(line.words[indexes[0] : indexes[-1] + 1])


def _is_short(word: Word) -> bool:
    return word.character_count <= MAX_PICTURE_WORD_LENGTH
