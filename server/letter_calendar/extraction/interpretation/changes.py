"""Recognizes moves and cancellations."""

from dataclasses import replace

from letter_calendar.extraction.interpretation.analysis import Analysis
from letter_calendar.extraction.interpretation.date_roles import ClassifiedDate, DateRole
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.types import ChangeKind, TextSpan

# The old and the new date of one move are at most this many sentences apart.
MAX_MOVE_SENTENCE_DISTANCE = 5
# How many dates on either side of one date are examined for its counterpart.
NEIGHBOUR_COUNT = 4


def link_moved_dates(dates: list[ClassifiedDate], analysis: Analysis) -> list[ClassifiedDate]:
    """Pair each new date with the date that it supersedes, where only one of them has a cue."""
    linked = list(dates)
    for index, item in enumerate(dates):
        if item.is_new_value:
            old_index = _find_old_index(linked, index, analysis)
            if old_index is not None:
                _link_pair(linked, old_index, index)
    _link_announced_move(linked, analysis)
    used_spans = {item.superseded.span for item in linked if item.superseded}
    for index, item in enumerate(dates):
        if item.role is DateRole.SUPERSEDED and item.mention.span not in used_spans:
            neighbours = _list_neighbours(linked, index)
            new_index = next((i for i in neighbours if linked[i].role is DateRole.EVENT), None)
            if new_index is not None and not linked[new_index].superseded:
                _link_pair(linked, index, new_index)
            elif new_index is None and find_change(item.sentence, analysis):
                linked[index] = replace(item, role=DateRole.EVENT)
    old_days = {item.superseded.first_date for item in linked if item.superseded}
    return [
        replace(item, role=DateRole.SUPERSEDED)
        if item.mention.first_date in old_days and not item.is_new_value
        else item
        for item in linked
    ]


def _link_announced_move(dates: list[ClassifiedDate], analysis: Analysis) -> None:
    """Link "your appointment on 1 May has been rearranged" to the one other date that follows."""
    indexes = [
        i
        for i, item in enumerate(dates)
        if item.role is DateRole.EVENT and not item.sentence.is_subject
    ]
    if len(indexes) != 2 or any(item.superseded for item in dates):
        return
    old, new = (dates[index] for index in indexes)
    is_new_time_given = cues.NEW_VALUE_BEFORE.search(
        analysis.get_masked(old.sentence.span).rstrip("\x02. ")
    )
    if old.is_new_value or is_new_time_given or old.mention.first_date == new.mention.first_date:
        return
    between = analysis.sentences[old.sentence.index : new.sentence.index + 1][
        :MAX_MOVE_SENTENCE_DISTANCE
    ]
    change = find_change(old.sentence, analysis)
    is_replaced = any(
        cues.REPLACEMENT_WORDS.search(analysis.get_masked(item.span)) for item in between
    )
    if change and is_replaced:
        _link_pair(dates, *indexes)


def _link_pair(dates: list[ClassifiedDate], old_index: int, new_index: int) -> None:
    dates[old_index] = replace(dates[old_index], role=DateRole.SUPERSEDED)
    old_mention = dates[old_index].mention
    dates[new_index] = replace(dates[new_index], is_new_value=True, superseded=old_mention)


def _list_neighbours(dates: list[ClassifiedDate], index: int) -> list[int]:
    """Return the indexes of the dates near `dates[index]`, the nearest first."""

    def measure_distance(other_index: int) -> int:
        return abs(dates[other_index].sentence.index - dates[index].sentence.index)

    window = range(max(0, index - NEIGHBOUR_COUNT), min(len(dates), index + NEIGHBOUR_COUNT + 1))
    nearby = [i for i in window if i != index and measure_distance(i) <= MAX_MOVE_SENTENCE_DISTANCE]
    return sorted(nearby, key=lambda i: (measure_distance(i), abs(i - index)))


def _find_old_index(dates: list[ClassifiedDate], index: int, analysis: Analysis) -> int | None:
    neighbours = _list_neighbours(dates, index)
    for other_index in neighbours:
        if dates[other_index].role is DateRole.SUPERSEDED:
            return other_index
    new = dates[index]
    for other_index in neighbours:
        other = dates[other_index]
        if other_index > index or other.is_new_value or other.role is not DateRole.EVENT:
            continue
        is_announced = other.sentence is new.sentence or find_change(other.sentence, analysis)
        is_only_other = (
            sum(item.role is DateRole.EVENT for item in dates[: NEIGHBOUR_COUNT * 2]) == 2
        )
        if is_announced or (is_only_other and not other.sentence.is_subject):
            return other_index
    return None


def find_change(
    sentence: Sentence, analysis: Analysis, clause: TextSpan | None = None
) -> ChangeKind | None:
    """Return the change that a sentence announces. One that it only allows for does not count."""
    text = analysis.get_masked(clause or sentence.span)
    if sentence.is_boilerplate:
        return None
    for pattern, kind in (
        (cues.CANCELLATION_WORDS, ChangeKind.CANCELLED),
        (cues.NO_EVENT, ChangeKind.CANCELLED),
        (cues.MOVE_WORDS, ChangeKind.MOVED),
    ):
        match = pattern.search(text)
        if pattern is cues.NO_EVENT and "\x01" not in text:
            continue
        if match and not cues.CONDITION_WORDS.search(text, 0, match.end() + 20):
            return kind
    return None
