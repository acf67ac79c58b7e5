"""Decides on the first and last word of a line, which may be cut off or be an icon."""

import re
from collections.abc import Sequence
from dataclasses import replace

from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.hypotheses import (
    MIN_TRUNCATED_WIDTH,
    collect_hypotheses,
    find_overlapping_words,
    find_support,
    is_truncation_of,
    sum_confidence,
)
from letter_calendar.extraction.pages.ocr.noise import is_clear_word
from letter_calendar.extraction.pages.vocabulary import (
    DAY,
    MONTH,
    ORDINAL_SUFFIX,
    get_temporal_value,
    has_calendar_term,
)

MIN_COMPLETION_CONFIDENCE = 0.65
MIN_DAY_COMPLETION_COUNT = 2
DAY_PATTERN = re.compile(rf"{DAY}[,.]?", re.IGNORECASE)

# A word at the end of a line may be an icon if it is this short or this doubtful.
MAX_STRAY_LENGTH = 3
MAX_STRAY_CONFIDENCE = 0.6
MIN_END_WORD_SUPPORT = 0.5
MIN_CONFIRMED_WORD_SUPPORT = 3
MIN_CLEAR_DIGIT_CONFIDENCE = 0.85
# An ornament beside "May 14th" must not become a second day.
DIGIT_BEFORE_DATE = re.compile(rf"^\d\d? {MONTH}\.? \d\d?(?:{ORDINAL_SUFFIX}|, )", re.IGNORECASE)
DIGIT_AFTER_DATE = re.compile(rf"\b{MONTH}\.? \d\d?{ORDINAL_SUFFIX} \d$", re.IGNORECASE)


def complete_word(word: Word, line: Line, readings: Sequence[Line]) -> Word:
    """Return the whole word or day, if the strip of `line` cut off its first or last characters."""
    if word not in (line.words[0], line.words[-1]):
        return word
    others = [
        other
        for hypothesis in collect_hypotheses(word, readings)
        for other in hypothesis.words
        if other.confidence >= MIN_COMPLETION_CONFIDENCE
        and find_overlapping_words(other, line) == (word,)
    ]
    if DAY_PATTERN.fullmatch(word.text) and has_calendar_term(line.text):
        return _complete_day(word, others)
    completions = [
        other
        for other in others
        if word.text.isalpha()
        and not any(map(str.isdigit, other.text))
        and is_truncation_of(other, Line((word,)))
    ]
    return max(completions, key=lambda other: other.confidence, default=word)


def is_stray_word(word: Word, line: Line, readings: Sequence[Line]) -> bool:
    """Detect an icon at the end of a line, which most readings of the line leave out."""
    if word not in (line.words[0], line.words[-1]) or not word.character_count:
        return False
    support = find_support(word, collect_hypotheses(word, readings))
    is_weak = word.character_count <= MAX_STRAY_LENGTH or word.confidence < MAX_STRAY_CONFIDENCE
    is_value = get_temporal_value(word.text) and has_calendar_term(line.text)
    if not is_weak or is_value or is_clear_word(word):
        return False
    whole_readings = [other for other in readings if other.box.width >= line.box.width / 2]
    if is_english(word.text) and word.character_count >= MAX_STRAY_LENGTH:
        if sum_confidence(support) >= MIN_CONFIRMED_WORD_SUPPORT:
            return False
        # A detection that stopped short of the word is no evidence against it.
        whole_readings = [other for other in whole_readings if find_overlapping_words(word, other)]
    is_outvoted = len(support) < MIN_END_WORD_SUPPORT * len(whole_readings)
    return is_outvoted and (word.character_count <= MAX_STRAY_LENGTH or len(support) == 1)


def trim_ornaments(line: Line, readings: Sequence[Line]) -> Line:
    """Remove a digit beside a complete date, unless most of `readings` are sure of it."""

    def is_unclear(word: Word) -> bool:
        support = find_support(word, collect_hypotheses(word, readings))
        clear_count = sum(other.confidence >= MIN_CLEAR_DIGIT_CONFIDENCE for other in support)
        return clear_count < MIN_END_WORD_SUPPORT * len(readings)

    words = line.words
    if DIGIT_BEFORE_DATE.search(line.text) and words[0].text.isdigit() and is_unclear(words[0]):
        words = words[1:]
    if DIGIT_AFTER_DATE.search(line.text) and words[-1].text.isdigit() and is_unclear(words[-1]):
        words = words[:-1]
    return Line(words)


def _complete_day(day: Word, others: Sequence[Word]) -> Word:
    """Return the 26 that several readings have for a narrower 6, disputed as it may be a frame."""
    value = get_temporal_value(day.text)
    completions = [
        other
        for other in others
        if DAY_PATTERN.fullmatch(other.text)
        and value != get_temporal_value(other.text)
        and value in get_temporal_value(other.text)
        and other.box.width - day.box.width >= MIN_TRUNCATED_WIDTH * day.font_size
    ]
    if len(completions) < MIN_DAY_COMPLETION_COUNT:
        return day
    return replace(max(completions, key=lambda other: other.confidence), is_disputed=True)
