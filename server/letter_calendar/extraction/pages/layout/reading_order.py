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
from letter_calendar.extraction.pages.layout.cards import find_card_row
from letter_calendar.extraction.pages.layout.headlines import BodyStyle
from letter_calendar.extraction.pages.layout.paragraphs import (
    MAX_BLOCK_GAP,
    group_paragraphs,
    is_prose,
    is_unfinished,
)
from letter_calendar.extraction.pages.layout.tables import (
    Row,
    is_prose_column,
    is_table,
    read_rows,
    split_adjacent_lists,
)
from letter_calendar.extraction.pages.lines import Line, join_lines

Block = list[Row]

# Blank space across the whole width, in ems, that ends a table or a set of columns.
MAX_SECTION_GAP = 3.5
MAX_STAGGERED_GAP = 0.1
MAX_STAGGERED_SIZE_RATIO = 2


def arrange_blocks(lines: Sequence[Line], body: BodyStyle) -> list[Block]:
    bands = split_into_bands(lines)
    row = find_card_row(bands)
    if row is None:
        return _arrange_sections(bands, body)
    return [
        *_arrange_sections(bands[: row.start], body),
        *(_arrange_card(card, body) for card in row.cards),
        *arrange_blocks(flatten_bands(bands[row.end :]), body),
    ]


def _arrange_card(lines: Sequence[Line], body: BodyStyle) -> Block:
    """A card is one block, however far its picture sets its lines apart."""
    return [row for block in arrange_blocks(lines, body) for row in block]


def _arrange_sections(all_bands: Sequence[Band], body: BodyStyle) -> list[Block]:
    blocks: list[Block] = []
    sections = _split_into_sections(all_bands)
    for has_columns, group in groupby(sections, key=lambda bands: _count_columns(bands) > 1):
        if has_columns:
            blocks += [block for bands in group for block in _arrange_columns(bands, body)]
        else:
            column = [line for bands in group for band in bands for line in _order_band(band)]
            blocks += [[[line] for line in block] for block in group_paragraphs(column, body)]
    return blocks


def _arrange_columns(bands: Sequence[Band], body: BodyStyle) -> list[Block]:
    if len(lists := split_adjacent_lists(bands)) > 1:
        return [block for lines in lists for block in arrange_blocks(lines, body)]
    if is_table(bands):
        return [read_rows(bands)]
    columns = split_into_columns(flatten_bands(bands))
    blocks: list[Block] = []
    for column in columns:
        column_blocks = arrange_blocks(column, body)
        if blocks and (paragraph := _join_across_columns(blocks[-1][-1], column_blocks[0][0])):
            blocks[-1][-1:] = [[paragraph], *column_blocks.pop(0)[1:]]
        blocks += column_blocks
    return blocks


def _join_across_columns(last_row: Row, first_row: Row) -> Line | None:
    """Return the paragraph that runs from the foot of one column to the head of the next."""
    match last_row, first_row:
        case [Line() as start], [Line() as end] if is_prose(start) and is_unfinished(start, end):
            return join_lines([start, end])
    return None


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
    end = start + (2 if _is_staggered(bands[start : start + 2]) else 1)
    if _count_columns(bands[start:end]) > 1:
        while end < len(bands) and _continues_section(bands[start:end], bands[end]):
            end += 1
    return end


def _is_staggered(bands: Sequence[Band]) -> bool:
    """Detect the first lines of two columns whose baselines alternate."""
    match bands:
        case [upper], [lower]:
            return (
                upper.box.measure_x_overlap(lower.box) < 0
                and upper.measure_size_ratio(lower) <= MAX_STAGGERED_SIZE_RATIO
                and measure_gap([upper], [lower]) <= MAX_STAGGERED_GAP
            )
    return False


def _continues_section(section: Sequence[Band], band: Band) -> bool:
    columns = split_into_columns(flatten_bands(section))
    column_count = _count_columns([*section, band])
    gap = measure_gap(section[-1], band)
    # A band that closes a gutter starts another arrangement.
    if column_count < len(columns) or gap > MAX_SECTION_GAP:
        return False
    if gap <= MAX_BLOCK_GAP or any(map(is_prose_column, columns)):
        return True
    # After a gap, a salutation or the columns under a masthead fit the gutter only by chance.
    band_columns = split_into_columns(band)
    opens_column = column_count > max(len(columns), len(band_columns))
    if len(band_columns) == 1 or opens_column:
        return False
    return any(
        _is_aligned(line, other)
        for line in band_columns[-1]
        for column in columns[1:]
        for other in column
    )


def _is_aligned(line: Line, other: Line) -> bool:
    offsets = (line.box.left - other.box.left, line.box.center_x - other.box.center_x)
    return min(map(abs, offsets)) <= line.font_size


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
