"""Decides what becomes of each extracted event: filed, held for review, or a duplicate."""

from collections.abc import Sequence
from dataclasses import asdict
from typing import Any
from uuid import UUID

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.database import db
from letter_calendar.enums import OutcomeKind, ReviewKind
from letter_calendar.events.schemas import EventChanges
from letter_calendar.events.service import publish_event
from letter_calendar.extraction.types import MISSING_TIME_CODE, ExtractedEvent, HoldReason
from letter_calendar.ingestion.changes import compute_changes
from letter_calendar.ingestion.matching import Target, match_proposals
from letter_calendar.ingestion.models import Outcome, SourceItem
from letter_calendar.ingestion.pending import find_identical_review, flag_superseded_reviews
from letter_calendar.ingestion.proposals import Proposal, build_proposal, is_storable
from letter_calendar.ingestion.similarity import is_equivalent
from letter_calendar.notifications.push import queue_pushes
from letter_calendar.reviews.models import ReviewItem
from letter_calendar.reviews.queries import select_pending_reviews
from letter_calendar.text import clean_line

NO_CALENDAR = HoldReason("no_calendar", "Choose a calendar for this event")
UNMATCHED_MOVE = HoldReason("unmatched_move", "This changes an event that isn’t in your calendars")
SIMILAR_EVENT = HoldReason("similar_event", "A similar event is already at this time")


def file_events(
    calendars: UserCalendars, item: SourceItem, events: Sequence[ExtractedEvent]
) -> list[Outcome]:
    """Record an outcome for every event. `calendars` is locked."""
    zone = calendars.user.zone
    proposals = [build_proposal(event, zone) for event in events if is_storable(event)]
    # Both are read before anything is filed, so that an item's events never match each other.
    target_lists = match_proposals(calendars, proposals)
    filing = Filing(calendars, item, db.session.scalars(select_pending_reviews(calendars)).all())
    for proposal, targets in zip(proposals, target_lists, strict=True):
        for target in targets:
            filing.file_match(proposal, target)
        if not targets:
            filing.file_unmatched(proposal)
    return filing.outcomes


class Filing:
    """The filing of one item's events."""

    def __init__(
        self, calendars: UserCalendars, item: SourceItem, pending_reviews: Sequence[ReviewItem]
    ) -> None:
        self.calendars = calendars
        self.item = item
        self.pending_reviews = pending_reviews
        self.outcomes: list[Outcome] = []

    def file_match(self, proposal: Proposal, target: Target) -> None:
        changes = {} if proposal.is_cancellation else compute_changes(proposal, target)
        if changes or proposal.is_cancellation:
            self.hold_update(proposal, target, changes)
        elif is_equivalent(proposal.fields.title, target.fields.title):
            self.add_outcome(proposal, OutcomeKind.DUPLICATE, event_id=target.event.id)
        else:
            self.hold_new_event(proposal, [SIMILAR_EVENT])

    def file_unmatched(self, proposal: Proposal) -> None:
        is_repeated = find_identical_review(self.pending_reviews, proposal) is not None
        reasons = [] if is_repeated else flag_superseded_reviews(self.pending_reviews, proposal)
        if proposal.is_cancellation:
            self.add_outcome(proposal, OutcomeKind.UNMATCHED_CANCELLATION)
            return
        if proposal.extracted.change_kind:
            reasons.append(UNMATCHED_MOVE)
        calendar_id = self.item.calendar_id
        is_certain = not (is_repeated or reasons or proposal.reasons)
        if is_certain and calendar_id and self.calendars.can_edit(calendar_id):
            event = publish_event(
                self.calendars.user,
                self.calendars.get_writable(calendar_id),
                proposal.fields,
                source_item_id=self.item.id,
                source_uid=proposal.uid,
                excluded_dates=proposal.extracted.excluded_dates,
            )
            self.add_outcome(proposal, OutcomeKind.ADDED, event_id=event.id)
        else:
            self.hold_new_event(proposal, reasons)

    def hold_new_event(self, proposal: Proposal, reasons: list[HoldReason]) -> None:
        if identical_review := find_identical_review(self.pending_reviews, proposal):
            self.add_outcome(proposal, OutcomeKind.DUPLICATE, review_id=identical_review.id)
            return
        has_calendar = self.calendars.can_edit(self.item.calendar_id)
        review = ReviewItem(
            kind=ReviewKind.NEW, calendar_id=self.item.calendar_id if has_calendar else None
        )
        all_reasons = [*proposal.reasons, *reasons] + ([] if has_calendar else [NO_CALENDAR])
        self.add_review(proposal, review, all_reasons)

    def hold_update(self, proposal: Proposal, target: Target, changes: dict[str, Any]) -> None:
        review = ReviewItem(
            kind=ReviewKind.UPDATE,
            is_cancellation=proposal.is_cancellation,
            calendar_id=target.event.calendar_id,
            target_event_id=target.event.id,
            occurrence_date=target.occurrence_date,
            changes=EventChanges(**changes).model_dump(mode="json", exclude_unset=True),
        )
        for pending in self.pending_reviews:
            if pending.proposed_update == review.proposed_update:
                self.add_outcome(proposal, OutcomeKind.DUPLICATE, review_id=pending.id)
                return
        # An update keeps the event's time when the item gives none.
        reasons = [reason for reason in proposal.reasons if reason.code != MISSING_TIME_CODE]
        self.add_review(proposal, review, reasons)

    def add_review(
        self, proposal: Proposal, review: ReviewItem, reasons: Sequence[HoldReason]
    ) -> None:
        extracted = proposal.extracted
        review.source_item = self.item
        review.proposed = proposal.fields.model_dump(mode="json")
        review.excluded_dates = [day.isoformat() for day in extracted.excluded_dates]
        review.source_uid = proposal.uid
        review.confidence = extracted.confidence
        review.reasons = [
            {"code": reason.code, "message": clean_line(reason.message)} for reason in reasons
        ]
        review.evidence = [asdict(evidence) for evidence in extracted.evidence]
        db.session.add(review)
        db.session.flush()
        queue_pushes(review)
        self.add_outcome(proposal, OutcomeKind.REVIEW, review_id=review.id)

    def add_outcome(
        self,
        proposal: Proposal,
        kind: OutcomeKind,
        *,
        event_id: UUID | None = None,
        review_id: UUID | None = None,
    ) -> None:
        outcome = Outcome(
            source_item=self.item,
            kind=kind,
            extracted=proposal.fields.model_dump(mode="json"),
            event_id=event_id,
            review_id=review_id,
        )
        db.session.add(outcome)
        self.outcomes.append(outcome)
