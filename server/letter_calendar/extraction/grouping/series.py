"""Finds the series of a passage, and reduces the dates of each to its first occurrence."""

import re
from dataclasses import dataclass, field, replace
from datetime import timedelta

from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.recurrences import WORKING_WEEKDAYS, RecurrenceMention
from letter_calendar.extraction.grouping.recurrence_rules import Series, find_first_occurrence
from letter_calendar.extraction.grouping.series_bounds import (
    bound_series,
    find_season,
    is_exception,
    is_series_end,
)
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues
from letter_calendar.extraction.vocabulary.doubt_cues import PROMOTION_WORDS
from letter_calendar.extraction.vocabulary.time_cues import (
    OCCURRENCE_WORDS,
    REPETITION_WORDS,
    TIME_CUE,
)

# The first date, last date and exceptions are within this many sentences of "every Tuesday".
SERIES_RADIUS = 6
# Its time, and a first date that has no cue, are within this many.
DETAIL_RADIUS = 2
# An item with this many dates is a newsletter, in which a routine is mentioned in passing.
MIN_NEWSLETTER_DATE_COUNT = 6
# The length of "starting on the first day back, " before a date.
START_CUE_WINDOW = 35
# The length of "(we meet on " before a recurrence.
ASIDE_WINDOW = 12
MIN_PERIOD_DAY_COUNTS = {"DAILY": 1, "WEEKLY": 7, "MONTHLY": 14}

DETERMINER_BEFORE = re.compile(r"\b(?:our|the|a|next|your|this) \Z")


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
    if recurrence.weekdays:
        details = [sentence, *analysis.list_below(sentence, DETAIL_RADIUS)]
        is_timed = any(item.has_time for item in details)
        return sentence.has_date or is_timed or _is_timed_poster_line(sentence, analysis)
    before = analysis.get_text_before(recurrence.span)
    # "Orders close at 9am daily" gives a routine cut-off.
    if any(cue.lastgroup == "UNRELATED" for cue in TIME_CUE.finditer(before)):
        return False
    name_after = read_name(sentence.slice(recurrence.span.end))
    # "Our monthly meeting is on 3 May" announces one meeting.
    is_adjective = DETERMINER_BEFORE.search(before) or (name_after and find_event_nouns(name_after))
    if is_adjective and analysis.get_excerpt(recurrence.span).folded.endswith("ly"):
        return sentence.has_date and sentence.search(date_cues.SERIES_START_WORDS) is not None
    return sentence.has_time or sentence.has_date or bool(date_cues.FREQUENCY_BEFORE.search(before))


def _is_timed_poster_line(sentence: Sentence, analysis: Analysis) -> bool:
    """On a poster, the time of "every Tuesday" can be on any line around it."""
    lines = [
        *analysis.list_above(sentence, DETAIL_RADIUS),
        *analysis.list_below(sentence, SERIES_RADIUS),
    ]
    return not sentence.is_prose and any(
        item.has_time and not (item.is_prose or item.has_date) for item in lines
    )


def _add_series(
    recurrence: RecurrenceMention, window: Excerpt, index: SeriesIndex, analysis: Analysis
) -> None:
    sentence = analysis.get_sentence(recurrence.span)
    spans = [
        item.span for item in select_within(analysis.dates, window) if item.span in index.dates
    ]
    nearby = sorted(
        map(index.dates.__getitem__, spans),
        key=lambda item: abs(item.sentence.index - sentence.index),
    )
    first = next((item for item in nearby if _can_start(item, recurrence, analysis)), None)
    is_first_taken = first is not None and first.span in index.series
    season = find_season(sentence, analysis) if recurrence.weekdays and not first else None
    if not (first or season or _can_start_undated(recurrence, sentence, analysis)):
        return
    if first and is_first_taken and first.sentence is sentence:
        return
    tomorrow = analysis.passage.reference_date + timedelta(days=1)
    if first:
        earliest, last_date = first.mention.first_date, first.mention.last_date
    else:
        earliest, last_date = (max(season[0], tomorrow), season[1]) if season else (tomorrow, None)
    first_date = find_first_occurrence(recurrence, earliest)
    # "Updates every week on our conference of 24-25 August" leaves no room for a second week.
    if last_date and (last_date - first_date).days < _count_period_days(recurrence):
        return
    series = Series(recurrence, last_date, is_start_stated=bool(first))
    others = [item for item in nearby if item is not first and item.span not in index.series]
    series, bounds = bound_series(series, first_date, others, window, analysis)
    if first and not series.has_end and _is_one_occurrence(first, recurrence, analysis):
        return
    for item in bounds:
        del index.dates[item.span]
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


def _count_period_days(recurrence: RecurrenceMention) -> int:
    """Return the fewest days from one occurrence to the next."""
    return 1 if len(recurrence.weekdays) > 1 else MIN_PERIOD_DAY_COUNTS[recurrence.frequency]


def _is_one_occurrence(
    item: ClassifiedDate, recurrence: RecurrenceMention, analysis: Analysis
) -> bool:
    """Whether the item announces one meeting, and mentions the routine that it belongs to."""
    rule_sentence = analysis.get_sentence(recurrence.span)
    if item.sentence.search(OCCURRENCE_WORDS):
        return True
    if (
        item.role is DateRole.PERIOD_START
        or _is_cued(item, analysis)
        or rule_sentence.search(REPETITION_WORDS)
    ):
        return False
    is_aside = "(" in analysis.get_text_before(recurrence.span)[-ASIDE_WINDOW:]
    return is_aside or recurrence.frequency == "MONTHLY"


def _can_start(item: ClassifiedDate, recurrence: RecurrenceMention, analysis: Analysis) -> bool:
    before = analysis.get_text_before(item.span)
    starts_period = item.role is DateRole.PERIOD_START or date_cues.WEEK_START_BEFORE.search(before)
    if not (starts_period or item.role is DateRole.EVENT):
        return False
    if is_exception(item, analysis) or is_series_end(item, analysis):
        return False
    sentence = analysis.get_sentence(recurrence.span)
    is_close = abs(item.sentence.index - sentence.index) <= DETAIL_RADIUS
    if item.sentence is sentence or (starts_period and is_close):
        return True
    if recurrence.weekdays and item.mention.first_date.weekday() not in recurrence.weekdays:
        return False
    # Nothing but its position ties a plain "daily" to a date.
    if not recurrence.weekdays and not is_close:
        return item.sentence.block_index == sentence.block_index and _is_cued(item, analysis)
    is_date_field = is_close and is_date_line(item.sentence) and not item.sentence.has_time
    is_own_range = item.mention.last_date and item.sentence.block_index == sentence.block_index
    return bool(is_date_field or is_own_range or _is_cued(item, analysis))


def _is_cued(item: ClassifiedDate, analysis: Analysis) -> bool:
    before = analysis.get_text_before(item.span)[-START_CUE_WINDOW:]
    return date_cues.SERIES_START_WORDS.search(before) is not None


def _can_start_undated(
    recurrence: RecurrenceMention, sentence: Sentence, analysis: Analysis
) -> bool:
    """A routine that an item mentions in passing is not an event; one that it is about is."""
    is_timed = (
        sentence.is_labelled or sentence.has_time or _is_timed_poster_line(sentence, analysis)
    )
    if len(analysis.dates) >= MIN_NEWSLETTER_DATE_COUNT or not is_timed:
        return False
    today = analysis.passage.reference_date
    has_dated_event = any(
        (item.is_calendar_date or item.expression.modifier) and item.first_date >= today
        for item in analysis.dates
    )
    is_named = find_event_nouns(sentence) or not sentence.is_prose or "every" in sentence.folded
    is_weekly = 0 < len(recurrence.weekdays) < len(WORKING_WEEKDAYS)
    return is_weekly and bool(is_named) and not has_dated_event
