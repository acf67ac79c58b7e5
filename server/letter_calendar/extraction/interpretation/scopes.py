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
class Scope:
    anchor: Anchor
    nearby: list[Sentence]
    """The other sentences about this event, the nearest first."""
    heading: Sentence | None
    shared: list[Sentence]
    """Sentences about this event and its neighbours alike, such as a list's introduction."""
    is_sole: bool
    """True when the passage has no other event."""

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
    if is_excluded or sentence.is_boilerplate or not sentence.is_whole_line or text.endswith((".", ",")):
        return False
    has_value = any(mask in text for mask in (DATE_MASK, TIME_MASK, "\t", "\x00"))
    is_short = len(WORD.findall(text)) <= (7 if sentence.is_prose else MAX_HEADING_WORD_COUNT)
    is_continuation = analysis.passage.text[sentence.span.start].islower() and len(text.split()) > 4
    is_button = BUTTON_LABEL.match(text) is not None and len(text.split()) <= 5
    return is_short and not (has_value or is_continuation or is_button) and bool(list_content_words(text))


def build_scopes(anchors: list[Anchor], analysis: Analysis) -> list[Scope]:
    if len(anchors) == 1:
        return [_build_sole_scope(anchors[0], analysis)]
    sentences = analysis.sentences
    anchor_indexes = sorted({anchor.sentence.index for anchor in anchors})
    starts = {
        index: _find_section_start(index, previous_index, analysis)
        for previous_index, index in zip([-1, *anchor_indexes], anchor_indexes, strict=False)
    }
    if _has_dates_as_headings(anchor_indexes, analysis):
        starts = {index: index for index in anchor_indexes}
    next_starts = [*(starts[index] for index in anchor_indexes[1:]), len(sentences)]
    ends = {
        index: _find_section_end(index, next_start, analysis)
        for index, next_start in zip(anchor_indexes, next_starts, strict=True)
    } if anchors else {}
    scopes = []
    for anchor in anchors:
        index = anchor.sentence.index
        section = sentences[starts[index] : ends[index]]
        headings = [item for item in section if _is_title_line(item, analysis)]
        is_own_heading = headings and (headings[0].index < index or is_date_line(anchor.sentence, analysis))
        scopes.append(
            Scope(
                anchor,
                nearby=_order_nearby(anchor, section, analysis),
                heading=headings[0] if is_own_heading else None,
                shared=_find_shared(index, starts, ends, analysis),
                is_sole=False,
            )
        )
    return scopes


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
    unlabelled = [cell for cell in sentence.cells if cell.kind in {None, LabelKind.TITLE, LabelKind.OPPONENT}]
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
                is_name = is_heading(neighbour, analysis) or (direction == 1 and not neighbour.is_prose and TIME_MASK in analysis.get_masked(neighbour.span))
                votes += direction * is_name * (2 if neighbour.block_index == line.block_index else 1)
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
            index + 1 < len(sentences) and DATE_MASK in analysis.get_masked(sentences[index + 1].span)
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
            is_subtitle = candidate.index > floor and above.block_index == candidate.block_index and (
                above.block_index != sentences[max(0, previous_index)].block_index
            )
            return above.index if is_subtitle and _is_title_line(above, analysis) else candidate.index
        if DATE_MASK in analysis.get_masked(candidate.span) and candidate.block_index != anchor.block_index:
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
        is_next_paragraph = sentence.is_prose and (is_entry or anchor.is_prose or sentence.block_index > anchor.block_index + 1)
        is_next_topic = is_next_topic or (anchor.is_prose and sentence.block_index > anchor.block_index and not any(cell.kind for cell in sentence.cells) and not sentence.is_prose and sentence.index > index + 1)
        if is_next_topic or is_next_paragraph or sentence.is_signature:
            return sentence.index
    return max(index + 1, min(next_start, index + SECTION_RADIUS))


def _find_shared(
    index: int, starts: dict[int, int], ends: dict[int, int], analysis: Analysis
) -> list[Sentence]:
    """Return the sentences around the run of adjacent sections that holds sentence `index`."""
    start_by_end = {ends[key]: starts[key] for key in starts}
    end_by_start = {starts[key]: ends[key] for key in starts}
    run_start, run_end = starts[index], ends[index]
    while start_by_end.get(run_start, run_start) < run_start:
        run_start = start_by_end[run_start]
    while end_by_start.get(run_end, run_end) > run_end:
        run_end = end_by_start[run_end]
    sentences = analysis.sentences
    first_anchor = min(key for key in starts if key >= run_start)
    last_anchor = max(key for key in starts if key < run_end)
    before = sentences[max(0, run_start - SHARED_SENTENCE_COUNT) : first_anchor][::-1]
    is_list = first_anchor != last_anchor
    after = [
        item
        for item in sentences[last_anchor + 1 : run_end + SHARED_SENTENCE_COUNT]
        if cues.SHARED_DETAIL_WORDS.search(analysis.get_masked(item.span))
        or (item.index >= run_end and any(cell.label for cell in item.cells))
        or (is_list and not item.is_prose and item.block_index != sentences[last_anchor].block_index and not item.is_signature)
    ]
    return [
        item
        for item in [*before, *after]
        if is_list and not item.is_boilerplate and DATE_MASK not in analysis.get_masked(item.span)
    ]
