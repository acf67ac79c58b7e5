from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from letter_calendar.enums import DevicePlatform, Tier
from letter_calendar.schemas import ApiModel, LocaleTag, TimezoneName, limit_text

MAX_PASSWORD_LENGTH = 256

DateOrder = Literal["day_first", "month_first"]


class DeviceRegion(ApiModel):
    """The device's settings. The account takes them at its first sign-in, if they are valid."""

    timezone: str | None = None
    locale: str | None = None


class PasswordSignIn(DeviceRegion):
    email: str = Field(max_length=320)
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class ProviderSignIn(DeviceRegion):
    code: str = Field(max_length=128, description="From the `lettercalendar://sign-in` redirect.")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class SessionToken(ApiModel):
    token: str


class Me(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    tier: Tier
    plus_expires_at: datetime | None
    inbound_address: str
    default_calendar_id: UUID | None
    notifications_on: bool
    timezone: str
    locale: str
    date_order: DateOrder = Field(description="How `locale` reads 03/04. Change it by `locale`.")
    emails_processed: int
    email_limit: int | None
    usage_resets_on: date
    can_create_calendar: bool
    can_scan: bool
    can_invite: bool
    has_received_item: bool = Field(description="False until the first email or scan arrives.")
    created_at: datetime


class MeChanges(ApiModel):
    """An absent or null field stays as it is, except that null clears `displayName`."""

    display_name: Annotated[str | None, limit_text(100)] = None
    default_calendar_id: UUID | None = None
    notifications_on: bool | None = None
    timezone: TimezoneName | None = None
    locale: LocaleTag | None = None


class PushToken(ApiModel):
    token: str | None = Field(pattern=r"^[!-~]{1,512}$")
    platform: DevicePlatform = DevicePlatform.IOS


class TimezoneList(ApiModel):
    items: list[str]
    next_cursor: None


class ClientConfig(ApiModel):
    sign_up_url: str
    password_reset_url: str
    checkout_url: str | None
    provider_name: str | None = Field(description="Null when no sign-in provider is configured.")
    provider_url: str | None = Field(
        description="Open it in the system browser with `codeChallenge` (S256) and `state`. It ends"
        " at `lettercalendar://sign-in` with `state` and either `code` or `error` (`no_account`,"
        " `cancelled` or `failed`)."
    )
