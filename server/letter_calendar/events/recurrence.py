"""Recurrence rules. A series has at most one occurrence a day, so rules expand to local dates."""

import re
from collections.abc import Iterator
from datetime import UTC, date, datetime, time, tzinfo
from itertools import islice

from dateutil.rrule import rrulestr

from letter_calendar.errors import InvalidInputError
from letter_calendar.events.moments import get_local_date
from letter_calendar.schemas import MAX_YEAR

# Five years of a daily series. A series without an end is indexed in a window of the same size.
MAX_OCCURRENCES = 2_000

WEEKDAY = "(MO|TU|WE|TH|FR|SA|SU)"
# "2TU", "-1FR"
NUMBERED_WEEKDAY = f"([+-]?[1-5])?{WEEKDAY}"
# "15", "-1"
DAY_NUMBER = "-?([1-9]|[12][0-9]|3[01])"
MONTH_NUMBER = "([1-9]|1[0-2])"

COMMON_PARTS = {
    "INTERVAL": "[1-9][0-9]{0,2}",
    "COUNT": "[1-9][0-9]{0,5}",
    # "20270327", "20270327T235959Z"
    "UNTIL": "(19|2[01])[0-9]{6}(T[0-9]{6}Z?)?",
    "WKST": WEEKDAY,
}
MONTHLY_PARTS = {
    "BYDAY": f"{NUMBERED_WEEKDAY}(,{NUMBERED_WEEKDAY})*",
    "BYMONTHDAY": f"{DAY_NUMBER}(,{DAY_NUMBER})*",
    "BYMONTH": f"{MONTH_NUMBER}(,{MONTH_NUMBER})*",
    "BYSETPOS": DAY_NUMBER,
}
PART_PATTERNS_BY_FREQUENCY = {
    "DAILY": COMMON_PARTS,
    "WEEKLY": COMMON_PARTS | {"BYDAY": f"{WEEKDAY}(,{WEEKDAY})*"},
    "MONTHLY": COMMON_PARTS | MONTHLY_PARTS,
    "YEARLY": COMMON_PARTS | MONTHLY_PARTS,
}
UNSUPPORTED_RULE_MESSAGE = "That kind of repeat isn’t supported"


def parse_rule(rule: str) -> dict[str, str]:
    pairs = (part.partition("=") for part in rule.upper().split(";") if part)
    return {name: value for name, _, value in pairs}


def format_rule(parts: dict[str, str]) -> str:
    """Return the rule with FREQ first, as RFC 5545 requires, and the rest in a fixed order."""
    names = sorted(parts, key=lambda name: (name != "FREQ", name))
    return ";".join(f"{name}={parts[name]}" for name in names)


def normalize_rule(rule: str, start: date, zone: tzinfo) -> str:
    """Return the canonical form of a supported rule, whose UNTIL is the last local date."""
    parts = parse_rule(rule)
    if parts.get("INTERVAL") == "1":
        del parts["INTERVAL"]
    if parts.get("FREQ") == "DAILY" and "BYDAY" in parts and "INTERVAL" not in parts:
        parts["FREQ"] = "WEEKLY"
    patterns = PART_PATTERNS_BY_FREQUENCY.get(parts.get("FREQ", ""))
    is_supported = patterns is not None and all(
        name == "FREQ" or (name in patterns and re.fullmatch(patterns[name], value))
        for name, value in parts.items()
    )
    if not is_supported or ("COUNT" in parts and "UNTIL" in parts):
        raise InvalidInputError("rrule", UNSUPPORTED_RULE_MESSAGE)
    if "UNTIL" in parts:
        parts["UNTIL"] = f"{get_last_date(parts['UNTIL'], start, zone):%Y%m%d}"
    return format_rule(parts)


def get_last_date(until: str, start: date, zone: tzinfo) -> date:
    """Return the last local date on which an occurrence starts no later than `until`."""
    try:
        limit = datetime.fromisoformat(until)
    except ValueError:
        raise InvalidInputError("rrule", UNSUPPORTED_RULE_MESSAGE) from None
    if "T" not in until or not isinstance(start, datetime):
        return limit.date()
    local_limit = limit.astimezone(zone) if limit.tzinfo else limit
    is_before_start_time = local_limit.time() < start.astimezone(zone).time()
    return date.fromordinal(local_limit.toordinal() - is_before_start_time)


def convert_until_to_utc(rule: str, zone: tzinfo) -> str:
    """Return `rule` with the form of UNTIL that RFC 5545 requires for a timed event."""
    parts = parse_rule(rule)
    if "UNTIL" in parts:
        end_of_day = datetime.combine(date.fromisoformat(parts["UNTIL"]), time(23, 59, 59), zone)
        parts["UNTIL"] = f"{end_of_day.astimezone(UTC):%Y%m%dT%H%M%SZ}"
    return format_rule(parts)


def end_rule_on(rule: str, last_date: date) -> str:
    parts = {name: value for name, value in parse_rule(rule).items() if name != "COUNT"}
    return format_rule(parts | {"UNTIL": f"{last_date:%Y%m%d}"})


def has_end(rule: str) -> bool:
    return not parse_rule(rule).keys().isdisjoint({"COUNT", "UNTIL"})


def iterate_dates(rule: str, start: date, zone: tzinfo) -> Iterator[date]:
    first_midnight = datetime.combine(get_local_date(start, zone), time())
    for midnight in rrulestr(rule, dtstart=first_midnight):
        if midnight.year > MAX_YEAR:
            return
        yield midnight.date()


def list_first_dates(rule: str, start: date, zone: tzinfo) -> list[date]:
    """Return all the dates of a series that is within the limit, and one more of a longer one."""
    return list(islice(iterate_dates(rule, start, zone), MAX_OCCURRENCES + 1))


def find_first_date(rule: str, start: date, zone: tzinfo) -> date:
    """Return the date of the first occurrence, refusing an empty or an oversized series."""
    first_date = next(iterate_dates(rule, start, zone), None)
    if first_date is None:
        raise InvalidInputError("rrule", "This repeat ends before its first event")
    if has_end(rule) and len(list_first_dates(rule, start, zone)) > MAX_OCCURRENCES:
        message = f"A series can have up to {MAX_OCCURRENCES:,} events. Choose an earlier end."
        raise InvalidInputError("rrule", message)
    return first_date
