"""Decides which sentences describe each event."""

from dataclasses import dataclass

from letter_calendar.extraction.interpretation.analysis import DATE_MASK, TIME_MASK, Analysis
from letter_calendar.extraction.interpretation.anchors import Anchor
from letter_calendar.extraction.interpretation.layout import WORD, Sentence
from letter_calendar.extraction.interpretation.phrases import is_place, list_content_words
from letter_calendar.extraction.interpretation.spans import select_within
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.interpretation.vocabulary.labels import LabelKind
from letter_calendar.extraction.interpretation.vocabulary.notices import BUTTON_LABEL

# The details of an item's only event are within this many sentences of its date.
SOLE_EVENT_RADIUS = 30
# Among several events, the details of one are within this many sentences of its date.
SECTION_RADIUS = 8
MAX_HEADING_WORD_COUNT = 12
# How many sentences before and after a list can describe all of its entries.
SHARED_SENTENCE_COUNT = 4


@dataclass(frozen=True)
class Section:
    """A range of sentence indexes about one event, or about one event on several dates."""

    start: int
    end: int
    date_indexes: tuple[int, ...]


@dataclass(frozen=True)
class Scope:
    anchor: Anchor
    nearby: list[Sentence]
    """The other sentences about this event, the nearest first."""
    heading: Sentence | None
    shared: list[Sentence]
    """Sentences about this event and its neighbours alike, such as a list's introduction."""
    is_sole: bool
    """True when the passage has no other event."""
    section_count: int = 1
    """1 when all of the passage's events share one description."""

    def measure_distance(self, sentence: Sentence) -> int:
        mentions = [self.anchor, *self.anchor.repeats]
        return min(
            abs(sentence.index - item.sentence.index) + (item is not self.anchor)
            for item in mentions
            if item is self.anchor or not item.sentence.is_subject
        )


def is_heading(sentence: Sentence, analysis: Analysis) -> bool:
    text = analysis.get_masked(sentence.span)
    if any(cell.kind for cell in sentence.cells):
        return sentence.cells[0].kind is LabelKind.TITLE
    is_excluded = sentence.is_subject or sentence.is_greeting or sentence.is_signature
    if (
        is_excluded
        or sentence.is_boilerplate
        or not sentence.is_whole_line
        or text.endswith((".", ","))
    ):
        return False
    has_value = any(mask in text for mask in (DATE_MASK, TIME_MASK, "\t", "\x00"))
    is_short = len(WORD.findall(text)) <= (7 if sentence.is_prose else MAX_HEADING_WORD_COUNT)
    is_continuation = analysis.passage.text[sentence.span.start].islower() and len(text.split()) > 4
    is_button = BUTTON_LABEL.match(text) is not None and len(text.split()) <= 5
    return (
        is_short
        and not (has_value or is_continuation or is_button)
        and bool(list_content_words(text))
    )


def build_scopes(anchors: list[Anchor], analysis: Analysis) -> list[Scope]:
    if len(anchors) <= 1:
        return [_build_sole_scope(anchor, analysis) for anchor in anchors]
    sections = _divide_sections(sorted({anchor.sentence.index for anchor in anchors}), analysis)
    shared_by_section = _find_shared(sections, analysis)
    section_by_index = {index: section for section in sections for index in section.date_indexes}
    scopes = []
    for anchor in anchors:
        section = section_by_index[anchor.sentence.index]
        sentences = analysis.sentences[section.start : section.end]
        heading = next((item for item in sentences if _is_title_line(item, analysis)), None)
        if (
            heading
            and heading.index > anchor.sentence.index
            and not is_date_line(anchor.sentence, analysis)
        ):
            heading = None
        shared = [] if heading and anchor.sentence.is_prose else shared_by_section[section]
        scopes.append(
            Scope(
                anchor,
                _order_nearby(anchor, sentences, analysis),
                heading,
                shared,
                False,
                len(sections),
            )
        )
    return scopes


def _divide_sections(date_indexes: list[int], analysis: Analysis) -> list[Section]:
    """Adjacent lines that give only dates, such as a play's performances, form one section."""
    sentences = analysis.sentences
    runs: list[list[int]] = []
    for index in date_indexes:
        is_adjacent = bool(runs) and runs[-1][-1] == index - 1
        if is_adjacent and all(is_date_line(sentences[i], analysis) for i in (index - 1, index)):
            runs[-1].append(index)
        else:
            runs.append([index])
    if _has_dates_as_headings([run[0] for run in runs], analysis):
        starts = [run[0] for run in runs]
    else:
        previous_indexes = [-1, *(run[-1] for run in runs[:-1])]
        starts = [
            _find_section_start(run[0], previous, analysis)
            for run, previous in zip(runs, previous_indexes, strict=True)
        ]
    return [
        Section(start, _find_section_end(run[-1], next_start, analysis), tuple(run))
        for run, start, next_start in zip(runs, starts, [*starts[1:], len(sentences)], strict=True)
    ]


def _build_sole_scope(anchor: Anchor, analysis: Analysis) -> Scope:
    index = anchor.sentence.index
    start = max(1, index - SOLE_EVENT_RADIUS)
    window = [analysis.sentences[0], *analysis.sentences[start : index + SOLE_EVENT_RADIUS]]
    section = analysis.sentences[_find_section_start(index, -1, analysis) : index]
    heading = next((item for item in section if _is_title_line(item, analysis)), None)
    return Scope(anchor, _order_nearby(anchor, window, analysis), heading, shared=[], is_sole=True)


def _order_nearby(anchor: Anchor, section: list[Sentence], analysis: Analysis) -> list[Sentence]:
    """A sentence with a date of its own is about something else, unless it repeats this one."""
    own = [item.sentence for item in anchor.repeats]
    if anchor.date.superseded:
        own.append(analysis.get_sentence(anchor.date.superseded.span))
    undated = [item for item in section if not _has_own_date(item, analysis)]
    by_index = {item.index: item for item in [*undated, *own] if not item.is_boilerplate}
    by_index.pop(anchor.sentence.index, None)
    origin = anchor.sentence
    return sorted(
        by_index.values(),
        key=lambda item: (
            item.is_subject,
            item.block_index != origin.block_index,
            abs(item.index - origin.index - 0.25),
        ),
    )


def _has_own_date(sentence: Sentence, analysis: Analysis) -> bool:
    """An untimed "today" or "Friday" in passing does not count."""
    dates = select_within(analysis.dates, sentence.span)
    is_timed = TIME_MASK in analysis.get_masked(sentence.span)
    return any(is_timed or item.is_calendar_date for item in dates)


def _is_title_line(sentence: Sentence, analysis: Analysis) -> bool:
    return is_heading(sentence, analysis) and not is_place(sentence.span, analysis)


def is_date_line(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence gives a date, perhaps with a time and a place, but names no event."""
    if sentence.is_prose:
        return False
    unlabelled = [
        cell for cell in sentence.cells if cell.kind in {None, LabelKind.TITLE, LabelKind.OPPONENT}
    ]
    return not any(
        list_content_words(analysis.get_masked(cell.span)) and not is_place(cell.span, analysis)
        for cell in unlabelled
    )


def _has_dates_as_headings(anchor_indexes: list[int], analysis: Analysis) -> bool:
    """Whether each event's name follows its date line, as in an agenda."""
    sentences = analysis.sentences
    date_lines = [sentences[i] for i in anchor_indexes if is_date_line(sentences[i], analysis)]
    if len(date_lines) < 2 or len(date_lines) * 2 <= len(anchor_indexes):
        return False
    votes = 0
    for line in date_lines:
        previous = sentences[line.index - 1] if line.index else None
        following = sentences[line.index + 1] if line.index + 1 < len(sentences) else None
        for neighbour, direction in ((previous, -1), (following, 1)):
            if neighbour and not neighbour.is_subject and not is_date_line(neighbour, analysis):
                is_name = is_heading(neighbour, analysis) or (
                    direction == 1
                    and not neighbour.is_prose
                    and TIME_MASK in analysis.get_masked(neighbour.span)
                )
                votes += (
                    direction * is_name * (2 if neighbour.block_index == line.block_index else 1)
                )
    return votes > 0


def _find_section_start(index: int, previous_index: int, analysis: Analysis) -> int:
    """Go back to the event's heading, or else to the start of its paragraph."""
    sentences = analysis.sentences
    anchor = sentences[index]
    floor = max(previous_index + 1, index - SECTION_RADIUS)
    if previous_index >= 0 and sentences[previous_index].line_index == anchor.line_index:
        return index
    start = index
    while start > floor and sentences[start - 1].line_index == anchor.line_index:
        start -= 1
    if not anchor.is_prose and start == index and not is_date_line(anchor, analysis):
        is_in_list = index - previous_index == 1 or (
            index + 1 < len(sentences)
            and DATE_MASK in analysis.get_masked(sentences[index + 1].span)
        )
        if is_in_list:
            return start
    for candidate in reversed(sentences[floor:start]):
        is_previous_block = previous_index >= 0 and (
            sentences[previous_index].block_index == candidate.block_index != anchor.block_index
        )
        if is_previous_block or candidate.is_greeting or candidate.is_subject:
            break
        if _is_title_line(candidate, analysis):
            above = sentences[candidate.index - 1]
            is_subtitle = (
                candidate.index > floor
                and above.block_index == candidate.block_index
                and (above.block_index != sentences[max(0, previous_index)].block_index)
            )
            return (
                above.index if is_subtitle and _is_title_line(above, analysis) else candidate.index
            )
        if (
            DATE_MASK in analysis.get_masked(candidate.span)
            and candidate.block_index != anchor.block_index
        ):
            break
    return start


def _find_section_end(index: int, next_start: int, analysis: Analysis) -> int:
    sentences = analysis.sentences
    anchor = sentences[index]
    is_entry = not anchor.is_prose and not is_date_line(anchor, analysis)
    for sentence in sentences[index + 1 : min(next_start, index + SECTION_RADIUS)]:
        if sentence.block_index == anchor.block_index:
            continue
        is_next_topic = _is_title_line(sentence, analysis) and sentence.index > index + 1
        is_next_paragraph = sentence.is_prose and (
            is_entry or anchor.is_prose or sentence.block_index > anchor.block_index + 1
        )
        is_next_topic = is_next_topic or (
            anchor.is_prose
            and sentence.block_index > anchor.block_index
            and not any(cell.kind for cell in sentence.cells)
            and not sentence.is_prose
            and sentence.index > index + 1
        )
        if is_next_topic or is_next_paragraph or sentence.is_signature:
            return sentence.index
    return max(index + 1, min(next_start, index + SECTION_RADIUS))


def _find_shared(sections: list[Section], analysis: Analysis) -> dict[Section, list[Sentence]]:
    """Give each list of adjacent sections the sentences that introduce it and sum it up."""
    lists: list[list[Section]] = []
    for section in sections:
        if lists and lists[-1][-1].end == section.start:
            lists[-1].append(section)
        else:
            lists.append([section])
    shared: dict[Section, list[Sentence]] = {}
    floors = [0, *(entries[-1].end for entries in lists[:-1])]
    ceilings = [*(entries[0].start for entries in lists[1:]), len(analysis.sentences)]
    for entries, floor, ceiling in zip(lists, floors, ceilings, strict=True):
        shared |= dict.fromkeys(entries, _list_shared_sentences(entries, floor, ceiling, analysis))
    return shared


def _list_shared_sentences(
    entries: list[Section], floor: int, ceiling: int, analysis: Analysis
) -> list[Sentence]:
    sentences = analysis.sentences
    first, last = sentences[entries[0].date_indexes[0]], sentences[entries[-1].date_indexes[-1]]
    if first is last and len(entries[0].date_indexes) == 1 and floor > 0:
        return []
    introduction_end = entries[0].start if is_date_line(first, analysis) else first.index
    before = sentences[max(floor, entries[0].start - SHARED_SENTENCE_COUNT) : introduction_end]
    after = [
        item
        for item in sentences[
            last.index + 1 : min(ceiling, entries[-1].end + SHARED_SENTENCE_COUNT)
        ]
        if cues.SHARED_DETAIL_WORDS.search(analysis.get_masked(item.span))
        or (
            not item.is_prose
            and not item.is_signature
            and item.block_index != last.block_index
            and (item.index >= entries[-1].end or len(entries) > 1)
        )
    ]
    return [
        item
        for item in [*reversed(before), *after]
        if not item.is_boilerplate and not _has_own_date(item, analysis)
    ]
