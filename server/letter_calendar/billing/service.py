from letter_calendar.accounts.models import User
from letter_calendar.calendars.access import lock_calendars
from letter_calendar.calendars.holds import apply_holds
from letter_calendar.database import db
from letter_calendar.enums import Tier
from letter_calendar.services import Entitlement, get_services


def set_entitlement(user: User, entitlement: Entitlement) -> None:
    lock_calendars(user)
    user.tier, user.plus_expires_at = entitlement.tier, entitlement.expires_at
    apply_entitlement(user)


def apply_entitlement(user: User) -> None:
    """Store a lapse and update the holds. The account is locked."""
    if not user.has_plus:
        user.tier, user.plus_expires_at = Tier.FREE, None
    apply_holds(user)


def refresh_entitlement(user: User, receipt: str | None) -> None:
    stored = Entitlement(user.tier, user.plus_expires_at)
    verified = get_services().entitlement_verifier.verify_entitlement(stored, receipt)
    if verified != stored:
        set_entitlement(user, verified)


def expire_entitlement(user: User) -> None:
    """If Plus has run out, commit the lapse, so that it holds even if the caller rolls back."""
    if user.tier == Tier.PLUS and not user.has_plus:
        lock_calendars(user)
        apply_entitlement(user)
        db.session.commit()
