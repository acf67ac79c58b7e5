"""Combines neighbouring date expressions into ranges and lists, and resolves them."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

from letter_calendar.extraction.grammar.date_resolution import (
    DateConventions,
    DateDoubt,
    infer_conventions,
    resolve_date,
)
from letter_calendar.extraction.grammar.dates import (
    DAY,
    NOT_CLOCK,
    NOT_CLOCK_RANGE,
    NUMBER_START,
    NUMBERED_NOUN_BEFORE,
    WEEKDAY_PREFIX,
    YEAR_SUFFIX,
    DateExpression,
    find_date_expressions,
    read_year,
)
from letter_calendar.extraction.grammar.vocabulary import (
    MONTH,
    MOVE_VERB,
    RANGE_WORD,
    UNIT_NOUNS,
    parse_number,
    parse_weekday,
)
from letter_calendar.extraction.patterns import join_terms, search_before
from letter_calendar.extraction.types import TextSpan

# A school year fits. A longer "range" is two unrelated dates.
MAX_RANGE_DAY_COUNT = 330
MAX_LIST_LENGTH = 31

CONNECTOR = rf"(?: ?- ?| {RANGE_WORD} |,? (?:and|or|&|\+) |, ?| ?[&/] ?)"
# The "Mon 12 - " of "Mon 12 - Fri 16 April"
LEADING_DAY = re.compile(rf"{WEEKDAY_PREFIX}?(?:the )?{NUMBER_START}{DAY}(?P<link>{CONNECTOR})\Z")
# The "-13, 2027" of "May 11-13, 2027"
TRAILING_DAY = re.compile(
    rf"(?P<link>{CONNECTOR}){WEEKDAY_PREFIX}?(?:the )?{DAY}(?![\w/]){NOT_CLOCK}{NOT_CLOCK_RANGE}"
    rf"(?! (?:{MONTH}|{join_terms(UNIT_NOUNS)}|in the|grade)\b){YEAR_SUFFIX}?"
)
# After a comma, a day is followed by more of the list; a house number is followed by its street.
LIST_CONTINUATION = re.compile(r"[,.;)\n\t]|$| (?:and|or|at|from|&|\()")
RANGE_LINK = re.compile(rf" {{0,2}}(?:-{{1,2}}|{RANGE_WORD}|up to and including) {{0,2}}(?:the )?")
# The words before the weekday in "Next week we have a trip on Tuesday"
NEXT_WEEK = re.compile(r"\bnext week\b[^.\n]{0,80}\Z")
BETWEEN = re.compile(r"\bbetween (?:the (?:hours|dates) of )?\Z")
# In "moved from 3 May to 10 May", the two values are not a range.
MOVED_FROM = re.compile(rf"(?<!your )(?<!the )\b{MOVE_VERB}\b[^.\n]{{0,70}}\bfrom (?:the )?\Z")
# "tomorrow (Tuesday 12 January)" names one date twice.
APPOSITION_LINK = re.compile(r"(?: (?:morning|afternoon|evening|night))?[ ,(:-]{1,3}")


@dataclass(frozen=True)
class DateMention:
    span: TextSpan
    expression: DateExpression
    first_date: date
    last_date: date | None = None
    """The inclusive end of a range."""
    doubt: DateDoubt | None = None

    @property
    def is_calendar_date(self) -> bool:
        """Whether the text names a day of a month, rather than "Friday" or "the 24th"."""
        stated = self.expression
        has_day = stated.day is not None and (stated.month_name or stated.weekday is not None)
        return bool(has_day or stated.numeric_pair)

    @property
    def is_weekday_confirmed(self) -> bool:
        """Whether the text gives both a day and a weekday, and they agree."""
        return self.is_calendar_date and self.expression.weekday is not None and not self.doubt


def find_dates(text: str, reference_date: date, locale: str) -> list[DateMention]:
    """Return the dates and date ranges of folded `text` in order."""
    expressions = _share_years(_expand_day_lists(find_date_expressions(text), text), text)
    conventions = infer_conventions(expressions, reference_date, locale)
    mentions: list[DateMention] = []
    for expression in expressions:
        previous = mentions[-1] if mentions else None
        if expression.is_bare_weekday and search_before(NEXT_WEEK, text, expression.span.start):
            expression = replace(expression, modifier="next week")
        if previous and (merged := _merge_pair(previous, expression, text, conventions)):
            mentions[-1] = merged
        elif resolved := resolve_date(expression, _localize(conventions, expression, previous)):
            mentions.append(
                DateMention(expression.span, expression, resolved.value, doubt=resolved.doubt)
            )
    return mentions


def _localize(
    conventions: DateConventions, expression: DateExpression, previous: DateMention | None
) -> DateConventions:
    """Take the month of "Thursday 18th" from the date before it, if the weekday allows."""
    if not previous or not expression.day or expression.month_name:
        return conventions
    month_start = max(previous.first_date.replace(day=1), conventions.reference_date)
    local = replace(conventions, reference_date=month_start)
    resolved = resolve_date(expression, local)
    return local if resolved and not resolved.doubt else conventions


def _expand_day_lists(expressions: list[DateExpression], text: str) -> list[DateExpression]:
    """Give each day of "5, 12 and 19 March" and "May 11-13" an expression of its own."""
    expanded: list[DateExpression] = []
    for expression in expressions:
        if expanded and expression.span.start < expanded[-1].span.end:
            continue
        if not expression.month_name:
            expanded.append(expression)
            continue
        complete = next((item for item in expanded[:-4:-1] if item.month_name), None)
        leading = _find_leading_days(expression, text, complete.span.end if complete else 0)
        while leading and expanded and expanded[-1].span.end > leading[0].span.start:
            expanded.pop()
        expanded.extend([*leading, expression, *_find_trailing_days(expression, text)])
    return expanded


def _read_list_day(match: re.Match[str], span: TextSpan, source: DateExpression) -> DateExpression:
    weekday = parse_weekday(match["weekday"]) if match["weekday"] else None
    year = read_year(match) or source.year
    return replace(source, span=span, day=parse_number(match["day"]), weekday=weekday, year=year)


def _find_leading_days(expression: DateExpression, text: str, floor: int) -> list[DateExpression]:
    days = [expression]
    is_day_first = not text[expression.span.start : expression.span.end].startswith(
        expression.month_name or ""
    )
    while is_day_first and len(days) < MAX_LIST_LENGTH:
        position = days[0].span.start
        match = LEADING_DAY.search(text, max(floor, position - 40), position)
        if not match or search_before(NUMBERED_NOUN_BEFORE, text, match.start(), window=12):
            break
        day = _read_list_day(match, TextSpan(match.start(), match.end("day")), expression)
        is_parallel = day.weekday is not None or days[0].weekday is None
        if not is_parallel or (day.day or 0) >= (days[0].day or 0):
            break
        days.insert(0, day)
    return days[:-1]


def _find_trailing_days(expression: DateExpression, text: str) -> list[DateExpression]:
    days = [expression]
    is_month_first = re.search(
        r"\d(?:st|nd|rd|th)?\Z", text[expression.span.start : expression.span.end]
    )
    while is_month_first and not days[-1].year:
        match = TRAILING_DAY.match(text, days[-1].span.end)
        if not match or parse_number(match["day"]) <= (days[-1].day or 0):
            break
        if match["link"] in {", ", " - "} and not LIST_CONTINUATION.match(text, match.end()):
            break
        days.append(_read_list_day(match, TextSpan(match.end("link"), match.end()), expression))
    return days[1:]


def _share_years(expressions: list[DateExpression], text: str) -> list[DateExpression]:
    """Give the start of "28 May - 3 June 2028" the year of its end."""
    shared = list(expressions)
    for index in reversed(range(len(shared) - 1)):
        first, second = shared[index], shared[index + 1]
        is_linked = re.compile(CONNECTOR).fullmatch(text, first.span.end, second.span.start)
        if is_linked and second.year and second.month_name and first.month_name and not first.year:
            months = "janfebmaraprmayjunjulaugsepoctnovdec"
            crosses_year = months.index(first.month_name[:3]) > months.index(second.month_name[:3])
            shared[index] = replace(first, year=second.year - crosses_year)
    return shared


def _merge_pair(
    previous: DateMention, expression: DateExpression, text: str, conventions: DateConventions
) -> DateMention | None:
    link_start, link_end = previous.span.end, expression.span.start
    if previous.last_date:
        return None
    span = TextSpan(previous.span.start, expression.span.end)
    stated = previous.expression
    is_relative = stated.day is None and stated.numeric_pair is None
    has_day = expression.day is not None or expression.numeric_pair is not None
    is_restated = has_day or (stated.weekday is None and expression.weekday is not None)
    if is_relative and is_restated and APPOSITION_LINK.fullmatch(text, link_start, link_end):
        resolved = resolve_date(expression, conventions)
        if resolved and has_day and stated.weekday in {None, resolved.value.weekday()}:
            return DateMention(span, expression, resolved.value, doubt=resolved.doubt)
        if not has_day and previous.first_date.weekday() == expression.weekday:
            return replace(previous, span=span)
    is_range = RANGE_LINK.fullmatch(text, link_start, link_end) or (
        text[link_start : link_start + 6] == " and " + text[link_end]
        and search_before(BETWEEN, text, previous.span.start, window=25)
    )
    if not is_range or search_before(MOVED_FROM, text, previous.span.start):
        return None
    return _resolve_range(previous, expression, span, conventions)


def _resolve_range(
    first: DateMention, last: DateExpression, span: TextSpan, conventions: DateConventions
) -> DateMention | None:
    resolved = resolve_date(last, replace(conventions, reference_date=first.first_date))
    if resolved is None:
        return None
    if not timedelta() < resolved.value - first.first_date <= timedelta(MAX_RANGE_DAY_COUNT):
        return None
    is_end_doubt = resolved.doubt is DateDoubt.WEEKDAY_CONFLICT
    doubt = first.doubt or (resolved.doubt if is_end_doubt else None)
    return replace(first, span=span, last_date=resolved.value, doubt=doubt)
