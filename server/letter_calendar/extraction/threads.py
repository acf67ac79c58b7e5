"""Decides which messages of a thread give the email's events."""

from dataclasses import dataclass, replace
from datetime import datetime

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.confirmations import is_acceptance, is_confirmation
from letter_calendar.extraction.interpretation import interpret_analysis
from letter_calendar.extraction.layout.analysis import Analysis, analyze_passage
from letter_calendar.extraction.layout.letterheads import HOURS_WORDS
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.merging import get_day, select_upcoming, shift_evidence
from letter_calendar.extraction.notes import apply_note, is_cancellation
from letter_calendar.extraction.reading.automatic_replies import AUTOMATIC_SUBJECT
from letter_calendar.extraction.reading.email_text import EmailText, Section
from letter_calendar.extraction.reading.thread import MessageKind
from letter_calendar.extraction.replies import (
    complete_from_earlier,
    is_other_topic,
    is_proposal,
    is_refused,
    is_settled,
    names_event,
    release_event,
    set_start,
    take_missing_fields,
)
from letter_calendar.extraction.roles.changes import hints_at_change
from letter_calendar.extraction.types import (
    EvidenceField,
    ExtractedEvent,
    ExtractionContext,
    TextSpan,
)
from letter_calendar.extraction.undated_notes import read_undated_events
from letter_calendar.extraction.vocabulary import doubt_cues, reply_cues

# Replies further down a thread than this have been overtaken.
MAX_QUOTED_COUNT = 5
# These cast no doubt on whether an event takes place.
ROUTINE_REASONS = {
    hold_reasons.EARLIER_MESSAGE,
    hold_reasons.MISSING_TIME,
    hold_reasons.LOCAL_TIMES,
    hold_reasons.UNCERTAIN_LOCATION,
}
REFUSAL_REASONS = {hold_reasons.NEGATED, hold_reasons.DECLINED}


@dataclass(frozen=True)
class Message:
    analysis: Analysis
    events: list[ExtractedEvent]
    offset: int
    """Where the analyzed text starts in the email's text, to which the evidence points."""

    def get_date_span(self, event: ExtractedEvent) -> TextSpan:
        spans = (item.span for item in event.evidence if item.field is EvidenceField.TIME)
        span = next(filter(None, spans), TextSpan(self.offset, self.offset))
        return TextSpan(span.start - self.offset, span.end - self.offset)

    def get_date_sentence(self, event: ExtractedEvent) -> Sentence:
        return self.analysis.get_sentence(self.get_date_span(event))


def read_thread_events(email_text: EmailText, context: ExtractionContext) -> list[ExtractedEvent]:
    """Read the messages from the oldest, and let each update the events of those before it."""
    quoted = [item for item in email_text.sections if item.kind is MessageKind.QUOTED]
    overtaken_offsets = {item.offset for item in quoted[MAX_QUOTED_COUNT:]}
    messages: list[Message] = []
    events: list[ExtractedEvent] = []
    for section in reversed(email_text.sections):
        if section.offset in overtaken_offsets:
            continue
        message = _read_section(section, context)
        messages.append(message)
        is_quoted = section.kind is MessageKind.QUOTED
        apply_message = _apply_reply if is_quoted or _is_reply(message, events) else _apply_forward
        reasons = [hold_reasons.EARLIER_MESSAGE] if is_quoted else []
        events = [
            hold_reasons.hold_event(item, reasons)
            for item in apply_message(events, message, context)
        ]
    if events:
        if len(events) == 1:
            events = [_take_undated_time(events[0], messages[:-1], context)]
        return [_confirm_event(item, messages) for item in events]
    original = next(item for item in messages if item.offset == email_text.original.offset)
    undated = read_undated_events(original.analysis, context)
    return _locate_events(undated, original.analysis, original.offset, context)


def _is_reply(message: Message, earlier: list[ExtractedEvent]) -> bool:
    """Whether `earlier` are quoted, or are forwarded proposals that `message` settles."""
    if all(hold_reasons.EARLIER_MESSAGE in item.hold_reasons for item in earlier):
        return True
    firm_days = {
        get_day(item.start)
        for item in message.events
        if set(item.hold_reasons) <= {hold_reasons.UNCERTAIN_TITLE, hold_reasons.UNCERTAIN_LOCATION}
    }
    is_settling = any(get_day(item.start) in firm_days for item in earlier)
    return is_settling and all(map(is_proposal, earlier))


def _take_undated_time(
    event: ExtractedEvent, earlier: list[Message], context: ExtractionContext
) -> ExtractedEvent:
    """Take the start or the end from a message such as "The room is yours from 2 to 4pm"."""
    undated = [item.analysis for item in earlier if not item.analysis.dates]
    times = [
        mention
        for analysis in undated
        for mention in analysis.times
        if not is_refused(mention.span, analysis)
        if not analysis.get_sentence(mention.span).search(HOURS_WORDS)
    ]
    if len(times) != 1 or event.end:
        return event
    zone = times[0].get_zone(context.timezone)
    start = datetime.combine(get_day(event.start), times[0].start, zone)
    event = set_start(event, start) if event.is_all_day else event
    if event.start == start and times[0].duration:
        return replace(event, end=start + times[0].duration)
    return event


def _confirm_event(event: ExtractedEvent, messages: list[Message]) -> ExtractedEvent:
    """Release a quoted event that no message after its first statement puts in doubt."""
    if hold_reasons.EARLIER_MESSAGE not in event.hold_reasons:
        return event
    statements = (
        (index, item)
        for index, message in enumerate(messages)
        for item in message.events
        if item.start == event.start
    )
    index, stated = next(statements, (None, event))
    if index is None:
        return event
    announcement, replies = messages[index], [item.analysis for item in messages[index + 1 :]]
    if not all(is_confirmation(item, event, announcement.analysis) for item in replies):
        return event
    is_asked = announcement.get_date_sentence(stated).text.endswith("?")
    is_provisional = announcement.analysis.whole.search(doubt_cues.TENTATIVE_WORDS)
    has_alternative = any(item.text.startswith("or ") for item in announcement.analysis.sentences)
    if is_asked and not (is_provisional or has_alternative) and any(map(is_acceptance, replies)):
        event = release_event(event, hold_reasons.TENTATIVE)
    return release_event(event, hold_reasons.EARLIER_MESSAGE)


def _read_section(section: Section, context: ExtractionContext) -> Message:
    analysis = analyze_passage(section.passage, context.locale)
    events = interpret_analysis(analysis, context)
    return Message(
        analysis, _locate_events(events, analysis, section.offset, context), section.offset
    )


def _locate_events(
    events: list[ExtractedEvent], analysis: Analysis, offset: int, context: ExtractionContext
) -> list[ExtractedEvent]:
    """Keep the upcoming events of a message that a person wrote, with evidence from `offset`."""
    if AUTOMATIC_SUBJECT.match(analysis.passage.text, 0, analysis.passage.subject_length):
        return []
    return [shift_evidence(event, offset) for event in select_upcoming(events, context)]


def _apply_reply(
    earlier: list[ExtractedEvent], message: Message, context: ExtractionContext
) -> list[ExtractedEvent]:
    """A reply's own events replace those that it quotes, unless they are about something else."""
    reply, events = message.analysis, message.events
    if not earlier:
        return events
    if (
        len(earlier) == 1
        and is_cancellation(reply, earlier)
        and not any(item.change_kind for item in events)
    ):
        # "This one is cancelled. The next is on 8 May."
        later = [item for item in events if get_day(item.start) != get_day(earlier[0].start)]
        return apply_note(earlier, reply, context) + later
    if any(map(is_proposal, earlier)):
        answers = [item for item in events if not is_refused(message.get_date_span(item), reply)]
    else:
        answers = [item for item in events if _is_answer(item, message, earlier)]
    if answers:
        completed = [complete_from_earlier(item, earlier, reply) for item in answers]
        return completed + _list_untouched(earlier, completed)
    # A reply that mentions one day leaves the doubtful events of other days behind.
    days = {get_day(item.start) for item in events}
    if any(get_day(item.start) in days for item in earlier):
        earlier = [item for item in earlier if get_day(item.start) in days or is_settled(item)]
    others = [
        hold_reasons.hold_event(item, [hold_reasons.UNCERTAIN_TITLE])
        for item in events
        if _is_other_event(item, message, earlier)
    ]
    return apply_note(earlier, reply, context) + others


def _list_untouched(
    earlier: list[ExtractedEvent], answers: list[ExtractedEvent]
) -> list[ExtractedEvent]:
    """A reply about one day of an itinerary or a newsletter leaves the other days standing."""
    starts = (start for item in answers for start in (item.start, item.previous_start) if start)
    days = set(map(get_day, starts))
    if days.isdisjoint(get_day(item.start) for item in earlier):
        return []
    return [
        item
        for item in earlier
        if get_day(item.start) not in days and set(item.hold_reasons) <= ROUTINE_REASONS
    ]


def _is_answer(event: ExtractedEvent, message: Message, earlier: list[ExtractedEvent]) -> bool:
    """Whether `event` restates or changes one of `earlier`, which are no proposals."""
    is_restated = not event.is_all_day and any(item.start == event.start for item in earlier)
    if event.change_kind or is_restated:
        return True
    sentence = message.get_date_sentence(event)
    if any(map(is_settled, earlier)) and _is_unrelated_event(event, message, earlier):
        return False
    if not event.is_all_day or all(item.is_all_day for item in earlier):
        return True
    is_same_name = event.end is None and any(item.title == event.title for item in earlier)
    is_new_day = all(get_day(item.start) != event.start for item in earlier)
    nearby = message.analysis.sentences[max(0, sentence.index - 1) : sentence.index + 2]
    is_correction = sentence.search(reply_cues.SAME_TIME) or any(map(hints_at_change, nearby))
    return is_new_day and bool(is_correction or (is_same_name and names_event(sentence, earlier)))


def _is_unrelated_event(
    event: ExtractedEvent, message: Message, earlier: list[ExtractedEvent]
) -> bool:
    """A sentence that gives `event` a name of its own is not about `earlier`."""
    sentence = message.get_date_sentence(event)
    has_own_name = hold_reasons.UNCERTAIN_TITLE not in event.hold_reasons and names_event(
        sentence, [event]
    )
    return is_other_topic(sentence, earlier) or (
        has_own_name and not names_event(sentence, earlier)
    )


def _is_other_event(event: ExtractedEvent, message: Message, earlier: list[ExtractedEvent]) -> bool:
    """Whether `event` is a second occasion with a time and a name of its own."""
    sentence = message.get_date_sentence(event)
    is_named = _is_unrelated_event(event, message, earlier) and bool(find_event_nouns(sentence))
    is_possible = not is_refused(message.get_date_span(event), message.analysis)
    return is_named and is_possible and not event.is_all_day


def _apply_forward(
    forwarded: list[ExtractedEvent], message: Message, context: ExtractionContext
) -> list[ExtractedEvent]:
    """What was forwarded stands, and the message above it can change it or add to it."""
    note, events = message.analysis, message.events
    changed = [complete_from_earlier(item, forwarded, note) for item in events if item.change_kind]
    if changed:
        old_days = {get_day(event.previous_start or event.start) for event in changed}
        return changed + [event for event in forwarded if get_day(event.start) not in old_days]
    days = {get_day(event.start) for event in forwarded}
    restated = {event.start: event for event in events}
    forwarded = [_merge_restatement(item, restated.pop(item.start, item)) for item in forwarded]
    events = list(restated.values())
    if note.passage.subject_length and message.events:
        added = [event for event in events if not (event.is_all_day and event.start in days)]
        return [_hold_if_replaced(item, message) for item in forwarded] + added
    kept = apply_note(forwarded, note, context)
    added = [
        hold_reasons.hold_event(event, [hold_reasons.CONFLICTING_SOURCES])
        for event in events
        if not event.is_all_day
        and not any(event.title == item.title or event.start == item.start for item in kept)
    ]
    return kept + added


def _merge_restatement(event: ExtractedEvent, restated: ExtractedEvent) -> ExtractedEvent:
    """A note such as "We can't make the quiz on Friday at 7pm" passes its refusal on to `event`."""
    reasons = [reason for reason in restated.hold_reasons if reason in REFUSAL_REASONS]
    return hold_reasons.hold_event(take_missing_fields(event, restated), reasons)


def _hold_if_replaced(event: ExtractedEvent, later: Message) -> ExtractedEvent:
    """A later message whose subject names `event`, and that gives other times, may replace it."""
    starts = {item.start for item in later.events if not item.is_all_day}
    if starts and event.start not in starts and names_event(later.analysis.sentences[0], [event]):
        return hold_reasons.hold_event(event, [hold_reasons.CONFLICTING_SOURCES])
    return event
