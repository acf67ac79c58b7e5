"""Turns a photo or scan into an upright, level page."""

import math
from collections.abc import Sequence

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Box, Pixels, convert_to_grey, rotate_image
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.detection import detect_regions
from letter_calendar.extraction.pages.ocr.glyphs import Floats
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.sheet import find_sheet, rectify_sheet
from letter_calendar.extraction.pages.ocr.strips import StripStyle, cut_strips, read_strips

# A coarse search is enough to notice that cropping to the sheet would cut off text.
SURROUNDINGS_PIXELS = 400_000
MAX_GLYPHS_OUTSIDE_SHEET = 7
# Text this close to the frame, as a share of the photo, is cut off and belongs to another sheet.
FRAME_MARGIN = 0.01
# Below this skew the two ends of a table row stay level enough.
MIN_SKEW = math.radians(0.5)
# Fewer glyphs may be a tilted slogan or a pattern in a picture.
MIN_SKEW_GLYPH_COUNT = 25

# Tesseract gives words this long and this confident only to upright text.
MIN_LEGIBLE_LENGTH = 4
MIN_LEGIBLE_CONFIDENCE = 0.85
MIN_LEGIBLE_SHARE = 0.3
MIN_LEGIBLE_CHARACTERS = 20
ORIENTATION_SAMPLE_SIZE = 8
# Another orientation must read this many times better, as a page may have a sideways margin note.
MIN_ORIENTATION_GAIN = 1.5


def crop_to_sheet(image: Pixels) -> Pixels:
    """Return the sheet seen from straight above, or `image` if no sheet holds all of its text."""
    corners = find_sheet(image)
    if corners is None or _has_text_outside(image, corners):
        return image
    return rectify_sheet(image, corners)


def remove_skew(image: Pixels) -> tuple[Pixels, list[TextRegion]]:
    """Return the image with most of its text level, and the regions of that text."""
    regions = detect_regions(convert_to_grey(image))
    angles = [
        region.angle for region in regions if region.is_regular for _ in range(region.glyph_count)
    ]
    if len(angles) < MIN_SKEW_GLYPH_COUNT or abs(skew := float(np.median(angles))) < MIN_SKEW:
        return image, regions
    level_image, _ = rotate_image(image, skew)
    return level_image, detect_regions(convert_to_grey(level_image))


def is_legible(lines: Sequence[Line]) -> bool:
    character_count = sum(line.character_count for line in lines)
    required_count = max(MIN_LEGIBLE_SHARE * character_count, MIN_LEGIBLE_CHARACTERS)
    return _count_legible_characters(lines) >= required_count


def find_quarter_turns(image: Pixels) -> int:
    """Return the number of anticlockwise quarter turns after which the text reads best."""
    scores = []
    for turn_count in range(4):
        grey = turn_image(convert_to_grey(image), turn_count)
        regions = detect_regions(grey)[:ORIENTATION_SAMPLE_SIZE]
        score = _count_legible_characters(read_strips(cut_strips(grey, regions), [StripStyle()]))
        scores.append(score if turn_count else MIN_ORIENTATION_GAIN * score + MIN_LEGIBLE_LENGTH)
    return int(np.argmax(scores))


def turn_image(image: Pixels, turn_count: int) -> Pixels:
    return np.ascontiguousarray(np.rot90(image, turn_count))


def _count_legible_characters(lines: Sequence[Line]) -> int:
    return sum(
        word.character_count
        for line in lines
        for word in line.words
        if word.character_count >= MIN_LEGIBLE_LENGTH and word.confidence >= MIN_LEGIBLE_CONFIDENCE
    )


def _has_text_outside(image: Pixels, corners: Floats) -> bool:
    """Detect that `corners` outline a panel or a picture on the page instead of the page."""
    grey = convert_to_grey(image)
    height, width = grey.shape
    glyph_count = sum(
        region.glyph_count
        for region in detect_regions(grey, SURROUNDINGS_PIXELS, ignored_polygon=corners)
        if region.is_regular
        and not _is_inside(region, corners)
        and not _is_cut_off(region, corners, Box(0, 0, width, height))
    )
    return glyph_count > MAX_GLYPHS_OUTSIDE_SHEET


def _is_inside(region: TextRegion, corners: Floats) -> bool:
    ends = region.map_to_page(np.array([-region.width, region.width]) / 2, np.zeros(2))
    return all(
        cv2.pointPolygonTest(corners, point, measureDist=True) >= -region.height
        for point in zip(*ends, strict=True)
    )


def _is_cut_off(region: TextRegion, corners: Floats, frame: Box) -> bool:
    """Detect text on a neighbouring sheet, which runs out of the photo."""
    box = region.box
    margin = min(box.left, box.top, frame.right - box.right, frame.bottom - box.bottom)
    is_outside = cv2.pointPolygonTest(corners, (box.center_x, box.center_y), measureDist=False) < 0
    return is_outside and margin <= FRAME_MARGIN * frame.width
