"""Decides whether a date is an event or a passing mention, by the event scorecard."""

from itertools import islice

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.assembly.event_scorecard import EventEvidence
from letter_calendar.extraction.grammar.date_resolution import DISTANT_DAY_COUNT, DateDoubt
from letter_calendar.extraction.grammar.folding import MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import Analysis
from letter_calendar.extraction.layout.headings import is_date_line, is_entry
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.titles.candidates import LABELLED_SCORE
from letter_calendar.extraction.vocabulary import date_cues, plan_cues, screening_cues
from letter_calendar.extraction.vocabulary.event_nouns import (
    SPECIFIC_NOUN,
    STANDALONE_NOUN,
    VERB_LIKE_NOUN,
)

# "Save the date" is at most this many sentences from an item's only date.
MAX_CUE_DISTANCE = 10
ATTENDANCE_RADIUS = 6
LIKELY_LOCATION_SCORE = 2
MONTHS_AHEAD_DAY_COUNT = 150
YEARS_AHEAD_DAY_COUNT = 730
MAX_SHORT_SENTENCE_COUNT = 7
MIN_LONG_SENTENCE_COUNT = 50

PLAN_CUES = (plan_cues.MEETING_VERB, plan_cues.ARRANGEMENT_WORDS)

Findings = dict[EventEvidence, object]


def score_event(draft: Draft) -> float:
    return sum(item.points for item in list_event_evidence(draft))


def list_event_evidence(draft: Draft) -> list[EventEvidence]:
    findings = _examine_details(draft) | _examine_date(draft.scope) | _examine_context(draft.scope)
    if draft.schedule.start is None:
        findings |= _examine_untimed(draft)
    return [evidence for evidence, is_present in findings.items() if is_present]


def is_item_date(draft: Draft) -> bool:
    """Whether this is the day on which the item was written, with no time of its own."""
    scope, start = draft.scope, draft.schedule.start
    mention, sentence = scope.anchor.mention, scope.anchor.sentence
    if mention.first_date != scope.analysis.passage.reference_date:
        return False
    # A subject such as "Workshop tonight" announces an event.
    is_announcement = any(
        item.sentence.is_subject and not item.mention.is_calendar_date
        for item in (scope.anchor, *scope.anchor.repeats)
    )
    if is_announcement or draft.change_kind or not _is_one_day(draft):
        return False
    if start is None:
        return True
    stated = mention.expression
    is_dateline = not sentence.is_prose and stated.year is not None and stated.weekday is None
    is_own_time = start.sentence is sentence or start.is_labelled
    return is_dateline and not is_own_time and not scope.is_sole


def _examine_details(draft: Draft) -> Findings:
    title, location, scope = draft.title, draft.location, draft.scope
    anchor = scope.anchor
    is_from_subject = title.excerpt and title.excerpt.start < scope.analysis.passage.subject_length
    is_in_subject = any(item.sentence.is_subject for item in anchor.repeats)
    is_aside = not scope.is_sole and anchor.sentence.is_prose and not is_in_subject
    return {
        EventEvidence.TIMED: draft.schedule.start,
        EventEvidence.TIME_RANGE: any(item.mention.duration for item in anchor.times),
        EventEvidence.LOCATED: location and location.score >= LIKELY_LOCATION_SCORE,
        EventEvidence.EVENT_NOUN_TITLE: title.has_event_noun,
        EventEvidence.EVIDENT_TITLE: title.score >= LABELLED_SCORE,
        EventEvidence.BORROWED_TITLE: is_aside and is_from_subject,
        EventEvidence.IN_SUBJECT: is_in_subject,
        EventEvidence.FEW_DAYS: (
            anchor.last_date and (anchor.last_date - anchor.mention.first_date).days <= 7
        ),
    }


def _examine_date(scope: Scope) -> Findings:
    mention, sentence = scope.anchor.mention, scope.anchor.sentence
    stated = mention.expression
    day_count = (mention.first_date - scope.analysis.passage.reference_date).days
    has_weekday = stated.weekday is not None
    is_bare_line = not (sentence.is_prose or sentence.is_labelled or find_event_nouns(sentence))
    is_masthead = is_bare_line and not any(item.mention.duration for item in scope.anchor.times)
    return {
        EventEvidence.WEEKDAY_AND_DAY: mention.is_calendar_date and has_weekday,
        EventEvidence.BARE_WEEKDAY: stated.is_bare_weekday,
        EventEvidence.DOUBTFUL: mention.doubt,
        EventEvidence.DIGITS_ONLY: stated.numeric_pair and not has_weekday,
        EventEvidence.TOMORROW: stated.day_offset == 1,
        EventEvidence.DATE_LINE: is_date_line(sentence),
        EventEvidence.ANNOUNCED: _is_announced(scope),
        EventEvidence.TODAY: day_count == 0 and not stated.is_bare_weekday,
        EventEvidence.MASTHEAD: day_count == 0 and mention.is_calendar_date and is_masthead,
        EventEvidence.ISSUE_DATE: day_count in {0, 1} and stated.year and not has_weekday,
        EventEvidence.MONTHS_AHEAD: (
            day_count > MONTHS_AHEAD_DAY_COUNT and not has_weekday and not stated.year
        ),
        EventEvidence.DISTANT: _is_distant(scope),
        EventEvidence.YEARS_AHEAD: day_count > YEARS_AHEAD_DAY_COUNT,
    }


def _examine_context(scope: Scope) -> Findings:
    analysis, mention, sentence = scope.analysis, scope.anchor.mention, scope.anchor.sentence
    first = analysis.sentences[0]
    close = scope.list_close(ATTENDANCE_RADIUS)
    is_addressed = any(item.search(screening_cues.ATTENDANCE_WORDS) for item in close)
    is_long = len(analysis.sentences) > MIN_LONG_SENTENCE_COUNT and not analysis.passage.is_document
    is_formal = mention.is_weekday_confirmed or sentence.is_labelled
    before = analysis.get_text_before(mention.span)
    # In "she said it will be on", the verb nearest to the date decides.
    future_words = sentence.slice(end=mention.span.start).find_all(date_cues.FUTURE_WORDS)
    governed = sentence.slice(max((match.end() for match in future_words), default=None))
    is_plan = scope.anchor.times and any(map(scope.anchor.clause.search, PLAN_CUES))
    return {
        EventEvidence.PROSE: sentence.is_prose,
        EventEvidence.OCCASION: _has_occasion(scope),
        EventEvidence.PLAN: is_plan,
        EventEvidence.PAST_TENSE: not is_plan
        and (governed.search(date_cues.PAST_WORDS) or governed.search(date_cues.PAST_VERB)),
        EventEvidence.NEWS: governed.search(screening_cues.NEWS_WORDS),
        EventEvidence.REASON: (
            not scope.is_sole
            and not scope.anchor.times
            and screening_cues.REASON_BEFORE.search(before)
        ),
        EventEvidence.SUBJECT_EVENT: scope.is_sole and first.is_subject and find_event_nouns(first),
        EventEvidence.ATTENDANCE: is_addressed,
        EventEvidence.SHORT_ITEM: _is_short(analysis),
        EventEvidence.LONG_ARTICLE: is_long and not (is_addressed or is_formal),
        EventEvidence.DOCUMENT: analysis.passage.is_document,
    }


def _examine_untimed(draft: Draft) -> Findings:
    scope = draft.scope
    mention, sentence = scope.anchor.mention, scope.anchor.sentence
    before = scope.analysis.get_text_before(mention.span)
    is_aside = not scope.is_sole and sentence.is_prose
    has_occasion = _has_occasion(scope)
    is_stated = (scope.is_sole and has_occasion) or _has_dated_neighbour(scope)
    is_named = find_event_nouns(sentence) or sentence.search(screening_cues.OCCURRENCE_WORDS)
    return {
        EventEvidence.DIARY_ENTRY: not scope.is_sole and _is_diary_entry(scope),
        EventEvidence.OBLIGATION: scope.anchor.date.role is DateRole.DEADLINE,
        EventEvidence.UNNAMED: is_aside and not is_named and _is_one_day(draft),
        EventEvidence.BUSINESS: not has_occasion and sentence.search(screening_cues.BUSINESS_WORDS),
        EventEvidence.NO_OCCASION: (
            (_is_one_day(draft) and date_cues.PERIOD_START_BEFORE.search(before))
            or (not scope.is_sole and sentence.search(screening_cues.EMPTY_SLOT_WORDS))
            or (is_aside and screening_cues.BACKGROUND_BEFORE.search(before))
            or (mention.expression.annual_day and not is_stated)
        ),
    }


def _is_short(analysis: Analysis) -> bool:
    body = (item for item in analysis.sentences if not (item.is_signature or item.is_boilerplate))
    return next(islice(body, MAX_SHORT_SENTENCE_COUNT, None), None) is None


def _is_one_day(draft: Draft) -> bool:
    anchor = draft.scope.anchor
    return not (anchor.end or anchor.mention.last_date or draft.series)


def _has_occasion(scope: Scope) -> bool:
    sentence = scope.anchor.sentence
    return any(
        noun["specific"]
        or (STANDALONE_NOUN.fullmatch(noun.group()) and not VERB_LIKE_NOUN.fullmatch(noun.group()))
        for noun in find_event_nouns(sentence)
    )


def _is_distant(scope: Scope) -> bool:
    """Whether the date is most of a year away. A stated year excuses only a sole event."""
    mention = scope.anchor.mention
    day_count = (mention.first_date - scope.analysis.passage.reference_date).days
    if scope.is_sole:
        return mention.doubt is DateDoubt.DISTANT_WITHOUT_YEAR
    return day_count > DISTANT_DAY_COUNT and not mention.is_weekday_confirmed


def _has_dated_neighbour(scope: Scope) -> bool:
    analysis, sentence = scope.analysis, scope.anchor.sentence
    neighbours = [*analysis.list_above(sentence, 2), *analysis.list_below(sentence, 2)]
    return any(item.has_date and not item.is_prose for item in neighbours)


def _is_diary_entry(scope: Scope) -> bool:
    sentence = scope.anchor.sentence
    is_named_line = sentence.is_whole_line and is_entry(sentence)
    has_amount = sentence.text.endswith(MASK)
    return is_named_line and not has_amount and _has_dated_neighbour(scope)


def _is_announced(scope: Scope) -> bool:
    """Whether the date is an entry of a list of dates, or its sentence looks ahead to it."""
    analysis, sentence = scope.analysis, scope.anchor.sentence
    if _is_diary_entry(scope):
        return True
    if scope.heading and is_date_line(sentence) and scope.heading.search(SPECIFIC_NOUN):
        return True
    before = analysis.get_text_before(scope.anchor.mention.span)
    return bool(
        (scope.is_sole and before.endswith(" on ") and SPECIFIC_NOUN.search(before))
        or screening_cues.ANNOUNCEMENT_BEFORE.search(before)
        or any(
            item.search(screening_cues.SAVE_THE_DATE)
            for item in scope.list_close(MAX_CUE_DISTANCE if scope.is_sole else 1)
        )
    )
