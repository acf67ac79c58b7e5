"""Chooses the strips that a further pass reads again."""

import math
from collections.abc import Sequence

from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.page import Page, measure_coverage
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.strips import Strip
from letter_calendar.extraction.pages.vocabulary import has_date_or_time, has_partial_date_or_time

# Few lines that are more irregular than this become legible in another style.
MAX_REREAD_IRREGULARITY = 7
MAX_STRIPS_PER_LINE = 2
MIN_REPEAT_OVERLAP = 0.75
# A strip is not read again when settled lines cover this share of it.
MIN_SETTLED_COVERAGE = 0.7


def list_final_lines(page: Page) -> list[Line]:
    """Leave out recognised dates and times, which are as confident with a digit cut off."""
    return [
        line
        for line in page.settled_lines
        if line in page.text_layer
        or not (has_date_or_time(line.text) or has_partial_date_or_time(line.text))
    ]


def find_unsettled_strips(strips: Sequence[Strip], settled_lines: Sequence[Line]) -> list[Strip]:
    """Return the strips worth reading again, the largest and most regular first."""
    unsettled_strips = [
        strip
        for strip in strips
        if not is_covered(strip.region, settled_lines)
        and (strip.region.is_regular or strip.irregularity <= MAX_REREAD_IRREGULARITY)
    ]
    return sorted(unsettled_strips, key=_rank_strip)


def limit_repeats(strips: Sequence[Strip]) -> list[Strip]:
    """Keep the first few strips of each line, which every colour channel may have detected."""
    kept: list[Strip] = []
    for strip in strips:
        box = strip.region.box
        repeat_count = sum(
            box.measure_shared_area(other.region.box)
            >= MIN_REPEAT_OVERLAP * max(box.area, other.region.box.area)
            for other in kept
        )
        if repeat_count < MAX_STRIPS_PER_LINE:
            kept.append(strip)
    return kept


def _rank_strip(strip: Strip) -> float:
    return strip.irregularity - math.log2(strip.region.width * strip.region.height)


def is_covered(region: TextRegion, settled_lines: Sequence[Line]) -> bool:
    return measure_coverage(region.box, settled_lines) >= MIN_SETTLED_COVERAGE
