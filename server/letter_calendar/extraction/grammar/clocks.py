"""Finds everything that could be one reading of a clock, from "19:30" to a bare "7"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from enum import IntEnum

from letter_calendar.extraction.grammar.vocabulary import (
    CARDINAL,
    HOUR_WORD,
    MERIDIEM,
    parse_number,
)
from letter_calendar.extraction.grammar.zones import match_zone
from letter_calendar.extraction.patterns import find_hinted
from letter_calendar.extraction.types import TextSpan

MINUTES_PER_HALF_DAY = 12 * 60
# "19h" is a time, where "2h" and "24h" are lengths.
WHOLE_HOURS = range(13, 24)
# "17 UTC"
ZONES_OF_BARE_HOURS = (" utc", " cet", " cest")
# Before these, "5:00" is on the 24-hour clock.
UNIVERSAL_ZONES = (" utc", "z")


class ClockForm(IntEnum):
    """How much the spelling alone says that this is a time."""

    BARE = 0
    """"7" or "1930": usually a quantity."""
    DOTTED = 1
    """"7.30": also a price or a section number."""
    EXPLICIT = 2


@dataclass(frozen=True)
class Clock:
    span: TextSpan
    form: ClockForm
    minutes: int
    """Minutes since midnight, or since either 12 o'clock if `is_half_day_known` is false."""
    is_half_day_known: bool
    has_meridiem: bool = False

    @property
    def has_usual_minutes(self) -> bool:
        """Whether this is like "2.30", and unlike the price "2.50"."""
        return self.minutes % 60 in {10, 15, 20, 30, 40, 45}

    @property
    def is_twelve_am(self) -> bool:
        """People write this for noon as well as for midnight."""
        return self.has_meridiem and self.minutes < 60


SUFFIX = (
    r"(?P<oclock>[ ']{0,2}o'? ?clock|-?ish| uhr)?"
    rf"(?:(?: |(?:\n|: ?| \.)(?=[ap]\.?m\b))?(?P<meridiem>{MERIDIEM}|[ap]m(?=[ecmp][sd]?t\b)"
    r"|noon\b|midday\b|midnight\b"
    r"|(?:(?<=12)|(?<=12 ))(?:n|nn)\b(?![.'] ?\w| [a-z]{4}))"
    r"|(?P<letter>[ap])\b|(?P<hours> ?(?:hrs|hours|h)\b)"
    r"| (?:in the |at |(?=tonight))(?P<day_part>morning|afternoon|arvo|evening|night|(?=tonight)))?"
)
# The "," of "7,30pm"
LOOSE_SEPARATOR = rf"(?:[ ;,]| ?: ?|-(?=15|30|45))(?=\d\d ?(?:{MERIDIEM}|noon))(?<!,(?=1[0-2]))"
# "Twenty to" can only be minutes. "Ten to" is more often the start of a range.
MINUTES_TO = (
    r"(?:(?<=quarter.)|(?<=minutes )|(?<=twenty.)|(?<=y.five.)|(?<=at ten )|(?<=at five ))to"
)
# 7.30pm, 19:30:00, 18h30, 645pm
DIGIT_CLOCK = re.compile(
    r"(?=\d)(?:\b|(?<=[ \d]to))(?<!#)(?<!\d[:.,])(?<!gmt[+-])(?<!utc[+-])(?P<hour>2[0-4]|[01]?\d)"
    rf"(?:(?P<separator>[:.h]?|{LOOSE_SEPARATOR})"
    r"(?P<minute>[0-5]\d|(?<=:)[0-5o]o)(?::[0-5]\d)?)?"
    rf"{SUFFIX}(?![\d%]|[:.,]\d|(?<=\d)(?!z\b|[ecmp][sd]?t\b|gmt|bst|utc|to|til)[a-z])"
)
# Most words fail this at once, before the costlier parts of the pattern are tried.
WORD_CLOCK_START = r"\b(?=\d|ha|a q|qu|on|t[whe]|f[oi]|s[ie]|e[il]|ni)"
# half past six, quarter to 8, nine-thirty in the morning
WORD_CLOCK = re.compile(
    rf"{WORD_CLOCK_START}(?:(?P<offset>half|(?:a )?quarter|[1-5]?\d|{CARDINAL})(?: min(?:ute)?s?)?"
    rf"[ -](?P<direction>past|(?<!\d )after|{MINUTES_TO}|(?<=half.)(?=\w))[ -]?"
    rf"(?P<offset_hour>{HOUR_WORD}\b|(?:1[0-2]|[1-9])(?:\b|(?=[ap]m)))"
    rf"|(?P<hour>{HOUR_WORD})(?:[ -](?P<minute>(?=fif|twen|thir|for){CARDINAL}))?\b){SUFFIX}"
)
# midday
NAMED_CLOCK = re.compile(r"\b(?:noon(?:ish)?|mid-?day|midnight)\b(?! year| mass| meal| supervisor)")


def find_clocks(text: str) -> list[Clock]:
    candidates = sorted(
        [*_find_word_clocks(text), *_find_digit_clocks(text), *_find_named_clocks(text)],
        key=lambda clock: clock.span.start,
    )
    clocks: list[Clock] = []
    for candidate in candidates:
        if clocks and _is_respelling(candidate, clocks[-1], text):
            span = TextSpan(clocks[-1].span.start, candidate.span.end + len(")"))
            clocks[-1] = replace(candidate, span=span)
        elif not clocks or candidate.span.start >= clocks[-1].span.end:
            clocks.append(candidate)
    return clocks


def _is_respelling(clock: Clock, previous: Clock, text: str) -> bool:
    """Whether `clock` is the second half of "16:45 (4:45 PM)" or "12 (noon)"."""
    is_enclosed = text[previous.span.end : clock.span.start] == " (" and text.startswith(
        ")", clock.span.end
    )
    is_same = (clock.minutes - previous.minutes) % MINUTES_PER_HALF_DAY == 0
    return is_enclosed and is_same and clock.is_half_day_known


def _find_digit_clocks(text: str) -> Iterator[Clock]:
    for match in DIGIT_CLOCK.finditer(text):
        hour, separator = int(match["hour"]), match["separator"]
        minute = (match["minute"] or "").replace("o", "0")
        is_whole_hour = match["hours"] == "h" and hour in WHOLE_HOURS
        is_duration = (
            match["hours"] and not is_whole_hour and (not minute or len(match["hour"]) == 1)
        )
        # The hour of ":00pm" was lost.
        if hour == 0 and not minute and match["meridiem"]:
            continue
        is_seat_or_pence = match["letter"] and hour > 12
        is_compact = minute and not separator and not match["meridiem"]
        # Of the numbers with three digits, only those like "530" are more often a time than a room.
        is_short = is_compact and len(match["hour"]) == 1
        if is_duration or is_seat_or_pence or (is_short and minute != "30"):
            continue
        is_compact = is_compact and not is_short
        is_marked = any(match[name] for name in ("meridiem", "hours", "oclock")) or (
            (is_compact and match_zone(text, match.end()))
            or (not minute and text.startswith(ZONES_OF_BARE_HOURS, match.end()))
        )
        if is_marked or separator in {":", "h"} or match["day_part"] is not None:
            form = ClockForm.EXPLICIT
        else:
            form = ClockForm.DOTTED if separator or match["letter"] else ClockForm.BARE
        is_24_hour = hour > 12 or match["hour"].startswith("0") or is_compact or separator == "h"
        is_24_hour = is_24_hour or text.startswith(UNIVERSAL_ZONES, match.end())
        yield _create_clock(match, form, hour * 60 + int(minute or 0), bool(is_24_hour))


def _find_word_clocks(text: str) -> Iterator[Clock]:
    for match in WORD_CLOCK.finditer(text):
        if match["hours"]:
            continue
        if offset_words := match["offset"]:
            named_offsets = {"half": 30, "quarter": 15, "a quarter": 15}
            offset = named_offsets.get(offset_words) or parse_number(offset_words)
            sign = -1 if match["direction"] == "to" else 1
            minutes = parse_number(match["offset_hour"]) * 60 + sign * offset
        else:
            minute = parse_number(match["minute"]) if match["minute"] else 0
            minutes = parse_number(match["hour"]) * 60 + minute
        is_marked = any(match[name] for name in ("meridiem", "oclock", "day_part", "direction"))
        is_marked = is_marked or (offset_words == "half" and match["offset_hour"].isalpha())
        # In "one in the morning and one after lunch", the word is a pronoun.
        is_pronoun = match["hour"] == "one" and not match["minute"] and match["day_part"]
        is_marked = is_marked and not is_pronoun
        unmarked_form = (
            ClockForm.DOTTED if offset_words or match["minute"] or is_pronoun else ClockForm.BARE
        )
        yield _create_clock(match, ClockForm.EXPLICIT if is_marked else unmarked_form, minutes)


def _find_named_clocks(text: str) -> Iterator[Clock]:
    for match in find_hinted(NAMED_CLOCK, ("noon", "mid"), text):
        minutes = 0 if match.group() == "midnight" else MINUTES_PER_HALF_DAY
        yield Clock(TextSpan(*match.span()), ClockForm.EXPLICIT, minutes, is_half_day_known=True)


def _create_clock(
    match: re.Match[str], form: ClockForm, minutes: int, is_24_hour: bool = False
) -> Clock:
    span = TextSpan(*match.span())
    marker = match["meridiem"] or match["letter"] or match["day_part"]
    if marker is None or minutes >= 13 * 60:
        is_known = is_24_hour or minutes >= 13 * 60
        modulus = MINUTES_PER_HALF_DAY * (2 if is_known else 1)
        return Clock(span, form, minutes % modulus, is_known)
    is_morning = marker in {"morning", "midnight"} or (
        marker not in {"afternoon", "arvo"} and marker[:1] == "a"
    )
    minutes = minutes % MINUTES_PER_HALF_DAY + (0 if is_morning else MINUTES_PER_HALF_DAY)
    return Clock(span, form, minutes, is_half_day_known=True, has_meridiem=marker != "midnight")
