"""What users do with items after they are processed."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import contains_eager

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import UserCalendars, lock_calendars
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import OutcomeKind, SourceStatus
from letter_calendar.errors import NotFoundError
from letter_calendar.events.models import Event
from letter_calendar.events.service import remove_event
from letter_calendar.ingestion.models import Outcome, SourceItem
from letter_calendar.ingestion.schemas import SourceItemQuery
from letter_calendar.pagination import PageQuery, fetch_newest_page
from letter_calendar.reviews.models import REVIEW_LIFETIME, ReviewItem
from letter_calendar.reviews.queries import select_pending_reviews

RECENT_PERIOD = timedelta(days=7)


def can_see_item(calendars: UserCalendars, item: SourceItem) -> bool:
    """The sender can; another member can only while they can review one of its events."""
    if item.user_id == calendars.user.id:
        return True
    reviews = select_pending_reviews(calendars).where(ReviewItem.source_item_id == item.id)
    return db.session.scalar(reviews.limit(1)) is not None


def get_visible_item(calendars: UserCalendars, item_id: UUID) -> SourceItem:
    item = db.session.get(SourceItem, item_id)
    if item is None or not can_see_item(calendars, item):
        raise NotFoundError("item")
    return item


def get_own_item(user: User, item_id: UUID) -> SourceItem:
    item = db.session.scalar(select(SourceItem).filter_by(id=item_id, user_id=user.id))
    if item is None:
        raise NotFoundError("item")
    return item


def build_listed_condition(user: User) -> ColumnElement[bool]:
    is_current = SourceItem.received_at > get_current_time() - REVIEW_LIFETIME
    return (SourceItem.user_id == user.id) & SourceItem.dismissed_at.is_(None) & is_current


def list_items(user: User, query: SourceItemQuery) -> tuple[Sequence[SourceItem], str | None]:
    statement = select(SourceItem).where(build_listed_condition(user))
    if query.status:
        statement = statement.filter_by(status=query.status)
    return fetch_newest_page(statement, SourceItem.received_at, SourceItem.id, query)


def count_items(user: User, status: SourceStatus) -> int:
    statement = select(func.count()).where(
        build_listed_condition(user), SourceItem.status == status
    )
    return db.session.execute(statement).scalar_one()


def dismiss_item(user: User, item_id: UUID) -> None:
    get_own_item(user, item_id).dismissed_at = get_current_time()


def undo_item(user: User, item_id: UUID) -> None:
    """Delete all the events that the item filed without review, or none of them."""
    calendars = lock_calendars(user)
    item = get_own_item(user, item_id)
    events = db.session.scalars(
        select(Event)
        .join(Outcome, Outcome.event_id == Event.id)
        .where(Outcome.source_item_id == item.id, Outcome.kind == OutcomeKind.ADDED)
        .where(Event.deleted.is_(False))
    )
    for event in events.all():
        remove_event(calendars, event, None)


def list_item_outcomes(item: SourceItem) -> Sequence[Outcome]:
    statement = select(Outcome).filter_by(source_item_id=item.id).order_by(Outcome.created_at)
    return db.session.scalars(statement).all()


def list_recent_outcomes(user: User, query: PageQuery) -> tuple[Sequence[Outcome], str | None]:
    """Return the last week's outcomes that needed no review and have no card of their own."""
    statement = (
        select(Outcome)
        .join(Outcome.source_item)
        .outerjoin(Outcome.event)
        .options(contains_eager(Outcome.source_item), contains_eager(Outcome.event))
        .where(SourceItem.user_id == user.id, SourceItem.status == SourceStatus.DONE)
        .where(SourceItem.received_at > get_current_time() - RECENT_PERIOD)
        .where(Outcome.kind != OutcomeKind.REVIEW, Event.deleted.is_not(True))
    )
    return fetch_newest_page(statement, Outcome.created_at, Outcome.id, query)
