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
)
from letter_calendar.extraction.titles.odds import estimate_log_odds
from letter_calendar.extraction.titles.parties import add_party, name_stay
from letter_calendar.extraction.titles.qualification import qualify_title
from letter_calendar.extraction.titles.ranking import rank_candidates
from letter_calendar.extraction.titles.spelling import respell_title

# A candidate with this many points makes a title with `CONFIDENT_SCORE`.
CONFIDENT_POINTS = 3.5
CONFIDENT_LOG_ODDS = 1.5
# A rival makes a title doubtful, but does not make the event nameless.
DOUBTFUL_SCORE = CONFIDENT_SCORE - 1.5

UNTITLED = Title("Event", None, 0, log_odds=-math.inf)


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
    title = _add_log_odds(title, candidates, scope) if candidates else title
    return replace(title, text=respell_title(title.text[:MAX_TITLE_LENGTH], scope))


def _create_title(best: Candidate, scope: Scope) -> Title:
    score = CONFIDENT_SCORE + best.score - CONFIDENT_POINTS
    is_from_prose = scope.analysis.get_sentence(best.name).is_prose
    return Title(best.text, best.name, score, best.has_event_noun, is_from_prose)


def _add_log_odds(title: Title, candidates: list[Candidate], scope: Scope) -> Title:
    own_points = title.score - CONFIDENT_SCORE + CONFIDENT_POINTS
    log_odds = estimate_log_odds(title, own_points, candidates, scope)
    is_confident = log_odds >= CONFIDENT_LOG_ODDS
    score = max(title.score, CONFIDENT_SCORE) if is_confident else min(title.score, DOUBTFUL_SCORE)
    return replace(title, score=score, log_odds=log_odds)
