"""Doubts about an event's date and its repetition."""

from collections.abc import Iterator
from datetime import timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.checks.unused_text import (
    has_unused_recurrence,
)
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary import doubt_cues

# A date further ahead more often has a mistyped year.
MAX_USUAL_LEAD_TIME = timedelta(days=3 * 365)

DATE_DOUBT_REASONS = {
    DateDoubt.RELATIVE_DAY_CONFLICT: hold_reasons.RELATIVE_DAY_CONFLICT,
    DateDoubt.AMBIGUOUS_ORDER: hold_reasons.AMBIGUOUS_ORDER,
    DateDoubt.DISTANT_WITHOUT_YEAR: hold_reasons.MISSING_YEAR,
    DateDoubt.AMBIGUOUS_WEEK: hold_reasons.AMBIGUOUS_WEEK,
}


def check_date(draft: Draft) -> Iterator[HoldReason]:
    scope, anchor = draft.scope, draft.scope.anchor
    mentions = [item.mention for item in (anchor, anchor.end, *anchor.repeats) if item]
    yield from (
        _describe_conflict(item) for item in mentions if item.doubt is DateDoubt.WEEKDAY_CONFLICT
    )
    if anchor.mention.doubt in DATE_DOUBT_REASONS:
        yield DATE_DOUBT_REASONS[anchor.mention.doubt]
    lead_time = anchor.mention.first_date - scope.analysis.passage.reference_date
    if lead_time > MAX_USUAL_LEAD_TIME or wording.has_other_year(draft):
        yield hold_reasons.YEAR_CONFLICT
    if wording.has_other_weekday(draft):
        yield hold_reasons.RELATIVE_DAY_CONFLICT
    if _is_week_unclear(scope):
        yield hold_reasons.AMBIGUOUS_WEEK
    if not anchor.mention.is_calendar_date and not scope.analysis.passage.is_reference_date_known:
        yield hold_reasons.UNKNOWN_SENT_DATE
    if anchor.date.role is DateRole.DEADLINE or anchor.clause.search(doubt_cues.DEADLINE_HINT):
        yield hold_reasons.DEADLINE


def check_series(draft: Draft) -> Iterator[HoldReason]:
    series = draft.series
    if series is None:
        is_hinted = any(item.search(doubt_cues.SERIES_HINT) for item in draft.scope.list_close(1))
        if is_hinted or has_unused_recurrence(draft):
            yield hold_reasons.UNCERTAIN_SERIES
    elif not series.has_end:
        yield hold_reasons.OPEN_ENDED_SERIES
    elif not series.is_start_stated:
        yield hold_reasons.UNCERTAIN_SERIES


def _describe_conflict(mention: DateMention) -> HoldReason:
    """If the first date of a range agrees with its weekday, the conflict is at the range's end."""
    weekday = mention.expression.weekday
    if weekday is None or weekday == mention.first_date.weekday():
        return hold_reasons.UNCERTAIN_END
    return hold_reasons.describe_weekday_conflict(mention.first_date, weekday)


def _is_week_unclear(scope: Scope) -> bool:
    analysis, mention = scope.analysis, scope.anchor.mention
    before, after = analysis.get_text_before(mention.span), analysis.get_text_after(mention.span)
    has_offset = doubt_cues.OFFSET_BEFORE.search(before) or doubt_cues.OFFSET_AFTER.match(after)
    # In "the following Thursday, 27 January", the date spells out what the offset means.
    is_spelled_out = mention.is_weekday_confirmed and doubt_cues.ORDINAL_BEFORE.search(before)
    if has_offset and not is_spelled_out:
        return True
    if not mention.expression.is_bare_weekday:
        return False
    # A list of weekdays can be a timetable for any week.
    is_timetable = not scope.is_sole and not scope.anchor.sentence.is_prose
    return is_timetable or any(
        doubt_cues.OTHER_WEEK.search(item.folded) for item in scope.sentences
    )
