"""Tells line breaks that a mail client inserted from those that the author typed."""

import re
from itertools import pairwise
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

# A line whose sentence goes on in lower case on the next one.
CONTINUED_LINE = re.compile(
    rf"^.{{{MIN_WRAP_COLUMN},{MAX_WRAP_COLUMN}}}(?=\n(?!http|www)[a-z])", re.MULTILINE
)
# "... will be held on"
OPEN_ENDING = re.compile(
    r" (?:on|at|in|of|to|the|a|an|and|or|for|from|by|is|be|our|your|with|room|till|until|&)\Z"
)
OPEN_ENDING_LENGTH = 12
# "- item", "2. item" or "Venue: "
ENTRY_START = re.compile(
    r"[^\w\s(<@&\"'\x00]|\d\d?[.)] |[a-z][\w' /&-]{0,25}: |(?:when|where|date|time|venue) - "
)
# "Sat 12 June" or "9:00"
TEMPORAL = re.compile(rf"\b(?:{WEEKDAY}\b|{MONTH}\.? \d|\d\d?(?:\w\w)? {MONTH}|\d\d?[/:.]\d)")
SENTENCE_END = re.compile(r"[.!?](?<=[a-z)\d]{2}.)(?:\s|\Z)")
# "January" and "13", on two lines
SPLIT_DATE = re.compile(
    rf"\b{MONTH}\n\d\d?(?!\d|[:.]\d|(?:st|nd|rd|th)? {MONTH}\b)"
    rf"|\b\d\d?(?:st|nd|rd|th)?\n{MONTH}\b(?!\.? \d\d?\b)"
    rf"|\b{MONTH},\n\d|\b{WEEKDAY},?\n\(?(?:{MONTH}\.? \d|\d\d?(?:st|nd|rd|th)? {MONTH})"
)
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
    def is_prose(self) -> bool:
        is_full = len(self.folded) >= MIN_WRAP_COLUMN
        return is_full and not SENTENCE_WORDS.isdisjoint(self.folded.split())

    @property
    def is_dated_entry(self) -> bool:
        """Whether this is like "AGM - Wed 24 Feb, 7.30pm": dated, and not part of a sentence."""
        is_fragment = (
            SENTENCE_WORDS.isdisjoint(self.folded.split()) and not self.original[:1].islower()
        )
        return is_fragment and TEMPORAL.search(self.folded) is not None


def join_wrapped_lines(text: str, folded: str) -> str:
    """Return `folded` with a space in place of each line break that only wraps a line."""
    lengths = map(len, CONTINUED_LINE.findall(text))
    wrap_column = max(lengths, default=DEFAULT_WRAP_COLUMN)
    joined_blocks = []
    position = 0
    for block in folded.split("\n\n"):
        original = text[position : position + len(block)]
        joined_blocks.append(_join_block(block, original, wrap_column) if "\n" in block else block)
        position += len(block) + len("\n\n")
    return "\n\n".join(joined_blocks)


def _join_block(folded: str, original: str, text_column: int) -> str:
    """`text_column` is the column at which the whole text seems to be wrapped."""
    lines = list(map(Line, folded.split("\n"), original.split("\n")))
    longest = max(len(line.folded) for line in lines)
    column = max(MIN_WRAP_COLUMN, longest, text_column if len(lines) == 2 else 0)
    has_sentences = any(SENTENCE_END.search(line.folded) for line in lines)
    # Without sentences, the longest line of a block does not show where the block is wrapped.
    column = column if has_sentences else max(column, text_column)
    pieces = [lines[0].folded]
    is_wrapped = False
    for index, (line, following) in enumerate(pairwise(lines)):
        is_continued = is_wrapped
        is_prose = has_sentences or line.is_prose
        is_full = is_prose and _is_full(line, following, min(column, DEFAULT_WRAP_COLUMN))
        is_wrapped = "\t" not in line.folded + following.folded and (
            (len(line.folded) >= MIN_CONTINUED_LENGTH and _is_open(line, following, is_full))
            or (_can_continue(line, following, is_full) and not _is_in_list(lines, index))
            or (is_continued and _is_remainder(line, following))
        )
        is_badge = BADGE_LINE.fullmatch(line.folded) and BADGE_CONTINUATION.match(following.folded)
        pieces += [" " if is_badge or is_wrapped else "\n", following.folded]
    return "".join(pieces)


def _is_full(line: Line, following: Line, wrap_column: int) -> bool:
    """Whether the first word of `following` would not have fitted on `line`."""
    next_word = following.folded.split(" ", 1)[0]
    is_too_long = len(line.folded) + 1 + len(next_word) > wrap_column
    return bool(next_word) and is_too_long and len(line.folded) <= MAX_WRAP_COLUMN


def _is_open(line: Line, following: Line, is_full: bool) -> bool:
    """Whether `line` stops inside a phrase or a date."""
    ending = line.folded[-OPEN_ENDING_LENGTH:]
    is_split_date = is_full and SPLIT_DATE.search(f"{ending}\n{following.folded[:20]}")
    if not following.folded or not (is_split_date or OPEN_ENDING.search(ending)):
        return False
    return line.is_prose or not (line.starts_with_date and following.starts_with_date)


def _can_continue(line: Line, following: Line, is_full: bool) -> bool:
    if len(line.folded) < MIN_CONTINUED_LENGTH or ENTRY_START.match(following.folded.lstrip()):
        return False
    return following.original.lstrip()[:1].islower() or (is_full and not line.folded.endswith(":"))


def _is_remainder(line: Line, following: Line) -> bool:
    """Whether `line` is the overflow of a line that was wrapped twice, and its sentence goes on."""
    text = f" {line.folded}"
    if not (text[-1].isalnum() or text[-1] == ","):
        return False
    next_text = following.folded.lstrip()
    goes_on = OPEN_ENDING.search(text) or following.original.lstrip()[:1].islower()
    is_split_date = SPLIT_DATE.search(f"{text[-OPEN_ENDING_LENGTH:]}\n{next_text[:20]}")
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
