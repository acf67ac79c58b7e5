"""Finds the places that a label or a table's column gives: "Where: Town Hall"."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import is_address, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import features
from letter_calendar.extraction.locations.addresses import MAX_LINES_BELOW, extend_over_lines
from letter_calendar.extraction.locations.candidates import (
    Candidate,
    format_venue,
    select_features,
)
from letter_calendar.extraction.locations.online import is_online
from letter_calendar.extraction.locations.shapes import describe_shape
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.labels import ROUTE_KINDS, LabelKind
from letter_calendar.extraction.vocabulary.venue_nouns import VENUE_NOUN
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# A sentence has a pronoun or an auxiliary verb among this many first words.
OPENING_WORD_COUNT = 3
# A label says that its value is a place, so the lack of a venue noun or a capital is no evidence.
IGNORED_FEATURES = {
    features.BARE,
    features.CAPITALS,
    features.INSTITUTION,
    features.NAMED_VENUE,
    features.PROPER,
}

# A link, a phone number, a date, a time, a "View map" button or an unknown label ends the value.
VALUE_END = re.compile(
    r"[\x00-\x03]|\b(?:view|get|see|show) (?:on )?(?:map|directions)|\b(?:phone|tel)\b| {4,}"
    r"|(?<=\w )[a-z]{4,15}: "
)
# The "114" of "Room: 114"
DESIGNATOR = re.compile(r"[a-z]?\d[\w.-]{0,5}(?:\Z|,)|[a-z]\Z")


def find_labelled(sentence: Sentence, is_own: bool, analysis: Analysis) -> Iterator[Candidate]:
    for cell in sentence.cells:
        # Away from the date's own row, "From" and "To" are a memo's author and readers.
        is_route = cell.kind in ROUTE_KINDS and (is_own or cell.label not in {"from", "to"})
        value = _read_value(cell.value) if cell.kind is LabelKind.LOCATION or is_route else None
        if value is None:
            continue
        venue = extend_over_lines(_extend_after_commas(value, analysis), analysis)
        label_features = select_features(
            {
                features.LABELLED: True,
                features.REJECTED: location_cues.OTHER_VENUE_LABEL.match(cell.label),
                features.TRIP: cell.label == "destination",
                features.OWN_ADDRESS: location_cues.READER_LABEL.search(cell.label),
                features.WHOLE_LABEL: location_cues.WHOLE_VENUE_LABEL.search(cell.label),
            }
        )
        shape = describe_shape(next(split_parts(value), value), venue) - IGNORED_FEATURES
        text = format_venue(venue)
        if DESIGNATOR.match(value.text) and VENUE_NOUN.fullmatch(cell.label):
            text, shape = f"{cell.label.capitalize()} {text}", shape | {features.ROOM}
        yield Candidate(text, venue, label_features | shape)


def is_sentence(value: Excerpt) -> bool:
    """Whether a label's value is like "We will meet at the Crown", and not a name."""
    return not SENTENCE_WORDS.isdisjoint(value.text.split()[:OPENING_WORD_COUNT])


def _extend_after_commas(value: Excerpt, analysis: Analysis) -> Excerpt:
    """A line that ends with a comma goes on in the next."""
    for line in analysis.list_below(analysis.get_sentence(value), MAX_LINES_BELOW):
        is_open = value.slice(value.end, line.start).text.replace(" ", "") == ",\n"
        rest = None if line.is_labelled or line.is_prose else _read_value(line)
        if not is_open or rest is None:
            break
        value = value.slice(end=rest.end)
    return value


def _read_value(text: Excerpt) -> Excerpt | None:
    end = text.search(VALUE_END)
    value = text.slice(end=end.start() if end else None).trim()
    if value is None or is_sentence(value):
        return None
    if value.match(location_cues.NON_VENUE_VALUE) and not is_venue(value):
        return None
    return None if is_online(value) and not _has_physical_part(value) else value


def _has_physical_part(value: Excerpt) -> bool:
    """Whether `value` is like "Town Hall and on Zoom"."""
    has_noun = value.search(VENUE_NOUN) and not value.search(location_cues.NON_VENUE)
    return bool(has_noun) or is_address(value)
