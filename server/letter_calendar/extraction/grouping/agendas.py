"""Expands a date that heads a list of timed entries into one anchor per entry."""

import re
from dataclasses import replace
from datetime import date, datetime, timedelta
from itertools import pairwise, takewhile

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.time_mention import convert_to_minutes
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.multi_day import has_programme
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import (
    is_date_line,
    is_entry,
    is_heading,
    is_title_line,
)
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.vocabulary.programme_cues import PROGRAMME_PART

# More lines than one day's programme has.
MAX_LINE_COUNT = 30
# An entry's name is at most this many lines above its time.
MAX_BLOCK_LINE_COUNT = 5
MAX_APPOINTMENT_COUNT = 6
MIN_DIARY_GAP_MINUTES = 90
# With more sentences above it, a list is part of a longer story.
MAX_INTRODUCTION_LENGTH = 6
MIN_OUTING_GAP = timedelta(hours=3)

# The "at L" of "dinner at Luigi's"
VENUE_LEAD = re.compile(r"\bat (?:the )?[A-Z]")
SEVERAL_APPOINTMENTS = compile_terms("games, matches, fixtures, bookings, appointments")


def expand_agendas(
    anchors: list[Anchor], times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """The programme of a single day stays one event, unless its rows are separate appointments."""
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
    return [line for line in lines if any(item.is_main for item in line.times)]


def _list_entries(anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis) -> list[Anchor]:
    # A field such as "When: 3 May" dates one event, whose programme follows.
    is_day_heading = is_date_line(anchor.sentence) and not anchor.sentence.is_labelled
    if not is_day_heading or anchor.end or has_programme(anchor.sentence, analysis):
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
    if not 2 <= len(rows) <= MAX_APPOINTMENT_COUNT or has_programme(anchor.sentence, analysis):
        return []
    above = analysis.sentences[anchor.sentence.index : rows[0].sentence.index]
    if any(item.has_time for item in above):
        return []
    are_separate = _is_table_of_events(rows, anchor, analysis) or _are_separate_outings(
        rows, analysis
    )
    if are_separate or not _is_diary(rows, analysis):
        return rows if are_separate else []
    # "Tuesday at City Hospital:" gives the location of every row.
    has_venue = VENUE_LEAD.search(anchor.sentence.original)
    return [replace(row, repeats=(anchor,)) for row in rows] if has_venue else rows


def _is_diary(rows: list[Anchor], analysis: Analysis) -> bool:
    """Whether the rows leave long gaps, and nothing above them names an event that they divide."""
    above = analysis.sentences[: rows[0].sentence.index]
    if analysis.passage.is_document or len(above) > MAX_INTRODUCTION_LENGTH:
        return False
    mentions = [row.times[0].mention for row in rows]
    has_gaps = all(
        convert_to_minutes(second.start) - first.end_minutes >= MIN_DIARY_GAP_MINUTES
        for first, second in pairwise(mentions)
    )
    are_named = all(
        row.sentence.list_content_words()
        and not row.sentence.is_labelled
        and row.times[0].role is TimeRole.PLAIN
        and not row.sentence.search(PROGRAMME_PART)
        for row in rows
    )
    nouns = (noun.group() for sentence in above for noun in find_event_nouns(sentence))
    has_own_nouns = sum(bool(find_event_nouns(row.sentence)) for row in rows) * 2 > len(rows)
    return (
        has_gaps
        and are_named
        and has_own_nouns
        and all(noun.endswith("s") and not noun.endswith("ss") for noun in nouns)
    )


def _is_table_of_events(rows: list[Anchor], anchor: Anchor, analysis: Analysis) -> bool:
    """Whether a table's rows leave gaps, or are introduced as "games" or "bookings"."""
    introduction = [anchor.sentence, *analysis.list_above(anchor.sentence, 1)]
    is_plural = any(line.search(SEVERAL_APPOINTMENTS) for line in introduction)
    is_table = all(row.sentence.text.count("\t") >= 2 for row in rows)
    mentions = [row.times[0].mention for row in rows]
    ends = {
        (datetime.combine(date.min, item.start) + item.duration).time()
        for item in mentions
        if item.duration
    }
    has_gaps = bool(ends) and ends.isdisjoint(item.start for item in mentions)
    return is_table and (has_gaps or is_plural)


def _are_separate_outings(rows: list[Anchor], analysis: Analysis) -> bool:
    """Whether the rows are like a ceremony and its reception: hours apart, at their own venues."""
    starts = [datetime.combine(date.min, row.times[0].value) for row in rows]
    is_spread = all(second - first >= MIN_OUTING_GAP for first, second in pairwise(starts))
    return is_spread and all(_has_venue(row.sentence, analysis) for row in rows)


def _has_venue(line: Sentence, analysis: Analysis) -> bool:
    below = [item for item in analysis.list_below(line, 1) if not item.has_time]
    is_named_below = any(is_heading(item) or is_venue(item) for item in below)
    is_inline = VENUE_LEAD.search(line.original) is not None
    return not line.is_labelled and (is_inline or is_named_below)
