"""Doubts a location that is garbled, that rests on a code, or that the title contradicts."""

import re

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.pages.doubts.words import (
    MIN_NAME_CONFIDENCE,
    find_words,
    get_text,
    is_garbled,
    list_spans,
)
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent
from letter_calendar.extraction.vocabulary.poster_cues import NAMED_VENUE, NON_VENUE_ORGANIZER
from letter_calendar.extraction.vocabulary.venue_nouns import STREET_NAME, VENUE_NOUN

# Of a room code and of a name, when no English word of the location supports them.
MIN_UNSUPPORTED_CODE_CONFIDENCE = 0.92
MIN_UNSUPPORTED_NAME_CONFIDENCE = 0.87

# In lines.
MAX_DATE_DISTANCE = 1

LOCATION_LEAD = re.compile(
    r"(?:\b(?:at|in|to|via|where|venue|location|place)\W{1,4}(?:(?:the|our) )?|@ ?)\Z",
    re.IGNORECASE,
)
LINE_BREAK = re.compile(r"\n+")
DIGIT = re.compile(r"\d")
LETTER = re.compile(r"[^\W\d_]")


def is_location_doubtful(event: ExtractedEvent, document: PagedDocument) -> bool:
    words = find_words(document, list_spans(event, EvidenceField.LOCATION))
    return bool(words) and (
        not any(_is_reliable(word, document) for word in words)
        or any(is_garbled(word, document, MIN_NAME_CONFIDENCE) for word in words)
    )


def is_location_contested(event: ExtractedEvent) -> bool:
    """Detect a location that is the title again or an organizer, or that is not the title's."""
    if event.location is None:
        return False
    title, location = fold_text(event.title), fold_text(event.location)
    venue = NAMED_VENUE.match(title)
    is_elsewhere = venue is not None and set(list_content_words(location)).isdisjoint(
        list_content_words(venue.group())
    )
    return location == title or is_elsewhere or NON_VENUE_ORGANIZER.fullmatch(location) is not None


def is_location_unsupported(event: ExtractedEvent, document: PagedDocument) -> bool:
    """Detect a bare name away from the date, which wins only if the real place is unread."""
    spans = list_spans(event, EvidenceField.LOCATION)
    if event.location is None or not spans:
        return False
    location = fold_text(event.location)
    if VENUE_NOUN.search(location) or STREET_NAME.search(location) or DIGIT.search(location):
        return False
    if search_before(LOCATION_LEAD, document.text, spans[0].start):
        return False
    between = (
        document.text[min(span.end, spans[0].end) : max(span.start, spans[0].start)]
        for span in list_spans(event, EvidenceField.TIME)
    )
    return all(len(LINE_BREAK.findall(text)) > MAX_DATE_DISTANCE for text in between)


def _is_reliable(word: LayoutWord, document: PagedDocument) -> bool:
    text = get_text(document, word.span)
    # A room code without any letter may have had one read as a digit: "18-219" for "1S-219".
    if word.confidence < 1 and not LETTER.search(text):
        return False
    if any(map(str.isdigit, text)):
        return word.confidence >= MIN_UNSUPPORTED_CODE_CONFIDENCE
    return word.confidence >= MIN_UNSUPPORTED_NAME_CONFIDENCE or is_english(text)
