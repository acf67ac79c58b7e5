"""Finds the times and dates of a ticket that can be those of a departure or an arrival."""

import re
from dataclasses import dataclass
from datetime import date, time

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.zones import ZoneMention, match_zone
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.travel.lines import VALUE, Line, Side, find_side
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import travel
from letter_calendar.extraction.vocabulary.venue_nouns import STREET_ADDRESS

# A stop and a date can stand between a label and its time.
MAX_LABEL_LINE_COUNT = 3
MAX_LABEL_LENGTH = 60
MAX_LABEL_WORD_COUNT = 4

# 18:35, 6.35pm, 7 pm, and the 635P and 1835 of reservation systems
CLOCK = re.compile(
    r"(?<![\w#$£€+])(?<!\d[:.,/])(?<!gmt-)(?<!utc-)(?P<hour>2[0-3]|[01]?\d)"
    r"(?:(?P<separator>[:.h]?)(?P<minute>[0-5]\d)(?::00)?)?"
    r"(?: ?(?P<meridiem>[ap])\.?m\b\.?|(?<=\d\d)(?P<letter>[apn])\b|(?= ?h(?:rs)?\b)|(?![\w%]))"
    r"(?![:.,]\d)"
)
# What makes a time of four digits: "10NOV 1905", "Arrival time: 2235"
DIGITS_LEAD = re.compile(
    rf"(?:{DATE_MASK}|\b(?:time|at|{travel.DEPARTURE_WORD.pattern}|{travel.ARRIVAL_WORD.pattern}))"
    r"[ \t:]{1,12}\Z"
)
DIGITS_PAIR = re.compile(
    r"(?<!\w)([0-2]\d[0-5]\d)[ \t/-]{1,12}([0-2]\d[0-5]\d)(?![ \t]*\d{4}\b|\w)"
)
LETTER = re.compile(r"[a-z]")
RANGE_LINK = re.compile(r" ?(?:-|to) ?\d")
PRICE = re.compile(r"[$£€\x00]|\b(?:usd|gbp|eur|total|fares?|fees?|tax(?:es)?|price|rate)\b")
# What follows a length, or a hotel's deadline: "6PM day of arrival"
REMARK_AFTER = re.compile(
    r" ?(?:duration|hours?|layover|(?:flight|travel) time|day of)\b(?!:| +\d)"
)


@dataclass(frozen=True)
class Clock:
    span: TextSpan
    line: Line
    value: time
    zone: ZoneMention | None
    side: Side | None
    is_side_inline: bool
    """Whether the label is on the time's line. One further up can belong to something else."""
    is_half_day_known: bool


@dataclass(frozen=True)
class Day:
    mention: DateMention
    line: Line

    @property
    def span(self) -> TextSpan:
        return self.mention.span

    @property
    def value(self) -> date:
        return self.mention.first_date


def find_clocks(lines: list[Line]) -> list[Clock]:
    clocks: list[Clock] = []
    labels_above: list[str] = []
    matches_by_line = [[] if line.is_subject else _match_clocks(line) for line in lines]
    has_colons = sum(item["separator"] == ":" for row in matches_by_line for item in row) > 1
    for line, candidates in zip(lines, matches_by_line, strict=True):
        matches = [item for item in candidates if not (has_colons and _is_other_number(item, line))]
        label_start = line.excerpt.start
        for match in matches:
            lead = line.excerpt.slice(label_start, match.start())
            # A label that rules out a time stays in force for the end of its range.
            if clock := _read_clock(match, line, lead, labels_above):
                clocks.append(clock)
            if clock or not RANGE_LINK.match(match.string, match.end()):
                label_start, labels_above = match.end(), []
        is_label = not matches and not line.is_prose and not line.is_subject
        labels_above = [*labels_above, line.excerpt.text][-MAX_LABEL_LINE_COUNT:] * is_label
    return clocks


def find_days(lines: list[Line], analysis: Analysis) -> list[Day]:
    days = []
    for line in lines:
        label_start = line.excerpt.start
        for mention in select_within(analysis.dates, line.excerpt):
            label = line.excerpt.slice(label_start, mention.span.start).text.rpartition("\t")[2]
            label = (
                line.get_heading(mention.span.start)
                + " "
                + " ".join(label.split()[-MAX_LABEL_WORD_COUNT:])
            )
            if mention.span.start == line.excerpt.start and _is_label(lines[line.index - 1]):
                label += lines[line.index - 1].excerpt.text
            is_day = mention.is_calendar_date or mention.expression.day_offset is not None
            if is_day and not travel.OTHER_DATE_LABEL.search(label):
                days.append(Day(mention, line))
            label_start = mention.span.end
    return days


def _is_label(line: Line) -> bool:
    """Whether `line` is like "Issued on:", and has no value of its own."""
    text = line.excerpt.text
    return not line.is_prose and _is_lone_label(text) and ":" not in text.rstrip(": ")


def _match_clocks(line: Line) -> list[re.Match[str]]:
    """The grammar reads "9:05 - 11:20" as one range, and knows no compact forms."""
    excerpt = line.excerpt
    matches = [
        match
        for match in CLOCK.finditer(excerpt.source.folded, excerpt.start, excerpt.end)
        if not excerpt.slice_match(match).has_date
    ]
    # Beside "10:20", a number such as "1840" or "05.03" is a flight number or a date.
    return list(filter(_is_explicit, matches)) or [
        match for match in matches if match["minute"] and _has_time_context(match, line)
    ]


def _is_explicit(match: re.Match[str]) -> bool:
    if match["letter"]:
        return bool(match["minute"]) and int(match["hour"]) <= 12
    return bool(match["meridiem"]) or match["separator"] == ":"


def _is_other_number(match: re.Match[str], line: Line) -> bool:
    """Where times have a colon, "2h35" is a length, "11.20" a price and a lone "1720" a flight."""
    is_alone = match.group() == line.excerpt.folded.strip()
    return not _is_explicit(match) and (is_alone or bool(match["separator"]))


def _has_time_context(match: re.Match[str], line: Line) -> bool:
    excerpt, heading = line.excerpt, line.get_heading(match.start())
    if travel.JOURNEY_NOUN.fullmatch(heading) and not travel.DEPARTURE_WORD.match(heading):
        return False
    is_house_number = STREET_ADDRESS.match(match.string, match.start(), excerpt.end)
    if is_house_number or (excerpt.search(PRICE) and match["separator"]):
        return False
    pairs = DIGITS_PAIR.finditer(match.string, excerpt.start, excerpt.end)
    return excerpt.slice_match(match).has_time or (
        len(match.group()) == len("1835")
        and (
            excerpt.slice(end=match.start()).search(DIGITS_LEAD) is not None
            or find_side(heading, travel.DEPARTURE_WORD, travel.ARRIVAL_WORD) is not None
            or (excerpt.has_date and any(match.start() in (p.start(1), p.start(2)) for p in pairs))
        )
    )


def _read_clock(
    match: re.Match[str], line: Line, lead: Excerpt, labels_above: list[str]
) -> Clock | None:
    own_label = _select_last_label(lead.text[-MAX_LABEL_LENGTH:]) or _select_last_label(
        line.get_heading(match.start())
    )
    worded = [text for text in labels_above if LETTER.search(text)]
    label_above = worded[-1] if worded and not lead.search(LETTER) else ""
    label = own_label or (_select_last_label(label_above) if _is_lone_label(label_above) else "")
    if travel.OTHER_TIME_LABEL.match(label) or REMARK_AFTER.match(match.string, match.end()):
        return None
    cues = (travel.DEPARTURE_WORD, travel.ARRIVAL_WORD)
    side = find_side(own_label or "\n".join(labels_above), *cues)
    if line.is_prose and not own_label and not line.excerpt.search(travel.JOURNEY_NOUN):
        return None
    hour, half_day = int(match["hour"]), match["meridiem"] or match["letter"]
    if half_day:
        hour = hour % 12 + (0 if half_day == "a" else 12)
    zone = match_zone(match.string, match.end())
    # After a flight's time, "IST" is Istanbul.
    zone = zone if zone and zone.name != "ist" else None
    return Clock(
        TextSpan(match.start(), zone.end if zone else match.end()),
        line,
        time(hour, int(match["minute"] or 0)),
        zone,
        side,
        is_side_inline=bool(own_label),
        is_half_day_known=bool(half_day) or len(match["hour"]) == 2,
    )


def _is_lone_label(text: str) -> bool:
    """Whether `text` is neither a field with its own value, nor a header, nor a sentence."""
    is_short = len(text.split()) <= MAX_LABEL_WORD_COUNT
    return is_short and not VALUE.search(text) and not travel.ARRIVAL_WORD.search(text)


def _select_last_label(text: str) -> str:
    cues = (travel.OTHER_TIME_LABEL, travel.DEPARTURE_WORD, travel.ARRIVAL_WORD)
    matches = [match for cue in cues for match in cue.finditer(text)]
    return max(matches, key=re.Match.end).group() if matches else ""
