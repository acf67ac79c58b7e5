"""Finds text near an event's date that its title and location leave unexplained.

A name that nothing accounts for may be the real title or place, so the event is held.
"""

import re

from letter_calendar.extraction.interpretation.analysis import Analysis
from letter_calendar.extraction.interpretation.draft import Draft
from letter_calendar.extraction.interpretation.layout import WORD, Sentence
from letter_calendar.extraction.interpretation.phrases import (
    find_event_nouns,
    is_capitalized,
    is_place,
    list_content_words,
    read_name,
    split_parts,
)
from letter_calendar.extraction.interpretation.scopes import Scope
from letter_calendar.extraction.interpretation.spans import is_overlapping
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.interpretation.vocabulary.notices import NOTICE_WORDS
from letter_calendar.extraction.interpretation.vocabulary.venue_nouns import REMOTE_EVENT
from letter_calendar.extraction.types import TextSpan

# How many sentences on either side of the date are examined.
RADIUS = 2

PLACE_PREPOSITION = re.compile(r"\b(?:at|in|outside|(?<=[\x01\x02] )from) ")


def has_unused_name(draft: Draft, analysis: Analysis) -> bool:
    """Whether the date's own line has a capitalized part that is neither title nor location."""
    anchor = draft.scope.anchor
    return any(
        _is_unused_name(part, anchor.sentence, draft, analysis)
        for part in split_parts(anchor.clause, analysis)
    )


def is_remote(draft: Draft, analysis: Analysis) -> bool:
    """Whether the event is a call or a webinar, which needs no location."""
    texts = [analysis.get_masked(item.span) for item in _list_close_sentences(draft.scope)]
    return REMOTE_EVENT.search(" ".join([draft.title.text.lower(), *texts])) is not None


def _list_close_sentences(scope: Scope) -> list[Sentence]:
    return [
        scope.anchor.sentence,
        *(item for item in scope.nearby if scope.measure_distance(item) <= RADIUS),
    ]


def may_have_missed_location(draft: Draft, analysis: Analysis) -> bool:
    """For an event with no location: whether the text near its date could still name one."""
    scope = draft.scope
    for sentence in _list_close_sentences(scope):
        if sentence.is_signature or sentence.is_greeting or sentence.is_subject:
            continue
        if any(
            _is_unused_name(part, sentence, draft, analysis)
            for part in split_parts(sentence.span, analysis)
        ):
            return True
        for preposition in PLACE_PREPOSITION.finditer(
            analysis.masked, sentence.span.start, sentence.span.end
        ):
            name = read_name(preposition.end(), sentence.span.end, analysis)
            is_own = sentence is scope.anchor.sentence
            if (
                name
                and not _is_used(name, draft)
                and (is_own or is_capitalized(name, analysis) or is_place(name, analysis))
            ):
                return True
    return False


def _is_used(span: TextSpan, draft: Draft) -> bool:
    used_spans = [draft.title.span, draft.location.span if draft.location else None]
    return any(is_overlapping(span, used) for used in used_spans if used)


def _is_unused_name(part: TextSpan, sentence: Sentence, draft: Draft, analysis: Analysis) -> bool:
    text = analysis.get_masked(part)
    cell = sentence.get_cell(part.start)
    is_labelled = bool(sentence.cells) and (cell is None or cell.kind is not None)
    is_aside = analysis.masked[part.start - 1 : part.start] == "("
    words = [
        word
        for word in list_content_words(cues.TIME_CUE.sub("", text))
        if not NOTICE_WORDS.fullmatch(word)
    ]
    is_name = (
        bool(words) and is_capitalized(part, analysis) and not find_event_nouns(part, analysis)
    )
    if sentence.is_prose:
        is_name = (
            is_name
            and part.start > sentence.span.start
            and len(list_content_words(text)) * 2 > len(WORD.findall(text))
        )
    return is_name and not (
        is_labelled or is_aside or _is_used(part, draft) or text.startswith(("with ", "w/"))
    )
