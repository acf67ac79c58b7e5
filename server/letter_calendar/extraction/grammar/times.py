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
from letter_calendar.extraction.grammar.half_days import align_half_days, infer_half_day
from letter_calendar.extraction.grammar.time_context import is_time, is_time_range
from letter_calendar.extraction.grammar.time_mention import (
    MINUTES_PER_DAY,
    TimeMention,
    convert_to_minutes,
    convert_to_time,
)
from letter_calendar.extraction.grammar.vocabulary import RANGE_WORD
from letter_calendar.extraction.grammar.zones import find_general_zone, match_zone
from letter_calendar.extraction.patterns import search_before
from letter_calendar.extraction.types import TextSpan

__all__ = ["TimeMention", "find_times"]

# "6 for 7.30pm" is the longest wait that this idiom is used for.
MAX_ARRIVAL_MINUTES = 90
# Two times with no dash between them that are closer than this are doors and a start.
MIN_UNLINKED_RANGE_MINUTES = 60
# An evening that starts before nine is over by this time of the night.
LATEST_NIGHT_END_MINUTE = 2 * 60 + 30
LATE_MORNING_MINUTES, AFTERNOON_MINUTES = range(9 * 60, 12 * 60), range(13 * 60, 18 * 60)
# A date that ends with one of these stays visible, since it gives the half of the day.
DAY_PARTS = ("night", "evening", "morning")

RANGE_LINK = re.compile(
    rf"(?: start| sharp)? {{0,4}}\n?(?:-{{1,3}}>?|>>|[~〜～→]|{RANGE_WORD}|up ?to)\n? {{0,4}}"
    r"(?:approx\.? |approximately |about |around |roughly |~)?"
)
# What is left of the dash of "2pm - 5pm" after OCR.
GARBLED_LINK = re.compile(r" ?[=?\ufffd]{1,3} ?| {1,3}|\t")
# 7 for 7.30pm
ARRIVAL_LINK = re.compile(r" for (?:an? )?")
# 2 or 3pm
ALTERNATIVE_LINK = re.compile(r",? (?:or|and|&) ")
PHRASE_END = re.compile(r"[.,;)\n]|$| (?:start|sharp)")
LINE_START = re.compile(r"(?:\n|^|time:|\x01,?) {0,4}\Z")
LINE_END = re.compile(r" {0,4}(?:\n|$)")
# The date between a time and its zone: "5pm on 8 March (UTC+11)"
DATE_BEFORE_ZONE = re.compile(rf"(?:,? (?:on )?| - ){DATE_MASK}+(?= \()")


def find_times(text: str, date_spans: list[TextSpan]) -> list[TimeMention]:
    """Return the times and time ranges of folded `text` that lie outside `date_spans`."""
    text = _mask_dates(text, date_spans)
    clocks = find_clocks(text)
    mentions: list[TimeMention] = []
    for clock, following in zip_longest(clocks, clocks[1:]):
        if mentions and clock.span.start < mentions[-1].span.end:
            continue
        mention = _read_pair(clock, following, text) if following else None
        if mention is None and not is_time(clock, text):
            continue
        mention = _attach_zone(mention or _read_clock(clock, text), text)
        if mentions and (joined := _join_range(mentions[-1], mention, text)):
            mentions[-1] = joined
        else:
            mentions.append(mention)
    general_zone = find_general_zone(text) if mentions else None
    return [
        replace(item, zone=item.zone or general_zone) for item in align_half_days(mentions, text)
    ]


def _mask_dates(text: str, spans: list[TextSpan]) -> str:
    """Hide the digits of dates, and the "T" of an ISO timestamp."""
    masks = [
        (TextSpan(span.start, span.end + text.startswith("t", span.end)), DATE_MASK)
        for span in spans
        if not text.endswith(DAY_PARTS, 0, span.end)
    ]
    return mask_spans(text, masks)


def _attach_zone(mention: TimeMention, text: str) -> TimeMention:
    if zone := match_zone(text, mention.span.end):
        return replace(mention, zone=zone, span=TextSpan(mention.span.start, zone.end))
    date = DATE_BEFORE_ZONE.match(text, mention.span.end)
    return replace(mention, zone=match_zone(text, date.end())) if date else mention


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


def _read_pair(first: Clock, second: Clock, text: str) -> TimeMention | None:
    """Read two neighbouring clocks that share one am or pm."""
    if first.form is ClockForm.BARE and is_identifier(text, first.span.start):
        return None
    link = text[first.span.end : second.span.start]
    if forms_range(text, first.span.start, link, RANGE_LINK):
        return _read_range(first, second, text) if is_time_range(first, second, text) else None
    if GARBLED_LINK.fullmatch(link) and _is_lone_pair(first, second, text):
        return _read_range(first, second, text)
    gap = (second.minutes - first.minutes) % MINUTES_PER_HALF_DAY
    if (
        ARRIVAL_LINK.fullmatch(link)
        and (second.form is not ClockForm.BARE or _is_round_up(first, second, text))
        and 0 < gap <= MAX_ARRIVAL_MINUTES
    ):
        wait = _read_range(first, second, text)
        return replace(
            wait,
            start=convert_to_time(convert_to_minutes(wait.start) + gap),
            arrival=wait.start,
            duration=None,
        )
    lends_half_day = second.form is ClockForm.EXPLICIT and second.is_half_day_known
    if ALTERNATIVE_LINK.fullmatch(link) and lends_half_day and not first.is_half_day_known:
        return TimeMention(first.span, _read_range(first, second, text).start)
    return None


def _is_round_up(first: Clock, second: Clock, text: str) -> bool:
    """Tell "6.45 for 7" from "at 7.30 for 8 people"."""
    ends_phrase = PHRASE_END.match(text, second.span.end) is not None
    return first.form is ClockForm.DOTTED and ends_phrase


def _is_lone_pair(first: Clock, second: Clock, text: str) -> bool:
    """Whether two ascending times with am or pm are all that their line holds after its label."""
    is_explicit = all(
        clock.is_half_day_known and clock.form is ClockForm.EXPLICIT for clock in (first, second)
    )
    return bool(
        is_explicit
        and second.minutes - first.minutes >= MIN_UNLINKED_RANGE_MINUTES
        and search_before(LINE_START, text, first.span.start)
        and LINE_END.match(text, second.span.end)
    )


def _read_range(first: Clock, second: Clock, text: str) -> TimeMention:
    """Take the shortest positive reading of the range."""
    first, second = _correct_noon(first, second)
    is_exact = first.is_half_day_known and second.is_half_day_known
    period = MINUTES_PER_DAY if is_exact else MINUTES_PER_HALF_DAY
    length = (second.minutes - first.minutes) % period or period
    span, duration = TextSpan(first.span.start, second.span.end), timedelta(minutes=length)
    if second.is_half_day_known and not first.is_half_day_known:
        return TimeMention(span, convert_to_time(second.minutes - length), duration)
    mention = _read_clock(first, text)
    # As an evening, "7 to 4" would run through the night.
    if mention.is_half_day_doubtful and first.minutes + length > MINUTES_PER_HALF_DAY:
        is_working_day = first.minutes + length >= MINUTES_PER_HALF_DAY + LATEST_NIGHT_END_MINUTE
        mention = replace(
            mention, start=convert_to_time(first.minutes), is_half_day_doubtful=not is_working_day
        )
    return replace(mention, span=span, duration=duration)


def _correct_noon(first: Clock, second: Clock) -> tuple[Clock, Clock]:
    """Read the "12am" of "11am-12am" and of "12am-3pm" as noon."""
    if not (first.is_half_day_known and second.is_half_day_known):
        return first, second
    if first.minutes in LATE_MORNING_MINUTES and second.is_twelve_am:
        return first, replace(second, minutes=second.minutes + MINUTES_PER_HALF_DAY)
    if first.is_twelve_am and second.minutes in AFTERNOON_MINUTES:
        return replace(first, minutes=first.minutes + MINUTES_PER_HALF_DAY), second
    return first, second


def _read_clock(clock: Clock, text: str) -> TimeMention:
    reading = infer_half_day(clock, text)
    return TimeMention(
        clock.span,
        convert_to_time(reading.minutes),
        is_half_day_stated=clock.is_half_day_known,
        is_half_day_doubtful=reading.is_doubtful,
    )
