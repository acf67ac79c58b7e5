"""Drops the dates that are advertised or mentioned in passing, and are not the reader's events."""

from dataclasses import dataclass
from datetime import timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.assembly.event_evidence import score_event
from letter_calendar.extraction.assembly.event_scorecard import MIN_EVENT_SCORE, MIN_FILING_SCORE
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.types import ExtractedEvent, HoldReason
from letter_calendar.extraction.vocabulary import date_cues, doubt_cues, screening_cues

# This many different sales phrases, counting an unsubscribe link as one, make an item an advert.
MIN_PROMOTION_PHRASE_COUNT = 2
# The confirmation of an order often carries a few offers too.
MIN_ORDER_PROMOTION_PHRASE_COUNT = 5
# A printed page with this many dates is a programme, even if it carries a sponsor's advert.
MIN_PROGRAMME_LENGTH = 4
# A date in the body can correct the subject's by a month.
MAX_CORRECTION = timedelta(days=31)


@dataclass(frozen=True)
class Screening:
    anchors: list[Anchor]
    """Those that are worth drafting."""
    reasons: list[HoldReason]
    """Reasons to hold every event of the passage."""

    def is_event(self, draft: Draft) -> bool:
        title = draft.title
        if hold_reasons.PROMOTION in self.reasons:
            is_concrete = title.has_event_noun or draft.location is not None
            is_listed = (
                draft.scope.analysis.passage.is_document
                and len(self.anchors) >= MIN_PROGRAMME_LENGTH
            )
            if is_listed and is_concrete:
                return True
            is_specific = title.has_event_noun or draft.scope.anchor.mention.is_weekday_confirmed
            is_named = title.is_confident or (is_specific and draft.location is not None)
            return draft.schedule.start is not None and is_named and is_concrete
        anchor = draft.scope.anchor
        is_own_change = draft.change_kind and (
            draft.scope.is_sole or anchor.date.is_new_value or find_change(anchor.sentence)
        )
        return bool(is_own_change) or score_event(draft) >= MIN_EVENT_SCORE


def hold_marginal_event(event: ExtractedEvent, draft: Draft) -> ExtractedEvent:
    """Hold an event that has no hold reason and only just scores as an event."""
    is_marginal = not event.hold_reasons and score_event(draft) < MIN_FILING_SCORE
    return hold_reasons.hold_event(event, [hold_reasons.UNCLEAR_STATEMENT] if is_marginal else [])


def screen_anchors(anchors: list[Anchor], analysis: Analysis) -> Screening:
    is_promotion = _is_promotion(analysis)
    if recommendation := analysis.whole.search(doubt_cues.RECOMMENDATION_WORDS):
        booked = [anchor for anchor in anchors if anchor.sentence.start < recommendation.start()]
        anchors, is_promotion = booked or anchors, is_promotion or not booked
    reasons = [hold_reasons.PROMOTION] if is_promotion else []
    for is_incidental in (_is_fallback, _is_errand, _is_day_of_decision):
        if len(anchors) > 1:
            anchors = [anchor for anchor in anchors if not is_incidental(anchor)] or anchors
    anchors = _remove_upsells(anchors, analysis)
    in_subject = [
        item
        for item in anchors
        if _is_from_subject(item, analysis) and not _is_own_topic(item, anchors)
    ]
    has_subject_date = any(item.mention.is_calendar_date for item in in_subject)
    in_body = [
        anchor
        for anchor in anchors
        if anchor not in in_subject
        if not has_subject_date
        or anchor.mention.is_calendar_date
        or anchor.times
        or anchor.date.is_new_value
    ]
    # An untimed date in a subject that is the day of writing dates the issue.
    today = analysis.passage.reference_date
    is_rival = any(item.times or item.mention.first_date > today for item in in_subject)
    if has_subject_date and is_rival and len(in_body) == 1 and not in_body[0].date.is_new_value:
        reasons.append(hold_reasons.SUBJECT_CONFLICT)
    return Screening(in_body or anchors, reasons)


def _is_own_topic(subject: Anchor, anchors: list[Anchor]) -> bool:
    """Whether a subject states an event, and every other date is too late to be a correction."""
    limit = subject.mention.first_date + MAX_CORRECTION
    is_stated = subject.times or find_event_nouns(subject.sentence)
    return bool(is_stated) and all(
        item.mention.first_date > limit and not item.date.is_new_value
        for item in anchors
        if item is not subject
    )


def _is_from_subject(anchor: Anchor, analysis: Analysis) -> bool:
    """Whether only the subject has the date, or the subject and a field that copies it."""
    subject, cells = analysis.sentences[0], anchor.sentence.cells
    is_copy = subject.is_subject and any(
        cell.label and cell.value.folded == subject.folded for cell in cells
    )
    return anchor.sentence.is_subject or (is_copy and len(anchor.repeats) <= 1)


def _is_fallback(anchor: Anchor) -> bool:
    return anchor.sentence.match(date_cues.FALLBACK_OPENING) is not None


def _is_errand(anchor: Anchor) -> bool:
    clause = anchor.clause
    is_errand = anchor.sentence.is_prose and clause.search(screening_cues.ERRAND_WORDS)
    return bool(is_errand) and not anchor.repeats and not find_event_nouns(clause)


def _is_day_of_decision(anchor: Anchor) -> bool:
    """Whether this is the "today" of "We heard today that it is cancelled"."""
    is_today = anchor.mention.expression.day_offset == 0 and not anchor.times
    is_possessive = anchor.clause.slice(anchor.mention.span.end).text.startswith("'s")
    return (
        is_today and not is_possessive and bool(anchor.clause.search(screening_cues.DECISION_WORDS))
    )


def _remove_upsells(anchors: list[Anchor], analysis: Analysis) -> list[Anchor]:
    first = next((item for item in anchors if not item.sentence.is_subject), anchors[0])
    if all(anchor.sentence.start < first.sentence.end for anchor in anchors):
        return anchors
    opening = analysis.whole.slice(end=first.sentence.end)
    upsell = analysis.whole.slice(start=first.sentence.end).search(screening_cues.UPSELL_WORDS)
    if not upsell or not opening.search(screening_cues.ORDER_WORDS):
        return anchors
    return [anchor for anchor in anchors if anchor.sentence.start < upsell.start()]


def _is_promotion(analysis: Analysis) -> bool:
    text = analysis.whole.text
    phrase_count = len(set(doubt_cues.PROMOTION_WORDS.findall(text)))
    is_bulk = "unsubscribe" in text and not doubt_cues.BOOKED_WORDS.search(text)
    if phrase_count + is_bulk < MIN_PROMOTION_PHRASE_COUNT:
        return False
    return (
        phrase_count >= MIN_ORDER_PROMOTION_PHRASE_COUNT
        or not screening_cues.ORDER_WORDS.search(text)
    )
