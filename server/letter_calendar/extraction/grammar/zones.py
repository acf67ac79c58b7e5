"""Reads the time zone that follows a time."""

import re
from dataclasses import dataclass
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from letter_calendar.extraction.patterns import join_terms, split_terms

# People write "EST" in July too, so an abbreviation names a region and not a fixed offset.
ZONE_SPELLINGS = {
    "UTC": "utc, gmt, z, greenwich mean time",
    "Europe/London": "bst, uk time, uk, london time, british summer time",
    "Europe/Dublin": "irish time, dublin time, irish standard time",
    "Europe/Paris": "cet, cest, central european, paris time, french time, brussels time",
    "Europe/Berlin": "berlin time, german time, amsterdam time, madrid time, rome time",
    "Europe/Athens": "eet, eest, athens time",
    "America/St_Johns": "nst, ndt, newfoundland time",
    "America/Halifax": "ast, adt, atlantic time, halifax time",
    "America/New_York": "et, est, edt, eastern, new york time, ny, toronto time, boston time",
    "America/Chicago": "ct, cst, cdt, central, chicago time, winnipeg time",
    "America/Denver": "mt, mst, mdt, mountain, denver time, calgary time",
    "America/Phoenix": "arizona time",
    "America/Los_Angeles": "pt, pst, pdt, pacific, la time, california time, vancouver time",
    "America/Anchorage": "akst, akdt, alaska time",
    "Pacific/Honolulu": "hst, hawaii time",
    "Australia/Sydney": "aest, aedt, aet, australian eastern, sydney time, melbourne time",
    "Australia/Brisbane": "brisbane time, queensland time, qld time",
    "Australia/Adelaide": "acst, acdt, adelaide time",
    "Australia/Perth": "awst, perth time",
    "Pacific/Auckland": "nzst, nzdt, nzt, nz time, auckland time, new zealand time",
    "Asia/Kolkata": "ist, india time, india standard time",
    "Asia/Singapore": "sgt, singapore time",
    "Asia/Hong_Kong": "hkt, hong kong time",
    "Asia/Tokyo": "jst, tokyo time, japan time",
    "Asia/Dubai": "dubai time",
    "Africa/Johannesburg": "sast",
}
ZONE_KEYS = {name: key for key, names in ZONE_SPELLINGS.items() for name in split_terms(names)}
# Abbreviations that a reader in one of these zones takes as their own.
LOCAL_READINGS = {
    "ist": {"Europe/Dublin", "Asia/Jerusalem"},
    "mst": {"America/Phoenix"},
    "cst": {"America/Regina", "Asia/Shanghai"},
    "aest": {"Australia/Brisbane"},
    "acst": {"Australia/Darwin"},
    "gmt": {"Europe/Dublin", "Europe/London"},
}

# Without "UTC" or seconds before it, the "-10:00" of "9:00-10:00" is the end of a range.
OFFSET_LEAD = r"(?:(?:utc|gmt) ?|(?=\+\d\d:?00)|(?<=:\d\d:\d\d)|(?<=:\d\d:\d\d ))"
US_AND_CANADA = r"(?: \(us (?:and|&) canada\))?"
# " (UTC+2)"
OFFSET = re.compile(
    rf"[ ,(]{{0,3}}{OFFSET_LEAD}(?P<hours>[+-](?:1[0-2]|0?\d))(?::?00)?(?![\d:])\)?"
)
REGION_KEYS = {
    **{name: key for name, key in ZONE_KEYS.items() if len(name) > 4},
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
# " Eastern Standard Time"
NAMED_ZONE = re.compile(
    rf"[ \t,(\[]{{0,3}}(?:us )?(?P<name>{join_terms(ZONE_KEYS)})"
    rf"(?P<suffix>(?: standard| daylight| summer)? time)?(?![\w']){US_AND_CANADA}[)\]]?"
)
# "7pm, Central Library" and "2pm Mt Eden" name a venue and no zone.
VENUE_CONTINUATION = re.compile(
    r"(?:(?<=mt)\.)? (?!(?:on|in|at|to|for|and|via|with|or|until|if|so)\b)[a-z]"
)
# "All times are", "Time zone:"
GENERAL_ZONE_LEAD = re.compile(
    r"\b(?:all times?(?: (?:are|shown|listed|given|below|in)){0,4}:?|time ?zone(?: is)?:?)(?=[ \t])"
)
# The " London" or " (Hong Kong)" after a time, when no word follows it
LONE_NAME = re.compile(r"[ (]{1,3}(?P<name>[a-z]{2,15}(?: [a-z]{2,15})?)(?! ?[\w'])", re.IGNORECASE)
VENUE_WORDS = {"central", "eastern", "mountain", "pacific", "mt", "pt", "ct", "uk"}


@dataclass(frozen=True)
class ZoneMention:
    name: str
    key: str
    end: int

    def get_zone(self, account_zone: ZoneInfo) -> ZoneInfo:
        is_local = account_zone.key in LOCAL_READINGS.get(self.name, ())
        return account_zone if is_local else ZoneInfo(self.key)


def find_general_zone(text: str) -> ZoneMention | None:
    """Find the zone that a remark such as "All times are Eastern" gives to every time."""
    lead = GENERAL_ZONE_LEAD.search(text)
    return match_zone(text, lead.end()) if lead else None


@cache
def _map_cities_to_zone_keys() -> dict[str, str]:
    keys = sorted(key for key in available_timezones() if "/" in key)
    return {key.rpartition("/")[2].replace("_", " ").lower(): key for key in keys}


def match_city_zone(text: str) -> ZoneInfo | None:
    """Return the zone of a city that opens `text`. Meeting services write "7:00 PM London"."""
    match = LONE_NAME.match(text)
    key = _map_cities_to_zone_keys().get(match["name"].lower()) if match else None
    return ZoneInfo(key) if key else None


def match_zone(text: str, position: int) -> ZoneMention | None:
    if match := OFFSET.match(text, position):
        # Outlook writes a region's standard offset all year, and then its name.
        if region := REGION_AFTER_OFFSET.match(text, match.end()):
            return ZoneMention(region["name"], REGION_KEYS[region["name"]], region.end())
        # The sign of an Etc zone is the reverse of its offset's.
        return ZoneMention(match.group(), f"Etc/GMT{-int(match['hours']):+d}", match.end())
    match = NAMED_ZONE.match(text, position)
    if not match:
        return None
    may_be_venue = match["name"] in VENUE_WORDS and not match["suffix"]
    if may_be_venue and VENUE_CONTINUATION.match(text, match.end()):
        return None
    return ZoneMention(match["name"], ZONE_KEYS[match["name"]], match.end())
