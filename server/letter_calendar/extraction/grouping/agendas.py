"""Expands a date that heads a list of timed entries into one anchor per entry."""

from dataclasses import replace
from datetime import date, datetime
from itertools import takewhile

from letter_calendar.extraction import limits
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line, is_entry, is_title_line
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole

# More lines than one day's programme has.
MAX_LINE_COUNT = 30
# An entry's name is at most this many lines above its time.
MAX_BLOCK_LINE_COUNT = 5
MAX_APPOINTMENT_COUNT = 6


def expand_agendas(
    anchors: list[Anchor], times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """The programme of a single day stays one event, unless it is a table of appointments."""
    agendas = [_list_entries(anchor, times, analysis) for anchor in anchors]
    if sum(map(bool, agendas)) < 2:
        agendas = [_list_appointments(anchor, times, analysis) for anchor in anchors]
    expanded = [
        entry
        for anchor, entries in zip(anchors, agendas, strict=True)
        for entry in entries or [anchor]
    ]
    limits.EVENT_COUNT.enforce(len(expanded))
    return expanded


def _list_timed_lines(
    anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    if anchor.sentence.has_time:
        return []
    below = analysis.list_below(anchor.sentence, MAX_LINE_COUNT)
    lines = [
        Anchor(replace(anchor.date, sentence=sentence), sentence, select_within(times, sentence))
        for sentence in takewhile(lambda item: not item.has_date, below)
        if not sentence.is_prose
    ]
    return [line for line in lines if any(item.role is TimeRole.PLAIN for item in line.times)]


def _list_entries(anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis) -> list[Anchor]:
    if not is_date_line(anchor.sentence):
        return []
    return [
        line
        for line in _list_timed_lines(anchor, times, analysis)
        if is_entry(line.sentence) or _has_own_heading(line.sentence, anchor.sentence, analysis)
    ]


def _has_own_heading(line: Sentence, dated: Sentence, analysis: Analysis) -> bool:
    """Whether `line` is the first time of a block with a name, under a date that stands alone."""
    block = [
        item
        for item in analysis.list_above(line, MAX_BLOCK_LINE_COUNT)
        if item.block_index == line.block_index
    ]
    neighbours = [*analysis.list_above(dated, 1), *analysis.list_below(dated, 1)]
    if not block or any(item.block_index == dated.block_index for item in neighbours):
        return False
    return is_title_line(block[-1]) and not any(item.has_time for item in block)


def _list_appointments(
    anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """Unlike a programme's rows, appointments are few, have their own places and leave gaps."""
    rows = _list_timed_lines(anchor, times, analysis)
    if not 2 <= len(rows) <= MAX_APPOINTMENT_COUNT:
        return []
    is_table = all(row.sentence.text.count("\t") >= 2 for row in rows)
    mentions = [row.times[0].mention for row in rows]
    ends = {
        (datetime.combine(date.min, item.start) + item.duration).time()
        for item in mentions
        if item.duration
    }
    has_gaps = bool(ends) and ends.isdisjoint(item.start for item in mentions)
    return rows if is_table and has_gaps else []
