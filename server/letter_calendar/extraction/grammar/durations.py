"""Finds lengths of time. Whether one is an event's length is for interpretation to decide."""

import re
from dataclasses import dataclass
from datetime import timedelta

from letter_calendar.extraction.grammar.vocabulary import CARDINAL, parse_number
from letter_calendar.extraction.types import TextSpan

HOUR_UNIT = r"(?:hours?|hrs?|h)"
MINUTE_UNIT = r"(?:minutes?|mins?)"
# 1.5 hours, an hour and a half, 2h 30m, 45-minute, half an hour
DURATION = re.compile(
    r"(?<![\w.:-])(?:(?P<half_hour>half(?: an|[ -])? ?hour)"
    rf"|(?P<hours>\d\d?(?:\.\d\d?)?|an|{CARDINAL})(?P<half>(?: and a half|½))?[ -]?{HOUR_UNIT}"
    rf"(?:(?P<trailing_half> and a half)|,? ?(?:and )?(?P<extra>\d\d?) ?(?:{MINUTE_UNIT}|m))?"
    rf"|(?P<minutes>\d{{1,3}}|{CARDINAL})[ -]?{MINUTE_UNIT})(?!\w)"
)


@dataclass(frozen=True)
class DurationMention:
    span: TextSpan
    length: timedelta


def find_durations(text: str, span: TextSpan) -> list[DurationMention]:
    matches = DURATION.finditer(text, span.start, span.end)
    return [DurationMention(TextSpan(*match.span()), _read_length(match)) for match in matches]


def _read_length(match: re.Match[str]) -> timedelta:
    if match["minutes"]:
        return timedelta(minutes=parse_number(match["minutes"]))
    hours = match["hours"] or "0"
    has_half = bool(match["half_hour"] or match["half"] or match["trailing_half"])
    return timedelta(
        hours=float(hours) if hours[0].isdigit() else parse_number(hours),
        minutes=30 * has_half + int(match["extra"] or 0),
    )
