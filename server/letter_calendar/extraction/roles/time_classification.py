"""Decides what each time of a passage is for."""

import re
from dataclasses import replace
from datetime import timedelta

from letter_calendar.extraction.grammar.context import NEW_DATE_BEFORE
from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.grammar.time_mention import TimeMention
from letter_calendar.extraction.grammar.vocabulary import MOVE_VERB
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.opening_hours import is_about_opening_hours
from letter_calendar.extraction.roles.times import (
    MAX_PRELUDE_LENGTH,
    ClassifiedTime,
    TimeRole,
    is_shortly_before,
    measure_gap,
)
from letter_calendar.extraction.vocabulary import change_cues, time_cues

# A verb further back than this describes something else in the sentence.
CUE_WINDOW = 55
# Refreshments are at most this many sentences from the main part of an event.
MAX_PRELUDE_DISTANCE = 2
# The start that an arrival precedes is among this many times on either side of it.
ASSEMBLY_RADIUS = 4

PHRASE_BREAK = re.compile(rf"[,;(|{DATE_MASK}{TIME_MASK}]")
# The "close" of "27 Larch Close" is no verb.
STREET_CLOSE = re.compile(r"\d[a-z]?,? (?!we |will )[a-z']{3,15} close\b")
SUBJECT_BREAK = re.compile(r"[;(]|, (?:the|and|we)\b| and (?:the|we)\b| (?:then|but|so) ")
# The " 8pm" after the "show" of "Doors 7pm show 8pm", which shows that the cue is not the 7pm's.
NEXT_TIME = re.compile(rf"(?! for | and )[^,]{{0,12}}{TIME_MASK}")
# The " (doors 7pm)" of "8pm (doors 7pm)"
TIMED_ASIDE = re.compile(rf" ?\([^(){TIME_MASK}]{{1,25}}{TIME_MASK}")
# The rest of "your 9.15 has moved to 3 June at 10.45"
MOVE_AFTER = re.compile(
    rf"[^,;{TIME_MASK}]{{0,50}} {MOVE_VERB} (?:to|for) {DATE_MASK}+,? (?:at )?{TIME_MASK}"
)
# Only a machine's clock or a stopwatch gives the seconds.
TIMESTAMP = re.compile(r"\d\d?:\d\d:(?!00|01|59)")
ROLES_AFTER = (
    (time_cues.START_AFTER, TimeRole.START),
    (time_cues.ARRIVAL_AFTER, TimeRole.ARRIVAL),
    (time_cues.END_AFTER, TimeRole.END),
)


def classify_times(analysis: Analysis) -> list[ClassifiedTime]:
    times = [_classify_time(mention, analysis) for mention in analysis.times]
    times = [
        _promote_assembly(
            item, times[max(0, index - ASSEMBLY_RADIUS) : index + ASSEMBLY_RADIUS + 1]
        )
        for index, item in enumerate(times)
    ]
    return [
        _mark_prelude(item, times[max(0, index - 1) : index + 2], analysis)
        for index, item in enumerate(times)
    ]


def _promote_assembly(item: ClassifiedTime, neighbours: list[ClassifiedTime]) -> ClassifiedTime:
    """ "Meet at 9.30" is an arrival before "kick-off at 10", and is otherwise the start."""
    if item.role is not TimeRole.ARRIVAL or not time_cues.ASSEMBLY_CUE.fullmatch(item.cue):
        return item
    is_followed = any(
        is_shortly_before(item, other) and not _is_during(other, item)
        for other in neighbours
        # The event that is named with its date does not start at the time of a later remark.
        if other.role is TimeRole.START
        or (other.is_main and not (item.sentence.has_date and _is_remark(other, item)))
    )
    return item if is_followed else replace(item, role=TimeRole.PLAIN)


def _is_remark(item: ClassifiedTime, assembly: ClassifiedTime) -> bool:
    sentence = item.sentence
    is_apart = sentence.is_prose and sentence is not assembly.sentence and not sentence.has_date
    return is_apart and not sentence.search(time_cues.GENERIC_EVENT_WORDS)


def _is_during(item: ClassifiedTime, assembly: ClassifiedTime) -> bool:
    """Whether `item` is like the 7pm of "we meet from 6 to 9, with a break at 7pm"."""
    return measure_gap(assembly, item) < (assembly.mention.duration or timedelta())


def _mark_prelude(
    item: ClassifiedTime, neighbours: list[ClassifiedTime], analysis: Analysis
) -> ClassifiedTime:
    """Make an arrival of the first time of "coffee from 7pm, talk at 7.30pm"."""
    if not item.is_main or item.is_new_value or item.sentence.is_subject:
        return item
    mains = [other for other in neighbours if other.is_main and _leads_into(item, other)]
    cue = time_cues.PRELUDE_WORDS.search(_get_caption(item, analysis)) if mains else None
    # A dinner starts with its reception.
    if cue is None or (
        time_cues.SOCIAL_WORDS.match(cue.group())
        and time_cues.MEAL_WORDS.search(_get_caption(mains[0], analysis))
    ):
        return item
    return replace(item, role=TimeRole.ARRIVAL, cue=cue.group())


def _leads_into(first: ClassifiedTime, second: ClassifiedTime) -> bool:
    gap = measure_gap(first, second)
    start, end = sorted([first.span.start, second.span.start])
    is_near = abs(first.sentence.index - second.sentence.index) <= MAX_PRELUDE_DISTANCE
    is_over = (first.mention.duration or timedelta()) <= gap
    return (
        timedelta() < gap <= MAX_PRELUDE_LENGTH
        and is_near
        and is_over
        and not first.sentence.slice(start, end).has_date
    )


def _get_caption(item: ClassifiedTime, analysis: Analysis) -> str:
    """Return the words that name what happens at this time, on whichever side they stand."""
    before = analysis.get_text_before(item.span)
    if _has_captions_after(item.sentence) and not before.endswith((" at ", " from ")):
        return PHRASE_BREAK.split(analysis.get_text_after(item.span).lstrip(" ("))[0]
    return PHRASE_BREAK.split(before.rstrip(" \t,("))[-1]


def _has_captions_after(sentence: Sentence) -> bool:
    """Whether the sentence is set like "7pm doors 8pm show", and not like "doors 7pm show 8pm"."""
    lead = sentence.text.partition(TIME_MASK)[0].removeprefix("time:")
    return not sentence.is_prose and not list_content_words(lead.rpartition(DATE_MASK)[2])


def _classify_time(mention: TimeMention, analysis: Analysis) -> ClassifiedTime:
    sentence = analysis.get_sentence(mention.span)
    before = analysis.get_text_before(mention.span)
    if mention.is_restatement or TIMESTAMP.match(analysis.get_excerpt(mention.span).folded):
        return ClassifiedTime(mention, sentence, TimeRole.UNRELATED)
    after = analysis.get_text_after(mention.span)
    if _is_superseded(mention, before, after):
        return ClassifiedTime(mention, sentence, TimeRole.SUPERSEDED)
    role, cue = _read_cue(before, after, sentence)
    if change_cues.NEW_VALUE_BEFORE.search(before) and not change_cues.CONDITION_WORDS.search(
        before
    ):
        return ClassifiedTime(mention, sentence, role, cue, is_new_value=True)
    if sentence.is_boilerplate or _is_opening_time(mention, before, analysis):
        return ClassifiedTime(mention, sentence, TimeRole.UNRELATED)
    phrase = f"{before.rpartition(TIME_MASK)[2]} {after.partition(',')[0]}"
    if role is TimeRole.END and time_cues.ROUTINE_END_WORDS.search(phrase):
        role = TimeRole.UNRELATED
    elif mention.duration and (role is TimeRole.END or cue == "rsvp"):
        role = TimeRole.PLAIN
    return ClassifiedTime(mention, sentence, role, cue)


def _is_superseded(mention: TimeMention, before: str, after: str) -> bool:
    if mention.duration and before.endswith("from "):
        # In "from 9 until 11 to 10 until 12", one range replaces another.
        is_replaced = after.startswith(f" to {TIME_MASK}")
        if is_replaced or " to " not in after:
            return is_replaced
    if MOVE_AFTER.match(after):
        return True
    return bool(change_cues.OLD_VALUE_BEFORE.search(before)) and not NEW_DATE_BEFORE.search(before)


def _is_opening_time(mention: TimeMention, before: str, analysis: Analysis) -> bool:
    sentence = analysis.get_sentence(mention.span)
    if mention.arrival or any(
        item.is_calendar_date for item in select_within(analysis.dates, sentence)
    ):
        return False
    is_facility = time_cues.FACILITY_WORDS.search(before.rpartition(TIME_MASK)[2])
    is_contact = mention.duration and sentence.search(time_cues.CONTACT_WORDS)
    is_undated_aside = (is_facility or is_contact) and not sentence.has_date
    return bool(is_undated_aside) or is_about_opening_hours(sentence, analysis)


def _read_cue(before: str, after: str, sentence: Sentence) -> tuple[TimeRole, str]:
    has_captions_after = _has_captions_after(sentence)
    # The "KO" of "10:30 KO"
    for pattern, role in ROLES_AFTER:
        match = pattern.match(after)
        if not match or after[0] not in " \t" or TIMED_ASIDE.match(after):
            continue
        if match.group().endswith(("sharp", "prompt")) and _has_end_cue(before):
            break
        if has_captions_after or not NEXT_TIME.match(after, match.end()):
            return role, match.group().strip(" \t|-(")
    _, previous_time, lead = before.rpartition(TIME_MASK)
    # In "7pm doors, 8pm music", the word after the previous time is that time's cue.
    follows_time = previous_time and has_captions_after and lead[1:2].isalpha()
    if follows_time and (caption := time_cues.ARRIVAL_AFTER.match(lead)):
        lead = lead[caption.end() :]
    return _read_cue_before(lead[-CUE_WINDOW:])


def _has_end_cue(before: str) -> bool:
    """The "sharp" of "we finish at 2 sharp" does not make a start of it."""
    role, _ = _read_cue_before(before.rpartition(TIME_MASK)[2][-CUE_WINDOW:])
    return role is TimeRole.END


def _read_cue_before(lead: str) -> tuple[TimeRole, str]:
    lead = STREET_CLOSE.sub("", lead)
    cues = list(time_cues.TIME_CUE.finditer(lead))
    if not cues:
        limit = time_cues.LIMIT_BEFORE.search(lead)
        return (TimeRole.UNRELATED, limit.group().strip()) if limit else (TimeRole.PLAIN, "")
    cue = cues[-1]
    role = TimeRole[str(cue.lastgroup)]
    if role is TimeRole.END and time_cues.NOT_UNTIL.search(lead):
        return TimeRole.PLAIN, ""
    subject = SUBJECT_BREAK.split(lead[: cue.start()])[-1]
    if role is TimeRole.START and time_cues.ARRIVAL_SUBJECT.search(subject):
        return TimeRole.ARRIVAL, cue.group()
    # In "the fair returns on Friday at 6pm", the cue is about the day and not the time.
    spans_date = role in {TimeRole.START, TimeRole.ARRIVAL} or time_cues.DATE_SPANNING_CUE.match(
        cue.group()
    )
    if DATE_MASK in lead[cue.end() :] and not spans_date:
        return TimeRole.PLAIN, ""
    return role, cue.group()
