"""Reads whether a booking is moved, cancelled or only on offer."""

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.types import ChangeKind, HoldReason
from letter_calendar.extraction.vocabulary import change_cues, travel
from letter_calendar.extraction.vocabulary.doubt_cues import CONDITION_OPENING

# The status of a booking is above its last time, or within this many characters below.
STATUS_REACH = 200


def find_announced_change(analysis: Analysis, position: int) -> ChangeKind | None:
    """Return the change that the subject or a sentence before `position` announces."""
    kinds = {_read_change(item) for item in analysis.sentences if item.start < position}
    # A cancelled flight that was rebooked is shown as the new one.
    if ChangeKind.CANCELLED in kinds and ChangeKind.MOVED not in kinds:
        return ChangeKind.CANCELLED
    return ChangeKind.MOVED if any(kinds) else None


def list_status_doubts(
    analysis: Analysis, change_kind: ChangeKind | None, position: int
) -> list[HoldReason]:
    """`position` is that of the booking's last date or time."""
    if change_kind:
        return [hold_reasons.CHANGE_REASONS[change_kind]]
    is_unbooked = any(
        item.search(travel.UNBOOKED_WORDS) and not item.match(CONDITION_OPENING)
        for item in analysis.sentences
        if item.start < position + STATUS_REACH
    )
    return [hold_reasons.TENTATIVE] if is_unbooked else []


def has_later_change(analysis: Analysis, position: int) -> bool:
    """Whether a change is stated after `position`, where the conditions of a booking stand."""
    return any(
        (item.search(travel.OWN_JOURNEY) and item.is_prose and _read_change(item))
        or item.search(travel.CANCELLED_STATUS)
        for item in analysis.sentences
        if item.start >= position
    )


def _read_change(sentence: Sentence) -> ChangeKind | None:
    if sentence.search(travel.CANCELLED_STATUS):
        return ChangeKind.CANCELLED
    is_about_booking = sentence.is_subject or sentence.search(travel.JOURNEY_NOUN)
    is_prompt = sentence.text.endswith("?") or sentence.search(travel.CHANGE_OFFER)
    if not is_about_booking or is_prompt or sentence.search(change_cues.CONDITION_WORDS):
        return None
    return find_change(sentence) or (
        ChangeKind.MOVED if sentence.search(travel.RETIMING_WORDS) else None
    )
