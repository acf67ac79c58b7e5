"""Removes the words around a name that announce it, urge the reader or say where."""

import re

from letter_calendar.extraction.layout.excerpts import Excerpt, find_words
from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH
from letter_calendar.extraction.vocabulary.event_nouns import PERIOD_NOUN
from letter_calendar.extraction.vocabulary.notices import (
    APPEAL_WORD,
    BOOKING_SUFFIX,
    NOTICE_PREFIX,
    NOTICE_SUFFIX,
    NOTICE_WORD,
    TIMING_WORD,
)
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# What is left of " starts at 7pm" once the date or the time is cut off.
DATE_LINK = re.compile(r" (?:for|from|(?:starts |begins )?at)\Z")
DETAIL_PREFIX = re.compile(r"(?:date|time|place) (?:and|&) (?:time|place) of (?:the |your )?")
DAY_FRACTION = re.compile(r"\A(?:all|half|full)[ -]")
# The "for " of "Sign up now for Tennis Camp"
APPEAL_LINK = re.compile(r"(?:for|to|until|till|on|about|regarding) (?=\w)")
# After one of these, a venue noun belongs to a topic: "on the changes to the library".
TOPIC_LINK = re.compile(r" (?:to|with|for|about) ")
# Where a name that is too long can end.
PHRASE_LINK = re.compile(
    r" (?:with|and|for|by|using|about|regarding|re|to|on|in|at|from) |(?<=\w{5})\. "
)
VENUE_LINK = re.compile(r" (?:at|in|@|on|from) ")


def strip_notice(part: Excerpt) -> Excerpt:
    part = _strip_appeal(part)
    if prefix := part.match(DETAIL_PREFIX) or part.match(NOTICE_PREFIX):
        part = part.slice(prefix.end())
    for pattern in (DATE_LINK, NOTICE_SUFFIX, BOOKING_SUFFIX):
        if suffix := part.search(pattern):
            part = part.slice(end=suffix.start())
    venue_links = (
        link for link in part.find_all(VENUE_LINK) if _is_location(part.slice(link.end()))
    )
    if link := next(venue_links, None):
        part = part.slice(end=link.start())
    return part


def _is_location(ending: Excerpt) -> bool:
    return is_venue(ending) and not ending.search(TOPIC_LINK)


def _strip_appeal(part: Excerpt) -> Excerpt:
    """Drop the "Only a few places left on our" that leads up to a name."""
    name_start, has_appeal = part.start, False
    for word in find_words(part):
        if APPEAL_WORD.fullmatch(word.group()):
            has_appeal = True
        elif word.group() not in STOP_WORDS:
            break
        link = APPEAL_LINK.match(word.string, word.start(), part.end) if has_appeal else None
        name_start = link.end() if link else name_start
    return part.slice(name_start)


def is_notice(name: Excerpt) -> bool:
    """Whether `name` only announces, dates or urges: "Update", "Next week", "Book now"."""
    words = [word.group() for word in find_words(name)]
    return (
        all(NOTICE_WORD.fullmatch(word) or TIMING_WORD.fullmatch(word) for word in words)
        or all(APPEAL_WORD.fullmatch(word) or word in STOP_WORDS for word in words)
        or PERIOD_NOUN.fullmatch(DAY_FRACTION.sub("", name.text)) is not None
    )


def shorten_name(part: Excerpt) -> Excerpt:
    """Drop the last phrases of a name that is too long for a title."""
    if part.end - part.start <= MAX_TITLE_LENGTH:
        return part
    links = list(part.slice(end=part.start + MAX_TITLE_LENGTH).find_all(PHRASE_LINK))
    return part.slice(end=links[-1].start()) if links else part
