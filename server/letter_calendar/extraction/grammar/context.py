"""What the words before a number say about it, for dates and times alike."""

import re

from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.vocabulary import MOVE_VERB, NUMBERED_NOUN
from letter_calendar.extraction.patterns import search_before

# The length of the longest numbered noun, with its space.
NUMBERED_NOUN_WINDOW = 12

# The "Room " of "Room 12"
NUMBERED_NOUN_BEFORE = re.compile(rf"\b{NUMBERED_NOUN} \Z")
BETWEEN_BEFORE = re.compile(r"\b(?:between|b/w|btwn?):? (?:the \w+ of |about |around )?\Z")
# "has moved from "
MOVED_FROM_BEFORE = re.compile(
    rf"(?<!your )(?<!the )\b{MOVE_VERB}\b(?:(?!, wh)[^.\n]){{0,70}}\bfrom (?:the )?\Z"
)
# Only after these does "until" lead to a new value.
DELAY_VERB = re.compile(r"postpon|defer|delay|adjourn|push|put|re-?schedul")
# The move of "moved to 3 May, from 10am to noon" is complete before the range.
NEW_DATE_BEFORE = re.compile(
    rf"\b(?:to|for|until)\b[^.\n]{{1,30}}{DATE_MASK}[^.\n]{{0,30}} from \Z"
)


def is_identifier(text: str, position: int) -> bool:
    """Whether the number at `position` numbers something, as in "Year 4" and "version 3.12.27"."""
    return search_before(NUMBERED_NOUN_BEFORE, text, position, NUMBERED_NOUN_WINDOW) is not None


def forms_range(text: str, start: int, link: str, range_link: re.Pattern[str]) -> bool:
    """Whether the value at `start` and the one after `link` are the two ends of a range.

    In "moved from 3 May to 10 May" they are an old and a new value instead.
    """
    is_between = link in {" and ", " & "} and search_before(BETWEEN_BEFORE, text, start)
    if not (is_between or range_link.fullmatch(link)):
        return False
    move = None if link.strip() == "-" else search_before(MOVED_FROM_BEFORE, text, start)
    if move is None or ("til" in link and not DELAY_VERB.match(move.group())):
        return True
    return search_before(NEW_DATE_BEFORE, text, start) is not None
