"""Names one of the events that a poster lists under its headline."""

from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.titles.candidates import (
    MAX_TITLE_LENGTH,
    Title,
    is_vague,
    list_stems,
)
from letter_calendar.extraction.titles.posters.companions import SEPARATOR
from letter_calendar.extraction.titles.posters.names import Name
from letter_calendar.extraction.titles.posters.scorecard import OTHER_PURPOSES, Cue, ScoredName
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME

# A name of this share of the headline's size is a headline too, of a second poster on the page.
MIN_PEER_SIZE_SHARE = 0.65
# An entry's only name is its event's, even if it was also taken for the location.
UNFIT_CUES = (OTHER_PURPOSES - {Cue.LOCATION}) | {Cue.SHORT}


def name_entry(title: Title, ranked: list[ScoredName], scope: Scope) -> Title:
    """Complete `title`, which the rules for running text chose: "Summer Concerts: Ada Grey"."""
    headline, entry = ranked[0], _find_entry_name(ranked[1:], scope)
    if entry is None or scope.anchor.sentence.is_prose or SEPARATOR in title.text:
        return title
    if title.excerpt is None or title.excerpt.overlaps(headline.name.excerpt):
        text = restore_case(entry.original)
        title = Title(text, entry.excerpt, title.score, entry.has_event_noun)
    series = restore_case(headline.name.original)
    text = f"{series}{SEPARATOR}{title.text}"
    is_complete = title.has_event_noun and not is_vague(title.text)
    is_new = list_stems(series).isdisjoint(list_stems(title.text))
    if not is_complete and is_new and _is_series(headline, entry) and len(text) <= MAX_TITLE_LENGTH:
        return replace(title, text=text)
    return title


def _find_entry_name(ranked: list[ScoredName], scope: Scope) -> Name | None:
    """Return the name beside the date, or else its heading; a topic rather than its speaker."""
    names = [item.name for item in ranked if item.cues.isdisjoint(UNFIT_CUES)]
    own = [name for name in names if name.excerpt.overlaps(scope.anchor.clause)] or [
        name for name in names if scope.heading and name.excerpt.overlaps(scope.heading)
    ]
    return min(own, key=lambda name: bool(PERSON_NAME.fullmatch(name.excerpt.text)), default=None)


def _is_series(headline: ScoredName, entry: Name) -> bool:
    line = headline.name.line
    return (
        headline.is_plain
        and line.legibility == 1
        and line.span.start < entry.line.span.start
        and entry.line.font_size < MIN_PEER_SIZE_SHARE * line.font_size
    )
