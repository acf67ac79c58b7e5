"""Drops the dates inside a range of days that are parts of its event."""

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.headings import is_entry
from letter_calendar.extraction.vocabulary import screening_cues

# A longer range is a term or a season, and the dates inside it are events of their own.
MAX_EVENT_DAY_COUNT = 6
# Comparing more ranges than a real item has would take quadratic time.
MAX_RANGE_COUNT = 20


def resolve_ranges(anchors: list[Anchor]) -> list[Anchor]:
    """Drop the dates that only describe a part of a short range, such as a conference's."""
    ranges = [anchor for anchor in anchors if anchor.mention.last_date][:MAX_RANGE_COUNT]
    # A day that the subject names is an event, even while a longer one runs.
    days = (item for item in anchors if not item.mention.last_date)
    subject_days = {day.mention.first_date for day in days if day.sentence.is_subject}
    parts = [
        item
        for item in anchors
        if item.mention.last_date or item.mention.first_date not in subject_days
    ]
    dropped = {
        part for whole in ranges for part in parts if _is_inside(part, whole) and _is_detail(part)
    }
    return [anchor for anchor in anchors if anchor not in dropped]


def _is_inside(day: Anchor, whole: Anchor) -> bool:
    first_date, last_date = whole.mention.first_date, whole.mention.last_date
    if last_date is None or (last_date - first_date).days > MAX_EVENT_DAY_COUNT:
        return False
    bounds = (day.mention.first_date, day.mention.last_date or day.mention.first_date)
    is_same = bounds[0] == first_date and day.mention.last_date in {None, last_date}
    return first_date <= bounds[0] and bounds[1] <= last_date and not is_same


def _is_detail(day: Anchor) -> bool:
    """Whether a date inside a range lacks a start time or a name that would make it an event."""
    sentence = day.sentence
    has_start = any(item.is_main for item in day.times)
    is_detail = (day.times or day.mention.last_date or not is_entry(sentence)) and not has_start
    return bool(is_detail or sentence.search(screening_cues.DAY_NUMBER))
