"""Tells when the sender's own address gives way to a place that the body names."""

from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.identity import is_anaphor, is_same_venue
from letter_calendar.extraction.locations.levels import Level, list_levels

SENDER_FEATURES = (Feature.SENDER, Feature.STATIONERY, Feature.FOOTER)
# With one of these, the text says that something is at a candidate.
LOCATING_FEATURES = (
    Feature.AT,
    Feature.IN,
    Feature.HELD,
    Feature.NAMED_AS,
    Feature.DEPARTURE,
    Feature.INTRODUCED,
    Feature.WHOLE_LABEL,
    Feature.OWN_CLAUSE,
)
# With one of these, a candidate is a place of its own, and not "the back" or a town.
VENUE_FEATURES = (
    Feature.NAMED_VENUE,
    Feature.ADDRESS,
    Feature.STREET,
    Feature.CONTINUED,
    Feature.FAMILIAR,
)
# A room is usually one of the sender's. With one of these, it is still where the event is.
ROOM_FEATURES = (Feature.OWN_CLAUSE, Feature.TIME_SENTENCE, Feature.HELD)
# With one of these, the text names a candidate for another purpose.
ASIDE_FEATURES = (
    Feature.REJECTED,
    Feature.FALLBACK,
    Feature.SUPPLY,
    Feature.OTHER_ACTIVITY,
    Feature.NON_VENUE,
    Feature.TOWN,
    Feature.ONLINE_OPTION,
)


def is_senders_address(candidate: Candidate) -> bool:
    """Whether `candidate` is the sender's name, or an address that only signs the item."""
    is_stated = candidate.has_any(Feature.WHOLE_LABEL, Feature.HELD, Feature.NAMED_AS)
    return candidate.has_any(*SENDER_FEATURES) and not (
        is_stated or candidate.has_any(Feature.ONLINE)
    )


def measure_other_venue(address: Candidate, candidates: list[Candidate]) -> float:
    """Return the best score of a place in the body that is not the sender's `address`."""
    scores = (
        min(item.score, 0) if _is_unstated_room(item) else item.score
        for item in candidates
        if _is_body_venue(item) and not is_same_venue(item, address)
    )
    return max(scores, default=float("-inf"))


def _is_unstated_room(candidate: Candidate) -> bool:
    """Whether `candidate` is like "at Unit 9", which can be on the sender's site or elsewhere."""
    return list_levels(candidate) == {Level.ROOM} and not candidate.has_any(*ROOM_FEATURES)


def find_site(room: Candidate, addresses: list[Candidate]) -> Candidate | None:
    """Return the sender's address, if `room` has no site and is one of the sender's rooms."""
    if list_levels(room) != {Level.ROOM} or not room.has_any(Feature.IN) or "church" in room.words:
        return None
    sites = (item for item in addresses if item.has_all(Feature.SIGNED, Feature.ADDRESS))
    return next(sites, None)


def _is_body_venue(candidate: Candidate) -> bool:
    if is_senders_address(candidate) or candidate.has_any(*ASIDE_FEATURES):
        return False
    if candidate.has_any(Feature.ONLINE):
        return candidate.has_any(Feature.OWN_CLAUSE, Feature.WHOLE_LABEL)
    if list_levels(candidate) == {Level.ROOM}:
        return candidate.has_any(Feature.AT, *ROOM_FEATURES)
    is_named = candidate.has_any(*VENUE_FEATURES)
    if not is_named or (
        is_anaphor(candidate) and not candidate.has_any(Feature.CONTINUED, Feature.PROPER)
    ):
        return False
    has_cue = candidate.has_any(Feature.ADDRESS, Feature.CONTINUED, Feature.TO)
    return has_cue or candidate.has_any(*LOCATING_FEATURES)
