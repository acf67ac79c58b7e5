"""Turns the confirmation of a hotel or a rental car into one event, from its start to its end."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.travel.changes import find_announced_change, list_status_doubts
from letter_calendar.extraction.travel.clocks import find_days
from letter_calendar.extraction.travel.doubts import check_mention
from letter_calendar.extraction.travel.lines import Line, split_lines
from letter_calendar.extraction.travel.periods import Period, find_periods
from letter_calendar.extraction.travel.properties import find_address, find_desk, find_hotel
from letter_calendar.extraction.types import Evidence, EvidenceField, ExtractedEvent, HoldReason
from letter_calendar.extraction.vocabulary import stays

CONFIDENCE = 0.96
# A confirmation says that it is one within this many characters.
OPENING_LENGTH = 300
MAX_LINE_COUNT = 500
MAX_NAME_LENGTH = 70
# Every confirmation that is read here has one of these, and a search for them is fast.
HINTS = ("check", "night", "hotel", "pick", "collect", "room")


def read_stays(analysis: Analysis, zone: ZoneInfo, has_legs: bool) -> list[ExtractedEvent]:
    """With `has_legs`, an arrival and a departure are those of a journey."""
    whole = analysis.whole
    opening = whole.slice(end=min(whole.end, OPENING_LENGTH))
    if not opening.search(stays.BOOKING_WORDS) or not any(hint in whole.text for hint in HINTS):
        return []
    lines = split_lines(analysis)[:MAX_LINE_COUNT]
    days = find_days(lines, analysis)
    events = []
    if stays.LODGING_WORDS.search(f"{analysis.passage.sender} ".lower() + whole.text):
        cues = (stays.CHECK_IN, stays.CHECK_OUT) if has_legs else (stays.ARRIVAL, stays.DEPARTURE)
        periods = list(find_periods(lines, days, analysis, cues))
        distinct = _select_distinct(periods)
        events += [_create_stay(item, periods, lines, analysis, zone) for item in distinct]
    if whole.search(stays.RENTAL_WORDS):
        found = find_periods(lines, days, analysis, (stays.PICK_UP, stays.DROP_OFF))
        periods = [item for item in found if item.start.clock]
        events += [_create_rental(item, periods, lines, analysis, zone) for item in periods[:1]]
    # Without a hotel or a desk, the dates can be those of a camp or a conference.
    return [event for event in events if event.location]


def _overlaps(first: Period, second: Period) -> bool:
    return first.start.value < second.end.value and second.start.value < first.end.value


def _select_distinct(periods: list[Period]) -> list[Period]:
    distinct: list[Period] = []
    for period in periods:
        if not any(_overlaps(period, item) for item in distinct):
            distinct.append(period)
    return distinct


def _create_stay(
    period: Period, periods: list[Period], lines: list[Line], analysis: Analysis, zone: ZoneInfo
) -> ExtractedEvent:
    name, is_name_certain = find_hotel(period, lines, analysis)
    parts = [part for part in (name, find_address(name, lines)) if part]
    title = f"Stay at {restore_case(name.original)[:MAX_NAME_LENGTH]}" if name else "Stay"
    night_counts = {int(match[1]) for match in analysis.whole.find_all(stays.NIGHT_COUNT)}
    is_length_other = (
        night_counts and (period.end.value - period.start.value).days not in night_counts
    )
    checks = [
        (is_length_other, hold_reasons.UNCERTAIN_END),
        (not is_name_certain, hold_reasons.UNCERTAIN_TITLE),
        (len(_select_distinct(periods)) > 1, hold_reasons.UNCERTAIN_LOCATION),
    ]
    event = _create_event(title, parts, period, periods, analysis, zone)
    return hold_reasons.hold_event(event, [reason for applies, reason in checks if applies])


def _create_rental(
    period: Period, periods: list[Period], lines: list[Line], analysis: Analysis, zone: ZoneInfo
) -> ExtractedEvent:
    text = f"{analysis.passage.sender or ''} {analysis.whole.text[:OPENING_LENGTH]}".lower()
    company = stays.RENTAL_COMPANY.search(text)
    title = f"Car rental – {company.group().title()}" if company else "Car rental"
    desk = find_desk(lines)
    return _create_event(title, [desk] if desk else [], period, periods, analysis, zone)


def _create_event(
    title: str,
    location_parts: list[Excerpt],
    period: Period,
    periods: list[Period],
    analysis: Analysis,
    zone: ZoneInfo,
) -> ExtractedEvent:
    first, last = period.start, period.end
    start: date = first.value
    end: date = last.value + timedelta(days=1)
    if first.clock is not None and last.clock is not None:
        start, end = (
            datetime.combine(first.value, first.clock, zone),
            datetime.combine(last.value, last.clock, zone),
        )
    time_spans = dict.fromkeys([first.day.span, first.clock_span, last.day.span, last.clock_span])
    event = ExtractedEvent(
        title=title,
        start=start,
        end=end,
        confidence=CONFIDENCE,
        location=", ".join(restore_case(part.original) for part in location_parts) or None,
        change_kind=find_announced_change(analysis, first.day.span.start),
        evidence=(
            *(Evidence(EvidenceField.TIME, span) for span in time_spans if span),
            *(Evidence(EvidenceField.LOCATION, part.span) for part in location_parts),
        ),
    )
    return hold_reasons.hold_event(event, _list_doubts(event, period, periods, analysis))


def _list_doubts(
    event: ExtractedEvent, period: Period, periods: list[Period], analysis: Analysis
) -> Iterator[HoldReason]:
    yield from list_status_doubts(analysis, event.change_kind, period.end.day.span.end)
    for bound in (period.start, period.end):
        yield from check_mention(bound.day.mention, analysis)
    if event.is_all_day:
        yield hold_reasons.MISSING_TIME
    if len({(item.start.value, item.end.value) for item in periods if _overlaps(item, period)}) > 1:
        yield hold_reasons.CONFLICTING_SOURCES
