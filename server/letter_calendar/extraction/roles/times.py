"""Decides what each time of a passage is for."""

import re
from dataclasses import dataclass
from datetime import time
from enum import Enum, auto

from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.grammar.times import TimeMention
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.opening_hours import is_about_opening_hours
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import change_cues, time_cues
from letter_calendar.extraction.vocabulary.labels import LabelKind

# A verb further back than this describes something else in the sentence.
CUE_WINDOW = 55

# The " 8pm" after the "show" of "Doors 7pm show 8pm", which shows that the cue is not the 7pm's.
NEXT_TIME = re.compile(rf"(?! for )[^,]{{0,12}}{TIME_MASK}")


class TimeRole(Enum):
    PLAIN = auto()
    START = auto()
    ARRIVAL = auto()
    END = auto()
    SUPERSEDED = auto()
    UNRELATED = auto()


ROLES_AFTER = (
    (time_cues.START_AFTER, TimeRole.START),
    (time_cues.ARRIVAL_AFTER, TimeRole.ARRIVAL),
    (time_cues.END_AFTER, TimeRole.END),
)


@dataclass(frozen=True)
class ClassifiedTime:
    mention: TimeMention
    sentence: Sentence
    role: TimeRole
    cue: str = ""
    """The word that decided the role, such as "doors"."""
    is_new_value: bool = False

    @property
    def span(self) -> TextSpan:
        return self.mention.span

    @property
    def value(self) -> time:
        return self.mention.start

    @property
    def is_main(self) -> bool:
        """Whether this can be the time at which an event itself starts."""
        return self.role in {TimeRole.PLAIN, TimeRole.START}

    @property
    def is_labelled(self) -> bool:
        return self.sentence.get_label_kind(self.span.start) in {LabelKind.TIME, LabelKind.DATE}


def classify_times(analysis: Analysis) -> list[ClassifiedTime]:
    return [_classify_time(mention, analysis) for mention in analysis.times]


def _classify_time(mention: TimeMention, analysis: Analysis) -> ClassifiedTime:
    sentence = analysis.get_sentence(mention.span)
    before = analysis.get_text_before(mention.span)
    if change_cues.OLD_VALUE_BEFORE.search(before):
        return ClassifiedTime(mention, sentence, TimeRole.SUPERSEDED)
    role, cue = _read_cue_after(analysis.get_text_after(mention.span)) or _read_cue_before(before)
    if change_cues.NEW_VALUE_BEFORE.search(before) and not change_cues.CONDITION_WORDS.search(
        before
    ):
        return ClassifiedTime(mention, sentence, role, cue, is_new_value=True)
    if sentence.is_boilerplate or _is_opening_time(sentence, analysis):
        return ClassifiedTime(mention, sentence, TimeRole.UNRELATED)
    if role is TimeRole.END and sentence.search(time_cues.ROUTINE_END_WORDS):
        role = TimeRole.UNRELATED
    elif role is TimeRole.END and mention.duration:
        role = TimeRole.PLAIN
    return ClassifiedTime(mention, sentence, role, cue)


def _is_opening_time(sentence: Sentence, analysis: Analysis) -> bool:
    is_dated = any(item.is_calendar_date for item in select_within(analysis.dates, sentence))
    return not is_dated and is_about_opening_hours(sentence, analysis)


def _read_cue_after(after: str) -> tuple[TimeRole, str] | None:
    """Read the "KO" of "10:30 KO"."""
    for pattern, role in ROLES_AFTER:
        match = pattern.match(after)
        if match and after[0] in " \t" and not NEXT_TIME.match(after, match.end()):
            return role, match.group().strip(" \t|-(")
    return None


def _read_cue_before(before: str) -> tuple[TimeRole, str]:
    lead = before.rsplit(TIME_MASK, 1)[-1][-CUE_WINDOW:]
    cues = list(time_cues.TIME_CUE.finditer(lead))
    if not cues:
        return (TimeRole.UNRELATED if time_cues.LIMIT_BEFORE.search(lead) else TimeRole.PLAIN), ""
    cue = cues[-1]
    role = TimeRole[str(cue.lastgroup)]
    # In "the fair returns on Friday at 6pm", the cue is about the day and not the time.
    spans_date = role in {TimeRole.START, TimeRole.ARRIVAL} or time_cues.DATE_SPANNING_CUE.match(
        cue.group()
    )
    if DATE_MASK in lead[cue.end() :] and not spans_date:
        return TimeRole.PLAIN, ""
    return role, cue.group()
