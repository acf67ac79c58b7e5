"""Tells whether the item ties two candidates together as parts of one place."""

import re
from enum import IntEnum, auto

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.addresses import HOUSE_NUMBER
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.vocabulary.venue_nouns import BRANCH_NOUN, SITE_NOUN

# Two parts of one place are within this many sentences of each other.
MAX_PART_DISTANCE = 2
# With one of these, a name that is no room and no street is a site's.
SITE_FEATURES = (features.NAMED_VENUE, features.LABELLED, features.SUBJECT_VENUE, features.SIGNED)

# "Wean 5403", "Porter Hall 125C"
BUILDING_AND_ROOM = re.compile(
    r"(?!Room|Suite|Unit|Rm)[A-Za-z]{2,12}(?: Hall \w| [A-Z]?\d{3,4}[A-Z]?\Z)"
)
# A sender such as "Oak Primary" or "Temple Sinai", unlike "School Interviews".
SITE_NAME = re.compile(rf"(?<! and) {SITE_NOUN.pattern}\Z|\Atemple ")


class Level(IntEnum):
    ROOM = auto()
    SITE = auto()
    STREET = auto()


def list_levels(candidate: Candidate) -> set[Level]:
    """Return the parts of a place that `candidate` gives."""
    if candidate.has_any(features.HOME) or BUILDING_AND_ROOM.match(candidate.text):
        return {Level.ROOM, Level.SITE}
    is_room = candidate.has_any(features.ROOM, features.ROOM_CODE) or _is_branch(candidate)
    is_site = not candidate.has_any(features.BARE_STREET) and (
        candidate.has_any(features.SENDER, *SITE_FEATURES)
        or candidate.has_all(features.AT, features.PROPER)
        or candidate.has_all(features.ADDRESS, features.CONTINUED)
    )
    conditions = {
        Level.ROOM: is_room,
        Level.SITE: candidate.has_any(features.CONTINUED) if is_room else is_site,
        Level.STREET: candidate.has_any(features.ADDRESS, features.STREET)
        or HOUSE_NUMBER.search(candidate.text),
    }
    return {level for level, condition in conditions.items() if condition}


def is_senders_site(candidate: Candidate, part: Candidate) -> bool:
    """Whether `part` is a room or a branch of the sender, and `candidate` names the sender."""
    is_sender = candidate.has_any(features.SENDER) or candidate.has_all(
        features.IN_SENDER, features.NAMED_VENUE
    )
    is_site = is_sender and SITE_NAME.search(candidate.text.lower()) is not None
    if _is_branch(part):
        if candidate.has_all(features.STATIONERY, features.ADDRESS):
            # The letterhead's address is that of "our office", but not of "our Leeds office".
            return part.has_any(features.GENERIC)
        return is_site or (is_sender and candidate.has_any(features.BOOKING))
    # A church hall is not on the site of the nursery that hires it.
    is_hired = "church" in part.words and "church" not in candidate.words
    is_room = list_levels(part) == {Level.ROOM} and not is_hired
    return is_room and is_site and not candidate.has_any(features.OFF_PREMISES)


def is_tied(inner: Candidate, outer: Candidate, analysis: Analysis) -> bool:
    """Whether the text puts `inner`, a room or a site, at `outer`, a site or a street."""
    if inner.excerpt is None or outer.excerpt is None:
        is_premises = any(
            item.has_all(features.SENDER, features.PREMISES) for item in (inner, outer)
        )
        return is_premises and inner.has_any(features.BOOKING) and outer.has_any(features.BOOKING)
    if inner.has_any(features.SUBJECT_VENUE) or _is_declared(outer):
        return True
    inner_line, outer_line = map(analysis.get_sentence, (inner.excerpt, outer.excerpt))
    distance = outer_line.index - inner_line.index
    is_street = Level.SITE not in list_levels(outer)
    # A street follows the name that it belongs to. One that comes first is another place's.
    if abs(distance) > MAX_PART_DISTANCE or (
        is_street and outer.excerpt.start < inner.excerpt.start
    ):
        return False
    if distance == 0:
        return inner.has_any(features.WHOLE_PART) and outer.has_any(features.WHOLE_PART)
    is_address = outer.has_any(features.ADDRESS, features.NUMBERED)
    if is_street and (inner_line.is_prose or outer_line.is_prose or not is_address):
        return False
    is_other_entry = inner_line.has_time and outer_line.has_time
    return (
        not is_other_entry
        and (not inner_line.is_prose or inner.has_any(features.OWN_CLAUSE, features.STATED))
        and (not outer_line.is_prose or outer.has_any(features.OWN_CLAUSE))
        and inner.has_any(features.STATIONERY) == outer.has_any(features.STATIONERY)
    )


def _is_branch(candidate: Candidate) -> bool:
    return candidate.has_any(features.OWNED) and bool(BRANCH_NOUN.search(candidate.text.lower()))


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
