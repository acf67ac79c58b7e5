"""Gathers the candidate titles with all of their evidence, the best first."""

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import find_words
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.titles.agreement import (
    SentenceStems,
    list_agreement_evidence,
    list_sentence_stems,
)
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    PLAIN_TEMPLATE,
    Candidate,
    is_broad,
    is_vague,
    lacks_topic,
)
from letter_calendar.extraction.titles.evidence_groups import BODY_ECHOES, FLAWS, SHARED_EVIDENCE
from letter_calendar.extraction.titles.form import list_form_evidence
from letter_calendar.extraction.titles.lines import find_line_candidates
from letter_calendar.extraction.titles.position import (
    list_position_evidence,
    list_sentence_evidence,
)
from letter_calendar.extraction.titles.prose import find_prose_candidates
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.titles.sources import group_sources
from letter_calendar.extraction.titles.syntax import list_syntax_evidence
from letter_calendar.extraction.vocabulary.title_cues import ADDITION
from letter_calendar.extraction.vocabulary.title_syntax import INDEFINITE_BEFORE

# The search ends when a candidate has this many points after the primary sources, or after the
# sentences above the date. A candidate from a later group almost never comes close to it.
DECISIVE_POINTS = (6.0, 3.5)
# A name without a kind needs this many more, since a later sentence can give its kind.
KINDLESS_EXTRA_POINTS = 2.5
MIN_SEPARATE_EVENT_POINTS = 4.0
# More candidates than a real sentence gives. Comparing them takes quadratic time.
MAX_CANDIDATES_PER_SENTENCE = 20
MAX_PLAIN_NAME_WORD_COUNT = 5
# With one of these, a subject is a name even without an event noun.
NAME_EVIDENCE = {*BODY_ECHOES, Evidence.ANNOUNCING_SUBJECT, Evidence.PROPER_NAME}
# A line with one of these can contain a name, but is none as a whole.
NON_NAME_EVIDENCE = {Evidence.CLAUSE, Evidence.CODE, Evidence.PAPERWORK}


def rank_candidates(scope: Scope, location: Location | None) -> list[Candidate]:
    sources = group_sources(scope)
    sentence_stems = list_sentence_stems([*sources.primary, *sources.above, *sources.below], scope)
    candidates: list[Candidate] = []
    for sentences, decisive_points in zip(sources, (*DECISIVE_POINTS, None), strict=True):
        for sentence in sentences:
            candidates += _score_sentence(sentence, sentence_stems, location, scope)
        candidates = _mark_superseded(candidates, scope)
        candidates.sort(
            key=lambda item: (Evidence.SUPERSEDED in item.evidence, -item.score, -len(item.text))
        )
        if candidates and decisive_points and _is_decisive(candidates[0], decisive_points):
            break
    return candidates


def _mark_superseded(candidates: list[Candidate], scope: Scope) -> list[Candidate]:
    own = next((item for item in candidates if _is_separate_event(item, scope)), None)
    if own is None:
        return candidates
    return [
        item.add_evidence([Evidence.SUPERSEDED])
        if item.evidence & SHARED_EVIDENCE
        and Evidence.SECTION_HEADING not in item.evidence
        and item.score >= own.score
        and own.stems - item.stems
        else item
        for item in candidates
    ]


def _is_separate_event(candidate: Candidate, scope: Scope) -> bool:
    """Whether `candidate` is a named entry of a list, or is introduced as a further event."""
    evidence = candidate.evidence
    if evidence & FLAWS or candidate.score < MIN_SEPARATE_EVENT_POINTS:
        return False
    if Evidence.ENTRY in evidence:
        is_named = {Evidence.LINE_NAME, Evidence.PROPER_NAME} <= evidence
        follows_date = candidate.name.start > scope.anchor.mention.span.start
        return is_named and follows_date and not is_vague(candidate.text)
    if not {Evidence.DATE_CLAUSE, Evidence.SPECIFIC_HEAD} <= evidence:
        return False
    lead = scope.anchor.clause.slice(end=candidate.name.start)
    is_new_topic = not scope.is_sole_topic and lead.search(INDEFINITE_BEFORE)
    return bool(is_new_topic or lead.search(ADDITION))


def _is_decisive(best: Candidate, min_points: float) -> bool:
    """A title without a topic takes one from another candidate, whatever it scores."""
    min_points += 0 if best.has_event_noun else KINDLESS_EXTRA_POINTS
    if best.score < min_points or Evidence.FAR in best.evidence:
        return False
    return not lacks_topic(best.text) and not is_broad(best.text)


def _score_sentence(
    sentence: Sentence, sentence_stems: list[SentenceStems], location: Location | None, scope: Scope
) -> list[Candidate]:
    candidates = _find_candidates(sentence, scope)
    shared_evidence = list(list_sentence_evidence(sentence, scope)) if candidates else []
    scored: list[Candidate] = []
    for candidate in candidates:
        evidence = [
            *shared_evidence,
            *list_position_evidence(candidate, sentence, scope),
            *list_syntax_evidence(candidate, sentence, scope),
            *list_agreement_evidence(candidate, sentence_stems, scope),
        ]
        if any(_is_fragment(candidate, item) for item in scored):
            evidence.append(Evidence.FRAGMENT)
        evidence += list_form_evidence(candidate, Evidence.AGENT in evidence, location, scope)
        if Evidence.GENERIC in evidence and Evidence.NEXT_TO_DATE in evidence:
            evidence.append(Evidence.STATED_KIND)
        if _is_isolated_subject(candidate, evidence):
            evidence.append(Evidence.ISOLATED_SUBJECT)
        scored.append(candidate.add_evidence(evidence))
    return scored


def _is_isolated_subject(candidate: Candidate, evidence: list[Evidence]) -> bool:
    is_confirmed = candidate.has_event_noun or not NAME_EVIDENCE.isdisjoint(evidence)
    return Evidence.SUBJECT in evidence and not is_confirmed


def _is_fragment(candidate: Candidate, whole: Candidate) -> bool:
    """Whether `candidate` is the "Lunch" of the heading "Rotary Lunch and Raffle"."""
    is_inside = whole.name.start <= candidate.name.start and candidate.name.end <= whole.name.end
    return (
        is_inside
        and Evidence.LINE_NAME in whole.evidence
        and whole.evidence.isdisjoint(NON_NAME_EVIDENCE)
        and candidate.template == PLAIN_TEMPLATE
    )


def _is_whole_name(candidate: Candidate, line: Sentence) -> bool:
    """Whether `candidate` ends with its line's last event noun, so that no phrase can beat it."""
    nouns = find_event_nouns(line)
    return (
        bool(nouns)
        and candidate.name.start <= nouns[0].start()
        and candidate.name.end == nouns[-1].end()
        and len(find_words(candidate.name)) <= MAX_PLAIN_NAME_WORD_COUNT
    )


def _find_candidates(sentence: Sentence, scope: Scope) -> list[Candidate]:
    """A name that is found in two ways is one candidate, with the evidence of both."""
    found = list(find_line_candidates(sentence, scope))
    if sentence.is_prose or not (found and _is_whole_name(found[0], sentence)):
        found += find_prose_candidates(sentence, scope)
    by_position: dict[tuple[int, int, str], Candidate] = {}
    for candidate in found[:MAX_CANDIDATES_PER_SENTENCE]:
        key = (candidate.name.start, candidate.name.end, candidate.template)
        earlier = by_position.get(key)
        by_position[key] = earlier.add_evidence(candidate.evidence) if earlier else candidate
    return [item for item in by_position.values() if 0 < len(item.text) <= MAX_TITLE_LENGTH]
