"""Turns a draft into an `ExtractedEvent`."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction.hold_reasons import check_clock_change, hold_event
from letter_calendar.extraction.interpretation.analysis import Analysis, ClassifiedTime
from letter_calendar.extraction.interpretation.confidence import (
    compute_confidence,
    list_hold_reasons,
)
from letter_calendar.extraction.interpretation.draft import Draft
from letter_calendar.extraction.interpretation.schedules import Schedule
from letter_calendar.extraction.types import ChangeKind, Evidence, EvidenceField, ExtractedEvent

ONE_DAY = timedelta(days=1)


def assemble_event(draft: Draft, analysis: Analysis, account_zone: ZoneInfo) -> ExtractedEvent:
    schedule, series = draft.schedule, draft.series
    zone = _get_zone(schedule.start, account_zone)
    start = _combine(draft.scope.anchor.mention.first_date, schedule.start, zone)
    end = _compute_end(draft, start, zone)
    event = ExtractedEvent(
        title=draft.title.text,
        start=start,
        end=end,
        confidence=compute_confidence(draft),
        location=draft.location.text if draft.location else None,
        note=_write_note(schedule),
        rrule=series.format_rule(zone if schedule.start else None) if series else None,
        excluded_dates=series.excluded_dates if series else (),
        change_kind=draft.change_kind,
        previous_start=_compute_previous_start(draft, zone),
        evidence=tuple(_list_evidence(draft)),
    )
    return hold_event(event, [*list_hold_reasons(draft, analysis), *check_clock_change(start)])


def _get_zone(item: ClassifiedTime | None, default: ZoneInfo) -> ZoneInfo:
    return item.mention.zone.get_zone(default) if item and item.mention.zone else default


def _combine(day: date, item: ClassifiedTime | None, zone: ZoneInfo) -> date | datetime:
    return datetime.combine(day, item.mention.start, zone) if item else day


def _compute_end(draft: Draft, start: date | datetime, zone: ZoneInfo) -> date | datetime | None:
    anchor, schedule = draft.scope.anchor, draft.schedule
    last_date = anchor.end.mention.first_date if anchor.end else anchor.mention.last_date
    if not isinstance(start, datetime) or schedule.start is None:
        return last_date + ONE_DAY if last_date else None
    if schedule.end:
        end_zone = _get_zone(schedule.end, zone)
        end = datetime.combine(last_date or start.date(), schedule.end.mention.start, end_zone)
        return (end if end > start else end + ONE_DAY).astimezone(zone)
    if range_length := schedule.start.mention.duration:
        # A range gives clock times, so the sum is in wall time.
        return start + range_length
    if schedule.duration:
        return (start.astimezone(UTC) + schedule.duration.length).astimezone(zone)
    return (
        datetime.combine(last_date, start.timetz())
        if last_date and last_date > start.date()
        else None
    )


def _compute_previous_start(draft: Draft, zone: ZoneInfo) -> date | datetime | None:
    anchor, old_time = draft.scope.anchor, draft.schedule.superseded
    if draft.change_kind is not ChangeKind.MOVED or not (anchor.date.superseded or old_time):
        return None
    return _combine((anchor.date.superseded or anchor.mention).first_date, old_time, zone)


def _write_note(schedule: Schedule) -> str | None:
    arrival = schedule.arrival.mention.start if schedule.arrival else None
    arrival = arrival or (schedule.start.mention.arrival if schedule.start else None)
    if arrival is None:
        return None
    is_doors = schedule.arrival is not None and schedule.arrival.cue.startswith(
        ("door", "gate", "lobby")
    )
    clock = f"{arrival.hour % 12 or 12}:{arrival.minute:02}"
    return f"{'Doors' if is_doors else 'Arrive'} {clock}"


def _list_evidence(draft: Draft) -> Iterator[Evidence]:
    anchor, schedule = draft.scope.anchor, draft.schedule
    if draft.title.span:
        yield Evidence(EvidenceField.TITLE, draft.title.span)
    mentions = [item.mention for item in (anchor, anchor.end, schedule.start, schedule.end) if item]
    spans = [mention.span for mention in mentions]
    spans += [
        item.span for item in (schedule.duration, draft.series and draft.series.recurrence) if item
    ]
    yield from (Evidence(EvidenceField.TIME, span) for span in dict.fromkeys(spans))
    if draft.location and draft.location.span:
        yield Evidence(EvidenceField.LOCATION, draft.location.span)
