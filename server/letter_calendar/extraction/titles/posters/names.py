"""Reads the name, if any, in each line of a poster."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from letter_calendar.extraction.document import TextLine
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH
from letter_calendar.extraction.vocabulary import poster_cues

MIN_LETTER_COUNT = 3
MAX_STRAY_WORD_LENGTH = 3
# As a share of the page's height. On a poster of few words, even the smallest type is larger.
MAX_BODY_SIZE = 0.025
# Type that is this many times the body's size is no more prominent for being larger still.
MAX_SIZE = 10
# A longer line is a paragraph.
MAX_LINE_LENGTH = 160
# The name above a lone "presents" can take this many lines.
MAX_ORGANIZER_LINE_COUNT = 2

VALUES = re.compile(r"[\x00-\x03]+")
LEADING_ARTICLE = re.compile(r"\W*(?:(?:for|to|at) )?(?:(?:our|their|its|an?) )?")
# Where a name ends and its place, its credits or a remark begin.
VENUE_LINK = re.compile(r" (?:at|in|@) ")
REMARK_START = re.compile(r" \(| \| |: | - |[!?.] |, | (?:with|featuring|by|for) ")
DANGLING_END = re.compile(r"(?: (?:at|on|in|from|of|for|to|and|with|the|is|this|every))+\Z")
PAIRED_MARKS = ("“”", "()")


@dataclass(frozen=True)
class Name:
    excerpt: Excerpt
    line: TextLine
    line_excerpt: Excerpt
    is_introduced: bool
    """Whether it follows words such as "presents" or "join us for"."""
    is_introducer: bool
    """Whether such words follow it, which makes it the organizer's."""

    @property
    def original(self) -> str:
        """The name as printed, without a quotation mark or a bracket that has lost its pair."""
        text = self.excerpt.original
        for opening, closing in PAIRED_MARKS:
            if text.count(opening) != text.count(closing):
                text = text.replace(opening, "").replace(closing, "")
        return text

    @property
    def has_event_noun(self) -> bool:
        return bool(find_event_nouns(self.excerpt))

    @property
    def size(self) -> float:
        """The font size as a multiple of that of body text."""
        return min(max(self.line.relative_size, self.line.font_size / MAX_BODY_SIZE), MAX_SIZE)

    @property
    def word_count(self) -> int:
        return len(self.excerpt.list_words())


def find_names(lines: Sequence[TextLine], analysis: Analysis) -> list[Name]:
    excerpts = [analysis.get_excerpt(line.span) for line in lines]
    names = []
    for index, (line, excerpt) in enumerate(zip(lines, excerpts, strict=True)):
        if len(excerpt.text) > MAX_LINE_LENGTH:
            continue
        above = excerpts[index - 1].text if index else ""
        below = excerpts[index + 1 : index + 1 + MAX_ORGANIZER_LINE_COUNT]
        is_introduced = poster_cues.INTRODUCTION_ENDING.search(above) is not None
        is_introducer = any(poster_cues.PRESENTS.fullmatch(item.text) for item in below)
        if introduction := excerpt.search(poster_cues.INTRODUCTION):
            rest = excerpt.slice(introduction.end())
            article = rest.match(LEADING_ARTICLE)
            parts = [
                (excerpt.slice(end=introduction.start()), False, True),
                (rest.slice(article.end()) if article else rest, True, False),
            ]
        else:
            parts = [(excerpt, is_introduced, is_introducer)]
        for part, is_introduced, is_introducer in parts:
            if name := _read_name(part):
                names.append(Name(name, line, excerpt, is_introduced, is_introducer))
    return names


def _read_name(text: Excerpt) -> Excerpt | None:
    """Return the words of `text` without its date, its time and its place."""
    runs = [run for run in map(_trim_name, _split_at_values(text)) if run]
    name = next(filter(find_event_nouns, runs), runs[0] if runs else None)
    if name is None:
        return None
    links = (link for link in name.find_all(VENUE_LINK) if is_venue(name.slice(link.end())))
    if link := next(links, None):
        name = name.slice(end=link.start())
    if len(name.text) > MAX_TITLE_LENGTH:
        breaks = [mark.start() for mark in name.find_all(REMARK_START)]
        ends = [end for end in breaks if end - name.start <= MAX_TITLE_LENGTH]
        return _trim_name(name.slice(end=ends[-1])) if ends else None
    return _trim_name(name)


def _split_at_values(text: Excerpt) -> Iterator[Excerpt]:
    spans = [(text.start, text.start), *(x.span() for x in text.find_all(VALUES)), (text.end, 0)]
    for (_, start), (end, _) in pairwise(spans):
        yield text.slice(start, end)


def _trim_name(text: Excerpt) -> Excerpt | None:
    name = text.trim()
    if name is None:
        return None
    name = _trim_stray_words(name)
    if dangling := name.search(DANGLING_END):
        name = name.slice(end=dangling.start())
    return name if sum(map(str.isalpha, name.text)) >= MIN_LETTER_COUNT else None


def _trim_stray_words(name: Excerpt) -> Excerpt:
    """Drop the "e" or "fer" that OCR made of an ornament beside a name in capitals."""
    words = name.list_words()
    kept = [x for x in words if len(x.text) > MAX_STRAY_WORD_LENGTH or not x.original.islower()]
    trimmed = name.slice(kept[0].start, kept[-1].end) if kept else name
    return trimmed if trimmed.original.isupper() else name
