"""Completes a poster's title with a second line: its other half, its series or its kind."""

from letter_calendar.extraction.layout.names import restore_case
from letter_calendar.extraction.titles.candidates import MAX_TITLE_LENGTH, list_distinctive_words
from letter_calendar.extraction.titles.posters.names import Name
from letter_calendar.extraction.titles.posters.scorecard import OTHER_PURPOSES, Cue, ScoredName
from letter_calendar.extraction.vocabulary import poster_cues
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME

# In ems of the larger line.
MAX_ADJACENT_GAP = 1.2
MAX_PHRASE_GAP = 0.7
MIN_SIZE_SHARE = 0.2
MIN_DISTANT_SIZE_SHARE = 0.3
MIN_HALF_SIZE_SHARE = 0.7
# As a multiple of the body's size.
MIN_TOPIC_SIZE = 1.25
MAX_KIND_WORD_COUNT = 5
MAX_HALF_WORD_COUNT = 3
MAX_HEADLINE_WORD_COUNT = 4
# A name that scores this near to the best is as likely to be the title.
MAX_PEER_MARGIN = 2.0
SEPARATOR = ": "
MAX_CONTEXT_WORD_COUNT = 8
MIN_CONTEXT_SIZE = 0.95
UNFIT_HEADLINE_CUES = frozenset(
    {Cue.ORGANIZER, Cue.FOOTER, Cue.LONG, Cue.QUESTION, Cue.SINGLE_WORD, Cue.TAGLINE}
)
UNFIT_CONTEXT_CUES = (OTHER_PURPOSES - {Cue.INTRODUCER}) | {Cue.SENTENCE, Cue.FOOTER}


def find_companion(
    best: ScoredName, others: list[ScoredName], date_start: int
) -> ScoredName | None:
    """`others` must be in order of score. `date_start` is the offset of the event's date."""
    fitting = [item for item in others if _fits(best, item)]
    if best.name.excerpt.search(poster_cues.SERIES) and (topic := _find_topic(fitting)):
        return topic
    completions = (item for item in fitting if _completes(best, item))
    above_date = (item for item in fitting if item.name.excerpt.end <= date_start)
    headlines = (item for item in above_date if _may_be_name(best, item))
    return next(completions, None) or next(headlines, None)


def find_context(best: ScoredName, others: list[ScoredName]) -> ScoredName | None:
    """Return the kind of event or else its host, by which a doubtful name can be recognised."""
    usable = [
        item
        for item in others
        if item.cues.isdisjoint(UNFIT_CONTEXT_CUES) and item.name.line.legibility == 1
        if 1 < item.name.word_count <= MAX_CONTEXT_WORD_COUNT and item.name.size >= MIN_CONTEXT_SIZE
        if len(best.name.original + SEPARATOR + item.name.original) <= MAX_TITLE_LENGTH
    ]
    kinds = (item for item in usable if item.name.has_event_noun and Cue.DATED not in item.cues)
    hosts = (item for item in usable if item.cues & {Cue.ORGANIZER, Cue.INTRODUCER})
    return next(kinds, None) or next(hosts, None)


def write_title(names: list[Name]) -> str:
    """Join one or two `names` from the top of the page down."""
    upper, *rest = sorted(names, key=lambda name: name.line.box.top)
    texts = [restore_case(name.original) for name in (upper, *rest)]
    is_unbroken = texts[0].endswith("?") or any(_is_one_phrase(upper, lower) for lower in rest)
    joined = (" " if is_unbroken else SEPARATOR).join(texts)
    return joined if len(joined) <= MAX_TITLE_LENGTH else max(texts, key=len)


def is_continuation(word: Name, other: Name) -> bool:
    """Whether `other` is the rest of the name that `word` belongs to, or its kind of event."""
    is_large = other.line.font_size >= MIN_DISTANT_SIZE_SHARE * word.line.font_size
    return _is_adjacent(word, other) and (is_large or other.has_event_noun)


def _find_topic(candidates: list[ScoredName]) -> ScoredName | None:
    """Return the name of one talk of a series, or else its speaker's."""
    names = [
        item
        for item in candidates
        if item.name.word_count > 1 and item.cues.isdisjoint({Cue.ORGANIZER, Cue.FOOTER})
        if item.name.size >= MIN_TOPIC_SIZE or Cue.TITLE_LABEL in item.cues
    ]
    topics = (item for item in names if not PERSON_NAME.fullmatch(item.name.excerpt.text))
    return next(topics, names[0] if names else None)


def _fits(best: ScoredName, other: ScoredName) -> bool:
    name, other_name = best.name, other.name
    words = set(name.excerpt.list_content_words())
    adds_kind = other_name.ends_with_event_noun and not name.has_event_noun
    other_words = other_name.excerpt.list_content_words()
    return (
        other.is_plain
        and other.cues.isdisjoint({Cue.SHORT, Cue.DATED, Cue.SENTENCE})
        and other_name.line.legibility == 1
        and not other_name.excerpt.search(poster_cues.LIST_HEADING)
        and not _is_remnant(best, other)
        and other_name.line.font_size >= MIN_SIZE_SHARE * name.line.font_size
        and (words.isdisjoint(other_words) or (adds_kind and not words.issubset(other_words)))
    )


def _is_remnant(best: ScoredName, other: ScoredName) -> bool:
    """Detect a label, an audience, or a stray word that `best` does not need."""
    name = other.name
    is_label = name.line_excerpt.text.endswith(":") and name.line.box.top > best.name.line.box.top
    is_stray = Cue.LOWER_CASE in other.cues or other.cues >= {Cue.SINGLE_WORD, Cue.ORGANIZER}
    is_small = name.line.font_size < MIN_HALF_SIZE_SHARE * best.name.line.font_size
    is_audience = (
        name.excerpt.search(poster_cues.WELCOME) and name.word_count <= MAX_HALF_WORD_COUNT
    )
    return bool(is_label or is_audience or (is_stray and is_small))


def _completes(best: ScoredName, other: ScoredName) -> bool:
    name, other_name = best.name, other.name
    length = len(name.original) + len(SEPARATOR) + len(other_name.original)
    if length > MAX_TITLE_LENGTH or not other.cues.isdisjoint({Cue.LONG, Cue.QUESTION}):
        return False
    is_peer = best.score - other.score <= MAX_PEER_MARGIN
    is_adjacent = _is_adjacent(name, other_name)
    is_better_kind = other_name.ends_with_event_noun and not name.ends_with_event_noun
    is_kind = (
        other_name.has_event_noun
        and (not name.has_event_noun or (is_adjacent and is_better_kind))
        and other_name.word_count <= MAX_KIND_WORD_COUNT
        and "," not in other_name.original
    )
    is_series = other_name.excerpt.search(poster_cues.SERIES) is not None
    is_generic = not list_distinctive_words(name.excerpt.text)
    if not is_adjacent:
        is_large = other_name.line.font_size >= MIN_DISTANT_SIZE_SHARE * name.line.font_size
        is_full_name = (
            other_name.ends_with_event_noun
            and other_name.word_count > 1
            and Cue.FOOTER not in other.cues
        )
        return (is_peer and (is_generic or is_series)) or (
            is_kind and is_large and (is_peer or is_full_name)
        )
    return is_peer or is_kind or is_generic or name.word_count == 1


def _may_be_name(best: ScoredName, other: ScoredName) -> bool:
    """Whether `other` is a second headline, which is the event's name if `best` is a slogan."""
    name, other_name = best.name, other.name
    return (
        (other_name.ends_with_event_noun or not name.has_event_noun)
        and best.score - other.score > MAX_PEER_MARGIN
        and other_name.word_count <= MAX_HEADLINE_WORD_COUNT
        and other.cues.isdisjoint(UNFIT_HEADLINE_CUES)
        and other_name.size >= max(MIN_TOPIC_SIZE, MIN_DISTANT_SIZE_SHARE * name.size)
        and other_name.line.box.top > name.line.box.top
        and len(name.original + SEPARATOR + other_name.original) <= MAX_TITLE_LENGTH
    )


def _is_adjacent(first: Name, second: Name, max_gap: float = MAX_ADJACENT_GAP) -> bool:
    upper, lower = sorted((first.line.box, second.line.box), key=lambda box: box.top)
    gap = lower.top - upper.top - upper.height
    return (
        upper.page_index == lower.page_index
        and upper.left < lower.left + lower.width
        and lower.left < upper.left + upper.width
        and gap <= max_gap * max(first.line.font_size, second.line.font_size)
    )


def _is_one_phrase(upper: Name, lower: Name) -> bool:
    """Whether the lines read as "Winter Disco" does, and not as a name and its subtitle."""
    if not _is_adjacent(upper, lower, MAX_PHRASE_GAP) or upper.line_excerpt.text.endswith(":"):
        return False
    if poster_cues.OPEN_ENDING.search(upper.excerpt.text) or lower.excerpt.match(
        poster_cues.OPEN_BEGINNING
    ):
        return True
    is_short = max(upper.word_count, lower.word_count) <= MAX_HALF_WORD_COUNT
    is_organizer = poster_cues.ORGANIZER.search(upper.excerpt.text) and not lower.has_event_noun
    return is_short and not is_organizer and (lower.has_event_noun or lower.word_count == 1)
