"""The OCR passes over one page, from the cheapest to the most thorough."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

import cv2
import numpy as np

from letter_calendar.extraction.pages.decoding import create_preview
from letter_calendar.extraction.pages.geometry import (
    Box,
    Pixels,
    compute_scale,
    convert_to_grey,
    resize_image,
)
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.alignment import (
    find_quarter_turns,
    is_legible,
    remove_skew,
    turn_image,
)
from letter_calendar.extraction.pages.ocr.consensus import merge_readings
from letter_calendar.extraction.pages.ocr.detection import DETECTION_PIXELS, detect_regions
from letter_calendar.extraction.pages.ocr.glyphs import measure_darkness
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.stamps import read_stamp
from letter_calendar.extraction.pages.ocr.strips import StripStyle, read_regions
from letter_calendar.extraction.pages.ocr.tesseract import Segmentation, recognize_images
from letter_calendar.extraction.pages.strokes import measure_stroke_width
from letter_calendar.extraction.pages.vocabulary import DATE_PATTERN, TIME_PATTERN, has_date_or_time
from letter_calendar.extraction.types import PagePreview

PLAIN_STYLE = StripStyle()
CHECK_STYLES = (StripStyle(padding=2, stretch=1.25), StripStyle(padding=7, stretch=0.9))
DISPLAY_STYLES = (
    StripStyle(shear=0.25, stretch=1.15),
    StripStyle(stretch=1.7),
    StripStyle(stretch=0.7),
    StripStyle(thinning=2, stretch=1.2),
    StripStyle(white_level=0.55, stretch=1.1),
    StripStyle(gap_width=5, white_level=0.3),
    StripStyle(tilt=0.09, shear=0.2),
)
# Lines this tall, as a share of the page's longer side, may be in a decorative typeface.
MIN_DISPLAY_HEIGHT = 0.016
# The most text-like regions come first; beyond these counts a busy picture supplies the rest.
MAX_REREAD_COUNT = 50
MAX_DISPLAY_COUNT = 12
MAX_COLOR_COUNT = 20

# A word this confident is not read again, and neither is a region that such words cover.
SETTLED_CONFIDENCE = 0.88
MIN_SETTLED_COVERAGE = 0.7
MIN_TEXT_LAYER_COVERAGE = 0.3
# Between the scales of the first pass, so that letters which merged or broke up there may not.
COLOR_DETECTION_PIXELS = 0.63 * DETECTION_PIXELS
# Raising darker tones to this level erases the picture and the shadows behind light type.
HIGHLIGHT_LEVEL = 160

# Unread type matters from this share of the page's longer side, where it may be the title.
MIN_UNREAD_HEIGHT = 0.03
MIN_UNREAD_CLARITY = 0.68
MIN_UNREAD_ALIGNMENT = 0.5
MAX_UNREAD_COVERAGE = 0.25
# Ornate type is misread as many different letters, a picture or a row of shapes as few.
MIN_UNREAD_LETTER_COUNT = 6
# A title on a drawn ribbon may give no letters at all, but is huge and in strong ink.
MIN_BANNER_HEIGHT = 0.12
MIN_BANNER_CONTRAST = 180

SPARSE_PIXELS = 3_000_000
SPARSE_STROKE_WIDTH = 41
# Tesseract finds words in any texture, with less confidence than this.
MIN_SPARSE_CONFIDENCE = 0.75


@dataclass(frozen=True)
class Page:
    """An upright page and everything read on it so far."""

    image: Pixels
    preview: PagePreview
    regions: tuple[TextRegion, ...]
    readings: tuple[Line, ...]
    """The output of all OCR passes, so a printed line may be here several times."""
    stamp: Line | None
    text_layer: tuple[Line, ...] = ()

    @cached_property
    def lines(self) -> list[Line]:
        """The best reading of each printed line."""
        recognized_lines = [
            self._add_stroke_widths(line)
            for line in merge_readings(self.readings)
            if _measure_coverage(line.box, self.text_layer) < MIN_TEXT_LAYER_COVERAGE
        ]
        return [*self.text_layer, *recognized_lines]

    @property
    def unread_boxes(self) -> list[Box]:
        """The large lines that are evidently text but have no usable reading."""
        return [region.box for region in self.regions if self._is_unread(region)]

    def add_readings(self, readings: Sequence[Line]) -> "Page":
        return replace(self, readings=(*self.readings, *readings)) if readings else self

    def _is_unread(self, region: TextRegion) -> bool:
        height_share = region.height / max(self.image.shape)
        if (
            height_share < MIN_UNREAD_HEIGHT
            or region.is_short
            or region.clarity < MIN_UNREAD_CLARITY
        ):
            return False
        is_banner = height_share >= MIN_BANNER_HEIGHT and region.contrast >= MIN_BANNER_CONTRAST
        is_garbled = region.alignment >= MIN_UNREAD_ALIGNMENT and any(
            _is_garbled_text_of(region, reading) for reading in self.readings
        )
        coverage = _measure_coverage(region.box, self.lines)
        return (is_banner or is_garbled) and coverage < MAX_UNREAD_COVERAGE

    def _add_stroke_widths(self, line: Line) -> Line:
        widths = (measure_stroke_width(self.image, word.box) for word in line.words)
        pairs = zip(line.words, widths, strict=True)
        return Line(tuple(replace(word, stroke_width=width) for word, width in pairs))


def read_image_page(image: Pixels) -> Page:
    """The first pass over a photo or scan: level it, turn it upright and read each line once."""
    page = _read_regions_once(*remove_skew(image))
    if is_legible(page.readings) or not (turn_count := find_quarter_turns(image)):
        return page
    return _read_regions_once(*remove_skew(turn_image(image, turn_count)))


def read_text_page(image: Pixels, text_layer: Sequence[Line]) -> Page:
    """The first pass over a page with a text layer: read what is drawn as pictures or outlines."""
    regions = [
        region
        for region in detect_regions(convert_to_grey(image))
        if _measure_coverage(region.box, text_layer) < MIN_TEXT_LAYER_COVERAGE
    ]
    return replace(_read_regions_once(image, regions), text_layer=tuple(text_layer))


def reread_doubtful_lines(page: Page) -> Page:
    """Read dates, times and doubtful lines again in other styles, to confirm or correct them."""
    settled_lines = [line for line in _find_settled_lines(page) if not has_date_or_time(line.text)]
    regions = _find_unsettled_regions(page.regions, settled_lines)
    return page.add_readings(read_regions(convert_to_grey(page.image), regions, CHECK_STYLES))


def reread_display_type(page: Page) -> Page:
    """Read large doubtful lines again as script, condensed, extended and heavy type."""
    regions = [
        region
        for region in _find_unsettled_regions(page.regions, _find_settled_lines(page))
        if region.height >= MIN_DISPLAY_HEIGHT * max(page.image.shape)
    ][:MAX_DISPLAY_COUNT]
    return page.add_readings(read_regions(convert_to_grey(page.image), regions, DISPLAY_STYLES))


def read_color_channels(page: Page) -> Page:
    """Find text that differs from its background in hue, or only by being the brightest."""
    red, green, blue = cv2.split(page.image)
    # White text stands out from any colour in the darkest channel, and black in the brightest.
    darkest, brightest = cv2.min(cv2.min(red, green), blue), cv2.max(cv2.max(red, green), blue)
    highlights = np.maximum(convert_to_grey(page.image), HIGHLIGHT_LEVEL)
    redness = cv2.subtract(red, cv2.max(green, blue))
    for channel in (darkest, brightest, highlights, redness):
        regions = detect_regions(channel, COLOR_DETECTION_PIXELS)
        regions = _find_unsettled_regions(regions, _find_settled_lines(page))[:MAX_COLOR_COUNT]
        page = page.add_readings(read_regions(channel, regions, (PLAIN_STYLE, CHECK_STYLES[0])))
    return page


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
    reread_display_type,
    read_color_channels,
    read_sparse_text,
)


def _read_regions_once(image: Pixels, regions: Sequence[TextRegion]) -> Page:
    readings = read_regions(convert_to_grey(image), regions, [PLAIN_STYLE])
    return Page(image, create_preview(image), tuple(regions), tuple(readings), read_stamp(image))


def _is_garbled_text_of(region: TextRegion, reading: Line) -> bool:
    letters = set(filter(str.isalpha, reading.text.lower()))
    is_same_line = region.box.measure_shared_area(reading.box) >= region.box.area / 2
    return is_same_line and len(letters) >= MIN_UNREAD_LETTER_COUNT


def _find_settled_lines(page: Page) -> list[Line]:
    return [
        line
        for line in page.lines
        if all(
            word.confidence >= SETTLED_CONFIDENCE and not word.is_repaired and not word.is_disputed
            for word in line.words
            if word.character_count
        )
    ]


def _find_unsettled_regions(
    regions: Sequence[TextRegion], settled_lines: Sequence[Line]
) -> list[TextRegion]:
    return [
        region
        for region in regions
        if _measure_coverage(region.box, settled_lines) < MIN_SETTLED_COVERAGE
    ][:MAX_REREAD_COUNT]


def _measure_coverage(box: Box, lines: Sequence[Line]) -> float:
    return float(np.sum([box.measure_shared_area(line.box) for line in lines])) / max(box.area, 1)
