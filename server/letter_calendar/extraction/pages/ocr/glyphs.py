"""Finds marks of a letter's size in a grey image and links neighbours into chains."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from letter_calendar.extraction.pages.geometry import Pixels

Floats = NDArray[np.floating]
Indices = NDArray[np.intp]

# The sizes that one scale looks for, in pixels. Larger type is found at a smaller scale.
MIN_GLYPH_HEIGHT = 6
MAX_GLYPH_HEIGHT = 80
MAX_STROKE_WIDTH = 19
# Longer than any stroke of a glyph, so only underlines and table rules match.
MIN_RULE_LENGTH = 71
# Grey levels by which ink differs from its background; paper grain and JPEG noise stay below.
MIN_CONTRAST = 20
# A pixel is ink when it is at least half as dark as the darkest pixel within this window.
PEAK_WINDOW = 7
# Letters that touch form one wide mark; anything longer or emptier is a rule or a frame.
MAX_ASPECT_RATIO = 14
MIN_FILL_RATIO = 0.1
# A mark attached to a larger dark area is the hairline of a huge letter or a gap in light text.
ATTACHMENT_WINDOW = 5
MAX_ATTACHED_SHARE = 0.04
# Bounds the time spent on a photo of gravel or fabric. A dense page has about 5,000 glyphs.
MAX_GLYPH_COUNT = 12_000
# Letters of one line share their ink; the parts of a picture beside them mostly do not.
MAX_TONE_DIFFERENCE = 55
LINK_BATCH_SIZE = 128
# OpenCV releases the GIL, so its calls on several images overlap.
THREAD_COUNT = 3


@dataclass(frozen=True)
class Marks:
    """Glyphs or chains of glyphs, as parallel arrays."""

    left: Floats
    right: Floats
    left_y: Floats
    """The vertical center at the left end."""
    right_y: Floats
    height: Floats
    tone: Floats
    """The mean grey level of the ink."""


@dataclass(frozen=True)
class LinkLimits:
    max_gap: float
    """In heights of the taller mark."""
    max_offset: float
    """The vertical distance between the centers, in heights of the taller mark."""
    max_height_ratio: float


def measure_darkness(grey: Pixels, max_stroke_width: int) -> Pixels:
    """Return how much darker than its background each pixel of a stroke is.

    Shadows, gradients and the edges of panels are wider than a stroke, so they give 0.
    """
    kernel = np.ones((max_stroke_width, max_stroke_width), np.uint8)
    return cv2.morphologyEx(grey, cv2.MORPH_BLACKHAT, kernel)


def find_glyphs(grey: Pixels) -> Marks:
    """Return the marks that are darker than their background."""
    darkness = measure_darkness(grey, MAX_STROKE_WIDTH)
    peak = cv2.dilate(darkness, np.ones((PEAK_WINDOW, PEAK_WINDOW), np.uint8))
    ink = cv2.compare(darkness, np.maximum(peak // 2, MIN_CONTRAST), cv2.CMP_GT)
    rules = cv2.morphologyEx(ink, cv2.MORPH_OPEN, np.ones((1, MIN_RULE_LENGTH), np.uint8))
    ink = cv2.subtract(ink, rules)
    count, labels = cv2.connectedComponents(ink)
    # Few pixels are ink, so measuring only those is faster than OpenCV's statistics.
    ink_indices = np.flatnonzero(ink > 0)
    ink_labels = labels.take(ink_indices).astype(np.intp)
    rows, columns = np.divmod(ink_indices.astype(np.int32), ink.shape[1])
    left, width = _measure_extents(columns, ink_labels, count)
    top, height = _measure_extents(rows, ink_labels, count)
    area = np.bincount(ink_labels, minlength=count)[1:].astype(np.float32)
    is_attached = _find_attached_pixels(grey, darkness, ink_indices)
    attached_area = np.bincount(ink_labels[is_attached], minlength=count)
    tone = np.bincount(ink_labels, weights=grey.take(ink_indices), minlength=count)[1:] / area
    is_glyph = (
        (height >= MIN_GLYPH_HEIGHT)
        & (height <= MAX_GLYPH_HEIGHT)
        & (width <= MAX_ASPECT_RATIO * height)
        & (height <= MAX_ASPECT_RATIO * width)
        & (area >= MIN_FILL_RATIO * width * height)
        & (attached_area[1:] <= MAX_ATTACHED_SHARE * area)
    )
    kept = np.flatnonzero(is_glyph)[np.argsort(-area[is_glyph])[:MAX_GLYPH_COUNT]]
    center_y = (top + height / 2)[kept]
    return Marks(left[kept], (left + width)[kept], center_y, center_y, height[kept], tone[kept])


def link_marks(marks: Marks, limits: LinkLimits) -> list[Indices]:
    """Return chains of mark indices, each from left to right. Every mark is in one chain."""
    successors: dict[int, int] = {}
    linked: set[int] = set()
    for _, index, successor in sorted(_find_links(marks, limits)):
        if index not in successors and successor not in linked:
            successors[index] = successor
            linked.add(successor)
    chains = [[index] for index in range(len(marks.left)) if index not in linked]
    for chain in chains:
        while chain[-1] in successors:
            chain.append(successors[chain[-1]])
    return [np.array(chain) for chain in chains]


def _measure_extents(positions: Pixels, labels: Indices, count: int) -> tuple[Floats, Floats]:
    """Return the start and the length along one axis of each label except the background's."""
    starts = np.full(count, positions.max(initial=0))
    ends = np.zeros_like(starts)
    np.minimum.at(starts, labels, positions)
    np.maximum.at(ends, labels, positions)
    return starts[1:].astype(np.float32), (ends - starts + 1)[1:].astype(np.float32)


def _find_attached_pixels(grey: Pixels, darkness: Pixels, indices: Indices) -> NDArray[np.bool_]:
    """Return which pixels at the flat `indices` touch a dark area too wide to be a stroke."""
    background = cv2.add(grey, darkness)
    darkest_background = cv2.erode(background, np.ones((ATTACHMENT_WINDOW,) * 2, np.uint8))
    depths = darkest_background.take(indices).astype(np.int16) - grey.take(indices)
    return depths < darkness.take(indices) // 2


def _find_links(marks: Marks, limits: LinkLimits) -> list[tuple[float, int, int]]:
    """Return the cost, index and successor index of each mark's best link to the right."""
    links: list[tuple[float, int, int]] = []
    order = np.argsort(marks.right_y)
    for start in range(0, len(order), LINK_BATCH_SIZE):
        batch = order[start : start + LINK_BATCH_SIZE]
        reach = marks.height[batch].max() * limits.max_height_ratio * limits.max_offset
        top, bottom = marks.right_y[batch[0]] - reach, marks.right_y[batch[-1]] + reach
        candidates = np.flatnonzero((marks.left_y >= top) & (marks.left_y <= bottom))
        if candidates.size:
            costs = _compute_link_costs(marks, batch[:, np.newaxis], candidates, limits)
            best = zip(costs.min(axis=1), batch, candidates[costs.argmin(axis=1)], strict=True)
            links += [(float(c), int(i), int(j)) for c, i, j in best if np.isfinite(c)]
    return links


def _compute_link_costs(
    marks: Marks, first: Indices, second: Indices, limits: LinkLimits
) -> Floats:
    taller = np.maximum(marks.height[first], marks.height[second])
    shorter = np.minimum(marks.height[first], marks.height[second])
    gap = marks.left[second] - marks.right[first]
    offset = np.abs(marks.left_y[second] - marks.right_y[first])
    is_linkable = (
        (marks.left[second] > marks.left[first])
        & (marks.right[second] > marks.right[first])
        & (gap > -taller)
        & (gap <= limits.max_gap * taller)
        & (offset <= limits.max_offset * taller)
        & (np.abs(marks.tone[first] - marks.tone[second]) <= MAX_TONE_DIFFERENCE)
        & (taller <= limits.max_height_ratio * shorter)
    )
    return np.where(is_linkable, gap + offset, np.inf)
