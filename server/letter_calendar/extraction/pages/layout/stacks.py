"""Joins the lines of a headline that is set over several lines or in several sizes."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.pages.layout.headlines import BodyStyle
from letter_calendar.extraction.pages.lines import Line, join_lines
from letter_calendar.extraction.pages.vocabulary import (
    MONTH,
    WEEKDAY_PATTERN,
    YEAR,
    has_date_or_time,
)
from letter_calendar.extraction.vocabulary import poster_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.venue_nouns import STREET_ADDRESS

MAX_WORD_COUNT = 16
MAX_EQUAL_SIZE_RATIO = 1.1
MAX_SAME_SIZE_RATIO = 1.25
# The lines of a short headline, such as "Pancake" over "BREAKFAST", may differ in size.
MAX_MIXED_SIZE_RATIO = 2.0
MAX_MIXED_WORD_COUNT = 6
# They may differ more where the words run on, as "A Night at the" does into "OPERA".
MAX_RUN_ON_SIZE_RATIO = 3.5
# "with Dad" ends a name, whereas a longer line that starts so is a credit.
MAX_CONTINUATION_WORD_COUNT = 2
VENUE_LINE_COUNT = 2
MIN_NAME_LINE_COUNT = 2
# Gaps in ems of the larger line.
MAX_SAME_SIZE_GAP = 0.8
MAX_MIXED_SIZE_GAP = 0.6

CONNECTIVES = re.compile(r"(?:(?:an?|the|of|and|with|for|in|to|through|&)(?: |$))+", re.IGNORECASE)
VENUE_ENDING = re.compile(
    r"\A(?!(?:in|at|of|on|the) ).*\b(?:hall|church|cent(?:re|er)|park|library|theat(?:re|er)"
    r"|auditorium|room|school|street|road|avenue)\Z"
)
IMPERATIVE = re.compile(
    r"(?:bring|come|join|enjoy|discover|explore|learn|meet|step|get|help|celebrate|find|see|hear"
    r"|try|grab|take|make|support|experience|win|dress|wear|share) "
)
MONTH_HEADING = re.compile(rf"{MONTH} {YEAR}", re.IGNORECASE)
SENTENCE_END = re.compile(r"[!?]\Z")


def join_headlines(lines: Sequence[Line], body: BodyStyle) -> list[Line]:
    """Return `lines` with the stacked lines of each headline joined into one."""
    stacks: list[list[Line]] = []
    for line in sorted(lines, key=lambda line: line.box.center_y):
        above = [stack for stack in stacks if stack[-1].box.measure_x_overlap(line.box) > 0]
        nearest = max(above, key=lambda stack: stack[-1].box.center_y, default=None)
        if nearest and _continues_headline(nearest, line, body):
            nearest.append(line)
        else:
            stacks.append([line])
    return [join_lines(part) for stack in stacks for part in _split_off_venue(stack)]


def _split_off_venue(stack: list[Line]) -> list[list[Line]]:
    """Split "Oakmere" over "Library" off the lines of a name above them."""
    name, venue = stack[:-VENUE_LINE_COUNT], stack[-VENUE_LINE_COUNT:]
    text = fold_text(join_lines(venue).text)
    is_venue = len(venue[-1].words) == 1 and VENUE_ENDING.search(text)
    if (
        len(name) < MIN_NAME_LINE_COUNT
        or not is_venue
        or poster_cues.OPEN_ENDING.search(fold_text(name[-1].text))
    ):
        return [stack]
    return [name, venue]


def _continues_headline(stack: Sequence[Line], line: Line, body: BodyStyle) -> bool:
    # Small words such as "of the" stand between the large lines of a headline.
    parts = [part for part in (*stack, line) if not CONNECTIVES.fullmatch(part.text)]
    gap = (line.box.top - stack[-1].box.bottom) / max(stack[-1].font_size, line.font_size)
    if not parts or gap > MAX_SAME_SIZE_GAP or not any(map(body.is_display, parts)):
        return False
    if MONTH_HEADING.fullmatch(line.text) or any(has_date_or_time(part.text) for part in parts):
        return False
    size_ratio = max(part.measure_size_ratio(parts[-1]) for part in parts)
    word_count = len(join_lines(parts).words)
    upper_text, lower_text = fold_text(join_lines(stack).text), fold_text(line.text)
    if word_count > MAX_WORD_COUNT or poster_cues.INTRODUCTION_ENDING.search(upper_text):
        return False
    if _is_complete(upper_text, lower_text):
        return False
    runs_on = poster_cues.OPEN_ENDING.search(upper_text) and not _has_own_role(upper_text)
    if runs_on and body.is_display(line):
        return size_ratio <= MAX_RUN_ON_SIZE_RATIO
    # The estimated sizes of equal lines can fall on either side of the display size.
    is_large = all(map(body.is_display, parts)) or size_ratio <= MAX_EQUAL_SIZE_RATIO
    if not is_large or _is_weekday(line):
        return False
    if size_ratio <= MAX_SAME_SIZE_RATIO:
        return not SENTENCE_END.search(upper_text) and not _starts_other_part(
            upper_text, lower_text
        )
    return (
        size_ratio <= MAX_MIXED_SIZE_RATIO
        and word_count <= MAX_MIXED_WORD_COUNT
        and gap <= MAX_MIXED_SIZE_GAP
        and not any(map(_is_weekday, stack))
        and not _starts_other_part(upper_text, lower_text)
        and not any(map(_has_own_role, (upper_text, lower_text)))
    )


def _is_complete(upper_text: str, lower_text: str) -> bool:
    """Whether the upper lines are a whole heading, or the lower one starts an address or a call."""
    ends_with_kind = any(noun.end() == len(upper_text) for noun in EVENT_NOUN.finditer(upper_text))
    is_call = IMPERATIVE.match(lower_text) and not poster_cues.OPEN_ENDING.search(upper_text)
    return bool(
        poster_cues.LIST_HEADING.fullmatch(upper_text.rstrip(":"))
        or STREET_ADDRESS.match(lower_text)
        or (is_call and " " in upper_text and (ends_with_kind or upper_text[-1].isdigit()))
    )


def _starts_other_part(upper_text: str, lower_text: str) -> bool:
    """Whether a line of the same size gives the place, a price or a credit, and no more name."""
    if _has_own_role(upper_text):
        return False
    is_location_name = " " in upper_text and " " in lower_text and VENUE_ENDING.search(lower_text)
    is_detail = poster_cues.DETAIL.search(lower_text) and not EVENT_NOUN.search(lower_text)
    is_long = len(lower_text.split()) > MAX_CONTINUATION_WORD_COUNT
    return bool(is_location_name or is_detail or (is_long and _has_own_role(lower_text)))


def _is_weekday(line: Line) -> bool:
    return WEEKDAY_PATTERN.fullmatch(line.text.rstrip(".,")) is not None


def _has_own_role(text: str) -> bool:
    """Whether `text` is a slogan, a credit, a practical detail or the words before a name."""
    return bool(
        poster_cues.SLOGAN.fullmatch(text)
        or poster_cues.CREDIT.match(text)
        or poster_cues.DETAIL.search(text)
        or poster_cues.INTRODUCTION_ENDING.search(text)
    )
