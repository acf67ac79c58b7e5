"""Writes a calendar as iCalendar (RFC 5545 and RFC 7986)."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import icalendar
from pydantic import BaseModel

from letter_calendar.calendars.models import Calendar
from letter_calendar.database import get_current_time
from letter_calendar.events.models import Event
from letter_calendar.events.moments import convert_to_zone, move_to_date
from letter_calendar.events.recurrence import convert_until_to_utc
from letter_calendar.events.schemas import EventFields
from letter_calendar.feeds.timezones import build_timezone

PRODUCT_ID = "-//Letter Calendar//Feed//EN"
REFRESH_INTERVAL = timedelta(minutes=15)
FEED_END = b"END:VCALENDAR\r\n"
TEXT_ESCAPES = str.maketrans({"\\": r"\\", ";": r"\;", ",": r"\,", "\n": r"\n"})


class LiteralText(icalendar.vText):
    def to_ical(self) -> bytes:
        r"""Escape as RFC 5545 does. icalendar would turn the `\N` in "C:\Notes" into a newline."""
        return self.translate(TEXT_ESCAPES).encode()


class RenderedEvent(BaseModel):
    """An event's part of the feed."""

    text: str
    zoned_years: set[tuple[str, int]]
    """The name of the zone and the year of each local time in `text`."""


def render_event(event: Event) -> RenderedEvent:
    components = list(build_components(event))
    return RenderedEvent(
        text="".join(component.to_ical().decode() for component in components),
        zoned_years={
            (moment.tzinfo.key, moment.year)
            for component in components
            for moment in (component.DTSTART, component.DTEND)
            if isinstance(moment, datetime) and isinstance(moment.tzinfo, ZoneInfo)
        },
    )


def build_feed(calendar: Calendar, events: Sequence[RenderedEvent]) -> bytes:
    feed = icalendar.Calendar()
    feed.add("VERSION", "2.0")
    feed.add("PRODID", PRODUCT_ID)
    feed.add("CALSCALE", "GREGORIAN")
    feed.add("METHOD", "PUBLISH")
    # Each property is given in its standard form and in the older one that most apps read.
    feed.add("NAME", LiteralText(calendar.name))
    feed.add("X-WR-CALNAME", LiteralText(calendar.name))
    feed.add("X-APPLE-CALENDAR-COLOR", calendar.color)
    feed.add("REFRESH-INTERVAL", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    feed.add("X-PUBLISHED-TTL", icalendar.vDuration(REFRESH_INTERVAL))
    for timezone in build_timezones(events, calendar.owner.zone):
        feed.add_component(timezone)
    header: bytes = feed.to_ical().removesuffix(FEED_END)
    return header + "".join(event.text for event in events).encode() + FEED_END


def build_timezones(
    events: Sequence[RenderedEvent], fallback_zone: ZoneInfo
) -> list[icalendar.Timezone]:
    """Return a VTIMEZONE per zone in use, and one for an empty feed, which needs a component."""
    current_year = get_current_time().year
    years_by_zone: dict[str, set[int]] = defaultdict(lambda: {current_year})
    for name, year in sorted({pair for event in events for pair in event.zoned_years}):
        years_by_zone[name].add(year)
    if not events:
        years_by_zone[fallback_zone.key].add(current_year)
    return [build_timezone(name, min(years), max(years)) for name, years in years_by_zone.items()]


def build_components(event: Event) -> Iterator[icalendar.Event]:
    """Yield the event, then each of its edited occurrences."""
    fields, zone = event.fields, ZoneInfo(event.timezone)
    exceptions = [
        (move_to_date(fields.start, day, zone), exception)
        for day, exception in sorted(event.exceptions.items())
    ]
    component = build_component(event, fields)
    if fields.rrule:
        rule = fields.rrule if fields.all_day else convert_until_to_utc(fields.rrule, zone)
        component.add("RRULE", icalendar.vRecur.from_ical(rule))
    for original_start, exception in exceptions:
        if exception is None:
            component.add("EXDATE", [original_start])
    yield component
    for original_start, exception in exceptions:
        if exception:
            override = build_component(event, exception)
            override.add("RECURRENCE-ID", original_start)
            yield override


def build_component(event: Event, fields: EventFields) -> icalendar.Event:
    zone = ZoneInfo(fields.timezone)
    component = icalendar.Event()
    component.add("UID", event.external_uid)
    component.add("SEQUENCE", event.sequence)
    component.add("DTSTAMP", event.updated_at.astimezone(UTC))
    component.add("LAST-MODIFIED", event.updated_at.astimezone(UTC))
    component.add("SUMMARY", LiteralText(fields.title))
    component.add("DTSTART", convert_for_feed(fields.start, zone, is_series=bool(fields.rrule)))
    component.add("DTEND", convert_for_feed(fields.end, zone, is_series=bool(fields.rrule)))
    if fields.location:
        component.add("LOCATION", LiteralText(fields.location))
    if fields.notes:
        component.add("DESCRIPTION", LiteralText(fields.notes))
    if fields.alert_minutes is not None:
        alarm = icalendar.Alarm()
        alarm.add("ACTION", "DISPLAY")
        alarm.add("DESCRIPTION", LiteralText(fields.title))
        alarm.add("TRIGGER", timedelta(minutes=-fields.alert_minutes))
        component.add_component(alarm)
    return component


def convert_for_feed(moment: date, zone: ZoneInfo, *, is_series: bool) -> date:
    """A clock time that occurs twice, when clocks go back, is only unambiguous in UTC."""
    local = convert_to_zone(moment, zone)
    if isinstance(local, datetime) and not is_series:
        is_ambiguous = local.replace(fold=0).utcoffset() != local.replace(fold=1).utcoffset()
        return local.astimezone(UTC) if is_ambiguous else local
    return local
