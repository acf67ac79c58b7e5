"""Completes a location with the parts of the same place that the item gives elsewhere."""

import re

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.nouns import DIGIT
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.formatting import MAX_LOCATION_LENGTH
from letter_calendar.extraction.locations.identity import has_name_of, is_neighbour, is_same_venue
from letter_calendar.extraction.locations.levels import Level, list_levels
from letter_calendar.extraction.locations.ties import is_senders_site, is_stacked, is_tied
from letter_calendar.extraction.vocabulary.venue_nouns import INSTITUTION_KINDS

# A candidate that scores less is no part of the location, unless it is the sender.
MIN_PART_SCORE = -0.75
MIN_NEIGHBOUR_SCORE = 2.0
# With one of these, a candidate is not where the event is.
OTHER_LOCATION_FEATURES = (
    Feature.ONLINE,
    Feature.OTHER_PLAN,
    Feature.EVENT_NAME,
    Feature.REJECTED,
    Feature.FALLBACK,
    Feature.TOPIC,
    Feature.HOST,
)
UNJOINABLE_FEATURES = (
    *OTHER_LOCATION_FEATURES,
    Feature.POSTAL_ONLY,
    Feature.VAGUE,
    Feature.COMMON,
    Feature.IN_PASSING,
    Feature.NON_VENUE,
    Feature.PERSON,
    Feature.AFFILIATION,
    Feature.INSTITUTION,
    Feature.ORGANIZATION,
    Feature.TITLE_LABEL,
    Feature.OTHER_LABEL,
    Feature.SHORT_CODE,
)
# With one of these, a candidate is joined only as the sender's own site.
UNTIED_FEATURES = (
    Feature.COMPANY,
    Feature.ERRAND,
    Feature.OUT_OF_SCOPE,
    Feature.OTHER_DATE,
    Feature.OTHER_SUBJECT,
    Feature.BELOW_PERSON,
)

# A room that any building has several of.
PLAIN_ROOM = re.compile(r"(?:the )?(?:(?:conference|meeting|seminar|training|board|class) ?)?room")


def list_parts(best: Candidate, candidates: list[Candidate], analysis: Analysis) -> list[Candidate]:
    """Return the candidates to write, from room to street. `candidates` is ordered by score."""
    if best.has_any(Feature.ONLINE):
        platforms = [item for item in candidates if item.has_any(Feature.PLATFORM)]
        return [min(platforms, key=lambda item: item.has_any(Feature.CHAT), default=best)]
    parts = [next((item for item in candidates if _is_fuller(item, best)), best)]
    if list_levels(parts[0]):
        for item in candidates:
            if item is not best and _can_join(item, parts, analysis):
                parts.append(item)
        parts.sort(key=_get_first_level)
    neighbour = next((item for item in candidates if _is_next_part(item, parts)), None)
    return sorted([*parts, neighbour], key=lambda item: item.start) if neighbour else parts


def _is_next_part(candidate: Candidate, parts: list[Candidate]) -> bool:
    """Whether the text lists `candidate` with the only part, whatever the levels of the two."""
    part, *others = parts
    is_likely = candidate.score >= min(MIN_NEIGHBOUR_SCORE, part.score - 1)
    if others or not is_likely or not is_neighbour(candidate, part):
        return False
    is_location = candidate.has_any(
        Feature.VENUE_HEAD, Feature.ADDRESS, Feature.AT, Feature.SHORT_CODE
    )
    is_short = len(f"{part.text}, {candidate.text}") <= MAX_LOCATION_LENGTH
    is_other = candidate.has_any(*OTHER_LOCATION_FEATURES) or is_same_venue(candidate, part)
    return is_location and is_short and not is_other


def _get_first_level(candidate: Candidate) -> Level:
    return min(list_levels(candidate))


def _can_join(candidate: Candidate, parts: list[Candidate], analysis: Analysis) -> bool:
    levels = None if candidate.has_any(*UNJOINABLE_FEATURES) else list_levels(candidate)
    if not levels:
        return False
    if any(levels & list_levels(part) or is_same_venue(candidate, part) for part in parts):
        return False
    if len(", ".join(item.text for item in (*parts, candidate))) > MAX_LOCATION_LENGTH:
        return False
    if all(is_senders_site(candidate, part) for part in parts):
        return True
    pairs = [sorted((candidate, part), key=_get_first_level) for part in parts]
    if any(is_stacked(inner, outer, analysis) for inner, outer in pairs):
        return True
    if candidate.score < MIN_PART_SCORE or candidate.has_any(*UNTIED_FEATURES):
        return False
    return any(is_tied(inner, outer, analysis) for inner, outer in pairs)


def _is_fuller(candidate: Candidate, best: Candidate) -> bool:
    """Whether `candidate` is `best` with its address, or with the words that it lacks."""
    if PLAIN_ROOM.fullmatch(best.text.lower()) and _is_numbered_room(candidate):
        return True
    if best.has_any(Feature.GENERIC):
        return _names_generic_venue(candidate, best)
    if best.has_any(Feature.ADDRESS, Feature.TOWN):
        return False
    if not candidate.has_any(Feature.ADDRESS):
        is_stated = candidate.has_any(Feature.AT, Feature.WHOLE_LABEL, Feature.OWN_CLAUSE)
        is_location = is_stated and not candidate.has_any(*UNJOINABLE_FEATURES)
        return is_location and candidate.text.startswith((f"{best.text} ", f"{best.text},"))
    return has_name_of(best, candidate) and best.words <= candidate.words


def _is_numbered_room(candidate: Candidate) -> bool:
    is_room = candidate.has_any(Feature.ROOM, Feature.ROOM_CODE) and DIGIT.search(candidate.text)
    is_other = candidate.has_any(Feature.STATIONERY, *OTHER_LOCATION_FEATURES, *UNTIED_FEATURES)
    return bool(is_room) and candidate.score >= MIN_PART_SCORE and not is_other


def _names_generic_venue(candidate: Candidate, generic: Candidate) -> bool:
    """Whether `candidate` is the "Oak Park" of "the park", or the "Oak Primary" of "school"."""
    if candidate.has_any(*UNJOINABLE_FEATURES):
        return False
    if candidate.has_any(Feature.SENDER):
        kind = INSTITUTION_KINDS.get(generic.text.lower().split()[-1])
        return bool(kind and kind.search(candidate.text.lower())) or has_name_of(candidate, generic)
    is_named = candidate.has_any(Feature.NAMED_VENUE) and candidate.score >= MIN_PART_SCORE
    return is_named and has_name_of(candidate, generic)
