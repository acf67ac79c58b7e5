"""Divides a passage into lines, labelled cells and sentences."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from letter_calendar.extraction.interpretation.vocabulary.labels import (
    LOCATION_SYMBOLS,
    LabelKind,
    classify_label,
)
from letter_calendar.extraction.interpretation.vocabulary.words import (
    ABBREVIATIONS,
    BOILERPLATE,
    DETERMINERS,
    GREETING,
    SENTENCE_WORDS,
    SIGN_OFF,
)
from letter_calendar.extraction.types import TextSpan

# Text without punctuation is cut here, which bounds the work per sentence.
MAX_SENTENCE_LENGTH = 600
# A line with more words is a sentence even if it has no pronoun or auxiliary verb.
MAX_FRAGMENT_WORD_COUNT = 16
MAX_SIGN_OFF_LENGTH = 25

LINE = re.compile(r"[^\n]+")
WORD = re.compile(r"[^\W_](?:[\w'&-]{0,40}\w)?'?")
SENTENCE_END = re.compile(r"(?<![.!?])[.!?]{1,9}[\"')]? +")
# The "Venue: " of "Time: 7pm | Venue: Town Hall"
INLINE_LABEL = re.compile(
    r"(?<![\w'])((?:[a-z'/&.-]{1,15} ){0,2}[a-z'/&.-]{2,15}) ?(?::|(?<=when|here)\?) *"
)
PARENTHESIS = re.compile(r"(?<= )\([^()]{1,80}\)")
CONTENT = re.compile(r"[\w\x00-\x03]")
LABEL_PUNCTUATION = " \t:?|-"


@dataclass(frozen=True)
class Cell:
    """A table cell, the value of a "Label: value" pair, or a whole line that has neither."""

    span: TextSpan
    label: str = ""
    kind: LabelKind | None = None


@dataclass(frozen=True)
class Sentence:
    """A sentence of prose, a fragment such as a heading, or a whole table row."""

    index: int
    span: TextSpan
    line_index: int
    block_index: int
    cells: tuple[Cell, ...]
    is_prose: bool
    is_whole_line: bool
    is_subject: bool
    is_greeting: bool
    is_signature: bool
    """True for a sign-off and the fragments after it."""
    is_boilerplate: bool

    def get_cell(self, position: int) -> Cell | None:
        return next(
            (cell for cell in self.cells if cell.span.start <= position < cell.span.end), None
        )


def split_sentences(original: str, masked: str, subject_length: int) -> list[Sentence]:
    sentences: list[Sentence] = []
    block_index = 0
    is_signature = False
    for line_index, (line, cells) in enumerate(_split_lines(masked, subject_length)):
        block_index += "\n\n" in masked[sentences[-1].span.end if sentences else 0 : line.start]
        is_subject = line.start < subject_length
        is_row = "\t" in masked[line.start : line.end]
        spans = list(
            _split_line(original, masked, line, splits_at_punctuation=not (is_subject or is_row))
        )
        for span in spans:
            text = masked[span.start : span.end]
            words = WORD.findall(PARENTHESIS.sub("", text))
            is_prose = not is_row and (
                len(words) > MAX_FRAGMENT_WORD_COUNT
                or not (
                    SENTENCE_WORDS.isdisjoint(words)
                    or _is_title_case(original[span.start : span.end], words)
                )
            )
            sign_off = SIGN_OFF.match(text) if len(text) <= MAX_SIGN_OFF_LENGTH else None
            is_sign_off = bool(sign_off and len(spans) == 1 and len(text) - sign_off.end() <= 2)
            is_signature = (
                (is_sign_off and line_index > 2) or text == "--" or (is_signature and not is_prose)
            )
            sentence = Sentence(
                index=len(sentences),
                span=span,
                line_index=line_index,
                block_index=block_index,
                cells=_clip_cells(cells, span)
                if span.start - line.start < MAX_SENTENCE_LENGTH
                else (),
                is_prose=is_prose,
                is_whole_line=len(spans) == 1,
                is_subject=is_subject,
                is_greeting=len(words) <= 8 and GREETING.match(text) is not None,
                is_signature=is_signature,
                is_boilerplate="©" in text or BOILERPLATE.search(text) is not None,
            )
            sentences.append(sentence)
    return sentences


def mark_trailing_signature(sentences: list[Sentence], masked: str) -> list[Sentence]:
    """Treat the fragments after an email's last sentence as a signature, even with no sign-off."""
    start = len(sentences)
    for sentence in reversed(sentences):
        text = masked[sentence.span.start : sentence.span.end]
        has_value = re.search(r"[\x01-\x03\t]", text) or any(
            cell.kind is LabelKind.LOCATION for cell in sentence.cells
        )
        if (
            sentence.is_prose
            and not sentence.is_boilerplate
            and len(text) > MAX_SIGN_OFF_LENGTH
            and text[-1] in ".!?)"
        ):
            break
        if has_value or text.endswith(":"):
            return sentences
        start -= sentence.is_whole_line
    return (
        [*sentences[:start], *(replace(item, is_signature=True) for item in sentences[start:])]
        if start
        else sentences
    )


def _is_title_case(text: str, words: list[str]) -> bool:
    """Whether `text` is set like "The Importance of Being Earnest", and addresses nobody."""
    long_words = [word for word in text.split() if len(word) > 3 and word[0].isalpha()]
    is_capitalized = len(long_words) > 1 and all(word[0].isupper() for word in long_words)
    return (
        is_capitalized
        and not text.isupper()
        and not any(word.startswith(("you", "thank", "we'")) for word in words)
        and {"is", "are", "has"}.isdisjoint(text.split())
    )


def _clip_cells(cells: list[Cell], span: TextSpan) -> tuple[Cell, ...]:
    return tuple(
        replace(cell, span=TextSpan(cell.span.start, min(cell.span.end, span.end)))
        for cell in cells
        if span.start <= cell.span.start < span.end
    )


def _split_line(
    original: str, masked: str, line: TextSpan, splits_at_punctuation: bool
) -> Iterator[TextSpan]:
    matches = SENTENCE_END.finditer(masked, line.start, line.end) if splits_at_punctuation else ()
    ends = [
        match.end()
        for match in matches
        if not _is_abbreviation(masked, match.start()) and not _is_inside_name(original, match)
    ]
    start = line.start
    for end in [*ends, line.end]:
        for piece_start in range(start, end, MAX_SENTENCE_LENGTH):
            piece = masked[piece_start : min(end, piece_start + MAX_SENTENCE_LENGTH)]
            if piece.strip():
                yield TextSpan(piece_start, piece_start + len(piece.rstrip()))
        start = end


def _is_inside_name(original: str, end_mark: re.Match[str]) -> bool:
    """Whether the mark is part of a name, like the "!" of "Oliver! is on Friday"."""
    is_after_name = re.search(
        r"\w [A-Z]\w+\Z", original[max(0, end_mark.start() - 20) : end_mark.start()]
    )
    return (
        bool(is_after_name)
        and end_mark.group() == "! "
        and original[end_mark.end() : end_mark.end() + 1].islower()
    )


def _is_abbreviation(masked: str, period_position: int) -> bool:
    word = re.split(r"[\s(]", masked[max(0, period_position - 8) : period_position])[-1]
    next_word = WORD.search(masked, period_position, period_position + 14)
    if next_word and (
        next_word.group() in SENTENCE_WORDS or next_word.group() in DETERMINERS - {"a"}
    ):
        return False
    is_initial = len(word) == 1 and word.isalnum()
    is_list_number = word.isdigit() and masked[period_position - len(word) - 1] == "\n"
    return masked[period_position] == "." and (
        word in ABBREVIATIONS or (is_initial and word.isalpha()) or is_list_number
    )


def _split_lines(masked: str, subject_length: int) -> Iterator[tuple[TextSpan, list[Cell]]]:
    """Yield each line with its cells. A header row or a lone label passes its labels down."""
    column_labels: list[str] = []
    pending_label = ""
    for match in LINE.finditer(masked):
        line = TextSpan(match.end() - len(match.group().lstrip(" ")), match.end())
        texts = [text.strip(LABEL_PUNCTUATION) for text in match.group().split("\t")]
        if not CONTENT.search(match.group()) and match.group() != "--":
            continue
        if len(texts) == 1:
            label = re.sub(r"^\W+", "", texts[0])
            if classify_label(label) and not pending_label and line.start >= subject_length:
                pending_label = label
                yield line, [Cell(line, label, LabelKind.OTHER)]
                continue
            is_value = len(
                SENTENCE_WORDS.intersection(WORD.findall(label[:MAX_SENTENCE_LENGTH]))
            ) < 2 and not label.endswith((".", "!"))
            yield line, _split_inline_labels(masked, line, pending_label if is_value else "")
        elif _is_header_row(texts):
            column_labels = texts
            yield line, [Cell(line, "", LabelKind.OTHER)]
        else:
            yield line, _split_row(masked, line, texts, column_labels)
        pending_label = ""


def _is_header_row(texts: list[str]) -> bool:
    label_count = sum(classify_label(text) is not None for text in texts)
    has_values = any(re.search(r"[\x00-\x03\d]", text) for text in texts)
    return not has_values and label_count >= 2 and label_count * 2 >= len(texts)


def _split_row(masked: str, line: TextSpan, texts: list[str], columns: list[str]) -> list[Cell]:
    spans = []
    start = line.start
    for text in masked[line.start : line.end].split("\t"):
        spans.append(TextSpan(start, start + len(text)))
        start += len(text) + 1
    labels = [re.sub(r"^\W+", "", text) for text in texts]
    if len(columns) >= len(spans) > 2 or (
        len(columns) == len(spans) and not classify_label(labels[0])
    ):
        return [
            Cell(span, label, classify_label(label))
            for span, label in zip(spans, columns, strict=False)
        ]
    if len(spans) % 2 == 0 and all(classify_label(label) for label in labels[::2]):
        pairs = zip(spans[1::2], labels[::2], strict=True)
        return [Cell(span, label, classify_label(label)) for span, label in pairs]
    if (
        (kind := classify_label(labels[0]))
        and kind is not LabelKind.OTHER
        and "\x01" not in texts[0]
    ):
        return [Cell(TextSpan(spans[1].start, line.end), labels[0], kind)]
    if texts[0] and texts[0][0] in LOCATION_SYMBOLS:
        return [Cell(TextSpan(spans[1].start, line.end), "where", LabelKind.LOCATION)]
    return [cell for span in spans for cell in _split_inline_labels(masked, span, "")]


def _split_inline_labels(masked: str, line: TextSpan, first_label: str) -> list[Cell]:
    if line.end > line.start and masked[line.start] in LOCATION_SYMBOLS:
        first_label = "where"
    cells = [Cell(line, first_label, classify_label(first_label))]
    for match in INLINE_LABEL.finditer(
        masked, line.start, min(line.end, line.start + MAX_SENTENCE_LENGTH)
    ):
        previous = cells[-1]
        if label := _select_label(match, previous, masked):
            value_before = TextSpan(previous.span.start, match.end(1) - len(label))
            is_empty = not CONTENT.search(masked, value_before.start, value_before.end)
            cells[-1:] = [] if is_empty else [replace(previous, span=value_before)]
            cells.append(Cell(TextSpan(match.end(), line.end), label, classify_label(label)))
    return cells


def _select_label(match: re.Match[str], previous: Cell, masked: str) -> str | None:
    """A label follows a separator, or another label's value: the "Time" of "Venue: Hall Time:"."""
    words = match[1].split(" ")
    labels = [" ".join(words[index:]) for index in range(len(words))]
    for label in filter(classify_label, labels):
        before = masked[previous.span.start : match.end(1) - len(label)].rstrip()
        if not before[-1:].isalnum() or (previous.kind and label == labels[-1]):
            return label
    return None
