"""Names one of the events that a poster lists under its headline."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.titles.candidates import (
    CONFIDENT_SCORE,
    MAX_TITLE_LENGTH,
    Title,
    is_vague,
    list_stems,
)
from letter_calendar.extraction.titles.posters.companions import SEPARATOR
from letter_calendar.extraction.titles.posters.names import Name
from letter_calendar.extraction.titles.posters.scorecard import OTHER_PURPOSES, Cue, ScoredName
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME
from letter_calendar.extraction.vocabulary.poster_cues import LIST_HEADING

# A name of this share of the headline's size is a headline too, of a second poster on the page.
MIN_PEER_SIZE_SHARE = 0.65
# Sizes that differ by less than this factor are the same within the error of their estimate.
MIN_SIZE_RATIO = 1.2
# As a multiple of the body's size.
MIN_SERIES_SIZE = 1.3
# An entry's only name is its event's, even if it was also taken for the location.
UNFIT_CUES = (OTHER_PURPOSES - {Cue.LOCATION}) | {Cue.SHORT}


def name_entry(title: Title, ranked: list[ScoredName], scope: Scope) -> Title:
    """Complete `title`, which the rules for running text chose: "Summer Concerts: Ada Grey"."""
    entry = _find_entry_name(ranked, scope)
    if entry is None or scope.anchor.sentence.is_prose or SEPARATOR in title.text:
        return title
    headline = ranked[0]
    if _is_outranked(title, entry, headline.name, scope):
        title = Title(
            restore_case(entry.original), entry.excerpt, title.score, entry.has_event_noun
        )
    if _is_display_heading(title, entry):
        title = replace(title, score=max(title.score, CONFIDENT_SCORE))
    series = restore_case(headline.name.original)
    text = f"{series}{SEPARATOR}{title.text}"
    is_complete = title.has_event_noun and not is_vague(title.text)
    is_new = list_stems(series).isdisjoint(list_stems(title.text))
    if not is_complete and is_new and _is_series(headline, entry) and len(text) <= MAX_TITLE_LENGTH:
        return replace(title, text=text)
    return title


def _is_display_heading(title: Title, entry: Name) -> bool:
    """Whether `title` is the entry's name, in large type, and ends with a kind of event."""
    return (
        title.excerpt is not None
        and title.excerpt.overlaps(entry.excerpt)
        and entry.ends_with_event_noun
        and entry.word_count > 1
        and entry.size >= MIN_SERIES_SIZE
    )


def _is_outranked(title: Title, entry: Name, headline: Name, scope: Scope) -> bool:
    """Whether `title` is from the text that all entries share, or from the entry's small print."""
    excerpt = title.excerpt
    if excerpt is None:
        return not title.is_confident
    dated = scope.anchor.sentence
    own = [
        dated,
        *(x for x in scope.nearby if x.block_index == dated.block_index or x is scope.heading),
    ]
    sizes = [x.font_size for x in scope.analysis.passage.text_lines if excerpt.overlaps(x.span)]
    size = max(sizes, default=0)
    is_shared = not any(map(excerpt.overlaps, own)) or excerpt.overlaps(headline.excerpt)
    return is_shared or entry.line.font_size > MIN_SIZE_RATIO * size


def _find_entry_name(ranked: list[ScoredName], scope: Scope) -> Name | None:
    """Return the name beside the date, or else its heading; a topic rather than its speaker."""
    # Under a heading that names no event, the venue of an outing is its only name.
    is_list = ranked[0].name.excerpt.search(LIST_HEADING)
    unfit_cues = UNFIT_CUES - {Cue.VENUE} if is_list else UNFIT_CUES
    names = [item.name for item in ranked if item.cues.isdisjoint(unfit_cues)]
    own = [name for name in names if name.excerpt.overlaps(scope.anchor.clause)] or [
        name for name in names if scope.heading and name.excerpt.overlaps(scope.heading)
    ]
    max_size = max((name.size for name in own), default=0)
    largest = (name for name in own if name.size * MIN_SIZE_RATIO >= max_size)
    return min(largest, key=lambda x: bool(PERSON_NAME.fullmatch(x.excerpt.text)), default=None)


def _is_series(headline: ScoredName, entry: Name) -> bool:
    line = headline.name.line
    return (
        headline.is_plain
        and headline.name.size >= MIN_SERIES_SIZE
        and not headline.name.excerpt.search(LIST_HEADING)
        and line.legibility == 1
        and line.span.start < entry.line.span.start
        and entry.line.font_size < MIN_PEER_SIZE_SHARE * line.font_size
    )
