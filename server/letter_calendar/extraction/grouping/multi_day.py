"""Recognizes consecutive days that are one event, such as those of a conference or a course."""

import re
from datetime import timedelta
from itertools import takewhile

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_date_line
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import DateRole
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


def is_next_day(start: Anchor, anchor: Anchor, analysis: Analysis) -> bool:
    """Whether `anchor` is the next day of the event that `start` begins."""
    last = start.end or start
    day_count = (anchor.mention.first_date - last.mention.first_date).days
    if day_count != 1 or start.date.role is not DateRole.EVENT or last.mention.last_date:
        return False
    link = analysis.whole.slice(last.mention.span.end, anchor.mention.span.start)
    if DAY_LIST_LINK.fullmatch(link.text):
        return not _is_timed(anchor, analysis) or is_continuous_event(start.sentence, analysis)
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


def _is_timed(anchor: Anchor, analysis: Analysis) -> bool:
    around = [
        *analysis.list_above(anchor.sentence, RADIUS),
        *analysis.list_below(anchor.sentence, RADIUS),
    ]
    return bool(anchor.times) or any(item.has_time and not item.has_date for item in around)
