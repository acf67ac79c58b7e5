"""Collects the evidence of where a candidate title stands."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_heading
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import Candidate
from letter_calendar.extraction.titles.lines import is_dated_entry
from letter_calendar.extraction.titles.prose import MAX_ELLIPTICAL_WORD_COUNT
from letter_calendar.extraction.titles.scorecard import Evidence
from letter_calendar.extraction.titles.sources import find_lead, find_time_sentence, list_headlines
from letter_calendar.extraction.vocabulary import title_cues
from letter_calendar.extraction.vocabulary.date_cues import FUTURE_WORDS, PAST_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import TRADE_NOUN
from letter_calendar.extraction.vocabulary.notices import PERIODICAL
from letter_calendar.extraction.vocabulary.title_syntax import INDEFINITE_BEFORE

MAX_LEAD_IN_DISTANCE = 2
MAX_NEAR_DISTANCE = 4
# This many short lines directly above a line make it an item of a list.
LIST_LINE_COUNT = 2
# A letter greets its reader within this many lines of its letterhead.
LETTERHEAD_LINE_COUNT = 15

# The " is on " of "the quiz is on 3 May"
DATE_LINK = re.compile(
    r"[\"',:( -]{0,3}(?:(?:is|are|will|be|now|on|at|this|next|for|from|the|held) ){0,5}[\x01-\x03]"
)
# "we raised", but not "we need"
SIMPLE_PAST = re.compile(r"\b(?:we|i|they) [a-z]{2,12}(?<!e)ed\b")


def list_sentence_evidence(sentence: Sentence, scope: Scope) -> Iterator[Evidence]:
    """Yield the evidence that every candidate in `sentence` shares."""
    is_label = sentence.is_labelled or sentence.has_time
    if not sentence.is_prose and not is_label and sentence.search(PERIODICAL):
        yield Evidence.PERIODICAL
    if sentence.is_subject:
        yield Evidence.SUBJECT if scope.is_sole_topic else Evidence.SUBJECT_OF_SEVERAL
    elif sentence is not scope.anchor.sentence:
        yield from _list_distance_evidence(sentence, scope)
        if is_heading(sentence) and not sentence.is_labelled:
            yield from _list_heading_evidence(sentence, scope)


def list_position_evidence(
    candidate: Candidate, sentence: Sentence, scope: Scope
) -> Iterator[Evidence]:
    name = candidate.name
    if sentence.is_subject and scope.is_sole_topic and Evidence.LINE_NAME in candidate.evidence:
        if candidate.has_event_noun:
            yield Evidence.SUBJECT_EVENT
        if sentence.has_time or sentence is scope.anchor.sentence or scope.is_repeat(sentence):
            yield Evidence.ANNOUNCING_SUBJECT
        if name.original.islower() and not scope.anchor.sentence.original.islower():
            yield Evidence.INFORMAL_SUBJECT
    if sentence is scope.anchor.sentence and not sentence.is_subject:
        yield from _list_clause_evidence(name, scope)
    elif scope.is_repeat(sentence) and not sentence.is_subject and name.match_after(DATE_LINK):
        yield Evidence.NEXT_TO_DATE
    if any(map(name.overlaps, list_headlines(scope))):
        yield _classify_headline(sentence, scope)


def _classify_headline(headline: Sentence, scope: Scope) -> Evidence:
    below = scope.analysis.list_below(headline, LETTERHEAD_LINE_COUNT)
    if any(item.is_greeting for item in below):
        return Evidence.LETTERHEAD
    is_own = scope.is_sole_topic or headline in (scope.heading, scope.anchor.sentence)
    return Evidence.HEADLINE if is_own else Evidence.SUBJECT_OF_SEVERAL


def _list_clause_evidence(name: Excerpt, scope: Scope) -> Iterator[Evidence]:
    anchor = scope.anchor
    if not anchor.clause.overlaps(name):
        if len(anchor.clause.list_content_words()) <= MAX_ELLIPTICAL_WORD_COUNT:
            yield Evidence.BEFORE_ELLIPSIS
        return
    is_after_date = name.start > anchor.mention.span.start
    if anchor.sentence.is_prose and not is_dated_entry(scope):
        yield Evidence.DATE_CLAUSE
        if is_after_date:
            yield Evidence.AFTER_DATE
    else:
        yield Evidence.DATE_LINE if scope.is_sole else Evidence.ENTRY
        if is_after_date and scope.heading and not is_dated_entry(scope):
            yield Evidence.ENTRY_UNDER_HEADING
    if is_after_date and anchor.clause.slice(end=name.start).has_time:
        yield Evidence.AFTER_TIME
    if not is_after_date and name.match_after(DATE_LINK):
        yield Evidence.NEXT_TO_DATE


def _list_distance_evidence(sentence: Sentence, scope: Scope) -> Iterator[Evidence]:
    dated, distance = scope.anchor.sentence, scope.measure_distance(sentence)
    if scope.is_repeat(sentence):
        yield Evidence.REPEAT
        return
    if sentence is find_time_sentence(scope):
        yield Evidence.TIME_SENTENCE
        return
    if _is_under_date(sentence, scope):
        yield Evidence.UNDER_DATE
        return
    if scope.is_shared(sentence):
        yield Evidence.LIST_INTRODUCTION
    elif _is_in_lead(sentence, scope):
        yield Evidence.SAME_PARAGRAPH
    elif distance > MAX_NEAR_DISTANCE:
        yield Evidence.FAR
    if sentence.is_prose and sentence.block_index < dated.block_index and find_lead(scope):
        yield Evidence.OTHER_PARAGRAPH
    if sentence.index > dated.index:
        yield Evidence.BELOW if sentence.is_prose else Evidence.LINE_BELOW
        between = dated.slice(dated.end, sentence.end)
        if scope.is_sole and between.search(title_cues.CROSS_SELLING):
            yield Evidence.PROMOTED
    elif sentence.is_prose and distance <= MAX_LEAD_IN_DISTANCE and _refers_back(dated):
        yield Evidence.LEAD_IN
    if sentence.is_prose and _is_about_past(sentence):
        yield Evidence.PAST_SENTENCE
    if scope.is_sole_topic and _is_first_line(sentence, scope):
        yield Evidence.FIRST_LINE


def _is_in_lead(sentence: Sentence, scope: Scope) -> bool:
    dated = scope.anchor.sentence
    is_above = sentence.block_index == dated.block_index and sentence.index < dated.index
    return is_above and sentence.is_prose and dated.is_prose and not _introduces_event(dated)


def _introduces_event(dated: Sentence) -> bool:
    """Whether the date is for "a closing", which no earlier sentence can have named."""
    return any(
        INDEFINITE_BEFORE.search(dated.slice_match(noun).get_text_before())
        for noun in find_event_nouns(dated)
        if not TRADE_NOUN.fullmatch(noun.group())
    )


def _is_under_date(sentence: Sentence, scope: Scope) -> bool:
    dated = scope.anchor.sentence
    is_next = sentence.index == dated.index + 1 and sentence.block_index == dated.block_index
    has_heading = scope.heading is not None and scope.heading is not sentence
    return is_next and not (
        scope.is_sole or has_heading or dated.is_prose or scope.is_shared(sentence)
    )


def _is_about_past(sentence: Sentence) -> bool:
    has_past_verb = sentence.search(PAST_WORDS) or sentence.search(SIMPLE_PAST)
    return bool(has_past_verb) and not sentence.search(FUTURE_WORDS)


def _refers_back(dated: Sentence) -> bool:
    return not dated.is_prose or dated.search(title_cues.PRONOUN_SUBJECT) is not None


def _is_first_line(sentence: Sentence, scope: Scope) -> bool:
    above = scope.analysis.list_above(sentence, 3)
    return all(item.is_subject or item.is_greeting for item in above)


def _list_heading_evidence(heading: Sentence, scope: Scope) -> Iterator[Evidence]:
    if heading is scope.heading:
        yield Evidence.OWN_HEADING if scope.is_sole_topic else Evidence.SECTION_HEADING
    if heading.index < scope.anchor.sentence.index:
        yield Evidence.HEADING_ABOVE
    above = scope.analysis.list_above(heading, LIST_LINE_COUNT)
    if (
        all(item.block_index == heading.block_index and not item.is_prose for item in above)
        and above
    ):
        yield Evidence.IN_LIST
