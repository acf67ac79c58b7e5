"""Reads detected lines: each is cut out as a level strip of black text at one height."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Pixels, enclose_points, resize_image
from letter_calendar.extraction.pages.glyphs import Floats, measure_darkness
from letter_calendar.extraction.pages.lines import Line, Word, estimate_font_size
from letter_calendar.extraction.pages.regions import TextRegion, crop_region
from letter_calendar.extraction.pages.tesseract import Segmentation, recognize_images

TEXT_HEIGHT = 36
VERTICAL_MARGIN = 9
# Wide enough for the punctuation and the faint first letter that detection left out.
HORIZONTAL_MARGIN = 30
MAX_STROKE_WIDTH = 25
# Ink is scaled to the darkest stroke within this width, which evens out glare and mixed colours.
PEAK_WINDOW = 61
MIN_PEAK_SHARE = 0.5
# Shares of the peak darkness that become white and black.
WHITE_LEVEL = 0.15
BLACK_LEVEL = 0.9
INK_THRESHOLD = 110
# Longer than a dash or the bar of a T, so only underlines and table rules match.
MIN_RULE_LENGTH = 81
# Marks that are centered this far into the margin belong to the line above or below.
MAX_CENTER_OVERSHOOT = 1


@dataclass(frozen=True)
class StripStyle:
    """How strips are presented to Tesseract. Different styles make different mistakes."""

    padding: int = 4
    """Blank pixels around the ink. Tesseract scales the strip, so this sets the type size."""
    stretch: float = 1.0
    """The horizontal scale; above 1 it widens condensed type."""
    shear: float = 0.0
    """The horizontal shift per pixel of height that sets italic and script type upright."""
    thinning: int = 0
    """Pixels taken off the width of each stroke, which opens up heavy type."""


@dataclass(frozen=True)
class _Strip:
    ink: Pixels
    """255 on the text and 0 elsewhere."""
    transform: Floats
    """The affine map from strip pixels to page pixels."""
    page_pixels_per_pixel: float


def read_regions(
    grey: Pixels, regions: Sequence[TextRegion], styles: Sequence[StripStyle]
) -> list[Line]:
    """Return one reading of each region in each style, in page coordinates."""
    strips = [_cut_strip(grey, region, style) for region in regions for style in styles]
    images = [cv2.bitwise_not(strip.ink) for strip in strips]
    return [
        Line(tuple(_place_word(word, strip) for word in line.words))
        for strip, lines in zip(
            strips, recognize_images(images, Segmentation.RAW_LINE), strict=True
        )
        for line in lines
    ]


def _cut_strip(grey: Pixels, region: TextRegion, style: StripStyle) -> _Strip:
    scale = TEXT_HEIGHT / region.height
    # Large type is cropped at its own size and then averaged down, since warping would alias.
    reduction = min(scale, 1)
    width = region.width * scale + 2 * HORIZONTAL_MARGIN
    height = TEXT_HEIGHT + 2 * VERTICAL_MARGIN
    crop_size = (round(width / reduction), round(height / reduction))
    crop = crop_region(grey, region.create_transform(scale / reduction, crop_size), crop_size)
    crop = resize_image(cv2.bitwise_not(crop) if region.is_light else crop, reduction)
    ink = _remove_clutter(_normalize_ink(crop))

    styled_ink, styling = _apply_style(ink, style)
    unstyling = np.vstack([cv2.invertAffineTransform(styling), [0, 0, 1]])
    transform = region.create_transform(scale, (round(width), height)) @ unstyling
    return _Strip(styled_ink, transform, 1 / scale)


def _apply_style(ink: Pixels, style: StripStyle) -> tuple[Pixels, Floats]:
    """Return the styled strip, trimmed to its ink, and the affine map that produced it."""
    left, top, width, height = cv2.boundingRect((ink > INK_THRESHOLD).astype(np.uint8))
    x_offset = style.padding + 1 - style.stretch * left - style.shear * (top + height / 2)
    styling = np.array([[style.stretch, style.shear, x_offset], [0, 1, style.padding - top]])
    size = (math.ceil(width * style.stretch) + 2 * style.padding + 2, height + 2 * style.padding)
    thinned = cv2.erode(ink, np.ones((style.thinning + 1, style.thinning + 1), np.uint8))
    return cv2.warpAffine(thinned, styling, size), styling


def _normalize_ink(crop: Pixels) -> Pixels:
    darkness = measure_darkness(crop, MAX_STROKE_WIDTH).astype(np.float32)
    column_peaks = darkness[VERTICAL_MARGIN:-VERTICAL_MARGIN].max(axis=0, keepdims=True)
    peaks = cv2.blur(cv2.dilate(column_peaks, np.ones((1, PEAK_WINDOW))), (PEAK_WINDOW // 2, 1))
    levels = darkness / np.maximum(peaks, max(MIN_PEAK_SHARE * float(np.median(peaks)), 1))
    ink: Pixels = np.interp(levels, (WHITE_LEVEL, BLACK_LEVEL), (0, 255)).astype(np.uint8)
    return ink


def _remove_clutter(ink: Pixels) -> Pixels:
    """Erase rules, frames and the parts of neighbouring text that reach into the strip."""
    rules = cv2.morphologyEx(ink, cv2.MORPH_OPEN, np.ones((1, MIN_RULE_LENGTH), np.uint8))
    ink = cv2.subtract(ink, rules)
    _, labels, statistics, centers = cv2.connectedComponentsWithStats(
        (ink > INK_THRESHOLD).astype(np.uint8)
    )
    left, _, width, height, _ = statistics.T
    strip_height, strip_width = ink.shape
    is_clutter = (
        (np.abs(centers[:, 1] - strip_height / 2) > TEXT_HEIGHT / 2 + MAX_CENTER_OVERSHOOT)
        | ((height >= strip_height - 1) & (width < TEXT_HEIGHT / 2))
        | ((left == 0) & (width < HORIZONTAL_MARGIN))
        | ((left + width == strip_width) & (width < HORIZONTAL_MARGIN))
    )
    is_clutter[0] = True  # Label 0 is the background.
    text_mask = cv2.dilate((~is_clutter)[labels].astype(np.uint8), np.ones((5, 5), np.uint8))
    return cv2.bitwise_and(ink, ink, mask=text_mask)


def _place_word(word: Word, strip: _Strip) -> Word:
    """Map a word to the page, with the bounds of its own ink instead of Tesseract's estimate."""
    start = int(word.box.left)
    is_ink = strip.ink[:, start : int(word.box.right) + 1] > INK_THRESHOLD
    x, top, width, height = cv2.boundingRect(is_ink.astype(np.uint8))
    left = start + x
    corners = np.array([[x, y, 1] for x in (left, left + width) for y in (top, top + height)])
    return replace(
        word,
        box=enclose_points(corners @ strip.transform.T),
        font_size=estimate_font_size(word.text, max(height, 1) * strip.page_pixels_per_pixel),
    )
