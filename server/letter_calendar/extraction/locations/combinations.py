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
# With one of these, a bare name has more than its position to show that it is a place.
FIRM_FEATURES = (features.AT, features.CONTINUED, features.POSSESSIVE, features.DOCUMENT)
# With one of these, another sentence of prose is likely to be about the event.
STATING_FEATURES = (
    features.SOLE_EVENT,
    features.DOCUMENT,
    features.TIME_SENTENCE,
    features.STATED,
    features.HELD,
    features.NAMED_AS,
    features.ADDRESS,
)


def add_combinations(item: Candidate, scope: Scope, is_timed: bool) -> Candidate:
    conditions = {
        features.LOOSE_NAME: _is_loose_name(item, scope),
        features.AFFILIATION: item.has_all(features.ASIDE, features.INSTITUTION)
        and not item.has_any(features.AT, features.IN),
        features.UNSTATED: item.has_all(features.NAME, features.PROSE)
        and not item.has_any(*STATING_FEATURES),
        features.UNTIMED: not is_timed,
        features.ONLY_TITLE: _is_only_title(item, scope),
        features.ENTRY_NAME: item.has_all(features.FIRST_IN_ENTRY, features.BARE)
        and not scope.is_sole,
        features.JOURNEY_DETAIL: item.has_any(features.ROOM, features.ROOM_CODE)
        and scope.anchor.sentence.search(JOURNEY_WORDS),
        features.ILLEGIBLE: item.excerpt and is_illegible(item.excerpt, scope.analysis),
        features.SUBJECT_AT: scope.is_sole
        and item.has_any(features.SUBJECT)
        and item.has_any(features.AT, features.ROOM_CODE),
        features.UNCUED: item.has_all(features.NAME, features.BARE)
        and not item.has_any(*POINTING_FEATURES),
        features.DOCUMENT_BARE: item.has_all(features.DOCUMENT, features.BARE),
        features.DOCUMENT_ENTRY: item.has_all(features.DOCUMENT, features.BARE, features.BELOW_TIME)
        and not item.has_any(features.HEADING, features.BELOW_OTHER_TIME),
        features.CONTACT_ADDRESS: item.has_any(features.OWN_ADDRESS)
        and item.has_any(features.IN_CONTACTS, features.BELOW_PERSON, features.STATIONERY)
        and not item.has_any(features.BOOKING, features.SAME_BLOCK),
    }
    return item.add_features(select_features(conditions))


def _is_loose_name(item: Candidate, scope: Scope) -> bool:
    """Whether `item` is a bare name in a position where speakers and topics are as common."""
    if not item.has_all(features.NAME, features.BARE) or item.has_any(*FIRM_FEATURES):
        return False
    if item.has_any(features.IN):
        return item.has_any(features.ABSTRACT) and not item.has_any(features.TOWN)
    is_slogan = scope.anchor.sentence.is_subject and item.has_any(features.AFTER_TITLE)
    is_object = item.has_all(features.ON, features.BARE_OBJECT)
    return is_slogan or is_object or item.has_any(features.RUN_ON, features.ASIDE)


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
