"""Doubts about an event's start, end and zone."""

import re
from collections.abc import Iterator
from datetime import time, timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import other_times, parts, wording
from letter_calendar.extraction.assembly.checks.unused_text import has_later_time, has_unused_time
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.starts import MAX_PROSE_DISTANCE
from letter_calendar.extraction.schedules.subjects import get_subject, refers_to_event
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary import doubt_cues
from letter_calendar.extraction.vocabulary.time_cues import (
    ASIDE_WORDS,
    INVITING_WORDS,
    PERSONAL_WORDS,
)

# Few events start before this, so such a time is more often a misreading or a timestamp.
EARLIEST_USUAL_START = time(5)
# Only a deadline is set one minute before noon or midnight.
LAST_MINUTES = {time(11, 59), time(23, 59)}
# A longer range is more often an old and a new time than one event.
MAX_USUAL_LENGTH = timedelta(hours=16)
# A timed event that lasts longer is more often a period, or a series with its last date.
MAX_USUAL_SPAN = timedelta(days=14)
# A time more sentences from the date than this can be about another topic, whatever its words.
MAX_TRUSTED_DISTANCE = 12
# The only time of a personal note is trusted within this many sentences of the date.
MAX_NOTE_DISTANCE = 3

# The misread "11am-" of "TAM-3PM", or the mistyped start of "from 10:300 to 12:00"
UNREAD_START_BEFORE = re.compile(r"(?:\b\w{0,2}[ap]m-|\bfrom \d[\w:;.,]{0,8} ?(?:to|-) ?)\Z")
FIRST_PERSON = re.compile(r"\b(?:i|me|my|we|us)\b")
WRITERS_PLAN = re.compile(r"\bi(?:'ll| will| can| shall|'m| am) (?!see |be (?:there|with)|meet)")


def check_time(draft: Draft, start: ClassifiedTime) -> Iterator[HoldReason]:
    schedule, anchor = draft.schedule, draft.scope.anchor
    before = draft.scope.analysis.get_text_before(start.span)
    if start.mention.is_half_day_doubtful or wording.contradicts_day_part(start, draft):
        yield hold_reasons.AMBIGUOUS_HALF_DAY
    if (
        schedule.rivals
        or schedule.alternatives
        or other_times.is_named_after_one_entry(draft)
        or parts.has_other_sitting(draft, start)
    ):
        yield hold_reasons.SEVERAL_TIMES
    if (
        _has_other_role(start, draft)
        or other_times.is_time_of_other_day(draft.scope, start)
        or _is_agenda_time(start, draft.scope)
        or _is_writers_time(start, draft.scope)
        or doubt_cues.TIME_OFFSET_BEFORE.search(before)
        or UNREAD_START_BEFORE.search(before)
        or (wording.is_from_other_clause(start.span, draft.scope) and not anchor.repeats)
        or not (schedule.is_start_corroborated or _is_about_event(start, draft))
    ):
        yield hold_reasons.UNCERTAIN_TIME
    if (
        schedule.is_end_doubtful
        or has_unused_time(draft)
        or has_later_time(draft)
        or other_times.has_later_range(draft, start)
        or other_times.has_unequal_days(draft.scope, start)
        or parts.is_length_of_part(draft)
        or parts.has_unread_end(draft, start)
        or (start.mention.duration or timedelta()) > MAX_USUAL_LENGTH
    ):
        yield hold_reasons.UNCERTAIN_END
    if start.value < EARLIEST_USUAL_START and not _is_meant_at_night(start, draft):
        yield hold_reasons.NIGHT_TIME
    if start.value in LAST_MINUTES and not draft.is_flight:
        yield hold_reasons.DEADLINE
    # The last date of "12-14 February, 10pm-2am" can be that of a start or of an end.
    if draft.series and anchor.mention.last_date and start.mention.is_overnight:
        yield hold_reasons.UNCERTAIN_SERIES
    has_end = schedule.end or (anchor.mention.last_date and start.mention.duration)
    if (anchor.end or (anchor.mention.last_date and not draft.series)) and not has_end:
        yield hold_reasons.SEVERAL_DAYS
    if anchor.end and anchor.end.mention.first_date - anchor.mention.first_date > MAX_USUAL_SPAN:
        yield hold_reasons.SEVERAL_DAYS
    if start.mention.zone:
        return
    if draft.is_flight:
        yield hold_reasons.LOCAL_TIMES
    elif any(item.search(doubt_cues.ZONE_WORDS) for item in draft.scope.sentences):
        yield hold_reasons.UNKNOWN_ZONE


def _is_meant_at_night(start: ClassifiedTime, draft: Draft) -> bool:
    """A timestamp has no end, and "2am" for "2pm" is not how a notice of night work is written."""
    has_end = draft.schedule.end or start.mention.duration
    is_formal = start.mention.zone or draft.scope.anchor.end
    is_24_hour = draft.scope.analysis.get_excerpt(start.span).folded.startswith("0")
    is_early_event = doubt_cues.EARLY_EVENT.search(draft.title.text.lower())
    return bool(is_early_event or (has_end and is_formal and is_24_hour))


def _has_other_role(start: ClassifiedTime, draft: Draft) -> bool:
    """The "end" of "end-of-season banquet" is part of the name, and gives the time no role."""
    is_cue_in_name = bool(start.cue) and start.cue in draft.title.text.lower()
    is_meal = start.cue == "served" and start.mention.duration is not None
    return start.role in {TimeRole.END, TimeRole.UNRELATED} and not (is_cue_in_name or is_meal)


def _is_agenda_time(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether the date is only a topic in a timed agenda: "7:30 Plans for the fair on 3 May"."""
    line, analysis = scope.anchor.sentence, scope.analysis
    if start.span.start != line.start:
        return False
    topic = line.slice(start.span.end, scope.anchor.mention.span.start)
    neighbours = [*analysis.list_above(line, 1), *analysis.list_below(line, 1)]
    return bool(topic.list_content_words()) and any(
        item.text.startswith(TIME_MASK) and not item.has_date for item in neighbours
    )


def _is_writers_time(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether this is like the "I'll call you at 8pm" after "Sports day is on Friday"."""
    dated = scope.anchor.sentence
    if start.role is TimeRole.START or start.sentence.has_date or dated.search(FIRST_PERSON):
        return False
    subject = get_subject(scope.analysis.get_text_before(start.span))
    return dated.is_prose and WRITERS_PLAN.search(subject) is not None


def _is_about_event(start: ClassifiedTime, draft: Draft) -> bool:
    """The further a time is from the date, the more its own words must tie it to the event."""
    scope, sentence = draft.scope, start.sentence
    if _is_only_time_of_note(start, draft):
        return True
    if wording.is_time_incidental(start, draft) and not start.mention.arrival:
        return False
    if not draft.schedule.is_start_remote and _is_beside_date(start, scope):
        return True
    if not start.is_main or scope.measure_distance(sentence) > MAX_TRUSTED_DISTANCE:
        return False
    subject = get_subject(scope.analysis.get_text_before(start.span))
    is_stated = start.role is TimeRole.START or start.mention.duration is not None
    if not refers_to_event(subject, scope) or sentence.search(ASIDE_WORDS):
        return False
    if not scope.is_sole:
        return is_stated and sentence.block_index == scope.anchor.sentence.block_index
    return is_stated or sentence.search(INVITING_WORDS) is not None


def _is_only_time_of_note(start: ClassifiedTime, draft: Draft) -> bool:
    """With one event and one time, "I'll fetch them at 9.30" needs no word of the event's name."""
    scope, schedule = draft.scope, draft.schedule
    used_spans = {item.span for item in (start, schedule.end, schedule.arrival) if item}
    is_only = len(scope.analysis.times) == len(used_spans) and scope.is_sole
    if not is_only or scope.measure_distance(start.sentence) > MAX_NOTE_DISTANCE:
        return False
    follows_arrival = schedule.arrival and schedule.arrival.sentence is not start.sentence
    return start.is_main and bool(follows_arrival or start.sentence.search(PERSONAL_WORDS))


def _is_beside_date(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether the time is labelled, or is in the date's sentence or one next to it."""
    sentence = start.sentence
    # Where a poster's lines stand says nothing about what belongs together.
    if scope.is_sole and scope.analysis.passage.is_document and not sentence.is_prose:
        return True
    is_close = scope.measure_distance(sentence) <= (
        MAX_PROSE_DISTANCE if start.role is TimeRole.START or not sentence.is_prose else 1
    )
    return is_close or start.is_labelled or sentence.is_subject or scope.is_shared(sentence)
