"""Reads the timed lines that divide one event into its parts."""

from dataclasses import replace
from datetime import timedelta
from itertools import pairwise

from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole, measure_gap
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.vocabulary.time_cues import CLOSING_ENTRY

MIN_ENTRY_COUNT = 3
# An entry can have this many sentences, such as its speaker's name.
MAX_ENTRY_LENGTH = 4
# A longer pause between two slots separates two events.
MAX_PAUSE = timedelta(minutes=15)


def find_running_order(start: ClassifiedTime, others: list[ClassifiedTime]) -> list[ClassifiedTime]:
    """Return the ascending entries that follow on from `start`, or none if they are too few."""
    lines = sorted(filter(_opens_entry, [start, *others]), key=lambda item: item.span.start)
    entries: list[ClassifiedTime] = []
    for item in lines:
        if not entries or item.value == entries[0].value == entries[-1].value:
            entries = [item] if item.value == start.value else []
        elif _follows(item, entries[-1]):
            entries.append(item)
        else:
            break
    return entries if len(entries) >= MIN_ENTRY_COUNT else []


def add_running_order(schedule: Schedule, entries: list[ClassifiedTime]) -> Schedule:
    """End the event with its last entry. Only an entry that closes the event is certain."""
    last = entries[-1]
    is_closing = last.sentence.search(CLOSING_ENTRY) is not None
    if not (is_closing or last.mention.duration):
        return replace(schedule, is_end_doubtful=True)
    end = last.move_to_range_end()
    is_gapless = all(
        first.move_to_range_end().value == second.value for first, second in pairwise(entries)
    )
    return replace(schedule, end=end, duration=None, is_end_doubtful=not (is_closing or is_gapless))


def _opens_entry(item: ClassifiedTime) -> bool:
    lead = item.sentence.slice(end=item.span.start)
    is_entry = not lead.list_content_words() and not item.sentence.has_date
    return is_entry and item.role is not TimeRole.SUPERSEDED


def _follows(item: ClassifiedTime, previous: ClassifiedTime) -> bool:
    gap, length = measure_gap(previous, item), previous.mention.duration
    is_near = item.sentence.index - previous.sentence.index <= MAX_ENTRY_LENGTH
    return is_near and gap > timedelta() and (length is None or gap <= length + MAX_PAUSE)
