"""Finds the edges of names, for titles and locations alike."""

import re
from collections.abc import Iterator
from itertools import chain, islice

from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.vocabulary.words import (
    ABBREVIATIONS,
    ACRONYMS,
    DETERMINERS,
    MINOR_WORDS,
    STOP_WORDS,
)

MAX_NAME_WORD_COUNT = 8
MAX_NAME_LENGTH = 120
# A longer word in capitals is emphasized, and no acronym.
MAX_ACRONYM_LENGTH = 6

# What separates two words of one name: " ", " & " or the ". " of "St. Mary's".
WORD_GAP = re.compile(r" {1,2}| ?[&+/] ?|\. ?| #")
# Inside a name when capitalized words are on both sides: "Museum of Natural History".
NAME_LINK = re.compile(
    r" (?:of the|of|and|on the|upon|(?<=christ )the|(?<=john )the|(?<=mary )the) "
)
# What separates the parts of "Quiz night | Town Hall, 7pm (bring a pen)".
PART_BREAK = re.compile(
    r"\x01+'s\b|[\x00-\x03\t|,;()\[\]]+| -+ |-{2,}|(?<=\w{3})- (?!and |or )| [/~] |:+ | {2,}|[!?]+ "
    r"|\.{3,}|…"
)
LOCATION_NAME_END = re.compile(
    r"(?:\d (?:[\w.']+ ){1,3}(?:st|dr)| rd|\b(?:room|studio|hall|building|block|court|suite) \w)\Z"
)
# 5C2, but not 41st
CODE = re.compile(r"(?!\d+(?:st|nd|rd|th)\Z).*\d")
INNER_CAPITAL = re.compile(r"[a-z]{1,3}[A-Z]")
# A word with consonants at either end that English can pronounce. "PCI" and "OKC" are none.
PRONOUNCEABLE = re.compile(
    r"(?=(?:[^aeiouy]|[bcfgkps]l|[bcdfgkptw]r|[cgkprstwz]h|[dst]w|s[ckmnpqt][hlr]?|[cpst]hr|kn|mc"
    r"|ll|ps)?[aeiouy]).*[aeiouy](?:[hlrw]?[^aeiouy]|[lnrw]?(?:[cst]h|tch)|gh[nt]?|ph|c[kt]|[fpsx]t"
    r"|s[kmp]|m[bnp]t?|n[cdgktxz]|gn|[lnrt]z|r?ld|r[ls]t|([^aeiouy])\1)?s?(?:'s?|n't)?"
)


def split_parts(excerpt: Excerpt) -> Iterator[Excerpt]:
    """Yield the runs of words between separators, dates and times."""
    start = excerpt.start
    breaks = [match.span() for match in excerpt.find_all(PART_BREAK)]
    for break_start, break_end in [*breaks, (excerpt.end, excerpt.end)]:
        if part := excerpt.slice(start, break_start).trim():
            yield part
        start = break_end


def is_joined(left: Excerpt, right: Excerpt) -> bool:
    """Whether nothing between two words keeps them from being in one name."""
    gap = left.source.masked[left.end : right.start]
    if gap == " ":
        return True
    if gap == ". ":
        is_abbreviation = left.text in ABBREVIATIONS or (
            len(left.text) == 1 and left.text.isalpha()
        )
        return is_abbreviation and not ends_location_name(left)
    return WORD_GAP.fullmatch(gap) is not None


def ends_location_name(word: Excerpt) -> bool:
    """Whether the period after `word` ends a name, as in "12 Elm St." and "Studio A."."""
    return LOCATION_NAME_END.search(word.get_text_before(30) + word.text) is not None


def read_name(text: Excerpt) -> Excerpt | None:
    """Return the noun phrase that `text` starts with, without its determiner."""
    opening = text.slice(end=min(text.end, text.start + MAX_NAME_LENGTH))
    words = map(text.slice_match, opening.find_all(WORD))
    first_words = list(islice(words, 2))
    if not first_words or text.slice(end=first_words[0].start).text.strip(" \"'"):
        return None
    if len(first_words) > 1 and first_words[0].text in DETERMINERS and is_joined(*first_words):
        first_words.pop(0)
    name_words: list[Excerpt] = []
    for word in chain(first_words, words):
        link_end = _skip_name_link(name_words[-1], text) if name_words else word.start
        if word.start < link_end:
            continue
        is_linked = word.start == link_end
        if not (is_linked or is_joined(name_words[-1], word)) or not _is_name_word(
            word, name_words
        ):
            break
        name_words.append(word)
    del name_words[MAX_NAME_WORD_COUNT:]
    return text.slice(name_words[0].start, name_words[-1].end) if name_words else None


def _skip_name_link(word: Excerpt, text: Excerpt) -> int:
    """Return where the name goes on after `word`: past an "of" if it links two proper words."""
    link = word.match_after(NAME_LINK)
    is_inside = link and link.end() < text.end
    if link and is_inside and word.is_proper and text.slice(link.end()).is_capitalized:
        return link.end()
    return word.end


def _is_name_word(word: Excerpt, preceding_words: list[Excerpt]) -> bool:
    if word.text not in STOP_WORDS:
        return True
    is_letter = word.text in {"a", "w"} and bool(preceding_words)
    return word.is_proper and (is_letter or (len(word.text) > 1 and word.text not in MINOR_WORDS))


def restore_case(text: str) -> str:
    """Write a name that is all capitals in title case, and capitalize a name's first letter."""
    if text.isupper():
        text = WORD.sub(_restore_word_case, text.replace("’", "'"))
    # The first letter of "eSource" stays as it is.
    return text if INNER_CAPITAL.match(text) else text[:1].upper() + text[1:]


def _restore_word_case(match: re.Match[str]) -> str:
    word = match.group().lower()
    if word in MINOR_WORDS:
        return word
    is_short = len(word) <= MAX_ACRONYM_LENGTH and word.isascii() and word.isalpha()
    is_spoken = PRONOUNCEABLE.fullmatch(word) if is_short else re.search("[aeiouy]", word)
    is_word = is_spoken or word in ABBREVIATIONS or word[0].isdigit()
    is_acronym = word in ACRONYMS or CODE.match(word) or "&" in word or not is_word
    if is_acronym:
        return match.group()
    return f"Mc{word[2:].capitalize()}" if word.startswith("mc") else word.capitalize()
