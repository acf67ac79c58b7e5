"""Decides whether a move or a cancellation that an item announces is that of one event."""

from letter_calendar.extraction.grammar.vocabulary import MONTH_NAMES
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.roles.changes import find_change, get_change_context
from letter_calendar.extraction.schedules.schedule import Schedule
from letter_calendar.extraction.titles.candidates import Title
from letter_calendar.extraction.types import ChangeKind
from letter_calendar.extraction.vocabulary import change_cues

# How many sentences from its date a change is announced: for an only event, and among several.
SOLE_CHANGE_RADIUS = 12
CHANGE_RADIUS = 1

MONTH_NAME = compile_terms(", ".join(name for name in MONTH_NAMES if name != "may"))


def find_change_kind(scope: Scope, schedule: Schedule, title: Title) -> ChangeKind | None:
    anchor = scope.anchor
    has_new_time = schedule.superseded or (schedule.start and schedule.start.is_new_value)
    if anchor.date.is_new_value or has_new_time:
        return ChangeKind.MOVED
    if _follows_postponement(scope):
        return ChangeKind.MOVED
    if _stands_after_cancellation(scope):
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
        if find_change(item) and _may_refer_to(item, anchor, title)
    ]
    own = [find_change(item.sentence, item.clause) for item in (anchor, anchor.end) if item]
    kinds = [*own, *map(find_change, related)]
    return next(filter(None, kinds), None)


def _follows_postponement(scope: Scope) -> bool:
    """Whether the date is that of "The class is postponed. It will be on 8 May"."""
    sentence = scope.anchor.sentence
    return sentence.match(change_cues.SAME_EVENT_OPENING) is not None and any(
        find_change(above) and above.search(change_cues.POSTPONEMENT_WORDS)
        for above in scope.analysis.list_above(sentence, 1)
    )


def _stands_after_cancellation(scope: Scope) -> bool:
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
    if _is_about_other_occurrence(sentence, anchor):
        return False
    if not sentence.is_prose:
        return True
    context = get_change_context(sentence)
    title_words = set(list_content_words(title.text.lower()))
    if title_words.intersection(context.list_content_words()):
        return True
    if context.has_date and find_event_nouns(context) and find_event_nouns(anchor.sentence):
        return False
    if context.search(change_cues.CHANGED_THING):
        return True
    is_introduction = sentence.index < anchor.sentence.index
    return bool(
        find_event_nouns(context)
        and (is_introduction or context.search(change_cues.BACK_REFERENCE))
    )


def _is_about_other_occurrence(sentence: Sentence, anchor: Anchor) -> bool:
    """A cancellation that names August leaves July's date standing."""
    if find_change(sentence) is not ChangeKind.CANCELLED:
        return False
    months = {match.group() for match in sentence.find_all(MONTH_NAME)}
    return bool(months) and MONTH_NAMES[anchor.mention.first_date.month - 1] not in months
