"""Finds the times of a text, and combines them into ranges with their zones."""

import re
from dataclasses import replace
from datetime import timedelta
from itertools import zip_longest

from letter_calendar.extraction.grammar.clocks import (
    MINUTES_PER_HALF_DAY,
    Clock,
    ClockForm,
    find_clocks,
)
from letter_calendar.extraction.grammar.context import forms_range, is_identifier
from letter_calendar.extraction.grammar.folding import DATE_MASK, mask_spans
from letter_calendar.extraction.grammar.half_days import align_half_days
from letter_calendar.extraction.grammar.restatements import link_restatements
from letter_calendar.extraction.grammar.time_context import is_time
from letter_calendar.extraction.grammar.time_mention import (
    MINUTES_PER_DAY,
    TimeMention,
    convert_to_minutes,
)
from letter_calendar.extraction.grammar.time_pairs import RANGE_LINK, read_clock, read_pair
from letter_calendar.extraction.grammar.zones import find_general_zone, match_zone
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import TextSpan

MAX_CAPTION_LENGTH = 200
MAX_VAGUE_START = timedelta(minutes=30)
MAX_PART_MINUTES = 3 * 60
# The ", band " between two times of one sentence
NEXT_PART_LINK = re.compile(r"(?:,| and| then)(?: [a-z'-]{1,15}){1,3}(?<! in) ")
# The ", tickets " before a price that has the shape of a time
PRICE_LINK = re.compile(
    r"\b(?:tickets?|(?<!last )(?:entry|admission)|adults?|concessions?|costs?|price|fee|only)\b"
)
# A date stays visible up to one of these, since it gives the half of the day.
DAY_PART = re.compile("night|evening|morning")

# What stands between a time and its zone: "5pm on 8 March (UTC+11)", "5pm on Fridays Pacific Time"
DATE_BEFORE_ZONE = re.compile(
    rf"(?:,? (?:on )?| - )(?:{DATE_MASK}+|20\d\d)(?= \(| [a-z]{{3,4}}\b)"
    r"|[^\d\n.]{1,80}?(?=[ (]{1,2}(?:eastern|central|mountain|pacific)(?: \w+)? time\b)"
)
# "UTC 17:00"
ZONE_BEFORE = re.compile(r"\b(?:utc|gmt|ces?t|[ecmp][sd]t):?[ \t]\Z")


def find_times(text: str, date_spans: list[TextSpan]) -> list[TimeMention]:
    """Return the times and time ranges of folded `text` that lie outside `date_spans`."""
    text = _mask_dates(text, date_spans)
    clocks = find_clocks(text)
    mentions: list[TimeMention] = []
    for clock, following in zip_longest(clocks, clocks[1:]):
        if mentions and clock.span.start < mentions[-1].span.end:
            continue
        if mentions and _continues_programme(clock, mentions[-1], text):
            clock = replace(clock, form=ClockForm.EXPLICIT)
        mention = read_pair(clock, following, text) if following else None
        if mention is None and not is_time(clock, text):
            continue
        if mention and _is_vague_start(mention, text):
            mention = replace(mention, duration=None)
        previous_end = mentions[-1].span.end if mentions else 0
        mention = _attach_zone(mention or read_clock(clock, text), text, previous_end)
        if mentions and (joined := _join_range(mentions[-1], mention, text)):
            mentions[-1] = joined
        else:
            mentions.append(mention)
    general_zone = find_general_zone(text, has_one_time=len(mentions) == 1) if mentions else None
    return [
        replace(item, zone=general_zone) if general_zone and not item.zone else item
        for item in link_restatements(align_half_days(mentions, text), text)
    ]


def _continues_programme(clock: Clock, previous: TimeMention, text: str) -> bool:
    """Whether this is the 6.30 of "gates 5.30, band 6.30", or a "7-8" below a "6.30-7"."""
    if clock.form is ClockForm.DOTTED and clock.has_usual_minutes:
        gap = (clock.minutes - previous.end_minutes) % MINUTES_PER_HALF_DAY
        link = NEXT_PART_LINK.fullmatch(text, previous.span.end, clock.span.start)
        is_next_part = link and not PRICE_LINK.search(link.group())
        if is_next_part and gap <= MAX_PART_MINUTES and not is_identifier(text, clock.span.start):
            return True
    if previous.duration is None or not text.endswith("\n", 0, clock.span.start):
        return False
    is_near = clock.span.start - previous.span.end <= MAX_CAPTION_LENGTH
    is_slot = text.startswith((" -", "-", " to "), clock.span.end)
    return (
        is_near and is_slot and (previous.end_minutes - clock.minutes) % MINUTES_PER_HALF_DAY == 0
    )


def _is_vague_start(mention: TimeMention, text: str) -> bool:
    """Whether this is like "around 7-7.30", which gives no end."""
    is_short = mention.duration is not None and mention.duration <= MAX_VAGUE_START
    return is_short and text.endswith(("around ", "about ", "later than "), 0, mention.span.start)


def _mask_dates(text: str, spans: list[TextSpan]) -> str:
    """Hide the digits of dates, and the "T" of an ISO timestamp."""
    masks: list[tuple[TextSpan, str]] = []
    for span in spans:
        day_part = DAY_PART.search(text, span.start, span.end)
        if day_part is None:
            masks.append(
                (TextSpan(span.start, span.end + text.startswith("t", span.end)), DATE_MASK)
            )
        elif day_part.end() < span.end:
            masks.append((TextSpan(day_part.end(), span.end), DATE_MASK))
    return mask_spans(text, masks)


def _attach_zone(mention: TimeMention, text: str, previous_end: int) -> TimeMention:
    if zone := match_zone(text, mention.span.end):
        return replace(mention, zone=zone, span=TextSpan(mention.span.start, zone.end))
    if date := DATE_BEFORE_ZONE.match(text, mention.span.end):
        return replace(mention, zone=match_zone(text, date.end()))
    label = search_before(ZONE_BEFORE, text, mention.span.start, len("cest: "))
    is_own_label = label and label.start() >= previous_end
    return (
        replace(mention, zone=match_zone(text, label.start()))
        if label and is_own_label
        else mention
    )


def _join_range(first: TimeMention, second: TimeMention, text: str) -> TimeMention | None:
    """Join the ends of "9am ET - 10am ET" and "7 for 7.30pm - 11pm", whose clocks are apart."""
    if first.duration or not (first.zone or first.arrival):
        return None
    zone_keys = {item.zone.key for item in (first, second) if item.zone}
    link = text[first.span.end : second.span.start]
    minutes = (convert_to_minutes(second.start) - convert_to_minutes(first.start)) % MINUTES_PER_DAY
    if (
        len(zone_keys) > 1
        or not minutes
        or not forms_range(text, first.span.start, link, RANGE_LINK)
    ):
        return None
    return replace(
        first, span=TextSpan(first.span.start, second.span.end), duration=timedelta(minutes=minutes)
    )
