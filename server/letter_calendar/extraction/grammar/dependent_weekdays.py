"""Recognizes a weekday that counts from the date before it, and not from the day of writing.

`day_count` is the number of days from that date to the next such weekday, from 0 to 6.
"""

import re

from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import TextSpan

# The weekday is within this many characters of the date.
MAX_DISTANCE = 160
# A weekday that ends an event is within this many days of its start.
MAX_END_DAY_COUNT = 4
MAX_ENTRY_LENGTH = 600

EARLIER_AFTER = re.compile(r" before(?=[.;)]| at \d| from \d)")
WEEK_OF_BEFORE = re.compile(r"\b(?:week (?:of|commencing|beginning|starting)|w/[cb]) \Z")
LINE_START = re.compile(r"\n[ |-]{0,4}\Z")
LATER_BEFORE = re.compile(r"\bthe following \Z")
END_BEFORE = re.compile(
    r"\b(?:end(?:s|ing)?|finish\w*|until|return(?:s|ing)?|back|pick[ -]?up|collect\w*)"
    r"(?: (?:at|by|around) [\w:.]{1,7}(?: [ap]m)?)?(?: on)? \Z"
)


def is_end_weekday(date_span: TextSpan, span: TextSpan, day_count: int, text: str) -> bool:
    """The Sunday of "leave on 5 March and return on Sunday" is the one after that date."""
    is_near = span.start - date_span.end <= MAX_DISTANCE and 0 < day_count <= MAX_END_DAY_COUNT
    return is_near and search_before(END_BEFORE, text, span.start) is not None


def is_next_entry(entry_span: TextSpan, span: TextSpan, text: str) -> bool:
    """Whether two days each start a line, as in the list of one week's events."""
    is_near = span.start - entry_span.end <= MAX_ENTRY_LENGTH
    return is_near and all(
        search_before(LINE_START, text, item.start) for item in (entry_span, span)
    )


def find_weekday_offset(
    date_span: TextSpan, span: TextSpan, day_count: int, text: str
) -> int | None:
    """Return the days from the date to "the Thursday before" or "the following Monday"."""
    if span.start - date_span.end > MAX_DISTANCE:
        return None
    if EARLIER_AFTER.match(text, span.end):
        return day_count - 7
    if search_before(LATER_BEFORE, text, span.start):
        return day_count or 7
    is_next_day = day_count == 1 and text.endswith("on the ", 0, span.start)
    is_in_week = search_before(WEEK_OF_BEFORE, text, date_span.start)
    return day_count if is_next_day or is_in_week else None
