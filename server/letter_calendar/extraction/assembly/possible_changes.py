"""Finds wording of a change that was assigned to no event, but may be about one."""

from letter_calendar.extraction.assembly.change_kinds import (
    is_about_other_occurrence,
    stands_after_cancellation,
)
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.changes import get_change_context, hints_at_change
from letter_calendar.extraction.vocabulary import change_cues, change_hints


def has_possible_change(drafts: list[Draft], analysis: Analysis) -> bool:
    unchanged = [draft for draft in drafts if not draft.change_kind]
    is_unchanged = len(unchanged) == len(drafts)
    if not unchanged:
        return False
    if not is_unchanged and all(map(_is_resumption, unchanged)):
        return False
    title_words = {
        word for draft in drafts for word in list_content_words(draft.title.text.lower())
    }
    # Once one event has the change, only a subject still casts doubt on the others.
    return any(
        hints_at_change(sentence)
        and _may_concern_event(sentence, title_words)
        and not all(is_about_other_occurrence(sentence, draft.scope) for draft in drafts)
        for sentence in analysis.sentences
        if is_unchanged or sentence.is_subject
    )


def _is_resumption(draft: Draft) -> bool:
    is_included = draft.scope.anchor.sentence.search(change_hints.INCLUSION_WORDS)
    return stands_after_cancellation(draft.scope) and not is_included


def _may_concern_event(sentence: Sentence, title_words: set[str]) -> bool:
    """Tell "the quiz is off" from "the heating is off"."""
    if sentence.is_subject or sentence.has_date or sentence.has_time:
        return True
    if not sentence.is_prose or sentence.search(change_hints.UNAMBIGUOUS_CHANGE_WORDS):
        return True
    context = get_change_context(sentence)
    return bool(
        title_words.intersection(context.list_content_words())
        or context.search(change_cues.CHANGED_THING)
        or context.search(change_hints.ARRANGEMENT_WORDS)
        or find_event_nouns(context)
    )
