"""Tells whether a name is an event's or a place's."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN, NON_EVENT_AFTER
from letter_calendar.extraction.vocabulary.venue_nouns import (
    POSTAL_CODE,
    STREET_ADDRESS,
    STREET_NAME,
    VENUE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# Stop words that a street's name can have: "4 The Crescent", "615 W Randolph St".
STREET_STOP_WORDS = STOP_WORDS - {"the", "w"}

# The " at " of "Quiz at the Town Hall"
VENUE_LINK = re.compile(r" (?:at|in|to) ")
# The " of " of "Museum of London"
QUALIFIER_LINK = re.compile(r" (?:of|on|at) ")
# The "B" of "Hall B" or the "2-105" of "Room 2-105"
DESIGNATOR = re.compile(r"\w\w?|.*\d.*")
DIGIT = re.compile(r"\d")


@cache_in_source
def find_event_nouns(excerpt: Excerpt) -> Sequence[re.Match[str]]:
    """The "Run" of "10 Fox Run Circle" and the "lunch" of "lunch money" do not count."""
    matches = list(excerpt.find_all(EVENT_NOUN))
    if not matches:
        return matches
    addresses = _find_street_addresses(excerpt) if is_address(excerpt) else []
    return [
        match
        for match in matches
        if not NON_EVENT_AFTER.match(match.string, match.end())
        and not any(address.start() < match.start() < address.end() for address in addresses)
    ]


@cache_in_source
def is_address(excerpt: Excerpt) -> bool:
    if not excerpt.search(DIGIT):
        return False
    return bool(_find_street_addresses(excerpt) or excerpt.search(POSTAL_CODE))


@cache_in_source
def has_venue_noun(excerpt: Excerpt) -> bool:
    return excerpt.search(VENUE_NOUN) is not None


@cache_in_source
def has_street(excerpt: Excerpt) -> bool:
    return is_address(excerpt) or excerpt.search(STREET_NAME) is not None


def is_venue(excerpt: Excerpt, is_expected: bool = False) -> bool:
    """Whether the first part of `excerpt` names a place: "Town Hall", but not "Town Hall quiz".

    A word that can name either, like the "Club" of "Bowling Club", counts only if `is_expected`.
    """
    if not (has_venue_noun(excerpt) or has_street(excerpt)):
        return False
    return _is_expected_venue(excerpt) if is_expected else _is_unexpected_venue(excerpt)


@cache_in_source
def _is_expected_venue(excerpt: Excerpt) -> bool:
    return _starts_with_venue(excerpt, is_expected=True)


@cache_in_source
def _is_unexpected_venue(excerpt: Excerpt) -> bool:
    return _starts_with_venue(excerpt, is_expected=False)


def _starts_with_venue(excerpt: Excerpt, is_expected: bool) -> bool:
    part = next(split_parts(excerpt), None)
    if part is None or part.text.startswith("no "):
        return False
    if is_address(part):
        return True
    # "a long way" is no street.
    streets = part.find_all(STREET_NAME) if part.may_be_proper or part.text[0].isdigit() else ()
    venue_ends = [match.end() for match in (*part.find_all(VENUE_NOUN), *streets)]
    if not venue_ends or _has_event_head(part, max(venue_ends), is_expected):
        return False
    rest = part.slice(max(venue_ends))
    return bool(rest.match(QUALIFIER_LINK)) or all(
        map(DESIGNATOR.fullmatch, rest.list_content_words())
    )


def _has_event_head(part: Excerpt, venue_end: int, is_venue_expected: bool) -> bool:
    nouns = find_event_nouns(part)
    if not nouns:
        return False
    if nouns[-1].end() == venue_end:
        # "Open House" is an event wherever it stands.
        return not is_venue_expected or " " in nouns[-1].group()
    return nouns[-1].end() > venue_end or bool(part.slice(nouns[0].end()).search(VENUE_LINK))


def _find_street_addresses(excerpt: Excerpt) -> list[re.Match[str]]:
    matches = excerpt.find_all(STREET_ADDRESS)
    return [
        match for match in matches if STREET_STOP_WORDS.isdisjoint((match["name"] or "").split())
    ]
