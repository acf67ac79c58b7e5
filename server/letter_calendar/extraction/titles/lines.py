"""Finds and scores the titles that have a line or a cell to themselves."""

import re
from collections.abc import Iterator

from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.headings import is_heading
from letter_calendar.extraction.layout.names import split_parts
from letter_calendar.extraction.layout.nouns import find_event_nouns, is_venue
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.titles.candidates import (
    LABELLED_SCORE,
    Title,
    create_title,
    list_distinctive_words,
)
from letter_calendar.extraction.titles.line_names import read_line_name, trim_stop_words
from letter_calendar.extraction.vocabulary.event_nouns import PERIOD_NOUN
from letter_calendar.extraction.vocabulary.labels import LOOSE_LABELS, LabelKind
from letter_calendar.extraction.vocabulary.notices import BUTTON_LABEL, PERIODICAL
from letter_calendar.extraction.vocabulary.title_cues import OPPONENT_LEAD

# How strongly each position says that a line is the event's name.
ENTRY_SCORE = 8.0
"""Beside the date in a list."""
HEADLINE_SCORE = 7.5
"""In the largest type of a page."""
TICKET_HEADING_SCORE = 7.0
"""Directly above the date line of an item's only event."""
HEADING_SCORE = 6.5
"""Above the paragraph that has the date."""
SUBJECT_SCORE = 5.5
DETAIL_SCORE = 5.0
"""Beside the date, where a heading or a subject should be the name."""
NEARBY_LINE_SCORE = 4.0
WHOLE_SUBJECT_SCORE = 2.0
"""A subject in which no name was found."""

EVENT_NOUN_BONUS = 1.5
PENALTY_PER_SENTENCE = 0.15
PENALTY_PER_HEADLINE = 0.75
MAX_PENALIZED_DISTANCE = 10
MAX_HEADLINE_COUNT = 4
MAX_HEADING_DISTANCE = 3
# A subject or a headline is about the whole item, and says less about one of its several events.
SEVERAL_TOPICS_PENALTY = 2.25
# A letter's large type is its letterhead or its signature.
LETTER_PENALTY = 3.5

# "21 March - ": what follows is the event's name.
DATED_ENTRY = re.compile(r"\W{0,3}\x01+(?: -|:) ")


def find_line_titles(scope: Scope) -> list[Title]:
    lines = [*_list_entry(scope), *_list_headings(scope), *_list_item_headings(scope)]
    names = [
        (read_line_name(line, scope.analysis.get_sentence(line).is_prose), score)
        for line, score in lines
    ]
    return [
        *_find_labelled(scope),
        *_find_opponent(scope),
        *(create_title(name, score + _reward_event_noun(name)) for name, score in names if name),
        *_find_whole_subject(scope),
    ]


def _reward_event_noun(name: Excerpt) -> float:
    """The "week" that starts "week + tourney" is no event noun; that of "Book Week" is."""
    nouns = find_event_nouns(name)
    has_noun = any(
        noun.start() > name.start or not PERIOD_NOUN.fullmatch(noun.group()) for noun in nouns
    )
    return EVENT_NOUN_BONUS * has_noun


def _find_labelled(scope: Scope) -> Iterator[Title]:
    for sentence in scope.sentences:
        is_own = sentence is scope.anchor.sentence
        is_other_row = scope.is_shared(sentence) and len(sentence.cells) > 1
        score = LABELLED_SCORE - PENALTY_PER_SENTENCE * scope.measure_distance(sentence)
        for cell in () if is_other_row else sentence.cells:
            if cell.kind is LabelKind.OPPONENT and (opponent := trim_stop_words(cell.value)):
                yield create_title(opponent, score, prefix="Match v ")
            elif cell.kind is LabelKind.TITLE:
                # In the column "Event", even "Robot Lab" is a name.
                venue_like = cell.value.trim() if is_own and is_venue(cell.value) else None
                if name := read_line_name(cell.value, sentence.is_prose) or venue_like:
                    is_loose = (
                        cell.label in LOOSE_LABELS and not is_own and not find_event_nouns(name)
                    )
                    yield create_title(name, DETAIL_SCORE if is_loose else score)


def _find_opponent(scope: Scope) -> Iterator[Title]:
    parts = () if scope.anchor.sentence.is_prose else split_parts(scope.anchor.clause)
    for part in parts:
        if lead := part.match(OPPONENT_LEAD):
            yield create_title(part.slice(lead.end()), LABELLED_SCORE, prefix="Match v ")


def _list_entry(scope: Scope) -> Iterator[tuple[Excerpt, float]]:
    """Yield the date's own line, if it is like "Fri 12 Feb - Swimming carnival, 9.30am"."""
    sentence, clause = scope.anchor.sentence, scope.anchor.clause
    is_dated_entry = clause.match(DATED_ENTRY) is not None
    values = [cell.value for cell in sentence.cells if cell.kind is None]
    if sentence.is_subject or not values or not (is_dated_entry or sentence.is_whole_line):
        return
    if sentence.is_prose and not is_dated_entry:
        return
    entry = clause.slice(max(clause.start, values[0].start), min(clause.end, values[-1].end))
    first_part = next(split_parts(entry), entry)
    is_under_heading = (
        scope.heading and not is_dated_entry and first_part.start > scope.anchor.mention.span.start
    )
    yield entry, DETAIL_SCORE if scope.is_sole or is_under_heading else ENTRY_SCORE


def _list_headings(scope: Scope) -> Iterator[tuple[Excerpt, float]]:
    if scope.heading:
        yield scope.heading, _score_own_heading(scope.heading, scope)
    for sentence in [*scope.nearby, *scope.shared]:
        if sentence is not scope.heading and is_heading(sentence):
            distance = min(scope.measure_distance(sentence), MAX_PENALIZED_DISTANCE)
            yield sentence, NEARBY_LINE_SCORE - PENALTY_PER_SENTENCE * distance


def _score_own_heading(heading: Sentence, scope: Scope) -> float:
    dated = scope.anchor.sentence
    between = scope.analysis.sentences[heading.index + 1 : dated.index + 1]
    if scope.is_sole and any(item.is_prose for item in between):
        return DETAIL_SCORE
    if dated.is_prose or heading.is_prose or scope.measure_distance(heading) > MAX_HEADING_DISTANCE:
        return HEADING_SCORE
    return TICKET_HEADING_SCORE if scope.is_sole_topic else ENTRY_SCORE


def _list_item_headings(scope: Scope) -> Iterator[tuple[Excerpt, float]]:
    analysis = scope.analysis
    penalty = 0 if scope.is_sole_topic else SEVERAL_TOPICS_PENALTY
    subject = analysis.sentences[0]
    if subject.is_subject and not subject.is_greeting and not subject.search(PERIODICAL):
        yield subject, SUBJECT_SCORE - penalty
    if any(item.is_greeting for item in scope.nearby):
        penalty += LETTER_PENALTY
    for rank, span in enumerate(analysis.passage.headline_spans[:MAX_HEADLINE_COUNT]):
        headline = analysis.get_excerpt(span)
        if not headline.match(BUTTON_LABEL) and not headline.search(PERIODICAL):
            yield headline, HEADLINE_SCORE - PENALTY_PER_HEADLINE * rank - penalty


def _find_whole_subject(scope: Scope) -> Iterator[Title]:
    subject = scope.analysis.sentences[0]
    part = next(split_parts(subject), None) if subject.is_subject else None
    if part and list_distinctive_words(part.text):
        yield create_title(part, WHOLE_SUBJECT_SCORE)
