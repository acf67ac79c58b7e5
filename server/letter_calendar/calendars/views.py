from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from letter_calendar.calendars.access import CalendarAccess, UserCalendars
from letter_calendar.calendars.models import Calendar
from letter_calendar.calendars.schemas import CalendarView
from letter_calendar.database import get_current_time
from letter_calendar.events.agenda import build_ends_after_condition, list_first_occurrences
from letter_calendar.events.schemas import EventView
from letter_calendar.events.views import build_event_view
from letter_calendar.services import get_settings

UPCOMING_EVENT_COUNT = 3


def build_feed_url(calendar: Calendar) -> str:
    return f"{get_settings().public_url}/feed/{calendar.feed_token}.ics"


def build_calendar_views(
    calendars: UserCalendars, calendar_ids: Collection[UUID]
) -> list[CalendarView]:
    accesses = [calendars.get_access(calendar_id) for calendar_id in calendar_ids]
    is_upcoming = build_ends_after_condition(get_current_time(), calendars.user.zone)
    events_by_calendar = defaultdict(list)
    for occurrence in list_first_occurrences(calendar_ids, [is_upcoming], UPCOMING_EVENT_COUNT):
        view = build_event_view(calendars, occurrence.event, occurrence.occurrence_date)
        events_by_calendar[occurrence.calendar_id].append(view)
    return [
        describe_calendar(calendars, access, events_by_calendar[access.calendar.id])
        for access in accesses
    ]


def build_calendar_view(calendars: UserCalendars, calendar_id: UUID) -> CalendarView:
    return build_calendar_views(calendars, [calendar_id])[0]


def describe_calendar(
    calendars: UserCalendars, access: CalendarAccess, upcoming_events: list[EventView]
) -> CalendarView:
    calendar, refusal = access.calendar, access.write_refusal
    return CalendarView(
        id=calendar.id,
        name=calendar.name,
        color=calendar.color,
        status=calendar.status,
        hold_reason=calendar.hold_reason,
        role=access.role,
        can_edit=refusal is None,
        read_only_reason=refusal.response.message if refusal else None,
        is_default=calendar.id == calendars.user.default_calendar_id,
        owner_email=calendar.owner.email,
        member_id=access.member_id,
        feed_url=None if access.member_id else build_feed_url(calendar),
        upcoming_events=upcoming_events,
        created_at=calendar.created_at,
    )
