"""Doubts about an event's date and its repetition."""

from collections.abc import Iterator
from datetime import timedelta
from difflib import get_close_matches

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.checks.unused_text import (
    has_unused_recurrence,
    has_unused_rule_line,
)
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.roles.opening_hours import MAX_LIST_LENGTH
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary import doubt_cues

# A date further ahead more often has a mistyped year.
MAX_USUAL_LEAD_TIME = timedelta(days=3 * 365)
# The ratio that one wrong letter in "march" gives.
MIN_MONTH_SIMILARITY = 0.8

DATE_DOUBT_REASONS = {
    DateDoubt.RELATIVE_DAY_CONFLICT: hold_reasons.RELATIVE_DAY_CONFLICT,
    DateDoubt.AMBIGUOUS_ORDER: hold_reasons.AMBIGUOUS_ORDER,
    DateDoubt.DISTANT_WITHOUT_YEAR: hold_reasons.MISSING_YEAR,
    DateDoubt.AMBIGUOUS_WEEK: hold_reasons.AMBIGUOUS_WEEK,
}


def check_date(draft: Draft) -> Iterator[HoldReason]:
    scope, anchor = draft.scope, draft.scope.anchor
    for item in filter(None, (anchor.end, *anchor.repeats)):
        yield from _check_weekday(item.mention)
    yield from check_mention(anchor.mention, scope.analysis)
    yield from _check_weekday_in_parentheses(scope)
    lead_time = anchor.mention.first_date - scope.analysis.passage.reference_date
    if lead_time > MAX_USUAL_LEAD_TIME or wording.has_other_year(draft):
        yield hold_reasons.YEAR_CONFLICT
    if wording.has_other_weekday(draft):
        yield hold_reasons.RELATIVE_DAY_CONFLICT
    if _is_week_unclear(scope):
        yield hold_reasons.AMBIGUOUS_WEEK
    if anchor.date.role is DateRole.DEADLINE or anchor.clause.search(doubt_cues.DEADLINE_HINT):
        yield hold_reasons.DEADLINE


def check_mention(mention: DateMention, analysis: Analysis) -> Iterator[HoldReason]:
    """Yield the doubts that a date has whatever its event is."""
    yield from _check_weekday(mention)
    if mention.doubt in DATE_DOUBT_REASONS and not mention.conflict:
        yield DATE_DOUBT_REASONS[mention.doubt]
    if not mention.is_calendar_date and not analysis.passage.is_reference_date_known:
        yield hold_reasons.UNKNOWN_SENT_DATE


def check_series(draft: Draft) -> Iterator[HoldReason]:
    series = draft.series
    if series is None:
        is_hinted = any(item.search(doubt_cues.SERIES_HINT) for item in draft.scope.list_close(1))
        if is_hinted or has_unused_recurrence(draft) or has_unused_rule_line(draft):
            yield hold_reasons.UNCERTAIN_SERIES
    elif not series.has_end:
        yield hold_reasons.OPEN_ENDED_SERIES
    elif not series.is_start_stated or (
        not series.excluded_dates
        and any(item.search(doubt_cues.UNDATED_BREAK) for item in draft.scope.list_close(2))
    ):
        yield hold_reasons.UNCERTAIN_SERIES


def _check_weekday(mention: DateMention) -> Iterator[HoldReason]:
    if conflict := mention.conflict:
        has_year = conflict.stated_date.year != mention.first_date.year
        yield hold_reasons.describe_weekday_conflict(
            conflict.stated_date, conflict.stated_weekday, has_year
        )


def _check_weekday_in_parentheses(scope: Scope) -> Iterator[HoldReason]:
    """The weekday of "14 January at 6pm (Friday)" is a mention of its own."""
    anchor, analysis = scope.anchor, scope.analysis
    if not scope.is_sole or anchor.end or anchor.mention.last_date:
        return
    day = anchor.mention.first_date
    for item in select_within(analysis.dates, anchor.sentence):
        is_enclosed = analysis.get_text_before(item.span).endswith("(")
        weekday = item.first_date.weekday()
        if is_enclosed and item.expression.is_bare_weekday and weekday != day.weekday():
            yield hold_reasons.describe_weekday_conflict(day, weekday)


def _has_misspelled_month(mention: DateMention, after: str) -> bool:
    """Whether "Saturday" is all that was read of "Saturday, Nobember 15th"."""
    stated, match = mention.expression, doubt_cues.MONTH_POSITION_AFTER.match(after)
    if match is None or stated.month_name or stated.numeric_pair:
        return False
    has_day = stated.has_day or any(map(str.isdigit, match.group()))
    return has_day and bool(get_close_matches(match["word"], MONTH_NAMES, 1, MIN_MONTH_SIMILARITY))


def _is_week_unclear(scope: Scope) -> bool:
    analysis, mention = scope.analysis, scope.anchor.mention
    before, after = analysis.get_text_before(mention.span), analysis.get_text_after(mention.span)
    has_offset = doubt_cues.OFFSET_BEFORE.search(before) or doubt_cues.OFFSET_AFTER.match(after)
    # In "the following Thursday, 27 January", the date spells out what the offset means.
    is_spelled_out = mention.is_weekday_confirmed and doubt_cues.ORDINAL_BEFORE.search(before)
    if has_offset and not is_spelled_out:
        return True
    if _has_misspelled_month(mention, after):
        return True
    if not mention.expression.is_bare_weekday:
        return False
    # A list of weekdays can be a timetable for any week, unless its heading names this one.
    line = scope.anchor.sentence
    is_timetable = not (scope.is_sole or line.is_prose) and not any(
        "this week" in item.folded for item in [line, *analysis.list_above(line, MAX_LIST_LENGTH)]
    )
    return is_timetable or any(
        doubt_cues.OTHER_WEEK.search(item.folded) for item in scope.sentences
    )
