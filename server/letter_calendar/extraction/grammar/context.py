"""What the words before a number say about it, for dates and times alike."""

import re

from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.vocabulary import MOVE_VERB, NUMBERED_NOUN
from letter_calendar.extraction.patterns import search_before

# The length of the longest numbered noun, with its space.
NUMBERED_NOUN_WINDOW = 12

# The "Room " of "Room 12"
NUMBERED_NOUN_BEFORE = re.compile(rf"\b{NUMBERED_NOUN} \Z")
BETWEEN_BEFORE = re.compile(r"\bbetween (?:the (?:hours|dates) of )?\Z")
# "has moved from "
MOVED_FROM_BEFORE = re.compile(
    rf"(?<!your )(?<!the )\b{MOVE_VERB}\b[^.\n]{{0,70}}\bfrom (?:the )?\Z"
)
# The move of "moved to 3 May, from 10am to noon" is complete before the range.
NEW_DATE_BEFORE = re.compile(rf"\bto {DATE_MASK}+,? from \Z")


def is_identifier(text: str, position: int) -> bool:
    """Whether the number at `position` numbers something, as in "Year 4" and "version 3.12.27"."""
    return search_before(NUMBERED_NOUN_BEFORE, text, position, NUMBERED_NOUN_WINDOW) is not None


def forms_range(text: str, start: int, link: str, range_link: re.Pattern[str]) -> bool:
    """Whether the value at `start` and the one after `link` are the two ends of a range.

    In "moved from 3 May to 10 May" they are an old and a new value instead.
    """
    is_between = link == " and " and search_before(BETWEEN_BEFORE, text, start)
    is_linked = is_between or range_link.fullmatch(link)
    is_move = search_before(MOVED_FROM_BEFORE, text, start)
    return bool(is_linked) and (not is_move or bool(search_before(NEW_DATE_BEFORE, text, start)))
