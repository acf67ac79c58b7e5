from uuid import UUID

from letter_calendar.accounts.authentication import create_private_blueprint, get_user
from letter_calendar.calendars import service
from letter_calendar.calendars.access import load_calendars
from letter_calendar.calendars.schemas import (
    CalendarChanges,
    CalendarList,
    CalendarView,
    NewCalendar,
)
from letter_calendar.calendars.views import build_calendar_view, build_calendar_views

blueprint = create_private_blueprint("calendars")


@blueprint.get("/calendars")
@blueprint.output(CalendarList)
def list_calendars() -> CalendarList:
    calendars = load_calendars(get_user())
    return CalendarList(items=build_calendar_views(calendars, calendars.accesses), next_cursor=None)


@blueprint.post("/calendars")
@blueprint.input(NewCalendar)
@blueprint.output(CalendarView, status_code=201)
def create_calendar(json_data: NewCalendar) -> CalendarView:
    calendar = service.create_calendar(get_user(), json_data)
    return build_calendar_view(load_calendars(get_user()), calendar.id)


@blueprint.get("/calendars/<uuid:calendar_id>")
@blueprint.output(CalendarView)
def get_calendar(calendar_id: UUID) -> CalendarView:
    return build_calendar_view(load_calendars(get_user()), calendar_id)


@blueprint.patch("/calendars/<uuid:calendar_id>")
@blueprint.input(CalendarChanges)
@blueprint.output(CalendarView)
def update_calendar(calendar_id: UUID, json_data: CalendarChanges) -> CalendarView:
    service.update_calendar(get_user(), calendar_id, json_data)
    return build_calendar_view(load_calendars(get_user()), calendar_id)


@blueprint.delete("/calendars/<uuid:calendar_id>")
@blueprint.output({}, status_code=204)
def delete_calendar(calendar_id: UUID) -> str:
    service.delete_calendar(get_user(), calendar_id)
    return ""


@blueprint.post("/calendars/<uuid:calendar_id>/activate")
@blueprint.output(CalendarView)
def activate_calendar(calendar_id: UUID) -> CalendarView:
    service.activate_calendar(get_user(), calendar_id)
    return build_calendar_view(load_calendars(get_user()), calendar_id)


@blueprint.post("/calendars/<uuid:calendar_id>/feed-token")
@blueprint.output(CalendarView)
def reset_feed_token(calendar_id: UUID) -> CalendarView:
    service.reset_feed_token(get_user(), calendar_id)
    return build_calendar_view(load_calendars(get_user()), calendar_id)
