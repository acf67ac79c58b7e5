"""The entry point of extraction."""

from collections.abc import Sequence

from letter_calendar.extraction.interpretation.events import read_events
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.reading.email_text import lay_out_email
from letter_calendar.extraction.reading.mime import collect_parts, parse_message
from letter_calendar.extraction.types import Extraction, ExtractionContext


class RuleBasedExtractor:
    def extract_email(self, message: bytes, context: ExtractionContext) -> Extraction:
        email_text = lay_out_email(collect_parts(parse_message(message)), context)
        passage = email_text.original.passage
        return Extraction(tuple(read_events(passage, context)), email_text.text, passage.sender)

    def extract_files(self, files: Sequence[bytes], context: ExtractionContext) -> Extraction:
        from letter_calendar.extraction.pages.reader import read_pages

        document = read_pages(files, lambda _: True)
        passage = Passage(document.text, context.received_at.date(), is_document=True)
        return Extraction(tuple(read_events(passage, context)), document.text, pages=document.pages)
