"""Places an event's evidence on the page, and holds events whose words were hard to read."""

import re
from collections.abc import Sequence
from dataclasses import replace
from statistics import fmean

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.pages.geometry import Box, enclose_boxes
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    WEEKDAY_NAMES,
    WEEKDAY_PATTERN,
    get_temporal_value,
)
from letter_calendar.extraction.types import (
    Evidence,
    EvidenceField,
    ExtractedEvent,
    HoldReason,
    PageBox,
    TextSpan,
)

# Below AUTO_FILE_THRESHOLD, so an event with a doubtful word always waits in Review.
HELD_CONFIDENCE = 0.7
# A wrong digit looks like a right one, whereas a wrong letter in a name is evident and harmless.
MIN_TIME_CONFIDENCE = 0.85
MIN_PLACE_NAME_CONFIDENCE = 0.8
MIN_TITLE_NAME_CONFIDENCE = 0.9
MIN_KNOWN_WORD_CONFIDENCE = 0.65
MIN_MEAN_TITLE_CONFIDENCE = 0.82
# Unread type of this share of the title's height may be another line of the same headline.
MIN_UNREAD_HEIGHT_SHARE = 0.8
# A misread day or month agrees with the printed weekday only one time in seven.
MIN_CROSS_CHECKED_CONFIDENCE = 0.6

# A page with more titles is a newsletter or a schedule, whose headline names no single event.
MAX_POSTER_TITLE_COUNT = 2
# As a share of the page's height, and as a multiple of the title's height.
MIN_POSTER_HEADLINE_HEIGHT = 0.04
MIN_HEADLINE_RATIO = 1.5

# Title case leaves only shorter words in lowercase.
MIN_CAPITALIZED_LENGTH = 4
MISREAD_CASE = re.compile(r"[A-Z]{2}[a-rt-z]|^[a-z][A-Z]{2}")  # "NIGHt" or "wARP", but not "DJs"

HOLD_REASONS = {
    EvidenceField.TITLE: HoldReason(
        "unclear_title", "The title was hard to read. Please check it."
    ),
    EvidenceField.TIME: HoldReason(
        "unclear_time", "The date or time was hard to read. Please check it."
    ),
    EvidenceField.LOCATION: HoldReason(
        "unclear_location", "The place was hard to read. Please check it."
    ),
}
SMALL_TITLE_REASON = HoldReason(
    "small_title", "The title isn’t the page’s main heading. Please check it."
)


def refine_events(
    events: Sequence[ExtractedEvent], document: PagedDocument
) -> tuple[ExtractedEvent, ...]:
    """Return `events` with one box per line of evidence, held where the OCR is doubtful.

    The events' evidence spans must be offsets into `document.text`.
    """
    is_poster = len({event.title for event in events}) <= MAX_POSTER_TITLE_COUNT
    return tuple(_refine_event(event, document, is_poster) for event in events)


def _refine_event(
    event: ExtractedEvent, document: PagedDocument, is_poster: bool
) -> ExtractedEvent:
    boxes = tuple(
        Evidence(evidence.field, box=box)
        for evidence in event.evidence
        if evidence.span
        for box in _enclose_lines(_find_words(document, [evidence.span]))
    )
    reasons = tuple(
        reason for field, reason in HOLD_REASONS.items() if _is_doubtful(event, field, document)
    )
    if is_poster and not reasons and _misses_main_headline(event, document):
        reasons = (SMALL_TITLE_REASON,)
    return replace(
        event,
        evidence=event.evidence + boxes,
        hold_reasons=event.hold_reasons + reasons,
        confidence=min(event.confidence, HELD_CONFIDENCE) if reasons else event.confidence,
    )


def _get_spans(event: ExtractedEvent, field: EvidenceField) -> list[TextSpan]:
    return [item.span for item in event.evidence if item.field is field and item.span]


def _misses_main_headline(event: ExtractedEvent, document: PagedDocument) -> bool:
    """Detect a title from the small print of a page that has a poster-sized headline."""
    title = _find_words(document, _get_spans(event, EvidenceField.TITLE))
    headline = _find_words(document, document.headline_spans[:1])
    if not title or not headline:
        return False
    title_height, headline_height = (max(word.box.height for word in x) for x in (title, headline))
    return (
        headline_height >= max(MIN_POSTER_HEADLINE_HEIGHT, MIN_HEADLINE_RATIO * title_height)
        and _get_text(document, document.headline_spans[0]).lower() not in event.title.lower()
    )


def _is_doubtful(event: ExtractedEvent, field: EvidenceField, document: PagedDocument) -> bool:
    spans = _get_spans(event, field)
    words = _find_words(document, spans)
    if field is EvidenceField.TITLE:
        return bool(words) and _is_title_doubtful(words, document)
    if field is EvidenceField.LOCATION:
        return any(_is_garbled(word, document, MIN_PLACE_NAME_CONFIDENCE) for word in words)
    cross_checked_words = _find_words(document, _find_cross_checked_dates(event, spans, document))
    return any(
        _is_value_doubtful(word, word in cross_checked_words)
        for word in words
        if get_temporal_value(_get_text(document, word.span))
    )


def _is_value_doubtful(word: LayoutWord, is_cross_checked: bool) -> bool:
    # The weekday settles no dispute, since 11 and 18 fall on the same one.
    if is_cross_checked:
        return word.is_disputed or word.confidence < MIN_CROSS_CHECKED_CONFIDENCE
    return word.is_disputed or word.is_repaired or word.confidence < MIN_TIME_CONFIDENCE


def _is_title_doubtful(title: Sequence[LayoutWord], document: PagedDocument) -> bool:
    return (
        fmean(word.confidence for word in title) < MIN_MEAN_TITLE_CONFIDENCE
        or any(_is_garbled(word, document, MIN_TITLE_NAME_CONFIDENCE) for word in title)
        or _has_misread_capital(title, document)
        or _is_outranked_by_unread_text(title, document)
    )


def _has_misread_capital(title: Sequence[LayoutWord], document: PagedDocument) -> bool:
    """Detect an ornate capital read as another letter: "Holiday Tree fighting"."""
    texts = [_get_text(document, word.span) for word in title if word.confidence < 1]
    long_texts = [text for text in texts if len(text) >= MIN_CAPITALIZED_LENGTH]
    lowercase_count = sum(text.islower() for text in long_texts)
    is_large = all(word.box.height >= MIN_POSTER_HEADLINE_HEIGHT for word in title)
    return is_large and lowercase_count == 1 and sum(map(str.istitle, long_texts)) > 1


def _is_garbled(word: LayoutWord, document: PagedDocument, min_name_confidence: float) -> bool:
    """`min_name_confidence` applies to a word that the dictionary cannot confirm."""
    text = _get_text(document, word.span)
    if not any(map(str.isalnum, text)):
        return False
    if is_english(text):
        return word.confidence < MIN_KNOWN_WORD_CONFIDENCE or word.is_disputed
    is_miscased = word.confidence < 1 and MISREAD_CASE.search(text) is not None
    return word.confidence < min_name_confidence or word.is_disputed or is_miscased


def _is_outranked_by_unread_text(title: Sequence[LayoutWord], document: PagedDocument) -> bool:
    """Detect large text above or next to the title that is unreadable and may be the real one."""
    headline = _find_words(document, document.headline_spans)
    garbled_boxes = [
        word.box for word in headline if _is_garbled(word, document, MIN_PLACE_NAME_CONFIDENCE)
    ]
    title_box = max((word.box for word in title), key=lambda box: box.height)
    return any(
        box.page_index == title_box.page_index
        and box.height >= MIN_UNREAD_HEIGHT_SHARE * title_box.height
        and box.top < title_box.top + title_box.height + box.height
        for box in (*document.unread_boxes, *garbled_boxes)
    )


def _find_cross_checked_dates(
    event: ExtractedEvent, spans: Sequence[TextSpan], document: PagedDocument
) -> list[TextSpan]:
    """Return the spans of the weekday and the date, if the start falls on that printed weekday."""
    weekdays, dates = (
        [match for span in spans for match in pattern.finditer(document.text, span.start, span.end)]
        for pattern in (WEEKDAY_PATTERN, DATE_PATTERN)
    )
    start_weekday = WEEKDAY_NAMES[event.start.weekday()]
    if not weekdays or not start_weekday.startswith(weekdays[0].group().lower()[:3]):
        return []
    return [TextSpan(*match.span()) for match in (weekdays[0], *dates[:1])]


def _find_words(document: PagedDocument, spans: Sequence[TextSpan]) -> list[LayoutWord]:
    return [
        word
        for word in document.words
        if any(word.span.start < span.end and span.start < word.span.end for span in spans)
    ]


def _get_text(document: PagedDocument, span: TextSpan) -> str:
    return document.text[span.start : span.end]


def _enclose_lines(words: Sequence[LayoutWord]) -> list[PageBox]:
    lines: list[tuple[int, Box]] = []
    for word in words:
        page_index, left, top = word.box.page_index, word.box.left, word.box.top
        box = Box(left, top, left + word.box.width, top + word.box.height)
        if lines and lines[-1][0] == page_index and lines[-1][1].is_level_with(box):
            box = enclose_boxes([lines.pop()[1], box])
        lines.append((page_index, box))
    return [PageBox(index, box.left, box.top, box.width, box.height) for index, box in lines]
