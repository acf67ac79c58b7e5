"""Keeps the beginning of a series when an update restates only the rest of it."""

from datetime import date
from zoneinfo import ZoneInfo

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.events.models import Event
from letter_calendar.events.moments import get_local_date
from letter_calendar.events.occurrences import has_occurrence
from letter_calendar.events.recurrence import end_rule_on, list_first_dates
from letter_calendar.events.service import EventSource, publish_event


def split_off_earlier_occurrences(calendars: UserCalendars, event: Event, new_start: date) -> None:
    """Copy the occurrences that `new_start` does not replace into a series of their own."""
    if event.rrule is None:
        return
    fields, zone = event.fields, ZoneInfo(event.timezone)
    new_date = get_local_date(new_start, zone)
    dates = list_first_dates(event.rrule, fields.start, zone)
    # "Thursdays from the 11th" replaces Wednesday the 10th, which is in the same week.
    dates_in_week = [day for day in dates if day.isocalendar()[:2] == new_date.isocalendar()[:2]]
    replaced_date = min(dates_in_week, key=lambda day: abs(day - new_date), default=new_date)
    earlier_dates = [day for day in dates if day < min(replaced_date, new_date)]
    if not any(has_occurrence(event, day) for day in earlier_dates):
        return
    publish_event(
        calendars.user,
        calendars.get_writable(event.calendar_id),
        fields.model_copy(update={"rrule": end_rule_on(event.rrule, earlier_dates[-1])}),
        source=EventSource(event.source_item_id, None, event.source_title),
        exceptions=event.exceptions,
    )
