"""Collects the evidence that other parts of an item use a candidate title's words."""

from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import Candidate, list_stems
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.event_nouns import STANDALONE_NOUN


def list_agreement_evidence(
    candidate: Candidate, witnesses: list[Sentence], scope: Scope
) -> Iterator[Evidence]:
    stems, sender_stems = candidate.stems, list_stems(scope.analysis.passage.sender or "")
    if not candidate.has_event_noun:
        stems -= sender_stems
    elif stems & sender_stems:
        yield Evidence.ECHOES_SENDER
    if _shares_kind(candidate, scope):
        yield Evidence.ECHOES_KIND
    for sentence in witnesses:
        if sentence.overlaps(candidate.name) or stems.isdisjoint(list_stems(sentence.text)):
            continue
        if sentence.is_subject:
            yield Evidence.ECHOES_SUBJECT
        elif sentence is scope.anchor.sentence:
            yield Evidence.ECHOES_DATE_SENTENCE
        else:
            yield Evidence.ECHOES_PROSE if sentence.is_prose else Evidence.ECHOES_HEADING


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
