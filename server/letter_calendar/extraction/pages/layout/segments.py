"""Cuts and joins lines so that each is one run of text, within one column or cell."""

from collections.abc import Sequence
from itertools import pairwise

from letter_calendar.extraction.pages.lines import Line, Word, join_lines

# Gaps in ems. Justified and letter-spaced text stays below the first.
MIN_CELL_GAP = 1.6
MIN_GUTTER_GAP = 0.75
MAX_JOINED_GAP = 0.75
# A narrow gap is a gutter if this many nearby lines also start where it ends.
MIN_ALIGNED_STARTS = 2
ALIGNMENT_TOLERANCE = 0.25
MAX_ALIGNED_DISTANCE = 4
# Each step of a price or a time in mixed sizes, such as a large 7 and a small PM, stays within this.
MAX_JOINED_SIZE_RATIO = 2.6


def split_at_gaps(lines: Sequence[Line]) -> list[Line]:
    starts = [word for line in lines for word in (line.words[0], *_find_words_after_gaps(line))]
    segments: list[Line] = []
    for line in lines:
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
    return [segment for segment in segments if segment.character_count or segment.text in "&@-–"]


def join_neighbors(lines: Sequence[Line]) -> list[Line]:
    """Join the parts of one line that differ in colour or size and so were detected apart."""
    joined_lines: list[Line] = []
    for line in sorted(lines, key=lambda line: line.box.left):
        predecessors = [other for other in joined_lines if _is_continued_by(other, line)]
        # Large text beside two smaller lines continues neither of them.
        if len(predecessors) == 1 and sum(_is_continued_by(predecessors[0], x) for x in lines) == 1:
            joined_lines.remove(predecessors[0])
            joined_lines.append(join_lines([predecessors[0], line]))
        else:
            joined_lines.append(line)
    return joined_lines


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


def _is_continued_by(line: Line, other: Line) -> bool:
    end, start = line.words[-1].box, other.words[0].box
    if start.center_x <= end.right or not end.is_level_with(start):
        return False
    smaller, larger = sorted((line.font_size, other.font_size))
    is_close = start.left - end.right < MAX_JOINED_GAP * smaller
    return is_close and larger <= MAX_JOINED_SIZE_RATIO * smaller
