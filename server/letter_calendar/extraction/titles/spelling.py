"""Gives a title's words the letter case that its item uses where it does not shout."""

import re
from collections import Counter

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import MAX_ACRONYM_LENGTH, restore_case
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.words import (
    ACRONYMS,
    FILLER_ADJECTIVES,
    MINOR_WORDS,
    STOP_WORDS,
)

# Among lower-case text, a word in capitals that is no longer than this is an acronym.
MAX_SHORT_WORD_LENGTH = 3
# The text on either side of a word that shows whether the word is part of a shouted phrase.
CONTEXT_LENGTH = 8

CAPITALIZED_WORD = re.compile(r"\b[A-Z][A-Za-z]{2,30}\b")
QUOTATION_MARK = re.compile(r"[\"“”]")


def respell_title(text: str, scope: Scope) -> str:
    """Turn "Fosdem WORKSHOP" into "FOSDEM Workshop", if the item writes "at FOSDEM we"."""
    context = "\n".join(item.source.original[item.start : item.end] for item in scope.sentences)
    is_acronym = text.isupper() and len(text) <= MAX_SHORT_WORD_LENGTH and not context.isupper()
    if is_acronym:
        return text
    restored = restore_case(EVENT_NOUN.sub(_restore_acronym, _balance_marks(text)))
    respelled = CAPITALIZED_WORD.sub(lambda word: _respell_word(word.group(), context), restored)
    return restored[:1] + respelled[1:]


def _restore_acronym(noun: re.Match[str]) -> str:
    return noun.group().upper() if noun.group() in ACRONYMS else noun.group()


def _balance_marks(text: str) -> str:
    """Drop the quotation marks, or the remark in brackets, that a name was cut inside of."""
    if text.count(" (") > text.count(")"):
        text = text.rpartition(" (")[0]
    marks = QUOTATION_MARK.findall(text)
    return QUOTATION_MARK.sub("", text).rstrip(", ") if len(marks) % 2 else text


def _respell_word(word: str, context: str) -> str:
    if word.upper() not in context:
        return word
    if word.isupper() and word.lower() in MINOR_WORDS:
        return word.lower()
    if _is_common_word(word.lower()):
        return restore_case(word) if len(word) > MAX_SHORT_WORD_LENGTH else word
    if word.isupper():
        return word
    spellings = Counter(_list_spellings(word, context))
    if len(word) > MAX_ACRONYM_LENGTH:
        del spellings[word.upper()]
    return max(spellings, key=spellings.__getitem__, default=word)


def _is_common_word(word: str) -> bool:
    return (
        word in STOP_WORDS
        or word in FILLER_ADJECTIVES
        or bool(EVENT_NOUN.fullmatch(word) or NOTICE_WORD.fullmatch(word))
    )


def _list_spellings(word: str, context: str) -> list[str]:
    """Return each occurrence of `word` that is not shouted, and not in a mailing list's tag."""
    return [
        match.group()
        for match in CAPITALIZED_WORD.finditer(context)
        if match.group().lower() == word.lower() and context[match.start() - 1] != "["
        if not match.group().isupper() or not _is_in_shouted_phrase(match)
    ]


def _is_in_shouted_phrase(word: re.Match[str]) -> bool:
    before = word.string[max(0, word.start() - CONTEXT_LENGTH) : word.start()].rpartition("\n")[2]
    after = word.string[word.end() : word.end() + CONTEXT_LENGTH].partition("\n")[0]
    return before.isupper() or after.isupper() or not (before + after).strip()
