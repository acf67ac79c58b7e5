"""Sorts the times around an event's date into its start, its end and the rest."""

import re
from dataclasses import replace

from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.roles.times import (
    MAX_ARRIVAL_LEAD,
    MAX_PRELUDE_LENGTH,
    ClassifiedTime,
    TimeRole,
    is_shortly_before,
    measure_gap,
)
from letter_calendar.extraction.schedules.collection import collect_times, list_superseded
from letter_calendar.extraction.schedules.ends import add_end, find_stated_end, may_have_missed_end
from letter_calendar.extraction.schedules.running_orders import (
    add_running_order,
    are_sittings,
    find_running_order,
    get_opening_entry,
    is_opening,
    is_within,
    remove_preparations,
)
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.schedules.starts import choose_start, find_stated_start, is_attached
from letter_calendar.extraction.schedules.subjects import get_subject, refers_to_event
from letter_calendar.extraction.vocabulary.time_cues import SEQUEL_WORDS, SOCIAL_WORDS

# Another time within this many sentences can compete with the one in the date's clause.
MAX_RIVAL_DISTANCE = 3

READER_ZONE = re.compile(r" (?:(?:your|my|our|their) time|for you)\b")
# The " and " of "2pm and 6pm"
TIME_LIST_LINK = re.compile(r",? ?(?:and|&|,) (?:again )?(?:at )?")


def choose_schedule(scope: Scope, times: list[ClassifiedTime]) -> Schedule:
    own, nearby = collect_times(scope, times)
    old = list_superseded([*own, *nearby], scope)
    old_spans = {item.span for item in old}
    own, nearby = (
        [item for item in group if item.span not in old_spans] for group in (own, nearby)
    )
    nearby = remove_preparations(nearby, scope)
    superseded = next(iter(old), None)
    # "Moved to Friday, same time" keeps the old time.
    start = choose_start(own, nearby, scope) or superseded
    if start is None:
        return Schedule()

    is_start_own = start in own
    entries = find_running_order(own + nearby, times, scope)
    entries = entries if entries and is_within(start, entries) else []
    is_stated_apart = start.role is TimeRole.START and start not in entries
    if entries and not (is_start_own or start.is_labelled or is_stated_apart):
        start = get_opening_entry(entries)
    is_tied = is_start_own or is_attached(start, scope) or (scope.is_sole and start in entries)
    others = [item for item in own + nearby if item is not start]
    start = _complete_from_repeats(start, others, scope, is_entry=start in entries)
    arrivals = (item for item in others if item.role is TimeRole.ARRIVAL)
    schedule = Schedule(
        start,
        arrival=next((item for item in arrivals if is_shortly_before(item, start)), None),
        alternatives=() if scope.anchor.end else _list_alternatives(start, others),
        superseded=superseded,
        is_start_remote=not is_tied,
        is_start_corroborated=_is_repeated(start, others)
        or _is_stated_in_letter(start, others, scope)
        or (
            scope.is_sole
            and bool(entries)
            and start.span in {entries[0].span, get_opening_entry(entries).span}
        ),
    )
    if scope.anchor.end:
        end = find_stated_end(scope.anchor.end, others, times, scope.analysis)
        daily_end = start.move_to_range_end() if start.mention.duration and not entries else None
        is_start = end is not None and end.span == start.span
        schedule = replace(schedule, end=daily_end if is_start else end or daily_end)
    else:
        schedule = add_end(schedule, start, others, scope)
        if entries and _lacks_own_end(schedule, start, entries, own + nearby):
            schedule = (
                add_running_order(schedule, start, entries)
                if is_opening(start, entries)
                else replace(schedule, is_end_doubtful=True)
            )
    schedule = _share_end_zone(schedule, start)
    explained = {item.span for item in (schedule.end, *schedule.alternatives, *entries) if item}
    unexplained = [
        item for item in others if item.span not in explained and not item.mention.is_restatement
    ]
    return _add_doubts(schedule, start, unexplained, scope)


def _is_stated_in_letter(start: ClassifiedTime, others: list[ClassifiedTime], scope: Scope) -> bool:
    """Whether `start` is the only stated start, and an arrival or an end shows whose it is."""
    has_frame = any(
        is_shortly_before(item, start) or (item.role is TimeRole.END and item.value > start.value)
        for item in others
        if item.sentence.index > scope.anchor.sentence.index
        if start.role is TimeRole.START or item.sentence is not start.sentence
    )
    stated = find_stated_start([start, *others], scope)
    return stated is start and scope.is_sole and has_frame


def _is_repeated(start: ClassifiedTime, others: list[ClassifiedTime]) -> bool:
    return any(
        item.is_main and item.value == start.value and item.sentence is not start.sentence
        for item in others
    )


def _share_end_zone(schedule: Schedule, start: ClassifiedTime) -> Schedule:
    """The zone of "10pm on Friday to 2am ET on Saturday" is that of both times."""
    end = schedule.end
    if end is None or end.sentence is not start.sentence or start.mention.zone or end.cue:
        return schedule
    mention = replace(start.mention, zone=end.mention.zone)
    return replace(schedule, start=replace(start, mention=mention))


def _add_doubts(
    schedule: Schedule, start: ClassifiedTime, unexplained: list[ClassifiedTime], scope: Scope
) -> Schedule:
    end = schedule.end.value if schedule.end else start.move_to_range_end().value
    rivals = [
        item
        for item in unexplained
        if item.is_main and not start.value <= item.value < end and _is_rival(item, start, scope)
    ]
    if _is_stated_in_letter(start, unexplained, scope) or (start.has_start_verb and schedule.end):
        rivals = [
            item for item in rivals if item.role is TimeRole.START or not item.sentence.is_prose
        ]
    is_only_own_time = [item.span for item in scope.anchor.times] == [start.span]
    if schedule.arrival and SOCIAL_WORDS.match(schedule.arrival.cue) and not is_only_own_time:
        rivals.append(schedule.arrival)
    # "Arrive 12pm" and "depart 2.30pm" can be the start and the end of a visit.
    if schedule.arrival and schedule.arrival.cue.startswith(("arriv", "meet")):
        is_long_wait = measure_gap(schedule.arrival, start) > MAX_PRELUDE_LENGTH
        rivals += [schedule.arrival] if is_long_wait else []
    is_end_doubtful = schedule.is_end_doubtful or may_have_missed_end(
        schedule, start, unexplained, scope
    )
    return replace(schedule, rivals=tuple(rivals), is_end_doubtful=is_end_doubtful)


def _lacks_own_end(
    schedule: Schedule,
    start: ClassifiedTime,
    entries: list[ClassifiedTime],
    times: list[ClassifiedTime],
) -> bool:
    """A range that is that of one entry is not the event's, unless it also stands with the date."""
    if length := start.mention.duration:

        def is_same_range(item: ClassifiedTime) -> bool:
            return (item.value, item.mention.duration) == (start.value, length)

        is_dated = any(is_same_range(item) and item.sentence.has_date for item in times)
        return not is_dated and any(map(is_same_range, entries))
    return schedule.end is None


def _complete_from_repeats(
    start: ClassifiedTime, others: list[ClassifiedTime], scope: Scope, is_entry: bool
) -> ClassifiedTime:
    """Take the end and the zone from another mention of the same time, such as the subject's."""
    repeats = [
        item for item in others if item.value == start.value and item.role is not TimeRole.UNRELATED
    ]
    mentions = [item.mention for item in (start, *repeats)]
    durations = [
        item.mention.duration
        for item in (start, *repeats)
        if item.mention.duration and (item is start or _may_restate_hours(item, scope))
    ]
    # The range of a running order's first entry is shorter than the event's.
    duration = (None if is_entry else start.mention.duration) or max(durations, default=None)
    zone = next((item.zone for item in mentions if item.zone), None)
    return replace(start, mention=replace(start.mention, duration=duration, zone=zone))


def _may_restate_hours(item: ClassifiedTime, scope: Scope) -> bool:
    """Far from the date, "the car park is free 6pm-8am" starts at the event's time by chance."""
    sentence = item.sentence
    is_statement = sentence.is_prose or (sentence.text.endswith(".") and not item.is_labelled)
    if not is_statement or sentence.has_date or scope.measure_distance(sentence) <= 1:
        return True
    lead = scope.analysis.get_text_before(item.span).partition(TIME_MASK)[0]
    return refers_to_event(get_subject(lead) if sentence.is_prose else lead, scope)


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
        if (is_listed and not _is_in_other_zone(item, start)) or are_sittings(listed[-1], item):
            listed.append(item)
    return tuple(listed[1:])


def _is_rival(item: ClassifiedTime, start: ClassifiedTime, scope: Scope) -> bool:
    is_end = item.value == start.move_to_range_end().value and not item.mention.duration
    if is_end or item.value == start.value or _is_in_other_zone(item, start):
        return False
    clause = scope.anchor.clause
    is_later = item.value > start.value
    is_stated_start = start.role is TimeRole.START and item.role is TimeRole.PLAIN
    if is_later and SEQUEL_WORDS.search(scope.analysis.get_text_before(item.span)):
        return False
    if is_later and item.sentence is start.sentence and is_stated_start:
        return False
    if clause.overlaps(item.span) or item.sentence.is_subject:
        return True
    distance = scope.measure_distance(item.sentence)
    is_field = (
        not start.sentence.is_prose
        and len(start.sentence.list_content_words()) <= 1
        and scope.measure_distance(start.sentence) <= 1
    )
    if clause.overlaps(start.span) or (is_field and item.sentence.is_prose):
        is_start_verb = item.role is TimeRole.START and measure_gap(start, item) <= MAX_ARRIVAL_LEAD
        is_cued = is_start_verb or start.role is TimeRole.ARRIVAL or item.is_labelled
        return is_cued and distance <= MAX_RIVAL_DISTANCE
    if start.is_labelled:
        is_nearer = distance < scope.measure_distance(start.sentence)
        return item.is_labelled or (item.role is TimeRole.START and is_nearer and not is_later)
    return distance < scope.measure_distance(start.sentence) + MAX_RIVAL_DISTANCE
