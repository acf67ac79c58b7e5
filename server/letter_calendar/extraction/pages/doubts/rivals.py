"""Doubts a start time beside which the page has, or may have, another time."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.document import PagedDocument
from letter_calendar.extraction.pages.doubts.words import find_words, list_spans, overlaps_any
from letter_calendar.extraction.pages.vocabulary import TIME_PATTERN
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import EvidenceField, ExtractedEvent, TextSpan

# How many lines on either side of the start time can belong to the same timetable.
ADJACENT_LINE_COUNT = 2
# A longer line is a paragraph, whose other times have their own subjects.
MAX_TIMETABLE_LINE_LENGTH = 60

ARRIVAL = r"(?:doors?|gates?|bar|registration|check[ -]?in|arriv\w+|sign[ -]?in|refreshments)"
ARRIVAL_LEAD = re.compile(
    rf"\b{ARRIVAL}(?: open\w*)?(?: at| from| by)?\W{{0,3}}\Z",
    re.IGNORECASE,
)
DOORS_LEAD = re.compile(
    r"\b(?:doors?|gates?)(?: open\w*)?(?: at| from)?[^\w\n]{0,3}\Z", re.IGNORECASE
)
ARRIVAL_ENDING = re.compile(rf"[^\w\n]{{1,3}}{ARRIVAL}\b", re.IGNORECASE)  # "6pm | Doors"
# A line that adds an attraction to the event: "plus a puppet show at 2pm"
SIDE_EVENT_LEAD = re.compile(
    r"^(?:plus|also|including|followed by)\b[^\n]*(?:\n[^\n]*)?(?: at|@) ?\Z",
    re.IGNORECASE | re.MULTILINE,
)


def has_rival_time(
    event: ExtractedEvent, document: PagedDocument, used_spans: Sequence[TextSpan]
) -> bool:
    """Detect a time outside `used_spans` after the start in its line, or in a short line nearby."""
    text = document.text
    start = _find_start_time(list_spans(event, EvidenceField.TIME), text)
    if start is None or (event.end and not event.rrule):
        return False
    lines = _extend_to_lines(start, text, ADJACENT_LINE_COUNT)
    line_end = _extend_to_lines(start, text, 0).end
    return any(
        start.end <= match.start() < line_end or _is_in_short_line(match)
        for match in _find_unused(TIME_PATTERN, lines, used_spans, text)
        if not search_before(ARRIVAL_LEAD, text, match.start())
        and not ARRIVAL_ENDING.match(text, match.end())
    )


def may_lack_main_time(event: ExtractedEvent, document: PagedDocument) -> bool:
    """Detect the doors' time taken for the start. OCR may have missed the time of the show."""
    start = _find_start_time(list_spans(event, EvidenceField.TIME), document.text)
    return (
        start is not None
        and event.end is None
        and search_before(DOORS_LEAD, document.text, start.start) is not None
        and any(word.confidence < 1 for word in find_words(document, [start]))
    )


def has_side_event_time(event: ExtractedEvent, document: PagedDocument) -> bool:
    """Detect a start time that belongs to an attraction added below the event's date."""
    spans = list_spans(event, EvidenceField.TIME)
    start = _find_start_time(spans, document.text)
    if start is None:
        return False
    lead = search_before(SIDE_EVENT_LEAD, document.text, start.start)
    return lead is not None and any(span.end <= lead.start() for span in spans)


def _is_in_short_line(match: re.Match[str]) -> bool:
    line = _extend_to_lines(TextSpan(*match.span()), match.string, 0)
    return line.end - line.start <= MAX_TIMETABLE_LINE_LENGTH


def _find_start_time(spans: Sequence[TextSpan], text: str) -> TextSpan | None:
    return next((span for span in spans if TIME_PATTERN.search(text[span.start : span.end])), None)


def _extend_to_lines(span: TextSpan, text: str, extra_line_count: int) -> TextSpan:
    """Return the lines of `span`, with `extra_line_count` more on either side."""
    before = text[: span.start].split("\n")[-extra_line_count - 1 :]
    after = text[span.end :].split("\n")[: extra_line_count + 1]
    return TextSpan(span.start - len("\n".join(before)), span.end + len("\n".join(after)))


def _find_unused(
    pattern: re.Pattern[str], bounds: TextSpan, used: Sequence[TextSpan], text: str
) -> list[re.Match[str]]:
    return [
        match
        for match in pattern.finditer(text, bounds.start, bounds.end)
        if not overlaps_any(TextSpan(*match.span()), used)
    ]
