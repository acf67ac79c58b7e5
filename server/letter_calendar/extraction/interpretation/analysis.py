"""Runs the grammar and the layout over a passage, and answers questions about positions in it."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.date_ranges import DateMention, find_dates
from letter_calendar.extraction.grammar.folding import MASK, fold_text
from letter_calendar.extraction.grammar.recurrences import RecurrenceMention, find_recurrences
from letter_calendar.extraction.grammar.times import TimeMention, find_times
from letter_calendar.extraction.grammar.vocabulary import WEEKDAY_ABBREVIATIONS
from letter_calendar.extraction.interpretation.layout import (
    Sentence,
    mark_trailing_signature,
    split_sentences,
)
from letter_calendar.extraction.interpretation.line_wraps import join_wrapped_lines
from letter_calendar.extraction.interpretation.spans import mask_spans, select_within, slice_text
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.patterns import CUE_WINDOW
from letter_calendar.extraction.types import TextSpan

# Vocabularies refer to a date as \x01+ and to a time as \x02+.
DATE_MASK, TIME_MASK, RECURRENCE_MASK = "\x01", "\x02", "\x03"
# A line that the next one completes: "has been moved to"
LEAD_IN_ENDING = re.compile(r"\b(?:to|on|by|for|until|at|is|be|now):?\Z")


class TimeRole(Enum):
    PLAIN = auto()
    START = auto()
    ARRIVAL = auto()
    END = auto()
    SUPERSEDED = auto()
    UNRELATED = auto()


@dataclass(frozen=True)
class ClassifiedTime:
    mention: TimeMention
    sentence: Sentence
    role: TimeRole
    cue: str = ""
    is_new_value: bool = False

    @property
    def span(self) -> TextSpan:
        return self.mention.span


@dataclass(frozen=True)
class Analysis:
    passage: Passage
    folded: str
    masked: str
    """`folded` with each date, time and recurrence replaced by its mask."""
    sentences: list[Sentence]
    dates: list[DateMention]
    times: list[TimeMention]
    recurrences: list[RecurrenceMention]
    classified_times: Sequence[ClassifiedTime] = ()
    """`times` with their roles, which need the rest of the analysis to be decided."""

    @property
    def reference_date(self) -> date:
        return self.passage.reference_date

    def get_sentence(self, span: TextSpan) -> Sentence:
        index = bisect_right(self.sentences, span.start, key=lambda item: item.span.start)
        return self.sentences[max(0, index - 1)]

    def list_times(self, span: TextSpan) -> list[ClassifiedTime]:
        return list(select_within(self.classified_times, span))

    def get_masked(self, span: TextSpan) -> str:
        return slice_text(self.masked, span)

    def get_original(self, span: TextSpan) -> str:
        return " ".join(slice_text(self.passage.text, span).split())

    def get_text_before(self, span: TextSpan) -> str:
        """The masked text of the sentence before `span`, led by the label of its cell."""
        sentence = self.get_sentence(span)
        cell = sentence.get_cell(span.start)
        start = max(sentence.span.start, span.start - CUE_WINDOW)
        if cell and cell.label:
            return f"{cell.label}: {self.masked[max(start, cell.span.start) : span.start]}"
        if span.start == sentence.span.start and sentence.index:
            previous = self.get_masked(self.sentences[sentence.index - 1].span)
            if LEAD_IN_ENDING.search(previous[-12:]):
                return previous[-CUE_WINDOW:] + " "
        return self.masked[start : span.start]

    def get_text_after(self, span: TextSpan) -> str:
        return self.masked[span.end : min(self.get_sentence(span).span.end, span.end + CUE_WINDOW)]


def analyze_passage(passage: Passage, locale: str) -> Analysis:
    folded = fold_text(passage.text)
    folded = mask_spans(folded, [(span, MASK) for span in passage.ignored_spans])
    folded = join_wrapped_lines(passage.text, folded)
    recurrences = find_recurrences(folded)
    dates = [
        mention
        for mention in find_dates(folded, passage.reference_date, locale)
        if mention.is_calendar_date or not _is_in_recurrence(mention, recurrences)
    ]
    times = find_times(folded, [mention.span for mention in dates])
    limits.MENTION_COUNT.enforce(len(dates) + len(times) + len(recurrences))
    masks = [
        *((mention.span, RECURRENCE_MASK) for mention in recurrences),
        *((_exclude_full_stop(mention.span, passage.text), TIME_MASK) for mention in times),
        *((mention.span, DATE_MASK) for mention in dates),
    ]
    masked = mask_spans(folded, masks)
    sentences = split_sentences(passage.text, masked, passage.subject_length)
    if not passage.is_document:
        sentences = mark_trailing_signature(sentences, masked)
    return Analysis(passage, folded, masked, sentences, dates, times, recurrences)


def _is_in_recurrence(mention: DateMention, recurrences: list[RecurrenceMention]) -> bool:
    window = TextSpan(mention.span.start - CUE_WINDOW, mention.span.end)
    return any(item.span.end > mention.span.start for item in select_within(recurrences, window))


def _exclude_full_stop(span: TextSpan, text: str) -> TextSpan:
    """The last period of "7 p.m." also ends the sentence when a capitalized word follows."""
    following = text[span.end : span.end + 6].lstrip()
    is_next_sentence = (
        following[:2].istitle() and following[:3].lower() not in WEEKDAY_ABBREVIATIONS
    )
    if text[span.end - 1] == "." and is_next_sentence:
        return TextSpan(span.start, span.end - 1)
    return span
