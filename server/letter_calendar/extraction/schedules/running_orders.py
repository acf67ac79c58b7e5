"""Reads the timed lines that divide one event into its parts."""

from dataclasses import replace
from datetime import timedelta
from itertools import pairwise, takewhile

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole, measure_gap
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.vocabulary.time_cues import CLOSING_ENTRY, PRELUDE_WORDS

MIN_ENTRY_COUNT = 3
# An entry can have this many sentences, such as its speaker's name.
MAX_ENTRY_LENGTH = 4
# A slot that the next one adjoins can have this many, such as an abstract.
MAX_SLOT_LENGTH = 25
# The number of sentences in which a whole running order is looked for.
MAX_LENGTH = 120
# A longer pause between two slots separates two events.
MAX_PAUSE = timedelta(minutes=15)


def find_running_order(
    near_times: list[ClassifiedTime], times: list[ClassifiedTime], scope: Scope
) -> list[ClassifiedTime]:
    """Return the longest run of ascending entries, or none if they are too few.

    A running order can go on beyond `near_times`, into `times`.
    """
    # An entry that is an event of its own has no running order.
    if scope.anchor.times and not scope.anchor.sentence.has_date:
        return []
    candidates = sorted(filter(_opens_entry, near_times), key=lambda item: item.span.start)
    if candidates:
        first = candidates[0].sentence
        below = scope.analysis.list_below(first, MAX_LENGTH)
        last = [first, *takewhile(lambda item: scope.is_sole or not item.has_date, below)][-1]
        candidates = list(filter(_opens_entry, select_within(times, first.slice(end=last.end))))
    runs: list[list[ClassifiedTime]] = []
    for item in candidates:
        if runs and _follows(item, runs[-1][-1]):
            runs[-1].append(item)
        else:
            runs.append([item])
    entries = max(runs, key=len, default=[])
    # Fewer entries are enough when they are slots.
    slot_count = sum(bool(item.mention.duration) for item in entries)
    return entries if len(entries) >= MIN_ENTRY_COUNT or slot_count > 1 else []


def is_within(item: ClassifiedTime, entries: list[ClassifiedTime]) -> bool:
    return entries[0].value <= item.value <= entries[-1].value


def get_opening_entry(entries: list[ClassifiedTime]) -> ClassifiedTime:
    """The event starts with its first entry, unless that only says when the doors open."""
    first = entries[0]
    is_arrival = first.role is TimeRole.ARRIVAL and not (
        first.mention.duration or PRELUDE_WORDS.match(first.cue)
    )
    return entries[1] if is_arrival else first


def add_running_order(
    schedule: Schedule, start: ClassifiedTime, entries: list[ClassifiedTime]
) -> Schedule:
    """End the event with its last entry. Only an entry that closes the event is certain."""
    last = entries[-1]
    is_closing = last.sentence.search(CLOSING_ENTRY) is not None
    is_gapless = all(
        first.move_to_range_end().value == second.value for first, second in pairwise(entries)
    )
    has_end = is_closing or is_gapless or last.mention.duration
    return replace(
        schedule,
        start=replace(start, mention=replace(start.mention, duration=None)),
        end=last.move_to_range_end() if has_end and last.span != start.span else None,
        duration=None,
        is_end_doubtful=not (is_closing or (is_gapless and last.mention.duration)),
    )


def _opens_entry(item: ClassifiedTime) -> bool:
    # The lines of a list can have been joined as if they were wrapped prose.
    line_start = item.sentence.source.original.rfind("\n", item.sentence.start, item.span.start)
    lead = item.sentence.slice(max(item.sentence.start, line_start), item.span.start)
    is_entry = not lead.list_content_words() and not item.sentence.has_date
    return is_entry and item.role is not TimeRole.SUPERSEDED


def _follows(item: ClassifiedTime, previous: ClassifiedTime) -> bool:
    gap, length = measure_gap(previous, item), previous.mention.duration
    max_distance = MAX_SLOT_LENGTH if length else MAX_ENTRY_LENGTH
    is_near = item.sentence.index - previous.sentence.index <= max_distance
    return is_near and gap > timedelta() and (length is None or gap <= length + MAX_PAUSE)
