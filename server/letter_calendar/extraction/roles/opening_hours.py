"""Recognizes opening hours, whose weekdays and times belong to no event."""

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.date_cues import OPENING_HOURS, WEEKDAY_RANGE

# One line for each day of the week.
MAX_LIST_LENGTH = 7


def is_about_opening_hours(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence, or the heading of the list that it is in, gives opening hours."""
    if WEEKDAY_RANGE.search(sentence.folded) or OPENING_HOURS.search(sentence.text):
        return True
    return not sentence.is_prose and any(
        OPENING_HOURS.search(above.text)
        for above in analysis.list_above(sentence, MAX_LIST_LENGTH)
        if not above.is_prose and above.block_index >= sentence.block_index - 1
    )
