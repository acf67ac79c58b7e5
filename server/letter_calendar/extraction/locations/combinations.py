"""Adds the features that depend on a candidate's other features, which a sum cannot express."""

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.locations.candidates import Candidate, select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.relations import is_illegible
from letter_calendar.extraction.vocabulary.premises_cues import JOURNEY_WORDS

# With one of these, a bare name has more than its position to show that it is a place.
FIRM_FEATURES = (
    Feature.AT,
    Feature.CONTINUED,
    Feature.POSSESSIVE,
    Feature.NUMBERED,
    Feature.DOCUMENT,
)


def add_combinations(item: Candidate, scope: Scope, is_timed: bool) -> Candidate:
    conditions = {
        Feature.LOOSE_NAME: _is_loose_name(item, scope),
        Feature.AFFILIATION: item.has_all(Feature.ASIDE, Feature.INSTITUTION)
        and not item.has_any(Feature.AT, Feature.IN),
        Feature.VENUE_LINE: is_timed
        and item.has_all(Feature.NAMED_VENUE, Feature.WHOLE_PART)
        and not item.has_any(Feature.PROSE, Feature.STATIONERY, Feature.SUBJECT),
        Feature.UNTIMED: not is_timed,
        Feature.ONLY_TITLE: _is_only_title(item, scope),
        Feature.ENTRY_NAME: item.has_all(Feature.FIRST_IN_ENTRY, Feature.BARE)
        and not scope.is_sole,
        Feature.JOURNEY_DETAIL: item.has_any(Feature.ROOM, Feature.ROOM_CODE)
        and scope.anchor.sentence.search(JOURNEY_WORDS),
        Feature.ILLEGIBLE: item.excerpt and is_illegible(item.excerpt, scope.analysis),
        Feature.SUBJECT_AT: scope.is_sole
        and item.has_any(Feature.SUBJECT)
        and item.has_any(Feature.AT, Feature.ROOM_CODE),
        Feature.DOCUMENT_BARE: item.has_all(Feature.DOCUMENT, Feature.BARE),
        Feature.DOCUMENT_ENTRY: item.has_all(Feature.DOCUMENT, Feature.BARE, Feature.BELOW_TIME)
        and not item.has_any(Feature.HEADING, Feature.BELOW_OTHER_TIME),
        Feature.CONTACT_ADDRESS: item.has_any(Feature.OWN_ADDRESS)
        and item.has_any(Feature.IN_CONTACTS, Feature.BELOW_PERSON, Feature.STATIONERY)
        and not item.has_any(Feature.BOOKING, Feature.SAME_BLOCK),
    }
    return item.add_features(select_features(conditions))


def _is_loose_name(item: Candidate, scope: Scope) -> bool:
    """Whether `item` is a bare name in a position where speakers and topics are as common."""
    if not item.has_all(Feature.NAME, Feature.BARE) or item.has_any(*FIRM_FEATURES):
        return False
    if item.has_any(Feature.IN):
        return item.has_any(Feature.ABSTRACT) and not item.has_any(Feature.TOWN)
    is_slogan = scope.anchor.sentence.is_subject and item.has_any(Feature.AFTER_TITLE)
    return is_slogan or item.has_any(Feature.ON, Feature.RUN_ON, Feature.ASIDE)


def _is_only_title(candidate: Candidate, scope: Scope) -> bool:
    """Whether `candidate` is the one name of a list entry, and nothing else names the event."""
    is_location_name = candidate.has_any(
        Feature.ROOM, Feature.ROOM_CODE, Feature.ADDRESS, Feature.NAMED_VENUE, Feature.HOME
    )
    if is_location_name or not candidate.has_any(Feature.FIRST_IN_ENTRY):
        return False
    if scope.heading or (scope.is_sole and scope.analysis.passage.is_document):
        return False
    titling = [scope.anchor.clause, scope.analysis.sentences[0], *scope.shared]
    return not any(map(find_event_nouns, titling))
