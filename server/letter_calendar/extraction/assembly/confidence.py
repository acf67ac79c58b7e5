"""Computes an event's confidence from named evidence, and lists the reasons to hold it."""

from collections.abc import Iterator
from datetime import time, timedelta

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly import wording
from letter_calendar.extraction.assembly.drafts import Draft
from letter_calendar.extraction.assembly.leftovers import (
    has_unused_name,
    has_unused_time,
    may_have_missed_location,
)
from letter_calendar.extraction.grammar.date_ranges import DateMention
from letter_calendar.extraction.grammar.date_resolution import DateDoubt
from letter_calendar.extraction.grouping.scopes import Scope
from letter_calendar.extraction.layout.excerpts import Excerpt
from letter_calendar.extraction.locations.candidates import Location
from letter_calendar.extraction.roles.dates import DateRole
from letter_calendar.extraction.roles.times import ClassifiedTime, TimeRole
from letter_calendar.extraction.schedules.starts import MAX_PROSE_DISTANCE
from letter_calendar.extraction.titles.prose import MAX_ELLIPTICAL_WORD_COUNT
from letter_calendar.extraction.types import HoldReason, TextSpan
from letter_calendar.extraction.vocabulary import doubt_cues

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
    DateDoubt.RELATIVE_DAY_CONFLICT: hold_reasons.RELATIVE_DAY_CONFLICT,
    DateDoubt.AMBIGUOUS_ORDER: hold_reasons.AMBIGUOUS_ORDER,
    DateDoubt.DISTANT_WITHOUT_YEAR: hold_reasons.MISSING_YEAR,
    DateDoubt.AMBIGUOUS_WEEK: hold_reasons.AMBIGUOUS_WEEK,
}


def compute_confidence(draft: Draft) -> float:
    """Return the confidence before any hold reason lowers it."""
    anchor = draft.scope.anchor
    confirmations = [
        anchor.mention.is_weekday_confirmed,
        anchor.mention.expression.year is not None,
        bool(anchor.repeats),
        draft.location is not None,
    ]
    return round(BASE_CONFIDENCE + CONFIRMATION_WEIGHT * sum(confirmations), 2)


def list_hold_reasons(draft: Draft) -> list[HoldReason]:
    """Return the reasons with the most important first."""
    start = draft.schedule.start
    return [
        *([hold_reasons.CHANGE_REASONS[draft.change_kind]] if draft.change_kind else []),
        *_check_date(draft),
        *_check_commitment(draft),
        *(_check_time(draft, start) if start else [hold_reasons.MISSING_TIME]),
        *_check_series(draft),
        *_check_names(draft),
    ]


def _check_date(draft: Draft) -> Iterator[HoldReason]:
    scope, anchor = draft.scope, draft.scope.anchor
    mentions = [item.mention for item in (anchor, anchor.end, *anchor.repeats) if item]
    yield from (
        _describe_conflict(item) for item in mentions if item.doubt is DateDoubt.WEEKDAY_CONFLICT
    )
    if anchor.mention.doubt in DATE_DOUBT_REASONS:
        yield DATE_DOUBT_REASONS[anchor.mention.doubt]
    if wording.has_other_year(draft):
        yield hold_reasons.YEAR_CONFLICT
    if wording.has_other_weekday(draft):
        yield hold_reasons.RELATIVE_DAY_CONFLICT
    if _is_week_unclear(scope):
        yield hold_reasons.AMBIGUOUS_WEEK
    if not anchor.mention.is_calendar_date and not scope.analysis.passage.is_reference_date_known:
        yield hold_reasons.UNKNOWN_SENT_DATE
    if anchor.date.role is DateRole.DEADLINE or anchor.clause.search(doubt_cues.DEADLINE_HINT):
        yield hold_reasons.DEADLINE


def _describe_conflict(mention: DateMention) -> HoldReason:
    """If the first date of a range agrees with its weekday, the conflict is at the range's end."""
    weekday = mention.expression.weekday
    if weekday is None or weekday == mention.first_date.weekday():
        return hold_reasons.UNCERTAIN_END
    return hold_reasons.describe_weekday_conflict(mention.first_date, weekday)


def _is_week_unclear(scope: Scope) -> bool:
    analysis, mention = scope.analysis, scope.anchor.mention
    before, after = analysis.get_text_before(mention.span), analysis.get_text_after(mention.span)
    if doubt_cues.OFFSET_BEFORE.search(before) or doubt_cues.OFFSET_AFTER.match(after):
        return True
    if not mention.expression.is_bare_weekday:
        return False
    # A list of weekdays can be a timetable for any week.
    is_timetable = not scope.is_sole and not scope.anchor.sentence.is_prose
    return is_timetable or any(
        doubt_cues.OTHER_WEEK.search(item.folded) for item in scope.sentences
    )


def _check_commitment(draft: Draft) -> Iterator[HoldReason]:
    scope = draft.scope
    own = scope.anchor.sentence
    subject = [item for item in scope.nearby if item.is_subject]
    around = [*scope.list_close(TENTATIVE_RADIUS), *subject, *scope.shared]
    is_question = own.text.rstrip(" \"')").endswith("?")
    is_tentative = any(item.search(doubt_cues.TENTATIVE_WORDS) for item in around)
    is_hedged = own.search(doubt_cues.HEDGE_WORDS) or own.match(doubt_cues.CONDITION_OPENING)
    if is_question or is_tentative or is_hedged:
        yield hold_reasons.TENTATIVE
    if not draft.change_kind and scope.anchor.clause.search(doubt_cues.NEGATION_WORDS):
        yield hold_reasons.NEGATED
    if not draft.change_kind and (
        wording.has_unknown_predicate(draft) or wording.has_unconfirmed_status(draft)
    ):
        yield hold_reasons.UNCLEAR_STATEMENT
    is_choice = not scope.is_sole and any(item.search(doubt_cues.OPTION_WORDS) for item in around)
    if is_choice or doubt_cues.ALTERNATIVE_LINK.search(own.text):
        yield hold_reasons.OPTIONS


def _check_time(draft: Draft, start: ClassifiedTime) -> Iterator[HoldReason]:
    schedule, anchor = draft.schedule, draft.scope.anchor
    if start.mention.is_half_day_doubtful or wording.contradicts_day_part(start, draft):
        yield hold_reasons.AMBIGUOUS_HALF_DAY
    if schedule.rivals or schedule.alternatives:
        yield hold_reasons.SEVERAL_TIMES
    if (
        schedule.is_start_remote
        or not _is_beside_date(start, draft.scope)
        or start.role in {TimeRole.END, TimeRole.UNRELATED}
        or wording.is_time_incidental(start, draft)
        or doubt_cues.TIME_OFFSET_BEFORE.search(draft.scope.analysis.get_text_before(start.span))
        or (_is_from_other_clause(start.span, draft.scope) and not anchor.repeats)
    ):
        yield hold_reasons.UNCERTAIN_TIME
    if (
        schedule.is_end_doubtful
        or has_unused_time(draft)
        or (start.mention.duration or timedelta()) > MAX_USUAL_LENGTH
    ):
        yield hold_reasons.UNCERTAIN_END
    if start.value < EARLIEST_USUAL_START:
        yield hold_reasons.NIGHT_TIME
    if (anchor.mention.last_date and not draft.series) or (anchor.end and not schedule.end):
        yield hold_reasons.SEVERAL_DAYS
    if start.mention.zone:
        return
    if draft.is_flight:
        yield hold_reasons.LOCAL_TIMES
    elif any(item.search(doubt_cues.ZONE_WORDS) for item in draft.scope.sentences):
        yield hold_reasons.UNKNOWN_ZONE


def _is_beside_date(start: ClassifiedTime, scope: Scope) -> bool:
    """Whether the time is labelled, or is in the date's sentence or one next to it."""
    sentence = start.sentence
    # Where a poster's lines stand says nothing about what belongs together.
    if scope.is_sole and scope.analysis.passage.is_document and not sentence.is_prose:
        return True
    is_close = scope.measure_distance(sentence) <= (
        MAX_PROSE_DISTANCE if start.role is TimeRole.START or not sentence.is_prose else 1
    )
    return is_close or start.is_labelled or sentence.is_subject or scope.is_shared(sentence)


def _check_series(draft: Draft) -> Iterator[HoldReason]:
    series = draft.series
    if series is None:
        if any(item.search(doubt_cues.SERIES_HINT) for item in draft.scope.list_close(1)):
            yield hold_reasons.UNCERTAIN_SERIES
    elif not series.has_end:
        yield hold_reasons.OPEN_ENDED_SERIES
    elif not series.is_start_stated:
        yield hold_reasons.UNCERTAIN_SERIES


def _is_from_other_clause(bounds: Excerpt | TextSpan | None, scope: Scope) -> bool:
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


def _is_remote_location(location: Location, scope: Scope) -> bool:
    """Whether only a passing mention, in prose away from the date, ties the place to the event."""
    sentence = scope.analysis.get_sentence(location.span) if location.span else None
    if (
        sentence is None
        or not sentence.is_prose
        or sentence.is_labelled
        or scope.is_shared(sentence)
    ):
        return False
    return scope.measure_distance(sentence) > 1 and not sentence.has_time


def _check_names(draft: Draft) -> Iterator[HoldReason]:
    title, location = draft.title, draft.location
    headlines = draft.scope.analysis.passage.headline_spans
    is_headline = title.excerpt is not None and any(map(title.excerpt.overlaps, headlines))
    is_contested = not is_headline and (
        _is_from_other_clause(title.excerpt, draft.scope)
        or wording.is_title_a_complement(draft)
        or (not title.has_event_noun and has_unused_name(draft))
    )
    if not title.is_confident or is_contested:
        yield hold_reasons.UNCERTAIN_TITLE
    if location and (
        not location.is_confident
        or _is_from_other_clause(location.span, draft.scope)
        or _is_remote_location(location, draft.scope)
        or wording.is_location_incidental(draft)
    ):
        yield hold_reasons.UNCERTAIN_LOCATION
    is_stated = location is not None and location.span is not None
    if not is_stated and may_have_missed_location(draft):
        yield hold_reasons.UNCERTAIN_LOCATION
