"""What the readers of emails, images and PDFs hand to the later stages."""

from dataclasses import dataclass

from letter_calendar.extraction.types import PageBox, PagePreview, TextSpan


@dataclass(frozen=True)
class LayoutWord:
    span: TextSpan
    box: PageBox
    confidence: float
    """From 0 to 1; 1 for a PDF's text layer."""
    is_repaired: bool = False
    """Whether a look-alike character in a date or time was replaced, such as O by 0."""
    is_disputed: bool = False
    """Whether another OCR pass read a different date, time or English word here."""


@dataclass(frozen=True)
class TextLine:
    """A line, a table cell, or the joined lines of a headline or a paragraph."""

    span: TextSpan
    box: PageBox
    font_size: float
    """The em size as a share of the page's height."""
    relative_size: float
    """The em size as a multiple of that of the page's body text."""
    is_bold: bool
    legibility: float
    """The share of the characters that are in clearly read words."""


@dataclass(frozen=True)
class PagedDocument:
    """The text of images or PDF pages in reading order.

    A line break ends a line, an empty line ends a block and a tab separates table cells. Wrapped
    lines of a paragraph, a headline or a cell, and the parts of a date badge, are joined by spaces.
    """

    text: str
    words: tuple[LayoutWord, ...]
    pages: tuple[PagePreview, ...]
    headline_spans: tuple[TextSpan, ...] = ()
    """Text set in larger or bolder type than the body, the most prominent first."""
    ignored_spans: tuple[TextSpan, ...] = ()
    """Text that describes no event: letterheads, status-bar clocks and chat timestamps."""
    unread_boxes: tuple[PageBox, ...] = ()
    """Large type that no OCR pass could read. It may be the title."""
    text_lines: tuple[TextLine, ...] = ()
    """In reading order, without the ignored text and a chat's app bar."""
