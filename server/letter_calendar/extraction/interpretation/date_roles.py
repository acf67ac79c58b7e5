"""Decides what each date of a passage is for."""

from dataclasses import dataclass
from enum import Enum, auto

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.interpretation.analysis import (
    DATE_MASK,
    RECURRENCE_MASK,
    TIME_MASK,
    Analysis,
)
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.interpretation.vocabulary.event_nouns import SPECIFIC_NOUN

# In a sentence about the past, a date without a year that is this far ahead is last year's.
PAST_TENSE_DAY_COUNT = 120
# With no word about the future, a date without a year that is this far ahead has just passed.
JUST_PASSED_DAY_COUNT = 300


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
    is_new = not cues.CONDITION_WORDS.search(before) and bool(
        cues.NEW_VALUE_BEFORE.search(before)
        or cues.NEW_VALUE_BEFORE.search(row_start)
        or cues.NEW_VALUE_AFTER.match(after)
    )
    if cues.OLD_VALUE_BEFORE.search(before) or cues.OLD_VALUE_BEFORE.search(row_start):
        return ClassifiedDate(mention, sentence, DateRole.SUPERSEDED)
    if (mention.last_date or mention.first_date) < analysis.reference_date:
        role = DateRole.PAST
    elif is_new and not cues.ACCOUNT_WORDS.search(text):
        return ClassifiedDate(mention, sentence, DateRole.EVENT, is_new_value=True)
    elif _is_stamp(sentence, text, before):
        role = DateRole.STAMP
    elif _is_recent_past(mention, sentence, before, after, analysis):
        role = DateRole.PAST
    elif _is_opening_day(mention, text):
        role = DateRole.OPENING_HOURS
    elif cues.DEADLINE_BEFORE.search(before) or cues.DEADLINE_AFTER.match(after):
        role = DateRole.DEADLINE
    elif cues.PERIOD_START_BEFORE.search(before) and not mention.last_date:
        role = DateRole.EVENT if TIME_MASK in text else DateRole.PERIOD_START
    else:
        role = DateRole.EVENT
    return ClassifiedDate(mention, sentence, role)


def _is_stamp(sentence: Sentence, text: str, before: str) -> bool:
    if sentence.is_boilerplate or cues.STAMP_BEFORE.search(before):
        return True
    if cues.BACKUP_DATE_BEFORE.search(before.rsplit(DATE_MASK, 1)[-1]):
        return True
    is_commercial = cues.ACCOUNT_WORDS.search(text) or cues.PROMOTION_WORDS.search(text)
    return bool(is_commercial) and not (TIME_MASK in text and SPECIFIC_NOUN.search(text))


def _is_recent_past(
    mention: DateMention, sentence: Sentence, before: str, after: str, analysis: Analysis
) -> bool:
    """Whether a date that resolved to the future, for lack of a year, is really behind us."""
    day_count = (mention.first_date - analysis.reference_date).days
    is_weekday_confirmed = mention.is_calendar_date and mention.expression.weekday is not None
    if day_count > 0 and (mention.expression.year or (is_weekday_confirmed and not mention.doubt)):
        return False
    clause = before.rsplit(DATE_MASK, 1)[-1] + " " + after.split(DATE_MASK, 1)[0]
    is_future_tense = cues.FUTURE_WORDS.search(clause) is not None
    if cues.PAST_WORDS.search(clause):
        if mention.is_calendar_date and day_count > 0:
            return day_count > (JUST_PASSED_DAY_COUNT if is_future_tense else PAST_TENSE_DAY_COUNT)
        return not is_future_tense and not mention.expression.modifier and not mention.expression.day_offset
    is_timed = TIME_MASK in clause and sentence.is_prose
    is_distant = mention.doubt is DateDoubt.DISTANT_WITHOUT_YEAR
    return is_distant and day_count > JUST_PASSED_DAY_COUNT and not (is_future_tense or is_timed) and RECURRENCE_MASK not in clause


def _is_opening_day(mention: DateMention, text: str) -> bool:
    if mention.is_calendar_date or mention.expression.modifier:
        return False
    return mention.last_date is not None or cues.OPENING_HOURS.search(text) is not None
