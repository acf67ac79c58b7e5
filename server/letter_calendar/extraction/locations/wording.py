"""Describes a candidate by the words and separators around it in its sentence."""

import re

from letter_calendar.extraction.layout.excerpts import Excerpt, list_content_words
from letter_calendar.extraction.layout.nouns import (
    DIGIT,
    find_event_nouns,
    has_street,
    is_address,
    is_venue,
)
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.addresses import has_venue_word
from letter_calendar.extraction.locations.candidates import select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.phrases import Phrase
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.labels import ROUTE_KINDS, LabelKind
from letter_calendar.extraction.vocabulary.venue_nouns import INSTITUTION, VENUE_NOUN

PREPOSITION_FEATURES = {
    **dict.fromkeys(["at", "@"], Feature.AT),
    **dict.fromkeys(["in", "inside", "outside", "round", "aboard"], Feature.IN),
    "on": Feature.ON,
    **dict.fromkeys(["to", "into"], Feature.TO),
    "from": Feature.FROM,
}
# After "meet" or a time, these say where as plainly as "in" does.
PROXIMITY_PREPOSITIONS = {"by", "near", "beside", "behind", "opposite", "under", "beneath"}
# The label of a date can be that of the place too: "Time and place".
LOCATION_LABEL_ENDINGS = ("where", "place", "venue", "location")
GENERAL_VERBS = ("using ", "attend ", "got ", "scheduled ")
OTHER_KINDS = {LabelKind.OTHER, LabelKind.PERSON, LabelKind.OPPONENT, LabelKind.DURATION}

PART_START = re.compile(r"(?:\A\W*|[\x00-\x03\t|,;:(\[/!?]\W*| - |  )\Z")
PART_END = re.compile(
    r"[\"']? ?(?:[\x00-\x03\t|,;()\[\]/.!?]|- |  |\Z"
    r"| (?:on|at|from) [\x01\x02]| (?:by|near|off|in|on) )"
)
ACRONYM = re.compile(r"[A-Z]{3,5}")
TIME_BEFORE = re.compile(r"[\x01\x02][ ,|\t(/.:-]{0,4}\Z")
RUN_ON_BEFORE = re.compile(r"[\x01\x02] \Z")
TIME_AFTER = re.compile(r",? (?:on |at |from |this |next |for )?[\x01\x02]")
LIST_OPENING = re.compile(r":\n")
CLOCK_AFTER = re.compile(r" at \x02")
# A cue before the last date or time is about the event, not the place.
STRETCH_BREAK = re.compile(r"[\x01\x02;]")
# The "Carols in the " of "Carols in the Park"
TITLE_LEAD = re.compile(
    r"(?:\A|[\n\t]|[:,|-] )(?P<article>An? )?(?:[A-Z][\w'’]+ ){1,3}(?:in|at|on) the \Z"
)
TITLE_LEAD_LENGTH = 50


def get_lead(phrase: Phrase) -> Feature | None:
    """Return the feature of the preposition before `phrase`, if it can lead to a place."""
    if phrase.preposition in PROXIMITY_PREPOSITIONS:
        is_meeting = location_cues.MEETING_BEFORE.search(phrase.before)
        is_timed = TIME_BEFORE.search(phrase.before) and phrase.determiner
        return Feature.IN if is_meeting or is_timed else Feature.NEAR if phrase.determiner else None
    if phrase.preposition == "over" and phrase.before.endswith(("take ", "takes ", "taking ")):
        return Feature.IN
    return PREPOSITION_FEATURES.get(phrase.preposition)


def is_whole_part(phrase: Phrase, venue: Excerpt, sentence: Sentence) -> bool:
    rest = sentence.slice(venue.end)
    return bool(PART_START.search(phrase.before) and rest.match(PART_END))


def follows_title_and_time(phrase: Phrase) -> bool:
    """Whether `phrase` is the last field of "Quiz: Friday, 7pm, Saffron Door"."""
    is_after_time = not phrase.preposition and TIME_BEFORE.search(phrase.before)
    return bool(is_after_time and list_content_words(phrase.before))


def is_named_as_venue(phrase: Phrase) -> bool:
    if phrase.preposition == "about":
        return location_cues.SUGGESTION_BEFORE.search(phrase.before) is not None
    if location_cues.DIRECTIONS_BEFORE.search(phrase.before + phrase.preposition):
        return phrase.name.is_proper or phrase.determiner in {"my", "our"}
    is_direct = not phrase.preposition and (phrase.determiner != "a" or "it's" not in phrase.before)
    is_named = is_direct and location_cues.NAMING_BEFORE.search(phrase.before)
    return bool(is_named) or _is_host(phrase)


def _is_host(phrase: Phrase) -> bool:
    """A society or a person that hosts an event can do so anywhere."""
    name = phrase.name
    if not name.is_capitalized:
        return False
    if name.match_after(location_cues.HOSTING_AFTER):
        return True
    is_host = "host" in phrase.before or phrase.preposition == "by"
    return is_host and bool(
        location_cues.HOSTING_BEFORE.search(phrase.before + phrase.preposition)
        and not name.search(location_cues.ORGANIZATION_NOUN)
    )


def describe_wording(phrase: Phrase, venue: Excerpt) -> frozenset[Feature]:
    """`venue` is the phrase's name with the rest of its address on the same line."""
    before, name, lead = phrase.before, phrase.name, get_lead(phrase)
    stretch = STRETCH_BREAK.split(before)[-1] + phrase.preposition
    is_at, is_to, is_from = lead is Feature.AT, lead is Feature.TO, lead is Feature.FROM
    is_named = is_named_as_venue(phrase)
    is_trip = is_to and location_cues.TRIP_BEFORE.search(before)
    is_departure = is_from and (
        location_cues.DEPARTURE_BEFORE.search(before) or venue.match_after(CLOCK_AFTER)
    )
    holding = location_cues.INVITATION_BEFORE if is_to else location_cues.HOLDING_BEFORE
    is_held = lead and not is_from and holding.search(before)
    return select_features(
        {
            Feature.NAME: True,
            lead or Feature.OTHER_PREPOSITION: lead
            or (phrase.preposition and not (is_address(name) or is_named)),
            Feature.OWNED: phrase.determiner == "our",
            Feature.TOWN: phrase.preposition == "in" and not phrase.determiner and _is_town(venue),
            Feature.HELD: is_held,
            Feature.PERSON: not (lead or phrase.determiner) and _is_person(phrase),
            Feature.STATED: lead and not is_from and location_cues.STATEMENT_BEFORE.search(before),
            Feature.FOR_ALL: (lead and location_cues.UNIVERSAL_BEFORE.search(before))
            or (is_at and venue.match_after(LIST_OPENING)),
            Feature.FAMILIAR: is_at and phrase.determiner == "the" and name.may_be_proper,
            Feature.NAMED_AS: is_named,
            Feature.VERB_OBJECT: is_named
            and (phrase.preposition in {"about", "by"} or before.endswith(GENERAL_VERBS)),
            Feature.HOST: _is_host(phrase),
            Feature.TRIP: is_trip,
            Feature.DEPARTURE: is_departure,
            Feature.ERRAND: not (is_held or is_named) and location_cues.SIDE_ERRAND.search(stretch),
            Feature.OTHER_ACTIVITY: location_cues.OTHER_ACTIVITY_BEFORE.search(
                before + phrase.preposition
            )
            or (not before and venue.match(location_cues.PARKING_INSTRUCTION)),
            Feature.SUPPLY: lead and location_cues.SUPPLY_BEFORE.search(before),
            Feature.OTHER_PLAN: location_cues.OTHER_PLAN_BEFORE.search(stretch)
            or venue.match_after(location_cues.OTHER_PLAN_AFTER),
            Feature.REJECTED: location_cues.REJECTION_BEFORE.search(before)
            or (is_from and location_cues.MOVE_BEFORE.search(before)),
            Feature.TOPIC: location_cues.TOPIC_BEFORE.search(stretch) or _is_subject_taught(phrase),
            Feature.FALLBACK: location_cues.FALLBACK_BEFORE.search(stretch),
            Feature.THIRD_PARTY: location_cues.THIRD_PARTY.search(stretch),
            Feature.AFFILIATION: location_cues.AFFILIATION_BEFORE.search(stretch)
            or (location_cues.SPEAKER_BEFORE.search(stretch) and name.search(INSTITUTION)),
            Feature.NAMES_EVENT: _names_event(phrase, venue),
            Feature.IN_TITLE: _ends_title(venue),
            Feature.ASIDE: before.count("(") > before.count(")"),
        }
    )


def describe_position(
    phrase: Phrase, venue: Excerpt, sentence: Sentence, is_own: bool
) -> frozenset[Feature]:
    """`is_own` says that `sentence` has the event's date or time."""
    kind = sentence.get_label_kind(venue.start)
    cell = sentence.get_cell(venue.start)
    is_part = is_whole_part(phrase, venue, sentence)
    has_words_before = bool(list_content_words(phrase.before))
    is_in_entry = is_own and is_part and not phrase.preposition
    return select_features(
        {
            Feature.INSIDE_LABEL: kind is LabelKind.LOCATION
            or bool(cell and cell.label.endswith(LOCATION_LABEL_ENDINGS)),
            Feature.OTHER_SUBJECT: sentence.is_prose and not is_own and _has_other_subject(phrase),
            Feature.TITLE_LABEL: kind is LabelKind.TITLE,
            Feature.OTHER_LABEL: kind in OTHER_KINDS
            or (not phrase.preposition and location_cues.TALK_LABEL_BEFORE.search(phrase.before)),
            Feature.ROUTE_LABEL: kind in ROUTE_KINDS,
            Feature.IN_PASSING: not (
                is_part
                or phrase.preposition
                or is_address(phrase.name)
                or is_named_as_venue(phrase)
            ),
            Feature.WHOLE_PART: is_part,
            Feature.AFTER_TIME: is_own and TIME_BEFORE.search(phrase.before),
            Feature.RUN_ON: not (phrase.preposition or phrase.determiner)
            and RUN_ON_BEFORE.search(phrase.before),
            Feature.BEFORE_TIME: phrase.preposition and venue.match_after(TIME_AFTER),
            Feature.AFTER_TITLE: is_in_entry and has_words_before,
            Feature.FIRST_IN_ENTRY: is_in_entry and not has_words_before,
        }
    )


def _has_other_subject(phrase: Phrase) -> bool:
    """Whether the words before `phrase` state where something other than the event is."""
    before = phrase.before
    if not (
        location_cues.STATEMENT_BEFORE.search(before) or location_cues.HOLDING_BEFORE.search(before)
    ):
        return False
    if location_cues.OTHER_OCCASION.search(before):
        return True
    is_event = location_cues.EVENT_SUBJECT.search(before) or EVENT_NOUN.search(before)
    return not is_event and bool(list_content_words(before))


def _names_event(phrase: Phrase, venue: Excerpt) -> bool:
    """Whether `venue` is like "our fair", "the Acme meeting" or "the Spring Fair on Friday"."""
    is_event = any(noun.end() == venue.end for noun in find_event_nouns(phrase.name))
    if not is_event or is_venue(phrase.name, is_expected=True) or has_street(phrase.name):
        return False
    if not phrase.name.original.islower() and phrase.name.original.split()[-1].islower():
        return True
    is_first = not EVENT_NOUN.search(phrase.before)
    return phrase.determiner == "our" or (is_first and venue.match_after(TIME_AFTER) is not None)


def _is_subject_taught(phrase: Phrase) -> bool:
    """Whether `phrase` is the "Risk Assessment" of "a course in Risk Assessment"."""
    name = phrase.name
    is_abstract = phrase.preposition == "in" and " " in name.text and _is_town(name)
    return (
        is_abstract and not phrase.determiner and bool(name.search(location_cues.ABSTRACT_ENDING))
    )


def _is_town(name: Excerpt) -> bool:
    if ACRONYM.fullmatch(name.original) or name.text.endswith("'s"):
        return False
    return not (has_venue_word(name) or has_street(name) or DIGIT.search(name.text))


def _is_person(phrase: Phrase) -> bool:
    """Whether `phrase` is a speaker's name, or is like "Adam Hall"."""
    name = phrase.name
    is_full_name = name.text.count(" ") == 1 and name.match(PERSON_NAME) and name.search(VENUE_NOUN)
    return bool(
        name.match_after(location_cues.SPEAKING_AFTER)
        or (is_full_name and not TIME_BEFORE.search(phrase.before))
    )


def _ends_title(name: Excerpt) -> bool:
    """Tell "Carols in the Park" and "A Night at the Races" from "Quiz at the Crown"."""
    before = name.source.original[max(0, name.start - TITLE_LEAD_LENGTH) : name.start]
    lead = TITLE_LEAD.search(before) if name.is_capitalized else None
    return bool(lead and (VENUE_NOUN.fullmatch(name.text) or lead["article"]))
