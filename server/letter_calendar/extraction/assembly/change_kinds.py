"""Decides whether a move or a cancellation that an item announces is that of one event."""

import re

from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.excerpts import Excerpt, list_content_words
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import join_terms
from letter_calendar.extraction.roles.changes import find_change, get_change_context
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.titles.candidates import Title
from letter_calendar.extraction.types import ChangeKind
from letter_calendar.extraction.vocabulary import change_cues, change_hints

# How many sentences from its date a change is announced: for an only event, and among several.
SOLE_CHANGE_RADIUS = 12
CHANGE_RADIUS = 1

DAYS_PER_WEEK = 7

# "May" is a month only after an article or a preposition.
MONTH_NAME = re.compile(rf"\b(?:(?:our|the|in|for) |(?!may))(?P<name>{join_terms(MONTH_NAMES)})\b")
CLAUSE_LINK = re.compile(r"[,;:]| (?:-|and|but|so|we|it) ")
# After the verb, these lead on to a new date or to another statement.
SEQUEL = re.compile(r"[,;:(]| (?:-|and|but|so|as|until|till|to|by|because|due|for now|we)\b")


def find_change_kind(scope: Scope, schedule: Schedule, title: Title) -> ChangeKind | None:
    anchor = scope.anchor
    has_new_time = schedule.superseded or (schedule.start and schedule.start.is_new_value)
    if anchor.date.is_new_value or has_new_time:
        return ChangeKind.MOVED
    if _follows_postponement(scope):
        return ChangeKind.MOVED
    if stands_after_cancellation(scope):
        return None
    radius = SOLE_CHANGE_RADIUS if scope.is_sole else CHANGE_RADIUS
    introduction = [
        item for item in scope.shared if item.is_prose and item.index < anchor.sentence.index
    ]
    close = [
        item
        for item in scope.nearby
        if item.is_subject or item is scope.heading or scope.measure_distance(item) <= radius
    ]
    related = [
        item
        for item in (*introduction, *close)
        if find_change(item) and not is_about_other_occurrence(item, scope)
        if _may_refer_to(item, anchor, title)
    ]
    own = [find_change(item.sentence, item.clause) for item in (anchor, anchor.end) if item]
    kinds = [*own, *map(find_change, related)]
    return next(filter(None, kinds), None)


def _follows_postponement(scope: Scope) -> bool:
    """Whether the date is that of "The class is postponed. It will be on 8 May"."""
    sentence = scope.anchor.sentence
    return sentence.match(change_cues.SAME_EVENT_OPENING) is not None and any(
        find_change(above)
        and (sentence.text.startswith("it") or above.search(change_cues.POSTPONEMENT_WORDS))
        for above in scope.analysis.list_above(sentence, 1)
    )


def stands_after_cancellation(scope: Scope) -> bool:
    """Whether the date is that of "This week is off. We resume on 8 May"."""
    anchor = scope.anchor
    above = scope.analysis.list_above(anchor.sentence, SOLE_CHANGE_RADIUS)
    return (
        anchor.clause.search(change_cues.STANDING_WORDS) is not None
        and find_change(anchor.sentence, anchor.clause) is None
        and any(find_change(item) is ChangeKind.CANCELLED for item in above)
    )


def _may_refer_to(sentence: Sentence, anchor: Anchor, title: Title) -> bool:
    """A sentence that cancels or moves something else leaves the event as it is."""
    if not sentence.is_prose:
        return True
    context = get_change_context(sentence)
    title_words = set(list_content_words(title.text.lower()))
    if title_words.intersection(context.list_content_words()):
        return True
    is_elsewhere = sentence.block_index != anchor.sentence.block_index
    if is_elsewhere and not sentence.search(change_hints.UNAMBIGUOUS_CHANGE_WORDS):
        # In another paragraph, "has moved" and "is not running" are usually other news.
        return context.search(change_cues.SCHEDULE_REFERENCE) is not None
    if context.has_date and find_event_nouns(context) and find_event_nouns(anchor.sentence):
        return False
    if context.search(change_cues.CHANGED_THING):
        return True
    is_introduction = sentence.index < anchor.sentence.index
    return bool(
        find_event_nouns(context)
        and (is_introduction or context.search(change_cues.BACK_REFERENCE))
    )


def is_about_other_occurrence(sentence: Sentence, scope: Scope) -> bool:
    """A cancellation that names another day, week or month leaves the event's date standing."""
    if find_change(sentence) is not ChangeKind.CANCELLED:
        return False
    mention, today = scope.anchor.mention, scope.analysis.passage.reference_date
    day = mention.first_date
    clause = _get_cancelling_clause(sentence)
    dates = select_within(scope.analysis.dates, clause)
    if dates := [item for item in dates if item.first_date > today]:
        has_weekday = any(
            item.first_date.weekday() == day.weekday()
            for item in dates
            if not item.is_calendar_date
        )
        return (
            not has_weekday
            and not mention.last_date
            and all(item.first_date != day for item in dates)
        )
    if months := {match["name"] for match in clause.find_all(MONTH_NAME)}:
        return MONTH_NAMES[day.month - 1] not in months
    # "This week", written at a weekend, can be the week that is about to start.
    day_count = (day - today).days
    return bool(
        clause.search(change_cues.LATER_OCCASION)
        or (day_count <= 1 and clause.search(change_cues.NEXT_WEEK))
        or (day_count >= DAYS_PER_WEEK and clause.search(change_cues.THIS_WEEK))
    )


def _get_cancelling_clause(sentence: Sentence) -> Excerpt:
    """Leave the "until March" out of "The class is postponed until March"."""
    verb = sentence.search(change_cues.CANCELLATION_WORDS)
    if verb is None:
        return sentence
    links = sentence.slice(end=verb.start()).find_all(CLAUSE_LINK)
    sequel = sentence.slice(verb.end()).search(SEQUEL)
    start = max((link.end() for link in links), default=None)
    return sentence.slice(start, sequel.start() if sequel else None)
