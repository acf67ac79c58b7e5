"""Finds a further event that shares its date with the one before it."""

import re
from dataclasses import replace
from datetime import timedelta
from itertools import takewhile

from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.roles.times import ClassifiedTime, measure_gap
from letter_calendar.extraction.vocabulary import date_cues, plan_cues
from letter_calendar.extraction.vocabulary.event_nouns import AMENITY

# Times that are closer together are those of one programme.
MIN_GAP = timedelta(hours=2)
# "That evening" is at most this many sentences after the date.
MAX_SENTENCE_DISTANCE = 5

ENTRY_LINK = re.compile(r"[,;](?: and)?(?: then)? | and (?:then )?| & | then ")


def split_same_day_events(
    anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """Return `anchor`, or an anchor for each of the two events on its date."""
    if anchor.end or anchor.mention.last_date or anchor.date.is_new_value:
        return [anchor]
    return _split_clause(anchor) or [anchor, *_find_later_event(anchor, times, analysis)]


def _split_clause(anchor: Anchor) -> list[Anchor]:
    """Split "a staff meeting at 10am and an interview at 2pm"."""
    if len(anchor.times) != 2 or not all(item.is_main for item in anchor.times):
        return []
    first, second = anchor.times
    clause = anchor.clause
    links = list(clause.slice(first.span.end, second.span.start).find_all(ENTRY_LINK))
    if not links or not _is_apart(first, second):
        return []
    parts = clause.slice(end=links[-1].start()), clause.slice(links[-1].end())
    is_diary = clause.search(plan_cues.DIARY_WORDS) is not None
    first_nouns, second_nouns = (_list_nouns(part, is_diary) for part in parts)
    if not (first_nouns and second_nouns and first_nouns.isdisjoint(second_nouns)):
        return []
    return [
        replace(anchor, clause=part, times=[item])
        for part, item in zip(parts, anchor.times, strict=True)
    ]


def _list_nouns(part: Excerpt, includes_amenities: bool) -> set[str]:
    nouns = (match.group() for match in find_event_nouns(part))
    return {noun for noun in nouns if includes_amenities or not AMENITY.fullmatch(noun)}


def _find_later_event(
    anchor: Anchor, times: list[ClassifiedTime], analysis: Analysis
) -> list[Anchor]:
    """Find a sentence such as "Dinner that evening is at 7pm"."""
    earlier = list(anchor.times)
    below = analysis.list_below(anchor.sentence, MAX_SENTENCE_DISTANCE)
    for sentence in takewhile(lambda item: not item.has_date, below):
        own = select_within(times, sentence)
        is_later = own and earlier and own[0].is_main and _is_apart(earlier[-1], own[0])
        is_fallback = sentence.search(date_cues.BACKUP_DATE_WORDS)
        if is_later and sentence.search(plan_cues.SAME_DAY_WORDS) and not is_fallback:
            is_named = find_event_nouns(sentence) or sentence.search(plan_cues.BOOKING_VERB)
            return (
                [Anchor(replace(anchor.date, sentence=sentence), sentence, own)] if is_named else []
            )
        earlier += own
    return []


def _is_apart(first: ClassifiedTime, second: ClassifiedTime) -> bool:
    gap = measure_gap(first, second)
    return gap >= MIN_GAP and gap > (first.mention.duration or timedelta())
