"""Extends the name of a place over the rest of its address."""

import re
from itertools import takewhile

from letter_calendar.extraction.grammar.folding import MASK
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.names import read_name, split_parts
from letter_calendar.extraction.layout.nouns import (
    find_event_nouns,
    has_street,
    has_venue_noun,
    is_address,
    is_venue,
)
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary import location_cues, poster_cues
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.location_cues import JOB_TITLE
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import (
    DEDICATION,
    POSTAL_CODE,
    ROOM_CODE,
    SERVICE_POINT,
    SHORT_ROOM_CODE,
    STREET_ADDRESS,
    US_STATE,
    WEAK_VENUE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# A room, a building, a street, a town and a region.
MAX_CONTINUATION_COUNT = 5
MAX_LINES_ABOVE = 2
MAX_LINES_BELOW = 5
# A line is still only a place's name with a suffix such as " - West Campus".
MAX_SUFFIX_LENGTH = 15
MAX_ADDRESS_LINE_LENGTH = 80
# Ordinary text has a capital within this many characters of any word.
CASE_RADIUS = 250

CONTINUATION_LINK = re.compile(
    r",? on (?:the )?|,? located at |[.)]?, ?| {1,2}- | \(| \| | / | @ |\[\d\] of "
    r"| (?:at|in|of|inside) (?:the )?|(?:(?<=center)|(?<=centre)|(?<=institute)) for "
)
# The links that can lead to a bare name: "Corn Exchange, Ripon", "Boardroom at Acme".
NAME_LINKS = {", ", " in ", " at ", " at the ", " in the ", " of ", " of the ", " for ", " @ "}
# What follows a name that is complete, and is not the subject of a new clause.
NAME_END = re.compile(r"[,.)!\n]|$| [\x01\x02(|-]| (?:on|at|from|in|for)\b")
# The ", 40 B" of "Oak Vets, 40 Bondgate"
HOUSE_NUMBER = re.compile(r", \d+ [A-Z]")
# "4 The Crescent", but not the end of "John 3:16 NIV" or a date such as "22 Tishrei 5788"
NUMBERED_NAME = re.compile(r"(?<![:$£€,])\d{1,5}[a-zA-Z]? [A-Z](?![a-z]{2,12} \d{4}\Z)")
# "Pune - 411001", "Dublin 2", "Ripon, WI"
TOWN_AND_POSTCODE = re.compile(
    rf"[a-z](?:(?: ?- ?| )\d{{3}} ?\d{{2,3}}| ?, {US_STATE})\.?\Z|dublin \d"
)
# The " #12 Ripon, WI 54971" of "4 Elm Dr #12 Ripon, WI 54971"
ADDRESS_TAIL = re.compile(rf"[a-z\d .,#-]{{1,40}}?{POSTAL_CODE.pattern}")
# No part of an address: "Afterwards: The Crown, 4 Mill Lane", or a job title.
OTHER_LINE = re.compile(
    r"(?!street|city|town|state|zip|post ?code|postal|country|plot|room|no\b|level|entrance)"
    r"[a-z][a-z /-]{2,20}:[ -]"
    rf"|{JOB_TITLE.pattern}"
)
UNNUMBERED_ROOM = re.compile(
    r"\b(?:room|rm|suite|hall|studio|theat(?:re|er)|building|floor)(?: no)?\Z"
)
ROOM_DESIGNATOR = re.compile(
    r' "[\w ]{2,25}"| \(#?[a-z]?\d[\w.-]{0,5}\)|(?:[,:]| -) #?[a-z]?\d{1,4}[a-z]?(?=[,.)\n]|\Z)'
)
# OCR reads a bullet as any small mark.
ITEM_SEPARATOR = re.compile(r" [-|•·*+>»«] ")
ASIDE_START = re.compile(r"\W{0,30}\([^)]{25}")
FIELD_COLON = re.compile(r":")
# The ", Co" of ", Co. Clare", whose period ends the sentence
DANGLING_COUNTY = re.compile(r", co\Z")
VALUE = re.compile(r"[\x00-\x03\t]")


def is_numbered_name(name: Excerpt) -> bool:
    return NUMBERED_NAME.match(name.source.original, name.start, name.end) is not None


def lacks_capitals(name: Excerpt) -> bool:
    """Whether the writer uses no capitals, so that a small letter says nothing about `name`."""
    start = max(0, name.start - CASE_RADIUS)
    return name.source.original[start : name.end + CASE_RADIUS].islower()


@cache_in_source
def has_venue_word(name: Excerpt) -> bool:
    return has_venue_noun(name) or any(map(name.search, (WEAK_VENUE_NOUN, DEDICATION)))


def extend_in_line(name: Excerpt, limit: int) -> Excerpt:
    """Take in the rest of "the Council Chamber, Eastmere Civic Centre, 2 High Street"."""
    for _ in range(MAX_CONTINUATION_COUNT):
        name = _include_designator(name, limit)
        rest = name.slice(name.end, limit)
        link = rest.match(CONTINUATION_LINK)
        following = _read_venue_name(rest.slice(link.end())) if link else None
        if not link or not following or _is_beyond_address(name, link.group(), following):
            break
        if not _is_address_part(following) and not _is_town(following, link.group(), limit):
            break
        name = name.slice(end=following.end)
    name = _include_address_tail(name, limit)
    county = DANGLING_COUNTY.search(name.text)
    return name.slice(end=name.start + county.start()) if county else name


def _is_beyond_address(name: Excerpt, link: str, following: Excerpt) -> bool:
    """Whether `following` starts a remark or a field, whatever its words."""
    if link.startswith(")") and "(" not in name.text:
        return True
    if link == " (" and SERVICE_POINT.fullmatch(following.text):
        return True
    is_field = following.match_after(FIELD_COLON) and not following.search(UNNUMBERED_ROOM)
    is_owned = following.get_text_before(4) == "our "
    return bool(is_field or is_owned or following.search(location_cues.NON_VENUE))


def _include_address_tail(name: Excerpt, limit: int) -> Excerpt:
    """Take in the words between a street and its postal code, whatever separates them."""
    is_open = has_street(name) and not name.search(POSTAL_CODE)
    tail = name.slice(name.end, limit).match(ADDRESS_TAIL) if is_open else None
    is_plain = tail and STOP_WORDS.isdisjoint(tail.group().replace(",", " ").split()[:-2])
    return name.slice(end=tail.end()) if tail and is_plain else name


def _include_designator(name: Excerpt, limit: int) -> Excerpt:
    """Take in the number or the quoted name of "Conference Room (4B)"."""
    designator = name.slice(name.end, limit).match(ROOM_DESIGNATOR)
    is_room = designator and " " in name.text and name.search(UNNUMBERED_ROOM)
    return name.slice(end=designator.end()) if designator and is_room else name


def _read_venue_name(text: Excerpt) -> Excerpt | None:
    """Like `read_name`, but read on through the article of "4 The Crescent"."""
    name = read_name(text)
    street = read_name(text.slice(name.end)) if name and name.text.isdigit() else None
    return name.slice(end=street.end) if name and street and street.is_capitalized else name


def _is_address_part(name: Excerpt) -> bool:
    is_code = any(code.fullmatch(name.text) for code in (ROOM_CODE, SHORT_ROOM_CODE))
    return is_venue(name) or ((is_code or is_numbered_name(name)) and not find_event_nouns(name))


def _is_town(name: Excerpt, link: str, limit: int) -> bool:
    is_complete = name.slice(name.end, limit).match(NAME_END) is not None
    return (
        link.lstrip(".)[]0123456789") in NAME_LINKS
        and is_complete
        and name.is_proper
        and not _is_other_name(name)
    )


def _is_other_name(name: Excerpt) -> bool:
    """Whether `name` is that of an event, a person or a notice."""
    is_notice = all(map(NOTICE_WORD.fullmatch, name.text.split()))
    nouns = find_event_nouns(name)
    is_event = nouns and (any(noun["specific"] for noun in nouns) or not has_venue_word(name))
    return bool(is_notice or is_event or (name.match(PERSON_NAME) and not has_venue_word(name)))


def extend_over_lines(venue: Excerpt, analysis: Analysis) -> Excerpt:
    """Take in the name above an address, and the address below a name."""
    line = analysis.get_sentence(venue)
    if (venue.match(PERSON_NAME) and not has_venue_word(venue)) or line.match(JOB_TITLE):
        return venue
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
            below in block and _is_address_part(next(split_parts(below), below))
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
    is_other = _is_other_name(line) and not line.text.endswith(" group")
    return is_nameless and is_name and not (is_headline or is_signatory or is_other)
