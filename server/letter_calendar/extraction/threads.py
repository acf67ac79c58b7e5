"""Decides which messages of a thread give the email's events."""

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.interpretation import interpret_analysis
from letter_calendar.extraction.layout.analysis import Analysis, analyze_passage
from letter_calendar.extraction.merging import get_day, select_upcoming, shift_evidence
from letter_calendar.extraction.reading.automatic_replies import AUTOMATIC_SUBJECT
from letter_calendar.extraction.reading.email_text import EmailText, Section
from letter_calendar.extraction.reading.thread import MessageKind
from letter_calendar.extraction.replies import apply_note, complete_from_earlier, is_proposal
from letter_calendar.extraction.types import ExtractedEvent, ExtractionContext

# Replies further down a thread than this have been overtaken.
MAX_QUOTED_COUNT = 5


def read_thread_events(email_text: EmailText, context: ExtractionContext) -> list[ExtractedEvent]:
    """Read the messages from the oldest, and let each update the events of those before it."""
    quoted = [item for item in email_text.sections if item.kind is MessageKind.QUOTED]
    current = [item for item in email_text.sections if item.kind is not MessageKind.QUOTED]
    events: list[ExtractedEvent] = []
    for section in reversed(quoted[:MAX_QUOTED_COUNT]):
        events = [
            hold_reasons.hold_event(event, [hold_reasons.EARLIER_MESSAGE])
            for event in _apply_reply(events, section, context)
        ]
    for section in reversed(current):
        is_quoted = all(hold_reasons.EARLIER_MESSAGE in event.hold_reasons for event in events)
        events = (_apply_reply if is_quoted else _apply_forward)(events, section, context)
    return events


def _read_section(
    section: Section, context: ExtractionContext
) -> tuple[Analysis, list[ExtractedEvent]]:
    passage = section.passage
    analysis = analyze_passage(passage, context.locale)
    if AUTOMATIC_SUBJECT.match(passage.text, 0, passage.subject_length):
        return analysis, []
    events = select_upcoming(interpret_analysis(analysis, context), context)
    return analysis, [shift_evidence(event, section.offset) for event in events]


def _apply_reply(
    earlier: list[ExtractedEvent], section: Section, context: ExtractionContext
) -> list[ExtractedEvent]:
    """A reply's own events replace those that it quotes, unless it only mentions another day."""
    reply, events = _read_section(section, context)
    if not earlier:
        return events
    completed = [complete_from_earlier(event, earlier, reply) for event in events]
    is_aside = not any(map(is_proposal, earlier)) and all(
        event.is_all_day and not event.change_kind for event in completed
    )
    if completed and not (is_aside and any(not event.is_all_day for event in earlier)):
        return completed
    return apply_note(earlier, reply, context)


def _apply_forward(
    forwarded: list[ExtractedEvent], section: Section, context: ExtractionContext
) -> list[ExtractedEvent]:
    """What was forwarded stands, and the message above it can change it or add to it."""
    note, events = _read_section(section, context)
    changed = [complete_from_earlier(item, forwarded, note) for item in events if item.change_kind]
    if changed:
        old_days = {get_day(event.previous_start or event.start) for event in changed}
        return changed + [event for event in forwarded if get_day(event.start) not in old_days]
    days = {get_day(event.start) for event in forwarded}
    if section.passage.subject_length and events:
        return forwarded + [
            event for event in events if not (event.is_all_day and event.start in days)
        ]
    starts = {event.start for event in forwarded}
    titles = {event.title for event in forwarded}
    added = [
        hold_reasons.hold_event(event, [hold_reasons.CONFLICTING_SOURCES])
        for event in events
        if not event.is_all_day and event.start not in starts and event.title not in titles
        if hold_reasons.UNCERTAIN_TITLE not in event.hold_reasons
    ]
    has_new_day = any(get_day(event.start) not in days for event in events)
    reasons = [hold_reasons.CONFLICTING_SOURCES] if has_new_day else []
    kept = [hold_reasons.hold_event(event, reasons) for event in forwarded]
    return kept + added if added else apply_note(kept, note, context)
