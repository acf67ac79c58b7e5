"""Recognizes a reply that leaves the event that it quotes as it is."""

from letter_calendar.extraction.assembly.checks.remarks import check_remark
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import WORD
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.replies import names_day
from letter_calendar.extraction.roles.changes import hints_at_change
from letter_calendar.extraction.types import ExtractedEvent
from letter_calendar.extraction.vocabulary import reply_cues

CONFIRMATION_PATTERNS = (reply_cues.SALUTATION, reply_cues.COMMITMENT, reply_cues.ACKNOWLEDGEMENT)


def is_confirmation(reply: Analysis, event: ExtractedEvent, announcement: Analysis) -> bool:
    """Whether `reply` reminds of `event`, or has only wording that is known to leave it standing.

    A refusal can have any wording ("Thanks. Working late."), so an unknown word counts as one.
    """
    subjects, body = [item for item in reply.sentences if item.is_subject], _list_body(reply)
    if any(item.search(reply_cues.RESERVATION_WORDS) for item in subjects):
        return False
    if reply_cues.NEGATIVE_EMOJI.search(reply.passage.text):
        return False
    if any(_has_reservation(item) or _has_new_name(item, announcement) for item in body):
        return False
    other_dates = [item for item in reply.dates if not names_day(item, event)]
    if any(item.search(reply_cues.REMINDER) for item in body):
        # A reminder can have a deadline for replies.
        return all(item.expression.weekday is None or item.is_calendar_date for item in other_dates)
    names = (event.title, event.location, reply.passage.sender, announcement.passage.sender)
    name_words = WORD.findall(" ".join(filter(None, names)).lower().replace("’", "'"))
    allowed_words = reply_cues.CONFIRMATION_WORDS.union(name_words)
    return not other_dates and all(_is_confirming_sentence(item, allowed_words) for item in body)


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


def _has_new_name(sentence: Sentence, announcement: Analysis) -> bool:
    """A name that `announcement` lacks may be another location."""
    names = reply_cues.LOCATION_NAME.findall(sentence.original)
    return any(name.lower() not in announcement.whole.folded for name in names)


def _is_confirming_sentence(sentence: Sentence, allowed_words: frozenset[str]) -> bool:
    if sentence.search(reply_cues.PRACTICAL_DETAIL):
        return True
    remainder = sentence.text
    for pattern in CONFIRMATION_PATTERNS:
        remainder = pattern.sub("", remainder)
    return allowed_words.issuperset(WORD.findall(remainder))
