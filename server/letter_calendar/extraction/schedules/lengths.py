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
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.schedules.subjects import get_subject, refers_to_event
from letter_calendar.extraction.vocabulary import length_cues
from letter_calendar.extraction.vocabulary.date_cues import PAST_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.time_cues import EVENT_SUBJECT

# What the calendar gives an event that states no end.
DEFAULT_LENGTH = timedelta(hours=1)
MIN_LENGTH = timedelta(minutes=5)
MAX_LENGTH = timedelta(hours=12)

# What surrounds the length in "Haircut (45 min)" and "Haircut, 1h with Sam".
FIELD_START = re.compile(r"(?:^|[(|,\t:-] ?)(?:~|about |approx\.? )?\Z")
FIELD_END = re.compile(r"[ ).]*(?:[^a-z ]|\Z|with |approx|at )")
# The "(~" of "a short talk (~20 min)"
ASIDE_START = re.compile(r"\((?:~|about |approx\.? )?\Z")


def add_length(schedule: Schedule, scope: Scope) -> Schedule:
    """Take the length that is evidently the event's. Any other leaves the end in doubt."""
    analysis = scope.analysis
    durations = [
        duration
        for excerpt in [scope.anchor.clause, *scope.nearby, *scope.shared]
        for duration in find_durations(excerpt.source.masked, excerpt.span)
        if _may_be_event_length(duration, analysis)
    ]
    cued = [item for item in durations if _is_cued(item, analysis)]
    evident = cued or [item for item in durations if _is_attribute(item, analysis)]
    # Several lengths are those of the event's parts.
    chosen = evident[0] if len({item.length for item in evident}) == 1 else None
    length = chosen.length if chosen else DEFAULT_LENGTH
    possible = cued or [item for item in durations if _is_near_event(item, analysis)]
    is_doubtful = any(item.length != length for item in possible) or (
        chosen in cued and chosen is not None and _has_unknown_subject(chosen, scope)
    )
    return replace(schedule, duration=chosen, is_end_doubtful=is_doubtful)


def _may_be_event_length(duration: DurationMention, analysis: Analysis) -> bool:
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    if not MIN_LENGTH <= duration.length <= MAX_LENGTH:
        return False
    is_errand = length_cues.ERRAND_WORDS.search(get_subject(before))
    if is_errand or length_cues.OTHER_LENGTH_AFTER.match(after):
        return False
    return _is_cued(duration, analysis) or not length_cues.OTHER_LENGTH_BEFORE.search(before)


def _has_unknown_subject(duration: DurationMention, scope: Scope) -> bool:
    before = scope.analysis.get_text_before(duration.span)
    cue = length_cues.LENGTH_BEFORE.search(before)
    # In "at 7pm for two hours", the time is the cue and there is no subject.
    is_verb = cue is not None and not cue.group().startswith(TIME_MASK)
    subject = get_subject(before[: cue.start()]) if cue and is_verb else ""
    return not (refers_to_event(subject, scope) or EVENT_NOUN.search(subject))


def _is_near_event(duration: DurationMention, analysis: Analysis) -> bool:
    """Prose has many lengths that are about neither the event nor its date and time."""
    sentence = analysis.get_sentence(duration.span)
    is_about_event = sentence.search(EVENT_SUBJECT) or find_event_nouns(sentence)
    is_past = PAST_WORDS.search(analysis.get_text_before(duration.span))
    is_detail = not sentence.is_prose or sentence.has_date or sentence.has_time
    return is_detail or bool(is_about_event and not is_past)


def _is_cued(duration: DurationMention, analysis: Analysis) -> bool:
    """Whether words such as "lasts" or "long" say that this is how long something takes."""
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    # "Allow 15 minutes to change" is the length of an errand.
    if after.startswith(" to ") or _is_part_of_programme(duration, analysis):
        return False
    return bool(length_cues.LENGTH_BEFORE.search(before) or length_cues.LENGTH_AFTER.match(after))


def _is_part_of_programme(duration: DurationMention, analysis: Analysis) -> bool:
    sentence = analysis.get_sentence(duration.span)
    is_listing = sentence.search(length_cues.PROGRAMME_WORDS) is not None
    return is_listing and _qualifies_event_noun(duration, analysis)


def _qualifies_event_noun(duration: DurationMention, analysis: Analysis) -> bool:
    """Whether this is like the length in "a 45-minute video interview"."""
    name_after = read_name(analysis.get_sentence(duration.span).slice(duration.span.end))
    is_singular = not analysis.get_excerpt(duration.span).text.endswith("s")
    return bool(is_singular and name_after and find_event_nouns(name_after))


def _is_attribute(duration: DurationMention, analysis: Analysis) -> bool:
    """Whether the length qualifies the event's name, or is a field or an aside beside it."""
    if _qualifies_event_noun(duration, analysis):
        return not _is_part_of_programme(duration, analysis)
    before, after = analysis.get_text_before(duration.span), analysis.get_text_after(duration.span)
    sentence = analysis.get_sentence(duration.span)
    is_agenda_item = sentence.text.startswith(("-", "|"))
    is_aside = sentence.has_date and ASIDE_START.search(before) and after.startswith(")")
    is_field = not sentence.is_prose and FIELD_START.search(before) and FIELD_END.match(after)
    return bool(is_aside or is_field) and not is_agenda_item
