"""Recognizes opening hours, whose weekdays and times belong to no event."""

from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.date_cues import OPENING_HOURS, WEEKDAY_RANGE

# One line for each day of the week.
MAX_LIST_LENGTH = 7


def _is_field_below_date(sentence: Sentence, analysis: Analysis) -> bool:
    """In a form, the "Hours" below a date are those of that day."""
    is_field = sentence.text.startswith("hours") and not sentence.has_date
    lines_above = analysis.list_above(sentence, 1 if is_field else 0)
    return any(
        item.is_calendar_date
        for line in lines_above
        for item in select_within(analysis.dates, line)
    )


def is_about_opening_hours(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence, or the heading of the list that it is in, gives opening hours."""
    if WEEKDAY_RANGE.search(sentence.folded):
        return True
    if _is_field_below_date(sentence, analysis):
        return False
    if OPENING_HOURS.search(sentence.text):
        return True
    return not sentence.is_prose and any(
        OPENING_HOURS.search(above.text)
        for above in analysis.list_above(sentence, MAX_LIST_LENGTH)
        if not above.is_prose and above.block_index >= sentence.block_index - 1
    )
