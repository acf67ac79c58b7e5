"""What an entry point hands to `create_app`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from flask import current_app

from letter_calendar.config import Settings
from letter_calendar.enums import DevicePlatform, Tier
from letter_calendar.extraction.types import Extractor


class DeliveryError(Exception):
    """A push or a mail was not delivered and can be retried."""


class RecipientRefusedError(Exception):
    """The device token or the address is invalid, so a retry cannot succeed."""


@dataclass(frozen=True)
class Push:
    token: str
    platform: DevicePlatform
    title: str
    body: str
    review_id: str


class Notifier(Protocol):
    def send_push(self, push: Push) -> None:
        """Raises `DeliveryError` or `RecipientRefusedError`."""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Raises `DeliveryError` or `RecipientRefusedError`."""


@dataclass(frozen=True)
class Entitlement:
    tier: Tier
    expires_at: datetime | None = None


class EntitlementVerifier(Protocol):
    def verify_entitlement(self, stored: Entitlement, receipt: str | None) -> Entitlement:
        """Return the account's real entitlement. `receipt` is the client's unverified claim."""


@dataclass(frozen=True)
class Services:
    settings: Settings
    extractor: Extractor
    notifier: Notifier
    mailer: Mailer
    entitlement_verifier: EntitlementVerifier


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services


def get_settings() -> Settings:
    return get_services().settings
