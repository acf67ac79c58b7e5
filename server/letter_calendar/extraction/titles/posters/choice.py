"""Chooses a poster's title, and decides whether the page leaves it in doubt."""

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    Title,
    list_distinctive_words,
)
from letter_calendar.extraction.titles.posters.companions import find_companion, write_title
from letter_calendar.extraction.titles.posters.names import find_names
from letter_calendar.extraction.titles.posters.scorecard import Cue, ScoredName, score_names
from letter_calendar.extraction.vocabulary.poster_cues import LIST_HEADING

# A letter greets its reader, and a memo names its subject, within this many lines.
LETTER_HEAD_LINE_COUNT = 20
# A page with more lines is a booklet or a newsletter. The bound also limits the work per event.
MAX_LINE_COUNT = 150
# Below this, no line stands out enough for the layout to name the event.
MIN_POSTER_SCORE = 2.5
# Multiples of the body's size: of any title, and of one that is certain without a confirmation.
MIN_POSTER_SIZE = 1.15
MIN_PROMINENT_SIZE = 1.8
# The lead that a title needs over every name that shares no word with it.
MIN_MARGIN = 1.5
DOUBTFUL_SCORE = CONFIDENT_SCORE - 1


def choose_poster_title(scope: Scope, location: Location | None) -> Title | None:
    """Return None unless the page is a poster and its headline names the event of `scope`."""
    lines = scope.analysis.passage.text_lines
    if not 0 < len(lines) <= MAX_LINE_COUNT or _is_letter(scope):
        return None
    if scope.anchor.date.role is DateRole.DEADLINE:
        return None
    ranked = score_names(find_names(lines, scope.analysis), location, scope)
    if not ranked or not _is_headline(ranked[0]) or _has_own_name(scope, ranked):
        return None
    best = ranked[0]
    parts = [best, *filter(None, [find_companion(best, ranked[1:])])]
    return Title(
        write_title([part.name for part in parts]),
        best.name.excerpt,
        CONFIDENT_SCORE if _is_certain(parts, ranked) else DOUBTFUL_SCORE,
        has_event_noun=any(part.name.has_event_noun for part in parts),
    )


def _is_letter(scope: Scope) -> bool:
    return any(
        sentence.is_greeting or any(cell.label in {"re", "subject"} for cell in sentence.cells)
        for sentence in scope.analysis.sentences[:LETTER_HEAD_LINE_COUNT]
    )


def _has_own_name(scope: Scope, ranked: list[ScoredName]) -> bool:
    """Whether the event is one of several with an entry or a heading each."""
    if scope.is_sole:
        return False
    dated = scope.anchor.sentence
    if not dated.is_whole_line or not is_date_line(dated):
        return True
    heading = scope.heading
    if heading is None or scope.is_sole_topic:
        return False
    own = next((item for item in ranked if item.name.excerpt.overlaps(heading)), None)
    if own is None or own is ranked[0]:
        return False
    return own.name.has_event_noun or (own.is_plain and own.name.word_count > 1)


def _is_headline(best: ScoredName) -> bool:
    return (
        best.score >= MIN_POSTER_SCORE
        and best.name.size >= MIN_POSTER_SIZE
        and not best.name.excerpt.search(LIST_HEADING)
    )


def _is_certain(parts: list[ScoredName], ranked: list[ScoredName]) -> bool:
    best = parts[0]
    words = {word for part in parts for word in part.name.excerpt.list_content_words()}
    rivals = (
        item
        for item in ranked
        if item not in parts and words.isdisjoint(item.name.excerpt.list_content_words())
    )
    margin = best.score - max((item.score for item in rivals), default=0)
    is_prominent = best.name.size >= MIN_PROMINENT_SIZE or best.is_confirmed
    return best.is_plain and is_prominent and margin >= MIN_MARGIN and _is_complete(parts)


def _is_complete(parts: list[ScoredName]) -> bool:
    """One word is as often a performer, a logo or the legible half of a name."""
    best = parts[0]
    if len(parts) > 1:
        return True
    if not list_distinctive_words(best.name.excerpt.text):
        return False
    return Cue.SINGLE_WORD not in best.cues or best.is_confirmed
