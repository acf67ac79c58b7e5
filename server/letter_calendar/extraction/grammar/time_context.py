"""Decides from the words around it whether a number is a time."""

import re

from letter_calendar.extraction.grammar.clocks import MINUTES_PER_HALF_DAY, Clock, ClockForm
from letter_calendar.extraction.grammar.context import is_identifier
from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.vocabulary import DAY_PART, UNIT_NOUN
from letter_calendar.extraction.patterns import compile_ending, search_before
from letter_calendar.extraction.vocabulary.time_cues import ARRIVAL_TERMS, END_TERMS, START_TERMS

# The length of the longest word that introduces a time.
LEAD_WINDOW = 20
# On the 12-hour clock, when a daytime event opens and closes.
OPENING_MINUTES, CLOSING_MINUTES = range(8 * 60, 12 * 60), range(2 * 60, 7 * 60)
# A four-digit time before this starts with a zero, unlike a year or a quantity.
LEADING_ZERO_MINUTES = 10 * 60
MAX_24_HOUR_RANGE_MINUTES = 9 * 60
MAX_SLOT_MINUTES = 60

TIME_LEAD = compile_ending(rf"""
    at, @, from, between, around, about, until, till, til, by, is, say, for(?: an?)?
    times?(?: of)?, start of
    doors open, (?<=\d )to, approx\.?, approximately
    clos(?:es?|ing){START_TERMS}{ARRIVAL_TERMS}{END_TERMS}
""")
# A bare number needs more: "table for 4" is no time.
HOUR_LEAD = compile_ending(rf"""
    at, @, around, (?:at|from|until|till|til|by) about, until, till, til, say, time(?=:), make it
    (?:come|over|round|t?here|mine|ours|yours|aim) for, time of, (?:back|forward|moved) to
    drop[ -]?off, pick[ -]?up
    (?<!won )(?<!lost )(?<!ed )by, (?:finished|collected) by
    at (?:like|around|approx\.?|approximately), (?:any ?time|come|arrive|arriving) after
    (?:finish\w*|end\w*|done|back|home|(?:runs?|go|goes) to|{DATE_MASK},?) about
    (?:{DATE_MASK}|time|doors|open|welcome|drinks|over|round),? from, doors(?: open)?
    (?:start|begin)\w* about, kick[ -]?off, ko, (?<=[,|/] )(?:show|music|starts?)
""")
# "the 2.30 matinee", "first dart 8.15"
DOTTED_LEAD = compile_ending(r"(?<!on )the(?= \Z), your, our, first \w+")
# What introduces a range of bare hours at the end of a phrase: "3 May at the lake, 11 to 3."
RANGE_LEAD = re.compile(
    rf"(?:{DATE_MASK}[^.\n\d]{{0,60}}(?<!children)(?<!kids)(?<!girls)(?<!boys),"
    r"|\bit's|\b(?:slot|window|[ap]m)) \(?\Z"
)
# Bare numbers that are further apart are more often a score than a range of hours.
MAX_BARE_RANGE_MINUTES = 7 * 60
LENGTH_LABEL = compile_ending(
    "duration, length, (?:travel|journey|running|predicted|target) time(?=:), pace"
)
DURATION_AFTER = re.compile(r"(?<=\d) duration(?!:)")
DATE_BEFORE = re.compile(rf"(?:{DATE_MASK}|days?|{DAY_PART})(?:'?s)?[ \t\n,|:()/-]{{0,4}}\Z")
TIME_AFTER = re.compile(rf",? (?:(?:on )?{DATE_MASK}|(?:ko|kick[ -]?off|start|finish|sharp)\b)")
PHRASE_START = re.compile(r"(?:^|[\t\n]|[,|] ?|[.!?] )\Z")
# What follows an hour, where a quantity would be followed by its noun: "at 3." or "at 3 in the".
HOUR_CONTINUATION = re.compile(
    rf"[.,;!?)\n\t]|$| [(|@{DATE_MASK}-]| (?:on|at|in|and|or|for|if|so|then|sharp|with|as|but|to"
    r"|please|this|next|outside|instead|works|is|start|every|each|though|ok|okay|onwards?"
    r"|when|after|before|until|till|til|ish|tops|latest|pls|by|near|over|from|that"
    r"|[ecmp][sd]?t|gmt|bst|utc|ces?t|ae[sd]t|eastern|central|pacific|\w+ time)\b"
)
COMPACT_CELL_END = re.compile(r"(?!20[1-4]\d)\d{4}(?:[\t\n.]|$)")
DATED_ROW_BEFORE = re.compile(rf"{DATE_MASK}(?:,? |\t(?:[^\n]{{0,80}}(?:\t|, ))?)\Z")
# "8 till late"
OPEN_END = re.compile(r" (?:'?till?|until) (?:late|whenever|close|\?)")
# Chapter and verse follow these: "Romans 8:28"
SCRIPTURE_BOOK = compile_ending("""
    genesis, exodus, leviticus, deuteronomy, psalms, proverbs, ecclesiastes, isaiah, jeremiah, acts
    ezekiel, romans, corinthians, galatians, ephesians, philippians, colossians, thessalonians
    hebrews, revelation, psalm, john, luke, matthew
""")
# "5.30 each" is a price, unlike "5.30 each day". Only a length is written like "5:30".
UNIT_AFTER = re.compile(
    rf"(?<=\d)(?<!:\d\d) ?(?!each (?:\w{{0,6}}day|week|{DAY_PART}))(?:{UNIT_NOUN}|m|k|x)\b"
    r"|(?<=\d) ?(?:hours?|minutes?|mins?|seconds?|per|k|km)\b"
)


def is_time(clock: Clock, text: str) -> bool:
    start, end = clock.span.start, clock.span.end
    if clock.form is ClockForm.BARE:
        return bool(_can_be_hour(clock) and HOUR_CONTINUATION.match(text, end)) and bool(
            search_before(HOUR_LEAD, text, start, LEAD_WINDOW)
            or OPEN_END.match(text, end)
            or _is_timetable_cell(clock, text)
        )
    if search_before(LENGTH_LABEL, text, start, LEAD_WINDOW) or _is_verse(clock, text):
        return False
    if DURATION_AFTER.match(text, end):
        return False
    if UNIT_AFTER.match(text, end):
        return False
    if clock.form is ClockForm.EXPLICIT:
        return True
    is_named = clock.has_usual_minutes and search_before(DOTTED_LEAD, text, start, LEAD_WINDOW)
    starts_phrase = search_before(PHRASE_START, text, start, LEAD_WINDOW)
    return not (text[end - 1].isdigit() and is_identifier(text, start)) and bool(
        is_named or starts_phrase or _has_time_context(clock, clock, text)
    )


def is_time_range(first: Clock, second: Clock, text: str) -> bool:
    """Tell "6-8pm" and "from 10 to 2" from "ages 6-8" and "won 3-2"."""
    if UNIT_AFTER.match(text, second.span.end) or _is_verse(first, text):
        return False
    if not _is_24_hour_range(first, second, text) and not all(
        clock.form is not ClockForm.BARE or _can_be_hour(clock) for clock in (first, second)
    ):
        return False
    if second.form is ClockForm.EXPLICIT or min(first.form, second.form) is ClockForm.DOTTED:
        return True
    if _is_daytime_line(first, second, text) or "til" in text[first.span.end : second.span.start]:
        return True
    is_padded = text.startswith("0", first.span.start) and first.minutes < second.minutes
    if is_padded or (second.has_meridiem and first.minutes % 60 == 0):
        return True
    # "6:30 - 7 networking"
    is_slot = first.form is ClockForm.EXPLICIT and not first.has_meridiem
    if is_slot and 0 < second.minutes - first.minutes <= MAX_SLOT_MINUTES:
        return True
    is_complete = second.form is not ClockForm.BARE or HOUR_CONTINUATION.match(
        text, second.span.end
    )
    is_short = (second.minutes - first.minutes) % MINUTES_PER_HALF_DAY <= MAX_BARE_RANGE_MINUTES
    return bool(is_complete) and bool(
        first.form is not ClockForm.BARE
        or _has_time_context(first, second, text)
        or (is_short and search_before(RANGE_LEAD, text, first.span.start))
    )


def _is_verse(clock: Clock, text: str) -> bool:
    start, end = clock.span.start, clock.span.end
    return text[end - 1].isdigit() and bool(search_before(SCRIPTURE_BOOK, text, start, LEAD_WINDOW))


def _is_24_hour_range(first: Clock, second: Clock, text: str) -> bool:
    """Whether one end shows that the bare number at the other is an hour: "14-16h", "14:00-16"."""
    is_explicit = ClockForm.EXPLICIT in {first.form, second.form}
    # "Hall 14 - 16:00", "Session 14-4pm"
    if (
        first.has_meridiem
        or second.has_meridiem
        or text[first.span.end : second.span.start] == " - "
    ):
        return False
    length = second.minutes - first.minutes
    is_whole_hour = (first if first.form is ClockForm.BARE else second).minutes % 60 == 0
    return is_explicit and is_whole_hour and 0 < length <= MAX_24_HOUR_RANGE_MINUTES


def _is_timetable_cell(clock: Clock, text: str) -> bool:
    """Whether this is like the "1730" that follows a date or ends a cell of its row."""
    start = clock.span.start
    return bool(
        COMPACT_CELL_END.match(text, start) and search_before(DATED_ROW_BEFORE, text, start)
    )


def _is_daytime_line(first: Clock, second: Clock, text: str) -> bool:
    """Whether the range is a line like "10-4", which descends unlike ages or seats."""
    is_own_line = text.endswith("\n", 0, first.span.start) and (
        text[second.span.end : second.span.end + 1] in {"", "\n"}
    )
    return is_own_line and first.minutes in OPENING_MINUTES and second.minutes in CLOSING_MINUTES


def _can_be_hour(clock: Clock) -> bool:
    """Whether a bare number is an hour of the 12-hour clock, or is like "1930" or "0942"."""
    is_four_digits = clock.span.end - clock.span.start == len("1930")
    is_time_like = clock.minutes % 5 == 0 or clock.minutes < LEADING_ZERO_MINUTES
    return not clock.is_half_day_known or (is_four_digits and is_time_like)


def _has_time_context(first: Clock, last: Clock, text: str) -> bool:
    is_introduced = any(
        search_before(lead, text, first.span.start, LEAD_WINDOW)
        for lead in (TIME_LEAD, DATE_BEFORE)
    )
    return is_introduced or TIME_AFTER.match(text, last.span.end) is not None
