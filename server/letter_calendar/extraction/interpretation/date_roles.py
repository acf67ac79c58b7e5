"""Decides what each date of a passage is for."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.interpretation.analysis import (
    DATE_MASK,
    TIME_MASK,
    Analysis,
)
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.spans import select_within
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.interpretation.vocabulary.event_nouns import SPECIFIC_NOUN
from letter_calendar.extraction.types import TextSpan

# In a sentence about the past, a date without a year that is this far ahead is last year's.
PAST_TENSE_DAY_COUNT = 120
# With no word about the future, a date without a year that is this far ahead has just passed.
JUST_PASSED_DAY_COUNT = 300
LIST_WINDOW = 400
VERSION_LINE_COUNT = 3

CLAUSE_END = re.compile(f"{DATE_MASK}|,? (?:and|but|so) ")


class DateRole(Enum):
    EVENT = auto()
    DEADLINE = auto()
    PERIOD_START = auto()
    """"From 1 March": an event only together with a time or a recurrence."""
    SUPERSEDED = auto()
    PAST = auto()
    STAMP = auto()
    """The date of a letter, an order, a payment or an offer."""
    OPENING_HOURS = auto()


@dataclass(frozen=True)
class ClassifiedDate:
    mention: DateMention
    sentence: Sentence
    role: DateRole
    is_new_value: bool = False
    """True for the date that an event has moved to."""
    superseded: DateMention | None = None


def classify_dates(analysis: Analysis) -> list[ClassifiedDate]:
    return [_classify_date(mention, analysis) for mention in analysis.dates]


def _classify_date(mention: DateMention, analysis: Analysis) -> ClassifiedDate:
    sentence = analysis.get_sentence(mention.span)
    text = analysis.get_masked(sentence.span)
    before = analysis.get_text_before(mention.span)
    after = analysis.get_text_after(mention.span)
    cell = sentence.get_cell(mention.span.start)
    row_start = analysis.masked[sentence.span.start : mention.span.start] if cell else before
    heading = _find_version_heading(sentence, analysis)
    if heading and heading["old"]:
        return ClassifiedDate(mention, sentence, DateRole.SUPERSEDED)
    is_new = bool(heading) or (
        not cues.CONDITION_WORDS.search(before)
        and bool(
            cues.NEW_VALUE_BEFORE.search(before)
            or cues.NEW_VALUE_BEFORE.search(row_start)
            or cues.NEW_VALUE_AFTER.match(after)
        )
    )
    if cues.OLD_VALUE_BEFORE.search(before) or cues.OLD_VALUE_BEFORE.search(row_start):
        return ClassifiedDate(mention, sentence, DateRole.SUPERSEDED)
    if (mention.last_date or mention.first_date) < analysis.reference_date:
        role = DateRole.PAST
    elif is_new and not cues.ACCOUNT_WORDS.search(text):
        return ClassifiedDate(mention, sentence, DateRole.EVENT, is_new_value=True)
    elif _is_stamp(sentence, text, before) or _is_timestamp(mention, analysis):
        role = DateRole.STAMP
    elif _is_recent_past(mention, before, after, analysis):
        role = DateRole.PAST
    elif _is_opening_day(mention, sentence, analysis):
        role = DateRole.OPENING_HOURS
    elif cues.DEADLINE_BEFORE.search(before) or cues.DEADLINE_AFTER.match(after):
        role = DateRole.DEADLINE
    elif cues.PERIOD_START_BEFORE.search(before) and not mention.last_date:
        role = DateRole.EVENT if TIME_MASK in text else DateRole.PERIOD_START
    else:
        role = DateRole.EVENT
    return ClassifiedDate(mention, sentence, role)


def _find_version_heading(sentence: Sentence, analysis: Analysis) -> re.Match[str] | None:
    """Find the "Previous details" or "New details" that heads the lines of a changed booking."""
    for above in reversed(
        analysis.sentences[max(1, sentence.index - VERSION_LINE_COUNT) : sentence.index]
    ):
        text = analysis.get_masked(above.span)
        match = cues.VERSION_HEADING.fullmatch(text)
        if match or above.is_prose or sentence.is_prose or DATE_MASK in text:
            return match
    return None


def _is_stamp(sentence: Sentence, text: str, before: str) -> bool:
    is_in_quoted_name = before.count('"') % 2 == 1 and TIME_MASK not in text
    if sentence.is_boilerplate or is_in_quoted_name or cues.STAMP_BEFORE.search(before):
        return True
    if cues.BACKUP_DATE_BEFORE.search(before.rsplit(DATE_MASK, 1)[-1]):
        return True
    match = cues.ACCOUNT_WORDS.search(text) or cues.PROMOTION_WORDS.search(text)
    return match is not None and not (
        TIME_MASK in text and SPECIFIC_NOUN.search(text.replace(match.group(), ""))
    )


def _is_timestamp(mention: DateMention, analysis: Analysis) -> bool:
    """Whether this is the moment at which the item was made: today, at an unrounded time."""
    following = select_within(analysis.times, TextSpan(mention.span.end, mention.span.end + 6))
    is_today = mention.first_date == analysis.reference_date
    is_record = re.search(r"ed (?:on|at)[:\t ]{1,2}\Z", analysis.get_text_before(mention.span))
    return is_today and (bool(is_record) or any(item.start.minute % 5 for item in following))


def _is_recent_past(mention: DateMention, before: str, after: str, analysis: Analysis) -> bool:
    """Whether a date that resolved to the future, for lack of a year, is really behind us."""
    stated = mention.expression
    day_count = (mention.first_date - analysis.reference_date).days
    is_weekday_confirmed = (
        mention.is_calendar_date and stated.weekday is not None and not mention.doubt
    )
    if day_count > 0 and (
        stated.year or is_weekday_confirmed or stated.modifier or stated.day_offset
    ):
        return False
    before = before.rsplit(DATE_MASK, 1)[-1]
    clause = f"{before} {CLAUSE_END.split(after)[0]}"
    is_announced = cues.FUTURE_WORDS.search(before[-45:]) is not None
    if cues.PAST_ACTION_BEFORE.search(before) and not is_announced:
        return True
    if cues.PAST_WORDS.search(clause) and not cues.FUTURE_WORDS.search(clause):
        return not (
            mention.is_calendar_date
            and TIME_MASK in clause
            and 0 < day_count < PAST_TENSE_DAY_COUNT
        )
    if mention.doubt is DateDoubt.DISTANT_WITHOUT_YEAR and (
        cues.PAST_PARTICIPLE_BEFORE.search(before)
        or cues.PAST_WORDS.search(analysis.get_text_before(mention.span))
    ):
        return True
    if day_count <= JUST_PASSED_DAY_COUNT or not mention.is_calendar_date:
        return False
    return not (is_announced and not cues.PAST_WORDS.search(clause)) and not _continues_list(
        mention, analysis
    )


def _continues_list(mention: DateMention, analysis: Analysis) -> bool:
    """Whether the date follows one shortly before it, like the last row of a year's calendar."""
    window = TextSpan(mention.span.start - LIST_WINDOW, mention.span.start)
    gaps = [
        (mention.first_date - item.first_date).days
        for item in select_within(analysis.dates, window)
        if item.first_date >= analysis.reference_date
    ]
    return (
        len(gaps) > 1
        and gaps[0] > 365 - JUST_PASSED_DAY_COUNT
        and 0 < gaps[-1] < PAST_TENSE_DAY_COUNT
    )


def is_about_opening_hours(sentence: Sentence, analysis: Analysis) -> bool:
    """Whether the sentence, or the heading of the list that it is in, gives opening hours."""
    span = sentence.span
    if cues.WEEKDAY_RANGE.search(analysis.folded, span.start, span.end):
        return True
    preceding = (
        [] if sentence.is_prose else analysis.sentences[max(0, sentence.index - 7) : sentence.index]
    )
    headings = [
        item
        for item in preceding
        if item.block_index >= sentence.block_index - 1 and not item.is_prose
    ]
    return any(
        cues.OPENING_HOURS.search(analysis.get_masked(item.span)) for item in [sentence, *headings]
    )


def _is_opening_day(mention: DateMention, sentence: Sentence, analysis: Analysis) -> bool:
    if mention.is_calendar_date or mention.expression.modifier:
        return False
    is_closed_day = analysis.get_masked(sentence.span).endswith((": closed", "\tclosed"))
    return (
        mention.last_date is not None or is_closed_day or is_about_opening_hours(sentence, analysis)
    )
