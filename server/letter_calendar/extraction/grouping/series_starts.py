"""Decides which date, if any, is the first occurrence of a series."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grammar.recurrences import WORKING_WEEKDAYS, RecurrenceMention
from letter_calendar.extraction.grammar.vocabulary import CARDINAL
from letter_calendar.extraction.grouping.series_bounds import (
    is_exception,
    is_series_end,
)
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues
from letter_calendar.extraction.vocabulary.time_cues import (
    OCCURRENCE_WORDS,
    REPETITION_WORDS,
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

# "6 weeks starting 21 January"
WEEK_COUNT_OPENING = re.compile(rf"(?:[2-9]|1\d|{CARDINAL}) weeks(?=,? (?:from|start|begin))")


def find_implied_recurrences(
    dates: list[ClassifiedDate], analysis: Analysis
) -> Iterator[RecurrenceMention]:
    """Read a line like "Tues & Thurs 6pm" as weekly, if one like "Starting 21 January" follows."""
    for start in dates:
        lines = (
            [] if start.sentence.is_prose else analysis.list_above(start.sentence, DETAIL_RADIUS)
        )
        days = [
            item
            for line in lines
            if line.has_time and is_date_line(line)
            for item in select_within(analysis.dates, line)
            if item.expression.is_bare_weekday
        ]
        weekdays = tuple(item.first_date.weekday() for item in days)
        is_on_weekday = start.mention.first_date.weekday() in weekdays
        if is_on_weekday and start.mention.is_calendar_date and _is_cued(start, analysis):
            yield RecurrenceMention(days[0].span, "WEEKLY", weekdays=weekdays)
        elif not start.sentence.is_prose and (count := start.sentence.match(WEEK_COUNT_OPENING)):
            yield RecurrenceMention(TextSpan(*count.span()), "WEEKLY")


def is_one_occurrence(
    item: ClassifiedDate, recurrence: RecurrenceMention, analysis: Analysis
) -> bool:
    """Whether the item announces one meeting, and mentions the routine that it belongs to."""
    rule_sentence = analysis.get_sentence(recurrence.span)
    if _dates_stated_routine(item, rule_sentence):
        return False
    is_repeated = rule_sentence.search(REPETITION_WORDS) or is_rule_line(recurrence, analysis)
    # "We finish at 4pm each day" gives no last day, and so is about the days that are listed.
    is_of_listed_days = analysis.get_excerpt(recurrence.span).folded == "each day"
    if item.sentence.search(OCCURRENCE_WORDS) or (is_of_listed_days and not is_repeated):
        return True
    if item.role is DateRole.PERIOD_START or _is_cued(item, analysis) or is_repeated:
        return False
    before = analysis.get_text_before(recurrence.span)
    # "Join us on 3 May for Tech Thursdays"
    is_name = (
        item.sentence is rule_sentence
        and len(analysis.get_excerpt(recurrence.span).folded.split()) == 1
        and list_content_words("".join(before.split(" ")[-2:]))
    )
    is_aside = "(" in before[-ASIDE_WINDOW:]
    # With no first day and no last, "every day" and "every month" only describe a routine.
    return bool(is_name) or is_aside or recurrence.frequency != "WEEKLY"


def can_start(item: ClassifiedDate, recurrence: RecurrenceMention, analysis: Analysis) -> bool:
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
    if is_rule_line(recurrence, analysis) and item.sentence.index == sentence.index - 1:
        return True
    if recurrence.weekdays and _dates_stated_routine(item, sentence):
        return True
    # Nothing but its position ties a plain "daily" to a date.
    if not recurrence.weekdays and not is_close:
        return item.sentence.block_index == sentence.block_index and _is_cued(item, analysis)
    is_date_field = is_close and is_date_line(item.sentence) and not item.sentence.has_time
    is_own_range = item.mention.last_date and item.sentence.block_index == sentence.block_index
    return bool(is_date_field or is_own_range or _is_cued(item, analysis))


def is_rule_line(recurrence: RecurrenceMention, analysis: Analysis) -> bool:
    """Whether a line such as "Every week on Mon, 8 occurrences" is directly below a date."""
    sentence = analysis.get_sentence(recurrence.span)
    is_opening = sentence.start == recurrence.span.start and sentence.folded.startswith("every")
    return (
        is_opening
        and not (sentence.is_prose or sentence.has_time)
        and any(line.has_date and line.has_time for line in analysis.list_above(sentence, 1))
    )


def _dates_stated_routine(item: ClassifiedDate, rule_sentence: Sentence) -> bool:
    """Whether this is the date of "We meet on Mondays at 7pm. The next one is on 3 May"."""
    is_next = 0 < item.sentence.index - rule_sentence.index <= DETAIL_RADIUS
    is_untimed = rule_sentence.has_time and not item.sentence.has_time
    return is_next and is_untimed and "next" in item.sentence.text


def _is_cued(item: ClassifiedDate, analysis: Analysis) -> bool:
    before = analysis.get_text_before(item.span)[-START_CUE_WINDOW:]
    return date_cues.SERIES_START_WORDS.search(before) is not None


def can_start_undated(
    recurrence: RecurrenceMention, sentence: Sentence, analysis: Analysis
) -> bool:
    """A routine that an item mentions in passing is not an event; one that it is about is."""
    is_timed = sentence.is_labelled or sentence.has_time or is_timed_poster_line(sentence, analysis)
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


def is_timed_poster_line(sentence: Sentence, analysis: Analysis) -> bool:
    """On a poster, the time of "every Tuesday" can be on any line around it."""
    lines = [
        *analysis.list_above(sentence, DETAIL_RADIUS),
        *analysis.list_below(sentence, SERIES_RADIUS),
    ]
    return not sentence.is_prose and any(
        item.has_time and not (item.is_prose or item.has_date) for item in lines
    )
