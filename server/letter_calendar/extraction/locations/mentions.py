"""Finds the phrases of a sentence that can name a place."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grammar.vocabulary import WEEKDAY
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.nouns import (
    DIGIT,
    find_event_nouns,
    has_street,
    has_venue_noun,
    is_address,
    is_venue,
)
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import wording
from letter_calendar.extraction.locations.address_lines import extend_over_lines
from letter_calendar.extraction.locations.addresses import (
    HOUSE_NUMBER,
    extend_in_line,
    has_venue_word,
    is_caseless,
    is_numbered_name,
)
from letter_calendar.extraction.locations.candidates import Candidate
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.formatting import format_venue
from letter_calendar.extraction.locations.label_values import is_statement
from letter_calendar.extraction.locations.online import has_platform
from letter_calendar.extraction.locations.phrases import FAMILIAR_LEADS, Phrase, split_phrases
from letter_calendar.extraction.locations.shapes import ROOM_DIGITS, describe_shape
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import (
    POSTAL_CODE,
    ROOM_CODE,
    SHORT_ROOM_CODE,
    VAGUE_VENUE,
    VENUE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

LOCATIVE_FEATURES = {Feature.AT, Feature.IN}
POSSESSIVE_DETERMINERS = {"our", "my", "your", "his", "her", "their"}
# The words that are part of a location: "outside the library".
KEPT_PREPOSITIONS = {"outside", "behind", "opposite"}
# Alone, these head a column or a field.
LABEL_WORDS = {"place", "venue", "site", "area", "room", "level", "base"}

ZONE_LEAD_LENGTH = 15

WEEKDAY_NAME = re.compile(WEEKDAY)
# Whatever its words, a name before a postal code is a place.
POSTAL_CODE_AFTER = re.compile(rf", {POSTAL_CODE.pattern}")
# The name before this is that of a field: "Test Centre: Oak Hall"
FIELD_VALUE_AFTER = re.compile(r": \w")
# The name of a mailing list before a subject: "[oak-parents]"
LIST_TAG = re.compile(r"(?:\w{2,3}: ){0,3}\[[^\]\s]{1,40}\]")


def find_mentions(sentence: Sentence, is_own: bool, analysis: Analysis) -> Iterator[Candidate]:
    """`is_own` says that `sentence` has the event's date or time."""
    if is_button(sentence) and not is_own and not is_address(sentence):
        return
    covered_end = 0
    is_entry = is_own or is_beside_details(sentence, analysis)
    for phrase in split_phrases(sentence, is_own):
        name = phrase.name
        if name.start < covered_end or not _may_name_venue(phrase, sentence, is_own, is_entry):
            continue
        if _is_excluded(phrase, sentence):
            continue
        in_line = extend_in_line(name, sentence.end)
        rest = in_line.slice(name.end)
        if _heads_address(phrase, in_line):
            # In "a court at Green Lake", the site is a candidate of its own.
            is_object = not wording.get_lead(phrase) and not name.is_capitalized
            covered_end = (
                0 if is_object and rest.text.startswith((" at ", " behind ")) else in_line.end
            )
        elif has_street(rest) or has_venue_noun(rest) or _is_no_venue(phrase):
            # A title, a speaker or a host, which the venue follows.
            in_line = name
        venue = extend_over_lines(_include_lead(phrase, in_line), analysis)
        text = format_venue(venue)
        if text and not venue.match(location_cues.ADDRESSEE):
            yield Candidate(
                text,
                venue,
                describe_shape(name, venue)
                | wording.describe_wording(phrase, in_line)
                | wording.describe_position(phrase, in_line, sentence, is_own),
            )


def _may_name_venue(phrase: Phrase, sentence: Sentence, is_own: bool, is_entry: bool) -> bool:
    """`is_entry` says that a name in `sentence` can be a place by its position alone."""
    name, lead = phrase.name, wording.get_lead(phrase)
    has_digit = name.search(DIGIT) is not None
    if has_digit and _is_room_code(phrase, is_own):
        return True
    is_opening = sentence.is_prose and name.start == sentence.start
    is_part = is_entry and not is_opening and wording.is_whole_part(phrase, name, sentence)
    if has_venue_noun(name) or (has_street(name) and (name.may_be_proper or is_address(name))):
        is_possible = _may_be_venue(phrase, is_own, is_part)
    elif has_digit and is_numbered_name(name):
        is_possible = not find_event_nouns(name)
    else:
        is_possible = _may_be_bare_name(phrase, is_own, is_part)
    if not is_possible or (lead and name.text == "home"):
        return is_possible
    return not all(map(NOTICE_WORD.fullmatch, name.text.split()))


def _is_room_code(phrase: Phrase, is_own: bool) -> bool:
    text, lead = phrase.name.text, wording.get_lead(phrase)
    is_numbered = lead is Feature.IN or (lead is Feature.AT and phrase.determiner == "the")
    return bool(
        ROOM_CODE.fullmatch(text)
        or (is_numbered and ROOM_DIGITS.fullmatch(text))
        or (is_own and SHORT_ROOM_CODE.fullmatch(text))
    )


def _may_be_venue(phrase: Phrase, is_own: bool, is_part: bool) -> bool:
    """`phrase` has a venue noun or a street. `is_part` says that it stands between separators."""
    name, lead = phrase.name, wording.get_lead(phrase)
    is_located = is_part or (lead and (phrase.determiner or lead is not Feature.TO))
    if not is_located and VENUE_NOUN.fullmatch(name.text):
        # "Reserve", "Wood" and "to park" are verbs and surnames as often as places.
        return is_own and not lead and not VAGUE_VENUE.fullmatch(name.text)
    is_common = name.original.islower() and name.is_in_mixed_case
    if is_common and not (is_located or is_venue(name, is_expected=True)):
        # The venue noun of "both garage door springs" is only a modifier.
        return False
    nouns = () if lead else find_event_nouns(name)
    is_event = nouns and (nouns[-1].end() == name.end or not is_part)
    return not is_event or is_venue(name, is_expected=True)


def _may_be_bare_name(phrase: Phrase, is_own: bool, is_part: bool) -> bool:
    """`phrase` has no venue noun and no street."""
    name, lead = phrase.name, wording.get_lead(phrase)
    may_be_proper = name.may_be_proper or any(map(str.isupper, name.original))
    if may_be_proper and name.match_after(POSTAL_CODE_AFTER):
        return True
    if lead in LOCATIVE_FEATURES:
        is_familiar = is_own and name.get_text_before().endswith(FAMILIAR_LEADS)
        return may_be_proper or is_familiar or has_venue_word(name)
    if may_be_proper and wording.is_named_as_venue(phrase):
        is_possible = True
    elif phrase.preposition:
        is_possible = may_be_proper and _may_be_object(phrase, is_own)
    elif is_part:
        is_possible = may_be_proper or (is_own and has_venue_word(name))
    else:
        # A weak venue noun counts inside a longer phrase only if a capital supports it.
        is_possible = " " in name.text and has_venue_word(name) and name.is_proper
    if is_possible and find_event_nouns(name) and not has_venue_word(name):
        return name.is_proper and " " in name.text and wording.follows_title_and_time(phrase)
    return is_possible


def _may_be_object(phrase: Phrase, is_own: bool) -> bool:
    """Whether a bare name after a preposition such as "on" or "to" can be a place."""
    lead = wording.get_lead(phrase)
    if lead is not Feature.TO:
        return is_own and lead is not None
    if location_cues.TRIP_BEFORE.search(phrase.before):
        return True
    # In a text with one letter case, nothing else tells a name from a verb.
    is_name = "'s" in phrase.name.text or not is_caseless(phrase.name)
    return is_name and (is_own or location_cues.STATEMENT_BEFORE.search(phrase.before) is not None)


def is_beside_details(line: Sentence, analysis: Analysis) -> bool:
    """Whether a bare name in `line`, which has no date of the event, can be its place."""
    if line.is_prose:
        return False
    if line.has_time or has_street(line) or analysis.passage.is_document:
        return True
    if line.is_subject:
        return line.has_date
    above, below = analysis.list_above(line, 1), analysis.list_below(line, 1)
    is_introduced = any(item.search(location_cues.INTRODUCTION_ENDING) for item in above)
    return is_introduced or any(item.has_date or item.has_time for item in (*above, *below))


def _is_excluded(phrase: Phrase, sentence: Sentence) -> bool:
    """Whether `phrase` is a label, a place's value, a platform, a tag, an action or an idiom."""
    if len(phrase.name.text) == 1 or (phrase.name.text in LABEL_WORDS and not phrase.determiner):
        return True
    if phrase.name.text in STOP_WORDS or WEEKDAY_NAME.fullmatch(phrase.name.text):
        return True
    is_opening = phrase.name.start == sentence.start and not (
        sentence.has_date or sentence.has_time
    )
    if is_opening and not sentence.is_subject and phrase.name.match_after(FIELD_VALUE_AFTER):
        return True
    tag = sentence.is_subject and LIST_TAG.match(sentence.source.original, sentence.start)
    if tag and phrase.name.start < tag.end():
        return True
    if has_platform(sentence) and has_platform(phrase.name):
        return True
    is_link_part = "_" in phrase.name.text.strip("_")
    is_action = sentence.slice(phrase.name.start).match(location_cues.ACTION)
    if is_link_part or is_action or (sentence.has_time and _is_time_zone(phrase.name)):
        return True
    kind = sentence.get_label_kind(phrase.name.start)
    cell = sentence.get_cell(phrase.name.start)
    if kind and (cell is None or (kind is LabelKind.LOCATION and not is_statement(cell.value))):
        return True
    is_idiom = phrase.preposition in {"at", "in"} and (
        location_cues.IDIOM_BEFORE.search(phrase.before)
        or location_cues.IDIOM_NOUN.fullmatch(phrase.name.text)
    )
    return bool(is_idiom) and not is_venue(phrase.name)


def _is_no_venue(phrase: Phrase) -> bool:
    return phrase.preposition == "by" or phrase.name.search(location_cues.NON_VENUE) is not None


def _is_time_zone(name: Excerpt) -> bool:
    before = name.source.folded[max(0, name.start - ZONE_LEAD_LENGTH) : name.start]
    is_town = name.text.replace(" ", "", 1).isalpha() and not has_venue_word(name)
    return is_town and location_cues.ZONE_BEFORE.search(before) is not None


def _heads_address(phrase: Phrase, in_line: Excerpt) -> bool:
    """Whether the names that follow `phrase` in `in_line` are parts of the same place."""
    name = phrase.name
    if is_venue(name) or name.match_after(POSTAL_CODE_AFTER):
        return True
    if name.search(location_cues.NON_VENUE):
        return False
    if wording.get_lead(phrase) in LOCATIVE_FEATURES:
        # The venue is the second name of "at our meeting at Oak Hall" and "in Ethics in Room 4".
        rest = in_line.slice(name.end).text
        is_topic = phrase.preposition == "in" and name.search(location_cues.ABSTRACT_ENDING)
        return not ((is_topic or find_event_nouns(name)) and rest.startswith((" in ", " at ")))
    is_person = name.match(PERSON_NAME) and not has_venue_word(name)
    is_other = is_person or find_event_nouns(name) or name.text.endswith("ing")
    is_name = name.may_be_proper or is_numbered_name(name)
    has_locative_cue = (
        has_street(in_line)
        or is_numbered_name(name)
        or HOUSE_NUMBER.search(in_line.original) is not None
        or (has_venue_word(name) and name.list_words()[-1].is_capitalized)
        or wording.follows_title_and_time(phrase)
    )
    # In "hosted by Acme in the Oak Room", the room is a candidate of its own.
    if phrase.preposition == "by" and in_line.slice(name.end).text.startswith((" in ", " at the ")):
        return False
    return wording.is_named_as_venue(phrase) or (has_locative_cue and is_name and not is_other)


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
        is_common = not name.is_proper and (determiner != "our" or " " not in name.text)
        is_name = phrase.preposition and venue.source.original.endswith("Our ", 0, venue.start)
        is_kept = determiner in POSSESSIVE_DETERMINERS and (is_common or is_name)
        lead = f"{determiner} " if is_kept else ""
    return venue.slice(venue.start - len(lead)) if venue.get_text_before().endswith(lead) else venue
