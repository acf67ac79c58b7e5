"""Drops the dates that are advertised or mentioned in passing, and are not the reader's events."""

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.interpretation.analysis import Analysis
from letter_calendar.extraction.interpretation.anchors import Anchor
from letter_calendar.extraction.interpretation.draft import Draft
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.types import HoldReason

# With no time either, a date whose best title scores less is only mentioned in passing.
MIN_UNTIMED_TITLE_SCORE = 5.0
# This many different sales phrases, counting an unsubscribe link as one, make an item an advert.
MIN_PROMOTION_PHRASE_COUNT = 2


def screen_anchors(
    anchors: list[Anchor], analysis: Analysis
) -> tuple[list[Anchor], list[HoldReason]]:
    """Return the anchors that are worth drafting, and the reasons to hold all of their events."""
    reasons = [hold_reasons.PROMOTION] if _is_promotion(analysis) else []
    if recommendation := cues.RECOMMENDATION_WORDS.search(analysis.masked):
        booked = [
            anchor for anchor in anchors if anchor.mention.span.start < recommendation.start()
        ]
        anchors = booked or anchors
        reasons = reasons if booked else [hold_reasons.PROMOTION]
    anchors = [anchor for anchor in anchors if not _is_conditional(anchor, analysis)] or anchors
    in_body = [anchor for anchor in anchors if not anchor.sentence.is_subject]
    has_subject_date = any(
        item.sentence.is_subject and item.mention.is_calendar_date for item in anchors
    )
    if has_subject_date and len(in_body) == 1 and not in_body[0].date.is_new_value:
        reasons.append(hold_reasons.SUBJECT_CONFLICT)
    return in_body or anchors, reasons


def _is_promotion(analysis: Analysis) -> bool:
    phrases = set(cues.PROMOTION_WORDS.findall(analysis.masked))
    is_bulk = "unsubscribe" in analysis.masked and not cues.BOOKED_WORDS.search(analysis.masked)
    return len(phrases) + is_bulk >= MIN_PROMOTION_PHRASE_COUNT


def _is_conditional(anchor: Anchor, analysis: Analysis) -> bool:
    return cues.FALLBACK_OPENING.match(analysis.get_masked(anchor.sentence.span)) is not None


def is_event(draft: Draft, reasons: list[HoldReason], analysis: Analysis) -> bool:
    anchor, title = draft.scope.anchor, draft.title
    if hold_reasons.PROMOTION in reasons:
        return (
            draft.schedule.start is not None
            and title.is_confident
            and (title.has_event_noun or draft.location is not None)
        )
    if draft.schedule.start or draft.change_kind or anchor.end:
        return True
    if anchor.mention.first_date == analysis.reference_date and not anchor.mention.last_date:
        return False
    cell = anchor.sentence.get_cell(anchor.mention.span.start)
    if cell and cell.kind:
        return True
    if draft.scope.is_sole:
        has_weekday = (
            anchor.mention.is_calendar_date and anchor.mention.expression.weekday is not None
        )
        return title.score >= MIN_UNTIMED_TITLE_SCORE or (anchor.sentence.is_prose and has_weekday)
    is_borrowed = title.span is None or analysis.get_sentence(title.span).is_subject
    return title.score >= MIN_UNTIMED_TITLE_SCORE and not (is_borrowed and anchor.sentence.is_prose)
