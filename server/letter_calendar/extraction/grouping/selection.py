"""Picks one anchor for each event of a passage."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import takewhile

from letter_calendar.extraction import limits
from letter_calendar.extraction.grouping.anchors import Anchor, create_anchors
from letter_calendar.extraction.grouping.end_dates import attach_ends
from letter_calendar.extraction.grouping.ranges import resolve_ranges
from letter_calendar.extraction.grouping.repeats import get_start_time, is_repeat
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.labels import LabelKind

# Further mentions of an event add nothing, and would make the work per event unbounded.
MAX_REPEAT_COUNT = 10
# The time of "Friday" can be this many sentences later.
MAX_TIME_DISTANCE = 2
# On a ticket or a form, the time can be this many lines below the date.
MAX_FIELD_DISTANCE = 4
# The time of "tomorrow's meeting" can be further.
MAX_NAMED_TIME_DISTANCE = 8
# The time of a day that only the subject names can be anywhere in a short message.
MAX_BODY_TIME_DISTANCE = 15
# The sentences after the subject that tell an invitation from a report.
OPENING_SENTENCE_COUNT = 3
# In "the seminar is today", the noun is among this many words before the date.
NOUN_WORD_DISTANCE = 3


def select_anchors(
    dates: list[ClassifiedDate], times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """Return the anchors in text order. A deadline is one only if the passage has no event."""
    anchors = attach_ends(create_anchors(dates, times), analysis)
    events = resolve_ranges([anchor for anchor in anchors if anchor.date.role is DateRole.EVENT])
    day_count = len({item.mention.first_date for item in events if item.mention.is_calendar_date})
    selected: list[Anchor] = []
    for anchor in sorted(events, key=lambda item: _rank_by_detail(item, day_count, analysis)):
        matches = (
            index
            for index, item in enumerate(selected)
            if is_repeat(anchor, item, day_count, analysis)
        )
        if (index := next(matches, None)) is not None:
            repeats = (*selected[index].repeats, anchor)[:MAX_REPEAT_COUNT]
            selected[index] = replace(selected[index], repeats=repeats)
        elif anchor.mention.is_calendar_date or _is_relative_event(
            anchor, selected, times, analysis
        ):
            selected.append(anchor)
            limits.EVENT_COUNT.enforce(len(selected))
    if not selected:
        return list(filter(_is_obligation, anchors))[:1]
    return sorted(selected, key=lambda anchor: anchor.mention.span.start)


def _rank_by_detail(anchor: Anchor, day_count: int, analysis: Analysis) -> tuple[bool, ...]:
    """The most informative mention of an event sorts first, and represents it."""
    return (
        not anchor.date.is_new_value,
        anchor.sentence.is_subject,
        not anchor.mention.is_calendar_date,
        anchor.end is None,
        get_start_time(anchor) is None,
        not _precedes_time(anchor, MAX_TIME_DISTANCE, analysis),
        day_count > 1 and anchor.sentence.is_prose,
        not _precedes_time(anchor, MAX_FIELD_DISTANCE, analysis),
    )


def _precedes_time(anchor: Anchor, max_distance: int, analysis: Analysis) -> bool:
    below = analysis.list_below(anchor.sentence, max_distance)
    return any(item.has_time for item in takewhile(lambda item: not item.has_date, below))


def _is_obligation(anchor: Anchor) -> bool:
    is_deadline = anchor.date.role is DateRole.DEADLINE and anchor.mention.is_calendar_date
    return is_deadline and anchor.sentence.search(date_cues.OBLIGATION_WORDS) is not None


def _is_relative_event(
    anchor: Anchor, selected: list[Anchor], times: list[ClassifiedTime], analysis: Analysis
) -> bool:
    """Words like "Friday" and "today" are common in prose, so they need more than a date does."""
    sentence = anchor.sentence
    is_indefinite = analysis.get_text_before(anchor.mention.span).endswith(" a ")
    is_specific = not anchor.mention.expression.is_bare_weekday
    # A signature can list working days, but "tomorrow 7pm" below a sign-off is a postscript.
    is_signature = sentence.is_signature and not (is_specific and _has_event_time(anchor.times))
    if is_signature or (is_indefinite and not _precedes_noun(anchor, analysis)):
        return False
    if anchor.date.is_new_value or find_change(sentence, anchor.clause):
        return True
    if sentence.get_label_kind(anchor.mention.span.start) is LabelKind.DATE:
        return True
    has_rival = any(item.mention.is_calendar_date for item in selected)
    has_modifier = anchor.mention.expression.modifier is not None
    has_noun = sentence.search(EVENT_NOUN) is not None
    is_in_subject = any(
        item.first_date == anchor.mention.first_date
        for item in select_within(analysis.dates, TextSpan(0, analysis.passage.subject_length))
    )
    is_named = has_modifier or has_noun or is_in_subject
    if _has_event_time(anchor.times + (anchor.end.times if anchor.end else [])):
        is_habit = not is_specific and _is_habit(anchor)
        is_arranged = is_named or anchor.clause.search(date_cues.MEETING_VERB) is not None
        return not is_habit and (is_arranged or not has_rival)
    is_attached = _is_beside_event_noun(anchor, analysis)
    is_imminent = is_attached and anchor.mention.expression.day_offset in {0, 1}
    if (has_rival and not is_imminent) or _is_part_of_name(anchor, analysis):
        return False
    if sentence.is_subject and not selected:
        if any(_gives_time(item, times) for item in _list_body_about(anchor, analysis)):
            return True
        if has_noun:
            return _is_looked_ahead_to(anchor, analysis)
    if _is_plain_today(anchor, analysis) and not is_attached:
        fields = analysis.list_below(sentence, MAX_NAMED_TIME_DISTANCE)
        return any(item.is_labelled and _gives_time(item, times) for item in fields)
    following = analysis.list_below(
        sentence, MAX_NAMED_TIME_DISTANCE if is_attached else MAX_TIME_DISTANCE
    )
    if any(_gives_time(item, times) for item in following):
        return True
    return is_named and not selected and anchor.clause.search(date_cues.FUTURE_WORDS) is not None


def _is_habit(anchor: Anchor) -> bool:
    """Tell "we usually meet on Tuesday" from "we usually meet at 6, but this week on Tuesday"."""
    habit = anchor.clause.search(date_cues.HABIT_WORDS)
    return habit is not None and not anchor.clause.slice(habit.end()).search(
        date_cues.CONTRAST_WORDS
    )


def _has_event_time(times: list[ClassifiedTime]) -> bool:
    return any(item.role is not TimeRole.UNRELATED for item in times)


def _gives_time(sentence: Sentence, times: list[ClassifiedTime]) -> bool:
    is_past = sentence.search(date_cues.PAST_WORDS) and not sentence.search(date_cues.FUTURE_WORDS)
    return not sentence.has_date and not is_past and _has_event_time(select_within(times, sentence))


def _list_body_about(subject: Anchor, analysis: Analysis) -> Iterator[Sentence]:
    """Yield the sentences below the subject, up to the first that names another day."""
    for sentence in analysis.list_below(subject.sentence, MAX_BODY_TIME_DISTANCE):
        days = {item.first_date for item in select_within(analysis.dates, sentence)}
        if days - {subject.mention.first_date}:
            return
        yield sentence


def _is_looked_ahead_to(anchor: Anchor, analysis: Analysis) -> bool:
    """Whether a subject such as "Barbecue on Saturday" is not about one that has been."""
    opening = [anchor.sentence, *analysis.list_below(anchor.sentence, OPENING_SENTENCE_COUNT)]
    is_possessive = analysis.get_text_after(anchor.mention.span).startswith("'s")
    is_attribute = date_cues.ATTRIBUTE_BEFORE.search(analysis.get_text_before(anchor.mention.span))
    return not (is_possessive or is_attribute) and not any(
        item.search(date_cues.REPORT_WORDS) for item in opening
    )


def _precedes_noun(anchor: Anchor, analysis: Analysis) -> bool:
    """Tell "a Friday lunch" from "on a Friday"."""
    next_words = analysis.get_text_after(anchor.mention.span).split()[:NOUN_WORD_DISTANCE]
    return EVENT_NOUN.search(" ".join(next_words)) is not None


def _is_plain_today(anchor: Anchor, analysis: Analysis) -> bool:
    words = analysis.get_excerpt(anchor.mention.span)
    return anchor.mention.expression.day_offset == 0 and "tonight" not in words.folded


def _is_beside_event_noun(anchor: Anchor, analysis: Analysis) -> bool:
    """Tell "the seminar is today" and "today's seminar" from "book today"."""
    before = analysis.get_text_before(anchor.mention.span)
    after = analysis.get_text_after(anchor.mention.span)
    words = before.split()[-NOUN_WORD_DISTANCE:]
    if after.startswith("'s "):
        words += after.split()[1 : 1 + NOUN_WORD_DISTANCE]
    return EVENT_NOUN.search(" ".join(words)) is not None


def _is_part_of_name(anchor: Anchor, analysis: Analysis) -> bool:
    """Whether this is the "Friday" of a heading such as "Friday Night Lights"."""
    sentence = anchor.sentence
    if sentence.is_prose or sentence.is_subject or not anchor.mention.expression.is_bare_weekday:
        return False
    return sentence.is_whole_line and read_name(sentence.slice(anchor.mention.span.end)) is not None
