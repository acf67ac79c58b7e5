from datetime import date, datetime
from typing import TYPE_CHECKING, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.accounts.models import User
from letter_calendar.database import Base, Entity, get_current_time
from letter_calendar.enums import FailureCode, OutcomeKind, SourceKind, SourceStatus

if TYPE_CHECKING:
    from letter_calendar.events.models import Event


class SourceItem(Entity):
    """One email or scan."""

    __tablename__ = "source_items"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        CheckConstraint("(status = 'failed') = (error IS NOT NULL)", name="failure_has_error"),
        CheckConstraint("(error IS NULL) = (error_code IS NULL)", name="error_has_code"),
        Index(None, "user_id", "status", "received_at"),
        Index(None, "user_id", "received_at"),
        Index(None, "queued_at", postgresql_where=text("status = 'processing'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    calendar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calendars.id", ondelete="SET NULL"), index=True
    )
    """The calendar that the sender aimed the item at."""
    kind: Mapped[SourceKind]
    deduplication_key: Mapped[str | None]
    """A digest of an email, or a scan's Idempotency-Key."""
    subject: Mapped[str | None]
    sender: Mapped[str | None]
    body_text: Mapped[str | None] = mapped_column(deferred=True)
    media_key: Mapped[str]
    file_count: Mapped[int]
    page_sizes: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    """The `width` and `height` of each preview."""
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    status: Mapped[SourceStatus] = mapped_column(default=SourceStatus.PROCESSING)
    error: Mapped[str | None]
    error_code: Mapped[FailureCode | None]
    link: Mapped[str | None]
    dismissed_at: Mapped[datetime | None]
    queued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    claimed_until: Mapped[datetime | None]
    """Until this time, a worker has the item."""
    attempt_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship()

    def mark_failed(self, code: FailureCode, message: str) -> None:
        self.status, self.error_code, self.error = SourceStatus.FAILED, code, message


class Outcome(Entity):
    """What became of one event in an item."""

    __tablename__ = "outcomes"

    source_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("source_items.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[OutcomeKind]
    extracted: Mapped[dict[str, Any]]
    """The event as it was read, as `EventFields` in JSON."""
    evidence: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    start_date: Mapped[date] = mapped_column(index=True)
    previous_date: Mapped[date | None] = mapped_column(index=True)
    """The date that the item says the event has moved from."""
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    review_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("review_items.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    source_item: Mapped[SourceItem] = relationship()
    event: Mapped["Event | None"] = relationship(lazy="joined")


class MediaDeletion(Base):
    """Files to delete. Recording this in a transaction means that a crash orphans no file."""

    __tablename__ = "media_deletions"

    media_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
