"""Runs the stages of interpretation over one passage."""

from collections.abc import Iterator
from dataclasses import replace

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.grammar.recurrences import RecurrenceMention
from letter_calendar.extraction.interpretation.agendas import expand_agendas
from letter_calendar.extraction.interpretation.analysis import Analysis, analyze_passage
from letter_calendar.extraction.interpretation.anchors import (
    Anchor,
    select_anchors,
    select_deadlines,
)
from letter_calendar.extraction.interpretation.assembly import assemble_event
from letter_calendar.extraction.interpretation.changes import find_change, link_moved_dates
from letter_calendar.extraction.interpretation.date_roles import DateRole, classify_dates
from letter_calendar.extraction.interpretation.draft import Draft
from letter_calendar.extraction.interpretation.journeys import apply_journey, find_travel_mode
from letter_calendar.extraction.interpretation.layout import Sentence
from letter_calendar.extraction.interpretation.locations import choose_location
from letter_calendar.extraction.interpretation.phrases import list_content_words
from letter_calendar.extraction.interpretation.schedules import Schedule, choose_schedule
from letter_calendar.extraction.interpretation.scopes import Scope, build_scopes
from letter_calendar.extraction.interpretation.screening import is_event, screen_anchors
from letter_calendar.extraction.interpretation.series import Series, extract_series
from letter_calendar.extraction.interpretation.time_roles import classify_times
from letter_calendar.extraction.interpretation.titles import Title, choose_title
from letter_calendar.extraction.interpretation.vocabulary import cues
from letter_calendar.extraction.merging import hold_split_events
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.types import ChangeKind, ExtractedEvent, ExtractionContext, TextSpan

# With no time either, a date whose best title scores less is only mentioned in passing.
SOLE_CHANGE_RADIUS = 12
# This many different sales phrases make an item an advert.


def read_events(passage: Passage, context: ExtractionContext) -> list[ExtractedEvent]:
    analysis = analyze_passage(passage, context.locale)
    analysis = replace(analysis, classified_times=classify_times(analysis))
    dates = link_moved_dates(classify_dates(analysis), analysis)
    dates, series_by_span = extract_series(dates, analysis)
    anchors = select_anchors(dates, analysis)
    if not anchors and not (anchors := select_deadlines(dates, analysis)):
        return []
    anchors, reasons = screen_anchors(anchors, analysis)
    anchors = expand_agendas(anchors, analysis)

    drafts = _draft_events(anchors, series_by_span, analysis)
    kept = [
        anchor
        for anchor in anchors
        if any(
            draft.scope.anchor is anchor and is_event(draft, reasons, analysis) for draft in drafts
        )
    ]
    if len(kept) < len(anchors):
        # A date that proved to be no event had taken sentences from its neighbours.
        drafts = _draft_events(kept, series_by_span, analysis)
    if (
        drafts
        and not any(draft.change_kind for draft in drafts)
        and _has_unattached_change(analysis)
    ):
        reasons.append(hold_reasons.POSSIBLE_CHANGE)
    events = [
        hold_reasons.hold_event(assemble_event(draft, analysis, context.timezone), reasons)
        for draft in drafts
    ]
    return hold_split_events(events)


def _draft_events(
    anchors: list[Anchor], series_by_span: dict[TextSpan, Series], analysis: Analysis
) -> list[Draft]:
    drafts = [
        draft
        for scope in build_scopes(anchors, analysis)
        for draft in _draft_scope(scope, _get_series(scope.anchor, series_by_span), analysis)
    ]
    mode = find_travel_mode(analysis)
    return [apply_journey(draft, mode, analysis) for draft in drafts] if mode else drafts


def _has_unattached_change(analysis: Analysis) -> bool:
    return any(
        find_change(sentence, analysis)
        or (
            cues.CHANGE_HINT.search(text := analysis.get_masked(sentence.span))
            and not cues.CONDITION_WORDS.search(text)
            and not sentence.is_boilerplate
        )
        for sentence in analysis.sentences
    )


def _get_series(anchor: Anchor, series_by_span: dict[TextSpan, Series]) -> Series | None:
    spans = [item.mention.span for item in (anchor, *anchor.repeats)]
    return next((series_by_span[span] for span in spans if span in series_by_span), None)


def _draft_scope(scope: Scope, series: Series | None, analysis: Analysis) -> Iterator[Draft]:
    if (
        series
        and (sentence := analysis.get_sentence(series.recurrence.span)) is not scope.anchor.sentence
    ):
        repeat = Anchor(replace(scope.anchor.date, sentence=sentence), sentence.span)
        scope.anchor.repeats = [
            *(item for item in scope.anchor.repeats if item.sentence is not sentence),
            repeat,
        ]
        scope = replace(
            scope, nearby=[sentence, *(item for item in scope.nearby if item is not sentence)]
        )
    schedule = choose_schedule(scope, analysis)
    location = choose_location(scope, schedule.start.sentence if schedule.start else None, analysis)
    title = choose_title(scope, location, analysis)
    if scope.anchor.date.role is DateRole.DEADLINE:
        title = (
            title
            if "deadline" in title.text.lower()
            else replace(title, text=f"Deadline: {title.text}"[:80])
        )
    mention = scope.anchor.mention
    if not series and mention.last_date and schedule.start and schedule.start.mention.duration:
        series = Series(RecurrenceMention(mention.span, "DAILY"), last_date=mention.last_date)
    change_kind = _find_change_kind(scope, schedule, title, analysis)
    draft = Draft(
        scope,
        schedule,
        title,
        location,
        None if change_kind is ChangeKind.CANCELLED else series,
        change_kind,
    )
    yield draft
    for alternative in schedule.alternatives:
        yield replace(draft, schedule=Schedule(start=alternative, rivals=schedule.alternatives))


def _find_change_kind(
    scope: Scope, schedule: Schedule, title: Title, analysis: Analysis
) -> ChangeKind | None:
    anchor = scope.anchor
    if (
        anchor.date.is_new_value
        or schedule.superseded
        or (schedule.start and schedule.start.is_new_value)
    ):
        return ChangeKind.MOVED
    if own := find_change(anchor.sentence, analysis, anchor.clause):
        return own
    if introduced := next(
        filter(
            None,
            (
                find_change(item, analysis)
                for item in scope.shared
                if item.is_prose and item.index < anchor.sentence.index
            ),
        ),
        None,
    ):
        return introduced
    radius = SOLE_CHANGE_RADIUS if scope.is_sole else 1
    sentences = [
        item
        for item in scope.nearby
        if item.is_subject or item is scope.heading or scope.measure_distance(item) <= radius
    ]
    kinds = [
        find_change(item, analysis)
        for item in sentences
        if _may_refer_to(item, anchor, title, analysis)
    ]
    return next(filter(None, kinds), None)


def _may_refer_to(sentence: Sentence, anchor: Anchor, title: Title, analysis: Analysis) -> bool:
    """A later sentence that cancels something else, such as a club, leaves the event as it is."""
    text = analysis.get_masked(sentence.span)
    shares_word = not set(list_content_words(text)).isdisjoint(
        list_content_words(title.text.lower())
    )
    is_later_prose = sentence.is_prose and sentence.index > anchor.sentence.index
    return not is_later_prose or shares_word or cues.BACK_REFERENCE.search(text) is not None
