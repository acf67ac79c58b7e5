"""Extracts the events of images and PDFs."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from functools import lru_cache

from letter_calendar.extraction import hold_reasons, limits
from letter_calendar.extraction.document import PagedDocument
from letter_calendar.extraction.grammar.date_ranges import DateMention, find_dates
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.interpretation import read_events
from letter_calendar.extraction.merging import get_day, remove_duplicates, select_upcoming
from letter_calendar.extraction.pages.reader import read_pages
from letter_calendar.extraction.pages.refinement import refine_events
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.types import (
    Evidence,
    EvidenceField,
    ExtractedEvent,
    Extraction,
    ExtractionContext,
)

# A letter's own date is above its first paragraph, within this many characters.
LETTER_HEAD_LENGTH = 700
# A letter older than this is not being scanned for its events; the date is something else.
MAX_LETTER_AGE_DAY_COUNT = 180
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
# What precedes a letter's date on its line: nothing, "Date:" or another cell.
LETTER_DATE_LEAD = re.compile(
    r"(?:^|[\n\t|])(?:(?:date|dated|issued|letter date|date issued):?[ \t]*| *)\Z"
)
SALUTATION = re.compile(r"^(?:dear|to all|hello|hi)\b", re.MULTILINE)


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
    if letter_date := _find_letter_date(document.text, sent_date, context.locale):
        passage = replace(
            passage,
            reference_date=letter_date.first_date,
            is_reference_date_known=True,
            ignored_spans=(*document.ignored_spans, letter_date.span),
        )
    events = remove_duplicates(select_upcoming(read_events(passage, context), context))
    if letter_date:
        events = [_cite_letter_date(event, letter_date) for event in events]
    return refine_events(events, document)


def _cite_letter_date(event: ExtractedEvent, letter_date: DateMention) -> ExtractedEvent:
    """A near date can be relative to the letter's, so a misreading of that must hold it too."""
    if (get_day(event.start) - letter_date.first_date).days > MAX_RELATIVE_DAY_COUNT:
        return event
    return replace(
        event, evidence=(*event.evidence, Evidence(EvidenceField.TIME, letter_date.span))
    )


def _find_letter_date(text: str, sent_date: date, locale: str) -> DateMention | None:
    head = fold_text(text[:LETTER_HEAD_LENGTH])
    return next(
        (
            item
            for item in find_dates(head, sent_date, locale)
            if _is_letter_date(item, head, sent_date)
        ),
        None,
    )


def _is_letter_date(mention: DateMention, head: str, sent_date: date) -> bool:
    before, after = head[: mention.span.start], head[mention.span.end :]
    is_alone = LETTER_DATE_LEAD.search(before) and after[:1] in {"", "\n", "\t"}
    age = (sent_date - mention.first_date).days
    is_recent = 0 <= age <= MAX_LETTER_AGE_DAY_COUNT
    if not is_alone or not is_recent or not mention.expression.year or mention.last_date:
        return False
    # A flyer on the day of its event and a calendar's first row look the same, but greet nobody.
    is_old_row = "\t" in before.rsplit("\n", 1)[-1] and age > MAX_RELATIVE_DAY_COUNT
    return bool(SALUTATION.search(head)) or not (age == 0 or is_old_row)
