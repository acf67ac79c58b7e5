"""Compares a word with its hypotheses: what the other readings have at the same position."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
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
# A spelling lacks letters if it is narrower by this share of the line's height.
MIN_TRUNCATED_WIDTH = 0.25
ORDINAL_DAY = re.compile(rf"(?=\d+{ORDINAL_SUFFIX}){DAY}\b", re.IGNORECASE)
# A reading loses this much weight for each point of irregularity above that of ordinary print.
IRREGULARITY_DISCOUNT = 0.05
ORDINARY_IRREGULARITY = 2
MIN_READING_WEIGHT = 0.6
# Another value disputes a word when its readings have this share of the word's total confidence.
MIN_DISPUTE_SHARE = 0.34
MIN_DISPUTE_CONFIDENCE = 0.5


def collect_hypotheses(word: Word, readings: Sequence[Line]) -> list[Line]:
    """Return what each reading has at the word's position, which may be several words."""
    return [Line(words) for line in readings if (words := find_overlapping_words(word, line))]


def find_overlapping_words(word: Word, line: Line) -> tuple[Word, ...]:
    return tuple(
        other
        for other in line.words
        if other.character_count and word.box.measure_overlap_ratio(other.box) >= MIN_WORD_OVERLAP
    )


def find_support(word: Word, hypotheses: Sequence[Line]) -> list[Line]:
    return [hypothesis for hypothesis in hypotheses if _is_confirmed_by(word, hypothesis)]


def is_disputed(word: Word, hypotheses: Sequence[Line], support_confidence: float) -> bool:
    conflicts = [
        hypothesis
        for hypothesis in hypotheses
        if hypothesis.confidence >= MIN_DISPUTE_CONFIDENCE and _is_contradicted_by(word, hypothesis)
    ]
    return bool(conflicts) and sum_confidence(conflicts) >= MIN_DISPUTE_SHARE * support_confidence


def is_same_extent(word: Word, hypothesis: Line) -> bool:
    width = max(word.box.width, hypothesis.box.width)
    shared_width = word.box.measure_x_overlap(hypothesis.box)
    return len(hypothesis.words) == 1 and shared_width >= MIN_SAME_WORD_OVERLAP * width


def is_truncation_of(word: Word, hypothesis: Line) -> bool:
    """Detect a reading whose strip cut off the first or last letters of `word`."""
    text, part = normalize_spelling(word.text), normalize_spelling(hypothesis.text)
    is_narrower = word.box.width - hypothesis.box.width >= MIN_TRUNCATED_WIDTH * word.box.height
    return part != text and part in text and is_narrower and is_plausible(word.text)


def is_plausible(text: str) -> bool:
    if any(map(str.isdigit, text)):
        return has_date_or_time(text) or ORDINAL_DAY.match(text) is not None
    return is_english(text) or has_calendar_term(text)


def weigh_reading(line: Line) -> float:
    """Return the confidence of `line`, reduced if its ink was cluttered."""
    discount = IRREGULARITY_DISCOUNT * max(line.irregularity - ORDINARY_IRREGULARITY, 0)
    return line.confidence * max(1 - discount, MIN_READING_WEIGHT)


def sum_confidence(hypotheses: Sequence[Line]) -> float:
    return sum(map(weigh_reading, hypotheses))


def normalize_spelling(text: str) -> str:
    return "".join(filter(str.isalnum, text)).lower()


def _is_confirmed_by(word: Word, hypothesis: Line) -> bool:
    text, hypothesis_text = normalize_spelling(word.text), normalize_spelling(hypothesis.text)
    if text == hypothesis_text:
        return True
    # The hypothesis may lack a space: "at7pm" confirms "7pm", but "17pm" does not.
    is_part = not is_same_extent(word, hypothesis) and text in hypothesis_text
    return is_part and _find_numbers(word.text) <= _find_numbers(hypothesis.text)


def _is_contradicted_by(word: Word, hypothesis: Line) -> bool:
    """Return whether `hypothesis` is a different, and equally sensible, reading of the word."""
    if _is_confirmed_by(word, hypothesis):
        return False
    if not is_same_extent(word, hypothesis):
        numbers, hypothesis_numbers = _find_numbers(word.text), _find_numbers(hypothesis.text)
        if hypothesis.box.width > word.box.width:
            return bool(hypothesis_numbers) and not numbers <= hypothesis_numbers
        # A narrower reading may lack digits, but may not have others.
        return bool(numbers) and any(number not in word.text for number in hypothesis_numbers)
    if value := get_temporal_value(word.text):
        return get_temporal_value(hypothesis.text) not in ("", value)
    is_sensible = is_english(hypothesis.text) or not is_plausible(word.text)
    return is_sensible and not hypothesis.is_fragment


def _find_numbers(text: str) -> set[str]:
    return set(re.findall(r"\d+", text))
