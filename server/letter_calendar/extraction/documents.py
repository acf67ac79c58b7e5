"""Extracts the events of images and PDFs."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from functools import lru_cache

from letter_calendar.extraction import hold_reasons, limits
from letter_calendar.extraction.document import PagedDocument
from letter_calendar.extraction.interpretation import read_events
from letter_calendar.extraction.merging import get_day, remove_duplicates, select_upcoming
from letter_calendar.extraction.pages.datelines import Dateline, find_dateline
from letter_calendar.extraction.pages.doubts.words import overlaps_any
from letter_calendar.extraction.pages.reader import read_pages
from letter_calendar.extraction.pages.refinement import refine_events
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.types import (
    Evidence,
    EvidenceField,
    ExtractedEvent,
    Extraction,
    ExtractionContext,
    HoldReason,
)

# The furthest that "a week on Friday" reaches.
MAX_RELATIVE_DAY_COUNT = 14
# Reasons that a better reading of the page could remove.
READING_CODES = {
    hold_reasons.MISSING_TIME.code,
    hold_reasons.UNCERTAIN_TITLE.code,
    hold_reasons.UNCERTAIN_LOCATION.code,
    hold_reasons.UNKNOWN_SENT_DATE.code,
    "weekday_conflict",
    "unclear_time",
    "unclear_title",
    "unclear_location",
}
UNCERTAIN_DATELINE_REASON = HoldReason(
    "uncertain_dateline", "The date may be the letter’s own. Please check it."
)


def extract_documents(
    files: Sequence[bytes], context: ExtractionContext, sent_date: date
) -> Extraction:
    """Read `files` as the pages of one item. `sent_date` applies if it has no date of its own."""

    # The last document is read for the result, and usually for `is_sufficient` before that.
    @lru_cache(maxsize=1)
    def read_document(document: PagedDocument) -> tuple[ExtractedEvent, ...]:
        return _read_document(document, context, sent_date)

    def is_sufficient(document: PagedDocument) -> bool:
        events = read_document(document)
        codes = {reason.code for event in events for reason in event.hold_reasons}
        return any(event.location for event in events) and codes.isdisjoint(READING_CODES)

    document = read_pages(files, is_sufficient)
    return Extraction(read_document(document), document.text, pages=document.pages)


def _read_document(
    document: PagedDocument, context: ExtractionContext, sent_date: date
) -> tuple[ExtractedEvent, ...]:
    limits.TEXT_LENGTH.enforce(len(document.text))
    passage = Passage(
        document.text,
        sent_date,
        is_reference_date_known=False,
        is_document=True,
        headline_spans=document.headline_spans,
        ignored_spans=document.ignored_spans,
        text_lines=document.text_lines,
    )
    dateline = find_dateline(document.text, sent_date, context.locale)
    if dateline is None:
        return refine_events(_read_upcoming_events(passage, context), document)
    events = [
        _cite_dateline(event, dateline)
        for event in _read_upcoming_events(_apply_dateline(passage, dateline), context)
    ]
    if not events and not dateline.is_certain:
        # The page has no other date, so this one may be the event's.
        events = [
            hold_reasons.hold_event(event, [UNCERTAIN_DATELINE_REASON])
            for event in _read_upcoming_events(passage, context)
            if not event.is_all_day
        ]
    return refine_events(events, document)


def _read_upcoming_events(passage: Passage, context: ExtractionContext) -> list[ExtractedEvent]:
    return remove_duplicates(select_upcoming(read_events(passage, context), context))


def _apply_dateline(passage: Passage, dateline: Dateline) -> Passage:
    return replace(
        passage,
        reference_date=dateline.reference_date,
        is_reference_date_known=dateline.is_certain,
        ignored_spans=(*passage.ignored_spans, dateline.head_span),
        text_lines=tuple(
            line for line in passage.text_lines if not overlaps_any(line.span, [dateline.head_span])
        ),
    )


def _cite_dateline(event: ExtractedEvent, dateline: Dateline) -> ExtractedEvent:
    """A near date can be relative to the letter's, so a misreading of that must hold it too."""
    if (get_day(event.start) - dateline.reference_date).days > MAX_RELATIVE_DAY_COUNT:
        return event
    return replace(event, evidence=(*event.evidence, Evidence(EvidenceField.TIME, dateline.span)))
