"""Collects the times around an event's date, and tells which of them a move has superseded."""

from collections.abc import Iterator
from itertools import takewhile

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.subjects import (
    get_subject,
    is_other_topic,
    refers_to_event,
)
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.time_cues import SHARED_DETAIL_WORDS

# The time of a date that stands on a line is at most this many lines below it.
MAX_FIELD_DISTANCE = 3
# An item with more sentences is about more than one list.
MAX_LIST_LENGTH = 25
MAX_CONTINUATION_LENGTH = 8


def collect_times(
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
    sentences = [item for item in scope.nearby if item.is_labelled or not item.is_signature]
    nearby = list_times(list(dict.fromkeys([*sentences, *_list_fields_of_repeats(scope)])))
    on_topic = [item for item in nearby if not is_other_topic(item.sentence, scope)]
    nearby = on_topic if any(item.is_main for item in own + on_topic) else nearby
    if all(item.role is TimeRole.UNRELATED for item in own + nearby):
        nearby = list_times([item for item in scope.shared if not item.is_subject]) or nearby
    below = [] if scope.is_sole else list_times(list_continuation(scope))
    if not (own or nearby):
        nearby = [item for item in below if _is_stated(item, scope)]
    nearby += [item for item in below if item.role is TimeRole.END and item not in nearby]
    # The heading of a short list can be further up than its introduction.
    is_short_list = (
        len(scope.analysis.sentences) <= MAX_LIST_LENGTH and not anchor.sentence.is_prose
    )
    if not (own or nearby) and is_short_list and len(times) == 1:
        is_heading = all(times[0].sentence.end <= item.span.start for item in scope.analysis.dates)
        nearby = times if is_heading and times[0].mention.duration else []
    return own, nearby


def list_continuation(scope: Scope) -> list[Sentence]:
    """Return the prose below the date's section, down to the next date or heading."""
    below = scope.analysis.list_below(scope.anchor.sentence, MAX_CONTINUATION_LENGTH)
    return list(takewhile(lambda item: item.text.endswith((".", "!")) and not item.has_date, below))


def _is_stated(item: ClassifiedTime, scope: Scope) -> bool:
    """Whether this is like "the event will start at 7pm" or "we meet from 6 to 8"."""
    is_cued = item.role is TimeRole.START or (item.is_main and item.mention.duration is not None)
    subject = get_subject(scope.analysis.get_text_before(item.span))
    return is_cued and refers_to_event(subject, scope)


def _list_fields_of_repeats(scope: Scope) -> Iterator[Sentence]:
    """Yield the lines directly below the other mentions of the date, such as "Time: 7-9pm"."""
    for repeat in scope.anchor.repeats:
        if not repeat.sentence.is_subject:
            below = scope.analysis.list_below(repeat.sentence, MAX_FIELD_DISTANCE)
            yield from takewhile(lambda item: not (item.has_date or item.is_prose), below)


def list_superseded(times: list[ClassifiedTime], scope: Scope) -> list[ClassifiedTime]:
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
        if first_new is None or item.value == first_new.value or item.sentence.is_subject:
            return False
        return item.is_main and item.span.start < first_new.span.start

    return list(filter(is_superseded, times))


def _measure_offset(first: TextSpan, second: TextSpan) -> int:
    return max(first.start - second.end, second.start - first.end)
