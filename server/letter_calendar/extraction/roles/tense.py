"""Recognizes a past date that resolved to the future for lack of a year."""

import re

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import date_cues

# A date and time this near is a plan even in the past tense: "we said 3 March at 7pm".
NEAR_DAY_COUNT = 120
# A date this far ahead was at most two months ago, which is the likelier reading.
JUST_PASSED_DAY_COUNT = 300
# A word about the future governs a date within this many characters.
ANNOUNCEMENT_WINDOW = 45
# The earlier rows of a list are within this many characters.
LIST_WINDOW = 400

CLAUSE_END = re.compile(f"{DATE_MASK}|,? (?:and|but|so) ")


def is_recent_past(mention: DateMention, analysis: Analysis) -> bool:
    day_count = (mention.first_date - analysis.passage.reference_date).days
    if day_count > 0 and _is_year_certain(mention):
        return False
    sentence_start = analysis.get_text_before(mention.span)
    before = sentence_start.rsplit(DATE_MASK, 1)[-1]
    clause = f"{before} {CLAUSE_END.split(analysis.get_text_after(mention.span))[0]}"
    is_announced = date_cues.FUTURE_WORDS.search(before[-ANNOUNCEMENT_WINDOW:]) is not None
    has_past_word = date_cues.PAST_WORDS.search(clause) is not None

    if date_cues.PAST_ACTION_BEFORE.search(before) and not is_announced:
        return True
    if has_past_word and not date_cues.FUTURE_WORDS.search(clause):
        is_plan = (
            mention.is_calendar_date and TIME_MASK in clause and 0 < day_count < NEAR_DAY_COUNT
        )
        return not is_plan
    if mention.doubt is DateDoubt.DISTANT_WITHOUT_YEAR and (
        date_cues.PAST_PARTICIPLE_BEFORE.search(before)
        or date_cues.PAST_WORDS.search(sentence_start)
    ):
        return True
    if day_count <= JUST_PASSED_DAY_COUNT or (is_announced and not has_past_word):
        return False
    is_only_plan = TIME_MASK in clause and len(analysis.dates) == 1 and not has_past_word
    return not (is_only_plan or _continues_list(mention, analysis))


def _is_year_certain(mention: DateMention) -> bool:
    stated = mention.expression
    return bool(stated.year or stated.modifier or stated.day_offset or mention.is_weekday_confirmed)


def _continues_list(mention: DateMention, analysis: Analysis) -> bool:
    """Whether earlier dates lead up to this one, as in a calendar for a whole year."""
    window = TextSpan(mention.span.start - LIST_WINDOW, mention.span.start)
    gaps = [
        (mention.first_date - item.first_date).days
        for item in select_within(analysis.dates, window)
        if item.first_date >= analysis.passage.reference_date
    ]
    starts_in_future = len(gaps) > 1 and gaps[0] > 365 - JUST_PASSED_DAY_COUNT
    return starts_in_future and 0 < gaps[-1] < NEAR_DAY_COUNT
