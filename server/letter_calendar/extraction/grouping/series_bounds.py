"""Reads where a series ends, and the dates that it skips."""

import math
import re
from dataclasses import replace
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    MONTH,
    RANGE_WORD,
    parse_month,
    parse_number,
)
from letter_calendar.extraction.grouping.recurrence_rules import Series
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import ClassifiedDate
from letter_calendar.extraction.vocabulary.date_cues import (
    EXCEPTION_AFTER,
    EXCEPTION_WORDS,
    SERIES_END_BEFORE,
)

# Longer than any break in a term.
MAX_EXCLUDED_DAY_COUNT = 62
PERIOD_UNITS = {"DAILY": "day", "WEEKLY": "week", "MONTHLY": "month"}

# "for six weeks", "a 10-week course", "8 sessions"
COUNT = re.compile(
    rf"\b(?P<count>\d\d?|{CARDINAL})[ -](?:consecutive |\x03+ )?"
    r"(?:(?P<period>day|week|month)|occurrence|session|lesson|class|\x03)(?:e?s)?\b"
    r"(?! (?:before|after|notice|in advance|ago|old|a week))"
)
SEASON = re.compile(
    rf"\b(?:(?P<first>{MONTH})(?: ?[&-] ?| and | {RANGE_WORD} )(?P<last>{MONTH})"
    rf"|(?:in|during|throughout) (?P<only>{MONTH})(?! ?[&-]| and | {RANGE_WORD} ))\b"
)


def find_season(sentence: Sentence, analysis: Analysis) -> tuple[date, date] | None:
    """Return the first and last day of the months in "Tuesdays in March" or "May - October"."""
    matches = (item.search(SEASON) for item in [sentence, *analysis.list_below(sentence, 1)])
    match = next(filter(None, matches), None)
    if not match:
        return None
    last_month = parse_month(match["last"] or match["only"])
    first_month = parse_month(match["first"] or match["only"])
    today = analysis.passage.reference_date
    end = date(today.year + (last_month < today.month), last_month, 1) + relativedelta(day=31)
    return date(end.year - (first_month > last_month), first_month, 1), end


def is_exception(item: ClassifiedDate, analysis: Analysis) -> bool:
    is_listed = EXCEPTION_WORDS.search(analysis.get_text_before(item.span))
    return bool(is_listed or EXCEPTION_AFTER.match(analysis.get_text_after(item.span)))


def is_series_end(item: ClassifiedDate, analysis: Analysis) -> bool:
    return SERIES_END_BEFORE.search(analysis.get_text_before(item.span)) is not None


def bound_series(
    series: Series,
    first_date: date,
    dates: list[ClassifiedDate],
    window: Excerpt,
    analysis: Analysis,
) -> tuple[Series, list[ClassifiedDate]]:
    """Return `series` with its end and its exceptions, and those of `dates` that gave them."""
    later = [item for item in dates if item.mention.first_date >= first_date]
    exceptions = [item for item in later if is_exception(item, analysis)]
    ends = [
        item for item in later if is_series_end(item, analysis) and not is_exception(item, analysis)
    ]
    ends = [] if series.last_date else ends[:1]
    is_daily = series.recurrence.frequency == "DAILY"
    weekdays = series.recurrence.weekdays or (range(7) if is_daily else [first_date.weekday()])
    skipped = {
        day for item in exceptions for day in _list_days(item.mention) if day.weekday() in weekdays
    }
    last_date = ends[0].mention.first_date if ends else series.last_date
    session_count = None if last_date else _read_session_count(series, window)
    # RFC 5545 counts excluded dates too.
    count = session_count and session_count + len(skipped)
    bounded = replace(
        series, last_date=last_date, count=count, excluded_dates=tuple(sorted(skipped))
    )
    return bounded, exceptions + ends


def _list_days(mention: DateMention) -> list[date]:
    day_count = ((mention.last_date or mention.first_date) - mention.first_date).days + 1
    offsets = range(min(day_count, MAX_EXCLUDED_DAY_COUNT))
    return [mention.first_date + timedelta(days=offset) for offset in offsets]


def _read_session_count(series: Series, window: Excerpt) -> int | None:
    recurrence = series.recurrence
    for match in window.find_all(COUNT):
        count = parse_number(match["count"])
        if count < 2 or match["period"] not in {None, PERIOD_UNITS[recurrence.frequency]}:
            continue
        if match["period"] == "week":
            return math.ceil(count / recurrence.interval) * max(1, len(recurrence.weekdays))
        return count
    return None
