"""Describes a candidate by its own words."""

import re

from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import (
    DIGIT,
    find_event_nouns,
    has_street,
    has_venue_noun,
    is_address,
    is_venue,
)
from letter_calendar.extraction.locations.addresses import (
    has_venue_word,
    is_caseless,
    is_numbered_name,
)
from letter_calendar.extraction.locations.candidates import select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.vocabulary import location_cues, venue_nouns
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME

# The "5409" of "in 5409"
ROOM_DIGITS = re.compile(r"(?!19|20)\d{3,4}[a-z]?")
# The "Room 4" of "Room 4, Oak Hall"
NUMBERED_ROOM = re.compile(rf"{venue_nouns.VENUE_NOUN.pattern}\.? #?(?:[a-z]{{0,2}}-?\d|[a-z]\b)")
# The "Room 2" of "Room 236 Life Sciences"
ROOM_OPENING = re.compile(r"(?:room|rm|suite)\.? #?[a-z]?\d")
NAMED_SITE = re.compile(
    r" (?:hall|library|chapel|theat(?:re|er)|clinic|studio|oval|gym|rooms|labs|(?:tap|show)room)\Z"
)
# "Ada's request", "Ada's calendar"
OWNED_THING = re.compile(r"['’]s [a-z]+\Z")
POSSESSIVE_OPENING = re.compile(r"(?:my|y?our|his|her|their) ")
STREET_ENDING = re.compile(rf"{venue_nouns.STREET_NAME.pattern}\Z")


def describe_shape(name: Excerpt, venue: Excerpt) -> frozenset[Feature]:
    """`venue` is `name` with the rest of its address."""
    has_address = is_address(venue)
    is_room_first = name.match(ROOM_OPENING) is not None
    has_head = (is_room_first or is_venue(name, is_expected=True)) and not is_address(name)
    has_word = not has_head and not is_address(name) and has_venue_word(name)
    is_code = not has_head and (
        venue_nouns.ROOM_CODE.fullmatch(name.text) or ROOM_DIGITS.fullmatch(name.text)
    )
    is_short_code = not is_code and venue_nouns.SHORT_ROOM_CODE.fullmatch(name.text)
    nouns = find_event_nouns(name)
    is_event = not has_head and any(noun.end() == name.end for noun in nouns)
    is_bare = not (has_head or has_word or is_code or is_short_code or has_street(venue))
    is_single_word = " " not in name.text
    is_possessive = name.text.endswith(("'s", "s'"))
    is_owned = is_bare and name.is_capitalized and OWNED_THING.search(name.original)
    is_proper = _is_proper(name) and not is_owned
    is_unmarked = is_bare and (
        is_caseless(name) or (name.original.isupper() and not name.is_in_mixed_case)
    )
    is_alone = venue.end == name.end and "\n" not in venue.text
    return select_features(
        {
            Feature.VENUE_HEAD: has_head,
            Feature.NAMED_VENUE: has_head and is_proper and not is_single_word,
            Feature.VENUE_WORD: has_word,
            Feature.VAGUE: is_alone and venue_nouns.VAGUE_VENUE.fullmatch(name.text),
            Feature.GENERIC: is_alone and venue_nouns.VENUE_NOUN.fullmatch(name.text),
            Feature.ADDRESS: has_address,
            Feature.POSTAL_ONLY: has_address and not _has_street_or_building(venue),
            Feature.STREET: not has_address and venue.search(venue_nouns.STREET_NAME),
            Feature.ROOM_CODE: is_code,
            Feature.SHORT_CODE: is_short_code,
            Feature.ABSTRACT: not (has_head or has_address or is_event or has_venue_noun(name))
            and (is_owned or name.search(location_cues.ABSTRACT_ENDING)),
            Feature.PROPER: is_proper,
            Feature.COMMON: not (is_proper or has_head or is_code or has_address or is_unmarked),
            Feature.CASELESS_BARE: is_unmarked and not _follows_at(name),
            Feature.POSSESSED: venue.match(POSSESSIVE_OPENING),
            Feature.BARE: is_bare,
            Feature.CAPITALS: is_bare and name.original.isupper() and not is_unmarked,
            Feature.POSSESSIVE: is_possessive,
            Feature.CONTINUED: not is_alone,
            Feature.HOME: venue.match(location_cues.HOME) and is_alone,
            Feature.EVENT_WORD: nouns and not is_event and not is_venue(name),
            Feature.EVENT_NAME: is_event and not has_address,
            Feature.PERSON: not (has_head or is_possessive) and name.match(PERSON_NAME),
            Feature.INSTITUTION: _is_bare_institution(venue) and not has_address,
            Feature.ORGANIZATION: name.match(location_cues.GROUP_OF_VENUE)
            or (not has_head and name.search(location_cues.ORGANIZATION_NOUN)),
            Feature.COMPANY: venue.search(location_cues.COMPANY_SUFFIX),
            Feature.SERVICE_POINT: is_alone
            and "'s " not in name.text
            and name.search(venue_nouns.SERVICE_POINT),
            Feature.NON_VENUE: name.search(location_cues.NON_VENUE),
            Feature.ROOM: has_head and _is_room(name),
            Feature.BARE_STREET: _is_street(name) and _is_street(next(split_parts(venue), name)),
            Feature.NUMBERED: is_numbered_name(name) and not has_address,
        }
    )


def _is_proper(name: Excerpt) -> bool:
    """A capital that only starts a line or a sentence, as in "Bring snacks", marks no name."""
    words = name.original.split()
    if is_caseless(name):
        return len(words) > 1 or name.text.endswith("'s") or _follows_at(name)
    capital_count = sum(word[0].isupper() for word in words)
    return (
        capital_count > 1
        or not words[-1][0].islower()
        or (capital_count == 1 and name.get_text_before(2)[:1].isalpha())
    )


def _follows_at(name: Excerpt) -> bool:
    return name.get_text_before().endswith((" at ", " at the "))


def _is_room(name: Excerpt) -> bool:
    """Whether `name` is a part of a site. A hall, a library or a chapel with a name is a site."""
    if name.search(NAMED_SITE) and _is_proper(name) and not name.search(venue_nouns.ROOM_MODIFIER):
        return False
    return bool(name.search(venue_nouns.ROOM_NOUN) or name.match(NUMBERED_ROOM))


def _has_street_or_building(venue: Excerpt) -> bool:
    patterns = (venue_nouns.STREET_ADDRESS, venue_nouns.STREET_NAME, venue_nouns.VENUE_NOUN)
    has_number = DIGIT.search(venue_nouns.POSTAL_CODE.sub("", venue.text)) is not None
    return has_number or any(map(venue.search, patterns))


def _is_street(name: Excerpt) -> bool:
    return is_address(name) or is_numbered_name(name) or name.search(STREET_ENDING) is not None


def _is_bare_institution(venue: Excerpt) -> bool:
    return bool(venue.search(venue_nouns.INSTITUTION)) and not venue.search(venue_nouns.CAMPUS_SITE)
