from sqlalchemy import delete, select
from werkzeug.security import generate_password_hash

from letter_calendar.accounts.models import User, generate_inbound_name
from letter_calendar.accounts.schemas import MeChanges
from letter_calendar.calendars.access import lock_calendars
from letter_calendar.calendars.service import remove_calendar
from letter_calendar.database import db, get_current_time
from letter_calendar.ingestion.media import delete_media_after_commit
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.sharing.models import CalendarMember


def create_verified_user(
    email: str, password: str, timezone: str | None = None, locale: str | None = None
) -> User:
    """`email` is normalized. A missing zone or locale is taken from the first sign-in."""
    db.session.execute(delete(User).filter_by(email=email, verified_at=None))
    user = User(
        email=email,
        password_hash=generate_password_hash(password),
        verified_at=get_current_time(),
        timezone=timezone,
        locale=locale,
    )
    db.session.add(user)
    db.session.flush()
    return user


def update_user(user: User, changes: MeChanges) -> None:
    calendars = lock_calendars(user)
    if changes.default_calendar_id:
        user.default_calendar_id = calendars.get_writable(changes.default_calendar_id).id
    if "display_name" in changes.model_fields_set:
        user.display_name = changes.display_name
    if changes.notifications_on is not None:
        user.notifications_on = changes.notifications_on
    user.timezone = changes.timezone or user.timezone
    user.locale = changes.locale or user.locale


def reset_inbound_address(user: User) -> None:
    user.inbound_name = generate_inbound_name()


def delete_user(user: User) -> None:
    """Delete the account, its calendars and its originals. Its events in others' calendars stay."""
    for calendar in lock_calendars(user).owned:
        remove_calendar(calendar)
    media_keys = db.session.scalars(
        select(SourceItem.media_key).where(SourceItem.user_id == user.id)
    )
    delete_media_after_commit(media_keys.all())
    db.session.execute(delete(CalendarMember).where(CalendarMember.invite_email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
