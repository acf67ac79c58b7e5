"""Recognizes consecutive days that are one event, such as those of a conference or a course."""

import re
from dataclasses import replace
from datetime import time, timedelta
from itertools import takewhile

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import programme_cues

# How many sentences from a date its time, or the noun of its event, is looked for.
RADIUS = 4
# More lines than one day's programme has.
MAX_LINE_COUNT = 60
MIN_ENTRY_COUNT = 3
MIN_LONG_DAY = timedelta(hours=4)
# Evenings are appointments of their own, since the days between them are free.
EARLIEST_EVENING_HOUR = 16

DAY_LIST_LINK = re.compile(r",? (?:and|&|\+) |, | ?[&/] ?")
TIMED_LIST_LINK = re.compile(rf",? (?:from )?{TIME_MASK}+(?:{DAY_LIST_LINK.pattern})")


def join_listed_days(anchors: list[Anchor], analysis: Analysis) -> list[Anchor]:
    """Read "3, 4 and 5 May" as the range that it is."""
    joined: list[Anchor] = []
    for anchor in anchors:
        if joined and _is_next_in_list(joined[-1], anchor, analysis):
            first, day = joined[-1].mention, anchor.mention
            mention = replace(
                first,
                span=TextSpan(first.span.start, day.span.end),
                last_date=day.first_date,
                doubt=first.doubt or day.doubt,
                conflict=first.conflict or day.conflict,
            )
            joined[-1] = replace(joined[-1], date=replace(joined[-1].date, mention=mention))
        else:
            joined.append(anchor)
    return joined


def is_day_list(mention: DateMention, analysis: Analysis) -> bool:
    """Whether `mention` is a range that `join_listed_days` made."""
    return bool(mention.last_date and analysis.get_excerpt(mention.span).search(DAY_LIST_LINK))


def _is_next_in_list(first: Anchor, anchor: Anchor, analysis: Analysis) -> bool:
    link = analysis.whole.slice(first.mention.span.end, anchor.mention.span.start)
    if not (_is_day_after(first, anchor) and DAY_LIST_LINK.fullmatch(link.text)):
        return False
    has_own_hours = len(_list_hours(first) | _list_hours(anchor)) > 1
    is_separate = has_own_hours or (
        anchor.times and anchor.sentence.search(programme_cues.SEPARATE_DAYS)
    )
    return not is_separate and first.mention.is_calendar_date == anchor.mention.is_calendar_date


def _is_day_after(first: Anchor, anchor: Anchor) -> bool:
    last_date = first.mention.last_date or first.mention.first_date
    is_next = (anchor.mention.first_date - last_date).days == 1
    return is_next and first.date.role is DateRole.EVENT and not anchor.mention.last_date


def _list_hours(anchor: Anchor) -> set[tuple[time, timedelta | None]]:
    return {(item.value, item.mention.duration) for item in anchor.times if item.is_main}


def is_next_day(start: Anchor, anchor: Anchor, analysis: Analysis) -> bool:
    """Whether `anchor` is the next day, with hours of its own, of the event that `start` begins."""
    last = start.end or start
    if start.mention.last_date or not _is_day_after(last, anchor):
        return False
    link = analysis.whole.slice(last.mention.span.end, anchor.mention.span.start)
    if DAY_LIST_LINK.fullmatch(link.text):
        return is_continuous_event(start.sentence, analysis)
    if TIMED_LIST_LINK.fullmatch(link.text):
        return _list_hours(last) == _list_hours(anchor) and any(
            item.mention.duration for item in last.times
        )
    if not all(_is_day_heading(item.sentence) for item in (last, anchor)):
        return False
    if has_programme(last.sentence, analysis) and has_programme(anchor.sentence, analysis):
        return True
    between = analysis.sentences[last.sentence.index + 1 : anchor.sentence.index]
    has_only_times = all(item.has_time and not item.is_prose for item in between)
    return has_only_times and len(between) <= 2 and is_continuous_event(start.sentence, analysis)


def is_continuous_event(dated: Sentence, analysis: Analysis) -> bool:
    """Whether people attend all the days, unlike those of a play, a sale or an exhibition."""
    sentences = [dated, *analysis.sentences[:1], *analysis.list_above(dated, RADIUS)]
    sentences += takewhile(lambda item: not item.has_date, analysis.list_below(dated, RADIUS))

    def has_cue(cue: re.Pattern[str]) -> bool:
        return any(item.search(cue) for item in sentences)

    times = [time for item in sentences for time in select_within(analysis.times, item)]
    has_long_day = any(time.duration and time.duration >= MIN_LONG_DAY for time in times)
    is_continuous = has_cue(programme_cues.CONTINUOUS_EVENT) or (
        has_long_day and has_cue(programme_cues.TAUGHT_EVENT)
    )
    is_evening = bool(times) and all(time.start.hour >= EARLIEST_EVENING_HOUR for time in times)
    return is_continuous and not is_evening and not has_cue(programme_cues.SEPARATE_DAYS)


def has_programme(dated: Sentence, analysis: Analysis) -> bool:
    """Whether the timed lines below `dated` are the parts of one event, and not a listing."""
    below = takewhile(lambda item: not item.has_date, analysis.list_below(dated, MAX_LINE_COUNT))
    entries = [item for item in below if item.has_time and not item.is_prose]
    part_count = sum(item.search(programme_cues.PROGRAMME_PART) is not None for item in entries)
    is_long = len(entries) >= MIN_ENTRY_COUNT
    return is_long and (part_count > 1 or is_continuous_event(dated, analysis))


def _is_day_heading(sentence: Sentence) -> bool:
    words = set(sentence.list_content_words())
    return is_date_line(sentence) or (not sentence.is_prose and words <= {"day", "dates"})
