"""Selects the sentences that can name an event, in the order in which they are searched."""

import re
from typing import NamedTuple

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.headings import is_button
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary.labels import LabelKind

MAX_HEADLINE_COUNT = 4
MAX_OTHER_DATE_DISTANCE = 8
# Further below the date, only a labelled field can name the event.
MAX_DISTANCE_BELOW = 5
TITLE_KINDS = {LabelKind.TITLE, LabelKind.OPPONENT}

# "2 x Junior Disco" names what is booked.
ORDER_LINE = re.compile(r"\d+ ?x ")


class Sources(NamedTuple):
    primary: list[Sentence]
    """The sentences of the date and the time, the subject, the heading and any title field."""
    above: list[Sentence]
    below: list[Sentence]


def group_sources(scope: Scope) -> Sources:
    sources = Sources([], [], [])
    own = [scope.anchor.sentence, scope.heading, find_time_sentence(scope)]
    if not find_event_nouns(scope.anchor.sentence):
        own.append(find_lead(scope))
    own_indexes = {item.index for item in own if item}
    for sentence in _list_related(scope):
        if sentence.index in own_indexes or _is_title_source(sentence, scope):
            sources.primary.append(sentence)
        elif _is_formula(sentence):
            continue
        elif sentence.index < scope.anchor.sentence.index or scope.is_repeat(sentence):
            sources.above.append(sentence)
        elif scope.measure_distance(sentence) <= MAX_DISTANCE_BELOW:
            sources.below.append(sentence)
    return sources


def list_headlines(scope: Scope) -> tuple[TextSpan, ...]:
    return scope.analysis.passage.headline_spans[:MAX_HEADLINE_COUNT]


def find_time_sentence(scope: Scope) -> Sentence | None:
    """Return the sentence directly below an untimed date, if it has a time."""
    dated = scope.anchor.sentence
    below = () if dated.has_time else scope.analysis.list_below(dated, 1)
    return next((item for item in below if item.has_time and not item.has_date), None)


def find_lead(scope: Scope) -> Sentence | None:
    """Return the sentence before the date's, if both are prose of one paragraph."""
    dated = scope.anchor.sentence
    above = scope.analysis.list_above(dated, 1) if dated.is_prose else ()
    return next(
        (item for item in above if item.is_prose and item.block_index == dated.block_index), None
    )


def _list_related(scope: Scope) -> list[Sentence]:
    analysis = scope.analysis
    related = [
        *scope.sentences,
        *(item for item in analysis.sentences[:1] if item.is_subject),
        *([scope.heading] if scope.heading else []),
        *map(analysis.get_sentence, list_headlines(scope)),
        # The scope leaves out a sentence with another date, which can still name an only event.
        *analysis.list_above(
            scope.anchor.sentence, MAX_OTHER_DATE_DISTANCE if scope.is_sole else 0
        ),
    ]
    return list({item.index: item for item in related}.values())


def _is_title_source(sentence: Sentence, scope: Scope) -> bool:
    return (
        (sentence.is_subject and not sentence.is_greeting)
        or (sentence.is_labelled and any(cell.kind in TITLE_KINDS for cell in sentence.cells))
        or any(map(sentence.overlaps, list_headlines(scope)))
    )


def _is_formula(sentence: Sentence) -> bool:
    """Whether the sentence is a greeting, a signature, small print or a button."""
    return (
        sentence.is_greeting
        or sentence.is_signature
        or sentence.is_boilerplate
        or (is_button(sentence) and not sentence.match(ORDER_LINE))
    )
