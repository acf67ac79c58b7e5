"""Separates a page into layers of one colour each, and finds the lines of large type in them.

A layer holds the letters without the picture, outline or drop shadow that they touch.
"""

from collections.abc import Iterator
from dataclasses import replace

import cv2
import numpy as np
from numpy.typing import NDArray

from letter_calendar.extraction.pages.geometry import Pixels, compute_scale, resize_image
from letter_calendar.extraction.pages.ocr.arcs import find_arcs
from letter_calendar.extraction.pages.ocr.glyphs import (
    Floats,
    Indices,
    LinkLimits,
    Marks,
    link_marks,
)
from letter_calendar.extraction.pages.ocr.regions import TextRegion, fit_region
from letter_calendar.extraction.pages.ocr.strips import Strip, cut_strips

LAYER_PIXELS = 900_000
PALETTE_PIXELS = 200_000
# A pixel is inside a stroke or a panel when its neighbours differ by fewer levels than this.
MAX_FLAT_RANGE = 30
HISTOGRAM_STEP = 16
MAX_COLOR_COUNT = 8
MIN_COLOR_SHARE = 0.0008
# Distances in RGB: a pixel is fully ink up to the first, and not at all from the second.
INK_DISTANCES = (35, 85)
MIN_PALETTE_DISTANCE = 55
MIN_INK = 128

# In pixels of the layer. The first pass finds smaller type.
MIN_GLYPH_HEIGHT = 13
MAX_GLYPH_HEIGHT_SHARE = 0.4
MAX_ASPECT_RATIO = 12
MIN_FILL_RATIO = 0.12
MAX_GLYPH_COUNT = 1500
LINKS = LinkLimits(max_gap=1.1, max_offset=0.4, max_height_ratio=2.2)

MIN_GLYPH_COUNT = 3
MIN_ALIGNMENT = 0.5
# The share of a line's length that its glyphs cover. The counters of other letters cover less.
MIN_DENSITY = 0.5
# Blobs fill most of their bounding boxes, and letters do not.
MAX_MEAN_FILL_RATIO = 0.82
# The outline of a letter is at most this many times as long as that of its bounding box.
MAX_ROUGHNESS = 2.4
# In heights of the line.
UNLINKED_MARK_SIZES = (1 / 14, 1.3)


def cut_layer_strips(image: Pixels) -> Iterator[Strip]:
    """Yield the lines of glyphs in each of the main colours of an RGB page."""
    scale = compute_scale(image, LAYER_PIXELS)
    reduced = resize_image(image, scale)
    for color in _find_palette(reduced):
        ink = _measure_ink(reduced, color)
        # Letters of many colours are what remains without their background or outline.
        for layer in (ink, cv2.bitwise_not(ink)):
            text_ink, regions = _find_lines(layer)
            for strip in cut_strips(cv2.bitwise_not(text_ink), regions):
                yield replace(strip, region=strip.region.scale_by(1 / scale))


def _find_palette(image: Pixels) -> list[tuple[float, ...]]:
    """Return the most frequent colours of flat areas, no two of them alike."""
    sample = resize_image(image, compute_scale(image, PALETTE_PIXELS))
    ranges = cv2.morphologyEx(sample, cv2.MORPH_GRADIENT, np.ones((2, 2), np.uint8))
    is_flat = cv2.inRange(ranges, np.full(3, 0), np.full(3, MAX_FLAT_RANGE))
    bin_count = 256 // HISTOGRAM_STEP
    counts = cv2.calcHist([sample], [0, 1, 2], is_flat, [bin_count] * 3, [0, 256] * 3).ravel()
    colors = (np.indices((bin_count,) * 3).reshape(3, -1).T + 0.5) * HISTOGRAM_STEP
    palette: list[tuple[float, ...]] = []
    while len(palette) < MAX_COLOR_COUNT and counts.max() >= MIN_COLOR_SHARE * is_flat.size:
        color = colors[counts.argmax()]
        palette.append(tuple(color.tolist()))
        counts[np.linalg.norm(colors - color, axis=1) < MIN_PALETTE_DISTANCE] = 0
    return palette


def _measure_ink(image: Pixels, color: tuple[float, ...]) -> Pixels:
    """Return 255 where `image` has `color`, falling to 0 with the distance from it."""
    # Squares are divided by this, so that their sum fits in a byte up to the larger distance.
    unit = INK_DISTANCES[1] ** 2 / 255
    levels = np.arange(256)
    squares = np.minimum((levels[:, np.newaxis] - color) ** 2 / unit, 255).astype(np.uint8)
    sums = cv2.transform(cv2.LUT(image, squares[np.newaxis]), np.ones((1, 3)))
    ink_levels = np.interp(np.sqrt(levels * unit), INK_DISTANCES, (255, 0))
    return cv2.LUT(sums, ink_levels.astype(np.uint8))


def _find_lines(ink: Pixels) -> tuple[Pixels, list[TextRegion]]:
    """Return `ink` with only its lines of glyphs, and the regions of those lines."""
    mask = (ink >= MIN_INK).astype(np.uint8)
    count, labels, statistics, centers = cv2.connectedComponentsWithStats(mask)
    left, top, width, height, area = statistics.astype(np.float32).T
    outline = cv2.subtract(mask, cv2.erode(mask, np.ones((3, 3), np.uint8)))
    outline_length = np.bincount(labels[outline > 0], minlength=count)
    fill_ratio = area / np.maximum(width * height, 1)
    is_glyph = (
        (height >= MIN_GLYPH_HEIGHT)
        & (height <= MAX_GLYPH_HEIGHT_SHARE * max(ink.shape))
        & (width <= MAX_ASPECT_RATIO * height)
        & (height <= 2 * MAX_ASPECT_RATIO * width)
        & (fill_ratio >= MIN_FILL_RATIO)
        & ((outline_length <= MAX_ROUGHNESS * 2 * (width + height)) | (width > height))
    )
    is_glyph[0] = False  # Label 0 is the background.
    kept = np.flatnonzero(is_glyph)[np.argsort(-area[is_glyph])[:MAX_GLYPH_COUNT]]
    center_y = (top + height / 2)[kept]
    glyphs = Marks(
        left[kept], (left + width)[kept], center_y, center_y, height[kept], np.zeros(len(kept))
    )
    regions = []
    is_text = np.zeros(count, bool)
    for chain, region in (*_find_level_lines(glyphs), *find_arcs(glyphs)):
        is_solid = fill_ratio[kept[chain]].mean() > MAX_MEAN_FILL_RATIO
        if region.alignment >= MIN_ALIGNMENT and not is_solid:
            regions.append(replace(region, clarity=1, contrast=255))
            is_text[kept[chain]] = True
            is_text |= _find_unlinked_marks(region, centers, np.maximum(width, height))
    is_text_pixel = is_text.take(np.asarray(labels, np.intp))
    text_mask = cv2.dilate(is_text_pixel.astype(np.uint8), np.ones((3, 3), np.uint8))
    return cv2.bitwise_and(ink, ink, mask=text_mask), regions


def _find_level_lines(glyphs: Marks) -> Iterator[tuple[Indices, TextRegion]]:
    for chain in link_marks(glyphs, LINKS):
        if _is_line(glyphs, chain):
            yield chain, fit_region(glyphs, chain)


def _is_line(glyphs: Marks, chain: Indices) -> bool:
    length = glyphs.right[chain[-1]] - glyphs.left[chain[0]]
    # The letters of script type are joined, so a word may be one or two glyphs.
    is_long = len(chain) >= MIN_GLYPH_COUNT or length >= 2 * glyphs.height[chain].max()
    covered_length = (glyphs.right[chain] - glyphs.left[chain]).sum()
    return bool(is_long and covered_length >= MIN_DENSITY * length)


def _find_unlinked_marks(region: TextRegion, centers: Pixels, sizes: Floats) -> NDArray[np.bool_]:
    """Return which components are the dots, dashes and ornate initials of the line in `region`."""
    box = region.box
    x, y = centers.T
    is_near = np.abs(x - box.center_x) <= (box.width + region.height) / 2
    is_level = (y >= box.top) & (y <= box.bottom)
    min_size, max_size = (share * region.height for share in UNLINKED_MARK_SIZES)
    is_mark: NDArray[np.bool_] = is_near & is_level & (sizes >= min_size) & (sizes <= max_size)
    return is_mark
