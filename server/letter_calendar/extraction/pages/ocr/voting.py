"""Puts each word of a line to a vote among the readings of that line."""

import heapq
import math
import re
from collections.abc import Iterable, Sequence
from dataclasses import replace

from rapidfuzz.distance import Levenshtein

from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.repair import repair_line
from letter_calendar.extraction.pages.vocabulary import (
    DAY,
    ORDINAL_SUFFIX,
    get_temporal_value,
    has_calendar_term,
    has_date_or_time,
)

# Two words are at one position when they share this much of the smaller box.
MIN_WORD_OVERLAP = 0.45
MIN_SAME_WORD_OVERLAP = 0.7
# A word of the dictionary, a date or a time outvotes another spelling of similar confidence.
PLAUSIBLE_SPELLING_WEIGHT = 1.3
ORDINAL_DAY = re.compile(rf"(?=\d+{ORDINAL_SUFFIX}){DAY}\b", re.IGNORECASE)
# A reading loses this much weight for each point of irregularity above that of ordinary print.
IRREGULARITY_DISCOUNT = 0.05
ORDINARY_IRREGULARITY = 2
MIN_READING_WEIGHT = 0.6
# Readings of the same pixels are not independent, so a confirmation counts for less than the first.
CONFIRMATION_WEIGHT = 0.6
# One cluttered strip is read in many styles, which must not outvote a clean one by their number.
MAX_VOTE_COUNT = 4
# Another value disputes a word when its readings have this share of the word's total confidence.
MIN_DISPUTE_SHARE = 0.34
MIN_DISPUTE_CONFIDENCE = 0.5

MIN_VARIANT_LENGTH = 4
MIN_VARIANT_SHARE = 0.3

# A word at the end of a line may be an icon if it is this short or this doubtful.
MAX_STRAY_LENGTH = 3
MAX_STRAY_CONFIDENCE = 0.6
MIN_END_WORD_SUPPORT = 0.5
# A spelling lacks letters if it is narrower by this share of the line's height.
MIN_TRUNCATED_WIDTH = 0.25
MIN_COMPLETION_CONFIDENCE = 0.65


def vote_on_line(line: Line, readings: Sequence[Line]) -> Line:
    """Return `line` with the spellings that `readings`, which include it, support most."""
    line = Line(tuple(_complete_word(word, line, readings) for word in line.words))
    words = tuple(
        _vote_on_word(word, line, readings)
        for word in line.words
        if not _is_stray_word(word, line, readings)
    )
    # A word taken from another reading may complete a date that needs repair.
    return repair_line(Line(words or line.words))


def weigh_reading(line: Line) -> float:
    """Return the confidence of `line`, reduced if its ink was cluttered."""
    discount = IRREGULARITY_DISCOUNT * max(line.irregularity - ORDINARY_IRREGULARITY, 0)
    return line.confidence * max(1 - discount, MIN_READING_WEIGHT)


def weigh_spelling(word: Word) -> float:
    return PLAUSIBLE_SPELLING_WEIGHT if _is_plausible(word.text) else 1


def normalize_spelling(text: str) -> str:
    return "".join(filter(str.isalnum, text)).lower()


def _is_plausible(text: str) -> bool:
    if any(map(str.isdigit, text)):
        return has_date_or_time(text) or ORDINAL_DAY.match(text) is not None
    return is_english(text)


def _complete_word(word: Word, line: Line, readings: Sequence[Line]) -> Word:
    """Return the whole English word, if the strip of `line` cut off its first or last letters."""
    if not word.text.isalpha() or word not in (line.words[0], line.words[-1]):
        return word
    completions = [
        other
        for hypothesis in _collect_hypotheses(word, readings)
        for other in hypothesis.words
        if other.confidence >= MIN_COMPLETION_CONFIDENCE
        and _is_truncation_of(other, Line((word,)))
        and _find_overlapping_words(other, line) == (word,)
    ]
    return max(completions, key=lambda other: other.confidence, default=word)


def _is_stray_word(word: Word, line: Line, readings: Sequence[Line]) -> bool:
    """Detect an icon at the end of a line, which most readings of the line leave out."""
    is_at_end = word in (line.words[0], line.words[-1])
    is_weak = word.character_count <= MAX_STRAY_LENGTH or word.confidence < MAX_STRAY_CONFIDENCE
    is_value = get_temporal_value(word.text) and has_calendar_term(line.text)
    if not is_at_end or not is_weak or not word.character_count or is_value:
        return False
    whole_readings = [other for other in readings if other.box.width >= line.box.width / 2]
    if is_english(word.text) and word.character_count >= MAX_STRAY_LENGTH:
        # A detection that stopped short of the word is no evidence against it.
        whole_readings = [other for other in whole_readings if _find_overlapping_words(word, other)]
    support = _find_support(word, _collect_hypotheses(word, readings))
    is_outvoted = len(support) < MIN_END_WORD_SUPPORT * len(whole_readings)
    return is_outvoted and (word.character_count <= MAX_STRAY_LENGTH or len(support) == 1)


def _vote_on_word(word: Word, line: Line, readings: Sequence[Line]) -> Word:
    """Return the spelling with the most confidence. `readings` includes the word's own `line`."""
    if word.character_count == 0:
        return word
    hypotheses = [
        hypothesis
        for hypothesis in _collect_hypotheses(word, readings)
        if not _is_truncation_of(word, hypothesis)
    ]
    spellings = [word] + [
        hypothesis.words[0]
        for hypothesis in hypotheses
        # A spelling that reaches over a neighbour would repeat it.
        if _is_same_extent(word, hypothesis)
        and _find_overlapping_words(hypothesis.words[0], line) == (word,)
    ]
    spellings.sort(key=lambda spelling: spelling.confidence)
    distinct_spellings = {spelling.text: spelling for spelling in spellings}.values()
    winner = max(distinct_spellings, key=lambda spelling: _count_votes(spelling, hypotheses))
    winner = _find_english_variant(winner, hypotheses) or winner
    support = _find_support(winner, hypotheses) or [Line((winner,))]
    return replace(
        winner,
        confidence=_combine_confidences(hypothesis.confidence for hypothesis in support),
        is_repaired=all(
            any(word.is_repaired for word in hypothesis.words) for hypothesis in support
        ),
        is_disputed=_is_disputed(winner, hypotheses, _sum_confidence(support)),
    )


def _find_english_variant(word: Word, hypotheses: Sequence[Line]) -> Word | None:
    """Return an English word that is one letter from the unknown `word` and has some support."""
    if not word.text.isalpha() or len(word.text) < MIN_VARIANT_LENGTH or is_english(word.text):
        return None
    variants = [
        hypothesis
        for hypothesis in hypotheses
        if len(hypothesis.words) == 1
        and is_english(hypothesis.text)
        and Levenshtein.distance(word.text.lower(), hypothesis.text.lower()) == 1
    ]
    min_confidence = MIN_VARIANT_SHARE * _sum_confidence(_find_support(word, hypotheses))
    if not variants or _sum_confidence(variants) < min_confidence:
        return None
    best_variant = max(variants, key=weigh_reading).words[0]
    return replace(word, text=best_variant.text, confidence=best_variant.confidence)


def _is_truncation_of(word: Word, hypothesis: Line) -> bool:
    """Detect a reading whose strip cut off the first or last letters of `word`."""
    text, part = normalize_spelling(word.text), normalize_spelling(hypothesis.text)
    is_narrower = word.box.width - hypothesis.box.width >= MIN_TRUNCATED_WIDTH * word.box.height
    return part != text and part in text and is_narrower and _is_plausible(word.text)


def _count_votes(word: Word, hypotheses: Sequence[Line]) -> tuple[float, float]:
    """Return the weighted support of a spelling, then that of its case and punctuation."""
    support = _find_support(word, hypotheses)
    weights = heapq.nlargest(MAX_VOTE_COUNT, map(weigh_reading, support))
    return (
        weigh_spelling(word) * _combine_confidences(weights),
        sum(weigh_reading(hypothesis) for hypothesis in support if hypothesis.text == word.text),
    )


def _combine_confidences(confidences: Iterable[float]) -> float:
    best, *others = sorted(confidences, reverse=True) or [0.0]
    return 1 - (1 - best) * math.prod(1 - CONFIRMATION_WEIGHT * other for other in others)


def _collect_hypotheses(word: Word, readings: Sequence[Line]) -> list[Line]:
    """Return what each reading has at the word's position, which may be several words."""
    return [Line(words) for line in readings if (words := _find_overlapping_words(word, line))]


def _find_overlapping_words(word: Word, line: Line) -> tuple[Word, ...]:
    return tuple(
        other
        for other in line.words
        if other.character_count and word.box.measure_overlap_ratio(other.box) >= MIN_WORD_OVERLAP
    )


def _is_same_extent(word: Word, hypothesis: Line) -> bool:
    width = max(word.box.width, hypothesis.box.width)
    shared_width = word.box.measure_x_overlap(hypothesis.box)
    return len(hypothesis.words) == 1 and shared_width >= MIN_SAME_WORD_OVERLAP * width


def _find_support(word: Word, hypotheses: Sequence[Line]) -> list[Line]:
    return [hypothesis for hypothesis in hypotheses if _is_confirmed_by(word, hypothesis)]


def _is_confirmed_by(word: Word, hypothesis: Line) -> bool:
    text, hypothesis_text = normalize_spelling(word.text), normalize_spelling(hypothesis.text)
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
    is_sensible = is_english(hypothesis.text) or not _is_plausible(word.text)
    return is_sensible and not hypothesis.is_fragment


def _find_numbers(text: str) -> set[str]:
    return set(re.findall(r"\d+", text))


def _sum_confidence(hypotheses: Sequence[Line]) -> float:
    return sum(map(weigh_reading, hypotheses))
