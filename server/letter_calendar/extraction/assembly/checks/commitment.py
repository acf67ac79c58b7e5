"""Doubts about whether an event will take place."""

import re
from collections.abc import Iterator

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.checks import wording
from letter_calendar.extraction.assembly.checks.remarks import check_remarks
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.layout.nouns import find_event_nouns
from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.types import HoldReason
from letter_calendar.extraction.vocabulary import doubt_cues

# A "to be confirmed" this near, in sentences, is taken to be about the event.
TENTATIVE_RADIUS = 4
# What is unconfirmed is named within this many characters before the cue.
TOPIC_REACH = 70
MAX_PROPOSAL_WORD_COUNT = 2
# A list's introduction is at most this many sentences above an entry.
MAX_LIST_LENGTH = 20

# The "?" of "7pm - ?" is an open end.
QUESTION_MARK = re.compile(r"(?<![-?\s])(?<!\bto)(?<!til)(?<!till) ?\?{1,9}[ \"')]{0,3}\Z")
# A date or a time ends the words that "TBC" can be about.
TOPIC_BREAK = re.compile(r"[\x01\x02;]")


def check_commitment(draft: Draft) -> Iterator[HoldReason]:
    scope = draft.scope
    own = scope.anchor.sentence
    subject = [item for item in scope.nearby if item.is_subject]
    around = [*scope.list_close(TENTATIVE_RADIUS), *subject, *scope.shared]
    statement = _get_statement(scope.anchor)
    start = draft.schedule.start
    is_time_asked = start and start.sentence is not own and _is_question(start.sentence)
    is_question = _is_question(statement) and not own.match(doubt_cues.RHETORICAL_OPENING)
    is_answered = own.match(doubt_cues.CONFIRMING_OPENING)
    is_subject_question = not is_answered and any(map(_is_bare_question, subject))
    is_tentative = any(_is_unconfirmed(item, draft) for item in around) or _is_proposed(scope)
    is_hedged = statement.search(doubt_cues.HEDGE_WORDS) or _is_conditional(statement, own)
    if is_question or is_time_asked or is_subject_question or is_tentative or is_hedged:
        yield hold_reasons.TENTATIVE
    if not draft.change_kind:
        clause = scope.anchor.clause
        asserted = own.slice(max(clause.start, statement.start), min(clause.end, statement.end))
        if asserted.search(doubt_cues.NEGATION_WORDS):
            yield hold_reasons.NEGATED
        before = scope.analysis.get_text_before(scope.anchor.mention.span)
        if (
            wording.has_unknown_predicate(draft)
            or wording.has_unconfirmed_status(draft)
            or doubt_cues.FORMER_PLAN_BEFORE.search(before)
        ):
            yield hold_reasons.UNCLEAR_STATEMENT
        yield from check_remarks(draft)
    is_choice = not scope.is_sole and any(item.search(doubt_cues.OPTION_WORDS) for item in around)
    if is_choice or doubt_cues.ALTERNATIVE_LINK.search(own.text) or _has_alternative_below(scope):
        yield hold_reasons.OPTIONS


def _has_alternative_below(scope: Scope) -> bool:
    """Whether the next sentence is like "Otherwise there is one on Friday at 4pm"."""
    return any(
        item.has_date and item.has_time and item.match(doubt_cues.ALTERNATIVE_OPENING)
        for item in scope.analysis.list_below(scope.anchor.sentence, 1)
        if not scope.is_repeat(item)
    )


def _get_statement(anchor: Anchor) -> Excerpt:
    """Return the date's sentence without a preamble and digression, which doubt other things."""
    sentence = anchor.sentence
    preamble = sentence.match(doubt_cues.PREAMBLE)
    last_value_end = max([anchor.mention.span.end, *(item.span.end for item in anchor.times)])
    digression = sentence.slice(last_value_end).search(doubt_cues.DIGRESSION)
    return sentence.slice(
        preamble.end() if preamble else None, digression.start() if digression else None
    )


def _is_conditional(statement: Excerpt, sentence: Sentence) -> bool:
    has_condition = statement.start == sentence.start and sentence.match(
        doubt_cues.CONDITION_OPENING
    )
    return bool(has_condition) and not sentence.match(doubt_cues.INVITATION_OPENING)


def _is_question(text: Excerpt) -> bool:
    has_ending = text.search(QUESTION_MARK) or text.search(doubt_cues.QUESTION_TAG)
    return bool(has_ending or text.match(doubt_cues.QUESTION_OPENING))


def _is_proposed(scope: Scope) -> bool:
    """Whether the date is an entry of a list below words such as "Proposed dates"."""
    own = scope.anchor.sentence
    if own.is_prose and not own.is_whole_line:
        return False
    for above in scope.analysis.list_above(own, MAX_LIST_LENGTH):
        if not above.has_date and above.search(doubt_cues.PROPOSAL_WORDS):
            return True
        if not above.has_date and above.is_prose:
            break
    return False


def _is_bare_question(subject: Sentence) -> bool:
    """Whether the subject is a proposal such as "Lunch on Friday?", and no talk's title."""
    is_short = len(subject.list_content_words()) <= MAX_PROPOSAL_WORD_COUNT
    is_bare = is_short and not subject.match(doubt_cues.APPEAL_OPENING)
    return is_bare and subject.text.endswith("?") and bool(find_event_nouns(subject))


def _is_unconfirmed(sentence: Sentence, draft: Draft) -> bool:
    cues = sentence.find_all(doubt_cues.TENTATIVE_WORDS)
    return any(not _is_about_detail(cue, sentence, draft) for cue in cues)


def _is_about_detail(cue: re.Match[str], sentence: Sentence, draft: Draft) -> bool:
    """Tell "Speaker TBC" and "tentative topics" from "Date TBC"."""
    before = sentence.slice(max(sentence.start, cue.start() - TOPIC_REACH), cue.start()).text
    after = sentence.slice(cue.end()).text[:TOPIC_REACH].partition(",")[0]
    topic = " ".join([TOPIC_BREAK.split(before)[-1], *after.split()[:1]])
    if doubt_cues.SCHEDULE_NOUN.search(f"{topic} {cue.group()} {after}") or "?" in cue.group():
        return False
    is_open_venue = draft.location is None and doubt_cues.VENUE_DETAIL_NOUN.search(topic)
    return bool(is_open_venue or doubt_cues.DETAIL_NOUN.search(topic))
