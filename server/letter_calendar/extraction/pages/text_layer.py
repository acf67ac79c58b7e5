"""Joins the characters of a PDF's text layer into words."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, pairwise
from statistics import median_low

from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.vocabulary import has_date_or_time

# A character further than this from the previous one, in line heights, starts another word.
MAX_CHARACTER_GAP = 0.5

# Letter spacing comes out as spaces, except where kerning draws a pair together.
MAX_KERNED_LENGTH = 2
MIN_SPACED_LETTER_COUNT = 4
# In line heights. The cells of a calendar grid are further apart.
MIN_LETTER_SPACING = 0.1
MAX_LETTER_SPACING = 0.7
MAX_SPACED_WORD_GAP = 2
MIN_WORD_SPACE = 0.12


@dataclass(frozen=True)
class Character:
    text: str
    ink_box: Box
    advance_box: Box


def split_words(characters: Sequence[Character]) -> list[list[Character]]:
    """Return the characters of each word, in the order of the content stream."""
    return [word for run in _group_pieces(_split_at_gaps(characters)) for word in _join_run(run)]


def _split_at_gaps(characters: Sequence[Character]) -> list[list[Character]]:
    pieces: list[list[Character]] = [[]]
    for character in characters:
        if character.text.isspace() or not character.text.isprintable():
            pieces.append([])
        elif pieces[-1] and not _is_adjacent(pieces[-1][-1], character, MAX_CHARACTER_GAP):
            pieces.append([character])
        else:
            pieces[-1].append(character)
    return [piece for piece in pieces if piece]


def _group_pieces(pieces: Sequence[list[Character]]) -> Iterator[list[list[Character]]]:
    """Yield each run of spaced pieces on one line together, and any other piece alone."""
    run: list[list[Character]] = []
    for piece in pieces:
        if run and (
            not all(map(_may_be_spaced, (run[-1], piece)))
            or not _is_adjacent(run[-1][-1], piece[0], MAX_SPACED_WORD_GAP)
        ):
            yield run
            run = []
        run.append(piece)
    if run:
        yield run


def _join_run(run: list[list[Character]]) -> list[list[Character]]:
    """Return the words of "B A K E  S A L E", or `run` itself if it is not spaced text."""
    if len(run) == 1:
        return run
    characters = list(chain(*run))
    gaps = sorted(_measure_gap(*pair) for pair in pairwise(characters))
    spacing = median_low(gaps)
    # "at 7 pm" is a run too, in which many of the gaps are closed.
    if gaps[len(gaps) // 4] < MIN_LETTER_SPACING or spacing > MAX_LETTER_SPACING:
        return run
    words = [list(run[0])]
    for piece in run[1:]:
        if _measure_gap(words[-1][-1], piece[0]) < spacing + MIN_WORD_SPACE:
            words[-1] += piece
        else:
            words.append(list(piece))
    text = " ".join("".join(character.text for character in word) for word in words)
    letter_count = len(set(filter(str.isalpha, text)))
    return words if letter_count >= MIN_SPACED_LETTER_COUNT or has_date_or_time(text) else run


def _may_be_spaced(piece: Sequence[Character]) -> bool:
    return len(piece) <= MAX_KERNED_LENGTH or _measure_gap(piece[0], piece[1]) >= MIN_LETTER_SPACING


def _is_adjacent(previous: Character, character: Character, max_gap: float) -> bool:
    is_level = previous.advance_box.is_level_with(character.advance_box)
    return is_level and _measure_gap(previous, character) <= max_gap


def _measure_gap(previous: Character, character: Character) -> float:
    box = character.advance_box
    return -previous.advance_box.measure_x_overlap(box) / max(box.height, 1)
