"""Places an event's evidence on the page, and holds events whose words were hard to read."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.pages.doubts.gaps import has_missing_title_line
from letter_calendar.extraction.pages.doubts.locations import (
    is_location_contested,
    is_location_doubtful,
    is_location_unsupported,
)
from letter_calendar.extraction.pages.doubts.rivals import (
    has_rival_time,
    has_side_event_time,
    may_lack_main_time,
)
from letter_calendar.extraction.pages.doubts.times import is_time_doubtful
from letter_calendar.extraction.pages.doubts.titles import (
    is_outranked_by_unread_text,
    is_title_doubtful,
    misses_main_headline,
)
from letter_calendar.extraction.pages.doubts.words import find_words
from letter_calendar.extraction.pages.geometry import Box, enclose_boxes
from letter_calendar.extraction.types import (
    Evidence,
    ExtractedEvent,
    HoldReason,
    PageBox,
    TextSpan,
)

# Below AUTO_FILE_THRESHOLD, so an event with a doubtful word always waits in Review.
HELD_CONFIDENCE = 0.7
# A page with more titles is a newsletter or a schedule, whose headline names no single event.
MAX_POSTER_TITLE_COUNT = 2

UNCLEAR_TITLE_REASON = HoldReason("unclear_title", "The title was hard to read. Please check it.")
UNCLEAR_TIME_REASON = HoldReason(
    "unclear_time", "The date or time was hard to read. Please check it."
)
UNCLEAR_LOCATION_REASON = HoldReason(
    "unclear_location", "The place was hard to read. Please check it."
)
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
    used_spans = [
        *document.ignored_spans,
        *(item.span for event in events for item in event.evidence if item.span),
    ]
    return tuple(_refine_event(event, document, is_poster, used_spans) for event in events)


def _refine_event(
    event: ExtractedEvent, document: PagedDocument, is_poster: bool, used_spans: Sequence[TextSpan]
) -> ExtractedEvent:
    boxes = tuple(
        Evidence(evidence.field, box=box)
        for evidence in event.evidence
        if evidence.span
        for box in _enclose_lines(find_words(document, [evidence.span]))
    )
    is_partial = is_poster and (
        is_outranked_by_unread_text(event, document) or has_missing_title_line(event, document)
    )
    checks = (
        (is_partial or is_title_doubtful(event, document), UNCLEAR_TITLE_REASON),
        (
            is_time_doubtful(event, document, used_spans) or may_lack_main_time(event, document),
            UNCLEAR_TIME_REASON,
        ),
        (is_location_doubtful(event, document), UNCLEAR_LOCATION_REASON),
    )
    reasons = tuple(reason for is_doubtful, reason in checks if is_doubtful)
    if is_poster and not reasons and misses_main_headline(event, document):
        reasons = (SMALL_TITLE_REASON,)
    event = replace(
        event,
        evidence=event.evidence + boxes,
        hold_reasons=event.hold_reasons + reasons,
        confidence=min(event.confidence, HELD_CONFIDENCE) if reasons else event.confidence,
    )
    return hold_reasons.hold_event(event, _list_conflicts(event, document, used_spans))


def _list_conflicts(
    event: ExtractedEvent, document: PagedDocument, used_spans: Sequence[TextSpan]
) -> Iterator[HoldReason]:
    if has_rival_time(event, document, used_spans) or has_side_event_time(event, document):
        yield hold_reasons.SEVERAL_TIMES
    if is_location_contested(event) or is_location_unsupported(event, document):
        yield hold_reasons.UNCERTAIN_LOCATION


def _enclose_lines(words: Sequence[LayoutWord]) -> list[PageBox]:
    lines: list[tuple[int, Box]] = []
    for word in words:
        page_index, left, top = word.box.page_index, word.box.left, word.box.top
        box = Box(left, top, left + word.box.width, top + word.box.height)
        if lines and lines[-1][0] == page_index and lines[-1][1].is_level_with(box):
            box = enclose_boxes([lines.pop()[1], box])
        lines.append((page_index, box))
    return [PageBox(index, box.left, box.top, box.width, box.height) for index, box in lines]
