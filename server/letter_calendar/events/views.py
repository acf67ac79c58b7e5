from collections.abc import Iterable
from datetime import date

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.events.models import Event, Occurrence
from letter_calendar.events.occurrences import get_occurrence_fields
from letter_calendar.events.schemas import EventDetail, EventView, SourceSummary
from letter_calendar.ingestion.models import SourceItem


def build_page_path(item: SourceItem, page_index: int) -> str:
    return f"/source-items/{item.id}/media?page={page_index}"


def build_source_summary(item: SourceItem) -> SourceSummary:
    return SourceSummary(
        id=item.id,
        kind=item.kind,
        subject=item.subject,
        sender=item.sender,
        received_at=item.received_at,
        thumbnail_path=build_page_path(item, 0) if item.page_sizes else None,
    )


def build_event_view(
    calendars: UserCalendars, event: Event, occurrence_date: date | None
) -> EventView:
    return EventView.model_construct(
        **dict(get_occurrence_fields(event, occurrence_date)),
        id=event.id,
        calendar_id=event.calendar_id,
        occurrence_date=occurrence_date,
        sequence=event.sequence,
        source_kind=event.source_item.kind if event.source_item else None,
        can_edit=calendars.can_edit(event.calendar_id),
        updated_at=event.updated_at,
    )


def build_occurrence_views(
    calendars: UserCalendars, occurrences: Iterable[Occurrence]
) -> list[EventView]:
    return [
        build_event_view(calendars, occurrence.event, occurrence.occurrence_date)
        for occurrence in occurrences
    ]


def build_event_detail(
    calendars: UserCalendars, event: Event, occurrence_date: date | None
) -> EventDetail:
    item = event.source_item
    return EventDetail.model_construct(
        **dict(build_event_view(calendars, event, occurrence_date)),
        source=build_source_summary(item) if item and item.user_id == calendars.user.id else None,
    )
