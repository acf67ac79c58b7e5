"""Scores the titles that stand inside sentences."""

from collections.abc import Iterator
from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import Title, create_title
from letter_calendar.extraction.titles.phrases import Phrase, PhraseKind, find_phrases
from letter_calendar.extraction.vocabulary.date_cues import FUTURE_WORDS, PAST_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import AMENITY
from letter_calendar.extraction.vocabulary.labels import LabelKind
from letter_calendar.extraction.vocabulary.title_cues import BACKGROUND_BEFORE

PHRASE_SCORES = {
    PhraseKind.SPECIFIC: 8.0,
    PhraseKind.MODIFIED: 7.5,
    PhraseKind.NAMED: 6.5,
    PhraseKind.WEAK: 6.0,
    PhraseKind.GENERIC: 3.5,
}
INTRODUCED_BONUS = 1.0
# With neither an event noun nor a capital, a sentence's subject can be anything.
COMMON_NOUN_PENALTY = 1.5
BACKGROUND_PENALTY = 2.5
# "Dinner" after the date is more often a detail of the event than its name.
AFTER_DATE_PENALTY = 0.75
# Of two phrases before the date, the nearer wins.
PENALTY_PER_CHARACTER = 0.005

# What a phrase loses for being away from the date's clause.
ELLIPSIS_PENALTY = 0.5
"""The clause "and Thursday at 4pm" has no name, and takes the one before it."""
LEAD_IN_PENALTY = 1.0
"""The sentence repeats the date, or leads up to a date line."""
EARLIER_SENTENCE_PENALTY = 2.0
OTHER_CLAUSE_PENALTY = 2.25
LATER_SENTENCE_PENALTY = 3.0
PENALTY_PER_SENTENCE = 0.15
MAX_PENALIZED_DISTANCE = 10
MAX_LEAD_IN_DISTANCE = 2
MAX_ELLIPTICAL_WORD_COUNT = 2

# Fields whose value can name the event.
NAMING_KINDS = {None, LabelKind.TITLE, LabelKind.DATE}


def find_prose_titles(scope: Scope) -> Iterator[Title]:
    for text, sentence, penalty in _list_sources(scope):
        for phrase in find_phrases(text):
            if sentence.get_label_kind(phrase.excerpt.start) in NAMING_KINDS:
                score = _score_phrase(phrase, sentence, scope) - penalty
                title = create_title(phrase.excerpt, score, phrase.prefix)
                yield replace(title, is_from_prose=sentence.is_prose)


def _list_sources(scope: Scope) -> Iterator[tuple[Excerpt, Sentence, float]]:
    """Yield each text to search, with its sentence and the penalty for its distance."""
    clause, dated = scope.anchor.clause, scope.anchor.sentence
    yield clause, dated, 0
    if clause.span != dated.span:
        is_elliptical = len(clause.list_content_words()) <= MAX_ELLIPTICAL_WORD_COUNT
        yield dated, dated, ELLIPSIS_PENALTY if is_elliptical else OTHER_CLAUSE_PENALTY
    for sentence in [*scope.nearby, *scope.shared]:
        if not (sentence.is_signature or sentence.is_greeting or is_button(sentence)):
            yield sentence, sentence, _penalize_distance(sentence, scope)


def _penalize_distance(sentence: Sentence, scope: Scope) -> float:
    dated = scope.anchor.sentence
    distance = min(scope.measure_distance(sentence), MAX_PENALIZED_DISTANCE)
    is_earlier = sentence.index < dated.index
    is_lead_in = is_earlier and distance <= MAX_LEAD_IN_DISTANCE and not dated.is_prose
    if is_lead_in or scope.is_repeat(sentence):
        return LEAD_IN_PENALTY
    penalty = EARLIER_SENTENCE_PENALTY if is_earlier else LATER_SENTENCE_PENALTY
    is_about_past = sentence.search(PAST_WORDS) and not sentence.search(FUTURE_WORDS)
    return penalty + PENALTY_PER_SENTENCE * distance + BACKGROUND_PENALTY * bool(is_about_past)


def _score_phrase(phrase: Phrase, sentence: Sentence, scope: Scope) -> float:
    excerpt = phrase.excerpt
    is_own = sentence is scope.anchor.sentence
    score = PHRASE_SCORES[phrase.kind] + INTRODUCED_BONUS * phrase.is_introduced
    if phrase.kind is PhraseKind.NAMED and not excerpt.is_capitalized:
        score -= COMMON_NOUN_PENALTY
    is_amenity = not is_own and not sentence.is_subject and AMENITY.fullmatch(excerpt.text)
    if is_amenity or BACKGROUND_BEFORE.search(excerpt.get_text_before(25)):
        score -= BACKGROUND_PENALTY
    if is_own:
        gap = scope.anchor.mention.span.start - excerpt.end
        score -= (
            AFTER_DATE_PENALTY if gap < 0 else min(gap * PENALTY_PER_CHARACTER, AFTER_DATE_PENALTY)
        )
    return score
