"""Decides whether two mentions of a date are about the same event."""

from datetime import time
from itertools import takewhile

from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grammar.time_mention import TimeMention, convert_to_minutes
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.heading_order import names_entry
from letter_calendar.extraction.grouping.multi_day import is_day_list
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.headings import is_heading
from letter_calendar.extraction.layout.nouns import find_event_nouns

# Two entries of one list are at most this many sentences apart.
MAX_ENTRY_DISTANCE = 2
# An article gives its time within this many sentences of its date.
MAX_TIME_DISTANCE = 6
# A range of times further below a date can be that of a part of its event.
MAX_HOURS_DISTANCE = 3


def get_start_time(anchor: Anchor) -> time | None:
    return next((item.value for item in anchor.times if item.is_main), None)


def find_original(
    anchor: Anchor, selected: list[Anchor], day_count: int, analysis: Analysis
) -> int | None:
    """Return the index in `selected` of the event that `anchor` mentions again.

    `day_count` is the number of different days on which the passage has events.
    """

    def rank_match(index: int) -> tuple[bool, int]:
        original = selected[index]
        is_other_day = original.mention.first_date != anchor.mention.first_date
        return is_other_day, _measure_distance(anchor, original) if is_other_day else index

    matches = (
        index
        for index, item in enumerate(selected)
        if _is_repeat(anchor, item, day_count, analysis)
    )
    return min(matches, key=rank_match, default=None)


def _measure_distance(anchor: Anchor, original: Anchor) -> int:
    mentions = (original, *original.repeats)
    return min(abs(item.sentence.index - anchor.sentence.index) for item in mentions)


def _is_repeat(anchor: Anchor, original: Anchor, day_count: int, analysis: Analysis) -> bool:
    if restates_last_day(anchor, original):
        return True
    if _is_weekday_of(anchor, original):
        return not _is_other_article(anchor, original, day_count, analysis)
    mention, original_mention = anchor.mention, original.mention
    if mention.first_date != original_mention.first_date:
        return False
    if mention.last_date and original_mention.last_date not in {None, mention.last_date}:
        return False
    if anchor.sentence.is_subject or original.date.is_new_value:
        return True
    if _is_appointment_within(anchor, original, analysis) or _names_other_event(anchor, original):
        return False
    if _have_separate_hours(anchor, original, analysis):
        return False
    timed = next(filter(get_start_time, (original, *original.repeats)), original)
    start_times = {get_start_time(anchor), get_start_time(timed)} - {None}
    # An item that names only one day and time is about one event, whatever its headings say.
    return len(start_times) <= 1 and (
        day_count == 1 or not _is_distinct(anchor, original, analysis)
    )


def is_in_own_article(anchor: Anchor, analysis: Analysis) -> bool:
    """Tell the mention that has a heading and a time from one in a summary of several events."""
    sentence = anchor.sentence
    neighbours = [*analysis.list_above(sentence, 1), sentence, *analysis.list_below(sentence, 1)]
    days = {
        item.first_date
        for line in neighbours
        if line.block_index == sentence.block_index
        for item in select_within(analysis.dates, line)
    }
    if len(days) > 1 or (sentence.is_prose and not _list_heading_words(anchor, analysis)):
        return False
    below = takewhile(
        lambda item: not item.has_date, analysis.list_below(sentence, MAX_TIME_DISTANCE)
    )
    return sentence.has_time or any(item.has_time for item in below)


def _is_appointment_within(anchor: Anchor, original: Anchor, analysis: Analysis) -> bool:
    """Whether `anchor` gives a time on only one of the untimed days that `original` lists."""
    if anchor.last_date or original.times or get_start_time(anchor) is None:
        return False
    is_only_date = len(select_within(analysis.dates, anchor.sentence)) == 1
    return is_only_date and is_day_list(original.mention, analysis)


def _names_other_event(anchor: Anchor, original: Anchor) -> bool:
    """Whether `anchor` is like "dentist next Friday at 3pm", and `original` is a concert."""
    is_timed_weekday = anchor.mention.doubt is DateDoubt.AMBIGUOUS_WEEK and get_start_time(anchor)
    if not is_timed_weekday or get_start_time(original):
        return False
    nouns, original_nouns = (
        {noun.group() for noun in find_event_nouns(item.clause)} for item in (anchor, original)
    )
    return bool(nouns and original_nouns) and nouns.isdisjoint(original_nouns)


def _have_separate_hours(first: Anchor, second: Anchor, analysis: Analysis) -> bool:
    """Whether two paragraphs each give the day a range of times, and the ranges do not overlap."""
    if first.sentence.block_index == second.sentence.block_index:
        return False
    hours = [item for anchor in (first, second) for item in _list_times(anchor, analysis)[:1]]
    if len(hours) < 2 or not all(item.duration for item in hours):
        return False
    earlier, later = sorted(hours, key=lambda item: item.start)
    return convert_to_minutes(later.start) >= earlier.end_minutes


def _list_times(anchor: Anchor, analysis: Analysis) -> list[TimeMention]:
    """Return the times of the anchor's clause and of the undated sentences below it."""
    below = analysis.list_below(anchor.sentence, MAX_HOURS_DISTANCE)
    parts = (anchor.clause, *takewhile(lambda item: not item.has_date, below))
    return [item for part in parts for item in select_within(analysis.times, part)]


def restates_last_day(anchor: Anchor, original: Anchor) -> bool:
    """Whether one sentence names both days of an event that runs over them."""
    is_last_day = original.last_date == anchor.mention.first_date
    return is_last_day and any(item.sentence is anchor.sentence for item in original.repeats)


def _is_weekday_of(anchor: Anchor, original: Anchor) -> bool:
    """Whether a bare "Wednesday" falls on one of the days that `original` names in full."""
    mention = anchor.mention
    is_open = mention.expression.is_bare_weekday or (
        mention.doubt is DateDoubt.AMBIGUOUS_WEEK
        and get_start_time(anchor) == get_start_time(original)
        and abs((mention.first_date - original.mention.first_date).days) <= 7
    )
    if not is_open or not original.mention.is_calendar_date:
        return False
    first_date = original.mention.first_date
    offset = (anchor.mention.first_date - first_date).days % 7
    return offset <= ((original.last_date or first_date) - first_date).days


def _is_other_article(anchor: Anchor, original: Anchor, day_count: int, analysis: Analysis) -> bool:
    """Whether a weekday with a time of its own is a further event of a newsletter."""
    start_time = get_start_time(anchor)
    if day_count < 2 or start_time in {None, get_start_time(original)}:
        return False
    is_same_day = anchor.mention.first_date == original.mention.first_date
    if is_same_day and get_start_time(original) is None:
        return False
    is_near = _measure_distance(anchor, original) <= MAX_ENTRY_DISTANCE
    is_same_block = anchor.sentence.block_index == original.sentence.block_index
    return not (is_near or is_same_block or anchor.sentence.is_subject)


def _is_distinct(first: Anchor, second: Anchor, analysis: Analysis) -> bool:
    """Whether two anchors on one day differ in their headings, or as entries of a list."""
    first_time, second_time = get_start_time(first), get_start_time(second)
    first_words, second_words = (set(item.clause.list_content_words()) for item in (first, second))
    if first_words.isdisjoint(second_words):
        first_heading, second_heading = (
            _list_heading_words(item, analysis) for item in (first, second)
        )
        if not (first_heading.isdisjoint(second_words) and second_heading.isdisjoint(first_words)):
            # A line of a summary repeats the heading of its article.
            return False
        if first_heading and second_heading and first_heading.isdisjoint(second_heading):
            return True
    if first.sentence.is_prose or second.sentence.is_prose or not (first_words and second_words):
        return False
    if first_time and second_time:
        return first_words.isdisjoint(second_words)
    if first.sentence.is_labelled != second.sentence.is_labelled:
        return False
    is_in_one_list = abs(first.sentence.index - second.sentence.index) <= MAX_ENTRY_DISTANCE
    return is_in_one_list and first_words != second_words


def _list_heading_words(anchor: Anchor, analysis: Analysis) -> set[str]:
    """Return the words of the heading that is directly above the anchor's date or dates."""
    for above in analysis.list_above(anchor.sentence, 2):
        if words := above.list_content_words():
            return (
                set(words)
                if is_heading(above) and names_entry(above) and not above.is_prose
                else set()
            )
    return set()
