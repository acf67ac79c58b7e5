"""Splits a ticket into lines, and finds the label of a value on them."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import Enum, auto

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.vocabulary.travel import PARALLEL_HEADER

# Longer text is a paragraph of conditions, which has no part of a leg.
MAX_LINE_LENGTH = 400
MAX_FIELD_WORD_COUNT = 7

COLUMN_GAP = re.compile(r"\t|\S {3,}\S")
LINE = re.compile(r"[^\n]*\w[^\n]*")
CELL = re.compile(r"[^\t]+")
VALUE = re.compile(r"[\x01\x02]|\d\d|\d ?h")


class Side(Enum):
    DEPARTURE = auto()
    ARRIVAL = auto()


@dataclass(frozen=True)
class Line:
    index: int
    excerpt: Excerpt
    """A line of fields, or a sentence of prose."""
    is_prose: bool
    is_subject: bool
    headings: tuple[str, ...]
    """The header row of the table that the line is in."""

    def get_heading(self, position: int) -> str:
        column = self.excerpt.slice(end=position).text.count("\t")
        return self.headings[column] if column < len(self.headings) else ""


def split_lines(analysis: Analysis) -> list[Line]:
    return _create_lines(_list_excerpts(analysis), analysis)


def list_readings(analysis: Analysis) -> list[list[Line]]:
    """Return the ticket's lines, or for journeys that stand side by side, those of each column."""
    excerpts = list(_list_excerpts(analysis))
    if not any(PARALLEL_HEADER.search(excerpt.text) for excerpt, _ in excerpts):
        return [_create_lines(excerpts, analysis)]
    return [_create_lines(_select_column(excerpts, column), analysis) for column in (-2, -1)]


def _select_column(
    excerpts: Iterable[tuple[Excerpt, bool]], column: int
) -> Iterator[tuple[Excerpt, bool]]:
    """Turn each row below a parallel header into lines: its labels, then its cell of `column`."""
    is_in_table = False
    for excerpt, is_prose in excerpts:
        cells = [excerpt.slice_match(match) for match in excerpt.find_all(CELL)]
        is_in_table = len(cells) > 1 and (is_in_table or bool(PARALLEL_HEADER.search(excerpt.text)))
        if is_in_table:
            yield from ((cell, False) for cell in (*cells[:-2], cells[column]))
        else:
            yield excerpt, is_prose


def _create_lines(excerpts: Iterable[tuple[Excerpt, bool]], analysis: Analysis) -> list[Line]:
    lines: list[Line] = []
    headings_by_count: dict[int, tuple[str, ...]] = {}
    previous_headings: tuple[str, ...] = ()
    for excerpt, is_prose in excerpts:
        cells = tuple(excerpt.text.split("\t"))
        is_header = len(cells) > 1 and not excerpt.search(VALUE)
        is_row = len(cells) > 1 and not is_header
        headings = headings_by_count.get(len(cells), previous_headings) if is_row else ()
        # Two columns are more often a label and its value, so their header has only one row.
        if is_header and len(cells) > 2:
            headings_by_count[len(cells)] = cells
        previous_headings = cells if is_header else ()
        is_subject = excerpt.start < analysis.passage.subject_length
        lines.append(Line(len(lines), excerpt, is_prose, is_subject, headings))
    return lines


def _list_excerpts(analysis: Analysis) -> Iterator[tuple[Excerpt, bool]]:
    """Undo the joining of wrapped lines, except in prose: fixed columns look like wrapped text."""
    original = analysis.passage.text
    for sentence in analysis.sentences:
        # The "or" and "us" of "Portland, OR, US" make it look like prose.
        is_field = (
            len(sentence.text.split()) <= MAX_FIELD_WORD_COUNT and sentence.text[-1:] not in ".!?"
        )
        has_columns = COLUMN_GAP.search(original, sentence.start, sentence.end)
        if sentence.is_prose and not is_field and not has_columns:
            if sentence.end - sentence.start <= MAX_LINE_LENGTH:
                yield sentence, True
        else:
            for match in LINE.finditer(original, sentence.start, sentence.end):
                yield sentence.slice_match(match), False


def find_side(text: str, departure: re.Pattern[str], arrival: re.Pattern[str]) -> Side | None:
    """Return the side that `text` names. A header that names both is the label of neither."""
    is_departure, is_arrival = bool(departure.search(text)), bool(arrival.search(text))
    if is_departure == is_arrival:
        return None
    return Side.DEPARTURE if is_departure else Side.ARRIVAL
