"""A date as it is written, before it is resolved."""

from dataclasses import dataclass

from dateutil.relativedelta import relativedelta

from letter_calendar.extraction.grammar.annual_days import AnnualDay
from letter_calendar.extraction.types import TextSpan


@dataclass(frozen=True)
class DateExpression:
    """The stated components of one date. None means that the component is implied."""

    span: TextSpan
    weekday: int | None = None
    day: int | None = None
    month_name: str | None = None
    year: int | None = None
    numeric_pair: tuple[int, int] | None = None
    """The day and month of "3/4" in written order; which is which is still open."""
    modifier: str | None = None
    """The "this", "next", "last" or "next week" of a weekday, or a day's "next month"."""
    day_offset: int | None = None
    """Days after the reference date, or after the weekday if there is one."""
    annual_day: AnnualDay | None = None
    shift: relativedelta | None = None
    """From `annual_day` ("the Sunday after Easter"), or else from the reference date."""
    is_doubtful: bool = False
    """True when the words can also be something other than this date."""

    @property
    def has_day(self) -> bool:
        return self.day is not None or bool(self.numeric_pair or self.annual_day)

    @property
    def is_bare_weekday(self) -> bool:
        is_weekday = self.weekday is not None and self.day is None
        return is_weekday and self == DateExpression(self.span, self.weekday)
