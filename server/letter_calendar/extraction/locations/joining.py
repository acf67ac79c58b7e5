"""Completes a location with the parts of the same place that the item gives elsewhere."""

import re
from enum import IntEnum, auto

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import MAX_LOCATION_LENGTH, Candidate
from letter_calendar.extraction.locations.identity import has_name_of, is_same_venue
from letter_calendar.extraction.vocabulary.venue_nouns import (
    BRANCH_NOUN,
    INSTITUTION_KINDS,
    SITE_NOUN,
)

# A candidate that scores less is no part of the location, unless it is the sender.
MIN_PART_SCORE = -1.0
STRONG_PART_SCORE = 3.0
# Two parts of one place are within this many sentences of each other.
MAX_PART_DISTANCE = 2
UNJOINABLE_FEATURES = (
    features.ONLINE,
    features.OTHER_PLAN,
    features.EVENT_NAME,
    features.REJECTED,
    features.FALLBACK,
    features.COMPANY,
    features.VAGUE,
    features.COMMON,
    features.IN_PASSING,
    features.NON_VENUE,
    features.PERSON,
    features.AFFILIATION,
    features.INSTITUTION,
    features.ORGANIZATION,
)
# With one of these, a site need not be the one that has the room.
ELSEWHERE_FEATURES = (
    features.TO,
    features.FROM,
    features.TRIP,
    features.OTHER_PREPOSITION,
    features.OTHER_EVENT,
    features.OTHER_CLAUSE,
    features.STATIONERY,
    features.FOOTER,
    features.DISTANT,
    features.EVENT_WORD,
    features.HEADING,
)
# With one of these, a name that is no room and no street is a site's.
SITE_FEATURES = (
    features.VENUE_HEAD,
    features.VENUE_WORD,
    features.LABELLED,
    features.AT,
    features.SIGNED,
    features.SENDER,
    features.SUBJECT_VENUE,
)
# "Wean 5403", "Porter Hall 125C"
BUILDING_AND_ROOM = re.compile(
    r"(?!Room|Suite|Unit|Rm)[A-Za-z]{2,12}(?: Hall)? [A-Z]?\d{3,4}[A-Z]?\Z"
)


class Level(IntEnum):
    ROOM = auto()
    SITE = auto()
    STREET = auto()


def list_parts(best: Candidate, candidates: list[Candidate], analysis: Analysis) -> list[Candidate]:
    """Return the candidates to write, from room to street. `candidates` is ordered by score."""
    if best.has_any(features.ONLINE):
        return [next((item for item in candidates if item.has_any(features.PLATFORM)), best)]
    best = next((item for item in candidates if _is_fuller(item, best)), best)
    if not _list_levels(best):
        return [best]
    parts = [best]
    for item in candidates:
        levels = _list_levels(item)
        is_new = levels and not any(
            levels & _list_levels(part) or is_same_venue(item, part) for part in parts
        )
        length = sum(len(part.text) + len(", ") for part in (*parts, item))
        if is_new and length <= MAX_LOCATION_LENGTH and _is_linked(item, parts, analysis):
            parts.append(item)
    return sorted(parts, key=lambda part: min(_list_levels(part), default=Level.SITE))


def _is_fuller(candidate: Candidate, best: Candidate) -> bool:
    """Whether `candidate` is `best` with its address, or with the name that it lacks."""
    if best.has_any(features.GENERIC):
        return _names_generic_venue(candidate, best)
    return (
        candidate.has_any(features.ADDRESS)
        and not best.has_any(features.ADDRESS, features.CONTINUED)
        and best.has_any(features.NAMED_VENUE, features.SENDER, features.VENUE_WORD)
        and has_name_of(best, candidate)
        and has_name_of(candidate, best)
    )


def _names_generic_venue(candidate: Candidate, generic: Candidate) -> bool:
    """Whether `candidate` is the "Oak Park" of "the park", or the "Oak Primary" of "school"."""
    if candidate.has_any(*UNJOINABLE_FEATURES):
        return False
    if candidate.has_any(features.SENDER):
        kind = INSTITUTION_KINDS.get(generic.text.lower().split()[-1])
        return bool(kind and kind.search(candidate.text.lower())) or has_name_of(candidate, generic)
    is_named = candidate.has_any(features.NAMED_VENUE) and candidate.score >= MIN_PART_SCORE
    return is_named and has_name_of(candidate, generic)


def _list_levels(candidate: Candidate) -> set[Level]:
    if candidate.has_any(features.HOME) or BUILDING_AND_ROOM.match(candidate.text):
        return {Level.ROOM, Level.SITE}
    is_room = candidate.has_any(features.ROOM, features.ROOM_CODE) or _is_branch(candidate)
    is_site = candidate.has_any(*SITE_FEATURES) and not candidate.has_any(features.BARE_STREET)
    conditions = {
        Level.ROOM: is_room,
        Level.SITE: candidate.has_any(features.CONTINUED) if is_room else is_site,
        Level.STREET: candidate.has_any(features.ADDRESS, features.STREET),
    }
    return {level for level, condition in conditions.items() if condition}


def _is_branch(candidate: Candidate) -> bool:
    return candidate.has_any(features.OWNED) and bool(BRANCH_NOUN.search(candidate.text.lower()))


def _is_linked(candidate: Candidate, parts: list[Candidate], analysis: Analysis) -> bool:
    """Whether the item ties `candidate` to `parts`."""
    if candidate.has_any(*UNJOINABLE_FEATURES):
        return False
    if all(_is_senders_site(candidate, part) for part in parts):
        return True
    if candidate.score < MIN_PART_SCORE or candidate.has_any(
        features.ERRAND, features.OUT_OF_SCOPE
    ):
        return False
    return any(_is_beside(candidate, part, analysis) for part in parts)


def _is_senders_site(candidate: Candidate, part: Candidate) -> bool:
    """Whether `part` is a room or a branch of the sender, and `candidate` names the sender."""
    is_sender = candidate.has_any(features.SENDER) or candidate.has_all(
        features.IN_SENDER, features.NAMED_VENUE
    )
    is_site = is_sender and SITE_NOUN.search(candidate.text.lower()) is not None
    if not _is_branch(part):
        is_room = _list_levels(part) == {Level.ROOM}
        return is_room and is_site and not candidate.has_any(features.OFF_PREMISES)
    if candidate.has_all(features.STATIONERY, features.ADDRESS):
        # The letterhead's address is that of "our office", but not of "our Leeds office".
        return part.has_any(features.GENERIC)
    return is_site or (is_sender and candidate.has_any(features.BOOKING))


def _is_beside(candidate: Candidate, part: Candidate, analysis: Analysis) -> bool:
    pair = (candidate, part)
    if candidate.excerpt is None or part.excerpt is None:
        return all(item.has_any(features.BOOKING) for item in pair)
    if all(item.has_any(features.LABELLED) for item in pair):
        return not candidate.has_any(features.OFF_PREMISES, features.HOME_VISIT)
    if any(map(_is_declared, pair)):
        return True
    first, second = analysis.get_sentence(candidate.excerpt), analysis.get_sentence(part.excerpt)
    is_stated = not first.is_prose or (first is not second and candidate.has_any(features.STATED))
    if is_stated and all(map(_is_strong, pair)):
        return True
    is_other_entry = first.has_time and first is not second
    is_given_street = candidate.has_any(features.BARE_STREET) and candidate.has_any(
        features.STATED, features.WHOLE_PART
    )
    is_fragment = not (first.is_prose or is_other_entry) or is_given_street
    return (
        is_fragment
        and abs(first.index - second.index) <= MAX_PART_DISTANCE
        and candidate.has_any(features.STATIONERY) == part.has_any(features.STATIONERY)
    )


def _is_strong(candidate: Candidate) -> bool:
    """Whether `candidate` would be the location if the item gave no other part of it."""
    is_elsewhere = candidate.has_any(*ELSEWHERE_FEATURES)
    return candidate.score >= STRONG_PART_SCORE and not is_elsewhere


def _is_declared(candidate: Candidate) -> bool:
    """Whether the item gives `candidate` as the place of all that it describes."""
    return (
        candidate.has_any(features.SUBJECT_VENUE)
        or candidate.has_all(features.NAMED_AS, features.ADDRESS)
        or (
            candidate.has_all(features.STATED, features.SHARED)
            and not candidate.has_any(features.TO)
        )
    )
