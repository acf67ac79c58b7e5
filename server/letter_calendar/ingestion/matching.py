"""Finds the existing event that a proposal repeats, moves or cancels."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import select

from letter_calendar.calendars.access import UserCalendars
from letter_calendar.database import db
from letter_calendar.events.agenda import list_occurrences_between
from letter_calendar.events.models import Event
from letter_calendar.events.moments import convert_to_instant, get_local_date, is_same_moment
from letter_calendar.events.occurrences import get_occurrence_fields, has_occurrence
from letter_calendar.events.recurrence import list_first_dates
from letter_calendar.events.schemas import EventFields
from letter_calendar.ingestion.proposals import Proposal, list_consecutive_dates
from letter_calendar.ingestion.similarity import (
    compute_similarity,
    is_equivalent,
    is_same_name,
    is_similar,
)


@dataclass(frozen=True)
class Target:
    """An existing event, a whole series, or one occurrence of a series."""

    event: Event
    occurrence_date: date | None

    @cached_property
    def fields(self) -> EventFields:
        return get_occurrence_fields(self.event, self.occurrence_date)

    @property
    def titles(self) -> list[str]:
        """The current title, and the one that the sender uses if the user has renamed it."""
        return [title for title in (self.fields.title, self.event.source_title) if title]

    def has_similar_title(self, proposal: Proposal) -> bool:
        return any(is_similar(proposal.fields.title, title) for title in self.titles)

    def has_equivalent_title(self, proposal: Proposal) -> bool:
        return any(is_equivalent(proposal.fields.title, title) for title in self.titles)

    def has_same_name(self, proposal: Proposal) -> bool:
        return any(is_same_name(proposal.fields.title, title) for title in self.titles)

    def has_same_uid(self, proposal: Proposal) -> bool:
        return proposal.uid is not None and self.event.has_uid(proposal.uid)

    def has_named_start(self, proposal: Proposal) -> bool:
        """Whether this starts when the proposal does or did; without a time, the date decides."""
        start, zone = self.fields.start, proposal.zone
        return any(
            is_same_moment(moment, start)
            if isinstance(moment, datetime) and isinstance(start, datetime)
            else get_local_date(moment, zone) == get_local_date(start, zone)
            for moment in filter(None, (proposal.fields.start, proposal.extracted.previous_start))
        )


class MatchScore(NamedTuple):
    """Compared field by field; the greater is the better match."""

    has_same_uid: bool
    has_similar_title: bool
    has_named_start: bool
    has_equivalent_title: bool
    title_similarity: float
    negated_time_distance: timedelta


def match_proposals(
    calendars: UserCalendars, proposals: Sequence[Proposal]
) -> dict[Proposal, list[Target]]:
    """Return the targets of each proposal.

    The best pairs are matched first and a target is matched once, so that a fixture list sent
    again with one new row repeats the old rows and adds the new one.
    """
    pairs = [
        (proposal, target)
        for proposal in proposals
        for target in find_by_uid(calendars, proposal) or find_by_title(calendars, proposal)
    ]
    targets_by_proposal: dict[Proposal, list[Target]] = {proposal: [] for proposal in proposals}
    matched_targets: set[Target] = set()
    for proposal, target in sorted(pairs, key=lambda pair: score_match(*pair), reverse=True):
        targets = targets_by_proposal[proposal]
        if target not in matched_targets and can_add_target(proposal, targets, target):
            targets.append(target)
            matched_targets.add(target)
    return {
        proposal: widen_to_series(proposal, targets)
        for proposal, targets in targets_by_proposal.items()
    }


def score_match(proposal: Proposal, target: Target) -> MatchScore:
    former_start = proposal.extracted.previous_start or proposal.fields.start
    time_distance = abs(
        convert_to_instant(target.fields.start, proposal.zone)
        - convert_to_instant(former_start, proposal.zone)
    )
    return MatchScore(
        target.has_same_uid(proposal),
        target.has_similar_title(proposal),
        target.has_named_start(proposal),
        target.has_equivalent_title(proposal),
        max(compute_similarity(proposal.fields.title, title) for title in target.titles),
        -time_distance,
    )


def can_add_target(proposal: Proposal, targets: Sequence[Target], target: Target) -> bool:
    """Only the cancellation of whole days or of a series has several targets, all of one title."""
    if not targets:
        return True
    cancels_period = proposal.is_cancellation and (proposal.fields.all_day or proposal.fields.rrule)
    return bool(cancels_period) and is_equivalent(target.fields.title, targets[0].fields.title)


def widen_to_series(proposal: Proposal, targets: list[Target]) -> list[Target]:
    """A series updates the whole event, and cancels it if it has all of the event's dates."""
    if not targets or proposal.fields.rrule is None:
        return targets
    event = targets[0].event
    if proposal.is_cancellation and not cancels_whole_series(proposal, event):
        return targets
    return [Target(event, None)]


def cancels_whole_series(proposal: Proposal, event: Event) -> bool:
    if event.rrule is None:
        return False
    dates = list_first_dates(event.rrule, event.fields.start, ZoneInfo(event.timezone))
    return proposal.dates.issuperset(dates)


def find_by_uid(calendars: UserCalendars, proposal: Proposal) -> list[Target]:
    """Return the event with the proposal's UID, or the occurrence that its RECURRENCE-ID names."""
    if proposal.uid is None:
        return []
    events = db.session.scalars(
        select(Event)
        .where(Event.calendar_id.in_(calendars.writable_ids), Event.deleted.is_(False))
        .where((Event.source_uid == proposal.uid) | (Event.external_uid == proposal.uid))
    ).all()
    # An occurrence that arrived before its series, or with it, is a single event with its UID.
    series = [event for event in events if event.rrule]
    single_targets = [Target(event, None) for event in events if not event.rrule]
    recurrence_id = proposal.extracted.previous_start
    if recurrence_id is None:
        return [Target(event, None) for event in series] or single_targets
    targets = [target for target in single_targets if target.has_named_start(proposal)]
    for event in series:
        day = get_local_date(recurrence_id, ZoneInfo(event.timezone))
        if has_occurrence(event, day):
            targets.append(Target(event, day))
    return targets


def find_by_title(calendars: UserCalendars, proposal: Proposal) -> list[Target]:
    zone, dates = proposal.zone, proposal.search_dates
    occurrences = list_occurrences_between(
        calendars.writable_ids,
        convert_to_instant(min(dates), zone),
        convert_to_instant(max(dates) + timedelta(days=1), zone),
        zone,
    )
    targets = [Target(occurrence.event, occurrence.occurrence_date) for occurrence in occurrences]
    return [
        target
        for target in targets
        if is_on_dates(target.fields, dates, zone)
        and (target.has_similar_title(proposal) or has_superseded_time(proposal, target))
    ]


def is_on_dates(fields: EventFields, dates: frozenset[date], zone: ZoneInfo) -> bool:
    first_date, end_date = get_local_date(fields.start, zone), get_local_date(fields.end, zone)
    day_count = max(1, (end_date - first_date).days)
    return not dates.isdisjoint(list_consecutive_dates(first_date, day_count))


def has_superseded_time(proposal: Proposal, target: Target) -> bool:
    """Senders reword titles, so the exact time that a change supersedes also finds its event."""
    extracted = proposal.extracted
    superseded_start = extracted.start if proposal.is_cancellation else extracted.previous_start
    return isinstance(superseded_start, datetime) and is_same_moment(
        superseded_start, target.fields.start
    )
