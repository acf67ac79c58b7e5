"""Finds the kind of event in a poster's small print, for a headline that does not say it."""

import re

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH, is_vague, list_stems
from letter_calendar.extraction.titles.posters.companions import SEPARATOR
from letter_calendar.extraction.vocabulary.poster_cues import INTRODUCTIONS

# "Join us for a", "It's our" or "A" at the start of a line, and the words that can be a name.
ANNOUNCED_PHRASE = re.compile(
    rf"(?:(?:(?<!\w){join_terms(INTRODUCTIONS)}|\bit's) (?:our|an?|the)|(?<![^\n])an?) "
    r"(?P<phrase>(?:(?!(?:of|for|with|to|in|at|on|and|about|by|from)\b)[\w'-]{1,20}\b ?){1,5})"
)


def find_announced_kind(scope: Scope) -> Excerpt | None:
    """Return the "barn dance" of "Come to our barn dance in the village"."""
    text = scope.analysis.whole
    for match in text.find_all(ANNOUNCED_PHRASE):
        phrase = text.slice(*match.span("phrase"))
        if nouns := find_event_nouns(phrase):
            kind = phrase.slice(end=nouns[-1].end())
            if not is_vague(kind.original):
                return kind
    return None


def add_kind(title: str, kind: Excerpt) -> str:
    if not list_stems(title).isdisjoint(list_stems(kind.original)):
        return title
    separator = " " if title.endswith("?") else SEPARATOR
    text = f"{title}{separator}{restore_case(kind.original)}"
    return text if len(text) <= MAX_TITLE_LENGTH else title
