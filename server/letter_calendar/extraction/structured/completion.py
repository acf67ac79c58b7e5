"""Fills the empty fields of structured data from the text around it, and overwrites none."""

from collections.abc import Callable
from dataclasses import replace
from datetime import timedelta
from functools import cache

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.interpretation import read_events
from letter_calendar.extraction.layout.analysis import analyze_passage
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.merging import get_day, list_spans
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.patterns import compile_opening
from letter_calendar.extraction.structured.journeys import complete_journeys, is_journey
from letter_calendar.extraction.structured.stated_event import (
    STRUCTURED_CONFIDENCE,
    StatedEvent,
    has_same_start,
)
from letter_calendar.extraction.types import (
    EvidenceField,
    ExtractedEvent,
    ExtractionContext,
    TextSpan,
)
from letter_calendar.extraction.vocabulary.doubt_cues import NEGATION_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import SPECIFIC_NOUN

# A description names the location within this many characters.
MAX_DESCRIPTION_LENGTH = 2_000
# A sentence reaches at most this many characters from a value in it.
SENTENCE_REACH = 200

REFERRING_OPENING = compile_opening(
    "it, this, we (?:start|begin|meet), starts?, doors, join us, see you"
)


def complete_events(
    stated: list[StatedEvent],
    text: str,
    read_body_events: Callable[[], list[ExtractedEvent]],
    context: ExtractionContext,
) -> list[ExtractedEvent]:
    """`read_body_events` reads `text`, and is called only for a journey or an empty field."""
    read_body_events = cache(read_body_events)
    if any(is_journey(item.event) for item in stated):
        stated = complete_journeys(stated, read_body_events(), context)
    events = []
    for item in stated:
        event = item.event
        if event.is_all_day and not event.rrule and not event.change_kind:
            event = _add_times(event, read_body_events(), text, context)
        if event.location is None:
            event = _add_described_location(event, item, context)
        if event.location is None:
            event = _add_location(event, read_body_events(), text, context)
        events.append(event)
    return events


def _add_times(
    event: ExtractedEvent, others: list[ExtractedEvent], text: str, context: ExtractionContext
) -> ExtractedEvent:
    last_day = event.end - timedelta(days=1) if event.end else event.start
    matches = [
        other
        for other in others
        if not other.is_all_day and not other.rrule and get_day(other.start) == event.start
        if last_day == event.start or get_day(other.end or other.start) == last_day
        if _is_same_name(event.title, other.title)
        if all(
            not sentence.is_prose or _is_subject_of(event, sentence)
            for sentence in _read_sentences(other, EvidenceField.TIME, text, context)
        )
    ]
    if len(matches) != 1:
        return event
    (match,) = matches
    # The doubts about a time that was read from text stay with it.
    settled = (hold_reasons.UNCERTAIN_TITLE, hold_reasons.UNCERTAIN_LOCATION)
    reasons = [
        *(reason for reason in event.hold_reasons if reason != hold_reasons.MISSING_TIME),
        *(reason for reason in match.hold_reasons if reason not in settled),
    ]
    evidence = tuple(item for item in match.evidence if item.field is EvidenceField.TIME)
    timed = replace(event, start=match.start, end=match.end, evidence=evidence)
    return hold_reasons.hold_event(
        replace(timed, confidence=STRUCTURED_CONFIDENCE, hold_reasons=()), reasons
    )


def _add_described_location(
    event: ExtractedEvent, stated: StatedEvent, context: ExtractionContext
) -> ExtractedEvent:
    """Read the description as a message that announces the event. Review does not show it."""
    located = event
    if stated.description:
        heading = f"{event.title}\n\nWhen: {event.start:%d %B %Y, %H:%M}"
        text = f"{heading}\n{stated.description[:MAX_DESCRIPTION_LENGTH]}"
        described = read_events(Passage(text, get_day(event.start), len(event.title)), context)
        located = replace(_add_location(event, described, text, context), evidence=event.evidence)
    is_certain = located.location and located.hold_reasons == event.hold_reasons
    return (
        replace(event, location=stated.platform) if stated.platform and not is_certain else located
    )


def _add_location(
    event: ExtractedEvent, others: list[ExtractedEvent], text: str, context: ExtractionContext
) -> ExtractedEvent:
    matches = [other for other in others if other.location and _is_same_event(event, other)]
    if len(matches) != 1:
        return event
    (match,) = matches
    for sentence in _read_sentences(match, EvidenceField.LOCATION, text, context):
        is_other_event = sentence.search(SPECIFIC_NOUN) and not _is_subject_of(event, sentence)
        if sentence.is_prose and (is_other_event or sentence.search(NEGATION_WORDS)):
            return event
    evidence = tuple(item for item in match.evidence if item.field is EvidenceField.LOCATION)
    return hold_reasons.hold_event(
        replace(event, location=match.location, evidence=event.evidence + evidence),
        {hold_reasons.UNCERTAIN_LOCATION}.intersection(match.hold_reasons),
    )


def _is_same_event(event: ExtractedEvent, other: ExtractedEvent) -> bool:
    if event.is_all_day or other.is_all_day:
        is_same_day = get_day(event.start) == get_day(other.start)
        return is_same_day and _is_same_name(event.title, other.title)
    return has_same_start(event, other) and (
        _share_word(event.title, other.title) or not SPECIFIC_NOUN.search(other.title.lower())
    )


def _is_same_name(first: str, second: str) -> bool:
    """Whether one title has all words of the other, as "Pub quiz" has those of "Quiz"."""
    shorter, longer = sorted(
        (set(list_content_words(item.lower())) for item in (first, second)), key=len
    )
    return bool(shorter) and shorter <= longer


def _is_subject_of(event: ExtractedEvent, sentence: Sentence) -> bool:
    """Whether `sentence` names `event`, or refers to it as in "It starts at 7pm"."""
    return _share_word(event.title, sentence.text) or bool(sentence.match(REFERRING_OPENING))


def _share_word(first: str, second: str) -> bool:
    return not set(list_content_words(first.lower())).isdisjoint(list_content_words(second.lower()))


def _read_sentences(
    event: ExtractedEvent, field: EvidenceField, text: str, context: ExtractionContext
) -> list[Sentence]:
    """Return the sentences of `text` in which `field` of `event` was read."""
    sentences = []
    for span in list_spans(event, field):
        offset = max(0, span.start - SENTENCE_REACH)
        passage = Passage(text[offset : span.end + SENTENCE_REACH], get_day(event.start))
        own_span = TextSpan(span.start - offset, span.end - offset)
        sentences.append(analyze_passage(passage, context.locale).get_sentence(own_span))
    return sentences
