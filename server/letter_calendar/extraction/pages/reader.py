"""Reads images and PDFs as the pages of one item."""

import time
from collections.abc import Callable, Iterator, Sequence

from letter_calendar.extraction.document import PagedDocument
from letter_calendar.extraction.pages.decoding import decode_image
from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.layout.composition import PageContent, compose_document
from letter_calendar.extraction.pages.ocr.artwork import has_artwork
from letter_calendar.extraction.pages.ocr.page import Page
from letter_calendar.extraction.pages.ocr.passes import (
    ARTWORK_PASS_COUNT,
    FURTHER_PASSES,
    read_image_page,
    read_text_page,
)
from letter_calendar.extraction.pages.pdf import read_pdf
from letter_calendar.extraction.pages.validation import (
    PDF_MEDIA_TYPE,
    validate_file,
    validate_page_count,
)

# No further pass starts after this long. What is still doubtful then waits in Review.
FURTHER_PASS_DEADLINE_SECONDS = 45


def read_pages(
    files: Sequence[bytes], is_sufficient: Callable[[PagedDocument], bool]
) -> PagedDocument:
    """Read `files` with the cheapest pass, then with further ones until `is_sufficient`.

    Raises `UnreadableItemError` for a file that is refused, damaged or takes too long.
    """
    deadline = time.monotonic() + FURTHER_PASS_DEADLINE_SECONDS
    validate_page_count(len(files))
    pages: list[Page] = []
    for content in files:
        for page in _read_file(content):
            pages.append(page)
            validate_page_count(len(pages))
    # An event seems complete when a caption stands in for a headline that was not detected.
    is_illustrated = any(has_artwork(page.image, page.lines) for page in pages)
    document = None
    for index, run_pass in enumerate(FURTHER_PASSES):
        if time.monotonic() >= deadline:
            break
        if not is_illustrated or index >= ARTWORK_PASS_COUNT:
            document = document or _compose_pages(pages)
            if is_sufficient(document):
                return document
        previous_pages = pages
        pages = [run_pass(page) if time.monotonic() < deadline else page for page in pages]
        # A pass that reads nothing returns its page, whose layout still holds.
        if any(page is not previous for page, previous in zip(pages, previous_pages, strict=True)):
            document = None
    return document or _compose_pages(pages)


def _read_file(content: bytes) -> Iterator[Page]:
    if validate_file(content) != PDF_MEDIA_TYPE:
        yield read_image_page(decode_image(content))
        return
    for page in read_pdf(content):
        if page.lines:
            yield read_text_page(page.image, page.lines)
        else:
            yield read_image_page(page.image)


def _compose_pages(pages: Sequence[Page]) -> PagedDocument:
    return compose_document([_get_content(page) for page in pages])


def _get_content(page: Page) -> PageContent:
    height, width = page.image.shape[:2]
    return PageContent(
        page.lines, page.unread_boxes, Box(0, 0, width, height), page.preview, page.stamp
    )
