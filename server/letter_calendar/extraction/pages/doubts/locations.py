"""Doubts a location that is garbled, or that rests on a code which may be misread."""

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.pages.doubts.words import (
    MIN_NAME_CONFIDENCE,
    find_words,
    get_text,
    is_garbled,
    list_spans,
)
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent

# Of a room code and of a name, when no English word of the location supports them.
MIN_UNSUPPORTED_CODE_CONFIDENCE = 0.92
MIN_UNSUPPORTED_NAME_CONFIDENCE = 0.87


def is_location_doubtful(event: ExtractedEvent, document: PagedDocument) -> bool:
    words = find_words(document, list_spans(event, EvidenceField.LOCATION))
    return bool(words) and (
        not any(_is_reliable(word, document) for word in words)
        or any(is_garbled(word, document, MIN_NAME_CONFIDENCE) for word in words)
    )


def _is_reliable(word: LayoutWord, document: PagedDocument) -> bool:
    text = get_text(document, word.span)
    if any(map(str.isdigit, text)):
        return word.confidence >= MIN_UNSUPPORTED_CODE_CONFIDENCE
    return word.confidence >= MIN_UNSUPPORTED_NAME_CONFIDENCE or is_english(text)
