"""Doubts that the sentences around an event's date raise: "It fell through", "Count me out"."""

import re
from collections.abc import Iterator

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary import remark_cues

# How many sentences from its date a remark is about an event: an only one, and one of several.
SOLE_RADIUS = 4
RADIUS = 1
# A message of at most this many sentences is about nothing but its event.
MAX_SHORT_MESSAGE_LENGTH = 8

REASONS_BY_CUE = {
    remark_cues.RETRACTION: hold_reasons.NEGATED,
    remark_cues.REFUSAL: hold_reasons.DECLINED,
    remark_cues.CORRECTION: hold_reasons.POSSIBLE_CHANGE,
    remark_cues.DOUBT: hold_reasons.TENTATIVE,
}


def check_remarks(draft: Draft) -> Iterator[HoldReason]:
    scope = draft.scope
    for sentence in scope.list_close(SOLE_RADIUS if scope.is_sole else RADIUS):
        yield from check_remark(sentence)
    if scope.anchor.clause.search(remark_cues.REPORTING_FRAME) or _has_reservation(scope):
        yield hold_reasons.TENTATIVE
    if scope.anchor.clause.search(remark_cues.DECLINING_VERB):
        yield hold_reasons.DECLINED


def check_remark(sentence: Sentence) -> Iterator[HoldReason]:
    yield from (reason for cue, reason in REASONS_BY_CUE.items() if _is_asserted(cue, sentence))
    if sentence.match(remark_cues.DOUBT_OPENING):
        yield hold_reasons.TENTATIVE


def _is_asserted(cue: re.Pattern[str], sentence: Sentence) -> bool:
    match = sentence.search(cue)
    return match is not None and not sentence.slice(end=match.start()).search(remark_cues.CONDITION)


def _has_reservation(scope: Scope) -> bool:
    """Whether a short message follows its only date with a negative or hesitant statement."""
    if not scope.is_sole or len(scope.analysis.sentences) > MAX_SHORT_MESSAGE_LENGTH:
        return False
    return any(
        sentence.search(remark_cues.RESERVATION)
        and not sentence.search(remark_cues.PRACTICAL_WORDS)
        for sentence in scope.analysis.list_below(scope.anchor.sentence, 1)
        if not sentence.is_boilerplate
    )
