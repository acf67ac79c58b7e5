"""Decides which sentences describe each event."""

from dataclasses import dataclass

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.asides import list_asides, list_paragraph
from letter_calendar.extraction.grouping.continuations import (
    list_continuation,
    list_repeated_fields,
)
from letter_calendar.extraction.grouping.sections import (
    divide_sections,
    find_section_start,
)
from letter_calendar.extraction.grouping.shared_sentences import find_shared_sentences, has_own_date
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line, is_title_line
from letter_calendar.extraction.layout.sentences import Sentence

# The details of an item's only event are within this many sentences of its date.
SOLE_EVENT_RADIUS = 30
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
        distance = abs(sentence.index - self.anchor.sentence.index)
        for repeat in self.anchor.repeats:
            if not repeat.sentence.is_subject:
                distance = min(distance, abs(sentence.index - repeat.sentence.index) + 1)
        return distance

    def list_close(self, radius: int) -> list[Sentence]:
        """Return the date's own sentence and those of `nearby` within `radius` of it."""
        close = [item for item in self.nearby if self.measure_distance(item) <= radius]
        return [self.anchor.sentence, *close]

    def is_shared(self, sentence: Sentence) -> bool:
        return bool(self.shared) and any(item is sentence for item in self.shared)

    def is_repeat(self, sentence: Sentence) -> bool:
        repeats = self.anchor.repeats
        return bool(repeats) and any(repeat.sentence is sentence for repeat in repeats)


def build_scopes(anchors: list[Anchor], analysis: Analysis) -> list[Scope]:
    """A passing mention gets only its own paragraph, and takes no sentences from the others."""
    asides = list_asides(anchors, analysis)
    scopes = _divide_passage([item for item in anchors if item not in asides], analysis)
    scope_by_anchor = {scope.anchor: scope for scope in scopes}
    return [scope_by_anchor.get(item) or _build_aside_scope(item, analysis) for item in anchors]


def _build_aside_scope(anchor: Anchor, analysis: Analysis) -> Scope:
    nearby = _order_nearby(anchor, list_paragraph(anchor.sentence, analysis), analysis)
    return Scope(analysis, anchor, nearby, None, shared=[], is_sole=False, is_sole_topic=False)


def _divide_passage(anchors: list[Anchor], analysis: Analysis) -> list[Scope]:
    if len(anchors) <= 1:
        return [_build_sole_scope(anchor, analysis) for anchor in anchors]
    indexes = sorted({anchor.sentence.index for anchor in anchors})
    sections = divide_sections([analysis.sentences[index] for index in indexes], analysis)
    shared_by_section = find_shared_sentences(sections, analysis)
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
    related = [
        item
        for item in sentences
        if not (has_own_date(item, analysis) or _recurs_on_other_days(item, anchor, analysis))
    ]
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


def _recurs_on_other_days(sentence: Sentence, anchor: Anchor, analysis: Analysis) -> bool:
    """The time of "Thursdays at 5pm" is not that of an event on a Saturday."""
    if not sentence.has_time or anchor.mention.last_date:
        return False
    weekdays = {
        day for item in select_within(analysis.recurrences, sentence) for day in item.weekdays
    }
    return bool(weekdays) and anchor.mention.first_date.weekday() not in weekdays
