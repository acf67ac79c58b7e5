"""Cuts the name of a place out of a label's value: the "Oak Hall" of "Oak Hall or on Zoom"."""

import re

from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.nouns import has_street, has_venue_noun, is_address, is_venue
from letter_calendar.extraction.locations.online import is_online
from letter_calendar.extraction.vocabulary import location_cues, location_labels
from letter_calendar.extraction.vocabulary.venue_nouns import ROOM_CODE
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# A sentence has a pronoun or an auxiliary verb among this many first words.
OPENING_WORD_COUNT = 3

# A link, a phone number, a date, a time, a button, an unknown label or a clause ends the value.
VALUE_END = re.compile(
    r"[\x00-\x03]|\b(?:view|get|see|show) (?:on )?(?:map|directions)|\b(?:phone|tel)\b| {4,}"
    r"|(?<=\w )[a-z]{4,15}: |\(?\b\d{3}\)?[ -]\d{3}[ -]\d{4}"
    r"|[ ,.(-](?:which|where|please|not (?:at|in|the)|if you|for those"
    r"|(?:it|this|we|there) (?:is|are|will))\b"
)
TIME_AND_PLACE = re.compile(r"\W{0,3}[\x01\x02][\x01\x02 ,]{0,60}(?:at|in|@) ")
# What separates a venue from the online option beside it.
OPTION_BREAK = re.compile(r";|,? (?:or|and|&|\+|/|\||-) | \(")
REMARK_BREAK = re.compile(r"[.;] | -{1,2} ")


@cache_in_source
def read_value(text: Excerpt) -> Excerpt | None:
    """Return None if `text` names no physical place, or must be read phrase by phrase."""
    value = _cut_value(text).trim()
    if value is None or is_statement(text):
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
    return text.slice(value.end).match(TIME_AND_PLACE) is not None and not is_venue(value)


def _cut_value(text: Excerpt) -> Excerpt:
    end = text.search(VALUE_END)
    return text.slice(end=end.start() if end else None)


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
    return has_noun or has_street(value) or ROOM_CODE.fullmatch(value.text) is not None
