"""Redraws decorative lettering in a strip as the plain type that Tesseract knows."""

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Pixels

MIN_INK = 110
# In heights of the tallest mark. Smaller marks are punctuation or parts of a picture.
MIN_LETTER_HEIGHT = 0.45


def fill_outlines(ink: Pixels) -> Pixels:
    """Return the insides of hollow letters, without their outlines and counters."""
    contours, hierarchy = cv2.findContours(
        (ink > MIN_INK).astype(np.uint8), cv2.RETR_TREE, cv2.CHAIN_APPROX_SIMPLE
    )
    filled = np.zeros_like(ink)
    for index in range(len(contours)):
        parent = hierarchy[0, index, 3]
        if parent >= 0 and hierarchy[0, parent, 3] < 0:
            cv2.drawContours(filled, contours, index, 255, cv2.FILLED, cv2.LINE_8, hierarchy, 1)
    return cv2.subtract(filled, ink)


def level_capitals(ink: Pixels) -> Pixels:
    """Return `ink` with every letter at one height, for capitals that bounce, arch or swell."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats((ink > MIN_INK).astype(np.uint8))
    leveled = np.zeros_like(ink)
    line_height = int(statistics[1:, cv2.CC_STAT_HEIGHT].max(initial=0))
    line_top = (len(ink) - line_height) // 2
    for label, (left, top, width, height, _) in enumerate(statistics.tolist()):
        if label and height >= MIN_LETTER_HEIGHT * line_height:
            area = np.s_[top : top + height, left : left + width]
            letter = cv2.resize(ink[area] * (labels[area] == label), (width, line_height))
            target = leveled[line_top : line_top + line_height, left : left + width]
            np.maximum(target, letter, out=target)
    return leveled


def thin_strokes(ink: Pixels) -> Pixels:
    """Open up the counters of heavy type."""
    return cv2.erode(ink, np.ones((3, 3), np.uint8))


def thicken_strokes(ink: Pixels) -> Pixels:
    """Restore the hairlines of light and condensed type."""
    return cv2.dilate(ink, np.ones((3, 1), np.uint8))


def close_gaps(ink: Pixels) -> Pixels:
    """Make dotted, worn and striped type solid."""
    return cv2.morphologyEx(ink, cv2.MORPH_CLOSE, np.ones((5, 5), np.uint8))
