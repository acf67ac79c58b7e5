"""Finds lengths of time. Whether one is an event's length is for interpretation to decide."""

import re
from dataclasses import dataclass
from datetime import timedelta

from letter_calendar.extraction.grammar.vocabulary import CARDINAL, parse_number
from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.types import TextSpan

NAMED_MINUTES = {
    "half an hour": 30,
    "a half hour": 30,
    "half hour": 30,
    "half-hour": 30,
    "1/2 hour": 30,
    "quarter of an hour": 15,
    "a quarter of an hour": 15,
    "three quarters of an hour": 45,
    "three-quarters of an hour": 45,
    "hour-long": 60,
    "an hour-long": 60,
    "a couple of hours": 120,
    "a couple hours": 120,
}
FRACTION_MINUTES = {"and a half": 30, "1/2": 30, "½": 30, "and a quarter": 15, "¼": 15, "¾": 45}

HOUR_UNIT = r"(?:hours?|hrs?|h)"
MINUTE_UNIT = r"(?:minutes?|mins?)"
FRACTION = join_terms(FRACTION_MINUTES)
# The "60-" of "60-90 minutes", of which the calendar takes the longer
LOWER_BOUND = rf"(?:(?:\d\d?(?:\.\d)?|{CARDINAL})(?: ?- ?(?=\d)| to | or ))"
# The "15" of "2 hrs 15 min" or "2 hrs 15"
EXTRA_MINUTES = rf"(?P<extra>\d\d?|{CARDINAL})(?: ?(?:{MINUTE_UNIT}|m)|(?<=[1-5][05])(?![:.]\d))"
# Only after a label are "01:30" and "90m" lengths.
LABELLED_LENGTH = (
    r"(?:(?<=duration:[ \t])|(?<=duration[ \t])|(?<=length: ))"
    r"(?:(?P<clock_hours>\d\d?)[:h](?P<clock_minutes>\d\d)(?::00)?|(?P<short_minutes>\d{2,3})m)"
)
# 1.5 hours, an hour and a half, 2h 30m, 45-minute, half an hour
DURATION = re.compile(
    rf"(?<![\w.:/-])(?:(?P<name>{join_terms(NAMED_MINUTES)})|{LABELLED_LENGTH}|{LOWER_BOUND}??"
    rf"(?:(?P<hours>\d\d?(?:\.\d\d?)?|an|{CARDINAL})(?: ?(?P<fraction>{FRACTION}))?[ -]?{HOUR_UNIT}"
    rf"(?: (?P<trailing_fraction>{FRACTION})|,? ?(?:and )?{EXTRA_MINUTES})?"
    rf"|(?P<minutes>\d{{1,3}}|{CARDINAL})[ -]?{MINUTE_UNIT}))(?!\w)"
)
# A text without this is spared the slow search for `DURATION`.
DURATION_HINT = re.compile(r"hour|hr|min|[\d½¼¾](?:[ -]?[hm]|:\d)")


@dataclass(frozen=True)
class DurationMention:
    span: TextSpan
    length: timedelta


def find_durations(text: str, span: TextSpan) -> list[DurationMention]:
    if not DURATION_HINT.search(text, span.start, span.end):
        return []
    matches = DURATION.finditer(text, span.start, span.end)
    return [DurationMention(TextSpan(*match.span()), _read_length(match)) for match in matches]


def _read_length(match: re.Match[str]) -> timedelta:
    if match["name"]:
        return timedelta(minutes=NAMED_MINUTES[match["name"]])
    if minutes := match["minutes"] or match["short_minutes"]:
        return timedelta(minutes=parse_number(minutes))
    if match["clock_hours"]:
        return timedelta(hours=int(match["clock_hours"]), minutes=int(match["clock_minutes"]))
    hours, fraction = match["hours"], match["fraction"] or match["trailing_fraction"]
    return timedelta(
        hours=float(hours) if hours[0].isdigit() else parse_number(hours),
        minutes=FRACTION_MINUTES.get(fraction, 0) + parse_number(match["extra"] or "0"),
    )
