"""Builds VTIMEZONE components from the IANA database.

icalendar's `Timezone.from_tzid` dates spring transitions an hour late and lists them as RDATEs,
which several calendar apps skip. Yearly rules are the form that all of them read.
"""

from bisect import bisect_left
from calendar import monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from icalendar import Timezone, TimezoneDaylight, TimezoneStandard

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
MINUTES_PER_WEEK = 7 * 24 * 60
# Within any 8 years a date falls on every weekday, so a rule that held that long is the real one.
MIN_YEARS_OF_ENDLESS_RULE = 8


@dataclass(frozen=True)
class Transition:
    instant: datetime
    offset_before: timedelta
    offset_after: timedelta

    @property
    def local_time(self) -> datetime:
        """The clock time just before the change, as RFC 5545 wants it."""
        return (self.instant + self.offset_before).replace(tzinfo=None)

    @property
    def week_numbers(self) -> set[int]:
        """The n for which this is the nth such weekday of its month; -1 means the last."""
        day = self.local_time
        is_last = day.day + 7 > monthrange(day.year, day.month)[1]
        return {(day.day - 1) // 7 + 1} | ({-1} if is_last else set())

    @property
    def yearly_pattern(self) -> tuple[object, ...]:
        day = self.local_time
        return day.month, day.weekday(), day.time(), self.offset_before, self.offset_after


@dataclass
class YearlyRule:
    """Transitions in consecutive years that one RRULE describes."""

    first: Transition
    last: Transition
    week_numbers: set[int]

    def is_continued_by(self, transition: Transition) -> bool:
        return (
            transition.yearly_pattern == self.last.yearly_pattern
            and transition.local_time.year == self.last.local_time.year + 1
            and not self.week_numbers.isdisjoint(transition.week_numbers)
        )


def get_offset(zone: ZoneInfo, instant: datetime) -> timedelta:
    return instant.astimezone(zone).utcoffset() or timedelta(0)


def find_transition_in_week(zone: ZoneInfo, week_start: datetime) -> Transition | None:
    before, after = get_offset(zone, week_start), get_offset(zone, week_start + timedelta(weeks=1))
    if before == after:
        return None
    minute_count = bisect_left(
        range(MINUTES_PER_WEEK),
        True,
        key=lambda minutes: get_offset(zone, week_start + timedelta(minutes=minutes)) != before,
    )
    return Transition(week_start + timedelta(minutes=minute_count), before, after)


def iterate_transitions(zone: ZoneInfo, start: datetime, last_year: int) -> Iterator[Transition]:
    while start.year <= last_year:
        if transition := find_transition_in_week(zone, start):
            yield transition
        start += timedelta(weeks=1)


def group_into_rules(transitions: Iterator[Transition]) -> list[YearlyRule]:
    rules: list[YearlyRule] = []
    for transition in transitions:
        rule = next((rule for rule in rules if rule.is_continued_by(transition)), None)
        if rule:
            rule.last = transition
            rule.week_numbers &= transition.week_numbers
        else:
            rules.append(YearlyRule(transition, transition, transition.week_numbers))
    return rules


def build_observance(zone: ZoneInfo, transition: Transition) -> TimezoneDaylight | TimezoneStandard:
    is_daylight = transition.offset_after > transition.offset_before
    observance = TimezoneDaylight() if is_daylight else TimezoneStandard()
    observance.add("DTSTART", transition.local_time)
    observance.add("TZOFFSETFROM", transition.offset_before)
    observance.add("TZOFFSETTO", transition.offset_after)
    observance.add("TZNAME", transition.instant.astimezone(zone).tzname())
    return observance


def build_recurrence(rule: YearlyRule, last_year: int) -> dict[str, object]:
    first_day, final_year = rule.first.local_time, rule.last.local_time.year
    recurrence: dict[str, object] = {
        "FREQ": "YEARLY",
        "BYMONTH": first_day.month,
        "BYDAY": f"{min(rule.week_numbers)}{WEEKDAY_CODES[first_day.weekday()]}",
    }
    is_endless = (
        final_year >= last_year and final_year - first_day.year >= MIN_YEARS_OF_ENDLESS_RULE
    )
    return recurrence if is_endless else recurrence | {"UNTIL": rule.last.instant}


@lru_cache(maxsize=256)
def build_timezone(name: str, first_year: int, last_year: int) -> Timezone:
    """Return a VTIMEZONE that is exact in these years and continues the zone's rule after them."""
    zone = ZoneInfo(name)
    start = datetime(first_year - 1, 1, 1, tzinfo=UTC)
    last_year += MIN_YEARS_OF_ENDLESS_RULE + 1
    initial_offset = get_offset(zone, start)
    component = Timezone()
    component.add("TZID", name)
    rules = group_into_rules(iterate_transitions(zone, start, last_year))
    if not rules or rules[0].first.local_time.year >= first_year:
        component.add_component(
            build_observance(zone, Transition(start, initial_offset, initial_offset))
        )
    for rule in rules:
        observance = build_observance(zone, rule.first)
        if rule.last != rule.first:
            observance.add("RRULE", build_recurrence(rule, last_year))
        component.add_component(observance)
    return component
