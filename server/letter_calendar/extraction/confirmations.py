"""Recognizes a reply that leaves the event that it quotes as it is."""

import re

from letter_calendar.extraction.assembly.checks.remarks import check_remark
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.replies import names_event
from letter_calendar.extraction.roles.changes import hints_at_change
from letter_calendar.extraction.types import ExtractedEvent
from letter_calendar.extraction.vocabulary import reply_cues

# The "Crown" of "at Crown House" and "booked The Crown", and the "pub" of "see you at the pub"
LOCATION_NAME = re.compile(
    r"(?:\b(?:at|in|booked) (?:the )?(?=[A-Z])|\w The |(?:you|meet) at (?:the )?)([A-Za-z]{3,30})"
)


def is_harmless(reply: Analysis, event: ExtractedEvent, announcement: Analysis) -> bool:
    """Whether `reply` is empty, or agrees with or adds to `announcement` without a reservation."""
    body = _list_body(reply)
    if any(_has_reservation(item) or _has_new_name(item, announcement) for item in body):
        return False
    if _names_other_day(reply, event):
        return False
    if not body or is_acceptance(reply):
        return True
    # A writer's statement about themselves can decline in any words: "Thanks, I have the kids."
    return not any(item.search(reply_cues.FIRST_PERSON) for item in body) and any(
        item.search(reply_cues.ACKNOWLEDGEMENT) or names_event(item, [event]) for item in body
    )


def is_acceptance(reply: Analysis) -> bool:
    return any(item.search(reply_cues.COMMITMENT) for item in _list_body(reply))


def _list_body(reply: Analysis) -> list[Sentence]:
    return [
        item
        for item in reply.sentences
        if not (item.is_subject or item.is_boilerplate)
        if item.is_prose or not item.is_signature
    ]


def _has_reservation(sentence: Sentence) -> bool:
    if "?" in sentence.text or sentence.search(reply_cues.RESERVATION_WORDS):
        return True
    return hints_at_change(sentence) or any(check_remark(sentence))


def _names_other_day(reply: Analysis, event: ExtractedEvent) -> bool:
    weekday = event.start.weekday()
    return any(
        item.expression.weekday not in (None, weekday) and not item.is_calendar_date
        for item in reply.dates
    )


def _has_new_name(sentence: Sentence, announcement: Analysis) -> bool:
    """A name that `announcement` lacks may be another location."""
    names = LOCATION_NAME.findall(sentence.original)
    return any(name.lower() not in announcement.whole.folded for name in names)
