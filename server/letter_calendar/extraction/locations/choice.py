"""Chooses an event's location, or none, and measures the margin of that choice."""

from collections.abc import Iterable
from math import log2

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import Candidate, Location
from letter_calendar.extraction.locations.identity import is_anaphor, is_continuation, is_same_venue
from letter_calendar.extraction.locations.joining import list_parts
from letter_calendar.extraction.locations.levels import is_asserted

# The weight of "no location", whose score is 0.
NO_LOCATION_WEIGHT = 1.0
# A place with less weight is more likely something else that the item mentions.
MIN_WEIGHT = 0.4
LOCATIVE_FEATURES = (
    features.AT,
    features.IN,
    features.NAMED_AS,
    features.TRIP,
    features.INTRODUCED,
)
# With one of these, a candidate is certainly a place.
DEFINITE_FEATURES = (
    features.LABELLED,
    features.ADDRESS,
    features.NAMED_VENUE,
    features.ROOM_CODE,
    features.HELD,
    features.NAMED_AS,
)
INELIGIBLE_COMBINATIONS = (
    (features.NAMES_EVENT,),
    # In a poster's list of dates, an entry's first name is the act's.
    (features.ENTRY_NAME, features.DOCUMENT),
    (features.HOST, features.PERSON),
    (features.NON_VENUE, features.BARE),
)
DOUBTFUL_FEATURES = (features.BELOW_PERSON, features.IN_CONTACTS, features.ABSTRACT)
# The least score with one of those, and that of a bare name with no `LOCATIVE_FEATURES`.
MIN_DOUBTFUL_SCORE = 1.0
# A venue this many points below an online candidate makes the event a hybrid one.
MAX_HYBRID_GAP = 3.0
# The weight of a place that no candidate has.
UNLISTED_WEIGHT = 0.02
# A town alone is never sure: it names no door, and "in Chemistry" has the same shape.
MAX_TOWN_SCORE = 1.0


def choose_location(candidates: list[Candidate], analysis: Analysis) -> Location | None:
    """`candidates` must have the highest score first."""
    best = next(filter(_is_eligible, candidates), None)
    if best is None:
        return None
    if best.has_any(features.ONLINE):
        best = next((item for item in candidates if _is_hybrid_venue(item, best)), best)
    parts = list_parts(best, candidates, analysis)
    same = {item for item in candidates if any(is_same_venue(item, part) for part in parts)}
    same = {item for item in same if not item.has_any(features.NAMES_EVENT)} | {best}
    weight = _sum_weights(same)
    if weight < MIN_WEIGHT:
        return None
    rivals = [item for item in candidates if item not in same and _is_rival(item, parts)]
    rival_weight = NO_LOCATION_WEIGHT + _sum_weights(rivals)
    text = ", ".join(part.text for part in parts)
    score = log2(weight / rival_weight)
    if parts == [best] and best.has_any(features.TOWN, features.POSTAL_ONLY):
        score = min(score, MAX_TOWN_SCORE)
    return Location(text, best.excerpt.span if best.excerpt else None, score)


def measure_absence(candidates: list[Candidate]) -> float:
    """Return the margin of "the item names no place" over all candidates, like `Location.score`."""
    return -log2(UNLISTED_WEIGHT + _sum_weights(candidates))


def _is_hybrid_venue(candidate: Candidate, online: Candidate) -> bool:
    """Whether the event is at `candidate` too, which is then of more use in a calendar."""
    is_close = candidate.score >= online.score - MAX_HYBRID_GAP
    is_stated = candidate.has_any(features.AT, features.IN, features.LABELLED, features.ADDRESS)
    return is_close and is_stated and _is_definite(candidate)


def _is_definite(candidate: Candidate) -> bool:
    return is_asserted(candidate) and candidate.has_any(*DEFINITE_FEATURES)


def _is_rival(candidate: Candidate, parts: list[Candidate]) -> bool:
    """Whether the event cannot be both at `candidate` and at the place that `parts` give."""
    if any(is_continuation(candidate, part) for part in parts):
        return False
    if candidate.has_any(features.HOST):
        return not any(map(is_asserted, parts))
    if candidate.has_all(features.ONLINE, features.OWN_CLAUSE) and not candidate.has_any(
        features.ONLINE_OPTION
    ):
        return not any(
            part.has_any(features.HELD, features.LABELLED, features.ROOM, features.ROOM_CODE)
            for part in parts
        )
    is_definite = any(map(_is_definite, parts))
    # A venue is in a town, can stream its event, and can be called "our office".
    is_compatible = candidate.has_any(features.TOWN, features.ONLINE) or (
        is_anaphor(candidate) and not candidate.has_all(features.OWN_CLAUSE, features.GENERIC)
    )
    return not (is_definite and is_compatible)


def _is_eligible(candidate: Candidate) -> bool:
    """Whether `candidate` can be the location. One that cannot is still a rival."""
    if any(candidate.has_all(*combination) for combination in INELIGIBLE_COMBINATIONS):
        return False
    has_locative_cue = candidate.has_any(features.SENDER, *LOCATIVE_FEATURES)
    is_doubtful = candidate.has_any(*DOUBTFUL_FEATURES) or (
        candidate.has_any(features.BARE) and not has_locative_cue
    )
    return not is_doubtful or candidate.score >= MIN_DOUBTFUL_SCORE


def _sum_weights(candidates: Iterable[Candidate]) -> float:
    return sum(sorted(2.0**item.score for item in candidates))
