"""Computes an event's confidence from named evidence, and lists the reasons to hold it."""

import re
from collections.abc import Iterator
from datetime import time, timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.interpretation.analysis import Analysis, TimeRole
from letter_calendar.extraction.interpretation.date_roles import DateRole
from letter_calendar.extraction.interpretation.draft import Draft
from letter_calendar.extraction.interpretation.leftovers import (
    has_unused_name,
    is_remote,
    may_have_missed_location,
)
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.types import ChangeKind, HoldReason

# An event with no reason to hold it starts just above AUTO_FILE_THRESHOLD.
BASE_CONFIDENCE = 0.88
# Each independent confirmation: a weekday that agrees, a year, a repeat, a location.
CONFIRMATION_WEIGHT = 0.025
# Few events start before this, so such a time is more often a misreading or a timestamp.
EARLIEST_USUAL_START = time(5)
# A longer range is more often an old and a new time than one event.
MAX_USUAL_LENGTH = timedelta(hours=14)
# A "to be confirmed" this near, in sentences, is taken to be about the event.
TENTATIVE_RADIUS = 4

DATE_DOUBT_REASONS = {
    DateDoubt.AMBIGUOUS_ORDER: hold_reasons.AMBIGUOUS_ORDER,
    DateDoubt.DISTANT_WITHOUT_YEAR: hold_reasons.MISSING_YEAR,
    DateDoubt.AMBIGUOUS_WEEK: hold_reasons.AMBIGUOUS_WEEK,
}
CHANGE_REASONS = {
    ChangeKind.MOVED: hold_reasons.MOVED,
    ChangeKind.CANCELLED: hold_reasons.CANCELLED,
}
ALTERNATIVE_LINK = re.compile(r"[\x01\x02],? or\b|\bor (?:on |at |the )?[\x01\x02]|^or\b")


def compute_confidence(draft: Draft) -> float:
    """Return the confidence before any hold reason lowers it."""
    anchor = draft.scope.anchor
    stated = anchor.mention.expression
    confirmations = [
        anchor.mention.is_calendar_date and stated.weekday is not None,
        stated.year is not None,
        bool(anchor.repeats),
        draft.location is not None,
    ]
    return round(BASE_CONFIDENCE + CONFIRMATION_WEIGHT * sum(confirmations), 2)


def list_hold_reasons(draft: Draft, analysis: Analysis) -> list[HoldReason]:
    return [
        *([CHANGE_REASONS[draft.change_kind]] if draft.change_kind else []),
        *_check_date(draft, analysis),
        *_check_time(draft),
        *_check_zone(draft, analysis),
        *_check_commitment(draft, analysis),
        *_check_series(draft, analysis),
        *_check_names(draft, analysis),
    ]


def _check_date(draft: Draft, analysis: Analysis) -> Iterator[HoldReason]:
    anchor = draft.scope.anchor
    for item in filter(None, [anchor, anchor.end, *anchor.repeats]):
        mention = item.mention
        if mention.doubt is DateDoubt.WEEKDAY_CONFLICT:
            weekday = mention.expression.weekday
            is_first_wrong = weekday is not None and weekday != mention.first_date.weekday()
            yield (
                hold_reasons.describe_weekday_conflict(mention.first_date, weekday)
                if is_first_wrong and weekday is not None
                else hold_reasons.UNCERTAIN_END
            )
    if anchor.mention.doubt in DATE_DOUBT_REASONS:
        yield DATE_DOUBT_REASONS[anchor.mention.doubt]
    if not anchor.mention.is_calendar_date and not analysis.passage.is_reference_date_known:
        yield hold_reasons.UNKNOWN_SENT_DATE
    span = anchor.mention.span
    if cues.OFFSET_BEFORE.search(analysis.get_text_before(span)) or cues.OFFSET_AFTER.match(
        analysis.get_text_after(span)
    ):
        yield hold_reasons.AMBIGUOUS_WEEK
    stated = anchor.mention.expression
    if (
        stated.day is None
        and stated.weekday is not None
        and not stated.modifier
        and not anchor.mention.is_calendar_date
    ):
        if cues.OTHER_WEEK.search(analysis.folded) or (
            not draft.scope.is_sole and not anchor.sentence.is_prose
        ):
            yield hold_reasons.AMBIGUOUS_WEEK
    if anchor.date.role is DateRole.DEADLINE:
        yield hold_reasons.DEADLINE


def _check_time(draft: Draft) -> Iterator[HoldReason]:
    schedule = draft.schedule
    if schedule.start is None:
        yield hold_reasons.MISSING_TIME
        return
    if schedule.start.mention.is_half_day_doubtful:
        yield hold_reasons.AMBIGUOUS_HALF_DAY
    if schedule.rivals or schedule.alternatives:
        yield hold_reasons.SEVERAL_TIMES
    if schedule.is_start_remote or schedule.start.role in {TimeRole.END, TimeRole.UNRELATED}:
        yield hold_reasons.UNCERTAIN_TIME
    if (
        schedule.is_end_doubtful
        or (schedule.start.mention.duration or timedelta()) > MAX_USUAL_LENGTH
    ):
        yield hold_reasons.UNCERTAIN_END
    if schedule.start.mention.start < EARLIEST_USUAL_START:
        yield hold_reasons.NIGHT_TIME
    if draft.is_flight and not schedule.start.mention.zone:
        yield hold_reasons.LOCAL_TIMES
    if draft.scope.anchor.mention.last_date or (draft.scope.anchor.end and not schedule.end):
        yield hold_reasons.SEVERAL_DAYS


def _check_zone(draft: Draft, analysis: Analysis) -> Iterator[HoldReason]:
    """Hold a time without a zone of its own when the text around it speaks of one."""
    start = draft.schedule.start
    if start and not start.mention.zone:
        sentences = [draft.scope.anchor.sentence, *draft.scope.nearby]
        if any(cues.ZONE_WORDS.search(analysis.get_masked(item.span)) for item in sentences):
            yield hold_reasons.UNKNOWN_ZONE


def _check_commitment(draft: Draft, analysis: Analysis) -> Iterator[HoldReason]:
    scope = draft.scope
    own_text = analysis.get_masked(scope.anchor.sentence.span)
    close = [
        item
        for item in scope.nearby
        if item.is_subject or scope.measure_distance(item) <= TENTATIVE_RADIUS
    ]
    texts = [own_text, *(analysis.get_masked(item.span) for item in [*close, *scope.shared])]
    is_question = own_text.rstrip(" \"')").endswith("?")
    if (
        is_question
        or cues.HEDGE_WORDS.search(own_text)
        or any(map(cues.TENTATIVE_WORDS.search, texts))
    ):
        yield hold_reasons.TENTATIVE
    if not draft.change_kind and cues.NEGATION_WORDS.search(
        analysis.get_masked(scope.anchor.clause)
    ):
        yield hold_reasons.NEGATED
    is_choice = not scope.is_sole and any(map(cues.OPTION_WORDS.search, texts))
    if is_choice or ALTERNATIVE_LINK.search(own_text):
        yield hold_reasons.OPTIONS


def _check_series(draft: Draft, analysis: Analysis) -> Iterator[HoldReason]:
    if draft.series and not draft.series.has_end:
        yield hold_reasons.OPEN_ENDED_SERIES
    elif draft.series and not draft.series.is_start_stated:
        yield hold_reasons.UNCERTAIN_SERIES
    elif not draft.series and draft.schedule.start:
        sentences = [
            draft.scope.anchor.sentence,
            *(item for item in draft.scope.nearby if draft.scope.measure_distance(item) <= 1),
        ]
        if any(cues.SERIES_HINT.search(analysis.get_masked(item.span)) for item in sentences):
            yield hold_reasons.UNCERTAIN_SERIES


def _check_names(draft: Draft, analysis: Analysis) -> Iterator[HoldReason]:
    title, location = draft.title, draft.location
    if not title.is_confident or (not title.has_event_noun and has_unused_name(draft, analysis)):
        yield hold_reasons.UNCERTAIN_TITLE
    if (location and not location.is_confident) or (
        not location
        and draft.schedule.start
        and (analysis.passage.is_document or may_have_missed_location(draft, analysis))
        and not is_remote(draft, analysis)
    ):
        yield hold_reasons.UNCERTAIN_LOCATION
