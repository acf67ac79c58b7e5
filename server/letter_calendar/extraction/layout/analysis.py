"""Runs the grammar and the layout over a passage, and answers questions about positions in it."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import Protocol, TypeVar

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.date_ranges import DateMention, find_dates
from letter_calendar.extraction.grammar.folding import (
    DATE_MASK,
    MASK,
    RECURRENCE_MASK,
    TIME_MASK,
    fold_text,
    mask_spans,
)
from letter_calendar.extraction.grammar.recurrences import RecurrenceMention, find_recurrences
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.grammar.times import find_times
from letter_calendar.extraction.grammar.vocabulary import WEEKDAY_ABBREVIATIONS
from letter_calendar.extraction.layout.excerpts import Excerpt, Source
from letter_calendar.extraction.layout.letterheads import mark_letterhead
from letter_calendar.extraction.layout.line_wraps import join_wrapped_lines
from letter_calendar.extraction.layout.sentences import (
    Sentence,
    mark_trailing_signature,
    split_sentences,
)
from letter_calendar.extraction.layout.trailers import mark_trailers
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.patterns import CUE_WINDOW
from letter_calendar.extraction.types import TextSpan

# A line that the next one completes: "has been moved to"
LEAD_IN_ENDING = re.compile(r"\b(?:to|on|by|for|until|at|is|be|now):?\Z")
# The start of a line of a programme, up to its time.
ENTRY_LEAD = re.compile(r"\n[^\w\n]{0,4}\Z")

get_start = attrgetter("start")
get_span_start = attrgetter("span.start")


class Spanned(Protocol):
    @property
    def span(self) -> TextSpan: ...


SpannedT = TypeVar("SpannedT", bound=Spanned)


def select_within(items: Sequence[SpannedT], bounds: Excerpt | TextSpan) -> list[SpannedT]:
    """Return the items that start inside `bounds`. `items` must be in text order."""
    if not items:
        return []
    first_index = bisect_left(items, bounds.start, key=get_span_start)
    last_index = bisect_left(items, bounds.end, first_index, key=get_span_start)
    return list(items[first_index:last_index])


@dataclass(frozen=True)
class Analysis:
    passage: Passage
    whole: Excerpt
    sentences: list[Sentence]
    dates: list[DateMention]
    times: list[TimeMention]
    recurrences: list[RecurrenceMention]

    def get_excerpt(self, span: TextSpan) -> Excerpt:
        return self.whole.slice(span.start, span.end)

    def get_sentence(self, bounds: Excerpt | TextSpan) -> Sentence:
        index = bisect_right(self.sentences, bounds.start, key=get_start)
        return self.sentences[index - 1 if index else 0]

    def list_above(self, sentence: Sentence, count: int) -> list[Sentence]:
        """Return up to `count` sentences before `sentence`, the nearest first."""
        return self.sentences[max(0, sentence.index - count) : sentence.index][::-1]

    def list_below(self, sentence: Sentence, count: int) -> list[Sentence]:
        return self.sentences[sentence.index + 1 : sentence.index + 1 + count]

    def get_text_before(self, span: TextSpan) -> str:
        """Return the text that leads up to `span`: its label, its sentence or a lead-in line."""
        sentence = self.get_sentence(span)
        masked = self.whole.source.masked
        start = max(sentence.start, span.start - CUE_WINDOW)
        cell = sentence.get_cell(span.start)
        if cell and cell.label:
            return f"{cell.label}: {masked[max(start, cell.value.start) : span.start]}"
        if span.start == sentence.start and sentence.index:
            previous_text = self.sentences[sentence.index - 1].text[-CUE_WINDOW:]
            return f"{previous_text} " if LEAD_IN_ENDING.search(previous_text) else ""
        return masked[start : span.start]

    def get_text_after(self, span: TextSpan) -> str:
        sentence = self.get_sentence(span)
        return self.whole.source.masked[span.end : min(sentence.end, span.end + CUE_WINDOW)]


def analyze_passage(passage: Passage, locale: str) -> Analysis:
    folded = mask_spans(fold_text(passage.text), [(span, MASK) for span in passage.ignored_spans])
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
    whole = Excerpt(Source(passage.text, folded, mask_spans(folded, masks)), 0, len(folded))
    sentences = split_sentences(whole, passage.subject_length)
    if not passage.is_document:
        sentences = mark_letterhead(mark_trailers(mark_trailing_signature(sentences)), dates)
    return Analysis(passage, whole, sentences, dates, times, recurrences)


def _is_in_recurrence(mention: DateMention, recurrences: list[RecurrenceMention]) -> bool:
    window = TextSpan(mention.span.start - CUE_WINDOW, mention.span.end)
    return any(item.span.end > mention.span.start for item in select_within(recurrences, window))


def _exclude_full_stop(span: TextSpan, text: str) -> TextSpan:
    """The last period of "7 p.m." also ends the sentence when a capitalized word follows."""
    next_letters = text[span.end : span.end + 5].lstrip()[:3]
    is_entry = ENTRY_LEAD.search(text, max(0, span.start - 5), span.start) is not None
    is_next_sentence = (
        not is_entry
        and next_letters[:1].isalpha()
        and next_letters.istitle()
        and next_letters.lower() not in WEEKDAY_ABBREVIATIONS
    )
    return TextSpan(span.start, span.end - (text[span.end - 1] == "." and is_next_sentence))
