"""These tests run Tesseract."""

import pytesseract
import pytest
from PIL import Image, ImageChops, ImageDraw

from letter_calendar.extraction.pages.reader import read_pages
from letter_calendar.extraction.pages.validation import OversizedFileError
from letter_calendar.extraction.types import UnreadableItemError
from tests.extraction.pages.factories import get_texts
from tests.extraction.pages.samples import draw_page, encode_image, photograph_page

FLYER_LINES = [
    (90, 150, 110, "Spring Fair"),
    (90, 500, 44, "Saturday 24 April at 2pm"),
    (90, 700, 44, "Meadow Lane School"),
    (90, 900, 30, "Cakes and games for the whole family"),
]
FLYER_TEXT = "\n\n".join(text for *_, text in FLYER_LINES)
FLYER = draw_page(FLYER_LINES)


def read_first_pass(*images):
    return read_pages([encode_image(image) for image in images], lambda _: True)


def test_flyer_is_read_in_order():
    assert read_first_pass(FLYER).text == FLYER_TEXT


def test_largest_text_is_the_first_headline():
    document = read_first_pass(FLYER)

    assert get_texts(document, document.headline_spans)[0] == "Spring Fair"


def test_word_box_lies_on_the_word():
    box = read_first_pass(FLYER).words[0].box

    assert (box.left, box.top) == pytest.approx((95 / 900, 178 / 1200), abs=0.01)


def test_light_text_on_a_dark_background_is_read():
    assert read_first_pass(draw_page(FLYER_LINES, background="navy", ink="gold")).text == FLYER_TEXT


def test_photo_in_perspective_and_shadow_is_read():
    assert read_first_pass(photograph_page(FLYER)).text == FLYER_TEXT


def test_preview_of_a_photo_is_cropped_to_the_sheet():
    preview = read_first_pass(photograph_page(FLYER)).pages[0]

    assert (preview.width, preview.height) == pytest.approx((930, 1290), rel=0.03)


def test_tilted_panel_is_not_mistaken_for_the_sheet():
    page = draw_page([(90, 40, 60, "Summer concert postponed"), (200, 600, 44, "Friday 4 June")])
    corners = [(120, 260), (820, 300), (780, 1100), (80, 1060)]
    panel = Image.new("RGB", page.size, "white")
    ImageDraw.Draw(panel).polygon(corners, fill="orange")

    assert "Summer concert postponed" in read_first_pass(Image.blend(page, panel, 0.5)).text


@pytest.mark.parametrize("degrees", [8, 90, 180, 270])
def test_rotated_page_is_turned_upright(degrees):
    rotated = FLYER.rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white")

    document = read_first_pass(rotated)

    assert document.text == FLYER_TEXT
    assert document.pages[0].height > document.pages[0].width


@pytest.mark.parametrize("degrees", [-25, 15, 40])
def test_red_stamp_across_the_text_is_read(degrees):
    stamp = draw_page([(120, 540, 115, "CANCELLED")], ink=(210, 30, 40))
    stamp = stamp.rotate(degrees, Image.Resampling.BICUBIC, fillcolor="white")

    assert read_first_pass(ImageChops.multiply(FLYER, stamp)).text.startswith("CANCELLED\n")


def test_very_large_headline_is_read():
    assert read_first_pass(draw_page([(40, 200, 330, "SALE"), *FLYER_LINES[2:]])).text.startswith(
        "SALE"
    )


def test_text_as_bright_as_its_background_is_read_by_a_further_pass():
    page = draw_page(FLYER_LINES, background=(0, 130, 0), ink=(255, 0, 0))

    document = read_pages([encode_image(page)], lambda document: "2pm" in document.text)

    assert document.text == FLYER_TEXT


def test_no_further_pass_runs_once_the_document_is_sufficient():
    documents = []

    read_pages([encode_image(FLYER)], lambda document: documents.append(document) or True)

    assert len(documents) == 1


def test_all_passes_together_read_each_line_once():
    assert read_pages([encode_image(FLYER)], lambda _: False).text == FLYER_TEXT


def test_several_files_are_the_pages_of_one_document():
    document = read_first_pass(
        FLYER, draw_page([(90, 150, 40, "Please bring your own chair along")])
    )

    assert document.text == f"{FLYER_TEXT}\n\nPlease bring your own chair along"
    assert document.words[-1].box.page_index == 1


@pytest.mark.parametrize("size", [(1, 1), (3, 5000), (20_000, 40), (600, 800)])
def test_blank_image_of_any_shape_gives_no_text(size):
    document = read_pages([encode_image(Image.new("RGB", size, "white"))], lambda _: False)

    assert (document.text, len(document.pages)) == ("", 1)


def test_more_than_ten_files_are_refused():
    with pytest.raises(OversizedFileError):
        read_first_pass(*[Image.new("RGB", (8, 8))] * 11)


def test_tesseract_timeout_makes_the_item_unreadable(monkeypatch):
    def raise_timeout(*_, **__):
        raise RuntimeError("Tesseract process timeout")

    monkeypatch.setattr(pytesseract, "image_to_data", raise_timeout)

    with pytest.raises(UnreadableItemError, match="timeout"):
        read_first_pass(FLYER)
