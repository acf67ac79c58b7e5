from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from letter_calendar.calendars.access import lock_calendars
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db, get_current_time
from letter_calendar.events.models import Event
from letter_calendar.events.occurrences import INDEXED_FUTURE, index_occurrences

REINDEX_INTERVAL = timedelta(days=30)


@shared_task(name="extend_endless_series")
def extend_endless_series() -> None:
    due_date = get_current_time().date() + INDEXED_FUTURE - REINDEX_INTERVAL
    statement = (
        select(Event, Calendar)
        .join(Calendar)
        .where(Event.indexed_until < due_date, Event.deleted.is_(False))
    )
    for event, calendar in db.session.execute(statement).all():
        lock_calendars(calendar.owner)
        index_occurrences(event)
        db.session.commit()
