"""Extends the name of a place over the rest of its address on the same line."""

import re

from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import (
    find_event_nouns,
    has_street,
    has_venue_noun,
    is_venue,
)
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.venue_nouns import (
    DEDICATION,
    POSTAL_CODE,
    ROOM_CODE,
    SERVICE_POINT,
    SHORT_ROOM_CODE,
    WEAK_VENUE_NOUN,
)
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# A room, a building, a street, a town and a region.
MAX_CONTINUATION_COUNT = 5
# Ordinary text has a capital within this many characters of any word.
CASE_RADIUS = 250

CONTINUATION_LINK = re.compile(
    r",? (?:on|behind|opposite|next to) (?:the )?|,? located at "
    r"|[.)]?, ?| {1,2}- | \(| \| | / | @ |\[\d\] of "
    r"| (?:at|in|of|inside) (?:the )?|(?:(?<=center)|(?<=centre)|(?<=institute)) for "
)
# The links that can lead to a bare name: "Corn Exchange, Ripon", "Boardroom at Acme".
NAME_LINKS = {", ", " in ", " at ", " at the ", " in the ", " of ", " of the ", " for ", " @ "}
# What follows a name that is complete, and is not the subject of a new clause.
NAME_END = re.compile(r"[,.)!\n]|$| [\x01\x02(|-]| (?:on|at|from|in|for)\b")
# The ", 40 B" of "Oak Vets, 40 Bondgate"
HOUSE_NUMBER = re.compile(r", \d+ [A-Z]")
# "4 The Crescent", but not the end of "John 3:16 NIV" or a date such as "22 Tishrei 5788"
NUMBERED_NAME = re.compile(
    r"(?<![:$£€,])\d{1,5}[a-z]? (?=[a-z](?![a-z]{2,12} \d{4}\Z))", re.IGNORECASE
)
# The " #12 Ripon, WI 54971" of "4 Elm Dr #12 Ripon, WI 54971"
ADDRESS_TAIL = re.compile(rf"[a-z\d .,#-]{{1,40}}?{POSTAL_CODE.pattern}")
UNNUMBERED_ROOM = re.compile(
    r"\b(?:room|rm|suite|hall|studio|theat(?:re|er)|building|floor|office)(?: no)?\Z"
)
ROOM_DESIGNATOR = re.compile(
    r' "[\w ]{2,25}"| \(#?[a-z]?\d[\w.-]{0,5}\)|(?:[,:]| -) #?[a-z]?\d{1,4}[a-z]?(?=[,.)\n]|\Z)'
)
FIELD_COLON = re.compile(r":")
# The ", Co" of ", Co. Clare", whose period ends the sentence
DANGLING_COUNTY = re.compile(r", co\Z")


def is_numbered_name(name: Excerpt) -> bool:
    number = NUMBERED_NAME.match(name.source.original, name.start, name.end)
    return number is not None and name.slice(number.end()).may_be_proper


def is_caseless(name: Excerpt) -> bool:
    """Whether the writer uses one letter case, so that it says nothing about `name`."""
    around = name.source.original[max(0, name.start - CASE_RADIUS) : name.end + CASE_RADIUS]
    return around.islower() or around.isupper()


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
        if not is_address_part(following) and not _is_town(following, link.group(), limit):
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
    is_owned = following.get_text_before(4).endswith(("our ", ", a "))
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
    is_room = (
        designator and (" " in name.text or "(" in designator[0]) and name.search(UNNUMBERED_ROOM)
    )
    return name.slice(end=designator.end()) if designator and is_room else name


def _read_venue_name(text: Excerpt) -> Excerpt | None:
    """Like `read_name`, but read on through the article of "4 The Crescent"."""
    name = read_name(text)
    street = read_name(text.slice(name.end)) if name and name.text.isdigit() else None
    return name.slice(end=street.end) if name and street and street.is_capitalized else name


def is_address_part(name: Excerpt) -> bool:
    is_code = any(code.fullmatch(name.text) for code in (ROOM_CODE, SHORT_ROOM_CODE))
    return is_venue(name) or ((is_code or is_numbered_name(name)) and not find_event_nouns(name))


def _is_town(name: Excerpt, link: str, limit: int) -> bool:
    is_complete = name.slice(name.end, limit).match(NAME_END) is not None
    return (
        link.lstrip(".)[]0123456789") in NAME_LINKS
        and is_complete
        and (
            name.is_proper
            or (link != " for " and name.may_be_proper and len(name.list_words()) <= 2)
        )
        and not is_other_name(name)
    )


def is_other_name(name: Excerpt) -> bool:
    """Whether `name` is that of an event, a person or a notice."""
    is_notice = all(map(NOTICE_WORD.fullmatch, name.text.split()))
    nouns = find_event_nouns(name)
    is_event = nouns and (any(noun["specific"] for noun in nouns) or not has_venue_word(name))
    return bool(is_notice or is_event or (name.match(PERSON_NAME) and not has_venue_word(name)))
