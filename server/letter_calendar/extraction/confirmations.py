"""Recognizes a reply that only confirms the event that it quotes, or reminds of it."""

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import WORD
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.types import ExtractedEvent
from letter_calendar.extraction.vocabulary import reply_cues


def is_plain_confirmation(reply: Analysis, event: ExtractedEvent) -> bool:
    """Any word that is neither a confirmation nor a name of `event` may change or decline it."""
    names = WORD.findall(f"{event.title} {event.location or ''}".lower().replace("’", "'"))
    allowed_words = reply_cues.CONFIRMATION_WORDS.union(names)
    sentences = [item for item in reply.sentences if not item.is_boilerplate]
    return all(_is_plain(item, allowed_words) for item in sentences)


def is_plain_reminder(reply: Analysis, event: ExtractedEvent) -> bool:
    """Unlike "Sounds good", a reminder shows that `event` is settled without restating its time."""
    weekday = event.start.weekday()
    if reply.times or any(item.first_date.weekday() != weekday for item in reply.dates):
        return False
    return bool(reply.whole.search(reply_cues.REMINDER)) and is_plain_confirmation(reply, event)


def _is_plain(sentence: Sentence, allowed_words: frozenset[str]) -> bool:
    if "?" in sentence.text:
        return False
    if sentence.is_subject or (sentence.is_signature and not sentence.is_prose):
        return not sentence.search(reply_cues.RESERVATION_WORDS)
    return allowed_words.issuperset(WORD.findall(reply_cues.SALUTATION.sub("", sentence.text)))
