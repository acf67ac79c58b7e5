"""Every reason for which an event waits in Review, in the user's words."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import UTC, date, datetime

from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES, WEEKDAY_NAMES
from letter_calendar.extraction.types import (
    MISSING_TIME_CODE,
    ChangeKind,
    ExtractedEvent,
    HoldReason,
)

# Each reason multiplies the confidence by this, so one reason is enough to fall below
# AUTO_FILE_THRESHOLD and several rank an event lower.
HOLD_FACTOR = 0.8

MISSING_TIME = HoldReason(MISSING_TIME_CODE, "No time given")
MISSING_YEAR = HoldReason("missing_year", "No year is given, and this date is most of a year away")
YEAR_CONFLICT = HoldReason("year_conflict", "This may be in another year")
RELATIVE_DAY_CONFLICT = HoldReason("relative_day_conflict", "The day and the date don’t match")
AMBIGUOUS_ORDER = HoldReason("ambiguous_order", "The day and month could be either way round")
AMBIGUOUS_WEEK = HoldReason("ambiguous_week", "It isn’t clear which week is meant")
UNKNOWN_SENT_DATE = HoldReason("unknown_sent_date", "The day depends on when this was written")
MISSING_DAY = HoldReason("missing_day", "No day is given, so this assumes the day it was written")
MISSING_DAY_OVERNIGHT = HoldReason(
    "missing_day", "No day is given, so this assumes the next morning"
)
SUBJECT_CONFLICT = HoldReason("subject_conflict", "The subject gives a different date")
AMBIGUOUS_HALF_DAY = HoldReason("ambiguous_half_day", "It doesn’t say morning or evening")
SEVERAL_TIMES = HoldReason("several_times", "More than one time is mentioned")
UNCERTAIN_TIME = HoldReason("uncertain_time", "This time may be for something else")
UNCERTAIN_END = HoldReason("uncertain_end", "Please check when this ends")
NIGHT_TIME = HoldReason("night_time", "This starts in the middle of the night")
SEVERAL_DAYS = HoldReason("several_days", "This runs over several days. Please check the times.")
LOCAL_TIMES = HoldReason("local_times", "Travel times are local, so please check the time zone")
UNKNOWN_ZONE = HoldReason("unknown_zone", "Please check the time zone")
OPTIONS = HoldReason("options", "More than one option is offered")
TENTATIVE = HoldReason("tentative", "This doesn’t sound confirmed yet")
NEGATED = HoldReason("negated", "This may not be going ahead")
DECLINED = HoldReason("declined", "It sounds as if someone isn’t going")
UNCLEAR_STATEMENT = HoldReason("unclear_statement", "Please check what this says about the event")
DEADLINE = HoldReason("deadline", "This is a deadline")
PROMOTION = HoldReason("promotion", "This looks like an advert")
UNCERTAIN_TITLE = HoldReason("uncertain_title", "Please check the title")
UNCERTAIN_LOCATION = HoldReason("uncertain_location", "Please check the place")
OPEN_ENDED_SERIES = HoldReason("open_ended_series", "This repeats, and no end date is given")
UNCERTAIN_SERIES = HoldReason("uncertain_series", "Please check how this repeats")
MOVED = HoldReason("moved", "This changes an earlier plan")
CANCELLED = HoldReason("cancelled", "This has been cancelled")
CHANGE_REASONS = {ChangeKind.MOVED: MOVED, ChangeKind.CANCELLED: CANCELLED}
POSSIBLE_CHANGE = HoldReason("possible_change", "This also mentions a change or a cancellation")
EARLIER_MESSAGE = HoldReason("earlier_message", "This is from an earlier message in the thread")
CONFLICTING_SOURCES = HoldReason("conflicting_sources", "Another part of the email says otherwise")


def describe_weekday_conflict(
    value: date, stated_weekday: int, has_year: bool = False
) -> HoldReason:
    day = f"{value.day} {MONTH_NAMES[value.month - 1].title()}"
    day += f" {value.year}" if has_year else ""
    actual, stated = (WEEKDAY_NAMES[index].title() for index in (value.weekday(), stated_weekday))
    return HoldReason("weekday_conflict", f"{day} is a {actual}, but this says {stated}")


def check_clock_change(value: date | None) -> list[HoldReason]:
    """Return a reason if a clock change skips or repeats the local time `value`."""
    if not isinstance(value, datetime) or value.utcoffset() == value.replace(fold=1).utcoffset():
        return []
    is_skipped = value.astimezone(UTC).astimezone(value.tzinfo).time() != value.time()
    effect = "doesn’t exist" if is_skipped else "happens twice"
    return [HoldReason("clock_change", f"The clocks change that night, so {value:%H:%M} {effect}")]


def hold_event(event: ExtractedEvent, reasons: Iterable[HoldReason]) -> ExtractedEvent:
    added = tuple(reason for reason in dict.fromkeys(reasons) if reason not in event.hold_reasons)
    confidence = round(event.confidence * HOLD_FACTOR ** len(added), 2)
    if not added and confidence == event.confidence:
        return event
    return replace(event, confidence=confidence, hold_reasons=event.hold_reasons + added)
