"""Gathers every candidate title with all of its evidence, the best first."""

from itertools import islice

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.titles.agreement import list_agreement_evidence, list_sentence_stems
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH, Candidate
from letter_calendar.extraction.titles.form import list_form_evidence
from letter_calendar.extraction.titles.lines import find_line_candidates
from letter_calendar.extraction.titles.position import (
    list_position_evidence,
    list_sentence_evidence,
)
from letter_calendar.extraction.titles.prose import find_prose_candidates, list_related_sentences
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.titles.syntax import list_syntax_evidence

# More candidates of one origin than real text gives. Comparing them takes quadratic time.
MAX_CANDIDATE_COUNT = 60


def rank_candidates(scope: Scope, location: Location | None) -> list[Candidate]:
    sentence_stems = list_sentence_stems(list_related_sentences(scope), scope)
    candidates = []
    evidence_by_index: dict[int, list[Evidence]] = {}
    for candidate in _find_candidates(scope):
        sentence = scope.analysis.get_sentence(candidate.name)
        if sentence.index not in evidence_by_index:
            evidence_by_index[sentence.index] = list(list_sentence_evidence(sentence, scope))
        evidence = [
            *evidence_by_index[sentence.index],
            *list_position_evidence(candidate.name, sentence, scope),
            *list_syntax_evidence(candidate, sentence, scope),
            *list_agreement_evidence(candidate, sentence_stems, scope),
        ]
        is_agent = Evidence.AGENT in evidence
        evidence += list_form_evidence(candidate, is_agent, location, scope)
        candidates.append(candidate.add_evidence(evidence))
    return sorted(candidates, key=lambda item: (-item.score, -len(item.text)))


def _find_candidates(scope: Scope) -> list[Candidate]:
    """A name that is found in two ways is one candidate, with the evidence of both."""
    found = [
        *islice(find_line_candidates(scope), MAX_CANDIDATE_COUNT),
        *islice(find_prose_candidates(scope), MAX_CANDIDATE_COUNT),
    ]
    by_position: dict[tuple[int, int, str], Candidate] = {}
    for candidate in found:
        key = (candidate.name.start, candidate.name.end, candidate.template)
        earlier = by_position.get(key)
        by_position[key] = earlier.add_evidence(candidate.evidence) if earlier else candidate
    return [item for item in by_position.values() if 0 < len(item.text) <= MAX_TITLE_LENGTH]
