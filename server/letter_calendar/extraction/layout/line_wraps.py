"""Tells line breaks that a mail client inserted from those that the author typed."""

import re

from letter_calendar.extraction.grammar.vocabulary import MONTH, WEEKDAY

# Mail clients wrap plain text at between 50 and 100 columns, most of them just above the default.
MIN_WRAP_COLUMN = 50
DEFAULT_WRAP_COLUMN = 68
MAX_WRAP_COLUMN = 100
# A shorter line was ended on purpose, whatever follows it.
MIN_CONTINUED_LENGTH = 35

# "... will be held on"
OPEN_ENDING = re.compile(r"\b(?:on|at|in|of|to|the|a|an|and|or|for|from|by|is|be|our|your|with)\Z")
# "- item", "2. item" or "Venue: "
ENTRY_START = re.compile(r"\s{0,8}(?:[^\w\s(\"'\x00]|\d\d?[.)] |[a-z][\w' /&-]{0,25}: )| {2}")
# "Sat 12 June" or "9:00"
TEMPORAL_START = re.compile(
    rf"\W{{0,4}}(?:{WEEKDAY}\b|{MONTH}\.? \d|\d\d?(?:\w\w)? {MONTH}|\d\d?[/:.]\d)"
)
SENTENCE_END = re.compile(r"[a-z)\d]{2}[.!?](?:\s|\Z)")
# One line of a date badge: "SAT", "12" or "JUNE"
BADGE_LINE = re.compile(rf"{WEEKDAY},?|{MONTH}|\d\d?(?:st|nd|rd|th)?")
BADGE_CONTINUATION = re.compile(rf"(?:{MONTH}\b|\d\d?(?:st|nd|rd|th)?(?: {MONTH}\b|\Z))")


def join_wrapped_lines(text: str, folded: str) -> str:
    """Return `folded` with a space in place of each line break that only wraps a line."""
    joined_blocks = []
    position = 0
    for block in folded.split("\n\n"):
        original_lines = text[position : position + len(block)].split("\n")
        joined_blocks.append(_join_block(block.split("\n"), original_lines))
        position += len(block) + 2
    return "\n\n".join(joined_blocks)


def _join_block(lines: list[str], original_lines: list[str]) -> str:
    has_sentences = any(SENTENCE_END.search(line) for line in lines)
    # In a paragraph of several lines, the longest one shows the column at which it was wrapped.
    longest = max(map(len, lines))
    wrap_column = (
        min(DEFAULT_WRAP_COLUMN, max(MIN_WRAP_COLUMN, longest))
        if len(lines) > 2
        else DEFAULT_WRAP_COLUMN
    )
    pieces = [lines[0]]
    entry_start = lines[0]
    for line, next_line, next_original in zip(lines, lines[1:], original_lines[1:], strict=False):
        is_next_entry = bool(TEMPORAL_START.match(entry_start) and TEMPORAL_START.match(next_line))
        is_wrapped = _is_badge(line, next_line) or (
            not is_next_entry
            and _is_wrapped(line, next_line, next_original, wrap_column if has_sentences else None)
        )
        pieces += [" " if is_wrapped else "\n", next_line]
        entry_start = entry_start if is_wrapped else next_line
    return "".join(pieces)


def _is_badge(line: str, next_line: str) -> bool:
    return bool(BADGE_LINE.fullmatch(line) and BADGE_CONTINUATION.match(next_line))


def _is_wrapped(line: str, next_line: str, next_original: str, wrap_column: int | None) -> bool:
    """`wrap_column` is None for a block without sentences, such as a list or an address."""
    if len(line) < MIN_CONTINUED_LENGTH or "\t" in line or "\t" in next_line or not next_line:
        return False
    if OPEN_ENDING.search(line[-6:]):
        return True
    if ENTRY_START.match(next_line) and not next_line.startswith("  "):
        return False
    if next_original.lstrip()[:1].islower():
        return True
    next_word_length = len(next_line.split(" ", 1)[0])
    is_full = wrap_column is not None and wrap_column < len(line) + 1 + next_word_length
    return (
        is_full
        and len(line) <= MAX_WRAP_COLUMN
        and not next_line.startswith("  ")
        and not line.endswith(":")
    )
