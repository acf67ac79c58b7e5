"""Collects the evidence of the words around a candidate title."""

from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import Candidate
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary import title_syntax

LEAD_LENGTH = 40


def list_syntax_evidence(
    candidate: Candidate, sentence: Sentence, scope: Scope
) -> Iterator[Evidence]:
    name = candidate.name
    lead = name.source.masked[max(sentence.start, name.start - LEAD_LENGTH) : name.start]
    is_included = sentence is not scope.anchor.sentence and title_syntax.EXISTENTIAL_BEFORE.search(
        lead
    )
    if is_included or title_syntax.BACKGROUND_BEFORE.search(lead):
        yield Evidence.BACKGROUND
    if title_syntax.LOCATIVE_PREPOSITION_BEFORE.search(lead):
        yield Evidence.LOCATIVE_PREPOSITION
    elif title_syntax.COMPLEMENT_BEFORE.search(lead) and Evidence.INVITED not in candidate.evidence:
        yield Evidence.COMPLEMENT
    if title_syntax.HYPOTHESIS_BEFORE.search(lead):
        yield Evidence.HYPOTHETICAL
    if name.match_after(title_syntax.ACTION_AFTER):
        yield Evidence.AGENT
    if sentence.is_prose and _is_in_cause(name, sentence, scope):
        yield Evidence.CAUSE


def _is_in_cause(name: Excerpt, sentence: Sentence, scope: Scope) -> bool:
    """Whether `name` is in a clause of reason, and the event's date is not."""
    if sentence.slice(end=name.start).search(title_syntax.CAUSE_OPENING):
        rest = name.match_after(title_syntax.CLAUSE_REST)
    else:
        rest = sentence.slice(name.end).match(title_syntax.CAUSE_ENDING)
    return rest is not None and not sentence.slice_match(rest).overlaps(scope.anchor.mention.span)
