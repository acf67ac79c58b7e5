"""Decides what becomes of each extracted event: filed, held for review, or a duplicate."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, field, replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import OutcomeKind, ReviewKind
from letter_calendar.events.occurrences import has_occurrence
from letter_calendar.events.schemas import EventChanges
from letter_calendar.events.service import EventSource, publish_event
from letter_calendar.extraction.hold_reasons import POSSIBLE_CHANGE
from letter_calendar.extraction.types import MISSING_TIME_CODE, ExtractedEvent, HoldReason
from letter_calendar.ingestion.changes import compute_changes
from letter_calendar.ingestion.history import is_superseded, list_earlier_outcomes
from letter_calendar.ingestion.matching import Target, match_proposals
from letter_calendar.ingestion.models import Outcome, SourceItem
from letter_calendar.ingestion.pending import find_identical_review, flag_superseded_reviews
from letter_calendar.ingestion.proposals import Proposal, build_proposals
from letter_calendar.notifications.push import queue_pushes
from letter_calendar.reviews.models import ReviewItem
from letter_calendar.reviews.queries import select_pending_reviews
from letter_calendar.text import clean_line

NO_CALENDAR = HoldReason("no_calendar", "Choose a calendar for this event")
UNMATCHED_MOVE = HoldReason("unmatched_move", "This changes an event that isn’t in your calendars")
SIMILAR_EVENT = HoldReason("similar_event", "A similar event is already in your calendar")
SUPERSEDED = HoldReason("superseded", "This event may already have been moved or cancelled")
OTHER_TITLE = HoldReason("other_title", "The name is different. Check that it’s the same event.")


def file_events(
    calendars: UserCalendars, item: SourceItem, events: Sequence[ExtractedEvent]
) -> list[Outcome]:
    """Record an outcome for every event. `calendars` is locked."""
    proposals = build_proposals(events, calendars.user.zone)
    # Everything is read before anything is filed, so that an item's events never match each other.
    targets_by_proposal = match_proposals(calendars, proposals)
    filing = Filing(
        calendars,
        item,
        pending_reviews=db.session.scalars(select_pending_reviews(calendars)).all(),
        earlier_outcomes=list_earlier_outcomes(calendars, [each.start_date for each in proposals]),
    )
    for proposal, targets in targets_by_proposal.items():
        for target in targets:
            filing.file_match(proposal, target)
        if not targets:
            filing.file_unmatched(exclude_overridden_dates(proposal, proposals))
    return filing.outcomes


def exclude_overridden_dates(proposal: Proposal, proposals: Sequence[Proposal]) -> Proposal:
    """Leave out of a new series the occurrences that the same invitation moves or cancels."""
    overridden_dates = [
        other.previous_date
        for other in proposals
        if other.previous_date and other.uid and other.uid == proposal.uid
    ]
    excluded_dates = (*proposal.extracted.excluded_dates, *overridden_dates)
    return replace(proposal, extracted=replace(proposal.extracted, excluded_dates=excluded_dates))


@dataclass
class Filing:
    """The filing of one item's events."""

    calendars: UserCalendars
    item: SourceItem
    pending_reviews: Sequence[ReviewItem]
    earlier_outcomes: Sequence[Outcome]
    outcomes: list[Outcome] = field(default_factory=list)
    started_at: datetime = field(default_factory=get_current_time)

    def file_match(self, proposal: Proposal, target: Target) -> None:
        event = target.event
        if proposal.is_cancellation:
            self.hold_update(proposal, target, changes=None)
        elif changes := compute_changes(proposal, target):
            if is_separate_booking(proposal, target):
                self.hold_new_event(proposal, [SIMILAR_EVENT])
            else:
                self.hold_update(proposal, target, changes)
        elif new_gaps := [
            day for day in proposal.extracted.excluded_dates if has_occurrence(event, day)
        ]:
            for day in new_gaps:
                self.hold_update(proposal, Target(event, day), changes=None)
        elif POSSIBLE_CHANGE in proposal.reasons:
            # The item may be about a change that was not understood, so someone has to read it.
            self.hold_update(proposal, target, changes={})
        elif target.has_same_uid(proposal) or target.has_equivalent_title(proposal):
            self.add_outcome(proposal, OutcomeKind.DUPLICATE, event_id=event.id)
        else:
            self.hold_new_event(proposal, [SIMILAR_EVENT])

    def file_unmatched(self, proposal: Proposal) -> None:
        if identical_review := find_identical_review(self.pending_reviews, proposal):
            self.add_outcome(proposal, OutcomeKind.DUPLICATE, review_id=identical_review.id)
            return
        reasons = flag_superseded_reviews(self.pending_reviews, proposal)
        if proposal.is_cancellation:
            self.add_outcome(proposal, OutcomeKind.UNMATCHED_CANCELLATION)
            return
        if proposal.extracted.change_kind:
            reasons.append(UNMATCHED_MOVE)
        elif is_superseded(proposal, self.earlier_outcomes):
            reasons.append(SUPERSEDED)
        calendar_id = self.item.calendar_id
        if (
            reasons
            or proposal.reasons
            or not (calendar_id and self.calendars.can_edit(calendar_id))
        ):
            self.hold_new_event(proposal, reasons)
            return
        event = publish_event(
            self.calendars.user,
            self.calendars.get_writable(calendar_id),
            proposal.fields,
            source=EventSource(self.item.id, proposal.uid, proposal.fields.title),
            exceptions=dict.fromkeys(proposal.extracted.excluded_dates),
        )
        self.add_outcome(proposal, OutcomeKind.ADDED, event_id=event.id)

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

    def hold_update(
        self, proposal: Proposal, target: Target, changes: dict[str, Any] | None
    ) -> None:
        """Propose `changes` to the target; None proposes deleting it."""
        review = ReviewItem(
            kind=ReviewKind.UPDATE,
            is_cancellation=changes is None,
            calendar_id=target.event.calendar_id,
            target_event_id=target.event.id,
            occurrence_date=target.occurrence_date,
            changes=EventChanges(**changes or {}).model_dump(mode="json", exclude_unset=True),
        )
        for pending in self.pending_reviews:
            if pending.proposed_update == review.proposed_update:
                self.add_outcome(proposal, OutcomeKind.DUPLICATE, review_id=pending.id)
                return
        # An update keeps the event's time when the item gives none.
        reasons = [reason for reason in proposal.reasons if reason.code != MISSING_TIME_CODE]
        if not (target.has_same_uid(proposal) or target.has_same_name(proposal)):
            reasons.append(OTHER_TITLE)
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
        # Review lists the newest first, which this makes the order of the events in the item.
        review.created_at = self.started_at - timedelta(microseconds=len(self.outcomes))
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
            evidence=[asdict(evidence) for evidence in proposal.extracted.evidence],
            start_date=proposal.start_date,
            previous_date=proposal.previous_date,
            event_id=event_id,
            review_id=review_id,
        )
        db.session.add(outcome)
        self.outcomes.append(outcome)


def is_separate_booking(proposal: Proposal, target: Target) -> bool:
    """Whether the sender gives the two different UIDs, and does not say that one has moved."""
    has_uids = proposal.uid is not None and target.event.source_uid is not None
    return has_uids and not target.has_same_uid(proposal) and not proposal.extracted.change_kind
