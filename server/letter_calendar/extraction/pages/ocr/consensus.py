"""Merges several OCR readings of a page into one, and drops what is not text."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz

from letter_calendar.extraction.pages.lexicon import is_english, measure_english_share
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.repair import repair_line
from letter_calendar.extraction.pages.vocabulary import get_temporal_value, has_date_or_time

# Tesseract reads pictures as short words below this confidence.
NOISE_CONFIDENCE = 0.35
MIN_LINE_CONFIDENCE = 0.55
MIN_SHORT_LINE_CONFIDENCE = 0.7
MIN_UNKNOWN_SHORT_CONFIDENCE = 0.85
MIN_ENGLISH_SHARE = 0.6
MAX_SHORT_LINE_LENGTH = 4
MAX_FRAGMENT_LENGTH = 2
MEANINGFUL_FRAGMENT = re.compile(  # "7", "th" or "PM"
    r"\d\d?[.,]?|an|[ap]\.?m\.?|(?:at|to|of|in|on|re):?|st|nd|rd|th", re.IGNORECASE
)
MEANINGFUL_SYMBOL = re.compile(r"[&@£$€]")
SHAPES_READ_AS_LETTERS = re.compile(r"[AOVWDCQ ]+", re.IGNORECASE)  # Bunting, dots and triangles
FRAME_CHARACTERS = "|_[]{}\\~«»‘"

# Readings compete when they share this much of the smaller box and their sizes are comparable.
MIN_RIVAL_OVERLAP = 0.45
MAX_RIVAL_SIZE_RATIO = 1.8
MIN_REPEATED_TEXT_RATIO = 70
MIN_SAME_WORD_OVERLAP = 0.7
# A word of the dictionary, a date or a time outvotes another spelling of similar confidence.
PLAUSIBLE_SPELLING_WEIGHT = 1.3
# Readings of the same pixels are not independent, so a confirmation counts for less than the first.
CONFIRMATION_WEIGHT = 0.6
# Another value disputes a word when its readings have this share of the word's total confidence.
MIN_DISPUTE_SHARE = 0.34
MIN_DISPUTE_CONFIDENCE = 0.5


def merge_readings(readings: Sequence[Line]) -> list[Line]:
    """Return the best reading of each printed line, with each word put to a vote."""
    candidates = [line for line in map(_trim_noise, map(repair_line, readings)) if line.words]
    merged_lines: list[Line] = []
    for line in sorted(candidates, key=_score_reading, reverse=True):
        if any(_is_hidden_by(line, other) for other in merged_lines):
            continue
        rivals = [other for other in candidates if _is_rival(line, other)]
        voted_line = _vote_on_line(line, rivals) if len(rivals) > 1 else line
        # Agreement proves nothing here, since a picture is misread the same way each time.
        if _is_text(line) or _is_temporal(voted_line):
            merged_lines.append(voted_line)
    return merged_lines


def _trim_noise(line: Line) -> Line:
    """Remove the frames and icons that were read at the ends of a line."""
    indices = [index for index, word in enumerate(line.words) if not _is_noise(word, line)]
    words = line.words[indices[0] : indices[-1] + 1] if indices else ()
    return Line(
        tuple(replace(word, text=word.text.strip(FRAME_CHARACTERS) or word.text) for word in words)
    )


def _is_noise(word: Word, line: Line) -> bool:
    if word.character_count > MAX_FRAGMENT_LENGTH:
        return False
    if word.character_count == 0:
        is_open_range = word.text in "-–—" and has_date_or_time(line.text)
        is_meaningful_symbol = is_open_range or MEANINGFUL_SYMBOL.fullmatch(word.text)
        return not is_meaningful_symbol or word.confidence < MIN_LINE_CONFIDENCE
    is_meaningful = MEANINGFUL_FRAGMENT.fullmatch(word.text.strip(FRAME_CHARACTERS))
    if is_meaningful and (
        has_date_or_time(line.text) or line.character_count == word.character_count
    ):
        return False
    is_plausible = is_meaningful or is_english(word.text) or word.text in ("A", "a", "I")
    return word.confidence < (MIN_LINE_CONFIDENCE if is_plausible else MIN_UNKNOWN_SHORT_CONFIDENCE)


def _is_temporal(line: Line) -> bool:
    """Even a doubtful date or time is kept, so that the event is held instead of lost."""
    return has_date_or_time(line.text) and any(map(str.isdigit, line.text))


def _is_text(line: Line) -> bool:
    if _is_temporal(line):
        return True
    if line.character_count <= MAX_FRAGMENT_LENGTH:
        is_meaningful = MEANINGFUL_FRAGMENT.fullmatch(line.text) is not None
        return is_meaningful and line.confidence >= NOISE_CONFIDENCE
    has_english = measure_english_share(line.text) >= MIN_ENGLISH_SHARE
    is_short = max(word.character_count for word in line.words) <= MAX_SHORT_LINE_LENGTH
    if not has_english and SHAPES_READ_AS_LETTERS.fullmatch(line.text):
        return False
    if has_english:
        return line.confidence >= (MIN_SHORT_LINE_CONFIDENCE if is_short else NOISE_CONFIDENCE)
    return line.confidence >= (
        MIN_UNKNOWN_SHORT_CONFIDENCE if is_short else MIN_SHORT_LINE_CONFIDENCE
    )


def _score_reading(line: Line) -> float:
    return sum(
        max(word.character_count, 1) * (word.confidence * _weigh_spelling(word) - NOISE_CONFIDENCE)
        for word in line.words
    )


def _weigh_spelling(word: Word) -> float:
    is_plausible = is_english(word.text) or has_date_or_time(word.text)
    return PLAUSIBLE_SPELLING_WEIGHT if is_plausible else 1


def _is_rival(line: Line, other: Line) -> bool:
    return (
        line.box.measure_overlap_ratio(other.box) >= MIN_RIVAL_OVERLAP
        and line.measure_size_ratio(other) <= MAX_RIVAL_SIZE_RATIO
    )


def _is_hidden_by(line: Line, better_line: Line) -> bool:
    """Lines of different sizes may overlap, as a stamp does a paragraph, if both are clear."""
    if line.box.measure_overlap_ratio(better_line.box) < MIN_RIVAL_OVERLAP:
        return False
    is_clear = (
        line.character_count > MAX_SHORT_LINE_LENGTH
        and line.confidence >= MIN_SHORT_LINE_CONFIDENCE
    )
    is_repeated = fuzz.partial_ratio(line.text, better_line.text) >= MIN_REPEATED_TEXT_RATIO
    return not is_clear or is_repeated or _is_rival(line, better_line)


def _vote_on_line(line: Line, readings: Sequence[Line]) -> Line:
    # A word taken from another reading may complete a date that needs repair.
    return repair_line(Line(tuple(_vote_on_word(word, readings) for word in line.words)))


def _vote_on_word(word: Word, readings: Sequence[Line]) -> Word:
    """Return the spelling with the most confidence. `readings` includes the word's own line."""
    if word.character_count == 0:
        return word
    # The words of each reading at this position; they may be split differently.
    ballots = [ballot for line in readings if (ballot := _find_overlapping_words(word, line))]
    spellings = [word, *(b.words[0] for b in ballots if _is_same_extent(word, b))]
    winner = max(spellings, key=lambda spelling: _count_votes(spelling, ballots))
    support = _find_support(winner, ballots) or [Line((winner,))]
    return replace(
        winner,
        confidence=_combine_confidence(support),
        is_repaired=all(any(word.is_repaired for word in ballot.words) for ballot in support),
        is_disputed=_is_disputed(winner, ballots, _sum_confidence(support)),
    )


def _count_votes(word: Word, ballots: Sequence[Line]) -> tuple[float, float]:
    """Return the weighted support of a spelling, then its own confidence to break ties."""
    return _weigh_spelling(word) * _combine_confidence(
        _find_support(word, ballots)
    ), word.confidence


def _combine_confidence(ballots: Sequence[Line]) -> float:
    best, *others = sorted((ballot.confidence for ballot in ballots), reverse=True) or [0.0]
    return 1 - (1 - best) * math.prod(1 - CONFIRMATION_WEIGHT * other for other in others)


def _find_overlapping_words(word: Word, line: Line) -> Line | None:
    words = tuple(
        other
        for other in line.words
        if other.character_count and word.box.measure_overlap_ratio(other.box) >= MIN_RIVAL_OVERLAP
    )
    return Line(words) if words else None


def _is_same_extent(word: Word, ballot: Line) -> bool:
    width = max(word.box.width, ballot.box.width)
    shared_width = word.box.measure_x_overlap(ballot.box)
    return len(ballot.words) == 1 and shared_width >= MIN_SAME_WORD_OVERLAP * width


def _find_support(word: Word, ballots: Sequence[Line]) -> list[Line]:
    return [
        ballot
        for ballot in ballots
        if _normalize(word.text) == _normalize(ballot.text)
        or (not _is_same_extent(word, ballot) and _normalize(word.text) in _normalize(ballot.text))
    ]


def _is_disputed(word: Word, ballots: Sequence[Line], support_confidence: float) -> bool:
    dissent = [
        ballot
        for ballot in ballots
        if _is_same_extent(word, ballot)
        and ballot.confidence >= MIN_DISPUTE_CONFIDENCE
        and _is_plausible_alternative(ballot.text, word.text)
    ]
    return bool(dissent) and _sum_confidence(dissent) >= MIN_DISPUTE_SHARE * support_confidence


def _is_plausible_alternative(alternative: str, text: str) -> bool:
    if value := get_temporal_value(text):
        return get_temporal_value(alternative) not in ("", value)
    return is_english(alternative) and _normalize(alternative) != _normalize(text)


def _sum_confidence(ballots: Sequence[Line]) -> float:
    return sum(ballot.confidence for ballot in ballots)


def _normalize(text: str) -> str:
    return "".join(filter(str.isalnum, text)).lower()
