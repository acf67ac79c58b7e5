"""Finds the days that a text names without a number: "Good Friday", "the last Friday in May"."""

import re
from collections.abc import Iterator
from dataclasses import replace

from dateutil.relativedelta import relativedelta, weekday

from letter_calendar.extraction.grammar.annual_days import (
    HOLIDAYS,
    AnnualDay,
    create_weekday_rule,
    get_holiday,
)
from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.vocabulary import (
    FULL_WEEKDAY,
    MERIDIEM,
    MONTH,
    POSITION,
    WEEKDAY,
    parse_month,
    parse_position,
    parse_weekday,
)
from letter_calendar.extraction.patterns import (
    compile_ending,
    join_terms,
    search_before,
    start_with_word,
)
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

# A holiday this many characters from a calendar date only describes that date.
APPOSITION_WINDOW = 24

YEAR = r"(?:,? (?P<year>20\d\d)\b)?"
# Each name with an optional apostrophe in "year's" and an optional period in "st."
HOLIDAY_NAME = join_terms(
    re.sub(r"\b(st|jr) ", r"\1\\.? ", name).replace("s ", "'?s'? ") for name in HOLIDAYS
)
HOLIDAY = re.compile(rf"\b(?P<name>{HOLIDAY_NAME})(?![\w']){YEAR}")
# The "the Saturday before " of "the Saturday before Easter"
WEEKDAY_OFFSET = re.compile(
    rf"\b(?:the )?(?P<weekday>{FULL_WEEKDAY}|day) (?P<direction>before|after) \Z"
)
# the first Saturday in March
NTH_WEEKDAY = re.compile(
    rf"{start_with_word('the')} (?P<position>{POSITION}) (?P<weekday>{WEEKDAY}) "
    rf"(?:of|in) (?P<month>{MONTH})\b{YEAR}"
)
DAY_LEAD = compile_ending(r"on, this, when(?=:), date(?=:)")
# "Christmas Eve at 4pm", or the name on a line above a time
TIME_AFTER = re.compile(
    rf"[ \t\n,:|-]{{1,4}}(?:at |from |@ ?)?\d\d?(?:[:.]\d\d|[ -]?{MERIDIEM}|-\d)"
)
# "on Easter weekend" names no single day.
PERIOD_AFTER = re.compile(r" (?:week\w*|break|holidays?|eggs?|island)\b")
CALENDAR_DATE = re.compile(rf"\b{MONTH}\.? \d|\d(?:st|nd|rd|th)\b|\d {MONTH}\b|\d/\d")
OTHER_DAY = re.compile(rf"{CALENDAR_DATE.pattern}|\b(?:{FULL_WEEKDAY}|tomorrow|tonight)\b")
EXACT_HOLIDAY = re.compile(r"christmas|xmas|boxing|new year|good friday|easter \w|thanksgiving day")


def find_named_days(text: str, locale: str) -> Iterator[DateExpression]:
    for match in NTH_WEEKDAY.finditer(text):
        nth_weekday = weekday(parse_weekday(match["weekday"]), parse_position(match["position"]))
        rule = create_weekday_rule(parse_month(match["month"]), nth_weekday)
        if not _is_beside_calendar_date(match, text):
            yield _create_expression(match, rule)
    matches = list(HOLIDAY.finditer(text))
    is_undated = bool(matches) and OTHER_DAY.search(HOLIDAY.sub("", text)) is None
    for match in matches:
        if PERIOD_AFTER.match(text, match.end()) or _is_beside_calendar_date(match, text):
            continue
        expression = _create_expression(match, get_holiday(match["name"], locale))
        if offset := search_before(WEEKDAY_OFFSET, text, match.start()):
            span = TextSpan(offset.start(), match.end())
            yield replace(expression, span=span, shift=_read_shift(offset))
        elif _is_used_as_date(match, text) or (is_undated and _qualifies_event(match, text)):
            yield expression


def _create_expression(match: re.Match[str], rule: AnnualDay) -> DateExpression:
    year = int(match["year"]) if match["year"] else None
    return DateExpression(TextSpan(*match.span()), year=year, annual_day=rule)


def _is_beside_calendar_date(match: re.Match[str], text: str) -> bool:
    """A date on the line above belongs to the previous entry of a list."""
    before = text[max(0, match.start() - APPOSITION_WINDOW) : match.start()].rpartition("\n")[2]
    after = text[match.end() : match.end() + APPOSITION_WINDOW]
    return any(map(CALENDAR_DATE.search, (before, after)))


def _is_used_as_date(match: re.Match[str], text: str) -> bool:
    """Tell "on Halloween" from "the Halloween disco"."""
    return bool(search_before(DAY_LEAD, text, match.start()) or TIME_AFTER.match(text, match.end()))


def _qualifies_event(match: re.Match[str], text: str) -> bool:
    """A "Boxing Day lunch" is on that day, where a "Halloween disco" is only near it."""
    is_exact = EXACT_HOLIDAY.match(match["name"]) is not None
    return is_exact and EVENT_NOUN.match(text, match.end() + 1) is not None


def _read_shift(offset: re.Match[str]) -> relativedelta:
    sign = -1 if offset["direction"] == "before" else 1
    if offset["weekday"] == "day":
        return relativedelta(days=sign)
    return relativedelta(days=sign, weekday=weekday(parse_weekday(offset["weekday"]), sign))
