"""A series, and its RFC 5545 rule."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

from letter_calendar.extraction.grammar.recurrences import RecurrenceMention

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
END_OF_DAY = time(23, 59, 59)


@dataclass(frozen=True)
class Series:
    recurrence: RecurrenceMention
    last_date: date | None = None
    count: int | None = None
    excluded_dates: tuple[date, ...] = ()
    is_start_stated: bool = True

    @property
    def has_end(self) -> bool:
        return self.last_date is not None or self.count is not None

    def format_rule(self, zone: ZoneInfo | None) -> str:
        """`zone` is None for an all-day series, whose UNTIL is a date."""
        recurrence = self.recurrence
        parts = [f"FREQ={recurrence.frequency}"]
        if recurrence.interval > 1:
            parts.append(f"INTERVAL={recurrence.interval}")
        if recurrence.weekdays:
            days = [
                f"{position}{WEEKDAY_CODES[weekday]}"
                for position in recurrence.positions or ("",)
                for weekday in recurrence.weekdays
            ]
            parts.append(f"BYDAY={','.join(days)}")
        if self.last_date and zone:
            until = datetime.combine(self.last_date, END_OF_DAY, zone).astimezone(UTC)
            parts.append(f"UNTIL={until:%Y%m%dT%H%M%SZ}")
        elif self.last_date:
            parts.append(f"UNTIL={self.last_date:%Y%m%d}")
        elif self.count:
            parts.append(f"COUNT={self.count}")
        return ";".join(parts)


def find_first_occurrence(recurrence: RecurrenceMention, earliest: date) -> date:
    rule = Series(replace(recurrence, interval=1)).format_rule(zone=None)
    return next(iter(rrulestr(rule, dtstart=datetime.combine(earliest, time())))).date()
