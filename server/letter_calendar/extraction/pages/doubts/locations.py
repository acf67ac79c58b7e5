"""Doubts a location that is garbled, or that rests on a code which may be misread."""

from letter_calendar.extraction.document import PagedDocument
from letter_calendar.extraction.pages.doubts.words import (
    MIN_NAME_CONFIDENCE,
    find_words,
    get_text,
    is_garbled,
    list_spans,
)
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent

# Of a name or a room code that no English word of the location supports.
MIN_UNSUPPORTED_CONFIDENCE = 0.92


def is_location_doubtful(event: ExtractedEvent, document: PagedDocument) -> bool:
    words = find_words(document, list_spans(event, EvidenceField.LOCATION))
    is_supported = any(
        word.confidence >= MIN_UNSUPPORTED_CONFIDENCE or is_english(get_text(document, word.span))
        for word in words
    )
    return bool(words) and (
        not is_supported or any(is_garbled(word, document, MIN_NAME_CONFIDENCE) for word in words)
    )
