"""Completes a location with the parts of the same place that the item gives elsewhere."""

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import MAX_LOCATION_LENGTH, Candidate
from letter_calendar.extraction.locations.identity import has_name_of, is_same_venue
from letter_calendar.extraction.locations.ties import Level, is_senders_site, is_tied, list_levels
from letter_calendar.extraction.vocabulary.venue_nouns import (
    INSTITUTION_KINDS,
)

# A candidate that scores less is no part of the location, unless it is the sender.
MIN_PART_SCORE = 0.0
UNJOINABLE_FEATURES = (
    features.ONLINE,
    features.OTHER_PLAN,
    features.EVENT_NAME,
    features.REJECTED,
    features.FALLBACK,
    features.TOPIC,
    features.POSTAL_ONLY,
    features.COMPANY,
    features.VAGUE,
    features.COMMON,
    features.IN_PASSING,
    features.NON_VENUE,
    features.PERSON,
    features.AFFILIATION,
    features.INSTITUTION,
    features.ORGANIZATION,
    features.TITLE_LABEL,
    features.OTHER_LABEL,
)
# With one of these, a candidate is joined only as the sender's own site.
UNTIED_FEATURES = (
    features.ERRAND,
    features.OUT_OF_SCOPE,
    features.OTHER_EVENT,
    features.HOME_VISIT,
)


def list_parts(best: Candidate, candidates: list[Candidate], analysis: Analysis) -> list[Candidate]:
    """Return the candidates to write, from room to street. `candidates` is ordered by score."""
    if best.has_any(features.ONLINE):
        return [next((item for item in candidates if item.has_any(features.PLATFORM)), best)]
    parts = [next((item for item in candidates if _is_fuller(item, best)), best)]
    if not list_levels(parts[0]):
        return parts
    for item in candidates:
        if _can_join(item, parts, analysis):
            parts.append(item)
    return sorted(parts, key=_get_first_level)


def _get_first_level(candidate: Candidate) -> Level:
    return min(list_levels(candidate))


def _can_join(candidate: Candidate, parts: list[Candidate], analysis: Analysis) -> bool:
    levels = list_levels(candidate)
    if not levels or candidate.has_any(*UNJOINABLE_FEATURES):
        return False
    if any(levels & list_levels(part) or is_same_venue(candidate, part) for part in parts):
        return False
    if len(", ".join(item.text for item in (*parts, candidate))) > MAX_LOCATION_LENGTH:
        return False
    if all(is_senders_site(candidate, part) for part in parts):
        return True
    if candidate.score < MIN_PART_SCORE or candidate.has_any(*UNTIED_FEATURES):
        return False
    pairs = (sorted((candidate, part), key=_get_first_level) for part in parts)
    return any(is_tied(inner, outer, analysis) for inner, outer in pairs)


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
