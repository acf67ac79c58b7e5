"""Decides which messages of a thread give the email's events."""

from dataclasses import replace
from datetime import datetime, time

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.grammar.times import TimeMention
from letter_calendar.extraction.interpretation import read_events
from letter_calendar.extraction.layout.analysis import analyze_passage
from letter_calendar.extraction.merging import get_day, select_upcoming, shift_evidence
from letter_calendar.extraction.reading.automatic_replies import AUTOMATIC_SUBJECT
from letter_calendar.extraction.reading.email_text import EmailText, Section
from letter_calendar.extraction.reading.thread import MessageKind
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, ExtractionContext

# Replies further down a thread than this have been overtaken.
MAX_QUOTED_COUNT = 5
PROPOSAL_REASONS = {hold_reasons.TENTATIVE, hold_reasons.OPTIONS, hold_reasons.UNCERTAIN_TITLE}


def read_thread_events(email_text: EmailText, context: ExtractionContext) -> list[ExtractedEvent]:
    """Prefer what was forwarded to the note above it, and the newest reply to those it quotes."""
    current = [item for item in email_text.sections if item.kind is not MessageKind.QUOTED]
    quoted = [item for item in email_text.sections if item.kind is MessageKind.QUOTED]
    events: list[ExtractedEvent] = []
    for section in reversed(current):
        section_events = _read_section(section, context)
        if section.passage.subject_length or not events:
            events += section_events
        else:
            events = _apply_note(events, section, section_events, context)
    quoted_events = (_read_section(section, context) for section in quoted[:MAX_QUOTED_COUNT])
    earlier: list[ExtractedEvent] = next(filter(None, quoted_events), [])
    if events:
        return [_complete_from_earlier(event, earlier) for event in events]
    held = [hold_reasons.hold_event(event, [hold_reasons.EARLIER_MESSAGE]) for event in earlier]
    return _apply_note(held, email_text.original, [], context) if held else []


def _read_section(section: Section, context: ExtractionContext) -> list[ExtractedEvent]:
    passage = section.passage
    if AUTOMATIC_SUBJECT.match(passage.text, 0, passage.subject_length):
        return []
    events = select_upcoming(read_events(passage, context), context)
    return [shift_evidence(event, section.offset) for event in events]


def _apply_note(
    events: list[ExtractedEvent],
    note: Section,
    note_events: list[ExtractedEvent],
    context: ExtractionContext,
) -> list[ExtractedEvent]:
    """Let a later message correct or cancel the events below it."""
    analysis = analyze_passage(note.passage, context.locale)
    changes = set(filter(None, map(find_change, analysis.sentences)))
    moved = [event for event in note_events if event.change_kind is ChangeKind.MOVED]
    new_times = [item for item in analysis.times if item.start not in _list_times(events)]
    if len(events) == 1:
        (event,) = events
        if moved:
            return [_complete_from_earlier(moved[0], events)]
        if changes == {ChangeKind.CANCELLED}:
            cancelled = replace(event, change_kind=ChangeKind.CANCELLED)
            return [hold_reasons.hold_event(cancelled, [hold_reasons.CANCELLED])]
        if len(new_times) == 1 and hold_reasons.EARLIER_MESSAGE in event.hold_reasons:
            events = [_apply_time(event, new_times[0], context)]
    days = {get_day(event.start) for event in events}
    has_new_day = any(
        item.expression.has_day and item.first_date not in days for item in analysis.dates
    )
    has_new_event = any(get_day(event.start) not in days for event in note_events)
    is_in_conflict = changes or new_times or has_new_day or has_new_event
    reasons = [hold_reasons.CONFLICTING_SOURCES] if is_in_conflict else []
    return [hold_reasons.hold_event(event, reasons) for event in events]


def _list_times(events: list[ExtractedEvent]) -> set[time]:
    values = (value for event in events for value in (event.start, event.end))
    return {value.time() for value in values if isinstance(value, datetime)}


def _apply_time(
    event: ExtractedEvent, mention: TimeMention, context: ExtractionContext
) -> ExtractedEvent:
    """Give `event` the time of a reply such as "11:30 sounds fine", which names no day."""
    zone = mention.zone.get_zone(context.timezone) if mention.zone else context.timezone
    start = datetime.combine(get_day(event.start), mention.start, zone)
    reasons = tuple(reason for reason in event.hold_reasons if reason != hold_reasons.MISSING_TIME)
    return replace(
        event,
        start=start,
        end=start + mention.duration if mention.duration else None,
        note=None,
        hold_reasons=reasons,
    )


def _complete_from_earlier(event: ExtractedEvent, earlier: list[ExtractedEvent]) -> ExtractedEvent:
    """A reply such as "Tuesday at 3 works" leaves the title and the place to what it quotes."""
    same_day = [item for item in earlier if get_day(item.start) == get_day(event.start)]
    if not same_day and not (earlier and (event.change_kind or len(earlier) == 1)):
        return event
    source = (same_day or earlier)[0]
    if hold_reasons.UNCERTAIN_TITLE in set(event.hold_reasons) - set(source.hold_reasons):
        event = replace(event, title=source.title)
    if event.is_all_day and same_day and not source.is_all_day:
        timed = replace(source, title=event.title, change_kind=event.change_kind)
        return hold_reasons.hold_event(timed, [hold_reasons.EARLIER_MESSAGE])
    if _is_moved_from(event, source):
        event = replace(
            event, change_kind=ChangeKind.MOVED, previous_start=event.previous_start or source.start
        )
        event = hold_reasons.hold_event(event, [hold_reasons.MOVED])
    return replace(event, location=event.location or source.location)


def _is_moved_from(event: ExtractedEvent, earlier: ExtractedEvent) -> bool:
    """A reply that gives a settled event another start moves it. A proposal is not settled."""
    if event.start == earlier.start or event.change_kind is ChangeKind.CANCELLED:
        return False
    is_settled = not earlier.is_all_day and PROPOSAL_REASONS.isdisjoint(earlier.hold_reasons)
    is_same_event = event.title.casefold() == earlier.title.casefold()
    return event.change_kind is ChangeKind.MOVED or (is_settled and is_same_event)
