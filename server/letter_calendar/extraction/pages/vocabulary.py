"""Patterns that recognise dates, times and labels, for layout and OCR repair."""

import re

from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES, WEEKDAY_NAMES

MONTH = rf"(?:{'|'.join(f'{name}|{name[:3]}' for name in MONTH_NAMES)}|sept)"
WEEKDAY = rf"(?:{'|'.join(f'{name}|{name[:3]}' for name in WEEKDAY_NAMES)}|tues|weds|thurs?)"
ORDINAL_SUFFIX = r"(?:st|nd|rd|th)"
DAY = rf"(?:3[01]|[12]\d|0?[1-9]){ORDINAL_SUFFIX}?"  # 21st
YEAR = r"20\d\d"
MERIDIEM = r"[ap]\.?m\b\.?"  # p.m.
CLOCK = r"(?:2[0-3]|[01]?\d)[:.][0-5]\d"  # 19:45

NAMED_DATE = rf"{DAY} (?:of )?{MONTH}|{MONTH}\.? {DAY}"  # 3 March
NUMERIC_DATE = r"\d\d?/\d\d?(?:/\d{2,4})?|\d\d?[.-]\d\d?[.-]\d{2,4}"  # 19.11.27

MONTH_PATTERN = re.compile(rf"\b{MONTH}\b", re.IGNORECASE)
WEEKDAY_PATTERN = re.compile(rf"\b{WEEKDAY}\b", re.IGNORECASE)
DATE_PATTERN = re.compile(rf"\b(?:{NAMED_DATE}|{NUMERIC_DATE})\b", re.IGNORECASE)
TIME_PATTERN = re.compile(  # 7pm
    rf"(?<![£$€\d.])(?:{CLOCK}(?![.\d]?\d)(?: ?{MERIDIEM})?|\d\d? ?{MERIDIEM}|\bnoon\b)",
    re.IGNORECASE,
)
# Matches the characters that decide a date or time: "3", "Mar" and "p" in "3rd March, 7pm".
VALUE_PATTERN = re.compile(
    rf"\d|(?<![a-z])(?:{MONTH}|{WEEKDAY}|[ap](?=\.?m\b))(?![a-ln-z])", re.IGNORECASE
)
PARTIAL_VALUE_PATTERN = re.compile(  # "MARCH", "PM" or "- 9pm"
    rf"^(?:{MONTH}\b|pm\b|[-–—:] ?\d)|\b(?:{MONTH}|{WEEKDAY})[.,]?$|(?:\d|[ap]m) ?[-–—]$",
    re.IGNORECASE,
)

LABEL_PATTERN = re.compile(  # "Appointment time:"
    r"(?:\w+ )?(?:dates?|days?|times?|when|where|what|who|venue|location|place|address|event"
    r"|activity|cost|price|fee|subject|re|from|to|starts?|ends?|departs?|returns?"
    r"|arrives?|arrival|departure|check[ -]?(?:in|out)|doors)(?: of \w+)?:?",
    re.IGNORECASE,
)
ORGANIZATION_PATTERN = re.compile(  # The last word of "Oakmere Primary School"
    r"(?:school|academy|college|university|nursery|council|trust|hospitals?|surgery|practice"
    r"|clinic|dental|health|cent(?:re|er)|district|association|society|department|library"
    r"|church|elementary|primary|ltd|inc)\.?",
    re.IGNORECASE,
)


def has_date_or_time(text: str) -> bool:
    return bool(DATE_PATTERN.search(text) or TIME_PATTERN.search(text))


def has_calendar_term(text: str) -> bool:
    """Return whether `text` has a date, a time or the name of a month or a weekday."""
    return has_date_or_time(text) or bool(
        MONTH_PATTERN.search(text) or WEEKDAY_PATTERN.search(text)
    )


def has_partial_date_or_time(text: str) -> bool:
    """Detect a month, a weekday or half of a time at an end of `text`, which lacks its number."""
    return not DATE_PATTERN.search(text) and PARTIAL_VALUE_PATTERN.search(text) is not None


def get_temporal_value(text: str) -> str:
    """Return the digits, names and meridiem of `text`: equal values mean the same date or time."""
    return "".join(match.lower()[:3] for match in VALUE_PATTERN.findall(text))
