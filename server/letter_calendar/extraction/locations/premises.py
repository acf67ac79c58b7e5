"""Treats the sender, its letterhead and its signature as a place: that of a booking with it."""

import re
from collections.abc import Iterator
from itertools import takewhile

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations.candidates import Candidate, select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.vocabulary import location_cues, premises_cues, venue_nouns
from letter_calendar.extraction.vocabulary.given_names import PERSON_NAME

# A letterhead and a footer are within this many sentences of the item's ends.
STATIONERY_SENTENCE_COUNT = 6
# A letter's greeting follows the letterhead and the reader's address.
MAX_GREETING_INDEX = 12

# "Park, Ada" is a person, whatever the surname.
INVERTED_NAME = re.compile(r"[\w'-]+, [\w'-]+(?: \w\.?)?")


def list_edge_sentences(analysis: Analysis) -> list[Sentence]:
    """Return the subject, and the fragments that can be a letterhead or a footer."""
    head, tail = (
        analysis.sentences[:STATIONERY_SENTENCE_COUNT],
        analysis.sentences[-STATIONERY_SENTENCE_COUNT:],
    )
    edges = list(takewhile(lambda item: item.is_subject or not item.has_date, head))
    last_dated = analysis.get_sentence(analysis.dates[-1].span) if analysis.dates else head[0]
    edges += [
        item for item in tail if item.is_signature or item.block_index > last_dated.block_index
    ]
    return [item for item in edges if item.is_subject or not item.is_prose]


def is_stationery(sentence: Sentence, analysis: Analysis) -> bool:
    if sentence.is_signature or sentence.is_boilerplate:
        return True
    below = analysis.sentences[sentence.index + 1 : MAX_GREETING_INDEX + 1]
    return not sentence.is_subject and any(item.is_greeting for item in below)


def describe_visit(scope: Scope) -> Feature | None:
    """Tell whether the reader goes to the sender, or the event is elsewhere."""
    visits = {_describe_sentence(item) for item in scope.sentences if not item.is_signature}
    return next((item for item in (Feature.OFF_PREMISES, Feature.BOOKING) if item in visits), None)


@cache_in_source
def _describe_sentence(sentence: Excerpt) -> Feature | None:
    if sentence.search(premises_cues.OFF_PREMISES_WORDS):
        return Feature.OFF_PREMISES
    return Feature.BOOKING if sentence.search(premises_cues.BOOKING_WORDS) else None


def is_off_premises_event(scope: Scope) -> bool:
    """Whether the date's own clause names a delivery, a call or a journey."""
    return scope.anchor.clause.search(premises_cues.OFF_PREMISES_WORDS) is not None


def get_sender_name(analysis: Analysis) -> str:
    sender = analysis.passage.sender or ""
    return "" if "@" in sender else premises_cues.SENDER_SUFFIX.sub("", sender)


def find_sender(scope: Scope, is_settled: bool) -> Iterator[Candidate]:
    """`is_settled` says that the text has a likely place."""
    name = get_sender_name(scope.analysis)
    text = name.lower()
    has_noun = venue_nouns.VENUE_NOUN.search(text)
    has_word = venue_nouns.WEAK_VENUE_NOUN.search(text) or venue_nouns.DEDICATION.search(text)
    # With no venue word, only a booking shows that the name is that of a business.
    is_business = (
        has_noun
        or has_word
        or (
            name
            and not (is_settled or PERSON_NAME.match(text))
            and describe_visit(scope) is Feature.BOOKING
        )
    )
    if is_business and not INVERTED_NAME.fullmatch(text):
        conditions = {
            Feature.SENDER: True,
            Feature.VENUE_HEAD: has_noun,
            Feature.VENUE_WORD: has_word and not has_noun,
            Feature.BARE: not (has_noun or has_word),
            Feature.PERSON: name.count(" ") == 1 and PERSON_NAME.match(text),
            Feature.ORGANIZATION: location_cues.ORGANIZATION_NOUN.search(text),
        }
        yield Candidate(name, None, select_features(conditions))
