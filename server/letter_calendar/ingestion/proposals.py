"""Converts what the extractor read into fields that an event can store."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from letter_calendar.errors import InvalidInputError
from letter_calendar.events.fields import build_fields
from letter_calendar.events.recurrence import has_end
from letter_calendar.events.schemas import (
    MAX_LOCATION_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_TITLE_LENGTH,
    EventFields,
)
from letter_calendar.extraction.types import (
    AUTO_FILE_THRESHOLD,
    MISSING_TIME_CODE,
    ChangeKind,
    ExtractedEvent,
    HoldReason,
)
from letter_calendar.schemas import MAX_YEAR, MIN_YEAR, get_timezone_names
from letter_calendar.text import clean_line

MAX_UID_LENGTH = 500
FALLBACK_TITLE = "Event"

MISSING_TIME = HoldReason(MISSING_TIME_CODE, "No time given")
MISSING_TITLE = HoldReason("missing_title", "No name for this event was found")
ENDLESS_SERIES = HoldReason("endless_series", "This repeats, but doesn’t say until when")
UNUSABLE_SCHEDULE = HoldReason("unusable_schedule", "Check when this ends and whether it repeats")
LOW_CONFIDENCE = HoldReason("low_confidence", "We weren’t sure about this one. Please check it.")


@dataclass(frozen=True)
class Proposal:
    extracted: ExtractedEvent
    fields: EventFields
    reasons: tuple[HoldReason, ...]
    """Empty when the event can be filed without review."""

    @property
    def is_cancellation(self) -> bool:
        return self.extracted.change_kind == ChangeKind.CANCELLED

    @property
    def uid(self) -> str | None:
        return clean_line(self.extracted.uid or "")[:MAX_UID_LENGTH] or None


def is_storable(extracted: ExtractedEvent) -> bool:
    return MIN_YEAR < extracted.start.year < MAX_YEAR


def build_proposal(extracted: ExtractedEvent, user_zone: ZoneInfo) -> Proposal:
    reasons = list(extracted.hold_reasons)
    title = clean_line(extracted.title)[:MAX_TITLE_LENGTH]
    values = {
        "title": title or FALLBACK_TITLE,
        "start": extracted.start,
        "location": clean_line(extracted.location or "")[:MAX_LOCATION_LENGTH],
        "notes": clean_line(extracted.note or "")[:MAX_NOTES_LENGTH],
    }
    timezone = get_stated_timezone(extracted) or user_zone.key
    try:
        fields = build_fields(values | {"end": extracted.end, "rrule": extracted.rrule}, timezone)
    except InvalidInputError:
        fields = build_fields(values, timezone)
        reasons.append(UNUSABLE_SCHEDULE)
    if not title:
        reasons.append(MISSING_TITLE)
    if not extracted.hold_reasons:
        reasons += find_unstated_reasons(extracted, fields)
    return Proposal(extracted, fields, tuple(reasons))


def get_stated_timezone(extracted: ExtractedEvent) -> str | None:
    zone = extracted.start.tzinfo if isinstance(extracted.start, datetime) else None
    return zone.key if isinstance(zone, ZoneInfo) and zone.key in get_timezone_names() else None


def find_unstated_reasons(extracted: ExtractedEvent, fields: EventFields) -> list[HoldReason]:
    """The rules for filing hold whichever extractor is handed in."""
    reasons = []
    if fields.all_day:
        reasons.append(MISSING_TIME)
    if fields.rrule and not has_end(fields.rrule):
        reasons.append(ENDLESS_SERIES)
    if not reasons and extracted.confidence < AUTO_FILE_THRESHOLD:
        reasons.append(LOW_CONFIDENCE)
    return reasons
