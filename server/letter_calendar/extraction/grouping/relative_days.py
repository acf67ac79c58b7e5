"""Decides whether a word such as "Friday" or "today" dates an event."""

import re

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.names import read_name
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues, plan_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN
from letter_calendar.extraction.vocabulary.labels import LabelKind

# The time of "Friday" can be this many sentences later.
MAX_TIME_DISTANCE = 2
# The time of "tomorrow's meeting" can be further.
MAX_NAMED_TIME_DISTANCE = 8
# The time of the day that a message is about can be anywhere in a short message.
MAX_BODY_TIME_DISTANCE = 15
# The sentences after the subject that tell an invitation from a report.
OPENING_SENTENCE_COUNT = 3
# In "the seminar is today", the noun is among this many words before the date.
NOUN_WORD_DISTANCE = 3
# A footer's opening hours are at most this many lines below its address.
MAX_ADDRESS_DISTANCE = 2

# The "14 Oak S" of "14 Oak Street"
STREET_NUMBER = re.compile(r"\b\d{1,5} [A-Z]\w{1,20} [A-Z]")


def is_relative_event(
    anchor: Anchor, selected: list[Anchor], times: list[ClassifiedTime], analysis: Analysis
) -> bool:
    """Words like "Friday" and "today" are common in prose, so they need more than a date does."""
    sentence, stated = anchor.sentence, anchor.mention.expression
    is_indefinite = analysis.get_text_before(anchor.mention.span).endswith(" a ")
    # A signature can list working days, but "tomorrow 7pm" below a sign-off is a postscript.
    is_postscript = not stated.is_bare_weekday and _has_event_time(anchor.times)
    if is_indefinite or (sentence.is_signature and not is_postscript):
        return False
    is_weekday = stated.weekday is not None and not stated.has_day
    if is_weekday and _has_calendar_date(selected) and _is_in_footer(sentence, analysis):
        return False
    if anchor.date.is_new_value or find_change(sentence, anchor.clause):
        return True
    if sentence.get_label_kind(anchor.mention.span.start) is LabelKind.DATE:
        return True
    if not _has_event_time(anchor.times + (anchor.end.times if anchor.end else [])):
        return _is_untimed_event(anchor, selected, times, analysis)
    is_only_end = (
        selected and not anchor.end and all(item.role is TimeRole.END for item in anchor.times)
    )
    return not (is_only_end or (stated.is_bare_weekday and _is_habit(anchor)))


def _is_untimed_event(
    anchor: Anchor, selected: list[Anchor], times: list[ClassifiedTime], analysis: Analysis
) -> bool:
    """A day without a time in its clause needs a time below it, or an event that is ahead."""
    sentence = anchor.sentence
    is_attached = _is_beside_event_noun(anchor, analysis)
    is_near = anchor.mention.expression.day_offset in {0, 1}
    is_imminent = is_near and (is_attached or _is_in_subject(anchor, analysis))
    is_ahead = anchor.clause.search(date_cues.FUTURE_WORDS) is not None
    is_one_day = anchor.mention.expression.modifier and not anchor.mention.last_date
    has_details = times or find_event_nouns(analysis.sentences[0])
    is_arranged = has_details and not selected and anchor.clause.search(plan_cues.MEETING_VERB)
    is_today = _is_plain_today(anchor, analysis)
    if (is_one_day and find_event_nouns(anchor.clause)) or (is_arranged and not is_today):
        return True
    if (_has_calendar_date(selected) and not is_imminent) or _is_part_of_name(anchor, analysis):
        return False
    is_topic = not selected and (sentence.is_subject or _is_announced(anchor, analysis))
    if is_topic and _has_time_in_body(anchor, times, analysis):
        return True
    if sentence.is_subject and not selected and sentence.search(EVENT_NOUN):
        return _is_looked_ahead_to(anchor, analysis)
    if is_today and not is_attached:
        fields = analysis.list_below(sentence, MAX_NAMED_TIME_DISTANCE)
        return any(item.is_labelled and _gives_time(item, times) for item in fields)
    following = analysis.list_below(
        sentence, MAX_NAMED_TIME_DISTANCE if is_attached else MAX_TIME_DISTANCE
    )
    if any(_gives_time(item, times) for item in following):
        return True
    return is_ahead and not selected and _is_named(anchor, analysis)


def _is_in_footer(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether this line is in the last block, with or below the sender's street address."""
    if sentence.is_prose or sentence.block_index != analysis.sentences[-1].block_index:
        return False
    lines = [sentence, *analysis.list_above(sentence, MAX_ADDRESS_DISTANCE)]
    return any(
        line.block_index == sentence.block_index and STREET_NUMBER.search(line.original)
        for line in lines
    )


def _has_calendar_date(anchors: list[Anchor]) -> bool:
    return any(item.mention.is_calendar_date for item in anchors)


def _is_named(anchor: Anchor, analysis: Analysis) -> bool:
    """Whether a modifier, an event noun or the subject shows that one particular day is meant."""
    is_named = anchor.mention.expression.modifier or anchor.sentence.search(EVENT_NOUN)
    return bool(is_named) or _is_in_subject(anchor, analysis)


def _is_in_subject(anchor: Anchor, analysis: Analysis) -> bool:
    in_subject = select_within(analysis.dates, TextSpan(0, analysis.passage.subject_length))
    return any(item.first_date == anchor.mention.first_date for item in in_subject)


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


def _is_announced(anchor: Anchor, analysis: Analysis) -> bool:
    """Whether the day has a line to itself, or follows words such as "takes place"."""
    before = analysis.get_text_before(anchor.mention.span)
    is_alone = anchor.sentence.is_whole_line and not anchor.sentence.list_content_words()
    return is_alone or plan_cues.OCCURRENCE_BEFORE.search(before) is not None


def _has_time_in_body(anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis) -> bool:
    """Whether an event's time follows `anchor`, before any sentence that names another day."""
    is_event_named = anchor.sentence.search(EVENT_NOUN) is not None
    for sentence in analysis.list_below(anchor.sentence, MAX_BODY_TIME_DISTANCE):
        days = {item.first_date for item in select_within(analysis.dates, sentence)}
        if days - {anchor.mention.first_date}:
            break
        if _gives_time(sentence, times) and (is_event_named or _states_plan(sentence)):
            return True
    return False


def _states_plan(sentence: Sentence) -> bool:
    is_arranged = sentence.search(EVENT_NOUN) or sentence.search(plan_cues.MEETING_VERB)
    return bool(is_arranged) or not (sentence.is_prose or sentence.text.endswith("."))


def _is_looked_ahead_to(anchor: Anchor, analysis: Analysis) -> bool:
    """Whether a subject such as "Barbecue on Saturday" is not about one that has been."""
    opening = [anchor.sentence, *analysis.list_below(anchor.sentence, OPENING_SENTENCE_COUNT)]
    is_possessive = analysis.get_text_after(anchor.mention.span).startswith("'s")
    is_attribute = date_cues.ATTRIBUTE_BEFORE.search(analysis.get_text_before(anchor.mention.span))
    return not (is_possessive or is_attribute) and not any(
        item.search(date_cues.REPORT_WORDS) for item in opening
    )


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
