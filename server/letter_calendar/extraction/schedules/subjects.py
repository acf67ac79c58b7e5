"""Tells whether the subject of a verb such as "finishes" or "takes" is the event."""

import re

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary import time_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

CLAUSE_BREAK = re.compile(r"[,;(\x01\x02]|\b(?:and|but|so|which)\b")
SUBJECT_CUES = (time_cues.EVENT_SUBJECT, time_cues.PARTICIPANT_WORDS, time_cues.GENERIC_EVENT_WORDS)


def get_subject(lead: str) -> str:
    """Return the last clause of `lead`, which is the masked text before the verb."""
    return CLAUSE_BREAK.split(lead)[-1]


def refers_to_event(subject: str, scope: Scope) -> bool:
    """Whether `subject` is empty, is like "we" or "the evening", or has a word of the event's."""
    words = set(list_content_words(subject))
    is_named = _has_event_word(words, scope)
    return not words or is_named or any(cue.search(subject) for cue in SUBJECT_CUES)


def _has_event_word(words: set[str], scope: Scope) -> bool:
    naming_sentences = (scope.anchor.sentence, scope.analysis.sentences[0])
    return any(words.intersection(item.list_content_words()) for item in naming_sentences)


def is_other_topic(sentence: Sentence, scope: Scope) -> bool:
    """Whether `sentence` is prose in a paragraph above the date's, and does not name the event."""
    dated = [item.sentence for item in (scope.anchor, *scope.anchor.repeats)]
    first_block = min((item.block_index for item in dated if not item.is_subject), default=0)
    if not sentence.is_prose or sentence.is_subject or sentence.block_index >= first_block:
        return False
    is_named = _has_event_word(set(sentence.list_content_words()), scope)
    return not (is_named or sentence.search(time_cues.GENERIC_EVENT_WORDS))


def is_bare_event_noun(subject: str) -> bool:
    """Tell "the lesson" and "tours", which refer back to the event, from "breakfast club"."""
    words = list_content_words(subject)
    return len(words) == 1 and any(map(EVENT_NOUN.match, (words[0], words[0].removesuffix("s"))))
