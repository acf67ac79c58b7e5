"""Expands a date that heads a list of timed entries into one anchor per entry."""

from dataclasses import replace
from itertools import takewhile

from letter_calendar.extraction.interpretation.analysis import (
    DATE_MASK,
    TIME_MASK,
    Analysis,
    TimeRole,
)
from letter_calendar.extraction.interpretation.anchors import Anchor
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.scopes import is_date_line

MAX_ENTRY_COUNT = 30


def expand_agendas(anchors: list[Anchor], analysis: Analysis) -> list[Anchor]:
    """The programme of a single day stays one event, so at least two dates must head a list."""
    entries = [_list_entries(anchor, analysis) for anchor in anchors]
    if sum(map(bool, entries)) < 2:
        return anchors
    expanded: list[Anchor] = []
    for anchor, sentences in zip(anchors, entries, strict=True):
        expanded += [
            Anchor(replace(anchor.date, sentence=sentence), sentence.span) for sentence in sentences
        ] or [anchor]
    return expanded


def _list_entries(anchor: Anchor, analysis: Analysis) -> list[Sentence]:
    heading = anchor.sentence
    if not is_date_line(heading, analysis) or TIME_MASK in analysis.get_masked(heading.span):
        return []
    following = analysis.sentences[heading.index + 1 : heading.index + 1 + MAX_ENTRY_COUNT]
    section = takewhile(lambda item: DATE_MASK not in analysis.get_masked(item.span), following)
    return [sentence for sentence in section if _is_entry(sentence, analysis)]


def _is_entry(sentence: Sentence, analysis: Analysis) -> bool:
    times = analysis.list_times(sentence.span)
    has_start = any(item.role is TimeRole.PLAIN for item in times)
    return has_start and not sentence.is_prose and not is_date_line(sentence, analysis)
