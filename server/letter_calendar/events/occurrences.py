"""Expands events into occurrences and keeps the `occurrences` table in step with them."""

import uuid
from datetime import date, timedelta
from itertools import takewhile
from zoneinfo import ZoneInfo

from sqlalchemy import delete, insert

from letter_calendar.database import db, get_current_time
from letter_calendar.events.models import Event, Occurrence
from letter_calendar.events.moments import (
    add_duration,
    convert_to_instant,
    get_duration,
    get_local_date,
    move_to_date,
)
from letter_calendar.events.recurrence import has_end, iterate_dates
from letter_calendar.events.schemas import EventFields
from letter_calendar.text import fold_text

# The window in which a series without an end is indexed. A periodic task moves it forward.
INDEXED_PAST = timedelta(days=2 * 365)
INDEXED_FUTURE = timedelta(days=3 * 365)


def shift_to_date(series: EventFields, day: date) -> EventFields:
    """Return the unedited occurrence of `series` on `day`."""
    start = move_to_date(series.start, day, ZoneInfo(series.timezone))
    end = add_duration(start, get_duration(series.start, series.end))
    return series.model_copy(update={"start": start, "end": end})


def get_occurrence_fields(event: Event, occurrence_date: date | None) -> EventFields:
    """Return the fields of one occurrence, or of the whole event if `occurrence_date` is None."""
    if occurrence_date is None:
        return event.fields
    exception = event.exceptions.get(occurrence_date)
    if exception:
        return exception.model_copy(update={"rrule": event.rrule})
    return shift_to_date(event.fields, occurrence_date)


def list_dates_until(fields: EventFields, last_date: date) -> list[date]:
    """Return the dates that the rule gives, exceptions included; none for a single event."""
    if fields.rrule is None:
        return []
    dates = iterate_dates(fields.rrule, fields.start, ZoneInfo(fields.timezone))
    return list(takewhile(lambda day: day <= last_date, dates))


def has_occurrence(event: Event, day: date) -> bool:
    is_deleted = event.exceptions.get(day, event.fields) is None
    return not is_deleted and day in list_dates_until(event.fields, day)


def is_live(event: Event, occurrence_date: date | None) -> bool:
    """Whether the event, or this occurrence of it, exists and is not deleted."""
    return not event.deleted and (occurrence_date is None or has_occurrence(event, occurrence_date))


def is_empty_series(event: Event) -> bool:
    """Whether every occurrence is deleted."""
    if event.rrule is None:
        return False
    deleted_dates = {day for day, exception in event.exceptions.items() if exception is None}
    dates = iterate_dates(event.rrule, event.fields.start, ZoneInfo(event.timezone))
    return all(day in deleted_dates for day in dates)


def index_occurrences(event: Event) -> None:
    db.session.execute(delete(Occurrence).where(Occurrence.event_id == event.id))
    fields_by_date = {} if event.deleted else expand_event(event)
    rows = [build_row(event, day, fields) for day, fields in fields_by_date.items()]
    if rows:
        db.session.execute(insert(Occurrence).execution_options(render_nulls=True), rows)


def expand_event(event: Event) -> dict[date | None, EventFields]:
    """Return the occurrences to index, and record the window in `event.indexed_until`."""
    fields, exceptions = event.fields, event.exceptions
    event.indexed_until = None
    if fields.rrule is None:
        return {None: fields}
    first_date = date.min
    if not has_end(fields.rrule):
        today = get_current_time().date()
        first_date = today - INDEXED_PAST
        start_date = get_local_date(fields.start, ZoneInfo(fields.timezone))
        event.indexed_until = max(today, start_date) + INDEXED_FUTURE
    dates = list_dates_until(fields, event.indexed_until or date.max)
    occurrences = {day: shift_to_date(fields, day) for day in dates if day >= first_date}
    return {day: fields for day, fields in (occurrences | exceptions).items() if fields}


def build_row(event: Event, occurrence_date: date | None, fields: EventFields) -> dict[str, object]:
    zone = ZoneInfo(fields.timezone)
    texts = (fields.title, fields.location, fields.notes)
    return {
        "id": uuid.uuid5(event.id, str(occurrence_date)),
        "event_id": event.id,
        "calendar_id": event.calendar_id,
        "occurrence_date": occurrence_date,
        "starts_at": convert_to_instant(fields.start, zone),
        "ends_at": convert_to_instant(fields.end, zone),
        "start_date": fields.start if fields.all_day else None,
        "end_date": fields.end if fields.all_day else None,
        "search_text": fold_text(" ".join(text for text in texts if text)),
        "has_alert": fields.alert_minutes is not None,
    }
