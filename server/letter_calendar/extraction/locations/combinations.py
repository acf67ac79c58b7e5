"""Adds the features that depend on a candidate's other features, which a sum cannot express."""

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.candidates import Candidate, select_features
from letter_calendar.extraction.locations.relations import is_illegible
from letter_calendar.extraction.vocabulary.premises_cues import JOURNEY_WORDS

# With one of these, the text around a name suggests a place.
POINTING_FEATURES = (
    features.AT,
    features.IN,
    features.NAMED_AS,
    features.HELD,
    features.TRIP,
    features.DEPARTURE,
    features.INTRODUCED,
    features.INSIDE_LABEL,
    features.AFTER_TIME,
    features.AFTER_TITLE,
    features.BELOW_TIME,
    features.SUBJECT_VENUE,
    features.SIGNED,
)


def add_combinations(item: Candidate, scope: Scope, is_timed: bool) -> Candidate:
    conditions = {
        features.UNTIMED: not is_timed,
        features.ONLY_TITLE: _is_only_title(item, scope),
        features.ENTRY_NAME: item.has_all(features.FIRST_IN_ENTRY, features.BARE)
        and not scope.is_sole,
        features.JOURNEY_DETAIL: item.has_any(features.ROOM, features.ROOM_CODE)
        and scope.anchor.sentence.search(JOURNEY_WORDS),
        features.ILLEGIBLE: item.excerpt and is_illegible(item.excerpt, scope.analysis),
        features.SUBJECT_AT: item.has_all(features.SUBJECT, features.AT) and scope.is_sole,
        features.UNPLACED: item.has_all(features.NAME, features.BARE)
        and not item.has_any(*POINTING_FEATURES),
        features.DOCUMENT_BARE: item.has_all(features.DOCUMENT, features.BARE),
        features.DOCUMENT_ENTRY: item.has_all(features.DOCUMENT, features.BARE, features.BELOW_TIME)
        and not item.has_any(features.HEADING, features.BELOW_OTHER_TIME),
        features.CONTACT_ADDRESS: item.has_any(features.OWN_ADDRESS)
        and item.has_any(features.IN_CONTACTS, features.BELOW_PERSON, features.STATIONERY)
        and not item.has_any(features.BOOKING, features.SAME_BLOCK),
    }
    return item.add_features(select_features(conditions))


def _is_only_title(candidate: Candidate, scope: Scope) -> bool:
    """Whether `candidate` is the one name of a list entry, and nothing else names the event."""
    is_location_name = candidate.has_any(
        features.ROOM, features.ROOM_CODE, features.ADDRESS, features.NAMED_VENUE, features.HOME
    )
    if is_location_name or not candidate.has_any(features.FIRST_IN_ENTRY):
        return False
    if scope.heading or (scope.is_sole and scope.analysis.passage.is_document):
        return False
    titling = [scope.anchor.clause, scope.analysis.sentences[0], *scope.shared]
    return not any(map(find_event_nouns, titling))
