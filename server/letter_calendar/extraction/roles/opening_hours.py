"""Recognizes opening hours, whose weekdays and times belong to no event."""

from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.date_cues import OPENING_HOURS, WEEKDAY_RANGE
from letter_calendar.extraction.vocabulary.time_cues import EVENT_HOURS_OPENING, EVENT_OPENING

# One line for each day of the week.
MAX_LIST_LENGTH = 7


def _qualifies_date_above(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether this is "Hours: 9-3" below a date, or "Mon-Fri 9-3" below a range of dates."""
    if any(item.is_calendar_date for item in select_within(analysis.dates, sentence)):
        return False
    lines = analysis.list_above(sentence, 1)
    dates = [item for line in lines for item in select_within(analysis.dates, line)]
    is_field = sentence.match(EVENT_HOURS_OPENING) is not None
    is_weekdays = WEEKDAY_RANGE.search(sentence.folded) is not None and not sentence.is_prose
    return any(
        item.is_calendar_date and (is_field or (is_weekdays and item.last_date)) for item in dates
    )


def is_about_opening_hours(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence, or the heading of the list that it is in, gives opening hours."""
    if _qualifies_date_above(sentence, analysis) or sentence.search(EVENT_OPENING):
        return False
    if WEEKDAY_RANGE.search(sentence.folded) or OPENING_HOURS.search(sentence.folded):
        return True
    if sentence.is_prose:
        return False
    lines = analysis.list_above(sentence, MAX_LIST_LENGTH)
    is_next_row = any(line.has_time and WEEKDAY_RANGE.match(line.folded) for line in lines[:1])
    return is_next_row or any(
        OPENING_HOURS.search(line.text)
        for line in lines
        if not line.is_prose or line.text.endswith(":")
        if line.block_index >= sentence.block_index - 1
    )
