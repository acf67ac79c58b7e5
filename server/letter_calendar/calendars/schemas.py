from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from letter_calendar.enums import CalendarRole, CalendarStatus
from letter_calendar.events.schemas import EventView
from letter_calendar.schemas import ApiModel, limit_text

MAX_NAME_LENGTH = 60

CalendarName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_NAME_LENGTH),
    limit_text(MAX_NAME_LENGTH, missing_message="Enter a name"),
]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]


class NewCalendar(ApiModel):
    name: CalendarName
    color: HexColor


class CalendarChanges(ApiModel):
    name: CalendarName | None = None
    color: HexColor | None = None


class CalendarView(ApiModel):
    id: UUID
    name: str
    color: str
    status: CalendarStatus
    hold_reason: str | None
    role: CalendarRole
    can_edit: bool
    read_only_reason: str | None = Field(description="Why `canEdit` is false.")
    is_default: bool
    owner_email: str
    member_id: UUID | None = Field(description="A co-owner's membership; delete it to leave.")
    feed_url: str | None = Field(description="Null for a co-owner.")
    upcoming_events: list[EventView]
    created_at: datetime


class CalendarList(ApiModel):
    items: list[CalendarView]
    next_cursor: None
