"""Finds the places that a label or a table's column gives: "Where: Town Hall"."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.cells import Cell
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.address_lines import MAX_LINES_BELOW, extend_over_lines
from letter_calendar.extraction.locations.addresses import UNNUMBERED_ROOM
from letter_calendar.extraction.locations.candidates import Candidate, select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.formatting import format_venue
from letter_calendar.extraction.locations.label_values import read_value
from letter_calendar.extraction.locations.shapes import describe_shape
from letter_calendar.extraction.vocabulary import location_labels
from letter_calendar.extraction.vocabulary.labels import ROUTE_KINDS, LabelKind
from letter_calendar.extraction.vocabulary.venue_nouns import VENUE_NOUN

# The fields of one form are within this many lines of each other.
FORM_RADIUS = 4
# A label says that its value is a place, so the lack of a venue noun or a capital is no evidence.
IGNORED_FEATURES = {
    Feature.ABSTRACT,
    Feature.BARE,
    Feature.CAPITALS,
    Feature.CASELESS_BARE,
    Feature.EVENT_WORD,
    Feature.INSTITUTION,
    Feature.NAMED_VENUE,
    Feature.ORGANIZATION,
    Feature.PROPER,
}

# Unless it names a building, the value of one of these is a part of a site: "Clinic: Audiology".
DEPARTMENT_LABELS = {"clinic", "department", "room", "ward", "classroom", "court", "pitch"}

# The "114" of "Room: 114"
DESIGNATOR = re.compile(r"[a-z]?\d[\w.-]{0,5}(?:\Z|,)|[a-z]\Z")


def find_labelled(sentence: Sentence, is_own: bool, analysis: Analysis) -> Iterator[Candidate]:
    for cell in sentence.cells:
        # Away from the date's own row, "From" and "To" are a memo's author and readers.
        is_route = cell.kind in ROUTE_KINDS and (is_own or cell.label not in {"from", "to"})
        value = read_value(cell.value) if cell.kind is LabelKind.LOCATION or is_route else None
        if value is None or _is_slogan(cell, sentence, analysis):
            continue
        venue = extend_over_lines(_extend_after_commas(value, analysis), analysis)
        label_features = select_features(
            {
                Feature.LABELLED: True,
                Feature.REJECTED: location_labels.OTHER_VENUE_LABEL.match(cell.label),
                Feature.TRIP: cell.label == "destination",
                Feature.OWN_ADDRESS: location_labels.READER_LABEL.search(cell.label),
                Feature.ADDRESS_LABEL: "addr" in cell.label,
                Feature.WHOLE_LABEL: location_labels.WHOLE_VENUE_LABEL.search(cell.label),
            }
        )
        shape = describe_shape(next(split_parts(value), value), venue) - IGNORED_FEATURES
        text = format_venue(venue)
        if (
            DESIGNATOR.match(value.text)
            and cell.label != "venue"
            and VENUE_NOUN.fullmatch(cell.label)
        ):
            text, shape = f"{cell.label.capitalize()} {text}", shape | {Feature.ROOM}
        if cell.label in DEPARTMENT_LABELS and Feature.ADDRESS not in shape and "," not in text:
            shape |= select_features({Feature.ROOM: Feature.VENUE_HEAD not in shape})
            shape -= {Feature.CONTINUED}
        if text:
            yield Candidate(text, venue, label_features | shape)


def _is_slogan(cell: Cell, sentence: Sentence, analysis: Analysis) -> bool:
    """With no colon and no "When" beside it, "Where Ideas Grow" is no label and value."""
    if cell.value.get_text_before(len("where ")) != "where " or is_venue(cell.value):
        return False
    around = [
        *analysis.list_above(sentence, FORM_RADIUS),
        *analysis.list_below(sentence, FORM_RADIUS),
    ]
    return not any(item.text.startswith("when") for item in around)


def _extend_after_commas(value: Excerpt, analysis: Analysis) -> Excerpt:
    """A value goes on in the next line after a comma, or if that line gives its room number."""
    for line in analysis.list_below(analysis.get_sentence(value), MAX_LINES_BELOW):
        gap = value.slice(value.end, line.start).text.replace(" ", "")
        is_numbered = value.search(UNNUMBERED_ROOM) and DESIGNATOR.match(line.text)
        is_open = gap == ",\n" or (gap == "\n" and is_numbered)
        rest = None if line.is_labelled or line.is_prose else read_value(line)
        if not is_open or rest is None:
            break
        value = value.slice(end=rest.end)
    return value
