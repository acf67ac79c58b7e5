"""Extends the name of a place over the rest of its address."""

import re

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_address, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary.venue_nouns import STREET_NAME

# A room, a building, a street and a town.
MAX_CONTINUATION_COUNT = 4
MAX_LINES_ABOVE = 2
MAX_LINES_BELOW = 3
# A line is still only a place's name with a suffix such as " - West Campus".
MAX_SUFFIX_LENGTH = 15

CONTINUATION_LINK = re.compile(r", ?| - | \(| \| | (?:at|in|on|of) (?:the )?")
# The links that can lead to a bare name: "Corn Exchange, Ripon", "Boardroom at Acme".
TOWN_LINKS = {", ", " in ", " at ", " at the "}
# What follows a name that is complete, and is not the subject of a new clause.
NAME_END = re.compile(r"[,.)!\n]|$| [\x01\x02(-]| (?:on|at|from)\b")
# 4 The Crescent
NUMBERED_NAME = re.compile(r"\d+ [A-Z]")
VALUE = re.compile(r"[\x00-\x03\t]")


def has_street(excerpt: Excerpt) -> bool:
    return is_address(excerpt) or excerpt.search(STREET_NAME) is not None


def is_numbered_name(name: Excerpt) -> bool:
    return NUMBERED_NAME.match(name.source.original, name.start) is not None


def read_venue_name(text: Excerpt) -> Excerpt | None:
    """Like `read_name`, but read on through the article of "4 The Crescent"."""
    name = read_name(text)
    street = read_name(text.slice(name.end)) if name and name.text.isdigit() else None
    return name.slice(end=street.end) if name and street else name


def extend_in_line(name: Excerpt, limit: int) -> Excerpt:
    """Take in the rest of "the Council Chamber, Eastmere Civic Centre, 2 High Street"."""
    for _ in range(MAX_CONTINUATION_COUNT):
        rest = name.slice(name.end, limit)
        link = rest.match(CONTINUATION_LINK)
        following = read_venue_name(rest.slice(link.end())) if link else None
        if not link or not following:
            break
        if not is_venue(following) and not _is_town_or_street(following, link.group(), limit):
            break
        name = name.slice(end=following.end)
    return name


def _is_town_or_street(name: Excerpt, link: str, limit: int) -> bool:
    is_complete = name.slice(name.end, limit).match(NAME_END) is not None
    is_name = name.is_proper or is_numbered_name(name)
    return link in TOWN_LINKS and is_complete and is_name and not find_event_nouns(name)


def extend_over_lines(venue: Excerpt, analysis: Analysis) -> Excerpt:
    """Take in the name above an address, and the address below a name."""
    line = analysis.get_sentence(venue)
    is_own_line = line.end - venue.end <= MAX_SUFFIX_LENGTH and not (line.has_date or line.has_time)
    if line.is_prose or not is_own_line:
        return venue
    for above in analysis.list_above(line, MAX_LINES_ABOVE):
        is_adjacent = venue.start == above.end + 1
        if not (is_adjacent and is_address(venue) and _can_head_address(above, analysis)):
            break
        venue = venue.slice(above.start)
    lines_below = analysis.list_below(line, MAX_LINES_BELOW)
    block = [item for item in lines_below if item.block_index == line.block_index]
    last_index = max((item.index for item in block if is_address(item)), default=line.index)
    for below in lines_below:
        is_in_block = below.index <= last_index or (
            below.block_index == line.block_index and is_venue(below)
        )
        if not _is_plain_line(below) or not (is_in_block or is_address(below)):
            break
        venue = venue.slice(end=below.end)
    return venue


def _is_plain_line(line: Sentence) -> bool:
    is_other = line.is_prose or line.is_subject or line.is_labelled or is_button(line)
    return line.is_whole_line and not is_other and not line.search(VALUE)


def _can_head_address(line: Sentence, analysis: Analysis) -> bool:
    if not _is_plain_line(line):
        return False
    is_headline = any(map(line.overlaps, analysis.passage.headline_spans[:1]))
    return is_venue(line) or not (is_headline or line.is_signature or find_event_nouns(line))
