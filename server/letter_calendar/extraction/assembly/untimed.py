"""Decides whether a date without a time is an all-day event or a passing mention."""

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.date_resolution import DISTANT_DAY_COUNT, DateDoubt
from letter_calendar.extraction.grammar.folding import MASK
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.headings import is_date_line, is_entry
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.titles.candidates import list_distinctive_words
from letter_calendar.extraction.vocabulary import date_cues, screening_cues
from letter_calendar.extraction.vocabulary.change_cues import BACK_REFERENCE
from letter_calendar.extraction.vocabulary.event_nouns import (
    SPECIFIC_NOUN,
    STANDALONE_NOUN,
    VERB_LIKE_NOUN,
)

# A date whose best title scores less is only mentioned in passing.
MIN_TITLE_SCORE = 5.0
# "Save the date" is at most this many sentences from an item's only date.
MAX_CUE_DISTANCE = 10


def is_item_date(draft: Draft) -> bool:
    """Whether this is the day on which the item was written, with no time of its own."""
    scope, start = draft.scope, draft.schedule.start
    mention, sentence = scope.anchor.mention, scope.anchor.sentence
    if mention.first_date != scope.analysis.passage.reference_date:
        return False
    # A subject such as "Workshop tonight" announces an event.
    is_announcement = sentence.is_subject and not mention.is_calendar_date
    if is_announcement or draft.change_kind or not _is_one_day(draft):
        return False
    if start is None:
        return True
    stated = mention.expression
    is_dateline = not sentence.is_prose and stated.year is not None and stated.weekday is None
    is_own_time = start.sentence is sentence or start.is_labelled
    return is_dateline and not is_own_time and not scope.is_sole


def is_all_day_event(draft: Draft) -> bool:
    scope = draft.scope
    mention, sentence = scope.anchor.mention, scope.anchor.sentence
    before = scope.analysis.get_text_before(mention.span)
    if _is_one_day(draft) and date_cues.PERIOD_START_BEFORE.search(before):
        return False
    if sentence.search(screening_cues.EMPTY_SLOT_WORDS) and not scope.is_sole:
        return False
    is_stated = (scope.is_sole and _has_occasion(scope)) or _has_dated_neighbour(scope)
    if mention.expression.annual_day and not is_stated:
        return False
    if scope.anchor.end or sentence.get_label_kind(mention.span.start):
        return True
    if _is_distant(scope) and not _is_announced(scope):
        return False
    is_in_subject = any(item.sentence.is_subject for item in scope.anchor.repeats)
    if is_in_subject and mention.is_calendar_date and draft.title.has_event_noun:
        return True
    if sentence.search(screening_cues.BUSINESS_WORDS) and not _has_occasion(scope):
        return False
    is_named = draft.title.score >= MIN_TITLE_SCORE
    if scope.is_sole:
        is_deliberate = mention.is_weekday_confirmed or not _is_one_day(draft)
        is_displayed = bool(scope.analysis.passage.headline_spans) and mention.is_calendar_date
        return is_named or (is_deliberate if sentence.is_prose else is_displayed)
    is_listed = is_date_line(sentence) or _has_dated_neighbour(scope)
    is_diary_entry = (
        mention.is_weekday_confirmed
        and not sentence.is_prose
        and _has_dated_neighbour(scope)
        and draft.title.excerpt is not None
        and sentence.overlaps(draft.title.excerpt)
    )
    if is_diary_entry:
        return True
    return is_named and ((is_listed and not sentence.is_prose) or _is_named_by_sentence(draft))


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


def _is_announced(scope: Scope) -> bool:
    """Whether the date is an entry of a list of dates, or its sentence looks ahead to it."""
    analysis, sentence = scope.analysis, scope.anchor.sentence
    has_amount = sentence.text.endswith(MASK)
    if (
        sentence.is_whole_line
        and is_entry(sentence)
        and not has_amount
        and _has_dated_neighbour(scope)
    ):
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


def _is_named_by_sentence(draft: Draft) -> bool:
    """Among several events, a sentence must itself say what happens on its date."""
    title, scope = draft.title, draft.scope
    sentence = scope.anchor.sentence
    before = scope.analysis.get_text_before(scope.anchor.mention.span)
    if screening_cues.BACKGROUND_BEFORE.search(before) or sentence.text.startswith("if "):
        return False
    if title.excerpt is None or scope.analysis.get_sentence(title.excerpt).is_subject:
        own_words = list_distinctive_words(sentence.text)
        is_stated = _has_occasion(scope) and screening_cues.ANNOUNCEMENT_BEFORE.search(before)
        return bool(is_stated) or not own_words.isdisjoint(list_distinctive_words(title.text))
    is_own_line = not sentence.is_prose and sentence.overlaps(title.excerpt)
    if is_own_line or (scope.heading and scope.heading.overlaps(title.excerpt)):
        return True
    has_noun = title.has_event_noun and (
        sentence.overlaps(title.excerpt) or sentence.search(BACK_REFERENCE)
    )
    return bool(
        has_noun
        or sentence.search(SPECIFIC_NOUN)
        or sentence.search(screening_cues.OCCURRENCE_WORDS)
    )
