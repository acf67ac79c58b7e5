"""Applies what a later message of a thread says to the events of the messages before it."""

from dataclasses import replace
from datetime import date, datetime, time

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks.remarks import check_remark
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.roles.changes import find_change, hints_at_change
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, ExtractionContext, TextSpan
from letter_calendar.extraction.vocabulary import reply_cues

PROPOSAL_REASONS = {hold_reasons.TENTATIVE, hold_reasons.OPTIONS}
# A note says what it thinks of the event within this many sentences.
MAX_REMARK_COUNT = 4


def apply_note(
    events: list[ExtractedEvent], note: Analysis, context: ExtractionContext
) -> list[ExtractedEvent]:
    """Let a message with no event of its own choose among, retime or cancel `events`."""
    events = _select_accepted(events, note)
    changes = set(filter(None, map(find_change, note.sentences)))
    new_times = [item for item in note.times if item.start not in _list_times(events)]
    if len(events) == 1:
        (event,) = events
        if changes == {ChangeKind.CANCELLED}:
            return [mark_change(event, ChangeKind.CANCELLED)]
        events = [_redate_event(event, note)]
        if len(new_times) == 1:
            events = [_retime_event(events[0], new_times[0], note, context)]
    days = {get_day(event.start) for event in events}
    has_new_day = any(
        item.expression.has_day and item.first_date not in days for item in note.dates
    )
    reasons = [hold_reasons.CONFLICTING_SOURCES] if changes or new_times or has_new_day else []
    for sentence in note.sentences[:MAX_REMARK_COUNT]:
        reasons += check_remark(sentence)
        if not changes and hints_at_change(sentence):
            reasons.append(hold_reasons.POSSIBLE_CHANGE)
    return [hold_reasons.hold_event(event, reasons) for event in events]


def complete_from_earlier(
    event: ExtractedEvent, earlier: list[ExtractedEvent], reply: Analysis
) -> ExtractedEvent:
    """A reply such as "Tuesday at 3 works" leaves the title and the place to what it quotes."""
    same_day = [item for item in earlier if get_day(item.start) == get_day(event.start)]
    is_answer = event.change_kind or len(earlier) == 1 or all(map(is_proposal, earlier))
    if not same_day and not (earlier and is_answer):
        return event
    source = (same_day or earlier)[0]
    if hold_reasons.UNCERTAIN_TITLE in set(event.hold_reasons) - set(source.hold_reasons):
        event = replace(event, title=source.title)
    if event.is_all_day and isinstance(source.start, datetime):
        if same_day:
            timed = replace(source, title=event.title, location=event.location or source.location)
            timed = mark_change(timed, event.change_kind) if event.change_kind else timed
            return hold_reasons.hold_event(timed, [hold_reasons.EARLIER_MESSAGE])
        if reply.whole.search(reply_cues.SAME_TIME):
            event = _set_start(event, datetime.combine(event.start, source.start.timetz()))
    if _is_moved_from(event, source):
        event = mark_change(event, ChangeKind.MOVED, event.previous_start or source.start)
    end = event.end or (source.end if source.start == event.start else None)
    return replace(event, end=end, location=event.location or source.location)


def mark_change(
    event: ExtractedEvent, kind: ChangeKind, previous_start: date | None = None
) -> ExtractedEvent:
    changed = replace(event, change_kind=kind, previous_start=previous_start)
    return hold_reasons.hold_event(changed, [hold_reasons.CHANGE_REASONS[kind]])


def is_proposal(event: ExtractedEvent) -> bool:
    return not PROPOSAL_REASONS.isdisjoint(event.hold_reasons)


def _is_settled(event: ExtractedEvent) -> bool:
    is_vague = event.is_all_day or hold_reasons.UNCERTAIN_TITLE in event.hold_reasons
    return not is_vague and not is_proposal(event)


def _is_moved_from(event: ExtractedEvent, earlier: ExtractedEvent) -> bool:
    """A reply that gives a settled event another start moves it."""
    if event.start == earlier.start or event.change_kind is ChangeKind.CANCELLED:
        return False
    is_same_event = event.title.casefold() == earlier.title.casefold()
    return event.change_kind is ChangeKind.MOVED or (_is_settled(earlier) and is_same_event)


def _select_accepted(events: list[ExtractedEvent], note: Analysis) -> list[ExtractedEvent]:
    """Keep the one of several proposals that the note names by its day, its time or its rank."""
    if len(events) < 2 or not any(map(is_proposal, events)):
        return events
    weekdays = {
        item.first_date.weekday() for item in note.dates if not _is_refused(item.span, note)
    }
    clocks = {item.start for item in note.times if not _is_refused(item.span, note)}
    on_day = [event for event in events if event.start.weekday() in weekdays] or events
    accepted = [event for event in on_day if _list_times([event]) & clocks] or on_day
    if len(accepted) > 1 and (rank := note.whole.search(reply_cues.RANK)):
        return [accepted[{"first": 0, "second": 1, "last": -1}[str(rank.lastgroup)]]]
    return accepted


def _get_clause(span: TextSpan, note: Analysis) -> str:
    before = reply_cues.CLAUSE_BREAK.split(note.get_text_before(span))[-1]
    return f"{before} {reply_cues.CLAUSE_BREAK.split(note.get_text_after(span))[0]}"


def _is_refused(span: TextSpan, note: Analysis) -> bool:
    return reply_cues.REFUSAL.search(_get_clause(span, note)) is not None


def _redate_event(event: ExtractedEvent, note: Analysis) -> ExtractedEvent:
    """Give a proposal the day of a reply such as "Friday is better", which names no event."""
    days = {
        item.first_date
        for item in note.dates
        if reply_cues.ACCEPTANCE.search(_get_clause(item.span, note))
        and not _is_refused(item.span, note)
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
    is_requested = find_change(sentence) or sentence.search(reply_cues.NEW_TIME_WORDS)
    is_open = hold_reasons.EARLIER_MESSAGE in event.hold_reasons and (
        event.is_all_day or is_proposal(event) or sentence.search(reply_cues.ACCEPTANCE)
    )
    if not is_requested and (not is_open or sentence.is_signature):
        return event
    zone = mention.zone.get_zone(context.timezone) if mention.zone else context.timezone
    start = datetime.combine(get_day(event.start), mention.start, zone)
    retimed = _set_start(event, start)
    retimed = replace(retimed, end=start + mention.duration if mention.duration else None)
    is_moved = is_requested and not event.is_all_day and not is_proposal(event)
    return mark_change(retimed, ChangeKind.MOVED, event.start) if is_moved else retimed


def _set_start(event: ExtractedEvent, start: datetime) -> ExtractedEvent:
    reasons = tuple(reason for reason in event.hold_reasons if reason != hold_reasons.MISSING_TIME)
    timed = replace(event, start=start, end=None, note=None, hold_reasons=reasons)
    return hold_reasons.hold_event(timed, [hold_reasons.EARLIER_MESSAGE])
