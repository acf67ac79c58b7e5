"""Detects lines of text of any size, polarity and tilt, without reading them."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import (
    Box,
    Pixels,
    compute_scale,
    enclose_points,
    resize_image,
)
from letter_calendar.extraction.pages.glyphs import (
    MIN_CONTRAST,
    Floats,
    Indices,
    LinkLimits,
    Marks,
    find_glyphs,
    link_marks,
)

# At this size the small print of an A4 page is above MIN_GLYPH_HEIGHT.
DETECTION_PIXELS = 2_400_000
MAX_ENLARGEMENT = 2.5
SCALE_STEP = 0.4
SCALE_COUNT = 4

LETTER_LINKS = LinkLimits(max_gap=1.0, max_offset=0.42, max_height_ratio=2.3)
# Bridges a dash, a bullet or wide letter spacing between two chains of one size.
WORD_LINKS = LinkLimits(max_gap=2.2, max_offset=0.35, max_height_ratio=1.5)
# With fewer glyphs, or a smaller rise in glyph heights, ascenders pass for a tilt.
MIN_GLYPHS_FOR_SLOPE = 4
MIN_RISE = 0.2
MIN_GLYPHS_FOR_CURVE = 7
MIN_SAG = 0.35
ALIGNMENT_TOLERANCE = 0.13
# Small marks in short chains are mostly specks, or the dots and accents of larger type.
MIN_SHORT_CHAIN_HEIGHT = 11
MIN_SMALL_CHAIN_LENGTH = 2.2

# A line is sampled at this height with a margin above and below, to compare ink and surroundings.
SAMPLE_HEIGHT = 20
SAMPLE_MARGIN = 3
MIN_CLARITY = 0.62
MIN_SHORT_CLARITY = 0.74

# Cork, wood grain and foliage do not reach all four of these at once.
MIN_REGULAR_GLYPH_COUNT = 5
MIN_REGULAR_ALIGNMENT = 0.7
MIN_REGULAR_CLARITY = 0.85
MIN_REGULAR_CONTRAST = 50

MAX_SHARED_AREA = 0.45
MAX_SHARED_AREA_OF_SHORT = 0.15
MAX_SHORT_GLYPH_COUNT = 3
MAX_RIVAL_HEIGHT_RATIO = 1.4
# The digit 1 is wider than this; a piece of a frame is not.
MIN_ASPECT_RATIO = 0.18
MAX_LONE_GLYPH_DISTANCE = 8
# Bounds the OCR time of one page. A two-column newsletter has about 150 lines.
MAX_REGION_COUNT = 260


@dataclass(frozen=True)
class TextRegion:
    """The rotated rectangle around the ink of one line, in page pixels."""

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float
    """Clockwise, in radians."""
    glyph_count: int
    alignment: float
    """The share of glyphs that stand on one baseline or reach one height."""
    sag: float = 0.0
    """How far the ends of an arched or curled line lie below its center."""
    is_light: bool = False
    clarity: float = 0.0
    """1 when the surroundings are evenly of the background's tone, 0 when of the ink's."""
    contrast: float = 0.0

    @cached_property
    def box(self) -> Box:
        return enclose_points(cv2.boxPoints(self.rectangle))

    @property
    def rectangle(self) -> cv2.typing.RotatedRect:
        center = self.map_to_page(np.zeros(1), np.full(1, self.sag / 2))
        size = (self.width, self.height + abs(self.sag))
        return (float(center[0][0]), float(center[1][0])), size, math.degrees(self.angle)

    @property
    def is_short(self) -> bool:
        return self.glyph_count <= MAX_SHORT_GLYPH_COUNT

    @property
    def is_regular(self) -> bool:
        """Whether the region is almost certainly text, whatever OCR makes of it."""
        return (
            self.glyph_count >= MIN_REGULAR_GLYPH_COUNT
            and self.alignment >= MIN_REGULAR_ALIGNMENT
            and self.clarity >= MIN_REGULAR_CLARITY
            and self.contrast >= MIN_REGULAR_CONTRAST
        )

    @property
    def text_likelihood(self) -> float:
        """A score that grows with the length and regularity of the line."""
        regularity = self.alignment * self.clarity**2 * min(self.contrast / MIN_REGULAR_CONTRAST, 1)
        return math.sqrt(self.width) * self.glyph_count * regularity

    def map_to_page(self, along: Floats, across: Floats) -> tuple[Floats, Floats]:
        """Return the page's x and y of points given by their offsets from the line's center."""
        across = across + self.sag * (2 * along / self.width) ** 2
        cos, sin = math.cos(self.angle), math.sin(self.angle)
        return (
            self.center_x + along * cos - across * sin,
            self.center_y + along * sin + across * cos,
        )

    def crop_from(self, image: Pixels, scale: float, size: tuple[int, int]) -> Pixels:
        """Return the line straight, level and centered in an image of `size` (width, height)."""
        along, across = ((np.arange(n, dtype=np.float32) - n / 2) / scale for n in size)
        x, y = self.map_to_page(along[np.newaxis], across[:, np.newaxis])
        return cv2.remap(image, x, y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)

    def scale_by(self, factor: float) -> "TextRegion":
        return replace(
            self,
            center_x=self.center_x * factor,
            center_y=self.center_y * factor,
            width=self.width * factor,
            height=self.height * factor,
            sag=self.sag * factor,
        )


def detect_regions(grey: Pixels, pixel_count: float = DETECTION_PIXELS) -> list[TextRegion]:
    """Return the lines of dark and of light text that run within about 20° of horizontal.

    The most text-like come first. `pixel_count` is the size of the finest scale.
    """
    scale = min(compute_scale(grey, pixel_count), MAX_ENLARGEMENT)
    image = resize_image(grey, scale)
    regions: list[TextRegion] = []
    for _ in range(SCALE_COUNT):
        for is_light, dark_on_light in ((False, image), (True, cv2.bitwise_not(image))):
            regions += [
                replace(region, is_light=is_light).scale_by(1 / scale)
                for region in _detect_dark_regions(dark_on_light)
            ]
        image, scale = resize_image(image, SCALE_STEP), scale * SCALE_STEP
    return _remove_stray_marks(_remove_overlapping(regions))


def _detect_dark_regions(grey: Pixels) -> Iterator[TextRegion]:
    glyphs = find_glyphs(grey)
    words = [chain for chain in link_marks(glyphs, LETTER_LINKS) if _is_plausible(glyphs, chain)]
    if not words:
        return
    for word_indices in link_marks(_summarize_chains(glyphs, words), WORD_LINKS):
        chain = np.concatenate([words[index] for index in word_indices])
        region = _measure_surroundings(grey, _fit_region(glyphs, chain))
        min_clarity = MIN_SHORT_CLARITY if region.is_short else MIN_CLARITY
        if region.clarity >= min_clarity and region.contrast >= MIN_CONTRAST:
            yield region


def _is_plausible(glyphs: Marks, chain: Indices) -> bool:
    height = glyphs.height[chain].max()
    length = glyphs.right[chain[-1]] - glyphs.left[chain[0]]
    return bool(height >= MIN_SHORT_CHAIN_HEIGHT or length >= MIN_SMALL_CHAIN_LENGTH * height)


def _summarize_chains(glyphs: Marks, chains: Sequence[Indices]) -> Marks:
    end_length = MIN_GLYPHS_FOR_SLOPE
    rows = [
        (
            glyphs.left[chain[0]],
            glyphs.right[chain[-1]],
            glyphs.left_y[chain[:end_length]].mean(),
            glyphs.left_y[chain[-end_length:]].mean(),
            glyphs.height[chain].max(),
        )
        for chain in chains
    ]
    return Marks(*np.array(rows).T)


def _fit_region(glyphs: Marks, chain: Indices) -> TextRegion:
    left, right = float(glyphs.left[chain[0]]), float(glyphs.right[chain[-1]])
    heights = glyphs.height[chain]
    x = (glyphs.left[chain] + glyphs.right[chain] - left - right) / 2
    bottoms = glyphs.left_y[chain] + heights / 2
    slope = _fit_baseline_slope(x, bottoms, float(heights.mean()))
    arch = (2 * x / (right - left)) ** 2
    slope, sag = _fit_curve(x, arch, bottoms, slope, float(heights.mean()))
    bottoms = bottoms - slope * x - sag * arch
    tops = bottoms - heights
    tolerance = max(ALIGNMENT_TOLERANCE * heights.mean(), 1)
    angle = math.atan(slope)
    return TextRegion(
        center_x=(left + right) / 2,
        center_y=float(tops.min() + bottoms.max()) / 2,
        width=(right - left) / math.cos(angle),
        height=float(bottoms.max() - tops.min()) * math.cos(angle),
        angle=angle,
        sag=sag,
        glyph_count=len(chain),
        alignment=max(
            float(np.mean(np.abs(edges - np.sort(edges)[len(edges) // 2]) <= tolerance))
            for edges in (tops, bottoms)
        ),
    )


def _fit_baseline_slope(x: Floats, bottoms: Floats, glyph_height: float) -> float:
    """Return the median slope between distant glyphs, which descenders do not affect."""
    if len(x) < MIN_GLYPHS_FOR_SLOPE:
        return 0.0
    runs = x[:, np.newaxis] - x
    is_distant = runs >= np.ptp(x) / 3
    slope = float(np.median((bottoms[:, np.newaxis] - bottoms)[is_distant] / runs[is_distant]))
    return slope if abs(slope) * np.ptp(x) >= MIN_RISE * glyph_height else 0.0


def _fit_curve(
    x: Floats, arch: Floats, bottoms: Floats, slope: float, glyph_height: float
) -> tuple[float, float]:
    """Return the slope and sag of a parabola, if it fits far better than the straight `slope`."""
    if len(x) < MIN_GLYPHS_FOR_CURVE:
        return slope, 0.0
    terms = np.column_stack([x, arch, np.ones_like(x)])
    coefficients = np.linalg.lstsq(terms, bottoms)[0]
    curved_error, straight_error = (
        np.median(np.abs(residuals - np.median(residuals)))
        for residuals in (bottoms - terms @ coefficients, bottoms - slope * x)
    )
    curved_slope, sag, _ = coefficients.tolist()
    is_curved = abs(sag) >= MIN_SAG * glyph_height and curved_error < straight_error / 2
    return (curved_slope, sag) if is_curved else (slope, 0.0)


def _measure_surroundings(grey: Pixels, region: TextRegion) -> TextRegion:
    """Add clarity and contrast. They expose textures, and the gaps between light letters."""
    scale = SAMPLE_HEIGHT / region.height
    size = (math.ceil(region.width * scale), SAMPLE_HEIGHT + 2 * SAMPLE_MARGIN)
    sample = region.crop_from(grey, scale, size)
    tones = np.sort(sample[SAMPLE_MARGIN:-SAMPLE_MARGIN], axis=None)
    ink, background = int(tones[len(tones) // 25]), int(tones[len(tones) * 4 // 5])
    contrast = max(background - ink, 1)
    deviation = np.abs(sample[[0, 1, -2, -1]].astype(np.float32) - background) / contrast
    clarity = 1 - float(np.minimum(deviation, 1).mean())
    return replace(region, clarity=clarity, contrast=contrast)


def _remove_overlapping(regions: list[TextRegion]) -> list[TextRegion]:
    """Keep the most text-like of the regions that several scales found at one position."""
    kept: list[TextRegion] = []
    for region in sorted(regions, key=lambda region: -region.text_likelihood):
        rivals = [other for other in kept if _can_hide(other, region)]
        shared_area = sum(_measure_shared_area(region, other) for other in rivals)
        max_share = MAX_SHARED_AREA_OF_SHORT if region.is_short else MAX_SHARED_AREA
        if shared_area <= max_share * region.width * region.height:
            kept.append(region)
        if len(kept) == MAX_REGION_COUNT:
            break
    return kept


def _can_hide(region: TextRegion, other: TextRegion) -> bool:
    """A coarse scale sees a badge, a banner or a paragraph as a few blobs, which hide no text."""
    if region.height < MAX_RIVAL_HEIGHT_RATIO * other.height:
        return True
    return not region.is_short and (
        other.is_short or (other.is_light == region.is_light and not other.is_regular)
    )


def _remove_stray_marks(regions: list[TextRegion]) -> list[TextRegion]:
    """Keep a lone glyph only near a longer line, as the day of a date badge or a table cell is."""
    line_boxes = [region.box for region in regions if region.glyph_count > 1]

    def is_near_line(box: Box) -> bool:
        return any(
            box.measure_y_overlap(other) > -box.height
            and box.measure_x_overlap(other) > -MAX_LONE_GLYPH_DISTANCE * box.height
            for other in line_boxes
        )

    return [
        region
        for region in regions
        if region.width >= MIN_ASPECT_RATIO * region.height
        and (region.glyph_count > 1 or region.width > 2 * region.height or is_near_line(region.box))
    ]


def _measure_shared_area(first: TextRegion, second: TextRegion) -> float:
    if first.box.measure_y_overlap(second.box) <= 0 or first.box.measure_x_overlap(second.box) <= 0:
        return 0.0
    _, corners = cv2.rotatedRectangleIntersection(first.rectangle, second.rectangle)
    return 0.0 if corners is None else cv2.contourArea(cv2.convexHull(corners))
