"""These tests run Tesseract."""

import numpy as np
from PIL import ImageDraw, ImageFont

from letter_calendar.extraction.pages.geometry import Box, convert_to_grey
from letter_calendar.extraction.pages.lines import Word
from letter_calendar.extraction.pages.ocr.detection import detect_regions
from letter_calendar.extraction.pages.ocr.layers import cut_layer_strips
from letter_calendar.extraction.pages.ocr.lettering import fill_outlines, level_capitals
from letter_calendar.extraction.pages.ocr.noise import MAX_PRINT_IRREGULARITY
from letter_calendar.extraction.pages.ocr.ones import restore_eleven
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.strips import StripStyle, cut_strips, read_strips
from letter_calendar.extraction.pages.ocr.superscripts import erase_raised_suffixes
from tests.extraction.pages.samples import draw_page

PAGE_SIZE = (900, 400)


def cut_first_strip(page):
    grey = convert_to_grey(np.asarray(page))
    return cut_strips(grey, detect_regions(grey))[0]


def read_texts(strips, redraw=None):
    return [line.text for line in read_strips(list(strips), [StripStyle(redraw=redraw)])]


def draw_mask(text):
    grey = convert_to_grey(np.asarray(draw_page([(10, 10, 50, text)], (200, 80))))
    return (grey < 128).astype(np.uint8)


def test_letters_are_separated_from_stripes_of_other_colours():
    page = draw_page([], PAGE_SIZE, background="navy")
    draw = ImageDraw.Draw(page)
    for x in range(0, 900, 70):
        draw.line([(x, 0), (x + 150, 400)], "cyan", 22)
    draw.text((100, 120), "Harvest", "orange", ImageFont.load_default(150), stroke_width=3)

    assert "Harvest" in read_texts(cut_layer_strips(np.asarray(page)))


def test_print_is_regular():
    strip = cut_first_strip(draw_page([(100, 100, 60, "Village Hall")], PAGE_SIZE))

    assert strip.irregularity < MAX_PRINT_IRREGULARITY


def test_waves_are_irregular():
    page = draw_page([], PAGE_SIZE)
    for x in range(100, 700, 100):
        ImageDraw.Draw(page).arc((x, 100, x + 90, 130), 0, 180, "black", 5)
    region = TextRegion(400, 120, 600, 40, angle=0, glyph_count=6, alignment=1, clarity=1)

    (strip,) = cut_strips(convert_to_grey(np.asarray(page)), [region])

    assert strip.irregularity > MAX_PRINT_IRREGULARITY


def test_hollow_letters_are_filled():
    page = draw_page([], PAGE_SIZE)
    font = ImageFont.load_default(130)
    for width, color in ((9, "black"), (4, "white")):
        ImageDraw.Draw(page).text((100, 100), "D A N C E", color, font, stroke_width=width)

    (text,) = read_texts([cut_first_strip(page)], fill_outlines)

    assert text.replace(" ", "") == "DANCE"


def test_bouncing_capitals_get_one_height():
    ink = np.zeros((54, 60), np.uint8)
    ink[5:41, 10:20] = ink[25:49, 30:40] = 255

    leveled = level_capitals(ink)

    assert (leveled[:, 15] == leveled[:, 35]).all()


def test_raised_suffix_of_a_day_is_erased():
    lines = [(100, 100, 60, "Friday 28"), (353, 104, 34, "th"), (420, 100, 60, "March")]
    strip = cut_first_strip(draw_page(lines, PAGE_SIZE))

    strips = erase_raised_suffixes([strip], read_strips([strip], [StripStyle()]))

    assert read_texts(strips) == ["Friday 28 March"]


def test_raised_marks_without_a_month_stay():
    lines = [(100, 100, 60, "Starts 28"), (345, 104, 34, "th")]
    strip = cut_first_strip(draw_page(lines, PAGE_SIZE))

    assert erase_raised_suffixes([strip], read_strips([strip], [StripStyle()])) == [strip]


def test_eleven_read_as_one_character_is_restored():
    word = restore_eleven(Word("lam", Box(0, 0, 200, 80), 50), draw_mask("11am"))

    assert (word.text, word.is_repaired) == ("11am", True)


def test_single_one_stays():
    assert restore_eleven(Word("1pm", Box(0, 0, 200, 80), 50), draw_mask("1pm")).text == "1pm"
