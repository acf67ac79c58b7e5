"""Tells clearly read words from misread ones."""

from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word

MIN_KNOWN_WORD_CONFIDENCE = 0.65
MIN_UNKNOWN_WORD_CONFIDENCE = 0.9


def measure_legibility(line: Line) -> float:
    """Return the share of the characters of `line` that are in clearly read words."""
    legible_count = sum(word.character_count for word in line.words if _is_legible(word))
    return legible_count / max(line.character_count, 1)


def _is_legible(word: Word) -> bool:
    if word.confidence >= MIN_UNKNOWN_WORD_CONFIDENCE:
        return True
    return word.confidence >= MIN_KNOWN_WORD_CONFIDENCE and is_english(word.text)
