"""The text of one message or document, as interpretation receives it."""

from dataclasses import dataclass
from datetime import date

from letter_calendar.extraction.document import TextLine
from letter_calendar.extraction.types import TextSpan


@dataclass(frozen=True)
class Passage:
    text: str
    reference_date: date
    """The day that "tomorrow" counts from."""
    subject_length: int = 0
    """The length of the subject, which is the first line of `text`; 0 when there is none."""
    sender: str | None = None
    is_reference_date_known: bool = True
    is_document: bool = False
    """True for the text of an image or a PDF."""
    headline_spans: tuple[TextSpan, ...] = ()
    ignored_spans: tuple[TextSpan, ...] = ()
    text_lines: tuple[TextLine, ...] = ()
    """The position and type size of each line of a document."""
