"""Finds the days that count from the day of writing: "tomorrow", "next Friday", "Tues."."""

import re
from collections.abc import Iterator

from dateutil.relativedelta import relativedelta

from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    DAY_PART,
    MERIDIEM,
    WEEKDAY,
    parse_number,
    parse_weekday,
)
from letter_calendar.extraction.patterns import compile_ending, search_before
from letter_calendar.extraction.types import TextSpan

DAYS_PER_UNIT = {"day": 1, "week": 7, "fortnight": 14}
# These abbreviations are also words or names.
AMBIGUOUS_ABBREVIATIONS = {"mon", "wed", "thu", "sat", "sun"}
# The length of "10:30 p.m., ".
TIME_BEFORE_WINDOW = 12

# next Friday, a week on Friday, Friday next week
RELATIVE_WEEKDAY = re.compile(
    r"\b(?=[1-4]|a |on|la|n[ex]|mo|t[uhw]|we|f[ro]|s[au])"
    r"(?:(?P<count>a|one|two|three|four|[1-4]) (?P<unit>week|fortnight)s? (?:on|from|next|this) "
    r"|(?P<leading_week>next week),? (?:on )?"
    r"|(?P<modifier>this coming|this past|this|ne?xt|last|on) )?"
    rf"(?P<weekday>{WEEKDAY})\b"
    r"(?:,? (?:of )?(?P<trailing_week>next week|this week|last week)"
    r"| (?P<week_after>week|after next)\b)?"
)
TOMORROW = r"(?:tom+or+ows?|tomo[rz]?|tmrw?|tmw|tomm|2mor+ow?)"
ORIGIN = rf" (?:from |after )?(?:today|{TOMORROW}|now)"
# the day after tomorrow, in three days, two weeks today
RELATIVE_DAY = re.compile(
    rf"\b(?:(?P<day_after>(?:the )?day after )?(?P<tomorrow>{TOMORROW})(?: night|(?P<week> week))?"
    rf"|today|tonights?|(?:to|2)nite|yesterday|this (?:{DAY_PART}|eve|[ap]\.?m)"
    rf"|(?:in |(?=\w++ [dwfm]\w+{ORIGIN}))(?P<count>\d\d?|a|{CARDINAL}) "
    rf"(?P<unit>day|week|fortnight|month)s?(?:'? time|(?P<origin>{ORIGIN}))?)\b"
)
# What makes "sat" or "sun" a weekday: "Sat 7pm", "Sat. night", "7pm Sat".
ABBREVIATION_AFTER = re.compile(rf"\.?,? (?:(?:at |@ ?|from )?\d|{DAY_PART}|{MERIDIEM}|at noon)")
TIME_BEFORE = re.compile(rf"(?:\d ?{MERIDIEM}|\d:\d\d|noon),? \Z")
# The weekday in "Palm Sunday" is part of a name.
FEAST_NAME_BEFORE = compile_ending("""
    palm, easter, mothering, remembrance, advent, maundy, good, holy, ash, shrove, black, cyber
    giving, taco, super, pancake, bowl
""")


def find_relative_dates(text: str) -> Iterator[DateExpression]:
    for match in RELATIVE_WEEKDAY.finditer(text):
        if _is_weekday(match, text):
            yield _read_relative_weekday(match)
    yield from map(_read_relative_day, RELATIVE_DAY.finditer(text))


def _is_weekday(match: re.Match[str], text: str) -> bool:
    if search_before(FEAST_NAME_BEFORE, text, match.start()):
        return False
    return bool(
        match.group() not in AMBIGUOUS_ABBREVIATIONS
        or ABBREVIATION_AFTER.match(text, match.end())
        or search_before(TIME_BEFORE, text, match.start(), TIME_BEFORE_WINDOW)
    )


def _read_relative_weekday(match: re.Match[str]) -> DateExpression:
    modifier = match["leading_week"] or match["trailing_week"] or match["modifier"]
    if modifier == "nxt" or match["week_after"] == "after next":
        modifier = "next"
    day_offset = 7 * bool(match["week_after"]) + count_days(match)
    start = match.start("weekday") if match["modifier"] == "on" else match.start()
    return DateExpression(
        span=TextSpan(start, match.end()),
        weekday=parse_weekday(match["weekday"]),
        modifier=None if modifier == "on" else modifier,
        day_offset=day_offset or None,
    )


def _read_relative_day(match: re.Match[str]) -> DateExpression:
    if match["unit"] == "month":
        shift = relativedelta(months=parse_number(match["count"]))
        return DateExpression(TextSpan(*match.span()), shift=shift, is_doubtful=True)
    if match.group() == "yesterday":
        offset = -1
    elif match["tomorrow"]:
        offset = 1 + bool(match["day_after"]) + 7 * bool(match["week"])
    else:
        is_from_tomorrow = re.search(TOMORROW, match["origin"] or "") is not None
        offset = count_days(match) + is_from_tomorrow
    return DateExpression(TextSpan(*match.span()), day_offset=offset)


def count_days(match: re.Match[str]) -> int:
    return parse_number(match["count"]) * DAYS_PER_UNIT[match["unit"]] if match["count"] else 0
