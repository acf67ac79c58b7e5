"""Extends a place over the lines of its address above and below it."""

import re
from itertools import takewhile

from letter_calendar.extraction.grammar.folding import MASK
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import (
    has_street,
    is_address,
    is_venue,
)
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.addresses import (
    has_venue_word,
    is_address_part,
    is_numbered_name,
    is_other_name,
)
from letter_calendar.extraction.vocabulary import location_cues, poster_cues
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.location_cues import JOB_TITLE
from letter_calendar.extraction.vocabulary.venue_nouns import (
    STREET_ADDRESS,
    US_STATE,
    WRAPPED_NOUN,
)

MAX_LINES_ABOVE = 2
MAX_LINES_BELOW = 5
# A line is still only a place's name with a suffix such as " - West Campus".
MAX_SUFFIX_LENGTH = 15
MAX_ADDRESS_LINE_LENGTH = 80

# "Pune - 411001", "Dublin 2", "Ripon, WI"
TOWN_AND_POSTCODE = re.compile(
    rf"[a-z](?:(?: ?- ?| )\d{{3}} ?\d{{2,3}}| ?, {US_STATE})\.?\Z|dublin \d"
)
# No part of an address: "Afterwards: The Crown, 4 Mill Lane", or a job title.
OTHER_LINE = re.compile(
    r"(?!street|city|town|state|zip|post ?code|postal|country|plot|room|no\b|level|entrance)"
    r"[a-z][a-z /-]{2,20}:[ -]"
    rf"|{JOB_TITLE.pattern}"
)
# OCR reads a bullet as any small mark.
ITEM_SEPARATOR = re.compile(r" [-|•·*+>»«] ")
ASIDE_START = re.compile(r"\W{0,30}\([^)]{25}")
VALUE = re.compile(r"[\x00-\x03\t]")


def extend_over_lines(venue: Excerpt, analysis: Analysis) -> Excerpt:
    """Take in the name above an address, and the address below a name."""
    line = analysis.get_sentence(venue)
    if (venue.match(PERSON_NAME) and not has_venue_word(venue)) or line.match(JOB_TITLE):
        return venue
    if last_word := venue.match_after(WRAPPED_NOUN):
        return venue.slice(end=last_word.end())
    suffix = line.slice(min(venue.end, line.end))
    ends_line = len(suffix.text) <= MAX_SUFFIX_LENGTH and MASK not in suffix.text
    if line.is_prose or line.is_subject or not ends_line or line.has_date or line.has_time:
        return venue
    venue = _extend_downwards(venue, line, analysis)
    for above in analysis.list_above(line, MAX_LINES_ABOVE):
        # A name with a venue noun can be a blank line away from its street.
        max_gap = 2 if is_venue(above) else 1
        if venue.start - above.end > max_gap or not _can_head_address(above, venue, analysis):
            break
        venue = venue.slice(above.start)
    return venue


def _extend_downwards(venue: Excerpt, line: Sentence, analysis: Analysis) -> Excerpt:
    last_line = analysis.get_sentence(venue.slice(venue.end - 1))
    lines_below = analysis.list_below(last_line, MAX_LINES_BELOW)
    block = list(
        takewhile(
            lambda item: item.block_index == line.block_index and _is_plain_line(item), lines_below
        )
    )
    # A bare name, which can be a person's or a title, joins only the line directly below.
    reach = block if has_venue_word(venue) or has_street(venue) or line.is_labelled else []
    last_index = max(
        (item.index for item in reach if has_street(item) or item.search(TOWN_AND_POSTCODE)),
        default=line.index,
    )
    for below in lines_below:
        is_in_block = below.index <= last_index or (
            below in block and is_address_part(next(split_parts(below), below))
        )
        if not _is_plain_line(below) or not (is_in_block or _starts_address(below, venue)):
            break
        if below.match(ASIDE_START) or (below.text.endswith("!") and not has_street(below)):
            break
        if remark := _find_remark(below):
            return venue.slice(end=remark.start())
        venue = venue.slice(end=below.end)
    return venue


def _find_remark(line: Sentence) -> re.Match[str] | None:
    """Return the separator that ends the address in "4 Mill Lane - Free entry - All welcome"."""
    for separator in line.find_all(ITEM_SEPARATOR):
        rest = line.slice(separator.end())
        is_remark = rest.search(poster_cues.DETAIL) or rest.search(poster_cues.WELCOME)
        if is_remark and not has_street(rest) and not is_venue(rest):
            return separator
    return None


def _starts_address(line: Sentence, venue: Excerpt) -> bool:
    """Whether a line beyond the block of `venue` gives the street or the town that it lacks."""
    if line.search(location_cues.COMPANY_SUFFIX) or (line.is_signature and is_address(venue)):
        return False
    first_part = next(split_parts(line), line)
    is_town = (
        is_address(line) and not line.search(STREET_ADDRESS) and not has_venue_word(first_part)
    )
    return has_street(first_part) or is_numbered_name(first_part) or is_town


def _is_plain_line(line: Sentence) -> bool:
    if line.is_prose or line.is_subject or line.is_labelled or not line.is_whole_line:
        return False
    if len(line.text) > MAX_ADDRESS_LINE_LENGTH or line.search(VALUE) or line.match(OTHER_LINE):
        return False
    # A postal code of six digits has the shape of an order's number.
    is_town = ("," in line.text or "-" in line.text) and line.search(TOWN_AND_POSTCODE)
    return bool(is_town) or not (is_button(line) or line.search(location_cues.NON_VENUE))


def _can_head_address(line: Sentence, venue: Excerpt, analysis: Analysis) -> bool:
    if not has_street(venue) or not _is_plain_line(line) or line.text.endswith((":", "!")):
        return False
    if is_venue(line):
        return line.text.count(")") <= line.text.count("(")
    is_headline = any(map(line.overlaps, analysis.passage.headline_spans[:1]))
    first_part = next(split_parts(venue.slice(end=analysis.get_sentence(venue).end)), venue)
    is_nameless = has_street(first_part) or is_numbered_name(first_part)
    is_name = all(word[0].isupper() for word in line.original.split() if len(word) > 3)
    is_signatory = line.is_signature and not has_venue_word(line)
    is_other = is_other_name(line) and not line.text.endswith(" group")
    return is_nameless and is_name and not (is_headline or is_signatory or is_other)
