"""Cuts the name of a place out of a label's value: the "Oak Hall" of "Oak Hall or on Zoom"."""

import re

from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.nouns import (
    DIGIT,
    has_street,
    has_venue_noun,
    is_address,
    is_venue,
)
from letter_calendar.extraction.locations.online import is_online
from letter_calendar.extraction.vocabulary import location_cues, location_labels
from letter_calendar.extraction.vocabulary.venue_nouns import ROOM_CODE
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# A sentence has a pronoun or an auxiliary verb among this many first words.
OPENING_WORD_COUNT = 3

# A link, a phone number, a date, a time, a button, an unknown label or a clause ends the value.
# The link of "Acme <https://acme.example> 4 Mill Lane" does not.
VALUE_END = re.compile(
    r"[\x01-\x03]|(?<!\x00)\x00++(?!>,? ?(?:(?:at )?\d{1,5}\b|suite|room))"
    r"|\b(?:view|get|see|show|google|link to)\s(?:on )?(?:map|directions)|\b(?:phone|tel)\b"
    r"|(?<=\w )(?<!\bthe )(?!building|centre|center|campus|hall|room)[a-z]{4,15}: "
    r"|\(?\b\d{3}\)?[ -]\d{3}[ -]\d{4}"
    r"|[ ,.(-](?:which|where|please|not (?:at|in|the)|if you|for those"
    r"|(?:it|this|we|there) (?:is|are|will))\b"
)
# In the original text: a wide gap, or a line that starts a field although it was read as wrapped.
FIELD_END = re.compile(
    r"(?<=\S) {4,}|\n *(?:[A-Z][A-Za-z -]{1,20}:(?:[ -]|$)|(?:Why|Who|What|How|When|Cost) +- )"
)
# The verb of "A note with the address will be sent", before any comma or parenthesis
LATE_VERB = re.compile(r"[^,(.;-]{1,60} (?:will|shall|has not|is not|is yet) ")
TIME_AND_LOCATION = re.compile(r"\W{0,3}[\x01\x02][\x01\x02 ,]{0,60}(?:at|in|@) ")
# What separates a venue from the online option beside it.
OPTION_BREAK = re.compile(r";|(?<=video conference) (?!room)|,? (?:or|and|&|\+|/|\||-) | \(")
REMARK_BREAK = re.compile(r"[.;] | -{1,2} ")


@cache_in_source
def read_value(text: Excerpt) -> Excerpt | None:
    """Return None if `text` names no physical place, or must be read phrase by phrase."""
    value = _cut_value(text).trim()
    if value is None or is_statement(text) or value.match(location_labels.MISSING_VALUE):
        return None
    if text.text.endswith(":") and "," not in text.text and not text.search(DIGIT):
        # The next label of an empty form, or the words that introduce the place.
        return None
    is_other = value.match(location_labels.NON_VENUE_VALUE) or text.match(
        location_labels.CALL_VALUE
    )
    if is_other and not is_venue(value):
        return None
    value = _select_physical_option(value) if is_online(value) else value
    return _cut_remark(_cut_opening(value)) if value else None


def is_statement(text: Excerpt) -> bool:
    """Whether `text` is like "We will meet at the Crown" or "Lunch 12pm at Limani"."""
    if not SENTENCE_WORDS.isdisjoint(text.text.split()[:OPENING_WORD_COUNT]):
        return True
    value = _cut_value(text)
    is_clause = value.match(LATE_VERB) or text.slice(value.end).match(TIME_AND_LOCATION)
    return bool(is_clause) and not is_venue(value)


def _cut_value(text: Excerpt) -> Excerpt:
    ends = (text.search(VALUE_END), FIELD_END.search(text.source.original, text.start, text.end))
    return text.slice(end=min((end.start() for end in ends if end), default=text.end))


def _cut_opening(value: Excerpt) -> Excerpt:
    opening = value.match(location_labels.VALUE_OPENING)
    return value.slice(opening.end() if opening else None).trim() or value


def _cut_remark(value: Excerpt) -> Excerpt:
    for gap in value.find_all(REMARK_BREAK):
        rest = value.slice(gap.end())
        if rest.match(location_labels.VALUE_REMARK) and not is_address(rest):
            return value.slice(end=gap.start())
    return value


def _select_physical_option(value: Excerpt) -> Excerpt | None:
    edges = [edge for gap in value.find_all(OPTION_BREAK) for edge in gap.span()]
    bounds = [value.start, *edges, value.end]
    physical: list[Excerpt] = []
    for option in map(value.slice, bounds[::2], bounds[1::2]):
        if not is_online(option):
            physical.append(option)
        elif physical:
            break
    whole = value.slice(physical[0].start, physical[-1].end).trim() if physical else value
    return whole if whole and _is_physical(whole) else None


def _is_physical(value: Excerpt) -> bool:
    has_noun = has_venue_noun(value) and not value.search(location_cues.NON_VENUE)
    return has_noun or has_street(value) or bool(ROOM_CODE.fullmatch(value.text.split("/")[0]))
