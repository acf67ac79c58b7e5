from babel import Locale

from letter_calendar.accounts.models import User
from letter_calendar.accounts.schemas import DateOrder, Me
from letter_calendar.billing.usage import get_email_count, get_email_limit, get_reset_date
from letter_calendar.calendars.access import load_calendars
from letter_calendar.calendars.service import can_create_calendar
from letter_calendar.services import get_settings


def build_inbound_address(user: User) -> str:
    return f"{user.inbound_name}@{get_settings().inbound_domain}"


def get_date_order(locale: str) -> DateOrder:
    pattern = Locale.parse(locale, sep="-").date_formats["short"].pattern
    return "day_first" if pattern.index("d") < pattern.index("M") else "month_first"


def build_me(user: User) -> Me:
    return Me(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        tier=user.tier,
        plus_expires_at=user.plus_expires_at,
        inbound_address=build_inbound_address(user),
        default_calendar_id=user.default_calendar_id,
        notifications_on=user.notifications_on,
        timezone=user.zone.key,
        locale=user.locale_tag,
        date_order=get_date_order(user.locale_tag),
        emails_processed=get_email_count(user),
        email_limit=get_email_limit(user),
        usage_resets_on=get_reset_date(),
        can_create_calendar=can_create_calendar(load_calendars(user)),
        can_scan=user.has_plus,
        can_invite=user.has_plus,
        has_received_item=user.has_received_item,
        created_at=user.created_at,
    )
