"""Queries over the occurrence index."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select, true, tuple_
from sqlalchemy.orm import aliased

from letter_calendar.accounts.models import User
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db
from letter_calendar.events.models import Occurrence
from letter_calendar.events.moments import convert_to_instant, get_local_date
from letter_calendar.events.schemas import AgendaQuery, SearchQuery
from letter_calendar.pagination import SortKey, decode_cursor, split_page
from letter_calendar.text import fold_text

# Between UTC+14 and UTC-12.
MAX_ZONE_DIFFERENCE = timedelta(hours=26)


def get_sort_key(occurrence: Occurrence) -> SortKey:
    return occurrence.starts_at, occurrence.id


def build_ends_after_condition(instant: datetime, zone: ZoneInfo) -> ColumnElement[bool]:
    """An all-day occurrence ends at midnight in `zone`. One without a duration at `instant` counts.

    The first term follows from the second, and lets the index do most of the filtering.
    """
    return (Occurrence.ends_at >= instant - MAX_ZONE_DIFFERENCE) & func.coalesce(
        Occurrence.end_date > get_local_date(instant, zone),
        (Occurrence.ends_at > instant) | (Occurrence.starts_at == instant),
    )


def build_starts_before_condition(instant: datetime, zone: ZoneInfo) -> ColumnElement[bool]:
    """An all-day occurrence starts at midnight in `zone`."""
    return (Occurrence.starts_at < instant + MAX_ZONE_DIFFERENCE) & func.coalesce(
        Occurrence.start_date <= get_local_date(instant - timedelta.resolution, zone),
        Occurrence.starts_at < instant,
    )


def list_first_occurrences(
    calendar_ids: Collection[UUID],
    conditions: Sequence[ColumnElement[bool]],
    limit_per_calendar: int,
    *,
    is_descending: bool = False,
    overall_limit: int | None = None,
) -> Sequence[Occurrence]:
    """Return the first matches of each calendar, in order, with one index scan per calendar."""
    order = [Occurrence.starts_at, Occurrence.id]
    matches = (
        select(Occurrence)
        .where(Occurrence.calendar_id == Calendar.id, *conditions)
        .order_by(*(column.desc() if is_descending else column for column in order))
        .limit(limit_per_calendar)
        .lateral()
    )
    match = aliased(Occurrence, matches)
    match_order = [match.starts_at, match.id]
    statement = (
        select(match)
        .join_from(Calendar, match, true())
        .where(Calendar.id.in_(calendar_ids))
        .order_by(*(column.desc() if is_descending else column for column in match_order))
        .limit(overall_limit)
    )
    return db.session.scalars(statement).all()


def list_agenda_page(
    user: User, calendar_ids: Collection[UUID], query: AgendaQuery
) -> tuple[Sequence[Occurrence], str | None]:
    is_descending = query.order == "desc"
    conditions = build_search_conditions(query) if isinstance(query, SearchQuery) else []
    if query.range_start:
        range_start = convert_to_instant(query.range_start, user.zone)
        conditions.append(build_ends_after_condition(range_start, user.zone))
    if query.range_end:
        range_end = convert_to_instant(query.range_end, user.zone)
        conditions.append(build_starts_before_condition(range_end, user.zone))
    if query.cursor:
        sort_key, cursor = tuple_(Occurrence.starts_at, Occurrence.id), decode_cursor(query.cursor)
        conditions.append(sort_key < cursor if is_descending else sort_key > cursor)
    row_count = query.limit + 1
    occurrences = list_first_occurrences(
        calendar_ids, conditions, row_count, is_descending=is_descending, overall_limit=row_count
    )
    return split_page(occurrences, query.limit, get_sort_key)


def build_search_conditions(query: SearchQuery) -> list[ColumnElement[bool]]:
    words = fold_text(query.text or "").split()
    conditions = [Occurrence.search_text.contains(word, autoescape=True) for word in words]
    return [*conditions, Occurrence.has_alert.is_(True)] if query.has_alert else conditions


def list_occurrences_between(
    calendar_ids: Collection[UUID], start: datetime, end: datetime, zone: ZoneInfo
) -> Sequence[Occurrence]:
    statement = (
        select(Occurrence)
        .where(Occurrence.calendar_id.in_(calendar_ids))
        .where(build_ends_after_condition(start, zone), build_starts_before_condition(end, zone))
        .order_by(Occurrence.starts_at, Occurrence.id)
    )
    return db.session.scalars(statement).all()
