"""Cuts and joins lines so that each is one run of text, within one column or cell."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from statistics import median

from letter_calendar.extraction.pages.geometry import enclose_boxes
from letter_calendar.extraction.pages.lines import Line, Word, join_lines
from letter_calendar.extraction.pages.vocabulary import has_date_or_time

# Gaps in ems. Justified and letter-spaced text stays below the first.
MIN_CELL_GAP = 1.6
MIN_GUTTER_GAP = 0.75
MAX_JOINED_GAP = 0.75
# A narrow gap is a gutter if this many nearby lines also start where it ends.
MIN_ALIGNED_STARTS = 2
ALIGNMENT_TOLERANCE = 0.25
MAX_ALIGNED_DISTANCE = 4
MIN_JUSTIFIED_GAP_COUNT = 2
JUSTIFIED_GAP_TOLERANCE = 0.6
# A time or a date may mix sizes, such as a large 7 and a small PM.
MAX_JOINED_SIZE_RATIO = 2.6

# A line is letter-spaced when this many of its words are single letters.
MIN_SPACED_LETTER_COUNT = 4
MIN_SPACED_LETTER_SHARE = 0.6
WORD_GAP_EXCESS = 0.2

MIN_RULE_MARK_COUNT = 2

# A fragment is kept as a table cell, or joined to a line, only with this much confidence.
MIN_FRAGMENT_CONFIDENCE = 0.75
MIN_JOINED_FRAGMENT_CONFIDENCE = 0.92
TIME_WORDS = ("at", "to", "am", "pm")


def close_letter_spacing(line: Line) -> Line:
    """Join "S P R I N G  F A I R" into words, which are told apart by their wider gaps."""
    letter_count = sum(len(word.text) == 1 and word.text.isalpha() for word in line.words)
    if letter_count < max(MIN_SPACED_LETTER_COUNT, MIN_SPACED_LETTER_SHARE * len(line.words)):
        return line
    gaps = [word.box.left - previous.box.right for previous, word in pairwise(line.words)]
    max_gap = min(median(gaps) + WORD_GAP_EXCESS * line.font_size, MIN_CELL_GAP * line.font_size)
    words = [line.words[0]]
    for gap, word in zip(gaps, line.words[1:], strict=True):
        if gap <= max_gap:
            start = words.pop()
            box = enclose_boxes([start.box, word.box])
            confidence = min(start.confidence, word.confidence)
            word = replace(start, text=start.text + word.text, box=box, confidence=confidence)
        words.append(word)
    return Line(tuple(words))


def remove_leading_rule(line: Line) -> Line:
    """Drop the run of marks that OCR makes of a border before the text. A bullet is kept."""
    start = next((index for index, word in enumerate(line.words) if word.character_count), 0)
    return Line(line.words[start:]) if start >= MIN_RULE_MARK_COUNT else line


def split_at_gaps(lines: Sequence[Line]) -> list[Line]:
    starts = [word for line in lines for word in (line.words[0], *_find_words_after_gaps(line))]
    segments: list[Line] = []
    for line in lines:
        if _is_justified(line):
            segments.append(line)
            continue
        words = [line.words[0]]
        for previous, word in pairwise(line.words):
            gap = (word.box.left - previous.box.right) / line.font_size
            is_gutter = gap >= MIN_GUTTER_GAP and _is_aligned(word, starts, line.font_size)
            # A bullet stays with its text.
            if (gap >= MIN_CELL_GAP or is_gutter) and Line(tuple(words)).character_count:
                segments.append(Line(tuple(words)))
                words = []
            words.append(word)
        segments.append(Line(tuple(words)))
    return [segment for segment in segments if segment.character_count]


def join_neighbors(lines: Sequence[Line]) -> list[Line]:
    """Join the parts of one line that differ in colour or size and so were detected apart."""
    joined_lines: list[Line] = []
    for line in sorted(lines, key=lambda line: line.box.left):
        predecessors = [other for other in joined_lines if _is_continued_by(other, line)]
        # Large text beside two smaller lines continues neither of them.
        if len(predecessors) == 1 and sum(_is_continued_by(predecessors[0], x) for x in lines) == 1:
            joined_lines.remove(predecessors[0])
            joined_lines.append(_join_parts(predecessors[0], line))
        else:
            joined_lines.append(line)
    return joined_lines


def remove_stray_fragments(lines: Sequence[Line]) -> list[Line]:
    """Drop lone digits and letter pairs, which icons are read as, unless they are table cells."""
    long_lines = [line for line in lines if not line.is_fragment]

    def is_cell(line: Line) -> bool:
        return line.confidence >= MIN_FRAGMENT_CONFIDENCE and any(
            abs(line.em_box.top - other.em_box.top) <= ALIGNMENT_TOLERANCE * other.font_size
            and abs(line.font_size - other.font_size) <= ALIGNMENT_TOLERANCE * other.font_size
            for other in long_lines
        )

    def is_part_of_time(line: Line) -> bool:
        return line.text.lower() in TIME_WORDS and any(
            line.box.measure_y_overlap(other.box) > -other.font_size
            and any(map(str.isdigit, other.text))
            for other in long_lines
        )

    return [line for line in lines if line in long_lines or is_cell(line) or is_part_of_time(line)]


def _is_justified(line: Line) -> bool:
    """Detect running text whose gaps are all equal, however wide they are."""
    gaps = [word.box.left - previous.box.right for previous, word in pairwise(line.words)]
    lowercase_count = sum(word.text[0].islower() for word in line.words)
    return (
        len(gaps) >= MIN_JUSTIFIED_GAP_COUNT
        and 2 * lowercase_count >= len(line.words)
        and max(gaps) - min(gaps) <= JUSTIFIED_GAP_TOLERANCE * line.font_size
    )


def _find_words_after_gaps(line: Line) -> list[Word]:
    return [
        word
        for previous, word in pairwise(line.words)
        if word.box.left - previous.box.right >= MIN_GUTTER_GAP * line.font_size
    ]


def _is_aligned(word: Word, starts: Sequence[Word], font_size: float) -> bool:
    aligned_count = sum(
        other is not word
        and abs(other.box.left - word.box.left) <= ALIGNMENT_TOLERANCE * font_size
        and abs(other.box.center_y - word.box.center_y) <= MAX_ALIGNED_DISTANCE * font_size
        for other in starts
    )
    return aligned_count >= MIN_ALIGNED_STARTS


def _join_parts(left: Line, right: Line) -> Line:
    return join_lines([left, _remove_shared_word(left, right)])


def _remove_shared_word(left: Line, right: Line) -> Line:
    """Return `right` without a first word that was also read as the last of `left`."""
    end, start = left.words[-1], right.words[0]
    is_shared = end.text == start.text and end.box.measure_x_overlap(start.box) > 0
    return Line(right.words[1:]) if is_shared and len(right.words) > 1 else right


def _is_continued_by(line: Line, other: Line) -> bool:
    end, start = line.words[-1].box, _remove_shared_word(line, other).words[0].box
    if start.center_x <= end.right or not end.is_level_with(start):
        return False
    is_close = start.left - end.right < MAX_JOINED_GAP * min(line.font_size, other.font_size)
    is_icon = any(
        part.is_fragment and part.confidence < MIN_JOINED_FRAGMENT_CONFIDENCE
        for part in (line, other)
    )
    is_temporal = has_date_or_time(f"{line.text} {other.text}")
    return (
        is_close
        and (is_temporal or not is_icon)
        and line.measure_size_ratio(other) <= MAX_JOINED_SIZE_RATIO
    )
