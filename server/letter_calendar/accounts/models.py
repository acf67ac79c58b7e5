import secrets
import string
from datetime import datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letter_calendar.database import Entity, get_current_time
from letter_calendar.enums import DevicePlatform, Tier

DEFAULT_TIMEZONE = "UTC"
DEFAULT_LOCALE = "en-US"
# 14 of 32 characters give 70 bits. 0, 1, l and o are left out because people retype the address.
INBOUND_ALPHABET = sorted(set(string.ascii_lowercase + string.digits) - set("01lo"))
INBOUND_NAME_LENGTH = 14


def generate_inbound_name() -> str:
    return "".join(secrets.choice(INBOUND_ALPHABET) for _ in range(INBOUND_NAME_LENGTH))


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("tier = 'plus' OR plus_expires_at IS NULL", name="only_plus_expires"),
    )

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    verified_at: Mapped[datetime | None]
    display_name: Mapped[str | None]
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    plus_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    inbound_name: Mapped[str] = mapped_column(unique=True, default=generate_inbound_name)
    """The part of the inbound address before the @."""
    default_calendar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calendars.id", ondelete="SET NULL", use_alter=True), index=True
    )
    notifications_on: Mapped[bool] = mapped_column(default=True)
    timezone: Mapped[str | None]
    locale: Mapped[str | None]
    has_received_item: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_plus(self) -> bool:
        has_expired = self.plus_expires_at and self.plus_expires_at <= get_current_time()
        return self.tier == Tier.PLUS and not has_expired

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone or DEFAULT_TIMEZONE)

    @property
    def locale_tag(self) -> str:
        return self.locale or DEFAULT_LOCALE


class UserSession(Entity):
    """One sign-in on one device."""

    __tablename__ = "sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(index=True)
    push_platform: Mapped[DevicePlatform] = mapped_column(default=DevicePlatform.IOS)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class TokenPurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"
    PROVIDER_SIGN_IN = "provider_sign_in"


class OneTimeToken(Entity):
    __tablename__ = "one_time_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[TokenPurpose]
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_challenge: Mapped[str | None]
    """The app's PKCE challenge, for a provider sign-in."""
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
