"""Compares an event's candidates with the subject, the sender and each other."""

import re
from collections import Counter
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations import premises
from letter_calendar.extraction.locations.candidates import (
    Candidate,
    list_name_words,
    select_features,
)
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.levels import is_definite
from letter_calendar.extraction.vocabulary.premises_cues import (
    BOOKING_WORDS,
    VENUE_LIKE_EVENT,
    VENUELESS_EVENT,
)
from letter_calendar.extraction.vocabulary.venue_nouns import PREMISES_NOUN

ORGANIZER_FEATURES = (Feature.SENDER, Feature.STATIONERY, Feature.FOOTER, Feature.OUT_OF_SCOPE)
STATED_FEATURES = (Feature.AT, Feature.IN, Feature.LABELLED, Feature.ADDRESS)
CUED_FEATURES = (*STATED_FEATURES, Feature.NUMBERED, Feature.NAMED_AS, Feature.TRIP)
# The "Limani" of "Your reservation at Limani is confirmed"
BOOKED_NAME = re.compile(
    r"(?:\b(?:booking|reservation|table(?: for \w+)?|appointment|stay|visit|confirmed|booked) "
    r"at |\b(?:reservation|table)(?: confirm\w+)?(?: for| with|:| -) (?!\d))"
    r"(?P<name>.{2,50}?)(?:$|[,:(!|]| [-\u2013\u2014] | (?:is|on|has|for|confirmed|tomorrow)\b)",
    re.IGNORECASE,
)


def add_agreement(candidates: list[Candidate], scope: Scope) -> Iterator[Candidate]:
    if not candidates:
        return
    first = scope.analysis.sentences[0]
    booked = BOOKED_NAME.search(first.original) if first.is_subject else None
    booked_words = list_name_words(booked["name"]) if booked else frozenset()
    sender_words = list_name_words(premises.get_sender_name(scope.analysis))
    is_venueless = _is_venueless(candidates, scope)
    has_platform = any(item.has_all(Feature.PLATFORM, Feature.OWN_CLAUSE) for item in candidates)
    has_venue = any(map(is_definite, candidates))
    has_label = any(item.has_any(Feature.WHOLE_LABEL) for item in candidates)
    name_counts = Counter(item.name_words for item in candidates)
    for candidate in candidates:
        words = candidate.name_words
        if not words or candidate.has_any(Feature.ONLINE):
            yield candidate
            continue
        is_bare = candidate.has_any(Feature.BARE) and not candidate.has_any(*CUED_FEATURES)
        is_detail = candidate.has_any(Feature.LABELLED) and not candidate.has_any(
            Feature.WHOLE_LABEL
        )
        conditions: dict[Feature, object] = {
            Feature.SUBJECT_VENUE: words == booked_words,
            Feature.VENUELESS: is_venueless
            and not candidate.has_all(Feature.OWN_CLAUSE, Feature.VENUE_HEAD),
            Feature.NAMES_EVENT: has_platform and _is_unplaced_event_name(candidate),
            Feature.OUTRANKED: (has_venue and is_bare)
            or (has_label and is_detail)
            or _precedes_venue(candidate, candidates),
            Feature.REPEATED: name_counts[words] > 1,
        }
        if words <= sender_words or candidate.has_any(*ORGANIZER_FEATURES):
            conditions |= _describe_premises(candidate, sender_words, scope)
        elif candidate.has_all(Feature.LABELLED, Feature.TRIP):
            # A taxi or a removal starts at the reader's address, and not at its destination.
            conditions[Feature.REJECTED] = premises.describe_visit(scope) is Feature.OFF_PREMISES
        yield candidate.add_features(select_features(conditions))


def _describe_premises(
    candidate: Candidate, sender_words: frozenset[str], scope: Scope
) -> dict[Feature, object]:
    """Tell whether the event is at `candidate`, which is the sender or its stationery."""
    first, visit = scope.analysis.sentences[0], premises.describe_visit(scope)
    is_booking = visit is Feature.BOOKING
    is_elsewhere = visit is Feature.OFF_PREMISES and not _is_labelled_address(candidate)
    is_in_sender = candidate.name_words <= sender_words and not candidate.has_any(Feature.SENDER)
    return {
        Feature.IN_SENDER: is_in_sender,
        Feature.SIGNED: is_in_sender and candidate.name_words == sender_words and is_booking,
        Feature.PREMISES: candidate.has_any(*ORGANIZER_FEATURES)
        and PREMISES_NOUN.search(candidate.text.lower()),
        Feature.BOOKING: is_booking,
        Feature.BOOKING_SUBJECT: is_booking and first.is_subject and first.search(BOOKING_WORDS),
        Feature.OFF_PREMISES: is_elsewhere,
        Feature.OFF_PREMISES_EVENT: is_elsewhere and premises.is_off_premises_event(scope),
    }


def _is_labelled_address(candidate: Candidate) -> bool:
    """Whether `candidate` is like "Service location: 4 Mill Lane", even above the greeting."""
    is_labelled = candidate.has_all(Feature.WHOLE_LABEL, Feature.ADDRESS)
    return is_labelled and not candidate.has_any(Feature.OWN_ADDRESS, Feature.FOOTER)


def _precedes_venue(name: Candidate, candidates: list[Candidate]) -> bool:
    """Whether `name` is the title or the opponent of "7pm - Spring Relays - Oak Pool"."""
    return name.has_all(Feature.BARE, Feature.OWN_CLAUSE, Feature.WHOLE_PART) and any(
        item.has_all(Feature.OWN_CLAUSE, Feature.AFTER_TITLE)
        and item.start > name.start
        and item.score >= 0
        for item in candidates
    )


def _is_unplaced_event_name(candidate: Candidate) -> bool:
    """Tell "join us for the Staff Town Hall" from "join us at the Town Hall"."""
    name = candidate.excerpt
    if name is None or candidate.has_any(*STATED_FEATURES):
        return False
    return name.search(VENUE_LIKE_EVENT) is not None


def _is_venueless(candidates: list[Candidate], scope: Scope) -> bool:
    """Whether the date's clause or the subject makes the event a call, an outage or online."""
    first = scope.analysis.sentences[0]
    naming = [scope.anchor.clause, *([first] if scope.is_sole and first.is_subject else [])]
    return any(item.search(VENUELESS_EVENT) for item in naming) or any(
        item.has_any(Feature.PLATFORM, Feature.ONLINE_EVENT)
        and item.has_any(Feature.OWN_CLAUSE)
        and not item.has_any(Feature.ONLINE_OPTION)
        for item in candidates
    )
