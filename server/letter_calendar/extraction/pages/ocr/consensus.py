"""Merges several OCR readings of a page into one."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace

from rapidfuzz import fuzz

from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.noise import (
    is_short_line,
    is_temporal,
    is_text,
    trim_noise,
)
from letter_calendar.extraction.pages.ocr.repair import repair_line
from letter_calendar.extraction.pages.vocabulary import get_temporal_value, has_date_or_time

# Words below this confidence count against a reading instead of for it.
NEUTRAL_CONFIDENCE = 0.35
MIN_OVERLAPPING_CONFIDENCE = 0.7
# A picture is read as another short word each time, and print as the same one.
MIN_SHORT_LINE_AGREEMENT = 0.5

# Readings compete when they share this much of the smaller box and their sizes are comparable.
MIN_ALTERNATIVE_OVERLAP = 0.45
MAX_ALTERNATIVE_SIZE_RATIO = 1.8
# RapidFuzz's similarity, out of 100, from which two readings are of the same text.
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
    candidates = [line for line in map(trim_noise, map(repair_line, readings)) if line.words]
    merged_lines: list[Line] = []
    for line in sorted(candidates, key=_score_reading, reverse=True):
        if any(_is_hidden_by(line, other) for other in merged_lines):
            continue
        alternatives = [other for other in candidates if _is_alternative(line, other)]
        voted_line = _vote_on_line(line, alternatives) if len(alternatives) > 1 else line
        # The line is judged before the vote, in which a repeated misreading gains confidence.
        if is_temporal(voted_line) or (is_text(line) and _is_reproducible(line, alternatives)):
            merged_lines.append(voted_line)
    return merged_lines


def _is_reproducible(line: Line, readings: Sequence[Line]) -> bool:
    if not is_short_line(line) or any(map(str.isdigit, line.text)):
        return True
    agreeing_count = sum(
        _normalize_spelling(line.text) in _normalize_spelling(other.text) for other in readings
    )
    return agreeing_count >= MIN_SHORT_LINE_AGREEMENT * len(readings)


def _score_reading(line: Line) -> float:
    return sum(
        max(word.character_count, 1)
        * (word.confidence * _weigh_spelling(word) - NEUTRAL_CONFIDENCE)
        for word in line.words
    )


def _weigh_spelling(word: Word) -> float:
    is_plausible = is_english(word.text) or has_date_or_time(word.text)
    return PLAUSIBLE_SPELLING_WEIGHT if is_plausible else 1


def _is_alternative(line: Line, other: Line) -> bool:
    return (
        line.box.measure_overlap_ratio(other.box) >= MIN_ALTERNATIVE_OVERLAP
        and line.measure_size_ratio(other) <= MAX_ALTERNATIVE_SIZE_RATIO
    )


def _is_hidden_by(line: Line, better_line: Line) -> bool:
    """Lines of different sizes may overlap, as a stamp does a paragraph, if both are clear."""
    if line.box.measure_overlap_ratio(better_line.box) < MIN_ALTERNATIVE_OVERLAP:
        return False
    is_clear = not is_short_line(line) and line.confidence >= MIN_OVERLAPPING_CONFIDENCE
    is_repeated = fuzz.partial_ratio(line.text, better_line.text) >= MIN_REPEATED_TEXT_RATIO
    return not is_clear or is_repeated or _is_alternative(line, better_line)


def _vote_on_line(line: Line, readings: Sequence[Line]) -> Line:
    words = tuple(
        _vote_on_word(word, line, readings)
        for word in line.words
        if not _is_stray_fragment(word, line, readings)
    )
    # A word taken from another reading may complete a date that needs repair.
    return repair_line(Line(words or line.words))


def _is_stray_fragment(word: Word, line: Line, readings: Sequence[Line]) -> bool:
    """Detect an icon at the end of a line, which most readings of the line leave out."""
    is_at_end = word in (line.words[0], line.words[-1])
    if (
        not is_at_end
        or not word.character_count
        or not Line((word,)).is_fragment
        or is_temporal(line)
    ):
        return False
    support = _find_support(word, _collect_hypotheses(word, readings))
    whole_readings = [other for other in readings if other.box.width >= line.box.width / 2]
    return len(support) < MIN_SHORT_LINE_AGREEMENT * len(whole_readings)


def _vote_on_word(word: Word, line: Line, readings: Sequence[Line]) -> Word:
    """Return the spelling with the most confidence. `readings` includes the word's own `line`."""
    if word.character_count == 0:
        return word
    hypotheses = _collect_hypotheses(word, readings)
    spellings = [word] + [
        hypothesis.words[0]
        for hypothesis in hypotheses
        # A spelling that reaches over a neighbour would repeat it.
        if _is_same_extent(word, hypothesis)
        and _find_overlapping_words(hypothesis.words[0], line) == (word,)
    ]
    winner = max(spellings, key=lambda spelling: _count_votes(spelling, hypotheses))
    support = _find_support(winner, hypotheses) or [Line((winner,))]
    return replace(
        winner,
        confidence=_combine_confidence(support),
        is_repaired=all(
            any(word.is_repaired for word in hypothesis.words) for hypothesis in support
        ),
        is_disputed=_is_disputed(winner, hypotheses, _sum_confidence(support)),
    )


def _count_votes(word: Word, hypotheses: Sequence[Line]) -> tuple[float, float]:
    """Return the weighted support of a spelling, then its own confidence to break ties."""
    confidence = _combine_confidence(_find_support(word, hypotheses))
    return _weigh_spelling(word) * confidence, word.confidence


def _combine_confidence(hypotheses: Sequence[Line]) -> float:
    best, *others = sorted((hypothesis.confidence for hypothesis in hypotheses), reverse=True) or [
        0.0
    ]
    return 1 - (1 - best) * math.prod(1 - CONFIRMATION_WEIGHT * other for other in others)


def _collect_hypotheses(word: Word, readings: Sequence[Line]) -> list[Line]:
    """Return what each reading has at the word's position, which may be several words."""
    return [Line(words) for line in readings if (words := _find_overlapping_words(word, line))]


def _find_overlapping_words(word: Word, line: Line) -> tuple[Word, ...]:
    return tuple(
        other
        for other in line.words
        if other.character_count
        and word.box.measure_overlap_ratio(other.box) >= MIN_ALTERNATIVE_OVERLAP
    )


def _is_same_extent(word: Word, hypothesis: Line) -> bool:
    width = max(word.box.width, hypothesis.box.width)
    shared_width = word.box.measure_x_overlap(hypothesis.box)
    return len(hypothesis.words) == 1 and shared_width >= MIN_SAME_WORD_OVERLAP * width


def _find_support(word: Word, hypotheses: Sequence[Line]) -> list[Line]:
    return [hypothesis for hypothesis in hypotheses if _is_confirmed_by(word, hypothesis)]


def _is_confirmed_by(word: Word, hypothesis: Line) -> bool:
    text, hypothesis_text = _normalize_spelling(word.text), _normalize_spelling(hypothesis.text)
    if text == hypothesis_text:
        return True
    # The hypothesis may lack a space: "at7pm" confirms "7pm", but "17pm" does not.
    is_part = not _is_same_extent(word, hypothesis) and text in hypothesis_text
    return is_part and _find_numbers(word.text) <= _find_numbers(hypothesis.text)


def _is_disputed(word: Word, hypotheses: Sequence[Line], support_confidence: float) -> bool:
    conflicts = [
        hypothesis
        for hypothesis in hypotheses
        if hypothesis.confidence >= MIN_DISPUTE_CONFIDENCE and _is_contradicted_by(word, hypothesis)
    ]
    return bool(conflicts) and _sum_confidence(conflicts) >= MIN_DISPUTE_SHARE * support_confidence


def _is_contradicted_by(word: Word, hypothesis: Line) -> bool:
    """Return whether `hypothesis` is a different, and equally sensible, reading of the word."""
    if _is_confirmed_by(word, hypothesis):
        return False
    if not _is_same_extent(word, hypothesis):
        numbers, hypothesis_numbers = _find_numbers(word.text), _find_numbers(hypothesis.text)
        is_wider = hypothesis.box.width > word.box.width
        return is_wider and bool(hypothesis_numbers) and not numbers <= hypothesis_numbers
    if value := get_temporal_value(word.text):
        return get_temporal_value(hypothesis.text) not in ("", value)
    return not hypothesis.is_fragment and is_english(hypothesis.text)


def _find_numbers(text: str) -> set[str]:
    return set(re.findall(r"\d+", text))


def _sum_confidence(hypotheses: Sequence[Line]) -> float:
    return sum(hypothesis.confidence for hypothesis in hypotheses)


def _normalize_spelling(text: str) -> str:
    return "".join(filter(str.isalnum, text)).lower()
