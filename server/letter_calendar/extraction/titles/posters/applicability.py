"""Decides whether a page's headline names an event, or the rules for running text apply."""

from collections.abc import Sequence

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.titles.posters.scorecard import Cue, ScoredName
from letter_calendar.extraction.vocabulary.poster_cues import LIST_HEADING, SHOWING_WORD

# A letter greets its reader, and a memo names its subject, within this many lines.
LETTER_HEAD_LINE_COUNT = 20
# A page with more lines is a booklet or a newsletter. The bound also limits the work per event.
MAX_LINE_COUNT = 150
# Below this score or this multiple of the body's size, no line stands out as a headline.
MIN_HEADLINE_SCORE = 2.5
MIN_HEADLINE_SIZE = 1.15
# Above running text, an unconfirmed name in smaller type than this is a letterhead.
MAX_LETTERHEAD_SIZE = 2.0
# OCR reads an icon as a word of up to this length.
MAX_ICON_WORD_LENGTH = 2


def may_be_poster(scope: Scope) -> bool:
    analysis = scope.analysis
    return (
        0 < len(analysis.passage.text_lines) <= MAX_LINE_COUNT
        and scope.anchor.date.role is not DateRole.DEADLINE
        and not _is_letter(analysis.sentences)
    )


def has_headline(scope: Scope, ranked: list[ScoredName]) -> bool:
    """`ranked` holds the names of the page, the best first."""
    # After "presents" comes a title, even if it could not be read.
    is_presented = not scope.anchor.sentence.is_prose and any(
        Cue.INTRODUCER in item.cues for item in ranked
    )
    return bool(ranked) and (is_presented or _is_headline(ranked[0], scope))


def has_own_name(scope: Scope, location: Location | None, ranked: list[ScoredName]) -> bool:
    """Whether the event is one of several that each have an entry or a heading."""
    return not scope.is_sole and (
        _is_named_entry(scope, location) or _has_own_heading(scope, ranked)
    )


def _is_letter(sentences: Sequence[Sentence]) -> bool:
    """A "Hello" with no running text on its page is a poster's word and no greeting."""
    has_prose = any(sentence.is_prose for sentence in sentences)
    return any(
        (has_prose and sentence.is_greeting)
        or any(cell.label in {"re", "subject"} for cell in sentence.cells)
        for sentence in sentences[:LETTER_HEAD_LINE_COUNT]
    )


def _is_headline(best: ScoredName, scope: Scope) -> bool:
    is_organizer = Cue.ORGANIZER in best.cues and not best.name.ends_with_event_noun
    is_small = best.name.size < MAX_LETTERHEAD_SIZE
    is_letterhead = is_organizer or (
        is_small and (Cue.ORGANIZER in best.cues or not best.is_confirmed)
    )
    return (
        best.score >= MIN_HEADLINE_SCORE
        and best.name.size >= MIN_HEADLINE_SIZE
        and not best.name.excerpt.search(LIST_HEADING)
        and not (is_letterhead and scope.anchor.sentence.is_prose)
    )


def _is_named_entry(scope: Scope, location: Location | None) -> bool:
    """Whether the date's sentence says more than when, where and which showing."""
    dated = scope.anchor.sentence
    if dated.is_prose:
        return True
    venue = scope.analysis.get_excerpt(location.span) if location and location.span else None
    venue_words = venue.list_content_words() if venue and is_venue(venue) else []
    return not is_date_line(dated) and any(
        len(word) > MAX_ICON_WORD_LENGTH
        and word not in venue_words
        and not SHOWING_WORD.fullmatch(word)
        for word in dated.list_content_words()
    )


def _has_own_heading(scope: Scope, ranked: list[ScoredName]) -> bool:
    heading = scope.heading
    if heading is None or scope.is_sole_topic:
        return False
    own = next((item for item in ranked if item.name.excerpt.overlaps(heading)), None)
    if own is None or own is ranked[0] or Cue.CREDIT in own.cues:
        return False
    if all(map(SHOWING_WORD.fullmatch, heading.list_content_words())):
        return False
    return own.name.has_event_noun or (own.is_plain and own.name.word_count > 1)
