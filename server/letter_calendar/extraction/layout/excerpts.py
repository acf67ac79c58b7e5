"""A passage's text in three aligned forms, and the pieces of it that every later stage works on."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from functools import wraps
from typing import Any, TypeVar

from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.patterns import CUE_WINDOW
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# St, Mary's, check-up, P&C
WORD = re.compile(r"[^\W_][\w'&]{0,40}(?:-[\w'&]{1,40}){0,6}(?<=\w)'?")
# How far on either side of a name the letter case of its line is sampled.
CASE_WINDOW = 60

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, eq=False)
class Source:
    original: str
    folded: str
    """In lower case, with wrapped lines joined."""
    masked: str
    """`folded` with each date, time and recurrence replaced by its mask."""
    results: dict[tuple[object, int, int], Any] = field(default_factory=dict, repr=False)
    """What each function with `cache_in_source` returned for each range."""


def cache_in_source(function: Callable[["Excerpt"], ResultT]) -> Callable[["Excerpt"], ResultT]:
    """Run `function` once for each range of a source. The results are freed with the source."""

    @wraps(function)
    def get_result(excerpt: "Excerpt") -> ResultT:
        results: dict[tuple[object, int, int], ResultT] = excerpt.source.results
        key = (function, excerpt.start, excerpt.end)
        if key in results:
            return results[key]
        result = results[key] = function(excerpt)
        return result

    return get_result


# Never changed, but not frozen: an email makes thousands, and a frozen one is slow to create.
@dataclass(slots=True, unsafe_hash=True, init=False)
class Excerpt:
    """A range of a source. Patterns run on the masked text, and positions are the source's."""

    source: Source
    start: int
    end: int
    text: str = field(init=False, repr=False, compare=False)
    """The masked text of the range."""

    def __init__(self, source: Source, start: int, end: int) -> None:
        self.source = source
        self.start = start
        self.end = end
        self.text = source.masked[start:end]

    @property
    def span(self) -> TextSpan:
        return TextSpan(self.start, self.end)

    @property
    def folded(self) -> str:
        return self.source.folded[self.start : self.end]

    @property
    def original(self) -> str:
        """As the author wrote it, on one line and without emphasis marks."""
        return " ".join(self.source.original[self.start : self.end].replace("*", "").split())

    @property
    def has_date(self) -> bool:
        return DATE_MASK in self.text

    @property
    def has_time(self) -> bool:
        return TIME_MASK in self.text

    @property
    def is_capitalized(self) -> bool:
        return self.source.original[self.start].isupper()

    @property
    def is_in_mixed_case(self) -> bool:
        """Whether the text around mixes cases, so that a capital marks a name."""
        original = self.source.original
        before = original[max(0, self.start - CASE_WINDOW) : self.start].rsplit("\n\n", 1)[-1]
        around = before + original[self.start : self.start + CASE_WINDOW].split("\n\n", 1)[0]
        return not around.isupper() and not around.islower()

    @property
    def is_proper(self) -> bool:
        return self.is_capitalized and self.is_in_mixed_case

    @property
    def may_be_proper(self) -> bool:
        """Whether this is capitalized, or is in a text whose one letter case says nothing."""
        return self.is_capitalized or not self.is_in_mixed_case

    def slice(self, start: int | None = None, end: int | None = None) -> "Excerpt":
        """Return another range of the source. An omitted bound stays as it is."""
        return Excerpt(
            self.source, self.start if start is None else start, self.end if end is None else end
        )

    def slice_match(self, match: re.Match[str]) -> "Excerpt":
        return Excerpt(self.source, match.start(), match.end())

    def list_words(self) -> list["Excerpt"]:
        return [Excerpt(self.source, word.start(), word.end()) for word in find_words(self)]

    def list_content_words(self) -> list[str]:
        return list(_find_content_words(self))

    def trim(self) -> "Excerpt | None":
        """Drop punctuation and symbols from both ends. Return None if no word is left."""
        words = find_words(self)
        return self.slice(words[0].start(), words[-1].end()) if words else None

    def overlaps(self, other: "Excerpt | TextSpan") -> bool:
        return self.start < other.end and other.start < self.end

    def search(self, pattern: re.Pattern[str]) -> re.Match[str] | None:
        return pattern.search(self.source.masked, self.start, self.end)

    def match(self, pattern: re.Pattern[str]) -> re.Match[str] | None:
        return pattern.match(self.source.masked, self.start, self.end)

    def find_all(self, pattern: re.Pattern[str]) -> Iterator[re.Match[str]]:
        return pattern.finditer(self.source.masked, self.start, self.end)

    def get_text_before(self, length: int = CUE_WINDOW) -> str:
        return self.source.masked[max(0, self.start - length) : self.start]

    def match_after(self, pattern: re.Pattern[str]) -> re.Match[str] | None:
        return pattern.match(self.source.masked, self.end)


@cache_in_source
def find_words(excerpt: Excerpt) -> tuple[re.Match[str], ...]:
    return tuple(excerpt.find_all(WORD))


@cache_in_source
def find_word_texts(excerpt: Excerpt) -> Sequence[str]:
    return WORD.findall(excerpt.text)


@cache_in_source
def _find_content_words(excerpt: Excerpt) -> Sequence[str]:
    return _select_content_words(find_word_texts(excerpt))


def list_content_words(masked_text: str) -> list[str]:
    return _select_content_words(WORD.findall(masked_text))


def _select_content_words(words: Sequence[str]) -> list[str]:
    return [word for word in words if word not in STOP_WORDS and not word.isdigit()]
