"""Finds text near an event's date that its title and location leave unexplained.

A name that nothing accounts for may be the real title or place, so the event is held.
"""

import re

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.recurrences import WORKING_WEEKDAYS
from letter_calendar.extraction.grouping.recurrence_rules import find_first_occurrence
from letter_calendar.extraction.grouping.series_starts import SERIES_RADIUS
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.excerpts import Excerpt, list_content_words
from letter_calendar.extraction.layout.names import read_name, split_parts
from letter_calendar.extraction.layout.nouns import find_event_nouns, has_street, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.line_names import COMPANION
from letter_calendar.extraction.vocabulary.location_cues import REMOTE_EVENT
from letter_calendar.extraction.vocabulary.notices import NOTICE_WORD
from letter_calendar.extraction.vocabulary.time_cues import TIME_CUE
from letter_calendar.extraction.vocabulary.travel import DEPARTURE_WORD
from letter_calendar.extraction.vocabulary.words import STOP_WORDS

# How many sentences on either side of the date are examined.
RADIUS = 2

PERSON_BEFORE = re.compile(r"\b(?:with|dr|mr|mrs|ms|miss|year|grade)\.? (?:[\w.'-]+ ){0,2}\Z")
# "away by 9.50am", "until 7"
POSSIBLE_END = re.compile(
    r"(?<!arrive )(?<!there )(?<!check in )\b(?:by|until|till|til|later than) "
    r"(?:about |around )?[\x02\d]"
)
VENUE_PREPOSITION = re.compile(r"\b(?:at|in|outside|(?<=[\x01\x02] )from) ")


def has_unused_time(draft: Draft) -> bool:
    """Whether the start's own clause has a later time, or a number like one, that has no role."""
    schedule, clause = draft.schedule, draft.scope.anchor.clause
    start = schedule.start
    if start is None or schedule.end or start.mention.duration:
        return False
    text = clause if clause.overlaps(start.span) else start.sentence
    return text.slice(start.span.end).search(POSSIBLE_END) is not None


def has_unused_recurrence(draft: Draft) -> bool:
    """Whether the start time is that of a routine, as in "we meet every Monday at 7pm"."""
    start, weekday = draft.schedule.start, draft.scope.anchor.mention.first_date.weekday()
    recurrences = select_within(draft.scope.analysis.recurrences, start.sentence) if start else []
    return any(weekday in item.weekdays for item in recurrences)


def has_unused_rule_line(draft: Draft) -> bool:
    """Whether a line such as "First Saturday of every month" fits the event's date."""
    scope, first_date = draft.scope, draft.scope.anchor.mention.first_date
    return any(
        find_first_occurrence(item, first_date) == first_date
        for line in scope.list_close(SERIES_RADIUS)
        if not (line.is_prose or line.is_signature or line.is_boilerplate)
        for item in select_within(scope.analysis.recurrences, line)
        if 0 < len(item.weekdays) < len(WORKING_WEEKDAYS)
        # Words before the recurrence, as in "Late opening Thursdays", name another routine.
        and not line.slice(end=item.span.start).list_content_words()
    )


def has_unused_location(draft: Draft) -> bool:
    """For an event with no location: whether the item could still name one."""
    close = draft.scope.list_close(RADIUS)
    if REMOTE_EVENT.search(draft.title.text.lower()):
        return False
    if any(item.search(REMOTE_EVENT) for item in close):
        return _has_unused_venue(draft.scope.anchor.sentence, draft)
    # A departure always has a point of departure.
    if draft.schedule.start and DEPARTURE_WORD.match(draft.schedule.start.cue):
        return True
    if any(map(has_street, draft.scope.sentences)) or _has_unused_proper_noun(draft):
        return True
    body = [
        item for item in close if not (item.is_signature or item.is_greeting or item.is_subject)
    ]
    return any(
        _has_unused_venue(sentence, draft)
        or any(_is_unused_name(part, sentence, draft) for part in split_parts(sentence))
        for sentence in body
    )


def _has_unused_venue(sentence: Sentence, draft: Draft) -> bool:
    is_own = sentence is draft.scope.anchor.sentence
    names = (
        read_name(sentence.slice(match.end())) for match in sentence.find_all(VENUE_PREPOSITION)
    )
    return any(
        is_own or name.is_capitalized or is_venue(name)
        for name in names
        if name and not _is_used(name, draft)
    )


def _has_unused_proper_noun(draft: Draft) -> bool:
    """Whether the date's own clause has a capitalized word, other than a person's name."""
    clause = draft.scope.anchor.clause
    words = clause.list_words()[1:] if draft.scope.anchor.sentence.is_prose else []
    return any(
        word.is_proper and word.text not in STOP_WORDS and not _is_used(word, draft)
        for word in words
        if not PERSON_BEFORE.search(word.get_text_before(30)) and not word.original.isupper()
    )


def _is_used(name: Excerpt, draft: Draft) -> bool:
    return draft.title.excerpt is not None and name.overlaps(draft.title.excerpt)


def _is_unused_name(part: Excerpt, sentence: Sentence, draft: Draft) -> bool:
    is_aside = part.get_text_before(1) == "(" or part.match(COMPANION)
    if is_aside or sentence.get_label_kind(part.start) or _is_used(part, draft):
        return False
    words = list_content_words(TIME_CUE.sub("", part.text))
    # In an entry's own line, even "staffroom" in lower case can be the place.
    is_in_entry = sentence is draft.scope.anchor.sentence and not sentence.is_prose
    if (
        not (part.is_capitalized or is_in_entry)
        or all(map(NOTICE_WORD.fullmatch, words))
        or find_event_nouns(part)
    ):
        return False
    is_mostly_names = len(part.list_content_words()) * 2 > len(part.list_words())
    return not sentence.is_prose or (part.start > sentence.start and is_mostly_names)
