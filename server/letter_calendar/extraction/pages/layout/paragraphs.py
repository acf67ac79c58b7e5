"""Groups the lines of one column into blocks and undoes their wrapping."""

import re
from collections.abc import Sequence
from itertools import pairwise

from letter_calendar.extraction.pages.layout.bands import measure_gap
from letter_calendar.extraction.pages.layout.headlines import BodyStyle
from letter_calendar.extraction.pages.lines import Line, join_lines
from letter_calendar.extraction.pages.vocabulary import (
    DATE_PATTERN,
    LABEL_PATTERN,
    MERIDIEM,
    MONTH_PATTERN,
    WEEKDAY_PATTERN,
)

# Gaps in ems of the smaller line.
MAX_BLOCK_GAP = 0.85
BLOCK_GAP_EXCESS = 0.45
MAX_LINE_SPACING_GAP = 1.5
MAX_WRAPPED_SIZE_RATIO = 1.25
# The size of a line of one or two words is a rough estimate.
MAX_UNFINISHED_SIZE_RATIO = 1.45
MAX_INDENT = 2.5

MIN_PROSE_WORD_COUNT = 4
# A shorter line that happens to fill the width is an item of a list on a flyer.
MIN_FULL_LINE_WORD_COUNT = 8
MIN_LOWERCASE_SHARE = 0.4

OPEN_ENDING = re.compile(  # "will be held on"
    r"(?:\b(?:a|an|and|at|by|for|from|in|of|on|or|our|the|to|until|with|your)|[&@–-])$",
    re.IGNORECASE,
)
SENTENCE_END = re.compile(r"[.!?:]$")
LIST_MARKER = re.compile(
    r"[^\w\s(\"“‘'£$€&@]|\d\d?[.)] |[eo] [A-Z]"
)  # "• Bring", read as "e Bring"
CONTINUATION = re.compile(
    rf"{MERIDIEM}|@ \d|of (?!course)", re.IGNORECASE
)  # "pm", "@ 7pm", "OF KENT"
SALUTATION = re.compile(
    r"(?:Dear|To whom)\b(?: \S+){1,5}(?:(?: \S+){1,5}[,:])?"
    r"|To(?: \S+){0,6} (?:famil(?:y|ies)|parents?|guardians?|residents|members)\b.{0,40}[,:]",
    re.IGNORECASE,
)


def group_paragraphs(lines: Sequence[Line], body: BodyStyle) -> list[list[Line]]:
    """Return the blocks of `lines`, which run from top to bottom, with wrapped lines joined."""
    if not lines:
        return []
    gaps = [measure_gap([upper], [lower]) for upper, lower in pairwise(lines)]
    max_gap = _find_max_block_gap(lines, gaps)
    blocks = [[lines[0]]]
    for gap, line in zip(gaps, lines[1:], strict=True):
        if gap > max_gap:
            blocks.append([])
        blocks[-1].append(line)
    return [_unwrap_lines(block, body) for block in blocks]


def is_prose(line: Line) -> bool:
    lowercase_count = sum(word.text[0].islower() for word in line.words)
    word_count = len(line.words)
    return (
        word_count >= MIN_PROSE_WORD_COUNT and lowercase_count >= MIN_LOWERCASE_SHARE * word_count
    )


def is_unfinished(upper: Line, lower: Line) -> bool:
    """Return whether the words show that `upper` runs on into `lower`."""
    if OPEN_ENDING.search(upper.text) or CONTINUATION.match(lower.text):
        return True
    if "(" in upper.text.rpartition(")")[2] and ")" in lower.text.partition("(")[0]:
        return True
    if SENTENCE_END.search(upper.text):
        return False
    last_text, first_text = upper.words[-1].text, lower.words[0].text
    ends_with_date = any(
        match.end() == len(upper.text) for match in DATE_PATTERN.finditer(upper.text)
    )
    joint_text = f"{last_text} {first_text}".rstrip(".,")
    is_split_date = (DATE_PATTERN.fullmatch(joint_text) and not ends_with_date) or (
        WEEKDAY_PATTERN.fullmatch(last_text.rstrip(",")) and DATE_PATTERN.match(lower.text)
    )
    return bool(is_split_date) or (first_text.rstrip(".,").isalpha() and first_text.islower())


def _find_max_block_gap(lines: Sequence[Line], gaps: Sequence[float]) -> float:
    """Return the widest gap within a block, which depends on the line spacing of the prose."""
    wrapped_gaps = sorted(
        gap
        for gap, (upper, lower) in zip(gaps, pairwise(lines), strict=True)
        if gap <= MAX_LINE_SPACING_GAP and is_prose(upper) and is_unfinished(upper, lower)
    )
    return (
        wrapped_gaps[len(wrapped_gaps) // 2] + BLOCK_GAP_EXCESS if wrapped_gaps else MAX_BLOCK_GAP
    )


def _unwrap_lines(block: Sequence[Line], body: BodyStyle) -> list[Line]:
    right_edge = max(line.box.right for line in block)
    paragraphs = [block[0]]
    for upper, lower in pairwise(block):
        if _is_wrapped(paragraphs[-1], upper, lower, right_edge, body):
            paragraphs[-1] = join_lines([paragraphs[-1], lower])
        else:
            paragraphs.append(lower)
    return paragraphs


def _is_wrapped(
    paragraph: Line, upper: Line, lower: Line, right_edge: float, body: BodyStyle
) -> bool:
    if _is_salutation(upper, lower) or _starts_item(paragraph, lower):
        return False
    size_ratio = upper.measure_size_ratio(lower)
    if is_unfinished(upper, lower):
        return size_ratio <= MAX_UNFINISHED_SIZE_RATIO
    is_heading = body.is_bold(paragraph) and not body.is_bold(lower)
    if size_ratio > MAX_WRAPPED_SIZE_RATIO or is_heading or not is_prose(paragraph):
        return False
    has_no_room = upper.box.right + lower.words[0].box.width + 2 * upper.font_size > right_edge
    is_flush_left = abs(upper.box.left - lower.box.left) <= MAX_INDENT * upper.font_size
    is_running_text = len(paragraph.words) >= MIN_FULL_LINE_WORD_COUNT or (
        lower.text.endswith((".", "?")) and not SENTENCE_END.search(upper.text)
    )
    return upper.text.endswith(",") or (has_no_room and is_flush_left and is_running_text)


def _is_salutation(line: Line, next_line: Line) -> bool:
    """Whether `line` only greets, unlike "Dear Ann, your dental" above "appointment is on"."""
    starts_sentence = (
        ", " in line.text and not line.text.endswith((",", ":")) and next_line.text[0].islower()
    )
    return SALUTATION.fullmatch(line.text) is not None and not starts_sentence


def _starts_item(paragraph: Line, line: Line) -> bool:
    label, colon, _ = line.text.partition(":")
    is_dated_list = all(
        DATE_PATTERN.match(text) or WEEKDAY_PATTERN.match(text)
        for text in (paragraph.text, line.text)
    ) and not (
        WEEKDAY_PATTERN.fullmatch(paragraph.text.rstrip(",")) or OPEN_ENDING.search(paragraph.text)
    )
    is_labelled = colon and LABEL_PATTERN.fullmatch(label)
    # The "28." of a date that ends a sentence is no list's number.
    ends_with_month = MONTH_PATTERN.fullmatch(paragraph.words[-1].text) and is_prose(paragraph)
    is_marked = LIST_MARKER.match(line.text) and not (ends_with_month and line.text[0].isdigit())
    return bool(is_dated_list or is_labelled or is_marked)
