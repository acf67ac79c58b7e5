"""Finds the candidate titles that stand inside sentences."""

import re
from collections.abc import Sequence

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source, find_words
from letter_calendar.extraction.layout.headings import NAMING_KINDS
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import Candidate, create_candidate
from letter_calendar.extraction.titles.noun_phrases import is_verb
from letter_calendar.extraction.titles.phrases import find_phrases
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.vocabulary.ambiguous_nouns import AMBIGUOUS_NOUN
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.title_syntax import NON_MODIFIERS
from letter_calendar.extraction.vocabulary.words import FILLER_ADJECTIVES, STOP_WORDS

# A clause with no more content words than this has no name of its own: "and Thursday at 4pm".
MAX_ELLIPTICAL_WORD_COUNT = 2
# Any run of content words is a candidate in this many sentences before the date.
MAX_CHUNK_DISTANCE = 3
# Further from the date, a name in prose counts only with an event noun or in quotation marks.
MAX_NEAR_DISTANCE_BELOW = 1

INNER_CAPITAL = re.compile(r"\s[A-Z][A-Za-z]")
# Fields whose value can name the event.
PHRASE_KINDS = {*NAMING_KINDS, LabelKind.DATE}


def find_prose_candidates(sentence: Sentence, scope: Scope) -> list[Candidate]:
    if sentence.is_subject and not (scope.is_sole_topic or sentence is scope.anchor.sentence):
        return []
    # The "Parking:" that opens the date's sentence in a newsletter is a heading, and no label.
    is_dated_prose = sentence is scope.anchor.sentence and sentence.is_prose
    has_fields = sentence.is_labelled and not is_dated_prose
    if has_fields and not any(cell.kind in PHRASE_KINDS for cell in sentence.cells):
        return []
    if _is_remote(sentence, scope) and not find_event_nouns(sentence):
        return []
    phrases = list(find_phrases(sentence))
    if _has_chunks(sentence, scope):
        is_own = sentence is scope.anchor.sentence or sentence.is_subject
        phrases += [
            create_candidate(chunk, Evidence.CHUNK)
            for chunk in (_find_chunks(sentence) if is_own else _find_notable_chunks(sentence))
            if not any(chunk.overlaps(item.name) for item in phrases)
        ]
    if not has_fields:
        return phrases
    return [item for item in phrases if sentence.get_label_kind(item.name.start) in PHRASE_KINDS]


def _is_remote(sentence: Sentence, scope: Scope) -> bool:
    distance = scope.anchor.sentence.index - sentence.index
    is_near = -MAX_NEAR_DISTANCE_BELOW <= distance <= MAX_CHUNK_DISTANCE
    return not (is_near or sentence.is_subject or scope.is_repeat(sentence) or '"' in sentence.text)


def _has_chunks(sentence: Sentence, scope: Scope) -> bool:
    distance = scope.anchor.sentence.index - sentence.index
    return sentence.is_prose and (sentence.is_subject or 0 <= distance <= MAX_CHUNK_DISTANCE)


def _find_notable_chunks(sentence: Sentence) -> list[Excerpt]:
    """Away from the date, a run of words counts if it is a proper name or can be an event."""
    original = sentence.source.original
    has_capital = INNER_CAPITAL.search(original, sentence.start, sentence.end) is not None
    if not has_capital and not sentence.search(AMBIGUOUS_NOUN):
        return []
    return [
        chunk
        for chunk in _find_chunks(sentence)
        if (chunk.start > sentence.start and chunk.is_proper) or chunk.search(AMBIGUOUS_NOUN)
    ]


@cache_in_source
def _find_chunks(sentence: Excerpt) -> Sequence[Excerpt]:
    """Return each run of content words, without a verb or a filler at its start."""
    chunks = []
    position, word_before = sentence.start, ""
    for match in find_words(sentence):
        word = match.group()
        is_skipped = (
            match.start() < position
            or word in STOP_WORDS
            or word in FILLER_ADJECTIVES
            or word in NON_MODIFIERS
            or len(word) == 1
            or is_verb(sentence.slice_match(match), word_before)
        )
        word_before = word
        if not is_skipped and (chunk := read_name(sentence.slice(match.start()))):
            position = chunk.end
            chunks.append(chunk)
    return chunks
