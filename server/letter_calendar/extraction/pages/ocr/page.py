"""The state of one page between OCR passes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from letter_calendar.extraction.pages.geometry import Box, Pixels
from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.consensus import merge_readings
from letter_calendar.extraction.pages.ocr.faint_digits import doubt_lone_digits
from letter_calendar.extraction.pages.ocr.regions import TextRegion
from letter_calendar.extraction.pages.ocr.strips import Strip, StripStyle, read_strips
from letter_calendar.extraction.pages.strokes import measure_stroke_width
from letter_calendar.extraction.types import PagePreview

# A word this confident is not read again; one that is not in the dictionary needs more.
SETTLED_CONFIDENCE = 0.88
SETTLED_UNKNOWN_CONFIDENCE = 0.95
MIN_TEXT_LAYER_COVERAGE = 0.3

# Unread type matters from this share of the page's longer side, where it may be the title.
MIN_UNREAD_HEIGHT = 0.03
MAX_UNREAD_COVERAGE = 0.55
# A line is a reading of a region if it lies mostly within it and is not much smaller.
MIN_READ_OVERLAP = 0.4
MIN_READ_HEIGHT_SHARE = 0.3
# Ink this regular is type, and ink up to the second limit may be.
MAX_CERTAIN_IRREGULARITY = 2
MAX_UNREAD_IRREGULARITY = 4
# Ornate type is misread as many different letters, a picture or a row of shapes as few.
MIN_UNREAD_LETTER_COUNT = 7
# Joined script is as few glyphs as a picture, so it needs more.
MIN_UNREAD_SCRIPT_LETTER_COUNT = 9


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
            doubt_lone_digits(line, self.image)
            for line in merge_readings(self.readings)
            if measure_coverage(line.box, self.text_layer) < MIN_TEXT_LAYER_COVERAGE
        ]

    def _is_unread(self, strip: Strip) -> bool:
        region = strip.region
        if (
            region.height < MIN_UNREAD_HEIGHT * max(self.image.shape)
            or strip.irregularity > MAX_UNREAD_IRREGULARITY
            or _measure_read_length(region, self.lines) >= MAX_UNREAD_COVERAGE * region.box.width
        ):
            return False
        if strip.irregularity <= MAX_CERTAIN_IRREGULARITY and not region.is_short:
            return True
        min_count = MIN_UNREAD_SCRIPT_LETTER_COUNT if region.is_short else MIN_UNREAD_LETTER_COUNT
        return any(
            len(set(filter(str.isalpha, reading.text.lower()))) >= min_count
            for reading in self.readings
            if region.box.measure_shared_area(reading.box) >= region.box.area / 2
        )

    def _add_stroke_widths(self, line: Line) -> Line:
        widths = (measure_stroke_width(self.image, word.box) for word in line.words)
        pairs = zip(line.words, widths, strict=True)
        return Line(tuple(replace(word, stroke_width=width) for word, width in pairs))


def measure_coverage(box: Box, lines: Sequence[Line]) -> float:
    return sum(box.measure_shared_area(line.box) for line in lines) / max(box.area, 1)


def _measure_read_length(region: TextRegion, lines: Sequence[Line]) -> float:
    """Measure by length, because tilted or arched text fills little of its bounding box."""
    return sum(
        line.box.measure_x_overlap(region.box)
        for line in lines
        if line.box.measure_overlap_ratio(region.box) >= MIN_READ_OVERLAP
        and line.box.height >= MIN_READ_HEIGHT_SHARE * region.height
    )


def _is_settled(line: Line) -> bool:
    return all(
        word.confidence >= _get_settled_confidence(word)
        and not word.is_repaired
        and not word.is_disputed
        for word in line.words
        if word.character_count
    )


def _get_settled_confidence(word: Word) -> float:
    is_unknown = word.text.isalpha() and not is_english(word.text) and word.character_count > 1
    return SETTLED_UNKNOWN_CONFIDENCE if is_unknown else SETTLED_CONFIDENCE
