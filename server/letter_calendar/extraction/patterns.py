"""Helpers for building regular expressions from vocabularies and applying them near a position."""

import re
from collections.abc import Iterable

# A cue further than this from a date or time does not describe it. The bound also keeps the work
# per mention constant.
CUE_WINDOW = 100
# A first letter that no quantifier follows.
LITERAL_INITIAL = re.compile(r"[a-z](?![?*+{])")


def split_terms(terms: str) -> list[str]:
    """Split a vocabulary that is written as comma-separated terms over several lines."""
    return [term.strip() for term in re.split(r", |\n", terms) if term.strip()]


def join_terms(terms: str | Iterable[str]) -> str:
    """Return a group that matches any term, the longest first. A term can be a pattern."""
    alternatives = split_terms(terms) if isinstance(terms, str) else terms
    return f"(?:{'|'.join(sorted(alternatives, key=len, reverse=True))})"


def join_many_terms(terms: str) -> str:
    """Like `join_terms`, but branch on the first letter, which is faster for hundreds of terms."""
    endings_by_initial: dict[str, list[str]] = {}
    patterns = []
    for term in split_terms(terms):
        if LITERAL_INITIAL.match(term):
            endings_by_initial.setdefault(term[0], []).append(term[1:])
        else:
            patterns.append(term)
    branches = [initial + join_terms(endings) for initial, endings in endings_by_initial.items()]
    return f"(?:{'|'.join([join_terms(patterns), *branches] if patterns else branches)})"


def compile_terms(terms: str) -> re.Pattern[str]:
    """Match any term as whole words."""
    return re.compile(rf"(?<!\w){join_terms(terms)}(?!\w)")


def compile_ending(terms: str) -> re.Pattern[str]:
    """Match any term as the last words of a text, ignoring trailing separators."""
    return re.compile(rf"(?<!\w)(?<!\w-){join_terms(terms)}[ \t:,(-]{{0,6}}\Z")


def compile_opening(terms: str, separators: str = " \t:,()|-") -> re.Pattern[str]:
    """With `match`, find any term as the first words of a text, ignoring leading separators."""
    return re.compile(rf"[{separators}]{{0,6}}{join_terms(terms)}(?!\w)")


def search_before(
    pattern: re.Pattern[str], text: str, position: int, window: int = CUE_WINDOW
) -> re.Match[str] | None:
    return pattern.search(text, max(0, position - window), position)
