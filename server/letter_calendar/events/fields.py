"""The time rules of an event, applied wherever its fields are created or changed."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ValidationError

from letter_calendar.errors import InvalidInputError
from letter_calendar.events.moments import (
    add_duration,
    convert_to_zone,
    get_duration,
    get_local_date,
    move_to_date,
)
from letter_calendar.events.recurrence import find_first_date, normalize_rule
from letter_calendar.events.schemas import EventFields

DEFAULT_TIMED_DURATION = timedelta(hours=1)
DEFAULT_ALL_DAY_DURATION = timedelta(days=1)
OPTIONAL_FIELDS = {"location": None, "notes": None, "rrule": None, "alert_minutes": None}

FieldValues = Mapping[str, Any]
"""Values by the attribute names of `EventFields`."""


def get_stated_values(request: BaseModel) -> dict[str, Any]:
    """Return the event fields that a request body contains."""
    names = request.model_fields_set & EventFields.model_fields.keys()
    return {name: getattr(request, name) for name in names}


def build_fields(
    values: FieldValues, default_timezone: str, *, is_occurrence: bool = False
) -> EventFields:
    """Return complete, valid fields from a title, a start and any optional values.

    The start of a series moves to the first date of its rule; one occurrence can be on any date.
    """
    zone = ZoneInfo(values.get("timezone") or default_timezone)
    if values["start"] is None:
        raise InvalidInputError("start", "Choose when it starts")
    start = convert_to_zone(values["start"], zone)
    is_all_day = not isinstance(start, datetime)
    if values.get("all_day") not in (None, is_all_day):
        raise InvalidInputError("start", "An all-day event has a date only; others need a time")
    duration = resolve_duration(start, values.get("end"))
    rule = values.get("rrule")
    if rule and not is_occurrence:
        rule = normalize_rule(rule, start, zone)
        first_date = find_first_date(rule, start, zone)
        if first_date != get_local_date(start, zone):
            start = move_to_date(start, first_date, zone)
    resolved_values = {
        "start": start,
        "end": add_duration(start, duration),
        "all_day": is_all_day,
        "timezone": zone.key,
        "rrule": rule,
    }
    try:
        return EventFields.model_validate({**OPTIONAL_FIELDS, **values, **resolved_values})
    except ValidationError as error:
        raise InvalidInputError.from_validation_error(error) from None


def resolve_duration(start: date, end: date | None) -> timedelta:
    is_timed = isinstance(start, datetime)
    if end is None:
        return DEFAULT_TIMED_DURATION if is_timed else DEFAULT_ALL_DAY_DURATION
    if isinstance(end, datetime) != is_timed:
        raise InvalidInputError("end", "The start and the end both need a time, or neither")
    duration = get_duration(start, end)
    if duration < timedelta(0):
        raise InvalidInputError("end", "The end can’t be before the start")
    return duration if is_timed else max(duration, DEFAULT_ALL_DAY_DURATION)


def apply_changes(
    fields: EventFields, changes: FieldValues, *, is_occurrence: bool = False
) -> EventFields:
    """Return `fields` with `changes`. A new start without an end keeps the duration."""
    values = {**dict(fields), "all_day": None, **changes}
    if changes.get("start") and "end" not in changes:
        stays_same_form = isinstance(changes["start"], datetime) != fields.all_day
        duration = get_duration(fields.start, fields.end)
        values["end"] = add_duration(changes["start"], duration) if stays_same_form else None
    return build_fields(values, fields.timezone, is_occurrence=is_occurrence)


def apply_proposed_changes(
    fields: EventFields, changes: FieldValues, *, is_occurrence: bool
) -> EventFields:
    """Like `apply_changes`, but a start after the end of the series makes it a single event."""
    try:
        return apply_changes(fields, changes, is_occurrence=is_occurrence)
    except InvalidInputError:
        return apply_changes(fields, {**changes, "rrule": None})
