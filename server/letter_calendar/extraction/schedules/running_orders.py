"""Reads the timed lines that divide one event into its parts."""

from dataclasses import replace
from datetime import timedelta
from itertools import pairwise, takewhile

from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole, measure_gap
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.vocabulary.programme_cues import (
    AUDIENCE,
    CHOICE_INTRODUCTION,
    OPENING_ENTRY,
    PREPARATION_ENTRY,
)
from letter_calendar.extraction.vocabulary.time_cues import (
    CLOSING_ENTRY,
    SEQUEL_WORDS,
    SOCIAL_WORDS,
)

MIN_ENTRY_COUNT = 3
# What follows this many characters of an entry is its abstract.
MAX_CAPTION_LENGTH = 70
# An entry can have this many sentences, such as its abstract.
MAX_ENTRY_LENGTH = 25
# A time inside a sentence continues a running order only this close to the entry before it.
MAX_REMARK_DISTANCE = 4
# The number of sentences in which a whole running order is looked for.
MAX_LENGTH = 120
# A longer pause between two slots separates two events.
MAX_PAUSE = timedelta(hours=2)
# With a longer pause, two slots alone can be two sittings.
MAX_PAUSE_OF_PAIR = timedelta(minutes=30)
# An event starts at most this long before the first entry of its running order.
MAX_LEAD = timedelta(minutes=30)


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
    entries = _find_longest_run(remove_preparations(candidates, scope))
    above = scope.analysis.list_above(entries[0].sentence, 1) if entries else []
    return [] if any(item.search(CHOICE_INTRODUCTION) for item in above) else entries


def remove_preparations(times: list[ClassifiedTime], scope: Scope) -> list[ClassifiedTime]:
    """Drop entries like "5pm Volunteers set up" that come well before all the others."""
    naming_sentences = (scope.anchor.sentence, scope.analysis.sentences[0])

    def is_preparation(item: ClassifiedTime) -> bool:
        line = item.sentence
        is_entry = not (line.is_prose or line.has_date or line.is_subject)
        return is_entry and line.search(PREPARATION_ENTRY) is not None

    starts = [item for item in times if item.is_main and not is_preparation(item)]
    # What follows the registration is a part of the event.
    starts += [item for item in times if item.cue == "registration" and starts]
    # A message about a rehearsal, or to the volunteers, is about the preparation itself.
    if not starts or any(item.search(PREPARATION_ENTRY) for item in naming_sentences):
        return times
    first = min(starts, key=lambda item: item.value)
    return [
        item for item in times if measure_gap(item, first) <= MAX_LEAD or not is_preparation(item)
    ]


def find_programme_end(
    dated: Sentence, times: list[ClassifiedTime], analysis: Analysis
) -> ClassifiedTime | None:
    """Return the end of the running order below `dated`, if its last entry gives one."""
    lines = takewhile(lambda item: not item.has_date, analysis.list_below(dated, MAX_LENGTH))
    below = select_within(times, dated.slice(dated.end, [dated, *lines][-1].end))
    entries = _find_longest_run(list(filter(_opens_entry, below)))
    return entries[-1].move_to_range_end() if entries and _gives_end(entries[-1]) else None


def _find_longest_run(candidates: list[ClassifiedTime]) -> list[ClassifiedTime]:
    runs: list[list[ClassifiedTime]] = []
    for item in candidates:
        if runs and _follows(item, runs[-1][-1]):
            runs[-1].append(item)
        elif runs and _is_parallel(item, runs[-1][-1]):
            runs[-1][-1] = item
        else:
            runs.append([item])
    entries = max(runs, key=len, default=[])
    is_complete = len(entries) >= MIN_ENTRY_COUNT or _are_adjoining_slots(entries)
    return entries if is_complete and not _are_choices(entries) else []


def _are_choices(entries: list[ClassifiedTime]) -> bool:
    """The reader attends one of the times that have no captions, or that each name an audience."""
    is_uncaptioned = all(
        second.sentence.index - first.sentence.index <= 1
        and not first.sentence.list_content_words()
        for first, second in pairwise(entries)
    )
    audience_count = sum(item.sentence.search(AUDIENCE) is not None for item in entries)
    captions = {tuple(item.sentence.list_content_words()) for item in entries}
    is_repeated = (
        len(captions) == 1 and captions != {()} and entries[0].sentence is not entries[-1].sentence
    )
    return is_uncaptioned or is_repeated or audience_count * 2 > len(entries)


def _are_adjoining_slots(entries: list[ClassifiedTime]) -> bool:
    if len(entries) != 2 or not entries[0].mention.duration:
        return False
    first, second = entries
    pause = measure_gap(first.move_to_range_end(), second)
    if second.mention.duration:
        return pause <= MAX_PAUSE_OF_PAIR and not second.sentence.search(SEQUEL_WORDS)
    # "6.30-7 news", "7 talk"
    is_listed = not (first.sentence.is_prose or second.sentence.is_prose)
    return is_listed and not pause and measure_gap(first, second) <= MAX_PAUSE_OF_PAIR


def are_sittings(first: ClassifiedTime, second: ClassifiedTime) -> bool:
    """Whether two lines are like "Juniors 4-5pm" and "Seniors 6-7pm"."""
    is_next = second.sentence.index == first.sentence.index + 1 and second.value > first.value
    return is_next and all(
        item.mention.duration and _opens_entry(item) and item.sentence.search(AUDIENCE)
        for item in (first, second)
    )


def is_within(item: ClassifiedTime, entries: list[ClassifiedTime]) -> bool:
    """An invitation can state a time shortly before the first entry."""
    return measure_gap(item, entries[0]) <= MAX_LEAD and item.value <= entries[-1].value


def is_opening(item: ClassifiedTime, entries: list[ClassifiedTime]) -> bool:
    """Whether only arrivals precede `item`. An event that starts later is one slot of the day."""
    earlier = [entry for entry in entries if entry.value < item.value]
    return all(
        entry.role is TimeRole.ARRIVAL or entry.sentence.search(OPENING_ENTRY) for entry in earlier
    )


def get_opening_entry(entries: list[ClassifiedTime]) -> ClassifiedTime:
    """The event starts with its first entry that is not registration or refreshments."""
    main_entries = (
        item
        for item in entries
        if item.role is not TimeRole.ARRIVAL or SOCIAL_WORDS.match(item.cue)
    )
    return next(main_entries, entries[0])


def add_running_order(
    schedule: Schedule, start: ClassifiedTime, entries: list[ClassifiedTime]
) -> Schedule:
    """End the event with its last entry, if that has an end or closes the event."""
    last = entries[-1]
    end = last.move_to_range_end()
    has_end = _gives_end(last) and end.value != start.value
    # Two named slots can be two events.
    are_two_events = len(entries) < MIN_ENTRY_COUNT and _has_caption_before(last)
    is_open_ended = not has_end and entries[-2].mention.duration is not None
    return replace(
        schedule,
        start=replace(start, mention=replace(start.mention, duration=None)),
        end=end if has_end else None,
        duration=None,
        is_end_doubtful=is_open_ended or (are_two_events and start.span != last.span),
    )


def _gives_end(last: ClassifiedTime) -> bool:
    caption = last.sentence.slice(end=min(last.sentence.end, last.span.end + MAX_CAPTION_LENGTH))
    return bool(last.mention.duration or caption.search(CLOSING_ENTRY))


def _has_caption_before(item: ClassifiedTime) -> bool:
    # The lines of a list can have been joined as if they were wrapped prose.
    line_start = item.sentence.source.original.rfind("\n", item.sentence.start, item.span.start)
    lead = item.sentence.slice(max(item.sentence.start, line_start), item.span.start)
    return bool(lead.list_content_words())


def _opens_entry(item: ClassifiedTime) -> bool:
    if item.sentence.has_date or item.role is TimeRole.SUPERSEDED or item.mention.is_restatement:
        return False
    is_slot = item.mention.duration and item.role is not TimeRole.UNRELATED
    is_line = not (item.sentence.is_prose or item.sentence.is_subject or item.is_labelled)
    return bool(is_slot and is_line) or not _has_caption_before(item)


def _is_parallel(item: ClassifiedTime, previous: ClassifiedTime) -> bool:
    """Whether two entries share a slot, as the tracks of a conference do."""
    is_near = item.sentence.index - previous.sentence.index <= MAX_ENTRY_LENGTH
    is_same_length = previous.mention.duration in {None, item.mention.duration}
    return is_near and item.value == previous.value and is_same_length


def _follows(item: ClassifiedTime, previous: ClassifiedTime) -> bool:
    gap, length = measure_gap(previous, item), previous.mention.duration
    is_remark = item.sentence.is_prose and not item.sentence.text.startswith(TIME_MASK)
    max_distance = MAX_REMARK_DISTANCE if is_remark and not length else MAX_ENTRY_LENGTH
    is_near = item.sentence.index - previous.sentence.index <= max_distance
    if length is None:
        return is_near and gap > timedelta()
    # An entry that lies inside the range before it is a part of that, and no successor.
    is_inside = gap < length and gap + (item.mention.duration or timedelta()) <= length
    return is_near and timedelta() < gap <= length + MAX_PAUSE and not is_inside
