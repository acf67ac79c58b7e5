from celery import shared_task
from sqlalchemy import select

from letter_calendar.accounts.models import User
from letter_calendar.billing.service import expire_entitlement
from letter_calendar.database import db, get_current_time


@shared_task(name="expire_entitlements")
def expire_entitlements() -> None:
    lapsed_users = db.session.scalars(
        select(User).where(User.plus_expires_at <= get_current_time())
    )
    for user in lapsed_users.all():
        expire_entitlement(user)
