"""Expands a date that heads a list of timed entries into one anchor per entry."""

from dataclasses import replace
from itertools import takewhile

from letter_calendar.extraction import limits
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line, is_entry
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole

# More entries than one day's programme has.
MAX_ENTRY_COUNT = 30


def expand_agendas(
    anchors: list[Anchor], times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """The programme of a single day stays one event, so at least two dates must head a list."""
    agendas = [_list_entries(anchor, times, analysis) for anchor in anchors]
    if sum(map(bool, agendas)) < 2:
        return anchors
    expanded = [
        entry
        for anchor, entries in zip(anchors, agendas, strict=True)
        for entry in entries or [anchor]
    ]
    limits.EVENT_COUNT.enforce(len(expanded))
    return expanded


def _list_entries(anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis) -> list[Anchor]:
    if anchor.sentence.has_time or not is_date_line(anchor.sentence):
        return []
    below = analysis.list_below(anchor.sentence, MAX_ENTRY_COUNT)
    entries = [
        Anchor(replace(anchor.date, sentence=sentence), sentence, select_within(times, sentence))
        for sentence in takewhile(lambda item: not item.has_date, below)
        if is_entry(sentence)
    ]
    return [entry for entry in entries if any(item.role is TimeRole.PLAIN for item in entry.times)]
