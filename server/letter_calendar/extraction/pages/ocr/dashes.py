"""Restores the dash of a range, which a colour layer or a faint stroke loses in some readings."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.hypotheses import sum_confidence
from letter_calendar.extraction.pages.vocabulary import has_date_or_time

RANGE_START = re.compile(r"(?:\d|\d(?:st|nd|rd|th)|(?<![a-z])[ap]\.?m\.?)$", re.IGNORECASE)
RANGE_END = re.compile(r"\d+")
# Tesseract drops a dash more often than it invents one.
MIN_DASH_SHARE = 0.3


def restore_dashes(line: Line, readings: Sequence[Line]) -> Line:
    """Return `line` with a dash between two numbers wherever enough of `readings` have one."""
    if not has_date_or_time(line.text):
        return line
    words = [line.words[0]]
    for previous, word in pairwise(line.words):
        if _has_dash_between(previous, word, readings):
            gap = replace(previous.box, left=previous.box.right, right=word.box.left)
            words.append(replace(previous, text="-", box=gap))
        words.append(word)
    return Line(tuple(words))


def _has_dash_between(previous: Word, word: Word, readings: Sequence[Line]) -> bool:
    number = RANGE_END.match(word.text)
    if not number or not RANGE_START.search(previous.text):
        return False
    pair = re.compile(rf"{re.escape(previous.text[-2:])}([ –—-]+){number[0]}", re.IGNORECASE)
    separators = [(other, match[1]) for other in readings if (match := pair.search(other.text))]
    dashed = sum_confidence([other for other, separator in separators if separator.strip()])
    return dashed > MIN_DASH_SHARE * sum_confidence([other for other, _ in separators])
