"""Finds times of an event's day that its start and end leave unexplained.

The schedule is chosen from the times near the date. These checks also read the distant ones.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.folding import RECURRENCE_MASK, TIME_MASK
from letter_calendar.extraction.grammar.time_mention import (
    MINUTES_PER_DAY,
    TimeMention,
    convert_to_minutes,
)
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.opening_hours import is_about_opening_hours
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.schedules.lengths import DEFAULT_LENGTH
from letter_calendar.extraction.schedules.running_orders import is_closing_entry
from letter_calendar.extraction.vocabulary.time_cues import CONTACT_WORDS, SEQUEL_WORDS

# How many sentences on either side of the date are examined.
RADIUS = 120
# A slot that begins at most this many minutes after an event's end can be a part of it.
MAX_PAUSE_MINUTES = 60
# A range with a caption that is no longer than this can be one entry of a programme.
MAX_ENTRY_MINUTES = 45
MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class Slot:
    """A time or a range, in minutes from midnight."""

    start: int
    end: int
    mention: TimeMention
    sentence: Sentence


def has_later_slot(draft: Draft, start: ClassifiedTime) -> bool:
    """Whether a range or an entry of the same day shows that the event may end later."""
    scope, anchor = draft.scope, draft.scope.anchor
    if anchor.end or anchor.mention.last_date or draft.is_flight:
        return False
    start_minutes, length = convert_to_minutes(start.value), _measure_length(draft, start)
    slots = [item for item in _list_slots(scope) if not _is_sequel(item, scope)]
    if length is None:
        return any(_may_give_end(item, start_minutes) for item in slots)
    end_minutes = start_minutes + length
    later = [
        item
        for item in slots
        if start_minutes <= item.start <= end_minutes + MAX_PAUSE_MINUTES and item.end > end_minutes
    ]
    hours = [item for item in slots if (item.start, item.end) == (start_minutes, end_minutes)]
    # Hours that stand with the date, or in a field, overrule a programme that runs over.
    if stated := [item.sentence for item in hours if _states_hours(item.sentence, scope)]:
        return any(item.mention.duration and item.sentence in stated for item in later)
    if not hours:
        return any(item.mention.duration or _is_entry(item) for item in later)
    is_one_entry = (
        anchor.sentence.has_date and length <= MAX_ENTRY_MINUTES and all(map(_is_entry, hours))
    )
    return is_one_entry or any(item.mention.duration for item in later)


def is_part_of_programme(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether an undated line has become an event, although another slot adjoins it."""
    line, analysis = scope.anchor.sentence, scope.analysis
    if line.has_date or start.sentence is not line or not start.mention.duration:
        return False
    return any(
        item.duration
        and (
            item.end_minutes == convert_to_minutes(start.value)
            or convert_to_minutes(item.start) == start.mention.end_minutes
        )
        for neighbour in (*analysis.list_above(line, 1), *analysis.list_below(line, 1))
        for item in select_within(analysis.times, neighbour)
    )


def is_named_after_one_entry(draft: Draft) -> bool:
    """Whether the title is the caption of one timed line among several, which can be events too."""
    scope, excerpt = draft.scope, draft.title.excerpt
    if excerpt is None or not scope.anchor.sentence.has_date:
        return False
    line = scope.analysis.get_sentence(excerpt)
    below = scope.analysis.list_below(line, 2)
    return len(below) == 2 and all(
        item.text.lstrip("-* ").startswith(TIME_MASK) and not item.has_date
        for item in (line, *below)
    )


def has_unequal_days(draft: Draft) -> bool:
    """Whether one range gives the hours of several days, although the text has others."""
    anchor, start = draft.scope.anchor, draft.schedule.start
    if not (anchor.end or anchor.mention.last_date) or not (start and start.mention.duration):
        return False
    ends = {item.end for item in _list_slots(draft.scope) if item.mention.start == start.value}
    return len(ends - {convert_to_minutes(start.value)}) > 1


def has_other_sitting(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether the start is in a column of times that have no captions."""
    analysis, line = scope.analysis, start.sentence
    neighbours = [*analysis.list_above(line, 1), *analysis.list_below(line, 1)]
    return _is_bare_time(line) and any(
        mention.start != start.value and mention.zone == start.mention.zone and mention.duration
        for item in neighbours
        if _is_bare_time(item)
        for mention in select_within(analysis.times, item)
    )


def _is_bare_time(line: Sentence) -> bool:
    return line.has_time and not (line.has_date or line.list_words())


def _measure_length(draft: Draft, start: ClassifiedTime) -> int | None:
    """Return the minutes from `start` to the event's end, or None if it has none."""
    schedule = draft.schedule
    if schedule.end:
        return (
            convert_to_minutes(schedule.end.value) - convert_to_minutes(start.value)
        ) % MINUTES_PER_DAY
    length = start.mention.duration or (schedule.duration and schedule.duration.length)
    return length // MINUTE if length else None


def _may_give_end(slot: Slot, start_minutes: int) -> bool:
    # An end that equals the default cannot make the event worse.
    if slot.end <= start_minutes or slot.end == start_minutes + DEFAULT_LENGTH // MINUTE:
        return False
    if slot.mention.duration:
        return abs(slot.start - start_minutes) <= MAX_PAUSE_MINUTES
    return _is_entry(slot) and is_closing_entry(slot.mention, slot.sentence)


def _is_entry(slot: Slot) -> bool:
    sentence = slot.sentence
    is_line = not (sentence.is_prose or sentence.text.endswith("."))
    return not sentence.has_date and (is_line or sentence.text.startswith(TIME_MASK))


def _states_hours(sentence: Sentence, scope: Scope) -> bool:
    is_bare = not sentence.list_content_words() and scope.measure_distance(sentence) <= 1
    return sentence.has_date or is_bare or sentence.is_labelled


def _is_sequel(slot: Slot, scope: Scope) -> bool:
    return SEQUEL_WORDS.search(scope.analysis.get_text_before(slot.mention.span)) is not None


def _is_routine(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence gives hours that apply on any day, such as an office's."""
    if sentence.is_boilerplate or RECURRENCE_MASK in sentence.text:
        return True
    if any(item.is_calendar_date for item in select_within(analysis.dates, sentence)):
        return False
    is_contact = sentence.is_signature or sentence.search(CONTACT_WORDS)
    return bool(is_contact) or is_about_opening_hours(sentence, analysis)


def _list_slots(scope: Scope) -> Iterator[Slot]:
    """Yield the times that stand with the event's date, or below it and above any other date."""
    analysis, dated = scope.analysis, scope.anchor.sentence
    day = scope.anchor.mention.first_date
    last_day = scope.anchor.end.mention.first_date if scope.anchor.end else day
    sentences = analysis.sentences[max(0, dated.index - RADIUS) : dated.index + RADIUS]
    is_same_day = scope.is_sole
    for sentence in sentences:
        dates = select_within(analysis.dates, sentence) if sentence.has_date else []
        # The year is left out, since a mistyped one makes another day of the same event.
        days = {item.first_date.replace(year=2000) for item in dates}
        if days:
            is_same_day = days <= {day.replace(year=2000), last_day.replace(year=2000)}
        is_own = sentence is dated or is_same_day or (scope.is_sole and not days)
        if not (sentence.has_time and is_own) or _is_routine(sentence, analysis):
            continue
        clause = scope.anchor.clause if sentence is dated else sentence
        for mention in select_within(analysis.times, clause):
            if not mention.is_restatement:
                yield Slot(
                    convert_to_minutes(mention.start), mention.end_minutes, mention, sentence
                )
