from PIL import ImageDraw, ImageFont

from letter_calendar.extraction.extractor import RuleBasedExtractor
from tests.extraction.emails import create_context, is_filed, list_codes, parse_moment
from tests.extraction.pages.samples import draw_page, encode_image

FONT_SIZE = 60
LINES = [
    (80, 100, 110, "Quiz Night"),
    (115, 420, FONT_SIZE, "6 March"),
    (80, 560, FONT_SIZE, "7.30pm"),
    (80, 700, 50, "Oakmere Village Hall"),
]


def read_flyer(tens_color):
    """Read a flyer for 26 March whose 2 is printed in `tens_color`."""
    page = draw_page(LINES)
    ImageDraw.Draw(page).text((80, 420), "2", tens_color, ImageFont.load_default(FONT_SIZE))
    (event,) = RuleBasedExtractor().extract_files([encode_image(page)], create_context()).events
    return event


def test_reads_a_pale_digit_in_a_further_pass():
    assert read_flyer("darkgrey").start == parse_moment("2027-03-26 19:30")


def test_holds_a_day_beside_a_digit_too_faint_to_read():
    assert list_codes(read_flyer("#f0f0f0")) == ["unclear_time"]


def test_files_a_lone_digit_on_a_plain_background():
    assert is_filed(read_flyer("white"))
