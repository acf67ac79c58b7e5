"""Finds lines that are steeply tilted or set along a circle, with each letter turned to match."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from letter_calendar.extraction.pages.ocr.glyphs import (
    Floats,
    Indices,
    LinkLimits,
    Marks,
    link_marks,
)
from letter_calendar.extraction.pages.ocr.regions import TextRegion

LINKS = LinkLimits(max_gap=0.9, max_offset=0.85, max_height_ratio=1.8)
MIN_GLYPH_COUNT = 5
# Ordinary detection follows a line that is more level than this at both ends.
MIN_END_ANGLE = math.radians(14)
MAX_END_ANGLE = math.radians(70)
# In glyph heights. Ascenders alone bend the fitted curve by less than the first.
MIN_SAG = 0.3
MAX_DEVIATION = 0.3
MIN_ALIGNMENT = 0.8
GLYPH_ASPECT_RATIO = 0.7
OUTLINE_POINT_COUNT = 9


@dataclass(frozen=True)
class ArcRegion(TextRegion):
    """A line along a circle. `width` is its length, and `angle` its tilt at the center."""

    sweep: float = 0.0
    """The clockwise turn from the first letter to the last, in radians."""

    @cached_property
    def rectangle(self) -> cv2.typing.RotatedRect:
        along = np.linspace(-self.width / 2, self.width / 2, OUTLINE_POINT_COUNT)
        x, y = self.map_to_page(along, np.array([[-self.height / 2], [self.height / 2]]))
        return cv2.minAreaRect(np.column_stack([x.ravel(), y.ravel()]).astype(np.float32))

    def map_to_page(self, along: Floats, across: Floats) -> tuple[Floats, Floats]:
        turn = along * (self.sweep / self.width)
        # The chord to each point, in a form that also holds for a straight line.
        chord = along * np.sinc(turn / math.tau)
        x = chord * np.cos(turn / 2) - across * np.sin(turn)
        y = chord * np.sin(turn / 2) + across * np.cos(turn)
        return super().map_to_page(x, y)


def find_arcs(glyphs: Marks) -> Iterator[tuple[Indices, TextRegion]]:
    """Yield each chain of glyphs that follows a steep line or a circle, with its region."""
    for chain in link_marks(glyphs, LINKS):
        if len(chain) >= MIN_GLYPH_COUNT and (region := _fit_arc(glyphs, chain)):
            yield chain, region


def _fit_arc(glyphs: Marks, chain: Indices) -> ArcRegion | None:
    # Points are complex numbers, so that a product turns them.
    centers = (glyphs.left[chain] + glyphs.right[chain]) / 2 + 1j * glyphs.left_y[chain]
    size = float(np.median(glyphs.height[chain]))
    direction = np.exp(1j * math.atan(np.polyfit(centers.real, centers.imag, 1)[0]))
    origin = (centers[0] + centers[-1]) / 2
    offsets = (centers - origin) / direction
    chord = float(np.ptp(offsets.real))
    curve = np.polyfit(offsets.real, offsets.imag, 2)
    if abs(curve[0]) * chord**2 / 4 < MIN_SAG * size:
        curve = np.array([0, *np.polyfit(offsets.real, offsets.imag, 1)])
    sweep = 4 * math.atan(curve[0] * chord / 2)
    angle = float(np.angle(direction)) + math.atan(curve[1])
    turns = angle + sweep * offsets.real / chord
    deviations = (offsets.imag - np.polyval(curve, offsets.real)) * np.cos(turns - angle)
    is_aligned = np.abs(deviations) <= MAX_DEVIATION * size
    end_angle = abs(angle) + abs(sweep) / 2
    if is_aligned.mean() < MIN_ALIGNMENT or not MIN_END_ANGLE <= end_angle <= MAX_END_ANGLE:
        return None
    # The bounding box of a turned glyph is taller than the glyph.
    heights = glyphs.height[chain] / (
        np.cos(turns) + GLYPH_ASPECT_RATIO * np.abs(np.sin(turns)) / 2
    )
    top = float((deviations - heights / 2)[is_aligned].min())
    bottom = float((deviations + heights / 2)[is_aligned].max())
    center = origin + 1j * direction * (curve[2] + (top + bottom) / 2)
    length = chord / float(np.sinc(sweep / math.tau))
    return ArcRegion(
        center_x=float(center.real),
        center_y=float(center.imag),
        width=length + size,
        height=bottom - top,
        angle=angle,
        glyph_count=len(chain),
        alignment=float(is_aligned.mean()),
        sweep=sweep * (length + size) / length,
    )
