"""Reads a note that gives a time and no day, such as "Meet in the lobby at 11:30"."""

from dataclasses import replace
from datetime import datetime, timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.grammar.date_expression import DateExpression
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.time_mention import NOON_HOUR
from letter_calendar.extraction.interpretation import interpret_analysis
from letter_calendar.extraction.layout.analysis import Analysis, get_span_start
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.roles.time_classification import classify_times
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.types import ExtractedEvent, ExtractionContext
from letter_calendar.extraction.vocabulary import date_cues, plan_cues

# A note comes to its time within this many sentences. A longer text describes something else.
MAX_SENTENCE_INDEX = 10
# Up to this index, a sentence is about what the subject names.
MAX_OPENING_INDEX = 2
# People plan for a multiple of this many minutes, where a machine reports any minute.
MINUTE_STEP = 5
MAX_OVERNIGHT_LEAD_TIME = timedelta(hours=15)


def read_undated_events(analysis: Analysis, context: ExtractionContext) -> list[ExtractedEvent]:
    """Return the event on the day of writing, held. Call it only if `analysis` has no event."""
    if not analysis.times or analysis.recurrences or _names_other_day(analysis):
        return []
    start = next((item for item in classify_times(analysis) if _is_planned(item, analysis)), None)
    if start is None:
        return []
    day_offset = int(_is_next_morning(start, analysis, context))
    day = analysis.passage.reference_date + timedelta(days=day_offset)
    implied = DateMention(start.span, DateExpression(start.span, day_offset=day_offset), day)
    dated = replace(analysis, dates=sorted([*analysis.dates, implied], key=get_span_start))
    reason = hold_reasons.MISSING_DAY_OVERNIGHT if day_offset else hold_reasons.MISSING_DAY
    return [hold_reasons.hold_event(item, [reason]) for item in interpret_analysis(dated, context)]


def _is_next_morning(start: ClassifiedTime, analysis: Analysis, context: ExtractionContext) -> bool:
    """A note that says so, or that arrives in the evening, means the next day's morning."""
    if plan_cues.NEXT_MORNING.search(start.sentence.folded):
        return True
    next_day = analysis.passage.reference_date + timedelta(days=1)
    lead_time = datetime.combine(next_day, start.value, context.timezone) - context.received_at
    return start.value.hour < NOON_HOUR and lead_time <= MAX_OVERNIGHT_LEAD_TIME


def _names_other_day(analysis: Analysis) -> bool:
    """Whether the time may belong to a day other than the day of writing."""
    today = analysis.passage.reference_date
    has_other_date = any(
        item.first_date > today or (item.is_calendar_date and item.first_date < today)
        for item in analysis.dates
    )
    return has_other_date or analysis.whole.search(plan_cues.OTHER_PERIOD) is not None


def _is_planned(item: ClassifiedTime, analysis: Analysis) -> bool:
    sentence = item.sentence
    is_trailer = sentence.is_signature or sentence.is_boilerplate
    is_start = item.is_main or item.role is TimeRole.ARRIVAL
    if not is_start or is_trailer or sentence.has_date or sentence.index > MAX_SENTENCE_INDEX:
        return False
    if sentence.search(date_cues.HABIT_WORDS) or sentence.search(date_cues.PAST_WORDS):
        return False
    if item.value.minute % MINUTE_STEP or sentence.search(plan_cues.UNREAD_DATE):
        return False
    # A subject that starts with its time, such as "4pm prices", needs an event noun.
    is_heading_time = sentence.is_subject and item.span.start > sentence.start
    if is_heading_time or sentence.search(plan_cues.MEETING_VERB):
        return True
    subject = analysis.sentences[0]
    is_named_by_subject = subject.is_subject and (
        not sentence.is_prose or sentence.index <= MAX_OPENING_INDEX
    )
    return bool(find_event_nouns(sentence) or (is_named_by_subject and find_event_nouns(subject)))
