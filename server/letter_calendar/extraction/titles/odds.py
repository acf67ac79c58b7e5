"""Estimates the odds that a title names its event, and not something else in the item."""

import math
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.scorecards import Scorecard
from letter_calendar.extraction.titles.candidates import (
    Candidate,
    Title,
    is_broad,
    is_vague,
    list_stems,
)
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.event_nouns import DISCUSSION_NOUN, SPECIFIC_NOUN
from letter_calendar.extraction.vocabulary.title_cues import ERRAND
from letter_calendar.extraction.vocabulary.title_syntax import INDEFINITE_BEFORE, OBJECT_AFTER

# Many rivals are acceptable names for the same event, so a point of margin counts less than 1.
LOG_ODDS_PER_POINT = 0.55
# The points of a name that no candidate has.
UNLISTED_POINTS = 0.0
# When an item states its only event, another name is mostly its topic, its host or its format.
DESCRIPTION_DISCOUNT = 1.5
# However often an item names an event, its date can be for something that leads up to the event.
MAX_UNDATED_LOG_ODDS = 1.0
MAX_SHORT_SENTENCE_COUNT = 14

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
    Evidence.ENTRY,
    Evidence.FIRST_LINE,
    Evidence.INVITED,
    Evidence.LABELLED,
    Evidence.LEAD_IN,
    Evidence.OWN_HEADING,
    Evidence.SCHEDULED,
    Evidence.SECTION_HEADING,
    Evidence.SUBJECT,
}


class Adjustment(Scorecard):
    """What changes the margin of the finished title, whichever candidates it has beaten."""

    SOLE_EVENT = 0.5, "the item has no other event to confuse it with"
    SHORT_ITEM = 0.75, "the item has few sentences, and so few other things to name"
    PRESENTED = 0.75, "presented as an event, and not only mentioned"
    BUSINESS = 1.25, 'names whom the event is with: "Eye test – Lakeview Eye"'
    PAPERWORK = -1.5, 'names a document about the event: "Parent guide"'
    BROAD_KIND = -1.0, 'probably stands for a narrower name: "Ceremony"'
    BARE_KIND = -3.0, 'says nothing else: "Meeting"'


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
    support = [own_points, *(item.score for item in wordings)]
    rivals = [UNLISTED_POINTS, *_list_rival_points(others, title, evidence, scope)]
    margin = math.log(sum(map(math.exp, support)) / sum(map(math.exp, rivals)))
    margin += sum(item.points for item in _list_adjustments(title, best, scope))
    if evidence.isdisjoint(DATED_EVIDENCE) and _is_other_activity_dated(others, scope):
        return min(margin * LOG_ODDS_PER_POINT, MAX_UNDATED_LOG_ODDS)
    return margin * LOG_ODDS_PER_POINT


def _list_rival_points(
    others: list[Candidate], title: Title, title_evidence: frozenset[Evidence], scope: Scope
) -> Iterator[float]:
    is_dated = title.has_event_noun and not title_evidence.isdisjoint(DATED_EVIDENCE)
    is_stated = scope.is_sole_topic and (is_dated or Evidence.SUBJECT_EVENT in title_evidence)
    for item in others:
        # The subject "Send-off" is another name for the dated barbecue. The reverse does not
        # hold: a message with the subject "Ski trip" can date a meeting about the trip.
        is_other_name = Evidence.SUBJECT in item.evidence and (
            Evidence.SPECIFIC_HEAD in title_evidence or Evidence.SPECIFIC_HEAD not in item.evidence
        )
        if is_stated and is_dated and is_other_name:
            continue
        has_date = not is_dated and Evidence.NEXT_TO_DATE in item.evidence and bool(item.stems)
        yield item.score - (DESCRIPTION_DISCOUNT if is_stated and not has_date else 0)


def _is_other_activity_dated(others: list[Candidate], scope: Scope) -> bool:
    """Whether the date is for "a fitting" or to "bring cakes", under the subject "Wedding"."""
    if scope.anchor.sentence.is_prose and scope.anchor.clause.search(ERRAND):
        return True
    return any(
        _is_new_event(item)
        or (Evidence.IMPLIED in item.evidence and item.name.match_after(OBJECT_AFTER))
        for item in others
        if item.has_event_noun and Evidence.DATE_CLAUSE in item.evidence
    )


def _is_new_event(candidate: Candidate) -> bool:
    """Tell "a fitting" or "a call" from "an appointment", which stands for any named event."""
    name = candidate.name
    is_event = name.search(SPECIFIC_NOUN) or name.search(DISCUSSION_NOUN)
    return bool(is_event and INDEFINITE_BEFORE.search(name.get_text_before()))


def _is_same_name(candidate: Candidate, title: Title, best: Candidate) -> bool:
    return (
        not candidate.stems.isdisjoint(list_stems(title.text))
        or candidate.text.lower() in title.text.lower()
        or candidate.name.overlaps(best.name)
        or not _list_kinds(candidate).isdisjoint(_list_kinds(best))
    )


def _list_kinds(candidate: Candidate) -> set[str]:
    return {noun.group().removesuffix("s") for noun in candidate.nouns}


def _list_adjustments(title: Title, best: Candidate, scope: Scope) -> list[Adjustment]:
    has_business = " – " in title.text and " – " not in best.text
    conditions = {
        Adjustment.SOLE_EVENT: scope.is_sole,
        Adjustment.SHORT_ITEM: len(scope.analysis.sentences) <= MAX_SHORT_SENTENCE_COUNT,
        Adjustment.PRESENTED: bool(best.evidence & PRESENTED_EVIDENCE),
        Adjustment.BUSINESS: has_business and not is_vague(best.text),
        Adjustment.PAPERWORK: Evidence.PAPERWORK in best.evidence,
        Adjustment.BROAD_KIND: is_broad(title.text),
        Adjustment.BARE_KIND: is_vague(title.text),
    }
    return [adjustment for adjustment, applies in conditions.items() if applies]
