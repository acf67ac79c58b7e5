from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4, uuid5

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import UserCalendars, lock_calendars
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db, get_current_time
from letter_calendar.errors import ConflictError, InvalidInputError, NotFoundError
from letter_calendar.events.fields import (
    FieldValues,
    apply_changes,
    build_fields,
    get_stated_values,
)
from letter_calendar.events.models import Event
from letter_calendar.events.occurrences import (
    get_occurrence_fields,
    index_occurrences,
    is_empty_series,
    is_live,
    list_dates_until,
    shift_to_date,
)
from letter_calendar.events.schemas import EventChanges, EventFields, NewEvent
from letter_calendar.reviews.synchronization import synchronize_pending_updates

# A series passes a change of these on to an edited occurrence that had not changed them itself.
INHERITED_FIELD_NAMES = ("title", "location", "notes", "alert_minutes")

Exceptions = Mapping[date, EventFields | None]


@dataclass(frozen=True)
class EventSource:
    """The item that an event came from, and how its sender identifies the event."""

    item_id: UUID | None
    uid: str | None
    title: str | None


def get_event(calendars: UserCalendars, event_id: UUID, occurrence_date: date | None) -> Event:
    event = db.session.get(Event, event_id)
    if not (event and event.calendar_id in calendars.accesses and is_live(event, occurrence_date)):
        raise NotFoundError("event")
    return event


def create_event(
    user: User, calendar_id: UUID, request: NewEvent, idempotency_key: str | None = None
) -> Event:
    """Add an event. A repeated `idempotency_key` makes the first request's event match this one."""
    calendars = lock_calendars(user)
    calendar = calendars.get_writable(calendar_id)
    fields = build_fields(get_stated_values(request), user.zone.key)
    event_id = uuid5(user.id, idempotency_key) if idempotency_key else uuid4()
    if db.session.get(Event, event_id) is None:
        return publish_event(user, calendar, fields, event_id=event_id)
    event = get_event(calendars, event_id, None)
    if (event.calendar_id, dict(event.fields)) != (calendar_id, dict(fields)):
        edit_event(calendars, event, None, dict(fields), calendar_id)
    return event


def update_event(
    user: User, event_id: UUID, occurrence_date: date | None, request: EventChanges
) -> Event:
    calendars = lock_calendars(user)
    event = get_event(calendars, event_id, occurrence_date)
    require_sequence(event, request.sequence)
    edit_event(calendars, event, occurrence_date, get_stated_values(request), request.calendar_id)
    return event


def delete_event(user: User, event_id: UUID, occurrence_date: date | None) -> None:
    calendars = lock_calendars(user)
    remove_event(calendars, get_event(calendars, event_id, occurrence_date), occurrence_date)


def require_sequence(event: Event, expected_sequence: int | None) -> None:
    if expected_sequence not in (None, event.sequence):
        raise ConflictError("stale_sequence", "Someone else changed this event in the meantime")


def publish_event(
    user: User,
    calendar: Calendar,
    fields: EventFields,
    *,
    event_id: UUID | None = None,
    source: EventSource | None = None,
    exceptions: Exceptions | None = None,
    sequence: int = 0,
) -> Event:
    """Add an event to a locked, writable calendar."""
    event = Event(
        id=event_id or uuid4(), calendar_id=calendar.id, created_by=user.id, sequence=sequence
    )
    event.fields = fields
    event.exceptions = keep_valid_exceptions(fields, exceptions or {})
    if source:
        record_source(event, source)
    db.session.add(event)
    db.session.flush()
    index_occurrences(event)
    calendar.invalidate_feed()
    return event


def record_source(event: Event, source: EventSource) -> None:
    """An event keeps the first source that it has."""
    event.source_item_id = event.source_item_id or source.item_id
    event.source_uid = event.source_uid or source.uid
    event.source_title = event.source_title or source.title


def edit_event(
    calendars: UserCalendars,
    event: Event,
    occurrence_date: date | None,
    changes: FieldValues,
    new_calendar_id: UUID | None = None,
) -> None:
    """Change an event, or one occurrence of it. `calendars` is locked."""
    calendar = calendars.get_writable(event.calendar_id)
    is_move = new_calendar_id not in (None, calendar.id)
    if occurrence_date:
        if is_move:
            raise InvalidInputError("calendarId", "Only the whole series can change calendar")
        edit_occurrence(event, occurrence_date, changes)
    else:
        edit_whole_event(event, changes)
    if new_calendar_id and is_move:
        calendars.get_writable(new_calendar_id).invalidate_feed()
        event.calendar_id = new_calendar_id
    record_change(calendar, event)


def edit_occurrence(event: Event, occurrence_date: date, changes: FieldValues) -> None:
    if changes.get("rrule") not in (None, event.rrule):
        raise InvalidInputError("rrule", "Only the whole series can change how it repeats")
    fields = apply_changes(
        get_occurrence_fields(event, occurrence_date), {**changes, "rrule": None}
    )
    event.exceptions = event.exceptions | {occurrence_date: fields}


def edit_whole_event(event: Event, changes: FieldValues) -> None:
    old_fields = event.fields
    event.fields = new_fields = apply_changes(old_fields, changes)
    event.exceptions = {
        day: exception and inherit_series_changes(exception, day, old_fields, new_fields)
        for day, exception in keep_valid_exceptions(new_fields, event.exceptions).items()
    }


def inherit_series_changes(
    exception: EventFields, day: date, old_series: EventFields, new_series: EventFields
) -> EventFields:
    old, new = shift_to_date(old_series, day), shift_to_date(new_series, day)
    names = [
        name for name in INHERITED_FIELD_NAMES if getattr(exception, name) == getattr(old, name)
    ]
    if (exception.start, exception.end) == (old.start, old.end):
        names += ["start", "end", "all_day", "timezone"]
    return exception.model_copy(update={name: getattr(new, name) for name in names})


def keep_valid_exceptions(
    series: EventFields, exceptions: Exceptions
) -> dict[date, EventFields | None]:
    dates = set(list_dates_until(series, max(exceptions, default=date.min)))
    return {day: exception for day, exception in exceptions.items() if day in dates}


def remove_event(calendars: UserCalendars, event: Event, occurrence_date: date | None) -> None:
    """Delete an event, or one occurrence of it. `calendars` is locked."""
    calendar = calendars.get_writable(event.calendar_id)
    if occurrence_date:
        event.exceptions = event.exceptions | {occurrence_date: None}
    else:
        event.deleted = True
    record_change(calendar, event)


def record_change(calendar: Calendar, event: Event) -> None:
    event.deleted = event.deleted or is_empty_series(event)
    event.sequence += 1
    event.updated_at = get_current_time()
    index_occurrences(event)
    calendar.invalidate_feed()
    synchronize_pending_updates(event)
