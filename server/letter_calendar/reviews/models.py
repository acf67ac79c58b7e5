from dataclasses import asdict
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.database import Entity, get_current_time
from letter_calendar.enums import ReviewKind, ReviewState
from letter_calendar.events.fields import apply_proposed_changes, get_stated_values
from letter_calendar.events.models import Event
from letter_calendar.events.occurrences import get_occurrence_fields
from letter_calendar.events.schemas import EventChanges, EventFields
from letter_calendar.extraction.types import HoldReason
from letter_calendar.ingestion.models import SourceItem

REVIEW_LIFETIME = timedelta(days=30)


class ReviewItem(Entity):
    __tablename__ = "review_items"
    __table_args__ = (
        CheckConstraint("confidence BETWEEN 0 AND 1", name="confidence_range"),
        CheckConstraint(
            "(kind = 'update') = (target_event_id IS NOT NULL)", name="update_has_target"
        ),
        CheckConstraint("kind = 'update' OR NOT is_cancellation", name="cancellation_is_update"),
        Index(None, "calendar_id", "created_at", postgresql_where=text("state = 'pending'")),
    )

    source_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("source_items.id", ondelete="CASCADE"), index=True
    )
    calendar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calendars.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ReviewKind]
    is_cancellation: Mapped[bool] = mapped_column(default=False)
    target_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    occurrence_date: Mapped[date | None]
    proposed: Mapped[dict[str, Any]]
    """The event as it was read, as `EventFields` in JSON."""
    changes: Mapped[dict[str, Any]] = mapped_column(default=dict)
    """What an update changes, as `EventChanges` in JSON. Later edits to other fields survive it."""
    excluded_dates: Mapped[list[str]] = mapped_column(default=list)
    source_uid: Mapped[str | None]
    confidence: Mapped[float]
    reasons: Mapped[list[dict[str, Any]]]
    evidence: Mapped[list[dict[str, Any]]]
    state: Mapped[ReviewState] = mapped_column(default=ReviewState.PENDING)
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    """The event that approval published."""
    decided_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    source_item: Mapped[SourceItem] = relationship(lazy="joined", innerjoin=True)
    target_event: Mapped[Event | None] = relationship(foreign_keys=target_event_id, lazy="joined")

    @property
    def extracted_fields(self) -> EventFields:
        return EventFields.model_validate(self.proposed)

    @property
    def proposed_update(self) -> tuple[object, ...]:
        """Equal for two updates that would have the same effect."""
        return self.target_event_id, self.occurrence_date, self.is_cancellation, self.changes

    @property
    def expires_at(self) -> datetime:
        return self.created_at + REVIEW_LIFETIME

    @property
    def current_state(self) -> ReviewState:
        """The state, counting an expiry that the periodic task has not yet stored."""
        has_expired = self.state == ReviewState.PENDING and self.expires_at <= get_current_time()
        return ReviewState.EXPIRED if has_expired else self.state

    def has_reason(self, reason: HoldReason) -> bool:
        return asdict(reason) in self.reasons

    def add_reason(self, reason: HoldReason) -> None:
        if not self.has_reason(reason):
            self.reasons = [asdict(reason), *self.reasons]

    def get_updated_fields(self, target: Event) -> EventFields:
        """Return the target as it is now, with this update's changes."""
        return apply_proposed_changes(
            get_occurrence_fields(target, self.occurrence_date),
            get_stated_values(EventChanges.model_validate(self.changes)),
            is_occurrence=self.occurrence_date is not None,
        )


def build_pending_condition() -> ColumnElement[bool]:
    oldest_time = get_current_time() - REVIEW_LIFETIME
    return (ReviewItem.state == ReviewState.PENDING) & (ReviewItem.created_at > oldest_time)
