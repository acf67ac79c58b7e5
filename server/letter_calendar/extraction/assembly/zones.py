"""Reads a city after an event's start as its zone, and finds the reasons to doubt a zone."""

import re
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.zones import match_city_zone, match_offset, match_zone
from letter_calendar.extraction.hold_reasons import UNKNOWN_ZONE, check_clock_change
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.roles.time_classification import TIMESTAMP
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary.time_cues import ONLINE_WORDS

# How many characters from a start the zone of another time can apply to it.
ZONE_RADIUS = 600
MAX_SEASONAL_SHIFT = timedelta(hours=1)

# The "Berlin time" of "Programme (Berlin time)". A lone "est" is "established" or "estimated".
DETACHED_ZONE = re.compile(r"\b(?:[a-z]{2,12} time|ces?t|[cmp][sd]t|edt|bst|ae[sd]t)\b")
LOCAL_TIME_OF = re.compile(r",? local time (?:\(|in )")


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
        or _precedes_other_zone(stated, start, draft)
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
    """A writer who names a zone, for another time or apart from any, usually means it for all."""
    if stated.mention.zone or not isinstance(start.tzinfo, ZoneInfo):
        return False
    analysis = draft.scope.analysis
    around = analysis.whole.slice(
        max(0, stated.span.start - ZONE_RADIUS),
        min(analysis.whole.end, stated.span.end + ZONE_RADIUS),
    )
    of_times = [
        item.zone
        for item in select_within(analysis.times, around)
        if not (item.is_restatement or TIMESTAMP.match(analysis.get_excerpt(item.span).folded))
    ]
    detached = [
        match_zone(around.source.masked, match.start()) for match in around.find_all(DETACHED_ZONE)
    ]
    zones = [item.get_zone(start.tzinfo) for item in (*of_times, *detached) if item]
    return bool(zones) and all(start.astimezone(zone).time() != start.time() for zone in zones)


def _precedes_other_zone(stated: ClassifiedTime, start: datetime, draft: Draft) -> bool:
    """Whether the time is like "6pm CST (GMT+09:30)" or "11am local time (Oslo)"."""
    after = draft.scope.analysis.get_text_after(stated.span)
    offset = match_offset(after, 0)
    if offset is None:
        return stated.mention.zone is None and LOCAL_TIME_OF.match(after) is not None
    shifted = start.replace(tzinfo=ZoneInfo(offset.key))
    # A writer often gives the standard offset in summer.
    return abs(shifted - start) > MAX_SEASONAL_SHIFT
