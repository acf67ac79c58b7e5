"""Applies a message that has no event of its own to the events of the messages before it."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import datetime, time

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks.remarks import check_remark
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.nouns import has_venue_noun
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.replies import (
    get_clause,
    is_other_topic,
    is_proposal,
    is_refused,
    mark_change,
    names_day,
    names_event,
    set_start,
)
from letter_calendar.extraction.roles.changes import (
    find_change,
    get_change_context,
    hints_at_change,
)
from letter_calendar.extraction.types import (
    ChangeKind,
    ExtractedEvent,
    ExtractionContext,
    HoldReason,
    TextSpan,
)
from letter_calendar.extraction.vocabulary import change_cues, doubt_cues, reply_cues

# A note says what it thinks of the event within this many sentences.
MAX_REMARK_COUNT = 4


def apply_note(
    events: list[ExtractedEvent], note: Analysis, context: ExtractionContext
) -> list[ExtractedEvent]:
    """Let `note` choose among, retime, cancel or hold `events`."""
    note = _omit_trailers(note)
    events = _select_accepted(events, note)
    if len(events) == 1 and is_cancellation(note, events):
        return [mark_change(events[0], ChangeKind.CANCELLED)]
    new_times = [item for item in note.times if item.start not in _list_times(events)]
    if len(events) == 1:
        events = [_redate_event(events[0], note)]
        offered = [item for item in new_times if not is_refused(item.span, note)]
        if len(offered) == 1:
            events = [_retime_event(events[0], offered[0], note, context)]
    reasons = list(_check_note(note, events, new_times))
    return [hold_reasons.hold_event(event, reasons) for event in events]


def is_cancellation(note: Analysis, events: list[ExtractedEvent]) -> bool:
    """Whether the note's first change calls `events` off: "Cancelled. I'll send a new date"."""
    body_first = sorted(note.sentences, key=lambda sentence: sentence.is_subject)
    sentence = next(filter(find_change, body_first), None)
    if sentence is None or sentence.text.endswith("?"):
        return False
    is_own_plan = get_change_context(sentence).search(reply_cues.OWN_PLAN)
    is_about_events = not is_own_plan or names_event(sentence, events)
    return is_about_events and find_change(sentence) is ChangeKind.CANCELLED


def _omit_trailers(note: Analysis) -> Analysis:
    """The days and hours in a signature are the writer's, and say nothing of the event."""

    def is_in_text(span: TextSpan) -> bool:
        sentence = note.get_sentence(span)
        is_signature = sentence.is_signature and not find_change(sentence)
        return not (is_signature or sentence.is_boilerplate)

    dates = [item for item in note.dates if is_in_text(item.span)]
    return replace(note, dates=dates, times=[item for item in note.times if is_in_text(item.span)])


def _check_note(
    note: Analysis, events: list[ExtractedEvent], new_times: list[TimeMention]
) -> Iterator[HoldReason]:
    new_dates = [item for item in note.dates if _is_new_day(item, events)]
    new_spans = [item.span for item in new_times] + [item.span for item in new_dates]
    has_change = any(map(find_change, note.sentences))
    if has_change or any(not is_other_topic(note.get_sentence(span), events) for span in new_spans):
        yield hold_reasons.CONFLICTING_SOURCES
    for sentence in note.sentences[:MAX_REMARK_COUNT]:
        yield from check_remark(sentence)
        if sentence.search(doubt_cues.TENTATIVE_WORDS) and not sentence.is_subject:
            yield hold_reasons.TENTATIVE
        is_correction = _is_relocation(sentence) or sentence.search(reply_cues.SHIFT_STATEMENT)
        if not has_change and (hints_at_change(sentence) or is_correction):
            yield hold_reasons.POSSIBLE_CHANGE


def _is_new_day(mention: DateMention, events: list[ExtractedEvent]) -> bool:
    """A note's "today" or "tomorrow" is usually about the writer, and does not count."""
    is_named = mention.expression.has_day or mention.expression.is_bare_weekday
    return is_named and not any(names_day(mention, event) for event in events)


def _is_relocation(sentence: Sentence) -> bool:
    has_location = has_venue_noun(sentence) or reply_cues.LOCATION_NAME.search(sentence.original)
    return bool(has_location and sentence.search(reply_cues.RELOCATION_WORDS))


def _select_accepted(events: list[ExtractedEvent], note: Analysis) -> list[ExtractedEvent]:
    """Keep the one of several proposals that the note names by its day, its time or its rank."""
    if len(events) < 2 or not any(map(is_proposal, events)):
        return events
    weekdays = {item.first_date.weekday() for item in note.dates if not is_refused(item.span, note)}
    clocks = {item.start for item in note.times if not is_refused(item.span, note)}
    on_day = [event for event in events if event.start.weekday() in weekdays] or events
    accepted = [event for event in on_day if _list_times([event]) & clocks] or on_day
    if len(accepted) > 1 and (rank := note.whole.search(reply_cues.RANK)):
        return [accepted[{"first": 0, "second": 1, "last": -1}[str(rank.lastgroup)]]]
    return accepted


def _redate_event(event: ExtractedEvent, note: Analysis) -> ExtractedEvent:
    """Give a proposal the day of a reply such as "Friday is better", which names no event."""
    days = {
        item.first_date
        for item in note.dates
        if reply_cues.ACCEPTANCE.search(get_clause(item.span, note))
        and not is_refused(item.span, note)
        and item.first_date > note.passage.reference_date
    }
    if len(days) != 1 or not is_proposal(event):
        return event
    shift = days.pop() - get_day(event.start)
    return replace(event, start=event.start + shift, end=event.end and event.end + shift)


def _list_times(events: list[ExtractedEvent]) -> set[time]:
    values = (value for event in events for value in (event.start, event.end))
    return {value.time() for value in values if isinstance(value, datetime)}


def _retime_event(
    event: ExtractedEvent, mention: TimeMention, note: Analysis, context: ExtractionContext
) -> ExtractedEvent:
    """Give `event` the time of a reply such as "11:30 sounds fine", which names no day."""
    sentence = note.get_sentence(mention.span)
    is_stated = reply_cues.START_STATEMENT_BEFORE.search(note.get_text_before(mention.span)) and (
        names_event(sentence, [event])
        or sentence.match(change_cues.SAME_EVENT_OPENING)
        or (event.is_all_day and not is_other_topic(sentence, [event]))
    )
    is_requested = is_stated or find_change(sentence) or sentence.search(reply_cues.NEW_TIME_WORDS)
    is_open = hold_reasons.EARLIER_MESSAGE in event.hold_reasons and (
        event.is_all_day or is_proposal(event) or sentence.search(reply_cues.ACCEPTANCE)
    )
    if not is_requested and not is_open:
        return event
    zone = mention.get_zone(context.timezone)
    start = datetime.combine(get_day(event.start), mention.start, zone)
    retimed = set_start(event, start)
    retimed = replace(retimed, end=start + mention.duration if mention.duration else None)
    is_moved = is_requested and not event.is_all_day and not is_proposal(event)
    return mark_change(retimed, ChangeKind.MOVED, event.start) if is_moved else retimed
