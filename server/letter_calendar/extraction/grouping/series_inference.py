"""Infers the series that a text implies without a word such as "every"."""

import re
from dataclasses import replace

from letter_calendar.extraction.grammar.recurrences import RecurrenceMention
from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    WEEKDAY,
    parse_number,
    parse_weekday,
)
from letter_calendar.extraction.grouping.multi_day import is_continuous_event
from letter_calendar.extraction.grouping.recurrence_rules import Series
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.schedules.schedule import Schedule

# A longer range that ends on the weekday of its start is a weekly course.
MAX_DAILY_DAY_COUNT = 14
# A longer course has days off.
MAX_CONTINUOUS_DAY_COUNT = 6
# A longer range is a season, which ends on that weekday by chance.
MAX_COURSE_DAY_COUNT = 120
# A time from this hour on, given for several days, is that of a performance on each.
EARLIEST_PERFORMANCE_HOUR = 18
# How many sentences from the date the length of a course can be.
COURSE_RADIUS = 2

WEEKDAY_PAIR = re.compile(rf"\b{WEEKDAY}(?:(?:,? and | ?[,&/] ?){WEEKDAY}){{1,4}}\b")
# "a six-week pottery course", "for 6 weeks"
WEEK_COUNT = re.compile(
    rf"\b(?:(?P<count>[2-9]|1\d|{CARDINAL})[ -]week (?:[\w']+ ){{0,3}}(?:course|block|class|series)"
    rf"|(?:runs?|running|\x02,?) for (?P<length>[2-9]|1\d|{CARDINAL}) weeks)\b"
)


def infer_series(scope: Scope, schedule: Schedule) -> Series | None:
    mention, start = scope.anchor.mention, schedule.start
    if start is None or scope.anchor.end:
        return None
    weekly = RecurrenceMention(mention.span, "WEEKLY", weekdays=(mention.first_date.weekday(),))
    if mention.last_date is None:
        count = _read_week_count(scope)
        return Series(weekly, count=count) if count > 1 else None
    day_count = (mention.last_date - mention.first_date).days
    if weekdays := _read_weekdays(scope):
        return Series(replace(weekly, weekdays=weekdays), last_date=mention.last_date)
    if MAX_DAILY_DAY_COUNT <= day_count <= MAX_COURSE_DAY_COUNT and day_count % 7 == 0:
        return Series(weekly, last_date=mention.last_date)
    if day_count <= MAX_CONTINUOUS_DAY_COUNT and is_continuous_event(
        scope.anchor.sentence, scope.analysis
    ):
        return None
    # "5-9 April, 9am-3pm" gives the same hours on each day.
    is_performance = start.value.hour >= EARLIEST_PERFORMANCE_HOUR and schedule.end is None
    if start.mention.duration or is_performance:
        return Series(RecurrenceMention(mention.span, "DAILY"), last_date=mention.last_date)
    return None


def _read_weekdays(scope: Scope) -> tuple[int, ...]:
    """Read the "Tues & Thurs" beside a range of dates that starts on one of those days."""
    matches = (WEEKDAY_PAIR.search(item.folded) for item in scope.list_close(COURSE_RADIUS))
    match = next(filter(None, matches), None)
    weekdays = tuple(map(parse_weekday, re.findall(WEEKDAY, match.group()))) if match else ()
    return weekdays if scope.anchor.mention.first_date.weekday() in weekdays else ()


def _read_week_count(scope: Scope) -> int:
    matches = (sentence.search(WEEK_COUNT) for sentence in scope.list_close(COURSE_RADIUS))
    match = next(filter(None, matches), None)
    return parse_number(match["count"] or match["length"]) if match else 0
