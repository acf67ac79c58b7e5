"""Finds the places that a label or a table's column gives: "Where: Town Hall"."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import LABELLED_SCORE, ScoredName
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

VENUE_KINDS = {LabelKind.LOCATION, LabelKind.ORIGIN, LabelKind.DESTINATION}
# "Room" and "Clinic" give part of a place, or something else altogether.
PARTIAL_LABEL_PENALTY = 1.0
UNKNOWN_VALUE_PENALTY = 1.5

# A link, a phone number, a date, a time or a "View map" button ends the value.
VALUE_END = re.compile(r"[\x00-\x03]|\b(?:view|get|see) (?:map|directions)")


def find_labelled(sentence: Sentence, is_own: bool) -> Iterator[ScoredName]:
    for cell in sentence.cells:
        # Away from the date's own row, "From" and "To" are a memo's author and readers.
        is_memo_field = cell.label in {"from", "to"} and not is_own
        value = _read_value(cell.value) if cell.kind in VENUE_KINDS and not is_memo_field else None
        if value is None:
            continue
        score = LABELLED_SCORE
        if not is_own and not location_cues.WHOLE_VENUE_LABEL.search(cell.label):
            score -= PARTIAL_LABEL_PENALTY + UNKNOWN_VALUE_PENALTY * (not is_venue(value))
        yield ScoredName(value, score)


def _read_value(text: Excerpt) -> Excerpt | None:
    online = text.search(location_cues.ONLINE_VENUE)
    if online and not SENTENCE_WORDS.isdisjoint(text.text.split()):
        return text.slice_match(online)
    end = text.search(VALUE_END)
    value = text.slice(end=end.start() if end else None).trim()
    if value is None or (value.match(location_cues.NON_VENUE_VALUE) and not is_venue(value)):
        return None
    return value
