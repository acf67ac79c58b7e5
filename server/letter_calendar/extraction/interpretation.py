"""Runs the stages that turn the text of one passage into events."""

from letter_calendar.extraction import hold_reasons
from letter_calendar.extraction.assembly.conflicts import resolve_conflicts
from letter_calendar.extraction.assembly.drafts import Draft, draft_events
from letter_calendar.extraction.assembly.event_evidence import is_item_date
from letter_calendar.extraction.assembly.events import assemble_event
from letter_calendar.extraction.assembly.journeys import mark_flight
from letter_calendar.extraction.assembly.occurrences import remove_occurrences
from letter_calendar.extraction.assembly.possible_changes import has_possible_change
from letter_calendar.extraction.assembly.screening import hold_marginal_event, screen_anchors
from letter_calendar.extraction.grouping.agendas import expand_agendas
from letter_calendar.extraction.grouping.anchors import Anchor
from letter_calendar.extraction.grouping.scopes import build_scopes
from letter_calendar.extraction.grouping.selection import select_anchors
from letter_calendar.extraction.grouping.series import find_series
from letter_calendar.extraction.grouping.travel_mode import find_travel_mode
from letter_calendar.extraction.layout.analysis import Analysis, analyze_passage
from letter_calendar.extraction.passage import Passage
from letter_calendar.extraction.roles.changes import link_moved_dates
from letter_calendar.extraction.roles.dates import classify_dates
from letter_calendar.extraction.roles.time_classification import classify_times
from letter_calendar.extraction.travel.bookings import apply_bookings
from letter_calendar.extraction.types import ExtractedEvent, ExtractionContext, HoldReason


def read_events(passage: Passage, context: ExtractionContext) -> list[ExtractedEvent]:
    return interpret_analysis(analyze_passage(passage, context.locale), context)


def interpret_analysis(analysis: Analysis, context: ExtractionContext) -> list[ExtractedEvent]:
    if not analysis.dates and not analysis.recurrences:
        return []
    travel_mode = find_travel_mode(analysis)
    events, passage_reasons = _interpret_dates(analysis, context, travel_mode)
    return apply_bookings(events, passage_reasons, analysis, travel_mode, context.timezone)


def _interpret_dates(
    analysis: Analysis, context: ExtractionContext, travel_mode: str | None
) -> tuple[list[ExtractedEvent], list[HoldReason]]:
    """Return the events, and the reasons to hold every event of the passage."""
    times = classify_times(analysis)
    index = find_series(link_moved_dates(classify_dates(analysis), analysis), analysis)
    anchors = select_anchors(index.list_dates(), times, analysis)
    if not anchors:
        return [], []
    screening = screen_anchors(anchors, analysis)
    # The lines under a ticket's date are the stops of one journey.
    anchors = (
        screening.anchors if travel_mode else expand_agendas(screening.anchors, times, analysis)
    )

    def draft_anchors(anchors: list[Anchor]) -> dict[Anchor, list[Draft]]:
        return {
            scope.anchor: [
                mark_flight(draft, travel_mode)
                for draft in draft_events(scope, times, index.series)
            ]
            for scope in build_scopes(anchors, analysis)
        }

    drafts_by_anchor = draft_anchors(anchors)
    for is_kept in (lambda draft: not is_item_date(draft), screening.is_event):
        kept = [anchor for anchor, drafts in drafts_by_anchor.items() if is_kept(drafts[0])]
        if len(kept) < len(drafts_by_anchor):
            # A date that proved to be no event had taken sentences from its neighbours.
            drafts_by_anchor = draft_anchors(kept)
    drafts = [draft for drafts in drafts_by_anchor.values() for draft in drafts]

    reasons = list(screening.reasons)
    doubts = [hold_reasons.POSSIBLE_CHANGE] if has_possible_change(drafts, analysis) else []
    events = [
        hold_reasons.hold_event(
            hold_marginal_event(assemble_event(draft, context.timezone), draft),
            reasons + ([] if draft.change_kind else doubts),
        )
        for draft in drafts
    ]
    return resolve_conflicts(remove_occurrences(drafts, events)), reasons
