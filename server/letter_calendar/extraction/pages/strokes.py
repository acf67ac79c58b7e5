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
    border = np.sort(np.concatenate([crop[0], crop[-1]]), axis=0)
    background = np.append(border[len(border) // 2], 0.0)  # OpenCV's scalar has four values.
    red, green, blue = cv2.split(cv2.absdiff(crop, background))
    ink = cv2.max(cv2.max(red, green), blue)
    if ink.max() < MIN_INK_CONTRAST:
        return 0.0
    # A stroke's area is its width times half of its outline, and the gradient sums to the outline.
    gradients = (
        cv2.Sobel(ink, cv2.CV_32F, *order, ksize=1, scale=0.5, borderType=cv2.BORDER_REPLICATE)
        for order in ((1, 0), (0, 1))
    )
    return 2 * cv2.sumElems(ink)[0] / max(cv2.sumElems(cv2.magnitude(*gradients))[0], 1)
