"""Measures how bold a word is printed."""

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Box, Pixels

MARGIN = 2
# A smaller range of grey levels is noise on a blank background.
MIN_INK_CONTRAST = 12


def measure_stroke_width(image: Pixels, box: Box) -> float:
    """Return the mean stroke width of the text in `box` of an RGB image, or 0 if it is blank."""
    top, left = max(int(box.top) - MARGIN, 0), max(int(box.left) - MARGIN, 0)
    crop = image[top : max(int(box.bottom) + MARGIN, 0), left : max(int(box.right) + MARGIN, 0)]
    if min(crop.shape[:2]) < MARGIN:
        return 0.0
    background = np.median(np.concatenate([crop[0], crop[-1]]), axis=0)
    ink = np.abs(crop - background).max(axis=2).astype(np.float32)
    if ink.max() < MIN_INK_CONTRAST:
        return 0.0
    # A stroke's area is its width times half of its outline, and the gradient sums to the outline.
    outline_length = cv2.magnitude(*np.gradient(ink)).sum()
    return float(2 * ink.sum() / outline_length)
