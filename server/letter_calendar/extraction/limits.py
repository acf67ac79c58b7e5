"""Bounds on one item. Each is far above real mail, and exceeding one refuses the whole item."""

from dataclasses import dataclass

from letter_calendar.extraction.types import UnreadableItemError


@dataclass(frozen=True)
class Limit:
    name: str
    maximum: int
    user_message: str

    def enforce(self, value: int) -> None:
        if value > self.maximum:
            detail = f"{self.name}={value} exceeds maximum={self.maximum}"
            raise UnreadableItemError(detail, self.user_message)


# Each forward as an attachment adds two or three levels.
MIME_DEPTH = Limit("mime_depth", 40, "This email has too many messages inside one another")
MIME_PART_COUNT = Limit("mime_part_count", 500, "This email has too many attachments")
# The longest threads quote about a hundred replies.
MESSAGE_COUNT = Limit("message_count", 2_000, "This email has too many messages in it")
# Markup and inline images make an HTML body many times the size of its text.
TEXT_PART_SIZE = Limit("text_part_size", 10_000_000, "This email is too long to read")
# The HTML parser's time grows with the square of the number of unclosed elements.
HTML_DEPTH = Limit("html_depth", 2_000, "This email’s layout is too complex to read")
TEXT_LENGTH = Limit("text_length", 2_000_000, "This is too long to read")
# A year of timetables has a few thousand.
MENTION_COUNT = Limit("mention_count", 30_000, "This has too many dates and times to read")
# Each PDF or image can take seconds of OCR.
DOCUMENT_COUNT = Limit("document_count", 20, "This email has too many PDFs and images to read")
# A page of terms in the smallest print has about 20,000.
PAGE_CHARACTER_COUNT = Limit("page_character_count", 50_000, "A page has too much text to read")
# Layout takes time in the square of a page's lines and cells. A year planner has about 750.
PAGE_SEGMENT_COUNT = Limit("page_segment_count", 1_500, "A page has too much text to read")
# A school's calendar for a whole year has about 150 entries.
EVENT_COUNT = Limit("event_count", 400, "This has too many events to add at once")
