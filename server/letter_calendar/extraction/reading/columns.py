"""Gives a table in plain text the form of an HTML table's text: one tab between two cells."""

import re

from letter_calendar.extraction.vocabulary.labels import classify_label

# A line with more text before a tab is prose, in which the tab is a slip.
MAX_CELL_LENGTH = 80

TAB_GAP = re.compile(r"(?<![ \t]) {0,40}\t[ \t]*")
# Two spaces after punctuation separate sentences.
SPACE_GAP = re.compile(r"(?<=[^\s>])(?: {3,}|(?<![.!?,:]) {2})(?=\S)")
# | Date | 8 January |
FRAMED_ROW = re.compile(r"\|(.{1,200}\|.{1,200}?)\|?")


def separate_columns(text: str) -> str:
    if "  " not in text and "\t" not in text and "\n|" not in text:
        return text
    lines = text.split("\n")
    columns = [set(), *({gap.end() for gap in SPACE_GAP.finditer(line)} for line in lines), set()]
    return "\n".join(
        _separate_cells(line, columns[index + 1], columns[index] | columns[index + 2])
        for index, line in enumerate(lines)
    )


def _separate_cells(line: str, columns: set[int], adjacent_columns: set[int]) -> str:
    """`columns` are the offsets in `line` at which text follows a gap."""
    if framed := FRAMED_ROW.fullmatch(line.rstrip()):
        return "\t".join(cell.strip() for cell in framed[1].split("|"))
    if columns and (columns <= adjacent_columns or _is_field(line, columns)):
        line = SPACE_GAP.sub("\t", line)
    if "\t" not in line:
        return line
    return TAB_GAP.sub(" " if line.index("\t") > MAX_CELL_LENGTH else "\t", line)


def _is_field(line: str, columns: set[int]) -> bool:
    """Whether `line` is a label, a gap and a value."""
    return len(columns) == 1 and classify_label(line[: min(columns)].strip().lower()) is not None
