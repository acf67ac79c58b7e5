"""Finds the reasons to doubt the zone of an event's start."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.zones import match_city_zone
from letter_calendar.extraction.hold_reasons import UNKNOWN_ZONE, check_clock_change
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.types import HoldReason


def check_zone(draft: Draft, start: date | datetime) -> list[HoldReason]:
    stated = draft.schedule.start
    if stated is None or not isinstance(start, datetime):
        return []
    is_doubtful = _is_gmt_in_summer(stated, start) or _precedes_distant_city(stated, start, draft)
    return [*check_clock_change(start), *([UNKNOWN_ZONE] if is_doubtful else [])]


def _is_gmt_in_summer(stated: ClassifiedTime, start: datetime) -> bool:
    """In a British summer, "GMT" from a person means local time and from a machine means UTC."""
    zone = stated.mention.zone
    return zone is not None and zone.name == "gmt" and bool(start.dst())


def _precedes_distant_city(stated: ClassifiedTime, start: datetime, draft: Draft) -> bool:
    """A city after the time is a zone or a venue; if its clock differs, the time is in doubt."""
    city = match_city_zone(draft.scope.analysis.get_text_after(stated.span))
    return city is not None and start.astimezone(ZoneInfo(city.key)).time() != start.time()
