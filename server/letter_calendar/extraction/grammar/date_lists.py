"""Completes the dates that borrow their month or year from a neighbour: "5, 12 and 19 March"."""

import re
from dataclasses import replace

from letter_calendar.extraction.grammar.context import is_identifier
from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.date_patterns import (
    DAY,
    NOT_CLOCK,
    NOT_CLOCK_RANGE,
    NUMBER_START,
    SECOND_DAY_START,
    SECOND_ORDINAL,
    WEEKDAY_PREFIX,
    YEAR_SUFFIX,
)
from letter_calendar.extraction.grammar.dates import read_components
from letter_calendar.extraction.grammar.vocabulary import (
    DAY_PART,
    MONTH,
    RANGE_WORD,
    UNIT_NOUN,
    WEEKDAY,
    parse_month,
    parse_weekday,
)
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import TextSpan

# The length of "Wednesday the twenty-seventh and ".
MAX_LEADING_DAY_LENGTH = 40

LINK = re.compile(rf" ?(?:--?|~) ?| {RANGE_WORD} |,? (?:and|or|&|\+)[ \n]|, ?| ?[&/] ?")
# The "Mon 12 - " of "Mon 12 - Fri 16 April"
LEADING_DAY = re.compile(
    rf"{WEEKDAY_PREFIX}?(?:the )?(?:{NUMBER_START}|{SECOND_DAY_START}){DAY}"
    rf"(?: ?\((?P<trailing_weekday>{WEEKDAY})\))?(?P<link>{LINK.pattern})\Z"
)
# The "-13, 2027" of "May 11-13, 2027"
TRAILING_DAY = re.compile(
    rf"(?P<link>{LINK.pattern}){WEEKDAY_PREFIX}?(?:the )?{DAY}(?![\w/]){NOT_CLOCK}{NOT_CLOCK_RANGE}"
    rf"(?! (?:{MONTH}|{UNIT_NOUN}|in the {DAY_PART}|grade)\b){YEAR_SUFFIX}?"
)
SECOND_DAY = re.compile(SECOND_ORDINAL)
# The "Friday and " of "Friday and Saturday, March 5 and 6"
LEADING_WEEKDAYS = re.compile(
    rf"\b(?P<weekday>{WEEKDAY})\.?(?:, {WEEKDAY},?){{0,2}}(?: ?[&/-] ?| and | {RANGE_WORD} )\Z"
)
NUMERIC_RANGE_START = re.compile(rf"{NUMBER_START}(?P<day>\d\d?)-\Z")
NUMERIC_RANGE_END = re.compile(rf"-(?P<day>\d\d?)(?![\w/]){NOT_CLOCK}{NOT_CLOCK_RANGE}")
# After a comma, a day is followed by more of the list; a house number is followed by its street.
LIST_CONTINUATION = re.compile(r"[,.;)\n\t]|$| (?:and|or|at|from|&|\()")
PART_BEFORE = re.compile(r"\b(?:day|session|part|lesson|class|module|game|match|leg) \Z")
ORDINAL_AND = re.compile(r"\d(?:st|nd|rd|th) (?:and|&)\s\Z")
ENDS_WITH_DAY = re.compile(r"\d(?:st|nd|rd|th)?\Z")


def complete_date_lists(expressions: list[DateExpression], text: str) -> list[DateExpression]:
    """Give each day of a list or a range an expression with the stated month and year."""
    completed: list[DateExpression] = []
    floor = 0
    for expression in expressions:
        if expression.span.start < floor:
            continue
        if expression.month_name:
            leading_days = _find_leading_days(expression, text, floor)
            days = [*leading_days, expression, *_find_trailing_days(expression, text)]
        elif expression.numeric_pair:
            pair = expression.numeric_pair
            days = [
                *_find_numeric_range_start(expression, pair, text, floor),
                expression,
                *_find_numeric_range_end(expression, pair, text),
            ]
        elif expression.day and SECOND_DAY.match(text, expression.span.end):
            days = [expression, *_find_trailing_days(expression, text)]
        else:
            completed.append(expression)
            continue
        days[0] = _take_first_weekday(days[0], text, floor)
        # "The 5th" of "the 5th and 12th of March" was already found, without its month.
        while completed and completed[-1].span.end > days[0].span.start:
            completed.pop()
        completed += days
        floor = days[-1].span.end
    return _share_years(completed, text)


def _take_first_weekday(first: DateExpression, text: str, floor: int) -> DateExpression:
    """In "Friday and Saturday, March 5 and 6", the weekday next to the 5th is not its own."""
    start = first.span.start
    if first.weekday is None or not LINK.match(text, first.span.end):
        return first
    match = LEADING_WEEKDAYS.search(text, max(floor, start - MAX_LEADING_DAY_LENGTH), start)
    if not match:
        return first
    span = TextSpan(match.start(), first.span.end)
    return replace(first, span=span, weekday=parse_weekday(match["weekday"]))


def _find_numeric_range_start(
    last: DateExpression, pair: tuple[int, int], text: str, floor: int
) -> list[DateExpression]:
    """Read the "3-" of "3-5/1/2027"."""
    start = last.span.start
    match = NUMERIC_RANGE_START.search(text, max(floor, start - len("30-")), start)
    if not match or not last.year or int(match["day"]) >= pair[0]:
        return []
    span = TextSpan(*match.span("day"))
    return [DateExpression(span, year=last.year, numeric_pair=(int(match["day"]), pair[1]))]


def _find_numeric_range_end(
    first: DateExpression, pair: tuple[int, int], text: str
) -> list[DateExpression]:
    """Read the "-7" of "3/5-7"."""
    match = NUMERIC_RANGE_END.match(text, first.span.end)
    if not match or first.year or int(match["day"]) <= pair[1]:
        return []
    return [DateExpression(TextSpan(*match.span("day")), numeric_pair=(pair[0], int(match["day"])))]


def _read_list_day(match: re.Match[str], span: TextSpan, source: DateExpression) -> DateExpression:
    stated = read_components(match)
    stated = replace(stated, span=span, is_doubtful=source.is_doubtful)
    return replace(stated, month_name=source.month_name, year=stated.year or source.year)


def _is_ascending(first: DateExpression, second: DateExpression) -> bool:
    return (first.day or 0) < (second.day or 0)


def _numbers_part(match: re.Match[str], text: str) -> bool:
    """Whether this is the "1, " of "Day 1, 3 February"."""
    is_numbered = search_before(PART_BEFORE, text, match.start()) is not None
    return is_numbered and match.group().endswith((", ", " - "))


def _find_leading_days(expression: DateExpression, text: str, floor: int) -> list[DateExpression]:
    if re.compile(MONTH).match(text, expression.span.start):
        return []
    days = [expression]
    while True:
        end = days[0].span.start
        match = LEADING_DAY.search(text, max(floor, end - MAX_LEADING_DAY_LENGTH), end)
        if not match or is_identifier(text, match.start()) or _numbers_part(match, text):
            break
        day = _read_list_day(match, TextSpan(match.start(), match.start("link")), expression)
        # In "Stage 3 - Friday 5 March", only the second number has a weekday and is a day.
        is_parallel = day.weekday is not None or days[0].weekday is None
        is_listed = ORDINAL_AND.search(match.group()) is not None
        if not (is_parallel or is_listed) or not _is_ascending(day, days[0]):
            break
        days.insert(0, day)
    return days[:-1]


def _find_trailing_days(expression: DateExpression, text: str) -> list[DateExpression]:
    if expression.year or not ENDS_WITH_DAY.search(
        text, expression.span.start, expression.span.end
    ):
        return []
    days = [expression]
    while not days[-1].year and (match := TRAILING_DAY.match(text, days[-1].span.end)):
        day = _read_list_day(match, TextSpan(match.end("link"), match.end()), expression)
        is_listed = match["link"] not in {", ", " - "} or LIST_CONTINUATION.match(text, match.end())
        if not is_listed or not _is_ascending(days[-1], day):
            break
        days.append(day)
    return days[1:]


def _share_years(expressions: list[DateExpression], text: str) -> list[DateExpression]:
    """Give the start of "28 May - 3 June 2028" the year of its end."""
    shared = list(expressions)
    for index in reversed(range(len(shared) - 1)):
        first, second = shared[index], shared[index + 1]
        if first.year or not (second.year and first.month_name and second.month_name):
            continue
        if LINK.fullmatch(text, first.span.end, second.span.start):
            crosses_year = parse_month(first.month_name) > parse_month(second.month_name)
            shared[index] = replace(first, year=second.year - crosses_year)
    return shared
