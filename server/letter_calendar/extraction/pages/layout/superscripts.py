"""Attaches a raised ordinal suffix to its number, from which a PDF's text layer sets it apart."""

import re
from collections.abc import Sequence
from dataclasses import replace

from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import ORDINAL_SUFFIX

# In ems of the number.
MAX_SUFFIX_GAP = 0.3
MAX_SUFFIX_RISE = 0.6

SUFFIX = re.compile(rf"{ORDINAL_SUFFIX}\W?")


def attach_superscripts(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with "7", a raised "th" and "May" as the one line "7th May"."""
    numbers = [word for line in lines for word in line.words if word.text[-1].isdigit()]
    suffixes = {
        number: word
        for line in lines
        for word in line.words
        if SUFFIX.fullmatch(word.text)
        for number in numbers
        if _is_suffix_of(word, number)
    }
    attached = set(suffixes.values())
    word_lists = (
        [_append_suffix(word, suffixes.get(word)) for word in line.words if word not in attached]
        for line in lines
    )
    return [Line(tuple(words)) for words in word_lists if words]


def _is_suffix_of(word: Word, number: Word) -> bool:
    gap = (word.box.left - number.box.right) / number.font_size
    rise = (number.box.top - word.box.top) / number.font_size
    return abs(gap) <= MAX_SUFFIX_GAP and abs(rise) <= MAX_SUFFIX_RISE


def _append_suffix(number: Word, suffix: Word | None) -> Word:
    """The word keeps the number's top and bottom, so that it stays level with its line."""
    if suffix is None:
        return number
    box = Box(number.box.left, number.box.top, suffix.box.right, number.box.bottom)
    return replace(number, text=number.text + suffix.text, box=box)
