"""Finds text that describes no event: letterheads, status bars and chat timestamps."""

import re
from collections.abc import Sequence

from rapidfuzz import fuzz

from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.layout.headlines import BodyStyle
from letter_calendar.extraction.pages.layout.paragraphs import SALUTATION, is_prose
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import (
    CLOCK,
    DATE_PATTERN,
    MERIDIEM,
    NAMED_DATE,
    ORGANIZATION_PATTERN,
    WEEKDAY,
    YEAR,
    has_date_or_time,
)

# Shares of the page's height.
STATUS_BAR_HEIGHT = 0.05
APP_BAR_BOTTOM = 0.12
LETTERHEAD_HEIGHT = 0.2
MIN_PHONE_ASPECT_RATIO = 1.7
# Timestamps are set smaller than this multiple of the messages' size.
MAX_TIMESTAMP_SIZE = 0.9
# A single small time on a tall page can be a poster's.
MIN_CHAT_MESSAGE_COUNT = 2
MAX_OFF_CENTER_SHARE = 0.04
MIN_SIGNATURE_SIZE = 1.15
# A page with this share of prose can be signed although it greets nobody.
MIN_PROSE_SHARE = 0.5
# RapidFuzz's similarity, out of 100, of a misread signature to the printed name.
MIN_NAME_RATIO = 65
# In ems from the closing of a letter or the printed name.
MAX_SIGNATURE_DISTANCE = 4

STAMP = rf"{CLOCK}(?: ?{MERIDIEM})?"
DELIVERY_MARKS = r"(?: ?[^\d\s]{1,3})?"  # Ticks are read as "vW" or "//".
TIMESTAMP = re.compile(rf"(?:(?:read|delivered|edited) )?{STAMP}{DELIVERY_MARKS}", re.IGNORECASE)
DAY_SEPARATOR = re.compile(  # "Tuesday 7 Sept • 10:02"
    rf"(?:(?:today|yesterday|{WEEKDAY}|{NAMED_DATE}|{YEAR}|at|{STAMP})\W*)+|last seen .*",
    re.IGNORECASE,
)
CLOSING = re.compile(  # "With best wishes,"
    r"(?:\w+ ){0,2}(?:sincerely|faithfully|truly|regards|wishes|warmly|yours|thanks),?",
    re.IGNORECASE,
)
CLOCK_PATTERN = re.compile(CLOCK)
FAX_HEADER = re.compile(r"\bfax\b|\bp\. ?\d+/\d+", re.IGNORECASE)  # "P.001/001"
CONTACT_DETAIL = re.compile(  # "Tel 01632 960500", "PO Box 4" or a postcode
    r"\b(?:tel|telephone|phone|fax|e-?mail|head ?teacher|principal)\b|\w@\w|www\.|\d{3}[ )-]+\d{3}"
    r"|\bp\.? ?o\.? box\b|\b[a-z]{1,2}\d\d? \d[a-z]{2}\b|, [a-z]{2} \d{5}\b",
    re.IGNORECASE,
)


def split_off_timestamps(
    lines: Sequence[Line], page: Box, body: BodyStyle
) -> tuple[list[Line], list[Line]]:
    """Return the content lines, and the status bar, fax header and chat timestamps."""
    top_lines = [line for line in lines if line.box.center_y < STATUS_BAR_HEIGHT * page.height]
    top_text = " ".join(line.text for line in top_lines)
    has_status_bar = CLOCK_PATTERN.search(top_text) and (
        _is_phone_screen(page) or FAX_HEADER.search(top_text)
    )
    stamps = top_lines if has_status_bar and not any(map(body.is_display, top_lines)) else []
    content = [line for line in lines if line not in stamps]
    if not _is_phone_screen(page):
        return content, stamps
    messages = []
    for line in content:
        index = _find_timestamp_start(line, content, body)
        messages += [Line(line.words[:index])] if index > 0 else []
        stamps += [Line(line.words[index:])] if index < len(line.words) else []
    return messages, stamps


def find_ignored_words(lines: Sequence[Line], page: Box, body: BodyStyle) -> set[Word]:
    """Return the words of the letterhead, the signature and a chat's day separators."""
    ignored_lines = _find_letterhead(lines, page, body) + _find_signatures(lines, body)
    if _is_phone_screen(page):
        ignored_lines += [line for line in lines if _is_day_separator(line, page, body)]
    return {word for line in ignored_lines for word in line.words}


def find_chat_header_words(
    lines: Sequence[Line], timestamps: Sequence[Line], page: Box
) -> set[Word]:
    """Return the words of a chat's app bar, which names a contact or a group and not an event."""
    app_bar_bottom = APP_BAR_BOTTOM * page.height
    message_count = sum(line.box.top > app_bar_bottom for line in timestamps)
    if message_count < MIN_CHAT_MESSAGE_COUNT:
        return set()
    return {word for line in lines if line.box.center_y < app_bar_bottom for word in line.words}


def _is_phone_screen(page: Box) -> bool:
    return page.height >= MIN_PHONE_ASPECT_RATIO * page.width


def _is_small(line: Line, body: BodyStyle) -> bool:
    return line.font_size <= MAX_TIMESTAMP_SIZE * body.font_size


def _find_timestamp_start(line: Line, lines: Sequence[Line], body: BodyStyle) -> int:
    """Return the index of the word at which a trailing timestamp starts, or the word count."""
    for index in range(len(line.words)):
        tail = Line(line.words[index:])
        if TIMESTAMP.fullmatch(tail.text) and _is_small(tail, body):
            # A time among other small print is content, such as the value beside a label.
            neighbors = [Line(line.words[:index])] if index else lines
            if not any(
                other is not line and other.box.is_level_with(tail.box) and _is_small(other, body)
                for other in neighbors
            ):
                return index
    return len(line.words)


def _is_day_separator(line: Line, page: Box, body: BodyStyle) -> bool:
    is_centered = abs(line.box.center_x - page.center_x) <= MAX_OFF_CENTER_SHARE * page.width
    has_locative_cue = is_centered or line.text.lower().startswith("last seen")
    return (
        has_locative_cue
        and _is_small(line, body)
        and DAY_SEPARATOR.fullmatch(line.text) is not None
    )


def _find_letterhead(lines: Sequence[Line], page: Box, body: BodyStyle) -> list[Line]:
    """Return the sender's name and contact details above the salutation of a letter."""
    salutation_tops = [line.box.top for line in lines if SALUTATION.fullmatch(line.text)]
    if not salutation_tops or _is_phone_screen(page):
        return []
    bottom = min(*salutation_tops, LETTERHEAD_HEIGHT * page.height)
    head = [
        line for line in lines if line.box.bottom <= bottom and not DATE_PATTERN.search(line.text)
    ]
    details = [line for line in head if CONTACT_DETAIL.search(line.text)]
    names = [line for line in head if ORGANIZATION_PATTERN.fullmatch(line.words[-1].text)]
    # Without a word such as "School", the name is the large line that heads the details.
    if details and not any(map(body.is_display, names)):
        details_top = min(line.box.bottom for line in details)
        names += [line for line in head if body.is_display(line) and line.box.top < details_top]
    return details + names


def _find_signatures(lines: Sequence[Line], body: BodyStyle) -> list[Line]:
    """Return handwriting, which passes for a headline: under a closing or over the same name."""

    def is_just_above(upper: Line, lower: Line) -> bool:
        distance = (lower.box.center_y - upper.box.center_y) / body.font_size
        return 0 < distance <= MAX_SIGNATURE_DISTANCE and upper.box.measure_x_overlap(lower.box) > 0

    if not any(SALUTATION.fullmatch(line.text) for line in lines) and not _is_mostly_prose(lines):
        return []
    return [
        line
        for line in lines
        if line.font_size > MIN_SIGNATURE_SIZE * body.font_size
        and not has_date_or_time(line.text)
        and any(
            (is_just_above(other, line) and CLOSING.fullmatch(other.text))
            or (is_just_above(line, other) and _is_same_name(line, other))
            for other in lines
        )
    ]


def _is_mostly_prose(lines: Sequence[Line]) -> bool:
    prose_length = sum(line.character_count for line in lines if is_prose(line))
    return prose_length >= MIN_PROSE_SHARE * sum(line.character_count for line in lines)


def _is_same_name(signature: Line, printed: Line) -> bool:
    """The printed name can have a role after it: "Mr. Lee, Club Advisor"."""
    name = printed.text.partition(",")[0]
    return not is_prose(printed) and fuzz.ratio(signature.text, name) >= MIN_NAME_RATIO
