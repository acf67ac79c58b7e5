"""Reads the events of one passage."""

from datetime import datetime

from letter_calendar.extraction.grammar.date_ranges import find_dates
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.grammar.times import find_times
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.types import (
    MISSING_TIME_CODE,
    ExtractedEvent,
    ExtractionContext,
    HoldReason,
)


def read_events(passage: Passage, context: ExtractionContext) -> list[ExtractedEvent]:
    folded = fold_text(passage.text)
    dates = find_dates(folded, passage.reference_date, context.locale)
    times = find_times(folded, [mention.span for mention in dates])
    upcoming = [item.first_date for item in dates if item.first_date >= passage.reference_date]
    if not upcoming:
        return []
    title = passage.text.split("\n")[0][:80]
    if not times:
        reason = HoldReason(MISSING_TIME_CODE, "No time given")
        return [ExtractedEvent(title, upcoming[0], 0.7, hold_reasons=(reason,))]
    start = datetime.combine(upcoming[0], times[0].start, context.timezone)
    return [ExtractedEvent(title, start, 0.9)]
