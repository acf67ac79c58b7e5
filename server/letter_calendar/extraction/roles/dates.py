"""Decides what each date of a passage is for."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta
from enum import Enum, auto

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.layout.analysis import Analysis, select_within
from letter_calendar.extraction.layout.excerpts import WORD
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.roles.opening_hours import is_about_opening_hours
from letter_calendar.extraction.roles.tense import is_recent_past
from letter_calendar.extraction.roles.timestamps import MAX_TIME_GAP, is_timestamp
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import change_cues, date_cues, plan_cues
from letter_calendar.extraction.vocabulary.doubt_cues import PROMOTION_WORDS
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN, SPECIFIC_NOUN

# "New flight details" heads at most this many lines before the date.
MAX_VERSION_LINE_COUNT = 3
# The length of "12:30 a.m. " before a date.
MAX_TIME_LENGTH = 11
DAWN_HOUR = 5

# The "3 May 22:00 to " before the date on which a range ends
RANGE_START = re.compile(rf"(?<!{DATE_MASK}){DATE_MASK}+ (?:at )?{TIME_MASK}+ (?:to|-|until) \Z")
CLAUSE_LINK = re.compile(r"[,;]|\b(?:but|so|and|then)\b")
GATHERING_NOUN = compile_terms("(?:appointment|meeting|talk|presentation|session)s?, class(?:es)?")


class DateRole(Enum):
    EVENT = auto()
    DEADLINE = auto()
    PERIOD_START = auto()
    """A date such as "from 1 March": an event only together with an end or a recurrence."""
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

    @property
    def span(self) -> TextSpan:
        return self.mention.span


def classify_dates(analysis: Analysis) -> list[ClassifiedDate]:
    return [_classify_date(_pass_midnight(item, analysis), analysis) for item in analysis.dates]


def _pass_midnight(mention: DateMention, analysis: Analysis) -> DateMention:
    """The 1am of "tonight at 1am" is on the next day."""
    if analysis.get_excerpt(mention.span).folded != "tonight":
        return mention
    window = TextSpan(mention.span.start - MAX_TIME_LENGTH, mention.span.end + MAX_TIME_GAP)
    times = select_within(analysis.times, window)
    if not times or times[0].start.hour >= DAWN_HOUR:
        return mention
    return replace(mention, first_date=mention.first_date + timedelta(days=1))


def _classify_date(mention: DateMention, analysis: Analysis) -> ClassifiedDate:
    sentence = analysis.get_sentence(mention.span)
    if _is_fraction(mention, sentence, analysis):
        return ClassifiedDate(mention, sentence, DateRole.STAMP)
    # In a table, the row's first cell says "Previous" or "New" and the column's label does not.
    leads = {analysis.get_text_before(mention.span)}
    if "\t" in sentence.text:
        leads.add(sentence.slice(end=mention.span.start).text)
    version = _find_version(sentence, analysis)
    if version == "old" or any(map(change_cues.OLD_VALUE_BEFORE.search, leads)):
        return ClassifiedDate(mention, sentence, DateRole.SUPERSEDED)
    if (mention.last_date or mention.first_date) < analysis.passage.reference_date:
        return ClassifiedDate(mention, sentence, DateRole.PAST)
    if version == "new" or _is_new_value(leads, analysis.get_text_after(mention.span), sentence):
        return ClassifiedDate(mention, sentence, DateRole.EVENT, is_new_value=True)
    return ClassifiedDate(mention, sentence, _decide_role(mention, sentence, analysis))


def _decide_role(mention: DateMention, sentence: Sentence, analysis: Analysis) -> DateRole:
    before, after = analysis.get_text_before(mention.span), analysis.get_text_after(mention.span)
    today = analysis.passage.reference_date
    if _is_stamp(mention, sentence, before, today) or is_timestamp(mention, sentence, analysis):
        return DateRole.STAMP
    if is_recent_past(mention, analysis):
        return DateRole.PAST
    if _is_opening_day(mention, sentence, analysis):
        return DateRole.OPENING_HOURS
    if _is_limit(before, sentence) or date_cues.DEADLINE_AFTER.match(after):
        return DateRole.DEADLINE
    is_timed = sentence.has_time or any(
        item.has_time and item.is_labelled for item in analysis.list_below(sentence, 1)
    )
    if date_cues.PERIOD_START_BEFORE.search(before) and not (mention.last_date or is_timed):
        return DateRole.PERIOD_START
    return DateRole.EVENT


def _is_limit(before: str, sentence: Sentence) -> bool:
    if not date_cues.DEADLINE_BEFORE.search(before) or date_cues.VISIT_BEFORE.search(before):
        return False
    owner = date_cues.EVENT_ON_BEFORE.search(before)
    if owner and (SPECIFIC_NOUN.match(owner["noun"]) or GATHERING_NOUN.match(owner["noun"])):
        return False
    return not (sentence.has_time and date_cues.DELAY_BEFORE.search(before))


def _is_fraction(mention: DateMention, sentence: Sentence, analysis: Analysis) -> bool:
    """Whether a bare "3/4" in a sentence lacks everything that would make it a date."""
    stated = mention.expression
    is_bare = stated.numeric_pair and not stated.year and stated.weekday is None
    if not is_bare or mention.last_date or sentence.has_time or not sentence.is_prose:
        return False
    # Fractions seldom come in pairs.
    if (
        sum(bool(item.expression.numeric_pair) for item in select_within(analysis.dates, sentence))
        > 1
    ):
        return False
    before = analysis.get_text_before(mention.span)
    previous_word = "".join(WORD.findall(before)[-1:])
    if not previous_word or EVENT_NOUN.fullmatch(previous_word):
        return False
    first_lead = before.split(DATE_MASK, 1)[0]
    return not first_lead.endswith("(") and not date_cues.DATE_LEAD_BEFORE.search(first_lead)


def _find_version(sentence: Sentence, analysis: Analysis) -> str | None:
    """Return "old" or "new" if a line such as "Previous details" heads the sentence."""
    for above in analysis.list_above(sentence, MAX_VERSION_LINE_COUNT):
        if not above.is_subject and (heading := change_cues.VERSION_HEADING.fullmatch(above.text)):
            return "old" if heading["old"] else "new"
        if above.is_prose or sentence.is_prose or above.has_date:
            break
    return None


def _is_new_value(leads: set[str], after: str, sentence: Sentence) -> bool:
    is_cued = any(
        map(change_cues.NEW_VALUE_BEFORE.search, leads)
    ) or change_cues.NEW_VALUE_AFTER.match(after)
    if not is_cued or any(map(change_cues.CONDITION_WORDS.search, leads)):
        return False
    return not sentence.search(date_cues.ACCOUNT_WORDS)


def _is_stamp(mention: DateMention, sentence: Sentence, before: str, today: date) -> bool:
    if sentence.is_boilerplate or (not sentence.has_time and _is_quoted(mention, sentence)):
        return True
    if date_cues.AVAILABLE_BEFORE.search(before) and not (
        date_cues.PERSON_AVAILABLE.search(before) or _is_timed_gathering(sentence.text)
    ):
        return True
    if date_cues.STAMP_BEFORE.search(before):
        opens_line = sentence.start == mention.span.start
        is_appointment = opens_line and mention.is_weekday_confirmed and sentence.has_time
        if is_appointment and mention.first_date > today:
            return not date_cues.RUBBER_STAMP_BEFORE.search(before.rstrip())
        return True
    lead = before.rsplit(DATE_MASK, 1)[-1]
    range_lead = RANGE_START.sub("", before).rsplit(DATE_MASK, 1)[-1]
    if date_cues.BACKUP_DATE_WORDS.search(range_lead):
        return True
    availability = date_cues.AVAILABILITY_WORDS.search(lead)
    if availability and not CLAUSE_LINK.search(lead, availability.end()):
        return True
    commercial = sentence.search(date_cues.ACCOUNT_WORDS) or sentence.search(PROMOTION_WORDS)
    if commercial is None:
        return False
    return not _is_timed_gathering(sentence.text.replace(commercial.group(), ""))


def _is_quoted(mention: DateMention, sentence: Sentence) -> bool:
    is_opened = sentence.slice(end=mention.span.start).text.count('"') % 2 == 1
    return is_opened and '"' in sentence.slice(mention.span.end).text


def _is_timed_gathering(text: str) -> bool:
    cues = (SPECIFIC_NOUN, GATHERING_NOUN, plan_cues.MEETING_VERB)
    return TIME_MASK in text and any(cue.search(text) for cue in cues)


def _is_opening_day(mention: DateMention, sentence: Sentence, analysis: Analysis) -> bool:
    if mention.is_calendar_date or mention.expression.modifier:
        # "From 2 August our opening hours will be 9am to 6pm"
        is_period = date_cues.PERIOD_START_BEFORE.search(analysis.get_text_before(mention.span))
        is_season = mention.last_date and "hours" in sentence.text
        return bool((is_period or is_season) and sentence.search(date_cues.OPENING_HOURS))
    is_closed_day = sentence.text.endswith((": closed", "\tclosed"))
    return bool(mention.last_date) or is_closed_day or is_about_opening_hours(sentence, analysis)
