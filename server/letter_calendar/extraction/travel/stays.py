"""Turns the confirmation of a hotel, a rental or a car park into one event."""

import re
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons, limits
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.merging import list_spans
from letter_calendar.extraction.travel.clocks import find_days
from letter_calendar.extraction.travel.doubts import check_day
from letter_calendar.extraction.travel.lines import Line, split_lines
from letter_calendar.extraction.travel.localities import choose_address_zone
from letter_calendar.extraction.travel.periods import Period, find_periods
from letter_calendar.extraction.travel.properties import (
    find_address,
    find_car_park,
    find_desk,
    find_hotel,
    find_surroundings,
)
from letter_calendar.extraction.travel.status import BOOKING_CONFIDENCE, read_status
from letter_calendar.extraction.types import (
    Evidence,
    EvidenceField,
    ExtractedEvent,
    HoldReason,
    TextSpan,
)
from letter_calendar.extraction.vocabulary import stays

# A confirmation says that it is one within this many characters.
OPENING_LENGTH = 300
MAX_NAME_LENGTH = 70
# Every stay or rental that is read here has one of these, and a search for them is fast.
HINTS = ("check", "night", "hotel", "pick", "collect", "room", "park")


def read_stays(analysis: Analysis, zone: ZoneInfo, has_legs: bool) -> list[ExtractedEvent]:
    """With `has_legs`, an arrival and a departure are those of a journey."""
    whole, text = analysis.whole, analysis.whole.text
    if not any(hint in text for hint in HINTS):
        return []
    is_booking = stays.BOOKING_WORDS.search(text, 0, OPENING_LENGTH) is not None
    is_stay = is_booking and stays.LODGING_WORDS.search(f"{analysis.passage.sender} {text}".lower())
    is_labelled = stays.CHECK_OUT_LABEL.search(text)
    is_rental = is_booking and whole.search(stays.RENTAL_WORDS)
    subject = text[: analysis.passage.subject_length]
    is_parking = stays.PARKING_WORDS.search(subject) and not stays.LODGING_NOUN.search(subject)
    if not (is_stay or is_labelled or is_rental or is_parking):
        return []
    lines = split_lines(analysis)
    days = find_days(lines, analysis)

    def list_periods(*cues: re.Pattern[str]) -> list[Period]:
        return list(find_periods(lines, days, analysis, cues))

    events: list[ExtractedEvent] = []
    if is_parking:
        parts = [car_park] if (car_park := find_car_park(lines)) else []
        periods = list_periods(stays.ENTRY, stays.EXIT)[:1]
        events += [_create_event("Parking", parts, item, lines, analysis, zone) for item in periods]
    elif is_stay or is_labelled:
        cues = (stays.CHECK_IN, stays.CHECK_OUT) if has_legs else (stays.ARRIVAL, stays.DEPARTURE)
        events += _create_stays(list_periods(*cues), lines, analysis, zone)
    if is_rental:
        periods = [item for item in list_periods(stays.PICK_UP, stays.DROP_OFF) if item.start.clock]
        events += [_create_rental(periods, lines, analysis, zone)] if periods else []
    spans = [span for event in events for span in list_spans(event, EvidenceField.TIME)]
    if not spans:
        return []
    status = read_status(analysis, TextSpan(spans[0].start, max(span.end for span in spans)))
    return list(map(status.apply_to, events))


def _are_overlapping(first: Period, second: Period) -> bool:
    return first.start.value < second.end.value and second.start.value < first.end.value


def _create_stays(
    periods: list[Period], lines: list[Line], analysis: Analysis, zone: ZoneInfo
) -> Iterator[ExtractedEvent]:
    limits.EVENT_COUNT.enforce(len(periods))
    distinct: list[Period] = []
    for period in periods:
        if not any(_are_overlapping(period, item) for item in distinct):
            distinct.append(period)
    night_counts = {int(match[1]) for match in analysis.whole.find_all(stays.NIGHT_COUNT)}
    first_index = 0
    for period in distinct:
        # Each of several hotels is more often named above its dates than below them.
        own = lines[first_index : period.label_line.index + 1] if len(distinct) > 1 else lines
        own, first_index = own or [period.label_line], period.end.day.line.index + 1
        name, is_name_certain = find_hotel(period, own, analysis)
        parts = [part for part in (name, find_address(name, own)) if part]
        title = f"Stay at {restore_case(name.original)[:MAX_NAME_LENGTH]}" if name else "Stay"
        night_count = (period.end.value - period.start.value).days
        checks = [
            (night_counts and night_count not in night_counts, hold_reasons.UNCERTAIN_END),
            (not is_name_certain, hold_reasons.UNCERTAIN_TITLE),
            (len(distinct) > 1, hold_reasons.UNCERTAIN_LOCATION),
        ]
        yield hold_reasons.hold_event(
            _create_event(title, parts, period, own, analysis, zone),
            [reason for applies, reason in checks if applies] + _check_versions(period, periods),
        )


def _create_rental(
    periods: list[Period], lines: list[Line], analysis: Analysis, zone: ZoneInfo
) -> ExtractedEvent:
    text = f"{analysis.whole.text[:OPENING_LENGTH]} {analysis.passage.sender or ''}".lower()
    name, company = stays.RENTAL_NAME.search(text), stays.RENTAL_COMPANY.search(text)
    title = name.group().capitalize() if name else "Car rental"
    title += f" – {company.group().title()}" if company else ""
    parts = [desk] if (desk := find_desk(lines)) else []
    event = _create_event(title, parts, periods[0], lines, analysis, zone)
    return hold_reasons.hold_event(event, _check_versions(periods[0], periods))


def _check_versions(period: Period, periods: list[Period]) -> list[HoldReason]:
    versions = {
        (item.start.value, item.end.value) for item in periods if _are_overlapping(item, period)
    }
    return [hold_reasons.CONFLICTING_SOURCES] if len(versions) > 1 else []


def _create_event(
    title: str,
    location_parts: list[Excerpt],
    period: Period,
    lines: list[Line],
    analysis: Analysis,
    account_zone: ZoneInfo,
) -> ExtractedEvent:
    first, last = period.start, period.end
    reasons = [item for bound in (first, last) for item in check_day(bound.day.mention, analysis)]
    start: date = first.value
    end: date = last.value + timedelta(days=1)
    if first.clock is None or last.clock is None:
        reasons.append(hold_reasons.MISSING_TIME)
    else:
        local = datetime.combine(first.value, first.clock, account_zone)
        zone = choose_address_zone(find_surroundings(location_parts, lines), local)
        start = local.replace(tzinfo=zone or account_zone)
        end = datetime.combine(last.value, last.clock, zone or account_zone)
        # An address only suggests its zone, unlike an airport's code.
        reasons += [] if zone == account_zone else [hold_reasons.LOCAL_TIMES]
        reasons += hold_reasons.check_clock_change(start)
    time_spans = dict.fromkeys([first.day.span, first.clock_span, last.day.span, last.clock_span])
    event = ExtractedEvent(
        title=title,
        start=start,
        end=end,
        confidence=BOOKING_CONFIDENCE,
        location=", ".join(restore_case(part.original) for part in location_parts) or None,
        evidence=(
            *(Evidence(EvidenceField.TIME, span) for span in time_spans if span),
            *(Evidence(EvidenceField.LOCATION, part.span) for part in location_parts),
        ),
    )
    return hold_reasons.hold_event(event, reasons)
