"""Builds positioned lines and documents without running OCR."""

from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.layout.composition import PageContent, compose_document
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.types import PagePreview

A4_BOUNDS = Box(0, 0, 1000, 1414)
PHONE_BOUNDS = Box(0, 0, 600, 1300)


def create_line(text, x=100, y=400, size=20, confidence=0.96, is_bold=False):
    """Return a line whose characters are each half an em wide."""
    words = []
    for word_text in text.split():
        box = Box(x, y, x + len(word_text) * size / 2, y + 0.9 * size)
        words.append(Word(word_text, box, size, confidence, size * (0.16 if is_bold else 0.1)))
        x = box.right + size / 3
    return Line(tuple(words))


def create_column(texts, x=100, y=400, size=20, leading=1.25):
    return [create_line(text, x, y + row * leading * size, size) for row, text in enumerate(texts)]


def compose_page(lines, bounds=A4_BOUNDS, unread_boxes=()):
    return compose_document([PageContent(lines, unread_boxes, bounds, PagePreview(b"", 1, 1))])


def get_texts(document, spans):
    return [document.text[span.start : span.end] for span in spans]
