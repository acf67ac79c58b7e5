"""Corrects a word that OCR misread by one letter."""

import re
from collections.abc import Sequence
from dataclasses import replace

from letter_calendar.extraction.pages.lexicon import is_common_word, is_english
from letter_calendar.extraction.pages.lines import Line, Word

# A shorter string is one letter away from too many words, and is often an acronym or a name.
MISREAD_WORD = re.compile(r"(?<![\w@./])[^\W\d_]{5,}(?![\w@/]|\.\w)")
# A brand starts with a capital or a single letter, unlike "theFuture".
JOINED_WORDS = re.compile(r"([a-z]{2,})([A-Z][a-z]+)")
MIN_LENGTH_WITHOUT_WITNESS = 6
MIN_WITNESS_CONFIDENCE = 0.9
LOOK_ALIKE_GROUPS = ("CGO", "EF", "DOQ", "ILT", "bh", "ce", "ct", "ilt")


def correct_spelling(lines: Sequence[Line]) -> list[Line]:
    """Replace each unknown word by its near match on the page, or by a common look-alike."""
    witnesses = sorted(
        {
            text.lower()
            for line in lines
            for word in line.words
            if word.confidence >= MIN_WITNESS_CONFIDENCE
            for text in MISREAD_WORD.findall(word.text)
            if is_english(text)
        }
    )
    return [Line(tuple(_correct_word(word, witnesses) for word in line.words)) for line in lines]


def _correct_word(word: Word, witnesses: Sequence[str]) -> Word:
    text = MISREAD_WORD.sub(lambda match: _correct_text(match[0], witnesses), word.text)
    return word if text == word.text else replace(word, text=text)


def _correct_text(text: str, witnesses: Sequence[str]) -> str:
    if is_english(text):
        return text
    if (words := JOINED_WORDS.fullmatch(text)) and all(map(is_common_word, words.groups())):
        return " ".join(words.groups())
    look_alikes = _list_look_alikes(text)
    known = [other for other in look_alikes if other.lower() in witnesses]
    if not known and len(text) >= MIN_LENGTH_WITHOUT_WITNESS:
        known = [other for other in look_alikes if is_common_word(other)]
    return known[0] if len(known) == 1 else text


def _list_look_alikes(text: str) -> set[str]:
    return {
        text[:index] + other + text[index + 1 :]
        for index, letter in enumerate(text)
        for group in LOOK_ALIKE_GROUPS
        if letter in group
        for other in group
    }
