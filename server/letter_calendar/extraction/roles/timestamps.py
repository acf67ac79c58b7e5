"""Recognizes the date and time at which an item or a log entry was made."""

import re

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

# The length of the ", at " between a date and its time.
MAX_TIME_GAP = 6

# The " 10:15:02" of a log entry. Nothing is scheduled for an odd second.
LOG_CLOCK = re.compile(r"(?:,? {1,2}(?:at )?|t)\d\d?:\d\d:(?!00|59|01)\d\d")
MINUTES = re.compile(r"\d[:.]\d\d")


def is_timestamp(mention: DateMention, sentence: Sentence, analysis: Analysis) -> bool:
    """Whether this is when an item or a log entry was made, written as a machine writes it."""
    if LOG_CLOCK.match(analysis.whole.source.folded, mention.span.end):
        return True
    window = TextSpan(mention.span.end, mention.span.end + MAX_TIME_GAP)
    following_times = select_within(analysis.times, window)
    is_unrounded = any(item.start.minute % 5 for item in following_times)
    if mention.first_date != analysis.passage.reference_date or not mention.is_calendar_date:
        return is_unrounded and mention.doubt is DateDoubt.DISTANT_WITHOUT_YEAR
    is_announced = sentence.is_prose or sentence.is_labelled or sentence.search(EVENT_NOUN)
    is_bare = (
        sentence.has_time
        and following_times
        and _is_machine_written(mention, following_times[0], analysis)
        and not is_announced
    )
    is_record = date_cues.RECORD_BEFORE.search(analysis.get_text_before(mention.span))
    is_departure = sentence.search(date_cues.OUTWARD_LEG) and mention.is_weekday_confirmed
    return bool((is_unrounded and not is_departure) or is_bare or is_record)


def _is_machine_written(mention: DateMention, clock: TimeMention, analysis: Analysis) -> bool:
    """A timestamp has minutes, and no weekday, range or "tonight"."""
    text = analysis.whole.slice(mention.span.start, clock.span.end).folded
    is_plain = mention.expression.weekday is None and clock.duration is None
    return is_plain and not text.startswith(("today", "tonight")) and bool(MINUTES.search(text))
