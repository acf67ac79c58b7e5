"""Reads a city after an event's start as its zone, and finds the reasons to doubt a zone."""

import re
from datetime import date, datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.zones import match_city_zone, match_zone
from letter_calendar.extraction.hold_reasons import UNKNOWN_ZONE, check_clock_change
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.roles.time_classification import TIMESTAMP
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.types import HoldReason, TextSpan
from letter_calendar.extraction.vocabulary.time_cues import ONLINE_WORDS

# How many characters from a start the zone of another time can apply to it.
ZONE_RADIUS = 600
# How many sentences from the date a remark can give the zone.
REMARK_RADIUS = 3

# What precedes a zone that stands apart from its time: "That's Sydney time", "CST (GMT+09:30)"
ZONE_LEAD = re.compile(r"(?:'s| is| are| in| follows?)(?= (?:\w+ ){1,3}time\b)|(?=\((?:gmt|utc))")
# A person's zone, which the text does not name.
UNNAMED_ZONE = re.compile(r"(?:'s| is| in) (?:my|our|his|her|their) (?:local )?time[.,!)]")


def find_online_zone(draft: Draft) -> ZoneInfo | None:
    """An online event has no venue, so the city of "7:00 PM London" is its zone."""
    start, scope = draft.schedule.start, draft.scope
    city = match_city_zone(scope.analysis.get_text_after(start.span)) if start else None
    if city and any(sentence.search(ONLINE_WORDS) for sentence in scope.sentences):
        return ZoneInfo(city.key)
    return None


def check_zone(draft: Draft, start: date | datetime) -> list[HoldReason]:
    stated = draft.schedule.start
    if stated is None or not isinstance(start, datetime):
        return []
    is_doubtful = (
        _is_gmt_in_summer(stated, start)
        or _precedes_distant_city(stated, start, draft)
        or _has_distant_zone_nearby(stated, start, draft)
        or _has_distant_zone_apart(stated, start, draft)
    )
    return [*check_clock_change(start), *([UNKNOWN_ZONE] if is_doubtful else [])]


def _is_gmt_in_summer(stated: ClassifiedTime, start: datetime) -> bool:
    """In a British summer, "GMT" from a person means local time and from a machine means UTC."""
    zone = stated.mention.zone
    return zone is not None and zone.name == "gmt" and bool(start.dst())


def _precedes_distant_city(stated: ClassifiedTime, start: datetime, draft: Draft) -> bool:
    """A city after the time is a zone or a venue; if its clock differs, the time is in doubt."""
    city = match_city_zone(draft.scope.analysis.get_text_after(stated.span))
    return city is not None and start.astimezone(ZoneInfo(city.key)).time() != start.time()


def _has_distant_zone_nearby(stated: ClassifiedTime, start: datetime, draft: Draft) -> bool:
    """A writer who gives the zone of one time usually means it for the others too."""
    if stated.mention.zone or not isinstance(start.tzinfo, ZoneInfo):
        return False
    analysis = draft.scope.analysis
    around = TextSpan(stated.span.start - ZONE_RADIUS, stated.span.end + ZONE_RADIUS)
    zones = [
        item.zone.get_zone(start.tzinfo)
        for item in select_within(analysis.times, around)
        if item.zone and not TIMESTAMP.match(analysis.get_excerpt(item.span).folded)
    ]
    return bool(zones) and all(start.astimezone(zone).time() != start.time() for zone in zones)


def _has_distant_zone_apart(stated: ClassifiedTime, start: datetime, draft: Draft) -> bool:
    """Whether a zone that no time has, and whose clock differs, is named near the date."""
    if not isinstance(start.tzinfo, ZoneInfo):
        return False
    for sentence in draft.scope.list_close(REMARK_RADIUS):
        if not stated.mention.zone and sentence.search(UNNAMED_ZONE):
            return True
        for lead in sentence.find_all(ZONE_LEAD):
            zone = match_zone(sentence.source.masked, lead.end())
            if zone and start.astimezone(zone.get_zone(start.tzinfo)).time() != start.time():
                return True
    return False
