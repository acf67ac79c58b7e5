"""Doubts a date or a time in which a digit may be misread."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.grammar.vocabulary import WEEKDAY_NAMES
from letter_calendar.extraction.pages.doubts.words import (
    find_words,
    get_text,
    list_spans,
)
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    TIME_PATTERN,
    WEEKDAY_PATTERN,
    get_temporal_value,
)
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, TextSpan

# A wrong digit looks like a right one, whereas a wrong letter in a name is evident and harmless.
MIN_TIME_CONFIDENCE = 0.85
# A misread day or month agrees with the printed weekday only one time in seven.
MIN_CROSS_CHECKED_CONFIDENCE = 0.6

# "7 30pm": a reading that lost the separator has often changed the digit beside it.
SPLIT_CLOCK = re.compile(r"\d\d? [0-5]\d ?[ap]", re.IGNORECASE)
# What remains of a misread time: "TIAM", "g:00" or "1:00" before a doubled dash.
TIME_REMNANT = r"(?P<value>\w{0,2}[:.]\d\d(?: ?[ap]m)?|(?:\d\d?|[gilost]{1,2}) ?[ap]m)"
RANGE_LINK = r"(?: ?[-–—=~]{1,2} ?| (?:to|until|['’]?till?|through|thru) )"
RANGE_START = re.compile(rf"(?<![\w.$£]){TIME_REMNANT}{RANGE_LINK}\Z", re.IGNORECASE)
RANGE_END = re.compile(rf"{RANGE_LINK}{TIME_REMNANT}\b", re.IGNORECASE)


def is_time_doubtful(event: ExtractedEvent, document: PagedDocument) -> bool:
    spans = list_spans(event, EvidenceField.TIME)
    if any(_is_damaged(span, spans, document.text) for span in spans):
        return True
    words = find_words(document, spans)
    cross_checked_words = find_words(document, _find_cross_checked_dates(event, spans, document))
    return any(
        _is_value_doubtful(word, word in cross_checked_words)
        for word in words
        if get_temporal_value(get_text(document, word.span))
    )


def _is_damaged(span: TextSpan, spans: Sequence[TextSpan], text: str) -> bool:
    """Detect a time that lost its separator, or one end of a range whose other end is misread."""
    if SPLIT_CLOCK.match(text, span.start):
        return True
    if not TIME_PATTERN.search(text[span.start : span.end]):
        return False
    remnants = (
        search_before(RANGE_START, text, span.start),
        RANGE_END.match(text, span.end),
    )
    return any(
        not any(other.start <= remnant.start("value") < other.end for other in spans)
        for remnant in remnants
        if remnant
    )


def _is_value_doubtful(word: LayoutWord, is_cross_checked: bool) -> bool:
    # The weekday settles no dispute, since 11 and 18 fall on the same one.
    if is_cross_checked:
        return word.is_disputed or word.confidence < MIN_CROSS_CHECKED_CONFIDENCE
    return word.is_disputed or word.is_repaired or word.confidence < MIN_TIME_CONFIDENCE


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
