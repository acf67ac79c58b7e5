"""Turns the stated components of a date into a calendar date, and records what is doubtful."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import Enum, auto
from functools import cache
from typing import TYPE_CHECKING

from babel import Locale, UnknownLocaleError
from dateutil.relativedelta import relativedelta

from letter_calendar.extraction.grammar.annual_days import AnnualDay
from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES

if TYPE_CHECKING:
    from dateparser.date import DateDataParser

# Without a year, a date this far ahead is as likely to be one that has just passed.
DISTANT_DAY_COUNT = 270
# A year that is at most this far back is a mistake, if the date then falls within this many days.
MAX_YEAR_ERROR = 2
MAX_CORRECTED_DAY_COUNT = 90
LEAP_YEAR = 2000
# 29 February recurs within this many years.
MAX_YEAR_SEARCH = 9


class DateDoubt(Enum):
    WEEKDAY_CONFLICT = auto()
    RELATIVE_DAY_CONFLICT = auto()
    AMBIGUOUS_ORDER = auto()
    DISTANT_WITHOUT_YEAR = auto()
    AMBIGUOUS_WEEK = auto()


@dataclass(frozen=True)
class DateConventions:
    reference_date: date
    is_month_first: bool
    is_order_disputed: bool = False
    """True when the item's other dates contradict the locale's order, or the locale has none."""


@dataclass(frozen=True)
class WeekdayConflict:
    """A date as it is written, before any correction, and a weekday that it does not fall on."""

    stated_date: date
    stated_weekday: int


@dataclass(frozen=True)
class ResolvedDate:
    value: date
    doubt: DateDoubt | None = None
    conflict: WeekdayConflict | None = None


@cache
def is_month_first_locale(locale: str) -> bool:
    """A locale that writes the year first puts the month before the day too."""
    try:
        pattern = Locale.parse(locale.replace("_", "-"), sep="-").date_formats["short"].pattern
    except (ValueError, UnknownLocaleError):
        return locale.upper().endswith("US")
    return bool(pattern.index("M") < pattern.index("d"))


def infer_conventions(
    expressions: list[DateExpression], reference_date: date, locale: str
) -> DateConventions:
    is_month_first = is_month_first_locale(locale)
    pairs = [expression.numeric_pair for expression in expressions if expression.numeric_pair]
    month_index = 0 if is_month_first else 1
    is_contradicted = any(pair[month_index] > 12 >= pair[1 - month_index] for pair in pairs)
    is_confirmed = any(pair[1 - month_index] > 12 >= pair[month_index] for pair in pairs)
    if is_contradicted and not is_confirmed:
        return DateConventions(reference_date, not is_month_first, is_order_disputed=True)
    # Canadians write numeric dates in both orders.
    is_mixed_locale = locale.upper().endswith("CA") and not is_confirmed
    return DateConventions(reference_date, is_month_first, is_contradicted or is_mixed_locale)


def resolve_date(expression: DateExpression, conventions: DateConventions) -> ResolvedDate | None:
    """Return None for a date that does not exist, such as 31 February."""
    reference_date = conventions.reference_date
    if expression.annual_day:
        return _resolve_annual_day(expression, expression.annual_day, reference_date)
    if expression.numeric_pair:
        return _resolve_numeric_date(expression, expression.numeric_pair, conventions)
    if expression.day and expression.month_name:
        return _resolve_day_month(expression, expression.day, expression.month_name, reference_date)
    if expression.day:
        if expression.modifier == "next month":
            reference_date += relativedelta(months=1, day=1)
        return _resolve_day(expression.day, expression.weekday, reference_date)
    if expression.weekday is not None:
        return _resolve_weekday(expression, expression.weekday, reference_date)
    offset = expression.shift or timedelta(days=expression.day_offset or 0)
    return ResolvedDate(reference_date + offset)


@cache
def _create_parser() -> "DateDataParser":
    # Importing dateparser takes half a second, which an item without a calendar date is spared.
    from dateparser.date import DateDataParser

    settings = {
        "PARSERS": ["absolute-time"],
        "STRICT_PARSING": True,
        "TIMEZONE": "UTC",
        # Without this, each call looks up the time zone to read the clock.
        "RELATIVE_BASE": datetime(LEAP_YEAR, 1, 1, tzinfo=UTC),
    }
    return DateDataParser(languages=["en"], settings=settings)


@cache
def _parse_day_month(day: int, month_name: str) -> date | None:
    text = f"{day} {month_name} {LEAP_YEAR}"
    # Given the format, dateparser does not have to detect it, which takes most of its time.
    parsed = _create_parser().get_date_data(text, date_formats=["%d %b %Y"]).date_obj
    return parsed.date() if parsed else None


def _replace_year(value: date, year: int) -> date | None:
    try:
        return value.replace(year=year)
    except ValueError:
        return None


def _resolve_day_month(
    expression: DateExpression, day: int, month_name: str, reference_date: date
) -> ResolvedDate | None:
    day_month = _parse_day_month(day, month_name[:3])
    if day_month is None:
        return None
    first_year = reference_date.year
    years = (
        [expression.year] if expression.year else range(first_year, first_year + MAX_YEAR_SEARCH)
    )
    candidates = filter(None, (_replace_year(day_month, year) for year in years))
    value = next((item for item in candidates if expression.year or item >= reference_date), None)
    if value is None:
        return None
    is_distant = not expression.year and (value - reference_date).days > DISTANT_DAY_COUNT
    if expression.weekday is None:
        return ResolvedDate(value, DateDoubt.DISTANT_WITHOUT_YEAR if is_distant else None)
    if expression.weekday == value.weekday():
        return ResolvedDate(value)
    conflict = WeekdayConflict(value, expression.weekday)
    if expression.year and (upcoming := _correct_year(value, expression.weekday, reference_date)):
        return ResolvedDate(upcoming, DateDoubt.RELATIVE_DAY_CONFLICT, conflict)
    previous = None if expression.year else _replace_year(value, value.year - 1)
    is_recent = (value - reference_date).days > DISTANT_DAY_COUNT / 2
    if previous and is_recent and previous.weekday() == expression.weekday:
        return ResolvedDate(previous)
    is_implausible = not 0 <= (value - reference_date).days <= DISTANT_DAY_COUNT
    if is_implausible and (upcoming := _correct_month(day, expression.weekday, reference_date)):
        conflict = WeekdayConflict(previous or value, expression.weekday)
        return ResolvedDate(upcoming, DateDoubt.RELATIVE_DAY_CONFLICT, conflict)
    return ResolvedDate(value, DateDoubt.WEEKDAY_CONFLICT, conflict)


def _correct_month(day: int, weekday: int, reference_date: date) -> date | None:
    """Return the next date with this `day` if `weekday` fits it, as when a month was mistyped."""
    resolved = _resolve_day(day, weekday, reference_date)
    return None if resolved.doubt else resolved.value


def _correct_year(value: date, weekday: int, reference_date: date) -> date | None:
    """Return the coming date that `weekday` fits, if the past year of `value` was copied over."""
    for year in (reference_date.year, reference_date.year + 1):
        corrected = _replace_year(value, year)
        if corrected and corrected.weekday() == weekday and 0 < year - value.year <= MAX_YEAR_ERROR:
            is_soon = 0 <= (corrected - reference_date).days <= MAX_CORRECTED_DAY_COUNT
            return corrected if is_soon else None
    return None


def _resolve_annual_day(
    expression: DateExpression, annual_day: AnnualDay, reference_date: date
) -> ResolvedDate:
    def compute_date(year: int) -> date:
        return annual_day.compute_date(year) + (expression.shift or timedelta())

    if expression.year:
        return ResolvedDate(compute_date(expression.year))
    value = compute_date(reference_date.year)
    if value < reference_date:
        value = compute_date(reference_date.year + 1)
    is_distant = (value - reference_date).days > DISTANT_DAY_COUNT
    return ResolvedDate(value, DateDoubt.DISTANT_WITHOUT_YEAR if is_distant else None)


def _resolve_numeric_date(
    expression: DateExpression, pair: tuple[int, int], conventions: DateConventions
) -> ResolvedDate | None:
    orders = [pair[::-1], pair] if conventions.is_month_first else [pair, pair[::-1]]
    readings = [
        reading
        for day, month in dict.fromkeys(orders)
        if 1 <= month <= 12 and 1 <= day <= 31
        if (
            reading := _resolve_day_month(
                expression, day, MONTH_NAMES[month - 1], conventions.reference_date
            )
        )
    ]
    if expression.weekday is not None:
        agreeing = [item for item in readings if item.value.weekday() == expression.weekday]
        readings = agreeing or readings[:1]
    if len(readings) > 1 and conventions.is_order_disputed:
        return ResolvedDate(readings[0].value, DateDoubt.AMBIGUOUS_ORDER)
    return readings[0] if readings else None


def _resolve_day(day: int, weekday: int | None, reference_date: date) -> ResolvedDate:
    """Take the next such day of a month, or a neighbouring month's if the weekday says so."""
    nearby_dates = (reference_date + timedelta(days=offset) for offset in range(-31, 63))
    candidates = [value for value in nearby_dates if value.day == day]
    upcoming = [value for value in candidates if value >= reference_date]
    if weekday is None or upcoming[0].weekday() == weekday:
        return ResolvedDate(upcoming[0])
    for value in candidates:
        if value.weekday() == weekday:
            return ResolvedDate(value, DateDoubt.AMBIGUOUS_WEEK)
    conflict = WeekdayConflict(upcoming[0], weekday)
    return ResolvedDate(upcoming[0], DateDoubt.WEEKDAY_CONFLICT, conflict)


def _resolve_weekday(
    expression: DateExpression, weekday: int, reference_date: date
) -> ResolvedDate:
    offset_in_week = weekday - reference_date.weekday()
    offset = offset_in_week % 7
    is_ambiguous = False
    if expression.modifier in {"last", "last week", "this past"}:
        offset -= 7
    elif expression.modifier == "next week":
        offset = offset_in_week + 7
        # On a Sunday, people disagree about which week is next.
        is_ambiguous = reference_date.weekday() == 6
    elif expression.modifier == "next":
        # While this week's Friday is still ahead, "next Friday" means either one.
        offset = offset_in_week + 7
        is_ambiguous = offset_in_week > 0 or offset <= 2
    elif offset == 0 and expression.modifier not in {"this", "this week"}:
        offset = 0 if expression.day_offset else 7
        is_ambiguous = True
    value = reference_date + timedelta(days=offset + (expression.day_offset or 0))
    return ResolvedDate(value, DateDoubt.AMBIGUOUS_WEEK if is_ambiguous else None)
