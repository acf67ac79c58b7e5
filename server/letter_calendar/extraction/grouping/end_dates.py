"""Attaches a separately stated end, such as "Check-out: 18 April", to the date that it ends."""

import re
from dataclasses import replace
from datetime import timedelta

from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.multi_day import is_next_day
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.excerpts import list_content_words
from letter_calendar.extraction.roles.changes import find_change
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.vocabulary import date_cues
from letter_calendar.extraction.vocabulary.event_nouns import SPECIFIC_NOUN
from letter_calendar.extraction.vocabulary.programme_cues import STAY
from letter_calendar.extraction.vocabulary.time_cues import START_END_CUES

# A stay lasts at most this long; one that is told in prose, at most a week.
MAX_DAY_COUNT = 31
MAX_PROSE_DAY_COUNT = 7
MAX_SENTENCE_DISTANCE = 4
# A letter can close with the end of its event.
MAX_LETTER_DISTANCE = 20
# A bare weekday ends an event of at most this many nights.
MAX_WEEKEND_DAY_COUNT = 4
# In a booking's form, an address and notes can stand between the two dates.
MAX_FIELD_DISTANCE = 9
# The label of a date is at most this many lines above it.
MAX_LABEL_DISTANCE = 2
# More words than "Event end date" before a date describe an event of its own.
MAX_LEAD_WORD_COUNT = 3

CONJUNCTION = re.compile(r", | and | but ")
# The " 9am until the afternoon of " between two dates, which can be on lines of their own
RANGE_LINK = re.compile(
    rf"(?:,? (?:at )?{TIME_MASK}+)?\s{{1,4}}(?:(?:- )?to(?: -)?|until|through|(?<=\n)-)\s{{1,4}}"
    r"(?:the \w+ of )?"
)


def attach_ends(anchors: list[Anchor], analysis: Analysis) -> list[Anchor]:
    remaining: list[Anchor] = []
    event_index: int | None = None
    for anchor in anchors:
        if remaining and (end := _read_end(remaining[-1], anchor, analysis)):
            start = remaining[-1]
            remaining[-1] = replace(start, end=end, date=replace(start.date, role=DateRole.EVENT))
        elif event_index is not None and (
            end := _read_closing(remaining[event_index], anchor, analysis)
        ):
            remaining[event_index] = replace(remaining[event_index], end=end)
        else:
            if anchor.date.role is DateRole.EVENT and anchor.mention.is_calendar_date:
                event_index = len(remaining)
            remaining.append(anchor)
    return remaining


def _read_end(start: Anchor, anchor: Anchor, analysis: Analysis) -> Anchor | None:
    """Read `anchor` as the end of `start`, which is the date directly before it."""
    is_open = anchor.mention.expression.is_bare_weekday and anchor.sentence is start.sentence
    end = move_weekday(anchor, start) if is_open else anchor
    is_cued = _can_end(start, end) and _has_end_date_cue(start, end, analysis)
    return end if is_cued or is_next_day(start, end, analysis) else None


def _read_closing(start: Anchor, anchor: Anchor, analysis: Analysis) -> Anchor | None:
    """Read a later paragraph's "Pick up is on the Sunday at 2pm" as the end of `start`."""
    sentence = anchor.sentence
    distance = sentence.index - start.sentence.index
    if start.last_date or not (anchor.times and 0 < distance <= MAX_LETTER_DISTANCE):
        return None
    lead = anchor.clause.slice(end=anchor.mention.span.start)
    cue = lead.search(date_cues.CLOSING_WORDS)
    if not cue or anchor.date.role is not DateRole.EVENT or anchor.date.is_new_value:
        return None
    # "The session ends" has the subject of "Session 2 begins", and "prizes are collected" has not.
    subject = CONJUNCTION.split(lead.slice(end=cue.start()).text)[-1]
    subject_words = set(list_content_words(subject))
    if not subject_words <= set(start.clause.list_content_words()):
        return None
    if anchor.mention.expression.is_bare_weekday:
        end = move_weekday(anchor, start)
        return end if 0 < _count_days(start, end) <= MAX_WEEKEND_DAY_COUNT else None
    opening = [start.sentence, *analysis.list_above(start.sentence, MAX_SENTENCE_DISTANCE)]
    is_overnight = any(item.search(STAY) for item in opening)
    is_stay = (subject_words or is_overnight) and not lead.search(date_cues.TERM_WORDS)
    return anchor if is_stay and 0 < _count_days(start, anchor) <= MAX_DAY_COUNT else None


def move_weekday(anchor: Anchor, start: Anchor) -> Anchor:
    """In "drop off on 23 October, pick up on Sunday", the Sunday is the one after the 23rd."""
    day = start.mention.first_date + timedelta(days=_count_days(start, anchor) % 7)
    mention = replace(anchor.mention, first_date=day)
    return replace(anchor, date=replace(anchor.date, mention=mention))


def _count_days(start: Anchor, end: Anchor) -> int:
    return (end.mention.first_date - start.mention.first_date).days


def _can_end(start: Anchor, end: Anchor) -> bool:
    is_open = start.end is None and start.mention.last_date is None
    is_form = not start.sentence.is_prose and not end.sentence.is_prose
    max_distance = MAX_FIELD_DISTANCE if is_form else MAX_SENTENCE_DISTANCE
    is_near = end.sentence.index - start.sentence.index <= max_distance
    # "No Cubs on the 17th. We are back on the 24th" is two events.
    is_resumption = start.sentence is not end.sentence and find_change(start.sentence) is not None
    return (
        is_open
        and is_near
        and not is_resumption
        and start.date.role in {DateRole.EVENT, DateRole.PERIOD_START}
        and end.date.role not in {DateRole.STAMP, DateRole.SUPERSEDED}
        and not end.date.is_new_value
        and 0 <= _count_days(start, end) <= MAX_DAY_COUNT
    )


def _has_end_date_cue(start: Anchor, end: Anchor, analysis: Analysis) -> bool:
    start_lead, end_lead = (
        analysis.get_text_before(item.mention.span).rsplit(DATE_MASK, 1)[-1]
        for item in (start, end)
    )
    if _are_in_paired_columns(start, end, analysis) or _follow_paired_header(start, end, analysis):
        return True
    link = analysis.whole.slice(start.mention.span.end, end.mention.span.start)
    if RANGE_LINK.fullmatch(link.text):
        return True
    if any(
        _are_paired(start_label, end_label)
        for start_label, end_label in zip(
            _list_labels(start, analysis), _list_labels(end, analysis), strict=True
        )
    ):
        return True
    # In "drop off at 6pm, pick up on Saturday", the end's clause has both cues.
    earlier_lead, time_mask, later_lead = end_lead.partition(TIME_MASK)
    is_paired = _are_paired(start_lead, end_lead)
    if time_mask and not start.times and _are_paired(earlier_lead, later_lead):
        return _count_days(start, end) <= MAX_PROSE_DAY_COUNT
    if end.sentence.is_prose and end.sentence is not start.sentence:
        is_paired = is_paired and _count_days(start, end) <= MAX_PROSE_DAY_COUNT
    if is_paired and (
        end.sentence.is_prose or _is_bare_label(end_lead) or _share_subject(start_lead, end_lead)
    ):
        return True
    if end.sentence.index - start.sentence.index > MAX_SENTENCE_DISTANCE:
        return False
    cue = date_cues.END_DATE_BEFORE.search(end_lead)
    if not cue or (cue.group().startswith("return") and date_cues.OUTWARD_LEG.search(start_lead)):
        return False
    subject_words = list_content_words(end_lead[: cue.start()])
    if start.sentence is end.sentence:
        return len(subject_words) <= MAX_LEAD_WORD_COUNT
    return not subject_words and not cue.group().startswith(("to", "until", "-"))


def _are_paired(start_text: str, end_text: str) -> bool:
    return any(
        start_cue.search(start_text) and end_cue.search(end_text)
        for start_cue, end_cue in START_END_CUES
    )


def _are_in_paired_columns(start: Anchor, end: Anchor, analysis: Analysis) -> bool:
    """Whether the dates share a row below headings such as "Entry" and "Exit"."""
    row = start.sentence
    header = [cell for line in analysis.list_above(row, 1) for cell in line.text.split("\t")]
    first, second = (
        row.slice(end=item.mention.span.start).text.count("\t") for item in (start, end)
    )
    return (
        end.sentence is row
        and first < second < len(header)
        and _are_paired(header[first], header[second])
    )


def _follow_paired_header(start: Anchor, end: Anchor, analysis: Analysis) -> bool:
    """Whether the cells below "Arrive | Depart" were flattened into lines, each with one date."""
    header = [
        cell for line in analysis.list_above(start.sentence, 1) for cell in line.text.split("\t")
    ]
    are_lone = not any(item.sentence.list_content_words() for item in (start, end))
    return are_lone and len(header) == 2 and _are_paired(*header)


def _list_labels(anchor: Anchor, analysis: Analysis) -> list[str]:
    """Return the line below a lone date and those above it, each as "" if it is no label."""
    dated = anchor.sentence
    below = analysis.list_below(dated, 1) or [dated]
    lines = [*below, *analysis.list_above(dated, MAX_LABEL_DISTANCE)]
    is_lone = not dated.is_prose and not dated.list_content_words()
    labels = [
        line.text if is_lone and not line.has_date and _is_bare_label(line.text) else ""
        for line in lines
    ]
    return labels + [""] * (1 + MAX_LABEL_DISTANCE - len(labels))


def _share_subject(start_lead: str, end_lead: str) -> bool:
    """Whether the leads are like "Outage begins" and "Outage ends", and not about a term."""
    start_words, end_words = map(list_content_words, (start_lead, end_lead))
    return start_words[:-1] == end_words[:-1] and not date_cues.TERM_WORDS.search(end_lead)


def _is_bare_label(lead: str) -> bool:
    """ "End date" is one, but "Term ends" names an event."""
    lead = lead.split(":")[0]
    names_event = SPECIFIC_NOUN.search(lead) or date_cues.TERM_WORDS.search(lead)
    return len(list_content_words(lead)) <= MAX_LEAD_WORD_COUNT and not names_event
