"""Tells whether the item ties two candidates together as parts of one place."""

import re
from enum import IntEnum, auto

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.addresses import HOUSE_NUMBER
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.vocabulary.venue_nouns import BRANCH_NOUN, SITE_NOUN

# Two parts of one place are within this many sentences of each other.
MAX_PART_DISTANCE = 2
# With one of these, a name that is no room and no street is a site's.
SITE_FEATURES = (
    features.NAMED_VENUE,
    features.LABELLED,
    features.SUBJECT_VENUE,
    features.SIGNED,
    features.POSSESSIVE,
)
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
# With one of these, it says so in the date's own clause or in so many words.
STATING_FEATURES = (features.OWN_CLAUSE, features.HELD, features.LABELLED, features.NAMED_AS)
MIN_ASSERTED_SCORE = 2.5

MAX_GAP_LENGTH = 250

# What can stand between a name and its address: a line break, a link and the label "Address".
STACKING_GAP = re.compile(r"[^\w\n\x01-\x03]*\n[^\w\x01-\x03]*(?:address\W*)?")
DETAIL_BREAK = re.compile(r", | \(| - | (?:on|in|at|of) ")
ROOM_DETAIL = re.compile(r"\b(?:room|rm|floor|level|suite|upstairs|downstairs)\b")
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
    TOWN = auto()


def list_levels(candidate: Candidate) -> set[Level]:
    """Return the parts of a place that `candidate` gives."""
    if candidate.has_any(features.HOME) or BUILDING_AND_ROOM.match(candidate.text):
        return {Level.ROOM, Level.SITE}
    if candidate.has_any(features.TOWN) and not candidate.has_any(features.CONTINUED):
        return {Level.TOWN}
    is_room = candidate.has_any(
        features.ROOM, features.ROOM_CODE, features.SHORT_CODE
    ) or _is_branch(candidate)
    is_address_value = candidate.has_any(features.ADDRESS_LABEL) and not candidate.has_any(
        features.VENUE_HEAD
    )
    is_site = not (candidate.has_any(features.BARE_STREET) or is_address_value) and (
        candidate.has_any(features.SENDER, *SITE_FEATURES)
        or (
            candidate.has_all(features.AT, features.PROPER)
            and not candidate.has_any(features.EVENT_WORD)
        )
        or (
            candidate.has_all(features.VENUE_WORD, features.PROPER)
            and not candidate.has_any(features.EVENT_WORD, features.LONG_NAME)
        )
        or (candidate.has_all(features.BELOW_TIME, features.PROPER) and is_asserted(candidate))
        or candidate.has_all(features.ADDRESS, features.CONTINUED)
    )
    conditions = {
        Level.ROOM: is_room,
        Level.SITE: _continues_to_site(candidate) if is_room else is_site,
        Level.STREET: candidate.has_any(
            features.ADDRESS, features.STREET, features.NUMBERED, features.ADDRESS_LABEL
        )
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
    if Level.TOWN in list_levels(outer):
        # A town adds little to a venue, but a venue is what a town lacks.
        is_placed = inner.has_any(features.AT) if distance == 0 else is_asserted(inner)
        return outer.score >= inner.score and is_placed and inner.has_any(*STATING_FEATURES)
    is_street = Level.SITE not in list_levels(outer)
    if (
        is_asserted(inner)
        and is_asserted(outer)
        and _is_one_statement(inner, outer, inner_line, outer_line)
    ):
        return True
    if is_street and _is_only_address(inner, outer):
        return True
    # A street follows the name that it belongs to. One that comes first is another place's.
    if abs(distance) > MAX_PART_DISTANCE or (
        is_street and outer.excerpt.start < inner.excerpt.start
    ):
        return False
    if distance == 0:
        is_its_address = is_street and outer.has_all(features.AT, features.ADDRESS)
        return is_its_address or all(item.has_any(features.WHOLE_PART) for item in (inner, outer))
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


def is_stacked(inner: Candidate, outer: Candidate, analysis: Analysis) -> bool:
    """Whether one is a label's value or an address, and the other is the line next to it."""
    if inner.excerpt is None or outer.excerpt is None:
        return False
    upper, lower = sorted((inner.excerpt, outer.excerpt), key=lambda item: item.start)
    gap = upper.slice(upper.end, min(lower.start, upper.end + MAX_GAP_LENGTH))
    if gap.end < lower.start or not STACKING_GAP.fullmatch(gap.text):
        return False
    lines = [analysis.get_sentence(item) for item in (upper, lower)]
    if any(line.is_prose or line.is_subject for line in lines) or lines[1].has_time:
        return False
    is_address_below = lower is outer.excerpt and Level.STREET in list_levels(outer)
    return (
        is_address_below
        and inner.has_any(features.WHOLE_PART, features.LABELLED)
        and not inner.has_any(features.BARE)
    )


def is_asserted(candidate: Candidate) -> bool:
    return (
        candidate.score >= MIN_ASSERTED_SCORE
        and candidate.has_any(*ASSERTING_FEATURES)
        and not candidate.has_any(features.STATIONERY, features.BELOW_PERSON, features.OTHER_TIME)
    )


def _is_one_statement(
    inner: Candidate, outer: Candidate, inner_line: Sentence, outer_line: Sentence
) -> bool:
    """Whether two places that the text asserts are near enough to be parts of one."""
    distance = outer_line.index - inner_line.index
    if inner.has_any(features.LABELLED) and outer.has_any(features.LABELLED) and distance < 0:
        return Level.SITE in list_levels(outer)
    is_added = (
        abs(distance) <= 1 and outer.has_any(features.STATED) and Level.STREET in list_levels(outer)
    )
    if is_added and inner.has_any(features.STATED):
        return True
    return inner.has_any(*STATING_FEATURES) and (is_added or outer.has_any(*STATING_FEATURES))


def _is_only_address(site: Candidate, street: Candidate) -> bool:
    """Whether a page about one event has a venue and, on another line, a street with no name."""
    is_on_page = all(
        item.has_all(features.DOCUMENT, features.SOLE_EVENT, features.WHOLE_PART)
        and item.score >= MIN_ASSERTED_SCORE
        and not item.has_any(features.STATIONERY, features.LABELLED, features.PROSE)
        for item in (site, street)
    )
    return is_on_page and street.has_any(features.BARE_STREET)


def _continues_to_site(room: Candidate) -> bool:
    """Whether `room` is like "Room 4, Oak School", and not like "Oak Suite (room 4)"."""
    details = DETAIL_BREAK.split(room.text.lower())[1:]
    is_only_rooms = bool(details) and all(map(ROOM_DETAIL.search, details))
    return room.has_any(features.CONTINUED) and not is_only_rooms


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
