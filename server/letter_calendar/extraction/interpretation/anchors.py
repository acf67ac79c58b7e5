"""Picks the dates that events hang on, and merges repeated mentions of one event."""

import re
from dataclasses import dataclass, field, replace
from datetime import time
from itertools import groupby, pairwise

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.interpretation.analysis import (
    DATE_MASK,
    TIME_MASK,
    Analysis,
    TimeRole,
)
from letter_calendar.extraction.interpretation.changes import find_change
from letter_calendar.extraction.interpretation.date_roles import ClassifiedDate, DateRole
from letter_calendar.extraction.interpretation.layout import WORD, Sentence
from letter_calendar.extraction.interpretation.phrases import list_content_words
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.interpretation.vocabulary.event_nouns import (
    EVENT_NOUN,
    SPECIFIC_NOUN,
)
from letter_calendar.extraction.interpretation.vocabulary.words import STOP_WORDS
from letter_calendar.extraction.types import TextSpan

# A stay or a trip whose start and end are stated apart lasts at most this long.
MAX_STAY_DAY_COUNT = 31
MAX_END_SENTENCE_DISTANCE = 4
MAX_REPEAT_COUNT = 10
STARTING_ROLES = {DateRole.EVENT, DateRole.PERIOD_START}

# Between the dates of "5 and 12 March", which share everything else in their clause.
LIST_LINK = re.compile(r"[ ,&/+]{0,3}(?:(?:and|or) )?(?:on )?")
# Where one event's clause ends and the next begins, the strongest first.
CLAUSE_BREAKS = tuple(
    re.compile(pattern)
    for pattern in (
        r";",
        r"\b(?:and|or|but|so|then|while|followed by)\b|&",
        r"[|\t]",
        r",",
        r"\(| - ",
    )
)


@dataclass
class Anchor:
    date: ClassifiedDate
    clause: TextSpan
    """The part of the date's sentence that describes this event and no other."""
    end: "Anchor | None" = None
    """The separately stated end of an event of several days."""
    repeats: list["Anchor"] = field(default_factory=list)

    @property
    def mention(self) -> DateMention:
        return self.date.mention

    @property
    def sentence(self) -> Sentence:
        return self.date.sentence


def select_anchors(dates: list[ClassifiedDate], analysis: Analysis) -> list[Anchor]:
    """Return one anchor per event, in text order."""
    anchors = _attach_ends(split_clauses(dates, analysis), analysis)
    anchors = [anchor for anchor in anchors if anchor.date.role is DateRole.EVENT]
    # The most informative mention of an event represents it.
    ranked = sorted(
        anchors,
        key=lambda anchor: (
            not anchor.date.is_new_value,
            anchor.sentence.is_subject,
            not anchor.mention.is_calendar_date,
            _get_start_time(anchor, analysis) is None,
        ),
    )
    selected: list[Anchor] = []
    for anchor in ranked:
        original = next((item for item in selected if _is_repeat(anchor, item, analysis)), None)
        if original:
            original.repeats = [*original.repeats, anchor][:MAX_REPEAT_COUNT]
        elif anchor.mention.is_calendar_date or _is_relative_event(anchor, selected, analysis):
            selected.append(anchor)
            limits.EVENT_COUNT.enforce(len(selected))
    return sorted(selected, key=lambda anchor: anchor.mention.span.start)


def select_deadlines(dates: list[ClassifiedDate], analysis: Analysis) -> list[Anchor]:
    """Return the first deadline that asks the reader to do something, if there is one."""
    return [
        anchor
        for anchor in split_clauses(dates, analysis)
        if anchor.date.role is DateRole.DEADLINE and anchor.mention.is_calendar_date
        if cues.OBLIGATION_WORDS.search(analysis.get_masked(anchor.sentence.span))
    ][:1]


def split_clauses(dates: list[ClassifiedDate], analysis: Analysis) -> list[Anchor]:
    anchors: list[Anchor] = []
    for sentence, sentence_dates in groupby(dates, key=lambda item: item.sentence):
        lists: list[list[ClassifiedDate]] = []
        for item in sentence_dates:
            link_start = lists[-1][-1].mention.span.end if lists else None
            if link_start and (
                LIST_LINK.fullmatch(analysis.masked, link_start, item.mention.span.start)
                or _is_same_day(lists[-1][-1].mention, item.mention)
            ):
                lists[-1].append(item)
            else:
                lists.append([item])
        breaks = [_find_break(first[-1], second[0], analysis) for first, second in pairwise(lists)]
        bounds = pairwise([sentence.span.start, *breaks, sentence.span.end])
        for items, (start, end) in zip(lists, bounds, strict=True):
            anchors += [Anchor(item, TextSpan(start, end)) for item in items]
    return anchors


def _is_same_day(first: DateMention, second: DateMention) -> bool:
    """Whether one mention only restates the other, like the "Friday" in "5 March, Friday club"."""
    is_same_weekday = first.first_date.weekday() == second.first_date.weekday()
    return is_same_weekday and first.is_calendar_date != second.is_calendar_date


def _find_break(first: ClassifiedDate, second: ClassifiedDate, analysis: Analysis) -> int:
    start, end = first.mention.span.end, second.mention.span.start
    cell = second.sentence.get_cell(end)
    if cell and cell.span.start > start:
        return cell.span.start
    for pattern in CLAUSE_BREAKS:
        if matches := list(pattern.finditer(analysis.masked, start, end)):
            # A date that is no event needs no description, so its neighbour gets all it can.
            return matches[
                -1 if first.role is DateRole.EVENT and first.mention.is_calendar_date else 0
            ].start()
    time_before = re.search(rf"{TIME_MASK}+ (?:on )?\Z", analysis.masked[start:end])
    return start + time_before.start() if time_before else end


def _attach_ends(anchors: list[Anchor], analysis: Analysis) -> list[Anchor]:
    remaining: list[Anchor] = []
    for anchor in anchors:
        previous = remaining[-1] if remaining else None
        if previous and _is_end_of(anchor, previous, analysis):
            previous.end = anchor
            previous.date = replace(previous.date, role=DateRole.EVENT)
        else:
            remaining.append(anchor)
    return remaining


def _is_end_of(anchor: Anchor, previous: Anchor, analysis: Analysis) -> bool:
    day_count = (anchor.mention.first_date - previous.mention.first_date).days
    distance = anchor.sentence.index - previous.sentence.index
    if previous.end or previous.mention.last_date or previous.date.role not in STARTING_ROLES:
        return False
    if anchor.date.role in {DateRole.STAMP, DateRole.SUPERSEDED} or find_change(
        previous.sentence, analysis
    ):
        return False
    if (
        anchor.date.is_new_value
        or not 0 <= day_count <= MAX_STAY_DAY_COUNT
        or distance > MAX_END_SENTENCE_DISTANCE
    ):
        return False
    start_lead, lead = (
        analysis.get_text_before(item.mention.span).rsplit(DATE_MASK, 1)[-1]
        for item in (previous, anchor)
    )
    is_field = not anchor.sentence.is_prose and len(list_content_words(lead)) <= 3
    is_span = is_field and not (SPECIFIC_NOUN.search(lead) or "term" in lead or "school" in lead)
    if (is_span or (anchor.sentence.is_prose and day_count <= 7)) and any(
        first.search(start_lead) and last.search(lead) for first, last in cues.START_END_LEADS
    ):
        return True
    match = cues.END_DATE_BEFORE.search(lead)
    if not match or (match.group().startswith("return") and cues.OUTWARD_LEG.search(start_lead)):
        return False
    subject_words = list_content_words(lead[: match.start()])
    if distance == 0:
        return len(subject_words) <= 3
    # On a line of its own, "Check-out: 18 April" is an end but "Term ends: 18 April" is an event.
    return not subject_words and not match.group().startswith(("to", "until", "-"))


def _get_start_time(anchor: Anchor, analysis: Analysis) -> time | None:
    if TIME_MASK not in analysis.get_masked(anchor.clause):
        return None
    times = analysis.list_times(anchor.clause)
    starts = (item for item in times if item.role in {TimeRole.PLAIN, TimeRole.START})
    return next((item.mention.start for item in starts), None)


def _list_heading_words(anchor: Anchor, analysis: Analysis) -> set[str]:
    """Return the words of the heading that is directly above the anchor's date or dates."""
    for above in reversed(
        analysis.sentences[max(1, anchor.sentence.index - 2) : anchor.sentence.index]
    ):
        text = analysis.get_masked(above.span)
        if DATE_MASK not in text or list_content_words(text):
            is_heading = (
                above.is_whole_line
                and not above.is_prose
                and not above.is_greeting
                and not any(cell.kind for cell in above.cells)
            )
            return set(list_content_words(text)) if is_heading and DATE_MASK not in text else set()
    return set()


def _is_repeat(anchor: Anchor, original: Anchor, analysis: Analysis) -> bool:
    mention, first_date = anchor.mention, original.mention.first_date
    last_date = original.end.mention.first_date if original.end else original.mention.last_date
    if not mention.is_calendar_date and original.mention.is_calendar_date:
        stated = mention.expression
        is_bare_weekday = (
            stated.weekday is not None and not stated.modifier and not stated.day_offset
        )
        day_count = min(7, ((last_date or first_date) - first_date).days + 1)
        if is_bare_weekday and (mention.first_date - first_date).days % 7 < day_count:
            return True
    if mention.first_date != first_date:
        return False
    if mention.last_date and last_date and mention.last_date != last_date:
        return False
    start_time, original_time = (_get_start_time(item, analysis) for item in (anchor, original))
    words, original_words = (
        set(list_content_words(analysis.get_masked(item.clause))) for item in (anchor, original)
    )
    if anchor.sentence.is_subject or original.date.is_new_value:
        return True
    headings = [_list_heading_words(item, analysis) for item in (anchor, original)]
    if (
        all(headings)
        and headings[0].isdisjoint(headings[1] | original_words)
        and not (words and original_words and words & original_words)
        and len(analysis.dates) > 3
    ):
        return False
    if start_time and original_time:
        is_same_time = start_time == original_time
        are_entries = not anchor.sentence.is_prose and not original.sentence.is_prose
        return is_same_time and not (
            are_entries and words and original_words and not words & original_words
        )
    are_entries = not anchor.sentence.is_prose and not original.sentence.is_prose
    are_adjacent = abs(anchor.sentence.index - original.sentence.index) <= 2
    return not (
        are_entries and are_adjacent and words and original_words and words != original_words
    )


def _is_relative_event(anchor: Anchor, selected: list[Anchor], analysis: Analysis) -> bool:
    """ "Friday" and "today" are common in prose, so they need more than a calendar date does."""
    text = analysis.get_masked(anchor.clause)
    stated = anchor.mention.expression
    if anchor.sentence.is_signature or analysis.masked.startswith("s", anchor.mention.span.end):
        return False
    if anchor.date.is_new_value or find_change(anchor.sentence, analysis, anchor.clause):
        return True
    has_calendar_date = any(item.mention.is_calendar_date for item in selected)
    has_event_noun = EVENT_NOUN.search(analysis.get_masked(anchor.sentence.span)) is not None
    times = [
        item for item in analysis.list_times(anchor.clause) if item.role is not TimeRole.UNRELATED
    ]
    if times:
        is_habit = not stated.modifier and cues.HABIT_WORDS.search(text) is not None
        return not is_habit and (not has_calendar_date or has_event_noun or bool(stated.modifier))
    is_today = (
        stated.day_offset == 0
        and "tonight" not in analysis.folded[anchor.mention.span.start : anchor.mention.span.end]
    )
    next_word = WORD.match(analysis.masked, anchor.mention.span.end + 1)
    is_adjective = (
        next_word
        and analysis.masked[next_word.start() - 1] == " "
        and not anchor.sentence.is_prose
        and next_word.group() not in STOP_WORDS
    )
    if has_calendar_date or is_today or (is_adjective and not anchor.sentence.is_subject):
        return False
    following = analysis.sentences[anchor.sentence.index + 1 : anchor.sentence.index + 3]
    has_nearby_time = any(
        item.role is not TimeRole.UNRELATED and DATE_MASK not in analysis.get_masked(sentence.span)
        for sentence in following
        for item in analysis.list_times(sentence.span)
    )
    is_announced = cues.FUTURE_WORDS.search(text) and (has_event_noun or stated.modifier)
    return has_nearby_time or bool(is_announced and not selected)
