"""Keeps the clock readings that their context confirms, and combines them into ranges."""

import re
from dataclasses import dataclass, replace
from datetime import time, timedelta

from letter_calendar.extraction.grammar.clocks import (
    MINUTES_PER_HALF_DAY,
    Clock,
    ClockForm,
    find_clocks,
)
from letter_calendar.extraction.grammar.date_ranges import BETWEEN, MOVED_FROM
from letter_calendar.extraction.grammar.dates import NUMBERED_NOUN_BEFORE
from letter_calendar.extraction.grammar.folding import DATE_MASK, mask_spans
from letter_calendar.extraction.grammar.vocabulary import RANGE_WORD, UNIT_NOUNS
from letter_calendar.extraction.grammar.zones import ZoneMention, find_general_zone, match_zone
from letter_calendar.extraction.patterns import (
    compile_ending,
    compile_terms,
    join_terms,
    search_before,
)
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.time_cues import ARRIVAL_TERMS, START_TERMS

MINUTES_PER_DAY = 2 * MINUTES_PER_HALF_DAY
# Without am or pm, an earlier hour than this is in the afternoon: nobody meets at 3 at night.
FIRST_MORNING_MINUTE = 8 * 60
# Between these, a time without am or pm is common in both the morning and the evening.
AMBIGUOUS_MINUTES = range(6 * 60 + 30, 9 * 60)

DAY_PARTS = ("night", "evening", "morning")
RANGE_LINK = re.compile(
    rf" {{0,2}}(?:\n?(?:-{{1,2}}>?|>>|[~→]|{RANGE_WORD})\n?) {{0,2}}(?:approx\.? |about |around )?"
)
# 7 for 7.30pm
ARRIVAL_LINK = re.compile(r" for (?:an? )?")
# 2 or 3pm
ALTERNATIVE_LINK = re.compile(r",? (?:or|and|&) ")
PREPOSITION_BEFORE = compile_ending(rf"""
    at, @, from, between, around, about, until, till, til, by, say, for(?: an?)?, times?
    doors open, finish, ends?{START_TERMS}{ARRIVAL_TERMS}
""")
HOUR_PREPOSITION_BEFORE = compile_ending(
    "at, @, (?:come|over|round|there) for, (?:finish\\w*|done|out|back|home|over) by, around, at about, at around, until, till, til"
)
DATE_BEFORE = re.compile(
    rf"(?:{DATE_MASK}|days?|morning|afternoon|arvo|evening|night)(?:'?s)?[ \t,|:()-]{{0,4}}\Z"
)
DATE_AFTER = re.compile(rf" (?:(?:on )?{DATE_MASK}|(?:ko|kick[ -]?off|start|sharp)\b)")
# A zone can follow the date: "5pm on 8 March (UTC+11)"
DAY_AFTER = re.compile(rf",? (?:on )?{DATE_MASK}+(?= \()")
CELL_START = re.compile(r"(?:^|[\t\n]|[,|] ?|[.!?] )\Z")
# What follows an hour, where a quantity would be followed by its noun: "at 3." or "at 3 in the".
HOUR_CONTINUATION = re.compile(
    rf"[.,;!?)\n\t]|$| [(|{DATE_MASK}-]| (?:on|at|in|and|or|for|if|so|then|sharp|with|as|but|to"
    r"|please|this|next|outside|instead|works|is|start|every|each|though|ok|okay)\b"
)
UNIT_AFTER = re.compile(rf" ?(?:{join_terms(UNIT_NOUNS)}|m|k|x)\b")
EVENING_WORDS = compile_terms(
    "evenings?, tonight, nights?, dinner, supper, drinks, pub, pints?, disco, gig, after work"
)
# These make the evening the better guess, without settling it.
LEISURE_WORDS = compile_terms(
    "quiz, curry, concert, show, film, party, bar, restaurant, choir, book club"
)
MORNING_WORDS = compile_terms("(?<!good )mornings?, breakfast, brunch, sunrise, before school")


@dataclass(frozen=True)
class TimeMention:
    span: TextSpan
    start: time
    duration: timedelta | None = None
    """The length of a range."""
    arrival: time | None = None
    """The 7 of "7 for 7.30pm"."""
    zone: ZoneMention | None = None
    is_half_day_stated: bool = True
    is_half_day_doubtful: bool = False


def find_times(text: str, date_spans: list[TextSpan]) -> list[TimeMention]:
    """Return the times and time ranges of folded `text` that lie outside `date_spans`."""
    text = _mask_dates(text, date_spans)
    clocks = find_clocks(text)
    mentions: list[TimeMention] = []
    index = 0
    while index < len(clocks):
        clock = clocks[index]
        following = clocks[index + 1] if index + 1 < len(clocks) else None
        mention = _read_pair(clock, following, text) if following else None
        if mention is None and _is_time(clock, text):
            mention = _read_clock(clock, text)
        if mention:
            if zone := match_zone(text, mention.span.end):
                mention = replace(mention, zone=zone, span=TextSpan(mention.span.start, zone.end))
            elif day := DAY_AFTER.match(text, mention.span.end):
                mention = replace(mention, zone=match_zone(text, day.end()))
            _append_mention(mentions, mention, text)
        index += 1
        while mention and index < len(clocks) and clocks[index].span.start < mention.span.end:
            index += 1
    general_zone = find_general_zone(text) if mentions else None
    return (
        [replace(item, zone=item.zone or general_zone) for item in mentions]
        if general_zone
        else mentions
    )


def _mask_dates(text: str, spans: list[TextSpan]) -> str:
    """Hide the digits of dates, and the "T" of an ISO timestamp.

    "Tonight" and "this morning" stay, since they give the half of the day.
    """
    dates = [span for span in spans if not text.endswith(DAY_PARTS, 0, span.end)]
    masks = [
        (TextSpan(span.start, span.end + text.startswith("t", span.end)), DATE_MASK)
        for span in dates
    ]
    return mask_spans(text, masks)


def _append_mention(mentions: list[TimeMention], mention: TimeMention, text: str) -> None:
    """Join "7pm to 7.30pm for 9pm"-style halves that a zone or an arrival time kept apart."""
    previous = mentions[-1] if mentions else None
    if previous and not previous.duration and (previous.zone or previous.arrival):
        is_range = RANGE_LINK.fullmatch(text, previous.span.end, mention.span.start)
        is_same_zone = (
            not mention.zone or not previous.zone or mention.zone.key == previous.zone.key
        )
        if is_range and is_same_zone and not search_before(MOVED_FROM, text, previous.span.start):
            minutes = (_to_minutes(mention.start) - _to_minutes(previous.start)) % MINUTES_PER_DAY
            span = TextSpan(previous.span.start, mention.span.end)
            mentions[-1] = replace(previous, span=span, duration=timedelta(minutes=minutes))
            return
    mentions.append(mention)


def _is_time(clock: Clock, text: str) -> bool:
    start, end = clock.span.start, clock.span.end
    if clock.form is ClockForm.BARE:
        is_compact = end - start == 4 and text[start:end].isdigit()
        has_preposition = search_before(HOUR_PREPOSITION_BEFORE, text, start, window=14)
        is_hour = not clock.is_half_day_known or (is_compact and clock.minutes % 5 == 0)
        return bool(has_preposition and is_hour and HOUR_CONTINUATION.match(text, end))
    if text[end - 1].isdigit() and (
        UNIT_AFTER.match(text, end)
        or (text[start - 2 : start - 1].isalpha() and _is_identifier(text, start))
    ):
        return False
    return (
        clock.form is ClockForm.EXPLICIT
        or bool(DATE_AFTER.match(text, end))
        or _has_time_context(text, start, allows_cell=True)
    )


def _is_identifier(text: str, start: int) -> bool:
    return search_before(NUMBERED_NOUN_BEFORE, text, start, window=12) is not None


def _has_time_context(text: str, start: int, allows_cell: bool) -> bool:
    patterns = [PREPOSITION_BEFORE, DATE_BEFORE, *([CELL_START] if allows_cell else [])]
    return any(search_before(pattern, text, start, window=20) for pattern in patterns)


def _read_pair(first: Clock, second: Clock, text: str) -> TimeMention | None:
    link = first.span.end, second.span.start
    span = TextSpan(first.span.start, second.span.end)
    if link[1] - link[0] > 20 or (
        first.form is ClockForm.BARE and _is_identifier(text, span.start)
    ):
        return None
    is_between = text[slice(*link)] == " and " and search_before(BETWEEN, text, span.start, 25)
    if RANGE_LINK.fullmatch(text, *link) or is_between:
        if _is_time_range(first, second, text) and not search_before(MOVED_FROM, text, span.start):
            return _read_range(first, second, span, text)
    elif ARRIVAL_LINK.fullmatch(text, *link) and second.form is not ClockForm.BARE:
        gap = (second.minutes - first.minutes) % MINUTES_PER_HALF_DAY
        if 0 < gap <= 90:
            pair = _read_range(first, second, span, text)
            start = _to_time(_to_minutes(pair.start) + gap)
            return replace(pair, start=start, arrival=pair.start, duration=None)
    elif ALTERNATIVE_LINK.fullmatch(text, *link) and not first.is_half_day_known:
        if second.form is ClockForm.EXPLICIT and second.is_half_day_known:
            return replace(_read_range(first, second, first.span, text), duration=None)
    return None


def _is_time_range(first: Clock, second: Clock, text: str) -> bool:
    is_bare_day = [
        clock.form is ClockForm.BARE
        and clock.is_half_day_known
        and clock.span.end - clock.span.start == 2
        for clock in (first, second)
    ]
    if any(is_bare_day) or (
        text[second.span.end - 1].isdigit() and UNIT_AFTER.match(text, second.span.end)
    ):
        return False
    if second.form is ClockForm.EXPLICIT or min(first.form, second.form) is ClockForm.DOTTED:
        return True
    is_closed = second.form is not ClockForm.BARE or HOUR_CONTINUATION.match(text, second.span.end)
    if second.is_half_day_known and first.form is not ClockForm.BARE:
        return bool(is_closed)
    has_context = (
        first.form is not ClockForm.BARE
        or DATE_AFTER.match(text, second.span.end)
        or _has_time_context(text, first.span.start, False)
    )
    return bool(is_closed and has_context) or (
        first.is_half_day_known and second.is_half_day_known and text[first.span.end - 1] in "mpa"
    )


def _read_range(first: Clock, second: Clock, span: TextSpan, text: str) -> TimeMention:
    """Take the shortest positive reading of the range."""
    is_exact = first.is_half_day_known and second.is_half_day_known
    period = MINUTES_PER_DAY if is_exact else MINUTES_PER_HALF_DAY
    length = (second.minutes - first.minutes) % period or period
    if second.is_half_day_known and not first.is_half_day_known:
        mention = TimeMention(span, _to_time(second.minutes - length))
    else:
        mention = replace(_read_clock(first, text), span=span)
    # "8 to 4" would otherwise run through the night.
    if mention.is_half_day_doubtful and first.minutes + length > MINUTES_PER_HALF_DAY:
        mention = replace(mention, start=_to_time(first.minutes))
    return replace(mention, duration=timedelta(minutes=length))


def _read_clock(clock: Clock, text: str) -> TimeMention:
    if clock.is_half_day_known:
        return TimeMention(clock.span, _to_time(clock.minutes))
    nearby = text[max(0, clock.span.start - 120) : clock.span.end + 40]
    is_evening, is_morning = bool(EVENING_WORDS.search(nearby)), bool(MORNING_WORDS.search(nearby))
    is_cued = is_evening != is_morning and clock.minutes >= 5 * 60
    first_morning_minute = (
        AMBIGUOUS_MINUTES.stop if LEISURE_WORDS.search(nearby) else FIRST_MORNING_MINUTE
    )
    is_afternoon = is_evening if is_cued else clock.minutes < first_morning_minute
    is_unusual = is_cued and is_evening and clock.minutes >= AMBIGUOUS_MINUTES.stop
    return TimeMention(
        clock.span,
        _to_time(clock.minutes + is_afternoon * MINUTES_PER_HALF_DAY),
        is_half_day_stated=False,
        is_half_day_doubtful=is_unusual or (not is_cued and clock.minutes in AMBIGUOUS_MINUTES),
    )


def _to_time(minutes: int) -> time:
    return time(*divmod(minutes % MINUTES_PER_DAY, 60))


def _to_minutes(value: time) -> int:
    return value.hour * 60 + value.minute
