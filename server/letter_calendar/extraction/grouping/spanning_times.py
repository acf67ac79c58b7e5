"""Joins two dates around one range of times: "Friday from 10pm to 2am on Saturday"."""

import re
from dataclasses import replace

from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.roles.dates import DateRole

MAX_DAY_COUNT = 7

RANGE_BETWEEN = re.compile(rf"[ ,:]{{1,2}}(?:at |from |between )?{TIME_MASK}+ (?:on )?")


def join_spanning_times(anchors: list[Anchor]) -> list[Anchor]:
    joined: list[Anchor] = []
    for anchor in anchors:
        if not joined or not _is_spanned(joined[-1], anchor):
            joined.append(anchor)
            continue
        start = joined[-1]
        times = start.times or anchor.times
        joined[-1] = Anchor(
            start.date,
            start.sentence.slice(start.clause.start, anchor.clause.end),
            times,
            end=replace(anchor, times=times),
        )
    return joined


def _is_spanned(start: Anchor, end: Anchor) -> bool:
    times = [*start.times, *end.times]
    if start.sentence is not end.sentence or len(times) != 1 or not times[0].mention.duration:
        return False
    day_count = (end.mention.first_date - start.mention.first_date).days
    link = start.sentence.slice(start.mention.span.end, end.mention.span.start)
    return (
        start.date.role is end.date.role is DateRole.EVENT
        and not (start.end or start.mention.last_date or end.mention.last_date)
        and 0 < day_count <= MAX_DAY_COUNT
        and RANGE_BETWEEN.fullmatch(link.text) is not None
    )
