"""Works out what a proposal changes in the event that it matches."""

from typing import Any
from zoneinfo import ZoneInfo

from letter_calendar.events.fields import apply_proposed_changes
from letter_calendar.events.moments import (
    get_duration,
    get_local_date,
    is_same_moment,
    move_to_date,
)
from letter_calendar.events.recurrence import has_end, list_first_dates
from letter_calendar.events.schemas import EventFields
from letter_calendar.ingestion.matching import Target
from letter_calendar.ingestion.proposals import Proposal
from letter_calendar.ingestion.similarity import is_new_location


def compute_changes(proposal: Proposal, target: Target) -> dict[str, Any]:
    """Return only what the item changes. The user's title, notes and duration stay."""
    proposed, current = proposal.fields, target.fields
    changes = {} if repeats_series(proposal, current) else compute_time_changes(proposal, target)
    if is_new_location(proposed.location, current.location):
        changes["location"] = proposed.location
    if proposed.notes and not current.notes and changes:
        changes["notes"] = proposed.notes
    return changes


def compute_time_changes(proposal: Proposal, target: Target) -> dict[str, Any]:
    proposed, current = proposal.fields, target.fields
    has_stated_end = proposal.extracted.end is not None
    values: dict[str, Any] = {"start": proposed.start}
    if proposed.all_day and not current.all_day and not has_stated_end:
        values["start"] = move_to_date(current.start, proposed.start, ZoneInfo(current.timezone))
    elif has_stated_end:
        values["end"] = proposed.end
    if proposed.rrule:
        values["rrule"] = proposed.rrule
    is_occurrence = target.occurrence_date is not None
    updated = apply_proposed_changes(current, values, is_occurrence=is_occurrence)
    is_unchanged = (
        is_same_moment(updated.start, current.start)
        and is_same_moment(updated.end, current.end)
        and updated.rrule == current.rrule
    )
    return {} if is_unchanged else values


def repeats_series(proposal: Proposal, current: EventFields) -> bool:
    """Whether `proposal` describes the rest of the `current` series, as a reminder does."""
    proposed = proposal.fields
    if not (proposed.rrule and current.rrule):
        return False
    zone = ZoneInfo(current.timezone)
    first_day = get_local_date(proposed.start, zone)
    proposed_dates = list_first_dates(proposed.rrule, proposed.start, zone)
    remaining_dates = [
        day for day in list_first_dates(current.rrule, current.start, zone) if day >= first_day
    ]
    if not has_end(proposed.rrule):
        proposed_dates = proposed_dates[: len(remaining_dates)]
    has_same_time = proposed.all_day or is_same_moment(
        move_to_date(current.start, first_day, zone), proposed.start
    )
    has_same_duration = proposal.extracted.end is None or (
        get_duration(current.start, current.end) == get_duration(proposed.start, proposed.end)
    )
    return has_same_time and has_same_duration and proposed_dates == remaining_dates
