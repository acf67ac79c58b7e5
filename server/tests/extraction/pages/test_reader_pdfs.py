from io import BytesIO
from unittest.mock import Mock

import pytest
from pypdf import PdfWriter

from letter_calendar.extraction.pages import reader
from letter_calendar.extraction.pages.pdf import read_pdf
from letter_calendar.extraction.pages.reader import read_pages
from letter_calendar.extraction.pages.validation import OversizedFileError
from tests.extraction.pages.factories import get_texts
from tests.extraction.pages.samples import draw_page, encode_image, show_text, write_pdf

SENTENCE = "The concert is on Friday 5 March at 7pm."
TEXT_PAGE = show_text(72, 300, 12, SENTENCE)
SCAN = encode_image(draw_page([(90, 300, 30, SENTENCE)]), "PDF", resolution=109)


def read_first_pass(*files):
    return read_pages(files, lambda _: True)


def save_pdf(writer):
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def overlay_scan(content):
    writer = PdfWriter(clone_from=BytesIO(SCAN))
    writer.pages[0].merge_page(PdfWriter(clone_from=BytesIO(write_pdf(content))).pages[0])
    return save_pdf(writer)


def test_text_layer_is_read_with_full_confidence():
    document = read_first_pass(write_pdf(TEXT_PAGE))

    assert document.text == SENTENCE
    assert {word.confidence for word in document.words} == {1}


def test_word_box_is_measured_from_the_top_left():
    box = read_first_pass(write_pdf(TEXT_PAGE)).words[0].box

    assert (box.left, box.top + box.height) == pytest.approx((72 / 595, 300 / 842), abs=0.003)


def test_table_drawn_column_by_column_is_read_by_row():
    cells = [(72, 100, "Date"), (72, 120, "Time"), (200, 100, "5 March"), (200, 120, "7pm")]

    document = read_first_pass(
        write_pdf("".join(show_text(x, y, 12, text) for x, y, text in cells))
    )

    assert document.text == "Date\t5 March\nTime\t7pm"


def test_bold_line_of_body_size_is_a_headline():
    document = read_first_pass(
        write_pdf(show_text(72, 270, 12, "Spring concert", "Bold") + TEXT_PAGE)
    )

    assert get_texts(document, document.headline_spans) == ["Spring concert"]


def test_white_text_on_white_is_left_out():
    content = f"{TEXT_PAGE} 1 g {show_text(72, 400, 12, 'Monday 1 February')}"

    assert read_first_pass(write_pdf(content)).text == SENTENCE


def test_scanned_page_is_read_by_ocr():
    assert read_first_pass(SCAN).text == SENTENCE


def test_picture_on_a_page_with_a_text_layer_is_read_too():
    document = read_first_pass(overlay_scan(show_text(72, 700, 10, "Registered charity")))

    assert document.text == f"{SENTENCE}\n\nRegistered charity"


def test_scanner_text_layer_is_not_trusted():
    invisible_text = "3 Tr " + show_text(60, 265, 20, SENTENCE.replace("5", "6"))

    assert read_first_pass(overlay_scan(invisible_text)).text == SENTENCE


def test_page_shown_sideways_is_read():
    writer = PdfWriter(clone_from=BytesIO(write_pdf(TEXT_PAGE)))
    writer.pages[0].rotate(90)

    assert read_first_pass(save_pdf(writer)).text == SENTENCE


def test_blank_page_keeps_its_index():
    document = read_first_pass(write_pdf("", TEXT_PAGE))

    assert (len(document.pages), document.words[0].box.page_index) == (2, 1)


def test_page_limit_applies_to_all_files_together():
    with pytest.raises(OversizedFileError):
        read_first_pass(write_pdf(*[""] * 6), write_pdf(*[""] * 5))


def test_line_in_a_font_without_a_character_map_is_not_taken_from_the_text_layer():
    (page,) = read_pdf(write_pdf(TEXT_PAGE + show_text(72, 400, 12, "!#$%#&'*&$+,#&$*-./&012")))

    assert [line.text for line in page.lines] == [SENTENCE]


def test_page_is_composed_only_once_after_the_deadline(monkeypatch):
    monkeypatch.setattr(reader, "FURTHER_PASS_DEADLINE_SECONDS", 0)
    is_sufficient = Mock(return_value=False)

    read_pages([write_pdf(show_text(50, 100, 20, "Book Fair"))], is_sufficient)

    is_sufficient.assert_not_called()
