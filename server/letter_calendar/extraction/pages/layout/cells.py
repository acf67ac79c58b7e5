"""Joins the lines of a table cell, and tells them apart again."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from letter_calendar.extraction.pages.layout.bands import split_into_bands
from letter_calendar.extraction.pages.layout.paragraphs import (
    MIN_FULL_LINE_WORD_COUNT,
    is_unfinished,
)
from letter_calendar.extraction.pages.lines import Line, join_lines
from letter_calendar.extraction.vocabulary.venue_nouns import VENUE_NOUN


def join_cell(lines: Sequence[Line]) -> Line | None:
    """Join the lines of a cell, with a comma between those that are complete by themselves."""
    if not lines:
        return None
    parts = [join_lines(sorted(band, key=lambda x: x.box.left)) for band in split_into_bands(lines)]
    for index, (part, next_part) in enumerate(pairwise(list(parts))):
        last_word = part.words[-1]
        is_wrapped = is_unfinished(part, next_part) or _splits_venue(part, next_part)
        is_complete = len(part.words) > 1 and not is_wrapped
        if is_complete and last_word.text[-1].isalnum():
            parts[index] = Line((*part.words[:-1], replace(last_word, text=f"{last_word.text},")))
    return join_lines(parts)


def _splits_venue(upper: Line, lower: Line) -> bool:
    """Detect a full line that ends in "Oakmere Village" above one that starts with "Hall"."""
    is_full = len(upper.words) >= MIN_FULL_LINE_WORD_COUNT
    return is_full and VENUE_NOUN.fullmatch(lower.words[0].text.lower().rstrip(".,")) is not None


def split_cell(cell: Line) -> list[Line]:
    """Return the lines of `cell` that a comma separates, such as a name and its description."""
    parts = [[cell.words[0]]]
    for previous, word in pairwise(cell.words):
        if previous.text.endswith(",") and not previous.box.is_level_with(word.box):
            parts.append([])
        parts[-1].append(word)
    return [Line(tuple(words)) for words in parts]
