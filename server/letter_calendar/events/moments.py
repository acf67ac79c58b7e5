"""Arithmetic on moments. A moment is a date (all-day) or a datetime with a zone (timed)."""

from datetime import UTC, date, datetime, time, timedelta, tzinfo


def convert_to_instant(moment: date, zone: tzinfo) -> datetime:
    """Return `moment` in UTC; a date means its midnight in `zone`."""
    local = moment if isinstance(moment, datetime) else datetime.combine(moment, time(), zone)
    return local.astimezone(UTC)


def convert_to_zone(moment: date, zone: tzinfo) -> date:
    """Return a timed `moment` as a clock time that exists in `zone`, and a date unchanged."""
    return moment.astimezone(UTC).astimezone(zone) if isinstance(moment, datetime) else moment


def get_local_date(moment: date, zone: tzinfo) -> date:
    return moment.astimezone(zone).date() if isinstance(moment, datetime) else moment


def get_duration(start: date, end: date) -> timedelta:
    """Return the elapsed time. Subtracting datetimes of one zone would ignore a clock change."""
    return convert_to_instant(end, UTC) - convert_to_instant(start, UTC)


def add_duration(moment: date, duration: timedelta) -> date:
    if isinstance(moment, datetime):
        return (moment.astimezone(UTC) + duration).astimezone(moment.tzinfo)
    return moment + duration


def move_to_date(moment: date, day: date, zone: tzinfo) -> date:
    """Return the moment on `day` that has the clock time of `moment` in `zone`."""
    if not isinstance(moment, datetime):
        return day
    return convert_to_zone(datetime.combine(day, moment.astimezone(zone).time(), zone), zone)


def is_same_moment(first: date, second: date) -> bool:
    is_same_form = isinstance(first, datetime) == isinstance(second, datetime)
    return is_same_form and not get_duration(first, second)
