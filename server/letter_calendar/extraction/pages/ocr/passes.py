"""The OCR passes over one page, from the cheapest to the most thorough."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import cv2
import numpy as np

from letter_calendar.extraction.pages.decoding import create_preview
from letter_calendar.extraction.pages.geometry import (
    Pixels,
    compute_scale,
    convert_to_grey,
    resize_image,
)
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.alignment import (
    crop_to_sheet,
    find_quarter_turns,
    is_legible,
    remove_skew,
    turn_image,
)
from letter_calendar.extraction.pages.ocr.detection import DETECTION_PIXELS, detect_regions
from letter_calendar.extraction.pages.ocr.glyphs import measure_darkness
from letter_calendar.extraction.pages.ocr.layers import cut_layer_strips
from letter_calendar.extraction.pages.ocr.lettering import (
    close_gaps,
    fill_outlines,
    level_capitals,
    thicken_strokes,
    thin_strokes,
)
from letter_calendar.extraction.pages.ocr.noise import is_short_line
from letter_calendar.extraction.pages.ocr.page import (
    MIN_TEXT_LAYER_COVERAGE,
    Page,
    measure_coverage,
)
from letter_calendar.extraction.pages.ocr.reframing import reframe_strips
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.selection import (
    find_unsettled_strips,
    is_covered,
    limit_repeats,
    list_final_lines,
)
from letter_calendar.extraction.pages.ocr.stamps import read_stamp
from letter_calendar.extraction.pages.ocr.strips import Strip, StripStyle, cut_strips, read_strips
from letter_calendar.extraction.pages.ocr.superscripts import erase_raised_suffixes
from letter_calendar.extraction.pages.ocr.tesseract import Segmentation, recognize_images
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    TIME_PATTERN,
)

PLAIN_STYLE = StripStyle()
CHECK_STYLES = (StripStyle(padding=4, stretch=1.25), StripStyle(padding=7, stretch=0.8))
DISPLAY_STYLES = (
    StripStyle(shear=0.25, stretch=1.15),
    StripStyle(stretch=1.7),
    StripStyle(stretch=0.7),
    StripStyle(redraw=thin_strokes, stretch=1.2),
    StripStyle(white_level=0.55, stretch=1.1),
    StripStyle(redraw=close_gaps, white_level=0.3),
    StripStyle(tilt=0.09, shear=0.2),
    StripStyle(redraw=thicken_strokes, stretch=2.4),
    StripStyle(redraw=level_capitals, stretch=1.3),
    StripStyle(redraw=fill_outlines),
)
# Lines this tall, as a share of the page's longer side, may be in a decorative typeface.
MIN_DISPLAY_HEIGHT = 0.016
# The most text-like strips come first; beyond these counts a busy picture supplies the rest.
MAX_REREAD_COUNT = 50
MAX_DISPLAY_COUNT = 12
MAX_COLOR_COUNT = 40
# Hardly any legible line is more irregular than this.
MAX_IRREGULARITY = 9

# Between the scales of the first pass, so that letters which merged or broke up there may not.
COLOR_DETECTION_PIXELS = 0.63 * DETECTION_PIXELS
# Raising darker tones to this level erases the picture and the shadows behind light type.
HIGHLIGHT_LEVEL = 160

SPARSE_PIXELS = 3_000_000
SPARSE_STROKE_WIDTH = 41
# Tesseract finds words in any texture, with less confidence than this.
MIN_SPARSE_CONFIDENCE = 0.75


def read_image_page(image: Pixels) -> Page:
    """The first pass over a photo or scan: crop it, turn it upright and read each line once."""
    sheet = crop_to_sheet(image)
    page = _read_upright(sheet)
    # An outline without any text in it was a part of a picture.
    is_blank = all(map(is_short_line, page.lines))
    return _read_upright(image) if is_blank and sheet is not image else page


def read_text_page(image: Pixels, text_layer: Sequence[Line]) -> Page:
    """The first pass over a page with a text layer: read what is drawn as pictures or outlines."""
    regions = [
        region
        for region in detect_regions(convert_to_grey(image))
        if measure_coverage(region.box, text_layer) < MIN_TEXT_LAYER_COVERAGE
    ]
    return replace(_read_regions_once(image, regions), text_layer=tuple(text_layer))


def reread_doubtful_lines(page: Page) -> Page:
    """Read dates, times and doubtful lines again in other styles, to confirm or correct them."""
    strips = find_unsettled_strips(page.strips, list_final_lines(page))[:MAX_REREAD_COUNT]
    regions = reframe_strips(strips, page.lines)
    new_strips = find_unsettled_strips(cut_strips(convert_to_grey(page.image), regions), [])
    strips = erase_raised_suffixes([*strips, *new_strips], page.readings)
    page = replace(page, strips=(*page.strips, *new_strips))
    return page.add_readings(read_strips(strips, CHECK_STYLES))


def read_color_layers(page: Page) -> Page:
    """Find large type that touches a picture, an outline or a shadow of another colour."""
    return _add_color_strips(page, list(cut_layer_strips(page.image)))


def read_color_channels(page: Page) -> Page:
    """Find text that differs from its background in hue, or only by being the brightest."""
    red, green, blue = cv2.split(page.image)
    # White text stands out from any colour in the darkest channel, and black in the brightest.
    darkest, brightest = cv2.min(cv2.min(red, green), blue), cv2.max(cv2.max(red, green), blue)
    highlights = np.maximum(convert_to_grey(page.image), HIGHLIGHT_LEVEL)
    redness = cv2.subtract(red, cv2.max(green, blue))
    final_lines = list_final_lines(page)
    strips = [
        strip
        for channel in (darkest, brightest, highlights, redness)
        for strip in cut_strips(
            channel,
            (
                region
                for region in detect_regions(channel, COLOR_DETECTION_PIXELS)
                if not is_covered(region, final_lines)
            ),
        )
    ]
    return _add_color_strips(page, strips)


def reread_display_type(page: Page) -> Page:
    """Read large doubtful lines again as script, condensed, extended and heavy type."""
    strips = [
        strip
        for strip in find_unsettled_strips(page.strips, page.settled_lines)
        if strip.region.height >= MIN_DISPLAY_HEIGHT * max(page.image.shape)
    ]
    strips = limit_repeats(strips)[:MAX_DISPLAY_COUNT]
    return page.add_readings(read_strips(strips, DISPLAY_STYLES))


def read_sparse_text(page: Page) -> Page:
    """Let Tesseract search the whole page in both polarities for a date or time not yet found."""
    text = " ".join(line.text for line in page.lines)
    if page.text_layer or (DATE_PATTERN.search(text) and TIME_PATTERN.search(text)):
        return page
    scale = compute_scale(page.image, SPARSE_PIXELS)
    grey = resize_image(convert_to_grey(page.image), scale)
    images = [
        cv2.bitwise_not(measure_darkness(image, SPARSE_STROKE_WIDTH))
        for image in (grey, cv2.bitwise_not(grey))
    ]
    lines = [line for lines in recognize_images(images, Segmentation.SPARSE_TEXT) for line in lines]
    return page.add_readings(
        [line.scale_by(1 / scale) for line in lines if line.confidence >= MIN_SPARSE_CONFIDENCE]
    )


FURTHER_PASSES: tuple[Callable[[Page], Page], ...] = (
    reread_doubtful_lines,
    read_color_layers,
    read_color_channels,
    reread_display_type,
    read_sparse_text,
)
# So many of these passes always run on a page with artwork.
ARTWORK_PASS_COUNT = 2


def _read_upright(image: Pixels) -> Page:
    page = _read_regions_once(*remove_skew(image))
    if is_legible(page.readings) or not (turn_count := find_quarter_turns(image)):
        return page
    return _read_regions_once(*remove_skew(turn_image(image, turn_count)))


def _read_regions_once(image: Pixels, regions: Sequence[TextRegion]) -> Page:
    with ThreadPoolExecutor() as executor:
        preview, stamp = executor.submit(create_preview, image), executor.submit(read_stamp, image)
        strips = [
            strip
            for strip in cut_strips(convert_to_grey(image), regions)
            if strip.region.is_regular or strip.irregularity <= MAX_IRREGULARITY
        ]
        readings = read_strips(strips, [PLAIN_STYLE])
    return Page(image, preview.result(), tuple(strips), tuple(readings), stamp.result())


def _add_color_strips(page: Page, strips: Sequence[Strip]) -> Page:
    unsettled_strips = find_unsettled_strips(strips, list_final_lines(page))[:MAX_COLOR_COUNT]
    strips = erase_raised_suffixes(unsettled_strips, page.readings)
    return page.add_strips(strips, (PLAIN_STYLE, CHECK_STYLES[0]))
