"""The entry point of extraction."""

from collections.abc import Sequence
from dataclasses import replace

from letter_calendar.extraction import limits
from letter_calendar.extraction.merging import (
    merge_sources,
    remove_duplicates,
    select_upcoming,
    shift_evidence,
)
from letter_calendar.extraction.reading.automatic_replies import is_automatic_reply
from letter_calendar.extraction.reading.email_text import (
    SECTION_SEPARATOR,
    EmailText,
    lay_out_email,
)
from letter_calendar.extraction.reading.mime import (
    MessageParts,
    collect_parts,
    parse_message,
    read_header,
)
from letter_calendar.extraction.structured.completion import complete_events
from letter_calendar.extraction.structured.json_ld import read_json_ld_events
from letter_calendar.extraction.structured.stated_event import StatedEvent
from letter_calendar.extraction.threads import read_thread_events
from letter_calendar.extraction.types import (
    Extraction,
    ExtractionContext,
    UnreadableItemError,
)


class RuleBasedExtractor:
    """Implements `Extractor`. It keeps no state and opens no network connection.

    The calendar and page readers are imported on first use, so that an email without such parts
    does not wait for icalendar and OpenCV to load.
    """

    def extract_email(self, message: bytes, context: ExtractionContext) -> Extraction:
        root = collect_parts(parse_message(message))
        email_text = lay_out_email(root, context)
        extraction = Extraction(text=email_text.text, sender=email_text.original.passage.sender)
        if is_automatic_reply(root.message):
            return replace(extraction, is_automatic_reply=True)

        messages = root.flatten()
        errors = [error for parts in messages for error in parts.errors]
        documents = [document for parts in messages for document in parts.documents]
        if stated := _read_stated_events(messages, context, errors):
            completed = complete_events(
                stated, email_text.text, lambda: read_thread_events(email_text, context), context
            )
            extraction = replace(extraction, events=tuple(completed))
        else:
            extraction = replace(extraction, events=tuple(read_thread_events(email_text, context)))
            if context.reads_attachments:
                extraction = _add_documents(extraction, documents, email_text, context, errors)
        events = remove_duplicates(extraction.events)
        limits.EVENT_COUNT.enforce(len(events))
        if errors and not events:
            raise errors[0]
        has_unread_attachments = bool(documents) and not context.reads_attachments
        return replace(
            extraction, events=tuple(events), has_unread_attachments=has_unread_attachments
        )

    def read_email_text(self, message: bytes, context: ExtractionContext) -> Extraction:
        email_text = lay_out_email(collect_parts(parse_message(message)), context)
        return Extraction(text=email_text.text, sender=email_text.original.passage.sender)

    def extract_files(self, files: Sequence[bytes], context: ExtractionContext) -> Extraction:
        from letter_calendar.extraction.documents import extract_documents

        return extract_documents(
            files, context, context.received_at.astimezone(context.timezone).date()
        )


def _read_stated_events(
    messages: list[MessageParts], context: ExtractionContext, errors: list[UnreadableItemError]
) -> list[StatedEvent]:
    """Read calendar parts, or else JSON-LD. A part that cannot be read is added to `errors`."""
    events: list[StatedEvent] = []
    for parts in messages:
        for calendar in dict.fromkeys(parts.calendars):
            from letter_calendar.extraction.structured.calendar_parts import read_calendar_events

            try:
                events += read_calendar_events(
                    calendar, read_header(parts.message, "subject"), context.timezone
                )
            except UnreadableItemError as error:
                errors.append(error)
    if not events:
        events = [
            event
            for parts in messages
            for script in parts.json_ld_scripts
            for event in read_json_ld_events(
                script, read_header(parts.message, "subject"), context.timezone
            )
        ]
    return [item for item in events if select_upcoming([item.event], context)]


def _add_documents(
    extraction: Extraction,
    documents: list[bytes],
    email_text: EmailText,
    context: ExtractionContext,
    errors: list[UnreadableItemError],
) -> Extraction:
    """Add each attachment's events, text and pages, or else add its error to `errors`."""
    try:
        limits.DOCUMENT_COUNT.enforce(len(documents))
    except UnreadableItemError as error:
        errors.append(error)
        return extraction
    for content in documents:
        from letter_calendar.extraction.documents import extract_documents

        try:
            attached = extract_documents(
                [content], context, email_text.original.passage.reference_date
            )
        except UnreadableItemError as error:
            errors.append(error)
            continue
        if attached.events:
            offset = len(extraction.text) + len(SECTION_SEPARATOR)
            events = [
                shift_evidence(event, offset, len(extraction.pages)) for event in attached.events
            ]
            extraction = replace(
                extraction,
                events=tuple(merge_sources(extraction.events, events)),
                text=extraction.text + SECTION_SEPARATOR + attached.text,
                pages=extraction.pages + attached.pages,
            )
    return extraction
