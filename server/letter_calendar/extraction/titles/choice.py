"""Chooses an event's title from every place where an item can name it."""

import math
from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    MAX_TITLE_LENGTH,
    Candidate,
    Title,
    is_vague,
    list_stems,
)
from letter_calendar.extraction.titles.parties import add_party, name_stay
from letter_calendar.extraction.titles.qualification import qualify_title
from letter_calendar.extraction.titles.ranking import rank_candidates
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.titles.spelling import respell_title

# A confident title has this many points, and this many more than any unrelated candidate.
CONFIDENT_POINTS = 3.5
CONFIDENT_MARGIN = 1.25
# A rival makes a title doubtful, but does not make the event nameless.
MIN_CONTESTED_SCORE = CONFIDENT_SCORE - 1.5
# The points of a name that no candidate has.
UNLISTED_POINTS = 0.0

UNTITLED = Title("Event", None, 0)


def choose_title(scope: Scope, location: Location | None) -> Title:
    if stay := name_stay(location, scope):
        return stay
    candidates = rank_candidates(scope, location)
    title = (
        qualify_title(_create_title(candidates[0], scope), candidates) if candidates else UNTITLED
    )
    title = add_party(title, location, scope)
    if scope.anchor.date.role is DateRole.DEADLINE and "deadline" not in title.text.lower():
        title = replace(title, text=f"Deadline: {title.text}")
    title = _weigh_against_rivals(title, candidates) if candidates else title
    return replace(title, text=respell_title(title.text[:MAX_TITLE_LENGTH], scope))


def _create_title(best: Candidate, scope: Scope) -> Title:
    score = CONFIDENT_SCORE + best.score - CONFIDENT_POINTS
    is_from_prose = scope.analysis.get_sentence(best.name).is_prose
    return Title(best.text, best.name, score, best.has_event_noun, is_from_prose)


def _weigh_against_rivals(title: Title, candidates: list[Candidate]) -> Title:
    """Every candidate that shares a word with `title` supports it."""
    best, *others = candidates
    stems = list_stems(title.text)
    rivals = [item for item in others if _is_rival(item, best, stems)]
    supporters = [
        item for item in others if item.stems & stems or item.text.lower() in title.text.lower()
    ]
    own_points = title.score - CONFIDENT_SCORE + CONFIDENT_POINTS
    weight = _sum_weights([own_points, *(item.score for item in supporters)])
    rival_weight = _sum_weights([UNLISTED_POINTS, *(item.score for item in rivals)])
    title = replace(title, log_odds=math.log(weight / rival_weight))
    if not rivals:
        return title
    margin = best.score - rivals[0].score
    max_score = max(MIN_CONTESTED_SCORE, CONFIDENT_SCORE + margin - CONFIDENT_MARGIN)
    return replace(title, score=min(title.score, max_score))


def _sum_weights(points: list[float]) -> float:
    return sum(map(math.exp, points))


def _is_rival(candidate: Candidate, best: Candidate, title_stems: frozenset[str]) -> bool:
    """Whether `candidate` can be another event, and not another wording of the same one."""
    if (
        is_vague(candidate.text)
        or candidate.stems & title_stems
        or candidate.name.overlaps(best.name)
    ):
        return False
    kinds = {noun.group() for noun in best.nouns}
    is_same_kind = any(noun.group() in kinds for noun in candidate.nouns)
    return not is_same_kind and Evidence.SUBJECT_OF_SEVERAL not in candidate.evidence
