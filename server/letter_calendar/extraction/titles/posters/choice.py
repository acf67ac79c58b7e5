"""Chooses a poster's title, and decides whether the page leaves it in doubt."""

import math
from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    Title,
    is_vague,
    list_distinctive_words,
)
from letter_calendar.extraction.titles.choice import choose_title
from letter_calendar.extraction.titles.posters.applicability import (
    MIN_HEADLINE_SIZE,
    has_headline,
    has_own_name,
    may_be_poster,
)
from letter_calendar.extraction.titles.posters.companions import (
    find_companion,
    find_context,
    is_continuation,
    write_title,
)
from letter_calendar.extraction.titles.posters.entries import name_entry
from letter_calendar.extraction.titles.posters.kinds import add_kind, find_announced_kind
from letter_calendar.extraction.titles.posters.names import find_names
from letter_calendar.extraction.titles.posters.scorecard import (
    CONFIRMATIONS,
    Cue,
    ScoredName,
    score_names,
)
from letter_calendar.extraction.vocabulary.poster_cues import (
    BARE_ENDING,
    CONTINUATION,
    CUT_ENDING,
    LIST_HEADING,
    SERIES,
)

# As a multiple of the body's size. A smaller title needs a confirmation in its wording.
MIN_PROMINENT_SIZE = 1.8
# The lead that a title needs over every name that shares no word with it.
MIN_MARGIN = 1.5
# The points of a title that OCR did not find.
UNREAD_TITLE_POINTS = 3.0
MIN_TOPIC_WORD_COUNT = 5
MAX_REMNANT_WORD_COUNT = 2
# A headline with one of these may be a remnant, and the small print can say what the event is.
FRAGMENT_CUES = frozenset({Cue.ILLEGIBLE, Cue.SHORT, Cue.INTRODUCER})
DOUBTFUL_SCORE = CONFIDENT_SCORE - 1


def choose_poster_title(scope: Scope, location: Location | None) -> Title | None:
    """Return None unless the page lists several events or has a headline."""
    if not may_be_poster(scope):
        return None
    ranked = score_names(find_names(scope), location, scope)
    if ranked and has_own_name(scope, location, ranked):
        return name_entry(choose_title(scope, location), ranked, scope)
    if not has_headline(scope, ranked):
        return None
    best = ranked[0]
    companion = find_companion(best, ranked[1:], scope.anchor.mention.span.start)
    if not companion and not best.name.has_event_noun and best.cues & FRAGMENT_CUES:
        described = choose_title(scope, location)
        if described.has_event_noun and not is_vague(described.text):
            return replace(described, score=min(described.score, DOUBTFUL_SCORE))
    parts = [best, companion] if companion else [best]
    rivals = _list_rivals(parts, ranked)
    is_certain = _is_certain(parts, rivals)
    if companion or best.name.has_event_noun:
        text = write_title([part.name for part in parts])
    else:
        text = _write_bare_name(ranked, is_certain, scope)
    return Title(
        text,
        best.name.excerpt,
        CONFIDENT_SCORE if is_certain else DOUBTFUL_SCORE,
        has_event_noun=any(part.name.has_event_noun for part in parts),
        log_odds=_compute_log_odds(parts, rivals),
    )


def _write_bare_name(ranked: list[ScoredName], is_certain: bool, scope: Scope) -> str:
    """Complete the best name, which does not say what the event is, from the small print."""
    best = ranked[0]
    if kind := find_announced_kind(scope):
        return add_kind(write_title([best.name]), kind)
    is_remnant = not is_certain and best.name.word_count <= MAX_REMNANT_WORD_COUNT
    is_doubtful = is_remnant or best.name.line.legibility < 1
    context = find_context(best, ranked[1:]) if is_doubtful else None
    return write_title([best.name, context.name] if context else [best.name])


def _list_rivals(parts: list[ScoredName], ranked: list[ScoredName]) -> list[ScoredName]:
    words = {word for part in parts for word in part.name.excerpt.list_content_words()}
    return [
        item
        for item in ranked
        if item not in parts and not item.name.excerpt.search(LIST_HEADING)
        if not _is_series_of(item, parts[0])
        if words.isdisjoint(item.name.excerpt.list_content_words())
    ]


def _compute_log_odds(parts: list[ScoredName], rivals: list[ScoredName]) -> float:
    weight = sum(math.exp(part.score) for part in parts)
    rival_weight = sum(math.exp(item.score) for item in rivals) + math.exp(UNREAD_TITLE_POINTS)
    return math.log(weight / rival_weight)


def _is_certain(parts: list[ScoredName], rivals: list[ScoredName]) -> bool:
    best = parts[0]
    margin = best.score - max((item.score for item in rivals), default=0)
    min_size = MIN_HEADLINE_SIZE if best.is_confirmed else MIN_PROMINENT_SIZE
    is_prominent = best.name.size >= min_size
    is_clear = margin >= MIN_MARGIN and not _has_introduced_rival(best, rivals)
    return best.is_plain and is_prominent and is_clear and _is_complete(parts)


def _is_series_of(series: ScoredName, topic: ScoredName) -> bool:
    """A series is no rival of the title of one talk, which is longer than a speaker's name."""
    return (
        series.name.excerpt.search(SERIES) is not None
        and topic.name.word_count >= MIN_TOPIC_WORD_COUNT
    )


def _has_introduced_rival(best: ScoredName, rivals: list[ScoredName]) -> bool:
    """The name after "presents" may be the title, however large another is."""
    return (
        not best.name.has_event_noun
        and Cue.INTRODUCED not in best.cues
        and any(
            Cue.INTRODUCED in item.cues and item.is_plain and item.name.size >= MIN_HEADLINE_SIZE
            for item in rivals
            if Cue.SINGLE_WORD not in item.cues
        )
    )


def _is_complete(parts: list[ScoredName]) -> bool:
    """One word is as often a performer, a logo or the legible half of a name."""
    best = parts[0]
    is_cut_short = any(part.name.is_cut_short for part in parts)
    if is_cut_short and not any(part.name.has_event_noun for part in parts):
        return False
    # An organizer says who holds the event, and so cannot supply the missing half of "Night".
    names = [part.name for part in parts if Cue.ORGANIZER not in part.cues]
    if len(names) == 1 and BARE_ENDING.fullmatch(names[0].excerpt.folded):
        return False
    if len(parts) > 1:
        return Cue.SINGLE_WORD not in best.cues or is_continuation(best.name, parts[1].name)
    excerpt = best.name.excerpt
    if (
        excerpt.match(CONTINUATION)
        or CUT_ENDING.search(excerpt.folded)
        or not list_distinctive_words(excerpt.text)
    ):
        return False
    # A logo's word recurs too, in the web address and the small print.
    is_confirmed = not best.cues.isdisjoint(CONFIRMATIONS - {Cue.ECHOED})
    is_fragment = not best.cues.isdisjoint({Cue.LOWER_CASE, Cue.SHORT})
    return Cue.SINGLE_WORD not in best.cues or (is_confirmed and not is_fragment)
