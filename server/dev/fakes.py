"""Stand-ins for outside services. They record in Redis, so the API sees what a worker sent."""

import json
from dataclasses import asdict
from typing import Any

from letter_calendar.cache import get_redis
from letter_calendar.enums import Tier
from letter_calendar.services import Entitlement, Mail, Push

TIERS_BY_RECEIPT = {"dev-plus": Tier.PLUS, "dev-expired": Tier.FREE}
RECORD_COUNT = 50


def append_record(key: str, record: Push | Mail) -> None:
    get_redis().lpush(key, json.dumps(asdict(record)))
    get_redis().ltrim(key, 0, RECORD_COUNT - 1)


def list_records(key: str) -> list[dict[str, Any]]:
    """Return the newest first."""
    return [json.loads(record) for record in get_redis().lrange(key, 0, -1)]


class FakeNotifier:
    def send_push(self, push: Push) -> None:
        print(f"Push: {push.title}: {push.body}")
        append_record(f"dev:pushes:{push.token}", push)


class FakeMailer:
    def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}")
        append_record(f"dev:mails:{mail.recipient}", mail)


class FakeEntitlementVerifier:
    """Accepts the receipts of the app's FakeBilling."""

    def verify_entitlement(self, stored: Entitlement, receipt: str | None) -> Entitlement:
        return Entitlement(TIERS_BY_RECEIPT[receipt]) if receipt in TIERS_BY_RECEIPT else stored
