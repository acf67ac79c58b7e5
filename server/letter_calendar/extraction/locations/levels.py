"""Tells which parts of a place a candidate gives, and whether the text asserts it."""

import re
from enum import IntEnum, auto

from letter_calendar.extraction.locations.addresses import HOUSE_NUMBER
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.vocabulary.venue_nouns import BRANCH_NOUN

ROOM_FEATURES = (Feature.ROOM, Feature.ROOM_CODE, Feature.SHORT_CODE)
# With one of these, a name that is no room and no street is a site's.
SITE_FEATURES = (
    Feature.SENDER,
    Feature.NAMED_VENUE,
    Feature.LABELLED,
    Feature.SUBJECT_VENUE,
    Feature.SIGNED,
    Feature.POSSESSIVE,
    Feature.POSSESSED,
)
STREET_FEATURES = (Feature.ADDRESS, Feature.STREET, Feature.NUMBERED, Feature.ADDRESS_LABEL)
# With one of these and `MIN_ASSERTED_SCORE`, the text says that the event is at a candidate.
ASSERTING_FEATURES = (
    Feature.AT,
    Feature.IN,
    Feature.NAMED_AS,
    Feature.LABELLED,
    Feature.INTRODUCED,
    Feature.BELOW_TIME,
    Feature.AFTER_TIME,
    Feature.ADDRESS,
    Feature.STATED,
)
MIN_ASSERTED_SCORE = 1.5
# With one of these, a candidate is certainly a place.
DEFINITE_FEATURES = (
    Feature.LABELLED,
    Feature.ADDRESS,
    Feature.NAMED_VENUE,
    Feature.ROOM,
    Feature.ROOM_CODE,
    Feature.HELD,
    Feature.NAMED_AS,
)
# With one of these, the text gives a candidate for another purpose.
INCIDENTAL_FEATURES = (
    Feature.STATIONERY,
    Feature.BELOW_PERSON,
    Feature.CONTACT_ADDRESS,
    Feature.OTHER_TIME,
    Feature.OTHER_SUBJECT,
)

DETAIL_BREAK = re.compile(r", | \(| - | (?:on|in|at|of) ")
ROOM_DETAIL = re.compile(r"\b(?:room|rm|floor|level|suite|upstairs|downstairs)\b")
# "Ripon office", but not "Front office"
TOWN_BRANCH = re.compile(
    r"(?!Front|Main|School|Box|Back|Your|Their)[A-Z][a-z]{3,20} (?:office|branch)"
)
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
    if candidate.has_any(Feature.HOME) or BUILDING_AND_ROOM.match(candidate.text):
        return {Level.ROOM, Level.SITE}
    if candidate.has_any(Feature.TOWN) and not candidate.has_any(Feature.CONTINUED):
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


def is_definite(candidate: Candidate) -> bool:
    return is_asserted(candidate) and candidate.has_any(*DEFINITE_FEATURES)


def is_branch(candidate: Candidate) -> bool:
    is_owned = candidate.has_any(Feature.OWNED) and BRANCH_NOUN.search(candidate.text.lower())
    return bool(is_owned or TOWN_BRANCH.fullmatch(candidate.text))


def _is_site(candidate: Candidate) -> bool:
    if candidate.has_any(Feature.BARE_STREET):
        return False
    if candidate.has_any(Feature.ADDRESS_LABEL):
        return candidate.has_any(Feature.VENUE_HEAD)
    if candidate.has_any(*SITE_FEATURES) or candidate.has_all(Feature.ADDRESS, Feature.CONTINUED):
        return True
    is_name = candidate.has_any(Feature.PROPER) and not candidate.has_any(Feature.EVENT_WORD)
    is_entry = candidate.has_any(Feature.BELOW_TIME) and is_asserted(candidate)
    return is_name and (is_entry or candidate.has_any(Feature.AT, Feature.VENUE_WORD))


def _continues_to_site(room: Candidate) -> bool:
    """Whether `room` is like "Room 4, Oak School", and not like "Oak Suite (room 4)"."""
    details = DETAIL_BREAK.split(room.text.lower())[1:]
    is_only_rooms = bool(details) and all(map(ROOM_DETAIL.search, details))
    return room.has_any(Feature.CONTINUED) and not is_only_rooms
