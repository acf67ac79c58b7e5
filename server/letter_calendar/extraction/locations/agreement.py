"""Compares an event's candidates with the subject, the sender and each other."""

import re
from collections import Counter
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations import features, premises
from letter_calendar.extraction.locations.candidates import (
    Candidate,
    list_name_words,
    select_features,
)
from letter_calendar.extraction.vocabulary.premises_cues import (
    BOOKING_WORDS,
    VENUE_LIKE_EVENT,
    VENUELESS_EVENT,
)
from letter_calendar.extraction.vocabulary.venue_nouns import PREMISES_NOUN

ORGANIZER_FEATURES = (features.SENDER, features.STATIONERY, features.FOOTER, features.OUT_OF_SCOPE)
PLACED_FEATURES = (features.AT, features.IN, features.LABELLED, features.ADDRESS)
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
    visit = premises.describe_visit(scope)
    is_booking_subject = first.is_subject and first.search(BOOKING_WORDS)
    is_venueless = _is_venueless(candidates, scope)
    has_platform = any(item.has_all(features.PLATFORM, features.OWN_CLAUSE) for item in candidates)
    name_counts = Counter(item.name_words for item in candidates)
    for candidate in candidates:
        words = candidate.name_words
        if not words or candidate.has_any(features.ONLINE):
            yield candidate
            continue
        is_from_text = not candidate.has_any(features.SENDER)
        is_organizer = candidate.has_any(*ORGANIZER_FEATURES)
        is_bare = candidate.has_any(features.BARE) and not candidate.has_any(
            features.AT, features.IN
        )
        is_premises = is_organizer or words <= sender_words
        conditions = {
            features.SUBJECT_VENUE: words == booked_words,
            features.IN_SENDER: is_from_text and words <= sender_words,
            features.SIGNED: is_from_text and words == sender_words and visit is features.BOOKING,
            features.SIGNATORY: is_bare and words <= sender_words and visit is not features.BOOKING,
            features.VENUELESS: is_venueless
            and not candidate.has_all(features.OWN_CLAUSE, features.VENUE_HEAD),
            features.NAMES_EVENT: has_platform and _is_unplaced_event_name(candidate),
            features.REPEATED: name_counts[words] > 1,
            features.PREMISES: is_organizer and PREMISES_NOUN.search(candidate.text.lower()),
            features.BOOKING: is_premises and visit is features.BOOKING,
            features.BOOKING_SUBJECT: is_premises
            and visit is features.BOOKING
            and is_booking_subject,
            features.OFF_PREMISES: is_premises and visit is features.OFF_PREMISES,
            features.OFF_PREMISES_EVENT: is_premises and premises.is_off_premises_event(scope),
            features.HOME_VISIT: not is_premises
            and visit is features.OFF_PREMISES
            and candidate.has_any(features.ADDRESS),
        }
        yield candidate.add_features(select_features(conditions))


def _is_unplaced_event_name(candidate: Candidate) -> bool:
    """Tell "join us for the Staff Town Hall" from "join us at the Town Hall"."""
    name = candidate.excerpt
    if name is None or candidate.has_any(*PLACED_FEATURES):
        return False
    return name.search(VENUE_LIKE_EVENT) is not None


def _is_venueless(candidates: list[Candidate], scope: Scope) -> bool:
    """Whether the date's clause or the subject makes the event a call, an outage or online."""
    first = scope.analysis.sentences[0]
    naming = [scope.anchor.clause, *([first] if scope.is_sole and first.is_subject else [])]
    return any(item.search(VENUELESS_EVENT) for item in naming) or any(
        item.has_any(features.PLATFORM, features.ONLINE_EVENT)
        and item.has_any(features.OWN_CLAUSE)
        and not item.has_any(features.ONLINE_OPTION)
        for item in candidates
    )
