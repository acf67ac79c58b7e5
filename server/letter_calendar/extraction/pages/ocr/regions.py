"""The shape of one line of text, fitted to a chain of glyphs."""

import math
from dataclasses import dataclass, replace
from functools import cached_property
from statistics import median

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Box, Pixels, enclose_points
from letter_calendar.extraction.pages.ocr.glyphs import Floats, Indices, Marks

# With fewer glyphs, or a smaller rise in glyph heights, ascenders pass for a tilt.
MIN_GLYPHS_FOR_SLOPE = 4
MIN_RISE = 0.2
MIN_GLYPHS_FOR_CURVE = 7
MIN_SAG = 0.35
ALIGNMENT_TOLERANCE = 0.13

# A line is sampled at this height with a margin above and below, to compare ink and surroundings.
SAMPLE_HEIGHT = 20
SAMPLE_MARGIN = 3

MAX_SHORT_GLYPH_COUNT = 3
# Cork, wood grain and foliage do not reach all four of these at once.
MIN_REGULAR_GLYPH_COUNT = 5
MIN_REGULAR_ALIGNMENT = 0.7
MIN_REGULAR_CLARITY = 0.85
MIN_REGULAR_CONTRAST = 50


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

    @cached_property
    def rectangle(self) -> cv2.typing.RotatedRect:
        center = self.map_to_page(np.zeros(1), np.full(1, self.sag / 2))
        size = (self.width, self.height + abs(self.sag))
        return (float(center[0][0]), float(center[1][0])), size, math.degrees(self.angle)

    @property
    def is_short(self) -> bool:
        return self.glyph_count <= MAX_SHORT_GLYPH_COUNT

    @property
    def is_clean(self) -> bool:
        """Whether the ink is strong and its background even."""
        return self.clarity >= MIN_REGULAR_CLARITY and self.contrast >= MIN_REGULAR_CONTRAST

    @property
    def is_regular(self) -> bool:
        """Whether the region is almost certainly text, whatever OCR makes of it."""
        return (
            self.glyph_count >= MIN_REGULAR_GLYPH_COUNT
            and self.alignment >= MIN_REGULAR_ALIGNMENT
            and self.is_clean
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


def fit_region(glyphs: Marks, chain: Indices) -> TextRegion:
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
    if abs(slope) * np.ptp(x) < MIN_RISE * glyph_height:
        return 0.0
    # A raised suffix tilts the fit of a short line, although most glyphs are level.
    return slope if _measure_spread(bottoms - slope * x) <= _measure_spread(bottoms) else 0.0


def _measure_spread(values: Floats) -> float:
    center = median(values.tolist())
    return float(median(abs(value - center) for value in values.tolist()))


def _fit_curve(
    x: Floats, arch: Floats, bottoms: Floats, slope: float, glyph_height: float
) -> tuple[float, float]:
    """Return the slope and sag of a parabola, if it fits far better than the straight `slope`."""
    if len(x) < MIN_GLYPHS_FOR_CURVE:
        return slope, 0.0
    terms = np.column_stack([x, arch, np.ones_like(x)])
    coefficients = np.linalg.lstsq(terms, bottoms)[0]
    curved_error = _measure_spread(bottoms - terms @ coefficients)
    straight_error = _measure_spread(bottoms - slope * x)
    curved_slope, sag, _ = coefficients.tolist()
    is_curved = abs(sag) >= MIN_SAG * glyph_height and curved_error < straight_error / 2
    return (curved_slope, sag) if is_curved else (slope, 0.0)


def measure_surroundings(grey: Pixels, region: TextRegion) -> TextRegion:
    """Add clarity and contrast. They expose textures, and the gaps between light letters."""
    scale = SAMPLE_HEIGHT / region.height
    size = (math.ceil(region.width * scale), SAMPLE_HEIGHT + 2 * SAMPLE_MARGIN)
    sample = region.crop_from(grey, scale, size)
    # The stable sort of bytes is a radix sort, which is the fastest.
    tones = np.sort(sample[SAMPLE_MARGIN:-SAMPLE_MARGIN], axis=None, kind="stable")
    ink, background = int(tones[len(tones) // 25]), int(tones[len(tones) * 4 // 5])
    contrast = max(background - ink, 1)
    deviation = np.abs(sample[[0, 1, -2, -1]].astype(np.float32) - background) / contrast
    clarity = 1 - float(np.minimum(deviation, 1).mean())
    return replace(region, clarity=clarity, contrast=contrast)
