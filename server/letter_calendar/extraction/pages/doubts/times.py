"""Doubts a date or a time in which a digit may be misread."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.grammar.vocabulary import WEEKDAY_NAMES
from letter_calendar.extraction.pages.doubts.words import (
    find_lines,
    find_words,
    get_text,
    list_spans,
    overlaps_any,
)
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    DAY,
    MONTH_PATTERN,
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
# ":00pm" has lost its hour.
LOST_HOUR = re.compile(r"(?<=[:.])[0-5]\d ?[ap]", re.IGNORECASE)
DAY_PATTERN = re.compile(rf"\b{DAY}\b", re.IGNORECASE)
# A second day beside a date, with a misread "&" or dash between them: "May 16 € 17"
DAY_BEFORE = re.compile(rf"(?<![^\n\t])(?P<value>{DAY})[^\w\n\t]{{1,3}}\Z", re.IGNORECASE)
DAY_AFTER = re.compile(
    rf"(?: [^\w\s]| ?[^\w\s,] ?)? ?(?P<value>{DAY})(?=,? 20\d\d|[,.]?(?:[\n\t]|\Z| at ))",
    re.IGNORECASE,
)


def is_time_doubtful(
    event: ExtractedEvent, document: PagedDocument, used_spans: Sequence[TextSpan]
) -> bool:
    """`used_spans` holds the text that the page's events explain."""
    spans = list_spans(event, EvidenceField.TIME)
    if any(_is_damaged(span, used_spans, document.text) for span in spans):
        return True
    if not event.rrule and _has_lost_month(spans, document):
        return True
    words = find_words(document, spans)
    cross_checked_words = find_words(document, _find_cross_checked_dates(event, spans, document))
    return any(
        _is_value_doubtful(word, word in cross_checked_words)
        for word in words
        if get_temporal_value(get_text(document, word.span))
    )


def _is_damaged(span: TextSpan, used_spans: Sequence[TextSpan], text: str) -> bool:
    """Detect a time that lost a part, or a date or time beside the remnant of another."""
    if SPLIT_CLOCK.match(text, span.start) or LOST_HOUR.match(text, span.start):
        return True
    value = text[span.start : span.end]
    if TIME_PATTERN.search(value):
        before, after = RANGE_START, RANGE_END
    elif DATE_PATTERN.search(value):
        before, after = DAY_BEFORE, DAY_AFTER
    else:
        return False
    remnants = (search_before(before, text, span.start), after.match(text, span.end))
    return any(
        not overlaps_any(TextSpan(*remnant.span("value")), used_spans)
        for remnant in remnants
        if remnant
    )


def _has_lost_month(spans: Sequence[TextSpan], document: PagedDocument) -> bool:
    """Detect a day without a month in its line. In print, that mostly means an unread month."""
    values = (TIME_PATTERN.sub("", get_text(document, span)) for span in spans)
    lines = [get_text(document, line.span) for line in find_lines(document, spans)]
    return (
        any(map(DAY_PATTERN.search, values))
        and not any(MONTH_PATTERN.search(line) or DATE_PATTERN.search(line) for line in lines)
        and any(word.confidence < 1 for word in find_words(document, spans))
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
