"""Resolves the date expressions of a text, and combines neighbouring ones into ranges."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

from letter_calendar.extraction.grammar.context import forms_range
from letter_calendar.extraction.grammar.date_context import apply_context
from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.date_lists import complete_date_lists
from letter_calendar.extraction.grammar.date_resolution import (
    DateConventions,
    DateDoubt,
    WeekdayConflict,
    infer_conventions,
    resolve_date,
)
from letter_calendar.extraction.grammar.dates import find_date_expressions
from letter_calendar.extraction.grammar.dependent_weekdays import (
    find_weekday_offset,
    is_end_weekday,
    is_next_entry,
)
from letter_calendar.extraction.grammar.relative_dates import count_days
from letter_calendar.extraction.grammar.vocabulary import CARDINAL, DAY_PART, RANGE_WORD, WEEKDAY
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import TextSpan

# A school year fits. A longer "range" is two unrelated dates.
MAX_RANGE_DAY_COUNT = 330

RANGE_LINK = re.compile(
    rf" {{0,2}}(?:-{{1,2}}|~|{RANGE_WORD}|up to and including) {{0,2}}(?:the )?"
)
# The " (" of "tomorrow (Tuesday 12 January)", which names one date twice.
APPOSITION_LINK = re.compile(rf"(?: {DAY_PART})?(?:'s(?= \())?[ ,(:-]{{1,3}}")
# After "tomorrow, Wednesday", the " and Friday" that makes it a list.
NEXT_WEEKDAY = re.compile(rf"(?:,|,? (?:and|or|&)) {WEEKDAY}\b")
OFFSET_BEFORE = re.compile(
    rf"\b(?P<count>\d\d?|a|{CARDINAL}) (?P<unit>day|week)s? (?P<direction>after|before) \Z"
)
OVERNIGHT_LINK = re.compile(
    rf",? (?:at |from )?[\d:.]{{1,5}} ?pm ?(?:-|{RANGE_WORD}) ?[\d:.]{{1,5}} ?am (?:on )?"
)


@dataclass(frozen=True)
class DateMention:
    span: TextSpan
    expression: DateExpression
    first_date: date
    last_date: date | None = None
    """The inclusive end of a range."""
    doubt: DateDoubt | None = None
    conflict: WeekdayConflict | None = None

    @property
    def is_calendar_date(self) -> bool:
        """Whether the text names a day of a month, rather than "Friday" or "the 24th"."""
        stated = self.expression
        is_anchored = stated.month_name or stated.numeric_pair or stated.weekday is not None
        return bool(stated.annual_day or (stated.has_day and is_anchored))

    @property
    def is_weekday_confirmed(self) -> bool:
        """Whether the text gives both a day and a weekday, and they agree."""
        return self.is_calendar_date and self.expression.weekday is not None and not self.doubt


def find_dates(text: str, reference_date: date, locale: str) -> list[DateMention]:
    """Return the dates and date ranges of folded `text` in order."""
    expressions = complete_date_lists(find_date_expressions(text, locale), text)
    conventions = infer_conventions(expressions, reference_date, locale)
    mentions: list[DateMention] = []
    for expression in expressions:
        previous = mentions[-1] if mentions else None
        expression = apply_context(expression, text, reference_date)
        if previous and _ends_overnight_range(previous, expression, text):
            continue
        if previous and (merged := _merge_pair(previous, expression, text, conventions)):
            mentions[-1] = merged
        elif previous and (dependent := _resolve_dependent(previous, expression, text)):
            mentions.append(dependent)
        elif mention := _resolve_mention(expression, previous, conventions):
            mentions.append(mention)
        if len(mentions) > 1 and _restates_range(mentions[-2], mentions[-1]):
            mentions.pop()
    spelled = {item.first_date for item in mentions if item.expression.month_name}
    mentions = [_apply_offset(_settle_order(item, spelled), text) for item in mentions]
    return _settle_weekday_conflicts(mentions, reference_date)


def _apply_offset(mention: DateMention, text: str) -> DateMention:
    """Count "three days after 12 January". The reading is doubtful, as it is often a limit."""
    if not text.endswith(("after ", "before "), 0, mention.span.start) or mention.last_date:
        return mention
    match = search_before(OFFSET_BEFORE, text, mention.span.start)
    if match is None:
        return mention
    offset = timedelta(days=count_days(match)) * (1 if match["direction"] == "after" else -1)
    span, value = TextSpan(match.start(), mention.span.end), mention.first_date + offset
    return DateMention(span, mention.expression, value, doubt=DateDoubt.AMBIGUOUS_WEEK)


def _settle_order(mention: DateMention, spelled: set[date]) -> DateMention:
    """Read "06/03" as 6 March in any locale if the text spells out that date and not the other."""
    value = mention.first_date
    if not mention.expression.numeric_pair or mention.last_date or value in spelled:
        return mention
    swapped = (item for item in spelled if (item.month, item.day) == (value.day, value.month))
    confirmed = next(
        (item for item in swapped if mention.expression.year in {None, item.year}), None
    )
    return (
        replace(mention, first_date=confirmed, doubt=None, conflict=None)
        if confirmed and not mention.is_weekday_confirmed
        else mention
    )


def _settle_weekday_conflicts(mentions: list[DateMention], today: date) -> list[DateMention]:
    """Prefer the weekday to a day that is past, or that another mention corrects."""
    confirmed = {item.first_date for item in mentions if item.is_calendar_date and not item.doubt}
    corrections: dict[date, tuple[date, WeekdayConflict]] = {}
    for item in mentions:
        if item.doubt is DateDoubt.WEEKDAY_CONFLICT and item.conflict and not item.last_date:
            stated, nearest = item.first_date, _get_nearest_date(item.conflict)
            if stated not in confirmed and (nearest in confirmed or stated <= today < nearest):
                corrections |= dict.fromkeys((stated, nearest), (nearest, item.conflict))
    return [
        _correct_mention(item, *corrections[item.first_date])
        if item.first_date in corrections and item.is_calendar_date and not item.last_date
        else item
        for item in mentions
    ]


def _get_nearest_date(conflict: WeekdayConflict) -> date:
    """Return the date on `stated_weekday` that is at most three days from `stated_date`."""
    offset = (conflict.stated_weekday - conflict.stated_date.weekday() + 3) % 7 - 3
    return conflict.stated_date + timedelta(days=offset)


def _correct_mention(mention: DateMention, value: date, conflict: WeekdayConflict) -> DateMention:
    doubt = DateDoubt.RELATIVE_DAY_CONFLICT
    return replace(mention, first_date=value, doubt=doubt, conflict=conflict)


def _ends_overnight_range(previous: DateMention, expression: DateExpression, text: str) -> bool:
    """Whether this is the weekday of "Friday 5 March, 8pm to 7am Saturday", which adds nothing."""
    is_next_day = expression.weekday == (previous.first_date.weekday() + 1) % 7
    link = OVERNIGHT_LINK.fullmatch(text, previous.span.end, expression.span.start)
    return expression.is_bare_weekday and is_next_day and link is not None


def _resolve_dependent(
    previous: DateMention, expression: DateExpression, text: str
) -> DateMention | None:
    if expression.weekday is None or not expression.is_bare_weekday:
        return None
    span = expression.span
    day_count = (expression.weekday - previous.first_date.weekday()) % 7
    if is_end_weekday(previous.span, span, day_count, text):
        return DateMention(span, expression, previous.first_date + timedelta(days=day_count))
    offset = find_weekday_offset(previous.span, span, day_count, text)
    is_later_in_week = (
        previous.expression.modifier and expression.weekday > previous.first_date.weekday()
    )
    if is_later_in_week and is_next_entry(previous.span, span, text):
        offset = day_count
    elif offset is None or not previous.is_calendar_date:
        return None
    value = previous.first_date + timedelta(days=offset)
    stated = replace(expression, modifier="this")
    return DateMention(span, stated, value, doubt=DateDoubt.AMBIGUOUS_WEEK)


def _restates_range(first: DateMention, second: DateMention) -> bool:
    """Whether `second` is the "Monday-Friday" next to "8-12 March"."""
    if not (first.last_date and second.last_date and second.expression.is_bare_weekday):
        return False
    is_adjacent = second.span.start - first.span.end <= len(" - ")
    return is_adjacent and first.first_date.weekday() == second.first_date.weekday()


def _resolve_mention(
    expression: DateExpression, previous: DateMention | None, conventions: DateConventions
) -> DateMention | None:
    resolved = resolve_date(expression, conventions)
    # "Thursday 18th" is in the month of the date before it, if the weekday allows.
    if previous and previous.is_calendar_date and expression.day and not expression.month_name:
        month_start = max(previous.first_date.replace(day=1), conventions.reference_date)
        in_month = resolve_date(expression, replace(conventions, reference_date=month_start))
        resolved = in_month if in_month and not in_month.doubt else resolved
    if resolved is None:
        return None
    doubt = resolved.doubt or (DateDoubt.AMBIGUOUS_WEEK if expression.is_doubtful else None)
    return DateMention(expression.span, expression, resolved.value, None, doubt, resolved.conflict)


def _merge_pair(
    first: DateMention, second: DateExpression, text: str, conventions: DateConventions
) -> DateMention | None:
    if first.last_date:
        return None
    link = text[first.span.end : second.span.start]
    merged = None
    if not first.expression.has_day and APPOSITION_LINK.fullmatch(link):
        merged = _resolve_apposition(first, second, conventions)
        if merged and merged.conflict and NEXT_WEEKDAY.match(text, second.span.end):
            merged = merged if second.has_day else None
    if not merged and forms_range(text, first.span.start, link, RANGE_LINK):
        merged = _resolve_range(first, second, conventions)
    return merged and replace(merged, span=TextSpan(first.span.start, second.span.end))


def _resolve_apposition(
    relative: DateMention, restated: DateExpression, conventions: DateConventions
) -> DateMention | None:
    weekday = relative.expression.weekday
    if restated.has_day:
        mention = _resolve_mention(restated, None, conventions)
        if mention is None or weekday not in {None, mention.first_date.weekday()}:
            return None
        # "tomorrow, 13 January", written on 11 January
        if weekday is None and mention.first_date != relative.first_date and not mention.doubt:
            return replace(mention, doubt=DateDoubt.RELATIVE_DAY_CONFLICT)
        return mention
    # "tomorrow (Tuesday)" or "Tuesday (tomorrow)"
    if weekday is None:
        weekday, mention = restated.weekday, relative
    else:
        mention = _resolve_mention(restated, None, conventions)
    if weekday is None or mention is None or mention.expression.weekday is not None:
        return None
    if mention.first_date.weekday() == weekday:
        return mention
    # A message that is sent late or pasted has the wrong "tomorrow", but the right weekday.
    conflict = WeekdayConflict(mention.first_date, weekday)
    nearest = _get_nearest_date(conflict)
    value = nearest if nearest >= conventions.reference_date else mention.first_date
    return _correct_mention(mention, value, conflict)


def _resolve_range(
    first: DateMention, last: DateExpression, conventions: DateConventions
) -> DateMention | None:
    resolved = resolve_date(last, replace(conventions, reference_date=first.first_date))
    if resolved is None or not 0 < (resolved.value - first.first_date).days <= MAX_RANGE_DAY_COUNT:
        return None
    doubt = first.doubt or (DateDoubt.WEEKDAY_CONFLICT if resolved.conflict else None)
    conflict = first.conflict or resolved.conflict
    return replace(first, last_date=resolved.value, doubt=doubt, conflict=conflict)
