"""Tells whether two candidates are the same place."""

import re
from difflib import get_close_matches

from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.vocabulary.venue_nouns import (
    NOUN_SPELLINGS,
    STREET_ADDRESS,
    VENUE_NOUN,
)

MIN_DISTINCTIVE_LENGTH = 4
# Two spellings of a word are at least this similar, as `difflib` measures it.
MIN_SPELLING_SIMILARITY = 0.8

# What separates a venue from its town or its street.
CONTINUATION_GAP = re.compile(r"(?:,| -)? \(?(?:(?:in|on|at|near|by|off) )?(?:the )?")
NEIGHBOUR_GAP = re.compile(r"(?:,| [|-]| \(\w{2,6}\))? \(?(?:(?:in|on|at|of|room:) )?(?:the )?")
# What separates "at Acme" from its address in the next line or sentence.
ADDRESS_GAP = re.compile(r"[:.]\s{1,4}|\n{1,2}")
ACRONYM = re.compile(r"[A-Z]{3,5}(?=,|\Z)")
ROOM_NUMBER = re.compile(r"\d{3,5}[a-z]?")
INITIAL = re.compile(r"\b[A-Z]")


def is_same_venue(first: Candidate, second: Candidate) -> bool:
    """Whether the two overlap, or the text of one has the whole name of the other."""
    if first.excerpt and second.excerpt and first.excerpt.overlaps(second.excerpt):
        return True
    if first.has_any(Feature.ONLINE) or second.has_any(Feature.ONLINE):
        return first.has_any(Feature.ONLINE) and second.has_any(Feature.ONLINE)
    if _has_other_street(first, second):
        return False
    if any(map(ROOM_NUMBER.fullmatch, first.name_words & second.name_words)):
        return True
    pairs = ((first, second), (second, first))
    is_part = any(has_name_of(*pair) or _is_acronym_of(*pair) for pair in pairs)
    return is_part or _is_variant(first, second)


def _has_other_street(first: Candidate, second: Candidate) -> bool:
    """Whether the house numbers differ, as those of a branch and of its head office do."""
    if not (first.has_any(Feature.ADDRESS) and second.has_any(Feature.ADDRESS)):
        return False
    streets = [STREET_ADDRESS.search(item.text.lower()) for item in (first, second)]
    return len({street.group().split()[0] for street in streets if street}) > 1


def _is_acronym_of(candidate: Candidate, other: Candidate) -> bool:
    acronym = ACRONYM.match(candidate.text)
    return acronym is not None and acronym.group() in "".join(INITIAL.findall(other.text))


def _is_variant(first: Candidate, second: Candidate) -> bool:
    """Whether they are like "Acme offices" and "Acme Software", not "Oak Hall" and "Oak Park"."""
    if first.name_words.isdisjoint(second.name_words):
        return False
    nouns = [
        {word for word in item.name_words if VENUE_NOUN.fullmatch(word)} for item in (first, second)
    ]
    kinds = [{NOUN_SPELLINGS.get(word, word) for word in words} for words in nouns]
    if all(kinds) and kinds[0].isdisjoint(kinds[1]):
        return False
    shorter, longer = sorted((first.name_words - nouns[0], second.name_words - nouns[1]), key=len)
    return any(map(_is_distinctive, shorter)) and all(
        _is_distinctive(word) and get_close_matches(word, longer, cutoff=MIN_SPELLING_SIMILARITY)
        for word in shorter - longer
    )


def _is_distinctive(word: str) -> bool:
    return word.replace("'", "").isalpha() and len(word) >= MIN_DISTINCTIVE_LENGTH


def is_continuation(candidate: Candidate, venue: Candidate) -> bool:
    """Whether `candidate` directly follows `venue` on its line, as a town follows a theatre."""
    if candidate.excerpt is None or venue.excerpt is None or candidate.has_any(Feature.ONLINE):
        return False
    gap = CONTINUATION_GAP.match(venue.excerpt.source.masked, venue.excerpt.end)
    return gap is not None and gap.end() == candidate.excerpt.start


def is_neighbour(first: Candidate, second: Candidate) -> bool:
    """Whether only a separator or a preposition is between the two: "Main House, Oak Theatre"."""
    if first.excerpt is None or second.excerpt is None:
        return False
    left, right = sorted((first.excerpt, second.excerpt), key=lambda item: item.start)
    name, address = (first, second) if left is first.excerpt else (second, first)
    has_locative_cue = name.has_any(Feature.AT) and not name.has_any(Feature.ADDRESS)
    is_addressed = has_locative_cue and address.has_all(Feature.ADDRESS, Feature.WHOLE_PART)
    gap = (is_addressed and left.match_after(ADDRESS_GAP)) or left.match_after(NEIGHBOUR_GAP)
    return gap is not None and left.end < right.start <= gap.end()


def is_anaphor(candidate: Candidate) -> bool:
    """Whether `candidate` can refer to a place with any name: "their offices", "the museum"."""
    is_owned = candidate.text.lower().startswith(("our ", "their ", "your ", "its "))
    is_unnamed = candidate.has_any(Feature.GENERIC, Feature.HOME) or is_owned
    return is_unnamed and not candidate.has_any(Feature.ADDRESS, Feature.ROOM)


def has_name_of(candidate: Candidate, other: Candidate) -> bool:
    return bool(other.name_words) and other.name_words <= candidate.words
