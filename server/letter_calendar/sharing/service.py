from collections.abc import Sequence
from uuid import UUID

from flask import render_template
from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import load_calendars, lock_calendars
from letter_calendar.calendars.holds import repair_default_calendar
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import MemberState
from letter_calendar.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    PlusRequiredError,
)
from letter_calendar.notifications.mail import queue_mail
from letter_calendar.reviews.synchronization import withdraw_reviews
from letter_calendar.services import Mail, get_settings
from letter_calendar.sharing.models import CalendarMember


def list_members(user: User, calendar_id: UUID) -> Sequence[CalendarMember]:
    calendar = load_calendars(user).get_owned(calendar_id)
    return db.session.scalars(
        select(CalendarMember)
        .where(CalendarMember.calendar_id == calendar.id)
        .where(CalendarMember.state != MemberState.REMOVED)
        .order_by(CalendarMember.invited_at)
    ).all()


def invite_member(user: User, calendar_id: UUID, email: str) -> CalendarMember:
    calendar = lock_calendars(user).get_owned(calendar_id)
    if not user.has_plus:
        raise PlusRequiredError("Inviting co-owners needs Plus")
    if email == user.email:
        raise InvalidInputError("email", "You already own this calendar")
    member = db.session.scalar(
        select(CalendarMember).filter_by(calendar_id=calendar.id, invite_email=email)
    )
    if member and member.state != MemberState.REMOVED:
        raise ConflictError("already_invited", "You’ve already invited that address")
    member = member or CalendarMember(calendar=calendar, invite_email=email)
    member.state, member.invited_at = MemberState.INVITED, get_current_time()
    db.session.add(member)
    db.session.flush()
    body = render_template(
        "mail/invitation.txt", member=member, public_url=get_settings().public_url
    )
    queue_mail(Mail(email, f"{user.email} shared a calendar with you", body))
    return member


def remove_member(user: User, calendar_id: UUID, member_id: UUID) -> None:
    """The owner removes anyone; a co-owner can remove only themselves."""
    calendars = lock_calendars(user)
    if calendars.get_access(calendar_id).member_id != member_id:
        calendars.get_owned(calendar_id)
    member = db.session.get(CalendarMember, member_id, with_for_update=True)
    if member is None or member.calendar_id != calendar_id or member.state == MemberState.REMOVED:
        raise NotFoundError("co-owner")
    former_user = db.session.get(User, member.user_id) if member.user_id else None
    member.state, member.user_id = MemberState.REMOVED, None
    if former_user:
        withdraw_reviews(former_user, calendar_id)
        repair_default_calendar(former_user)


def select_invites(user: User) -> Select[CalendarMember]:
    return select(CalendarMember).filter_by(invite_email=user.email, state=MemberState.INVITED)


def list_invites(user: User) -> Sequence[CalendarMember]:
    statement = select_invites(user).options(joinedload(CalendarMember.calendar))
    return db.session.scalars(statement.order_by(CalendarMember.invited_at)).all()


def lock_invite(user: User, invite_id: UUID) -> CalendarMember:
    lock_calendars(user)
    invite = db.session.scalar(select_invites(user).filter_by(id=invite_id).with_for_update())
    if invite is None:
        raise NotFoundError("invitation")
    return invite


def accept_invite(user: User, invite_id: UUID) -> CalendarMember:
    invite = lock_invite(user, invite_id)
    invite.state, invite.user_id = MemberState.ACCEPTED, user.id
    return invite


def decline_invite(user: User, invite_id: UUID) -> None:
    lock_invite(user, invite_id).state = MemberState.REMOVED
