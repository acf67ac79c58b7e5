"""Detects lines of text of any size, polarity and tilt, without reading them."""

from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from statistics import fmean

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import (
    Box,
    Pixels,
    compute_scale,
    resize_image,
)
from letter_calendar.extraction.pages.ocr.glyphs import (
    MIN_CONTRAST,
    THREAD_COUNT,
    Floats,
    Indices,
    LinkLimits,
    Marks,
    find_glyphs,
    link_marks,
)
from letter_calendar.extraction.pages.ocr.regions import (
    TextRegion,
    fit_region,
    measure_surroundings,
)

# At this size the small print of an A4 page is above MIN_GLYPH_HEIGHT.
DETECTION_PIXELS = 2_400_000
MAX_ENLARGEMENT = 2.5
# Each scale covers a range of sizes that overlaps the next; four reach a third of the page.
SCALE_STEP = 0.4
SCALE_COUNT = 4

LETTER_LINKS = LinkLimits(max_gap=1.0, max_offset=0.42, max_height_ratio=2.3)
# Bridges a dash, a bullet or wide letter spacing between two chains of one size.
WORD_LINKS = LinkLimits(max_gap=2.2, max_offset=0.35, max_height_ratio=1.5)
# The level of each end of a chain is the mean of this many glyphs.
END_GLYPH_COUNT = 4
# Larger lowercase letters come with capitals above MAX_GLYPH_HEIGHT, which the chain would lack.
MAX_MEAN_GLYPH_HEIGHT = 46
# Small marks in short chains are mostly specks, or the dots and accents of larger type.
MIN_SHORT_CHAIN_HEIGHT = 11
MIN_SMALL_CHAIN_LENGTH = 2.2
# A chain of a few glyphs is more often part of a picture, so it needs cleaner surroundings.
MIN_CLARITY = 0.62
MIN_SHORT_CLARITY = 0.74

# A region is a duplicate when better regions cover this share of it.
MAX_SHARED_AREA = 0.45
MAX_SHARED_AREA_OF_SHORT = 0.15
MAX_ALTERNATIVE_HEIGHT_RATIO = 1.4
# The digit 1 is wider than this; a piece of a frame is not.
MIN_ASPECT_RATIO = 0.18
# Longer than any line of print, and short enough for Tesseract's largest image.
MAX_ASPECT_RATIO = 200
# In glyph heights, sideways to the nearest longer line.
MAX_LONE_GLYPH_DISTANCE = 8
# These bound the OCR time of one page. A dense timetable has about 400 cells, all clean.
MAX_REGION_COUNT = 600
MAX_UNCLEAN_RANK = 220


def detect_regions(
    grey: Pixels, pixel_count: float = DETECTION_PIXELS, ignored_polygon: Floats | None = None
) -> list[TextRegion]:
    """Return the lines of dark and of light text that run within about 20° of horizontal.

    The most text-like come first. `pixel_count` is the size of the finest scale.
    Lines with both ends in `ignored_polygon` are left out.
    """
    scale = min(compute_scale(grey, pixel_count), MAX_ENLARGEMENT)
    image = resize_image(grey, scale)
    searches = []
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        for _ in range(SCALE_COUNT):
            searches += [
                executor.submit(_detect_at_scale, image, scale, is_light, ignored_polygon)
                for is_light in (False, True)
            ]
            image, scale = resize_image(image, SCALE_STEP), scale * SCALE_STEP
    regions = [region for search in searches for region in search.result()]
    return _remove_stray_marks(_remove_overlapping(regions))


def _detect_at_scale(
    image: Pixels, scale: float, is_light: bool, ignored_polygon: Floats | None
) -> list[TextRegion]:
    grey = cv2.bitwise_not(image) if is_light else image
    glyphs = find_glyphs(grey)
    regions = (
        measure_surroundings(grey, fit_region(glyphs, chain))
        for chain in _link_lines(glyphs)
        if ignored_polygon is None or not _is_within(glyphs, chain, ignored_polygon * scale)
    )
    return [
        replace(region, is_light=is_light).scale_by(1 / scale)
        for region in regions
        if region.clarity >= (MIN_SHORT_CLARITY if region.is_short else MIN_CLARITY)
        and region.contrast >= MIN_CONTRAST
    ]


def _link_lines(glyphs: Marks) -> Iterator[Indices]:
    words = [chain for chain in link_marks(glyphs, LETTER_LINKS) if _is_plausible(glyphs, chain)]
    if not words:
        return
    for word_indices in link_marks(_summarize_chains(glyphs, words), WORD_LINKS):
        yield np.concatenate([words[index] for index in word_indices])


def _is_within(glyphs: Marks, chain: Indices, polygon: Floats) -> bool:
    first, last = chain[0], chain[-1]
    ends = (glyphs.left[first], glyphs.left_y[first]), (glyphs.right[last], glyphs.right_y[last])
    return all(cv2.pointPolygonTest(polygon, end, measureDist=False) >= 0 for end in ends)


def _is_plausible(glyphs: Marks, chain: Indices) -> bool:
    heights = glyphs.height[chain].tolist()
    height, length = max(heights), glyphs.right[chain[-1]] - glyphs.left[chain[0]]
    is_speck = height < MIN_SHORT_CHAIN_HEIGHT and length < MIN_SMALL_CHAIN_LENGTH * height
    return bool(not is_speck and fmean(heights) <= MAX_MEAN_GLYPH_HEIGHT)


def _summarize_chains(glyphs: Marks, chains: Sequence[Indices]) -> Marks:
    end_length = END_GLYPH_COUNT
    rows = [
        (
            glyphs.left[chain[0]],
            glyphs.right[chain[-1]],
            glyphs.left_y[chain[:end_length]].mean(),
            glyphs.left_y[chain[-end_length:]].mean(),
            glyphs.height[chain].max(),
            glyphs.tone[chain].mean(),
        )
        for chain in chains
    ]
    return Marks(*np.array(rows).T)


def _remove_overlapping(regions: list[TextRegion]) -> list[TextRegion]:
    """Keep the most text-like of the regions that several scales found at one position."""
    kept: list[TextRegion] = []
    for region in sorted(regions, key=lambda region: -region.text_likelihood):
        if len(kept) >= MAX_UNCLEAN_RANK and not region.is_clean:
            continue
        neighbors = [other for other in kept if not region.box.is_apart_from(other.box)]
        alternatives = [other for other in neighbors if _can_hide(other, region)]
        shared_area = sum(_measure_shared_area(region, other) for other in alternatives)
        max_share = MAX_SHARED_AREA_OF_SHORT if region.is_short else MAX_SHARED_AREA
        if shared_area <= max_share * region.width * region.height:
            kept.append(region)
        if len(kept) == MAX_REGION_COUNT:
            break
    return kept


def _can_hide(region: TextRegion, other: TextRegion) -> bool:
    """Return whether `region` makes `other` redundant where the two overlap."""
    if region.is_light != other.is_light:
        # Either may be the drop shadow or the outline of the other, so OCR decides.
        return other.is_short and not region.is_short
    if region.height < MAX_ALTERNATIVE_HEIGHT_RATIO * other.height:
        return True
    # A coarse scale sees a badge or a paragraph as a few blobs, which hide no text.
    return not region.is_short and not other.is_regular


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
        if MIN_ASPECT_RATIO <= region.width / region.height <= MAX_ASPECT_RATIO
        and (region.glyph_count > 1 or region.width > 2 * region.height or is_near_line(region.box))
    ]


def _measure_shared_area(first: TextRegion, second: TextRegion) -> float:
    _, corners = cv2.rotatedRectangleIntersection(first.rectangle, second.rectangle)
    return 0.0 if corners is None else cv2.contourArea(cv2.convexHull(corners))
