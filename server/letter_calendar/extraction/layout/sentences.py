"""Splits lines into sentences, and tells prose from headings, greetings and signatures."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from itertools import pairwise
from operator import attrgetter

from letter_calendar.extraction.layout.cells import Cell, split_lines
from letter_calendar.extraction.layout.excerpts import WORD, Excerpt, find_word_texts
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.words import (
    ABBREVIATIONS,
    BOILERPLATE,
    DETERMINERS,
    GREETING,
    SENTENCE_WORDS,
    SIGN_OFF,
    SIGNATORY,
)

# Text without punctuation is cut here, which bounds the work per sentence.
MAX_SENTENCE_LENGTH = 600
# A line with more words is a sentence even if it has no pronoun or auxiliary verb.
MAX_FRAGMENT_WORD_COUNT = 16
# With a full stop, fewer words make a sentence: "Bring your seeds to the hall on Friday."
MAX_STOPPED_WORD_COUNT = 8
MAX_GREETING_WORD_COUNT = 8
MAX_SIGN_OFF_LENGTH = 25
# A "Thanks!" nearer the top than this opens the message rather than closing it.
MIN_SIGN_OFF_LINE_INDEX = 3
MAX_ABBREVIATION_LENGTH = 12

# A word always follows these.
LEADING_ABBREVIATIONS = {"vs", "v", "e.g", "i.e", "approx", "incl"}
# The dots between a date and its entry in a list.
DOT_LEADER = "...."
# Below a sign-off, these start the details of the event and end the signature.
DETAIL_KINDS = {LabelKind.DATE, LabelKind.TIME}
# After a period, these start a sentence even if the period ends an abbreviation.
OPENING_WORDS = (SENTENCE_WORDS | DETERMINERS) - {"a"}

SENTENCE_END = re.compile(r"[.!?](?<![.!?].)[.!?]{0,8}[\"')]? +")
WORD_SEPARATOR = re.compile(r"[\s(]")
PARENTHESIS = re.compile(r"(?<= )\([^()]{1,80}\)")
# The "j" of "J. Smith", and the "u.s" of "U.S. Bank"
INITIALS = re.compile(r"(?![ap]\.m)(?:[a-z]\.){0,3}[a-z]")
# The letter of "Room B." is no initial.
LETTERED_NAME = re.compile(
    r"\b(?:room|hall|building|block|wing|gym|court|field|pitch|rink|pad|lot|gate|entrance|suite"
    r"|studio|pavilion|clinic|group|plan) [a-z]\Z"
)
# "Thank You For Booking" is in title case, but is no title.
ADDRESSING_WORD = re.compile(r"\b(?:[Yy]ou|[Tt]hank|[Ww]e['’]|(?:is|are|has)\b)")
# "6:15 - Talks"
TIMED_ENTRY = re.compile(r"\x02+\W{1,3}[a-z]")
VALUE_OR_LEAD_IN = re.compile(r"[\x01-\x03\t]|:\Z")

get_kind = attrgetter("kind")


@dataclass(slots=True, unsafe_hash=True)
class Sentence(Excerpt):
    """A sentence of prose, a fragment such as a heading, or a whole table row."""

    index: int
    line_index: int
    block_index: int
    """Blocks are separated by an empty line."""
    cells: tuple[Cell, ...]
    is_prose: bool
    is_whole_line: bool
    is_subject: bool
    is_greeting: bool
    is_signature: bool
    """True for a sign-off and the fragments after it."""
    is_boilerplate: bool
    is_labelled: bool = field(init=False, compare=False)

    def __post_init__(self) -> None:
        self.text = self.source.masked[self.start : self.end]
        self.is_labelled = any(map(get_kind, self.cells))

    def get_cell(self, position: int) -> Cell | None:
        for cell in self.cells:
            if cell.value.start <= position < cell.value.end:
                return cell
        return None

    def get_label_kind(self, position: int) -> LabelKind | None:
        """Return the kind of the field at `position`. A label's own words are of kind OTHER."""
        cell = self.get_cell(position)
        if cell is None and self.is_labelled:
            return LabelKind.OTHER
        return cell.kind if cell else None


def has_location_label(sentence: Sentence) -> bool:
    return any(cell.kind is LabelKind.LOCATION for cell in sentence.cells)


def split_sentences(text: Excerpt, subject_length: int) -> list[Sentence]:
    sentences: list[Sentence] = []
    block_index = 0
    previous_end = 0
    is_signature = False
    for line_index, (line, cells) in enumerate(split_lines(text, subject_length)):
        block_index += "\n\n" in text.source.masked[previous_end : line.start]
        previous_end = line.end
        is_subject = line.start < subject_length
        is_row = "\t" in line.text
        pieces = list(_split_line(line, is_one_unit=is_subject or is_row))
        is_sign_off = line_index >= MIN_SIGN_OFF_LINE_INDEX and _is_sign_off(line)
        is_detail = is_signature and _is_detail(line, cells)
        for piece in pieces:
            is_prose = not is_row and _is_prose(piece)
            is_signature = is_sign_off or (is_signature and not is_prose and not is_detail)
            has_cells = piece.start - line.start < MAX_SENTENCE_LENGTH
            sentence = Sentence(
                piece.source,
                piece.start,
                piece.end,
                index=len(sentences),
                line_index=line_index,
                block_index=block_index,
                cells=_clip_cells(cells, piece) if has_cells else (),
                is_prose=is_prose,
                is_whole_line=len(pieces) == 1,
                is_subject=is_subject,
                is_greeting=_is_greeting(piece),
                is_signature=is_signature,
                is_boilerplate=_is_boilerplate(piece),
            )
            sentences.append(sentence)
    return sentences


def mark_trailing_signature(sentences: list[Sentence]) -> list[Sentence]:
    """Treat the fragments after an email's last sentence as a signature, even with no sign-off."""
    if _ends_with_signatory(sentences):
        sentences = [*sentences[:-1], replace(sentences[-1], is_signature=True)]
    for last in reversed(sentences):
        is_long = len(last.text) > MAX_SIGN_OFF_LENGTH
        if last.is_prose and not last.is_boilerplate and is_long and last.text[-1] in ".!?)":
            return [
                replace(item, is_signature=True) if item.line_index > last.line_index else item
                for item in sentences
            ]
        if has_location_label(last) or last.search(VALUE_OR_LEAD_IN):
            break
    return sentences


def _ends_with_signatory(sentences: list[Sentence]) -> bool:
    """Whether the last block is one line that names the writer, such as "School office"."""
    if len(sentences) < 2:
        return False
    previous, last = sentences[-2:]
    return last.block_index > previous.block_index and SIGNATORY.fullmatch(last.text) is not None


def _split_line(line: Excerpt, is_one_unit: bool) -> Iterator[Excerpt]:
    marks = () if is_one_unit else line.find_all(SENTENCE_END)
    ends = [mark.end() for mark in marks if _ends_sentence(line.slice_match(mark), line)]
    for start, end in pairwise([line.start, *ends, line.end]):
        for piece_start in range(start, end, MAX_SENTENCE_LENGTH):
            text = line.source.masked[piece_start : min(end, piece_start + MAX_SENTENCE_LENGTH)]
            if length := len(text.rstrip()):
                yield Excerpt(line.source, piece_start, piece_start + length)


def _ends_sentence(mark: Excerpt, line: Excerpt) -> bool:
    original = mark.source.original
    before = mark.get_text_before(MAX_ABBREVIATION_LENGTH)
    word = WORD_SEPARATOR.split(before)[-1]
    next_word = mark.match_after(WORD)
    if next_word and original[mark.end].islower():
        # "Acme Corp. will host", "Performances of Oliver! include" and "(with a view!) on Friday"
        is_name = original[mark.start - len(word)].isupper() and mark.start - len(word) > line.start
        if is_name or ")" in mark.text or "." in word:
            return False
    if not mark.text.startswith("."):
        return True
    if mark.text.startswith(DOT_LEADER) or word in LEADING_ABBREVIATIONS:
        return False
    if (next_word and next_word.group() in OPENING_WORDS) or LETTERED_NAME.search(before):
        return True
    is_list_number = word.isdigit() and mark.start - len(word) == line.start
    return not (word in ABBREVIATIONS or INITIALS.fullmatch(word) or is_list_number)


def _is_prose(piece: Excerpt) -> bool:
    text = piece.text
    words = WORD.findall(PARENTHESIS.sub("", text)) if "(" in text else find_word_texts(piece)
    is_imperative = text.endswith(".") and len(words) > MAX_STOPPED_WORD_COUNT and ": " not in text
    if len(words) > MAX_FRAGMENT_WORD_COUNT or is_imperative:
        return True
    return not SENTENCE_WORDS.isdisjoint(words) and not _is_title_case(piece.original)


def _is_title_case(text: str) -> bool:
    """Whether `text` is set like "The Importance of Being Earnest"."""
    long_words = [word for word in text.split() if len(word) > 3 and word[0].isalpha()]
    is_capitalized = len(long_words) > 1 and all(word[0].isupper() for word in long_words)
    return is_capitalized and not text.isupper() and not ADDRESSING_WORD.search(text)


def _is_detail(line: Excerpt, cells: list[Cell]) -> bool:
    has_label = any(cell.kind in DETAIL_KINDS and cell.label != "hours" for cell in cells)
    return bool(line.match(TIMED_ENTRY) or (has_label and line.search(VALUE_OR_LEAD_IN)))


def _is_boilerplate(piece: Excerpt) -> bool:
    """The reason why the reader receives a reminder can state the event."""
    match = piece.search(BOILERPLATE)
    is_reminder = match and "receiv" in match.group() and piece.has_date and piece.has_time
    return "©" in piece.text or bool(match and not is_reminder)


def _is_greeting(piece: Excerpt) -> bool:
    return bool(piece.match(GREETING)) and len(piece.text.split()) <= MAX_GREETING_WORD_COUNT


def _is_sign_off(line: Excerpt) -> bool:
    if line.end - line.start > MAX_SIGN_OFF_LENGTH:
        return False
    match = line.match(SIGN_OFF)
    return line.text == "--" or (match is not None and not line.slice(match.end()).search(WORD))


def _clip_cells(cells: list[Cell], piece: Excerpt) -> tuple[Cell, ...]:
    clipped = [cell for cell in cells if piece.start <= cell.value.start < piece.end]
    for index, cell in enumerate(clipped):
        if cell.value.end > piece.end:
            clipped[index] = Cell(cell.value.slice(end=piece.end), cell.label, cell.kind)
    return tuple(clipped)
