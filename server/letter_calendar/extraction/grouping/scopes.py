"""Decides which sentences describe each event."""

from dataclasses import dataclass

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.continuations import (
    list_continuation,
    list_repeated_fields,
)
from letter_calendar.extraction.grouping.sections import (
    Section,
    divide_sections,
    find_section_start,
    heads_paragraph,
)
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line, is_title_line
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.time_cues import SHARED_DETAIL_WORDS

# The details of an item's only event are within this many sentences of its date.
SOLE_EVENT_RADIUS = 30
# How many sentences before and after a list can describe all of its entries.
SHARED_SENTENCE_COUNT = 4
# A heading with fewer sentences above it is still about what they introduce.
MIN_ARTICLE_INDEX = 7
MIN_SUMMARY_DAY_COUNT = 2


@dataclass(frozen=True)
class Scope:
    analysis: Analysis
    anchor: Anchor
    nearby: list[Sentence]
    """The other sentences about this event, the nearest first."""
    heading: Sentence | None
    shared: list[Sentence]
    """Sentences about this event and its neighbours alike, such as a list's introduction."""
    is_sole: bool
    """True when the passage has no other event."""
    is_sole_topic: bool
    """True when the passage has no other event, or only other dates for this one."""

    @property
    def sentences(self) -> list[Sentence]:
        return [self.anchor.sentence, *self.nearby, *self.shared]

    def measure_distance(self, sentence: Sentence) -> int:
        """Count the sentences from the date, or one more from a repeated mention of it."""
        from_repeats = [
            abs(sentence.index - repeat.sentence.index) + 1
            for repeat in self.anchor.repeats
            if not repeat.sentence.is_subject
        ]
        return min([abs(sentence.index - self.anchor.sentence.index), *from_repeats])

    def list_close(self, radius: int) -> list[Sentence]:
        """Return the date's own sentence and those of `nearby` within `radius` of it."""
        close = [item for item in self.nearby if self.measure_distance(item) <= radius]
        return [self.anchor.sentence, *close]

    def is_shared(self, sentence: Sentence) -> bool:
        return any(item is sentence for item in self.shared)

    def is_repeat(self, sentence: Sentence) -> bool:
        return any(repeat.sentence is sentence for repeat in self.anchor.repeats)


def build_scopes(anchors: list[Anchor], analysis: Analysis) -> list[Scope]:
    if len(anchors) <= 1:
        return [_build_sole_scope(anchor, analysis) for anchor in anchors]
    indexes = sorted({anchor.sentence.index for anchor in anchors})
    sections = divide_sections([analysis.sentences[index] for index in indexes], analysis)
    shared_by_section = _find_shared_sentences(sections, analysis)
    section_by_index = {
        item.index: section for section in sections for item in section.date_sentences
    }
    next_starts = [*(section.start for section in sections[1:]), len(analysis.sentences)]
    continuation_by_section = {
        section: list_continuation(section, next_start, analysis)
        for section, next_start in zip(sections, next_starts, strict=True)
    }
    scopes = []
    for anchor in anchors:
        dated = anchor.sentence
        section = section_by_index[dated.index]
        sentences = analysis.sentences[section.start : section.end]
        heading_lines = (
            sentences if is_date_line(dated) else sentences[: dated.index - section.start]
        )
        heading = next(filter(is_title_line, heading_lines), None)
        # An article of a newsletter shares nothing with the articles around it.
        shared = [] if heading and dated.is_prose else shared_by_section[section]
        details = [*continuation_by_section[section], *list_repeated_fields(anchor, analysis)]
        nearby = _order_nearby(anchor, sentences + details, analysis)
        scopes.append(
            Scope(
                analysis,
                anchor,
                nearby,
                heading,
                shared,
                is_sole=False,
                is_sole_topic=len(sections) == 1,
            )
        )
    return scopes


def _build_sole_scope(anchor: Anchor, analysis: Analysis) -> Scope:
    sentences, dated = analysis.sentences, anchor.sentence
    window = [
        sentences[0],
        *analysis.list_above(dated, SOLE_EVENT_RADIUS),
        *analysis.list_below(dated, SOLE_EVENT_RADIUS),
    ]
    heading_lines = sentences[find_section_start(dated, None, analysis) : dated.index]
    heading = next(filter(is_title_line, heading_lines), None)
    nearby = _order_nearby(anchor, window, analysis)
    return Scope(analysis, anchor, nearby, heading, shared=[], is_sole=True, is_sole_topic=True)


def _order_nearby(anchor: Anchor, sentences: list[Sentence], analysis: Analysis) -> list[Sentence]:
    """A sentence with a date of its own is about something else, unless it repeats this one."""
    dated = anchor.sentence
    related = [item for item in sentences if not _has_own_date(item, analysis)]
    related += [
        repeat.sentence
        for repeat in anchor.repeats
        if not (anchor.times and _is_summary(repeat, analysis))
    ]
    if anchor.date.superseded:
        related.append(analysis.get_sentence(anchor.date.superseded.span))
    unique = {item.index: item for item in related if item is not dated and not item.is_boilerplate}
    return sorted(
        unique.values(),
        key=lambda item: (
            item.is_subject,
            item.block_index != dated.block_index,
            abs(item.index - dated.index),
            item.index < dated.index,
        ),
    )


def _is_summary(repeat: Anchor, analysis: Analysis) -> bool:
    """Whether a line of the body lists several events, whose details it would mix."""
    sentence = repeat.sentence
    days = {item.first_date for item in select_within(analysis.dates, sentence)}
    return (
        len(days) >= MIN_SUMMARY_DAY_COUNT
        and not sentence.is_subject
        and repeat.clause.span != sentence.span
    )


def _has_own_date(sentence: Sentence, analysis: Analysis) -> bool:
    """An untimed "today" or "Friday" in passing does not count."""
    dates = select_within(analysis.dates, sentence) if sentence.has_date else []
    return any(sentence.has_time or item.is_calendar_date for item in dates)


def _find_shared_sentences(
    sections: list[Section], analysis: Analysis
) -> dict[Section, list[Sentence]]:
    """Give each list of adjacent sections the sentences that introduce it and sum it up."""
    lists: list[list[Section]] = []
    for section in sections:
        if lists and lists[-1][-1].end == section.start:
            lists[-1].append(section)
        else:
            lists.append([section])
    floors = [0, *(entries[-1].end for entries in lists[:-1])]
    ceilings = [*(entries[0].start for entries in lists[1:]), len(analysis.sentences)]
    shared_by_section: dict[Section, list[Sentence]] = {}
    for entries, floor, ceiling in zip(lists, floors, ceilings, strict=True):
        has_one_date = sum(len(entry.date_sentences) for entry in entries) == 1
        sentences = (
            []
            if has_one_date and floor
            else [
                *_list_introduction(entries, floor, analysis),
                *_list_summary(entries, ceiling, analysis),
            ]
        )
        shared = [
            item
            for item in sentences
            if not item.is_boilerplate and not _has_own_date(item, analysis)
        ]
        shared_by_section |= dict.fromkeys(entries, shared)
    return shared_by_section


def _list_introduction(entries: list[Section], floor: int, analysis: Analysis) -> list[Sentence]:
    first = entries[0]
    dated = first.date_sentences[0]
    has_own_headings = any(item.start < item.date_sentences[0].index for item in entries[1:])
    end = first.start if is_date_line(dated) or has_own_headings else dated.index
    above = analysis.sentences[max(floor, first.start - SHARED_SENTENCE_COUNT) : end][::-1]
    heading = next((item for item in above if _starts_article(item)), None)
    return [
        item
        for item in above
        if not (heading and item.index < heading.index and item.is_prose)
        or item.is_subject
        or item.search(SHARED_DETAIL_WORDS)
    ]


def _starts_article(sentence: Sentence) -> bool:
    """Whether this is the heading of a newsletter's article: one that follows other articles."""
    is_heading_line = is_title_line(sentence) and not sentence.text.endswith(":")
    return is_heading_line and sentence.index >= MIN_ARTICLE_INDEX and not sentence.is_prose


def _list_summary(entries: list[Section], ceiling: int, analysis: Analysis) -> list[Sentence]:
    """Return "All sessions are in the hall", and detached lines such as a venue's address."""
    last = entries[-1]
    dated = last.date_sentences[-1]

    # Where the other entries have lines below their own block, so does the last.
    has_own_lines = len(entries) > 1 and all(
        analysis.sentences[item.end - 1].block_index > item.date_sentences[-1].block_index
        for item in entries[:-1]
    )

    def is_detached_line(sentence: Sentence) -> bool:
        is_line = not sentence.is_prose and not sentence.is_signature
        is_outside = sentence.index >= last.end or (len(entries) > 1 and not has_own_lines)
        is_line = is_line and not heads_paragraph(sentence, analysis)
        return is_line and is_outside and sentence.block_index != dated.block_index

    below = analysis.sentences[dated.index + 1 : min(ceiling, last.end + SHARED_SENTENCE_COUNT)]
    return [item for item in below if item.search(SHARED_DETAIL_WORDS) or is_detached_line(item)]
