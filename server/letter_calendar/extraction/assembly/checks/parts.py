"""Finds signs that the hours that were read are those of one part or one sitting of an event."""

import re
from datetime import timedelta

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.roles.times import ClassifiedTime
from letter_calendar.extraction.schedules.lengths import DEFAULT_LENGTH
from letter_calendar.extraction.schedules.subjects import get_subject
from letter_calendar.extraction.vocabulary import length_cues, programme_cues, time_cues

# How many sentences from the date are examined.
RADIUS = 3
# A kit list can stand between a camp's start and its collection.
COLLECTION_RADIUS = 12
# A collection more days after the start belongs to another event.
MAX_NIGHT_COUNT = 6
MULTI_DAY_CUES = (programme_cues.STAY, programme_cues.CONTINUOUS_EVENT, programme_cues.LONG_EVENT)
# The "at 4" of "Lucy is at 4", which is no time on its own.
UNREAD_HOUR = re.compile(r" (?:at|around|till?|until) 1?\d(?:[.:]\d\d)?(?=[.!]?$|[,)]| the next)")
# The end of a range, in "followed by food until 4pm".
UNTIL_BEFORE = re.compile(r"\b(?:then|followed by)\b[^.]{1,50} (?:until|till?) \Z")


def has_other_sitting(draft: Draft, start: ClassifiedTime) -> bool:
    """Whether the reader can be expected at another time of the day than `start`."""
    analysis = draft.scope.analysis
    for sentence in draft.scope.list_close(RADIUS):
        if sentence.search(time_cues.RELATIVE_TIME):
            return True
        for item in select_within(analysis.times, sentence):
            if item.start == start.value or item.is_restatement:
                continue
            before = analysis.get_text_before(item.span)
            is_own_slot = item.start > start.value and time_cues.OWN_SLOT_BEFORE.search(before)
            if is_own_slot or time_cues.OTHER_SITTING_WORDS.search(before):
                return True
    return False


def has_unread_end(draft: Draft, start: ClassifiedTime) -> bool:
    """Whether a later part, a bare hour or a collection on another day can give the end."""
    scope, analysis = draft.scope, draft.scope.analysis
    if draft.schedule.end or scope.anchor.end:
        return False
    close = scope.list_close(1)
    if any(item.search(UNREAD_HOUR) for item in close):
        return True
    if start.mention.duration:
        end = start.move_to_range_end().value
        times = (item for line in close for item in select_within(analysis.times, line))
        leads = (analysis.get_text_before(item.span) for item in times if item.start > end)
        cues = (UNTIL_BEFORE, time_cues.COLLECTION_WORDS)
        return any(cue.search(lead) for lead in leads for cue in cues)
    if any(item.search(length_cues.LENGTH_IN_DAYS) for item in close) and not draft.series:
        return not scope.anchor.mention.last_date
    day = scope.anchor.mention.first_date
    return any(
        sentence.search(time_cues.COLLECTION_WORDS)
        for sentence in analysis.list_below(scope.anchor.sentence, COLLECTION_RADIUS)
        for item in select_within(analysis.dates, sentence)
        if item.expression.is_bare_weekday or day < item.first_date < day + timedelta(weeks=1)
        if 0 < (item.first_date.weekday() - day.weekday()) % 7 <= MAX_NIGHT_COUNT
    )


def has_unrelated_end_date(scope: Scope) -> bool:
    """Whether a later "I'm back on Monday" ends an event of a kind that lasts less than a day."""
    start, end = scope.anchor, scope.anchor.end
    if end is None or end.sentence is start.sentence or not end.sentence.is_prose:
        return False
    sentences = [scope.analysis.sentences[0], *scope.list_close(RADIUS)]
    return not any(item.search(cue) for item in sentences for cue in MULTI_DAY_CUES)


def is_length_of_part(draft: Draft) -> bool:
    """Whether the length is that of a meeting's talk, a tournament's match or a first half."""
    duration, analysis = draft.schedule.duration, draft.scope.analysis
    if duration is None:
        return False
    sentence, title = analysis.get_sentence(duration.span), draft.title.text.lower()
    if sentence.slice(duration.span.end).match(length_cues.PART_LENGTH_AFTER):
        return True
    is_statement = sentence.is_prose or sentence.text.endswith(".")
    lines = [sentence, *analysis.list_above(sentence, 0 if is_statement else 1)]
    if any(item.has_date or item.has_time for item in lines):
        return False
    if duration.length < DEFAULT_LENGTH and length_cues.GATHERING_NOUN.search(title):
        return True
    subject = get_subject(analysis.get_text_before(duration.span))
    if not set(list_content_words(subject)).isdisjoint(list_content_words(title)):
        return False
    if length_cues.EACH_WORDS.search(subject):
        return draft.scope.is_sole and not draft.series
    return duration.length <= DEFAULT_LENGTH and bool(length_cues.COMPOSITE_EVENT.search(title))
