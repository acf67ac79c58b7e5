import uuid
from datetime import UTC, date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.database import Base, Entity, get_current_time
from letter_calendar.events.moments import convert_to_instant
from letter_calendar.events.schemas import EventFields
from letter_calendar.ingestion.models import SourceItem


def generate_external_uid() -> str:
    return str(uuid.uuid4())


class Event(Entity):
    """A single event or a whole series."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("char_length(title) BETWEEN 1 AND 200", name="title_length"),
        CheckConstraint("ends_at >= starts_at", name="end_not_before_start"),
        CheckConstraint("sequence >= 0", name="sequence_not_negative"),
    )

    calendar_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("calendars.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    """An all-day event stores its dates as midnights in UTC."""
    all_day: Mapped[bool]
    timezone: Mapped[str]
    location: Mapped[str | None]
    notes: Mapped[str | None]
    rrule: Mapped[str | None]
    alert_minutes: Mapped[int | None]
    stored_exceptions: Mapped[dict[str, Any]] = mapped_column("exceptions", default=dict)
    indexed_until: Mapped[date | None] = mapped_column(index=True)
    """For a series without an end, the last date that `occurrences` covers."""
    source_item_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("source_items.id", ondelete="SET NULL"), index=True
    )
    source_uid: Mapped[str | None] = mapped_column(index=True)
    """The UID of the calendar part that the event came from."""
    source_title: Mapped[str | None]
    """The title that the event arrived with. Later items are matched against it too."""
    external_uid: Mapped[str] = mapped_column(unique=True, default=generate_external_uid)
    """The UID in the feed."""
    sequence: Mapped[int] = mapped_column(default=0)
    created_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted: Mapped[bool] = mapped_column(default=False)

    source_item: Mapped[SourceItem | None] = relationship(lazy="joined")

    def has_uid(self, uid: str) -> bool:
        return uid in (self.source_uid, self.external_uid)

    @property
    def fields(self) -> EventFields:
        zone = UTC if self.all_day else ZoneInfo(self.timezone)
        start, end = self.starts_at.astimezone(zone), self.ends_at.astimezone(zone)
        return EventFields.model_construct(
            title=self.title,
            start=start.date() if self.all_day else start,
            end=end.date() if self.all_day else end,
            all_day=self.all_day,
            timezone=self.timezone,
            location=self.location,
            notes=self.notes,
            rrule=self.rrule,
            alert_minutes=self.alert_minutes,
        )

    @fields.setter
    def fields(self, fields: EventFields) -> None:
        self.title = fields.title
        self.starts_at = convert_to_instant(fields.start, UTC)
        self.ends_at = convert_to_instant(fields.end, UTC)
        self.all_day = fields.all_day
        self.timezone = fields.timezone
        self.location = fields.location
        self.notes = fields.notes
        self.rrule = fields.rrule
        self.alert_minutes = fields.alert_minutes

    @property
    def exceptions(self) -> dict[date, EventFields | None]:
        """The edited occurrences of a series by their original date; None for a deleted one."""
        return {
            date.fromisoformat(day): EventFields.model_validate(fields) if fields else None
            for day, fields in (self.stored_exceptions or {}).items()
        }

    @exceptions.setter
    def exceptions(self, exceptions: dict[date, EventFields | None]) -> None:
        self.stored_exceptions = {
            day.isoformat(): fields.model_dump(mode="json") if fields else None
            for day, fields in exceptions.items()
        }


class Occurrence(Base):
    """An index of when events take place, derived from `events` on every write."""

    __tablename__ = "occurrences"
    __table_args__ = (
        Index(None, "calendar_id", "starts_at", "id", "ends_at"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    """Derived from the event and the date, so that a cursor survives an edit."""
    event_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    calendar_id: Mapped[uuid.UUID]
    occurrence_date: Mapped[date | None]
    """The original local date within a series; None for a single event."""
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    """An all-day occurrence runs between midnights in the event's zone."""
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    """The dates of an all-day occurrence, which are the same in every zone."""
    search_text: Mapped[str]
    has_alert: Mapped[bool]

    event: Mapped[Event] = relationship(lazy="joined", innerjoin=True)
