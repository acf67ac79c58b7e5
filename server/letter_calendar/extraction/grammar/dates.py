"""Finds date expressions and records the components that each one states."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import zip_longest

from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    FIXED_HOLIDAYS,
    FULL_WEEKDAY,
    MERIDIEM,
    MONTH,
    MONTH_NAMES,
    NUMBERED_NOUNS,
    ORDINAL,
    RANGE_WORD,
    UNIT_NOUNS,
    WEEKDAY,
    parse_number,
    parse_weekday,
)
from letter_calendar.extraction.patterns import compile_ending, join_terms, search_before
from letter_calendar.extraction.types import TextSpan


@dataclass(frozen=True)
class DateExpression:
    """The stated components of one date. None means that the component is implied."""

    span: TextSpan
    weekday: int | None = None
    day: int | None = None
    month_name: str | None = None
    year: int | None = None
    numeric_pair: tuple[int, int] | None = None
    """The day and month of "3/4" in written order; which is which is still open."""
    modifier: str | None = None
    """The "this", "next", "last" or "next week" of a weekday."""
    day_offset: int | None = None
    """Days after the reference date, or after the weekday if there is one."""

    @property
    def is_bare_weekday(self) -> bool:
        return self.weekday is not None and self == DateExpression(self.span, self.weekday)


# The number before this is an hour: the "7" of "7pm" and "7:30".
NOT_CLOCK = rf"(?![:.]\d\d(?!\d)| ?{MERIDIEM}| o'clock| noon)"
# The number before this starts a time range: the "6" of "6-8pm".
NOT_CLOCK_RANGE = rf"(?! ?(?:-|{RANGE_WORD}|for) ?\d\d?(?:[:.]\d\d| ?{MERIDIEM}))"
NUMBER_START = r"(?<![\w#/])(?<!\d[:.,])"
DAY_DIGITS = r"(?:3[01]|[12]\d|0?[1-9])"
ORDINAL_SUFFIX = r"(?: ?(?:st|nd|rd|th)\b)"
DAY = rf"(?P<day>{DAY_DIGITS}{ORDINAL_SUFFIX}?|{ORDINAL})"
WEEKDAY_PREFIX = (
    rf"(?:\b(?:(?:this coming|this|next) )?(?P<weekday>{WEEKDAY})\b\.?"
    r"(?: (?:morning|afternoon|arvo|evening|night))?[ \t,|(-]{0,4})"
)
# ", 2027" or " two thousand twenty-eight"
YEAR_SUFFIX = (
    r"(?:(?:[ ,/-]{0,3}(?P<year>1[5-9]\d\d|20\d\d)(?![\w:]| ?(?:hrs|hours)|-\d{4})"
    rf"| '(?P<short_year>\d\d)\b|,?\s(?:in the year )?two thousand (?:and )?(?P<year_words>{CARDINAL})))"
)
WEEKDAY_SUFFIX = rf"(?: \((?P<trailing_weekday>{WEEKDAY})\.?\))"

# Wednesday the 3rd of February 2027
DAY_MONTH = re.compile(
    rf"{WEEKDAY_PREFIX}?(?:\bthe )?{NUMBER_START}{DAY}(?:(?: day)? of |[ /-]{{0,2}}|, (?=\w+,? 20))"
    rf"(?P<month>{MONTH})(?![a-z'])(?:\.(?= \d))?"
    rf"(?:{YEAR_SUFFIX}|(?:[/-]?| (?=[23]\d(?:[,)\t\n]| at |$)))(?P<joined_year>\d\d)\b{NOT_CLOCK}{NOT_CLOCK_RANGE})?"
    rf"{WEEKDAY_SUFFIX}?"
)
# Thursday, January 28th, 2027
MONTH_DAY = re.compile(
    rf"{WEEKDAY_PREFIX}?\b(?P<month>{MONTH})(?:[. /-]{{0,3}}|, (?=\d+(?:st|nd|rd|th)))(?:the )?{DAY}(?!\w|/\d|,\d{{3}}\b){NOT_CLOCK}"
    rf"{YEAR_SUFFIX}?{WEEKDAY_SUFFIX}?"
)
# 2027-02-03
ISO_DATE = re.compile(
    rf"{WEEKDAY_PREFIX}?{NUMBER_START}(?<!\w-)(?P<year>20\d\d)[/.-](?P<month_number>1[0-2]|0?[1-9])"
    rf"[/.-](?P<day>{DAY_DIGITS})(?![\d/])"
)
# Tue 26/01/2027 or 26.01.27
NUMERIC_DATE = re.compile(
    rf"{WEEKDAY_PREFIX}?{NUMBER_START}(?P<first>\d\d?)(?P<separator>[/.-])(?P<second>\d\d?)"
    rf"(?P=separator)(?:(?P<year>(?:19|20)\d\d)|(?P<short_year>\d\d))(?![\w/]|\.\d){NOT_CLOCK}"
    rf"{WEEKDAY_SUFFIX}?"
)
# Wed 3/2
SHORT_NUMERIC_DATE = re.compile(
    rf"{WEEKDAY_PREFIX}?{NUMBER_START}(?!24/7)(?P<first>\d\d?)/(?P<second>\d\d?)"
    rf"(?![\w/%\"]|\.\d| (?:of|{join_terms(UNIT_NOUNS)})\b){NOT_CLOCK}{WEEKDAY_SUFFIX}?"
)
# Tuesday the 26th
WEEKDAY_DAY = re.compile(
    rf"{WEEKDAY_PREFIX}(?:the )?(?P<day>{DAY_DIGITS}{ORDINAL_SUFFIX}|(?<=the ){ORDINAL}\b"
    rf"|(?<=[a-z] )(?:{DAY_DIGITS}(?= (?:at|from|between) \d| ?@)|(?:1[3-9]|2\d|3[01])(?=[,\t\n]|[.:] | - [a-z]|$)))(?! (?:grade|floor|birthday|annual))"
)
# the 24th
BARE_DAY = re.compile(
    rf"\bthe (?P<day>{DAY_DIGITS}{ORDINAL_SUFFIX})"
    r"(?=[.,;!?)\n]|$| (?:at|from|and|or|to|is|for|in|if|as|so|but|instead|please|works|[\d@(-]))"
)
# next Friday, a week on Friday, Friday next week
RELATIVE_WEEKDAY = re.compile(
    r"\b(?:(?P<week_count>a|one|two|three|[123]) weeks? (?:on|from|next|this) "
    r"|(?P<leading_week>next week),? (?:on )?|(?P<modifier>this coming|this past|this|next|last|on) )?"
    rf"(?P<weekday>{WEEKDAY})\b"
    r"(?:,? (?:of )?(?P<trailing_week>next week|this week|last week)| (?P<week_after>week)\b)?"
)
# the day after tomorrow, in three days, two weeks today
RELATIVE_DAY = re.compile(
    r"\b(?:(?:the )?day after tomorrow|tomorrows?(?: night)?|tmrw|tmr|today|tonights?|yesterday"
    r"|this (?:morning|afternoon|arvo|evening)"
    rf"|(?:in |(?=\w+ \w+ (?:from |after )?(?:today|tomorrow|now)))(?P<count>\d\d?|a|{CARDINAL}) "
    r"(?P<unit>day|week|fortnight)s?(?:'? time| (?:from |after )?(?:today|tomorrow|now))?)\b"
)
# on Christmas Eve
HOLIDAY = re.compile(rf"(?<=\bon ){join_terms(FIXED_HOLIDAYS)}\b")

# "February 2027" on a line of its own
MONTH_HEADING = re.compile(
    rf"^ {{0,4}}(?P<month>{MONTH})(?: (?P<year>20\d\d))?:? {{0,4}}$", re.MULTILINE
)
# The "Tue 9th" that starts "Tue 9th - Safer Internet Day"
ENTRY_DAY = re.compile(
    rf"\n[ |-]{{0,4}}(?P<entry>{WEEKDAY_PREFIX}?(?=\d){DAY})(?![\w/]){NOT_CLOCK}(?! grade)"
)
MAX_MONTH_LIST_LENGTH = 1_500

DAYS_PER_UNIT = {"day": 1, "week": 7, "fortnight": 14}
NUMBERED_NOUN_BEFORE = compile_ending(NUMBERED_NOUNS)
# "may" and "march" are also verbs: "up to 3 may attend"
VERB_CONTINUATION = re.compile(
    r" (?:be|not|have|also|apply|attend|need|come|bring|take|still|only|use|wear|join|leave)\b"
)
# What makes "3/4" a date and not a fraction: "on 3/4" or "3/4 at 7pm".
SHORT_NUMERIC_BEFORE = re.compile(
    r"(?:\b(?:on|from|to|by|for|until|through|thru|is|starting|starts|beginning|due|and|or|of|one)"
    r" |[:(\t\n|,&-] {0,3}|[ap]m |^)\Z"
)
# The "3/18" of "3/18 Wattle St" is a unit and a house number.
STREET_AFTER = re.compile(
    r" (?!at |in |on )[a-z']{2,20}(?: [a-z]{2,20})? (?:st|street|rd|road|ave|avenue|pde|parade|dr|drive|cres|crescent|lane|place)\b"
)
SHORT_NUMERIC_AFTER = re.compile(rf"[ ,]{{1,2}}(?:at |@|from |\d\d?(?:[:.]\d\d| ?{MERIDIEM}))")
# What makes "sat" or "sun" a weekday: "Sat 7pm".
ABBREVIATION_AFTER = re.compile(r"\.?,? (?:at |@ ?|from )?\d| (?:morning|night|arvo|evening)")
# The weekday in "Palm Sunday" is part of a name.
FEAST_NAME_BEFORE = compile_ending("""
    palm, easter, mothering, remembrance, advent, maundy, good, holy, ash, shrove, black, cyber
    giving, taco, super, pancake, bowl
""")


def find_date_expressions(text: str) -> list[DateExpression]:
    """Return the dates of folded `text` in order. Of two that overlap, the more specific wins."""
    candidates = [
        *_find_named_month_dates(text),
        *_find_numeric_dates(text),
        *_find_days_under_months(text),
        *(_read_components(match) for match in WEEKDAY_DAY.finditer(text)),
        *(_read_components(match) for match in BARE_DAY.finditer(text)),
        *_find_relative_weekdays(text),
        *(_read_relative_day(match) for match in RELATIVE_DAY.finditer(text)),
        *(_read_holiday(match) for match in HOLIDAY.finditer(text)),
    ]
    is_taken = bytearray(len(text))
    expressions = []
    for candidate in candidates:
        start, end = candidate.span.start, candidate.span.end
        if not any(is_taken[start:end]):
            is_taken[start:end] = b"\x01" * (end - start)
            expressions.append(candidate)
    return sorted(expressions, key=lambda expression: expression.span.start)


def _find_days_under_months(text: str) -> Iterator[DateExpression]:
    """Read a list whose entries give only the day, under a heading that gives the month."""
    headings = list(MONTH_HEADING.finditer(text))
    for heading, next_heading in zip_longest(headings, headings[1:]):
        end = min(
            heading.end() + MAX_MONTH_LIST_LENGTH,
            next_heading.start() if next_heading else len(text),
        )
        for entry in ENTRY_DAY.finditer(text, heading.end(), end):
            if (
                entry["weekday"]
                or not entry["day"].isdigit()
                or text.startswith(("\t", " - ", ":"), entry.end())
            ):
                span = TextSpan(entry.start("entry"), entry.end())
                yield replace(
                    _read_components(entry),
                    span=span,
                    month_name=heading["month"],
                    year=read_year(heading),
                )


def _find_named_month_dates(text: str) -> list[DateExpression]:
    day_first = [
        match
        for match in DAY_MONTH.finditer(text)
        if not (match["month"] == "may" and VERB_CONTINUATION.match(text, match.end()))
        # In "Year 4 March 12", the 4 is not the day.
        and not (
            MONTH_DAY.match(text, match.start("month"))
            and search_before(NUMBERED_NOUN_BEFORE, text, match.start(), window=12)
        )
    ]
    matches = sorted([*day_first, *MONTH_DAY.finditer(text)], key=lambda match: match.start())
    return [_read_components(match) for match in matches]


def _find_numeric_dates(text: str) -> Iterator[DateExpression]:
    yield from (_read_components(match) for match in ISO_DATE.finditer(text))
    for pattern in (NUMERIC_DATE, SHORT_NUMERIC_DATE):
        for match in pattern.finditer(text):
            has_weekday = match["weekday"] or match["trailing_weekday"]
            is_identifier = search_before(NUMBERED_NOUN_BEFORE, text, match.start(), window=12)
            has_context = (
                pattern is NUMERIC_DATE
                or search_before(SHORT_NUMERIC_BEFORE, text, match.start(), window=12)
                or SHORT_NUMERIC_AFTER.match(text, match.end())
            )
            if not has_weekday and STREET_AFTER.match(text, match.end()):
                continue
            is_labelled = text[match.start() - 2 : match.start()] in {": ", ", ", "- "}
            if has_weekday or (has_context and (is_labelled or not is_identifier)):
                pair = int(match["first"]), int(match["second"])
                yield replace(_read_components(match), numeric_pair=pair)


def _read_components(match: re.Match[str]) -> DateExpression:
    groups = match.groupdict()
    weekday = groups.get("weekday") or groups.get("trailing_weekday")
    month_number = groups.get("month_number")
    return DateExpression(
        span=TextSpan(*match.span()),
        weekday=parse_weekday(weekday) if weekday else None,
        day=parse_number(groups["day"]) if groups.get("day") else None,
        month_name=MONTH_NAMES[int(month_number) - 1] if month_number else groups.get("month"),
        year=read_year(match),
    )


def read_year(match: re.Match[str]) -> int | None:
    groups = match.groupdict()
    if groups.get("year"):
        return int(groups["year"])
    digits = groups.get("short_year") or groups.get("joined_year") or groups.get("year_words")
    if not digits:
        return None
    # The POSIX pivot for two-digit years.
    year = parse_number(digits)
    return year + (1900 if year >= 69 else 2000)


def _find_relative_weekdays(text: str) -> Iterator[DateExpression]:
    for match in RELATIVE_WEEKDAY.finditer(text):
        modifier = match["leading_week"] or match["trailing_week"] or match["modifier"]
        is_unambiguous = modifier or re.fullmatch(FULL_WEEKDAY, match["weekday"])
        if not is_unambiguous and not ABBREVIATION_AFTER.match(text, match.end()):
            continue
        if search_before(FEAST_NAME_BEFORE, text, match.start(), window=14):
            continue
        week_count = parse_number(match["week_count"]) if match["week_count"] else 0
        start = match.start("weekday") if match["modifier"] == "on" else match.start()
        yield DateExpression(
            span=TextSpan(start, match.end()),
            weekday=parse_weekday(match["weekday"]),
            modifier=None if modifier == "on" else modifier,
            day_offset=7 * (week_count + bool(match["week_after"])) or None,
        )


def _read_relative_day(match: re.Match[str]) -> DateExpression:
    words = match.group()
    offset = (
        ("tomorrow" in words or "tmr" in words) + ("day after" in words) - ("yesterday" in words)
    )
    if match["count"]:
        offset += parse_number(match["count"]) * DAYS_PER_UNIT[match["unit"]]
    return DateExpression(TextSpan(*match.span()), day_offset=offset)


def _read_holiday(match: re.Match[str]) -> DateExpression:
    month, day = FIXED_HOLIDAYS[match.group()]
    return DateExpression(TextSpan(*match.span()), day=day, month_name=MONTH_NAMES[month - 1])
