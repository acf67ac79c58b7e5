"""Estimates the odds that a title names its event, and not something else in the item."""

import math
from enum import Enum, auto

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.titles.candidates import (
    Candidate,
    Title,
    is_vague,
    lacks_topic,
    list_stems,
)
from letter_calendar.extraction.titles.qualification import FLAWS
from letter_calendar.extraction.titles.scorecard import Evidence

# The points of a name that no candidate has.
UNLISTED_POINTS = 0.0
# A description counts as a rival with this many points less.
DESCRIPTION_DISCOUNT = 2.0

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


class Relation(Enum):
    SUPPORT = auto()
    """Another name for the titled event."""
    DESCRIPTION = auto()
    """Probably its topic, its host or its format."""
    RIVAL = auto()


class Adjustment(Enum):
    """What changes the log odds of the finished title, whichever candidates it has beaten."""

    def __init__(self, points: float, description: str) -> None:
        self.points = points
        self.description = description

    SOLE_TOPIC = 0.5, "the item has no other event to confuse it with"
    EVENT_NOUN = 0.25, "says what kind of event it is"
    BARE_KIND = -3.25, 'says nothing else: "Meeting"'
    UNDATED_TASK = -2.5, "a task that the date's clause does not mention"


def estimate_log_odds(
    title: Title, own_points: float, candidates: list[Candidate], scope: Scope
) -> float:
    """`title` is made from the first of `candidates`, whose score `own_points` replaces."""
    adjustments = _list_adjustments(title, candidates[0], scope)
    log_odds = _weigh_candidates(title, own_points, candidates, scope)
    return log_odds + sum(item.points for item in adjustments)


def _weigh_candidates(
    title: Title, own_points: float, candidates: list[Candidate], scope: Scope
) -> float:
    best = candidates[0]
    support, rivals, others = [own_points], [UNLISTED_POINTS], []
    evidence = set(best.evidence)
    for candidate in candidates[1:]:
        if _is_same_name(candidate, title, best):
            support.append(candidate.score)
            evidence |= candidate.evidence if candidate.has_event_noun else set()
        else:
            others.append(candidate)
    for candidate in others:
        match _relate(candidate, title, evidence, scope):
            case Relation.SUPPORT:
                support.append(candidate.score)
            case Relation.DESCRIPTION:
                rivals.append(candidate.score - DESCRIPTION_DISCOUNT)
            case Relation.RIVAL:
                rivals.append(candidate.score)
    return math.log(sum(map(math.exp, support)) / sum(map(math.exp, rivals)))


def _is_same_name(candidate: Candidate, title: Title, best: Candidate) -> bool:
    return (
        not candidate.stems.isdisjoint(list_stems(title.text))
        or candidate.text.lower() in title.text.lower()
        or candidate.name.overlaps(best.name)
        or not _list_kinds(candidate).isdisjoint(_list_kinds(best))
    )


def _list_kinds(candidate: Candidate) -> set[str]:
    return {noun.group().removesuffix("s") for noun in candidate.nouns}


def _relate(
    candidate: Candidate, title: Title, title_evidence: set[Evidence], scope: Scope
) -> Relation:
    """Relate a candidate to a title that has none of its words."""
    is_title_dated = title.has_event_noun and not title_evidence.isdisjoint(DATED_EVIDENCE)
    if not scope.is_sole_topic:
        is_introduction = is_title_dated and Evidence.LIST_INTRODUCTION in candidate.evidence
        return Relation.DESCRIPTION if is_introduction else Relation.RIVAL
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
    conditions = {
        Adjustment.SOLE_TOPIC: scope.is_sole_topic,
        Adjustment.EVENT_NOUN: title.has_event_noun,
        Adjustment.BARE_KIND: is_vague(title.text),
        Adjustment.UNDATED_TASK: Evidence.ACTION in best.evidence and not is_dated,
    }
    return [adjustment for adjustment, applies in conditions.items() if applies]
