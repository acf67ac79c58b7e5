"""Tells which parts of a place a candidate gives, and whether the text asserts it."""

import re
from enum import IntEnum, auto

from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.addresses import HOUSE_NUMBER
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.vocabulary.venue_nouns import BRANCH_NOUN

ROOM_FEATURES = (features.ROOM, features.ROOM_CODE, features.SHORT_CODE)
# With one of these, a name that is no room and no street is a site's.
SITE_FEATURES = (
    features.SENDER,
    features.NAMED_VENUE,
    features.LABELLED,
    features.SUBJECT_VENUE,
    features.SIGNED,
    features.POSSESSIVE,
)
STREET_FEATURES = (features.ADDRESS, features.STREET, features.NUMBERED, features.ADDRESS_LABEL)
# With one of these and `MIN_ASSERTED_SCORE`, the text says that the event is at a candidate.
ASSERTING_FEATURES = (
    features.AT,
    features.IN,
    features.NAMED_AS,
    features.LABELLED,
    features.INTRODUCED,
    features.BELOW_TIME,
    features.AFTER_TIME,
    features.ADDRESS,
    features.STATED,
)
MIN_ASSERTED_SCORE = 2.5
# With one of these, the text gives a candidate for another purpose.
INCIDENTAL_FEATURES = (
    features.STATIONERY,
    features.BELOW_PERSON,
    features.CONTACT_ADDRESS,
    features.OTHER_TIME,
    features.OTHER_SUBJECT,
)

DETAIL_BREAK = re.compile(r", | \(| - | (?:on|in|at|of) ")
ROOM_DETAIL = re.compile(r"\b(?:room|rm|floor|level|suite|upstairs|downstairs)\b")
# "Ripon office", but not "Front office"
TOWN_BRANCH = re.compile(r"(?!Front|Main|School|Box|Back)[A-Z][a-z]{3,20} (?:office|branch)")
# "Wean 5403", "Porter Hall 125C"
BUILDING_AND_ROOM = re.compile(
    r"(?!Room|Suite|Unit|Rm)[A-Za-z]{2,12}(?: Hall \w| [A-Z]?\d{3,4}[A-Z]?\Z)"
)


class Level(IntEnum):
    ROOM = auto()
    SITE = auto()
    STREET = auto()
    TOWN = auto()


def list_levels(candidate: Candidate) -> set[Level]:
    if candidate.has_any(features.HOME) or BUILDING_AND_ROOM.match(candidate.text):
        return {Level.ROOM, Level.SITE}
    if candidate.has_any(features.TOWN) and not candidate.has_any(features.CONTINUED):
        return {Level.TOWN}
    is_room = candidate.has_any(*ROOM_FEATURES) or is_branch(candidate)
    conditions = {
        Level.ROOM: is_room,
        Level.SITE: _continues_to_site(candidate) if is_room else _is_site(candidate),
        Level.STREET: candidate.has_any(*STREET_FEATURES) or HOUSE_NUMBER.search(candidate.text),
    }
    return {level for level, condition in conditions.items() if condition}


def is_asserted(candidate: Candidate) -> bool:
    return (
        candidate.score >= MIN_ASSERTED_SCORE
        and candidate.has_any(*ASSERTING_FEATURES)
        and not candidate.has_any(*INCIDENTAL_FEATURES)
    )


def is_branch(candidate: Candidate) -> bool:
    is_owned = candidate.has_any(features.OWNED) and BRANCH_NOUN.search(candidate.text.lower())
    return bool(is_owned or TOWN_BRANCH.fullmatch(candidate.text))


def _is_site(candidate: Candidate) -> bool:
    if candidate.has_any(features.BARE_STREET):
        return False
    if candidate.has_any(features.ADDRESS_LABEL):
        return candidate.has_any(features.VENUE_HEAD)
    if candidate.has_any(*SITE_FEATURES) or candidate.has_all(features.ADDRESS, features.CONTINUED):
        return True
    is_name = candidate.has_any(features.PROPER) and not candidate.has_any(features.EVENT_WORD)
    is_entry = candidate.has_any(features.BELOW_TIME) and is_asserted(candidate)
    return is_name and (is_entry or candidate.has_any(features.AT, features.VENUE_WORD))


def _continues_to_site(room: Candidate) -> bool:
    """Whether `room` is like "Room 4, Oak School", and not like "Oak Suite (room 4)"."""
    details = DETAIL_BREAK.split(room.text.lower())[1:]
    is_only_rooms = bool(details) and all(map(ROOM_DETAIL.search, details))
    return room.has_any(features.CONTINUED) and not is_only_rooms
