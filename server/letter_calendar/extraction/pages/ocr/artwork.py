"""Notices that much of what is printed on a page was not read as text."""

from collections.abc import Sequence

import cv2

from letter_calendar.extraction.pages.geometry import Pixels, compute_scale
from letter_calendar.extraction.pages.lines import Line

SEARCH_PIXELS = 190_000
# Folds, shadows and the grain of paper have weaker edges.
EDGE_THRESHOLDS = (100, 200)
# In pixels of the search image. The border may show the table around the sheet.
LINE_MARGIN = 2
BORDER_WIDTH = 8
# A letter's logo and signature have a smaller share of its edges.
MIN_ARTWORK_SHARE = 0.2


def has_artwork(image: Pixels, lines: Sequence[Line]) -> bool:
    """Return whether many edges are outside `lines`, as those of pictures and ornate type are."""
    scale = compute_scale(image, SEARCH_PIXELS)
    edges = cv2.Canny(cv2.resize(image, None, fx=scale, fy=scale), *EDGE_THRESHOLDS)
    inner_edges = edges[BORDER_WIDTH:-BORDER_WIDTH, BORDER_WIDTH:-BORDER_WIDTH]
    edge_count = inner_edges.sum()
    for line in lines:
        box = line.box.scale_by(scale)
        top_left = (round(box.left) - LINE_MARGIN, round(box.top) - LINE_MARGIN)
        bottom_right = (round(box.right) + LINE_MARGIN, round(box.bottom) + LINE_MARGIN)
        cv2.rectangle(edges, top_left, bottom_right, 0, cv2.FILLED)
    return bool(inner_edges.sum() > MIN_ARTWORK_SHARE * edge_count)
