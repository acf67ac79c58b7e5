"""The rules that an event read from structured data shares, whatever its format."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.reading.plain_text import clean_text
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, HoldReason

# The sender's software stated each field, so nothing was inferred.
STRUCTURED_CONFIDENCE = 0.99
# The length that an event's title and location can store.
MAX_FIELD_LENGTH = 200


def clean_field(value: object) -> str | None:
    lines = clean_text(str(value or "")).split("\n")
    return (
        ", ".join(" ".join(line.split()) for line in lines if line.strip())[:MAX_FIELD_LENGTH]
        or None
    )


def attach_zone(value: date | datetime, account_zone: ZoneInfo) -> date | datetime:
    """Keep a named zone; give a floating time or a bare offset the account's zone."""
    if not isinstance(value, datetime):
        return value
    if value.tzinfo is None:
        return value.replace(tzinfo=account_zone)
    is_named = isinstance(value.tzinfo, ZoneInfo) and value.tzinfo.key != "UTC"
    return value if is_named else value.astimezone(account_zone)


def select_valid_end(start: date, end: date | None) -> date | None:
    is_comparable = isinstance(start, datetime) == isinstance(end, datetime)
    return end if end and is_comparable and end > start else None


def hold_stated_event(event: ExtractedEvent, reasons: list[HoldReason]) -> ExtractedEvent:
    rule = event.rrule or ""
    checks = [
        (event.change_kind is ChangeKind.CANCELLED, hold_reasons.CANCELLED),
        (event.change_kind is ChangeKind.MOVED, hold_reasons.MOVED),
        (event.is_all_day, hold_reasons.MISSING_TIME),
        (rule and "UNTIL=" not in rule and "COUNT=" not in rule, hold_reasons.OPEN_ENDED_SERIES),
    ]
    failed = [reason for applies, reason in checks if applies]
    return hold_reasons.hold_event(
        event, [*failed, *reasons, *hold_reasons.check_clock_change(event.start)]
    )
