"""Reads the events of an iCalendar part (RFC 5545, RFC 5546)."""

import re
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from icalendar import Calendar, Component

from letter_calendar.extraction import hold_reasons, limits
from letter_calendar.extraction.structured.stated_event import (
    MAX_LOCATION_LENGTH,
    MAX_TITLE_LENGTH,
    STRUCTURED_CONFIDENCE,
    attach_zone,
    clean_field,
    hold_stated_event,
    select_valid_end,
)
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, UnreadableItemError

# These answer or query an invitation, and add nothing to a calendar.
RESPONSE_METHODS = {"REPLY", "REFRESH", "DECLINECOUNTER"}
# Canceled: Budget review
STATUS_PREFIX = re.compile(
    r"^(?:(?:cancell?ed|updated)(?: event| invitation)?|invitation|fwd?): ?", re.I
)
UPDATE_SUBJECT = re.compile(r"\b(?:updated|rescheduled|moved|changed?|new time|postponed)\b", re.I)


def read_calendar_events(
    content: str, subject: str, account_zone: ZoneInfo
) -> list[ExtractedEvent]:
    limits.EVENT_COUNT.enforce(content.upper().count("BEGIN:VEVENT"))
    try:
        return [
            _read_event(component, method, subject, account_zone)
            for calendar in Calendar.from_ical(content.lstrip("\ufeff").encode(), multiple=True)
            if (method := str(calendar.get("METHOD", "")).upper()) not in RESPONSE_METHODS
            for component in calendar.walk("VEVENT")
            if "DTSTART" in component
        ]
    except (ValueError, TypeError, AttributeError, LookupError, OverflowError) as error:
        raise UnreadableItemError(
            f"text/calendar part is malformed: {error!r}", "The calendar attachment is damaged"
        ) from error


def _read_event(
    component: Component, method: str, subject: str, account_zone: ZoneInfo
) -> ExtractedEvent:
    stated_start = component["DTSTART"].dt
    start = attach_zone(stated_start, account_zone)
    status = str(component.get("STATUS", "")).upper()
    summary = clean_field(component.get("SUMMARY"), MAX_TITLE_LENGTH)
    recurrence_id = component.get("RECURRENCE-ID")
    rules = _list_values(component, "RRULE")
    is_update = int(component.get("SEQUENCE", 0)) > 0 and UPDATE_SUBJECT.search(subject)
    if method == "CANCEL" or status == "CANCELLED":
        change_kind = ChangeKind.CANCELLED
    else:
        change_kind = (
            ChangeKind.MOVED if recurrence_id or is_update or method == "COUNTER" else None
        )
    event = ExtractedEvent(
        title=STATUS_PREFIX.sub("", summary or subject[:MAX_TITLE_LENGTH]) or "Event",
        start=start,
        end=select_valid_end(start, _read_end(component, start, account_zone)),
        confidence=STRUCTURED_CONFIDENCE,
        location=clean_field(component.get("LOCATION"), MAX_LOCATION_LENGTH),
        rrule=rules[0].to_ical().decode() if rules else None,
        excluded_dates=_read_excluded_dates(component, start),
        change_kind=change_kind,
        previous_start=attach_zone(recurrence_id.dt, account_zone) if recurrence_id else None,
        uid=clean_field(component.get("UID"), MAX_TITLE_LENGTH),
    )
    is_floating = isinstance(stated_start, datetime) and stated_start.tzinfo is None
    checks = [
        (is_floating and "TZID" in component["DTSTART"].params, hold_reasons.UNKNOWN_ZONE),
        (status == "TENTATIVE", hold_reasons.TENTATIVE),
        (not summary, hold_reasons.UNCERTAIN_TITLE),
        ("RDATE" in component or len(rules) > 1, hold_reasons.UNCERTAIN_SERIES),
    ]
    return hold_stated_event(event, [reason for applies, reason in checks if applies])


def _list_values(component: Component, name: str) -> list[Any]:
    values = component.get(name, [])
    return values if isinstance(values, list) else [values]


def _read_end(component: Component, start: date, account_zone: ZoneInfo) -> date | None:
    if "DTEND" in component:
        end = attach_zone(component["DTEND"].dt, account_zone)
        is_timed = isinstance(end, datetime) and isinstance(start, datetime)
        return end.astimezone(start.tzinfo) if is_timed else end
    return start + component["DURATION"].dt if "DURATION" in component else None


def _read_excluded_dates(component: Component, start: date) -> tuple[date, ...]:
    zone = start.tzinfo if isinstance(start, datetime) else None
    values = [item.dt for listing in _list_values(component, "EXDATE") for item in listing.dts]
    return tuple(
        (value.astimezone(zone) if value.tzinfo and zone else value).date()
        if isinstance(value, datetime)
        else value
        for value in values
    )
