"""Finds date expressions and records the components that each one states."""

import re
from collections.abc import Iterator
from dataclasses import replace

from letter_calendar.extraction.grammar import date_patterns
from letter_calendar.extraction.grammar.context import is_identifier
from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.named_days import find_named_days
from letter_calendar.extraction.grammar.relative_dates import find_relative_dates
from letter_calendar.extraction.grammar.vocabulary import (
    MERIDIEM,
    MONTH_NAMES,
    UNIT_NOUN,
    parse_number,
    parse_weekday,
)
from letter_calendar.extraction.patterns import find_hinted, search_before
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

# The entries under a month's heading are within this many characters of it.
MAX_MONTH_LIST_LENGTH = 1_500
# As in POSIX, a two-digit year from this on is in the 1900s.
CENTURY_PIVOT = 69
ORDINAL_SUFFIXES = {"st", "nd", "rd", "th"}

# A text without these is spared the patterns that need them.
LEADING_YEAR = re.compile(r"20\d\d[/.-]\w")
NUMBER_PAIR = re.compile(r"\d ?[/.|-] ?\d")
# "May" is also a verb: "up to 3 may attend"
VERB_AFTER = re.compile(
    r" (?:be|not|have|also|apply|attend|need|come|bring|take|still|only|use|wear|join|leave)\b"
)
# What makes "3/4" a date and not a fraction: "on 3/4" or "3/4 at 7pm".
SHORT_NUMERIC_BEFORE = re.compile(
    r"(?:\b(?:on|from|to|by|for|until|through|thru|is|starting|starts|beginning|due|and|or|of|one)"
    r" |[:(\]\t\n|,&-] {0,3}|(?:[ap]m|:\d\d|noon) |^)\Z"
)
SHORT_NUMERIC_AFTER = re.compile(rf"[ ,]{{1,2}}(?:at |@|from |\d\d?(?:[:.]\d\d| ?{MERIDIEM}))")
# The "3/18" of "3/18 Wattle St" is a unit and a house number.
STREET_AFTER = re.compile(
    r" (?!at |in |on )(?:[a-z']{2,20} ){1,2}"
    r"(?:st|street|rd|road|ave|avenue|pde|parade|dr|drive|cres|crescent|lane|place)\b"
)
# The " or 7/17" of "7/16 or 7/17"
SECOND_PAIR_AFTER = re.compile(r" ?(?:-|or|and|&) ?\d\d?/\d\d?\b")
LINE_END_OR_TIME = re.compile(rf"[!?]?(?:\n|$)|[^.\n]{{1,60}}\d(?::\d\d| ?{MERIDIEM})")
ENTRY_NAME = re.compile(rf" (?!{UNIT_NOUN}\b)[a-z]")


def find_date_expressions(text: str, locale: str = "en") -> list[DateExpression]:
    """Return the dates of folded `text` in order. Of two that overlap, the more specific wins."""
    has_year = LEADING_YEAR.search(text) is not None
    candidates = [
        *map(read_components, date_patterns.YEAR_MONTH_DAY.finditer(text) if has_year else ()),
        *_find_named_month_dates(text),
        *map(read_components, date_patterns.ISO_DATE.finditer(text) if has_year else ()),
        *_find_numeric_dates(text),
        *find_named_days(text, locale),
        *_find_days_under_months(text),
        *_find_days_of_next_month(text),
        *map(read_components, date_patterns.WEEKDAY_DAY.finditer(text)),
        *map(_read_introduced_day, find_hinted(date_patterns.INTRODUCED_DAY, ["on "], text)),
        *map(read_components, date_patterns.BARE_DAY.finditer(text)),
        *(
            replace(read_components(match), is_doubtful=True)
            for match in date_patterns.LISTED_DAY.finditer(text)
        ),
        *find_relative_dates(text),
    ]
    taken_positions: set[int] = set()
    expressions = []
    for candidate in candidates:
        positions = range(candidate.span.start, candidate.span.end)
        if taken_positions.isdisjoint(positions):
            taken_positions.update(positions)
            expressions.append(candidate)
    return sorted(expressions, key=lambda expression: expression.span.start)


def read_components(match: re.Match[str]) -> DateExpression:
    groups = match.groupdict()
    weekday = groups.get("weekday") or groups.get("inner_weekday") or groups.get("trailing_weekday")
    month_number = groups.get("month_number")
    return DateExpression(
        span=TextSpan(*match.span()),
        weekday=parse_weekday(weekday) if weekday else None,
        day=parse_number(groups["day"]) if groups.get("day") else None,
        month_name=MONTH_NAMES[int(month_number) - 1] if month_number else groups.get("month"),
        year=_read_year(groups),
        numeric_pair=(int(groups["first"]), int(groups["second"])) if "first" in groups else None,
    )


def _read_year(groups: dict[str, str]) -> int | None:
    if groups.get("year"):
        return int(groups["year"])
    short_year = groups.get("short_year") or groups.get("joined_year") or groups.get("year_words")
    if not short_year:
        return None
    year = parse_number(short_year)
    return year + (1900 if year >= CENTURY_PIVOT else 2000)


def _find_named_month_dates(text: str) -> list[DateExpression]:
    day_first = [
        match for match in date_patterns.DAY_MONTH.finditer(text) if _is_day_first(match, text)
    ]
    matches = [*day_first, *date_patterns.MONTH_DAY.finditer(text)]
    return [read_components(match) for match in sorted(matches, key=lambda match: match.start())]


def _is_day_first(match: re.Match[str], text: str) -> bool:
    if match["month"] == "may" and VERB_AFTER.match(text, match.end()):
        return False
    # In "Year 4 March 12", the 4 is not the day.
    has_day_after = date_patterns.MONTH_DAY.match(text, match.start("month"))
    if not has_day_after:
        return True
    # In "3 March 14th" and "3 March 14, 2027", only the second number is written as a day.
    is_full_after = has_day_after["year"] or has_day_after["day"][-2:] in ORDINAL_SUFFIXES
    is_plain = not (match["weekday"] or ENTRY_NAME.match(text, has_day_after.end()))
    return not (
        is_identifier(text, match.start())
        or (match["day"].isdigit() and is_full_after and is_plain)
    )


def _find_numeric_dates(text: str) -> Iterator[DateExpression]:
    if not NUMBER_PAIR.search(text):
        return
    for match in date_patterns.NUMERIC_DATE.finditer(text):
        if match["weekday"] or not is_identifier(text, match.start()):
            yield read_components(match)
    for match in date_patterns.SHORT_NUMERIC_DATE.finditer(text):
        if match["weekday"] or match["trailing_weekday"] or _has_date_context(match, text):
            yield read_components(match)
    yield from map(read_components, date_patterns.DOTTED_DATE.finditer(text))
    for match in date_patterns.TIMED_NUMERIC_DATE.finditer(text):
        yield replace(read_components(match), is_doubtful=not match["weekday"])


def _has_date_context(match: re.Match[str], text: str) -> bool:
    if is_identifier(text, match.start()) or STREET_AFTER.match(text, match.end()):
        return False
    is_introduced = search_before(SHORT_NUMERIC_BEFORE, text, match.start())
    # Few fractions and scores have a number over 12.
    has_large_number = max(int(match["first"]), int(match["second"])) > 12
    # "our 3/15 meeting"
    is_attribute = EVENT_NOUN.match(text, match.end() + 1)
    is_listed = SECOND_PAIR_AFTER.match(text, match.end())
    is_day = has_large_number and (
        is_attribute or is_listed or LINE_END_OR_TIME.match(text, match.end())
    )
    return bool(is_introduced or is_day or SHORT_NUMERIC_AFTER.match(text, match.end()))


def _find_days_under_months(text: str) -> Iterator[DateExpression]:
    """Read a list whose entries give only the day, under a heading that gives the month."""
    headings = list(date_patterns.MONTH_HEADING.finditer(text))
    limits = [*(heading.start() for heading in headings[1:]), len(text)]
    for heading, limit in zip(headings, limits, strict=False):
        month = read_components(heading)
        end = min(limit, heading.end() + MAX_MONTH_LIST_LENGTH)
        entries = list(date_patterns.ENTRY_DAY.finditer(text, heading.end(), end))
        # Plain numbers are days only in a calendar of several months, directly below a heading.
        is_day_list = bool(entries) and entries[0].start() == heading.end() and len(headings) > 1
        for entry in entries:
            is_separated = text.startswith(("\t", " - ", ":"), entry.end())
            is_listed = is_day_list and ENTRY_NAME.match(text, entry.end())
            if entry["weekday"] or not entry["day"].isdigit() or is_separated or is_listed:
                span = TextSpan(entry.start("entry"), entry.end())
                yield replace(
                    read_components(entry), span=span, month_name=month.month_name, year=month.year
                )


def _read_introduced_day(match: re.Match[str]) -> DateExpression:
    """Without an article or a weekday, "on 5th" can also be a street or a floor."""
    is_plain_day = match.group().startswith("the ") and match["day"][0].isdigit()
    is_doubtful = not (is_plain_day or match["trailing_weekday"])
    return replace(read_components(match), is_doubtful=is_doubtful)


def _find_days_of_next_month(text: str) -> Iterator[DateExpression]:
    for match in find_hinted(date_patterns.DAY_OF_NEXT_MONTH, ["next month"], text):
        yield replace(read_components(match), modifier="next month")
