"""Recognizes one instant that is stated in several zones: "3pm London, 9am Houston"."""

import re
from dataclasses import replace
from datetime import date, datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction.grammar.folding import DATE_MASK
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.grammar.zone_names import ZONE_KEYS, find_locality_key
from letter_calendar.extraction.grammar.zones import ZoneMention
from letter_calendar.extraction.patterns import search_before

# Two statements of one instant are at most this many characters apart.
MAX_OFFSET = 100
SECONDS_PER_DAY = 24 * 60 * 60
# The event's date is not known yet. In late March, only America is on summer time.
SAMPLE_DAYS = (date(2025, 1, 15), date(2025, 3, 20), date(2025, 7, 15))

NAME = r"(?P<first>[a-z]{2,12})(?: (?P<second>[a-z]{2,12}))?"
NAME_AFTER = re.compile(rf"[ (]{{1,3}}(?:in |for )?{NAME}")
# "New York: ", or the first cell of a row
NAME_BEFORE = re.compile(rf"\b{NAME}\)?[ \t:\x01-]{{1,40}}\Z")


def link_restatements(mentions: list[TimeMention], text: str) -> list[TimeMention]:
    """Mark each restatement. A city beside a time is its zone if that makes two times agree."""
    linked = list(mentions)
    original_indexes = [0]
    for index in range(1, len(linked)):
        previous, item = linked[index - 1 : index + 1]
        if _is_glossed(previous, item, text):
            linked[index - 1] = replace(previous, is_restatement=True)
            linked[index] = item = replace(item, duration=item.duration or previous.duration)
        is_near = item.span.start - linked[index - 1].span.end <= MAX_OFFSET
        # A start and an end can each be restated on the next line.
        for original_index in original_indexes[-2:] if is_near else []:
            if pair := _match_zones(linked[original_index], item, text):
                original, item = pair
                # With a date of its own, the time can be that of another day.
                if DATE_MASK not in text[linked[index - 1].span.end : item.span.start]:
                    original = replace(original, duration=original.duration or item.duration)
                    item = replace(item, is_restatement=True)
                linked[original_index], linked[index] = original, item
                break
        else:
            original_indexes.append(index)
    return linked


def _is_glossed(first: TimeMention, second: TimeMention, text: str) -> bool:
    """Of "3pm (4pm EST)", the second time is the one that holds in any reader's zone."""
    is_aside = text[first.span.end : second.span.start] == " ("
    is_other_hour = first.start.minute == second.start.minute and first.start != second.start
    return is_aside and is_other_hour and first.zone is None and second.zone is not None


def _match_zones(
    first: TimeMention, second: TimeMention, text: str
) -> tuple[TimeMention, TimeMention] | None:
    """Return both times with the zones in which they are the same instant, if there are such."""
    if first.start == second.start or (first.start.minute - second.start.minute) % 30:
        return None
    for find_zone in (_find_zone_after, _find_zone_before):
        first_zone = first.zone or find_zone(first, text)
        second_zone = first_zone and (second.zone or find_zone(second, text))
        pair = replace(first, zone=first_zone), replace(second, zone=second_zone)
        if second_zone and any(_is_same_instant(*pair, day) for day in SAMPLE_DAYS):
            return pair
    return None


def _is_same_instant(first: TimeMention, second: TimeMention, day: date) -> bool:
    """Whether both times have zones, and the clocks there show them together around `day`."""
    if first.zone is None or second.zone is None:
        return False
    first_time = datetime.combine(day, first.start, ZoneInfo(first.zone.key))
    second_time = datetime.combine(day, second.start, ZoneInfo(second.zone.key))
    return (first_time.timestamp() - second_time.timestamp()) % SECONDS_PER_DAY == 0


def _find_zone_after(mention: TimeMention, text: str) -> ZoneMention | None:
    return _read_zone(NAME_AFTER.match(text, mention.span.end), mention)


def _find_zone_before(mention: TimeMention, text: str) -> ZoneMention | None:
    return _read_zone(search_before(NAME_BEFORE, text, mention.span.start, 60), mention)


def _read_zone(match: re.Match[str] | None, mention: TimeMention) -> ZoneMention | None:
    words = [word for word in match.groups() if word] if match else []
    for name in (" ".join(words), *words):
        if key := ZONE_KEYS.get(name) or find_locality_key(name):
            return ZoneMention(name, key, mention.span.end)
    return None
