"""Reads the events of an iCalendar part (RFC 5545, RFC 5546)."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from letter_calendar.extraction import hold_reasons, limits
from letter_calendar.extraction.reading.plain_text import clean_text
from letter_calendar.extraction.structured.stated_event import (
    MAX_FIELD_LENGTH,
    STATUS_PREFIX,
    STRUCTURED_CONFIDENCE,
    VALID_YEARS,
    StatedEvent,
    attach_zone,
    clean_field,
    find_platform,
    finish_event,
    read_change_kind,
    select_valid_end,
)
from letter_calendar.extraction.types import (
    ChangeKind,
    ExtractedEvent,
    HoldReason,
    UnreadableItemError,
)

# These answer or query an invitation, and add nothing to a calendar.
RESPONSE_METHODS = {"REPLY", "REFRESH", "DECLINECOUNTER"}
# Added to a start, a longer DURATION can overflow.
MAX_DURATION = timedelta(days=100 * 365)
# The properties in which calendars put a joining link.
LINK_PROPERTIES = (
    "CONFERENCE",
    "X-GOOGLE-CONFERENCE",
    "X-MICROSOFT-SKYPETEAMSMEETINGURL",
    "X-MICROSOFT-ONLINEMEETINGEXTERNALLINK",
    "URL",
    "DESCRIPTION",
)


def read_calendar_events(content: str, subject: str, account_zone: ZoneInfo) -> list[StatedEvent]:
    limits.EVENT_COUNT.enforce(content.upper().count("BEGIN:VEVENT"))
    try:
        # As bytes, because icalendar takes a one-line string for the path of a file.
        calendars = Calendar.from_ical(content.lstrip("\ufeff").encode(), multiple=True)
        events = [
            _read_event(component, method, subject, account_zone)
            for calendar in calendars
            if (method := str(calendar.get("METHOD", "")).upper()) not in RESPONSE_METHODS
            for component in calendar.walk("VEVENT")
            if isinstance(component, Event) and "DTSTART" in component
        ]
        return [event for event in events if event]
    except (ValueError, TypeError, AttributeError, LookupError, OverflowError) as error:
        raise UnreadableItemError(
            f"text/calendar part is malformed: {error!r}", "The calendar attachment is damaged"
        ) from error


def _read_event(
    component: Event, method: str, subject: str, account_zone: ZoneInfo
) -> StatedEvent | None:
    start = attach_zone(_read_moment(component, "DTSTART"), account_zone)
    if start is None:
        return None
    summary = clean_field(component.get("SUMMARY")) or subject[:MAX_FIELD_LENGTH]
    occurrence = _read_moment(component, "RECURRENCE-ID") if "RECURRENCE-ID" in component else None
    event = ExtractedEvent(
        title=STATUS_PREFIX.sub("", summary) or "Event",
        start=start,
        end=select_valid_end(start, _read_end(component, start, account_zone)),
        confidence=STRUCTURED_CONFIDENCE,
        location=clean_field(component.get("LOCATION")),
        rrule=_read_rule(component),
        excluded_dates=tuple(
            _get_local_date(value, start)
            for value in component.exdates
            if value.year in VALID_YEARS
        ),
        change_kind=_read_change_kind(component, method, subject),
        previous_start=attach_zone(occurrence, account_zone),
        uid=clean_field(component.get("UID")),
    )
    links = " ".join(str(component.get(name, "")) for name in LINK_PROPERTIES)
    description = clean_text(str(component.get("DESCRIPTION", "")))
    return StatedEvent(
        finish_event(event, _list_doubts(component)),
        description,
        find_platform(links),
        _is_floating(component),
    )


def _read_moment(component: Event, name: str) -> date:
    value = component.decoded(name)
    if not isinstance(value, date):
        raise ValueError(f"{name}={value!r} is not a date or a date-time")
    return value


def _read_rule(component: Event) -> str | None:
    """An UNTIL outside `VALID_YEARS` stands for no end."""
    if not component.rrules:
        return None
    rule = component.rrules[0]
    if any(value.year not in VALID_YEARS for value in rule.get("UNTIL", [])):
        del rule["UNTIL"]
    return str(rule.to_ical().decode())


def _read_change_kind(component: Event, method: str, subject: str) -> ChangeKind | None:
    if method == "CANCEL" or str(component.get("STATUS")).upper() == "CANCELLED":
        return ChangeKind.CANCELLED
    # A raised SEQUENCE alone can be an edit from before the reader was invited.
    if kind := read_change_kind(str(component.get("SUMMARY", "")), subject):
        return kind
    is_other_start = "RECURRENCE-ID" in component and (
        component.decoded("RECURRENCE-ID") != component.decoded("DTSTART")
    )
    is_moved = method == "COUNTER" or is_other_start
    return ChangeKind.MOVED if is_moved else None


def _is_floating(component: Event) -> bool:
    start = component.decoded("DTSTART")
    return isinstance(start, datetime) and start.tzinfo is None


def _list_doubts(component: Event) -> list[HoldReason]:
    # icalendar reads a time with an unknown TZID as a floating time.
    is_floating = _is_floating(component)
    checks = [
        (is_floating and "TZID" in component.get("DTSTART").params, hold_reasons.UNKNOWN_ZONE),
        (str(component.get("STATUS")).upper() == "TENTATIVE", hold_reasons.TENTATIVE),
        (not component.get("SUMMARY"), hold_reasons.UNCERTAIN_TITLE),
        ("RDATE" in component or len(component.rrules) > 1, hold_reasons.UNCERTAIN_SERIES),
    ]
    return [reason for applies, reason in checks if applies]


def _read_end(component: Event, start: date, account_zone: ZoneInfo) -> date | None:
    if "DTEND" not in component:
        duration = component.DURATION
        return start + duration if duration and abs(duration) < MAX_DURATION else None
    end = attach_zone(_read_moment(component, "DTEND"), account_zone)
    if isinstance(end, datetime) and isinstance(start, datetime):
        return end.astimezone(start.tzinfo)
    return end


def _get_local_date(value: date, start: date) -> date:
    if not isinstance(value, datetime):
        return value
    if value.tzinfo and isinstance(start, datetime):
        return value.astimezone(start.tzinfo).date()
    return value.date()
