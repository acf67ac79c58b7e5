"""Reads two neighbouring clocks as a range, as an arrival and a start, or as alternatives."""

import re
from dataclasses import replace
from datetime import timedelta

from letter_calendar.extraction.grammar.clocks import MINUTES_PER_HALF_DAY, Clock, ClockForm
from letter_calendar.extraction.grammar.context import forms_range, is_identifier
from letter_calendar.extraction.grammar.half_days import (
    EARLIEST_MORNING_MINUTE,
    infer_half_day,
    is_working_time,
)
from letter_calendar.extraction.grammar.time_context import is_time_range
from letter_calendar.extraction.grammar.time_mention import (
    MINUTES_PER_DAY,
    TimeMention,
    convert_to_minutes,
    convert_to_time,
)
from letter_calendar.extraction.grammar.vocabulary import RANGE_WORD
from letter_calendar.extraction.grammar.zones import match_offset
from letter_calendar.extraction.patterns import join_terms, search_before
from letter_calendar.extraction.types import TextSpan

# "6 for 7.30pm" is the longest wait that this idiom is used for.
MAX_ARRIVAL_MINUTES = 90
# Two times with no dash between them that are closer than this are doors and a start.
MIN_UNLINKED_RANGE_MINUTES = 60
# An evening that starts before nine is over by this time of the night.
LATEST_NIGHT_END_MINUTE = 2 * 60 + 30
LATE_MORNING_MINUTES, AFTERNOON_MINUTES = range(8 * 60, 12 * 60), range(13 * 60, 18 * 60)
PADDED_MINUTES = range(60, 10 * 60)
MIDDAY_MINUTES, PADDED_ENDS = range(9 * 60, 13 * 60), range(60, 6 * 60 + 1)
MAX_ROW_LENGTH = 150

# A range that only a wrong am or pm makes longer than 12 hours is meant to last at most this long.
MAX_CORRECTED_MINUTES = 5 * 60
# A range from this time that ends with "pm" is meant to start in the morning.
LATE_EVENING_MINUTE = 22 * 60

# What can stand between the link and the end: "until probably around", "till evening"
END_HEDGE = join_terms(r"""
    approx\.?, approximately, about, around, roughly, probably, maybe, at least, ca?\., circa, like
    sometime, just after, morning, afternoon, evening, night
""")
RANGE_LINK = re.compile(
    rf"(?:\.(?= -)| start| sharp| \([a-z ]{{1,25}}\)(?= to| until| till))? {{0,4}}\n?"
    rf"(?:-{{1,3}}>?|- -|>>|[~〜～→]|(?:- ?)?{RANGE_WORD}(?: ?-)?|up ?to|untill|unitl|'till)"
    rf"\n? {{0,4}}(?:{END_HEDGE} ){{0,2}}~?"
)
# What is left of the dash of "2pm - 5pm" after OCR or a change of character set.
GARBLED_DASH = re.compile(r" ?[=\ufffd]{1,3} ?| \?{1,3} ?|\?{1,3}| \) | ?â€. ?")
LOST_DASH = re.compile(r" {1,3}|\t")
# 7 for 7.30pm
ARRIVAL_LINK = re.compile(r" for (?:an? )?")
# 2 or 3pm
ALTERNATIVE_LINK = re.compile(r",? (?:or|and|&) |/")
PHRASE_END = re.compile(r"[.,;)\n]|$| (?:start|sharp)")
LINE_START = re.compile(r"(?:\n|^|time:|\||\x01,?) {0,4}\Z")
LINE_END = re.compile(r" {0,4}(?:[\n|]|$)")


def read_pair(first: Clock, second: Clock, text: str) -> TimeMention | None:
    """Read two neighbouring clocks that share one am or pm."""
    if first.form is ClockForm.BARE and is_identifier(text, first.span.start):
        return None
    link = text[first.span.end : second.span.start]
    if match_offset(text, first.span.end):
        return None
    is_garbled = second.form is ClockForm.EXPLICIT and GARBLED_DASH.fullmatch(link)
    if is_garbled or forms_range(text, first.span.start, link, RANGE_LINK):
        return _read_range(first, second, text) if is_time_range(first, second, text) else None
    if LOST_DASH.fullmatch(link) and (
        _is_lone_pair(first, second, text) or _is_timetable_row(first, second, text)
    ):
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
        and (
            second.minutes - first.minutes >= MIN_UNLINKED_RANGE_MINUTES
            or second.minutes < EARLIEST_MORNING_MINUTE < MINUTES_PER_HALF_DAY < first.minutes
        )
        and search_before(LINE_START, text, first.span.start)
        and LINE_END.match(text, second.span.end)
    )


def _is_timetable_row(first: Clock, second: Clock, text: str) -> bool:
    """Whether these are the start and end columns of a row that adjoins the one above or below."""
    is_explicit = all(clock.form is ClockForm.EXPLICIT for clock in (first, second))
    if not is_explicit or not 0 < second.minutes - first.minutes <= MAX_CORRECTED_MINUTES:
        return False
    start, end = (re.escape(text[clock.span.start : clock.span.end]) for clock in (first, second))
    # A short slot can follow a pause, so any time in the end column above will do.
    if second.minutes - first.minutes < MIN_UNLINKED_RANGE_MINUTES:
        start = r"\d\d?[:.]\d\d"
    above = text[max(0, first.span.start - MAX_ROW_LENGTH) : first.span.start]
    below = text[second.span.end : second.span.end + MAX_ROW_LENGTH]
    return bool(
        re.search(rf"(?:\d|\d ?[ap]m)[ \t]{{1,3}}{start}\b", above)
        or re.search(rf"\b{end}[ \t]{{1,3}}\d\d?[:.]\d", below)
    )


def _read_range(first: Clock, second: Clock, text: str) -> TimeMention:
    """Take the shortest positive reading of the range."""
    first, second = _correct_noon(first, second)
    if meant := _correct_meridiem(first, second, text):
        return replace(_read_range(*meant, text), is_half_day_doubtful=True)
    # After a start around noon, the zero of "01:30" is padding.
    is_twelve = not first.is_half_day_known and first.minutes < PADDED_ENDS.start
    is_padded_end = second.minutes in PADDED_ENDS and not second.has_meridiem
    if is_padded_end and (is_twelve or first.minutes in MIDDAY_MINUTES):
        second = replace(second, is_half_day_known=False)
    # Before a "pm", the zero of "04:00" is padding.
    if second.has_meridiem and not first.has_meridiem and first.minutes in PADDED_MINUTES:
        first = replace(first, is_half_day_known=False)
    is_exact = first.is_half_day_known and second.is_half_day_known
    period = MINUTES_PER_DAY if is_exact else MINUTES_PER_HALF_DAY
    length = (second.minutes - first.minutes) % period or period
    span, duration = TextSpan(first.span.start, second.span.end), timedelta(minutes=length)
    if second.is_half_day_known and not first.is_half_day_known:
        return TimeMention(span, convert_to_time(second.minutes - length), duration)
    mention = read_clock(first, text)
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


def _correct_meridiem(first: Clock, second: Clock, text: str) -> tuple[Clock, Clock] | None:
    """Return the clocks that "11pm-1pm", "10am-1am" or "11-12am" most likely stands for."""
    is_before_twelve = not first.is_half_day_known and first.minutes in LATE_MORNING_MINUTES
    if second.is_twelve_am and is_before_twelve and is_working_time(first, text):
        return first, Clock(second.span, second.form, second.minutes, is_half_day_known=False)
    length = (second.minutes - first.minutes) % MINUTES_PER_HALF_DAY
    is_same_half = first.minutes // MINUTES_PER_HALF_DAY == second.minutes // MINUTES_PER_HALF_DAY
    is_descending = first.has_meridiem and second.has_meridiem and second.minutes < first.minutes
    if not (is_same_half and is_descending and length <= MAX_CORRECTED_MINUTES):
        return None
    if first.minutes >= LATE_EVENING_MINUTE:
        return replace(first, minutes=first.minutes - MINUTES_PER_HALF_DAY), second
    return first, replace(second, minutes=(first.minutes + length) % MINUTES_PER_DAY)


def read_clock(clock: Clock, text: str) -> TimeMention:
    reading = infer_half_day(clock, text)
    return TimeMention(
        clock.span,
        convert_to_time(reading.minutes),
        is_half_day_stated=clock.is_half_day_known,
        is_half_day_doubtful=reading.is_doubtful,
    )
