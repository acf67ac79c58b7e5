"""Sorts the times around an event's date into its start, its end and the rest."""

import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import timedelta
from itertools import takewhile

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole, measure_gap
from letter_calendar.extraction.schedules.ends import add_end, find_stated_end
from letter_calendar.extraction.schedules.running_orders import (
    add_running_order,
    find_running_order,
    get_opening_entry,
    is_within,
)
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.schedules.starts import choose_start, is_attached, is_shortly_before
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.time_cues import SHARED_DETAIL_WORDS, SOCIAL_WORDS

# Another time within this many sentences can compete with the one in the date's clause.
MAX_RIVAL_DISTANCE = 3
# The time of a date that stands on a line is at most this many lines below it.
MAX_FIELD_DISTANCE = 3

READER_ZONE = re.compile(r" (?:(?:your|my|our|their) time|for you)\b")
# The " and " of "2pm and 6pm"
TIME_LIST_LINK = re.compile(r",? ?(?:and|or|&|,|/) (?:again )?(?:at )?")


def choose_schedule(scope: Scope, times: list[ClassifiedTime]) -> Schedule:
    own, nearby = _collect_times(scope, times)
    old = _list_superseded([*own, *nearby], scope)
    old_spans = {item.span for item in old}
    own, nearby = (
        [item for item in group if item.span not in old_spans] for group in (own, nearby)
    )
    superseded = next(iter(old), None)
    # "Moved to Friday, same time" keeps the old time.
    start = choose_start(own, nearby, scope) or superseded
    if start is None:
        return Schedule()

    is_start_own = any(item is start for item in own)
    entries = find_running_order(own + nearby, times, scope)
    if entries and not (is_start_own or start.is_labelled) and is_within(start, entries):
        start = get_opening_entry(entries)
    opens_agenda = bool(entries) and start is entries[0] and scope.is_sole
    others = [item for item in own + nearby if item is not start]
    start = _complete_from_repeats(start, others)
    arrivals = (item for item in others if item.role is TimeRole.ARRIVAL)
    schedule = Schedule(
        start,
        arrival=next((item for item in arrivals if is_shortly_before(item, start)), None),
        alternatives=_list_alternatives(start, others),
        superseded=superseded,
        is_start_remote=not (is_start_own or opens_agenda or is_attached(start, scope)),
    )
    if scope.anchor.end:
        schedule = replace(
            schedule, end=find_stated_end(scope.anchor.end, others, times, scope.analysis)
        )
    else:
        schedule = add_end(schedule, start, others, scope)
    entries = entries if entries and is_within(start, entries) else []
    if entries and not scope.anchor.end and _lacks_own_end(schedule, start, entries):
        schedule = add_running_order(schedule, start, entries)
    explained = {item.span for item in (schedule.end, *schedule.alternatives, *entries) if item}
    unexplained = [item for item in others if item.is_main and item.span not in explained]
    rivals = [item for item in unexplained if _is_rival(item, start, scope)]
    is_start_with_date = is_start_own and len(own) == 1
    if schedule.arrival and SOCIAL_WORDS.match(schedule.arrival.cue) and not is_start_with_date:
        rivals.append(schedule.arrival)
    return replace(schedule, rivals=tuple(rivals))


def _lacks_own_end(
    schedule: Schedule, start: ClassifiedTime, entries: list[ClassifiedTime]
) -> bool:
    """A range that is that of one entry is not the event's."""
    if length := start.mention.duration:
        return any(
            item.value == start.value and item.mention.duration == length for item in entries
        )
    return schedule.end is None


def _collect_times(
    scope: Scope, times: list[ClassifiedTime]
) -> tuple[list[ClassifiedTime], list[ClassifiedTime]]:
    """Return the times of the date's own clause, and those of the sentences around it."""

    def list_times(sentences: list[Sentence]) -> list[ClassifiedTime]:
        return [item for sentence in sentences for item in select_within(times, sentence)]

    anchor = scope.anchor
    own = anchor.times
    in_sentence = list_times([anchor.sentence])
    # In "Monday 3rd for Year 1 and Tuesday 4th for Year 2, both at 9am", the time is shared.
    is_shared = len(in_sentence) == 1 and anchor.sentence.search(SHARED_DETAIL_WORDS)
    if anchor.date.superseded or (is_shared and not anchor.end):
        own = in_sentence
    # "Drop off at 6pm, pick up on Saturday at 10am" has the start in the end's clause.
    if anchor.end and not own:
        own = anchor.end.times[:-1]
    sentences = [item for item in scope.nearby if not item.is_signature]
    nearby = list_times(list(dict.fromkeys([*sentences, *_list_fields_of_repeats(scope)])))
    if all(item.role is TimeRole.UNRELATED for item in own + nearby):
        nearby = list_times([item for item in scope.shared if not item.is_subject])
    return own, nearby


def _list_fields_of_repeats(scope: Scope) -> Iterator[Sentence]:
    """Yield the lines directly below the other mentions of the date, such as "Time: 7-9pm"."""
    for repeat in scope.anchor.repeats:
        if not repeat.sentence.is_subject:
            below = scope.analysis.list_below(repeat.sentence, MAX_FIELD_DISTANCE)
            yield from takewhile(lambda item: not (item.has_date or item.is_prose), below)


def _list_superseded(times: list[ClassifiedTime], scope: Scope) -> list[ClassifiedTime]:
    old_date = scope.anchor.date.superseded
    old_sentence = scope.analysis.get_sentence(old_date.span) if old_date else None
    first_new = next((item for item in times if item.is_new_value), None)

    def is_superseded(item: ClassifiedTime) -> bool:
        if item.is_new_value or item.role is TimeRole.SUPERSEDED:
            return not item.is_new_value
        if old_date and item.sentence is old_sentence:
            to_old = _measure_offset(item.span, old_date.span)
            to_new = _measure_offset(item.span, scope.anchor.mention.span)
            return old_sentence is not scope.anchor.sentence or to_old <= to_new
        is_earlier = first_new is not None and item.span.start < first_new.span.start
        return is_earlier and item.is_main and not item.sentence.is_subject

    return list(filter(is_superseded, times))


def _complete_from_repeats(start: ClassifiedTime, others: list[ClassifiedTime]) -> ClassifiedTime:
    """Take the end and the zone from another mention of the same time, such as the subject's."""
    mentions = [item.mention for item in (start, *others) if item.value == start.value]
    durations = [item.duration for item in mentions if item.duration]
    # The range of an agenda's first entry is shorter than the event's.
    duration = max(durations, default=None)
    zone = next((item.zone for item in mentions if item.zone), None)
    return replace(start, mention=replace(start.mention, duration=duration, zone=zone))


def _measure_offset(first: TextSpan, second: TextSpan) -> int:
    return max(first.start - second.end, second.start - first.end)


def _is_in_other_zone(item: ClassifiedTime, start: ClassifiedTime) -> bool:
    """The "12pm ET" of "9am PT / 12pm ET" restates the start."""
    zone, start_zone = item.mention.zone, start.mention.zone
    if zone is None:
        return item.sentence.slice(item.span.end).match(READER_ZONE) is not None
    return start_zone is not None and zone.key != start_zone.key


def _list_alternatives(
    start: ClassifiedTime, others: list[ClassifiedTime]
) -> tuple[ClassifiedTime, ...]:
    listed = [start]
    for item in others:
        link = start.sentence.slice(listed[-1].span.end, item.span.start)
        is_listed = item.role is TimeRole.PLAIN and TIME_LIST_LINK.fullmatch(link.text)
        if is_listed and not _is_in_other_zone(item, start):
            listed.append(item)
    return tuple(listed[1:])


def _is_rival(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    is_during = timedelta() <= measure_gap(start, item) <= (start.mention.duration or timedelta())
    if is_during or _is_in_other_zone(item, start):
        return False
    clause = scope.anchor.clause
    if clause.overlaps(item.span) or item.sentence.is_subject:
        return True
    distance = scope.measure_distance(item.sentence)
    if clause.overlaps(start.span):
        is_cued = item.role is TimeRole.START or start.role is TimeRole.ARRIVAL or item.is_labelled
        return is_cued and distance <= MAX_RIVAL_DISTANCE
    if start.is_labelled:
        return item.is_labelled
    return distance < scope.measure_distance(start.sentence) + MAX_RIVAL_DISTANCE
