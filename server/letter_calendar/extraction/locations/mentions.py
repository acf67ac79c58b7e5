"""Finds the names of places in a sentence, and describes the words and separators around each."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt, list_content_words
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_address, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.addresses import (
    extend_in_line,
    extend_over_lines,
    has_street,
    has_venue_word,
    is_numbered_name,
)
from letter_calendar.extraction.locations.candidates import (
    Candidate,
    format_venue,
    select_features,
)
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.phrases import Phrase, split_phrases
from letter_calendar.extraction.locations.shapes import describe_shape
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import ROOM_CODE, VAGUE_VENUE, VENUE_NOUN

PREPOSITION_FEATURES = {
    **dict.fromkeys(["at", "@"], features.AT),
    **dict.fromkeys(["in", "inside", "outside", "round"], features.IN),
    "on": features.ON,
    **dict.fromkeys(["to", "into"], features.TO),
    "from": features.FROM,
}
LOCATIVE_FEATURES = {features.AT, features.IN}
OTHER_KINDS = {LabelKind.OTHER, LabelKind.PERSON, LabelKind.OPPONENT, LabelKind.DURATION}
ROUTE_KINDS = {LabelKind.ORIGIN, LabelKind.DESTINATION}
KEPT_DETERMINERS = {"the", "our", "my", "your"}

PART_START = re.compile(r"(?:\A\W*|[\x00-\x03\t|,;:(\[/!?]\W*| - |  )\Z")
PART_END = re.compile(r"[\"']? ?(?:[\x00-\x03\t|,;()\[\]/.!?]|- |  |\Z| (?:on|at|from) [\x01\x02])")
TIME_BEFORE = re.compile(r"[\x01\x02][ ,|\t(/.:-]{0,4}\Z")
TIME_AFTER = re.compile(r",? (?:on |at |from |this |next |for )?[\x01\x02]")
# The text from the last date or time on. A cue before that is about the event, not the place.
LAST_STRETCH = re.compile(r"[^\x01\x02;]*\Z")
# The "5409" of "in 5409"
DIGIT_ROOM = re.compile(r"(?!19|20)\d{3,4}[a-z]?")
DIGIT = re.compile(r"\d")


def find_mentions(sentence: Sentence, is_own: bool, analysis: Analysis) -> Iterator[Candidate]:
    """`is_own` says that `sentence` has the event's date or time."""
    if is_button(sentence) and not is_own and not is_address(sentence):
        return
    covered_end = 0
    for phrase in split_phrases(sentence):
        if phrase.name.start < covered_end or not _may_name_venue(phrase, sentence, is_own):
            continue
        name = phrase.name
        in_line = extend_in_line(name, sentence.end)
        is_anchored = (
            is_venue(name)
            or PREPOSITION_FEATURES.get(phrase.preposition) in LOCATIVE_FEATURES
            or (has_street(in_line) and not find_event_nouns(name))
        )
        if is_anchored:
            covered_end = in_line.end
        elif in_line.slice(name.end).search(VENUE_NOUN):
            # A title or a speaker, which the venue follows.
            in_line = name
        venue = extend_over_lines(_include_determiner(phrase, in_line), analysis)
        if not venue.match(location_cues.ADDRESSEE):
            yield Candidate(
                format_venue(venue),
                venue,
                describe_shape(name, venue)
                | _describe_wording(phrase, in_line)
                | _describe_position(phrase, in_line, sentence, is_own),
            )


def _may_name_venue(phrase: Phrase, sentence: Sentence, is_own: bool) -> bool:
    name = phrase.name
    kind = sentence.get_label_kind(name.start)
    if kind is LabelKind.LOCATION or (kind and sentence.get_cell(name.start) is None):
        return False
    lead = PREPOSITION_FEATURES.get(phrase.preposition)
    if ROOM_CODE.fullmatch(name.text) or (lead is features.IN and DIGIT_ROOM.fullmatch(name.text)):
        return True
    if all(map(NOTICE_WORD.fullmatch, name.text.split())) and not (lead and name.text == "home"):
        return False
    if name.search(VENUE_NOUN) or has_street(name):
        return bool(lead) or is_venue(name, is_expected=True) or not find_event_nouns(name)
    if is_numbered_name(name):
        return not find_event_nouns(name)
    if lead in LOCATIVE_FEATURES:
        return name.may_be_proper or has_venue_word(name) or (is_own and bool(phrase.determiner))
    if not name.may_be_proper:
        return is_own and has_venue_word(name) and _is_whole_part(phrase, name, sentence)
    if find_event_nouns(name) and not has_venue_word(name):
        return False
    if phrase.preposition:
        return bool(lead) and is_own
    is_part = _is_whole_part(phrase, name, sentence) and (is_own or not sentence.is_prose)
    return (
        is_part or has_venue_word(name) or bool(location_cues.NAMING_BEFORE.search(phrase.before))
    )


def _is_whole_part(phrase: Phrase, venue: Excerpt, sentence: Sentence) -> bool:
    rest = sentence.slice(venue.end)
    return bool(PART_START.search(phrase.before) and rest.match(PART_END))


def _include_determiner(phrase: Phrase, venue: Excerpt) -> Excerpt:
    """ "The Lamb" and "my office" need their determiner, but "the Town Hall" does not."""
    if phrase.determiner not in KEPT_DETERMINERS:
        return venue
    whole = venue.slice(venue.start - len(phrase.determiner) - 1)
    name = phrase.name
    if not whole.text.startswith(phrase.determiner):
        return venue
    if phrase.determiner != "the":
        is_needed = not name.is_capitalized and (phrase.determiner != "our" or " " not in name.text)
    else:
        is_needed = (
            (whole.is_proper and name.is_capitalized)
            or VAGUE_VENUE.fullmatch(name.text) is not None
            or not name.search(VENUE_NOUN)
        )
    return whole if is_needed else venue


def _describe_wording(phrase: Phrase, venue: Excerpt) -> frozenset[Feature]:
    before = phrase.before
    lead = PREPOSITION_FEATURES.get(phrase.preposition)
    stretch = "".join(LAST_STRETCH.findall(before)) + phrase.preposition
    is_stated = (
        lead and lead is not features.FROM and location_cues.STATEMENT_BEFORE.search(before)
        if phrase.preposition
        else location_cues.NAMING_BEFORE.search(before)
    )
    return select_features(
        {
            features.NAME: True,
            lead or features.OTHER_PREPOSITION: phrase.preposition,
            features.ARTICLE: phrase.determiner == "the" and phrase.name.is_capitalized,
            features.TOWN: phrase.preposition == "in" and not phrase.determiner and _is_bare(venue),
            features.STATED: is_stated,
            features.TRIP: lead is features.TO and location_cues.TRIP_BEFORE.search(before),
            features.DEPARTURE: lead is features.FROM
            and location_cues.DEPARTURE_BEFORE.search(before),
            features.ERRAND: location_cues.SIDE_ERRAND.search(stretch),
            features.OTHER_PLAN: location_cues.OTHER_PLAN_BEFORE.search(stretch)
            or venue.match_after(location_cues.OTHER_PLAN_AFTER),
            features.AFFILIATION: location_cues.AFFILIATION_BEFORE.search(stretch),
            features.ASIDE: before.count("(") > before.count(")"),
        }
    )


def _is_bare(name: Excerpt) -> bool:
    return not (has_venue_word(name) or has_street(name) or DIGIT.search(name.text))


def _describe_position(
    phrase: Phrase, venue: Excerpt, sentence: Sentence, is_own: bool
) -> frozenset[Feature]:
    kind = sentence.get_label_kind(venue.start)
    is_part = _is_whole_part(phrase, venue, sentence)
    has_words_before = bool(list_content_words(phrase.before))
    is_in_entry = is_own and is_part and not phrase.preposition
    is_line = is_part and not has_words_before and not sentence.slice(venue.end).trim()
    return select_features(
        {
            features.TITLE_LABEL: kind is LabelKind.TITLE,
            features.OTHER_LABEL: kind in OTHER_KINDS,
            features.ROUTE_LABEL: kind in ROUTE_KINDS,
            features.IN_PASSING: not is_part and not phrase.preposition,
            features.WHOLE_PART: is_part,
            features.WHOLE_LINE: is_line and not is_own,
            features.AFTER_TIME: TIME_BEFORE.search(phrase.before),
            features.BEFORE_TIME: phrase.preposition and venue.match_after(TIME_AFTER),
            features.AFTER_TITLE: is_in_entry and has_words_before,
            features.FIRST_IN_ENTRY: is_in_entry and not has_words_before,
        }
    )
