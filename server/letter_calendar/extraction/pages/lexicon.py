"""Tells English words from the strings that OCR makes of pictures and ornate type."""

import re
from functools import cache, lru_cache

from spellchecker import SpellChecker

# Nearly every short string is a rare word or a name, so a short word must be a common one.
MAX_SHORT_WORD_LENGTH = 3
MIN_SHORT_WORD_FREQUENCY = 1000
MIN_COMMON_WORD_FREQUENCY = 3000
# The word list is American.
BRITISH_SPELLINGS = tuple(
    (re.compile(british), american)
    for british, american in (
        (r"our", "or"),
        (r"tre(?=s?$)", "ter"),
        (r"mme(?=s?$)", "m"),
        (r"is(?=e|ing|ation)", "iz"),
    )
)
# Each vote looks up the same words many times.
CACHE_SIZE = 4096
LETTER_RUN = re.compile(r"[^\W\d_]{2,}")


@lru_cache(CACHE_SIZE)
def measure_english_share(text: str) -> float:
    """Return the share of the letters in `text` that form known words; 0 without any letters."""
    runs = LETTER_RUN.findall(text.lower())
    return sum(len(run) for run in runs if _is_known(run)) / max(sum(map(len, runs)), 1)


def is_english(text: str) -> bool:
    return measure_english_share(text) == 1


def is_common_word(word: str) -> bool:
    return bool(_load_spell_checker().word_frequency[word.lower()] >= MIN_COMMON_WORD_FREQUENCY)


def _is_known(word: str) -> bool:
    frequencies = _load_spell_checker().word_frequency
    if len(word) <= MAX_SHORT_WORD_LENGTH:
        return frequencies[word] >= MIN_SHORT_WORD_FREQUENCY
    return word in frequencies or any(
        british.sub(american, word) in frequencies for british, american in BRITISH_SPELLINGS
    )


@cache
def _load_spell_checker() -> SpellChecker:
    return SpellChecker(language="en")
