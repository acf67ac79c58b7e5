"""Tells whether two candidates are the same place."""

import re

from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.vocabulary.venue_nouns import VENUE_NOUN

MIN_DISTINCTIVE_LENGTH = 4

# What separates a venue from its town or its street.
CONTINUATION_GAP = re.compile(r"(?:,| -)? \(?(?:(?:in|on|at|near|by|off) )?(?:the )?")
NEIGHBOUR_GAP = re.compile(r"(?:,| [|-])? \(?(?:(?:in|on|at|of) )?(?:the )?")


def is_same_venue(first: Candidate, second: Candidate) -> bool:
    """Whether the two overlap, or the text of one has the whole name of the other."""
    if first.has_any(features.ONLINE) or second.has_any(features.ONLINE):
        return first.has_any(features.ONLINE) and second.has_any(features.ONLINE)
    if first.excerpt and second.excerpt and first.excerpt.overlaps(second.excerpt):
        return True
    return has_name_of(first, second) or has_name_of(second, first) or _is_variant(first, second)


def _is_variant(first: Candidate, second: Candidate) -> bool:
    """Whether they are like "Acme offices" and "Acme Software", not "Oak Hall" and "Oak Park"."""
    if first.name_words.isdisjoint(second.name_words):
        return False
    nouns = [
        {word for word in item.name_words if VENUE_NOUN.fullmatch(word)} for item in (first, second)
    ]
    if all(nouns) and nouns[0].isdisjoint(nouns[1]):
        return False
    shorter, longer = sorted((first.name_words - nouns[0], second.name_words - nouns[1]), key=len)
    return shorter <= longer and any(
        word.isalpha() and len(word) >= MIN_DISTINCTIVE_LENGTH for word in shorter
    )


def is_continuation(candidate: Candidate, venue: Candidate) -> bool:
    """Whether `candidate` directly follows `venue` on its line, as a town follows a theatre."""
    if candidate.excerpt is None or venue.excerpt is None or candidate.has_any(features.ONLINE):
        return False
    gap = CONTINUATION_GAP.match(venue.excerpt.source.masked, venue.excerpt.end)
    return gap is not None and gap.end() == candidate.excerpt.start


def is_neighbour(first: Candidate, second: Candidate) -> bool:
    """Whether only a separator or a preposition is between the two: "Main House, Oak Theatre"."""
    if first.excerpt is None or second.excerpt is None:
        return False
    left, right = sorted((first.excerpt, second.excerpt), key=lambda item: item.start)
    gap = NEIGHBOUR_GAP.match(left.source.masked, left.end)
    return gap is not None and left.end < right.start <= gap.end()


def is_anaphor(candidate: Candidate) -> bool:
    """Whether `candidate` can refer to a place with any name: "their offices", "the museum"."""
    is_owned = candidate.text.lower().startswith(("our ", "their ", "your ", "its "))
    is_unnamed = candidate.has_any(features.GENERIC, features.HOME) or is_owned
    return is_unnamed and not candidate.has_any(features.ADDRESS, features.ROOM)


def has_name_of(candidate: Candidate, other: Candidate) -> bool:
    return bool(other.name_words) and other.name_words <= candidate.words
