from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from letter_calendar.enums import ReviewKind, ReviewState
from letter_calendar.events.schemas import EventChanges, EventFields, EventView, SourceSummary
from letter_calendar.ingestion.schemas import EvidenceView, Original
from letter_calendar.schemas import ApiModel

ChangedField = Literal["start", "end", "location", "notes", "rrule"]


class ReasonView(ApiModel):
    code: str
    message: str


class ReviewView(ApiModel):
    id: UUID
    source_item_id: UUID
    calendar_id: UUID | None = Field(description="Null when the user has to pick a calendar.")
    kind: ReviewKind
    is_cancellation: bool = Field(description="Approving deletes the event or occurrence.")
    target_event_id: UUID | None
    occurrence_date: date | None = Field(description="Set when one occurrence is the target.")
    proposed: EventFields = Field(description="For an update, `current` with the item's changes.")
    current: EventView | None = Field(description="The target of a pending update.")
    changed_fields: list[ChangedField]
    confidence: float
    reasons: list[ReasonView]
    state: ReviewState
    event_id: UUID | None = Field(description="The event that approval published.")
    can_approve: bool = Field(description="Whether `calendarId` accepts it as it is.")
    can_reject: bool
    can_quick_approve: bool = Field(description="A new event held only for a missing time.")
    source: SourceSummary | None = Field(description="Null once the caller may not see it.")
    created_at: datetime
    expires_at: datetime


class ReviewDetail(ReviewView):
    extracted: EventFields = Field(description='What the item says; "Add as new event" uses it.')
    original: Original | None = Field(description="Null once the caller may not see it.")
    evidence: list[EvidenceView]
    overlapping_events: list[EventView]


class ReviewPage(ApiModel):
    items: list[ReviewView]
    next_cursor: str | None
    pending_count: int
    card_count: int = Field(description="Failed items that are not dismissed.")
    processing_count: int


class Approval(EventChanges):
    """The user's edits to `proposed`, or to `extracted` when `asNewEvent` is true."""

    as_new_event: bool = False


class QuickApproval(ApiModel):
    review_ids: list[UUID] = Field(min_length=1, max_length=200)
