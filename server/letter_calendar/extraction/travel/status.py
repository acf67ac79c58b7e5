"""Reads whether a booking is confirmed, moved, cancelled, refused or only on offer."""

from dataclasses import dataclass, replace

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, HoldReason, TextSpan
from letter_calendar.extraction.vocabulary import booking_status as cues
from letter_calendar.extraction.vocabulary import change_cues, doubt_cues, travel

# A booking's dates, times and stops confirm each other, as an event's weekday and location do.
BOOKING_CONFIDENCE = 0.96
# The status of a booking is above its last time, or within this many characters below.
STATUS_REACH = 200
DOUBT_CUES = (
    doubt_cues.HEDGE_WORDS,
    doubt_cues.TENTATIVE_WORDS,
    doubt_cues.NEGATION_WORDS,
    cues.OBSTACLE_WORDS,
)


@dataclass(frozen=True)
class Status:
    change_kind: ChangeKind | None
    reasons: list[HoldReason]

    def apply_to(self, event: ExtractedEvent) -> ExtractedEvent:
        changes = [hold_reasons.CHANGE_REASONS[self.change_kind]] if self.change_kind else []
        changed = replace(event, change_kind=self.change_kind)
        return hold_reasons.hold_event(changed, changes + self.reasons)


def read_status(analysis: Analysis, span: TextSpan) -> Status:
    """`span` runs from the first time of the booking to its last."""
    above = [item for item in analysis.sentences if item.start <= span.start]
    kinds = set(map(_read_change, above))
    if any(kinds):
        # A cancelled flight that was rebooked is shown as the new one.
        return Status(ChangeKind.MOVED if ChangeKind.MOVED in kinds else ChangeKind.CANCELLED, [])
    statements = [
        item
        for item in analysis.sentences
        if item.start < span.end + STATUS_REACH and not item.match(doubt_cues.CONDITION_OPENING)
    ]
    is_unbooked = any(item.search(cues.UNBOOKED_WORDS) for item in statements)
    is_confirmed = analysis.get_excerpt(span).search(cues.CONFIRMED_STATUS)
    is_committed = is_confirmed or _is_committed(analysis, above)
    checks = [
        (any(map(_is_refusal, statements)), hold_reasons.NEGATED),
        (is_unbooked or not is_committed, hold_reasons.TENTATIVE),
        (any(map(_is_own_change, analysis.sentences[len(above) :])), hold_reasons.POSSIBLE_CHANGE),
    ]
    return Status(None, [reason for applies, reason in checks if applies])


def _is_committed(analysis: Analysis, above: list[Sentence]) -> bool:
    """Unless the opening affirms the booking, any sign of a doubt or an obstacle in it counts."""
    opening = [item for item in above if not item.is_boilerplate]
    if any(item.search(cues.AFFIRMATION_WORDS) and not _has_doubt(item) for item in opening):
        return True
    return bool(analysis.whole.search(cues.BOOKING_EVIDENCE)) and not any(map(_has_doubt, opening))


def _has_doubt(sentence: Sentence) -> bool:
    is_statement = sentence.is_prose or sentence.is_subject or sentence.text.endswith(".")
    return bool(sentence.search(doubt_cues.PROMOTION_WORDS)) or (
        is_statement and (sentence.text.endswith("?") or any(map(sentence.search, DOUBT_CUES)))
    )


def _is_refusal(sentence: Sentence) -> bool:
    return bool(sentence.search(cues.REFUSAL_WORDS)) and not _is_condition(sentence)


def _is_condition(sentence: Sentence) -> bool:
    is_prompt = sentence.text.endswith("?") or sentence.search(cues.CHANGE_OFFER)
    return bool(is_prompt or sentence.search(change_cues.CONDITION_WORDS))


def _is_own_change(sentence: Sentence) -> bool:
    """Below the times, most changes are those of the conditions of carriage."""
    is_own = sentence.is_prose and sentence.search(travel.OWN_JOURNEY) and _read_change(sentence)
    return bool(is_own) or any(map(sentence.search, (cues.CANCELLED_STATUS, cues.DELAYED_STATUS)))


def _read_change(sentence: Sentence) -> ChangeKind | None:
    if sentence.search(cues.CANCELLED_STATUS):
        return ChangeKind.CANCELLED
    is_about_booking = sentence.is_subject or sentence.search(travel.JOURNEY_NOUN)
    if not is_about_booking or _is_condition(sentence):
        return None
    return find_change(sentence) or (
        ChangeKind.MOVED if sentence.search(cues.RETIMING_WORDS) else None
    )
