"""Estimates the odds that a title names its event, and not something else in the item."""

import math
from enum import Enum, auto

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.scorecards import Scorecard
from letter_calendar.extraction.titles.candidates import (
    Candidate,
    Title,
    is_broad,
    is_vague,
    lacks_topic,
    list_stems,
)
from letter_calendar.extraction.titles.evidence_groups import FLAWS, SHARED_EVIDENCE
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.title_cues import ERRAND
from letter_calendar.extraction.vocabulary.title_syntax import INDEFINITE_BEFORE, OBJECT_AFTER

# The points of a name that no candidate has.
UNLISTED_POINTS = 0.0
# A description counts as a rival with this many points less.
DESCRIPTION_DISCOUNT = 2.0
# However often an item names an event, its date can be for something that leads up to the event.
MAX_UNDATED_LOG_ODDS = 2.0
MAX_SHORT_SENTENCE_COUNT = 11

# A candidate with one of these is what the item itself says takes place on the date.
DATED_EVIDENCE = {
    Evidence.ANNOUNCING_SUBJECT,
    Evidence.DATE_CLAUSE,
    Evidence.DATE_LABEL,
    Evidence.DATE_LINE,
    Evidence.ENTRY,
    Evidence.LABELLED,
    Evidence.OPPONENT,
}
# With one of these, the wording or the layout presents a candidate as an event's name.
PRESENTED_EVIDENCE = {
    Evidence.BEFORE_LOCATION,
    Evidence.DATE_LINE,
    Evidence.ECHOES_SENDER,
    Evidence.ENTRY,
    Evidence.INVITED,
    Evidence.LABELLED,
    Evidence.OPPONENT,
    Evidence.SCHEDULED,
    Evidence.SENTENCE_OPENING,
}
# A candidate with one of these is a remark, a participant or a circumstance, whatever the title is.
REMARK_EVIDENCE = {Evidence.AGENT, Evidence.BACKGROUND, Evidence.CLAUSE, Evidence.ISOLATED_SUBJECT}
# Beside a dated title, a candidate with one of these is a verb, a detail or a programme item.
DETAIL_EVIDENCE = {Evidence.AFTER_TIME, Evidence.CHUNK, Evidence.IMPLIED, Evidence.TIME_SENTENCE}
INCIDENTAL_EVIDENCE = {Evidence.COMPLEMENT, Evidence.ISOLATED_SUBJECT}


class Relation(Enum):
    SUPPORT = auto()
    """Another name for the titled event."""
    DESCRIPTION = auto()
    """Probably its topic, its host or its format."""
    RIVAL = auto()


class Adjustment(Scorecard):
    """What changes the log odds of the finished title, whichever candidates it has beaten."""

    SOLE_TOPIC = 0.5, "the item has no other event to confuse it with"
    EVENT_NOUN = 0.25, "says what kind of event it is"
    SHORT_EMAIL = 0.75, "an email has few sentences, and so few other things to name"
    PRESENTED = 1.0, "presented as an event, and not only mentioned"
    INCIDENTAL = -1.0, "only completes another noun, or is a subject that the body does not echo"
    BROAD_KIND = -1.0, 'probably stands for a narrower name: "Ceremony"'
    BARE_KIND = -3.25, 'says nothing else: "Meeting"'
    UNDATED_TASK = -2.5, "a task that the date's clause does not mention"


def estimate_log_odds(
    title: Title, own_points: float, candidates: list[Candidate], scope: Scope
) -> float:
    """`title` is made from the first of `candidates`, whose score `own_points` replaces."""
    best = candidates[0]
    wordings: list[Candidate] = []
    others: list[Candidate] = []
    for candidate in candidates[1:]:
        (wordings if _is_same_name(candidate, title, best) else others).append(candidate)
    evidence = best.evidence.union(*(item.evidence for item in wordings if item.has_event_noun))
    support, rivals = [own_points, *(item.score for item in wordings)], [UNLISTED_POINTS]
    for candidate in others:
        match _classify_relation(candidate, title, evidence, scope):
            case Relation.SUPPORT:
                support.append(candidate.score)
            case Relation.DESCRIPTION:
                rivals.append(candidate.score - DESCRIPTION_DISCOUNT)
            case Relation.RIVAL:
                rivals.append(candidate.score)
    log_odds = math.log(sum(map(math.exp, support)) / sum(map(math.exp, rivals)))
    log_odds += sum(item.points for item in _list_adjustments(title, best, scope))
    if evidence.isdisjoint(DATED_EVIDENCE) and _is_other_activity_dated(others, scope):
        return min(log_odds, MAX_UNDATED_LOG_ODDS)
    return log_odds


def _is_other_activity_dated(others: list[Candidate], scope: Scope) -> bool:
    """Whether the date is for "a fitting" or to "bring cakes", under the subject "Wedding"."""
    if scope.anchor.sentence.is_prose and scope.anchor.clause.search(ERRAND):
        return True
    return any(
        INDEFINITE_BEFORE.search(item.name.get_text_before())
        or (Evidence.IMPLIED in item.evidence and item.name.match_after(OBJECT_AFTER))
        for item in others
        if item.has_event_noun and Evidence.DATE_CLAUSE in item.evidence
    )


def _is_same_name(candidate: Candidate, title: Title, best: Candidate) -> bool:
    return (
        not candidate.stems.isdisjoint(list_stems(title.text))
        or candidate.text.lower() in title.text.lower()
        or candidate.name.overlaps(best.name)
        or not _list_kinds(candidate).isdisjoint(_list_kinds(best))
    )


def _list_kinds(candidate: Candidate) -> set[str]:
    return {noun.group().removesuffix("s") for noun in candidate.nouns}


def _classify_relation(
    candidate: Candidate, title: Title, title_evidence: frozenset[Evidence], scope: Scope
) -> Relation:
    """Relate a candidate to a title that has none of its words."""
    is_title_dated = title.has_event_noun and not title_evidence.isdisjoint(DATED_EVIDENCE)
    is_detail = is_title_dated and candidate.evidence & DETAIL_EVIDENCE
    if is_detail or candidate.evidence & REMARK_EVIDENCE:
        return Relation.DESCRIPTION
    if not scope.is_sole_topic:
        is_context = is_title_dated and candidate.evidence & SHARED_EVIDENCE
        is_superseded = Evidence.SUPERSEDED in candidate.evidence
        return Relation.DESCRIPTION if is_context and not is_superseded else Relation.RIVAL
    if is_vague(candidate.text):
        return Relation.DESCRIPTION
    is_title_stated = is_title_dated or Evidence.SUBJECT_EVENT in title_evidence
    # A flawed candidate names no event, but a title that hardly beats one is often wrong too.
    if not is_title_stated or not candidate.evidence.isdisjoint(FLAWS):
        return Relation.RIVAL
    # Not the reverse: a message with the subject "Ski trip" can date a meeting about the trip.
    if is_title_dated and Evidence.SUBJECT in candidate.evidence:
        return Relation.SUPPORT
    has_same_date = is_title_dated and not candidate.evidence.isdisjoint(DATED_EVIDENCE)
    is_other_kind = candidate.has_event_noun and not lacks_topic(candidate.text)
    return Relation.RIVAL if is_other_kind and not has_same_date else Relation.DESCRIPTION


def _list_adjustments(title: Title, best: Candidate, scope: Scope) -> list[Adjustment]:
    is_dated = not best.evidence.isdisjoint(DATED_EVIDENCE)
    is_short = len(scope.analysis.sentences) <= MAX_SHORT_SENTENCE_COUNT
    conditions = {
        Adjustment.SOLE_TOPIC: scope.is_sole_topic,
        Adjustment.EVENT_NOUN: title.has_event_noun,
        Adjustment.SHORT_EMAIL: is_short and not scope.analysis.passage.is_document,
        Adjustment.PRESENTED: title.has_event_noun and bool(best.evidence & PRESENTED_EVIDENCE),
        Adjustment.INCIDENTAL: bool(best.evidence & INCIDENTAL_EVIDENCE),
        Adjustment.BROAD_KIND: is_broad(title.text),
        Adjustment.BARE_KIND: is_vague(title.text),
        Adjustment.UNDATED_TASK: Evidence.ACTION in best.evidence and not is_dated,
    }
    return [adjustment for adjustment, applies in conditions.items() if applies]
