"""Splits a text into lines, and each line into cells with their labels."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.labels import (
    AMBIGUOUS_LOCATION_LABELS,
    LOCATION_SYMBOLS,
    MEETING_LABEL,
    LabelKind,
    classify_label,
)
from letter_calendar.extraction.vocabulary.venue_nouns import VENUE_NOUN
from letter_calendar.extraction.vocabulary.words import SENTENCE_WORDS

# Labels are looked for only this far into a line, which bounds the work per line.
MAX_LABELLED_LENGTH = 600
SEPARATORS = " \t:?|=#]-"

# A line without its indentation.
LINE = re.compile(r"[^\n ][^\n]*")
# Within a line, a symbol other than the map pin is decoration.
LOCATION_SYMBOL = re.compile(rf"(?:📍|(?<![^\n\t])[{LOCATION_SYMBOLS}])(?= {{0,2}}\w)")
DIGIT = re.compile(r"\d")
# A word or a mask, which a rule of dashes lacks.
CONTENT = re.compile(r"[\w\x00-\x03]")
LEADING_MENTION = re.compile(r"[\x01\x02]")
FIXTURE_SIDE = re.compile(r"(?:vs\.?|at|@) (?=\w)")
COMPANY_SUFFIX = re.compile(r" (?:ltd|inc|llc|llp|plc|co|corp)\.\Z")
VALUE_CHARACTER = re.compile(r"[\x00-\x03\d]")
# The "Venue: " of "Time: 7pm | Venue: Town Hall"
INLINE_LABEL = re.compile(
    r"(?<![\w'])((?:[a-z'/&.-]{1,15} ){0,2}[a-z'/&.-]{2,15}) {0,12}(?::|(?<=when|here)\?) *"
)
# A line without this is spared the slow search for `INLINE_LABEL`.
LABEL_END = re.compile(r":|when\?|here\?")
# A place's label with no colon: "Venue - Town Hall", "[Place] Town Hall", "Where... Town Hall"
LOCATION_LEAD = re.compile(
    r"\[?(where|venue|location|place|address)(?: {0,4}-+ {0,4}|\] ?|\.{2,9} ?"
    r"|(?<=venue) |(?<=location) |(?<=where) (?=[^:?]{1,40}\Z))"
    r"(?!(?:is|are|do|can|will|to|and|hire|change|update|details|info\w*|map|tb[acd])\b|[^:]{0,12}:)(?=\w)"
)

TIME_LEAD = re.compile(r"(when|dates?|time) {0,4}-+ {0,4}(?=[\x01\x02])")


# Never changed, but not frozen, because a frozen one is slow to create.
@dataclass(slots=True, unsafe_hash=True)
class Cell:
    """A table cell, the value of a "Label: value" pair, or a whole line that has neither."""

    value: Excerpt
    label: str = ""
    kind: LabelKind | None = None


def split_lines(text: Excerpt, subject_length: int) -> Iterator[tuple[Excerpt, list[Cell]]]:
    """Yield each line with its cells. A header row or a lone label passes its labels down."""
    column_labels: list[str] = []
    pending_label = ""
    for match in text.find_all(LINE):
        line = text.slice_match(match)
        if not line.search(CONTENT) and line.text != "--":
            continue
        labels = [_strip_label(cell) for cell in line.text.split("\t")]
        label_above, pending_label = pending_label, ""
        if _is_header_row(labels):
            column_labels = labels
            yield line, [Cell(line, kind=LabelKind.OTHER)]
        elif len(labels) > 1:
            yield line, _split_row(line, labels, column_labels)
        elif classify_label(labels[0]) and not label_above and line.start >= subject_length:
            pending_label = labels[0]
            yield line, [Cell(line, kind=LabelKind.OTHER)]
        else:
            yield (
                line,
                _split_inline_labels(line, label_above if label_above and _is_value(line) else ""),
            )


def _strip_label(text: str) -> str:
    content = CONTENT.search(text)
    return text[content.start() :].rstrip(SEPARATORS) if content else ""


def _create_cell(value: Excerpt, label: str) -> Cell:
    """The value decides what "Pick-up" is, and a date or a time is no title."""
    kind = classify_label(label) if label else None
    if label and MEETING_LABEL.fullmatch(label) and _can_be_location(value):
        return Cell(value, label, LabelKind.LOCATION)
    if label in AMBIGUOUS_LOCATION_LABELS and not _can_be_location(value):
        return Cell(value, label, LabelKind.OTHER)
    if kind is LabelKind.TITLE and value.match(LEADING_MENTION):
        return Cell(value)
    return Cell(value, label, kind)


def _can_be_location(value: Excerpt) -> bool:
    """Unlike "parents only", a location has a capital, a number or a venue noun."""
    if value.has_date or value.has_time:
        return False
    return not value.original.islower() or bool(value.search(VENUE_NOUN) or value.search(DIGIT))


def _is_value(line: Excerpt) -> bool:
    """Whether a line can be the value of a label above it, rather than a sentence."""
    words = WORD.findall(line.text[:MAX_LABELLED_LENGTH])
    is_sentence = line.text.endswith((".", "!")) and not COMPANY_SUFFIX.search(line.text)
    return len(SENTENCE_WORDS.intersection(words)) < 2 and not is_sentence


def _is_header_row(labels: list[str]) -> bool:
    if len(labels) < 2 or any(map(VALUE_CHARACTER.search, labels)):
        return False
    known_count = sum(classify_label(label) is not None for label in labels)
    return known_count >= max(2, len(labels) / 2)


def _split_row(line: Excerpt, labels: list[str], column_labels: list[str]) -> list[Cell]:
    values = []
    start = line.start
    for text in line.text.split("\t"):
        values.append(line.slice(start, start + len(text)))
        start += len(text) + 1
    first_kind = classify_label(labels[0])
    is_full_row = len(column_labels) == len(values) and not first_kind
    if is_full_row or len(column_labels) >= len(values) > 2:
        return list(map(_create_cell, values, column_labels))
    if len(values) % 2 == 0 and all(map(classify_label, labels[::2])):
        return list(map(_create_cell, values[1::2], labels[::2]))
    if first_kind and first_kind is not LabelKind.OTHER:
        return [_create_cell(line.slice(values[1].start), labels[0])]
    if (
        len(values) == 2
        and EVENT_NOUN.fullmatch(labels[0])
        and not values[1].search(VALUE_CHARACTER)
    ):
        return [Cell(values[1], labels[0], LabelKind.TITLE)]
    if len(values) > 2 and (side := values[-2].match(FIXTURE_SIDE)) and _is_fixture(line):
        label = "venue" if _is_venue_name(values[-1]) else ""
        opponent = Cell(values[-2].slice(side.end()), "vs", LabelKind.OPPONENT)
        return [*map(Cell, values[:-2]), opponent, _create_cell(values[-1], label)]
    if line.text[0] in LOCATION_SYMBOLS:
        return [_create_cell(line.slice(values[1].start), "where")]
    return [cell for value in values for cell in _split_inline_labels(value, "")]


def _is_venue_name(cell: Excerpt) -> bool:
    """Tell "Kiln Meadow" from the "Blue kit" or the "Cup" of other columns."""
    is_proper_name = " " in cell.original and cell.original.istitle()
    return is_proper_name or bool(cell.search(VENUE_NOUN) or cell.search(DIGIT))


def _is_fixture(row: Excerpt) -> bool:
    """In a list of fixtures, "at Norwood" is an away match, and the last cell is its venue."""
    near = row.slice(max(0, row.start - MAX_LABELLED_LENGTH), row.end + MAX_LABELLED_LENGTH)
    return "\tvs" in near.text and not row.text.endswith(("\x01", "\x02"))


def _split_inline_labels(line: Excerpt, label_above: str) -> list[Cell]:
    cells = [_create_cell(line, label_above)]
    if symbol := line.search(LOCATION_SYMBOL):
        before = line.slice(end=symbol.start())
        cells = [_create_cell(before, label_above)] if before.search(CONTENT) else []
        cells.append(_create_cell(line.slice(symbol.start()), "where"))
    lead = line.match(LOCATION_LEAD) or line.match(TIME_LEAD)
    if lead and not line.slice(lead.end()).original[:1].islower():
        cells = [_create_cell(line.slice(lead.end()), lead[1])]
    head = line.slice(end=min(line.end, line.start + MAX_LABELLED_LENGTH))
    if not head.search(LABEL_END):
        return cells
    for match in head.find_all(INLINE_LABEL):
        if label := _select_label(match, cells[-1]):
            previous = cells.pop()
            previous_value = previous.value.slice(end=match.end(1) - len(label))
            if previous_value.search(CONTENT):
                cells.append(_create_cell(previous_value, previous.label))
            cells.append(_create_cell(line.slice(match.end()), label))
    return cells


def _select_label(match: re.Match[str], previous: Cell) -> str | None:
    """A label follows a separator, or another label's value: the "Time" of "Venue: Hall Time:"."""
    words = match[1].split(" ")
    labels = [" ".join(words[index:]) for index in range(len(words))]
    for label in filter(classify_label, labels):
        before = previous.value.slice(end=match.end(1) - len(label)).text.rstrip()
        if not before[-1:].isalnum() or (previous.kind and label == labels[-1]):
            return label
    return None
