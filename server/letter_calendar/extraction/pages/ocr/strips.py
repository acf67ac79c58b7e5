"""Reads detected lines: each is cut out as a level strip of black text at one height."""

import math
from collections.abc import Callable, Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from functools import cached_property, partial

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Box, Pixels, enclose_points, resize_image
from letter_calendar.extraction.pages.lines import Line, Word, estimate_font_size
from letter_calendar.extraction.pages.ocr.glyphs import THREAD_COUNT, Floats, measure_darkness
from letter_calendar.extraction.pages.ocr.irregularity import measure_irregularity
from letter_calendar.extraction.pages.ocr.ones import restore_eleven
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.tesseract import Segmentation, recognize_images

TEXT_HEIGHT = 36
VERTICAL_MARGIN = 9
# Wide enough for the punctuation and the faint first letter that detection left out.
HORIZONTAL_MARGIN = 30
# With more blank pixels before the first letter, Tesseract reports a far lower confidence.
HORIZONTAL_PADDING = 4
MAX_STROKE_WIDTH = 25
# Ink is scaled to the darkest stroke within this width, which evens out glare and mixed colours.
PEAK_WINDOW = 61
MIN_PEAK_SHARE = 0.5
# The shares of the peak darkness that become white and black.
WHITE_LEVEL = 0.15
BLACK_LEVEL = 0.9
INK_THRESHOLD = 110
# Longer than a dash or the bar of a T, so only underlines and table rules match.
MIN_RULE_LENGTH = 81
# Marks that are centered this far into the margin belong to the line above or below.
MAX_CENTER_OVERSHOOT = 1
# The length of a line per glyph, in heights of the line.
MAX_CONDENSED_PITCH = 0.36
ORDINARY_PITCH = 0.7
# The irregularity of a line whose surroundings are as dark as its ink.
CLUTTER_POINTS = 7


@dataclass(frozen=True)
class StripStyle:
    """How strips are presented to Tesseract. Different styles make different mistakes."""

    padding: int = 10
    """Blank pixels above and below the ink. Tesseract scales the strip, so this sets the size."""
    stretch: float = 1.0
    """The horizontal scale; above 1 it widens condensed type."""
    shear: float = 0.0
    """The horizontal shift per pixel of height that sets italic and script type upright."""
    tilt: float = 0.0
    """The vertical shift per pixel of width, for a word too short to measure its slope."""
    white_level: float = WHITE_LEVEL
    """The share of the peak darkness that becomes white; more erases drop shadows and textures."""
    redraw: Callable[[Pixels], Pixels] | None = None


@dataclass(frozen=True, eq=False)
class Strip:
    """A line cut out of the page, level and TEXT_HEIGHT pixels tall."""

    region: TextRegion
    darkness: Pixels
    """From 0 on the background to 255 on the darkest stroke nearby."""
    ink: Pixels
    """255 on the text and 0 elsewhere."""

    @cached_property
    def irregularity(self) -> float:
        """Near 0 for clean print, and above 5 for most parts of pictures."""
        mask = (self.ink > INK_THRESHOLD).astype(np.uint8)
        line_area = np.s_[VERTICAL_MARGIN:-VERTICAL_MARGIN, HORIZONTAL_MARGIN:-HORIZONTAL_MARGIN]
        clutter_points = CLUTTER_POINTS * (1 - self.region.clarity)
        return measure_irregularity(self.ink, mask, line_area) + clutter_points

    def map_to_page(self, box: Box) -> Box:
        height, width = self.darkness.shape
        scale = self.region.height / TEXT_HEIGHT
        along = (np.array([box.left, box.right]) - width / 2) * scale
        across = (np.array([box.top, box.bottom]) - height / 2) * scale
        return enclose_points(np.column_stack(self.region.map_to_page(along, across)))


@dataclass(frozen=True)
class _StyledStrip:
    ink: Pixels
    source: Strip
    transform: Floats
    """The affine map from strip pixels to offsets from the region's center."""


def create_strip(region: TextRegion, darkness: Pixels) -> Strip:
    return Strip(region, darkness, _extract_ink(darkness, WHITE_LEVEL))


def cut_strips(grey: Pixels, regions: Iterable[TextRegion]) -> list[Strip]:
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(partial(_cut_strip, grey), regions))


def read_strips(strips: Sequence[Strip], styles: Sequence[StripStyle]) -> list[Line]:
    """Return one reading of each strip in each style, in page coordinates."""
    styled_strips = [_style_strip(strip, style) for strip in strips for style in styles]
    styled_strips = [strip for strip in styled_strips if strip.ink.max() > INK_THRESHOLD]
    images = [cv2.bitwise_not(strip.ink) for strip in styled_strips]
    with ThreadPoolExecutor() as executor:
        results = executor.submit(recognize_images, images, Segmentation.RAW_LINE)
        irregularities = [strip.source.irregularity for strip in styled_strips]
    return [
        Line(tuple(_map_word_to_page(word, strip, irregularity) for word in line.words))
        for strip, irregularity, lines in zip(
            styled_strips, irregularities, results.result(), strict=True
        )
        for line in lines
    ]


def _cut_strip(grey: Pixels, region: TextRegion) -> Strip:
    scale = TEXT_HEIGHT / region.height
    # Large type is cropped at its own size and then averaged down, since warping would alias.
    reduction = min(scale, 1)
    width = region.width * scale + 2 * HORIZONTAL_MARGIN
    height = TEXT_HEIGHT + 2 * VERTICAL_MARGIN
    crop_size = (round(width / reduction), round(height / reduction))
    crop = region.crop_from(grey, scale / reduction, crop_size)
    crop = resize_image(cv2.bitwise_not(crop) if region.is_light else crop, reduction)
    return create_strip(region, _normalize_darkness(crop))


def _style_strip(strip: Strip, style: StripStyle) -> _StyledStrip:
    is_default = style.white_level == WHITE_LEVEL
    ink = strip.ink if is_default else _extract_ink(strip.darkness, style.white_level)
    style = replace(style, stretch=style.stretch * _compute_widening(strip.region))
    styled_ink, styling = _apply_style(style.redraw(ink) if style.redraw else ink, style)
    height, width = ink.shape
    transform = cv2.invertAffineTransform(styling) - [[0, 0, width / 2], [0, 0, height / 2]]
    return _StyledStrip(styled_ink, strip, transform * strip.region.height / TEXT_HEIGHT)


def _compute_widening(region: TextRegion) -> float:
    """Return the stretch that gives extremely condensed type the proportions of ordinary type."""
    pitch = region.width / region.glyph_count / region.height
    return ORDINARY_PITCH / pitch if pitch < MAX_CONDENSED_PITCH and not region.is_short else 1


def _apply_style(ink: Pixels, style: StripStyle) -> tuple[Pixels, Floats]:
    """Return the styled strip, trimmed to its ink, and the affine map that produced it."""
    distortion = np.array([[style.stretch, style.shear], [style.tilt, 1]])
    mask = (ink > INK_THRESHOLD).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    outline = np.concatenate(contours) if contours else np.zeros(2)
    bounds = enclose_points(outline.reshape(-1, 2) @ distortion.T)
    x_padding, y_padding = HORIZONTAL_PADDING, style.padding
    styling = np.column_stack([distortion, (x_padding - bounds.left, y_padding - bounds.top)])
    size = (
        math.ceil(bounds.width) + 2 * x_padding + 1,
        math.ceil(bounds.height) + 2 * y_padding + 1,
    )
    return cv2.warpAffine(ink, styling, size), styling


def _normalize_darkness(crop: Pixels) -> Pixels:
    darkness = measure_darkness(crop, MAX_STROKE_WIDTH)
    column_peaks = darkness[VERTICAL_MARGIN:-VERTICAL_MARGIN].max(axis=0, keepdims=True)
    peaks = cv2.blur(cv2.dilate(column_peaks, np.ones((1, PEAK_WINDOW))), (PEAK_WINDOW // 2, 1))
    min_peak = max(round(MIN_PEAK_SHARE * float(np.median(peaks))), 1)
    return cv2.divide(darkness, np.maximum(peaks, min_peak).repeat(len(crop), axis=0), scale=255)


def _extract_ink(darkness: Pixels, white_level: float) -> Pixels:
    levels = np.interp(np.linspace(0, 1, 256), (white_level, BLACK_LEVEL), (0, 255))
    return _remove_clutter(cv2.LUT(darkness, levels.astype(np.uint8)))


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
    is_text_pixel = (~is_clutter).take(np.asarray(labels, np.intp))
    text_mask = cv2.dilate(is_text_pixel.astype(np.uint8), np.ones((5, 5), np.uint8))
    return cv2.bitwise_and(ink, ink, mask=text_mask)


def _map_word_to_page(word: Word, strip: _StyledStrip, irregularity: float) -> Word:
    """Map a word to the page, with the bounds of its own ink instead of Tesseract's estimate."""
    start = int(word.box.left)
    mask = (strip.ink[:, start : int(word.box.right) + 1] > INK_THRESHOLD).astype(np.uint8)
    x, top, width, height = cv2.boundingRect(mask)
    if not height:
        x, top, width, height = 0, int(word.box.top), int(word.box.width), int(word.box.height)
    left = start + x
    corners = np.array([[x, y, 1] for x in (left, left + width) for y in (top, top + height)])
    region = strip.source.region
    page_corners = region.map_to_page(*strip.transform @ corners.T)
    return replace(
        restore_eleven(word, mask),
        box=enclose_points(np.column_stack(page_corners)),
        font_size=estimate_font_size(word.text, max(height, 1) * region.height / TEXT_HEIGHT),
        irregularity=irregularity,
        angle=region.angle,
    )
