"""Cuts a line of a poster down to the name in it."""

import re
from collections.abc import Iterator
from itertools import pairwise

from letter_calendar.extraction.layout.excerpts import WORD, Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH
from letter_calendar.extraction.vocabulary.poster_cues import (
    ANNOUNCEMENT_ENDING,
    CREDIT,
    SHEET_LEAD,
)

MIN_LETTER_COUNT = 3
MAX_STRAY_WORD_LENGTH = 3

NAMED_DAY = re.compile(r"(?!(?:this|next|every|to(?:day|night|morrow))\b)[a-z' .]+")
EDITION = re.compile(r"(?:(?:the|our) )?(?:\w+ )?annual")  # "The 5th Annual", above the name
VALUES = re.compile(r"[\x00-\x03]+(?:'s\b)?")
# Where a name ends and its place, its credits or a remark begin.
VENUE_LINK = re.compile(r" (?:at|in|@) ")
REMARK_START = re.compile(r" \(| \| |: | - |[!?.] |, | (?:with|featuring|by|for) ")
TRAILING_CREDIT = re.compile(
    r" [(\[]?(?:presented|hosted|sponsored|organi[sz]ed|directed|conducted|written) by "
)
DANGLING_END = re.compile(r"(?: (?:at|on|in|from|of|for|to|and|with|the|is|this|every))+\Z")


def read_name(text: Excerpt) -> Excerpt | None:
    """Return the words of `text` without its date, its time and its place."""
    runs = [run for run in map(_trim_name, _split_at_values(text)) if run]
    name = next(filter(find_event_nouns, runs), runs[0] if runs else None)
    if name is None:
        return None
    name = _remove_venue(_remove_credit(_remove_announcement(name)))
    if len(name.text) > MAX_TITLE_LENGTH:
        breaks = [mark.start() for mark in name.find_all(REMARK_START)]
        breaks += [noun.end() for noun in find_event_nouns(name)]
        ends = [end for end in breaks if end - name.start <= MAX_TITLE_LENGTH]
        return _trim_name(name.slice(end=max(ends))) if ends else None
    return _trim_name(name)


def _split_at_values(text: Excerpt) -> Iterator[Excerpt]:
    values = [text.slice_match(match) for match in text.find_all(VALUES)]
    # A weekday or a holiday with no date or time beside it is part of a name: "Taco Tuesday".
    if len(values) == 1 and not text.has_time and NAMED_DAY.fullmatch(values[0].folded):
        yield text
        return
    spans = [(text.start, text.start), *((x.start, x.end) for x in values), (text.end, text.end)]
    for (_, start), (end, _) in pairwise(spans):
        yield text.slice(start, end)


def _trim_name(text: Excerpt) -> Excerpt | None:
    words = list(WORD.finditer(text.source.folded, text.start, text.end))
    if not words:
        return None
    name = text.slice(words[0].start(), words[-1].end())
    name = _trim_stray_words(name)
    if dangling := name.search(DANGLING_END):
        name = name.slice(end=dangling.start())
    is_name = sum(map(str.isalpha, name.text)) >= MIN_LETTER_COUNT and not EDITION.fullmatch(
        name.text
    )
    return name if is_name else None


def _trim_stray_words(name: Excerpt) -> Excerpt:
    """Drop the "e" or "fer" that OCR made of an ornament beside a name in capitals."""
    words = name.list_words()
    kept = [x for x in words if len(x.text) > MAX_STRAY_WORD_LENGTH or not x.original.islower()]
    if not kept or len(kept) == len(words):
        return name
    trimmed = name.slice(kept[0].start, kept[-1].end)
    return trimmed if trimmed.original.isupper() else name


def _remove_announcement(name: Excerpt) -> Excerpt:
    """Cut "Notice of" or "is back" off a kind of event, but nothing off "Invitation to Joy"."""
    lead, ending = name.match(SHEET_LEAD), name.search(ANNOUNCEMENT_ENDING)
    rest = name.slice(lead.end() if lead else None, ending.start() if ending else None)
    return rest if find_event_nouns(rest) else name


def _remove_credit(name: Excerpt) -> Excerpt:
    """Cut off " hosted by Ann Lee", but not that of the credit "Written and directed by Ann"."""
    credit = name.search(TRAILING_CREDIT)
    return name.slice(end=credit.start()) if credit and not name.match(CREDIT) else name


def _remove_venue(name: Excerpt) -> Excerpt:
    """Cut off " at Oakmere Park", but not the unnamed place of "Music in the Park"."""
    links = list(name.find_all(VENUE_LINK))
    ends = [*(link.start() for link in links), name.end][1:]
    for link, end in zip(links, ends, strict=True):
        venue = name.slice(link.end(), end)
        if is_venue(venue) and len(venue.list_content_words()) > 1:
            return name.slice(end=link.start())
    return name
