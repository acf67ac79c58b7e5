"""Accounts to try the app with. Their review items come from the real pipeline."""

from datetime import date, datetime, time, timedelta
from io import BytesIO
from typing import Any

from sqlalchemy import select
from tzlocal import get_localzone_name
from werkzeug.datastructures import FileStorage

from dev.samples import SAMPLES, build_message, draw_flyer, format_day
from letter_calendar.accounts.models import User
from letter_calendar.accounts.service import create_verified_user
from letter_calendar.billing.service import set_entitlement
from letter_calendar.calendars.models import Calendar
from letter_calendar.calendars.schemas import NewCalendar
from letter_calendar.calendars.service import create_calendar
from letter_calendar.database import db
from letter_calendar.enums import Tier
from letter_calendar.events.schemas import NewEvent
from letter_calendar.events.service import create_event
from letter_calendar.ingestion.emails import accept_email
from letter_calendar.ingestion.pipeline import process_item
from letter_calendar.ingestion.scans import accept_scan
from letter_calendar.ingestion.schemas import ScanUpload
from letter_calendar.schemas import get_timezone_names
from letter_calendar.services import Entitlement
from letter_calendar.sharing.service import accept_invite, invite_member

PASSWORD = "letter-calendar"


def add_user(name: str, tier: Tier) -> User:
    timezone = get_localzone_name()
    timezone = timezone if timezone in get_timezone_names() else "UTC"
    user = create_verified_user(f"{name}@example.com", PASSWORD, timezone, "en-GB")
    set_entitlement(user, Entitlement(tier))
    return user


def get_future_date(user: User, day_count: int) -> date:
    return datetime.now(user.zone).date() + timedelta(days=day_count)


def add_event(
    calendar: Calendar, title: str, day_count: int, hours: str | None, **fields: Any
) -> None:
    """`hours` is such as "15:40-16:10"; None gives an all-day event."""
    owner = calendar.owner
    day = get_future_date(owner, day_count)
    moments = [
        datetime.combine(day, time.fromisoformat(clock), owner.zone)
        for clock in (hours.split("-") if hours else [])
    ]
    start, end = moments or (day, None)
    create_event(owner, calendar.id, NewEvent(title=title, start=start, end=end, **fields))


def add_family_calendar(owner: User) -> Calendar:
    calendar = create_calendar(owner, NewCalendar(name="Family", color="#00ADF5"))
    add_event(calendar, "Haircut", -4, "10:00-10:30")
    add_event(calendar, "Dentist check-up", 2, "15:40-16:40", location="14 Bridge Street")
    add_event(
        calendar,
        "Swimming lesson",
        6,
        "09:00-09:30",
        location="Leisure centre",
        notes="Bring goggles and a coin for the locker.",
        rrule="FREQ=WEEKLY;COUNT=11",
        alert_minutes=60,
    )
    add_event(calendar, "Boiler service", 17, "08:00-12:00")
    return calendar


def add_school_calendar(owner: User) -> Calendar:
    calendar = create_calendar(owner, NewCalendar(name="School", color="#FF9F0A"))
    add_event(calendar, "Year 4 museum trip", 4, "08:45-15:15", location="City Museum")
    add_event(calendar, "Staff training day", 15, None, notes="School closed")
    add_event(calendar, "Parents’ evening", 24, "16:00-19:00", location="Main hall")
    return calendar


def add_football_calendar(owner: User) -> Calendar:
    calendar = create_calendar(owner, NewCalendar(name="Under-10s football", color="#8E7CF0"))
    add_event(calendar, "Training", 3, "17:30-18:30", rrule="FREQ=WEEKLY;COUNT=12")
    add_event(calendar, "Away at Riverside", 7, "10:00-11:30", location="Riverside Park")
    return calendar


def forward_samples(user: User, *names: str) -> None:
    for name in names:
        item = accept_email(user, build_message(SAMPLES[name], user.zone).as_bytes())
        db.session.commit()
        process_item(item.id)


def scan_flyer(user: User, title: str, date_line: str) -> None:
    file = FileStorage(BytesIO(draw_flyer(title, date_line, "Oakfield Village Hall")))
    item_id = accept_scan(user, ScanUpload.model_construct(file=[file], kind="camera"), None)
    db.session.commit()
    process_item(item_id)


def seed_empty_database() -> None:
    if db.session.scalar(select(User.id).limit(1)):
        return
    free, plus = add_user("free", Tier.FREE), add_user("plus", Tier.PLUS)
    partner, lapsed = add_user("partner", Tier.PLUS), add_user("lapsed", Tier.PLUS)

    add_family_calendar(free)

    family, school = add_family_calendar(plus), add_school_calendar(plus)
    accept_invite(partner, invite_member(plus, family.id, partner.email).id)
    invite_member(plus, school.id, partner.email)
    football = add_football_calendar(partner)
    accept_invite(plus, invite_member(partner, football.id, plus.email).id)

    for add_calendar in (add_family_calendar, add_school_calendar, add_football_calendar):
        add_calendar(lapsed)
    set_entitlement(lapsed, Entitlement(Tier.FREE))
    db.session.commit()

    forward_samples(free, "no-date", "newsletter")
    forward_samples(plus, "no-date", "newsletter", "move")
    scan_flyer(plus, "Winter Fair", f"{format_day(get_future_date(plus, 13))}, 11am-3pm")
    scan_flyer(plus, "Toy Sale", format_day(get_future_date(plus, 20)))
