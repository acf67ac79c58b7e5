"""Completes a location with the parts of the same place that the item gives elsewhere."""

from enum import Enum, auto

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
# Two parts of one place are within this many sentences of each other.
MAX_PART_DISTANCE = 2


UNJOINABLE_FEATURES = (
    features.ONLINE,
    features.OTHER_PLAN,
    features.REJECTED,
    features.FALLBACK,
    features.COMPANY,
    features.VAGUE,
    features.COMMON,
    features.IN_PASSING,
    features.NON_VENUE,
    features.PERSON,
)
SITE_FEATURES = (
    features.VENUE_HEAD,
    features.VENUE_WORD,
    features.LABELLED,
    features.AT,
    features.SENDER,
    features.SUBJECT_VENUE,
)


class Level(Enum):
    ROOM = auto()
    SITE = auto()
    STREET = auto()


def list_parts(best: Candidate, candidates: list[Candidate], analysis: Analysis) -> list[Candidate]:
    """Return the candidates to write, from room to street. `candidates` is ordered by score."""
    if best.has_any(features.ONLINE):
        return [next((item for item in candidates if item.has_any(features.PLATFORM)), best)]
    best = next((item for item in candidates if _is_fuller(item, best)), best)
    parts = [best]
    for item in candidates:
        levels = _list_levels(item)
        is_new = levels and not any(
            levels & _list_levels(part) or is_same_venue(item, part) for part in parts
        )
        length = sum(len(part.text) + len(", ") for part in (*parts, item))
        if is_new and length <= MAX_LOCATION_LENGTH and _is_linked(item, parts, analysis):
            parts.append(item)
    return sorted(parts, key=lambda part: min((i.value for i in _list_levels(part)), default=2))


def _is_fuller(candidate: Candidate, best: Candidate) -> bool:
    """Whether `candidate` is `best` with its address, or with the name that it lacks."""
    if best.has_any(features.GENERIC):
        is_likely = candidate.score >= MIN_PART_SCORE or candidate.has_any(features.SENDER)
        is_named = candidate.has_any(features.NAMED_VENUE, features.SENDER)
        is_other = candidate.has_any(features.OTHER_PLAN, features.REJECTED, features.PERSON)
        kind = INSTITUTION_KINDS.get(best.text.lower().split()[-1])
        is_kind = (
            kind and candidate.has_any(features.SENDER) and kind.search(candidate.text.lower())
        )
        return (
            is_likely
            and is_named
            and not is_other
            and bool(is_kind or has_name_of(candidate, best))
        )
    return (
        candidate.has_any(features.ADDRESS)
        and not best.has_any(features.ADDRESS, features.CONTINUED)
        and best.has_any(features.NAMED_VENUE, features.SENDER, features.VENUE_WORD)
        and has_name_of(best, candidate)
        and has_name_of(candidate, best)
    )


def _list_levels(candidate: Candidate) -> set[Level]:
    has_street = candidate.has_any(features.ADDRESS, features.STREET)
    is_room = candidate.has_any(features.ROOM, features.ROOM_CODE) or _is_branch(candidate)
    has_name = candidate.has_any(*SITE_FEATURES)
    conditions = {
        Level.ROOM: is_room,
        Level.SITE: candidate.has_any(features.CONTINUED)
        if is_room
        else has_name and not candidate.has_any(features.BARE_STREET),
        Level.STREET: has_street,
    }
    return {level for level, condition in conditions.items() if condition}


def _is_branch(candidate: Candidate) -> bool:
    return candidate.has_any(features.OWNED) and bool(BRANCH_NOUN.search(candidate.text.lower()))


def _is_linked(candidate: Candidate, parts: list[Candidate], analysis: Analysis) -> bool:
    """Whether the item ties `candidate` to one of `parts`."""
    if candidate.has_any(*UNJOINABLE_FEATURES):
        return False
    is_site = SITE_NOUN.search(candidate.text.lower()) is not None
    is_sender = candidate.has_any(features.SENDER) or (
        candidate.has_any(features.IN_SENDER) and candidate.has_any(features.NAMED_VENUE)
    )
    if is_sender and all(map(_is_branch, parts)):
        return is_site or candidate.has_any(features.BOOKING)
    is_letterhead = {features.STATIONERY, features.ADDRESS} <= candidate.features
    if is_letterhead and all(_is_branch(part) and part.has_any(features.GENERIC) for part in parts):
        return True
    if is_sender and is_site and all(_list_levels(part) == {Level.ROOM} for part in parts):
        return not candidate.has_any(features.OFF_PREMISES)
    if candidate.score < MIN_PART_SCORE or candidate.has_any(features.ERRAND):
        return False
    return any(_is_beside(candidate, part, analysis) for part in parts)


def _is_beside(candidate: Candidate, part: Candidate, analysis: Analysis) -> bool:
    if candidate.excerpt is None or part.excerpt is None:
        return candidate.has_any(features.BOOKING) and part.has_any(features.BOOKING)
    if candidate.has_any(features.LABELLED) and part.has_any(features.LABELLED):
        return not candidate.has_any(features.OFF_PREMISES, features.HOME_VISIT)
    for item in (candidate, part):
        if (
            item.has_any(features.SUBJECT_VENUE)
            or {features.NAMED_AS, features.ADDRESS} <= item.features
        ):
            return True
    first, second = (analysis.get_sentence(item) for item in (candidate.excerpt, part.excerpt))
    is_stated = candidate.has_any(features.STATED) and candidate.has_any(features.AT)
    is_near = abs(first.index - second.index) <= MAX_PART_DISTANCE
    is_other_entry = first.has_time and first is not second
    is_fragment = not (first.is_prose or is_other_entry) or candidate.has_any(features.BARE_STREET)
    has_same_role = candidate.has_any(features.STATIONERY) == part.has_any(features.STATIONERY)
    return (is_stated and candidate.has_any(features.SHARED)) or (
        is_near and is_fragment and has_same_role
    )
