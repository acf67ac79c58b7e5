"""Helpers for building regular expressions from vocabularies and applying them near a position."""

import re
from collections.abc import Iterable
from itertools import chain

# A cue further than this from a date or time does not describe it. The bound also keeps the work
# per mention constant.
CUE_WINDOW = 100
# A first letter that no quantifier follows.
LITERAL_INITIAL = re.compile(r"[a-z](?![?*+{])")
# The "(?:is|are)" of "(?:is|are) closed"
LEADING_CHOICE = re.compile(r"\(\?:([^()\[\]]+)\)(?![?*+{])")


def split_terms(terms: str) -> list[str]:
    """Split a vocabulary that is written as comma-separated terms over several lines."""
    return [term.strip() for term in re.split(r", |\n", terms) if term.strip()]


def join_terms(terms: str | Iterable[str]) -> str:
    """Return a group that matches any term, the longest first. A term can be a pattern.

    Terms share their first letters, as in a trie, because `re` tries alternatives one by one.
    """
    alternatives = split_terms(terms) if isinstance(terms, str) else terms
    terms_by_opening: dict[str, list[str]] = {}
    longest_first = sorted(dict.fromkeys(alternatives), key=len, reverse=True)
    for term in chain.from_iterable(map(_expand_leading_choice, longest_first)):
        opening = term[0] if LITERAL_INITIAL.match(term) else term
        terms_by_opening.setdefault(opening, []).append(term)
    branches = [
        opening + join_terms(term[1:] for term in group) if len(group) > 1 else group[0]
        for opening, group in terms_by_opening.items()
    ]
    return f"(?:{'|'.join(branches)})"


def _expand_leading_choice(term: str) -> list[str]:
    """Turn "(?:is|are) closed" into "is closed" and "are closed", which have first letters."""
    choice = LEADING_CHOICE.match(term)
    return [word + term[choice.end() :] for word in choice[1].split("|")] if choice else [term]


def compile_terms(terms: str) -> re.Pattern[str]:
    """Match any term as whole words."""
    return re.compile(rf"(?<!\w){join_terms(terms)}(?!\w)")


def compile_ending(terms: str) -> re.Pattern[str]:
    """Match any term as the last words of a text, ignoring trailing separators."""
    return re.compile(rf"(?<!\w)(?<!\w-){join_terms(terms)}[ \t:,(-]{{0,6}}\Z")


def compile_opening(terms: str, separators: str = " \t:,()|-") -> re.Pattern[str]:
    """With `match`, find any term as the first words of a text, ignoring leading separators."""
    return re.compile(rf"[{separators}]{{0,6}}{join_terms(terms)}(?!\w)")


def find_hinted(pattern: re.Pattern[str], hints: Iterable[str], text: str) -> list[re.Match[str]]:
    """Skip the search if `text` has none of `hints`. Every match of `pattern` must contain one."""
    return list(pattern.finditer(text)) if any(hint in text for hint in hints) else []


def search_before(
    pattern: re.Pattern[str], text: str, position: int, window: int = CUE_WINDOW
) -> re.Match[str] | None:
    return pattern.search(text, max(0, position - window), position)
