"""Helpers for building regular expressions from vocabularies and applying them near a position."""

import re
from collections.abc import Callable, Iterable
from itertools import chain

# A cue further than this from a date or time does not describe it. The bound also keeps the work
# per mention constant.
CUE_WINDOW = 100
# A first letter that no quantifier follows.
LITERAL_INITIAL = re.compile(r"[a-z](?![?*+{])")
# What terms can share: such a letter, any first word, or the start of the text.
SHARED_OPENING = re.compile(r"(?:[a-z]|\\w\+|\^)(?![?*+{])")
# The "(?:is|are)" of "(?:is|are) closed"
LEADING_CHOICE = re.compile(r"\(\?:([^()\[\]]+)\)(?![?*+{])")
# The "(?<!the )" of "(?<!the )cancelled"
LEADING_LOOKBEHINDS = re.compile(r"(?:\(\?<[=!][^()|]+\))+")
# A parenthesis or a bar, and the escapes and character classes in which those mean nothing.
GROUP_SYNTAX = re.compile(r"\\.|\[(?:\\.|[^\]\\])+\]|[(|)]")
# Expanding a group repeats the rest of its term. Beyond this many characters, compiling is slow.
MAX_EXPANSION_LENGTH = 8_000


def split_terms(terms: str) -> list[str]:
    """Split a vocabulary that is written as comma-separated terms over several lines."""
    return [term.strip() for term in re.split(r", |\n", terms) if term.strip()]


def join_terms(terms: str | Iterable[str]) -> str:
    """Return a group that matches any term, the longest first. A term can be a pattern.

    Terms share their first letters, as in a trie, because `re` tries alternatives one by one.
    """
    alternatives = split_terms(terms) if isinstance(terms, str) else terms
    longest_first = sorted(dict.fromkeys(alternatives), key=len, reverse=True)
    expanded = chain.from_iterable(map(_expand_leading_choice, longest_first))
    branches = _merge_openings(expanded, join_terms)
    # The order is settled here. The rest rewrites the branches that have no first letter yet.
    exposed = chain.from_iterable(map(_expose_initials, branches))
    return _join_branches(_merge_openings(exposed, _join_branches))


def _join_branches(branches: Iterable[str]) -> str:
    return f"(?:{'|'.join(branches)})"


def _merge_openings(terms: Iterable[str], join_rests: Callable[[Iterable[str]], str]) -> list[str]:
    """Make one branch of all the terms that have the same opening."""
    terms_by_opening: dict[str, list[str]] = {}
    for term in terms:
        match = SHARED_OPENING.match(term)
        terms_by_opening.setdefault(match.group() if match else term, []).append(term)
    return [
        opening + join_rests(term[len(opening) :] for term in group) if len(group) > 1 else group[0]
        for opening, group in terms_by_opening.items()
    ]


def _expand_leading_choice(term: str) -> list[str]:
    """Turn "(?:is|are) closed" into "is closed" and "are closed", which have first letters."""
    choice = LEADING_CHOICE.match(term)
    return [word + term[choice.end() :] for word in choice[1].split("|")] if choice else [term]


def _expose_initials(term: str) -> list[str]:
    """Rewrite `term` as alternatives that start with a letter, as far as its syntax allows.

    `re` skips such an alternative with one comparison, and has to enter any other.
    """
    if lookbehinds := LEADING_LOOKBEHINDS.match(term):
        # "(?<!the )cancelled" becomes "c(?<!the c)ancelled".
        return [
            rest[0] + lookbehinds.group().replace(")", f"{rest[0]})") + rest[1:]
            if LITERAL_INITIAL.match(rest)
            else lookbehinds.group() + rest
            for rest in _expose_initials(term[lookbehinds.end() :])
        ]
    if not term.startswith("(?:"):
        return [term]
    # "(?:is|are) closed" becomes "is closed" and "are closed".
    choices, rest = _split_leading_group(term)
    if rest.startswith("?") and not rest.startswith(("??", "?+")):
        choices, rest = [*choices, ""], rest[1:]
    elif rest.startswith(("?", "*", "+", "{")):
        return [term]
    expanded = [item for choice in choices for item in _expose_initials(choice + rest)]
    return expanded if len(expanded) * len(rest) <= MAX_EXPANSION_LENGTH else [term]


def _split_leading_group(term: str) -> tuple[list[str], str]:
    """Return the alternatives of the "(?:" group that opens `term`, and the text after it."""
    choices, start, depth = [], len("(?:"), 1
    for token in GROUP_SYNTAX.finditer(term, start):
        if depth == 1 and token.group() in "|)":
            choices.append(term[start : token.start()])
            start = token.end()
        depth += (token.group() == "(") - (token.group() == ")")
        if depth == 0:
            break
    return choices, term[start:]


def compile_terms(terms: str) -> re.Pattern[str]:
    """Match any term as whole words."""
    return re.compile(rf"(?<!\w){join_terms(terms)}(?!\w)")


def compile_ending(terms: str) -> re.Pattern[str]:
    """Match any term as the last words of a text, ignoring trailing separators."""
    return re.compile(rf"(?<!\w)(?<!\w-){join_terms(terms)}[ \t:,(-]{{0,6}}\Z")


def compile_opening(terms: str, separators: str = " \t:,()|-") -> re.Pattern[str]:
    """With `match`, find any term as the first words of a text, ignoring leading separators."""
    return re.compile(rf"[{separators}]{{0,6}}{join_terms(terms)}(?!\w)")


def start_with_word(word: str) -> str:
    r"""Match like `\bword`. `re` finds a pattern that starts with a literal many times faster."""
    return rf"{word}(?<!\w{word})"


def find_hinted(pattern: re.Pattern[str], hints: Iterable[str], text: str) -> list[re.Match[str]]:
    """Skip the search if `text` has none of `hints`. Every match of `pattern` must contain one."""
    for hint in hints:
        if hint in text:
            return list(pattern.finditer(text))
    return []


def search_before(
    pattern: re.Pattern[str], text: str, position: int, window: int = CUE_WINDOW
) -> re.Match[str] | None:
    return pattern.search(text, max(0, position - window), position)
