"""Finds the names on a poster, each with its line and the role that its context gives it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from letter_calendar.extraction.document import TextLine
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.titles.posters.trimming import read_name
from letter_calendar.extraction.vocabulary import poster_cues
from letter_calendar.extraction.vocabulary.labels import LabelKind

# How many of the largest lines are candidates for each of several events.
SHARED_LINE_COUNT = 15
# As a share of the page's height. On a poster of few words, even the smallest type is larger.
MAX_BODY_SIZE = 0.025
# Type that is this many times the body's size is no more prominent for being larger still.
MAX_SIZE = 10
# A longer line is a paragraph.
MAX_LINE_LENGTH = 160
# The name above a lone "presents" can take this many lines.
MAX_ORGANIZER_LINE_COUNT = 2

LEADING_ARTICLE = re.compile(r"\W*(?:(?:for|to|at) )?(?:(?:our|their|its|an?) )?")
QUESTION_MARK = re.compile(r"\?")
ORNAMENT = re.compile(r"[=~_¢©«»<>\\]")  # As OCR reads a rule or a flourish
PAIRED_MARKS = (("“", "”"), ("(", ")"))


class Role(Enum):
    """What the words around a name say about it."""

    INTRODUCED = auto()
    """It follows words such as "presents" or "join us for"."""
    INTRODUCER = auto()
    """Such words follow it, which makes it the organizer's."""
    LABELLED = auto()
    """It is the value of a label such as "Title:"."""


@dataclass(frozen=True)
class Name:
    excerpt: Excerpt
    line: TextLine
    line_excerpt: Excerpt
    role: Role | None

    @cached_property
    def original(self) -> str:
        """The name as printed, without ornaments and marks that have lost their pair."""
        text = self.excerpt.original + ("?" if self.excerpt.match_after(QUESTION_MARK) else "")
        text = " ".join(ORNAMENT.sub(" ", text).split())
        for opening, closing in PAIRED_MARKS:
            if text.count(opening) != text.count(closing):
                text = text.replace(opening, "").replace(closing, "")
        return text

    @cached_property
    def has_event_noun(self) -> bool:
        return bool(find_event_nouns(self.excerpt))

    @cached_property
    def ends_with_event_noun(self) -> bool:
        return any(noun.end() == self.excerpt.end for noun in find_event_nouns(self.excerpt))

    @cached_property
    def is_cut_short(self) -> bool:
        """Whether only a word such as "in" follows the name in its line, so the rest is unread."""
        rest = self.line_excerpt.slice(self.excerpt.end)
        return poster_cues.OPEN_ENDING.fullmatch(rest.text.strip()) is not None

    @cached_property
    def size(self) -> float:
        """The font size as a multiple of that of body text."""
        return min(max(self.line.relative_size, self.line.font_size / MAX_BODY_SIZE), MAX_SIZE)

    @cached_property
    def word_count(self) -> int:
        return len(WORD.findall(self.excerpt.folded))


def find_names(scope: Scope) -> list[Name]:
    analysis = scope.analysis
    lines = analysis.passage.text_lines
    excerpts = [analysis.get_excerpt(line.span) for line in lines]
    return [
        Name(name, lines[index], excerpts[index], role)
        for index in _select_indexes(lines, scope)
        if len(excerpts[index].text) <= MAX_LINE_LENGTH
        for part, role in _split_line(excerpts, index, analysis)
        if (name := read_name(part))
    ]


def _select_indexes(lines: Sequence[TextLine], scope: Scope) -> list[int]:
    """One of several events can be named only by its own lines and by the page's largest."""
    indexes = range(len(lines))
    if scope.is_sole:
        return list(indexes)
    largest = sorted(indexes, key=lambda index: -lines[index].font_size)[:SHARED_LINE_COUNT]
    own = [scope.anchor.sentence, *filter(None, [scope.heading])]
    return [
        index
        for index in indexes
        if index in largest or any(sentence.overlaps(lines[index].span) for sentence in own)
    ]


def _split_line(
    excerpts: Sequence[Excerpt], index: int, analysis: Analysis
) -> list[tuple[Excerpt, Role | None]]:
    """Return the parts of the line at `index` that can hold a name, each with its role."""
    line = excerpts[index]
    cell = analysis.get_sentence(line).get_cell(line.end - 1)
    if cell and cell.kind is LabelKind.TITLE:
        return [(line.slice(max(line.start, cell.value.start)), Role.LABELLED)]
    if introduction := line.search(poster_cues.INTRODUCTION):
        organizer, rest = line.slice(end=introduction.start()), line.slice(introduction.end())
        article = rest.match(LEADING_ARTICLE)
        rest = rest.slice(article.end()) if article else rest
        # "Get Ready for College" is a name as a whole.
        if organizer.text or len(rest.list_words()) != 1 or find_event_nouns(rest):
            return [(organizer, Role.INTRODUCER), (rest, Role.INTRODUCED)]
    if index and excerpts[index - 1].search(poster_cues.INTRODUCTION_ENDING):
        return [(line, Role.INTRODUCED)]
    below = excerpts[index + 1 : index + 1 + MAX_ORGANIZER_LINE_COUNT]
    is_introducer = any(poster_cues.PRESENTS.fullmatch(item.text) for item in below)
    return [(line, Role.INTRODUCER if is_introducer else None)]
