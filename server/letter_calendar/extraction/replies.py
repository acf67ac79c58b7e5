"""Relates the events of a reply to those of the messages that it quotes."""

from dataclasses import replace
from datetime import date, datetime

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.confidence import BASE_CONFIDENCE
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.merging import get_day
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, HoldReason, TextSpan
from letter_calendar.extraction.vocabulary import reply_cues

PROPOSAL_REASONS = {hold_reasons.TENTATIVE, hold_reasons.OPTIONS}


def complete_from_earlier(
    event: ExtractedEvent, earlier: list[ExtractedEvent], reply: Analysis
) -> ExtractedEvent:
    """A reply such as "Tuesday at 3 works" leaves the title and the place to what it quotes."""
    same_day = [item for item in earlier if get_day(item.start) == get_day(event.start)]
    is_answer = event.change_kind or len(earlier) == 1 or all(map(is_proposal, earlier))
    if not same_day and not (earlier and is_answer):
        return event
    source = _select_source(event, same_day or earlier)
    is_incomplete = hold_reasons.UNCERTAIN_TITLE in event.hold_reasons or (
        source.location and not event.location
    )
    event = take_missing_fields(event, source)
    if is_incomplete and hold_reasons.EARLIER_MESSAGE in source.hold_reasons:
        event = hold_reasons.hold_event(event, [hold_reasons.EARLIER_MESSAGE])
    if event.is_all_day and isinstance(source.start, datetime):
        if same_day:
            timed = take_missing_fields(source, event)
            timed = mark_change(timed, event.change_kind) if event.change_kind else timed
            return hold_reasons.hold_event(timed, [hold_reasons.EARLIER_MESSAGE])
        if reply.whole.search(reply_cues.SAME_TIME) or _is_moved_from(event, source):
            event = set_start(event, datetime.combine(event.start, source.start.timetz()))
            event = replace(event, end=source.end and source.end + (event.start - source.start))
    if _is_moved_from(event, source):
        return mark_change(event, ChangeKind.MOVED, event.previous_start or source.start)
    if event.start != source.start and _is_fixed(source) and not event.change_kind:
        return hold_reasons.hold_event(event, [hold_reasons.CONFLICTING_SOURCES])
    return event


def _select_source(event: ExtractedEvent, candidates: list[ExtractedEvent]) -> ExtractedEvent:
    """Prefer the candidate with the same start, then the former day, then the most of the title."""
    previous_day = event.previous_start and get_day(event.previous_start)
    words = set(list_content_words(event.title.lower()))
    return max(
        candidates,
        key=lambda item: (
            item.start == event.start,
            get_day(item.start) == previous_day,
            len(words.intersection(list_content_words(item.title.lower()))),
        ),
    )


def take_missing_fields(event: ExtractedEvent, source: ExtractedEvent) -> ExtractedEvent:
    """Fill or replace what `event` lacks or doubts. With the same start, that settles the doubt."""
    doubts = set(event.hold_reasons) - set(source.hold_reasons)
    is_restated = event.start == source.start
    if hold_reasons.UNCERTAIN_TITLE in doubts and is_restated:
        event = release_event(replace(event, title=source.title), hold_reasons.UNCERTAIN_TITLE)
    elif hold_reasons.UNCERTAIN_TITLE in doubts:
        event = replace(event, title=source.title)
    if source.location and not event.location:
        event = release_event(event, hold_reasons.UNCERTAIN_LOCATION) if is_restated else event
        reasons = {hold_reasons.UNCERTAIN_LOCATION}.intersection(source.hold_reasons)
        event = hold_reasons.hold_event(replace(event, location=source.location), reasons)
    elif source.location and is_restated and hold_reasons.UNCERTAIN_LOCATION in doubts:
        event = replace(event, location=source.location)
    if is_restated and source.end and not event.end:
        reasons = {hold_reasons.UNCERTAIN_END}.intersection(source.hold_reasons)
        event = hold_reasons.hold_event(replace(event, end=source.end), reasons)
    return event


def release_event(event: ExtractedEvent, reason: HoldReason) -> ExtractedEvent:
    """Remove `reason`, and compute the confidence again from `BASE_CONFIDENCE`."""
    if reason not in event.hold_reasons:
        return event
    remaining = (item for item in event.hold_reasons if item != reason)
    unheld = replace(event, confidence=BASE_CONFIDENCE, hold_reasons=())
    return hold_reasons.hold_event(unheld, remaining)


def is_other_topic(sentence: Sentence, earlier: list[ExtractedEvent]) -> bool:
    """Whether a sentence is about the writer's day or another occasion, and not about `earlier`."""
    if sentence.is_subject or sentence.search(reply_cues.REFERENCE_WORDS):
        return False
    if names_event(sentence, earlier):
        return False
    has_other_noun = any(noun["specific"] for noun in find_event_nouns(sentence))
    return has_other_noun or sentence.search(reply_cues.PERSONAL_WORDS) is not None


def names_event(sentence: Sentence, events: list[ExtractedEvent]) -> bool:
    title_words = {word for event in events for word in list_content_words(event.title.lower())}
    return not title_words.isdisjoint(sentence.list_content_words())


def names_day(mention: DateMention, event: ExtractedEvent) -> bool:
    """A bare weekday, as in "Can you drive on Friday?", is that of an event in any week."""
    if mention.expression.is_bare_weekday:
        return mention.expression.weekday == event.start.weekday()
    return mention.first_date == get_day(event.start)


def get_clause(span: TextSpan, note: Analysis) -> str:
    before = reply_cues.CLAUSE_BREAK.split(note.get_text_before(span))[-1]
    return f"{before} {reply_cues.CLAUSE_BREAK.split(note.get_text_after(span))[0]}"


def is_refused(span: TextSpan, note: Analysis) -> bool:
    before = reply_cues.CLAUSE_BREAK.split(note.get_text_before(span))[-1]
    return any(map(reply_cues.REFUSAL.search, (before, get_clause(span, note))))


def mark_change(
    event: ExtractedEvent, kind: ChangeKind, previous_start: date | None = None
) -> ExtractedEvent:
    changed = replace(event, change_kind=kind, previous_start=previous_start)
    return hold_reasons.hold_event(changed, [hold_reasons.CHANGE_REASONS[kind]])


def set_start(event: ExtractedEvent, start: datetime) -> ExtractedEvent:
    reasons = tuple(reason for reason in event.hold_reasons if reason != hold_reasons.MISSING_TIME)
    timed = replace(event, start=start, end=None, note=None, hold_reasons=reasons)
    return hold_reasons.hold_event(timed, [hold_reasons.EARLIER_MESSAGE])


def is_proposal(event: ExtractedEvent) -> bool:
    return not PROPOSAL_REASONS.isdisjoint(event.hold_reasons)


def is_settled(event: ExtractedEvent) -> bool:
    return _is_fixed(event) and hold_reasons.UNCERTAIN_TITLE not in event.hold_reasons


def _is_fixed(event: ExtractedEvent) -> bool:
    return not event.is_all_day and not is_proposal(event)


def _is_moved_from(event: ExtractedEvent, earlier: ExtractedEvent) -> bool:
    """A reply that gives a fixed event another start moves it."""
    if event.start == earlier.start or event.change_kind is ChangeKind.CANCELLED:
        return False
    is_same_event = event.title.casefold() == earlier.title.casefold()
    return event.change_kind is ChangeKind.MOVED or (_is_fixed(earlier) and is_same_event)
