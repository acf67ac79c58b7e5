"""Orders lines from top to bottom, reading columns one after another and tables by row."""

from collections.abc import Sequence
from itertools import groupby

from letter_calendar.extraction.pages.layout.bands import (
    Band,
    flatten_bands,
    measure_gap,
    split_into_bands,
    split_into_columns,
)
from letter_calendar.extraction.pages.layout.headlines import BodyStyle
from letter_calendar.extraction.pages.layout.paragraphs import MAX_BLOCK_GAP, group_paragraphs
from letter_calendar.extraction.pages.layout.tables import Row, is_prose_column, is_table, read_rows
from letter_calendar.extraction.pages.lines import Line

Block = list[Row]

# Blank space across the whole width, in ems, that ends a table or a set of columns.
MAX_SECTION_GAP = 3.5


def arrange_blocks(lines: Sequence[Line], body: BodyStyle) -> list[Block]:
    blocks: list[Block] = []
    sections = _split_into_sections(split_into_bands(lines))
    for has_columns, group in groupby(sections, key=lambda bands: _count_columns(bands) > 1):
        if has_columns:
            blocks += [block for bands in group for block in _arrange_columns(bands, body)]
        else:
            column = [line for bands in group for band in bands for line in _order_band(band)]
            blocks += [[[line] for line in block] for block in group_paragraphs(column, body)]
    return blocks


def _arrange_columns(bands: Sequence[Band], body: BodyStyle) -> list[Block]:
    if is_table(bands):
        return [read_rows(bands)]
    columns = split_into_columns(flatten_bands(bands))
    return [block for column in columns for block in arrange_blocks(column, body)]


def _order_band(band: Band) -> list[Line]:
    """Order lines that overlap in both directions, as tilted or interlocking text does."""
    return sorted(band, key=lambda line: line.box.center_y)


def _split_into_sections(bands: Sequence[Band]) -> list[Sequence[Band]]:
    """Return runs of bands that share a gutter; every other band is a section by itself."""
    sections: list[Sequence[Band]] = []
    start = 0
    while start < len(bands):
        end = _find_section_end(bands, start)
        section = list(bands[start:end])
        while len(sections) > 0 and _belongs_above(sections[-1], section):
            section = [*sections.pop(), *section]
        sections.append(section)
        start = end
    return sections


def _find_section_end(bands: Sequence[Band], start: int) -> int:
    end = start + 1
    if _count_columns(bands[start:end]) == 1:
        return end
    while end < len(bands) and _continues_section(bands[start:end], bands[end]):
        end += 1
    if any(map(is_prose_column, split_into_columns(flatten_bands(bands[start:end])))):
        return end
    # Short lines that follow the last row after a gap, such as a salutation, only fit by chance.
    last_row = max(index for index in range(start, end) if _count_columns([bands[index]]) > 1)
    gap_indices = (
        index
        for index in range(last_row + 1, end)
        if measure_gap(bands[index - 1], bands[index]) > MAX_BLOCK_GAP
    )
    return next(gap_indices, end)


def _continues_section(section: Sequence[Band], band: Band) -> bool:
    column_count = _count_columns([*section, band])
    if column_count == 1 or measure_gap(section[-1], band) > MAX_SECTION_GAP:
        return False
    # A band that closes one of several gutters starts another arrangement.
    return column_count >= _count_columns(section) or len(section) == 1


def _belongs_above(previous: Sequence[Band], section: Sequence[Band]) -> bool:
    """Detect a line that starts one of the section's columns above the others."""
    column_count = _count_columns(section)
    return (
        column_count > 1
        and _count_columns(previous) == 1
        and _count_columns([*previous, *section]) == column_count
        and measure_gap(previous[-1], section[0]) <= MAX_BLOCK_GAP
    )


def _count_columns(bands: Sequence[Band]) -> int:
    return len(split_into_columns(flatten_bands(bands)))
