"""Finds the words of an event's evidence, and judges the reading of one word."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.document import LayoutWord, PagedDocument, TextLine
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, TextSpan
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

MIN_KNOWN_WORD_CONFIDENCE = 0.65
# Of a word that the dictionary cannot confirm.
MIN_NAME_CONFIDENCE = 0.8
MIN_UNUSUAL_SPELLING_CONFIDENCE = 0.96
# A shorter word is one letter from an English one by chance.
MIN_MISSPELLED_LENGTH = 4
# A name of this length is seldom near an English word by chance, whichever letter differs.
MIN_LONG_WORD_LENGTH = 7

# Letters that display type makes alike, in either case.
LOOK_ALIKES = (
    "cg",
    "ceo",
    "ct",
    "tf",
    "ef",
    "bh",
    "ilj",
    "lt",
    "doq",
    "uv",
    "nr",
    "pf",
    "eéè",
    "aáà",
)
# "NIGHt", "wARP" or "ofLight", but not "DJs"
MISREAD_CASE = re.compile(r"[A-Z]{2}[a-rt-z]|^[a-z][A-Z]{2}|^[a-z]{2,}[A-Z]")
MISREAD_CODE = re.compile(r"[A-Z]{2}I\d")  # "HBI04" for "HB104"
LETTER_RUN = re.compile(r"[^\W\d_]+")


def list_spans(event: ExtractedEvent, field: EvidenceField) -> list[TextSpan]:
    return [item.span for item in event.evidence if item.field is field and item.span]


def find_words(document: PagedDocument, spans: Sequence[TextSpan]) -> list[LayoutWord]:
    return [word for word in document.words if overlaps_any(word.span, spans)]


def find_lines(document: PagedDocument, spans: Sequence[TextSpan]) -> list[TextLine]:
    return [line for line in document.text_lines if overlaps_any(line.span, spans)]


def overlaps_any(span: TextSpan, others: Sequence[TextSpan]) -> bool:
    return any(span.start < other.end and other.start < span.end for other in others)


def get_text(document: PagedDocument, span: TextSpan) -> str:
    return document.text[span.start : span.end]


def is_garbled(word: LayoutWord, document: PagedDocument, min_name_confidence: float) -> bool:
    """`min_name_confidence` applies to a word that the dictionary cannot confirm."""
    text = get_text(document, word.span)
    if not any(map(str.isalnum, text)):
        return False
    if is_english(text):
        return word.confidence < MIN_KNOWN_WORD_CONFIDENCE or word.is_disputed
    is_malformed = word.confidence < 1 and any(x.search(text) for x in (MISREAD_CASE, MISREAD_CODE))
    return word.confidence < min_name_confidence or word.is_disputed or is_malformed


def is_misspelled(word: LayoutWord, document: PagedDocument) -> bool:
    """Detect "Ghess": one look-alike from an English word, and nowhere else on the page."""
    text, page_text = get_text(document, word.span).lower(), document.text.lower()
    return word.confidence < MIN_UNUSUAL_SPELLING_CONFIDENCE and any(
        len(run) >= MIN_MISSPELLED_LENGTH
        and not is_english(run)
        and not EVENT_NOUN.search(text)
        and page_text.count(run) == 1
        and any(map(is_english, _list_corrections(run)))
        for run in LETTER_RUN.findall(text)
    )


def _list_corrections(text: str) -> list[str]:
    """Return `text` with one look-alike replaced or, if it is long, one inner letter removed."""
    inner_indexes = range(1, len(text) - 1) if len(text) >= MIN_LONG_WORD_LENGTH else ()
    return [text[:index] + text[index + 1 :] for index in inner_indexes] + [
        text[:index] + other + text[index + 1 :]
        for index, letter in enumerate(text)
        for group in LOOK_ALIKES
        if letter in group
        for other in group
    ]
