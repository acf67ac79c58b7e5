"""Chooses an event's location, or none, and measures the margin of that choice."""

from collections.abc import Iterable
from math import log2

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import Candidate, Location
from letter_calendar.extraction.locations.identity import is_continuation, is_same_venue
from letter_calendar.extraction.locations.joining import list_parts

# The weight of "no location", whose score is 0.
NO_LOCATION_WEIGHT = 1.0
# A place with less weight is more likely something else that the item mentions.
MIN_WEIGHT = 0.75
PLACING_FEATURES = (features.AT, features.IN, features.NAMED_AS, features.TRIP, features.INTRODUCED)
# The least score of a name that has no venue word and none of `PLACING_FEATURES`.
MIN_BARE_SCORE = 1.5
# The weight of a place that no candidate has.
UNLISTED_WEIGHT = 0.02
# A town alone does not get a person to the door, so it is never confident.
MAX_TOWN_SCORE = 1.0


def choose_location(candidates: list[Candidate], analysis: Analysis) -> Location | None:
    """`candidates` must have the highest score first."""
    best = next(filter(_is_eligible, candidates), None)
    if best is None:
        return None
    parts = list_parts(best, candidates, analysis)
    same = {item for item in candidates if any(is_same_venue(item, part) for part in parts)}
    same.add(best)
    weight = _sum_weights(same)
    if weight < MIN_WEIGHT:
        return None
    rivals = [item for item in candidates if item not in same and not is_continuation(item, best)]
    rival_weight = NO_LOCATION_WEIGHT + _sum_weights(rivals)
    text = ", ".join(part.text for part in parts)
    score = log2(weight / rival_weight)
    if parts == [best] and best.has_any(features.TOWN):
        score = min(score, MAX_TOWN_SCORE)
    return Location(text, best.excerpt.span if best.excerpt else None, score)


def measure_absence(candidates: list[Candidate]) -> float:
    """Return the margin of "the item names no place" over all candidates, like `Location.score`."""
    return -log2(UNLISTED_WEIGHT + _sum_weights(candidates))


def _is_eligible(candidate: Candidate) -> bool:
    """Whether `candidate` can be the location. One that cannot is still a rival."""
    # In a poster's list of dates, an entry's first name is the act's.
    if candidate.has_any(features.NAMES_EVENT) or candidate.has_all(
        features.ENTRY_NAME, features.DOCUMENT
    ):
        return False
    is_placed = candidate.has_any(*PLACING_FEATURES)
    return is_placed or not candidate.has_any(features.BARE) or candidate.score >= MIN_BARE_SCORE


def _sum_weights(candidates: Iterable[Candidate]) -> float:
    return sum(sorted(2.0**item.score for item in candidates))
