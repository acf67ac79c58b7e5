"""Recognizes a past date that resolved to the future for lack of a year."""

import re

from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grammar.folding import DATE_MASK, TIME_MASK
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.vocabulary import date_cues, plan_cues
from letter_calendar.extraction.vocabulary.event_nouns import EVENT_NOUN

# A date this near is a plan even in the past tense: "we said 3 March at 7pm".
NEAR_DAY_COUNT = 120
# A date this far ahead is nearer in the past.
HALF_YEAR_DAY_COUNT = 183
# A date this far ahead was at most two months ago, so it counts only as the date of an event.
JUST_PASSED_DAY_COUNT = 300
# A word about the future governs a date within this many characters.
ANNOUNCEMENT_WINDOW = 45
# Fewer words between a comma and a date have no verb.
MIN_CLAUSE_WORD_COUNT = 4

# With a time, these are ahead whatever the tense of the words before them.
EVENING_NAMES = {"tonight", "this evening"}

TIME_AFTER = re.compile(f",? (?:at |from )?{TIME_MASK}")
# The tense of ", who won the prize," is not that of its sentence.
RELATIVE_CLAUSE = re.compile(r", (?:who|which) [^,]{1,80},")
CLAUSE_START = re.compile(r"[,;] |\b(?:so|but) ")
CLAUSE_END = re.compile(f"{DATE_MASK}|,? (?:and|but|so|which|who|where) |[(]")


def is_recent_past(mention: DateMention, analysis: Analysis) -> bool:
    day_count = (mention.first_date - analysis.passage.reference_date).days
    if day_count > 0 and _is_year_certain(mention):
        return False
    sentence_start = analysis.get_text_before(mention.span)
    before = RELATIVE_CLAUSE.sub("", sentence_start.rsplit(DATE_MASK, 1)[-1])
    sentence = analysis.get_sentence(mention.span)
    if day_count <= NEAR_DAY_COUNT and sentence.has_time and is_arranged(before):
        return False
    if sentence.has_time and analysis.get_excerpt(mention.span).folded in EVENING_NAMES:
        return False
    is_passing = mention.is_calendar_date and not sentence.has_time
    lead = before if is_passing else _trim_to_clause(before)
    rest = CLAUSE_END.split(analysis.get_text_after(mention.span))[0]
    clause = f"{lead} {rest}"
    is_announced = date_cues.FUTURE_WORDS.search(before[-ANNOUNCEMENT_WINDOW:]) is not None
    has_past_word = date_cues.PAST_WORDS.search(clause) is not None

    if date_cues.PAST_ACTION_BEFORE.search(before) and not is_announced:
        return True
    if day_count == 0 and _is_last_verb_past(before):
        return True
    is_undated = day_count == 0 or mention.expression.is_bare_weekday
    is_narrated = date_cues.PAST_VERB.search(before if day_count == 0 else clause)
    if is_undated and is_narrated and not date_cues.FUTURE_WORDS.search(clause):
        return not date_cues.PURPOSE_BEFORE.search(before)
    if day_count <= NEAR_DAY_COUNT and date_cues.PURPOSE_BEFORE.search(before):
        return False
    if has_past_word and not date_cues.FUTURE_WORDS.search(clause):
        # The past tense rules out the correction of a past date to a coming one.
        stated_date = mention.conflict.stated_date if mention.conflict else mention.first_date
        is_ahead = stated_date > analysis.passage.reference_date
        is_near = mention.is_calendar_date and is_ahead and day_count < NEAR_DAY_COUNT
        is_reported = date_cues.ATTRIBUTE_BEFORE.search(before) or date_cues.PAST_WORDS.search(rest)
        return not is_near or (TIME_MASK not in clause and bool(is_reported))
    if mention.doubt is DateDoubt.DISTANT_WITHOUT_YEAR and (
        date_cues.PAST_PARTICIPLE_BEFORE.search(before)
        or date_cues.PAST_WORDS.search(sentence_start)
        or (date_cues.PAST_VERB.search(clause) and not is_announced)
    ):
        return True
    if day_count > HALF_YEAR_DAY_COUNT and _is_narrative(sentence, sentence_start):
        return True
    if day_count <= JUST_PASSED_DAY_COUNT:
        return False
    return has_past_word or not (is_announced or _dates_an_event(mention, clause, analysis))


def is_arranged(before: str) -> bool:
    """Whether a plan follows the last past verb, as in "I spoke to Mary and we agreed on"."""
    if before.endswith((", so ", ", but ", ", and ")):
        return True
    # "It was great to see you on Friday" has an infinitive, and is no plan.
    if plan_cues.RECOLLECTION_WORDS.search(before):
        return False
    past_start = max((match.start() for match in date_cues.PAST_WORDS.finditer(before)), default=0)
    return plan_cues.ARRANGEMENT_WORDS.search(before, past_start) is not None


def _is_narrative(sentence: Sentence, before: str) -> bool:
    """Whether the verb before the date, or else the whole sentence, is in the past tense."""
    if not sentence.is_prose or date_cues.PURPOSE_BEFORE.search(before):
        return False
    patterns = (date_cues.PAST_FORM, date_cues.PAST_WORDS, date_cues.RECORD_WORDS)
    past_ends = [match.end() for pattern in patterns for match in pattern.finditer(before)]
    if past_ends and not date_cues.PASSIVE_BEFORE.search(before):
        return not date_cues.FUTURE_WORDS.search(before, max(past_ends))
    return any(map(sentence.search, patterns)) and not sentence.search(date_cues.FUTURE_WORDS)


def _trim_to_clause(before: str) -> str:
    """Drop the "as we agreed," of "as we agreed, bring him over on", which has its own verb."""
    last_part = CLAUSE_START.split(before)[-1]
    return last_part if len(last_part.split()) >= MIN_CLAUSE_WORD_COUNT else before


def _is_last_verb_past(before: str) -> bool:
    """Whether "this will confirm that I left a message" ends in the past tense."""
    past_end = max((match.end() for match in date_cues.PAST_WORDS.finditer(before)), default=0)
    is_ahead = date_cues.FUTURE_WORDS.search(before, past_end)
    return bool(past_end) and not is_ahead and not date_cues.PURPOSE_BEFORE.search(before)


def _dates_an_event(mention: DateMention, clause: str, analysis: Analysis) -> bool:
    """Tell "Fair on 4 December" from "balance on 4 December" and "our letter of 4 December"."""
    before, after = analysis.get_text_before(mention.span), analysis.get_text_after(mention.span)
    if date_cues.ATTRIBUTE_BEFORE.search(before) and not TIME_AFTER.match(after):
        return False
    sentence = analysis.get_sentence(mention.span)
    if len(analysis.dates) == 1 or EVENT_NOUN.search(clause):
        return True
    if sentence.is_prose:
        return False
    is_list_entry = not before.strip(" -*") and after.startswith((":", " - "))
    return is_list_entry or any(
        line.search(EVENT_NOUN) for line in analysis.list_above(sentence, 1) if not line.is_prose
    )


def _is_year_certain(mention: DateMention) -> bool:
    stated = mention.expression
    return bool(stated.year or stated.modifier or stated.day_offset or mention.is_weekday_confirmed)
