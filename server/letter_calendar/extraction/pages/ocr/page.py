"""The state of one page between OCR passes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from letter_calendar.extraction.pages.geometry import Box, Pixels
from letter_calendar.extraction.pages.lines import Line
from letter_calendar.extraction.pages.ocr.consensus import merge_readings
from letter_calendar.extraction.pages.ocr.strips import Strip, StripStyle, read_strips
from letter_calendar.extraction.pages.strokes import measure_stroke_width
from letter_calendar.extraction.types import PagePreview

# A word this confident is not read again.
SETTLED_CONFIDENCE = 0.88
MIN_TEXT_LAYER_COVERAGE = 0.3

# Unread type matters from this share of the page's longer side, where it may be the title.
MIN_UNREAD_HEIGHT = 0.03
MIN_UNREAD_CLARITY = 0.68
MIN_UNREAD_ALIGNMENT = 0.5
MAX_UNREAD_COVERAGE = 0.25
# Ornate type is misread as many different letters, a picture or a row of shapes as few.
MIN_UNREAD_LETTER_COUNT = 6
# A title on a drawn ribbon may give no letters at all, but is huge and in strong ink.
MIN_BANNER_HEIGHT = 0.12
MIN_BANNER_CONTRAST = 180


@dataclass(frozen=True)
class Page:
    """An upright page and everything read on it so far."""

    image: Pixels
    preview: PagePreview
    strips: tuple[Strip, ...]
    readings: tuple[Line, ...]
    """The output of all OCR passes, so a printed line may be here several times."""
    stamp: Line | None
    text_layer: tuple[Line, ...] = ()

    @cached_property
    def lines(self) -> list[Line]:
        """The best reading of each printed line."""
        return [*self.text_layer, *map(self._add_stroke_widths, self._recognized_lines)]

    @cached_property
    def settled_lines(self) -> list[Line]:
        """The lines that another reading would not improve."""
        return [*self.text_layer, *filter(_is_settled, self._recognized_lines)]

    @property
    def unread_boxes(self) -> list[Box]:
        """The large lines that are evidently text but have no usable reading."""
        return [strip.region.box for strip in self.strips if self._is_unread(strip)]

    def add_readings(self, readings: Sequence[Line]) -> "Page":
        return replace(self, readings=(*self.readings, *readings)) if readings else self

    def add_strips(self, strips: Sequence[Strip], styles: Sequence[StripStyle]) -> "Page":
        """Return the page with `strips`, each read in each of `styles`."""
        if not strips:
            return self
        page = replace(self, strips=(*self.strips, *strips))
        return page.add_readings(read_strips(strips, styles))

    @cached_property
    def _recognized_lines(self) -> list[Line]:
        return [
            line
            for line in merge_readings(self.readings)
            if measure_coverage(line.box, self.text_layer) < MIN_TEXT_LAYER_COVERAGE
        ]

    def _is_unread(self, strip: Strip) -> bool:
        region = strip.region
        height_share = region.height / max(self.image.shape)
        if height_share < MIN_UNREAD_HEIGHT or region.is_short or strip.irregularity > 4:
            return False
        return measure_coverage(region.box, self.lines) < MAX_UNREAD_COVERAGE

    def _add_stroke_widths(self, line: Line) -> Line:
        widths = (measure_stroke_width(self.image, word.box) for word in line.words)
        pairs = zip(line.words, widths, strict=True)
        return Line(tuple(replace(word, stroke_width=width) for word, width in pairs))


def measure_coverage(box: Box, lines: Sequence[Line]) -> float:
    return sum(box.measure_shared_area(line.box) for line in lines) / max(box.area, 1)


def _is_settled(line: Line) -> bool:
    return all(
        word.confidence >= SETTLED_CONFIDENCE and not word.is_repaired and not word.is_disputed
        for word in line.words
        if word.character_count
    )
