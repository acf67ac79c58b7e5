"""Doubts about whether an event will take place."""

from collections.abc import Iterator

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.checks.remarks import check_remarks
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary import doubt_cues

# A "to be confirmed" this near, in sentences, is taken to be about the event.
TENTATIVE_RADIUS = 4


def check_commitment(draft: Draft) -> Iterator[HoldReason]:
    scope = draft.scope
    own = scope.anchor.sentence
    subject = [item for item in scope.nearby if item.is_subject]
    around = [*scope.list_close(TENTATIVE_RADIUS), *subject, *scope.shared]
    is_question = own.text.rstrip(" \"')").endswith("?")
    is_tentative = any(item.search(doubt_cues.TENTATIVE_WORDS) for item in around)
    is_hedged = own.search(doubt_cues.HEDGE_WORDS) or own.match(doubt_cues.CONDITION_OPENING)
    if is_question or is_tentative or is_hedged:
        yield hold_reasons.TENTATIVE
    if not draft.change_kind:
        if scope.anchor.clause.search(doubt_cues.NEGATION_WORDS):
            yield hold_reasons.NEGATED
        if wording.has_unknown_predicate(draft) or wording.has_unconfirmed_status(draft):
            yield hold_reasons.UNCLEAR_STATEMENT
        yield from check_remarks(draft)
    is_choice = not scope.is_sole and any(item.search(doubt_cues.OPTION_WORDS) for item in around)
    if is_choice or doubt_cues.ALTERNATIVE_LINK.search(own.text):
        yield hold_reasons.OPTIONS
