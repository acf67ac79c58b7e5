"""Measures how little the ink of a strip resembles a line of letters, without reading it."""

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Pixels

# A letter is this tall, in heights of its line.
LETTER_HEIGHT_RANGE = (0.39, 1.22)

# For each measure, the value of ordinary print and the points for each unit below it.
INK_SHARE_IN_LINE = (1.0, 11)
INK_SHARE_IN_LETTERS = (0.99, 6.5)
UPRIGHT_EDGE_SHARE = (0.55, 16)
STROKES_PER_LINE_HEIGHT = (1.4, 2.5)
STROKE_WIDTH_EVENNESS = (0.79, 7)
STROKE_DARKNESS = (0.97, 4)


def measure_irregularity(ink: Pixels, mask: Pixels, line_area: tuple[slice, slice]) -> float:
    """Return points that are near 0 for clean print and above 5 for most parts of pictures.

    `mask` is 1 where `ink` is dark, and `line_area` is the part of both without the margins.
    """
    line = ink[line_area].astype(np.int16)
    if not mask[line_area].any():
        return np.inf
    line_height, line_width = line.shape
    *_, heights, areas = cv2.connectedComponentsWithStats(mask)[2][1:].T
    min_height, max_height = (share * line_height for share in LETTER_HEIGHT_RANGE)
    is_letter = (heights >= min_height) & (heights <= max_height)
    upright_edges, level_edges = (np.abs(np.diff(line, axis=axis)).sum() for axis in (1, 0))
    depths = cv2.distanceTransform(mask, cv2.DIST_L2, 3)
    is_ridge = (depths >= cv2.dilate(depths, np.ones((3, 3), np.uint8))) & (mask > 0)
    measures = (
        (mask[line_area].sum() / areas.sum(), INK_SHARE_IN_LINE),
        (areas[is_letter].sum() / areas.sum(), INK_SHARE_IN_LETTERS),
        (upright_edges / (upright_edges + level_edges + 1), UPRIGHT_EDGE_SHARE),
        (upright_edges / (2 * 255 * line_width), STROKES_PER_LINE_HEIGHT),
        (1 - depths[is_ridge].std() / depths[is_ridge].mean(), STROKE_WIDTH_EVENNESS),
        (ink[is_ridge].mean() / 255, STROKE_DARKNESS),
    )
    return float(sum(points * max(normal - value, 0) for value, (normal, points) in measures))
