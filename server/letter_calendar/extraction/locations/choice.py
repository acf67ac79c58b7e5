"""Chooses an event's location among the places that its sentences name."""

from collections.abc import Iterator
from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt, list_content_words
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.addresses import (
    extend_in_line,
    extend_over_lines,
    has_street,
)
from letter_calendar.extraction.locations.candidates import (
    MIN_SCORE,
    ONLINE_SCORE,
    PREMISES_SCORE,
    VAGUE_SCORE,
    VENUE_SCORE,
    Location,
    create_location,
)
from letter_calendar.extraction.locations.fragments import OPEN_KINDS, find_fragments
from letter_calendar.extraction.locations.labels import find_labelled
from letter_calendar.extraction.locations.prepositions import (
    find_addresses,
    find_after_prepositions,
)
from letter_calendar.extraction.vocabulary import location_cues
from letter_calendar.extraction.vocabulary.venue_nouns import INSTITUTION, PREMISES_NOUN, VENUE_NOUN

# Two different places that score closer than this leave the choice in doubt.
MIN_MARGIN = 1.0
# A name that goes on to a street or a building beats that street or building alone.
CONFIRMED_SCORE = VENUE_SCORE + 0.5

# What a candidate loses for being away from the date's clause.
TIME_SENTENCE_PENALTY = 0.4
OTHER_LINE_PENALTY = 1.0
OTHER_CLAUSE_PENALTY = 2.0
OTHER_SENTENCE_PENALTY = 2.5
PENALTY_PER_SENTENCE = 0.25
MAX_PENALIZED_DISTANCE = 15
# A list's introduction is equally near to each of its entries.
SHARED_DISTANCE = 3


def choose_location(scope: Scope, time_sentence: Sentence | None) -> Location | None:
    """`time_sentence` gives the event's start time, and often its place too."""
    candidates = [
        replace(location, score=location.score - penalty)
        for text, sentence, penalty in _list_sources(scope, time_sentence)
        for location in _find_candidates(text, sentence, scope)
    ]
    candidates += _find_premises(scope)
    best = max(candidates, key=lambda item: item.score, default=None)
    if best is None or best.score < MIN_SCORE:
        return None
    close = [
        item for item in candidates if item.score > max(best.score - MIN_MARGIN, PREMISES_SCORE)
    ]
    return (
        best
        if all(_is_same_venue(item, best) for item in close)
        else replace(best, score=MIN_SCORE)
    )


def _is_same_venue(first: Location, second: Location) -> bool:
    first_words, second_words = (
        set(list_content_words(item.text.lower())) for item in (first, second)
    )
    return first is second or not first_words.isdisjoint(second_words)


def _list_sources(
    scope: Scope, time_sentence: Sentence | None
) -> Iterator[tuple[Excerpt, Sentence, float]]:
    """Yield each text to search, with its sentence and the penalty for its distance."""
    anchor = scope.anchor
    yield anchor.clause, anchor.sentence, 0
    if anchor.clause.span != anchor.sentence.span:
        yield anchor.sentence, anchor.sentence, OTHER_CLAUSE_PENALTY
    for sentence in [*scope.nearby, *scope.shared]:
        if sentence.is_signature or sentence.is_greeting:
            continue
        distance = (
            SHARED_DISTANCE if scope.is_shared(sentence) else scope.measure_distance(sentence)
        )
        penalty = (
            OTHER_SENTENCE_PENALTY
            if sentence.is_prose or sentence.is_subject
            else OTHER_LINE_PENALTY
        )
        penalty += PENALTY_PER_SENTENCE * min(distance, MAX_PENALIZED_DISTANCE)
        yield sentence, sentence, TIME_SENTENCE_PENALTY if sentence is time_sentence else penalty


def _find_candidates(text: Excerpt, sentence: Sentence, scope: Scope) -> Iterator[Location]:
    is_own = sentence is scope.anchor.sentence
    for labelled in find_labelled(sentence, is_own):
        yield create_location(extend_over_lines(labelled.name, scope.analysis), labelled.score)
    if sentence.cells and all(cell.kind not in OPEN_KINDS for cell in sentence.cells):
        return
    if online := text.search(location_cues.ONLINE_VENUE):
        yield create_location(text.slice_match(online), ONLINE_SCORE)
    for found in [
        *find_after_prepositions(text, is_own),
        *(find_addresses(text) if sentence.is_prose else ()),
        *find_fragments(text, sentence, scope),
    ]:
        venue = extend_over_lines(extend_in_line(found.name, text.end), scope.analysis)
        rest = venue.slice(found.name.end)
        is_confirmed = found.score >= VAGUE_SCORE and (
            has_street(rest) or (rest.search(VENUE_NOUN) and not rest.search(INSTITUTION))
        )
        if not venue.match(location_cues.ADDRESSEE):
            yield create_location(venue, CONFIRMED_SCORE if is_confirmed else found.score)


def _find_premises(scope: Scope) -> Iterator[Location]:
    """A booking with a clinic, salon or restaurant that names no other place is at its premises."""
    sentences = scope.sentences
    is_booking = any(item.search(location_cues.BOOKING_WORDS) for item in sentences)
    if not is_booking or any(item.search(location_cues.OFF_PREMISES_WORDS) for item in sentences):
        return
    for line in sentences:
        name = None if line.is_prose or line.is_subject else next(split_parts(line), None)
        if (
            name
            and name.is_capitalized
            and name.search(PREMISES_NOUN)
            and is_venue(name, is_expected=True)
        ):
            venue = extend_over_lines(extend_in_line(name, line.end), scope.analysis)
            yield create_location(venue, PREMISES_SCORE)
    sender = scope.analysis.passage.sender
    if sender and "@" not in sender and PREMISES_NOUN.search(sender.lower()):
        yield Location(sender, None, PREMISES_SCORE)
