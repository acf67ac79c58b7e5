"""Turns a draft into an `ExtractedEvent`."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction.assembly.checks.parts import has_unrelated_end_date
from letter_calendar.extraction.assembly.confidence import compute_confidence, list_hold_reasons
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.assembly.journeys import MAX_TRAVEL_TIME
from letter_calendar.extraction.assembly.zones import check_zone, find_online_zone
from letter_calendar.extraction.hold_reasons import NIGHT_TIME, UNCERTAIN_END, hold_event
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.types import (
    ChangeKind,
    Evidence,
    EvidenceField,
    ExtractedEvent,
)
from letter_calendar.extraction.vocabulary.time_cues import DOORS_CUE

ONE_DAY = timedelta(days=1)
MAX_OVERNIGHT_LENGTH = timedelta(hours=13)


def assemble_event(draft: Draft, account_zone: ZoneInfo) -> ExtractedEvent:
    schedule, series = draft.schedule, draft.series
    zone = _get_zone(schedule.start, find_online_zone(draft) or account_zone)
    start = _combine(draft.scope.anchor.mention.first_date, schedule.start, zone)
    event = ExtractedEvent(
        title=draft.title.text,
        start=start,
        end=_compute_end(draft, start, zone),
        confidence=compute_confidence(draft),
        location=draft.location.text if draft.location else None,
        note=_write_note(schedule),
        rrule=series.format_rule(zone if schedule.start else None) if series else None,
        excluded_dates=series.excluded_dates if series else (),
        change_kind=draft.change_kind,
        previous_start=_compute_previous_start(draft, zone),
        evidence=tuple(_list_evidence(draft)),
    )
    reasons = [*list_hold_reasons(draft), *check_zone(draft, start)]
    if _is_too_long(event, draft):
        reasons.append(UNCERTAIN_END)
    if not series and (all_day_event := _convert_to_all_day(event, account_zone)):
        return hold_event(all_day_event, [reason for reason in reasons if reason != NIGHT_TIME])
    return hold_event(event, reasons)


def _convert_to_all_day(event: ExtractedEvent, account_zone: ZoneInfo) -> ExtractedEvent | None:
    """A calendar program writes an all-day event as one from midnight to midnight."""
    if not (isinstance(event.start, datetime) and isinstance(event.end, datetime)):
        return None
    start, end = event.start.astimezone(account_zone), event.end.astimezone(account_zone)
    is_all_day = start.time() == end.time() == time.min
    return replace(event, start=start.date(), end=end.date()) if is_all_day else None


def _is_too_long(event: ExtractedEvent, draft: Draft) -> bool:
    """An end on a later day is often a misreading, unless the text gives the event that day."""
    anchor, start, end = draft.scope.anchor, event.start, event.end
    if event.is_all_day or end is None or anchor.mention.last_date:
        return False
    if anchor.end and not has_unrelated_end_date(draft.scope):
        return False
    max_length = MAX_TRAVEL_TIME if draft.is_flight else MAX_OVERNIGHT_LENGTH
    return end.day != start.day and end - start > max_length


def _get_zone(item: ClassifiedTime | None, default: ZoneInfo) -> ZoneInfo:
    return item.mention.get_zone(default) if item else default


def _combine(day: date, item: ClassifiedTime | None, zone: ZoneInfo) -> date | datetime:
    return datetime.combine(day, item.value, zone) if item else day


def _compute_end(draft: Draft, start: date | datetime, zone: ZoneInfo) -> date | datetime | None:
    anchor, schedule = draft.scope.anchor, draft.schedule
    last_date = anchor.last_date
    if not isinstance(start, datetime) or schedule.start is None:
        return last_date + ONE_DAY if last_date else None
    # The range of dates of a series is that of all its occurrences.
    if draft.series and (not anchor.end or draft.series.recurrence.frequency == "DAILY"):
        last_date = None
    if schedule.end:
        end_zone = _get_zone(schedule.end, zone)
        end = datetime.combine(last_date or start.date(), schedule.end.value, end_zone)
        end = (end if end > start else end + ONE_DAY).astimezone(zone)
        return end if end > start else None
    if range_length := schedule.start.mention.duration:
        # A range gives clock times, so the sum is in wall time; a duration is elapsed time.
        is_one_night = schedule.start.mention.is_overnight and last_date == start.date() + ONE_DAY
        day = last_date if last_date and not is_one_night else start.date()
        return datetime.combine(day, start.timetz()) + range_length
    if schedule.duration:
        return (start.astimezone(UTC) + schedule.duration.length).astimezone(zone)
    if last_date and last_date > start.date():
        return datetime.combine(last_date, start.timetz())
    return None


def _compute_previous_start(draft: Draft, zone: ZoneInfo) -> date | datetime | None:
    anchor, old_time = draft.scope.anchor, draft.schedule.superseded
    if draft.change_kind is not ChangeKind.MOVED or not (anchor.date.superseded or old_time):
        return None
    return _combine((anchor.date.superseded or anchor.mention).first_date, old_time, zone)


def _write_note(schedule: Schedule) -> str | None:
    if schedule.arrival:
        verb = "Doors" if DOORS_CUE.match(schedule.arrival.cue) else "Arrive"
        arrival = schedule.arrival.value
    elif schedule.start and schedule.start.mention.arrival:
        verb, arrival = "Arrive", schedule.start.mention.arrival
    else:
        return None
    return f"{verb} {arrival.hour % 12 or 12}:{arrival.minute:02}"


def _list_evidence(draft: Draft) -> Iterator[Evidence]:
    anchor, schedule = draft.scope.anchor, draft.schedule
    if draft.title.excerpt:
        yield Evidence(EvidenceField.TITLE, draft.title.excerpt.span)
    time_sources = [
        anchor.mention,
        anchor.end.mention if anchor.end else None,
        draft.series.recurrence if draft.series else None,
        schedule.start,
        schedule.end,
        schedule.duration,
    ]
    spans = dict.fromkeys(source.span for source in time_sources if source)
    yield from (Evidence(EvidenceField.TIME, span) for span in spans)
    if draft.location and draft.location.span:
        yield Evidence(EvidenceField.LOCATION, draft.location.span)
