"""Checks that prose states the event, rather than saying something else that mentions it.

The verbs that cancel or qualify a plan cannot be listed, so for a passive or progressive predicate
these checks list the verbs that state one, and hold the rest.
"""

import re
from itertools import islice

from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grammar.time_mention import NOON_HOUR
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.analysis import select_within
from letter_calendar.extraction.layout.excerpts import Excerpt, list_content_words
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.titles.prose import MAX_ELLIPTICAL_WORD_COUNT
from letter_calendar.extraction.types import TextSpan
from letter_calendar.extraction.vocabulary import statement_cues
from letter_calendar.extraction.vocabulary.date_cues import PAST_WORDS
from letter_calendar.extraction.vocabulary.time_cues import EVENT_SUBJECT, TIME_CUE

EVENING_HOUR = 18

YEAR = re.compile(r"(?<![\w#/-])(?:19|20)\d\d(?![\w/-])")
# Where a second statement starts within a sentence: ", and the raffle is"
STATEMENT_BREAK = re.compile(r"(?:;|,? (?:and|but|so)) (?=(?:the|our|your|i|my)\b)")


def has_unknown_predicate(draft: Draft) -> bool:
    """Whether something other than scheduling is done to the event: "has been shelved"."""
    anchor, name = draft.scope.anchor, draft.title.excerpt
    matches = [
        match
        for sentence in draft.scope.list_close(statement_cues.BACK_REFERENCE_RADIUS)
        for pattern in statement_cues.BACK_REFERENCE_PREDICATES
        for match in sentence.find_all(pattern)
    ]
    if anchor.sentence.is_prose:
        statement = _get_statement(anchor.clause, anchor.mention.span.start)
        matches += islice(statement.find_all(statement_cues.PASSIVE_PREDICATE), 1)
        if name and statement.overlaps(name):
            before = statement.slice(end=name.start)
            matches += before.find_all(statement_cues.PROGRESSIVE_BEFORE)
            matches += before.find_all(statement_cues.REMOVAL_BEFORE)
            if future := statement.slice(name.end).match(statement_cues.FUTURE_PASSIVE_AFTER):
                matches.append(future)
    return any(
        not statement_cues.SCHEDULING_VERB.fullmatch(match["verb"])
        for match in matches
        if not (name and name.overlaps(TextSpan(*match.span())))
    )


def has_unconfirmed_status(draft: Draft) -> bool:
    """Whether a field or the subject marks the event: "Status: Void", "Draft timetable"."""
    return any(
        item.search(statement_cues.UNCONFIRMED_STATUS)
        or (item.is_subject and item.search(statement_cues.SUBJECT_STATUS))
        for item in draft.scope.sentences
    )


def has_other_year(draft: Draft) -> bool:
    """Whether the date has no year or weekday, and its clause names a different year."""
    anchor = draft.scope.anchor
    if anchor.mention.expression.year or anchor.mention.expression.weekday is not None:
        return False
    stated_years = {int(match.group()) for match in anchor.clause.find_all(YEAR)}
    if anchor.clause.search(statement_cues.NEXT_YEAR):
        stated_years.add(draft.scope.analysis.passage.reference_date.year + 1)
    return bool(stated_years) and anchor.mention.first_date.year not in stated_years


def has_other_weekday(draft: Draft) -> bool:
    """Whether "see you on Thursday", or "this Thursday" in the subject, is not the event's day."""
    scope, analysis = draft.scope, draft.scope.analysis
    if not scope.is_sole or scope.anchor.end or scope.anchor.mention.last_date:
        return False
    return any(
        mention.first_date.weekday() != scope.anchor.mention.first_date.weekday()
        for sentence in scope.nearby
        for mention in select_within(analysis.dates, sentence)
        if mention.expression.weekday is not None and not mention.is_calendar_date
        if (sentence.is_subject and mention.expression.modifier)
        or statement_cues.FAREWELL_BEFORE.search(analysis.get_text_before(mention.span))
    )


def is_title_a_complement(draft: Draft) -> bool:
    """Whether the date is that of the "costumes" in "The costumes for the play arrive on"."""
    name, anchor = draft.title.excerpt, draft.scope.anchor
    if name is None or not anchor.clause.overlaps(name) or name.start > anchor.mention.span.start:
        return False
    return anchor.clause.slice(end=name.start).match(statement_cues.COMPLEMENT_LEAD) is not None


def is_time_incidental(start: ClassifiedTime, draft: Draft) -> bool:
    """Whether the time is that of another subject, as in "the car park shuts at 6pm"."""
    lead = None if start.is_labelled else _find_separate_lead(start.span, draft)
    if lead is None:
        return False
    if start.role is TimeRole.ARRIVAL:
        return statement_cues.PREPARATION_CUE.match(start.cue) is not None
    subject_words = [
        word
        for word in list_content_words(TIME_CUE.sub("", lead.text))
        if not statement_cues.TIME_LEAD_WORD.fullmatch(word)
    ]
    is_personal = lead.search(statement_cues.PARTICIPANT_WORDS) and not lead.search(PAST_WORDS)
    if not subject_words or lead.match(EVENT_SUBJECT) or is_personal:
        return False
    if start.role is TimeRole.START:
        is_main_time = draft.schedule.arrival is not None
        is_about_event = _is_bare_event_noun(lead, subject_words) or lead.search(EVENT_SUBJECT)
        return bool(find_event_nouns(lead)) and not (is_main_time or is_about_event)
    return all(noun["specific"] for noun in find_event_nouns(lead))


def contradicts_day_part(start: ClassifiedTime, draft: Draft) -> bool:
    """Whether am and pm look swapped: a dinner at 7am, or a breakfast at 8pm."""
    title, hour = draft.title.text.lower(), start.value.hour
    if hour < NOON_HOUR:
        return statement_cues.EVENING_NAME.search(title) is not None
    return hour >= EVENING_HOUR and statement_cues.MORNING_NAME.search(title) is not None


def is_from_other_clause(bounds: Excerpt | TextSpan | None, scope: Scope) -> bool:
    """Whether a field is from another date's clause, though this one has words of its own."""
    clause = scope.anchor.clause
    is_outside = (
        bounds is not None
        and scope.anchor.sentence.overlaps(bounds)
        and not clause.overlaps(bounds)
    )
    return (
        is_outside
        and not scope.is_sole
        and len(clause.list_content_words()) > MAX_ELLIPTICAL_WORD_COUNT
    )


def _is_bare_event_noun(lead: Excerpt, subject_words: list[str]) -> bool:
    """Tell "the service", which refers back to the event, from "breakfast club"."""
    return len(subject_words) == 1 and bool(find_event_nouns(lead))


def _find_separate_lead(span: TextSpan, draft: Draft) -> Excerpt | None:
    """Return the words before `span`, if its statement has neither the date nor the title."""
    sentence = draft.scope.analysis.get_sentence(span)
    is_statement = sentence.is_prose or sentence.text.endswith(".")
    if not is_statement or sentence.is_subject or draft.scope.is_shared(sentence):
        return None
    statement = _get_statement(sentence, span.start)
    lead = statement.slice(end=span.start)
    title_words = set(list_content_words(draft.title.text.lower()))
    is_separate = not statement.has_date and title_words.isdisjoint(lead.list_content_words())
    return lead if is_separate else None


def _get_statement(text: Excerpt, position: int) -> Excerpt:
    """Return the part of `text` between the statement breaks around `position`."""
    breaks = list(text.find_all(STATEMENT_BREAK))
    start = max((item.end() for item in breaks if item.end() <= position), default=text.start)
    end = min((item.start() for item in breaks if item.end() > position), default=text.end)
    return text.slice(start, end)
