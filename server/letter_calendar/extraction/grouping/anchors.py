"""The date that an event hangs on, with the clause that describes it."""

import datetime
import re
from dataclasses import dataclass
from functools import cached_property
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
# Between the dates of "5 March in Leeds and 12 March in York" and "5 March and again on 12 March"
REPETITION_LINK = re.compile(
    r"(?: \([a-z' ]{1,30}\)| in [a-z']{1,20}(?: [a-z']{1,20})?),? (?:and|or) (?:again )?(?:on )?"
    rf"|(?:,? at {TIME_MASK}+)?,? (?:and|or) (?:again|(?:will be |is )?repeated) (?:on )?"
)
PARENTHESIS = re.compile(r"\([^()]{1,80}\)")
# The " at 2pm" directly after a date
OWN_TIME = re.compile(rf"[ ,:@(-]{{1,3}}(?:at |from )?{TIME_MASK}+")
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

    @cached_property
    def mention(self) -> DateMention:
        return self.date.mention

    @cached_property
    def sentence(self) -> Sentence:
        return self.date.sentence

    @property
    def last_date(self) -> datetime.date | None:
        """The last day of an event that has a range of dates or a separately stated end."""
        return self.end.mention.first_date if self.end else self.mention.last_date


def create_anchors(dates: list[ClassifiedDate], times: list[ClassifiedTime]) -> list[Anchor]:
    """Divide each sentence among its dates."""
    anchors: list[Anchor] = []
    for _, grouped in groupby(dates, key=lambda item: item.sentence.index):
        items = list(grouped)
        asides = _create_asides(items, times)
        aside_dates = {anchor.mention.span for anchor in asides}
        aside_times = {item.span for anchor in asides for item in anchor.times}
        divided = _divide_sentence(
            [item for item in items if item.span not in aside_dates],
            [
                item
                for item in select_within(times, items[0].sentence)
                if item.span not in aside_times
            ],
        )
        anchors += sorted([*divided, *asides], key=lambda anchor: anchor.mention.span.start)
    return anchors


def _create_asides(dates: list[ClassifiedDate], times: list[ClassifiedTime]) -> list[Anchor]:
    """A deadline in parentheses, such as "(RSVP by 3 May)", does not divide its sentence."""
    if not any(item.role is DateRole.EVENT for item in dates):
        return []
    return [
        Anchor(item, aside, select_within(times, aside))
        for item in dates
        if item.role is DateRole.DEADLINE
        for aside in map(item.sentence.slice_match, item.sentence.find_all(PARENTHESIS))
        if aside.overlaps(item.span)
    ]


def _divide_sentence(dates: list[ClassifiedDate], times: list[ClassifiedTime]) -> list[Anchor]:
    lists = _group_lists(dates)
    sentence = dates[0].sentence
    breaks = [_find_break(first[-1], second[0]) for first, second in pairwise(lists)]
    clauses = [
        sentence.slice(*bounds) for bounds in pairwise([sentence.start, *breaks, sentence.end])
    ]
    is_time_shared = len(times) == 1 and all(
        _is_repetition(first[-1], second[0]) for first, second in pairwise(lists)
    )
    return [
        Anchor(item, clause, times if is_time_shared else select_within(times, clause))
        for items, clause in zip(lists, clauses, strict=True)
        for item in items
    ]


def _is_repetition(first: ClassifiedDate, second: ClassifiedDate) -> bool:
    """Whether two dates are those of one event that is held twice, at the same time."""
    link = first.sentence.slice(first.span.end, second.span.start)
    is_event = first.role is second.role is DateRole.EVENT
    return is_event and REPETITION_LINK.fullmatch(link.text) is not None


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
    own_time = between.match(OWN_TIME)
    if own_time and second.sentence.slice(second.span.end).match(OWN_TIME):
        # In "3 May 2pm 4 May 10am", each time follows its date.
        between = between.slice(own_time.end())
    # A date that is no event needs no description, so its neighbour gets all that it can.
    is_first_event = first.role is DateRole.EVENT and first.mention.is_calendar_date
    is_overnight_end = is_first_event and second.mention.expression.is_bare_weekday
    for pattern in CLAUSE_BREAKS[: -1 if is_overnight_end else None]:
        if matches := list(between.find_all(pattern)):
            return matches[-1 if is_first_event else 0].start()
    return between.end
