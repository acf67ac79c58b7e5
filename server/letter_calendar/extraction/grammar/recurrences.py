"""Finds phrases that say how often something repeats."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    DAY_PART,
    FULL_WEEKDAY,
    POSITION,
    RANGE_WORD,
    WEEKDAY,
    parse_number,
    parse_position,
    parse_weekday,
)
from letter_calendar.extraction.patterns import find_hinted
from letter_calendar.extraction.types import TextSpan

WORKING_WEEKDAYS = (0, 1, 2, 3, 4)

PLURAL_DAY_PART = rf"(?: {DAY_PART}s?)"
# Monday, Wednesday and Friday
WEEKDAY_LIST = rf"{WEEKDAY}s?(?:(?:,? and | ?[,&/-] ?| {RANGE_WORD} ){WEEKDAY}s?){{0,6}}\b"
POSITION_LIST = rf"{POSITION}(?:(?:,? (?:and|&)|,) {POSITION}|/{POSITION}){{0,3}}"
# the first and third Saturday of every month, first Fridays
MONTHLY_WEEKDAY = re.compile(
    rf"\b(?:the |(?P<every>(?:every month|monthly)[,:]?\s(?:on )?(?:the )?|(?:every|each)\s))?"
    rf"(?P<positions>{POSITION_LIST})[\s-]"
    rf"(?P<weekdays>{WEEKDAY})(?P<plural>s)?{PLURAL_DAY_PART}?"
    r"(?:\.?[\s-](?:(?:of|in)[\s-])?(?:every(?: 1)?|each|ea\.?|the)[\s-]month(?:\(s\))?|,? monthly"
    r"|(?(every)|(?(plural)|(?!)))\b)"
)
MONTHLY_HINTS = ("first", "second", "third", "fourth", "last", "1st", "2nd", "3rd", "4th")
# every other Tuesday, Thursdays, Monday evenings
WEEKLY_WEEKDAY = re.compile(
    r"\b(?:(?:(?P<alternate>every other|alternat(?:e|ing)|fortnightly on)|every(?: single)?|each"
    r"|weekly on)\s"
    rf"|(?={FULL_WEEKDAY}(?:s\b| {DAY_PART}s| \(?weekly(?! [a-z]))))"
    rf"(?P<weekdays>{WEEKDAY_LIST}){PLURAL_DAY_PART}?"
)
WEEKLY_HINTS = (
    "every",
    "each",
    "alternat",
    "ly",
    "days",
    "nings",
    "noons",
    "arvos",
    "nights",
    "lunchtimes",
)
# every two weeks, fortnightly, each day
PLAIN_FREQUENCY = re.compile(
    r"\b(?:(?P<adverb>daily|nightly|(?:bi-?)?weekly|fortnightly|monthly)"
    rf"|(?:every|each|once a) (?:(?P<interval>other|[1-9]|{CARDINAL}) )?"
    r"(?P<unit>weekday|day|morning|evening|week|fortnight|month)(?:s|\(s\))?"
    rf"(?:(?:(?<=week)|(?<=weeks)|(?<=k\(s\))) on (?P<weekdays>{WEEKDAY_LIST}))?)(?!\w)"
)
FREQUENCY_HINTS = ("every", "each", "once a", "daily", "nightly", "weekly", "monthly")
FREQUENCIES = {
    **dict.fromkeys(["daily", "nightly", "day", "weekday", "morning", "evening"], ("DAILY", 1)),
    **dict.fromkeys(["weekly", "week"], ("WEEKLY", 1)),
    **dict.fromkeys(["biweekly", "bi-weekly", "fortnightly", "fortnight"], ("WEEKLY", 2)),
    **dict.fromkeys(["monthly", "month"], ("MONTHLY", 1)),
}


@dataclass(frozen=True)
class RecurrenceMention:
    span: TextSpan
    frequency: str
    """An RFC 5545 FREQ value."""
    interval: int = 1
    weekdays: tuple[int, ...] = ()
    positions: tuple[int, ...] = ()
    """Which of a month's such weekdays: 1 for the first, -1 for the last."""


def find_recurrences(text: str) -> list[RecurrenceMention]:
    candidates = [
        *map(_read_monthly_weekday, find_hinted(MONTHLY_WEEKDAY, MONTHLY_HINTS, text)),
        *map(_read_weekly_weekday, find_hinted(WEEKLY_WEEKDAY, WEEKLY_HINTS, text)),
        *map(_read_plain_frequency, find_hinted(PLAIN_FREQUENCY, FREQUENCY_HINTS, text)),
    ]
    mentions: list[RecurrenceMention] = []
    for candidate in sorted(candidates, key=lambda item: (item.span.start, -item.span.end)):
        if not mentions or candidate.span.start >= mentions[-1].span.end:
            mentions.append(candidate)
    return mentions


def _parse_weekdays(text: str) -> Iterator[int]:
    weekdays = [parse_weekday(name) for name in re.findall(WEEKDAY, text)]
    is_range = len(weekdays) == 2 and re.search(f"-| {RANGE_WORD} ", text)
    if is_range and weekdays[0] < weekdays[1]:
        return iter(range(weekdays[0], weekdays[1] + 1))
    return iter(dict.fromkeys(weekdays))


def _read_monthly_weekday(match: re.Match[str]) -> RecurrenceMention:
    words = re.findall(POSITION, match["positions"])
    return RecurrenceMention(
        TextSpan(*match.span()),
        "MONTHLY",
        weekdays=tuple(_parse_weekdays(match["weekdays"])),
        positions=tuple(map(parse_position, words)),
    )


def _read_weekly_weekday(match: re.Match[str]) -> RecurrenceMention:
    interval = 2 if match["alternate"] else 1
    weekdays = tuple(_parse_weekdays(match["weekdays"]))
    return RecurrenceMention(TextSpan(*match.span()), "WEEKLY", interval, weekdays)


def _read_plain_frequency(match: re.Match[str]) -> RecurrenceMention:
    frequency, interval = FREQUENCIES[match["adverb"] or match["unit"]]
    if stated_interval := match["interval"]:
        interval *= 2 if stated_interval == "other" else parse_number(stated_interval)
    weekdays = tuple(_parse_weekdays(match["weekdays"] or ""))
    if match["unit"] == "weekday":
        weekdays = WORKING_WEEKDAYS
    return RecurrenceMention(TextSpan(*match.span()), frequency, interval, weekdays)
