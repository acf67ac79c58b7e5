"""Lists an event's candidates, and describes how each relates to the event and to the item."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import replace

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.locations import features, premises
from letter_calendar.extraction.locations.candidates import Candidate, select_features
from letter_calendar.extraction.locations.features import Feature
from letter_calendar.extraction.locations.identity import list_name_words
from letter_calendar.extraction.locations.labels import find_labelled
from letter_calendar.extraction.locations.mentions import find_mentions
from letter_calendar.extraction.locations.online import find_online
from letter_calendar.extraction.vocabulary.location_cues import INTRODUCTION_ENDING, SAME_VENUE
from letter_calendar.extraction.vocabulary.venue_nouns import PREMISES_NOUN

# A sentence further than this from the date is distant.
NEAR_RADIUS = 5
OUTER_RADIUS = 30
# Outside the event's own sentences, only a candidate with one of these is considered.
STATIONERY_FEATURES = (features.ADDRESS, features.STREET, features.NAMED_VENUE, features.ONLINE)
OUTER_FEATURES = {features.STATIONERY, features.SUBJECT, features.FOOTER, features.SOLE_EVENT}
# The "Ottavio" of "Your reservation at Ottavio is confirmed"
BOOKED_NAME = re.compile(
    r"(?:\b(?:booking|reservation|table(?: for \w+)?|appointment|stay|visit|confirmed|booked) "
    r"at |\b(?:reservation|table)(?: confirm\w+)?(?: for| with|:| -) (?!\d))"
    r"(?P<name>.{2,50}?)(?:$|[,:(!|]| [-\u2013\u2014] | (?:is|on|has|for|confirmed|tomorrow)\b)",
    re.IGNORECASE,
)


def list_candidates(scope: Scope, time_sentence: Sentence | None) -> list[Candidate]:
    """`time_sentence` gives the event's start time, and often its place too."""
    found = sorted(
        _search_sentences(scope, time_sentence), key=lambda item: (item.score, len(item.text))
    )
    # Each line of an address extends to the same end.
    unique = {item.excerpt.end: item for item in found if item.excerpt}
    candidates = [*unique.values(), *premises.find_sender(scope.analysis), *_find_same_venue(scope)]
    if not candidates:
        return []
    visit = premises.describe_visit(scope)
    first = scope.analysis.sentences[0]
    subject_words = list_name_words(first.original if first.is_subject else "")
    booked = BOOKED_NAME.search(first.original) if first.is_subject else None
    booked_words = list_name_words(booked["name"] if booked else "")
    sender_words = list_name_words(premises.get_sender_name(scope.analysis))
    names = [list_name_words(item.text.split(",")[0]) for item in candidates]
    name_counts = Counter(names)
    described = []
    for candidate, words in zip(candidates, names, strict=True):
        is_sender = candidate.has_any(features.SENDER)
        is_organizer = is_sender or candidate.has_any(features.STATIONERY, features.FOOTER)
        is_online = candidate.has_any(features.ONLINE)
        has_name = bool(words) and not is_online
        conditions = {
            features.IN_SUBJECT: has_name
            and words <= subject_words
            and not candidate.has_any(features.SUBJECT),
            features.SUBJECT_VENUE: has_name and words == booked_words,
            features.IN_SENDER: has_name and words <= sender_words and not is_sender,
            features.ONLY_TITLE: candidate.has_any(features.FIRST_IN_ENTRY)
            and not candidate.has_any(features.ROOM, features.ROOM_CODE, features.ADDRESS)
            and not _has_other_title(scope),
            features.UNTIMED: time_sentence is None,
            features.SIGNED: features.BOOKING in visit
            and has_name
            and words == sender_words
            and not is_sender,
            features.REPEATED: has_name and name_counts[words] > 1,
            features.PREMISES: is_organizer and PREMISES_NOUN.search(candidate.text.lower()),
            features.HOME_VISIT: features.OFF_PREMISES in visit
            and candidate.has_any(features.ADDRESS)
            and not is_organizer
            and words.isdisjoint(sender_words),
        }
        is_premises = is_organizer or (has_name and words <= sender_words)
        added = select_features(conditions) | (visit if is_premises and not is_online else set())
        described.append(replace(candidate, features=candidate.features | added))
    return described


def _find_same_venue(scope: Scope) -> Iterator[Candidate]:
    """Read "same place" as the candidates of the sentence above."""
    if scope.anchor.sentence.search(SAME_VENUE):
        for above in scope.analysis.list_above(scope.anchor.sentence, 1):
            for candidate in find_mentions(above, is_own=True, analysis=scope.analysis):
                yield replace(candidate, features=candidate.features | {features.OWN_CLAUSE})


def _has_other_title(scope: Scope) -> bool:
    if scope.heading or (scope.is_sole and scope.analysis.passage.is_document):
        return True
    titling = [scope.anchor.clause, scope.analysis.sentences[0], *scope.shared]
    return any(map(find_event_nouns, titling))


def _search_sentences(scope: Scope, time_sentence: Sentence | None) -> Iterator[Candidate]:
    analysis = scope.analysis
    in_scope = {item.index: item for item in scope.sentences}
    edges = {item.index: item for item in _list_outer_sentences(scope)}
    for index, sentence in (in_scope | edges).items():
        if sentence.is_greeting and not sentence.has_date:
            continue
        is_own = index == scope.anchor.sentence.index or sentence is time_sentence
        found = [
            *find_labelled(sentence, is_own, analysis),
            *find_online(sentence),
            *find_mentions(sentence, is_own or scope.is_repeat(sentence), analysis),
        ]
        for candidate in found:
            if candidate.excerpt and (index in in_scope or candidate.has_any(*STATIONERY_FEATURES)):
                added = _describe_relation(candidate.excerpt, sentence, scope, time_sentence)
                if index not in in_scope:
                    added = added & OUTER_FEATURES | {features.OUT_OF_SCOPE}
                if candidate.has_any(features.ONLINE):
                    added -= {
                        features.STATIONERY,
                        features.FOOTER,
                        features.HEADING,
                        features.OTHER_EVENT,
                    }
                yield replace(candidate, features=candidate.features | added)


def _list_outer_sentences(scope: Scope) -> list[Sentence]:
    """Return sentences that can name the event's place even when they are not in its scope."""
    analysis, dated = scope.analysis, scope.anchor.sentence
    radius = OUTER_RADIUS if scope.is_sole else 0
    return [
        *premises.list_edge_sentences(analysis),
        *analysis.list_above(dated, radius),
        *analysis.list_below(dated, radius),
    ]


def _describe_relation(
    venue: Excerpt, sentence: Sentence, scope: Scope, time_sentence: Sentence | None
) -> frozenset[Feature]:
    anchor, analysis = scope.anchor, scope.analysis
    is_document = analysis.passage.is_document
    if sentence.index == anchor.sentence.index:
        clause = features.OWN_CLAUSE if anchor.clause.overlaps(venue) else features.OTHER_CLAUSE
        return select_features({clause: True, features.DOCUMENT: is_document})
    distance = scope.measure_distance(sentence)
    is_shared = scope.is_shared(sentence)
    is_timed = sentence is time_sentence or scope.is_repeat(sentence)
    time_line = _find_time_line_above(venue, sentence, analysis)
    is_introduced = _is_introduced(venue, analysis)
    is_headline = any(map(venue.overlaps, analysis.passage.headline_spans[:1]))
    return select_features(
        {
            features.TIME_SENTENCE: is_timed,
            features.ADJACENT: distance == 1 and not sentence.is_subject,
            features.DISTANT: distance > NEAR_RADIUS and not (is_shared or sentence.is_subject),
            features.SAME_BLOCK: sentence.block_index == anchor.sentence.block_index,
            features.SHARED: is_shared,
            features.SOLE_EVENT: scope.is_sole_topic,
            features.PROSE: sentence.is_prose,
            features.ABOVE_DATE: sentence.index < anchor.sentence.index,
            features.FOOTER: not (is_document or is_introduced or time_line)
            and _is_footer(sentence, scope),
            features.SUBJECT: sentence.is_subject,
            features.STATIONERY: not is_introduced and premises.is_stationery(sentence, analysis),
            features.DOCUMENT: is_document,
            features.HEADING: sentence is scope.heading or is_headline,
            features.INTRODUCED: is_introduced,
            features.BELOW_TIME: time_line,
            features.BELOW_OTHER_TIME: time_line
            and time_line.index != anchor.sentence.index
            and time_line is not time_sentence,
            features.OTHER_EVENT: not is_timed and _follows_other_event(venue, sentence, scope),
        }
    )


def _is_footer(sentence: Sentence, scope: Scope) -> bool:
    last = scope.analysis.sentences[-1]
    is_apart = sentence.block_index > scope.anchor.sentence.block_index
    return is_apart and sentence.block_index == last.block_index and not sentence.is_prose


def _is_introduced(venue: Excerpt, analysis: Analysis) -> bool:
    line = analysis.get_sentence(venue)
    above = analysis.list_above(line, 1) if venue.start == line.start and not line.is_prose else []
    return any(item.search(INTRODUCTION_ENDING) and not item.is_labelled for item in above)


def _find_time_line_above(venue: Excerpt, line: Sentence, analysis: Analysis) -> Sentence | None:
    """If `venue` starts `line`, return the line above it that is a date or a time."""
    if line.is_prose or line.slice(end=venue.start).list_content_words():
        return None
    lines = (
        item for item in analysis.list_above(line, 1) if not (item.is_prose or item.is_subject)
    )
    return next((item for item in lines if item.has_date or item.has_time), None)


def _follows_other_event(venue: Excerpt, sentence: Sentence, scope: Scope) -> bool:
    """Whether the words before `venue` name an event that the date and the subject do not."""
    nouns = find_event_nouns(sentence.slice(end=max(sentence.start, venue.start)))
    known = f"{scope.anchor.sentence.text} {scope.analysis.sentences[0].text}"
    specific = [noun.group() for noun in nouns if noun["specific"]]
    return bool(specific) and not any(noun in known for noun in specific)
