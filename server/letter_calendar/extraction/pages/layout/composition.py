"""Writes the lines of all pages as one `PagedDocument`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import islice

from letter_calendar.extraction import limits
from letter_calendar.extraction.document import LayoutWord, PagedDocument, TextLine
from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.layout.badges import join_date_badges, join_time_badges
from letter_calendar.extraction.pages.layout.boilerplate import (
    find_chat_header_words,
    find_ignored_words,
    split_off_timestamps,
)
from letter_calendar.extraction.pages.layout.cells import split_cell
from letter_calendar.extraction.pages.layout.headlines import BodyStyle, score_headline
from letter_calendar.extraction.pages.layout.legibility import measure_legibility
from letter_calendar.extraction.pages.layout.month_grids import split_off_month_grid
from letter_calendar.extraction.pages.layout.month_lists import add_months
from letter_calendar.extraction.pages.layout.pictures import remove_picture_words
from letter_calendar.extraction.pages.layout.reading_order import Block, arrange_blocks
from letter_calendar.extraction.pages.layout.segments import (
    close_letter_spacing,
    join_neighbors,
    remove_leading_rule,
    remove_stray_fragments,
    split_at_gaps,
)
from letter_calendar.extraction.pages.layout.stacks import join_headlines
from letter_calendar.extraction.pages.layout.superscripts import attach_superscripts
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.vocabulary import has_date_or_time
from letter_calendar.extraction.types import PageBox, PagePreview, TextSpan

BLOCK_SEPARATOR = "\n\n"


@dataclass(frozen=True)
class PageContent:
    lines: Sequence[Line]
    unread_boxes: Sequence[Box]
    bounds: Box
    preview: PagePreview
    stamp: Line | None = None
    """Written before the other lines, whose layout it is no part of."""


def compose_document(pages: Sequence[PageContent]) -> PagedDocument:
    writer = _DocumentWriter()
    for page_index, page in enumerate(pages):
        if page.stamp:
            writer.write_line(page.stamp, BLOCK_SEPARATOR, page_index, page.bounds)
        limits.PAGE_SEGMENT_COUNT.enforce(len(page.lines))
        lines = [close_letter_spacing(line) for line in attach_superscripts(page.lines)]
        if segments := list(map(remove_leading_rule, split_at_gaps(lines))):
            limits.PAGE_SEGMENT_COUNT.enforce(len(segments))
            _write_page(writer, segments, page_index, page.bounds)
    return PagedDocument(
        text=writer.text,
        words=tuple(writer.words),
        pages=tuple(page.preview for page in pages),
        headline_spans=tuple(span for _, span in sorted(writer.headlines, key=lambda x: -x[0])),
        ignored_spans=tuple(writer.ignored_spans),
        unread_boxes=tuple(
            _convert_box(box, page_index, page.bounds)
            for page_index, page in enumerate(pages)
            for box in page.unread_boxes
        ),
        text_lines=tuple(writer.text_lines),
    )


@dataclass
class _DocumentWriter:
    text: str = ""
    words: list[LayoutWord] = field(default_factory=list)
    headlines: list[tuple[float, TextSpan]] = field(default_factory=list)
    ignored_spans: list[TextSpan] = field(default_factory=list)
    text_lines: list[TextLine] = field(default_factory=list)

    def write_line(self, line: Line, separator: str, page_index: int, bounds: Box) -> TextSpan:
        self.text += separator if self.text else ""
        start = len(self.text)
        for word, next_word in zip(line.words, (*line.words[1:], None), strict=True):
            is_hyphenated = next_word is not None and _is_hyphenated(word, next_word)
            text = word.text.removesuffix("-") if is_hyphenated else word.text
            span = TextSpan(len(self.text), len(self.text) + len(text))
            box = _convert_box(word.box, page_index, bounds)
            self.words.append(
                LayoutWord(span, box, word.confidence, word.is_repaired, word.is_disputed)
            )
            self.text += text if is_hyphenated or next_word is None else f"{text} "
        return TextSpan(start, len(self.text))

    def add_text_line(
        self, line: Line, span: TextSpan, body: BodyStyle, page_index: int, bounds: Box
    ) -> None:
        self.text_lines.append(
            TextLine(
                span,
                _convert_box(line.box, page_index, bounds),
                font_size=line.font_size / bounds.height,
                relative_size=line.font_size / body.font_size,
                is_bold=body.is_bold(line),
                legibility=measure_legibility(line),
            )
        )


def _write_page(
    writer: _DocumentWriter, segments: Sequence[Line], page_index: int, bounds: Box
) -> None:
    body = BodyStyle.from_lines(segments)
    content, timestamps = split_off_timestamps(segments, bounds, body)
    content, grid_rows = split_off_month_grid(content)
    lines = join_neighbors(join_date_badges(add_months(join_time_badges(content))))
    ignored_words = find_ignored_words(lines, bounds, body)
    chat_header_words = find_chat_header_words(lines, timestamps, bounds)
    lines = remove_stray_fragments(join_headlines(remove_picture_words(lines, body), body))
    ignored_words.update(word for line in timestamps for word in line.words)
    # Timestamps go last, so that they do not interrupt the messages.
    blocks: list[Block] = [*arrange_blocks(lines, body), grid_rows, [[line] for line in timestamps]]
    for separator, cell, is_whole_row in _list_cells(blocks):
        span = writer.write_line(cell, separator, page_index, bounds)
        if _is_ignored(cell, ignored_words):
            writer.ignored_spans.append(span)
            continue
        if chat_header_words.issuperset(cell.words):
            continue
        word_spans = (word.span for word in writer.words[-len(cell.words) :])
        for part in [cell] if is_whole_row else split_cell(cell):
            spans = list(islice(word_spans, len(part.words)))
            writer.add_text_line(
                part, TextSpan(spans[0].start, spans[-1].end), body, page_index, bounds
            )
        score = score_headline(cell, body, bounds)
        if score and (is_whole_row or body.is_display(cell)):
            writer.headlines.append((score, span))


def _is_ignored(cell: Line, ignored_words: set[Word]) -> bool:
    """A wrapped name is ignored with its last line, but no date is for being near such a line."""
    return ignored_words.issuperset(cell.words) or (
        cell.words[-1] in ignored_words and not has_date_or_time(cell.text)
    )


def _list_cells(blocks: Sequence[Block]) -> list[tuple[str, Line, bool]]:
    """Return each cell with the separator before it and whether it is alone in its row."""
    cells = []
    for block in blocks:
        separator = BLOCK_SEPARATOR
        for row in block:
            for cell in row:
                if cell is None:
                    separator += "\t"
                else:
                    cells.append((separator, cell, len(row) - row.count(None) == 1))
                    separator = "\t"
            separator = "\n"
    return cells


def _is_hyphenated(word: Word, next_word: Word) -> bool:
    """Detect a word that is broken over two lines, such as "Feb-" and "ruary"."""
    is_broken = word.text.endswith("-") and word.text[:-1].isalpha()
    return is_broken and next_word.text[0].islower() and next_word.box.left < word.box.left


def _convert_box(box: Box, page_index: int, bounds: Box) -> PageBox:
    left, right = (min(max(x / bounds.width, 0), 1) for x in (box.left, box.right))
    top, bottom = (min(max(y / bounds.height, 0), 1) for y in (box.top, box.bottom))
    return PageBox(page_index, left, top, right - left, bottom - top)
