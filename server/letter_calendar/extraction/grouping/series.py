"""Finds the series of a passage, and reduces the dates of each to its first occurrence."""

import re
from dataclasses import dataclass, field, replace
from datetime import date, timedelta

from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.recurrences import RecurrenceMention
from letter_calendar.extraction.grouping.recurrence_rules import Series, find_first_occurrence
from letter_calendar.extraction.grouping.series_bounds import (
    bound_series,
    find_season,
)
from letter_calendar.extraction.grouping.series_starts import (
    DETAIL_RADIUS,
    SERIES_RADIUS,
    can_start,
    can_start_undated,
    find_implied_recurrences,
    is_one_occurrence,
    is_rule_line,
    is_timed_poster_line,
)
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues
from letter_calendar.extraction.vocabulary.doubt_cues import PROMOTION_WORDS
from letter_calendar.extraction.vocabulary.time_cues import (
    TIME_CUE,
)
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

MIN_PERIOD_DAY_COUNTS = {"DAILY": 1, "WEEKLY": 7, "MONTHLY": 14}

DETERMINER_BEFORE = re.compile(r"\b(?:our|the|a|next|your|this) \Z")
NOUN_AFTER = re.compile(rf" (?!{join_terms(STOP_WORDS)}\b|start|begin|commenc|thereafter)[a-z]")
# "as every Tuesday"
COMPARISON_BEFORE = re.compile(r"\b(?:as|like|unlike) (?:on )?\Z")
# A frequency further from a date or time is that of something else in the sentence.
VALUE_BEFORE = re.compile(r"[\x01\x02][^\x01\x02]{0,25}\Z")
VALUE_AFTER = re.compile(r"[^\x01\x02]{0,40}[\x01\x02]")


@dataclass
class SeriesIndex:
    """The dates that remain, and the series that some of them start, both by span."""

    dates: dict[TextSpan, ClassifiedDate]
    series: dict[TextSpan, Series] = field(default_factory=dict)

    def list_dates(self) -> list[ClassifiedDate]:
        return sorted(self.dates.values(), key=lambda item: item.span.start)


def find_series(dates: list[ClassifiedDate], analysis: Analysis) -> SeriesIndex:
    index = SeriesIndex({item.span: item for item in dates})
    schedules = [item for item in analysis.recurrences if _is_schedule(item, analysis)]
    if not any(item.weekdays for item in schedules):
        implied = find_implied_recurrences(dates, analysis)
        schedules = sorted([*schedules, *implied], key=lambda item: item.span.start)
    with_weekdays = [item for item in schedules if item.weekdays]
    for recurrence in schedules:
        sentence = analysis.get_sentence(recurrence.span)
        window = _get_window(sentence, analysis)
        if recurrence.weekdays:
            # "Tuesdays, fortnightly" gives the interval in a phrase of its own.
            interval = max(item.interval for item in select_within(schedules, sentence))
            _add_series(replace(recurrence, interval=interval), window, index, analysis)
        elif not select_within(with_weekdays, window):
            _add_series(recurrence, window, index, analysis)
    return index


def _get_window(sentence: Sentence, analysis: Analysis) -> Excerpt:
    above, below = (
        analysis.list_above(sentence, SERIES_RADIUS),
        analysis.list_below(sentence, SERIES_RADIUS),
    )
    return sentence.slice([sentence, *above][-1].start, [sentence, *below][-1].end)


def _is_schedule(recurrence: RecurrenceMention, analysis: Analysis) -> bool:
    """Whether a phrase such as "weekly" says when an event repeats."""
    sentence = analysis.get_sentence(recurrence.span)
    other_topics = (date_cues.OPENING_HOURS, date_cues.ACCOUNT_WORDS, PROMOTION_WORDS)
    if (
        sentence.is_boilerplate
        or sentence.is_signature
        or any(cue.search(sentence.text) for cue in other_topics)
    ):
        return False
    if is_rule_line(recurrence, analysis):
        return True
    before = analysis.get_text_before(recurrence.span)
    if sentence.has_date and COMPARISON_BEFORE.search(before):
        return False
    if recurrence.weekdays:
        details = [sentence, *analysis.list_below(sentence, DETAIL_RADIUS)]
        is_timed = any(item.has_time for item in details)
        return sentence.has_date or is_timed or is_timed_poster_line(sentence, analysis)
    # "Orders close at 9am daily" gives a routine cut-off.
    if any(cue.lastgroup == "UNRELATED" for cue in TIME_CUE.finditer(before)):
        return False
    after = analysis.get_text_after(recurrence.span)
    # "Our monthly meeting is on 3 May" announces one meeting.
    is_adjective = DETERMINER_BEFORE.search(before) or NOUN_AFTER.match(after)
    if is_adjective and analysis.get_excerpt(recurrence.span).folded.endswith("ly"):
        return any(
            item.has_date and item.search(date_cues.SERIES_START_WORDS)
            for item in [sentence, *([] if sentence.is_prose else analysis.list_below(sentence, 2))]
        )
    is_beside_value = VALUE_BEFORE.search(before) or VALUE_AFTER.match(after)
    is_line = not sentence.is_prose and (sentence.has_time or sentence.has_date)
    return bool(is_line or is_beside_value or date_cues.FREQUENCY_BEFORE.search(before))


def _add_series(
    recurrence: RecurrenceMention, window: Excerpt, index: SeriesIndex, analysis: Analysis
) -> None:
    sentence = analysis.get_sentence(recurrence.span)
    spans = [
        item.span for item in select_within(analysis.dates, window) if item.span in index.dates
    ]
    nearby = sorted(
        map(index.dates.__getitem__, spans),
        key=lambda item: (
            item.mention.expression.is_bare_weekday,
            abs(item.sentence.index - sentence.index),
        ),
    )
    first = next((item for item in nearby if can_start(item, recurrence, analysis)), None)
    is_first_taken = first is not None and first.span in index.series
    season = find_season(sentence, analysis) if recurrence.weekdays and not first else None
    if not (first or season or can_start_undated(recurrence, sentence, analysis)):
        return
    if first and is_first_taken and first.sentence is sentence:
        return
    tomorrow = analysis.passage.reference_date + timedelta(days=1)
    if first:
        earliest, last_date = first.mention.first_date, first.mention.last_date
    else:
        earliest, last_date = (max(season[0], tomorrow), season[1]) if season else (tomorrow, None)
    if first and _is_fortnightly(recurrence, earliest, analysis):
        recurrence = replace(recurrence, frequency="WEEKLY", interval=2, positions=())
    first_date = find_first_occurrence(recurrence, earliest)
    # "Updates every week on our conference of 24-25 August" leaves no room for a second week.
    if last_date and (last_date - first_date).days < _count_period_days(recurrence):
        return
    series = Series(recurrence, last_date, is_start_stated=bool(first))
    others = [item for item in nearby if item is not first and item.span not in index.series]
    series, bounds = bound_series(series, first_date, others, window, analysis)
    if first and not series.has_end and is_one_occurrence(first, recurrence, analysis):
        return
    bounds += [item for item in others if _names_weekday(item, recurrence, first_date, analysis)]
    for item in bounds:
        index.dates.pop(item.span, None)
    if first and not is_first_taken:
        mention = replace(first.mention, first_date=first_date, last_date=None)
        start = replace(first, mention=mention, role=DateRole.EVENT)
    else:
        expression = DateExpression(recurrence.span, first_date.weekday(), first_date.day)
        start = ClassifiedDate(
            DateMention(recurrence.span, expression, first_date), sentence, DateRole.EVENT
        )
    index.dates[start.span] = start
    index.series[start.span] = series


def _is_fortnightly(recurrence: RecurrenceMention, first_date: date, analysis: Analysis) -> bool:
    """Whether "every second Thursday" starts on a Thursday that is not its month's second."""
    is_ambiguous = (
        recurrence.positions == (2,) and "month" not in analysis.get_excerpt(recurrence.span).folded
    )
    is_on_weekday = first_date.weekday() in recurrence.weekdays
    return (
        is_ambiguous
        and is_on_weekday
        and find_first_occurrence(recurrence, first_date) != first_date
    )


def _names_weekday(
    item: ClassifiedDate, recurrence: RecurrenceMention, first_date: date, analysis: Analysis
) -> bool:
    """Whether a bare weekday beside the recurrence is a day of the series, and no event."""
    distance = abs(item.sentence.index - analysis.get_sentence(recurrence.span).index)
    weekdays = recurrence.weekdays or (first_date.weekday(),)
    expression = item.mention.expression
    return distance <= 1 and expression.is_bare_weekday and expression.weekday in weekdays


def _count_period_days(recurrence: RecurrenceMention) -> int:
    """Return the fewest days from one occurrence to the next."""
    return 1 if len(recurrence.weekdays) > 1 else MIN_PERIOD_DAY_COUNTS[recurrence.frequency]
