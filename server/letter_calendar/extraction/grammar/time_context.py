"""Decides from the words around it whether a number is a time, and in which half of the day."""

import re
from dataclasses import dataclass

from letter_calendar.extraction.grammar.clocks import MINUTES_PER_HALF_DAY, Clock, ClockForm
from letter_calendar.extraction.grammar.context import is_identifier
from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.vocabulary import DAY_PART, UNIT_NOUN
from letter_calendar.extraction.patterns import compile_ending, compile_terms, search_before
from letter_calendar.extraction.vocabulary.time_cues import ARRIVAL_TERMS, START_TERMS

# Without am or pm, a time before this is in the afternoon whatever the words around it.
EARLIEST_MORNING_MINUTE = 5 * 60
# With no word about the time of day, a time before this is in the afternoon or the evening.
USUAL_MORNING_MINUTE = 8 * 60
# These times are common in both the morning and the evening.
AMBIGUOUS_MINUTES = range(6 * 60 + 30, 9 * 60)
# How many characters before and after a time can say which half of the day it is in.
WINDOW_BEFORE, WINDOW_AFTER = 120, 40
# The length of the longest word that introduces a time.
LEAD_WINDOW = 20

TIME_LEAD = compile_ending(rf"""
    at, @, from, between, around, about, until, till, til, by, is, say, for(?: an?)?, times?
    doors open, finish, ends?{START_TERMS}{ARRIVAL_TERMS}
""")
# A bare number needs more: "table for 4" is no time.
HOUR_LEAD = compile_ending(r"""
    at, @, around, at about, until, till, til, (?:come|over|round|there) for
    (?:finish\w*|done|out|away|up|back|home|over) by
""")
DATE_BEFORE = re.compile(rf"(?:{DATE_MASK}|days?|{DAY_PART})(?:'?s)?[ \t,|:()-]{{0,4}}\Z")
TIME_AFTER = re.compile(rf" (?:(?:on )?{DATE_MASK}|(?:ko|kick[ -]?off|start|sharp)\b)")
PHRASE_START = re.compile(r"(?:^|[\t\n]|[,|] ?|[.!?] )\Z")
# What follows an hour, where a quantity would be followed by its noun: "at 3." or "at 3 in the".
HOUR_CONTINUATION = re.compile(
    rf"[.,;!?)\n\t]|$| [(|{DATE_MASK}-]| (?:on|at|in|and|or|for|if|so|then|sharp|with|as|but|to"
    r"|please|this|next|outside|instead|works|is|start|every|each|though|ok|okay)\b"
)
UNIT_AFTER = re.compile(rf"(?<=\d) ?(?:{UNIT_NOUN}|m|k|x)\b")
MORNING_WORDS = compile_terms("(?<!good )mornings?, breakfast, brunch, sunrise, before school")
EVENING_WORDS = compile_terms("""
    (?<!good )evenings?, tonight, nights?, dinner, supper, drinks, pub, pints?, disco, gig
    after work
""")
# These make the evening the better guess, without settling it.
LEISURE_WORDS = compile_terms("""
    quiz, curry, concert, show, film, party, bar, restaurant, choir, book club, a[ -]side
""")


@dataclass(frozen=True)
class HalfDayReading:
    minutes: int
    """Since midnight."""
    is_doubtful: bool = False


def is_time(clock: Clock, text: str) -> bool:
    start, end = clock.span.start, clock.span.end
    if clock.form is ClockForm.BARE:
        is_introduced = search_before(HOUR_LEAD, text, start, LEAD_WINDOW)
        return bool(is_introduced and _can_be_hour(clock) and HOUR_CONTINUATION.match(text, end))
    if UNIT_AFTER.match(text, end) or (text[end - 1].isdigit() and is_identifier(text, start)):
        return False
    starts_phrase = search_before(PHRASE_START, text, start, LEAD_WINDOW)
    return (
        clock.form is ClockForm.EXPLICIT
        or bool(starts_phrase)
        or _has_time_context(clock, clock, text)
    )


def is_time_range(first: Clock, second: Clock, text: str) -> bool:
    """Tell "6-8pm" and "from 10 to 2" from "ages 6-8" and "won 3-2"."""
    if UNIT_AFTER.match(text, second.span.end):
        return False
    if not all(
        clock.form is not ClockForm.BARE or _can_be_hour(clock) for clock in (first, second)
    ):
        return False
    if second.form is ClockForm.EXPLICIT or min(first.form, second.form) is ClockForm.DOTTED:
        return True
    is_complete = second.form is not ClockForm.BARE or HOUR_CONTINUATION.match(
        text, second.span.end
    )
    return bool(is_complete) and (
        first.form is not ClockForm.BARE or _has_time_context(first, second, text)
    )


def _can_be_hour(clock: Clock) -> bool:
    """Whether a bare number is an hour of the 12-hour clock, or a round time such as "1930"."""
    is_four_digits = clock.span.end - clock.span.start == len("1930")
    return not clock.is_half_day_known or (is_four_digits and clock.minutes % 5 == 0)


def _has_time_context(first: Clock, last: Clock, text: str) -> bool:
    is_introduced = any(
        search_before(lead, text, first.span.start, LEAD_WINDOW)
        for lead in (TIME_LEAD, DATE_BEFORE)
    )
    return is_introduced or TIME_AFTER.match(text, last.span.end) is not None


def infer_half_day(clock: Clock, text: str) -> HalfDayReading:
    if clock.is_half_day_known:
        return HalfDayReading(clock.minutes)
    morning, afternoon = clock.minutes, clock.minutes + MINUTES_PER_HALF_DAY
    if morning < EARLIEST_MORNING_MINUTE:
        return HalfDayReading(afternoon)
    around = text[max(0, clock.span.start - WINDOW_BEFORE) : clock.span.end + WINDOW_AFTER]
    is_morning, is_evening = (
        bool(words.search(around)) for words in (MORNING_WORDS, EVENING_WORDS)
    )
    if is_morning and not is_evening:
        return HalfDayReading(morning)
    if is_evening and not is_morning:
        return HalfDayReading(afternoon, is_doubtful=morning >= AMBIGUOUS_MINUTES.stop)
    threshold = AMBIGUOUS_MINUTES.stop if LEISURE_WORDS.search(around) else USUAL_MORNING_MINUTE
    return HalfDayReading(
        afternoon if morning < threshold else morning, morning in AMBIGUOUS_MINUTES
    )
