"""A time or a range of times, as the grammar has read it."""

from dataclasses import dataclass
from datetime import time, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction.grammar.clocks import MINUTES_PER_HALF_DAY
from letter_calendar.extraction.grammar.zones import ZoneMention
from letter_calendar.extraction.types import TextSpan

NOON_HOUR = 12
MINUTES_PER_DAY = 2 * MINUTES_PER_HALF_DAY


@dataclass(frozen=True)
class TimeMention:
    span: TextSpan
    start: time
    duration: timedelta | None = None
    """The length of a range."""
    arrival: time | None = None
    """The 7 of "7 for 7.30pm"."""
    zone: ZoneMention | None = None
    is_half_day_stated: bool = True
    is_half_day_doubtful: bool = False
    is_restatement: bool = False
    """True for the "12pm ET" of "9am PT / 12pm ET"."""

    @property
    def end_minutes(self) -> int:
        """The minutes from the midnight before `start` to the end of the range, or to `start`."""
        length = self.duration or timedelta()
        return convert_to_minutes(self.start) + length // timedelta(minutes=1)

    @property
    def is_overnight(self) -> bool:
        return self.end_minutes > MINUTES_PER_DAY

    def get_zone(self, default: ZoneInfo) -> ZoneInfo:
        return self.zone.get_zone(default) if self.zone else default


def convert_to_time(minutes: int) -> time:
    return time(*divmod(minutes % MINUTES_PER_DAY, 60))


def convert_to_minutes(value: time) -> int:
    return value.hour * 60 + value.minute
