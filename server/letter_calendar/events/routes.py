from uuid import UUID

from letter_calendar.accounts.authentication import create_private_blueprint, get_user
from letter_calendar.calendars.access import load_calendars
from letter_calendar.events import service
from letter_calendar.events.agenda import list_agenda_page
from letter_calendar.events.schemas import (
    AgendaQuery,
    EventChanges,
    EventDetail,
    EventPage,
    NewEvent,
    OccurrenceQuery,
    SearchQuery,
)
from letter_calendar.events.views import build_event_detail, build_occurrence_views
from letter_calendar.schemas import IdempotencyHeaders

blueprint = create_private_blueprint("events")


@blueprint.get("/calendars/<uuid:calendar_id>/events")
@blueprint.input(AgendaQuery, location="query")
@blueprint.output(EventPage)
def list_events(calendar_id: UUID, query_data: AgendaQuery) -> EventPage:
    calendars = load_calendars(get_user())
    calendar = calendars.get_access(calendar_id).calendar
    occurrences, cursor = list_agenda_page(get_user(), [calendar.id], query_data)
    return EventPage(items=build_occurrence_views(calendars, occurrences), next_cursor=cursor)


@blueprint.get("/events")
@blueprint.input(SearchQuery, location="query")
@blueprint.output(EventPage)
def search_events(query_data: SearchQuery) -> EventPage:
    calendars = load_calendars(get_user())
    occurrences, cursor = list_agenda_page(get_user(), calendars.accesses, query_data)
    return EventPage(items=build_occurrence_views(calendars, occurrences), next_cursor=cursor)


@blueprint.post("/calendars/<uuid:calendar_id>/events")
@blueprint.input(IdempotencyHeaders, location="headers")
@blueprint.input(NewEvent)
@blueprint.output(EventDetail, status_code=201)
def create_event(
    calendar_id: UUID, headers_data: IdempotencyHeaders, json_data: NewEvent
) -> EventDetail:
    event = service.create_event(get_user(), calendar_id, json_data, headers_data.idempotency_key)
    return build_event_detail(load_calendars(get_user()), event, None)


@blueprint.get("/events/<uuid:event_id>")
@blueprint.input(OccurrenceQuery, location="query")
@blueprint.output(EventDetail)
def get_event(event_id: UUID, query_data: OccurrenceQuery) -> EventDetail:
    calendars = load_calendars(get_user())
    event = service.get_event(calendars, event_id, query_data.occurrence_date)
    return build_event_detail(calendars, event, query_data.occurrence_date)


@blueprint.patch("/events/<uuid:event_id>")
@blueprint.input(OccurrenceQuery, location="query")
@blueprint.input(EventChanges)
@blueprint.output(EventDetail)
def update_event(
    event_id: UUID, query_data: OccurrenceQuery, json_data: EventChanges
) -> EventDetail:
    event = service.update_event(get_user(), event_id, query_data.occurrence_date, json_data)
    return build_event_detail(load_calendars(get_user()), event, query_data.occurrence_date)


@blueprint.delete("/events/<uuid:event_id>")
@blueprint.input(OccurrenceQuery, location="query")
@blueprint.output({}, status_code=204)
def delete_event(event_id: UUID, query_data: OccurrenceQuery) -> str:
    service.delete_event(get_user(), event_id, query_data.occurrence_date)
    return ""
