"""Converts what the extractor read into fields that an event can store."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from functools import cached_property
from zoneinfo import ZoneInfo

from letter_calendar.database import get_current_time
from letter_calendar.errors import InvalidInputError
from letter_calendar.events.fields import build_fields
from letter_calendar.events.moments import get_local_date, is_same_moment
from letter_calendar.events.recurrence import has_end, list_first_dates
from letter_calendar.events.schemas import (
    MAX_LOCATION_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_TITLE_LENGTH,
    EventFields,
)
from letter_calendar.extraction.hold_reasons import MISSING_TIME, OPEN_ENDED_SERIES
from letter_calendar.extraction.types import (
    AUTO_FILE_THRESHOLD,
    ChangeKind,
    ExtractedEvent,
    HoldReason,
)
from letter_calendar.schemas import MAX_YEAR, MIN_YEAR, get_timezone_names
from letter_calendar.text import clean_line

MAX_UID_LENGTH = 500
FALLBACK_TITLE = "Event"

MISSING_TITLE = HoldReason("missing_title", "No name for this event was found")
UNUSABLE_DATE = HoldReason("unusable_date", "The year given can’t be right. Choose the date.")
UNUSABLE_SCHEDULE = HoldReason("unusable_schedule", "Check when this ends and whether it repeats")
LOW_CONFIDENCE = HoldReason("low_confidence", "We weren’t sure about this one. Please check it.")


@dataclass(frozen=True, eq=False)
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

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.fields.timezone)

    @property
    def start_date(self) -> date:
        return get_local_date(self.fields.start, self.zone)

    @property
    def previous_date(self) -> date | None:
        previous_start = self.extracted.previous_start
        return previous_start and get_local_date(previous_start, self.zone)

    @cached_property
    def dates(self) -> frozenset[date]:
        """The local dates of a series, or else the start date alone."""
        if self.fields.rrule is None:
            return frozenset([self.start_date])
        return frozenset(list_first_dates(self.fields.rrule, self.fields.start, self.zone))

    @cached_property
    def search_dates(self) -> frozenset[date]:
        """The dates on which to look for the event that this repeats, moves or cancels.

        A cancellation concerns its own dates only; anything else, also the Monday-to-Sunday weeks
        of its start and its previous start.
        """
        if self.is_cancellation:
            day_count = (self.fields.end - self.start_date).days if self.fields.all_day else 1
            return self.dates.union(list_consecutive_dates(self.start_date, day_count))
        named_dates = filter(None, (self.start_date, self.previous_date))
        mondays = [day - timedelta(days=day.weekday()) for day in named_dates]
        return self.dates.union(*(list_consecutive_dates(monday, 7) for monday in mondays))


def list_consecutive_dates(first_date: date, day_count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def build_proposals(events: Sequence[ExtractedEvent], user_zone: ZoneInfo) -> list[Proposal]:
    """Return one proposal per event. An event that the item states twice counts once."""
    proposals = [build_proposal(replace_unsupported_dates(event), user_zone) for event in events]
    return list(
        {
            (proposal.fields.model_dump_json(), proposal.extracted.change_kind): proposal
            for proposal in proposals
        }.values()
    )


def replace_unsupported_dates(event: ExtractedEvent) -> ExtractedEvent:
    """Hold an event with a year that cannot be stored, on today's date for the user to correct."""
    moments = filter(None, (event.start, event.end, event.previous_start))
    if all(MIN_YEAR < moment.year < MAX_YEAR for moment in moments):
        return event
    return ExtractedEvent(
        title=event.title,
        start=event.start if MIN_YEAR < event.start.year < MAX_YEAR else get_current_time().date(),
        confidence=0,
        location=event.location,
        change_kind=event.change_kind,
        hold_reasons=(UNUSABLE_DATE,),
        evidence=event.evidence,
    )


def build_proposal(extracted: ExtractedEvent, user_zone: ZoneInfo) -> Proposal:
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
        # `build_fields` moves a start that is not on the rule, so the two contradict each other.
        has_usable_schedule = is_same_moment(fields.start, extracted.start)
    except InvalidInputError:
        extracted = replace(extracted, end=None, rrule=None)
        fields, has_usable_schedule = build_fields(values, timezone), False
    # The rules for filing hold whichever extractor is handed in.
    applies_by_reason = {
        UNUSABLE_SCHEDULE: not has_usable_schedule,
        MISSING_TITLE: not title,
        MISSING_TIME: fields.all_day,
        OPEN_ENDED_SERIES: fields.rrule is not None and not has_end(fields.rrule),
    }
    reasons = list(extracted.hold_reasons)
    reasons += [
        reason for reason, applies in applies_by_reason.items() if applies and reason not in reasons
    ]
    if not reasons and extracted.confidence < AUTO_FILE_THRESHOLD:
        reasons.append(LOW_CONFIDENCE)
    return Proposal(extracted, fields, tuple(reasons))


def get_stated_timezone(extracted: ExtractedEvent) -> str | None:
    zone = extracted.start.tzinfo if isinstance(extracted.start, datetime) else None
    return zone.key if isinstance(zone, ZoneInfo) and zone.key in get_timezone_names() else None
