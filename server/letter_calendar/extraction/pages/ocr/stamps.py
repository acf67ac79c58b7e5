"""Finds a red "CANCELLED" or "POSTPONED" stamp, which crosses other text at a steep angle."""

import math
from dataclasses import replace

import cv2
import numpy as np
from rapidfuzz import fuzz, process, utils

from letter_calendar.extraction.pages.geometry import (
    Pixels,
    compute_scale,
    resize_image,
    rotate_image,
)
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.detection import detect_regions
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.strips import StripStyle, cut_strips, read_strips

STAMP_TEXTS = ("CANCELLED", "POSTPONED", "RESCHEDULED")
# RapidFuzz's similarity out of 100. It allows for two letters lost to the text underneath.
MIN_SIMILARITY = 75

# A stamp is large, so a small image is enough.
SEARCH_PIXELS = 250_000
MIN_REDNESS = 70
MIN_RED_SHARE = 0.002
# Detection covers about 20° either side of each angle.
SEARCH_ANGLES = tuple(map(math.radians, (-35, 0, 35)))
# The ordinary passes read text that is more level than this.
MIN_TILT = math.radians(4)
MIN_GLYPH_COUNT = 5
MAX_CANDIDATE_COUNT = 4


def read_stamp(image: Pixels) -> Line | None:
    """Return the stamp on an upright RGB page as a line of one word from STAMP_TEXTS."""
    scale = min(compute_scale(image, SEARCH_PIXELS), 1)
    red, green, blue = cv2.split(resize_image(image, scale))
    redness = cv2.subtract(red, cv2.max(green, blue))
    if np.mean(redness >= MIN_REDNESS) < MIN_RED_SHARE:
        return None
    regions = [region for angle in SEARCH_ANGLES for region in _detect_at_angle(redness, angle)]
    regions.sort(key=lambda region: -region.text_likelihood)
    for line in read_strips(cut_strips(redness, regions[:MAX_CANDIDATE_COUNT]), [StripStyle()]):
        for word in line.scale_by(1 / scale).words:
            if match := process.extractOne(
                word.text,
                STAMP_TEXTS,
                scorer=fuzz.ratio,
                processor=utils.default_process,
                score_cutoff=MIN_SIMILARITY,
            ):
                return Line((replace(word, text=match[0]),))
    return None


def _detect_at_angle(redness: Pixels, angle: float) -> list[TextRegion]:
    rotated, transform = rotate_image(redness, angle)
    inverse = cv2.invertAffineTransform(transform)
    regions = []
    for region in detect_regions(rotated, rotated.size):
        x, y = (inverse @ np.array([region.center_x, region.center_y, 1])).tolist()
        if region.glyph_count >= MIN_GLYPH_COUNT and abs(region.angle + angle) >= MIN_TILT:
            regions.append(replace(region, center_x=x, center_y=y, angle=region.angle + angle))
    return regions
