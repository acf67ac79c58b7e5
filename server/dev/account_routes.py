"""Puts accounts into states that otherwise take weeks to reach, for the end-to-end tests."""

from apiflask import APIBlueprint
from sqlalchemy import update

from letter_calendar.accounts.authentication import authentication, get_session, get_user
from letter_calendar.accounts.models import UserSession
from letter_calendar.accounts.schemas import DeviceRegion
from letter_calendar.accounts.service import create_verified_user
from letter_calendar.accounts.sessions import start_session
from letter_calendar.billing.service import set_entitlement
from letter_calendar.billing.usage import count_email
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import Tier
from letter_calendar.schemas import EmailAddress
from letter_calendar.services import Entitlement

blueprint = APIBlueprint("dev_accounts", __name__, enable_openapi=False, url_prefix="/dev")


class NewAccount(DeviceRegion):
    email: EmailAddress
    password: str
    tier: Tier
    emails_processed: int = 0


@blueprint.post("/accounts")
@blueprint.input(NewAccount)
def create_account(json_data: NewAccount) -> dict[str, str]:
    """Create a verified account and return a session token for it."""
    user = create_verified_user(json_data.email, json_data.password)
    set_entitlement(user, Entitlement(json_data.tier))
    for _ in range(json_data.emails_processed):
        count_email(user)
    return {"token": start_session(user, json_data)}


@blueprint.post("/expire-plus")
@blueprint.auth_required(authentication)
def expire_plus() -> tuple[str, int]:
    """Change only the expiry time, so that the product has to detect the lapse itself."""
    get_user().plus_expires_at = get_current_time()
    return "", 204


@blueprint.post("/expire-other-sessions")
@blueprint.auth_required(authentication)
def expire_other_sessions() -> tuple[str, int]:
    db.session.execute(
        update(UserSession)
        .where(UserSession.user_id == get_user().id, UserSession.id != get_session().id)
        .values(expires_at=get_current_time())
    )
    return "", 204
