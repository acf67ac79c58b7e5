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
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.multi_day import is_day_list
from letter_calendar.extraction.grouping.recurrence_rules import Series
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.vocabulary.programme_cues import STAY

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
    if start is None:
        return None
    daily = RecurrenceMention(mention.span, "DAILY")
    if end := scope.anchor.end:
        has_daily_hours = _share_hours(scope.anchor, end, start)
        return Series(daily, last_date=end.mention.first_date) if has_daily_hours else None
    weekly = RecurrenceMention(mention.span, "WEEKLY", weekdays=(mention.first_date.weekday(),))
    if mention.last_date is None:
        count = _read_week_count(scope)
        return Series(weekly, count=count) if count > 1 else None
    day_count = (mention.last_date - mention.first_date).days
    # "12-13 February, 6pm-10am" is one night.
    is_listed = is_day_list(mention, scope.analysis)
    if day_count == 1 and start.mention.is_overnight and not is_listed:
        return None
    if day_count > MAX_CONTINUOUS_DAY_COUNT and (weekdays := _read_weekdays(scope)):
        return Series(replace(weekly, weekdays=weekdays), last_date=mention.last_date)
    if MAX_DAILY_DAY_COUNT <= day_count <= MAX_COURSE_DAY_COUNT and day_count % 7 == 0:
        return Series(weekly, last_date=mention.last_date)
    # "5-9 April, 9am-3pm" gives the same hours on each day.
    is_performance = start.value.hour >= EARLIEST_PERFORMANCE_HOUR and schedule.end is None
    has_dated_end = schedule.end and schedule.end.sentence.has_date
    has_daily_start = is_performance or (is_listed and not has_dated_end)
    if start.mention.duration or (has_daily_start and not scope.anchor.sentence.search(STAY)):
        return Series(daily, last_date=mention.last_date)
    return None


def _share_hours(first: Anchor, last: Anchor, start: ClassifiedTime) -> bool:
    """Whether the range of `start` is given for each day, as in "3 and 4 March, 9am-4pm"."""
    day_count = (last.mention.first_date - first.mention.first_date).days
    length = start.mention.duration
    if not length or start.mention.is_overnight or not 0 < day_count <= MAX_CONTINUOUS_DAY_COUNT:
        return False
    hours = {(item.value, item.mention.duration) for item in last.times}
    return hours == {(start.value, length)} if hours else last.sentence is first.sentence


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
