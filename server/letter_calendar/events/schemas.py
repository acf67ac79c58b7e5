from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from letter_calendar.enums import SourceKind
from letter_calendar.pagination import PageQuery
from letter_calendar.schemas import ApiModel, Moment, TimezoneName, limit_text

MAX_TITLE_LENGTH = 200
MAX_LOCATION_LENGTH = 500
MAX_NOTES_LENGTH = 5_000
MAX_ALERT_MINUTES = 4 * 7 * 24 * 60

Title = Annotated[
    str,
    Field(min_length=1, max_length=MAX_TITLE_LENGTH),
    limit_text(MAX_TITLE_LENGTH, missing_message="Enter a title"),
]
Location = Annotated[str | None, limit_text(MAX_LOCATION_LENGTH)]
Notes = Annotated[str | None, limit_text(MAX_NOTES_LENGTH, is_multiline=True)]
RecurrenceRule = Annotated[str | None, limit_text(300)]
# An all-day event starts at midnight, so "9:00 on the day" is -540.
AlertMinutes = Annotated[int, Field(ge=-24 * 60, le=MAX_ALERT_MINUTES)]


class EventFields(ApiModel):
    """What an event says. Timed values have an offset; all-day values are dates."""

    title: Title
    start: Moment
    end: Moment = Field(description="Exclusive for an all-day event.")
    all_day: bool
    timezone: TimezoneName
    location: Location
    notes: Notes
    rrule: RecurrenceRule = Field(
        description="An RFC 5545 rule without prefix, daily to yearly. UNTIL is the last local"
        " date, as in `FREQ=WEEKLY;UNTIL=20270327;BYDAY=SA`."
    )
    alert_minutes: AlertMinutes | None = Field(
        description="Minutes before the start; an all-day event starts at midnight."
    )


class OptionalEventFields(ApiModel):
    end: Moment | None = Field(None, description="Null means one hour or one day after the start.")
    all_day: bool | None = Field(None, description="Must agree with the form of `start`.")
    timezone: TimezoneName | None = None
    location: Location = None
    notes: Notes = None
    rrule: RecurrenceRule = None
    alert_minutes: AlertMinutes | None = None


class NewEvent(OptionalEventFields):
    title: Title
    start: Moment


class EventChanges(OptionalEventFields):
    """An absent field stays as it is. A new `start` without `end` keeps the duration."""

    title: Title | None = None
    start: Moment | None = None
    calendar_id: UUID | None = None
    sequence: int | None = Field(None, description="The edited version; a stale one gets 409.")


class SourceSummary(ApiModel):
    id: UUID
    kind: SourceKind
    subject: str | None
    sender: str | None
    received_at: datetime
    thumbnail_path: str | None = Field(description="API path of the first page's preview.")


class EventView(EventFields):
    """An event, a whole series, or one occurrence of a series."""

    id: UUID
    calendar_id: UUID
    occurrence_date: date | None = Field(description="Identifies one occurrence of a series.")
    sequence: int
    source_kind: SourceKind | None
    can_edit: bool
    updated_at: datetime


class EventDetail(EventView):
    source: SourceSummary | None = Field(description="Null unless the caller sent the original.")


class EventPage(ApiModel):
    items: list[EventView]
    next_cursor: str | None


class OccurrenceQuery(ApiModel):
    occurrence_date: date | None = Field(None, description="Absent means the whole series.")


class AgendaQuery(PageQuery):
    """A date means its midnight in the account's zone."""

    range_start: Moment | None = Field(None, alias="from", description="Events that end after it.")
    range_end: Moment | None = Field(None, alias="to", description="Events that start before it.")
    order: Literal["asc", "desc"] = "asc"


class SearchQuery(AgendaQuery):
    text: Annotated[str | None, limit_text(200)] = Field(
        None, alias="q", description="Words that the title, location or notes contain."
    )
    has_alert: bool = Field(False, description="Only events with an alert.")
