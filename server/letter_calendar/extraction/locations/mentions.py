"""Finds the phrases of a sentence that can name a place."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grammar.vocabulary import WEEKDAY_ABBREVIATIONS
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.nouns import (
    find_event_nouns,
    has_street,
    has_venue_noun,
    is_address,
    is_venue,
)
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import features, wording
from letter_calendar.extraction.locations.addresses import (
    HOUSE_NUMBER,
    extend_in_line,
    extend_over_lines,
    has_venue_word,
    is_numbered_name,
)
from letter_calendar.extraction.locations.candidates import Candidate, format_venue
from letter_calendar.extraction.locations.labels import is_sentence
from letter_calendar.extraction.locations.phrases import Phrase, split_phrases
from letter_calendar.extraction.locations.shapes import describe_shape
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import ROOM_CODE, VAGUE_VENUE

LOCATIVE_FEATURES = {features.AT, features.IN}
POSSESSIVE_DETERMINERS = {"our", "my", "your", "his", "her", "their"}
# The words that are part of a location: "outside the library".
KEPT_PREPOSITIONS = {"outside", "behind", "opposite"}

# The "5409" of "in 5409"
ROOM_DIGITS = re.compile(r"(?!19|20)\d{3,4}[a-z]?")


def find_mentions(sentence: Sentence, is_own: bool, analysis: Analysis) -> Iterator[Candidate]:
    """`is_own` says that `sentence` has the event's date or time."""
    if is_button(sentence) and not is_own and not is_address(sentence):
        return
    covered_end = 0
    for phrase in split_phrases(sentence, is_own):
        name = phrase.name
        if name.start < covered_end or not _may_name_venue(phrase, sentence, is_own):
            continue
        in_line = extend_in_line(name, sentence.end)
        rest = in_line.slice(name.end)
        if _heads_address(phrase, in_line):
            # In "a court at Green Lake", the site is a candidate of its own.
            is_object = not wording.get_lead(phrase) and not name.is_capitalized
            covered_end = 0 if is_object and rest.text.startswith(" at ") else in_line.end
        elif has_street(rest) or has_venue_noun(rest):
            # A title or a speaker, which the venue follows.
            in_line = name
        venue = extend_over_lines(_include_lead(phrase, in_line), analysis)
        if not venue.match(location_cues.ADDRESSEE):
            yield Candidate(
                format_venue(venue),
                venue,
                describe_shape(name, venue)
                | wording.describe_wording(phrase, in_line)
                | wording.describe_position(phrase, in_line, sentence, is_own),
            )


def _may_name_venue(phrase: Phrase, sentence: Sentence, is_own: bool) -> bool:
    name, lead = phrase.name, wording.get_lead(phrase)
    is_common = not (lead or is_own) and name.original.islower() and name.is_in_mixed_case
    if is_common and not (has_venue_noun(name) or name.text[0].isdigit()):
        return False
    if _is_excluded(phrase, sentence) or name.text in WEEKDAY_ABBREVIATIONS:
        return False
    if ROOM_CODE.fullmatch(name.text) or (lead is features.IN and ROOM_DIGITS.fullmatch(name.text)):
        return True
    if all(map(NOTICE_WORD.fullmatch, name.text.split())) and not (lead and name.text == "home"):
        return False
    if has_venue_noun(name) or is_address(name) or (has_street(name) and name.may_be_proper):
        return bool(lead) or is_venue(name, is_expected=True) or not find_event_nouns(name)
    if is_numbered_name(name):
        return not find_event_nouns(name)
    may_be_proper = name.may_be_proper or any(map(str.isupper, name.original))
    if lead in LOCATIVE_FEATURES:
        is_familiar = is_own and (phrase.determiner or phrase.preposition == "@")
        return may_be_proper or has_venue_word(name) or bool(is_familiar)
    if find_event_nouns(name) and not has_venue_word(name):
        return name.is_proper and wording.follows_title_and_time(phrase) and " " in name.text
    if may_be_proper and wording.is_named_as_venue(phrase):
        return True
    if phrase.preposition:
        is_stated = lead is features.TO and location_cues.STATEMENT_BEFORE.search(phrase.before)
        is_name = may_be_proper or (has_venue_word(name) and lead is not features.ON)
        return bool(lead and (is_own or is_stated)) and is_name
    is_part = wording.is_whole_part(phrase, name, sentence) and (is_own or not sentence.is_prose)
    if not may_be_proper:
        return is_own and is_part and has_venue_word(name)
    return is_part or has_venue_word(name)


def _is_excluded(phrase: Phrase, sentence: Sentence) -> bool:
    """Whether `phrase` is a label, the value of a place's label, or part of an idiom."""
    kind = sentence.get_label_kind(phrase.name.start)
    cell = sentence.get_cell(phrase.name.start)
    if kind and (cell is None or (kind is LabelKind.LOCATION and not is_sentence(cell.value))):
        return True
    is_idiom = phrase.preposition in {"at", "in"} and (
        location_cues.IDIOM_BEFORE.search(phrase.before)
        or location_cues.IDIOM_NOUN.fullmatch(phrase.name.text)
    )
    return bool(is_idiom) and not is_venue(phrase.name)


def _heads_address(phrase: Phrase, in_line: Excerpt) -> bool:
    """Whether the names that follow `phrase` in `in_line` are parts of the same place."""
    name = phrase.name
    if is_venue(name):
        return True
    if wording.get_lead(phrase) in LOCATIVE_FEATURES:
        # In "at our meeting at Oak Hall", the venue is the second name.
        return not (find_event_nouns(name) and in_line.slice(name.end).text.startswith(" at "))
    is_person = name.match(PERSON_NAME) and not has_venue_word(name)
    is_other = is_person or find_event_nouns(name) or name.text.endswith("ing")
    is_name = name.may_be_proper or is_numbered_name(name)
    is_placed = (
        has_street(in_line)
        or HOUSE_NUMBER.search(in_line.original) is not None
        or (has_venue_word(name) and name.list_words()[-1].is_capitalized)
        or wording.follows_title_and_time(phrase)
    )
    return wording.is_named_as_venue(phrase) or (is_placed and is_name and not is_other)


def _include_lead(phrase: Phrase, venue: Excerpt) -> Excerpt:
    """Keep the determiner of "The Lamb" and "my office", but not that of "the Town Hall"."""
    name, determiner = phrase.name, phrase.determiner
    if phrase.preposition in KEPT_PREPOSITIONS:
        lead = " ".join(filter(None, [phrase.preposition, determiner])) + " "
    elif determiner == "the":
        is_proper = venue.source.original.endswith("The ", 0, venue.start) and name.is_capitalized
        is_bare = VAGUE_VENUE.fullmatch(name.text) or not has_venue_noun(name)
        lead = "the " if is_proper or is_bare else ""
    else:
        is_common = not name.is_capitalized and (determiner != "our" or " " not in name.text)
        lead = f"{determiner} " if determiner in POSSESSIVE_DETERMINERS and is_common else ""
    return venue.slice(venue.start - len(lead)) if venue.get_text_before().endswith(lead) else venue
