"""Tells whether two candidates are the same place."""

from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.layout.excerpts import WORD
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.vocabulary.words import STOP_WORDS


def list_name_words(text: str) -> frozenset[str]:
    return frozenset(WORD.findall(fold_text(text))) - STOP_WORDS


def is_same_venue(first: Candidate, second: Candidate) -> bool:
    """Whether the two overlap, or the text of one has the whole name of the other."""
    if first.has_any(features.ONLINE) or second.has_any(features.ONLINE):
        return first.has_any(features.ONLINE) and second.has_any(features.ONLINE)
    if first.excerpt and second.excerpt and first.excerpt.overlaps(second.excerpt):
        return True
    return has_name_of(first, second) or has_name_of(second, first)


def has_name_of(candidate: Candidate, other: Candidate) -> bool:
    words = list_name_words(other.text.split(",")[0])
    return bool(words) and words <= list_name_words(candidate.text)
