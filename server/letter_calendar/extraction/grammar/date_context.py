"""Gives a weekday the week, and a day the month, that the words around it name."""

import re
from dataclasses import replace
from datetime import date

from dateutil.relativedelta import relativedelta

from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.vocabulary import (
    DAY_PART,
    MONTH_NAMES,
    parse_month,
)
from letter_calendar.extraction.patterns import CUE_WINDOW, join_terms, search_before

# A subject names the week of a weekday only if this many characters name no other.
MAX_NOTE_LENGTH = 1_000
# A month further ahead is more likely one that the text looks back on.
MAX_MONTH_COUNT = 4

# The words before the weekday in "Next week we have a trip on Tuesday"
NEXT_WEEK_BEFORE = re.compile(r"\bnext week\b(?:[^.\n]{0,80}|[^.\n]{0,30}:\s{1,4})\Z")
# The words after the weekday in "Tuesday afternoon at 2pm next week"
NEXT_WEEK_AFTER = re.compile(rf"(?: {DAY_PART})?(?: at [\d:.]{{1,5}}(?: ?[ap]m)?)? next week\b")
# A first line such as "Meeting next week"
NEXT_WEEK_HEADING = re.compile(r"[^.\n]{0,60}\bnext week\b[^.\n]{0,30}\n")
TODAY = re.compile(r"\bto(?:day|night)\b")
THIS_WEEK = re.compile(r"\b(?:this week|today|tonight)\b")
# A month without a day. "May" is one only where it cannot be a verb.
LONE_MONTH = (
    rf"(?<!\d )(?<!\dth )\b(?P<month>{join_terms(name for name in MONTH_NAMES if name != 'may')}"
    r"|may(?= meet|'s)|(?<=in )may|(?<=our )may)\b(?! \d\d?(?!\d))"
)
MONTH_BEFORE = re.compile(rf"{LONE_MONTH}(?:[^.\n\d]{{0,60}}|\. [^\n]{{0,60}})\Z")
# A first line such as "February meeting"
MONTH_HEADING = re.compile(rf"[^.\n]{{0,60}}?{LONE_MONTH}[^.\n]{{0,60}}\n")


def apply_context(expression: DateExpression, text: str, reference_date: date) -> DateExpression:
    if expression.is_bare_weekday:
        return _apply_week(expression, text, reference_date)
    if expression.day and not (expression.month_name or expression.modifier):
        return _apply_month(expression, expression.day, text, reference_date)
    return expression


def _apply_week(weekday: DateExpression, text: str, reference_date: date) -> DateExpression:
    start, end = weekday.span.start, weekday.span.end
    if search_before(NEXT_WEEK_BEFORE, text, start) or NEXT_WEEK_AFTER.match(text, end):
        return replace(weekday, modifier="next week")
    if weekday.weekday == reference_date.weekday():
        if search_before(TODAY, text, start):
            return replace(weekday, modifier="this")
        if THIS_WEEK.search(text, max(0, start - CUE_WINDOW), end + CUE_WINDOW):
            return replace(weekday, modifier="this", is_doubtful=True)
    if NEXT_WEEK_HEADING.match(text) and not THIS_WEEK.search(text, 0, MAX_NOTE_LENGTH):
        return replace(weekday, modifier="next week", is_doubtful=True)
    return weekday


def _apply_month(
    expression: DateExpression, day: int, text: str, reference_date: date
) -> DateExpression:
    """The month is applied only where it differs from the next one that has `day`."""
    match = search_before(MONTH_BEFORE, text, expression.span.start) or MONTH_HEADING.match(text)
    if not match:
        return expression
    month_count = (parse_month(match["month"]) - reference_date.month) % 12
    value = reference_date + relativedelta(months=month_count, day=day)
    default_month_count = int(day < reference_date.day)
    is_agreeing = value.day == day and expression.weekday in {None, value.weekday()}
    if not (is_agreeing and default_month_count < month_count <= MAX_MONTH_COUNT):
        return expression
    return replace(expression, month_name=match["month"], is_doubtful=True)
