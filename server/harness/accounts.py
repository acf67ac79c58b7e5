"""Accounts of a deployment, used through its HTTP API and its SMTP port."""

import smtplib
import uuid
from dataclasses import dataclass
from functools import cache
from typing import Any

import httpx
from sqlalchemy.orm import Session
from werkzeug.security import generate_password_hash

from harness.deployment import INBOUND_DOMAIN, Deployment
from harness.items import SENDER
from harness.processes import HOST
from letter_calendar.accounts.models import User
from letter_calendar.calendars.models import Calendar
from letter_calendar.database import get_current_time
from letter_calendar.enums import Tier

PASSWORD = "paper lantern parade"
TIMEOUT_SECONDS = 120


@dataclass
class Account:
    deployment: Deployment
    user: User
    calendar: Calendar
    client: httpx.Client

    @property
    def feed_path(self) -> str:
        return f"/feed/{self.calendar.feed_token}.ics"

    def get_json(self, path: str, **query: str | int) -> Any:
        return self.client.get(path, params=query).raise_for_status().json()

    def upload_scan(self, content: bytes) -> httpx.Response:
        return self.client.post("/scan", files={"file": content})

    def send_email(self, message: bytes) -> None:
        """Return on a 250 reply, and raise `OSError` on any other result."""
        port, address = self.deployment.smtp_port, f"{self.user.inbound_name}@{INBOUND_DOMAIN}"
        with smtplib.SMTP(HOST, port, "sender.example", TIMEOUT_SECONDS) as connection:
            connection.sendmail(SENDER, [address], message)


@cache
def get_password_hash() -> str:
    return generate_password_hash(PASSWORD)


def create_account(deployment: Deployment, tier: Tier = Tier.PLUS) -> Account:
    """Return a signed-in account in London that has a default calendar."""
    user = User(
        email=f"{uuid.uuid4().hex}@example.com",
        password_hash=get_password_hash(),
        verified_at=get_current_time(),
        tier=tier,
        timezone="Europe/London",
        locale="en-GB",
    )
    calendar = Calendar(owner=user, name="Family", color="#00ADF5")
    with Session(deployment.engine, expire_on_commit=False) as session, session.begin():
        session.add(calendar)
        session.flush()
        user.default_calendar_id = calendar.id
    client = httpx.Client(base_url=deployment.api_url, timeout=TIMEOUT_SECONDS, trust_env=False)
    response = client.post("/session", json={"email": user.email, "password": PASSWORD})
    client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
    return Account(deployment, user, calendar, client)
