"""Reads the time zone that follows a time."""

import re
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from letter_calendar.extraction.grammar.zone_names import (
    FRACTIONAL_OFFSET_KEYS,
    LOCAL_READINGS,
    LOCALITY_KEYS,
    ZONE_KEYS,
    find_locality_key,
    map_cities_to_keys,
    map_identifiers_to_keys,
)
from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.vocabulary.words import STOP_WORDS, VERBS

# Without "UTC" or seconds before it, the "-10:00" of "9:00-10:00" is the end of a range.
OFFSET_LEAD = (
    r"(?:(?:utc|gmt) ?|(?=\+\d\d:?[03]0)|(?<=:\d\d:\d\d)|(?<=:\d\d:\d\d )|(?<=:\d\d )(?=-0\d00))"
)
US_AND_CANADA = r"(?: \(us (?:and|&) canada\)| - us (?:and|&) canada)?"
SEASON = r"(?: standard| std\.?| daylight(?: savings?)?| summer| winter| local)?"
# " (UTC+2)"
OFFSET = re.compile(
    rf"[ ,|(]{{0,4}}{OFFSET_LEAD}(?P<sign>[+-])"
    r"(?: (?=\d\d?(?:[).,\n]|$| [(a-z](?!\.?m))(?! (?:utc|gmt))))?(?P<hours>1[0-2]|0?\d)"
    r"(?:[:.]?(?P<minutes>00|30|45))?(?![\d:])\)?"
)
REGION_KEYS = {
    **{name: key for name, key in (ZONE_KEYS | LOCALITY_KEYS).items() if len(name) > 4},
    **dict.fromkeys(["dublin", "london", "edinburgh"], "Europe/London"),
    **dict.fromkeys(["amsterdam", "brussels", "belgrade", "sarajevo"], "Europe/Paris"),
    **dict.fromkeys(["canberra", "sydney"], "Australia/Sydney"),
    "auckland": "Pacific/Auckland",
}
# The " Brussels, Copenhagen, Madrid, Paris" after "(UTC+01:00)"
REGION_AFTER_OFFSET = re.compile(
    rf" (?P<name>{join_terms(REGION_KEYS)})(?:(?: standard)? time)?"
    rf"(?:, [a-z]{{4,12}}){{0,5}}{US_AND_CANADA}"
)
# A zone can wrap onto the next line, unless it is that line's label.
BREAK_BEFORE_ZONE = r"\n(?=[a-z]{3}\b(?![:\t])|\w{1,8} (?:\w{1,8} )?time\b(?![:\t]))"
# " Eastern Standard Time"
NAMED_ZONE = re.compile(
    rf"(?:[ \t,|(\[]{{0,3}}| - |[/-](?=[a-z]{{3}}\b)|{BREAK_BEFORE_ZONE})(?:u\.?s\.? )?"
    rf"(?P<name>{join_terms(map(re.escape, ZONE_KEYS))})"
    rf"(?P<suffix>{SEASON} time)?(?![\w']){US_AND_CANADA}[)\]]?"
)
# " Houston time"
LOCALITY_TIME = re.compile(
    r"[ \t,(\[-]{0,3}(?:in |local )?(?P<name>[a-z]{2,12}(?: [a-z]{2,12}){0,2}?)"
    rf"(?:,? [a-z]{{2}}| city)?{SEASON} time\b[)\]]?"
)
# " America/New_York", whose underscore is folded to a space
IDENTIFIER = re.compile(
    r"[ \t,(\[]{1,3}(?P<long>(?P<short>[a-z]{2,10}/[a-z]{2,15})(?: [a-z]{2,10})?)"
)
# "7pm, Central Library" and "2pm Mt Eden" name a venue and no zone.
VENUE_CONTINUATION = re.compile(r"(?:(?<=mt)\.)? (?P<word>[a-z][a-z']{0,20})")
ZONE_FOLLOWERS = (STOP_WORDS - VERBS) | {"today", "tonight", "tomorrow", "works", "sounds"}
# The " 1990" of "Est. 1990"
FOUNDING_YEAR = re.compile(r"\.? ?\d{4}")
# "All times are", "Time zone:"
GENERAL_ZONE_LEAD = re.compile(
    r"\b(?:(?:all times?|times(?= are| shown| in))(?: (?:are|shown|listed|given|below|in)){0,4}:?"
    r"|time ?zone(?: is)?:?)(?=[ \t])|\b(?:time|start|end)s?(?= \([a-z]{2,8}\))"
)
# What precedes a zone that is a line, an aside or a remark of its own: "(EST)", "that's Eastern"
LONE_ZONE_LEAD = re.compile(
    r"(?:(?<=\x01)|(?<=[ap]m))\n(?=\(?\w+(?: \w+)? time(?:\n|\Z|\)| - | \())| (?=\([ecmp][sd]t\))"
    r"|that's(?= (?:eastern|central|mountain|pacific)[.,!)])"
)
# The " London" or " (Hong Kong)" after a time, when no word follows it
LONE_NAME = re.compile(r"[ (]{1,3}(?P<name>[a-z]{2,15}(?: [a-z]{2,15})?)(?! ?[\w'])")
VENUE_WORDS = {"central", "eastern", "mountain", "pacific", "mt", "pt", "ct", "uk"}


@dataclass(frozen=True)
class ZoneMention:
    name: str
    key: str
    end: int

    def get_zone(self, account_zone: ZoneInfo) -> ZoneInfo:
        is_local = account_zone.key in LOCAL_READINGS.get(self.name, ())
        return account_zone if is_local else ZoneInfo(self.key)


def find_general_zone(text: str, has_one_time: bool) -> ZoneMention | None:
    """Find the zone that a remark such as "All times are Eastern" gives to every time."""
    leads = [GENERAL_ZONE_LEAD, LONE_ZONE_LEAD] if has_one_time else [GENERAL_ZONE_LEAD]
    zones = (match_zone(text, match.end()) for lead in leads for match in lead.finditer(text))
    return next(filter(None, zones), None)


def match_city_zone(text: str) -> ZoneMention | None:
    """Return the zone of a city that opens `text`. Meeting services write "7:00 PM London"."""
    match = LONE_NAME.match(text)
    key = map_cities_to_keys().get(match["name"]) if match else None
    return ZoneMention(match["name"], key, match.end()) if match and key else None


def match_zone(text: str, position: int) -> ZoneMention | None:
    return (
        match_offset(text, position)
        or _match_identifier(text, position)
        or _match_name(text, position)
        or _match_locality(text, position)
    )


def match_offset(text: str, position: int) -> ZoneMention | None:
    match = OFFSET.match(text, position)
    if not match:
        return None
    # Outlook writes a region's standard offset all year, and then its name.
    if region := REGION_AFTER_OFFSET.match(text, match.end()):
        return ZoneMention(region["name"], REGION_KEYS[region["name"]], region.end())
    hours, minutes = int(match["sign"] + match["hours"]), int(match["minutes"] or 0)
    # The sign of an Etc zone is the reverse of its offset's.
    key = FRACTIONAL_OFFSET_KEYS.get((hours, minutes)) if minutes else f"Etc/GMT{-hours:+d}"
    return ZoneMention(match.group(), key, match.end()) if key else None


def _match_identifier(text: str, position: int) -> ZoneMention | None:
    match = IDENTIFIER.match(text, position)
    if not match:
        return None
    for group in ("long", "short"):
        if key := map_identifiers_to_keys().get(match[group]):
            return ZoneMention(match[group], key, match.end(group))
    return None


def _match_name(text: str, position: int) -> ZoneMention | None:
    match = NAMED_ZONE.match(text, position)
    if not match:
        return None
    is_detached = match.group().startswith(("\n", " - "))
    may_be_word = (is_detached or match["name"] in VENUE_WORDS) and not match["suffix"]
    following = VENUE_CONTINUATION.match(text, match.end()) if may_be_word else None
    if following and following["word"] not in ZONE_FOLLOWERS:
        return None
    if is_detached and FOUNDING_YEAR.match(text, match.end()):
        return None
    # "AEST (Brisbane time)" says which of the zones with that abbreviation is meant.
    locality_zone = (
        _match_locality(text, match.end()) if text.startswith(" (", match.end()) else None
    )
    return locality_zone or ZoneMention(match["name"], ZONE_KEYS[match["name"]], match.end())


def _match_locality(text: str, position: int) -> ZoneMention | None:
    match = LOCALITY_TIME.match(text, position)
    key = find_locality_key(match["name"]) if match else None
    return ZoneMention(match["name"], key, match.end()) if match and key else None
