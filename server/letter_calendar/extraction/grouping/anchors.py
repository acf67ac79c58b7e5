"""The date that an event hangs on, with the clause that describes it."""

import re
from dataclasses import dataclass
from itertools import groupby, pairwise

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.folding import TIME_MASK
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.roles.dates import ClassifiedDate, DateRole
from letter_calendar.extraction.roles.times import ClassifiedTime

# Between the dates of "5 and 12 March", which share everything else in their clause.
LIST_LINK = re.compile(r"[ ,&/+]{0,4}(?:(?:and|or) )?(?:on )?")
# Where one event's clause ends and the next begins, the strongest first.
CLAUSE_BREAKS = (
    re.compile(r";"),
    re.compile(r"\b(?:and|or|but|so|then|while|followed by)\b|&"),
    re.compile(r"[|\t]"),
    re.compile(r","),
    re.compile(r"\(| - "),
    # The "8am on " of "to 8am on Sunday"
    re.compile(rf"(?<!{TIME_MASK}){TIME_MASK}+ (?:on )?\Z"),
)


@dataclass(frozen=True, eq=False)
class Anchor:
    date: ClassifiedDate
    clause: Excerpt
    """The part of the date's sentence that describes this event and no other."""
    times: list[ClassifiedTime]
    """The times in `clause`."""
    end: "Anchor | None" = None
    """The separately stated end of the event."""
    repeats: tuple["Anchor", ...] = ()
    """Other mentions of the same event."""

    @property
    def mention(self) -> DateMention:
        return self.date.mention

    @property
    def sentence(self) -> Sentence:
        return self.date.sentence


def create_anchors(dates: list[ClassifiedDate], times: list[ClassifiedTime]) -> list[Anchor]:
    """Divide each sentence among its dates."""
    anchors: list[Anchor] = []
    for _, grouped in groupby(dates, key=lambda item: item.sentence.index):
        lists = _group_lists(list(grouped))
        sentence = lists[0][0].sentence
        breaks = [_find_break(first[-1], second[0]) for first, second in pairwise(lists)]
        bounds = pairwise([sentence.start, *breaks, sentence.end])
        for items, (start, end) in zip(lists, bounds, strict=True):
            clause = sentence.slice(start, end)
            clause_times = select_within(times, clause)
            anchors += [Anchor(item, clause, clause_times) for item in items]
    return anchors


def _group_lists(dates: list[ClassifiedDate]) -> list[list[ClassifiedDate]]:
    lists = [[dates[0]]]
    for previous, item in pairwise(dates):
        link = item.sentence.slice(previous.span.end, item.span.start)
        is_move = previous.mention is item.superseded or item.mention is previous.superseded
        if (
            is_move
            or LIST_LINK.fullmatch(link.text)
            or _is_restated(previous.mention, item.mention)
        ):
            lists[-1].append(item)
        else:
            lists.append([item])
    return lists


def _is_restated(first: DateMention, second: DateMention) -> bool:
    """Whether one mention only restates the other, like the "Friday" of "5 March, Friday club"."""
    is_same_weekday = first.first_date.weekday() == second.first_date.weekday()
    if not (first.is_calendar_date or second.is_calendar_date):
        return (
            first.first_date == second.first_date
            and first.expression.weekday != second.expression.weekday
        )
    return is_same_weekday and first.is_calendar_date != second.is_calendar_date


def _find_break(first: ClassifiedDate, second: ClassifiedDate) -> int:
    between = first.sentence.slice(first.span.end, second.span.start)
    cell = second.sentence.get_cell(second.span.start)
    if cell and cell.value.start > between.start:
        return cell.value.start
    # A date that is no event needs no description, so its neighbour gets all that it can.
    is_first_event = first.role is DateRole.EVENT and first.mention.is_calendar_date
    is_overnight_end = is_first_event and second.mention.expression.is_bare_weekday
    for pattern in CLAUSE_BREAKS[: -1 if is_overnight_end else None]:
        if matches := list(between.find_all(pattern)):
            return matches[-1 if is_first_event else 0].start()
    return between.end
