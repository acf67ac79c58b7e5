from uuid import UUID

from sqlalchemy import delete, select

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import UserCalendars, lock_calendars
from letter_calendar.calendars.holds import apply_holds, repair_default_calendar
from letter_calendar.calendars.models import Calendar, generate_feed_token
from letter_calendar.calendars.schemas import CalendarChanges, NewCalendar
from letter_calendar.database import db
from letter_calendar.errors import PlusRequiredError


def can_create_calendar(calendars: UserCalendars) -> bool:
    return calendars.user.has_plus or not calendars.owned


def create_calendar(user: User, request: NewCalendar) -> Calendar:
    if not can_create_calendar(lock_calendars(user)):
        raise PlusRequiredError("Free includes one calendar. Upgrade to Plus for more.")
    calendar = Calendar(owner_id=user.id, name=request.name, color=request.color)
    db.session.add(calendar)
    repair_default_calendar(user)
    return calendar


def update_calendar(user: User, calendar_id: UUID, changes: CalendarChanges) -> None:
    calendar = lock_calendars(user).get_owned(calendar_id)
    calendar.name = changes.name or calendar.name
    calendar.color = changes.color or calendar.color
    calendar.invalidate_feed()


def activate_calendar(user: User, calendar_id: UUID) -> None:
    apply_holds(user, chosen_calendar=lock_calendars(user).get_owned(calendar_id))


def reset_feed_token(user: User, calendar_id: UUID) -> None:
    lock_calendars(user).get_owned(calendar_id).feed_token = generate_feed_token()


def delete_calendar(user: User, calendar_id: UUID) -> None:
    remove_calendar(lock_calendars(user).get_owned(calendar_id))
    apply_holds(user)


def remove_calendar(calendar: Calendar) -> None:
    """Delete a locked calendar; the database cascades to its events, review items and members."""
    affected_users = db.session.scalars(
        select(User).where(User.default_calendar_id == calendar.id)
    ).all()
    db.session.execute(delete(Calendar).where(Calendar.id == calendar.id))
    for affected_user in affected_users:
        repair_default_calendar(affected_user)
