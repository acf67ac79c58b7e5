"""Finds the existing event that a proposal repeats, moves or cancels."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.database import db
from letter_calendar.events.agenda import list_occurrences_between
from letter_calendar.events.models import Event
from letter_calendar.events.moments import (
    convert_to_instant,
    get_local_date,
    is_same_moment,
)
from letter_calendar.events.occurrences import get_occurrence_fields, has_occurrence
from letter_calendar.events.schemas import EventFields
from letter_calendar.ingestion.proposals import Proposal
from letter_calendar.ingestion.similarity import compute_similarity, is_similar


@dataclass(frozen=True)
class Target:
    """An existing event, a whole series, or one occurrence of a series."""

    event: Event
    occurrence_date: date | None

    @property
    def fields(self) -> EventFields:
        return get_occurrence_fields(self.event, self.occurrence_date)


def match_proposals(calendars: UserCalendars, proposals: Sequence[Proposal]) -> list[list[Target]]:
    """Return the targets of each proposal. Only a cancellation can have several.

    A target is matched once, exact starts first, so that a fixture list sent again with one new
    row repeats the old rows and adds the new one.
    """
    candidate_lists = [find_candidates(calendars, proposal) for proposal in proposals]
    target_lists: list[list[Target]] = [[] for _ in proposals]
    taken: set[Target] = set()
    for requires_exact_start in (True, False):
        for index, proposal in enumerate(proposals):
            candidates = [
                candidate
                for candidate in candidate_lists[index]
                if candidate not in taken
                and (has_named_start(proposal, candidate) or not requires_exact_start)
            ]
            if candidates and not target_lists[index]:
                cancels_period = proposal.is_cancellation and proposal.fields.all_day
                target_lists[index] = candidates if cancels_period else candidates[:1]
                taken.update(target_lists[index])
    return [
        [widen_to_series(proposal, target) for target in targets][
            : 1 if proposal.fields.rrule else None
        ]
        for proposal, targets in zip(proposals, target_lists, strict=True)
    ]


def widen_to_series(proposal: Proposal, target: Target) -> Target:
    return Target(target.event, None) if proposal.fields.rrule else target


def has_named_start(proposal: Proposal, target: Target) -> bool:
    """Whether the target starts exactly at the proposal's new or previous start."""
    starts = (proposal.fields.start, proposal.extracted.previous_start)
    return any(start and is_same_moment(start, target.fields.start) for start in starts)


def find_candidates(calendars: UserCalendars, proposal: Proposal) -> list[Target]:
    """Return the plausible targets in all writable calendars, the most likely first."""
    if target := find_by_uid(calendars.writable_ids, proposal):
        return [target]
    zone = calendars.user.zone
    targets = {
        Target(occurrence.event, occurrence.occurrence_date): None
        for start, end in list_search_periods(proposal, zone)
        for occurrence in list_occurrences_between(calendars.writable_ids, start, end)
    }
    named_start = proposal.extracted.previous_start or proposal.fields.start
    named_instant = convert_to_instant(named_start, zone)

    def get_rank(target: Target) -> tuple[object, ...]:
        distance = abs(convert_to_instant(target.fields.start, zone) - named_instant)
        return -compute_similarity(proposal.fields.title, target.fields.title), distance

    return sorted((target for target in targets if is_plausible(proposal, target)), key=get_rank)


def find_by_uid(calendar_ids: Sequence[UUID], proposal: Proposal) -> Target | None:
    if proposal.uid is None:
        return None
    event = db.session.scalar(
        select(Event)
        .where(Event.calendar_id.in_(calendar_ids), Event.deleted.is_(False))
        .where((Event.source_uid == proposal.uid) | (Event.external_uid == proposal.uid))
        .order_by(Event.starts_at)
        .limit(1)
    )
    if event is None:
        return None
    recurrence_id = proposal.extracted.previous_start
    if event.rrule is None or proposal.fields.rrule or recurrence_id is None:
        is_other_occurrence = recurrence_id and not is_same_moment(
            recurrence_id, event.fields.start
        )
        return None if is_other_occurrence else Target(event, None)
    day = get_local_date(recurrence_id, ZoneInfo(event.timezone))
    return Target(event, day) if has_occurrence(event, day) else None


def list_search_periods(proposal: Proposal, zone: ZoneInfo) -> list[tuple[datetime, datetime]]:
    """A cancellation concerns only its own days; anything else, the weeks of its dates."""
    fields = proposal.fields
    if proposal.is_cancellation:
        first_day = get_local_date(fields.start, zone)
        periods = [(first_day, fields.end if fields.all_day else first_day + timedelta(days=1))]
    else:
        moments = (fields.start, proposal.extracted.previous_start)
        days = [get_local_date(moment, zone) for moment in moments if moment]
        mondays = {day - timedelta(days=day.weekday()) for day in days}
        periods = [(monday, monday + timedelta(weeks=1)) for monday in sorted(mondays)]
    return [
        (convert_to_instant(start, zone), convert_to_instant(end, zone)) for start, end in periods
    ]


def is_plausible(proposal: Proposal, target: Target) -> bool:
    proposed, current = proposal.fields, target.fields
    if is_similar(proposed.title, current.title):
        return True
    if current.all_day or not has_named_start(proposal, target):
        return False
    # Senders reword titles, so an exact start also counts for a move or a cancellation.
    return proposal.extracted.change_kind is not None
