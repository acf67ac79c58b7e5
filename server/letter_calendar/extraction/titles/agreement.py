"""Collects the evidence that other parts of an item use a candidate title's words."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import STEM_LENGTH, Candidate, list_stems
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.event_nouns import STANDALONE_NOUN

# What `get_stem` leaves of a word.
STEM = re.compile(rf"\b(?:\w{{1,{STEM_LENGTH}}}?(?=s?\b)|\w{{{STEM_LENGTH}}})")


class SentenceStems(NamedTuple):
    sentence: Sentence
    stems: frozenset[str]
    evidence: Evidence
    """What a candidate in another sentence gains from having one of `stems`."""


def list_sentence_stems(sentences: list[Sentence], scope: Scope) -> list[SentenceStems]:
    return [
        SentenceStems(item, _list_all_stems(item), _classify_sentence(item, scope))
        for item in sentences
    ]


@cache_in_source
def _list_all_stems(sentence: Excerpt) -> frozenset[str]:
    """A candidate has only distinctive stems, so a sentence's need no such selection."""
    return frozenset(STEM.findall(sentence.text.replace("-", "")))


def _classify_sentence(sentence: Sentence, scope: Scope) -> Evidence:
    if sentence.is_subject:
        return Evidence.ECHOES_SUBJECT
    if sentence is scope.anchor.sentence:
        return Evidence.ECHOES_DATE_SENTENCE
    return Evidence.ECHOES_PROSE if sentence.is_prose else Evidence.ECHOES_HEADING


def list_agreement_evidence(
    candidate: Candidate, sentence_stems: list[SentenceStems], scope: Scope
) -> Iterator[Evidence]:
    stems, sender_stems = candidate.stems, list_stems(scope.analysis.passage.sender or "")
    if not candidate.has_event_noun:
        # A sender's name recurs throughout its message, whatever the event is.
        stems -= sender_stems
    elif stems & sender_stems:
        yield Evidence.ECHOES_SENDER
    if _shares_kind(candidate, scope):
        yield Evidence.ECHOES_KIND
    for item in sentence_stems:
        if not stems.isdisjoint(item.stems) and not item.sentence.overlaps(candidate.name):
            yield item.evidence


def _shares_kind(candidate: Candidate, scope: Scope) -> bool:
    """Whether "Budget meeting" is what "the meeting" of the subject or of the date refers to."""
    kinds = [noun.group() for noun in candidate.nouns if STANDALONE_NOUN.fullmatch(noun.group())]
    first = scope.analysis.sentences[0]
    sentences = [scope.anchor.sentence, *([first] if first.is_subject else [])]
    return any(
        kind.removesuffix("s") in sentence.text and not sentence.overlaps(candidate.name)
        for kind in kinds
        for sentence in sentences
    )
