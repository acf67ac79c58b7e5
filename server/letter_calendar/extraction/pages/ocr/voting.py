"""Puts each word of a line to a vote among the readings of that line."""

import heapq
import math
import re
from collections.abc import Iterable, Sequence
from dataclasses import replace

from rapidfuzz.distance import Levenshtein

from letter_calendar.extraction.pages.lexicon import is_english
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.dashes import restore_dashes
from letter_calendar.extraction.pages.ocr.ends import (
    DAY_PATTERN,
    complete_word,
    is_stray_word,
    trim_ornaments,
)
from letter_calendar.extraction.pages.ocr.hypotheses import (
    collect_hypotheses,
    find_overlapping_words,
    find_support,
    is_disputed,
    is_plausible,
    is_same_extent,
    is_truncation_of,
    normalize_spelling,
    sum_confidence,
    weigh_reading,
)
from letter_calendar.extraction.pages.ocr.repair import repair_line
from letter_calendar.extraction.pages.vocabulary import (
    MONTH_PATTERN,
    get_temporal_value,
    has_date_or_time,
)

# A word of the dictionary outvotes another spelling of similar confidence, and a date or time both.
PLAUSIBLE_SPELLING_WEIGHT = 1.3
TEMPORAL_SPELLING_WEIGHT = 1.45
# Readings of the same pixels are not independent, so a confirmation counts for less than the first.
CONFIRMATION_WEIGHT = 0.6
# One cluttered strip is read in many styles, which must not outvote a clean one by their number.
MAX_VOTE_COUNT = 4
# A spelling needs this share of the support of the most frequent one.
MIN_SPELLING_SHARE = 0.12
# An English word replaces an unknown one with this share of its support, unless both are short.
MIN_VARIANT_SHARE = 0.3
MIN_VARIANT_LENGTH = 4
# Agreement adds confidence only if the readings at a position mostly agree.
MIN_AGREEMENT = 0.5
# A capital that is cut off or distorted is read as a small letter: "FAIr", but not "DJs".
MISCASED_WORD = re.compile(r"[A-Z]{2,}[a-rt-z]\b")


def vote_on_line(line: Line, readings: Sequence[Line]) -> Line:
    """Return `line` with the spellings that `readings`, which include it, support most."""
    line = Line(tuple(complete_word(word, line, readings) for word in line.words))
    words = tuple(
        _vote_on_word(word, line, readings)
        for word in line.words
        if not is_stray_word(word, line, readings)
    )
    voted_line = trim_ornaments(Line(words or line.words), readings)
    # A word taken from another reading may complete a date that needs repair.
    return restore_dashes(repair_line(voted_line), readings)


def weigh_spelling(word: Word, line: Line) -> float:
    if has_date_or_time(word.text):
        return TEMPORAL_SPELLING_WEIGHT
    is_day = DAY_PATTERN.fullmatch(word.text) and MONTH_PATTERN.search(line.text)
    return PLAUSIBLE_SPELLING_WEIGHT if is_day or is_plausible(word.text) else 1


def _vote_on_word(word: Word, line: Line, readings: Sequence[Line]) -> Word:
    """Return the spelling with the most confidence. `readings` includes the word's own `line`."""
    # A completed day is disputed already, and the readings that cut it off would outvote it.
    if word.character_count == 0 or word.is_disputed:
        return word
    hypotheses = [
        hypothesis
        for hypothesis in collect_hypotheses(word, readings)
        if not is_truncation_of(word, hypothesis)
    ]
    spellings = [word] + [
        hypothesis.words[0]
        for hypothesis in hypotheses
        # A spelling that reaches over a neighbour would repeat it.
        if is_same_extent(word, hypothesis)
        and find_overlapping_words(hypothesis.words[0], line) == (word,)
        and not _repeats_neighbor(hypothesis.text, word, line)
    ]
    spellings.sort(key=lambda spelling: spelling.confidence)
    distinct_spellings = {spelling.text: spelling for spelling in spellings}.values()
    winner = max(
        _remove_rare_spellings(distinct_spellings, hypotheses),
        key=lambda spelling: _count_votes(spelling, line, hypotheses),
    )
    winner = _find_english_variant(winner, hypotheses) or _find_eleven(winner, spellings) or winner
    support = find_support(winner, hypotheses) or [Line((winner,))]
    confidences = heapq.nlargest(MAX_VOTE_COUNT, (hypothesis.confidence for hypothesis in support))
    # Nothing but the pixels confirms a name, and each style misreads those in the same way.
    is_name = (
        winner.text.isalpha()
        and not is_english(winner.text)
        and not get_temporal_value(winner.text)
    )
    is_miscased = bool(MISCASED_WORD.match(winner.text)) and not get_temporal_value(winner.text)
    is_agreed = sum_confidence(support) >= MIN_AGREEMENT * sum_confidence(hypotheses)
    return replace(
        winner,
        confidence=_combine_confidences(confidences)
        if is_agreed and not is_name
        else confidences[0],
        is_repaired=all(
            any(word.is_repaired for word in hypothesis.words) for hypothesis in support
        ),
        is_disputed=is_miscased or is_disputed(winner, hypotheses, sum_confidence(support)),
    )


def _remove_rare_spellings(spellings: Iterable[Word], hypotheses: Sequence[Line]) -> list[Word]:
    """Among dozens of readings, one or two are an English word or a time by chance."""
    supports = {word: sum_confidence(find_support(word, hypotheses)) for word in spellings}
    min_support = MIN_SPELLING_SHARE * max(supports.values())
    return [word for word, support in supports.items() if support >= min_support]


def _repeats_neighbor(text: str, word: Word, line: Line) -> bool:
    """Detect a spelling of `word` that takes in the characters beside it: "5pm" in "4-5 pm"."""
    spelling, own_spelling = normalize_spelling(text), normalize_spelling(word.text)
    is_longer = spelling != own_spelling and own_spelling in spelling
    return is_longer and spelling in normalize_spelling(line.text)


def _find_eleven(word: Word, spellings: Sequence[Word]) -> Word | None:
    """Return the 11 of another reading for a guessed 1, as Tesseract merges equal characters."""
    if not word.is_repaired or not word.text.startswith("1"):
        return None
    return next((other for other in spellings if other.text == f"1{word.text}"), None)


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
    min_confidence = MIN_VARIANT_SHARE * sum_confidence(find_support(word, hypotheses))
    if not variants or sum_confidence(variants) < min_confidence:
        return None
    best_variant = max(variants, key=weigh_reading).words[0]
    return replace(word, text=best_variant.text, confidence=best_variant.confidence)


def _count_votes(word: Word, line: Line, hypotheses: Sequence[Line]) -> tuple[float, float]:
    """Return the weighted support of a spelling, then that of its case and punctuation."""
    support = find_support(word, hypotheses)
    weights = heapq.nlargest(MAX_VOTE_COUNT, map(weigh_reading, support))
    return (
        weigh_spelling(word, line) * _combine_confidences(weights),
        sum(weigh_reading(hypothesis) for hypothesis in support if hypothesis.text == word.text),
    )


def _combine_confidences(confidences: Iterable[float]) -> float:
    best, *others = sorted(confidences, reverse=True) or [0.0]
    return 1 - (1 - best) * math.prod(1 - CONFIRMATION_WEIGHT * other for other in others)
