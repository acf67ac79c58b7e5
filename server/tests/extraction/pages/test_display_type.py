"""These tests run Tesseract."""

import math

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from letter_calendar.extraction.pages.geometry import convert_to_grey
from letter_calendar.extraction.pages.ocr.artwork import has_artwork
from letter_calendar.extraction.pages.ocr.detection import detect_regions
from letter_calendar.extraction.pages.ocr.layers import cut_layer_strips
from letter_calendar.extraction.pages.ocr.passes import read_image_page
from letter_calendar.extraction.pages.ocr.reframing import reframe_strips
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.strips import StripStyle, cut_strips, read_strips
from letter_calendar.extraction.pages.reader import read_pages
from tests.extraction.pages.samples import draw_page, encode_image

PAGE_SIZE = (900, 900)
DETAILS = [(150, 700, 44, "Saturday 6 March at 7pm"), (150, 780, 44, "Oakmere Village Hall")]


def draw_arch(page, text, radius=330):
    font = ImageFont.load_default(100)
    for index, letter in enumerate(text):
        length = font.getlength(text[:index]) + (font.getlength(letter) - font.getlength(text)) / 2
        mask = Image.new("L", PAGE_SIZE)
        ImageDraw.Draw(mask).text((450, 450 - radius), letter, 255, font, "ms")
        page.paste("black", mask=mask.rotate(-math.degrees(length / radius), Image.BICUBIC))
    return page


def read_texts(strips):
    return [line.text for line in read_strips(list(strips), [StripStyle()])]


def read_reframed_texts(page, region):
    grey = convert_to_grey(np.asarray(page))
    strips = cut_strips(grey, [region])
    regions = reframe_strips(strips, read_strips(strips, [StripStyle()]))
    return read_texts(cut_strips(grey, regions))


def create_region(left, top, right, bottom):
    center = ((left + right) / 2, (top + bottom) / 2)
    return TextRegion(*center, right - left, bottom - top, angle=0, glyph_count=5, alignment=1)


def test_text_along_a_circle_is_read():
    page = draw_arch(draw_page([], PAGE_SIZE), "SUMMER PICNIC")

    assert "SUMMER PICNIC" in read_texts(cut_layer_strips(np.asarray(page)))


@pytest.mark.parametrize("degrees", [-35, 35])
def test_steeply_tilted_text_is_read(degrees):
    page = draw_page([(150, 400, 80, "February 22nd")], PAGE_SIZE)
    page = page.rotate(degrees, Image.BICUBIC, fillcolor="white")

    assert "February 22nd" in read_texts(cut_layer_strips(np.asarray(page)))


def test_extremely_condensed_type_is_read():
    page = draw_page([(50, 300, 170, "DISCO NIGHT")], (1300, 900))
    page = page.resize((420, 900), Image.LANCZOS)

    assert "DISCO NIGHT" in read_texts(cut_layer_strips(np.asarray(page)))


def test_raised_suffix_does_not_tilt_a_short_line():
    page = draw_page([(100, 100, 60, "Dec 9"), (258, 104, 34, "th")], PAGE_SIZE)

    assert detect_regions(convert_to_grey(np.asarray(page)))[0].angle == 0


def test_region_of_two_lines_is_split():
    page = draw_page([(100, 100, 100, "CRAFT"), (100, 180, 100, "FAYRE")], PAGE_SIZE)

    assert read_reframed_texts(page, create_region(100, 128, 410, 278)) == ["CRAFT", "FAYRE"]


def test_region_that_cuts_a_word_is_extended():
    page = draw_page([(100, 100, 100, "CONCERT")], PAGE_SIZE)

    assert read_reframed_texts(page, create_region(215, 128, 540, 198)) == ["CONCERT"]


def test_region_of_a_lone_month_is_extended_to_its_day():
    page = draw_page([(100, 100, 100, "9"), (235, 100, 100, "MARCH")], PAGE_SIZE)

    assert read_reframed_texts(page, create_region(240, 128, 580, 198)) == ["9 MARCH"]


def test_page_of_plain_text_has_no_artwork():
    page = read_image_page(np.asarray(draw_page(DETAILS, PAGE_SIZE)))

    assert not has_artwork(page.image, page.lines)


def test_headline_that_the_first_pass_missed_is_read_although_the_rest_is_sufficient():
    content = encode_image(draw_arch(draw_page(DETAILS, PAGE_SIZE), "SUMMER PICNIC"))

    assert "SUMMER PICNIC" in read_pages([content], lambda document: True).text
