"""Who may see and change which calendar, and the lock that serializes changes."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union_all

from letter_calendar.accounts.models import User
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import db
from letter_calendar.enums import CalendarRole
from letter_calendar.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from letter_calendar.sharing.models import CalendarMember

READ_ONLY_MESSAGE = "Read-only: the owner’s Plus has ended. You can edit again when it returns."


@dataclass(frozen=True)
class CalendarAccess:
    """One user's relation to one calendar."""

    calendar: Calendar
    member_id: UUID | None
    """None for the owner."""

    @property
    def role(self) -> CalendarRole:
        return CalendarRole.CO_OWNER if self.member_id else CalendarRole.OWNER

    @property
    def is_read_only_member(self) -> bool:
        return self.role == CalendarRole.CO_OWNER and not self.calendar.owner.has_plus

    @property
    def write_refusal(self) -> ApiError | None:
        if self.is_read_only_member:
            return ForbiddenError("read_only", READ_ONLY_MESSAGE)
        if self.calendar.hold_reason:
            return ConflictError("on_hold", self.calendar.hold_reason)
        return None

    @property
    def can_edit(self) -> bool:
        return self.write_refusal is None


@dataclass(frozen=True)
class UserCalendars:
    """The calendars that one user can see, oldest first."""

    user: User
    accesses: dict[UUID, CalendarAccess]

    @property
    def owned(self) -> list[Calendar]:
        return [access.calendar for access in self.accesses.values() if not access.member_id]

    @property
    def writable_ids(self) -> list[UUID]:
        return [calendar_id for calendar_id in self.accesses if self.can_edit(calendar_id)]

    def can_edit(self, calendar_id: UUID | None) -> bool:
        return calendar_id in self.accesses and self.accesses[calendar_id].can_edit

    def get_access(self, calendar_id: UUID) -> CalendarAccess:
        if calendar_id not in self.accesses:
            raise NotFoundError("calendar")
        return self.accesses[calendar_id]

    def get_writable(self, calendar_id: UUID) -> Calendar:
        access = self.get_access(calendar_id)
        if refusal := access.write_refusal:
            raise refusal
        return access.calendar

    def get_owned(self, calendar_id: UUID) -> Calendar:
        access = self.get_access(calendar_id)
        if access.role != CalendarRole.OWNER:
            raise ForbiddenError("owner_only", "Only the calendar’s owner can do that")
        return access.calendar


def build_visible_condition(user: User) -> ColumnElement[bool]:
    owned_ids = select(Calendar.id).where(Calendar.owner_id == user.id).correlate(None)
    shared_ids = select(CalendarMember.calendar_id).where(CalendarMember.user_id == user.id)
    return Calendar.id.in_(union_all(owned_ids, shared_ids.correlate(None)))


def load_calendars(user: User) -> UserCalendars:
    is_membership = (CalendarMember.calendar_id == Calendar.id) & (
        CalendarMember.user_id == user.id
    )
    rows = db.session.execute(
        select(Calendar, CalendarMember.id)
        .outerjoin(CalendarMember, is_membership)
        .where(build_visible_condition(user))
        .order_by(Calendar.created_at, Calendar.id)
    )
    return UserCalendars(
        user, {calendar.id: CalendarAccess(calendar, member_id) for calendar, member_id in rows}
    )


def lock_calendars(user: User) -> UserCalendars:
    """Lock the account and its calendars until the transaction ends, then load them afresh.

    Every change to a user's calendars, events, review items or usage starts here. Taking all the
    locks first, in one order, rules out lost updates and deadlocks between co-owners.
    """
    user_id = user.id
    db.session.flush()
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(user_id), 0))))
    db.session.execute(
        select(Calendar.id)
        .where(build_visible_condition(user))
        .order_by(Calendar.id)
        .with_for_update(key_share=True)
    )
    db.session.expire_all()
    if db.session.get(User, user_id) is None:
        raise NotFoundError("account")
    return load_calendars(user)
