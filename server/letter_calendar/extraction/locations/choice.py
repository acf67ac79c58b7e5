"""Chooses an event's location, or none, and measures the margin of that choice."""

from collections.abc import Iterable
from math import exp, log

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.locations.candidates import Candidate, Location
from letter_calendar.extraction.locations.fallbacks import (
    find_site,
    is_senders_address,
    measure_other_venue,
)
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.identity import is_anaphor, is_continuation, is_same_venue
from letter_calendar.extraction.locations.joining import list_parts
from letter_calendar.extraction.locations.levels import is_asserted, is_definite, list_levels

# The weight of "no location", whose score is 0.
NO_LOCATION_WEIGHT = 1.0
# A place with less weight is more likely something else that the item mentions.
MIN_WEIGHT = 0.5
LOCATIVE_FEATURES = (
    Feature.AT,
    Feature.IN,
    Feature.NAMED_AS,
    Feature.TRIP,
    Feature.INTRODUCED,
)
INELIGIBLE_COMBINATIONS = (
    (Feature.NAMES_EVENT,),
    # In a poster's list of dates, an entry's first name is the act's.
    (Feature.ENTRY_NAME, Feature.DOCUMENT),
    (Feature.HOST, Feature.PERSON),
    (Feature.NON_VENUE, Feature.BARE),
)
DOUBTFUL_FEATURES = (Feature.BELOW_PERSON, Feature.IN_CONTACTS, Feature.ABSTRACT)
# The least score with one of those, and that of a bare name with no `LOCATIVE_FEATURES`.
MIN_DOUBTFUL_SCORE = 0.5
# A venue this many points below an online candidate makes the event a hybrid one.
MAX_HYBRID_GAP = 2.5
# The share of its weight with which a street competes against a site, or a site against a room.
OTHER_LEVEL_SHARE = 0.25
# The weight of a place that no candidate has.
UNLISTED_WEIGHT = 0.02
# A place in the body replaces the sender's address with the first score, and makes it doubtful
# with the second.
MIN_DISPLACING_SCORE = 0.75
MIN_CONTESTING_SCORE = -3.5
# The highest margin of a location that rests on a weak cue.
MAX_UNSURE_SCORE = 0.75
# With one of the first and none of the second, an address is only that of the writer's employer.
SIGNATURE_FEATURES = (Feature.STATIONERY, Feature.BELOW_PERSON, Feature.IN_CONTACTS)
VISITED_FEATURES = (Feature.PREMISES, Feature.IN_SENDER, Feature.LABELLED, Feature.ONLINE)


def choose_location(candidates: list[Candidate], analysis: Analysis) -> Location | None:
    """`candidates` must have the highest score first."""
    displaced = [
        item for item in candidates if _is_contested(item, candidates, MIN_DISPLACING_SCORE)
    ]
    contenders = [item for item in candidates if item not in displaced]
    best = next(filter(_is_eligible, contenders), None)
    if best is None:
        return None
    if best.has_any(Feature.ONLINE):
        best = next((item for item in candidates if _is_hybrid_venue(item, best)), best)
    parts = list_parts(best, candidates, analysis) if len(candidates) > 1 else [best]
    if parts == [best] and (site := find_site(best, displaced)):
        parts.append(site)
    same = {item for item in candidates if item is best or _is_supporting_candidate(item, parts)}
    weight = _sum_weights(same)
    if weight < MIN_WEIGHT:
        return None
    rivals = [item for item in contenders if item not in same and _is_rival(item, parts)]
    rival_weight = NO_LOCATION_WEIGHT + sum(_weigh_rival(item, parts) for item in rivals)
    text = ", ".join(part.text for part in parts)
    score = log(weight / rival_weight)
    if _has_weak_cue(best, parts) or (
        len(parts) == 1 and _is_contested(best, candidates, MIN_CONTESTING_SCORE)
    ):
        score = min(score, MAX_UNSURE_SCORE)
    return Location(text, best.excerpt.span if best.excerpt else None, score)


def measure_absence(candidates: list[Candidate]) -> float:
    """Return the margin of "the item names no place" over all candidates, like `Location.score`."""
    names = (item for item in candidates if not item.has_any(Feature.NAMES_EVENT))
    # An event that is not at its usual place is at another one.
    has_moved = any(
        item.has_any(Feature.REJECTED) and not item.has_any(Feature.VENUELESS)
        for item in candidates
    )
    return -log((NO_LOCATION_WEIGHT if has_moved else UNLISTED_WEIGHT) + _sum_weights(names))


def _is_contested(candidate: Candidate, candidates: list[Candidate], min_score: float) -> bool:
    """Whether `candidate` is the sender's address, and the body has another place."""
    return is_senders_address(candidate) and measure_other_venue(candidate, candidates) >= min_score


def _has_weak_cue(best: Candidate, parts: list[Candidate]) -> bool:
    # A footer with "Ltd" or a post box gives the head office.
    is_head_office = is_senders_address(best) and best.has_any(Feature.COMPANY)
    if is_head_office or best.has_any(
        Feature.OTHER_ACTIVITY, Feature.LOOSE_NAME, Feature.UNCLAIMED
    ):
        return True
    if len(parts) > 1:
        return False
    if best.has_any(Feature.OTHER_PREPOSITION):
        # "with Jo Hall", unlike "a tour of Fire Station 4, 9 Mill Lane"
        return not best.has_any(
            Feature.ADDRESS, Feature.CONTINUED, Feature.ROOM_CODE, Feature.BEFORE_TIME
        )
    if best.has_any(Feature.TOWN, Feature.POSTAL_ONLY):
        # Without a verb such as "held", "in Chemistry" has the same shape.
        return not best.has_all(Feature.OWN_CLAUSE, Feature.HELD)
    return best.has_any(*SIGNATURE_FEATURES) and not best.has_any(*VISITED_FEATURES)


def _is_supporting_candidate(candidate: Candidate, parts: list[Candidate]) -> bool:
    is_same = any(is_same_venue(candidate, part) for part in parts)
    return is_same and not candidate.has_any(Feature.NAMES_EVENT)


def _is_hybrid_venue(candidate: Candidate, online: Candidate) -> bool:
    """Whether the event is at `candidate` too, which is then of more use in a calendar."""
    if candidate.score < online.score - MAX_HYBRID_GAP or is_same_venue(candidate, online):
        return False
    is_stated = candidate.has_any(Feature.AT, Feature.IN, Feature.LABELLED, Feature.ADDRESS)
    is_own = candidate.has_any(Feature.OWN_CLAUSE) and not online.has_any(Feature.PLATFORM)
    return is_stated and (
        is_definite(candidate)
        or (is_own and candidate.has_any(Feature.AFTER_TIME, Feature.BEFORE_TIME))
    )


def _is_rival(candidate: Candidate, parts: list[Candidate]) -> bool:
    """Whether the event cannot be both at `candidate` and at the place that `parts` give."""
    if any(is_continuation(candidate, part) for part in parts):
        return False
    if candidate.has_any(Feature.HOST):
        return not any(map(is_asserted, parts))
    if candidate.has_all(Feature.ONLINE, Feature.OWN_CLAUSE) and not candidate.has_any(
        Feature.ONLINE_OPTION
    ):
        return not any(
            part.has_any(Feature.HELD, Feature.LABELLED, Feature.ROOM, Feature.ROOM_CODE)
            for part in parts
        )
    # A venue is in a town, can stream its event, and can be called "our office".
    is_compatible = candidate.has_any(Feature.TOWN, Feature.ONLINE) or (
        is_anaphor(candidate) and not candidate.has_all(Feature.OWN_CLAUSE, Feature.GENERIC)
    )
    return not (is_compatible and any(map(is_definite, parts)))


def _weigh_rival(rival: Candidate, parts: list[Candidate]) -> float:
    """A room, a site and a street are more often parts of one place than alternatives."""
    levels = list_levels(rival)
    is_other_level = levels and all(
        is_asserted(part) and levels.isdisjoint(list_levels(part) or levels) for part in parts
    )
    return exp(rival.score) * (OTHER_LEVEL_SHARE if is_other_level else 1)


def _is_eligible(candidate: Candidate) -> bool:
    """Whether `candidate` can be the location. One that cannot is still a rival."""
    if any(candidate.has_all(*combination) for combination in INELIGIBLE_COMBINATIONS):
        return False
    has_locative_cue = candidate.has_any(Feature.SENDER, *LOCATIVE_FEATURES)
    is_doubtful = candidate.has_any(*DOUBTFUL_FEATURES) or (
        candidate.has_any(Feature.BARE) and not has_locative_cue
    )
    return not is_doubtful or candidate.score >= MIN_DOUBTFUL_SCORE


def _sum_weights(candidates: Iterable[Candidate]) -> float:
    return sum(sorted(exp(item.score) for item in candidates))
