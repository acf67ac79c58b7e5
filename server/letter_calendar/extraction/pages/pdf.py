"""Renders PDF pages and reads the words of their text layer, with positions."""

import math
import string
import threading
import unicodedata
from collections import defaultdict
from collections.abc import Iterator
from contextlib import closing
from dataclasses import dataclass

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from letter_calendar.extraction import limits
from letter_calendar.extraction.pages.geometry import MAX_SIDE_LENGTH, Box, Pixels, enclose_boxes
from letter_calendar.extraction.pages.lines import Line, Word, estimate_font_size
from letter_calendar.extraction.pages.strokes import measure_stroke_width
from letter_calendar.extraction.pages.text_layer import Character, split_words
from letter_calendar.extraction.pages.validation import DamagedFileError, validate_page_count

# About 200 dpi on A4. A fixed pixel count bounds the memory whatever size the page declares.
RENDERED_PIXELS = 3_900_000
# A font without a Unicode map gives control and private-use characters instead of text.
MIN_DECODED_SHARE = 0.9
# Print has fewer different symbols in a line, or more letters between them.
MIN_GARBLED_SYMBOL_COUNT = 6
MIN_GARBLED_SYMBOL_SHARE = 0.4
# Text at a steeper angle is left to OCR, which levels each line.
MAX_TILT_DEGREES = 3
MIN_OVERPRINT_OVERLAP = 0.6
# In pixels. Only words in adjacent rows of this height are compared, which keeps the time linear.
OVERPRINT_ROW_HEIGHT = 50
# PDFium reports the hyphen at the end of a line as this control character.
LINE_END_HYPHEN = "\x02"

# PDFium is not thread-safe, even across documents.
_pdfium_lock = threading.Lock()


@dataclass(frozen=True)
class PdfPage:
    image: Pixels
    lines: tuple[Line, ...]
    """Empty when the page has no usable text layer."""


def read_pdf(content: bytes) -> list[PdfPage]:
    try:
        with _pdfium_lock, closing(pdfium.PdfDocument(content)) as document:
            validate_page_count(len(document))
            document.init_forms()
            return [_read_page(document, index) for index in range(len(document))]
    except pdfium.PdfiumError as error:
        raise DamagedFileError(f"cannot render the PDF: {error}") from error


def _read_page(document: pdfium.PdfDocument, index: int) -> PdfPage:
    with closing(document[index]) as page:
        # Flattening moves filled-in form fields and typed annotations into the text layer.
        pdfium_c.FPDFPage_Flatten(page, pdfium_c.FLAT_NORMALDISPLAY)
    with closing(document[index]) as page:
        width, height = page.get_size()
        area_scale = math.sqrt(RENDERED_PIXELS / (width * height))
        scale = min(area_scale, MAX_SIDE_LENGTH / max(width, height))
        bitmap = page.render(scale=scale, rev_byteorder=True)
        image = np.array(bitmap.to_numpy()[:, :, :3])
        characters = list(_read_characters(page, bitmap.get_posconv(page)))
    if not _is_decoded(characters):
        return PdfPage(image, ())
    words = [_create_word(group, image) for group in split_words(characters)]
    # Text that leaves no ink is hidden, covered or outside the page.
    lines = _group_lines(_remove_overprinted([word for word in words if word.stroke_width > 0]))
    return PdfPage(image, tuple(line for line in lines if not _is_garbled(line)))


def _read_characters(page: pdfium.PdfPage, converter: pdfium.PdfPosConv) -> Iterator[Character]:
    def convert_box(left: float, bottom: float, right: float, top: float) -> Box:
        (x1, y1), (x2, y2) = converter.to_bitmap(left, top), converter.to_bitmap(right, bottom)
        return Box(min(x1, x2), min(y1, y2), max(x1, x2), max(y1, y2))

    rotation = page.get_rotation()
    with closing(page.get_textpage()) as text_page:
        limits.PAGE_CHARACTER_COUNT.enforce(text_page.count_chars())
        for index in range(text_page.count_chars()):
            text = chr(pdfium_c.FPDFText_GetUnicode(text_page, index))
            is_skipped = _is_invisible(text_page, index) or _is_tilted(text_page, index, rotation)
            yield Character(
                text=" " if is_skipped else text.replace(LINE_END_HYPHEN, "-"),
                ink_box=convert_box(*text_page.get_charbox(index)),
                advance_box=convert_box(*text_page.get_charbox(index, loose=True)),
            )


def _is_invisible(text_page: pdfium.PdfTextPage, index: int) -> bool:
    """Detect a scanner's own OCR layer, whose errors come without any confidence."""
    text_object = pdfium_c.FPDFText_GetTextObject(text_page, index)
    render_mode = pdfium_c.FPDFTextObj_GetTextRenderMode(text_object)
    return bool(render_mode == pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE)


def _is_tilted(text_page: pdfium.PdfTextPage, index: int, page_rotation: int) -> bool:
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page, index, matrix)
    tilt = math.degrees(math.atan2(matrix.b, matrix.a)) - page_rotation
    return abs(math.remainder(tilt, 360)) > MAX_TILT_DEGREES


def _is_decoded(characters: list[Character]) -> bool:
    texts = [character.text for character in characters if not character.text.isspace()]
    return sum(text.isprintable() for text in texts) >= MIN_DECODED_SHARE * len(texts)


def _is_garbled(line: Line) -> bool:
    """Detect a font whose glyphs are numbered from "!" in order of use, which is left to OCR."""
    symbols = [character for character in line.text if character in string.punctuation]
    is_varied = len(set(symbols)) >= MIN_GARBLED_SYMBOL_COUNT
    return is_varied and len(symbols) >= MIN_GARBLED_SYMBOL_SHARE * len(line.text)


def _create_word(characters: list[Character], image: Pixels) -> Word:
    text = unicodedata.normalize("NFKC", "".join(character.text for character in characters))
    box = enclose_boxes(character.ink_box for character in characters)
    font_size = estimate_font_size(text, box.height)
    return Word(text, box, font_size, stroke_width=measure_stroke_width(image, box))


def _remove_overprinted(words: list[Word]) -> list[Word]:
    """Keep one copy of a word that is drawn again as its shadow, its outline or to look bold."""
    kept_boxes: defaultdict[tuple[str, int], list[Box]] = defaultdict(list)
    kept = []
    for word in words:
        row = int(word.box.top // OVERPRINT_ROW_HEIGHT)
        boxes = (box for index in (row - 1, row, row + 1) for box in kept_boxes[word.text, index])
        if all(word.box.measure_overlap_ratio(box) < MIN_OVERPRINT_OVERLAP for box in boxes):
            kept_boxes[word.text, row].append(word.box)
            kept.append(word)
    return kept


def _group_lines(words: list[Word]) -> tuple[Line, ...]:
    """Join consecutive words of the content stream that run left to right at one level."""
    groups: list[list[Word]] = []
    for word in words:
        if groups and _is_continued_by(Line(tuple(groups[-1])).box, word.box):
            groups[-1].append(word)
        else:
            groups.append([word])
    return tuple(Line(tuple(group)) for group in groups)


def _is_continued_by(line_box: Box, word_box: Box) -> bool:
    return line_box.is_level_with(word_box) and word_box.center_x > line_box.right
