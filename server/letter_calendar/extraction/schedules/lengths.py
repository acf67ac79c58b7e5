"""Finds the stated length of an event."""

import re
from dataclasses import replace
from datetime import timedelta

from letter_calendar.extraction.grammar.durations import DurationMention, find_durations
from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.schedules.collection import list_continuation
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.schedules.subjects import (
    get_subject,
    is_bare_event_noun,
    is_other_topic,
    refers_to_event,
)
from letter_calendar.extraction.vocabulary import length_cues
from letter_calendar.extraction.vocabulary.date_cues import PAST_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.time_cues import EVENT_SUBJECT

# What the calendar gives an event that states no end.
DEFAULT_LENGTH = timedelta(hours=1)
MIN_LENGTH = timedelta(minutes=5)
MAX_LENGTH = timedelta(hours=12)
# A walk of up to this length is the way to an event, and not the event.
MAX_WALK_LENGTH = timedelta(minutes=25)
# How many sentences from the date a length without a strong cue is trusted.
MAX_CLOSE_DISTANCE = 3
MAX_ABSTRACT_LENGTH = 15

# What surrounds the length in "Haircut (45 min)" and "Haircut, 1h with Sam".
FIELD_START = re.compile(r"(?:^|[(|,\t:-] ?)(?:~|about |approx\.? )?\Z")
FIELD_END = re.compile(r"[ ).]*(?:[^a-z ]|\Z|with |approx|at )")
TAKING_BEFORE = re.compile(r"\btakes? (?:about |around )?\Z")
ITEM_NUMBER = re.compile(r"\d\d?[.)] ")
PLURAL_ENDING = re.compile(r"[^su']s\Z")
LENGTH_RANGE = re.compile(r"\d+ ?- ?\d")
# The "(~" of "a short talk (~20 min)"
ASIDE_START = re.compile(r"\((?:~|about |approx\.? )?\Z")


def add_length(schedule: Schedule, scope: Scope) -> Schedule:
    """Take the length that is evidently the event's. Any other leaves the end in doubt."""
    analysis = scope.analysis
    durations = [
        duration
        for excerpt in [
            scope.anchor.clause,
            *scope.nearby,
            *scope.shared,
            *list_continuation(scope),
        ]
        for duration in find_durations(excerpt.source.masked, excerpt.span)
        if not is_other_topic(analysis.get_sentence(duration.span), scope)
        if _may_be_event_length(duration, analysis) and not _is_of_part(duration, scope)
    ]
    stated = [item for item in durations if _is_stated(item, scope)]
    evident = stated or [item for item in durations if _is_attribute(item, scope)]
    # Several lengths, or the shortest one, are those of the event's parts.
    lengths = {item.length for item in evident}
    chosen = evident[0] if len(lengths) == 1 and MIN_LENGTH not in lengths else None
    length = chosen.length if chosen else DEFAULT_LENGTH
    possible = stated or [item for item in durations if _is_near_event(item, scope)]
    is_doubtful = any(item.length != length for item in possible)
    # A possible length that equals the default cannot make the event worse.
    chosen = chosen or (possible[0] if possible and not is_doubtful else None)
    # The only length that something "takes" is the best guess, although it stays doubtful.
    taken = [item for item in possible if TAKING_BEFORE.search(analysis.get_text_before(item.span))]
    chosen = chosen or (taken[0] if len(set(taken)) == 1 and taken[0].length > MIN_LENGTH else None)
    return replace(schedule, duration=chosen, is_end_doubtful=is_doubtful)


def _may_be_event_length(duration: DurationMention, analysis: Analysis) -> bool:
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    if not MIN_LENGTH <= duration.length <= MAX_LENGTH:
        return False
    # In a location's field, a length is that of the way there.
    sentence = analysis.get_sentence(duration.span)
    if sentence.get_label_kind(duration.span.start) is LabelKind.LOCATION:
        return False
    is_errand = length_cues.ERRAND_WORDS.search(get_subject(before))
    is_way_there = duration.length <= MAX_WALK_LENGTH and after.startswith(" walk")
    if is_errand or is_way_there or length_cues.OTHER_LENGTH_AFTER.match(after):
        return False
    is_cued = length_cues.LENGTH_BEFORE.search(before) or length_cues.WEAK_LENGTH_BEFORE.search(
        before
    )
    return bool(is_cued) or not length_cues.OTHER_LENGTH_BEFORE.search(before)


def _is_of_part(duration: DurationMention, scope: Scope) -> bool:
    """Whether the length is that of an agenda's item, a meeting's talk or a talk's subject."""
    analysis = scope.analysis
    sentence = analysis.get_sentence(duration.span)
    if sentence.has_date or sentence.has_time:
        return False
    if sentence.match(ITEM_NUMBER) and not sentence.is_prose:
        return True
    naming_sentences = (scope.anchor.sentence, analysis.sentences[0])
    is_gathering = any(item.search(length_cues.GATHERING_NOUN) for item in naming_sentences)
    if is_gathering and sentence.search(length_cues.PART_NOUN):
        return not sentence.search(length_cues.GATHERING_NOUN)
    above = [sentence, *analysis.list_above(sentence, MAX_ABSTRACT_LENGTH)]
    return sentence.is_prose and any(item.match(length_cues.ABSTRACT_OPENING) for item in above)


def _is_stated(duration: DurationMention, scope: Scope) -> bool:
    """Whether words such as "lasts" or "long" say that this is how long the event takes."""
    analysis = scope.analysis
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    purpose = length_cues.PURPOSE_AFTER.match(after)
    # "Allow 15 minutes to change" is the length of an errand.
    if after.startswith(" to ") or (purpose and not refers_to_event(purpose["purpose"], scope)):
        return False
    if _is_part_of_programme(duration, analysis):
        return False
    if cue := length_cues.LENGTH_BEFORE.search(before):
        # In "at 7pm for two hours", the time is the cue and there is no subject.
        return cue.group().startswith(TIME_MASK) or _names_event(
            get_subject(before[: cue.start()]), scope
        )
    cue = length_cues.WEAK_LENGTH_BEFORE.search(before)
    if not (cue or length_cues.LENGTH_AFTER.match(after)):
        return False
    subject = get_subject(before[: cue.start()] if cue else before)
    if is_bare_event_noun(subject) or length_cues.BOOKED_UNIT.search(subject):
        return True
    return _is_close(duration, scope) and _names_event(subject, scope)


def _names_event(words: str, scope: Scope) -> bool:
    is_noun = EVENT_NOUN.search(words) or length_cues.BOOKED_UNIT.search(words)
    return refers_to_event(words, scope) or is_noun is not None


def _is_close(duration: DurationMention, scope: Scope) -> bool:
    return scope.measure_distance(scope.analysis.get_sentence(duration.span)) <= MAX_CLOSE_DISTANCE


def _is_near_event(duration: DurationMention, scope: Scope) -> bool:
    """Prose has many lengths that are about neither the event nor its date and time."""
    sentence = scope.analysis.get_sentence(duration.span)
    before = scope.analysis.get_text_before(duration.span)
    if not sentence.is_prose or sentence.has_date or sentence.has_time:
        return True
    is_about_event = sentence.search(EVENT_SUBJECT) or find_event_nouns(sentence)
    is_cued = length_cues.LENGTH_BEFORE.search(before)
    return bool(is_cued or is_about_event) and not PAST_WORDS.search(before)


def _is_part_of_programme(duration: DurationMention, analysis: Analysis) -> bool:
    sentence = analysis.get_sentence(duration.span)
    is_listing = sentence.search(length_cues.PROGRAMME_WORDS) is not None
    return is_listing and _qualifies_event_noun(duration, analysis)


def _qualifies_event_noun(duration: DurationMention, analysis: Analysis) -> bool:
    """Whether this is like the length in "a 45-minute video interview"."""
    name_after = read_name(analysis.get_sentence(duration.span).slice(duration.span.end))
    is_singular = not analysis.get_excerpt(duration.span).text.endswith("s")
    if not is_singular or name_after is None:
        return False
    # "20-minute talks" are parts of an event.
    return bool(find_event_nouns(name_after)) and not PLURAL_ENDING.search(name_after.text)


def _is_attribute(duration: DurationMention, scope: Scope) -> bool:
    """Whether the length qualifies the event's name, or is a field or an aside beside it."""
    analysis = scope.analysis
    if _qualifies_event_noun(duration, analysis):
        is_subject = analysis.get_sentence(duration.span).is_subject
        is_near = is_subject or _is_close(duration, scope) or duration.length >= DEFAULT_LENGTH
        return is_near and not _is_part_of_programme(duration, analysis)
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    sentence = analysis.get_sentence(duration.span)
    is_agenda_item = sentence.text.startswith(("-", "|"))
    is_aside = sentence.has_date and ASIDE_START.search(before) and after.startswith(")")
    is_delimited = FIELD_START.search(before) or (sentence.cells and not after)
    is_field = not sentence.is_prose and is_delimited and FIELD_END.match(after)
    # "Green wave (55-65 min)" is a category.
    is_range = LENGTH_RANGE.match(analysis.get_excerpt(duration.span).text)
    return bool(is_aside or (is_field and not is_range)) and not is_agenda_item
