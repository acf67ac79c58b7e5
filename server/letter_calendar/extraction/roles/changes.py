"""Recognizes moves and cancellations, and pairs each new date with the one it supersedes."""

import re
from dataclasses import replace

from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import Excerpt, cache_in_source
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.types import ChangeKind
from letter_calendar.extraction.vocabulary import change_cues, change_hints

# The old and the new date of one move are at most this many sentences, and dates, apart.
MAX_SENTENCE_DISTANCE = 5
MAX_DATE_DISTANCE = 4
# A condition can follow its verb this closely: "is cancelled if it rains".
CONDITION_REACH = 35
# How many characters of a change's subject and of its object are read.
SUBJECT_REACH = 80
OBJECT_REACH = 35

CLAUSE_BREAK = re.compile(
    r"[;(]|, (?:and|but|so|nor)\b|\b(?:since|because|while|although|how|why|where|who)\b"
)
CONTRAST = re.compile(r"\b(?:but|please note|be aware|be advised)\b")
NEXT_CLAUSE = re.compile(r"[,;](?! if| unless)| (?:and(?! you will)|so|-) ")


def find_change(sentence: Sentence, clause: Excerpt | None = None) -> ChangeKind | None:
    """Return the change that a sentence announces. One that it only allows for does not count."""
    if sentence.is_boilerplate:
        return None
    change = _find_stated_change(clause or sentence)
    return _find_subject_change(sentence, change) if sentence.is_subject else change


def _find_subject_change(subject: Sentence, stated: ChangeKind | None) -> ChangeKind | None:
    is_absence = change_cues.NO_EVENT_SUBJECT.fullmatch(subject.text)
    if is_absence or subject.search(change_cues.SUBJECT_CANCELLATION):
        return ChangeKind.CANCELLED
    return stated or (ChangeKind.MOVED if subject.search(change_cues.SUBJECT_MOVE) else None)


@cache_in_source
def _find_stated_change(excerpt: Excerpt) -> ChangeKind | None:
    cancellation = excerpt.search(change_cues.CANCELLATION_WORDS)
    if not cancellation and excerpt.has_date:
        cancellation = _find_absence(excerpt)
    match = cancellation or excerpt.search(change_cues.MOVE_WORDS)
    if match is None:
        return None
    is_history = not excerpt.has_date and excerpt.search(change_cues.HISTORY_WORDS)
    if is_history or _is_conditional(excerpt, match):
        return None
    return ChangeKind.CANCELLED if cancellation else ChangeKind.MOVED


def _is_conditional(excerpt: Excerpt, verb: re.Match[str]) -> bool:
    """The "if" of "Sorry if it's late, but" and of "is off, so ring if" governs another verb."""
    contrasts = excerpt.slice(end=verb.start()).find_all(CONTRAST)
    start = max((match.end() for match in contrasts), default=excerpt.start)
    after = excerpt.slice(verb.end(), min(excerpt.end, verb.end() + CONDITION_REACH))
    end = next_clause.start() if (next_clause := after.search(NEXT_CLAUSE)) else after.end
    return excerpt.slice(start, end).search(change_cues.CONDITION_WORDS) is not None


def _find_absence(excerpt: Excerpt) -> re.Match[str] | None:
    """Find "no training", unless it ends a row such as "8 May, 9am, team photos, no game"."""
    match = excerpt.search(change_cues.NO_EVENT)
    before = excerpt.slice(end=match.start()) if match else None
    is_remark = before and before.has_time and before.list_content_words()
    return None if is_remark else match


def get_change_context(sentence: Sentence) -> Excerpt:
    """Return the words around the verb of a change, which say what has changed."""
    cues = (change_cues.CANCELLATION_WORDS, change_cues.MOVE_WORDS, change_hints.CHANGE_HINT)
    match = next(filter(None, map(sentence.search, cues)), None)
    if match is None:
        return sentence
    before = sentence.slice(max(sentence.start, match.start() - SUBJECT_REACH), match.start())
    after = sentence.slice(match.end(), min(sentence.end, match.end() + OBJECT_REACH))
    starts = [before.start, *(item.end() for item in before.find_all(CLAUSE_BREAK))]
    following_break = after.search(CLAUSE_BREAK)
    return sentence.slice(starts[-1], following_break.end() if following_break else after.end)


def hints_at_change(sentence: Sentence) -> bool:
    is_hint = sentence.search(change_hints.CHANGE_HINT) and not sentence.search(
        change_cues.CONDITION_WORDS
    )
    return bool(find_change(sentence) or (is_hint and not sentence.is_boilerplate))


def link_moved_dates(dates: list[ClassifiedDate], analysis: Analysis) -> list[ClassifiedDate]:
    """Often only one date of a move has a cue, and the other is the nearest date to it."""
    linked = list(dates)
    _link_from_new_dates(linked)
    _link_from_announcement(linked, analysis)
    _link_from_old_dates(linked, analysis)
    old_days = {item.superseded.first_date for item in linked if item.superseded}
    return [
        replace(item, role=DateRole.SUPERSEDED)
        if item.mention.first_date in old_days and not item.is_new_value
        else item
        for item in linked
    ]


def _link_pair(dates: list[ClassifiedDate], old_index: int, new_index: int) -> None:
    old, new = dates[old_index], dates[new_index]
    dates[old_index] = replace(old, role=DateRole.SUPERSEDED)
    dates[new_index] = replace(new, is_new_value=True, superseded=old.mention)


def _list_neighbours(dates: list[ClassifiedDate], index: int, role: DateRole) -> list[int]:
    """Return the indexes of the dates of `role` near `dates[index]`, the nearest first."""
    window = range(
        max(0, index - MAX_DATE_DISTANCE), min(len(dates), index + MAX_DATE_DISTANCE + 1)
    )
    distances = {
        other: abs(dates[other].sentence.index - dates[index].sentence.index)
        for other in window
        if other != index and dates[other].role is role
    }
    nearby = [other for other, distance in distances.items() if distance <= MAX_SENTENCE_DISTANCE]
    return sorted(
        nearby,
        key=lambda other: (
            distances[other],
            not dates[other].mention.is_calendar_date,
            abs(other - index),
        ),
    )


def _link_from_new_dates(dates: list[ClassifiedDate]) -> None:
    """Link "has moved to 8 May" to an old date, or to the date that its announcement names."""
    has_one_other = sum(item.role is DateRole.EVENT for item in dates) == 2
    for index, new in enumerate(dates):
        if not new.is_new_value:
            continue
        candidates = _list_neighbours(dates, index, DateRole.SUPERSEDED) + [
            other
            for other in _list_neighbours(dates, index, DateRole.EVENT)
            if other < index and _may_be_superseded(dates[other], new, has_one_other)
        ]
        if candidates:
            _link_pair(dates, candidates[0], index)


def _may_be_superseded(old: ClassifiedDate, new: ClassifiedDate, is_only_other: bool) -> bool:
    is_announced = old.sentence is new.sentence or find_change(old.sentence) is not None
    return not old.is_new_value and (
        is_announced or (is_only_other and not old.sentence.is_subject)
    )


def _link_from_announcement(dates: list[ClassifiedDate], analysis: Analysis) -> None:
    """Link "your appointment on 1 May has been rearranged" to the one other date that follows."""
    indexes = [
        index
        for index, item in enumerate(dates)
        if item.role is DateRole.EVENT and not item.sentence.is_subject
    ]
    if len(indexes) != 2 or any(item.superseded for item in dates):
        return
    old, new = (dates[index] for index in indexes)
    if old.is_new_value or old.mention.first_date == new.mention.first_date:
        return
    gives_new_time = change_cues.NEW_VALUE_BEFORE.search(old.sentence.text.rstrip("\x02. "))
    between = analysis.sentences[old.sentence.index : new.sentence.index + 1][
        :MAX_SENTENCE_DISTANCE
    ]
    is_replaced = any(item.search(change_cues.REPLACEMENT_WORDS) for item in between) or (
        old.sentence.search(change_cues.POSTPONEMENT_WORDS)
        and new.sentence.match(change_cues.SAME_EVENT_OPENING)
    )
    if find_change(old.sentence) and is_replaced and not gives_new_time:
        _link_pair(dates, *indexes)


def _is_move_evident(old: ClassifiedDate, new: ClassifiedDate, analysis: Analysis) -> bool:
    """In prose, "she previously spoke on 1 May" moves nothing that another sentence announces."""
    is_line = not old.sentence.is_prose and not old.sentence.text.endswith(".")
    if old.sentence is new.sentence or is_line:
        return True
    first, last = sorted((old.sentence, new.sentence), key=lambda item: item.index)
    around = [
        analysis.sentences[0],
        *analysis.list_above(first, 2),
        *analysis.sentences[first.index : last.index + 1],
    ]
    is_next = first is old.sentence and last.index == first.index + 1
    return any(map(hints_at_change, around)) or (
        is_next and last.match(change_cues.SAME_EVENT_OPENING) is not None
    )


def _link_from_old_dates(dates: list[ClassifiedDate], analysis: Analysis) -> None:
    """Link "originally 1 May" to the nearest date. With none, it is itself the changed event."""
    linked_spans = {item.superseded.span for item in dates if item.superseded}
    for index, old in enumerate(dates):
        if old.role is not DateRole.SUPERSEDED or old.span in linked_spans:
            continue
        neighbours = _list_neighbours(dates, index, DateRole.EVENT)
        nearest = dates[neighbours[0]] if neighbours else None
        is_same_day = nearest and nearest.mention.first_date == old.mention.first_date
        if is_same_day and find_change(old.sentence) is ChangeKind.CANCELLED:
            dates[index] = replace(old, role=DateRole.EVENT)
        elif nearest and not nearest.superseded and _is_move_evident(old, nearest, analysis):
            _link_pair(dates, index, neighbours[0])
        elif not neighbours and any(map(find_change, (old.sentence, analysis.sentences[0]))):
            dates[index] = replace(old, role=DateRole.EVENT)
