"""Decides what each time of a sentence is for."""

import re

from letter_calendar.extraction.grammar.times import TimeMention
from letter_calendar.extraction.interpretation.analysis import (
    DATE_MASK,
    TIME_MASK,
    Analysis,
    ClassifiedTime,
    TimeRole,
)
from letter_calendar.extraction.interpretation.date_roles import is_about_opening_hours
from letter_calendar.extraction.interpretation.spans import select_within
from letter_calendar.extraction.interpretation.vocabulary import cues

# A verb further back than this describes something else in the sentence.
TIME_CUE_WINDOW = 55


ROLES_AFTER = (
    (cues.START_AFTER, TimeRole.START),
    (cues.ARRIVAL_AFTER, TimeRole.ARRIVAL),
    (cues.END_AFTER, TimeRole.END),
)


def classify_times(analysis: Analysis) -> list[ClassifiedTime]:
    return [_classify_time(mention, analysis) for mention in analysis.times]


def _classify_time(mention: TimeMention, analysis: Analysis) -> ClassifiedTime:
    sentence = analysis.get_sentence(mention.span)
    text = analysis.get_masked(sentence.span)
    before = analysis.get_text_before(mention.span)
    if cues.OLD_VALUE_BEFORE.search(before):
        return ClassifiedTime(mention, sentence, TimeRole.SUPERSEDED)
    if cues.NEW_VALUE_BEFORE.search(before) and not cues.CONDITION_WORDS.search(before):
        role, cue = _read_cue(before, analysis.get_text_after(mention.span))
        return ClassifiedTime(mention, sentence, role, cue, is_new_value=True)
    has_calendar_date = any(
        item.is_calendar_date for item in select_within(analysis.dates, sentence.span)
    )
    if sentence.is_boilerplate or (
        is_about_opening_hours(sentence, analysis) and not has_calendar_date
    ):
        return ClassifiedTime(mention, sentence, TimeRole.UNRELATED)
    role, cue = _read_cue(before, analysis.get_text_after(mention.span))
    if role is TimeRole.END and re.search(
        r"as (?:usual|normal)|(?:usual|normal) time|day before", text
    ):
        role = TimeRole.UNRELATED
    if mention.duration and role is TimeRole.END:
        role = TimeRole.PLAIN
    return ClassifiedTime(mention, sentence, role, cue)


def _read_cue(before: str, after: str) -> tuple[TimeRole, str]:
    own_text = before.rsplit(TIME_MASK, 1)[-1][-TIME_CUE_WINDOW:]
    for pattern, role in ROLES_AFTER:
        match = pattern.match(after)
        # In "Doors 7pm, show 8pm", "show" belongs to the next time.
        if (
            match
            and after[0] in " \t"
            and TIME_MASK not in after[: match.end() + 12].split(",")[0].split(" for ")[0]
        ):
            return role, match.group().strip()
    matches = list(cues.TIME_CUE.finditer(own_text))
    # In "the fair returns on Friday at 6pm", the cue is about the day and not the time.
    if (
        matches
        and DATE_MASK in own_text[matches[-1].end() :]
        and not cues.DAY_SPANNING_CUE.match(matches[-1].group())
    ):
        return TimeRole.PLAIN, ""
    if matches:
        return TimeRole[str(matches[-1].lastgroup).upper()], matches[-1].group()
    return (TimeRole.UNRELATED if cues.LIMIT_BEFORE.search(own_text) else TimeRole.PLAIN), ""
