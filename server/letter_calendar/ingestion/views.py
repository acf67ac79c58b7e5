from collections.abc import Sequence
from uuid import UUID

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.enums import OutcomeKind, SourceStatus
from letter_calendar.events.models import Event
from letter_calendar.events.schemas import EventFields
from letter_calendar.events.views import build_page_path, build_source_summary
from letter_calendar.ingestion.models import Outcome, SourceItem
from letter_calendar.ingestion.schemas import (
    EvidenceView,
    Original,
    OutcomeView,
    PageView,
    ScanResult,
    ScanStatus,
    SourceItemDetail,
    SourceItemView,
)
from letter_calendar.ingestion.service import list_item_outcomes


def build_item_view(item: SourceItem) -> SourceItemView:
    return SourceItemView(
        **dict(build_source_summary(item)),
        status=item.status,
        error=item.error,
        error_code=item.error_code,
        link=item.link,
    )


def build_original(item: SourceItem) -> Original:
    pages = [
        PageView(path=build_page_path(item, index), **size)
        for index, size in enumerate(item.page_sizes)
    ]
    return Original(body_text=item.body_text, pages=pages)


def build_item_detail(calendars: UserCalendars, item: SourceItem) -> SourceItemDetail:
    is_sender = item.user_id == calendars.user.id
    outcomes = list_item_outcomes(item) if is_sender else []
    return SourceItemDetail(
        **dict(build_item_view(item)),
        original=build_original(item),
        result=build_scan_result(item, outcomes) if is_sender else None,
        outcomes=[build_outcome_view(calendars, outcome) for outcome in outcomes],
    )


def build_scan_result(item: SourceItem, outcomes: Sequence[Outcome]) -> ScanResult:
    added = [outcome for outcome in outcomes if outcome.kind == OutcomeKind.ADDED]
    held = [outcome for outcome in outcomes if outcome.kind == OutcomeKind.REVIEW]
    duplicates = [outcome for outcome in outcomes if outcome.kind == OutcomeKind.DUPLICATE]
    status: ScanStatus
    if item.status != SourceStatus.DONE:
        status = "failed" if item.status == SourceStatus.FAILED else "processing"
    else:
        status = "added" if added else "review" if held else "duplicate"
    reported = duplicates if status == "duplicate" else added + held
    event_ids: list[UUID] = [outcome.event_id for outcome in reported if outcome.event_id]
    review_ids: list[UUID] = [outcome.review_id for outcome in reported if outcome.review_id]
    return ScanResult(
        status=status,
        source_item_id=item.id,
        event_id=next(iter(event_ids), None),
        review_id=next(iter(review_ids), None),
        event_ids=event_ids,
        review_ids=review_ids,
        error=item.error,
    )


def build_outcome_view(calendars: UserCalendars, outcome: Outcome) -> OutcomeView:
    event = outcome.event
    if event and (event.deleted or event.calendar_id not in calendars.accesses):
        event = None
    is_filed_event = event and outcome.kind == OutcomeKind.ADDED
    return OutcomeView(
        id=outcome.id,
        kind=outcome.kind,
        message=describe_outcome(calendars, outcome, event),
        fields=event.fields if event and is_filed_event else EventFields(**outcome.extracted),
        calendar_id=event.calendar_id if event else None,
        event_id=event.id if event else None,
        review_id=outcome.review_id,
        source=build_source_summary(outcome.source_item),
        evidence=[EvidenceView(**evidence) for evidence in outcome.evidence],
        created_at=outcome.created_at,
    )


def describe_outcome(calendars: UserCalendars, outcome: Outcome, event: Event | None) -> str:
    if outcome.kind == OutcomeKind.UNMATCHED_CANCELLATION:
        return "Cancelled, and not in your calendars"
    if outcome.review_id:
        return "Waiting in Review" if outcome.kind == OutcomeKind.REVIEW else "Already in Review"
    if event is None:
        return "Removed"
    name = calendars.get_access(event.calendar_id).calendar.name
    return f"Added to {name}" if outcome.kind == OutcomeKind.ADDED else f"Already in {name}"
