"""Tells line breaks that a mail client inserted from those that the author typed."""

import re
from typing import NamedTuple

from letter_calendar.extraction.grammar.vocabulary import MONTH, WEEKDAY
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# Mail clients wrap plain text at between 50 and 100 columns, most just above the default.
MIN_WRAP_COLUMN = 50
DEFAULT_WRAP_COLUMN = 68
MAX_WRAP_COLUMN = 100
# A shorter line was ended on purpose, whatever follows it.
MIN_CONTINUED_LENGTH = 35
# What overflows when a wrapped line is wrapped again is no longer than this.
MAX_REMAINDER_LENGTH = 15

# "... will be held on"
OPEN_ENDING = re.compile(
    r" (?:on|at|in|of|to|the|a|an|and|or|for|from|by|is|be|our|your|with|room)\Z"
)
OPEN_ENDING_LENGTH = 10
# "- item", "2. item" or "Venue: "
ENTRY_START = re.compile(r"[^\w\s(\"'\x00]|\d\d?[.)] |[a-z][\w' /&-]{0,25}: ")
# "Sat 12 June" or "9:00"
TEMPORAL = re.compile(rf"\b(?:{WEEKDAY}\b|{MONTH}\.? \d|\d\d?(?:\w\w)? {MONTH}|\d\d?[/:.]\d)")
SENTENCE_END = re.compile(r"[.!?](?<=[a-z)\d]{2}.)(?:\s|\Z)")
# "January" and "13", on two lines
SPLIT_DATE = re.compile(rf"\b{MONTH}\n\d\d?(?![\d:.])|\d(?:st|nd|rd|th)\n{MONTH}\b")
# One line of a date badge: "SAT", "12" or "JUNE"
BADGE_LINE = re.compile(rf"{WEEKDAY},?|{MONTH}|\d\d?(?:st|nd|rd|th)?")
BADGE_CONTINUATION = re.compile(rf"{MONTH}\b|\d\d?(?:st|nd|rd|th)?(?: {MONTH}\b|\Z)")


class Line(NamedTuple):
    folded: str
    original: str

    @property
    def starts_with_date(self) -> bool:
        return TEMPORAL.match(self.folded.lstrip(" |-")) is not None

    @property
    def is_dated_entry(self) -> bool:
        """Whether this is like "AGM - Wed 24 Feb, 7.30pm": dated, and not part of a sentence."""
        is_fragment = (
            SENTENCE_WORDS.isdisjoint(self.folded.split()) and not self.original[:1].islower()
        )
        return is_fragment and TEMPORAL.search(self.folded) is not None


def join_wrapped_lines(text: str, folded: str) -> str:
    """Return `folded` with a space in place of each line break that only wraps a line."""
    joined_blocks = []
    position = 0
    for block in folded.split("\n\n"):
        original = text[position : position + len(block)]
        joined_blocks.append(_join_block(block, original) if "\n" in block else block)
        position += len(block) + len("\n\n")
    return "\n\n".join(joined_blocks)


def _join_block(folded: str, original: str) -> str:
    lines = list(map(Line, folded.split("\n"), original.split("\n")))
    wrap_column = _estimate_wrap_column(lines)
    pieces = [lines[0].folded]
    is_continued = False
    for index in range(len(lines) - 1):
        line, following = lines[index], lines[index + 1]
        is_badge = BADGE_LINE.fullmatch(line.folded) and BADGE_CONTINUATION.match(following.folded)
        is_wrapped = _can_continue(line, following, wrap_column) and not _is_in_list(lines, index)
        is_wrapped = is_wrapped or (is_continued and _is_remainder(line, following))
        is_continued = is_wrapped
        pieces += [" " if is_badge or is_wrapped else "\n", following.folded]
    return "".join(pieces)


def _estimate_wrap_column(lines: list[Line]) -> int | None:
    """Return None for a block without sentences, such as a list or an address."""
    if not any(SENTENCE_END.search(line.folded) for line in lines):
        return None
    longest = max(len(line.folded) for line in lines) if len(lines) > 2 else DEFAULT_WRAP_COLUMN
    return min(DEFAULT_WRAP_COLUMN, max(MIN_WRAP_COLUMN, longest))


def _can_continue(line: Line, following: Line, wrap_column: int | None) -> bool:
    text, next_text = line.folded, following.folded
    if len(text) < MIN_CONTINUED_LENGTH or not next_text or "\t" in text + next_text:
        return False
    if OPEN_ENDING.search(text[-OPEN_ENDING_LENGTH:]):
        return True
    if ENTRY_START.match(next_text.lstrip()):
        return False
    if following.original.lstrip()[:1].islower():
        return True
    if wrap_column is None or len(text) > MAX_WRAP_COLUMN or text.endswith(":"):
        return False
    next_word = next_text.split(" ", 1)[0]
    return bool(next_word) and len(f"{text} {next_word}") > wrap_column


def _is_remainder(line: Line, following: Line) -> bool:
    """Whether `line` is the overflow of a line that was wrapped twice, and its sentence goes on."""
    text = f" {line.folded}"
    if not (text[-1].isalnum() or text[-1] == ",") or "\t" in text + following.folded:
        return False
    next_text = following.folded.lstrip()
    goes_on = OPEN_ENDING.search(text) or following.original.lstrip()[:1].islower()
    is_split_date = SPLIT_DATE.search(f"{text[-12:]}\n{next_text[:12]}")
    is_stub = len(line.folded) <= MAX_REMAINDER_LENGTH and len(next_text) >= MIN_WRAP_COLUMN
    return bool(goes_on or is_split_date or is_stub) and not ENTRY_START.match(next_text)


def _is_in_list(lines: list[Line], index: int) -> bool:
    """Whether the break after `lines[index]` is before, inside or after a list of dated entries."""
    line, following = lines[index], lines[index + 1]
    if following.starts_with_date:
        others = [line, *lines[index + 2 : index + 3]]
        return any(other.starts_with_date for other in others)
    return (
        index > 0
        and line.is_dated_entry
        and lines[index - 1].is_dated_entry
        and not following.original[:1].islower()
    )
