"""Reads images and PDFs as the pages of one item."""

from collections.abc import Callable, Sequence

import cv2

from letter_calendar.extraction.document import LayoutWord, PagedDocument
from letter_calendar.extraction.pages.decoding import create_preview, decode_image
from letter_calendar.extraction.pages.pdf import PdfPage, read_pdf
from letter_calendar.extraction.pages.tesseract import Segmentation, recognize_images
from letter_calendar.extraction.pages.validation import PDF_MEDIA_TYPE, validate_file
from letter_calendar.extraction.types import PageBox, TextSpan


def read_pages(
    files: Sequence[bytes], is_sufficient: Callable[[PagedDocument], bool]
) -> PagedDocument:
    pages: list[PdfPage] = []
    for content in files:
        is_pdf = validate_file(content) == PDF_MEDIA_TYPE
        pages += read_pdf(content) if is_pdf else [PdfPage(decode_image(content), ())]
    text = ""
    words = []
    for index, page in enumerate(pages):
        grey = cv2.cvtColor(page.image, cv2.COLOR_RGB2GRAY)
        height, width = grey.shape
        flat = cv2.divide(grey, cv2.medianBlur(grey, 101), scale=255)
        for line in page.lines or recognize_images([flat], Segmentation.SPARSE_TEXT)[0]:
            for word in line.words:
                box = word.box
                page_box = PageBox(
                    index, box.left / width, box.top / height, box.width / width, box.height / height
                )
                span = TextSpan(len(text), len(text) + len(word.text))
                words.append(LayoutWord(span, page_box, word.confidence))
                text += word.text + " "
            text = text[:-1] + "\n"
    return PagedDocument(text, tuple(words), tuple(create_preview(page.image) for page in pages))
