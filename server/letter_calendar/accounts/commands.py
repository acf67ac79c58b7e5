"""Operator commands: `flask users …`."""

from datetime import UTC, datetime
from typing import Any

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError

from letter_calendar.accounts.models import User
from letter_calendar.accounts.service import create_verified_user
from letter_calendar.accounts.sessions import find_user_by_email
from letter_calendar.billing.service import set_entitlement
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import Tier
from letter_calendar.schemas import EmailAddress, LocaleTag, TimezoneName
from letter_calendar.services import Entitlement

users_group = AppGroup("users", help="Manage accounts.")


def validate_argument(name: str, value_type: Any, value: str) -> str:
    try:
        validated_value: str = TypeAdapter(value_type).validate_python(value)
    except ValidationError as error:
        raise click.UsageError(f"{name}={value!r}: {error.errors()[0]['msg']}") from None
    return validated_value


def find_verified_user(email: str) -> User | None:
    """Anyone can type any address into the sign-up page, so an unverified one is no account."""
    user = find_user_by_email(email)
    return user if user and user.verified_at else None


@users_group.command("create")
@click.argument("email")
@click.password_option()
@click.option("--timezone", help="IANA zone. Default: the device's, at the first sign-in.")
@click.option("--locale", help="BCP 47 tag. Default: the device's, at the first sign-in.")
def create_user(email: str, password: str, timezone: str | None, locale: str | None) -> None:
    """Create a verified account."""
    if find_verified_user(email):
        raise click.ClickException(f"An account with {email=} exists")
    user = create_verified_user(
        validate_argument("email", EmailAddress, email),
        password,
        timezone and validate_argument("timezone", TimezoneName, timezone),
        locale and validate_argument("locale", LocaleTag, locale),
    )
    db.session.commit()
    click.echo(f"Created {user.email}")


@users_group.command("set-tier")
@click.argument("email")
@click.argument("tier", type=click.Choice([tier.value for tier in Tier]))
@click.option("--until", type=click.DateTime(), help="When Plus ends, in UTC. Default: never.")
def set_tier(email: str, tier: str, until: datetime | None) -> None:
    """Store an account's entitlement."""
    user = find_verified_user(email)
    if user is None:
        raise click.ClickException(f"No account has {email=}")
    expires_at = until and until.replace(tzinfo=UTC)
    if expires_at and (tier != Tier.PLUS or expires_at <= get_current_time()):
        raise click.UsageError(f"--until={until} needs the tier plus and a time in the future")
    set_entitlement(user, Entitlement(Tier(tier), expires_at))
    db.session.commit()
    click.echo(f"{user.email} is on {user.tier}")
