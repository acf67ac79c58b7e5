"""Keeps hold status and the default calendar consistent with the owner's tier."""

from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import load_calendars
from letter_calendar.calendars.models import Calendar
from letter_calendar.enums import CalendarStatus

HOLD_REASON = "On hold: Free includes one calendar. Upgrade or pick which calendar stays active."


def apply_holds(owner: User, chosen_calendar: Calendar | None = None) -> None:
    """On Free, leave one calendar active: the chosen one, else the oldest of the active ones."""
    owned = load_calendars(owner).owned
    active = [calendar for calendar in owned if calendar.status == CalendarStatus.ACTIVE]
    free_calendar = chosen_calendar or next(iter(active or owned), None)
    for calendar in owned:
        is_active = owner.has_plus or calendar is free_calendar
        calendar.status = CalendarStatus.ACTIVE if is_active else CalendarStatus.ON_HOLD
        calendar.hold_reason = None if is_active else HOLD_REASON
    repair_default_calendar(owner)


def repair_default_calendar(user: User) -> None:
    """Replace a default that is missing, on hold or no longer shared with an own, active one.

    A shared calendar is never picked, because other people would then see the user's emails.
    """
    calendars = load_calendars(user)
    access = calendars.accesses.get(user.default_calendar_id) if user.default_calendar_id else None
    if access and (access.member_id or access.can_edit):
        return
    active_ids = [calendar.id for calendar in calendars.owned if calendars.can_edit(calendar.id)]
    user.default_calendar_id = next(iter(active_ids), None)
