"""Completes a poster's title with a second line: its other half, its series or its kind."""

from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH, list_distinctive_words
from letter_calendar.extraction.titles.posters.names import Name
from letter_calendar.extraction.titles.posters.scorecard import Cue, ScoredName
from letter_calendar.extraction.vocabulary import poster_cues

# In ems of the larger line.
MAX_ADJACENT_GAP = 1.2
MIN_SIZE_SHARE = 0.2
MIN_DISTANT_SIZE_SHARE = 0.3
MAX_KIND_WORD_COUNT = 5
MAX_HALF_WORD_COUNT = 3
# A name that scores this near to the best is as likely to be the title.
MAX_PEER_MARGIN = 2.0
SEPARATOR = ": "


def find_companion(best: ScoredName, others: list[ScoredName]) -> ScoredName | None:
    """`others` must be in order of score."""
    return next((item for item in others if _fits(best, item) and _completes(best, item)), None)


def write_title(names: list[Name]) -> str:
    """Join one or two `names` from the top of the page down."""
    upper, *rest = sorted(names, key=lambda name: name.line.box.top)
    texts = [restore_case(name.original) for name in (upper, *rest)]
    return (" " if rest and _is_one_phrase(upper, rest[0]) else SEPARATOR).join(texts)


def _fits(best: ScoredName, other: ScoredName) -> bool:
    name, other_name = best.name, other.name
    length = len(name.original) + len(SEPARATOR) + len(other_name.original)
    words = set(name.excerpt.list_content_words())
    return (
        other.is_plain
        and other.cues.isdisjoint({Cue.SHORT, Cue.DATED, Cue.SENTENCE, Cue.LONG})
        and other_name.line.legibility == 1
        and not other_name.excerpt.search(poster_cues.LIST_HEADING)
        and length <= MAX_TITLE_LENGTH
        and other_name.line.font_size >= MIN_SIZE_SHARE * name.line.font_size
        and words.isdisjoint(other_name.excerpt.list_content_words())
    )


def _completes(best: ScoredName, other: ScoredName) -> bool:
    name, other_name = best.name, other.name
    is_peer = best.score - other.score <= MAX_PEER_MARGIN
    is_kind = (
        other_name.has_event_noun
        and not name.has_event_noun
        and other_name.word_count <= MAX_KIND_WORD_COUNT
    )
    is_generic = not list_distinctive_words(name.excerpt.text)
    if not _is_adjacent(name, other_name):
        is_large = other_name.line.font_size >= MIN_DISTANT_SIZE_SHARE * name.line.font_size
        return is_peer and (is_generic or (is_kind and is_large))
    return is_peer or is_kind or is_generic or name.word_count == 1


def _is_adjacent(first: Name, second: Name) -> bool:
    upper, lower = sorted((first.line.box, second.line.box), key=lambda box: box.top)
    gap = lower.top - upper.top - upper.height
    return (
        upper.page_index == lower.page_index
        and upper.left < lower.left + lower.width
        and lower.left < upper.left + upper.width
        and gap <= MAX_ADJACENT_GAP * max(first.line.font_size, second.line.font_size)
    )


def _is_one_phrase(upper: Name, lower: Name) -> bool:
    """Whether the lines read as "Winter Disco" does, and not as a name and its subtitle."""
    if not _is_adjacent(upper, lower) or upper.line_excerpt.text.endswith(":"):
        return False
    if poster_cues.OPEN_ENDING.search(upper.excerpt.text) or lower.excerpt.match(
        poster_cues.OPEN_BEGINNING
    ):
        return True
    is_short = max(upper.word_count, lower.word_count) <= MAX_HALF_WORD_COUNT
    is_organizer = poster_cues.ORGANIZER.search(upper.excerpt.text) and not lower.has_event_noun
    return is_short and not is_organizer and (lower.has_event_noun or lower.word_count == 1)
